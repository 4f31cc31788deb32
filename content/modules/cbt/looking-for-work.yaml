id: looking-for-work
framework: CBT
level: 3
concerns: [low mood, self-worth, anxiety]
topics: [work, money, motivation]
title: Looking for work without losing heart
summary: Put limits round a job search, keep a score you can influence, read rejections accurately and go into interviews with something to say.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: looking-for-work-start-and-finish
    title: No job, and never a day off
    minutes: 5
    blocks:
      - type: text
        text: |
          People imagine that being out of work means endless free time. It is often closer to having none. Any hour could be spent applying, so every hour spent otherwise feels stolen. You half search from waking until midnight, and never either work or rest.

          Besides the wage, a job gave you a reason to get dressed and a moment when you had done enough. Those two you can supply yourself. They will not pay the rent, but they help you last through a search of unknown length.
      - type: text
        kind: example
        text: |
          Since the factory closed, Manpreet has kept the job sites open all day with the television on. She reckons that she searches for ten hours. When she times it, the real work comes to about ninety minutes.

          She starts going to the library for ten o’clock. At one she writes down where she has got to and leaves, whatever she has or has not done. On the first afternoon she feels like a truant. On the third she takes her father to the park and realises she has not thought about work since lunch.
      - type: text
        heading: The finish matters most
        text: |
          It is hard to begin something that has no end. With a stop at one o’clock, ten o’clock becomes possible. Two or three hours may well cover all the new openings there are, and refreshing the page does not create more. If benefit rules set your hours, draw the line round those.

          The temptation is to make the finish conditional, so that a poor morning costs you the afternoon. Then the day has no edges again. Stop on time, and let tomorrow start clean.

          Put something after the finish, with another person in it if you can. You do not have to earn that by being hired. Keep some kind of weekend too.
      - type: exercise
        kind: steps
        title: The next weekday
        intro: Lay out a short day that you could repeat, going by the energy you have now.
        question: What marks the start, what is the work, what marks the finish, and what comes after? Give each a time.
        hint: When you are very low, the work can be twenty minutes long.
  - id: looking-for-work-own-score
    title: A scoreboard that says nought until the last day
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Any luck?’ people ask, and the answer is no. It was no after the week when you did nothing, and no after the week when you wrote the best application of your life. Even a search that ends well reads no on every day but one.

          Hardly anyone can keep going on that. We repeat what brings some result and drop what brings none. If you find it harder each week to open the laptop, that is what effort does when it goes unanswered.

          An offer depends on budgets, rivals and somebody’s nephew. So keep a second score, made only of things you could finish without anyone saying yes. ‘Get an interview’ fails that test. ‘Ask my old supervisor if she has heard of anything’ passes, whatever she replies.
      - type: exercise
        kind: choose
        title: What will count this week
        intro: Pick a few, then settle on a total you could reach in a poor week. That total might be one.
        question: Which efforts will earn a mark?
        options:
          - Sending an application fitted to the job
          - Telling one person what I am looking for
          - Calling in or ringing to ask about work
          - Following up on something I sent
          - Half an hour learning a skill that adverts mention
          - Asking someone to read my application
          - Signing up with an agency or a free job club
      - type: text
        text: |
          Marlon drops a dried bean into a glass for each effort, and aims for eight a week.

          At first he cheats without meaning to. He fires off thirty one-click applications in an evening, for jobs he has not read, and the glass fills with beans that mean nothing. He changes the rule so that only something he took trouble over counts. Asking a person, which he hates, earns two.

          Results still matter, and he looks at them once a month. If a great many beans have brought no interviews, he gets advice and changes his method. Between those reviews, the glass is the only judge.

          It also gives him something to say to ‘Any luck?’ He says, ‘Not yet. I did my eight.’
  - id: looking-for-work-the-odds
    title: A hundred and nineteen people got that email
    minutes: 5
    blocks:
      - type: text
        text: |
          Suppose a small firm advertises one post, and 120 people apply. Say that forty of them could do it well. The person sorting them has her own job to do, and stops reading once she has six to interview. One is hired.

          That makes thirty-nine perfectly good candidates turned down, some of them unread. Each gets the news alone, and many think, ‘There must be something wrong with me.’

          From your side you cannot see the pile. It feels as though someone studied you, and you only, and said no. Yet with numbers like these, a run of twenty refusals is what a good candidate should expect. Silence says even less. The post may have been frozen, or promised to someone inside.
      - type: exercise
        kind: rate
        title: Put the pile back in
        intro: Think of one refusal or non-reply. If the latest is too raw, use an older one.
        question: How much does it feel like a judgement on you as a person?
        low: Not at all
        high: Entirely
        task: Guess how many applied, and how many minutes were spent on you. List what the employer actually knew about you by the end. Then think of another applicant who got the same answer, and what you would conclude about them.
      - type: text
        heading: When there is something to learn
        text: |
          One result tells you next to nothing, but a long series can. Look at where it stops. If you never reach interview, the form or the choice of jobs may need work. If you often reach the last two, you are doing most things right.

          Myfanwy, at 57, had sixty silences and took them as proof that she was finished. An adviser saw that her form used job titles that no employer has searched for in years. With new wording she gets a few calls. At one interview she watches a face fall when she walks in, and she is fairly sure it is her age.

          She may be right. Bias over age, race, disability and much else is real, and makes some people’s odds longer. It deserves anger, and sometimes a complaint. It is no measure of what she can do.
      - type: text
        kind: caution
        text: |
          A long search can wear anyone down. See a doctor if you have felt hopeless for two weeks or more, or have stopped getting up. If you begin to feel that there is no point in living, go to ‘Need help now’.
  - id: looking-for-work-three-stories
    title: The night the freezer broke, and two other answers
    minutes: 7
    blocks:
      - type: text
        text: |
          An interview asks you to speak well of yourself at the very time you are least able to. After months of refusals, ‘I am a resourceful team player’ can stick in your throat.

          You can get by without believing any such thing. All you need do is report something that happened. It stays true however you feel that morning, and the listener can supply the praise.

          Find your stories beforehand, because nerves and low mood both make memory vague. Asked on the spot for a time you solved a problem, you will get a blank.

          Three will stretch over most questions. Have one where something went wrong and you dealt with it, one about handling a person, and one about learning something hard. They can come from caring, study or home as well as paid work.
      - type: text
        kind: example
        text: |
          Mosi, 22, says he has never done anything. Pressed by a cousin, he offers, ‘The freezer went once at the shop, and we sorted it.’

          Who is we? It turns out he was alone. He noted the temperature, rang the owner, got no answer, and talked the takeaway next door into lending two shelves. Nearly all the stock was saved.

          That one evening can answer questions on pressure, on working unsupervised and on persuading people.
      - type: text
        text: |
          Like Mosi, you will tend to hurry over your own part, because to you it was the obvious thing to do. That is the part they want. Set the scene in a sentence, spend most of your time on what you did, and say how it ended. Use ‘I’ wherever it is true.

          Tell each one aloud a couple of times, in different words. A script learned by heart can vanish with one lost line. You cannot lose a real memory that way, and follow-up questions hold no traps when you were there.
      - type: exercise
        kind: record
        title: Your three
        intro: Give each a short name, then note what you did and how it came out. If only one comes today, ask someone who knew you then for the others.
        fields:
          - label: Something went wrong and I dealt with it
          - label: A person I helped, calmed or worked round
          - label: Something I could not do at first
          - label: The three names, to glance at outside the door
