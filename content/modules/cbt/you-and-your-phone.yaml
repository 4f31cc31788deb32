id: you-and-your-phone
framework: CBT
level: 3
concerns: [stress, sleep]
topics: [habits, attention]
title: You and your phone
summary: Keep the phone use that does you good, and make the rest easier to skip, silence or stop.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: you-and-your-phone-aftertaste
    title: Five hours of what, exactly?
    minutes: 5
    blocks:
      - type: text
        text: |
          Your phone reports a daily total, and you feel a pang of shame. But that total adds a call with your sister to a bus timetable, a novel and an hour of strangers arguing. It is like judging your post by how much it weighs.

          Trying to shrink the whole number seldom lasts, because some of it is doing you good. If you are housebound or far from home, it may be most of your company.

          A better measure is how each use leaves you. Ask at the moment you put the phone down, and compare with how you were when you picked it up. Asking in the middle will mislead you, since being gripped feels a lot like enjoying yourself.
      - type: text
        kind: example
        text: |
          Mavis, who is 74, is ashamed of her tile-matching game and rather proud of keeping up with the neighbourhood group. For two days she marks each spell as better, same or worse.

          The game gets ‘better’ nearly every time. She plays three rounds and feels as if her mind has been combed. The neighbourhood group gets five ‘worse’ out of five. She comes away from it sure that the street is full of thieves.

          Videos of her great-niece are lovely at teatime. At one in the morning the same videos make her feel far away and old.
      - type: text
        text: |
          As she found, the worthy-looking use may be the harmful one, and the hour can matter as much as the app. One app can also hold several activities. Writing to a friend and drifting past other people’s news may sit behind the same icon.

          Look twice at anything marked ‘same’. A numb half hour can be a mercy when you are in pain. It is a worse bargain if it took the place of sleep.

          Put this app through the test along with the others.
      - type: exercise
        kind: record
        title: Sort by aftertaste
        intro: Begin with whatever you were doing on your phone before this lesson. Add others if you can recall them.
        fields:
          - label: Leaves me better
          - label: Leaves me the same
            hint: What would I have been doing otherwise?
          - label: Leaves me worse
          - label: Depends on the hour or my mood
          - label: The one use I would like less of
  - id: you-and-your-phone-friction
    title: Your thumb got there first
    minutes: 4
    blocks:
      - type: text
        text: |
          You close an app because you are bored with it. Two seconds later you are looking at it again. At no point did you decide to.

          A movement made thousands of times comes to run by itself, set off by any small gap in the day. This is why promising to use it less does so little. A promise can only act on a decision, and the whole thing is over before one is called for.

          What helps is to slow the movement until you have time to arrive. Ten seconds of bother is often enough. You remain free to go in, but now somebody has asked you.
      - type: exercise
        kind: choose
        title: Put something in the way
        intro: Think of the one app you open most without meaning to. Make the change now, while the phone is in your hand. Keep calls, health alerts and ways of getting help easy to reach.
        question: Which obstacle will you try?
        options:
          - Move its icon, which takes five seconds
          - Hide it, so that I must type its name
          - Sign out after each visit
          - Remove it and use the website
          - Keep the phone in a zipped pocket or bag
          - Charge it out of reach, if I do not need it near me for safety
      - type: text
        heading: What you find in the gap
        text: |
          Mthunzi moves a video app, and the calculator slides into its place. He opens the calculator seventeen times that day. Staring at the zero, he starts to notice what came before. Nearly always he had reached a hard bit in the report he was writing.

          When your obstacle stops you, ask what you came for. If there is an answer, go on in. If you wanted a break or some company, there may be a better way to get it.

          Thumbs learn. In about two weeks his has mastered the new route, and he has to move the app again. That is ordinary upkeep.

          He also tried a total block once, with a long password. He had turned it off by evening and did not turn it back on. A small nuisance that you put up with will do more than a wall you tear down.
  - id: you-and-your-phone-interruptions
    title: Who gave the pizza company a key?
    minutes: 5
    blocks:
      - type: text
        text: |
          Few people in your life may walk in while you are in the bath, or tap your shoulder in the middle of a talk with a friend. Yet dozens of companies can. Each asked once, when you were in a hurry, and you pressed ‘Allow’.

          An alert costs something even when you ignore it. Part of your mind leaves to wonder what it was. If you do look, you are now holding the phone, and one thing leads to another.

          Silencing everything seems the obvious cure. Mitra tried it, and checked more than ever. Her father is frail, and a silent phone might always be hiding the call. Before that, every buzz had been him for half a second, until it turned out to be a discount.

          What worked was a guest list. Her father, his neighbour and her son’s school can ring out loud at any hour, with a tone of their own. She got the neighbour to test it. Other people arrive without a sound, and she reads them at meals. Anything that is not a person is off, apart from the bank’s fraud warning.

          Now silence carries news. It means that none of those three needs her, and she can leave the phone across the room.
      - type: text
        heading: Drawing up your own
        text: |
          Start from nobody and add names. For each, ask what would be lost if you saw it three hours later. Keep emergency warnings and anything that looks after your health.

          You may feel rude making friends wait. You could tell the closest that you are slow with messages now, and that they should ring if it matters. A gentler way to begin is to switch off each pointless alert as it arrives.
      - type: exercise
        kind: prompts
        title: The guest list
        intro: Decide here, then look for the notification or do-not-disturb settings on your phone.
        questions:
          - Who or what may interrupt you at any hour?
          - Who can wait until you look, and when will you look?
          - Which three apps lose their key today?
      - type: text
        kind: caution
        text: |
          If someone punishes you for slow replies or inspects your phone, changing settings could put you at risk. That is control, and ‘When a relationship is harming you’ is the place to begin.
  - id: you-and-your-phone-stopping-point
    title: A newspaper had a back page
    minutes: 5
    blocks:
      - type: text
        text: |
          Most pleasures used to run out. The chapter ended or the credits rolled, and in the pause you noticed that you were tired. Feeds are built without that pause. The next item is already showing before you finish this one.

          So you wait to feel that you have had enough, and the feeling does not come. A dull item makes you want a better one to end on. A good one suggests there are more. The ending has to come from outside, and be chosen before you start.

          Milo tried a pop-up limit and learned to dismiss it without reading. Now he scrolls while his pasta cooks, and the pan ends it. At night he uses a lamp on a timer. That works less well, and he has noticed why. When the feed stops, tomorrow is next.

          It helps to have something easy to step on to, such as a radio programme. The first half minute after stopping is the hardest part, and you can play this to get across it.
      - type: audio
        title: The back page
        script:
          - say: This is for the sofa or the bed. Never play it while driving. There is no need to shut your eyes, and you can cut it short.
            pause: 3
          - say: Rest the phone on something, and take your hand off it.
            pause: 6
          - say: Look at the furthest thing you can see. Let your eyes adjust to the distance.
            pause: 10
          - say: There may be a tug to go back, or a flat, empty feeling. Let it be there for a few seconds.
            pause: 15
          - say: Catch up with your body. It may have been cold, thirsty or sleepy for some time.
            pause: 12
          - say: There was no end to reach, so you have left nothing unfinished. Name the next small thing you will do.
            pause: 8
          - say: That is the end. Nothing else is going to play.
            pause: 2
      - type: exercise
        kind: plan
        title: Supply the ending
        intro: Pick something that happens off the screen. If you sail past it, stopping late still counts as stopping.
        ifPrompt: What will happen in the room to tell you this session is over?
        thenPrompt: Where will the phone go, and what will you move on to?
      - type: text
        kind: caution
        text: |
          When scrolling takes most of your nights, or is the only way you can bear your thoughts, a doctor or a therapist can help with what lies under it. If it is holding off thoughts of suicide or self-harm tonight, keep hold of the phone and go to ‘Need help now’.
