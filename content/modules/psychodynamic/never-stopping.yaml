id: never-stopping
framework: PSYCHODYNAMIC
level: 2
concerns: [stress, anxiety]
topics: [work, emotions]
title: What being busy keeps away
summary: Wonder about the part of your busyness that nobody requires, and what it may be sparing you, giving you or trying to prove.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: never-stopping-gap
    title: When the three o’clock cancels
    minutes: 6
    blocks:
      - type: text
        text: |
          For weeks you have been longing for a free hour. Then someone cancels and you are handed one. What do you do in the first ten seconds?

          Much busyness is forced on us by rent and other people’s needs, and has no hidden meaning. But a full day also has a side effect, which is that nothing else can get a word in. Some of us come to rely on that. An unplanned gap is where you can find out, because it arrives before you have had time to furnish it.

          Justine cleans houses, and one afternoon a client forgets to leave the key. Sitting on the step, she feels a flutter of something near to alarm. Her phone is flat. After a few minutes she finds she is thinking about her son’s bedroom, and how tidy it has been since September.

          She took on four extra clients in September. She had put that down to the cost of his course, and it is partly that.

          What surfaces usually comes in layers. First there is fidgeting, then a list of jobs. If you outlast those, there may be something quieter, which often seems beside the point. You can leave a small gap now and see.
      - type: audio
        title: Nobody has come yet
        script:
          - say: Not while driving, please. Keep your eyes open or not, as you would in any waiting room. If something too painful arrives, get up and end it.
            pause: 4
          - say: Suppose that your next task has been put back a little, and there is nothing you can do to prepare.
            pause: 20
          - say: Notice what you would normally reach for.
            pause: 15
          - say: If jobs come to mind, let them queue, and see whether anyone is standing behind them.
            pause: 30
          - say: It might be a face, a mood or a line of a song. It might be plain tiredness. Do not go searching.
            pause: 30
          - say: Whatever came, you need do nothing about it today. Have a stretch, and take up your day again.
            pause: 4
      - type: exercise
        kind: steps
        title: In order of appearance
        intro: Use the audio, or think back to the last time you were kept waiting with nothing to do.
        question: What came first, and what came after that?
        hint: If it was fidgeting from start to finish, write that.
  - id: never-stopping-indispensable
    title: They managed fine without you
    minutes: 5
    blocks:
      - type: text
        text: |
          Herbert has run the food bank’s storeroom for eight years, and often says that he cannot go on doing everything himself. Then he is kept away for two weeks by a cataract operation. He comes back braced for chaos. The shelves are in good order, and somebody says kindly, ‘See, you needn’t have worried.’

          He feels as though he has been slapped. He spends the morning finding things that have been put in the wrong place.
      - type: text
        text: |
          When we complain about a burden for years, and turn down every offer to share it, it is worth asking what the burden gives us. The question can sound like an accusation. But the exhaustion is perfectly real. A thing can be wearing you out and holding you up at once.

          Being needed has a lot to offer. It is sturdier than being liked, since people can go off you, but they cannot do without the only person who understands the boiler. It gives you a reason to be in the room. It excuses you from whatever you would sooner not face, with an excuse that everyone admires.

          It also keeps you on the giving side of the counter, where nobody can turn you down.

          These rewards explain why advice to delegate gets nowhere. It asks you to hand over your safety along with the keys. So you find that it is quicker to do it yourself, and somehow the instructions never get written down.
      - type: exercise
        kind: choose
        title: The unofficial wages
        intro: Picture hearing that everything went smoothly while you were away. If you feel pure relief, you may be carrying too much only because nobody else will. If there is a pang, read on.
        question: What might you lose?
        options:
          - Being sure of my place
          - Having things done my way
          - A reason not to be somewhere else
          - The right to feel hard done by
          - Never having to ask for anything
          - Something to say when people ask how I am
          - Not finding out whether I would be invited anyway
      - type: text
        text: |
          The arrangement has one great drawback. As long as you are needed, you cannot discover whether you are wanted.

          Herbert had been sent a card, signed by all fourteen volunteers. He had taken it as a hint to hurry back. That evening he reads it again, and notices that none of the messages mentions the storeroom. You might look about today for any such evidence that you have misfiled.
  - id: never-stopping-all-done
    title: The country called After This
    minutes: 5
    blocks:
      - type: text
        text: |
          After this deadline. Once the move is over. When the youngest starts school. Most busy people have a date like this, about six weeks off, and it has been about six weeks off for years.

          You probably know that the day will not come. It is more interesting to ask what it looks like. People tend to have a picture, surprisingly fixed, which they have never examined. Like any daydream, it is made out of wishes.

          In Iqbal’s, he is sitting at a clear table by an open window. It is morning. When he looks closer, he notices that his wife has her hand on the back of his neck, and that he is not waiting for anyone to be cross with him.

          He had thought he was longing for an empty inbox. There is no computer in the picture at all. It seems to be about being touched, and being in the clear, and he has somehow made both depend on finishing his paperwork.
      - type: exercise
        kind: prompts
        title: Visit for a minute
        intro: Let everything be done, and look at the first scene that comes. Describing it is the main thing, and the other questions can wait.
        questions:
          - Where are you, and who is or is not there?
          - What are you allowed to feel or have there?
          - What would be awkward or frightening about having a little of that this week?
      - type: text
        heading: Why keep it at a distance?
        text: |
          Notice what you do when the end really comes in sight. Many people choose that very week to start on the loft or get a puppy.

          It may be that the picture is safest where it is. While closeness or peace is being held up by your workload, it stays perfect, and the delay is nobody’s fault. If Iqbal sat down at that table tomorrow, he might find that he and his wife are shy of each other now. He might feel as accused as ever, with no work to blame.

          There is some sadness in giving up the great day. What you can have in its place is smaller, and comes mixed in with unanswered letters. Iqbal has not yet done anything about it. But he heard himself say ‘after the audit’ last night, and saw his wife’s face, and it has stayed with him.
  - id: never-stopping-proving
    title: Who is sitting in the front row?
    minutes: 5
    blocks:
      - type: text
        text: |
          When something goes well for you, there may be a split second in which you picture a certain person hearing about it. It is often somebody unlikely. You may not have spoken for twenty years.

          Janelle owns three pharmacies. On the day she signed for the third, she caught herself hoping it would be in the local paper, where it might be seen by a careers teacher who once suggested she aim lower. She worked out that he would now be a hundred and four.

          She laughed, and then felt rather bleak. The pleasure of the signing had lasted as far as the car, and she was already thinking about a fourth.

          That is the mark of effort aimed at an old audience. Ordinary ambition gets a meal now and then and is content for a while. This kind is never fed, because the success is delivered to the present and the doubter lives in the past.

          Praise from the people around you barely registers, as they are the wrong people. So it seems that the achievement must have been too small.

          The figure is not always a doubter. It may be a parent who gave up everything, and whose sacrifice has to be made worth it. It may be a whole set of people who expect little of anyone like you. They may be real and still about, in which case some of the extra work is no fantasy.

          Proving it may have taken you a long way, and you can keep all you have built. What might have to be mourned is the scene in which they finally say they were wrong, or that you have done enough. After that you can ask how many pharmacies you would like.
      - type: exercise
        kind: record
        title: The case you are making
        intro: Think of the last thing you pulled off. If the person who appears is someone who harmed you, you can stop at noticing that.
        fields:
          - label: Who I wanted to hear of it
            hint: It could be a group, or a younger you
          - label: What it was meant to show about me
          - label: The words I would like from them
          - label: How likely those words are ever to come
          - label: What I would do less of, if they had been said
      - type: text
        kind: caution
        text: |
          If you cannot ease off although your health or those close to you are suffering, or you sink badly whenever you do, talk it over with a therapist or a doctor.
