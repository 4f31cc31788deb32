id: when-anger-runs-hot
framework: DBT
level: 2
concerns: [relationships, stress]
topics: [anger, emotions]
title: When anger runs hot
summary: Spot anger while it is still climbing, bring it down before it does damage, and know when it needs outside help.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-anger-runs-hot-climb
    title: Nobody really goes from nought to ten
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘It comes out of nowhere,’ says Glenn. One minute he was putting up a wardrobe with his brother, and the next he was bellowing about a screw.

          His brother saw it coming for half an hour. First Glenn stopped whistling. Then he began breathing through his nose and setting things down very exactly. He got polite: ‘If you wouldn’t mind holding it straight.’ His ears went red. He said ‘Right’ twice. Then came the screw.

          Anger seems sudden from inside because it points your attention outwards, at whoever is being so impossible. You are the one person in the room who is not looking at you. And on the lower steps you tend to feel that you are being remarkably patient. For many people, that feeling of great patience is itself a step.
      - type: text
        heading: Why map it
        text: |
          The choices you have shrink as you go up. Low down, you can make a joke, eat something or say what is bothering you. Halfway, you can still leave the room. Near the top, you no longer want to calm down, and every method you know seems like an insult. People who say that nothing works on their temper have often only tried things up there.

          So it pays to know your last good step, the highest one at which you would still take your own advice. For Glenn it is the politeness. By ‘Right’ he is gone.

          Collect signs from your body, your words and your thoughts. A common shift is from the problem to the person, when ‘this won’t fit’ becomes ‘he’s doing it on purpose’. Not every climb is loud, and yours may end in icy silence. Bear in mind that pain, drink or a bad night can start you halfway up.
      - type: exercise
        kind: steps
        title: Your staircase
        intro: Think of a time you lost your temper over something small. Leave out what the other person did, and break off if you start heating up again.
        question: What would a camera pointed at you have caught, from the first sign to the last?
        hint: Mark your last good step. Working backwards from the top can be easier.
      - type: text
        text: |
          If you can find only one sign, watch for that one today. Someone who knows you well could probably supply the rest, provided you can ask calmly and say nothing but thanks. Do not put that question to anyone who is scared of your temper. Their fear is reason enough to see a doctor or a therapist now.
  - id: when-anger-runs-hot-time-out
    title: Leaving the room without storming out
    minutes: 5
    blocks:
      - type: text
        text: |
          Walking away from a row is often the wisest thing you can do, and it can feel dreadful to the person left standing there. They do not know if you have gone for ten minutes or for good. They suspect the subject has been closed. So they follow you down the hall, still talking, and now you are cornered as well as furious.

          A time-out differs by one sentence. You say that you are the one who needs it, and when you will be back. ‘I’m too angry to do this well. I’ll be back at eight, and we’ll carry on.’

          Say it about yourself, since ‘You need to calm down’ has never calmed anyone. Add no parting shot, and close the door as if a baby were asleep. It goes best if you have explained the idea on a peaceful day.
      - type: text
        heading: What you do while you are away
        text: |
          The first time Ewa tries it, she spends half an hour in the stairwell improving her case. She returns on the dot with four new points, angrier than she left.

          A body takes a while to come down, often longer than you think, and going over the quarrel keeps restarting the clock. So does ringing someone who will agree with you. The next time, Ewa does the word puzzle in a free newspaper. After twenty-five minutes she can remember that she likes her girlfriend, which she takes as the sign to go up.

          Stay away from alcohol and from driving. If you have a small child with you, see that they are safe before you step out. Where there is no other room, agreed silence and a pair of headphones can stand in for one.

          Coming back is what makes the whole thing trustworthy. Do it even if all you can say is, ‘I’m not ready. Can we try after breakfast?’ Once you have returned a few times, people stop needing to chase you.
      - type: exercise
        kind: plan
        title: Have the sentence ready
        intro: You will not be able to compose it when you need it.
        ifPrompt: What will you notice in yourself that means it is time to step out?
        thenPrompt: What exactly will you say, and what will you do until the time is up?
      - type: text
        kind: caution
        text: |
          You owe no return to a person who blocks the door, threatens you or makes you afraid. Get somewhere safe, and use ‘When a relationship is harming you’ in place of this lesson.
  - id: when-anger-runs-hot-volume
    title: The same complaint at half the speed
    minutes: 5
    blocks:
      - type: text
        text: |
          We get louder because we feel unheard, as if the trouble were with the other person’s ears. But someone who is being shouted at takes in little apart from the shouting. You are listening too, and the sound of your own raised voice tells you that things must be very bad.

          You cannot turn anger down directly. Volume and speed, on the other hand, have dials, and they tend to drag the feeling along behind them. They are hard to find for the first time in a row, so try them out now.
      - type: audio
        title: Finding the dials
        script:
          - say: This one is spoken aloud, or mouthed if you must be quiet. It is not for the driving seat. Keep your eyes open if you prefer, and stop if you feel yourself getting worked up.
            pause: 4
          - say: Here is your line. I asked you to do it on Tuesday. Say it quickly and crossly, once.
            pause: 6
          - say: Notice your throat and your chest.
            pause: 6
          - say: Now say it for someone who is only an arm’s length away.
            pause: 8
          - say: Keep that volume, and go slowly enough for them to write it down.
            pause: 10
          - say: Once more, with your jaw loose, in the voice you would use to tell someone the time.
            pause: 10
          - say: Now add nothing. Let the full stop last.
            pause: 8
          - say: Check your throat and chest again. The words never changed.
            pause: 5
      - type: text
        text: |
          The loose jaw matters. There is a kind of slow and quiet, pushed through the teeth, that is more menacing than a yell. There is another that sounds like explaining to an idiot. What you want is your everyday voice.

          Firoza comes from a loud family, where volume means you care. Her teenage son goes blank at it. Halfway through a sentence about his missed dentist’s appointment, she hears herself, sits down on the stairs and says, ‘I’ll start that again.’ At the lower volume he tells her he was scared of the filling.
      - type: exercise
        kind: choose
        title: A handle for the dial
        intro: In the moment you will manage one thing at most. Bringing down a single sentence is a success.
        question: What might get your voice down?
        options:
          - Sitting down
          - Going to their room, so I am not calling through a wall
          - Pretending someone is asleep nearby
          - Counting two before I answer
          - Finishing the end of each word
          - Saying ‘I’ll start that again’
      - type: text
        kind: caution
        text: |
          No tone of yours causes or cures another person’s abuse. If you already watch your voice out of fear, read ‘When a relationship is harming you’.
  - id: when-anger-runs-hot-decent-thing
    title: Making two cups when you meant to make one
    minutes: 4
    blocks:
      - type: text
        text: |
          The shouting is over, or never began, and now comes the small stuff. You know the very remark that would get under their skin. You could pass on their message a bit late. You could make yourself a cup of tea, in front of them, and not offer.

          Jabs like these promise to even the score so that you can let it go. What they mostly do is keep you in the part of an enemy. Having been mean, you need the other person to deserve it, so you go over their faults again.

          Holding back helps, though it leaves the urge with nowhere to go. Doing one decent thing goes further. It is hard to keep someone as a pure villain while you are remembering how much milk they take.
      - type: text
        kind: example
        text: |
          Gintaras and the man on the next market stall have fallen out over half a metre of pavement. That afternoon it starts to rain while the man is off getting change. Gintaras watches the first drops land on his boxes of socks, with deep pleasure.

          Then he swears, and pulls the plastic sheet over them. He goes back to his own stall and does not mention it. The pavement is still to be settled. He finds he has lost interest in the speech he was preparing about the man’s whole character.
      - type: text
        text: |
          Keep it small, about what you would do for them on any normal day. It must be free of a sting, so check that you are not being saintly at them. If you are waiting for thanks, or planning to bring it up later, it has turned back into a jab.

          You give up no part of your complaint by this, and can raise it properly when you are cooler. When decency is beyond you, go and be somewhere else, and count the remark you did not make.
      - type: exercise
        kind: rate
        title: Try it in your head first
        intro: Think of someone you are mildly cross with and on the whole get on with.
        question: How much do you want to get a dig in?
        low: Not at all
        high: Itching to
        task: Pick one ordinary, helpful thing you could do for them. Do it now if you can, or else picture it in detail, with no comment and no meaningful look.
      - type: text
        kind: caution
        text: |
          Anger at someone who bullies or controls you is there for good reason, and you should not try to melt it with kindness. ‘When a relationship is harming you’ is the better guide.
  - id: when-anger-runs-hot-frightened
    title: When the house listens for your key
    minutes: 5
    blocks:
      - type: text
        text: |
          A mother overhears her seven-year-old briefing a friend who has come to play. ‘If she puts her bag down hard, we go in my room and be quiet.’ He says it cheerfully, as a useful tip.

          She has never hit him. She would have told you that she has a bit of a temper, and that it blows over in five minutes. It had not struck her that for him it does not blow over, since he must watch for it all the time.

          You know how far you would go, or you believe you do. Other people have only what they see. So whether your anger is frightening is a question that they answer, and they may not dare to answer it in words.

          They go quiet when you come in. They hide small mistakes, or agree too fast. Breaking things, standing in a doorway, making threats and driving angrily all frighten people, whatever you meant by them. These can be abuse, even if nobody is touched.
      - type: text
        heading: This needs more than an app
        text: |
          If you recognise any of it, get help now. Feeling terrible afterwards and promising to stop is usually part of the cycle. Your stress or your past may explain a lot, and the behaviour is still yours to change. People do change it, with proper support.

          Tell a doctor or a therapist what you do, without rounding down. ‘I throw things and my son is scared of me’ will get different help from ‘I’ve been a bit stressed.’ Mention any drink or drugs. If it is a partner who is afraid, ask for a programme for people who want to stop abusive behaviour. Couples counselling is the wrong place for this.

          Meanwhile, let people leave the room or the home, and talk to whoever they wish. Do not ask them to reassure you or forgive you. If saying it aloud feels impossible, write the sentence down and hand it over. The mother above did it that way, on the back of her appointment card.
      - type: text
        kind: caution
        text: |
          If you think you might hurt someone, move away from them and call emergency services. Use ‘Need help now’ if shame turns into thoughts of harming yourself. And if you are the one who listens for the key, go to ‘When a relationship is harming you’.
      - type: exercise
        kind: record
        title: Making the appointment
        intro: Nobody reads what you put here, so it cannot bring help by itself. Use it to get the practical part settled.
        fields:
          - label: Who I will contact
            hint: A doctor, a therapist or a specialist service
          - label: The day and time I will do it
          - label: What I will tell myself to put it off
          - label: My answer to that
