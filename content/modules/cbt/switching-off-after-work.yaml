id: switching-off-after-work
framework: CBT
level: 3
concerns: [stress, sleep]
topics: [work, rest]
title: Switching off after work
summary: Give the working day a clear end, so that less of it follows you into your evenings and days off.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: switching-off-after-work-handover
    title: Hand over to the person on tomorrow’s shift
    minutes: 5
    blocks:
      - type: text
        text: |
          On a hospital ward, nothing is ever finished. The nurses can go home because they hand over. They say where things stand and what is due, and somebody else takes it from there.

          Most jobs have no handover. You stop in the middle of six things, and the only record of where you got to is in your head. So your head keeps them warm. That is why the unsent invoice turns up while you are brushing your teeth.

          You can write a handover all the same. The person taking over is you, tomorrow.
      - type: text
        heading: What makes a note convincing
        text: |
          Maeve’s first attempt says ‘Kitchen quote. Van. Tiles.’ It does nothing for her. Each word names a worry and leaves it open, and she spends supper thinking about tiles.

          The next day she writes as if to a stranger. ‘Tiles are four boxes short. Ring the supplier at eight, before loading. If they have none, start on the hallway.’ The tiles still cross her mind that evening. This time there is nothing left to work out, and the thought moves on.

          A mind seems willing to put down an unfinished task once it knows what happens next, and when. It also needs to trust that the note will be read. Leave it where you begin work, and look at it first thing. After a week of that, the reminders tend to thin out.

          The usual snag is that you work up to the last second and then run. Writing the note is part of the job, so start it five minutes before you finish. On a frantic day, cover only the item most likely to wake you.
      - type: exercise
        kind: record
        title: Today’s handover
        intro: Brief tomorrow’s you on your most recent working day. Leave out anything confidential.
        fields:
          - label: Done, and needs no more thought
          - label: Still open, and where I got to
          - label: The next move on it, and when
          - label: Waiting on someone else
            hint: Add the day you will chase it. Until then it is theirs.
      - type: text
        text: |
          If something you missed surfaces at nine at night, jot it on a scrap of paper and put that with your keys. Opening the work itself, even to check, tells your mind that the shift is still on.
  - id: switching-off-after-work-threshold
    title: Arriving home at work speed
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Why is this bag in the hall? Has anyone started the rice? Who was meant to ring Grandad?’

          ‘Hello, Dad.’

          Malik has spent nine hours sending lorries to the right places, and he is good at it. He spots what is wrong and chases it. Nothing has told him to stop, so he comes through the door and starts running the family like a depot.

          Every job needs a certain manner. You may have to be quick, watchful or endlessly pleasant. The manner outlasts the hours, and people who live alone notice it too, when they find they are eating against the clock.

          Habits answer to cues, and a time of day is a weak one. Something you do with your body works better, such as changing your top or washing your hands and face. Done in the same way daily, with no work after it, it comes to mean that the job is over. At first it means nothing, so give it a couple of weeks.

          Malik now sits on the wall outside for two minutes and takes off his pass. The bag is still in the hall, but he usually gets the hello in first. You can try a crossing of your own below, or skip it and take off one thing you wore for work.
      - type: audio
        title: Clocking off
        script:
          - say: Save this for when any driving is done. Your eyes can stay open, and you can break off whenever you like.
            pause: 4
          - say: Think what the day needed you to be. Fast, perhaps, or patient, or in charge. Find a word for it.
            pause: 12
          - say: See if some part of you is still doing it. It could be your face, your shoulders or your hands.
            pause: 12
          - say: Take one thing that belongs to work and put it away from you. Do it at half your usual speed.
            pause: 15
          - say: Tell yourself that you have finished for today. Use words you could use again tomorrow.
            pause: 8
          - say: Now think of where you will spend the next hour. What pace would suit that place?
            pause: 12
          - say: Make your first move at that pace.
            pause: 3
      - type: exercise
        kind: steps
        title: Your way across
        intro: Design a short routine that you could manage even when worn out. Leave alcohol out of it, since whatever you choose will become a daily habit.
        question: Which two or three things will you do, in the same order, between work and the rest of the day?
  - id: switching-off-after-work-message-hours
    title: The cost of a message that never came
    minutes: 5
    blocks:
      - type: text
        text: |
          You looked at your work messages five times last night and there was nothing there. It took under a minute in all, so it hardly seems to count as working.

          But each look needed a reason, and the reason was a thought about what might have gone wrong. Between looks you were listening out. In effect you were on call, and few people rest well on call, even on a quiet night.

          An empty inbox also brings a little relief, which makes the next look more likely. You never learn what would have happened if you had left it.
      - type: text
        heading: Give real emergencies another door
        text: |
          As long as urgent and trivial things arrive by the same route, you have to check them all. So choose the hours when you read messages, and offer a different way in for the rare thing that cannot wait. People who would send a message without thinking will pause before they ring.

          Mei tells her team, ‘I stop reading these at half past six. If the building floods, phone me.’ She expects to be thought slack. In two weeks she gets one call. She also learns that her manager writes at ten at night because his baby is asleep then. He has been wondering why she always answers.

          Some employers do expect replies at all hours, and some hand out shifts to whoever is quickest. That is unfair, and you may be unable to change it. One look at a fixed time still costs less than a whole evening of listening out. You could also begin with a single protected night.
      - type: exercise
        kind: plan
        title: Closing time
        intro: Pick an hour you could keep to this week. Each morning, see what the wait actually cost.
        ifPrompt: What time, on which days, will mean that messages are closed?
        thenPrompt: What will you mute or put away, and how can a true emergency reach you?
      - type: text
        kind: caution
        text: |
          Announcing your hours suits a workplace where you can speak without fear. If the person messaging you threatens or controls you, get outside advice first and read ‘When a relationship is harming you’.
  - id: switching-off-after-work-sunday
    title: Working Monday twice
    minutes: 5
    blocks:
      - type: text
        text: |
          It sets in at about four on Sunday, or whichever day is your last one off. The light changes and your stomach drops. You are still free for hours, but you spend them in tomorrow’s meeting.

          Monday is often worse from a distance. Seen from Sunday, the whole week arrives in one lump, and you can do nothing about any of it. Once you are there it comes a task at a time, and you have your hands to work with.

          Many people also leave Sunday evening bare. They turn down plans because of the early start, and save up the ironing. Dread then has the place to itself.
      - type: exercise
        kind: choose
        title: Take the evening back
        intro: Think of the last free evening before you next work. Even one claimed half hour makes a fair trial.
        question: What will you change about it?
        options:
          - Decide my first task before I leave work for the break
          - Get clothes and bag ready in the morning, then stop
          - Move the chores to another day
          - Save my favourite meal or programme for then
          - Arrange a call or a visit for the hour it usually starts
          - Leave the inbox shut, with no preview
          - Score the dread, then score the real day at noon
      - type: text
        kind: example
        text: |
          For a month, Miriam writes down on Sunday how bad she expects Monday to be. On Monday at lunch she writes how bad it is. The forecasts are 8, 8, 9 and 7. The real days get 4, 5, 8 and 4.

          She moves her weekly card game from Friday to Sunday. The drop still comes at four, but by six she is too busy losing to attend to it. She also looks into that one real 8, and finds it was the day she covered the front desk alone.
      - type: text
        text: |
          Doing a little work to get ahead is tempting, and it does ease the feeling for an hour. It also teaches you that the feeling must be paid off, and the working week creeps back a day.

          If your scores show that Monday is as bad as you feared, believe them. The job needs looking at, and ‘Running on empty’ is a place to start. Dread that makes you sick, tearful or sleepless most weeks is a reason to see a doctor or a therapist.
