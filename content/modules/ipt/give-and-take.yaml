id: give-and-take
framework: IPT
level: 2
concerns: [relationships, self-worth]
topics: [friendship]
title: Give and take in friendship
summary: Judge fairly whether a friendship is lopsided, take up more room in it, and cope when one changes, shrinks or ends.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: give-and-take-over-a-year
    title: Why is it always me who rings?
    minutes: 5
    blocks:
      - type: text
        text: |
          Sooner or later, the one who always rings thinks of a test. You will stop, and see how long it takes them. Three weeks go by. You are now deeply hurt, and they are under the impression that you are busy.

          The test measures one thing, which is who starts. In many friendships that became one person’s job long ago, without anyone deciding. It also covers too short a time. In any given month, most friendships are lopsided, because one of you is having the worse month.

          A year is a fairer stretch. It is long enough for each of you to have needed something. So the telling question is what happened when your turn came.
      - type: text
        kind: example
        text: |
          Kirra has two friends who never ring first, and she is equally cross with both. Then she goes back through the year.

          The first always says yes, always does the travelling, and in June sat with her for five hours at the vet’s.

          The second has had a hard spring, and got a great deal of Kirra’s time. That seems right. But she was well by June, and she knew about the dog. She sent a sad face and then asked Kirra to look over a job application. Thinking back, the year before was much the same.
      - type: text
        text: |
          One of these friendships is uneven in its habits, and the other in its care. The first might be eased by a sentence, such as ‘It would make my day if you rang me sometimes.’ The second deserves more thought. Years of coming last with someone can teach you that last is your place.

          Allow for what each person has to give. A friend who is ill may be handing you most of what they have. Check as well whether they knew that your turn had come.

          No verdict is due today. If a year is too much to recall, take your single worst week.
      - type: exercise
        kind: record
        title: Twelve months of one friendship
        intro: Old messages may remember more than you do.
        fields:
          - label: When they needed me, and what I did
          - label: When I needed them, and whether they knew
          - label: What they did
          - label: What they bring that I tend not to count
          - label: Whether this looks like a season or a pattern
      - type: text
        kind: caution
        text: |
          No amount of generosity balances being threatened or controlled. If that is part of the year, skip the sums, ask this friend for nothing, and turn to ‘When a relationship is harming you’.
  - id: give-and-take-the-listener
    title: Fifty minutes on them and five on you
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Anyway, listen to me going on. How are you?’ The coats are already on. You say that you are fine, nothing much, and go home with the thing you came to say.

          Good listeners tend to believe that talk is passed across, like a dish. You ask someone, and in due course they ask you. But many people grew up at tables where you helped yourself. They assume that if you had something to say you would be saying it. You are waiting for an invitation that they do not know is required.

          You may also be better at handing the turn back than you realise. When a question does come, you give it one sentence and add, ‘But what did your sister say?’
      - type: text
        heading: Book your turn at the start
        text: |
          Waiting for a gap is hopeless, so speak before things get going. Kiran tries it as they sit down: ‘I want to hear about the move. And I’ve got something I need your ear for, so save me twenty minutes.’

          When his time comes, he gets three sentences out before his friend says that the same thing happened to her. Usually that would be the end. He says, ‘Hang on, I haven’t got to the bad part.’ She says, ‘Sorry, go on,’ and turns out to be rather good.

          What he had not expected was how uncomfortable he would be. After four minutes he feels that he has been talking for an hour. If you are unused to the floor, your sense of a fair share will be off, so go on a little past the point where it feels greedy.

          A few friends will glaze over however clearly you ask. Then you know, and can take your troubles elsewhere. Start with something light if you would rather find that out cheaply.
      - type: exercise
        kind: choose
        title: Ways to take the floor
        intro: Think of the friend, and of one thing you would like to tell them.
        question: Which will you try?
        options:
          - Message ahead that I have something to talk about
          - Say ‘me first today’
          - Start without being asked
          - Give three sentences where I would give one
          - Finish without asking a question back
          - Say ‘I hadn’t quite finished’
      - type: text
        kind: caution
        text: |
          A friend who rages at you or punishes you for taking up room is a different case. Friendships can be controlling too, and ‘When a relationship is harming you’ applies to them.
  - id: give-and-take-different-ways
    title: One of you had a baby, or got rich, or moved
    minutes: 5
    blocks:
      - type: text
        text: |
          Most friendships begin between people in the same boat. You have the same free hours, about the same money and the same things to moan about. The terms never need discussing. Then one life changes, and the old terms quietly stop working.

          It is easy to take this personally. Each of you sees the other failing to do what a friend does, and each may well feel like the one who was left.
      - type: text
        kind: example
        text: |
          Larry and Kwabena drove buses from the same garage for twenty years. Larry has retired on his wife’s good pension, and keeps suggesting lunches and golf. Kwabena, still on shifts and supporting a grandchild, keeps saying that he will see.

          Larry thinks he has been forgotten now that he is off the rota. Kwabena thinks that Larry has forgotten what things cost.

          It is Larry who says it. ‘We don’t fit like we did, do we? I miss you. What would work?’

          What works is a flask of coffee at the terminus, in Kwabena’s break. Larry comes on the bus.
      - type: text
        text: |
          Somebody had to mention the difference. Friends often tiptoe round it, one hiding their good fortune and the other their envy, until there is little left that is safe to say.

          Once it is named, you can separate what the friendship was for from the form it used to take. Nights out may have gone, while being rude about each other’s opinions can be done anywhere.

          Whoever has more freedom will probably do more of the fitting in for a while. The other can still give something, by staying curious about a life that is no longer like theirs.

          If their new life is one you wanted, it may hurt to be near it. You can say that, or take it in small amounts. And if a talk seems too heavy, send them something that only the two of you would find funny.

          A friend who bullies or frightens you for having changed is not someone to fit in with. There is help for that in ‘When a relationship is harming you’.
      - type: exercise
        kind: prompts
        title: New terms
        intro: Think of a friend whose life no longer resembles yours.
        questions:
          - What are you still expecting of them that belonged to the old days?
          - What was the best of it, apart from where and when you met?
          - How could that fit into the weeks you both have now?
  - id: give-and-take-smaller
    title: A twice-a-year friend is still a friend
    minutes: 5
    blocks:
      - type: text
        text: |
          Nobody has done anything wrong. You have noticed, that is all, that you are pleased when they cancel. You meet every week because you always have, and you talk about people you both knew fifteen years ago.

          We have few ways of thinking about this. Friendships are supposed either to last unchanged or to be ended for cause. So people go on out of duty, or start collecting the friend’s faults until there are enough to justify leaving. A good deal of irritation with old friends is the search for an excuse.

          You are allowed to change the amount without bringing a charge. Someone who wears you out weekly may be a delight every few months, or in a group.
      - type: text
        heading: Offer what you mean
        text: |
          The unkind way to do it is to keep promising the old amount and not delivering. Kaya spent a year saying ‘next week, definitely’ and then crying off. She thought that she was sparing her friend’s feelings. Her friend was keeping Thursdays free.

          If you are both easing off, nothing needs saying. If they are still reaching, it is fairer to tell them what you can do. Kaya finally says, ‘I can’t keep up every week, and I’m sorry I’ve messed you about. I’d really like to keep our birthday lunches.’

          Her friend is hurt, and says so. There was no wording that would have prevented it. But she can now give her Thursdays to someone else, and at lunch in May, Kaya finds that she has things to tell her.

          Make one check first. If you are pleased when anybody cancels, the cause may be low mood or exhaustion, and this is a poor time to be shrinking things. Try the idea out in your head, and leave it there for now if you are unsure.
      - type: exercise
        kind: rate
        title: Try it at another size
        intro: Think of a friend you see more from habit than from wish.
        question: How warmly do you feel about seeing them next?
        low: I dread it
        high: I look forward to it
        task: Suppose it were agreed, with no hard feelings, that you meet a quarter as often. Picture that meeting, and what you would do. If nothing lifts, try a different gap or setting.
      - type: text
        kind: caution
        text: |
          You owe no explanation to someone who answers distance with threats, or will not leave you alone. Get advice first, starting with ‘When a relationship is harming you’.
  - id: give-and-take-dropped
    title: When a friend stops answering
    minutes: 7
    blocks:
      - type: text
        text: |
          There was no row. The replies got shorter, then slower. Then Leilani saw photographs of a fortieth birthday that she had assumed was not being celebrated. They had been friends since they were twelve.

          Had it been a marriage, people would have come round with food. As it is, she has not told anyone, because ‘my friend doesn’t like me any more’ sounds like something from a playground.

          It is a real loss, and it can hurt as much as any other. A long friend holds years of your life that nobody else saw. Worse, this person is alive and well and has chosen it. And with no clear ending, you never know when to begin being sad.
      - type: text
        heading: The search for the reason
        text: |
          So you investigate. You reread the messages, and try each of your faults in the lock. While the case is open, the friendship is not quite over, which may be why it is so hard to close.

          Unless they have asked you not to, you can ask once. ‘I’ve felt you pull away, and I miss you. If I hurt you, I’d like to know.’ You may learn something. Leilani gets, ‘Nothing’s wrong, life’s been mad,’ and then nothing again. People often cannot say why, or will not.

          At that point, the more useful question is what you have lost. Go through it in particulars, including the parts that were never easy. Tell one other person, in the words you would use for any grief. Mute the photographs. The good years did happen, and the ending does not reach back and make them false.

          Writing to the friend, with no thought of sending it, can give you the say that you never had. Stop partway if it becomes too much. If the hurt has led to thoughts of dying or harming yourself, leave the letter unwritten and go to ‘Need help now’.
      - type: exercise
        kind: prompts
        letter: true
        title: To the friend who went
        intro: This stays with you. Anger and fondness can both go in.
        questions:
          - What do you miss, what hurt about the way it ended, and what will you keep?
      - type: text
        kind: caution
        text: |
          If months on you still feel unlikeable, or are keeping everyone at a distance, a therapist will take this loss seriously. And if someone drops you and takes you back as a way of ruling you, do not chase them. Read ‘When a relationship is harming you’.
