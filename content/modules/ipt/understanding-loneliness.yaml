id: understanding-loneliness
framework: IPT
level: 2
concerns: [low mood, relationships]
topics: [loneliness]
title: Understanding loneliness
summary: Work out what kind of company you are missing, how the gap came about, and where contact has come from before.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: understanding-loneliness-which-kind
    title: Happily married and lonely
    minutes: 5
    blocks:
      - type: text
        text: |
          One word is made to cover several different hungers, and that leads to a lot of bad advice.

          Kyung can tell her husband anything. Since they moved, though, she has had no table of friends to be silly with, and she feels its absence every Friday. He is hurt that he is not enough. She thinks there must be something wrong with the marriage.

          Levi has the table. He is out twice a week with the same six people. When his mother got her diagnosis, he scrolled through all their names and rang none.

          Their neighbour has both a best friend and a card game. But her place of worship has closed, and she can now cross the whole town without being greeted. She misses being part of something that included people she did not even like.

          The first lacks a circle, the second a confidant, and the third a community. Having plenty of one does little for a shortage of another, in the way that sleep does little for thirst.
      - type: exercise
        kind: choose
        title: When does it bite?
        intro: The moment of the pang is the best clue to its kind.
        question: Which of these get to you most?
        options:
          - Something happens and there is no one to tell
          - I am in company and nobody knows how I really am
          - I pass a group laughing together
          - A free day comes and no one has included me
          - Nobody round here knows my face
          - A festival or big occasion goes by and I have no part in it
      - type: text
        heading: Reading your answer
        text: |
          The first two point towards a confidant, the middle two towards a circle, and the last two towards a community. If you marked them all, ask which you would mend first, and leave it at that for today.

          Each calls for a different move. ‘Join a club’ might suit Kyung, but would only give Levi six more people not to ring. He needs to go a little deeper with one he already has. Their neighbour needs somewhere to turn up and be counted.

          Knowing the kind can also spare the people you have. Kyung is able to say, ‘You’re the right husband. You can’t be five women as well.’
  - id: understanding-loneliness-wary
    title: Longing for company and dodging it
    minutes: 5
    blocks:
      - type: text
        text: |
          You have not had a proper conversation for nine days. Then you hear a neighbour on the landing, and you wait behind your door until she has gone.

          Hunger makes food look better, so you would expect loneliness to make people look better. For a short while it does. When it drags on, something else sets in. A person with nobody at their back cannot afford another snub, and starts watching for one.

          Each contact also has more riding on it. Someone who has twenty chats a day can shrug off a flat one. If it was your only one this week, you will study it for days.

          So you take care. You keep it short, wait for them to go first, and try not to seem eager. You may find that you have gone off people, and that they all seem shallow.
      - type: text
        heading: How it looks from the landing
        text: |
          None of the longing shows. What the neighbour sees is a self-contained person who is always in a hurry. Being considerate, she leaves you alone. You notice her leaving you alone, and take more care still.

          This wariness is an effect of going without, and it can happen to the most sociable people. It does not mean that you have become odd for good. Nor is it foolish, if you have been treated badly. But it will not lift while you wait indoors to feel friendlier. It tends to ease after a run of small contacts in which nothing bad happens.

          You can feel as guarded as ever and change one thing that others see. Open the door when you were going to. Stay for a second sentence. On a day when that is out of reach, notice the dodge and think, ‘That was the loneliness.’
      - type: exercise
        kind: plan
        title: One dodge fewer
        intro: Choose a harmless person you tend to slip past.
        ifPrompt: At what moment do you usually hide, hurry or look at your phone?
        thenPrompt: What will you let them see or hear this time?
      - type: text
        kind: caution
        text: |
          If you have nearly stopped going out, or have begun to feel that people in general mean you harm, talk to a doctor. Loneliness is a proper thing to bring to an appointment. If it has made life seem not worth living, ‘Need help now’ shows you where to find someone to talk to.
  - id: understanding-loneliness-circumstances
    title: Where everybody went
    minutes: 5
    blocks:
      - type: text
        text: |
          Few things are harder to say than ‘I haven’t really got any friends.’ It sounds like a review, as though people had tried you and decided against it. So lonely people keep it quiet, and each believes that they are the only one on the street.

          Before you accept the review, try a history. Go back to the last time you had enough company, and follow what happened to it.
      - type: text
        kind: example
        text: |
          Six years ago Kayleigh had four good friends. The rent went up and she moved to the end of the bus line. The evening bus was cut. One friend emigrated and one had twins. Her father fell ill and took up her weekends. By the time he died, she had said no so often that she felt she could not ring anyone.

          She has been summing this up as ‘people don’t stick with me’. Reading it over, she cannot find the point at which anybody stopped liking her.
      - type: text
        text: |
          Friendship needs spare time, a bit of money and a way of getting there. Those are not shared out fairly. Illness, shift work and stairs with no lift all thin out a life. So does being the only one of your kind in a place that is cold to difference.

          Which story you believe affects what you do. If the cause is something repellent in you, the sensible course is to hide it. If it is a bus, there may be ways round, and you can mention it without shame. ‘I lost touch with everyone while Dad was ill’ is a thing people warm to.

          You may find a step or two that was yours. Kayleigh’s not ringing is one. Write it as something you did, at a time, for a reason. It is often the easiest link to change.

          If you have been lonely for as long as you remember, ask what chances you were given to be otherwise. Stop at one event if the list begins to hurt.
      - type: exercise
        kind: steps
        title: How it came about
        intro: Tell it as a local historian would, with events and rough dates.
        question: What happened, one thing after another, to the company you used to have?
        hint: Leave out any line that begins ‘I am’.
  - id: understanding-loneliness-past-beginnings
    title: How did you two meet?
    minutes: 5
    blocks:
      - type: text
        text: |
          Old friendships seem to have always been there, or to have come about by magic. That makes it hard to imagine getting another. But each had a first week, when the person was only somebody in a coat. Something then happened, and it is worth knowing what.
      - type: exercise
        kind: record
        title: The start of one friendship
        intro: Choose any friend you have had, at any age, however it ended. A cousin or a friendly workmate counts.
        fields:
          - label: What kept putting us in the same place
          - label: What I thought of them at first
          - label: The moment it became more than knowing them
          - label: What I did that helped
            hint: Saying yes is doing something
          - label: Where anything like those conditions exists now
      - type: text
        heading: Your own recipe
        text: |
          Do the same in your head for one or two others, if you have them, and see what repeats. Some people bond over a job of work, and some over a shared grievance. Some have always been adopted by a talker. Some do best in writing.

          Kamal, 57, has been forcing himself to attend social evenings, and leaving each with a headache. He looks back at his three real friends. With one he painted scenery. With another he shared a long drive to a depot. The third helped him get a sofa out of a canal.

          He has never in his life made a friend while facing them. He had thought he was bad with people, and he has been testing this in the one setting that never worked. He gives up the evenings and puts his name down at a place that mends bicycles.

          He also notices that he did not much like two of the three to begin with. Lately he has been ruling people out in ten minutes.

          School and youth did supply the conditions for free, and it is harder now. Still, whatever you brought to those beginnings is likely to be in working order. Looking back may make you miss someone sharply. If so, let that be enough for today, and come back for the recipe another time.
  - id: understanding-loneliness-brief-contact
    title: The woman at the chemist knows your name
    minutes: 4
    blocks:
      - type: text
        text: |
          It is now possible to get through a week without troubling a soul. There is a machine for the shopping, a locker for the parcel and a screen for the ticket. Each is a little quicker, and when you feel low each is a relief. Together they remove something that people used to get without trying.

          A nod from a neighbour or thirty seconds about the rain carries almost no information. What it says is that you are visible, and that you are one of the people who live here. It also keeps your voice in use, so that a longer talk is less of a leap when the chance comes.

          These exchanges have one great merit for a tired person. They end by themselves. Nobody is going to ask what you are doing with your life.
      - type: text
        kind: example
        text: |
          Lettie, who is 88, tells her nephew that she sees no one. It is how the days feel. Then, for a week, she drops a button in a saucer for each exchange. There is the man who brings her prescription, the girl who waves from the school bus, and a wrong number who stayed to chat.

          By Sunday there are fourteen buttons. None of them is her late sister, and she tells her nephew so. But she has noticed that the days with no button are the worst, and she has taken to being at the window at ten past three.
      - type: text
        text: |
          She is right on both counts. Brief contact cannot stand in for being known, and it still makes a difference to a day. Its value does not depend on its growing into anything.

          Try for one more than usual. If you cannot get out, a phone call to order something or a reply in a friendly forum will serve. Now and then you will get nothing back, since other people have their own bad days.
      - type: exercise
        kind: rate
        title: One button
        intro: See what a very small exchange does for you, if anything.
        question: How much do you feel part of the world around you?
        low: Quite cut off
        high: One of the crowd, in a good way
        task: Greet or thank someone, and add one remark that was not strictly needed. If nobody is about at this hour, count up the past week’s small exchanges instead.
