id: always-running-late
framework: CBT
level: 3
concerns: [stress]
topics: [habits, work]
title: Always running late
summary: Find your true leaving time, get out of the door when it comes, and mind less about arriving with minutes to spare.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: always-running-late-backwards
    title: It took twenty minutes, once
    minutes: 5
    blocks:
      - type: text
        text: |
          Ask Paolo how long it takes to get to work and he will say twenty minutes. It did, one morning in August, when the schools were shut and the tram was waiting. He has been planning round that morning ever since.

          When we guess how long something will take, we tend to picture it going smoothly. We also count only the main part. The tram ride is indeed twenty minutes. Shoes, keys, stairs, the walk to the stop, the wait and the lift at the far end are all entered as zero.

          There is a clue in how steady his lateness is. He is nearly always twelve to fifteen minutes behind. A careless person would be all over the place. An error that regular suggests a faulty sum, and a sum can be put right.
      - type: text
        heading: Begin at the far end
        text: |
          He times the trip for three days, from standing up at home to sitting down at work. He takes the slowest of the three, and works back.

          - 9.00, in my seat, coat off
          - 8.50, off the tram
          - 8.25, at the stop, allowing for a wait
          - 8.20, door shut behind me
          - 8.10, stop what I am doing and find my shoes

          It looks absurdly early to him. The right answer usually will, since his sense of what looks right is the thing that was off.

          The time to keep in your head is the last on that list. As long as Paolo thinks of work as ‘nine’, ten past eight feels like ages beforehand. So he puts 8.10 in his calendar, with an alarm, as though that were the appointment.
      - type: exercise
        kind: steps
        title: One trip in reverse
        intro: Use somewhere you are often late for. Go by how long each part took last time.
        question: Starting from being there and ready, what has to happen before that, and at what time?
        hint: Not sure of the figures? Time the whole trip once and come back.
      - type: text
        kind: caution
        text: |
          If time has slipped away from you all your life, in every setting, or checking and dread are what hold you at the door, describe that to a doctor. There may be more to it than planning, and help that fits better.
  - id: always-running-late-one-more-thing
    title: Ready on time, and then the dishwasher
    minutes: 4
    blocks:
      - type: text
        text: |
          The most dangerous moment of your morning may be the one when you are ready with four minutes in hand. Four minutes is a shame to waste. You could empty the dishwasher, or answer that message. Eleven minutes later you are running down the street.

          Jobs that you have ignored all week become oddly attractive at the door. A deadline gives you a burst of energy, and the energy spills onto whatever is near. Leaving is also a small wrench, more so if you do not much want to go. One more task puts it off while letting you feel useful.

          There is nearly always a thought that gives permission, and it tends to use the same words each time. ‘I’ll quickly’ is a favourite. So is ‘While I’m here’. You will not win an argument with it, because the job really is small. It is easier to learn the sound of your own phrase and treat it as the signal to leave.
      - type: exercise
        kind: plan
        title: Catch your phrase
        intro: Think back to the last time you were ready and still ended up late.
        ifPrompt: What words go through your head, or what do your hands reach for?
        thenPrompt: What will you do with the job, and with your feet?
      - type: text
        kind: example
        text: |
          Nkechi’s phrase is ‘It’ll only take a second.’ She hangs a pad by the door, and anything that will only take a second goes on the pad. The first day, walking away from a dry houseplant makes her itch all the way to the corner.

          In the evening she reads the list: plant, recycling, find other glove. None of it seems the least bit pressing now, and she does not do any of it until Saturday.
      - type: text
        text: |
          That is worth seeing for yourself. If the job had been urgent, it would still be urgent when you got home. The hob and the lock deserve their one look, and almost everything else can wait.

          Changing every exit at once is a lot to ask. Try it on a single outing this week, the one where somebody is standing waiting for you.
  - id: always-running-late-arriving-early
    title: What is so bad about ten spare minutes?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I hate being late.’

          ‘So why not aim to be early?’

          ‘Oh, I hate that more.’

          Many latecomers are trying to arrive on the dot. But trips vary, so nobody can hit the dot reliably. If you leave at the last moment that could work, every red light makes you late and nothing can make you early. People who are always on time are, most days, a bit early. They have accepted some waiting as the price.

          So it is worth asking what you have against it. For some it is the thought of all they could have got done. Others feel foolish standing about alone, or dread the small talk before things start.
      - type: text
        heading: Check the accounts
        text: |
          Rushing has its own waste. There is the trip spent glaring at the clock, the message saying you are nearly there, and the first ten minutes spent hot and sorry. Often the waiting has only been handed to someone else.

          Noriko tries reaching her choir ten minutes ahead, and hates it. She stands in the corridor reading the fire notice. The following week she brings a detective story, with a rule that she may read it only when early. By chapter six she is catching the bus before the one she needs.

          It helps to make the minutes a treat, since few of us will hurry towards a chore. And you can be early without going in. A bench round the corner counts.

          The test below gives you a sample of the thing you have been avoiding. Cut it to thirty seconds if two minutes sounds endless.
      - type: exercise
        kind: rate
        title: A trial wait
        intro: Think of arriving somewhere with time to spare. A number that stays high tells you to bring something good along.
        question: How unpleasant does the idea of waiting feel?
        low: I would not mind
        high: I could hardly bear it
        task: Stay where you are for two minutes, as if you had arrived and nothing had begun. Leave your messages alone. Look about, and notice that for now nobody needs anything from you.
