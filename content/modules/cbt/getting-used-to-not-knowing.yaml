id: getting-used-to-not-knowing
framework: CBT
level: 2
concerns: [anxiety]
topics: [fear, habits]
title: Getting used to not knowing
summary: Notice how much you do to feel certain, and build up your ease with small unknowns, including ones that go wrong.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: getting-used-to-not-knowing-blank
    title: One missed call, no message
    minutes: 5
    blocks:
      - type: text
        text: |
          A number you do not recognise rang at eleven and left no message. You have learned almost nothing. It could be a delivery, a wrong number or someone selling windows. Yet for many of us the stomach has already voted.

          Not knowing is mildly unpleasant for nearly everyone. It is meant to be, since the itch makes us go and look. But people differ in how strongly they feel it. If you feel it keenly, the itch is hard to tell from a warning. ‘I don’t know that it’s all right’ turns into ‘It isn’t all right.’

          Then the mind looks for a story to match the feeling, and only bad ones fit. Soon it seems that you are anxious because of the hospital, or the tax office. In fact the unease came first, and hired them afterwards.
      - type: text
        heading: A clue that it is the gap itself
        text: |
          Bina applies for a place on a course, and is told she will hear within a month. By the second week she is close to withdrawing. She wants the place badly. But if she withdrew she would at least know, and she catches herself thinking that a no would be a relief.

          Someone who prefers certain bad news to a fair chance of good news cannot be mainly afraid of the news. It is the open question that hurts. Seeing this, Bina leaves her application in, and goes on disliking the wait.

          That changes what needs work. Answering one question only clears the way for the next, as life has an endless supply. What can grow is your ability to leave one open.

          You already have some. You do not know who cooked your last takeaway or what tomorrow’s post holds, and you are at ease about most such things. For today, it is enough to catch one blank and label it ‘no information yet’.
      - type: exercise
        kind: choose
        title: Blanks I fill with bad news
        intro: Most people are touchy about a few kinds of unknown and relaxed about the rest. Notice the ones you leave unticked as well.
        question: Which of these do you treat as a bad sign?
        options:
          - A message that has been read and not answered
          - An official envelope
          - Someone being ten minutes late
          - A meeting with no stated subject
          - A plan described as ‘we’ll see on the day’
          - A place I have never been inside
          - A decision that is taking a while
  - id: getting-used-to-not-knowing-over-planning
    title: Forty reviews of a kettle
    minutes: 5
    blocks:
      - type: text
        text: |
          After ten minutes, Adil had found a decent kettle at a fair price. That was on Monday. It is now Thursday, he has read forty reviews, and a stranger’s remark about the lid has thrown everything open again. He is boiling water in a pan.

          Nobody would call him anxious. They call him thorough. He also reads menus in advance, walks new routes on the map the night before, and organises every outing himself, because other people leave things vague.

          This is what makes the habit hard to spot. It looks like a virtue and often gets thanked. From inside it seldom feels like fear, until something prevents you from doing it.
      - type: text
        heading: How to tell it from good sense
        text: |
          Useful research has a question, and ends when that is answered. Will it fit under the shelf? The other kind is after a feeling, of being completely sure. No fact can supply that, so it ends only when you run out of time.

          Watch which way your confidence is moving. Early on, each thing you learn makes you surer. Past a certain point, each makes you less so, because if you read enough about anything you will find someone it went wrong for.

          Size is another guide. An operation or a lease deserves some evenings. And if you have an allergy or need step-free access, ringing ahead is plain necessity. The sign to look for is the same effort going into everything, whatever is at stake.

          The lost hours are the smaller cost. Whenever things go well after all that checking, you conclude that the checking was needed. You never get to learn that you could have managed a so-so kettle.

          There is no need to cut anything yet. You might only glance at the clock next time you have an answer, and again when you stop looking.
      - type: exercise
        kind: record
        title: When did you have enough?
        intro: Look back at the last purchase, trip or arrangement that you went into deeply.
        fields:
          - label: What I needed to find out
          - label: How soon I had a workable answer
          - label: How long I carried on, and what I was hoping to feel
          - label: Whether the extra changed my choice
  - id: getting-used-to-not-knowing-surprises
    title: Order the thing you can’t pronounce
    minutes: 5
    blocks:
      - type: text
        text: |
          You cannot reason your way to being at ease with the unknown, any more than you can read your way to sea legs. It comes from time spent there. Luckily, small unknowns give you the same wobble as large ones, at a size you can practise on.

          Here is one that you can have without getting up.
      - type: exercise
        kind: rate
        title: A very small leap
        intro: You are about to let chance pick a piece of music for you, with no vetting.
        question: How uncomfortable is it to go ahead without knowing what you will get?
        low: No trouble at all
        high: I can hardly stand it
        task: Turn the volume low and play a song or a music station you have never heard, without reading about it. Stay for a whole minute. If you need to be silent, open any book at random and read that page.
      - type: text
        text: |
          If that was a nought, good. Go looking for something that scores about three. You might take an unplanned turning in a safe part of town, see a film knowing only its name, or let someone else choose where to meet.

          Keep health, safety and money you cannot spare out of it. With a food allergy, for instance, you should go on asking.

          Barbara has had the same lunch at the same café for four years. She decides that on Fridays she will point at something else. The first Friday she looks it up under the table, which she admits defeats the object. On the second she manages not to.

          The eight minutes before the plate arrives are the real exercise. She is fidgety, and then, somewhere in there, a little bit interested. It is years since she wondered what was about to happen without dreading it.

          It turns out to be a cold soup, which she does not care for. That makes no difference to the result. If every surprise were pleasant, she would learn only that she had been lucky.

          Do not wait to feel relaxed before you try. The doing comes first, a few times a week, and any ease follows some way behind.
  - id: getting-used-to-not-knowing-went-badly
    title: The one time you didn’t check
    minutes: 5
    blocks:
      - type: text
        text: |
          Sooner or later it happens. You loosen your grip a little, and something goes wrong that checking would have caught. A voice says, ‘There. Never again.’

          Boaz takes his two nieces to the swimming pool without confirming the hours, which for him is daring. It is shut for repairs. That evening he tells the story in one line: ‘I didn’t check, and it was a disaster.’

          His story stops at the locked door. But the afternoon went on for three more hours, and he was in charge of them.

          He felt sick for a minute or so. The younger one howled. He asked a passer-by if there was a park, and there was, though not much of one. He bought a bag of plums. The girls wore their goggles on the swings. Everyone was home by five.
      - type: text
        heading: Which belief was on trial?
        text: |
          If it was ‘Nothing will go wrong’, then it lost. But that was never true, even when he checked everything. The belief behind all his checking is ‘If something goes wrong that I haven’t planned for, I won’t know what to do.’ Only a mishap can test that one.

          It took him about four minutes to come up with a park. He gives himself no credit, since it felt like flailing. Making it up as you go generally does feel like that, even to people who look good at it.

          Count the cost honestly. He lost two bus fares and a swim. Set that beside the cost of ‘never again’, which is confirming everything for the rest of his life. He might reasonably glance at pool hours in future, and leave his other new freedoms as they are.

          If you are still smarting from your own mishap, give it a day or two before you look back.
      - type: exercise
        kind: steps
        title: Tell the rest of the story
        intro: Recall a minor thing that went wrong without warning. Begin where you would usually end.
        question: What did you do next, and after that, until it was over?
        hint: Start each line with ‘I’. Asking for help is something you did.
      - type: text
        text: |
          When the need to be sure takes an hour or more of your day, or you feel forced to repeat checks that you know are done, see a therapist or a doctor. That is hard to loosen without support.
