id: loosening-a-tense-body
framework: CBT
level: 2
concerns: [stress]
topics: [health, rest]
title: Loosening a tense body
summary: Learn to notice tight muscles sooner and let them go, at rest and in the middle of a task.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: loosening-a-tense-body-tense-release
    title: Tighten it to find the off switch
    minutes: 6
    blocks:
      - type: text
        text: |
          You stop hearing a fridge until the moment it cuts out. A muscle that has been tight since breakfast fades from notice in the same way, which is why being told to relax is so little use. You cannot put down what you do not know you are holding.

          Tightening the muscle on purpose lets you find it. Then, as you stop, you feel what stopping is like. That second part is the one you are learning, so give it much longer.

          Dawit drives a delivery van, and would have said his hands were relaxed. After he makes a fist and lets go, his fingers end up more open than when he began. They had been curled round a steering wheel that was parked outside.
      - type: text
        kind: caution
        text: |
          Use about a quarter of your strength, and keep breathing throughout. Leave out any part that is sore, injured or prone to cramp or spasm. One hand alone can teach you the skill.
      - type: audio
        title: Four gentle squeezes
        script:
          - say: Sit or lie somewhere safe, well away from any driving. Eyes can be open or shut. Skip a part or finish early as you wish.
            pause: 5
          - say: Close your hands lightly, as if round a ripe peach. Notice where the effort runs.
            pause: 5
          - say: And let go. Follow the change in your fingers and up into your wrists.
            pause: 18
          - say: Lift your shoulders a little way, still breathing.
            pause: 5
          - say: Let them down. See if they settle any lower than where they started.
            pause: 18
          - say: Scrunch your face slightly, as though the sun were in your eyes.
            pause: 5
          - say: Let it smooth out, across the forehead and round the mouth.
            pause: 18
          - say: Press your legs softly into whatever is under them.
            pause: 5
          - say: Stop pressing, and leave them lying there.
            pause: 20
          - say: Stir a little, and take your time getting up.
            pause: 3
      - type: exercise
        kind: record
        title: Where was the hum?
        intro: You may feel no calmer on a first go. Being able to tell tight from loose is the result to look for, and it sharpens with a week or two of daily practice.
        fields:
          - label: The part where I felt the clearest difference
          - label: What letting go felt like there
            hint: Warm, heavy, tingling, longer, or your own word
          - label: Any part that was already tight before I squeezed
  - id: loosening-a-tense-body-release-only
    title: Letting the chair do the holding
    minutes: 6
    blocks:
      - type: text
        text: |
          Anyone who has carried a child knows that they seem to get heavier on falling asleep. Awake, the child was doing some of the carrying. You are probably doing some now, holding yourself a fraction above a seat that could take the lot.

          It is possible to let a muscle go without squeezing it first. This is quicker, it cannot be seen, and it may suit a body for which squeezing hurts. You put your attention on one part and stop doing whatever you find there.

          The difficulty is that there is nothing to do, and keen people do it anyway. Celeste, a retired dancer, pulls her shoulders down and holds them in a beautiful relaxed position until they ache. It only works when she gives up on the position and thinks about weight. How heavy would her arms be if someone else had to lift them?

          Aim for slightly looser than you were. Some tension is needed to keep you upright, and some muscles stay tight for medical reasons, whatever you think at them. Pass those by.
      - type: audio
        title: Handing over the weight
        script:
          - say: Do this in a chair or on a bed, and never at the wheel. There is no need to close your eyes, or to stay until the end.
            pause: 5
          - say: Find the space between your eyebrows. Without moving anything, let it widen.
            pause: 12
          - say: Find your tongue. Let it lie in the bottom of your mouth.
            pause: 12
          - say: Now your arms. Whatever they are resting on can have their whole weight.
            pause: 18
          - say: If you are holding your stomach in, let it be the shape it is.
            pause: 15
          - say: Feel where your back and legs are supported. See whether there is a little more you could hand over.
            pause: 20
          - say: Anything still tight can stay tight. Take back as much of your weight as you need for what comes next.
            pause: 4
      - type: exercise
        kind: rate
        title: One part, by yourself
        intro: Now try it without the voice, on whichever part of you seems to be working hardest.
        question: How tight is that part?
        low: Completely slack
        high: Rigid
        task: Rest your attention there for half a minute and think the word ‘heavy’. If you cannot find the muscle, give it one tiny squeeze to locate it. A drop of a single point is a real release.
  - id: loosening-a-tense-body-mid-task
    title: Your jaw is not helping with that email
    minutes: 4
    blocks:
      - type: text
        text: |
          Before you shift position, check two things. Are your teeth touching? Are your shoulders higher than they need to be for holding a phone?

          At rest, the top and bottom teeth sit slightly apart. But effort spreads. A child learning to write sticks out her tongue, and an adult reading a bill clamps his jaw. Muscles with no part in the job join in, and over a day they can run up a fair-sized ache.

          Ten minutes of relaxing in the evening has a hard time undoing ten hours of that. It may do more good to interrupt it briefly and often. Let your teeth part. Let your elbows hang, which brings the shoulders down with them. Carry on with what you were doing the whole time.

          The carrying on matters. You are showing your body that the onions still get chopped, and the email is no worse, when only the necessary muscles turn up.
      - type: text
        heading: It will creep back
        text: |
          Charu sews zips into jackets, hundreds a shift. She decides to let go each time she changes the thread. On the first day her shoulders are up at every single change, and she concludes that it is not working.

          But she would not say that washing her hands had failed because they got dirty again. Each release is a short rest that those muscles never used to get. After a couple of weeks, she sometimes feels her shoulders on the way up, and catches them before they arrive.

          You will not remember to do this unprompted, because tension builds when your mind is on something else. Borrow a reminder from the task. Pick one that comes round a handful of times a day, so that you are not forever inspecting yourself.
      - type: exercise
        kind: choose
        title: Pick your reminder
        intro: The release takes about three seconds. When a reminder stops catching your eye, swap it for a new one.
        question: When will you part your teeth and drop your elbows?
        options:
          - As I press send
          - While a page or a programme loads
          - When I turn on a tap
          - Each time I join a queue
          - When the phone rings, before I answer
          - When I pick up a particular tool
          - Only once today, with my first hot drink
  - id: loosening-a-tense-body-uneasy
    title: When unwinding sets you on edge
    minutes: 5
    blocks:
      - type: text
        text: |
          At the end of the stretching class, the lights go down and everyone lies still. All round the room people sigh with pleasure. Demir lasts about a minute. His heart seems very loud, his legs feel as if they are floating off, and he badly wants to be near the door.

          This happens to a good many people, and they mostly keep quiet about it. It seems absurd to be upset by relaxing. Yet there are plain reasons for it.

          Stillness takes away distraction, so you hear your pulse and your worries more clearly. Loose muscles can feel heavy or tingly, and anything unfamiliar can alarm you. And if you have lived through times when staying alert kept you safe, lowering your guard may feel like a mistake.

          Gritting your teeth and enduring it tends to teach you that relaxing is an ordeal. It is better to change the terms until you feel in charge. The dark, the silence and the lying down are all optional.

          If the quiet is the trouble, leave the radio on. If it is the odd sensations, loosen one arm for twenty seconds and keep the rest of you as it is. If it is feeling unguarded, sit up, facing the room, with your eyes open.

          Demir now spends the end of the class sitting against the wall, slowly rolling a ball under one foot. His shoulders come down quite a long way. Some people always loosen best while moving, by rocking, kneading dough or washing up in warm water.
      - type: exercise
        kind: prompts
        title: Your own terms
        intro: Answer from memory. Trying the new version today is optional, and so is relaxation itself.
        questions:
          - When you have tried to relax, at what point did it turn uncomfortable?
          - What would you change about the place, the position or the length?
      - type: text
        kind: caution
        text: |
          Stop if you feel panicky or unreal, or if bad memories start to surface. Look around, move, and name a few things you can see. A therapist can help you find a safe pace if that keeps happening.

          Take lasting pain or stiffness to a doctor, as tension may not be the cause. Chest pain or severe breathlessness needs emergency help.
