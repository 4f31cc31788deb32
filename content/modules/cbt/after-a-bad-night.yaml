id: after-a-bad-night
framework: CBT
level: 2
concerns: [sleep, stress]
topics: [rest, work]
title: The day after a bad night
summary: Get more out of a tired day, make a sensible choice about napping, and know when you are too sleepy to be safe.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: after-a-bad-night-spend-energy
    title: Is your energy really a battery?
    minutes: 5
    blocks:
      - type: text
        text: |
          After a poor night, most of us go into power-saving mode. We picture a battery at twenty per cent that has to last until bedtime. So we sit still, keep the blinds down, speak to nobody and do the dullest jobs.

          If the picture were right, your energy could only fall as the day went on. Yet you have probably felt dreadful at eight and passable at eleven, or been revived by an unexpected visitor. Batteries do not do that.

          How alert you feel depends on the night, and also on light, movement, company and interest. Saving energy cuts off all of those. A well-rested person who spent the day that way would be yawning too.
      - type: exercise
        kind: rate
        title: Spend a little and see
        intro: This works best as a test when you are flagging and would prefer to stay where you are.
        question: How awake do you feel?
        low: Barely awake
        high: Fully alert
        task: For three minutes, do something with daylight or movement in it. Go to the end of the road, shake out a rug, or sit at an open window and sing along to one song.
      - type: text
        heading: A longer trial
        text: |
          Catalina splits a tired day at the library where she works. She spends the morning conserving, with data entry in the back room and her break in a chair. By noon she has sunk from four to three.

          In the afternoon she spends. She walks to the far sandwich shop and then runs the toddlers’ rhyme session, which she had meant to swap. At four o’clock she gives herself a six. Suspecting the time of day, she reverses the order after her next bad night, and the spending half wins again, by less.

          The lift is temporary and does not replace sleep. What it shows is that some of the day is still in your hands. Knowing that can make a wakeful night less alarming.
      - type: text
        kind: caution
        text: |
          Skip this test if you have a condition where exertion leads to a crash later. For you, rationing energy is sound, and ‘Good days and crashes’ is the better guide. Feeling brighter after a walk also does not make a sleepy person fit to drive.
  - id: after-a-bad-night-scanning
    title: Taking your own tiredness every ten minutes
    minutes: 4
    blocks:
      - type: text
        text: |
          Pay attention to your eyelids for a few seconds. Are they slightly heavy? Is there a bit of grit there, or tightness behind the eyes?

          Almost anyone who looks will find something, however well they slept. A body is full of small sensations that go unnoticed until they are sent for.

          After a bad night, you send for them all day. It starts before you are out of bed, with a survey of the damage. Then comes the mirror. Later you test your concentration while reading, and since you cannot test it and read at once, you lose the thread. Each finding brings a small stab of worry, which prompts the next check.

          The tiredness is real. Checking keeps it in the front of your mind, so that you get none of the stretches in which you might have forgotten it.
      - type: text
        kind: example
        text: |
          Two sisters are up most of the same night with a sick dog. Next day they work the same market stall.

          One greets each regular with how little she has slept, and studies her eyes in the side of the van. She could draw you a graph of her day. The other says, ‘Well, I’ll be tired,’ and gets caught up in a dispute about the price of plums.

          Both are worn out by evening. The second one was aware of it for perhaps an hour in all.
      - type: text
        text: |
          You can treat the question as answered. Yes, you are tired, and no further reports are needed. When you notice a check starting, look for a detail outside you, such as what the person opposite is wearing or what your hands are doing.

          If you drop only one, make it the first. Nearly everyone is groggy for a while after waking, so that reading says little about the day ahead.

          There is one check to keep. Before you drive or do anything hazardous, ask honestly how sleepy you are, and act on the answer.
      - type: exercise
        kind: choose
        title: Checks you could retire
        intro: Tick those you recognise, then choose one to go without until lunch.
        question: How do you keep track of your tiredness?
        options:
          - Surveying my body as soon as I wake
          - Inspecting my face
          - Counting yawns
          - Testing whether my brain is working
          - Telling each person I meet about the night
          - Going back to my sleep score
          - Working out the hours left until bed
  - id: after-a-bad-night-nap
    title: A nap is borrowed from tonight
    minutes: 5
    blocks:
      - type: text
        text: |
          One article says that naps are wonderful and the next says never to take one. They are talking to different people.

          A nap uses up some of the sleepiness that you have been building towards bedtime. Whether you can afford that depends on why your night was short.

          Dumisani was called out at two to mend a burst water main. He normally sleeps the moment he lies down, and he has sleepiness to spare. A nap will do him good and cost him little.

          Cheryl was in bed for eight hours and awake for half of them, as she often is. Today’s heavy eyes are the best thing she has going for tonight. If she spends them at four in the afternoon, she is likely to be staring at the ceiling again.

          So ask whether you lacked the chance to sleep, or had the chance and could not use it. In the second case, it usually pays to hold out.

          Safety overrules this. Never drive or do anything risky while you are fighting sleep. Illness and pregnancy can be good reasons to nap as well. With bipolar disorder or epilepsy, lost sleep has risks of its own, so ask your clinician before you try holding out.
      - type: text
        heading: If you do lie down
        text: |
          Go early, in the dip after lunch, so that there is time to build up sleepiness again. Set an alarm for twenty minutes or so. Much longer and you may sink into deep sleep, and wake feeling worse than before. Allow a while to come round before doing anything that needs care.

          People like Cheryl often find that they cannot nap even when they try, and then have a second failure to add to the day. She does better with ten minutes in a chair with her feet up, aiming only at a rest.

          Make the choice in the morning. At three in the afternoon, with the bed in view, you will not be a neutral judge.
      - type: exercise
        kind: plan
        title: Settle it before the slump
        intro: Decide which of those two people you are more like at present. If a clinician has given you advice about naps or sleep times, that comes first.
        ifPrompt: When and where does the longing to lie down usually hit you?
        thenPrompt: Will you nap with an alarm, or what will you do to get through that half hour?
  - id: after-a-bad-night-too-sleepy
    title: When the open window is a warning
    minutes: 5
    blocks:
      - type: text
        text: |
          Most things can be done tired. Driving is an exception, along with ladders, blades and heavy machines. A sleepy brain can switch off for a few seconds without asking you, sometimes with your eyes open, and you may never know that it happened.

          People can generally tell that they are sleepy. What they cannot tell is how close they are to going under. So ‘I’ll stop if it gets worse’ is no protection, and the early signs have to be the signal.

          - You keep yawning, or your blinks are getting slow.
          - You cannot recall the last stretch of road or the last few items you handled.
          - You drift in the lane, miss a turning or fumble a routine step.
          - Your head nods, which means that you have already been asleep.

          There is another that is easy to miss. If you have opened the window or turned up the music to stay awake, you have your answer. Those tricks do very little, and needing them is the sign.
      - type: text
        kind: caution
        text: |
          If you are sleepy before you start, do not start. If it comes on while driving, pull over at the first safe place. At a machine, switch off and tell someone.

          Sleep is the only real remedy. A short nap while safely parked, with a coffee if you normally drink it, may help for a little while. Wake fully before you move, and go no further if you are still drowsy.
      - type: text
        heading: Why sensible people carry on
        text: |
          Stopping is awkward and its costs are certain. You will be late, or lose pay, or have to explain. That can be truly unfair, and it is much easier to face if you have worked out your options beforehand.

          Denise, a care worker, is ten minutes from home when she finds herself singing to keep her eyes open. Being so near is the strongest argument for going on. She turns in at a supermarket anyway and rings her nephew. Fetching the car next day takes two buses, and she grumbles all the way there.

          If you often struggle to stay awake by day, or have ever nodded off at the wheel, see a doctor before you drive again. Sleep disorders and some medicines can cause it.
      - type: exercise
        kind: steps
        title: Your other ways of getting there
        intro: Write this while you are alert. If you do not drive, use the riskiest thing you do, such as cooking with hot oil.
        question: On a day when you are too sleepy, what will you try first, and what if that falls through?
        hint: A lift, a bus, a later start, a swap of duties. Saving one number in your phone is a beginning.
