id: night-owl-early-world
framework: CBT
level: 3
concerns: [sleep]
topics: [rest, study, habits]
title: A night owl in an early world
summary: Work out whether your body clock runs late, and use light and small changes of timing to bring it closer to the hours you have to keep.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: night-owl-early-world-late-clock
    title: A good sleeper at the wrong hours
    minutes: 5
    blocks:
      - type: text
        text: |
          Two flatmates go to bed at eleven, and both are still awake at half past one. Both feel dreadful when the alarm goes. It looks like the same problem, until they have a fortnight off.

          Nikhil starts going to bed at two. He is asleep in ten minutes, and he wakes at ten feeling like a new man. Orla tries the same hours and lies awake as usual. Her sleep is thin and broken wherever she puts it.

          Inside each of us is a clock that sets when we can sleep. Some run later than others. This is partly inherited, and it tends to be at its latest around the age of twenty. For a few hours before your natural bedtime, the clock works hard to keep you alert. Nikhil has been lying down in the most wide-awake part of his day.
      - type: text
        heading: Why the difference matters
        text: |
          Advice about calming your mind will do little for a late clock. You may well be fretting at midnight, but so would anyone left in the dark for hours with nothing to do. What moves a clock is light and timing. Someone like Orla would get more from ‘Making bed a place for sleep’.

          The two can also overlap. Years of early nights that never worked can teach you to dread bed. And some people are sleepy by eleven but stay up because the night is all they have to themselves. So ask when your eyelids really grow heavy, whatever time you give in to them.

          If you have been called lazy, try counting the hours. A person who sleeps from two until seven has had far less rest than the early riser who is scolding them.
      - type: exercise
        kind: record
        title: Your sleep with no alarm
        intro: Think of the last time you had several free days in a row. Leave out the first two nights, which were mostly catching up.
        fields:
          - label: When I became properly sleepy
          - label: How easily I dropped off and stayed asleep
          - label: When I woke by myself, and how I felt
          - label: The hours when my head is clearest
            hint: If you never get free days, answer only this one
      - type: text
        kind: caution
        text: |
          These notes cannot diagnose anything. If your hours are costing you a course or a job, or they creep later and later round the clock, take them to a doctor and ask about a sleep clinic.
  - id: night-owl-early-world-light
    title: Your body clock cannot read a watch
    minutes: 5
    blocks:
      - type: text
        text: |
          The clock in your brain has to guess the time, and its main clue is the light that reaches your eyes. Brightness soon after your natural waking time tells it the day has begun, and it moves a little earlier. Brightness late in the evening tells it the day is still going, and it moves later.

          Now look at how a night owl tends to live. Mornings are painful, so the curtains stay shut. Evenings are the best part, so every lamp is on. A clock that already leans late gets pushed the same way from both ends.

          Your eyes adjust so well that you would never notice. A kitchen can look as bright as the street, when even a cloudy sky gives many times more light.
      - type: text
        kind: example
        text: |
          Phuong has set her phone to turn orange at night, and cannot see why it has made no difference. She reads it under a white ceiling light. Then she cleans her teeth at a mirror ringed with bulbs.

          She swaps the ceiling light for one low lamp and does her teeth earlier. In the morning she waits for the bus outside the shelter, hood down. For a week there is no change. In the second week she finds herself yawning at half past twelve.
      - type: exercise
        kind: choose
        title: One for each end of the day
        intro: Mornings and evenings work as a pair, so look for something you could repeat at both.
        question: Which changes would fit your home?
        options:
          - Have my first drink outdoors
          - Spend part of my morning trip in the open air
          - Sit right beside a window for the first half hour
          - On a bad day, open the curtain and nothing more
          - Use low lamps for the last two hours
          - Turn screens well down in the evening
          - Listen to something late on instead of watching
      - type: text
        text: |
          Begin from the time you wake now. If your body thinks it is still the middle of the night, a blast of dawn can push the clock the wrong way. Let the light come earlier as your waking does.
      - type: text
        kind: caution
        text: |
          Keep stairs and floors lit well enough to be safe, and never look straight at the sun. Ask a clinician before using light to move your sleep if you have bipolar disorder, epilepsy or an eye condition, or are pregnant.
  - id: night-owl-early-world-small-steps
    title: Why the grand early night never takes
    minutes: 5
    blocks:
      - type: text
        text: |
          Term starts on Monday, so on Sunday you go to bed three hours early. You lie there, wide awake, until your usual time and then a bit longer. Or you try the other famous cure and stay up all night. That ends in a long sleep the next afternoon, and you are later than ever.

          A body clock will move, but only a little each day. And only one end of the night takes orders. You cannot decide to fall asleep, while you can decide to get up. So the change starts in the morning, and bedtime trails after it.
      - type: text
        kind: caution
        text: |
          If you are pregnant, or live with epilepsy or bipolar disorder, talk to your clinician before moving your hours at all. Anyone may be drowsier while shifting. Do not drive or use machinery when you are.
      - type: text
        text: |
          Start with the time you really get up, however much it embarrasses you. Hold that steady for a few days. Then bring it forward by about a quarter of an hour, and bring daylight and breakfast with it. Go to bed as soon as you feel sleepy.

          Take another step only once you are dropping off earlier too. The aim is to slide the whole night along at its full length. If your mornings are moving and your nights are staying put, you are losing sleep, so go back a step.

          Osei gets up at eleven and wants nine. He reaches ten in about a fortnight. Then a friend visits, and two late nights undo half of it, because clocks slip later far more easily than they come earlier. He picks up from half past ten.

          In the end he sticks at half past nine, and no effort will shift it. He asks to change to a later class. There is a limit to how far a clock will go, and the rest may have to come from the timetable.
      - type: exercise
        kind: steps
        title: Your next few getting-up times
        intro: Leave dates off, since each step takes as long as it takes.
        question: Starting from your true time now, which times will you move through?
        hint: Keeping to the first one for a week is a fair start by itself.
  - id: night-owl-early-world-weekends
    title: Flying west every Friday
    minutes: 4
    blocks:
      - type: text
        text: |
          Up at seven all week, and at noon on Saturday and Sunday. As far as your body knows, you have crossed an ocean for the weekend. On Monday you fly back, and nobody makes any allowance for the trip.

          Two late mornings mean two days without early light, so the clock drifts. By Sunday at eleven you have been awake for only eleven hours. You cannot sleep, you begin the week short, and by Friday you badly need another lie-in.

          That need is real. Being told to get up at seven every day, when the weekend is the only proper sleep you get, is poor advice. The more useful aim is a smaller gap, with the missing sleep made up somewhere else.
      - type: text
        heading: Striking a bargain
        text: |
          Paloma sings with a band on Friday nights and has no wish to stop. She leaves Saturday morning alone. Sunday is the one that spoils Monday, so she works on that, trying half past ten in place of noon.

          An alarm alone fails three Sundays running. There is nothing to get up for, and she knows it. What works is agreeing to meet her brother at the bakery. She has a twenty-minute nap after lunch if she is flagging. On Sunday nights she now drops off about an hour sooner.

          Notice that she chose something she likes, out of doors, with a person waiting. A tired owl will seldom leave a warm bed for the sake of a principle.

          If you cannot spare any of the lie-in yet, leave the curtains partly open, and take any weeknight chance to turn in when you feel sleepy. The less you owe by Friday, the less you will need to repay.
      - type: exercise
        kind: plan
        title: The last free morning
        intro: Think of the day before your early starts begin again, whichever day that is for you.
        ifPrompt: What time will it be, a little earlier than you usually surface?
        thenPrompt: What will you get up for that you would be sorry to miss?
      - type: text
        kind: caution
        text: |
          Never trim sleep you need in order to drive safely. With bipolar disorder, epilepsy or pregnancy, check even a weekend change with whoever looks after your health.
