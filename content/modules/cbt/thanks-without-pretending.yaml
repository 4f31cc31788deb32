id: thanks-without-pretending
framework: CBT
level: 3
concerns: [low mood, relationships]
topics: [emotions, friendship]
title: Thankfulness without pretending
summary: Notice what goes right and thank people for it, without having to deny what is hard or feel anything on demand.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: thanks-without-pretending-and-why
    title: The bus waited, and there was a reason
    minutes: 4
    blocks:
      - type: text
        text: |
          Being told to count your blessings can make a low mood worse. You write ‘a roof, my family, enough to eat’, feel nothing, and add ingratitude to your list of faults. The hidden message is that you have no right to be unhappy.

          There is a plainer practice that asks for no feeling at all. You note one thing that went right today, and then work out why it did.

          It has to be an event. ‘My family’ is the same every day, so you can write it without looking. To find an event you must search the past few hours for something that worked, and a low mind rarely runs that search by itself. Things that go wrong announce themselves, while things that go right make no noise.
      - type: text
        kind: example
        text: |
          Three entries from Mervyn, who is 79 and regards the whole business as soft.

          ‘Bus waited. Because the driver saw me coming with my stick, and chose to.’

          ‘Egg was right. Because I timed it for once.’

          ‘Hip bad, slept worse, nobody rang. Radio play was decent. Because some people took trouble over it, I suppose, and I switched it on.’
      - type: text
        text: |
          The ‘because’ does much of the work. You probably explain your bad moments at length and let the good ones pass as flukes. Asking why tends to turn up one of two things. Either you did something, which you could do again, or somebody was a bit kinder than they had to be. Low mood has been telling you that neither of those happens.

          See how Mervyn’s third entry leaves the hip in. The play does not make up for it and is not meant to. Both took place, so both go on the record.

          A few times a week is plenty. If it turns into a duty, or leaves you feeling worse, drop it.
      - type: exercise
        kind: record
        title: One thing, and its cause
        intro: Look over the time since you last woke up.
        fields:
          - label: What was hard, if I want that noted first
          - label: One thing that went right
            hint: On a dire day, something that could have gone wrong and did not.
          - label: Because
            hint: What did you, or anyone, do to bring it about?
  - id: thanks-without-pretending-nearly-not
    title: You nearly didn’t go that evening
    minutes: 6
    blocks:
      - type: text
        text: |
          Whatever is always there stops being noticed, like the hum of a fridge. This happens to good things too. Telling yourself to appreciate them does little, since you already know you have them.

          What you may have lost is the sense that they might not have happened. Looking back, it all seems bound to have turned out this way. It seldom was.

          Muna met her closest friend because she went to the wrong room for a first aid course and was too embarrassed to leave. She pictures reading the sign on the door correctly. She gets her certificate and goes home. Eight years on, nobody sends her pictures of ugly dogs, and nobody came with soup that time.

          When her phone next buzzes with an ugly dog, she looks at it for longer than usual.
      - type: text
        kind: caution
        text: |
          Choose something you still have and are in no danger of losing. A favourite song or a good coat is a gentler start than a person. If this turns into grief or worry about the future, leave it.
      - type: audio
        title: The other turning
        script:
          - say: Listen somewhere you can let your mind wander, so not while driving. Eyes may be open or closed, and you are free to end it early.
            pause: 4
          - say: Pick one good thing in your life, large or small.
            pause: 12
          - say: Go back to how it first came your way. Where were you, and what led you there?
            pause: 18
          - say: Find one point where it could easily have gone differently. You might have stayed in, or come ten minutes later.
            pause: 15
          - say: Let it go that other way. Nothing terrible follows. You only never come across this thing.
            pause: 8
          - say: Look at an ordinary week in that life. What is missing from it?
            pause: 18
          - say: Now come back, because it did happen. Against those odds, it is yours.
            pause: 12
          - say: Think when you will next see it, hear it or use it.
            pause: 6
      - type: exercise
        kind: steps
        title: The chain of chances
        intro: You might feel glad, or only mildly surprised. Set down the links either way.
        question: What had to happen, one thing after another, for this to reach you?
        hint: Make the last line the good thing as it is today.
  - id: thanks-without-pretending-specific-thanks
    title: Better than ‘thanks for everything’
    minutes: 5
    blocks:
      - type: text
        text: |
          Two messages, both sincere.

          ‘Thanks for everything, you’re amazing, sorry I’ve been such a nightmare.’

          ‘When I was ill, you put my bins out three weeks running and never mentioned it. I used to hear them rolling down the path and feel that someone knew I was in here. Thank you.’

          The first gives the reader a job, which is to reply that you were no nightmare. Low mood often turns thanks into apology in this way. The second tells them something they could not have known. They knew about the bins, but they had no idea about the sound on the path.

          That is all a good thank-you needs. Name the thing they did, and say what it was like at your end. You do not have to claim that it fixed you, or that they are wonderful in general. You can thank a difficult person for one true thing.
      - type: text
        heading: What stops people
        text: |
          Mostly it is a forecast. They already know, it is too late, it will be awkward. While you fret over the wording, though, the other person is likely to notice mainly that they were thought of. Lateness can even add something, since it shows the thing has stayed with you.

          Matthias put the second message through his neighbour’s door, and heard nothing for nine days. He wished he had never written it. Then the neighbour, passing at the gate, said ‘Got your note,’ went red, and talked about the weather for much longer than usual.

          Plenty of people are clumsy at being thanked, and some never reply. Count it as done once it is delivered. Pick someone who is safe and welcome in your life, and let this be no reason to reopen a contact you closed.
      - type: text
        kind: caution
        text: |
          When every kindness only makes you feel guilty, or you have felt no warmth for anyone in weeks, tell a doctor or a therapist. If you think others would be better off without you, or you want to thank people as a way of saying goodbye, do not write this note. Please open ‘Need help now’.
      - type: exercise
        kind: prompts
        letter: true
        title: One thing they did
        intro: The app sends nothing. You can copy it out later, say a line of it in passing, or keep it to yourself.
        questions:
          - What exactly did this person do, and what difference did it make that they never saw?
