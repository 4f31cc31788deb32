id: right-or-close
framework: ACT
level: 2
concerns: [relationships]
topics: [partners, anger, communication]
title: Being right or being close
summary: Notice when proving a point is costing you someone’s company, and practise seeing them afresh and leaving small differences alone.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: right-or-close-cost
    title: It was a Wednesday, and you can prove it
    minutes: 5
    blocks:
      - type: text
        text: |
          Hamish is telling friends about the time the tent blew away. He says it was their first night, a Tuesday. Jorge says it was the Wednesday. Hamish says he is fairly sure. Jorge gets out his phone and scrolls back four years to a dated photograph, which he shows to everyone.

          It was the Wednesday. Hamish finishes the story in two sentences, leaving out the part with the sheep.
      - type: text
        text: |
          Suppose that in every such case you really are right. That can be granted, since it is a separate question from whether pressing the point got you anything you wanted.

          The reward for being right comes at once, as a small click of things being put in order. The cost is slower, and arrives as things that do not happen. A story goes untold. Someone stops thinking aloud in front of you, or says ‘You’re probably right’ in a voice like a door closing.

          Because these are absences, you can go for years without linking them to your victories.

          There is usually something decent behind the urge. You may care about accuracy, or have grown up where being wrong was made very unpleasant. Letting an error pass can feel like being rubbed out a little. That feeling is what you would have to make room for, in order to have any choice.

          Some points are worth what they cost. The dose on a label matters, and so does who keeps being left with the work. Doing the accounts is how you tell those from the Wednesdays.
      - type: exercise
        kind: record
        title: The accounts for one victory
        intro: Recall a minor argument that you won, or would not drop. If none comes, watch the other person’s face the next time you correct someone.
        fields:
          - label: The point I was making
          - label: What I got from it, and how long that lasted
          - label: What the next hour was like between us
          - label: What I had wanted from that time together
          - label: Would I buy it again at that price?
      - type: text
        kind: caution
        text: |
          It is another matter if someone keeps denying things that happened until you doubt your own mind, or if you give way because you are afraid. Hold on to what you know, and look at ‘When a relationship is harming you’.
  - id: right-or-close-case-file
    title: Exhibit forty-one, a wet towel
    minutes: 5
    blocks:
      - type: text
        text: |
          A towel on the floor is a small thing, and if a guest left it you would hardly notice. Left by one particular person, it has a reference number. It goes in with the late pick-up, the remark at New Year and the business about the car.

          Minds build such files without being asked. The charge is written on the front, perhaps ‘Selfish’ or ‘Never listens’, and from then on the clerk collects only what supports it. Nothing in the file need be false. There is merely no folder for the morning they scraped the ice off your windscreen.

          The oddest sign of a file is a flicker of satisfaction when the person lets you down. Janet noticed it while waiting for her sister outside a cinema. At five past seven she was composing the account she would give her husband. At six minutes past, her sister came round the corner, and Janet was disappointed.

          She had been hoping for twenty minutes. It shook her to find that she wanted the evidence more than the evening.
      - type: exercise
        kind: choose
        title: Is there a file?
        intro: Think of someone you are fond of and often annoyed by.
        question: Which of these have you caught yourself doing?
        options:
          - Thinking ‘typical’ before I know what happened
          - Presenting the case to an imagined listener
          - Leaving a job undone to see if they notice
          - Not reminding them, so that they will forget
          - Explaining away something nice that they did
          - Bringing up old exhibits in a new quarrel
          - None of these, this week
      - type: text
        heading: No court is going to sit
        text: |
          It is worth asking what the file is for. Somewhere we hope for a day when it is all read out, and the other person says, ‘I see it now,’ and loves us better. Nobody has ever responded to a dossier in that way.

          You cannot shred it, as memory does not work to order. You can notice the clerk at work, think ‘filing’, and return to the one towel and the person in front of you. Catching that once today would be plenty. If a single item does need discussing, ‘Raising something hard’ will help.
      - type: text
        kind: caution
        text: |
          A list of threats, humiliations or times you were frightened is a pattern to take seriously. Do not talk yourself out of that one. ‘When a relationship is harming you’ is written for it.
  - id: right-or-close-fresh-curiosity
    title: Your information may be out of date
    minutes: 6
    blocks:
      - type: text
        text: |
          At a neighbour’s party, Hussein overhears his mother telling a stranger that she has been getting up at five to look at planets. He has lunch with her every week. On the way home he asks why she never mentioned it. ‘He asked what I’d been enjoying,’ she says. ‘You ask if I’ve done my exercises.’

          We study people hard when we first know them. At some point we have enough to predict them fairly well, and the study is closed. From then on we talk mainly to the portrait. We ask the questions that fit it and get the answers that confirm it, while the sitter goes on quietly changing.

          Being sure what someone is like is one more way of being right. To be curious you have to give up a little of that, and let them be someone you partly do not know.
      - type: audio
        title: Across a waiting room
        script:
          - say: Pick someone familiar who is safe to be around. Do not listen while you drive. You can keep your eyes open, and leave off if it stops feeling all right.
            pause: 6
          - say: Picture them on the far side of a waiting room, and suppose that you have never met. What would you notice first?
            pause: 18
          - say: Your mind will start telling you what they are like. Let it talk, and go on looking. How do they sit? Do they seem tired?
            pause: 18
          - say: This person woke up today with something on their mind. You do not know what it was.
            pause: 15
          - say: They are looking forward to something, and they have changed their mind about something. You may not know those either.
            pause: 15
          - say: If you got talking, what would you like to ask?
            pause: 15
      - type: exercise
        kind: prompts
        title: Gaps in the portrait
        intro: A good question here is one whose answer you cannot guess.
        questions:
          - What do you believe about this person that you last checked years ago?
          - What could you ask them this week?
      - type: text
        text: |
          Sudden interest can be met with suspicion, and ‘Why do you want to know?’ is a normal first reply. You could skip the asking for now, and only listen to the end of a sentence you think you could finish.

          When something new does come, the reflex is to defend the portrait with ‘But you hate early mornings.’ Hussein gets as far as ‘But’, and changes it to ‘Which planets?’
  - id: right-or-close-harmless-difference
    title: Forks up, forks down
    minutes: 5
    blocks:
      - type: text
        text: |
          Ivy likes to reach a station forty minutes early. Her wife, Jean, likes to step aboard as the doors close. In thirty-one years they have never missed a train, and have had the same discussion before every one. Each believes that the other has not yet had it properly explained.

          Any two people will have a stock of these. They concern how to load the cutlery, when to open presents and whether a film needs talking through. Your own way does not feel like a taste. It feels like the obvious way, and you can give reasons for it. So can they.

          To see whether a difference is harmless, ask what would happen if it went on for ever. Would anyone be hurt, out of pocket or left with extra work? If the worst result is that you would be irritated, you have found one that could be left standing.

          The irritation will still need somewhere to go, and the place is inside you, for the minute or so that it lasts. That is the real work here. A sigh is a comment, and so is redoing the forks when they have left the room.

          Why take the trouble? Each correction is tiny, but a person who gets ten a day learns that they are slightly wrong all the time in your company. Being allowed their own way of cutting an onion is a large part of feeling at home.

          You can keep your opinion, and make arrangements. Ivy now goes ahead and has a coffee on the platform. She still watches the stairs with her heart in her mouth. When Jean appears, she says hello.
      - type: exercise
        kind: rate
        title: Watch them do it wrong
        intro: Choose the least important of someone’s maddening ways.
        question: How willing are you to feel the urge to correct it, and leave it be?
        low: I have to say something
        high: I can let it stand
        task: Picture them doing it, slowly, from start to finish. Notice where the urge gathers, perhaps in your hands or tongue. Stay until the scene ends, and then think of one thing you like about having this person around.
      - type: text
        kind: caution
        text: |
          Keeping quiet out of fear is a different thing altogether, and ‘When a relationship is harming you’ speaks to that. If you are both safe, but nearly every small difference now ends in scorn or days of silence, consider seeing a relationship therapist.
