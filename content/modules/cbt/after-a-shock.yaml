id: after-a-shock
framework: CBT
level: 3
concerns: [stress, anxiety, sleep]
topics: [fear, health, change]
title: In the weeks after a shock
summary: Understand common reactions to a frightening event, steady your days without going over it, and know when and how to ask for specialist help.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: after-a-shock-reactions
    title: Calm on the day, shaking by Thursday
    minutes: 5
    blocks:
      - type: text
        text: |
          Nothing here will ask you to go back over what happened. If reading starts to bring it close, put the phone down and look out of a window. The page will keep.

          After a crash, a fire, an attack or a sudden emergency, many people are surprised by their own reactions. Nestor was so collected on the day that he was the one making tea for everyone. Four days later a dropped spoon had him trembling, and he could not think of his own bank number.

          A mind that has met danger does not stand down the moment it ends. For a while it acts as if the same thing could happen again. That accounts for the jumpiness, the thin sleep and the short temper. With so much attention posted on watch, little is left for bank numbers.

          The memory has also been stored in a rush, and pieces of it may turn up uninvited. In between you might feel nothing, or as if you were behind glass. Swinging from too much feeling to too little is common. So is feeling more or less all right, which needs no fixing.
      - type: text
        heading: What you make of it
        text: |
          Nestor’s worst hours came from thinking, ‘I’m cracking up, and I wasn’t even hurt.’ That made each jolt a fresh piece of bad news. When he could think, ‘That’s the shock again,’ he still jumped, but there was less to be frightened of afterwards.

          You may also be judging what you did at the time. Freezing, going blank and going along with things are automatic responses to danger. They happen faster than choice.

          For many people all this eases over some weeks, unevenly, with bad days among the better ones.
      - type: exercise
        kind: choose
        title: Something to say when it catches you
        intro: Reading the list and picking nothing is fine.
        question: Which of these would you like to have to hand?
        options:
          - This is a common reaction to a fright
          - My body has not caught up with the news yet
          - It has only been a short time
          - I am forgetful because my mind is busy
          - I did not know then what I know now
          - One bad day does not cancel the better ones
      - type: text
        kind: caution
        text: |
          Have any pain or new physical symptom examined. Confusion, vomiting or a worsening headache after a knock to the head needs emergency care, as do chest pain and severe breathlessness.
  - id: after-a-shock-first-things
    title: A mended lock, a hot meal and someone in the next room
    minutes: 4
    blocks:
      - type: text
        text: |
          People often feel that they should be doing something deep about a frightening event. In the first weeks, what helps tends to look very plain.

          Safety comes before the rest. You cannot begin to feel that it is over while some of it is still going on. That may mean getting an injury seen to, finding a place to stay or having a door repaired. It can also mean turning off the footage, since each viewing tells your body that it is happening now.

          Next comes the shape of the day. A shock teaches you that anything can happen at any moment. Reasoning does little against that. But when breakfast comes at breakfast time and the bins go out on Tuesday, you get small, repeated proof that much of life can still be predicted.

          Then there is company. Frightened people settle more easily near someone they trust, and no conversation is required for that.
      - type: text
        kind: example
        text: |
          After the break-in, Nilufar stops cooking and sits up each night in her clothes. Friends write, ‘Let me know if you need anything,’ and she cannot think what to answer.

          In the end she sends one of them a practical request: ‘Could you be here when the locksmith comes?’ He stays on afterwards and does his marking at her table. She makes eggs, since there are two of them. That night she gets as far as pyjamas.
      - type: text
        text: |
          Routine can be a thin version of the usual one. Rushing back to everything, so as never to be still, is a different matter and tends to wear people out. Go carefully with alcohol too. It blurs the evening, then breaks up the night and can leave you jumpier.
      - type: exercise
        kind: record
        title: Plain things for tomorrow
        intro: Fill in whichever line seems most lacking.
        fields:
          - label: One thing that would make me safer or more comfortable
          - label: One ordinary habit to do at its usual time
          - label: Someone I could be near
            hint: A voice on the phone, an animal or a familiar café all count
      - type: text
        kind: caution
        text: |
          If the danger has not ended, go to ‘Need help now’. Where it comes from someone close to you, ‘When a relationship is harming you’ explains how to reach specialist support.
  - id: after-a-shock-not-telling
    title: ‘So what exactly happened?’
    minutes: 4
    blocks:
      - type: text
        text: |
          By her second day back, Precious has been asked eleven times. Some of the askers are fond of her and some are curious. She answers them all, because it seems rude not to, and each time she has to go and sit in the stockroom afterwards. Her aunt says that this is good, and she must get it all out.

          It was once widely believed that everyone should go through a frightening event in detail, as soon as possible. Sessions were arranged for the purpose. They turned out not to prevent later trouble, and some people seemed to do worse. Pressing people to recount things is no longer advised.

          Talking can be a great relief when you want to, with a listener you have picked. The choosing is a large part of it. Something happened that you had no say in. Who hears about it, and when, is a thing you do have a say in.
      - type: text
        heading: You can talk about now
        text: |
          Keeping the story to yourself need not mean keeping people away. ‘I’m not sleeping, and I don’t like being in the car’ tells a friend how to help, with nothing about the event itself.

          For everyone else, it helps to have a line ready. Precious settles on ‘It was frightening, and I’m not going over it. It’s nice to see you, though.’ She asks one colleague to pass the word round. Most people look relieved. One asks again, and gets the same sentence.

          If police or insurers need an account, you can ask for breaks and for someone to sit with you. And should you later find that keeping it out of mind takes all your strength, a therapist can help you approach it safely.
      - type: exercise
        kind: prompts
        title: Who gets told what
        intro: Put nothing here about the event. If it starts pressing in, leave the boxes empty and get up for a drink of water.
        questions:
          - What could you say to close the subject with someone who asks?
          - Is there anyone you would like to know how you are at present?
      - type: text
        kind: caution
        text: |
          A polite refusal is meant for people who will accept one. If someone frightens you into talking, or into silence, turn to ‘When a relationship is harming you’.
  - id: after-a-shock-reminders
    title: Spot the difference between then and today
    minutes: 5
    blocks:
      - type: text
        text: |
          In a supermarket car park, a man is suddenly terrified and has no idea why. Only later does he place it. Someone had walked past smelling of the hand gel they used at the hospital.

          After a shock, the brain keeps a rough list of whatever was around at the time, such as a smell, a sound or a kind of light. Anything similar can set off the full alarm. The feeling arrives with no date on it, so it seems to be about now.

          Your mind has seized on the one thing that matches. You can help by pointing out the many that do not. The next time it happens, he mutters, ‘Same smell. But I’m outdoors, I’m standing up, and I’m holding a bag of onions.’ It takes a few minutes for his legs to believe him.

          Try it first while you are fairly settled. You will not be asked to bring anything to mind. If you begin to feel far away or more upset, end it and find some company.
      - type: audio
        title: Evidence of today
        script:
          - say: Keep your eyes open all the way through. If you are driving, save this until you have parked. You are in charge, and can stop it at any word.
            pause: 5
          - say: Turn your head slowly, and see what is on each side of you.
            pause: 10
          - say: Say where you are, and roughly what time it is.
            pause: 8
          - say: Look at what you are wearing. You put that on for today, or for tonight.
            pause: 8
          - say: Find something near you that is recent. It might be a cup you have used, or the weather at the window.
            pause: 14
          - say: Make one movement of your own choosing. Stretch a hand, or change how you are sitting.
            pause: 10
          - say: Finish by saying what you were about to do next.
            pause: 6
      - type: exercise
        kind: plan
        title: For when a reminder lands
        intro: There is no need to name the reminder. Go by how it first shows in you.
        ifPrompt: What early sign would tell you that you are being pulled back?
        thenPrompt: What will you look at, hold or say that belongs only to the present?
      - type: text
        text: |
          When words desert you, an object can do the job. Carry something small that you got after the event, so that it could only be in your pocket if time had moved on.
  - id: after-a-shock-specialist-help
    title: A month on, and no easier
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Give it time’ is fair advice after a fright, but it ought to come with an end date. About a month is a reasonable point to look up and see which way things are heading.

          Compare this week with the first ones. If the memories, dreams, jumpiness or numbness are as strong as ever, or growing, see a doctor or a therapist. Go sooner if you cannot manage daily life, are hardly sleeping, or rely on drink or drugs to get by. For any thought of suicide or of harming yourself, use ‘Need help now’ today.

          Watch for one false kind of recovery. Oren tells everyone he is much better, and it is true that he has had no bad moments lately. He has also stopped cycling, stopped going into town and stopped seeing the friend who was with him. He feels all right because his life has shrunk to fit round the fear.
      - type: text
        heading: What to ask for
        text: |
          General counselling can be a comfort, but there are therapies designed for this. One is trauma-focused CBT. Another is EMDR, in which you attend to the memory while following a movement or sound from side to side. Naming them can get you to the right person faster.

          Both involve turning towards what happened, with preparation and with your consent. It is reasonable to ask a therapist what training they have in it, and what happens if you need to pause. A good one will welcome the question.

          Oren tells his doctor, ‘I had a bad fright seven weeks ago, and I’m avoiding more and more. I’d like to be assessed by someone who treats trauma.’ There is a waiting list. He asks who to contact if things get worse meanwhile, and is told of a charity for people hurt on the roads.

          Trouble can also surface months or years later. Help is still worth seeking then.
      - type: exercise
        kind: steps
        title: The way to an appointment
        intro: Stick to practical moves, and break off if thinking about it stirs too much.
        question: What would need to happen, in order, for you to be sitting with someone who could help?
        hint: Step one might be marking a date to review things, or having a friend make the call.
