id: losses-others-overlook
framework: IPT
level: 3
concerns: [low mood, self-worth]
topics: [grief, loneliness]
title: Losses other people overlook
summary: Put words to a loss that brought no cards or time off, and find one person to recognise it with you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: losses-others-overlook-no-card
    title: When the shop sells no card for it
    minutes: 5
    blocks:
      - type: text
        text: |
          For certain losses, everybody knows what to do. Food appears. Work expects less of you. People lower their voices and ask how you are bearing up. You do not have to request any of it, because a word like ‘widow’ does the asking.

          Other losses come with no such word. A foster child moves on. The house you grew up in is pulled down. The neighbour you saw every day dies, and you are only the neighbour. The pain may be as large, but nothing starts up around it.

          So you miss the things that help grief along, above all the chance to tell it many times. And since we judge our feelings partly by other people’s faces, their calm makes you wonder what is wrong with you. You hide it. They see someone who is fine, and ask even less.
      - type: text
        heading: People go by the label
        text: |
          Valerie looked after the same two children for nine years, until the family moved abroad. She tells her brother, ‘My job’s finished. It’s silly, I’m a bit low.’ He sends her some vacancies.

          He has answered what he was given. She called it a job, and told him herself that it was silly. A week later she has another go. ‘I taught them both to walk. At three o’clock I still look for my keys to fetch them, and I may never see them again.’

          ‘Oh, Val,’ he says. ‘I hadn’t thought.’

          Most people who overlook a loss have not thought. They need to be shown the place it had in your day, with no apology in front. A few will still not see it, and you can stop explaining to those. Writing it down where only you will read it is a fair way to begin.
      - type: exercise
        kind: record
        title: The label and the loss
        intro: Set what others see beside what you know. Stop early if it brings up more than you want to feel at this hour.
        fields:
          - label: What it sounds like from outside
          - label: What has really gone from my days
            hint: A time, a habit, a person you got to be
          - label: The words I use to play it down
          - label: Who might understand the fuller version
  - id: losses-others-overlook-animal
    title: Still stepping over a dog who is not there
    minutes: 6
    blocks:
      - type: text
        text: |
          Count the hours, and you may have spent more of them with your animal than with any human being. They saw you ill and unwashed and were pleased to. They got you up in the morning. For many people they were the only warm body touched from one week to the next.

          Then someone asks whether you will be getting another.

          An animal often takes people with them, too. When Zoltan’s old greyhound died, he stopped going to the park, and so lost six or seven daily chats. He knew those people only by their dogs’ names.

          After a month he went and sat on the bench, feeling foolish with no lead to hold. The woman with the beagle looked at the space beside him and sat straight down.

          He told her what he had told nobody, that he thought he had left it too late to call the vet. She said that with her last one she had always feared it was too soon.

          That doubt is very common where you had to decide, or where money decided. You were choosing for someone who could not tell you. It tends to ease a little when said to a person who has stood in the same room.
      - type: audio
        title: An ordinary day with them
        script:
          - say: This is for a quiet spot, never for driving. Your eyes can stay open, and you can end it whenever it hurts too much.
            pause: 4
          - say: Think of a day when they were well. Find them in their usual place.
            pause: 15
          - say: Notice what they did when they heard you coming. If the last days push in, go back to this earlier one.
            pause: 20
          - say: Now recall a habit of theirs that was faintly ridiculous.
            pause: 20
          - say: Who else knew about that, or would enjoy hearing it? Keep that person in mind as you look round the room again.
            pause: 8
      - type: exercise
        kind: prompts
        title: For someone who knows about animals
        intro: Get ready what you might tell another owner, or a pet loss support group.
        questions:
          - What was their name, and what story shows best who they were? The name alone is a beginning.
          - Which time of day is emptiest now, and who could you see or message then?
  - id: losses-others-overlook-no-seat
    title: Nobody thought to tell you they had died
    minutes: 5
    blocks:
      - type: text
        text: |
          News of a death travels along family lines. If you were the former wife, the person at the next desk or a name on a screen, it may reach you weeks late and by accident. The funeral is over. You are not sure that you would have had the right to go.

          But closeness has never kept to those lines. A colleague may have had more of their waking hours than their children did. An ex may be the only other person who remembers your first flat. With an ex there can be old anger as well, and you can mourn someone you were right to leave.
      - type: text
        kind: example
        text: |
          Tamsin, who is 22, played the same online game with the same friend most nights for five years. They never met. She learns of his death from a short post by his brother. ‘But you didn’t really know him,’ says her mother.

          She writes four lines to the brother, saying how patient he was with beginners. No answer ever comes.

          She also messages another player, to ask, ‘Are you finding this as hard as I am?’ The reply takes under a minute, and they talk until two.
      - type: text
        heading: Look along the edge
        text: |
          It is natural to want the family to confirm that you counted. They may treasure a note, particularly one that gives a kind memory and asks for nothing. But they are deep in their own grief, and may have no reply in them. If hearing from you would wound them, or give away something the person kept private, hold back.

          Comfort is more likely to come from others who stand where you do. There is usually someone else at the edge, feeling equally unentitled.

          Where there is nobody, tell a person who cares about you. A present partner may be puzzled by tears for a past one. It can help to say what you are mourning: ‘I didn’t want him back. He was the whole of my twenties.’
      - type: exercise
        kind: choose
        title: A place among the mourners
        intro: None of these needs anybody’s permission.
        question: Which could you do in the next few days?
        options:
          - Message someone who knew them in the way I did
          - Send the family one memory, expecting nothing back
          - Tell a friend of my own who this person was to me
          - Suggest that our team or group marks it somehow
          - Save our messages before the account is closed
          - Say to myself, for now, that I have been bereaved
  - id: losses-others-overlook-ceremony
    title: Ten minutes, a gate and one witness
    minutes: 6
    blocks:
      - type: text
        text: |
          Take away the flowers and the cars, and a funeral is a plain thing. A time is set aside. Someone says what has been lost. Something is done with the hands, other people see it, and then everybody eats.

          You can put those parts together for any loss, with or without a faith, and however long ago it was. The part you will be tempted to leave out is the other person. It is embarrassing to ask, and a candle could be lit alone.

          Yet what an overlooked loss has lacked all along is being known. After a ceremony with a witness, there is someone in the world who was there. Next year you can say ‘that day at the gate’, and need explain nothing.
      - type: text
        kind: example
        text: |
          The farm that Thabo’s family had worked for three generations was sold to pay debts. People told him he must be relieved. Two years later he asks a friend from the choir to drive out there with him. ‘I want to say a few words. It’ll take ten minutes, and you only have to stand there.’

          At the gate he reads out the names of the fields. A lorry goes past in the middle and he has to start again. He feels an idiot until the fourth name, when his voice goes. His friend takes off her hat. Afterwards they have chips in the car.
      - type: text
        text: |
          Tell your witness how long it will be and what their part is, since most people’s only fear is of doing it wrong. They need not have known what you lost. They could be on the phone. If there is nobody to ask yet, take a photograph, which can be shown to someone later.

          Do not expect it to finish the grief. You may feel lighter, or only tired, so leave the rest of that day easy.
      - type: exercise
        kind: steps
        title: Your order of ceremony
        intro: Sketch it, whether or not you ever hold it.
        question: What would happen, from meeting your witness to going home?
        hint: Where you would be, what you would say or do, and how you would know it was over.
      - type: text
        kind: caution
        text: |
          A therapist or a doctor will not ask whether your loss qualifies. See one if it has been spoiling your sleep, appetite or work for weeks with no let-up.
