id: heavy-mornings
framework: CBT
level: 2
concerns: [low mood, sleep]
topics: [motivation, rest]
title: Heavy mornings
summary: Make the first hour ask less of you, get from the alarm to upright, and keep the morning from deciding the whole day.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: heavy-mornings-night-before
    title: Defeated by the sock drawer
    minutes: 4
    blocks:
      - type: text
        text: |
          Bianca has been sitting on the edge of the bed in a towel for twenty-five minutes. She did the hard part, and got up and washed. Now she has to choose what to wear. The grey trousers might be dirty, and the black ones need the other shoes. It might as well be algebra.

          A morning is full of small forks. Shower or not, which top, what to eat, which bus. When you are well, you pass them without slowing. You choose by a faint feeling of preferring one thing, and low mood takes that feeling away. With nothing to tip the balance, any fork can become a place to stop.

          Many people who are low find that their head clears somewhat by evening. If that is so for you, there is someone available who can make these choices in a tenth of the time. Let your evening self do it, as you might for a guest with an early train.
      - type: text
        heading: Decide with objects
        text: |
          A choice that exists only in your head can be reopened. So turn each into a thing in a place. Bianca piles her clothes on the chair, with the underwear on top. She stands a bowl and spoon by the cereal.

          Some choices can be settled for good. Nobody will mind if you eat the same breakfast for a month.

          The evening self has one fault, which is optimism. It will want to lay out running shoes and plan an omelette. Prepare for the person who really woke up this morning, and only remove work from them.

          All this should take five minutes. If your evenings are as bad as your mornings, use whichever hour is least heavy, or settle only the fork where you most often stall.
      - type: exercise
        kind: choose
        title: Settle it tonight
        intro: Run through this morning and notice where you came to a halt.
        question: What could be already decided when you wake?
        options:
          - Every piece of clothing, down to the socks
          - Whether it is a shower day
          - Breakfast, out where I can see it
          - Keys, pass and bag by the door
          - The exact time I leave or log on
          - What the children wear and take
          - The first thing I do once dressed
  - id: heavy-mornings-sequence
    title: From the alarm to the floor in five moves
    minutes: 5
    blocks:
      - type: text
        text: |
          Lying there, you are seldom thinking about standing up. You are thinking about everything that standing up leads to, all the way to evening. No wonder it will not lift.

          A fixed sequence swaps that load for one movement at a time. Each is too small to argue about, and because the order never changes, each comes to prompt the next.

          Bongani’s goes lamp, covers, elbow, water, feet. He says the words in his head like a list of stations. His phone used to come second, and the line ended there, so it now comes after the kettle. Some days he stalls at the elbow. Then he starts again from ‘lamp’, without any speech about it.

          You can rehearse with the recording now, and play it for real tomorrow. If you do not stand, or need help to, let your sequence end at sitting up. On the worst mornings, that can be anyone’s finish line.
      - type: audio
        title: One movement at a time
        script:
          - say: This is meant for bed, and never for the car. It works well with your eyes open. Skip any move that hurts, and stop if you need to.
            pause: 4
          - say: The day can wait. For now, move your fingers, and then your toes.
            pause: 8
          - say: Reach out and let in some light, from a lamp or a curtain.
            pause: 12
          - say: Push the covers down as far as your waist.
            pause: 8
          - say: Roll on to your side, facing the edge. Your mind may have a lot to say. You can roll while it talks.
            pause: 12
          - say: Press down with your hand, and come up to sitting. Go slowly.
            pause: 15
          - say: Let your feet find the floor. Stay there while your head settles, and sip some water if you have it.
            pause: 20
          - say: If you are dizzy, remain seated. If you feel steady, lean forward and stand, holding whatever you usually hold.
            pause: 10
          - say: That part is done. Head for the first warm thing.
            pause: 2
      - type: exercise
        kind: steps
        title: Your own stations
        intro: Fit the moves to your body and your room, with a word or two for each.
        question: What comes first when the alarm sounds, and what follows, until you are up?
        hint: Wherever you tend to get stuck, split that move in two.
  - id: heavy-mornings-midday
    title: No verdicts before noon
    minutes: 4
    blocks:
      - type: text
        text: |
          Within a minute of waking, you have checked how you feel and reviewed the day. It is going to be a bad one. This review is written before anything has happened, by someone who has had no food, light or company for many hours.

          Waking is a low point for plenty of people. The brain takes a while to come fully on, and the body’s get-going signals can feel like dread. In a spell of low mood, the early hours are often the worst of the twenty-four. So how you feel at seven may say a lot about seven and little about three.

          The harm comes when you act on it. By half past you have cancelled lunch and written off your plans. The afternoon arrives, you feel slightly more human, and there is nothing left in it. The day is indeed bad, and the morning looks like a prophet.
      - type: text
        kind: example
        text: |
          Scrolling back through her messages, Anneke sees that she has pulled out of nine things since the spring. Every one of those messages was sent before nine in the morning. On at least five of the days, she remembers wishing later that she could go after all.

          She makes a rule that she may cancel anything she likes, at noon. On the first day, noon comes and she still cancels. On the second, she is halfway through a sandwich before she remembers that she was going to.
      - type: text
        text: |
          You need not tell yourself the day will be good. You do not know that either. ‘Too early to say’ is all that the facts support, and saying it once is a start even if you do nothing more.

          The same goes for larger verdicts, on your job or how you have turned out. Dawn is fond of those, and they can be given a later hearing too.

          If you wake at other hours, make it four or five hours after rising. If your own low point is the evening, turn the rule round.

          Some things must never be left until noon. If you wake thinking of suicide or self-harm, or you are in danger, ‘Need help now’ is there at any hour.
      - type: exercise
        kind: plan
        title: Adjourn the case
        intro: The morning verdict tends to come in the same words each day, which makes it easy to recognise.
        ifPrompt: What does your mind announce about the day when you wake?
        thenPrompt: What will you reply, and until what time will you leave your plans standing?
  - id: heavy-mornings-long-hours
    title: Eleven hours in bed and still worn out
    minutes: 5
    blocks:
      - type: text
        text: |
          If eight hours have left you exhausted, it stands to reason that you need nine. When nine do not work, you try eleven. You are waiting to wake up refreshed, and will get up when that happens.

          It helps to look at what the extra hours are made of. Amir, who is between courses and has nowhere to be, first wakes at about half past eight. He gets up near noon.

          He calls this sleeping in, but when he pays attention, little of it is sleep. He dozes for ten minutes, has an unpleasant dream, surfaces, thinks about his life and dives again.

          Sleep of that kind is shallow and restores little. Meanwhile he is going without the things that bring a body up to speed, which are daylight, food, water and being upright. By noon he has a thick head, and it feels exactly like needing more sleep.
      - type: text
        heading: Sleepy, or not ready?
        text: |
          There is often a second reason to stay. While you are in bed, the day has not started, and there is less of it to get through. That is a very understandable wish. It is a different need from sleep, though, and more sleep will not meet it.

          Ask yourself whether you could get up if something you really wanted were in the next room. If so, the thing to work on may be what is in the next room.

          Amir compares three noon days with three on which he is up by half past nine. He feels terrible on rising either way. The difference shows at about three o’clock, when on the earlier days his head is clearer.

          To try it, keep a full night’s sleep and trim only the dozing. Half an hour is a fair first cut, and moving to the sofa with your blanket and the curtains open counts as up.
      - type: exercise
        kind: record
        title: What were the last hours made of?
        intro: Describe your most recent long morning in bed.
        fields:
          - label: When I first woke, and when I got up
          - label: What filled the time between
          - label: Anything I was putting off meeting
          - label: How I felt by mid-afternoon
          - label: A time I could try for comparison
      - type: text
        kind: caution
        text: |
          If you truly sleep very long hours for weeks, or are never refreshed, ask a doctor why. Some illnesses need the extra rest, so trim nothing if effort leaves you worse for days. Tell the doctor, too, if you have dreaded most mornings for a fortnight.

          Get advice before changing your hours if you are pregnant or have epilepsy or bipolar disorder, and do not drive while groggy.
