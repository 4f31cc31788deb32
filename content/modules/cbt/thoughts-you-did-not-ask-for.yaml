id: thoughts-you-did-not-ask-for
framework: CBT
level: 3
concerns: [anxiety, self-worth]
topics: [overthinking, shame]
title: Thoughts you did not ask for
summary: Understand unwelcome thoughts and pictures, practise leaving them alone, and know when and how to tell someone.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: thoughts-you-did-not-ask-for-common
    title: What else is being thought at this wedding
    minutes: 4
    blocks:
      - type: text
        text: |
          In the hush before the vows, one guest has a sudden idea of shouting something filthy. Another, holding a friend’s baby, gets a flash of dropping it. A third has a sexual picture involving someone quite unsuitable, and an aunt thinks a rude word in the middle of the prayer.

          They all go on smiling, and none of them will ever mention it. So each is free to believe that nobody else has a mind like theirs.

          These are called intrusive thoughts. They can be words, pictures, doubts or what feels like an urge. When people are asked in private, the great majority say they have them.

          A mind throws up possibilities all day, and part of its job is to spot the worst thing that could happen here. That is why the thoughts fit the setting so horribly well. They come more often when you are tired, strained or newly in charge of someone fragile.
      - type: text
        heading: Why some of them stick
        text: |
          The guest with the baby thinks, ‘Ugh,’ shifts her grip and has forgotten it by the speeches.

          Mehwish had the very same flash with her own newborn, and thought, ‘What kind of mother thinks that?’ She began to watch in case it came again. Watching for a thought means keeping it in mind, so it did. Soon it was there on every staircase.

          The two women began in the same place. One took the thought for junk, and the other took it for news. When Mehwish finally told a midwife, the reply was, ‘Stairs, is it? With a lot of people it’s the bath.’
      - type: exercise
        kind: choose
        title: What you made of it
        intro: You will not be asked to write down the thought itself. Reading this far may be all you want to do today, and if it has stirred things up, leave it here.
        question: When an unwelcome thought comes, what do you tend to tell yourself next?
        options:
          - No one else thinks things like this
          - It shows what I am really like
          - I must be losing my mind
          - It must be a warning
          - I ought to be able to stop it
          - It keeps coming, so it must matter
          - That was odd, never mind
      - type: text
        kind: caution
        text: |
          Memories of something terrible that really happened are a different matter, and a therapist can help with those. For thoughts of suicide or self-harm, go to ‘Need help now’. Go there at once, too, if harming someone starts to seem right, or a voice tells you to. After a birth, confusion or strange new beliefs are a medical emergency.
  - id: thoughts-you-did-not-ask-for-wanting-or-causing
    title: Try to break a light bulb by thinking
    minutes: 5
    blocks:
      - type: text
        text: |
          Two beliefs can turn a passing thought into a torment. One says that thinking a thing makes it more likely to happen. The other says that if you thought it, some part of you must want it.

          Most people have a touch of the first. They would prefer not to say ‘I hope the plane doesn’t crash’ at the airport. It is a belief that can be tried out, on something that does not matter.
      - type: text
        kind: caution
        text: |
          Skip the test if you feel certain that your mind controls events, or that thoughts are being put into it, and tell a doctor today. Thoughts of ending your life, or of harm that you feel drawn towards, belong with ‘Need help now’.
      - type: exercise
        kind: rate
        title: Do your worst to a lamp
        intro: This test uses a household object. Keep people and your real fears out of it, and stop if you feel a need to undo anything.
        question: How much does it feel as if your thoughts can make things happen?
        low: Not at all
        high: Very strongly
        task: Choose a light bulb and spend half a minute willing it to fail. Picture it and say it in your head. If wishing harm on even a bulb is uncomfortable, try to make a coin appear in your pocket. Then check.
      - type: text
        text: |
          Perhaps you feel that it works only for bad things, and only for those you care about. That would be a strange law of nature, but it is exactly how fear behaves. And with so many thoughts in a day, one will sometimes match an event by chance.
      - type: text
        heading: But why would I think it, unless I wanted it?
        text: |
          Maren cares for her husband, who has had a stroke. One night as she helps him up the step, the thought comes, ‘I could let go.’ She holds on, of course. She is sick with guilt for a week.

          But to be afraid of something, you have to think of it. To guard against it, you have to think of it. Her mind was on not letting go, and the one idea cannot be had without the other. Unwanted thoughts gather round whatever a person most wants to protect.

          She knows what wanting is like, because she wants a night’s sleep and a week by the sea. She lingers over those, and looks up prices. This was nothing like that.

          Nor would she give herself any credit for a kind act that had merely crossed her mind. By the same rule, what counts here is the four hundred times she has got him safely up the step.
  - id: thoughts-you-did-not-ask-for-leaving-it
    title: The second thing you do, after the thought
    minutes: 6
    blocks:
      - type: text
        text: |
          The thought arrives by itself. Then, very quickly, you do something about it. You might replace it with a good picture, repeat a phrase or check that you felt properly disgusted. You might go back over the day to make sure you did nothing.

          This brings a moment’s ease. It also tells your brain that there was a real threat, and that only quick action saved you. So the thought is flagged as important, and comes back sooner.

          Whenever Moshe pictures his daughter in an accident, he has to picture her safe three times. He starts by waiting one minute before he does it. The minute feels like neglect. Some weeks on, he finds at lunch that he never got round to the morning’s one.

          You have no say over the first thought, but the second step can be delayed or dropped. Take care that ‘It’s only a thought’ does not become a new charm to repeat. If you pray, a faith leader may help you tell prayer from a ritual done in fear.

          Practise on a mildly annoying thought. Leave the worst ones for a therapist, and never use this for thoughts of suicide or self-harm. ‘Need help now’ is there for those.
      - type: audio
        title: Leaving it unfinished
        script:
          - say: Have your eyes open, and something simple to do with your hands. Never do this while driving. You can give this up at any moment.
            pause: 8
          - say: Let a small nagging thought come to mind. It could be that you put a wrong word in a message.
            pause: 10
          - say: Notice the pull to fix it, answer it or go back over it.
            pause: 10
          - say: Do none of those. Let the thought stay, and go on with your hands.
            pause: 30
          - say: It may feel like a drawer left open. See if you can work beside an open drawer.
            pause: 30
          - say: If you began to answer it, you can break off in the middle.
            pause: 20
          - say: There is no need to look and see whether it has gone. Carry on with your day.
            pause: 3
      - type: exercise
        kind: plan
        title: In place of the fix
        intro: Success means getting on with things, whether or not the thought is still about.
        ifPrompt: Which small fix will you notice yourself starting, and where?
        thenPrompt: How long will you put it off, and what will you carry on doing?
  - id: thoughts-you-did-not-ask-for-who-to-tell
    title: Dreading a thought, or drawn to it
    minutes: 6
    blocks:
      - type: text
        text: |
          Thoughts about harm are of more than one kind, and they need different sorts of help.

          An intrusive thought goes against what you want. You fear it, and you arrange your life to keep away from it. It may come with a jolt that feels like an urge, and with endless doubt about whether you could. After many repeats it may even stop shocking you. None of that makes it a plan.

          An intention leans the other way. The act starts to seem like a relief, an answer or something deserved. A person finds themselves thinking about when, or taking steps towards it. They may be frightened by this too.
      - type: text
        kind: caution
        text: |
          Get help straight away if any part of you wants to die or to hurt someone, or you have begun to prepare. The same goes if voices are telling you to act, or you have recently given birth and feel confused or out of touch with reality.

          Use ‘Need help now’, or emergency services if anyone is in danger. If you cannot tell which kind yours is, ask there too.
      - type: text
        heading: Telling someone about the unwanted kind
        text: |
          You might now want to reread those lines and test your feelings against them, again and again. If so, it is time to hand the question over. See a doctor or a therapist if the thoughts keep distressing you, eat into your day or have you avoiding people or places. Ask for someone who knows about obsessive-compulsive problems, which often ease with treatment.

          Mack, 26, stopped visiting his grandmother because of pictures of hurting her. For two years he was sure that anyone he told would call the police. In the end he passed a note across the desk.

          ‘I get intrusive thoughts about harm. I hate them and don’t want to act on them. I avoid my gran because of them.’

          The therapist asked a few calm questions about safety, as they do with everyone. Then she guessed two of his other thoughts before he had said them.

          You can ask first what is kept confidential. You can also begin with the words ‘intrusive thoughts’ and give no details until you are ready.
      - type: exercise
        kind: steps
        title: Getting it said
        intro: Keep to the practical side here, and leave the thoughts out. What you write is not seen by anyone who could respond.
        question: What are the steps between now and telling a professional, starting with the smallest?
        hint: Finding a name, booking, writing a note to hand over
