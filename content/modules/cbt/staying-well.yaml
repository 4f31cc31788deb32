id: staying-well
framework: CBT
level: 3
concerns: [low mood, anxiety, stress]
topics: [habits, change]
title: Keeping hold of what helped
summary: Work out what got you this far, and set up a simple way to notice and respond if things start slipping.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: staying-well-what-worked
    title: ‘It sort of lifted by itself’
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘You seem better. What did you do?’

          ‘Nothing, really. Spring came.’

          ‘Spring came last year too.’

          ‘Well, I suppose I’ve been out more. I said I’d take my neighbour’s boy to school.’

          ‘So you’re up at seven.’

          ‘I have to be. Which means I’m not up at two. And there’s a man at the gate I talk to.’

          Until his sister pressed him, Mustafa had put his recovery down to the weather. People often do this. They take full blame for getting low and no credit for getting better. The trouble is that if it lifted by luck, you can only hope for luck next time.
      - type: text
        heading: Look a little earlier
        text: |
          Mood tends to lag behind what you do. So find the time when you first felt a bit better, then look at the few weeks before it. Count what you stopped as well as what you started.

          Then ask what the working part was. The boy will soon be old enough to walk to school alone. If Mustafa thinks the answer was the school run, he loses it. If he knows it was being expected somewhere early, he can find that in other places.

          The changes that matter are often dull ones, and they are the first to be dropped once you feel well. A useful clue is what happens when you miss them. Mustafa was noticeably flatter in the school holidays.

          You will not get a certain answer. Time, treatment and plain good fortune may all have played a part, and they belong in the account. If you are only slightly better so far, ask what is behind the slightly, and leave it at one guess.
      - type: exercise
        kind: prompts
        title: Trace it back
        intro: Question yourself the way a stubborn sister would. Old messages or a calendar may help with dates.
        questions:
          - What had you started or stopped in the weeks before things eased?
          - What did that give you that you had been missing?
          - If it ended tomorrow, where else could you get the same thing?
  - id: staying-well-dip-or-slide
    title: Three bad days after three good months
    minutes: 5
    blocks:
      - type: text
        text: |
          Someone who has never been really low can have a rotten Wednesday and think no more of it. Once you have been there, the same Wednesday comes with a question attached. Is it coming back?

          The feeling cannot tell you. A passing dip and the start of a slide feel much alike, and a dip can be very deep. Both bring back the old thoughts, word for word, which makes it seem that you never got anywhere.

          You learn more from the outside. A dip often has a cause you can point to. It stays in one part of life, lets up for an hour here and there, and leaves your routines mostly standing. A slide spreads. It goes on for weeks, and you begin to rearrange your life around it.
      - type: text
        kind: example
        text: |
          In June, Marisol has a cold and a row with her landlord. She cries for most of a weekend and is sure she is back at the beginning. She still goes to choir on Tuesday, red-eyed. By Friday it has passed.

          In October she hardly cries at all. She misses choir because she is busy, then misses it twice more. She starts eating standing up and letting calls ring out. If asked, she would say she was fine. October is the one that needs attention.
      - type: exercise
        kind: record
        title: A look from the outside
        intro: Use the present if it is rough, or else your last bad patch. The third box tells you most, if you have energy for only one.
        fields:
          - label: How long it has lasted, by the calendar
          - label: Anything that would knock most people
          - label: What I have stopped doing, or begun avoiding
          - label: What is still going on as usual
          - label: The date I will look again
            hint: About a week from now
      - type: text
        text: |
          Often you cannot tell yet. Luckily the first move is the same for both, which is to keep up your ordinary arrangements as far as you can. Setting a date saves you from testing your mood every hour.

          If it does prove to be a slide, you have caught it knowing things you did not know the first time, and can take it to a doctor early. Feeling unsafe counts from the first day. For any thought of suicide or self-harm, open ‘Need help now’ straight away.
  - id: staying-well-one-page
    title: Instructions for a reader who won’t want them
    minutes: 7
    blocks:
      - type: text
        text: |
          Fire notices are short, and they are written on a day when nothing is burning. A plan for staying well works the same way. It will be read by a version of you who is tired, cannot concentrate and doubts that anything will help.

          That reader can argue with anything vague. ‘If I start feeling bad, look after myself’ gives them no trouble at all. How bad? Surely not yet.

          So use signs that could be counted, and that come early. They are often odd and personal. For Moses, who is 71, the first is that he stops doing the crossword. The next is leaving the curtains shut past noon. Sadness comes about a month behind both.

          His page says, ‘Curtains shut three days in one week: go to the lunch club on Thursday and tell my niece.’ Under that he has written, ‘You will say you don’t want to bother her. She has asked to be bothered.’

          That last line may be the most useful on the page. You already know the excuse you will make, so you can answer it now, while you have the strength.
      - type: exercise
        kind: record
        title: Your one page
        intro: Think back only to how a hard time began. There is no need to revisit the worst of it, and if this pulls you down, stop and finish it in company.
        fields:
          - label: My earliest signs
            hint: Things someone else could see
          - label: How many, or for how long, before I act
          - label: The first two things I will restart
            hint: Ones that have helped before, in a small size
          - label: Who I will tell, and the words I will use
          - label: The excuse I will make, and my answer
          - label: When I will get professional help, and from whom
      - type: text
        text: |
          One sign paired with one action is already a plan. Copy it somewhere you will come across without trying, such as inside a cupboard door. If there is a person you trust, they may spot the signs before you do, so consider giving them a copy.
      - type: text
        kind: caution
        text: |
          A sound rule for the last box is to contact a doctor or a therapist if two weeks of following the page bring no change. Ring the same day if you are barely eating or sleeping, feel unusually speeded up, or are unsure what is real. Add ‘Need help now’ for any time your safety is in doubt.
  - id: staying-well-monthly-review
    title: Fifteen minutes on the day the rent goes out
    minutes: 4
    blocks:
      - type: text
        text: |
          Feeling better removes the very thing that reminded you to take care. While you were anxious or low, you had a reason every day to keep up what helped. Now you skip it once and nothing happens. You skip it for a month and still nothing much happens.

          Drift like this is too slow to see from one day to the next. It shows up well from one month to the next, which is why people finishing therapy are often advised to keep the appointment and attend it alone.

          It helps to run it like a real one, with a start, an end and the same few questions. Without those it can turn into a long brood on how you are doing as a person. Write your answers, so that next month has something to be compared with.
      - type: text
        heading: What to ask
        text: |
          - Which helpful things am I still doing, and which have lapsed?
          - Have I started steering round anything?
          - What did I handle better than I once would have?
          - What is coming next month that could be hard?

          Finish with one adjustment at most. Some lapsed things can stay lapsed, because you have outgrown them. Treatment is the exception. Any change to that is a question for the person who provides it, however well you feel.

          Meera holds hers in the launderette on rent day. Most months she has nothing to report and is done before the rinse. In the fifth month she notices that she has taken the stairs at work ever since the lift juddered. She had been calling it exercise. She rides the lift the next morning, while it is still a small matter.

          You might prefer never to think about that time again, and that is understandable. A set date can serve that wish too. When you catch yourself wondering whether you are slipping, you can leave the question for rent day.
      - type: exercise
        kind: plan
        title: Book the first one
        intro: Tie it to something that already comes round monthly, and put it in your calendar now. In a crowded month, ask the first question only.
        ifPrompt: Which monthly event will tell you it is time?
        thenPrompt: Where will you sit, and where will you keep your answers?
