id: encouraging-change
framework: DBT
level: 3
concerns: [relationships]
topics: [communication, parenting, partners]
title: Encouraging the change you want
summary: Understand why reminders and tellings-off achieve so little at home, and use your attention and thanks to make the behaviour you want more likely.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: encouraging-change-nagging
    title: If you have said it a thousand times
    minutes: 5
    blocks:
      - type: text
        text: |
          Any method that has been tried a thousand times has had a fair trial. So it is worth asking why we carry on with this one.

          The answer is that it works, tonight. On the fifth time of asking, in a certain voice, Nasrin’s son gets up and moves his sports bag. She has been rewarded for asking five times, and will do so again. He has learned something too, which is that the first four do not count. Tomorrow the bag will be in the hall.

          Nobody nags for fun. It is what happens to a person who has been left responsible for something that others ignore, and the complaint is usually fair. The only question here is what it teaches.
      - type: text
        heading: What gets learned instead
        text: |
          Scolding, sarcasm and the cold shoulder can stop something for the moment. But what people mainly learn from them is how to avoid the scolder. They go quiet, say ‘In a minute’, or stay upstairs. The bad feeling attaches itself to you, and hardly at all to the bag.

          Punishment also leaves out what to do. Habits grow when an action is followed, soon, by something a little bit good. Nasrin thinks about what follows when her son does put the bag away. She says, ‘Finally,’ or, since he is on his feet, she gives him another job. From where he stands, doing it and not doing it get much the same weather.

          You can still ask, and still have rules with fair results that are known in advance. But begin by turning the complaint into an action that you could see happen. ‘Stop being a slob’ gives you nothing to welcome. ‘Bag on the hook’ does.

          For one day you might change nothing, and only count your reminders.
      - type: exercise
        kind: record
        title: What is being taught at present?
        intro: Pick one small thing that you are tired of saying.
        fields:
          - label: What I say, and about how often
          - label: What they have learned to do when I say it
          - label: What I want, as an action I could see
          - label: What they get from me when they do it
      - type: text
        kind: caution
        text: |
          These ideas are for chores and everyday habits. Nobody can train another person out of cruelty or control, and it is not your job to try. If that is what you live with, go to ‘When a relationship is harming you’.
  - id: encouraging-change-noticing-aloud
    title: Nobody hears the door that was shut quietly
    minutes: 4
    blocks:
      - type: text
        text: |
          When someone does the annoying thing, it announces itself. When they do the right thing, there is usually nothing to notice. The children are not fighting, or the milk is back in the fridge, and you get on with your day. So the very moments you want more of go by in silence.

          Catching them takes a decision, rather like looking out for a certain kind of bird. Once you have seen one, say so soon, and say exactly what it was and what difference it made.

          Paulo’s wife leaves for work at five, and most mornings the front door wakes him. He has complained for years. One Thursday he sleeps until seven, and almost lets it pass. Then he sends a message: ‘Didn’t hear a thing this morning. I feel human. Thank you.’ She had in fact been trying, on and off, and had assumed that it made no difference.
      - type: text
        heading: Keep the sting out of the tail
        text: |
          ‘See, you can do it when you try’ is a complaint about all the other days. So is ‘for once’. Stop at the thanks.

          Fit it to the person as well. A small child may like a fuss. A teenager may prefer three words said while you are leaving the room. With adults, gratitude goes down better than praise, which can sound like a gold star. You will know that you have it right if the thing happens more.

          It can stick in the throat to thank someone for what they ought to do anyway, especially if nobody thanks you. That grievance is real, and ‘Sharing the load at home’ takes it up. Saying what you liked does not concede it. Nor is there any trick involved, so long as you mean it and would be happy to explain what you are doing.
      - type: exercise
        kind: plan
        title: Be ready for the next sighting
        intro: Choose something that already goes right now and then.
        ifPrompt: What will you see or hear, or not hear, when it goes right?
        thenPrompt: What will you say, or what small sign will you give if words feel forced?
      - type: text
        kind: caution
        text: |
          Thanking someone in order to keep their temper down is a sign of fear. If you recognise that, ‘When a relationship is harming you’ will be more use than this.
  - id: encouraging-change-partial-attempt
    title: The washing is hung out, all wrong
    minutes: 5
    blocks:
      - type: text
        text: |
          For the first time in living memory, Odalys’s father has hung out the washing without being asked. The shirts are pegged by their collars. The socks are in a clump. She says, ‘Oh, thanks, Dad. Only they’ll never dry like that,’ and starts redoing it while he stands there.

          She has been helpful and accurate. And his experience is that he tried something and was shown to be bad at it, whereas on all the days he stayed in his chair nothing unpleasant happened at all.

          New behaviour hardly ever arrives finished. It comes as a rough version, and if the rough version is met with a correction there may be no second one. Teachers of any skill get round this by welcoming each step in the right direction. They raise the standard only when that step has become routine. The name for this is shaping.

          It means comparing the attempt with what the person did last week. Comparing it with how you would have done it will always show a shortfall.
      - type: text
        heading: The difficult part is yours
        text: |
          You have to put up with the socks. Redoing them in secret counts as a correction, since people notice. Unless something is unsafe or will be ruined, let it stand, and let damp socks do their own teaching.

          The next time, Odalys says, ‘That’s saved me a job,’ and goes indoors, where she cannot see the line. After a month he is doing it most days. Only then, before a wash and in passing, does she mention the collars.

          If someone able keeps doing a job badly so as not to be asked, that calls for a frank talk. Most clumsy first tries are sincere.
      - type: exercise
        kind: rate
        title: Leave it crooked
        intro: Picture a job at home done by someone else, in a way that is not yours.
        question: How strong is the itch to put it right?
        low: No itch
        high: Unbearable
        task: Keep the picture in mind for a minute, with your hands resting open. Find one thing in it that is better than the job not being done. Say your thanks aloud, and stop at the full stop.
      - type: text
        kind: caution
        text: |
          Being hurt or threatened a bit less than before is no step to be welcomed. Where there is fear, please turn to ‘When a relationship is harming you’.
  - id: encouraging-change-accidental-rewards
    title: What gets you to look up from your phone?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Dad.’ Nothing. ‘Dad, look.’ Nothing. Then comes a long, rising whine like a drill, and Nemanja turns round at once. ‘What? And stop using that voice.’

          He would tell you that he hates the voice and never rewards it. But his daughter has run the experiment many times, and the results are clear. Asking nicely gets no answer, and whining gets a whole father within two seconds. A cross one is much better than none.

          Behaviour follows what happens next, whatever anyone intended. Usually neither side knows that it is going on, so there is no need to think of it as scheming. It happens between adults as well. The housemate who leaves a pan long enough finds it washed. The partner who sulks about a visit is let off going.

          The reverse is as common. Your brother rings at last, and the first thing he hears is, ‘So you’re alive, then.’ You wanted more calls, and you have made this one a little worse than not ringing.
      - type: text
        heading: Move the reward
        text: |
          What the person is after is often reasonable. So make it available for the behaviour you like, before you stop giving it for the other. Nemanja’s main job is to answer the first ‘Dad’, even if only with ‘One minute, then I’m yours.’ To the whine he says, mildly, ‘Try that in your usual voice.’

          For some days she whines harder, as you would press a lift button that had always worked. Then it begins to thin out, except when she is tired. He still misses about half of the first ‘Dads’.

          Never use this to ignore real distress, pain or any talk of self-harm. Those always need a response.
      - type: exercise
        kind: prompts
        title: The ten seconds afterwards
        intro: Take one habit of someone else’s that wears on you. If you cannot answer yet, watch it happen once.
        questions:
          - What do they get, or get out of, straight after doing it?
          - What happens when they go about it the way you would like?
          - How could you make that second way pay better?
      - type: text
        kind: caution
        text: |
          If a child’s behaviour is getting worse at both home and school, or changes suddenly, ask a doctor for advice. And giving way to someone who frightens you does not make you the cause of what they do. Keep doing what keeps you safe, and see ‘When a relationship is harming you’.
