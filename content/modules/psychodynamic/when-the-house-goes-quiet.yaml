id: when-the-house-goes-quiet
framework: PSYCHODYNAMIC
level: 2
concerns: [sleep, anxiety]
topics: [rest, emotions]
title: When the house goes quiet
summary: Wonder about what night-time stirs in you, why letting go can be hard, and what helps you feel accompanied.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-the-house-goes-quiet-waiting
    title: The only appointment you had free
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I was fine all day,’ people say, as if the night had made the trouble up. Sometimes it has. Tiredness and darkness make most things look worse. But it is also worth asking how you managed to be fine.

          A day offers endless help with not feeling things. Something stings at ten past eleven, and at once there is a message to answer. You tell the sting ‘later’. Then you lie down, with nothing in your hands for the first time since morning, and it is later.

          By then the feeling may have come loose from its cause. It shows up as restlessness, or fastens on to something trivial.
      - type: text
        kind: example
        text: |
          At one in the morning Kaveh is fretting about whether he ordered the right size of bin bags. He knows this is absurd. He goes back through the day, looking for anything he stepped over.

          It was at the school gate. His daughter let go of his hand before the corner and said he needn’t come any further. He had said, ‘Quite right,’ and hurried for his train.

          ‘Oh,’ he thinks. ‘That.’ He is awake a while longer, but sad now, which is quieter than the bin bags.
      - type: text
        heading: A hearing can be short
        text: |
          There was nothing for Kaveh to solve. Many feelings ask only to be noticed by the person they belong to. That takes a sentence, such as ‘That hurt more than I let on.’ If you find yourself building a case or planning replies, you have gone past hearing it, and the rest can wait for daylight.

          The longer-term answer is to offer an earlier slot. A couple of empty minutes, well before bed, gives the day’s leftovers somewhere else to go. If you are reading this in the night, give the feeling a one-word name and leave the plan until morning.

          If a feeling grows as you look at it, stop and put a light on. And if the night has brought thoughts of suicide or self-harm, those should not wait for morning. Go to ‘Need help now’.
      - type: exercise
        kind: plan
        title: An earlier slot
        intro: Find a gap that you usually fill, such as a wait for the kettle or the last stretch home.
        ifPrompt: Which pause in your afternoon or early evening will you leave empty?
        thenPrompt: What will you ask yourself about the day so far?
  - id: when-the-house-goes-quiet-old-bedtime
    title: Tucked in, or sent to bed
    minutes: 5
    blocks:
      - type: text
        text: |
          For a small child, bedtime is a parting. Everyone else stays in the light, and you go off alone. Each household handles that in its own way, a few thousand times over, and it would be surprising if none of it stuck.

          Two friends compare notes. For Klara, bed was where you were sent when you had been bad. She could hear the others laughing at the television. At 33 she still feels faintly disgraced by an early night, and is always last to leave a room.

          Lwazi shared a mattress with two cousins and fell asleep to adults talking on the step. Nobody ever went to bed alone. He now has the dark, silent room that sleep advice recommends, and it feels as if everyone has left.

          The same tip could suit one of them and be useless to the other. That is a reason to know what bed has meant to you.
      - type: text
        kind: caution
        text: |
          If nights were unsafe when you were young, please pass over this exercise, and do not go searching for memories. Dread or numbness as you read is a signal to stop and put a light on.
      - type: exercise
        kind: choose
        title: What going to bed meant
        intro: Go by the general flavour. This is better done by day.
        question: Which come closest?
        options:
          - The one time I had someone to myself
          - Being got out of the way
          - Missing the fun
          - A punishment
          - Privacy at last
          - Warm bodies and voices nearby
          - Waiting for someone to come home
          - Nothing marked it, and I dropped off wherever I was
          - I don’t remember, and will leave it there
      - type: text
        heading: Is any of it still in the room?
        text: |
          Tonight, notice your mood at the moment you decide to turn in. See whether it resembles what you picked. It may not. Poor sleep has many causes, and a link to the past is only ever a guess.

          If it does, you are now the one who runs bedtime. You can bring back something that was good, or supply something that was lacking.

          Lwazi opens his window a crack, on the side where the café is. Klara tries saying goodnight to her housemates properly, so that going up feels like her own idea. She finds it helps on weeknights and makes no difference when there is laughing downstairs.
  - id: when-the-house-goes-quiet-off-watch
    title: Who will mind things while you sleep?
    minutes: 6
    blocks:
      - type: text
        text: |
          To fall asleep you have to leave everything unattended for hours. That takes a kind of trust. If you have ever been the one who had to listen out, some part of you may regard it as deserting your post.

          Lorna listened for her husband through four years of illness. He is well now, and she still surfaces at every creak. The one place she sleeps deeply is her sister’s sofa, in the afternoon, with pans clattering next door. The noise tells her that someone else is up.

          A sentry will not leave because she is told to relax. She leaves when she is relieved. So it may help to go over who and what is on duty. If you really are needed at night, ask which part of the watch could be handed on, if only to an alarm clock.
      - type: audio
        title: The handover
        script:
          - say: This is for a bed or a chair, never a car you are driving. Your eyes can stay open. If easing off makes you more uneasy, switch it off.
            pause: 5
          - say: Notice the part of you that is listening out. What is it listening for?
            pause: 15
          - say: It has done long hours, and it had its reasons. You might thank it.
            pause: 10
          - say: Without getting up to check, think of what is on duty tonight. The door is holding itself shut. The clock is keeping the time.
            pause: 15
          - say: Further off, people are awake on purpose. Nurses, bakers, someone minding the power supply. It is their turn.
            pause: 20
          - say: See whether the one on watch would be willing to sit down. It can stay near the door.
            pause: 25
          - say: Sleep may come or not. There is nothing more to report tonight.
            pause: 8
      - type: exercise
        kind: prompts
        title: The sentry’s orders
        intro: These can wait until morning.
        questions:
          - What are you keeping watch for, and is that duty still current?
          - Where have you slept most soundly, and who was in charge there?
      - type: text
        kind: caution
        text: |
          If someone at home makes nights unsafe, turn to ‘When a relationship is harming you’. If you have been on guard since something frightening happened, or poor sleep has spoiled your days for weeks, see a doctor or a therapist. Do not drive while drowsy.
  - id: when-the-house-goes-quiet-company
    title: The radio, the landing light and the old cardigan
    minutes: 4
    blocks:
      - type: text
        text: |
          A scaffolder in his fifties falls asleep every night to the same recorded history of canals. He has never reached the end of chapter two. He has no interest in canals, and would rather his workmates did not know.

          Many adults have something of the kind, and think they should have grown out of it. It may be more accurate to say that they grew into it.

          A young child gets through being apart from a parent with the help of a rag or a bear. The thing stands for being looked after, and it is also the child’s own, to be dragged about at will. Psychodynamic writers see this as an achievement. The child has found a way to carry company into being alone.

          We seem to rest best with a sense of somebody nearby who wants nothing from us. A real person might need an answer. The canal man goes on regardless, and does not mind being dropped in mid-sentence. A light in the hall says that the house is still there. A cardigan can hold the shape of whoever wore it.
      - type: text
        heading: Does it let you go?
        text: |
          Some night-time company works the other way. A feed or a new drama also fills the silence, but it keeps tugging your sleeve. A good companion for sleep is the same every time, and easy to leave.

          If yours keeps you up, work out what you go to it for before taking it away. Then look for something duller that gives the same thing. Someone who scrolls to feel that people are about might do well with quiet talk on a timer.

          And if you already have a thing that works, tonight’s whole task could be to use it without embarrassment.
      - type: exercise
        kind: record
        title: Your night companion
        intro: Describe what you like to have with you, or what you think you might like.
        fields:
          - label: What it is
          - label: What it would say, if it could
            hint: Perhaps ‘I’m still up’ or ‘nothing has changed’
          - label: Who or where it faintly recalls
          - label: Whether it lets me drift or holds me awake
