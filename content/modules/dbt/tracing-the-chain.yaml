id: tracing-the-chain
framework: DBT
level: 2
concerns: [stress, relationships]
topics: [habits, emotions]
title: How did I end up doing that?
summary: Take one thing you regret doing, trace how it came about link by link, and find the places where it could go differently.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: tracing-the-chain-define
    title: ‘I was a nightmare’ gives you nothing to go on
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘What happened on Wednesday?’

          ‘I was a nightmare. I ruined the whole evening, like I always do.’

          ‘What did you do?’

          ‘I told you. I lost it.’

          ‘If I had been there, what would I have seen?’

          It takes Frida a while. ‘About seven, in the kitchen, I said to my dad, “No wonder Mum left.” Not loudly. Then I took my plate upstairs.’

          Her first answer sounded like a full confession, and it was far harsher than the last. Yet it was easier to say. Calling yourself names can be a way of not looking. ‘Nightmare’ is a fog, with no time or place in it, and the four words she really said could hide there.
      - type: text
        heading: Why so exact?
        text: |
          Things we regret are led up to, by a run of small events that can be traced and altered. In DBT this tracing is called chain analysis. It needs a fixed point to work back from. You can ask what happened ten minutes before a sentence was spoken. You cannot ask what happened ten minutes before being a nightmare.

          So choose a single occasion, even if there have been fifty. ‘Usually’ gives you your theory about yourself, which you have already heard. One real Wednesday may contain a surprise.

          Make it something you did, since a feeling is not an action. Frida’s anger needs no fixing here. If your regret is about something you failed to do, find the moment it did not happen: ‘At nine I saw her name on the screen and turned the phone over.’

          Being exact also shows where the thing ends. Frida said one cruel sentence and left a room. The evening had three more hours in it, in which she did nothing to anybody.
      - type: exercise
        kind: record
        title: Pin it to the map
        intro: Pick a small, recent thing that you would like to do less. If you slide into scolding yourself, fill in the time and place and call it a day.
        fields:
          - label: The day, time and place
          - label: What I did or said
            hint: Only what could be seen or heard
          - label: How much, how loud or how long
          - label: Where it stopped
      - type: text
        kind: caution
        text: |
          Keep to everyday regrets. Self-harm or a suicide attempt should be gone through only with a professional beside you, and ‘Need help now’ is there if such thoughts are near.
  - id: tracing-the-chain-prompt
    title: Why that day, and not the day before?
    minutes: 5
    blocks:
      - type: text
        text: |
          After a grass fire, there are two things to find out. One is where the spark came from. The other is why the grass was so dry. Sparks land all year, and most go out.

          A regretted act has the same two parts. There is a prompt, the event that set things moving. And there is whatever had made you easier to set off than usual. People tend to see only one. Either it was all because of what she said, or it was all because they were tired.
      - type: text
        kind: example
        text: |
          On Thursday, Emil walked out of his volunteer shift at the food bank and sent a message resigning. He would have said the cause was being asked to restack the tins. But he is asked that most weeks.

          He looks for the last time he felt all right, and goes forward from there. He was fine on the bus. He was fine hanging up his coat. Then he saw the new rota, with his name spelled wrong, again. That was twenty minutes before the tins, and he had been smouldering from then on.

          And the grass? A tooth had kept him up for two nights. He had skipped lunch because of it. That morning he had also had a job rejection, addressed to ‘Dear Applicant’.
      - type: text
        text: |
          The prompt is often earlier and smaller than the thing you blew up about. Emil’s method is the way to find it. Look for something outside you, of which you could say, ‘Without that, I would probably have got through the day.’

          Then search the day or two before. Check the body first, for sleep, food, pain, illness and drink. After that, look for anything that had left you sore in the very spot where the prompt landed. A wrong letter in a name weighs more on a day when you have already been nobody once.

          None of this is an excuse, and he still has a message to take back. It is more like a forecast. He cannot stop people making typing errors, but he can know a dry day when he is in one, and resign from nothing until it rains.
      - type: exercise
        kind: prompts
        title: The spark and the grass
        intro: Take one minor thing you wish you had not done. Answer whichever question comes most easily first.
        questions:
          - When did you last feel all right beforehand, and what happened next?
          - What had the previous day or two taken out of you?
          - When has the same sort of thing happened without setting you off, and what was different?
  - id: tracing-the-chain-links
    title: What is hiding inside ‘and then’
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I was all set for my physio appointment, and then I didn’t go.’ That is the whole story as Gladys first tells it. It has happened three times, and it feels like something that comes over her.

          Well-worn sequences run so fast that they seem to be a single step. Slowed down, hers looks like this.

          - I saw the exercise sheet under the fruit bowl.
          - I thought, I’ve only done them twice.
          - I pictured him asking, in that bright way.
          - My face went warm. Shame, I suppose.
          - I sat down, with my coat on.
          - I thought, I’ll get the later bus.
          - I put the television on while I waited.
          - I saw the clock, and thought it would be rude to turn up late.
          - I took my coat off.

          At no point did she decide to miss it. Each link was a small, reasonable step from the one before. And the list shows that her knee and the weather, which she had been blaming, did not come into it.
      - type: text
        heading: How to slow the film
        text: |
          Start at the first thing that went wrong and keep asking, ‘What came right after that?’ A link can be a thought, a picture, a body feeling, an emotion or a movement. If your list is all of one kind, go looking for the others.

          Then test each join. Could a stranger see how you got from this line to the next? Plenty of people see an exercise sheet without sitting down, so something must lie between. Wherever you want to write ‘and before I knew it’, there is more to find.

          Watch for the quiet thought that makes it all right, like Gladys’s later bus. It seldom feels important, and it is often where the thing was settled.

          Ask ‘what’ and leave ‘why’ alone, as that tends to bring back ‘because I’m useless’. Blanks are normal, and you can put a question mark.
      - type: exercise
        kind: steps
        title: Frame by frame
        intro: Use a low-stakes slip from the past few days, while the detail is fresh. If you find you are reliving it more than listing it, stop and move about.
        question: What were the links, from the first wobble to the act?
        hint: Even three is two more than ‘it came over me’.
  - id: tracing-the-chain-payoff
    title: What you get in the first ten seconds
    minutes: 4
    blocks:
      - type: text
        text: |
          It makes no sense, you tell yourself. You hate doing it, it causes nothing but trouble, and you have done it again.

          If something keeps happening, it is a fair bet that it works. The reward is easy to miss because it is brief and comes first. By the time you review the matter, it has been buried under hours of regret.

          But habits are trained by what follows at once. A few seconds of relief will outweigh a miserable evening, because the evening comes too late to do any teaching.

          Very often the reward is that something stops. A question goes away, or a tension breaks. That hardly feels like getting anything, which is another reason we overlook it.
      - type: text
        kind: example
        text: |
          Whenever his wife brings up their debts, Gamal says something sarcastic about her spending. He is always sorry. He has put it down to having a nasty streak.

          He makes himself look at what happens directly afterwards. She goes quiet and closes the laptop. The figures disappear. The cold feeling in his stomach, which began when she opened it, lets go.

          So the remark gets him out of being terrified, every time, within about two seconds. He does not enjoy learning this. It does explain why promising to be nicer has never helped, since the promise gave him no other way to deal with the figures.
      - type: exercise
        kind: choose
        title: Stop the clock early
        intro: Think of an everyday thing you keep doing and regretting, like snapping or putting off a call. Look only at the moment straight after, before the regret arrived.
        question: What did it get you?
        options:
          - A feeling eased or went numb
          - A subject or a task went away
          - Someone backed off
          - Someone came closer, or took me seriously
          - I felt strong for a moment
          - The waiting or not knowing was over
          - I was no longer bored
          - I can’t tell yet, so I will watch next time
      - type: text
        text: |
          Finding a payoff does not mean that you planned it, or that you secretly want the trouble. This kind of learning goes on without your say. The cost to other people is still real, and still yours to deal with.

          What you gain is a job description. Whatever you try in place of the habit will have to meet the same need, and fairly fast. For Gamal that might be, ‘This scares me. Can we do ten minutes and then stop?’
      - type: text
        kind: caution
        text: |
          If the thing you keep doing is hurting yourself, leave this exercise and turn to ‘Need help now’. Trouble with eating, drink or drugs is best traced with a doctor or a therapist.
  - id: tracing-the-chain-two-links
    title: One early exit and one late one
    minutes: 5
    blocks:
      - type: text
        text: |
          Most resolutions are aimed at the very last moment. ‘Next time I won’t send it.’ That puts all your hopes on the point where you are most worked up and least like the person who made the promise.

          Anything you regret had a run-up, and every step of it is a place to get off. The early steps and the late ones have opposite faults. Early on, changing course is easy, but nothing seems wrong yet, so you forget. Late on, you know very well what is happening, and it is hard to stop. That is the reason for having one of each.

          Evie sends long, bitter messages to her children’s father on the Sundays he has them. Her run-up goes like this. She comes back to the silent flat, skips dinner and lies on the sofa. She looks at his photos of the day, thinks ‘He gets all the fun,’ and starts typing.

          Her early move is to go from the handover straight to her aunt’s, where there will be food and noise. Her late one is for when she is already typing. She will carry on, but in a note to herself.
      - type: text
        heading: Choosing moves that hold
        text: |
          Pick links that turn up nearly every time. Give each a thing to do, since ‘don’t’ leaves a hole. The late move has to be very easy, and close to what you were about to do anyway. Then walk through it once while calm. Evie really opens the note and types a line, so that her thumbs know where it is.

          Over the next month, the aunt works twice. On the third Sunday her aunt is away, and the note catches it. On the fourth she has two glasses of wine, writes the note, and pastes it to him.

          That one is disappointing, and it is also a new run-up to look at, with a link in it she had not known about. One message in four weeks is down from four.
      - type: exercise
        kind: plan
        title: Two places to get off
        intro: Think through the usual lead-up to something you regret. If two moves are a lot to hold, begin with the early one.
        ifPrompt: What is one early sign that you are on the way, and one late one?
        thenPrompt: What will you do at the first, and what at the second?
      - type: text
        kind: caution
        text: |
          Where the act puts your health, your money or anyone’s safety at risk, do this work with a therapist. The same goes if several honest tries have changed nothing, since another person can often see the link you skip.
