id: sudden-waves-of-fear
framework: CBT
level: 2
concerns: [anxiety]
topics: [fear, health]
title: Sudden waves of fear
summary: Know what to have checked first, understand how a rush of panic builds, and practise letting a familiar one pass.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: sudden-waves-of-fear-check-first
    title: Before anyone calls it panic
    minutes: 5
    blocks:
      - type: text
        kind: caution
        text: |
          Call your emergency number for chest pain or pressure, or pain spreading to an arm, the jaw or the back. Do the same for severe trouble breathing, collapse, or swelling of the lips or throat.

          A drooping face, weakness on one side, muddled speech or a sudden, violent headache is also an emergency. This holds even if you have had panic before. Do not drive yourself.
      - type: text
        text: |
          A rush of fear with a pounding heart is often panic. But heart rhythm problems, asthma, thyroid trouble and low blood sugar can feel much the same. So can hormone changes, some medicines, and coming off alcohol or drugs. Neither you nor an app can sort these out by feel.

          So if you have had such waves and never been examined, book a doctor. Go promptly if they come with exertion, wake you from sleep or bring an uneven pulse. The same applies if you are pregnant or recently gave birth, or if heart trouble runs in your family. Shaking and sweating after cutting down on heavy drinking needs urgent medical care.

          Achieng nearly opens with ‘It’s probably only anxiety.’ She decides to describe it and let the doctor do the naming. ‘Four times since June, my heart has raced for about ten minutes while I was sitting still. My hands tingle and I feel terrified.’

          After an examination and some tests, he tells her that it looks like panic. She asks two more things. Which signs would mean she should come back or get urgent help? And is it safe for her to carry on as normal when it happens? She writes down the answers.
      - type: text
        heading: What the check is for
        text: |
          The usual way through panic is to stop treating the sensations as an emergency. You can only do that wholeheartedly once someone qualified has looked. It gives you a known pattern, and anything new or different goes back to the doctor.

          If it is panic, you have wasted nobody’s time. It is real, and help exists for it. Where making the call is the hard part, someone could sit with you while you do.
      - type: exercise
        kind: record
        title: Describe it without naming it
        intro: Brief notes are best. Break off if recalling it starts to bring it on.
        fields:
          - label: What I feel, and what comes first
          - label: How often, and for how long
          - label: What I am usually doing at the time
          - label: Medicines, caffeine, alcohol or anything else I take
          - label: What I want to ask
  - id: sudden-waves-of-fear-spiral
    title: Forty seconds from a flutter to terror
    minutes: 5
    blocks:
      - type: text
        text: |
          Panic seems to strike from a clear sky. Slowed down, it usually turns out to have steps.

          Anh has climbed the stairs to the top deck of the bus, after a large coffee. As he sits, he notices his heart. ‘That’s fast,’ he thinks. ‘Why is it so fast?’

          The question gives him a small fright, and a frightened heart speeds up. ‘It’s getting worse, and I’m only sitting here.’ Now he is properly scared, and so it pounds. ‘Something is really wrong.’ By the next stop he is pushing his way off.

          At each turn, his body did the correct thing for a person who had been told that he was in danger. The trouble is that its response was the very thing he feared. The alarm was being set off by its own noise.
      - type: text
        heading: The meaning is the hinge
        text: |
          The woman behind him climbed the same stairs and has the same pulse. She thought, ‘I’m unfit,’ and looked out of the window. A sensation needs a frightening meaning before it can spiral.

          People tend to have their own pairs. Light-headedness means ‘I’ll collapse.’ A tight throat means ‘I’ll choke.’ Racing thoughts mean ‘I’m losing my mind.’ Anyone who believed those things would be terrified.

          After one bad wave, you start listening for the next. You then pick up small flutters that were always there. That is how it can begin while you are resting, with the first step too quick to see.

          Mapping your spiral will not stop it straight away. It gives you a second explanation to set beside the dreadful one. If the whole map is too close to the bone, name only the first sensation.
      - type: exercise
        kind: steps
        title: Your spiral, slowed down
        intro: Do this while you are fairly settled, using one of your milder waves. Put it aside if the feelings start to build.
        question: What did you notice first, what did you take it to mean, and what did your body do next?
        hint: Take turns, with a sensation in one box and a thought in the next.
      - type: text
        kind: caution
        text: |
          This account is for waves that a doctor has already looked into. Get unfamiliar symptoms checked, and seek emergency care for chest pain or serious difficulty breathing.
  - id: sudden-waves-of-fear-odd-sensations
    title: Pins and needles, and a world behind glass
    minutes: 5
    blocks:
      - type: text
        text: |
          Most people know that fear makes the heart race. Far fewer have been told that it can make your lips buzz, or turn your own kitchen into a stage set. Because these signs do not seem like fear, they are often the most frightening part.

          Several of them come from breathing. When alarmed, you breathe more than a body sitting still can use, often without noticing. That lowers the carbon dioxide in your blood for a while. Nerves become more twitchy, and you get tingling in both hands or around the mouth.

          The same shift makes you light-headed. Oddly, it can also make you feel short of air, so that you gulp more. It all rights itself as your breathing settles, which it will do without being managed.

          Feeling faint in a panic seldom leads to fainting. A faint comes from a drop in blood pressure, and fear generally pushes it up. Some people do faint, for instance at the sight of blood, in pregnancy or with certain conditions. If that could be you, sit or lie down.
      - type: text
        heading: When nothing seems real
        text: |
          Amal told her doctor about the dizziness, but for a year she kept back the other thing. During a wave, her hands looked like someone else’s and voices came from far away. She thought it was the start of madness.

          When she finally said it, he nodded, and told her that he heard it most months. Minds often go distant like this under strong fear or great tiredness. She had felt the very same after a night flight once, and had called it jet lag and thought no more about it.

          Testing whether things feel real yet tends to keep it going, much as a word turns strange when you stare at it. It fades more readily while you get on with something.

          Reading about these can stir them up a little. If it has, you can skip the exercise.
      - type: exercise
        kind: choose
        title: Where else have you met it?
        intro: Think of the sensation that scares you most during a wave.
        question: Have you had something like it at any of these times, without being afraid?
        options:
          - Standing up too quickly
          - After a long fit of laughing
          - Stepping off a boat or a fairground ride
          - After a night without sleep
          - Coming out of a cinema into daylight
          - On hearing very good news
          - Never, so I will describe it to a doctor
      - type: text
        kind: caution
        text: |
          These sensations have other causes too, so have them assessed, and go back if they change or linger. Numbness or weakness on one side, slurred speech, blacking out, chest pain or severe breathlessness needs emergency help.
  - id: sudden-waves-of-fear-letting-pass
    title: What if you did nothing to stop it?
    minutes: 6
    blocks:
      - type: text
        text: |
          When a wave starts, everything in you wants to hold it off. You stiffen, grip and haul in air. But fighting tells your body that the danger is real. And when the wave ends, you believe that you only narrowly stopped it.

          A surge of fear runs down by itself, usually passing its peak within minutes. Betty had fought every one for six years. One day in the launderette, too tired to bother, she let go of the bench and thought, ‘Go on, then.’ It was horrible, it rose, and it went down with no help from her.

          Rehearse this while calm. In a real wave, loosening one hand is a good first attempt.
      - type: text
        kind: caution
        text: |
          Use this only for your usual pattern, once a doctor has checked it. If this one is different, or you have chest pain or are struggling badly for breath, get emergency help.
      - type: audio
        title: While it rises and falls
        script:
          - say: If you are driving, do not listen now. Pull over somewhere safe. Your eyes can stay open, and you can turn this off at any time.
            pause: 4
          - say: If anything feels new or different from your usual waves, get medical help. If it is the one you know, stay where you are.
            pause: 5
          - say: Find where you are holding on. It may be your hands, your jaw or your legs. Let one of them go slack.
            pause: 12
          - say: Leave your breathing to look after itself. Let your heart go at the speed it wants.
            pause: 12
          - say: Your mind may be shouting that you must do something. It says that every time.
            pause: 12
          - say: The feeling may climb further. Let the seat or the floor take your weight while it does.
            pause: 18
          - say: Rest your eyes on something ordinary. If you have tightened up again, loosen again.
            pause: 20
          - say: There is no hurry for it to end. It may be easing, or need some minutes more. You can go on waiting like this.
            pause: 15
      - type: exercise
        kind: plan
        title: One piece of the fight to drop
        intro: Keep it to a few words, since long instructions are no use in a wave.
        ifPrompt: What is the first sign that one of your familiar waves is starting?
        thenPrompt: What will you unclench or leave undone, and what will you say to it?
  - id: sudden-waves-of-fear-afterwards
    title: The hour after the wave
    minutes: 5
    blocks:
      - type: text
        text: |
          It is over, and you feel as if you have been wrung out. Your legs are wobbly. You may be cold, tearful or unable to stop yawning. A body that has been through a full alarm takes a while to tidy up, and these leftovers are easily mistaken for the next wave starting.

          The strong pull now is to go home, cancel everything and lie very still. What you do next, though, has a say in what the wave comes to mean.

          Suppose it came in the post office, on the way to meet a friend. In one version you abandon the parcel and spend the day in bed, taking your pulse. The memory is filed as the day you had to flee the post office.

          In the other, you sit on a wall for ten minutes. You send a message to say you are running late. Then you go back in, post the parcel with an unsteady hand, and have a shorter coffee than planned. The wave was every bit as bad. But it took twenty minutes from you, and the post office is still somewhere you go.
      - type: text
        heading: At half speed
        text: |
          Carrying on does not require pretending that nothing happened. Go slowly, eat if you are due to, and tell someone if you want. Wait until you are steady and clear before you drive. If you cannot pick the day up again, do one small piece of it before you leave, or return to the spot tomorrow.

          Try to skip the long inquest and the searching of symptoms. Both keep you listening to your body for the rest of the day.
      - type: exercise
        kind: prompts
        title: Your way back into the day
        intro: This is easier to think out now than when you are shaky.
        questions:
          - After a wave, what do you usually give up for the rest of the day?
          - What would a kind ten-minute pause look like?
          - What could you say to anyone waiting for you, in one line?
      - type: text
        kind: caution
        text: |
          Carry on only after the kind of wave a doctor has already checked. If you do not recover in your usual way, get medical advice at once. Chest pain or a real struggle for breath is an emergency.

          When waves keep coming, or you have begun arranging your life around them, ask a doctor or a therapist about CBT for panic. It is worth going before the list of avoided places gets long.
