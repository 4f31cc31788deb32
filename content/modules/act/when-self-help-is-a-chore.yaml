id: when-self-help-is-a-chore
framework: ACT
level: 3
concerns: [self-worth, stress]
topics: [perfectionism, habits]
title: When self-help becomes another chore
summary: Notice when working on yourself has taken the place of living, and use this app and others like it only as far as they help.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-self-help-is-a-chore-project
    title: Closed for refurbishment, six years running
    minutes: 5
    blocks:
      - type: text
        text: |
          By half past seven each morning, Sylvia is already behind. She has done the stretches and the three pages of journal, but she rushed the meditation and has not yet been grateful. At a friend’s birthday lunch she spends the soup wondering what her choice of seat says about her childhood.

          Each of these habits was taken up to make life better. Together they have become a daily reminder that she is not yet fit for use.

          Someone who is doing up a house stops seeing rooms and sees only jobs. The same can happen when the house is you. A bad mood is now a symptom, and a quirk is an issue. Since there is no such thing as a finished person, the closer you look the longer the list gets. The opening date keeps moving back.
      - type: text
        heading: The same habit, two purposes
        text: |
          You cannot tell from the habit itself. One person writes a journal because she likes finding out what she thinks. Another writes it to get rid of who she is.

          A missed day will often show which you are doing. If you miss the thing, as you might miss a walk, it is probably looking after you. If you feel caught out, it may have become a payment on a debt.

          You are not being asked to believe that you are fine as you are. The thought ‘something is wrong with me’ may stay for a long while. It can be there without being handed a new programme every time it speaks.

          It may be speaking now, to say that you must really work on this habit of working on yourself. If you can hear that and be slightly amused, you could skip the exercise.
      - type: exercise
        kind: prompts
        title: If the builders left today
        intro: Suppose that your character were going to stay roughly as it is. This is about tasks you have set yourself, so leave any treatment out of it.
        questions:
          - Which of your practices would you keep because you like having them?
          - What have you been putting off until you are sorted out?
      - type: text
        text: |
          Sylvia’s answers surprise her. She would keep the stretches. And she would get a lodger, which she has been meaning to do as soon as she is easier to live with.
  - id: when-self-help-is-a-chore-reading
    title: Nine books on difficult conversations
    minutes: 4
    blocks:
      - type: text
        text: |
          There is a particular glow that comes about forty pages into a good book on your problem. You feel understood. You can see the person you are going to be. It is very like the feeling of having changed, and you can get it lying down.

          Doing the thing feels much worse. You are clumsy, your heart thumps, and it might not work. So when the moment to act draws near, it is natural to sense that you do not know quite enough yet.

          Timing gives it away. Look at what happened right before you last went searching for a new book, podcast or lesson. If you had tried something and hit a snag, you were probably looking for help. If you had been about to try something, you may have been looking for a way out.
      - type: text
        kind: example
        text: |
          Sergei can compare three schools of thought on speaking up, and has given friends advice that changed their lives. He has not yet asked his own brother to return the van.

          He notices that he ordered the latest book from the driveway of his brother’s house. He also notices what the reading protects. As long as no method has been tried, none has failed, and he still has hope.
      - type: text
        text: |
          Learning is worth a lot, and reading for comfort is no crime. But some knowledge only comes from the attempt, as with swimming. Your first try is likely to be far below the level of your understanding, and a tenth book will widen that gap.

          You could set a rate of exchange, such as one thing tried for each thing read. That applies to this lesson too. The try can be tiny, so long as it happens outside your head.
      - type: text
        kind: caution
        text: |
          If the talk you keep putting off is with someone who frightens or controls you, holding back may be good judgement. Advice on speaking up was not written for that, and ‘When a relationship is harming you’ was.
      - type: exercise
        kind: plan
        title: Before the next one
        intro: Think of the advice you have now met so often that you could give the talk yourself.
        ifPrompt: When are you likely to reach for more to read or listen to?
        thenPrompt: What safe, small piece of that advice will you carry out first?
  - id: when-self-help-is-a-chore-checking
    title: Is it working yet? How about now?
    minutes: 5
    blocks:
      - type: text
        text: |
          Two people walk the same path by a canal, both having heard that walking is good for the mood.

          The first checks at the gate, and is about a four. At the bridge she checks again. Still a four, which is worrying, after ten whole minutes. By the lock she is a three, and thinking that even walking does not work on her.

          The second feels no better either. But he has seen a man trying to get a sofa on to a boat.
      - type: text
        text: |
          To check a feeling, you have to turn away from whatever you are doing and go and find it. Then you hold it against how you ought to feel by now. So each check renews your acquaintance with the pain and adds a small failure. It also turns the walk, or the friend, or the music, into a dose of something.

          Good moments suffer as well. You are laughing, and you think, ‘Oh, am I better?’, and that is the end of the laugh.

          The question will go on popping up. You can treat it like a child in the back seat asking if you are nearly there, who can be heard without your pulling over to measure. Then put your attention on something that the activity itself needs from you.

          Be careful of the next thought, which is that not checking might be the thing that finally makes you feel better. It may or may not. What you can count on is having been there for more of the walk.
      - type: exercise
        kind: choose
        title: Other questions to ask
        intro: Pick one to use when ‘Do I feel better?’ next comes up. Once today is a fair trial.
        question: What could you ask yourself in its place?
        options:
          - What is going on over there?
          - What did this person last say?
          - What does this job need next?
          - Which instrument is playing that?
          - Did I do what I came to do?
          - Who would enjoy hearing about this?
      - type: text
        heading: Check by appointment
        text: |
          It does matter how you are. A brief note once a day, looked over every few weeks, will tell you more than hourly readings. If even the mood log here feeds the habit, give it a rest, unless a professional has asked you to keep one.

          And if a few weeks find you no better, take that to a doctor or a therapist. Go sooner if you are getting worse. Self-help has limits, and reaching them says nothing about how hard you tried.
  - id: when-self-help-is-a-chore-closing
    title: This lesson would like you to put the phone down
    minutes: 3
    blocks:
      - type: text
        text: |
          There are more lessons in this library than anyone needs. You are not meant to finish them, any more than you are meant to finish a dictionary.

          Whatever brought you here was somewhere else. You wanted to be easier with your children, perhaps, or to get out more, or to have your evenings back. None of that can take place on this screen.

          An app can tell when you open it, but it cannot see the afternoon you forgot about it because you were busy with something good. That afternoon may be the best sign there is.

          Leaving can be oddly hard. In here, things come in five-minute pieces and it is clear when you have done them right. Out there it is shapeless, and nobody says well done. You may also have come to feel that the daily lesson is what holds you together, and that missing it would tempt fate. That unease can go with you.
      - type: text
        kind: example
        text: |
          ‘Grandad, come and see my den.’

          ‘In a minute, love. I’m doing my lesson.’

          ‘What’s it about?’

          Sanjay looks at the title, which is about being present for the people you love. The den turns out to be mostly cushions, and he has to go in backwards.
      - type: text
        text: |
          What you go to need not be special or improving. Ordinary is best, and there is no call to do it mindfully or to report back. If it is the middle of the night, or you are unwell, it might be turning the pillow over and listening to the rain.

          Everything will be here when you want it, whether that is tomorrow or next winter. Any treatment you have agreed with a professional is another matter, so keep to that. And if you are here because you do not feel safe with yourself, please stay, and open ‘Need help now’.
      - type: exercise
        kind: steps
        title: Back to your day
        intro: If something ordinary is already calling, leave this blank and see to it.
        question: After you put the phone down, what are your next two moves?
        hint: For example, find my shoes, then knock next door.
