id: running-on-empty
framework: CBT
level: 3
concerns: [stress, low mood]
topics: [work, rest, health]
title: Running on empty
summary: Recognise what long strain at work does to a person, find where yours comes from, rest in a way that fits, and ask for a specific change.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: running-on-empty-three-changes
    title: When you hear yourself stop caring
    minutes: 5
    blocks:
      - type: text
        text: |
          A child in Mirko’s class starts to cry, and his first thought is, ‘Oh, what now.’ He has taught for fourteen years, and used to be the one they came to. Driving home, he decides that he has turned into a cold man and a bad teacher, who also happens to be tired.

          He has the order wrong. The tiredness came first, two years ago, when his assistant was not replaced. It was the kind that a weekend does not touch.

          Caring takes energy, and when there is none to spare, people begin to ration it. They grow distant or sour, and the people they serve start to look like demands. Then, because they are holding back, the work gives them fewer good moments. They come to feel useless at it, and often respond by working longer.

          Those three changes, exhaustion, cynicism and a sense of achieving nothing, are what is meant by burnout. It can happen in unpaid work too, such as looking after a relative.
      - type: text
        heading: Why the order matters
        text: |
          If the trouble is your character, the answer seems to be to try harder or to hide. If it is what long overload does to a person, you can start asking about the load.

          One clue is whether the old you turns up elsewhere. By the third week of the summer break, Mirko is patient with his nephews and interested in things. The warmth is still in him when there is something to run it on.
      - type: exercise
        kind: prompts
        title: Then and now
        intro: Compare yourself with how you were when the work went well. Answer whichever question catches you, and leave the rest if you are spent.
        questions:
          - What do you think or say at work now that would have surprised you then?
          - What changed first, and what was happening in the job at the time?
          - Where, if anywhere, do you still feel like yourself?
      - type: text
        kind: caution
        text: |
          Lasting exhaustion needs a doctor, as illness and depression can look much the same. Go soon if the flatness covers everything, you are drinking to get through, or you fear making a dangerous mistake. If you catch yourself wishing for an accident or thinking of suicide, use ‘Need help now’.
  - id: running-on-empty-the-leak
    title: The busiest day was not the worst one
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘It’s all of it,’ you say, when someone asks what is wrong with the job. By the end of a week it does feel that way. But ‘all of it’ leaves only two choices, to bear it or to leave, and you may be able to do neither.

          Hours are the usual suspect, and sometimes they are guilty. Yet ten hard hours can leave you pleasantly tired, while twenty minutes of something else flattens you. To find out which is which, jot a plus or a minus after each part of the day for a few days.
      - type: text
        kind: example
        text: |
          Michelle visits old people in their homes to help them wash and dress. She assumes that she is worn out by the caring, and that she must be in the wrong line of work.

          Her notes say otherwise. Tuesday had eleven visits and was fine. Thursday had eight and was awful. On Thursday the office changed her round by text, twice, and she had to leave a man halfway through telling her about his wife.

          Nearly every plus on the page is a client. The minuses are being moved without warning, and being made to do the job worse than she knows how.
      - type: text
        text: |
          Look at the pluses as closely as the minuses. Under pressure, people tend to cut the parts that feed them, since those seem optional. Michelle had been thinking of asking for a desk role, which would have removed the clients and kept the office.

          With no energy for notes, set your last bearable day beside your last dreadful one and spot the difference.

          What you find may be something you can alter, or ask about, or raise together with workmates. It may be built into the place. In that case you at least know what to avoid in another job, and ‘A job you cannot leave yet’ is about the meantime.
      - type: exercise
        kind: choose
        title: What the worst parts share
        intro: Many of these may apply. Try to pick the two that you would pay most to be rid of.
        question: What is going on when the job takes most out of you?
        options:
          - There is more than the hours can hold
          - I have no say in how or when
          - I am interrupted before I can finish anything
          - I have to show feelings I do not have
          - Nobody notices unless it goes wrong
          - The load or the rewards are shared unfairly
          - I am on my own, or with someone hostile
          - I cannot do it to a standard I respect
  - id: running-on-empty-kinds-of-rest
    title: A whole weekend lying down, and no better
    minutes: 5
    blocks:
      - type: text
        text: |
          Two people share a flat and a sofa. Mamadou carries furniture all day, and an evening in front of a drama restores him. Marit answers complaints on a screen all day. She sits through the same drama and gets up as tired as she sat down.

          For him, the sofa is a complete change. For her, it is three more hours of sitting still, looking at a screen and following the troubles of upset people.

          We use one word, tired, for several states. A job wears out certain parts of you and leaves others unused. Rest works best when it spares the worn part, and it may even give the idle parts something to do.

          - If your body is spent, you need stillness, food and sleep.
          - If your head is full, try something with your hands that has no words in it.
          - If you have been needed all day, find a spell when nobody can ask you for anything.
          - If it was noise and bright light, go for quiet and dimness.
          - If it was dull and lonely, a lively friend may be more restful than a nap.
      - type: exercise
        kind: rate
        title: Three minutes of the opposite
        intro: Work out which part of you the day has used most.
        question: How worn does that part feel?
        low: Fresh
        high: Worn through
        task: Give it three minutes of the reverse. You might stand at an open window, fold some towels, or send a silly message. If you cannot tell what you need, lie down with nothing playing.
      - type: text
        text: |
          The catch is that choosing takes energy, so at your most drained you reach for whatever is nearest. Decide ahead, and make the right thing near. Marit leaves a bag of flour on the counter, and some nights she makes flatbread in silence before she joins him.

          Notice, too, whether you spend your rest telling yourself what you should be doing. That keeps the working part of you at its desk.

          Better rest has its limits. If each day takes more than any evening could put back, you have not failed at resting. The day needs to change.
      - type: text
        kind: caution
        text: |
          Tiredness that no rest touches can be a sign of illness, so see a doctor if it lasts. If being active leaves you worse over the next day or two, lying still is the right kind of rest for you.
  - id: running-on-empty-proposal
    title: Give your manager something to say yes to
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I’m really struggling at the moment.’

          ‘I know, it’s mad for everyone. Make sure you take your lunch.’

          Mukesh took a month to work up to that sentence, and he leaves feeling that he has asked and been refused. His manager thinks they had a supportive chat. She heard a feeling, and answered with sympathy. As far as she can see the work is getting done, because he finishes it at night where it does not show.

          His second try is different.

          ‘I look after nineteen buildings now. It was twelve. In my hours I can inspect fourteen properly. I suggest the five smallest go to every other month until we hire. Or if you’d prefer, I can drop the weekly report. Which would you choose?’

          This gives her a decision to make. It has a fact she can repeat to her own boss, and it is about something she is answerable for. It also leaves out the option where he carries on doing everything.

          She agrees to three buildings, for six weeks. He sends a two-line email to confirm it.
      - type: text
        heading: The thought that gets in first
        text: |
          ‘They’ll think I can’t cope’ stops many of these talks. Check it against what you have seen. What happened to the last person who raised their workload? If they were punished, or your job is insecure, go with colleagues or a union. How much you say about your health is up to you.

          To test the water, wait for the next new task and ask, ‘What should I put back to make room for this?’

          Should you get a yes, you must then really leave the dropped work undone. A flat no is worth having in writing, and tells you something about staying.
      - type: exercise
        kind: steps
        title: Four lines to take in
        intro: Ask for a set time to talk, so that it does not happen in a corridor.
        question: What will you say? Start with the load in numbers, then what it puts at risk, your proposal, and a date to review it.
      - type: text
        kind: caution
        text: |
          A proposal needs a manager who is basically reasonable. With one who frightens you or has a hold over your pay, papers or housing, seek outside advice and do not go in alone. ‘When a relationship is harming you’ covers fear and control.
