id: awake-in-the-small-hours
framework: CBT
level: 2
concerns: [sleep, anxiety]
topics: [rest, overthinking]
title: Awake in the small hours
summary: Know what to make of night-time thoughts, and settle in advance what you will do when you wake too soon.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: awake-in-the-small-hours-bigger
    title: The damp patch at four in the morning
    minutes: 5
    blocks:
      - type: text
        text: |
          At four, the damp patch on the ceiling means that the roof is going. The roof means debt, the debt means losing the flat, and losing the flat shows that Dalia has mishandled her entire life. At nine it is a damp patch, and she ought to ring somebody.

          She had the same facts both times. What differed was the state of the person looking at them.

          In the last part of the night, your body is near the bottom of its daily cycle. Mood tends to be at its lowest then, and the clear thinking that keeps things in proportion is only half awake. You were meant to sleep through this stretch. Whatever you think about during it takes on its colour.

          You are also helpless in a way that you never are by day. Normally a worry leads to some small act, like looking something up or telling a friend, and that ends it. In the dark there is no act available, so the thought can only go on to the next worse thought.

          The trouble is that the night view feels like the true one, as though daytime were a distraction from it. One clue says otherwise. On different nights, the dread is the same size whatever the subject, be it the roof or an unreturned dish. It seems the feeling comes first and then looks about for a topic.

          Some troubles are serious at noon as well. Even those usually come with a next step by day, and with other people in them.

          You need not win the argument in the night. Say, ‘This is the four o’clock version. I’ll hear the other one after breakfast.’ Then do look again, so that you build up your own evidence of the gap.
      - type: exercise
        kind: record
        title: Two views of one problem
        intro: If it is night now, put a few words in the first box and come back to the rest when you have eaten.
        fields:
          - label: What it was about
          - label: Where it had led by the worst point of the night
          - label: How it looks in daylight
          - label: What the night version left out
      - type: text
        kind: caution
        text: |
          Thoughts of suicide or of harming yourself should never be left until morning. Open ‘Need help now’, whatever the hour.
  - id: awake-in-the-small-hours-clock
    title: If I drop off now, that’s three hours ten
    minutes: 4
    blocks:
      - type: text
        text: |
          You come up out of sleep, warm and vague, and might well sink back. Then you look at the time.

          Within seconds you have done two sums, how much you have had and how much is left. You have compared the total with what you need and formed a view about tomorrow. Someone who can do all that is thoroughly awake.

          Ask what the number was for. If it is ten past one, you despair at how much night there is to get through. If it is ten past five, you despair at how little. Whatever it says, the next thing to do is the same. The only fact you need is whether it is time to get up, and an alarm will tell you that.

          Looking also fixes the waking in your memory. Everyone surfaces several times a night and forgets it. A waking with a number attached gets kept, and soon you are someone who ‘always wakes at 3.20’ and goes to bed expecting to.
      - type: text
        heading: The first nights without it
        text: |
          Duc puts his phone in a shoe on the other side of the room, with the alarm set. For two nights, not knowing is worse. He catches himself working out the time from the traffic and the water pipes, which is the same sum with poorer data.

          He settles on one answer to the question, whenever it comes: ‘It’s still night.’ By the end of the week he is waking as before, he thinks. But he cannot say how often or for how long, and he has less to brood on at breakfast.

          If you are afraid of oversleeping, test the alarm in the daytime or set a second one. Medicines and feeds that fall in the night can have alarms of their own. Anyone who might need to call for help should keep the phone within reach, face down.

          To ease in, try it on a night with nothing much the next day.
      - type: exercise
        kind: plan
        title: When you want to know the time
        intro: Turn or cover every clock you can see from the bed, and any on the way to the toilet.
        ifPrompt: At what moment in the night does your hand or eye go looking for the clock?
        thenPrompt: What will you tell yourself in place of the number?
  - id: awake-in-the-small-hours-warm-spot
    title: Leave a chair ready for the night visitor
    minutes: 5
    blocks:
      - type: text
        text: |
          The advice to get up when you cannot sleep sounds fine by day. The idea is to do your fretful waking somewhere else, so that bed stays linked with sleeping. But at three, the rest of the home is cold and black, you cannot find your glasses, and there is nothing to do there. Naturally you stay put.

          The person who wakes in the night is in no state to organise anything. Think of them as a guest who will be arriving late and tired. You would leave things out for a guest.

          They will need warmth first, because cold is what keeps most people from moving. They need a low light that is easy to find. And they need something mildly pleasant to do, already chosen and open at the page. It should not be a punishment, or a chore that makes the night feel like working hours.
      - type: text
        kind: example
        text: |
          Dorcas rents one room in a shared house. Her spot is a floor cushion between the bed and the wardrobe, with her winter coat, thick socks and a book of birds. A bicycle lamp pointed at the wall does for lighting.

          In the first week she uses it twice, going back to bed when the warblers begin to blur. What she had not expected is the change at bedtime. Waking used to be a pit that she might fall into. Now it is a cushion and some birds.
      - type: text
        text: |
          Setting this up may feel like planning to fail. Yet much of the dread of waking comes from having no idea what you will do with yourself. A spot that never gets used may still be earning its keep. Tonight it could be nothing more than a jumper over the back of a chair.
      - type: text
        kind: caution
        text: |
          Clear the route of anything you could trip on, and do without candles or heaters that would be unsafe if you dozed. If you are unsteady, get dizzy on standing or take something that makes you drowsy, make your spot in the bed. Sit up against a pillow, with a shawl and your book in reach.

          Time out of bed can mean less sleep, so get a clinician’s view first if you have epilepsy or bipolar disorder, or are pregnant. After a broken night, drive only if you are fully awake.
      - type: exercise
        kind: prompts
        title: Prepare for your guest
        intro: Picture your home as it is in the middle of the night.
        questions:
          - Where could you sit safely without waking anyone?
          - What would put you off going there?
          - What will you leave in that place before bed?
  - id: awake-in-the-small-hours-morning-line
    title: Is ten to five night or morning?
    minutes: 5
    blocks:
      - type: text
        text: |
          Waking near dawn brings a special kind of dithering. It is too early to get up and seems too late to get back to sleep. You give it ten more minutes, then another ten, and spend two hours neither resting nor rising.

          Sleep really is harder to regain at that end of the night, because most of your need for it has been used up. Holding a debate makes it harder still. So take the decision by day, once, and draw a line.

          A reasonable place for the line is about half an hour before your usual getting-up time. If you wake after it, call it morning and begin. The scrap of sleep you might have won is seldom worth the struggle.

          If you wake before it, it is night, even if you feel sure you will not sleep again. Rest in bed while that is peaceful. If it turns fretful, sit somewhere dim with something quiet, or prop yourself up in bed if you are at risk of falling.
      - type: text
        heading: Why not get on with the day?
        text: |
          Cedric spent thirty years delivering post, and in retirement he would like to sleep until half past six. When he woke at five, he used to put on the kitchen light, fry an egg and read the news. Before long he was waking at half past four.

          Light, food and bustle are how the body clock learns when morning is. He had been giving it a daily lesson.

          Now the egg and the big light wait until six. Until then he listens to piano music with the curtains shut. After three weeks he is mostly waking at about half past five. Sleep often does shift earlier with age, and he may have to meet it there.

          If your line seems a long way off, begin by holding back breakfast and bright light for fifteen minutes.
      - type: exercise
        kind: plan
        title: Draw your line
        intro: Pick a signal that saves checking the clock, such as a very soft alarm or the heating coming on.
        ifPrompt: What sign will tell you that you have woken before your morning has begun?
        thenPrompt: How will you pass the time, and what will you keep for after the line?
      - type: text
        kind: caution
        text: |
          Early waking that lasts two weeks or more, along with low mood or loss of appetite, should go to a doctor. Get medical advice before shifting your sleep hours if you are pregnant or live with epilepsy or bipolar disorder. After a very early start, do not drive if you feel sleepy.
