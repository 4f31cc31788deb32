id: two-weeks-of-sleep-notes
framework: CBT
level: 2
concerns: [sleep]
topics: [rest, habits]
title: Two weeks of sleep notes
summary: Keep a one-minute sleep diary, read the pattern in it, and give one change a fair trial.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: two-weeks-of-sleep-notes-rough-diary
    title: A few guesses over breakfast
    minutes: 4
    blocks:
      - type: text
        text: |
          How did you sleep a week last Tuesday? Unless it was dreadful, you have no idea. Bad nights are long and vivid, while decent ones leave nothing to remember. So when you sum up your sleep from memory, the worst nights do most of the talking.

          A diary gives every night one vote. It takes about a minute, soon after you get up, and it is made entirely of guesses.

          That may sound sloppy. But getting exact times would mean watching the clock all night, and you would spoil the thing you were measuring. A guess to the nearest half hour is fine. If you tend to be out, you will be out in the same direction each day, and changes will still show.
      - type: exercise
        kind: record
        title: Last night, roughly
        intro: Answer quickly, with the first figure that seems about right. Use these same lines each morning for a fortnight, here or on paper.
        fields:
          - label: When I got into bed, and when I got up
            hint: On rushed mornings, note these two times alone
          - label: About how long it took to drop off
          - label: About how long I was awake after that
          - label: My guess at total sleep
          - label: Anything unusual
            hint: A nap, a drink, pain, a late shift
      - type: text
        heading: Why leave the tracker off?
        text: |
          A watch or ring makes guesses too, mostly from your movement and pulse. It then presents them with great confidence.

          Chen used to wake feeling reasonable, see a score of fifty-eight, and feel tired at once. She had come to check her wrist to find out how she was.

          For these two weeks the watch goes in a drawer, and a card goes by the toaster. On the first morning she is surprised at how long it takes her to form an opinion of her own.

          If a doctor has asked you to wear a device, carry on with it.

          Keep the notes away from the bed, and do not look at them again during the day. When you miss a morning, leave it blank. A little extra wakefulness is common in the first few nights of recording. If you are still lying there drafting tomorrow’s entry after a week, the diary is not for you, and you can drop it.
  - id: two-weeks-of-sleep-notes-average-swing
    title: Seven nights read side by side
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I get four hours a night,’ Duncan tells people. After a week of morning notes, his hours of sleep look like this: six, four, seven and a half, five, seven, four and a half, eight.

          There is a four in there, so he was not making it up. But add them together and divide by seven, and you get six. He has been introducing himself by his worst night.

          That is the first figure to find, the average. It shows roughly how much sleep you are managing at present. It may be less than you would like, and it is often more than you feared.
      - type: text
        heading: The distance from worst to best
        text: |
          The second figure is the swing. Duncan’s is four hours, from shortest night to longest. Someone who slept a steady six would have the same average and a much easier week, because they would know what was coming.

          Now look at the order. Each of his short nights is followed by a longer one. He had thought that his sleep was random and might one day fail entirely. On paper it is more like a see-saw, and being short of sleep keeps tipping him back into it.

          There is a swing in his getting-up time too. It runs from six on working days to nearly eleven on Sunday, and the four-hour night came straight after the long lie-in. That is a clue, though one week cannot prove it.

          Your week may show no such shape. It may be evenly poor, which is also useful to know and to show a doctor. Either way, these figures only describe. Do not turn the average into a target, or use it to ration your time in bed.
      - type: exercise
        kind: prompts
        title: Read your week
        intro: Use whatever nights you have noted or can recall. To dodge the arithmetic, put them in order of length and take the middle one.
        questions:
          - What is your average, and how does it compare with what you usually tell people?
          - How far apart were your shortest and longest nights, and your earliest and latest mornings?
          - What came before the worst night, and what came after it?
  - id: two-weeks-of-sleep-notes-early-nights
    title: In bed at nine, asleep at the usual time
    minutes: 5
    blocks:
      - type: text
        text: |
          Getting to the station two hours early does not bring the train any sooner. You only see more of the platform.

          Sleep runs to something like a timetable. It comes when you have been awake long enough and your body clock agrees that it is night. Being worn out, or having a big day tomorrow, does little to move it. In fact many people have a wakeful spell a couple of hours before their usual bedtime, which is exactly where an early night puts them.

          Sleep notes can show whether this is happening to you. Here are two entries from a teaching assistant’s diary.

          - Monday. Shattered, so bed at nine. About three hours to drop off. Up at seven.
          - Thursday. Sister came round, so bed at half past eleven. About twenty minutes to drop off. Up at seven.

          She remembers Monday as a terrible night and Thursday as a good one. Yet on both she fell asleep at around midnight, and she got the same seven hours. All that Monday added was a long stretch of lying in the dark, feeling that something was wrong with her. It also cost her an evening.

          The spare time does not always turn up at the start. You might drop off early, then lie awake at three. So compare the total sleep as well.

          If your early nights really do bring more sleep, keep them. You were probably short of the chance to sleep, which is a different problem with a happier answer.

          If they bring only more waiting, try staying up until your normal time. You can still stop work, get into nightclothes and rest in a chair. When even that is a struggle, make the early night a quarter of an hour less early.
      - type: exercise
        kind: plan
        title: For the next worn-out evening
        intro: First think back to your last early night, and work out about when sleep arrived.
        ifPrompt: What usually makes you head for bed well before your normal time?
        thenPrompt: How will you rest out of bed until your eyelids are heavy?
      - type: text
        kind: caution
        text: |
          Do not push your bedtime later than usual, and go to bed when you are ill or nodding off. If you have bipolar disorder or epilepsy, or are pregnant, check with a clinician before altering your sleep times. Whenever you went to bed, do not drive on a day when you feel sleepy.
  - id: two-weeks-of-sleep-notes-one-change
    title: Give it seven nights before the verdict
    minutes: 5
    blocks:
      - type: text
        text: |
          People who sleep badly have usually tried everything. Look closer, and each thing was often tried for a night or two, in desperation, alongside several others.

          That method can teach you very little. Sleep bounces about by itself, and you are most likely to try something new after your worst night, when a better one was due anyway. So the new thing works once, seems to stop working, and joins the pile. Meanwhile a change that needed time is dropped on day two.

          And if you alter five things and do sleep well, you are stuck with all five, since you dare not find out which it was.

          A fairer trial is dull but short. Take one ordinary week of notes. Then change a single thing, keep it up for seven nights, and compare the two weeks as wholes.
      - type: text
        kind: example
        text: |
          Dorota chooses to drink her morning tea on the balcony, for the daylight. She decides in advance that what she cares about is how long she takes to fall asleep.

          The third night is awful, and at two in the morning she is ready to order a new pillow. But she has written ‘Decide on Sunday’ across the top of her notes.

          On Sunday she counts. In the first week there were five nights when dropping off took over an hour. In the second there were three. It could be chance. The tea is no trouble, so she gives it another week.
      - type: text
        text: |
          A modest shift like that is what progress normally looks like. Keep the change if it helped or was pleasant, and drop it with a clear mind if a fair run shows nothing. Stop at once if it leaves you much sleepier by day, and do not drive drowsy.
      - type: exercise
        kind: choose
        title: This week’s single change
        intro: Pick one only. The best choice is the one you could still manage on the worst day of the week.
        question: What will you put on trial?
        options:
          - Some daylight soon after waking
          - No caffeine after lunch
          - Finishing chores an hour before bed
          - The clock turned to the wall
          - A cooler or darker room
          - No change yet, only a week of notes
      - type: text
        kind: caution
        text: |
          Take your notes to a doctor if poor sleep has dragged on for over a month and is spoiling your days. Go sooner if anyone has heard you gasp or stop breathing in the night.
