id: the-fight-with-feelings
framework: ACT
level: 1
concerns: [anxiety, stress]
topics: [emotions, fear]
title: The fight with feelings
summary: Take an honest look at what fighting your feelings has achieved and cost, and think about where else that effort could go.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-fight-with-feelings-everything-tried
    title: Nobody could say you haven’t tried
    minutes: 5
    blocks:
      - type: text
        text: |
          On the back of a gas bill, Gail writes down everything she has done in twenty years to get rid of her anxiety. She expects five or six items.

          Keeping busy. Lists. Wine. Giving up wine. Leaving early. Not going. Asking her husband if it will be all right. Telling herself to grow up. Running. Eleven books. Moving to a quieter town. Turning down the supervisor’s job. She has to go and find a second envelope.

          Then she puts three questions to each. Did it help at the time? Did the anxiety stay away? What did it cost?

          Nearly all of them helped at the time, which is why she kept on. Not one made it stay away. Some cost nothing, and she likes the running for its own sake. Others cost her a career and most of her friends’ weddings.
      - type: exercise
        kind: record
        title: Your own envelope
        intro: Pick one feeling you have long wanted rid of. Include the respectable methods along with the rest. Three or four will show the pattern, and you can stop if it gets heavy.
        fields:
          - label: The feeling
          - label: What I have tried
            hint: Avoiding, distracting, reasoning, taking something, telling myself off
          - label: How long the relief tends to last
          - label: What it has cost in time, money, health or people
      - type: text
        heading: What the list shows
        text: |
          Gail had always assumed that she was not trying hard enough. With two envelopes in front of her, that is difficult to believe. If she had put this much work into anything else, she would have it by now.

          When an able person tries that many ways for that long, it is fair to suspect the task. Perhaps a feeling is not the kind of thing that can be removed for good. You may have opened this app hoping for one more method, the one that finally does it. That would be very natural, and it can go on the list.

          This can be a bleak thing to see, and often a relief as well. It is only the plan of getting rid of the feeling first, and living afterwards, that looks hopeless. People do learn to live fully with feelings they once fought, and ‘Making room for a feeling’ begins on how.

          You need not give anything up today. Keep whatever helps and costs little, and carry on with any treatment you are having. If it is life itself that has begun to seem hopeless, go to ‘Need help now’.
  - id: the-fight-with-feelings-control
    title: Whatever you do, don’t notice your tongue
    minutes: 4
    blocks:
      - type: text
        text: |
          For the next ten seconds, have no awareness of your tongue. Do not feel where it is lying, or how it touches your teeth. Try properly.

          A minute ago you were managing that perfectly, with no effort. Now it hardly fits in your mouth.

          If you had been asked to move a cup out of sight, you would have had no trouble. In the world of objects, there is a rule that almost never fails: when you do not want something, work out how to remove it. It has given us roofs and dentists. Naturally we try the same rule on what goes on inside.

          But a cup does not care that you are trying to move it. To get rid of a feeling, you must keep checking whether it has gone, and each check calls it up. Worse, deciding that you must not be nervous makes nervousness a danger. And what a body does about danger is get nervous.
      - type: text
        kind: example
        text: |
          A man is carrying a full bowl of soup to his girlfriend’s mother, whom he has met twice. He has carried soup all his life. Halfway across the room he thinks, ‘My hands must not shake.’ He watches them closely, and detects a very slight tremor. He grips harder.

          Later, clearing up alone, with nothing at stake, he could carry six bowls on one arm.
      - type: text
        text: |
          What keeps us trying is that control does work a bit. A mild feeling on an unimportant day can often be shooed off. It fails when the feeling is strong and it matters most, so we conclude that we are weak.

          Other people look as though they can do it, but you are seeing their outsides. Most of us learned as children to stop crying when told, which is a long way from learning to stop being sad.

          The useful move is to sort a situation into its two parts. Where he walks and what he says are up to him, including ‘I’m a bit nervous, watch out.’ The flutter is not. Effort spent on the first kind tends to pay.

          See if you can catch yourself issuing one inner order today. You do not have to withdraw it. Watch whether it is obeyed.
      - type: exercise
        kind: choose
        title: Orders you have given
        intro: Go by your own experience here, whatever the lesson says.
        question: Which of these have you tried, and got more of the thing?
        options:
          - Don’t blush
          - Don’t cry
          - Don’t laugh
          - Calm down this minute
          - Stop thinking about them
          - Don’t let it get to you
          - Stop being miserable, you’re on holiday
  - id: the-fight-with-feelings-second-layer
    title: Cross with yourself for being worried about being sad
    minutes: 6
    blocks:
      - type: text
        text: |
          At ten past seven, Eiji wakes feeling a little flat. By quarter past he is alarmed, in case this is the start of another bad winter. By half past he is angry at being so easily alarmed. Over breakfast he feels guilty, because he has a good life and no right to any of it.

          He would tell you that he woke up feeling terrible. In fact he woke up a little flat. The rest was added in twenty minutes, and all of it is about the flatness.

          As far as we know, a dog can be frightened without being ashamed of it. People have opinions on their feelings, and the opinions produce more feelings. These later ones are often the larger share. They can also run on much longer, since each supplies a reason for the next.
      - type: audio
        title: Which came first?
        script:
          - say: Find a time when you are not driving or in charge of anything. Your eyes can be open. If this stirs up too much, leave off and attend to the room.
            pause: 4
          - say: See whether there is some mild, unwanted feeling in you now. Tiredness or restlessness would do.
            pause: 15
          - say: Give it a plain name.
            pause: 8
          - say: Now ask, how do I feel about feeling that? There may be impatience, or worry, or embarrassment. There may be nothing.
            pause: 20
          - say: If you found something, name that too. It is allowed to be here as well.
            pause: 10
          - say: Look underneath it again, at the first feeling. See what size that one is, by itself.
            pause: 20
          - say: Neither needs fixing. Move your hands or your feet, and finish when you like.
            pause: 5
      - type: text
        text: |
          There is an obvious trap here, which is to start disapproving of the second layer. That only makes a third. If you notice it happening, count it along with the others, and perhaps enjoy the absurdity.

          The first feeling may be far from small, and seeing the layers will not remove it. It does let you find out what you are really dealing with. On the train, Eiji counts back: guilt, anger, alarm, flat. The flatness is still there at the bottom. It is about the size of a grey morning, and he can take that to work.
      - type: exercise
        kind: steps
        title: From the bottom up
        intro: Use what you found a moment ago, or a recent bad mood. Two layers make a complete answer.
        question: What did you feel first, and what did you then feel about that?
  - id: the-fight-with-feelings-effort-back
    title: Both hands free
    minutes: 5
    blocks:
      - type: text
        text: |
          Suppose you had a cupboard so full that the door would not stay shut, and you dealt with it by leaning on it. This works. Nothing falls out. You can even chat to visitors, in a slightly distant way. But you can only live in the part of the room that is within reach of the cupboard.

          Keeping a feeling down is work of that kind. There is the planning to avoid it, the checking for it, and the recovering afterwards. Little of this shows, so you may wonder why you are so tired when you have done so little.

          Step away from the door and some things will come out on the floor. The feeling is still in the room with you, in plainer view than before. What you get back is the use of your arms.
      - type: text
        heading: What would they be for?
        text: |
          This question matters, because nobody puts up with discomfort for nothing. Yet after a long fight it can be hard to answer. Asked what she wants, Fenella says, ‘To not be anxious.’ Asked what she would do then, she goes blank. It has been her whole project for years.

          She comes at it by looking at one evening. Before her grandson’s visits she spends about two hours getting herself calm enough, and during them she slips out to check how she is doing. If that time were handed back, what would she do with it? She would like to teach him to make dumplings.

          So on Saturday she skips the getting calm, and buys flour. She is anxious when he arrives and anxious on and off throughout. Several times she finds that she is leaning on the door again. She also sees, for the first time, that he sticks his tongue out when he concentrates, as his mother did.

          Your answer should be something you could be seen doing, with the feeling still there. Five minutes’ worth is a fair size. If you go blank as she did, carry the question about for a few days.
      - type: exercise
        kind: plan
        title: Spend a little of it
        intro: Find one short stretch of the day that usually goes on managing how you feel.
        ifPrompt: When will you next catch yourself leaning on the door?
        thenPrompt: What or who will get those few minutes, while the feeling does as it likes?
      - type: text
        kind: caution
        text: |
          Go gently if what is behind the door is trauma, or if you rely on drink or drugs to keep it shut. In either case, get a doctor or a therapist alongside you before you change anything.
