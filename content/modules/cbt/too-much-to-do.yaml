id: too-much-to-do
framework: CBT
level: 2
concerns: [stress]
topics: [work, study]
title: Too much to do
summary: Get an honest view of everything you are carrying, and choose what gets your time when it cannot all fit.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: too-much-to-do-one-list
    title: The same nine jobs going round and round
    minutes: 6
    blocks:
      - type: text
        text: |
          A small theatre can stage a whole army with a handful of actors. They march across, run round behind the scenery and march across again. From the seats, there seems to be no end to them.

          Unfinished jobs do this in your head. You can hold only a few in view at once, so they take turns. The form, the birthday, the leak, the form again. Since you never see them all together, you cannot count them, and the thought ‘I have a million things to do’ goes unchecked.

          Your mind keeps them marching because it is afraid of losing one. It may ease off once it trusts that they are stored somewhere you will look. That is why it has to be a single place. With five scraps of paper and an inbox, you still have to remember where everything is.
      - type: exercise
        kind: record
        title: Line them all up
        intro: Write quickly, without sorting, and do not break off to do any of them. These headings are only there to jog things loose.
        fields:
          - label: The ones that keep coming round
            hint: On a bad day, stop after this box
          - label: Things I told someone I would do
          - label: Waiting in messages, post or bags
          - label: Home, money and health
          - label: Things I would rather not write down
      - type: text
        heading: When you see the total
        text: |
          Deepa expects a hundred and gets twenty-three. Four turn out to be the same job in different words. Two are worries with nothing to be done about them. For a few minutes she feels worse, because what remains is still a lot. That evening, though, when the school form pops up during her bath, she can think, ‘You’re on the list.’

          Your list might be longer than you feared. Then you have learned that the strain comes from the load, which is worth knowing if you had been blaming your character.

          Either way, treat it as a store cupboard. Nobody eats everything in the cupboard in one day. Take out two or three items, put the rest out of sight, and add new ones as they turn up.
  - id: too-much-to-do-loud
    title: The task that never shouts
    minutes: 5
    blocks:
      - type: text
        text: |
          By six in the evening, Darnell has answered thirty messages, found a lost charger for his son and helped a friend choose a sofa. He has not stopped all day. He has also not renewed the permit for his food stall, which runs out in ten days and takes a week to process.

          Everything he did came with a noise or a face attached. The permit sat in a drawer and made no sound.

          Under stress, we tend to pick the next job by how uncomfortable it is to ignore. That discomfort feels like a measure of importance. Mostly it measures how recently someone asked, and how easily you can picture them waiting. Clearing such a job gives a quick drop in tension, so the habit grows.
      - type: text
        heading: Ask about next month
        text: |
          A better test is to ask what will be different in a month if this is left today. For the sofa, the answer is nothing. For the permit, it is lost earnings.

          Some loud things pass the test. A crying child does, and so may a manager who controls your shifts. You are only looking for the ones that fail, and for the quiet ones that they have been pushing aside. Health checks, old friends and anything that is only for you are nearly always quiet.

          The usual trap is planning to clear the small stuff first, so as to have a free run at the big thing. The small stuff refills as you clear it, because replies bring replies. The quiet task has to go first, while the others are still making their noise.

          That will feel rude for a few minutes. Give it a quarter of an hour today, or as long as it takes to get the thing out of the drawer. Afterwards, see whether anyone noticed the wait.
      - type: exercise
        kind: prompts
        title: Sort by what follows
        intro: Think over what has been pulling at you since you woke.
        questions:
          - Which job is making the most noise, and what would really come of leaving it until tomorrow?
          - Which job is nobody chasing, though it will matter in a month?
  - id: too-much-to-do-last-time
    title: How long did it take last time?
    minutes: 5
    blocks:
      - type: text
        text: |
          You can probably say, quite accurately, how late a certain friend will be. You go by their record. For yourself you use a different method, and it is much worse.

          You picture doing the task. In the picture, you sit down, do the steps and finish. Nobody rings, the password works and the right screwdriver is in the drawer. What comes out is the time it would take if nothing went wrong, and you write that in the diary.

          Past overruns fail to correct this, because each had its own special cause. The printer jammed that time, and it surely will not jam again. True, but something else will. The hitch is different on every occasion, and there is nearly always a hitch.
      - type: text
        kind: example
        text: |
          Clement thinks of his father’s weekly shop as ‘half an hour’. That is how long he spends in the aisles. His phone shows when he really left home and got back on the last three Saturdays, and the shortest trip was an hour and forty.

          He had not counted the bus, the putting away or the cup of tea that his father looks forward to all week. Every Saturday afternoon for two years, he has been calling himself slow.
      - type: text
        text: |
          This is how a bad guess turns into a bad mood. Plan ten hours of jobs into six, and you will end the day feeling a failure, however well you worked.

          So skip the picture and look up the record. Count from when you start getting ready to when you are free for the next thing. For something new, borrow the figure from the nearest thing you have done, or ask someone who has done it.

          The honest number may be unwelcome, since it means less will fit. But those extra jobs were never going to fit, and now you find out in the morning, while you can still choose. Even timing one shower or one email will show you which way your guesses lean.
      - type: exercise
        kind: rate
        title: Put one guess against the record
        intro: Pick a job you mean to do soon, and note how much time you have allowed for it.
        question: How sure are you that it will fit in that time?
        low: It cannot fit
        high: Certain it will
        task: Recall the last two times you did something similar. Work out when you began and when you were really done, using messages or receipts if they help. If your certainty drops, allow the longer of those two times.
  - id: too-much-to-do-dropping
    title: Choosing which plate to let fall
    minutes: 5
    blocks:
      - type: text
        text: |
          When there are fifty hours of tasks and thirty hours to do them in, something will be left undone. That much is already settled. All that remains open is whether you pick it, or whether it gets picked for you at midnight on the last day.

          Not picking has its appeal. As long as you are still trying to do everything, you have not let anyone down. But the thing that falls by accident may be the one that mattered most, and the person waiting for it gets no warning.

          Two people have each promised costumes for a school play, in a week that has gone wrong. One says on Monday, ‘I can do four of the eight. Can someone take the rest?’ The organiser sighs and finds someone. The other sews until two every night, says it is going fine, and turns up on Friday with five.

          The second worked harder and caused more trouble. Early bad news is something people can plan around.
      - type: exercise
        kind: choose
        title: Decide its fate
        intro: Take one item that you privately know will not get done this week. The gentlest place to start is a promise you made only to yourself.
        question: What will happen to it?
        options:
          - It will be late, and I will give a new date today
          - I will do part, and say which part
          - It will be done roughly
          - I will ask someone to take it over
          - I will ask whoever set the work which thing should wait
          - It is shelved until a month I can name
          - I am never going to do it, and I am crossing it off
      - type: text
        text: |
          Before you send any message, note what you expect to come back. Then compare it with the reply. Guilt may turn up either way, since it tends to follow any broken ‘should’, including an impossible one.

          Check, too, that the thing you drop is not always sleep, or the one hour that was yours. And if nothing can go because every item is someone’s dinner or the rent, you are short of help. No method of sorting makes that your fault.
      - type: text
        kind: caution
        text: |
          Handing back a task assumes the other person will be annoyed at worst. If you are scared of what they would do, or they control your time, leave this and see ‘When a relationship is harming you’.
  - id: too-much-to-do-slack
    title: An hour kept for whatever goes wrong
    minutes: 4
    blocks:
      - type: text
        text: |
          On a half-empty road, one driver can brake and nobody else is affected. On a full road, the same tap of the brakes makes a queue that lasts until lunch. The drivers are equally good. What differs is the space between the cars.

          A full day behaves like the full road. One call runs over by ten minutes, and you are late and apologising until bedtime. It is easy to conclude that you cope badly with small things.

          Think back over the past fortnight. On how many days did nothing unplanned come up? You could not have named the flat tyre or the sick child in advance. But you could have said with some confidence that there would be something, and so you can leave room for it.
      - type: text
        heading: Guarding a gap
        text: |
          Empty time looks available, to you most of all. Chipo, who cuts hair in people’s homes, decides to keep two o’clock free each day. In the first week she gives it away four times, because a client asked and the box was blank.

          In the second week she writes ‘running over’ in the box, in pen. She needs it on three days out of five. It costs her some bookings, and she cannot afford that every day, so she ends up keeping it for the two days with the most travel.

          Put your gap after the thing most likely to overrun. If others set your hours, it may have to be ten minutes, or one evening with no chores assigned.

          Now and then nothing will go wrong, and the gap will arrive unused. It has still done its work, as a spare tyre has. You could sit down in it.
      - type: exercise
        kind: plan
        title: Keep it clear
        intro: Choose where tomorrow’s gap will go, and get ready for the first attempt to fill it.
        ifPrompt: What request or bright idea is most likely to come after that time?
        thenPrompt: Where will you put that thing so the gap stays open?
      - type: text
        kind: caution
        text: |
          Weeks of overload can wear down your health. See a doctor if you are sleeping badly most nights, often close to tears, or no longer restored by a day off.
