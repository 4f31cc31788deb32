id: getting-through-a-hard-moment
framework: DBT
level: 1
concerns: [stress, anxiety]
topics: [emotions]
title: Getting through a hard moment
summary: Know when a moment needs urgent help, and learn four simple ways to get through the ones that need time.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: getting-through-a-hard-moment-hard-or-urgent
    title: First ask whether anyone is in danger
    minutes: 5
    blocks:
      - type: text
        text: |
          Some moments have to be lived through, and some need another person straight away. Coping skills are for the first sort. It is worth learning to tell them apart now, because how bad a moment feels is a poor guide. You can be sobbing on the floor and quite safe. You can be oddly calm and in real danger.

          So leave the strength of the feeling aside, and ask whether someone could come to harm.
      - type: text
        kind: caution
        text: |
          Open ‘Need help now’, or call your local emergency service, if any of these is true.

          - You are thinking about suicide or about harming yourself.
          - You have already hurt yourself or taken something dangerous.
          - You might hurt someone, or someone might hurt you.
          - You have chest pain, severe trouble breathing, or sudden weakness or confusion.
          - You cannot tell what is real, or cannot keep a person in your care safe.
      - type: text
        text: |
          If you are unsure, count it as urgent. People often hold back in case they are not bad enough, but deciding that is the job of whoever answers. You do not have to try a skill first. Nobody reads what you type in this app, so writing it here will not bring anyone.

          When none of those applies, you are probably in a hard moment. Camila has one on the evening she learns that her room is being given to the landlord’s son. She is shaking, and it feels like an emergency. She goes down the list and finds that nobody is in danger tonight. The housing advice office opens at nine.

          Her problem is serious, and nothing she does in the next hour can solve it. Her task for that hour is smaller, which is to reach the other end without adding to her troubles. She rings a friend anyway. Hard moments deserve company too.

          One kind can turn into the other, particularly with drink or drugs. If things shift, ask the question again.
      - type: exercise
        kind: steps
        title: Know the way before you need it
        intro: Find ‘Need help now’ in the app today, as you might note the exits in a hotel. The list below can wait if that is all you have in you.
        question: Who could you reach in a hurry, in the order you would try them?
        hint: Include one service that answers at night. In immediate danger, emergency services always come first.
  - id: getting-through-a-hard-moment-nothing-worse
    title: Keeping it to one problem
    minutes: 4
    blocks:
      - type: text
        text: |
          The new rota goes up, and Diego has been given the weekend of his daughter’s birthday, which he booked off in March. He has his apron half untied. He can already hear what he is going to say to the manager, in front of the whole canteen.

          At this instant he has one problem. In thirty seconds he could have two, and the second would outlast the first by months.

          Strong feeling comes with a push to act, and the act promises relief. It usually delivers, for about a minute. So when you are this upset, it helps to lower your aim. Feeling better and putting things right can both wait. For now you are trying to make nothing worse.
      - type: text
        heading: Stop the body first
        text: |
          You will not out-argue the urge, because at that heat all your arguments are on its side. Muscles are easier to reach. Whatever is moving, halt it. Stand where you are, close your lips and put down what you are holding.

          Then tell yourself what the urge is, in plain words: ‘I want to walk in there and quit.’ Said like that, it is something you want, and it has not happened yet. Finally, put some time or distance between you and the chance to do it.

          Diego stands holding his apron strings. Then he goes and counts tins in the store for ten minutes. He comes out as angry as he went in, with a job, and with the rota still to be taken up tomorrow. That is a complete success for this skill.

          Stopping has to be drilled on small things if it is to be there for big ones. Once today, as your hand goes towards your phone, freeze it for a count of three. And if you ever find that you are already mid-shout, you can stop there. Half a speech is less to clear up than a whole one.
      - type: text
        kind: caution
        text: |
          When the urge is to hurt yourself or another person, or to end your life, a pause is too little. Spend it opening ‘Need help now’.
      - type: exercise
        kind: record
        title: Your usual second problem
        intro: Think about everyday flare-ups. In real danger, do not pause, and get yourself away.
        fields:
          - label: What I tend to do that I later have to repair
            hint: Snapping, storming out, sending, cancelling
          - label: The first movement my body makes towards it
          - label: What I could do with that part of me instead
  - id: getting-through-a-hard-moment-out-breath
    title: Breathe out as if cooling soup
    minutes: 5
    blocks:
      - type: text
        text: |
          Told to take a deep breath, an upset person hauls in a great chestful, and then another. Often they end up dizzy, and decide that breathing does not work for them.

          The useful half is the other one. Your heart speeds up slightly each time you breathe in and slows slightly as you breathe out. By lingering on the way out, you lean a little on the slowing side. The breath can stay its ordinary size.

          Narrowing your lips makes this easy, because the air takes longer to leave. Think of cooling a spoonful of soup without blowing any off the spoon.
      - type: audio
        title: A minute or so of longer out-breaths
        script:
          - say: If you are driving, leave this until you have parked. You can keep looking at the room, and go back to your own breathing at any time.
            pause: 4
          - say: Let a normal breath come in. Now send it out gently, through a small gap in your lips.
            pause: 6
          - say: The next one will come by itself. Let it in, and cool the soup again.
            pause: 7
          - say: There is nothing to hold, and no need to squeeze out the last of the air. Out is a little longer than in.
            pause: 15
          - say: Go on at whatever speed is comfortable. If you feel short of air, shorten it.
            pause: 30
          - say: Let your lips relax, and leave your breathing to look after itself.
            pause: 5
      - type: text
        text: |
          Expect a small effect. Dilys uses it in the corridor at the vet’s, waiting to hear about her old collie. After two minutes she is still frightened. But she has come down far enough to take in what the vet says, and to ask what it will cost.

          Try it a few times when little is wrong, so that it is familiar. Three breaths while a tap runs warm is a practice.
      - type: exercise
        kind: rate
        title: See what it does for you
        intro: This suits some people and not others, and either finding is useful.
        question: How wound up is your body?
        low: Quite settled
        high: As tight as it gets
        task: Take about six easy breaths, letting each one out slowly through narrowed lips.
      - type: text
        kind: caution
        text: |
          Stop if you get light-headed, or if attending to your breath makes you more anxious. With a lung or heart condition, follow the advice of your own clinician. Do not try to breathe your way through chest pain or severe breathlessness. Call for emergency help.
  - id: getting-through-a-hard-moment-walk
    title: To the postbox and back
    minutes: 4
    blocks:
      - type: text
        text: |
          There are times when sitting quietly is out of the question. Your knee is going, your hands want something to grip, and the room feels a size too small. Your body has got ready for a physical effort, and the upsetting email has not called for one.

          You can give it one that does no damage. Walking uses the readiness for roughly what it was meant for. It also takes you away from the screen or the person for a while.

          Begin at a pace that matches how you feel, within what is comfortable. You should still be able to talk. After a few minutes, ease off by degrees, and come home slower than you left. It is often easier to meet a stirred-up body where it is and lead it down than to order it to be still.
      - type: text
        heading: Leave the quarrel indoors
        text: |
          The first time Darius tries this, after a call with his brother, he marches for half an hour making speeches. He gets back with sore shins and three new points.

          The next time, he gives his attention a job. He counts his steps in eights and reads every house number. His brother keeps breaking in, and he keeps going back to the numbers. At the postbox he notices that his arms have started to swing.

          Choose your turning point before you set off, so that the walk does not become a storming out. If someone is left behind, tell them when you will be back. Make sure any child is safe first, and leave the car keys where they are.

          It does not have to be outdoors, or on foot. Any steady, repeated movement can serve, and two minutes of it is worth having.
      - type: exercise
        kind: choose
        title: Your route, chosen in advance
        intro: Pick one for daytime and one for when going out would be unsafe. Give one a trial run today.
        question: How could you move it off?
        options:
          - Round the block
          - To a landmark and back
          - Lengths of the hall or a corridor
          - Wheeling a smooth, familiar stretch
          - Marching my feet while I sit
          - Swinging my arms or swaying
          - Sweeping a floor
      - type: text
        kind: caution
        text: |
          Keep it gentle, and ask a clinician before anything brisk, if you have heart or breathing trouble, tend to faint or are pregnant. The same goes for an eating disorder, or if exercise can become a compulsion for you. Never go on through pain, or past the point that brings a crash.

          If you are thinking of suicide or self-harm, do not set off alone. Stay somewhere safe and reach a person through ‘Need help now’.
  - id: getting-through-a-hard-moment-cool-cloth
    title: What a damp flannel can do
    minutes: 4
    blocks:
      - type: text
        text: |
          In many parts of the world, someone who has been crying hard is handed a cool, wet cloth. The custom has some sense behind it. Coolness around the eyes and cheeks can prompt the heart to slow a little. It asks for no concentration, so it may reach you when you are too upset to follow any instructions.

          Because it acts on the heart, it does not suit everyone. Read this part first.
      - type: text
        kind: caution
        text: |
          Skip this unless a doctor has said it is safe if you have a heart or breathing condition, a slow pulse or a history of fainting. Skip it too if you are pregnant, have or have had an eating disorder, react badly to cold, or take medicine that affects your heart rate.
      - type: text
        text: |
          If none of that applies, wet a cloth under the tap and wring it out. Cool is all you need, so use no ice and never put your face in water. Sit down. Lay it across your forehead and cheekbones, leaving your nose and mouth clear, and breathe normally.

          Give it about half a minute. Take it off at once if you feel faint or unwell, and stand up slowly afterwards.

          Dayo tries it after failing her driving test for the third time, when she has been crying so long that she has hiccups. Under the cloth, things go a notch quieter. Then she picks up the examiner’s sheet, reads it again and is back where she started.

          That is the usual snag. Any lull is brief, and it is easily spent on the very thing that upset you. On her second go, she has decided beforehand that she will put the sheet in a drawer and make toast.

          If the cloth is not for you, you are missing nothing essential. Press your feet into the floor and name what you can see, or hold a dry towel and study its weave. You can plan what follows in the same way.
      - type: exercise
        kind: plan
        title: What the lull is for
        intro: Today you need only decide which cloth, or which alternative, you would reach for.
        ifPrompt: What tells you that you are too upset to think?
        thenPrompt: What will you use, and what plain thing will you do directly after?
      - type: text
        text: |
          When moments like this come most days, or take hours to pass, ask a doctor or a therapist for support. Skills like these are also taught in person, with someone to help you practise. A cloth is no answer to thoughts of suicide or self-harm, so take those to ‘Need help now’.
