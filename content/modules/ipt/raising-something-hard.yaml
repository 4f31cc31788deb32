id: raising-something-hard
framework: IPT
level: 2
concerns: [relationships, anxiety]
topics: [communication, fear]
title: Raising something hard
summary: Decide whether to speak up with someone who matters, then open, steady and close the conversation with care.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: raising-something-hard-price
    title: What the quiet life is costing
    minutes: 5
    blocks:
      - type: text
        text: |
          On any given day, saying nothing is the better deal. Speaking up would mean a horrible twenty minutes, and keeping quiet means only a twinge. So you choose the twinge, quite sensibly, four hundred days running.

          The two prices are hard to compare because one is paid at once and the other in instalments. You can picture the row in detail. Nobody pictures the instalments added up.
      - type: text
        kind: example
        text: |
          Kelechi’s closest friend does an impression of his stammer. It is meant fondly, and began at school. He has never objected, because he does not want to damage the friendship.

          He has, however, stopped introducing this friend to people. He lets some calls ring out. He did not mention that he was giving a reading at a wedding. Last week the friend asked if he had done something, and Kelechi said, ‘No, I’ve been busy.’
      - type: text
        text: |
          He is protecting the friendship by slowly leaving it. That is the instalment people most often miss. What goes unsaid tends to come out as distance, and the other person gets the coolness with no chance to put things right.

          Some things really are best let go, and every long relationship depends on it. You can tell when you have let a thing go, because you stop thinking about it. If you are still making speeches in your head, or arranging your life around it, you are still paying.

          Speaking has true costs as well. They may be hurt, and they may not change. Count those honestly. You might weigh it all and choose silence for now, and it will sit differently for having been chosen. Today asks only for the weighing.
      - type: exercise
        kind: rate
        title: Add up the instalments
        intro: Think of one thing you have been keeping to yourself with someone you are safe with.
        question: How worthwhile does it seem to bring it up?
        low: Better left
        high: It needs saying
        task: Picture the two of you a year from now, with nothing said and nothing changed. Notice what you have stopped telling them or doing together. Then picture the week after an awkward talk.
      - type: text
        kind: caution
        text: |
          Dreading awkwardness is different from fearing what someone will do. If you keep the peace to keep safe, trust that judgement, and read ‘When a relationship is harming you’.
  - id: raising-something-hard-timing
    title: Kinder than ‘we need to talk’
    minutes: 4
    blocks:
      - type: text
        text: |
          When things are bad between you, it would only make them worse. When things are good, it seems a shame to spoil them. By this reasoning the right moment never comes, and the subject finally bursts out by itself, in a car park, with someone’s mother in the back seat.

          A decent moment generally has to be booked. That is fairer, too. You have been preparing for weeks, and the other person is starting cold. Much of what looks like stubbornness in a hard talk is surprise.

          But how you book it matters. ‘We need to talk’, sent at nine in the morning, gives someone a whole day to imagine the worst. Tell them the topic and the size of it, and keep the wait short.
      - type: text
        kind: example
        text: |
          ‘I’d like to sort out how we split the bills. Nothing dreadful, about twenty minutes. Is tonight any good, or tomorrow?’

          ‘What about the bills? Tell me now.’

          ‘The short version is that I’m finding my half hard. I don’t want to rush it while you’ve got your coat on.’

          ‘Tomorrow, then. After I’ve eaten.’
      - type: text
        text: |
          Offering a choice means that they arrive having agreed to be there. If they say ‘not now’, ask when, and take any real answer. If it is put off a third time, the putting off becomes the thing to mention.

          Aim for a time when you are both fed and sober, with no audience. Many people talk more easily side by side, on a walk or over a chore. Avoid anywhere that one of you cannot leave.

          There is a benefit for you as well. Asking takes ten seconds of nerve, and after that the appointment carries you. It can be done by message if your voice would fail. For today, you might only notice when this person is at their most reachable.
      - type: exercise
        kind: plan
        title: Ask for the time
        intro: Plan the ten seconds, and leave the talk itself for later.
        ifPrompt: When will you next catch them in an ordinary, unhurried mood?
        thenPrompt: What will you say, giving the topic, its size and two possible times?
      - type: text
        kind: caution
        text: |
          If you study someone’s moods because the wrong moment could get you hurt, good timing will not protect you. Turn to ‘When a relationship is harming you’ in place of this.
  - id: raising-something-hard-opening
    title: Say why you are bothering
    minutes: 6
    blocks:
      - type: text
        text: |
          Anyone who hears a complaint coming has one urgent question: how bad is this for us? Until it is answered they can hardly take in the details. So answer it first, with your real reason for speaking.

          This differs from softening them up with a compliment. ‘You’re a wonderful grandmother, but’ fools nobody. The test is whether your two halves can be joined by ‘so’.

          Lalita tries, ‘I want the boys to keep having their Fridays with you, so I need to talk about the car seats.’

          Then keep to the car seats. Having got up the courage, she is tempted to do the sweets and the haircut too. But one subject is a problem to solve, and three are a review of someone’s character. Her mother would pick the weakest and argue about that.

          She writes the others on a slip of paper and leaves it in her pocket. Her mother is huffy for a minute, and then admits that she cannot work the buckle.
      - type: audio
        title: Your first two sentences
        script:
          - say: If you are driving, come back to this later. Look wherever you like as you listen, and stop when you have had enough.
            pause: 4
          - say: Think of the person, and of what you would like to keep or get back with them. Put it in a few plain words, beginning, I want us to.
            pause: 18
          - say: Now let all your complaints line up. Choose the one that matters most this week. The rest can wait.
            pause: 15
          - say: Say what you value, then the word so, then the one subject.
            pause: 20
          - say: You may feel an, and another thing, coming. Let it go by, and picture them taking in what you said.
            pause: 12
      - type: exercise
        kind: record
        title: One subject, and a pocket
        intro: Use only what you mean. With a neighbour, ‘I’d like us to get on’ is warm enough.
        fields:
          - label: What I value here
            hint: Worth knowing even if you never have the talk
          - label: So I want to talk about
          - label: Staying in my pocket this time
      - type: text
        kind: caution
        text: |
          You can love someone and be afraid of them. A warm opening will not make it safe to confront that person, so please read ‘When a relationship is harming you’ first.
  - id: raising-something-hard-defensiveness
    title: ‘Well, what about you?’
    minutes: 5
    blocks:
      - type: text
        text: |
          However well you put it, the first reply is seldom ‘You’re right, thank you.’ Think how you took your own last piece of criticism. Most people flinch first, and do their listening a few minutes or a day later.

          So plan for the flinch. Here is Kristof, asking a friend about a loan.

          ‘It’s been four months, and I need it back.’

          ‘That’s rich. Who drove you around all last winter?’

          ‘Twice. You drove me twice.’

          They are now discussing last winter, and the money will not be seen again tonight. He could also have crumpled, said sorry for mentioning it, and got the same result. Here is a third way.

          ‘You did, and I never gave you anything for fuel. I’m willing to talk about that next. Can we finish the loan first?’

          ‘So I’m a thief now.’

          ‘No. You’re my friend, and I’m short this month.’

          There is a long pause. ‘I haven’t got it,’ the friend says. ‘I’ve been hoping you wouldn’t ask.’
      - type: text
        heading: What he did
        text: |
          He agreed with the true part, which left nothing to push against. He gave the other complaint a place in the queue. When his point was blown up into an insult, he put it back to its real size. It turned out that shame was behind the bluster, as it quite often is.

          A counter-complaint can be badly timed and still be fair. If you promise it a turn, keep the promise. Two people can each owe the other something, and the debts do not cancel.

          Come back to your subject twice at most. After that, leave it with them to think over. If all you can remember in the moment is ‘That may be so, and I’d still like to finish this’, you have the heart of it.
      - type: exercise
        kind: prompts
        title: See it coming
        intro: You probably know this person’s favourite comeback already.
        questions:
          - What are they likely to throw back at you?
          - What part of it could you honestly grant?
          - With what words will you return to your subject?
      - type: text
        kind: caution
        text: |
          A flinch passes. If raising anything brings threats or punishment, or always ends with you doubting your own memory, stop trying to handle it better. That belongs in ‘When a relationship is harming you’.
  - id: raising-something-hard-closing
    title: Stopping before you have agreed
    minutes: 5
    blocks:
      - type: text
        text: |
          Forty minutes in, you hear yourself make a point for the third time, in nearly the same words. So do they. Everything useful has now been said, and you are both tired. The remarks that people regret for years tend to be made in the next half hour.

          What keeps you going is the feeling that to stop without an answer is to fail. If you are anxious, an open question between you can seem unbearable. But people rarely change their minds in front of the person who is pushing. They do it afterwards, alone, where it costs less pride.

          A good close protects that chance. It marks the difference between pausing and walking out, so that nobody has to spend the night wondering which it was.
      - type: text
        kind: example
        text: |
          Kezia wants her father to stop climbing on the roof to clear the gutters. He says that he has done it for fifty years. They have been round this several times.

          ‘We’re not going to settle it today,’ she says. ‘You don’t want to be treated as past it, and I’m scared of getting a phone call. Have I got that right?’

          He grunts.

          ‘Thanks for hearing me out. I’ll ask again before the autumn. Do you want the rest of that cake?’

          They eat it stiffly. The ladder is still by the shed when she leaves.
      - type: text
        text: |
          She put his side in a way he could accept, and did not slip in one last argument. She said when she would return to it. Then she did something ordinary, which showed that they were still father and daughter.

          Afterwards you may feel shaky, and long to send a message taking it all back. Wait until morning. You can be warm without withdrawing anything, and ‘I’m glad we talked’ does that by itself when you can manage no more.
      - type: exercise
        kind: steps
        title: Your way out of the room
        intro: It is easier to begin a hard talk when you know how you will end it.
        question: Once you are going in circles, what will you say first, what next, and what ordinary thing will you do then?
      - type: text
        kind: caution
        text: |
          If you are not allowed to end a conversation, or are made to suffer for having started it, see ‘When a relationship is harming you’. Where it is safe but dread of any disagreement costs you days of sleep or work, a therapist can help you practise.
