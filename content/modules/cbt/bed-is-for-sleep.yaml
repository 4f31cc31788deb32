id: bed-is-for-sleep
framework: CBT
level: 1
concerns: [sleep]
topics: [rest, habits]
title: Making bed a place for sleep
summary: See how a bed can come to wake you up, and teach your body to connect it with sleep again.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: bed-is-for-sleep-cue
    title: Asleep on the sofa, wide awake on the pillow
    minutes: 4
    blocks:
      - type: text
        text: |
          Ten minutes ago you could hardly hold your head up. You clean your teeth, lie down in the most comfortable place you own, and something inside switches on like a fridge light.

          If your ability to sleep were broken, it would have been broken on the sofa too. Something about the bed itself is waking you.

          Bodies learn what usually happens in a place and start preparing on arrival. Your mouth waters at the bakery door. Your shoulders rise in the dentist’s waiting room, even when the appointment is someone else’s. Nobody decides these things. They come from one thing following another, many times over.

          For a good sleeper, bed has been followed by sleep for thousands of nights, and the feel of the sheets helps to bring it on. But spend a few months lying there tense and cross, and the same sheets announce a struggle. Your body gets ready for one.
      - type: text
        kind: example
        text: |
          Beatriz did all the thinking for her divorce in bed, since it was the only time she had alone. That was settled a year ago. She has since bought a new mattress and two kinds of pillow.

          The best night she has had all year was on a friend’s lumpy camp bed, next to a boiler. It was a place where she had never once lain awake.
      - type: text
        text: |
          Because the link was made without words, telling yourself that bed is restful does little. It changes the way it formed, through repetition. You arrange for more of your time in bed to be spent sleepy or asleep, and for the wakeful hours to happen somewhere else.

          This is not everyone’s trouble. If you sleep equally badly everywhere, other causes may matter more. Should the questions below be too much thinking for this hour, watch for one thing when you next lie down: do you get sleepier or sharper?
      - type: exercise
        kind: prompts
        title: What has your bed come to mean?
        intro: Go with first answers, since they are closest to what your body has learned.
        questions:
          - When you picture your bed at night, which words come to mind?
          - Where do you drop off more easily than you do there?
          - What have you spent the most waking hours doing in it this year?
  - id: bed-is-for-sleep-sleepy-or-tired
    title: Exhausted, but are your eyelids heavy?
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I was shattered, so I went to bed at nine, and I lay there until midnight. How is that possible?’

          It is possible because we use one word for two states. Being tired means you are out of energy. You ache, you are short with people and you want the day to be over. Someone who has spent ten hours moving house is tired, and may be far too wound up to sleep.

          Being sleepy means it takes effort to stay awake. Your eyelids droop and your head dips. You read the same line three times, or your thoughts turn briefly to nonsense.

          Only the second state tells you that sleep is close. Go to bed on the first and you are likely to lie there alert, giving your body more practice at being awake in bed.
      - type: exercise
        kind: rate
        title: Check your eyelids
        intro: This works best late in the evening. Leave aside how drained you are, and score only the pull towards sleep.
        question: How close are you to nodding off?
        low: Fully awake, however weary
        high: Can barely keep my eyes open
        task: Put the phone down and sit somewhere dim and comfortable for three minutes. Notice any yawns, slow blinks or drifting thoughts. A low second number is as useful to know as a high one.
      - type: text
        heading: What to do with each answer
        text: |
          If your number rose, sleepiness was there already, covered up by the screen or by being busy. That is a good time to go to bed. If it stayed low, you need rest, and you can have that in a chair with your feet up.

          Arjun used to go up at half past ten because his wife did. Now he treats half past ten as the earliest he will go. He says goodnight, then does a word puzzle downstairs until the pencil slips. It is usually about forty minutes, and he is asleep sooner than he used to be.

          The aim is to wait for sleepiness, and never to fight it off or cut your night short. Some very keyed-up people rarely feel it. If that is you, go at your usual time after a quiet half hour.
      - type: text
        kind: caution
        text: |
          A later bedtime needs a clinician’s say-so if you are pregnant or live with epilepsy or bipolar disorder. And those same heavy eyelids, behind a wheel, mean you must stop driving.
  - id: bed-is-for-sleep-one-room
    title: When the bed is also the desk and the dining table
    minutes: 5
    blocks:
      - type: text
        text: |
          Sleep advice tends to assume a house. Keep the bedroom for sleeping, it says, and do everything else in your other rooms.

          Akira rents nine square metres. He studies in bed, eats noodles in bed and has tense calls with his father in bed. At midnight he shuts the laptop and slides down thirty centimetres. Nothing has told his body that anything is different.

          Happily, the body knows nothing about floor plans. It goes by what it can see and feel: the angle of your back, the light, what is against your skin. Change enough of those and one piece of furniture can be two places.

          So each morning Akira pulls a rough striped blanket over everything and puts the pillow in the wardrobe. By day he sits on top, at the foot end, with his back to the side wall. At night the blanket comes off and the pillow comes out. Lying under the covers, facing the door, now happens only for sleep.
      - type: text
        heading: What to move first
        text: |
          Start with whatever stirs you up most. Work, arguments, money and the news teach a bed the wrong thing much faster than a sandwich does. Akira takes his father’s calls on the stairs. Moving one such thing is a real change, even if the rest stays put.

          Sex is the usual exception to the rule. A few pages of a book can stay as well, if they reliably send you off.

          You may feel a pang about this. Bed can be the one warm, private spot you have. Put some care into the other place, with the best cushion and a decent lamp, or you will drift back within days.

          If illness or disability keeps you in bed, the contrast can be made right there. Being propped up with the curtains open, in a different top, can mark the day.
      - type: exercise
        kind: steps
        title: Turn day into night
        intro: Design a changeover for the space you really have. Done in the same order each evening, it becomes a signal of its own.
        question: What will you do, first to last, to turn your waking place into your sleeping place?
        hint: Think of what gets put away, what comes out, and what happens to the light.
  - id: bed-is-for-sleep-getting-up
    title: Take the wakefulness to another chair
    minutes: 5
    blocks:
      - type: text
        text: |
          Few pieces of advice are less welcome than this one. When you have been lying awake a good while and are getting annoyed, leave the bed. Do something quiet in low light, and return when your eyes grow heavy. If it happens again, do the same again.

          Surely staying put gives you more chance of dropping off? Tonight, it might. But an hour of thrashing about is also an hour of learning that bed is where you thrash about. Getting up is done for the sake of the nights two weeks from now.

          ‘A good while’ is what feels like twenty minutes. Guess, because checking the time will wake you further. If you are warm and drifting, stay where you are. The signal is being clearly awake and minding it.
      - type: text
        kind: example
        text: |
          The first time, Birgit stands in a cold kitchen, glaring at the kettle. She goes back after five minutes, no sleepier, and decides the idea is rubbish.

          Before her second go, she leaves thick socks, a quilt and a book of garden photographs on the armchair. At two she goes and sits there. It is oddly pleasant, and much nicer than lying in the dark being furious. Somewhere among the roses her chin drops, and she takes herself back to bed.
      - type: text
        text: |
          Pick something you like a little and can put down easily. Chores make it a punishment, and a gripping series will keep you up. Do go back before you fall asleep, or the chair will get the benefit.
      - type: text
        kind: caution
        heading: If you should stay in bed
        text: |
          Do not walk about at night if you are unsteady, get dizzy, or take anything that makes you groggy. Sit up against the pillows instead, with a soft light or something to listen to, and lie down when sleepy. This also suits a cold home, or a night when you cannot face moving.

          Those with bipolar disorder or epilepsy, and anyone pregnant, should check with a clinician first. If you are drowsy the next day, leave the driving to someone else.
      - type: exercise
        kind: plan
        title: Set up the other spot
        intro: Make the decisions now and lay things out before bed, so that the night asks very little of you.
        ifPrompt: What will tell you that you have gone from resting to struggling?
        thenPrompt: Where will you sit, and what will be waiting there?
  - id: bed-is-for-sleep-two-weeks
    title: The fourth night is a poor time to judge
    minutes: 5
    blocks:
      - type: text
        text: |
          Keeping bed for sleep means going there when sleepy, leaving it when you are wide awake, and rising at a steady hour. The costs of this arrive at once and any gains come later. Here is how it goes for a man who makes a short note each morning.

          - Night 1. Up three times. Felt a fool.
          - Night 4. Up twice. More tired than before I started. Nearly packed it in.
          - Night 6. Don’t remember lying down.
          - Night 7. Dreadful again.
          - Night 11. Up once, not for long.
          - Night 14. Four fair nights this week. Used to get one.

          On night four he had paid the whole price and received nothing. That is where many people stop, and they go away sure that it made them worse. Night seven is the other danger, because one good night had raised his hopes.

          An old link fades unevenly. Compare one week with another, and look for small signs first, such as dreading bedtime less. If you can, begin when nothing big is coming up. When life has no such gap at present, it is reasonable to pencil in a later date.
      - type: text
        kind: caution
        heading: Reasons to stop
        text: |
          Some extra tiredness is expected. Stop and speak to a doctor if you are nodding off in the day, have a fall, or find your mood sinking. Do so that same day if you feel unusually high or sped up on little sleep. For thoughts of harming yourself, go to ‘Need help now’.

          Never drive while drowsy. If you might fall, sit up in bed in place of leaving it. Pregnancy, epilepsy and bipolar disorder all call for medical advice before you begin.
      - type: text
        text: |
          Suppose you give it three steady weeks and nothing shifts. Please do not answer that by getting stricter or trimming your hours. Ask a doctor to look for other causes, and ask about a therapist trained in CBT for sleep, who can fit the method to you.
      - type: exercise
        kind: record
        title: Terms for a fair trial
        intro: Write these in daylight, so they are there to read on the worst night.
        fields:
          - label: When I would start, and the date I will judge it
          - label: How many fair nights I get in a week now
          - label: An early sign that would encourage me
          - label: What I want to tell myself on night four
          - label: How I will get about if I am too sleepy to drive
