id: you-and-the-mirror
framework: CBT
level: 3
concerns: [self-worth, anxiety]
topics: [shame, health, confidence]
title: You and the mirror
summary: Change how you look at yourself, check less, and stop waiting to look different before you do things. Learn when worries about food or looks need specialist care.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: you-and-the-mirror-zooming-in
    title: Stare at a knuckle for long enough
    minutes: 5
    blocks:
      - type: text
        text: |
          Pick a part of your hand that you have no opinion about. Bring it close and search it for faults for a few seconds. If hands are a sore point, use a patch of wall.

          It does not take long. There are creases, blotches, something lopsided. It starts to look peculiar. Yet it is the same as it was a minute ago, when it was fine.

          Looking is an action, and the way you do it affects what you get. Close up, a feature loses the things around it that gave it a size. Whatever fills your attention seems large. And a search for flaws only ends when it finds one.

          Now think how you use a mirror. Many people go straight to the part they dislike, lean in and stay there. They come away with a picture that is nearly all chin, or skin, or stomach. Then they assume this is the picture everyone else has.

          You look at other people quite differently. You take in the whole person, from a few feet off, moving and talking. So you are comparing a close-up of yourself with a wide shot of them.
      - type: text
        kind: example
        text: |
          Milos knows his hairline to the millimetre. One afternoon he glimpses a man in a shop window, an ordinary, pleasant sort in a green jacket. It takes him a full second to recognise himself. Then his eyes jump to the hairline, and the pleasant man is gone.

          His hair really is thinning. But for one second he saw how much of him it amounts to.
      - type: exercise
        kind: choose
        title: Take the wide shot
        intro: You are not being asked to like what you see, or to make an extra trip to the mirror. Change one thing the next time you would be there anyway.
        question: How will you look differently?
        options:
          - From as far away as I would be in a conversation
          - In the room’s normal light, with nothing that magnifies
          - Giving each part equal time, including the dull ones
          - Using plain words, such as colour and shape
          - For one job, like brushing my hair, and then leaving
          - For now, only noticing where my eyes go first
      - type: text
        kind: caution
        text: |
          If you get stuck there, or your distress keeps climbing, leave the mirror and go to another room. When mirrors have that strong a hold, leave this experiment until you can do it with a therapist.
  - id: you-and-the-mirror-retakes
    title: Was the twentieth photo any better?
    minutes: 5
    blocks:
      - type: text
        text: |
          A check is supposed to settle something. You look in the car window or the front camera so that you can stop wondering. If it worked, once would last you the morning.

          See what happens with each result. When you look bad, you need to check again soon. When you look all right, the relief is pleasant, and before long you need to know that you still do. Either way, your appearance stays at the front of your mind.

          Retakes add something of their own. To choose among twenty photos, you must study your face twenty times and reject it nineteen. That is a lot of practice at finding fault.
      - type: text
        heading: Cutting down
        text: |
          Monique counts for a day and reaches 43. That includes the kettle, the lift doors and running a finger along her jaw to feel for spots. She had guessed ten.

          She keeps the mirror for getting ready and for one look after lunch. Shop windows go first, as she finds those easiest. For three days she feels as if she has left the house with the door open. By the second week there are whole hours when she forgets she has a face.

          Photos are harder. Her rule is two takes and no zooming, and at her cousin’s party she breaks it badly. Later she shows a friend the first shot and the last. The friend cannot tell which is which.

          Expect the urge to grow before it fades, and give your eyes somewhere else to go while it does. Covering every mirror and dodging every camera would keep the fear going too. You are aiming for ordinary use, with a practical reason and an end.

          A day of counting, with nothing cut, is a sound way to begin.
      - type: exercise
        kind: steps
        title: The order they will go in
        intro: Include touching, comparing with old pictures and asking people how you look. Give each one several days before you start on the next.
        question: Which checks will you drop, from the one you would miss least to the one you would miss most?
        hint: For any you keep, set a number, such as two takes.
  - id: you-and-the-mirror-bad-body-day
    title: The same body you had at breakfast
    minutes: 5
    blocks:
      - type: text
        text: |
          At eight, Mohan dressed and gave it no thought. At three he feels enormous. His shirt is wrong, his neck is wrong, and he is making stern plans about food.

          Bodies change very little in seven hours. When the way you feel about yours swings that far, something else has usually moved.

          He goes back through the day. He slept badly. The office is hot, so he can feel his collar. At half past two, a group went for coffee and nobody asked him. It was about ten minutes later that he noticed his neck.
      - type: text
        heading: Why the body gets the blame
        text: |
          If you have disliked your looks for years, that is the best-worn path in your mind. All sorts of discomfort run down it. Lonely, tired, bloated and told off can each arrive as ‘I look disgusting.’

          In a way it is an easier problem to have. Feeling left out is vague and leaves you helpless. A neck is something definite, and seems to come with a plan. But the plan is aimed at the wrong thing, so the real hurt gets no attention.

          Mohan undoes his top button and admits that he minded about the coffee. He does not feel handsome. He does drop the stern plans, and eats his usual dinner.

          Sometimes the cause is direct. Somebody made a remark, or a seat was built too small. Being hurt by that needs no decoding, and the fault lies with the remark or the seat. On other days you will find no cause at all. You can still say ‘this is a bad body day’, and put off any decisions about your body until it has passed.
      - type: exercise
        kind: record
        title: What else was going on?
        intro: Take a recent time when you suddenly felt worse about your looks. Leave out any description of your body. If you find yourself listing faults, close this for today.
        fields:
          - label: When I last felt neutral, and when it turned
          - label: What happened in between
          - label: Anything physical
            hint: Heat, tight clothes, tiredness, pain, a point in a monthly cycle
          - label: The feeling, if I could not mention my looks
          - label: What would help with that feeling
  - id: you-and-the-mirror-postponed
    title: The list headed ‘once I look better’
    minutes: 5
    blocks:
      - type: text
        text: |
          Swimming is often on it. So are dancing, dating, visiting an old friend, wearing yellow and being in the family photograph. None of these has been refused, exactly. They are waiting until the weight, the teeth or the skin is sorted out.

          Because it feels like a delay, you never add up the cost. And each time you wait, you act out the belief that people who look like you cannot do this. Beliefs get stronger when they are acted on.

          It seems as though you should feel better about your body first and go afterwards. More often it works the other way round. While you are busy doing something, your body is the thing you are doing it with, and there is less attention left for how it appears.
      - type: text
        kind: example
        text: |
          Mairead has not swum in the nine years since psoriasis spread to her legs. She predicts that everyone will stare, and that she will think of nothing else the whole time.

          She picks a quiet session. The walk from the changing room is as horrible as she expected, and lasts twelve seconds. One woman does look. Then Mairead is in, and somewhere in the third length she is thinking only about her arms, and how she had forgotten the sound under water.

          She books again for Friday.
      - type: text
        text: |
          Notice that her test did not depend on nobody looking. People do sometimes look, and a few are rude. The better questions are how much of the time was spoiled, and whether you got what you came for.

          Choose a friendly setting, and take someone along if you like. Once there, try to be in it. An hour spent tugging at your clothes and watching for glances will teach you only that it was tiring.

          The whole thing may be too big for this week. Looking up the opening times is a real move, and so is wearing the yellow shirt indoors.
      - type: exercise
        kind: prompts
        title: Take one thing off the waiting list
        intro: Go for something you actually want, however small.
        questions:
          - What have you been putting off until you look different, and for how long?
          - What version of it could you do this month, looking as you do now?
          - While you are there, what do you want to be paying attention to?
  - id: you-and-the-mirror-specialist-care
    title: You do not have to look ill to need help
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I’m not bad enough yet’ keeps a great many people from care. They have a picture of who gets an eating disorder, and they are too old, too large or too male to match it. Or they spend hours a day on one feature, and think a doctor would call them vain.

          These problems come at every size and age, and often cannot be seen from outside. A better guide is how much of your life they take. The rules about food get tighter, or eating comes to feel out of control. Meals have to be made up for, and an injury no longer earns a rest.

          Worry about looks can spread in the same way. A person stays in so as not to be seen, or goes from one cosmetic fix to the next. Often they hide how much time it takes.

          An app cannot tell you what you have, and there is no score to reach. If it troubles you, or someone who loves you, it deserves a doctor’s time.

          There are specialist treatments both for eating problems and for consuming worry about appearance. They tend to go better when started early. Self-help alone is a poor match, as tracking and goals can get turned into more rules.
      - type: text
        kind: caution
        text: |
          Get emergency medical help for fainting, chest pain, an uneven heartbeat, confusion or vomiting blood. Be seen today if you are hardly eating or drinking. If the way you feel about your body brings thoughts of suicide or self-harm, use ‘Need help now’.
      - type: text
        heading: Saying it
        text: |
          Marcus, 44, is admired at his gym for his discipline. He tells a doctor that he is a bit stressed about his diet, and is told he looks very well.

          He goes back with it written down. ‘I think about food all day. I haven’t eaten with my children since last summer. I’d like to be assessed by someone who knows about eating disorders.’ This time he is referred.

          Hours spent and things lost are what get heard. Part of you may not want to give any of it up, and you can say that too. If a doctor feels too far for now, an eating disorder charity or one trusted person could hear it first.
      - type: exercise
        kind: plan
        title: An opening sentence
        intro: This is only for planning your words, and nobody reads or responds to it. If you see no need at present, write what you would say should that change.
        ifPrompt: When could you next speak to a doctor, or to someone who would help you reach one?
        thenPrompt: What will you say first, and what will you ask for?
