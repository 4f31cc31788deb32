id: pulled-two-ways
framework: ACT
level: 2
concerns: [stress, relationships]
topics: [purpose, work, family]
title: Pulled two ways
summary: When two parts of life both need you, decide which leads for now, keep the other alive, and be present for the one you picked.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: pulled-two-ways-hours
    title: Two good things and one Thursday evening
    minutes: 5
    blocks:
      - type: text
        text: |
          The stocktake is on Thursday evening, and so is her father’s eye appointment. Jacinta has been going round it for days, and the question has swollen. Is she a career person or a family person? What kind of daughter even has to think about it?

          Try asking her how she wants to be at work. Dependable, she says, and straight with people. And with her father? She thinks. Dependable, and straight with him.

          Her values are in complete agreement. She is the same person in both places, and what she is short of is a second Thursday.
      - type: text
        text: |
          Most of what feels like being torn in two is of this kind. Areas of life, such as work, family and health, compete for hours. The qualities you want to bring to them seldom compete at all.

          Mixing these up is costly. If every diary clash reveals who you really love, then each one ends in a conviction. You also look for the answer in the wrong place, searching your soul when you need to ask who else has a car.

          Once it is a matter of hours, you can bring your values to both sides, including the one that loses. Jacinta does the stocktake. Being dependable and straight with her father means telling him on Monday, booking her cousin to drive, and ringing at nine to hear what the doctor said. He is a bit put out, and she is sorry to miss it.
      - type: text
        heading: When it really is the values
        text: |
          Ask whether the problem would vanish if there were two of you. If so, it is hours.

          If both of you would still be stuck, it goes deeper. Whether to tell a friend a painful truth is like that, with honesty on one side and gentleness on the other. Even then, one can often set what you do while the other sets how you do it.
      - type: exercise
        kind: record
        title: Send in your double
        intro: Take one clash from this week or last.
        fields:
          - label: The two things pulling at me
          - label: Would two of me solve it?
            hint: A yes or no here may be all you need today
          - label: How I want to behave in both places
          - label: How I could show that to the side that gets less time
  - id: pulled-two-ways-season
    title: First place, until the end of March
    minutes: 5
    blocks:
      - type: text
        text: |
          The balanced life, in pictures, is a pie cut into equal slices. Hardly anyone has lived a week like that. A farmer at harvest is wildly unbalanced, and so is anyone with a new baby or a final exam. If things even out, they do so across years.

          When you refuse to rank things, they get ranked anyway, by whichever shouts loudest that day. Deadlines and other people’s tempers do well under this system. Your health and your quieter friends do badly. And you must hold the whole contest afresh every time two things collide.

          Choosing a lead for the season settles dozens of those contests at once. It says nothing about what you love most. It answers a narrower question, about what needs you now in a way that it will not later.
      - type: text
        kind: example
        text: |
          Huw has his electrician’s exams in March, a band, a girlfriend and a half-tiled bathroom. He has been giving each enough to feel he is failing at it.

          The exam has a date and the tiles do not. He decides that study comes first until the twentieth of March, and his girlfriend second. The band finds a stand-in, who turns out to be rather good. That hurts more than he had bargained for.
      - type: text
        text: |
          A real choice costs something, and sadness about the cost is no sign that you chose wrongly. If nothing has moved down your list, you have not chosen yet.

          The end date is what makes it a season. ‘Until things calm down’ has swallowed whole decades. Name a day on which you will look again, even if the demand itself has no end in sight, as with caring for someone. Should the same thing win five seasons running, it is fair to ask whether you are still choosing it.
      - type: exercise
        kind: steps
        title: The order for now
        intro: List the main claims on you, counting your own health as one. If months are too much to think about, let the season be this week.
        question: For this stretch only, what comes first, second and third?
        hint: Beside the first, put the date when you will think again.
      - type: text
        kind: caution
        text: |
          Some loads are too big in any order. If you cannot sleep, are often in tears or keep falling ill under yours, let a doctor know how much you are carrying.
  - id: pulled-two-ways-ticking-over
    title: Leave the pilot light on
    minutes: 4
    blocks:
      - type: text
        text: |
          An old gas boiler keeps one tiny flame going all summer. It heats nothing. It is there so that in autumn you do not have to lie on the floor with a box of matches.

          When part of your life has to take a back seat, there is a great difference between very little and none. With none, a second problem starts to grow. The friend becomes someone you owe an explanation. The instrument becomes something you used to play. By the time you have hours to spare, shame is blocking the way back.

          What usually puts the flame out is high standards. You will not send two lines, because she deserves a proper letter. So out of respect for her, she hears nothing for a year.

          Indira gave up her dancing when her husband had his stroke. There was no question of classes. But while the morning milk heats she runs through the hand positions, in the order she learned them at six. It takes about a minute.

          It does not keep her fit, and she is certainly losing her footwork. If you asked, though, she would say ‘I dance’, in the present tense.

          Some mornings that minute makes her miss it badly. This is the other reason people let things go out altogether, since it hurts less not to be reminded. She has decided that she would rather miss it.

          Pick a flame so low that your worst week could not blow it out. If you notice it growing into a programme, turn it down again. And where a person is involved, tell them what it is. ‘I’m swamped until summer, so you’ll only get scraps, but I don’t want to lose you.’
      - type: exercise
        kind: choose
        title: The smallest flame
        intro: Think of the part of your life that is getting least at present.
        question: What could keep it alight?
        options:
          - A photo or one line to a friend each week
          - One minute of the skill while something cooks
          - Leaving the tools out where I can see them
          - Staying in the group, even if I only read the messages
          - One page, one song or one prayer
          - Ten minutes alone together, with no talk of arrangements
          - For now, only a date in the calendar to think about it
  - id: pulled-two-ways-being-there
    title: At the park, thinking about the office
    minutes: 6
    blocks:
      - type: text
        text: |
          You took the afternoon off to be with your child, and you are pushing the swing while composing an email. Tomorrow at your desk you will think about how distracted you were at the swings. You have paid for both places and been to neither.

          Fretting about the thing you did not choose can feel like a way of being loyal to it. To enjoy the park would seem to prove that you do not care about the job. But none of that fretting is delivered. The office gets nothing from it, and the only one who can tell is on the swing.

          The tug will not stop because you have seen this. You care about two things, so one of them will always be calling from elsewhere. What you can do is hear it without reopening the decision. A short pause on the way in helps.
      - type: audio
        title: On the threshold
        script:
          - say: If you came by car, be parked before you begin. There is no need to shut your eyes, and you may cut this short.
            pause: 4
          - say: Bring to mind the thing you are not doing now. Give it its name.
            pause: 10
          - say: Notice where you feel its pull. That pull is there because it matters to you, and it can come in with you.
            pause: 15
          - say: Tell it when it will next have your attention. Give a day, or an hour.
            pause: 10
          - say: Now name what you have chosen for this stretch of time. Who or what is it for?
            pause: 12
          - say: Find one thing here that you could only notice by being here. A face, a sound, something under your hand.
            pause: 15
          - say: Begin with that.
            pause: 3
      - type: exercise
        kind: plan
        title: When the other place calls
        intro: Think of the next time you will be in one part of your life and tugged by another.
        ifPrompt: Where will you be, and what will show that you have drifted off?
        thenPrompt: What will you say to the tug, and what in front of you will you turn back to?
      - type: text
        text: |
          You may have to return thirty times in an afternoon. If a whole afternoon is beyond you, be there for ten pushes of the swing. And if you truly must stay reachable, set the phone to ring for the one person who might need you, so that you can stop checking for the rest.
