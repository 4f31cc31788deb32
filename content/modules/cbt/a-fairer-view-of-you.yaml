id: a-fairer-view-of-you
framework: CBT
level: 3
concerns: [self-worth, low mood]
topics: [identity, confidence]
title: Building a fairer view of yourself
summary: Find the belief behind your harshest thoughts, measure it properly, and put into words a fairer one that you can believe.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-fairer-view-of-you-theme
    title: Four upsets with the same last line
    minutes: 6
    blocks:
      - type: text
        text: |
          Here are four thoughts that Magnus wrote down over a month, each at a moment when his mood fell.

          - A friend cut a call short. ‘She’s had enough of me.’
          - His brother gave him a lift. ‘He had better things to do.’
          - The chemist had to look for his order. ‘I’m holding everyone up.’
          - He was asked to dinner. ‘They felt they had to.’

          He had questioned each one at the time, with some success. But it was like pulling up shoots from a single root. Reading them together, he asked what they would say about him if they were all true. The answer came at once. ‘I am a nuisance.’

          A short, flat verdict like that is known as a core belief. You seldom hear it directly, because it feels too obvious to need saying. It shows in the way very different events all lead to the same place. Even a dinner invitation ended up there.

          What fails to upset you is a clue as well. Magnus burnt a pan and failed a driving test that month, and shrugged at both. Being bad at things is not his sore spot.
      - type: text
        kind: caution
        text: |
          Putting this into words can hurt, so choose a steady day and use small, recent upsets. Stop if painful memories begin to crowd in. If the verdict is that people would be better off without you, go to ‘Need help now’.
      - type: exercise
        kind: prompts
        title: Read them side by side
        intro: Use any thought records you have kept, meaning notes of what went through your mind at a bad moment. Memory will serve if you have none. You can collect the thoughts today and leave the rest for another time.
        questions:
          - What did you think in three or four recent moments that stung?
          - What do they all seem to say about you? Begin with ‘The old belief says I am’.
          - Which of those events would look quite ordinary to someone without that belief?
      - type: text
        text: |
          When you hit on the right words, there is often a jolt. It is easy to take that as proof that you have found the truth about yourself. The jolt only shows that the words are familiar.

          What you have gained is a smaller problem. It looked like dozens of separate pieces of evidence, and it turns out to be one opinion, repeated. Now get up, or look up, and do something ordinary for a few minutes.
  - id: a-fairer-view-of-you-scale
    title: What would zero actually look like?
    minutes: 6
    blocks:
      - type: text
        text: |
          Harsh beliefs tend to come with two boxes. There is good enough, which means flawless, and there is useless, which holds everything else. One slip moves you from the first to the second.

          Before reading on, try measuring yourself a different way. Choose one quality you mark yourself down on, such as being capable or being a decent friend. Keep looks and weight out of it, and do not try to score your worth as a whole.
      - type: exercise
        kind: rate
        title: Mark both ends first
        intro: Give your first number quickly, the way you would on a bad day.
        question: How much of that quality do you have?
        low: None whatever
        high: All a person could have
        task: Describe a true zero, someone who has never once shown it. What do they do all day? Describe a true ten, who has never once lapsed. Place two people you know between them, going by what they do. Then place yourself by the same rules.
      - type: text
        kind: example
        text: |
          Mandla forgot his mother’s hospital appointment, and gives himself zero as a son.

          Made to describe zero, he says it is a man who takes his mother’s pension, mocks her and would not cross the road if she fell. Ten visits daily, is never impatient and has never forgotten anything. Ten, he notices, cannot have a job, and sounds rather hard to be around.

          His cousin, whom he thinks of as a good son, rings on Sundays and gets a seven. Mandla does his mother’s shopping every week. With bad grace, he gives himself a five.
      - type: text
        heading: Why the ends matter
        text: |
          Left undefined, the bottom of the scale is wherever you happen to be standing. Spelling it out pushes it back to where it belongs, and opens up a long middle where real people live. In the middle, a mistake can cost you half a point without costing you everything.

          Watch for a change of rules when your turn comes. Others get marked on what they do, while you get marked on what you felt like doing. Mandla docked two points for sometimes resenting the shopping. He has no idea what his cousin feels on Sundays.

          If your number would not move, keep the description of zero anyway. When the old word next comes to mind, ask whether you really match it.
  - id: a-fairer-view-of-you-new-belief
    title: A sentence you could say without snorting
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I am amazing and worthy of all good things.’ Mina had this stuck to her mirror for a year. Each morning she read it, and each morning her mind supplied the reasons it was false. It was a daily rehearsal of the case against her.

          A claim that is too far from what you believe tends to call up its opposite. Yet you do need some new belief. Without one, a good moment has nowhere to be filed, and it gets thrown away.

          Her old belief is ‘I’m stupid.’ She tries several replacements.

          ‘I’m not stupid’ still has the old word in it, and keeps her looking for stupidity. ‘I’m clever’ would be wrecked by the first mistake. ‘I’m all right as long as I work twice as hard’ is the old belief with a payment plan.

          She ends up with ‘I can usually get the hang of things.’ It is nothing to put on a poster. But it is in her own way of speaking, and ‘usually’ means it will survive a bad day. She believes it about three parts in ten.
      - type: text
        heading: Three in ten is a start
        text: |
          The old belief has had years of practice, so the new one will feel thin beside it. Look for a sentence that gets a grudging ‘well, maybe’. If even that is out of reach, put ‘It is possible that’ on the front.

          Repeating it will do little. It grows when you attach real events to it. When Mina works out the new ticket machine, she thinks, ‘That’s one.’ A month ago the same event would have been proof that she was slow with machines.

          For a long while you may hold both beliefs, with the old one louder when you are tired. That is how this kind of change normally goes.
      - type: exercise
        kind: record
        title: Draft and redraft
        intro: Say each attempt under your breath, and listen for the snort.
        fields:
          - label: What I would like to believe about myself
          - label: A plainer version, with no conditions attached
            hint: Words like ‘mostly’, ‘enough’ and ‘as much as anyone’ can help.
          - label: Would it still be true on a day I got something wrong?
          - label: One thing from this week that fits it
  - id: a-fairer-view-of-you-old-failure
    title: A verdict reached by a twelve-year-old
    minutes: 6
    blocks:
      - type: text
        text: |
          Many low opinions rest on one old exhibit. It may be the exam, the team you were dropped from, or the course you left. You have gone back to it often. But you may never have checked the conclusion, which was drawn at the time by someone very young.

          Children and teenagers have little to compare things with. They do not know what is normal to ask of a person their age, or what help others are getting. When something goes wrong, the simplest cause they can find is themselves.
      - type: text
        kind: caution
        text: |
          Pick an ordinary setback that you remember clearly and can think about calmly. Leave abuse, violence and anything that still floods you for a therapist. One can also help if a harsh view of yourself has not shifted in months of trying. Stop if you begin to feel shaky or far away.
      - type: text
        text: |
          At twelve, Mabel came bottom in maths and decided she was thick. She is now 66, and has turned down two promotions on the strength of it.

          She has always known that her family moved three times that year. She has always known that she got her first glasses at thirteen. She had never put those facts next to the mark. It takes her own grandchild turning twelve to make her see how small that is.

          Told about any other child who had changed schools twice and could not see the board, she would have asked what the adults were doing.

          The mark stands. She did come bottom. What changes is the sentence after it, from ‘because I am thick’ to ‘because nobody noticed I had missed fractions’. She feels more sad than relieved, and stays sad for some days.

          Your own story may have no hidden excuse. Perhaps you did not work, or had no gift for it. An adult knows something about that too, which is how little one year at that age says about a whole life.
      - type: exercise
        kind: prompts
        letter: true
        title: What you could not have known
        intro: Write to yourself at the age it happened. Stick to things you honestly think are true. A letter can be one line that starts ‘You were only’.
        questions:
          - What do you understand now about why it went wrong, and what would have been a fair thing to conclude?
