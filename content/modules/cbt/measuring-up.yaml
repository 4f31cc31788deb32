id: measuring-up
framework: CBT
level: 3
concerns: [self-worth, low mood]
topics: [confidence, overthinking]
title: Measuring yourself against others
summary: See how your comparisons get set up so that you lose, and make them fairer without running anyone down.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: measuring-up-who-you-pick
    title: Fourteen in the class, and you watch one
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Everyone in my Spanish class is better than me.’

          ‘Who’s everyone?’

          ‘Well, there’s a woman at the front who does the accent.’

          ‘And the others?’

          Midori has to think. There are fourteen in the class and she can picture three. The woman at the front, it turns out, lived in Seville for two years.

          A comparison feels like a plain reading of the facts. But before any measuring happens, someone has chosen who to measure against. That step is so quick that you miss it, and it decides the result.

          The choice is far from random. People who shine are easier to notice. Those who struggled and left are not in the room at all. And if you already believe you are behind, your eye goes to whoever confirms it. As you improve, you quietly swap them for someone better, so the gap never closes.
      - type: exercise
        kind: record
        title: Who else was there?
        intro: Go back to the last time you came off worse at something in your own head. Choose a skill, since ranking bodies tends to feed the worry. ‘You and the mirror’ is the place for that.
        fields:
          - label: Who I picked, and on what
          - label: Any head start they had
            hint: Years of practice, money, health, help, free time
          - label: Who else I could have picked, and passed over
          - label: Where I would stand among all of them
      - type: text
        heading: A fairer sample
        text: |
          Hunting for someone worse off is the same trick in reverse, and the comfort is thin. Try taking the choice out of your own hands. Compare with the next five people through the door, or with everyone in your row, whoever they turn out to be.

          The next week Midori listens to each person in turn. Four are better than she is, a few are lost, and the rest are much like her. She had hoped to be secretly good, so the middle is a slight let-down. It is still a place from which she can carry on with Spanish.

          Sometimes a fair count will put you near the bottom, at that one thing. Then the person at the front may be worth asking how she learned. When you have no energy for counting, one question does some of the work: ‘Why did I pick them?’
  - id: measuring-up-best-parts
    title: The rival you stitched together
    minutes: 5
    blocks:
      - type: text
        text: |
          There is a person you keep falling short of. They have your sister’s career and your neighbour’s patience with children. They are as fit as the man downstairs, as funny as your oldest friend, and their home looks like one you visited once.

          You have never met this person, because you made them. You took the best part of five lives and left the rest behind. Then you gave the result a modest name, such as ‘a normal adult’ or ‘most people my age’.

          It is hard to catch because every piece is real. Your sister does have that career. You make the comparisons one at a time, hours apart, and never see that the winner keeps changing while the loser is always you.
      - type: text
        heading: The parts do not fit in one week
        text: |
          A strength is usually paid for somewhere. When Mihai listed his own set, he saw that the friend who cycles every weekend has no one at home to look after. The cousin with the savings has not had a holiday in six years. The uncle who has time for everybody never finishes anything.

          He tried adding up the hours it would take to be all of them, and ran out of week by Thursday. Each of those people would lose to his invention too.

          This is no reason to go digging for their faults. Some people do have more of nearly everything, often because they began with more. Even they have only one life’s worth of time.

          So compare whole with whole. Would you take that person’s entire week, with all that it leaves out? If the answer is yes, you have learned something about what you want. If it is no, you may have been making a choice all along, and calling it a failure.
      - type: exercise
        kind: rate
        title: Give the parts back
        intro: Bring to mind the general sense that other people are managing life better.
        question: How far behind do you feel?
        low: About level
        high: Hopelessly behind
        task: Name three things you feel you should be, and the real person each one comes from. Then ask how each of those people does on the other two. If you are tired, take one person and find one thing they have let go.
  - id: measuring-up-outside-the-frame
    title: One second of somebody’s Saturday
    minutes: 4
    blocks:
      - type: text
        text: |
          Start with a picture of your own. Find or recall the last cheerful one that you posted, or sent to anybody. You are the world expert on what it leaves out.

          Musa’s shows him on a hilltop with two friends, arms wide. It does not show that they had barely spoken since a row about the map. It leaves out the borrowed train fare, and the five weekends before it when he saw no one. He was not lying. It was a good second, and he would hardly have sent a picture of the row.

          That same night he sees a photo of an old classmate at a long table full of people. He thinks, ‘Her life is like that.’
      - type: text
        text: |
          You already know that posts are chosen. Knowing it in general does little, because the mind fills gaps without asking. Shown one second, it paints in the rest of the year to match. Most of what hurts is in the part you painted.

          It helps to do the filling in on purpose, for one particular post. First say only what it shows. A woman ate a meal with nine people, once. Then add what must be true of any human evening. Somebody had to get there, somebody was dull, and there was a bill. The fact that she took a picture even hints that it was unusual.

          There is no need to decide that she is secretly miserable. That would be one more invention, and a sour one. She may have had a lovely time. The honest position is that you know about one second.

          If a post still aches after that, it may be showing you something you lack and want. ‘What envy can tell you’ takes that up. On a raw day, you can also mute the account and spare yourself the work.
      - type: exercise
        kind: prompts
        title: Write the long caption
        intro: Work from memory, so that you do not have to open a feed.
        questions:
          - What would a fully honest caption say under your own last happy picture?
          - Think of a post that stung. What did it actually show?
          - What did you add, about their life or about yours?
      - type: text
        kind: caution
        text: |
          If comparing leaves you feeling worthless on most days, or you have begun avoiding friends because of it, talk it over with a doctor or a therapist.
