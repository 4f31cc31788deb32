id: the-one-who-looks-after-everyone
framework: PSYCHODYNAMIC
level: 2
concerns: [self-worth, relationships, stress]
topics: [caring, family]
title: The one who looks after everyone
summary: Wonder how helping became your place among people, what it costs you, and what it is like to be wanted with empty hands.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-one-who-looks-after-everyone-useful
    title: ‘I don’t know what we’d do without you’
    minutes: 5
    blocks:
      - type: text
        text: |
          At other people’s parties, you can be found at the sink. You know who cannot eat nuts and who needs a lift home. It is real kindness, and people are right to value it. One question is still worth asking: what happens inside you when the host says, ‘Leave that, sit down’?

          If the answer is a small flare of panic, the helping may be doing a second job.

          Children notice what makes a grown-up’s face soften. In a home stretched by illness, long shifts or many mouths, it is often help. Nobody needs to say that love must be earned, and it may not even be true. The child only sees when the warmth comes, and draws her own conclusion.
      - type: text
        kind: example
        text: |
          When Latoya was nine she had her brothers bathed by the time her mother got in from work. Her mother would drop on to the sofa, pull her close and say, ‘My right hand.’ It was the best minute of the day.

          At 38, with her ankle in plaster, she is invited to a friend’s birthday. She cannot bake or carry chairs. She hears herself say that there is not much point in her coming.
      - type: text
        heading: A belief that never gets tested
        text: |
          The arrangement has a sad flaw. If you always arrive with something to offer, you can never learn whether you would have been welcome without it. All the thanks go to the helper, and the person behind her stays unsure. So more thanks do not settle anything.

          Finding a need inside your kindness does not make the kindness fake. Most good things are done for mixed reasons. The aim is to be able to tell ‘I would like to’ from ‘I had better’.

          Listen for that difference the next time you offer something. The questions below can wait for another day if they make you sadder than you have room for.
      - type: exercise
        kind: prompts
        title: Where the warmth came from
        intro: Go by what you remember easily, from home or from later on.
        questions:
          - What were you doing at the times when people seemed most pleased with you?
          - How would you finish the sentence ‘If I were no use to anyone’?
  - id: the-one-who-looks-after-everyone-scanning
    title: You can tell by how they shut the door
    minutes: 6
    blocks:
      - type: text
        text: |
          Some people can read a mood from the sound of keys landing on a table. They have usually had practice. If your day once depended on how somebody came home, early warning was worth a great deal.

          The skill has two costs. It is tuned to miss nothing, so it raises false alarms. And it uses the attention you would need to notice yourself.

          Kenji hears his housemate sigh. Within a minute he has turned down his music and offered tea. She was sighing at a tangled cable. Asked how his own day went, he has to think for so long that she laughs.

          Telling yourself to stop noticing will get you nowhere. You can, though, add one more person to the rounds. You may also find a gap between spotting a mood and being in charge of it.
      - type: audio
        title: Put yourself on the rounds
        script:
          - say: Save this for when you are not at the wheel. Keep your eyes open if you prefer, and finish early if you wish.
            pause: 4
          - say: Begin with what comes naturally. Think of someone you saw today, and take a reading. How were they?
            pause: 10
          - say: Notice how fast that came, and whether a job came with it. Leave the job where it is for now.
            pause: 10
          - say: Now suppose that you had walked into this room, and someone as observant as you looked up. What would they see in your shoulders and your face?
            pause: 18
          - say: What sort of day would they guess you had had?
            pause: 15
          - say: If you have drifted off to someone else, that is the habit at work. Come back for one more look.
            pause: 15
          - say: Keep whatever word you found, even if it was only tired.
            pause: 4
      - type: exercise
        kind: rate
        title: Your own weather report
        intro: See whether your mood gets any clearer when it has the attention you give to other people’s.
        question: How clearly can you tell what you are feeling?
        low: No idea
        high: Very clearly
        task: Follow the audio. For a shorter way, name one other person’s mood and then spend as long on your own.
      - type: text
        kind: caution
        text: |
          If you watch someone’s moods because they turn on you now, your watchfulness is doing needed work. ‘When a relationship is harming you’ is the place to go.
  - id: the-one-who-looks-after-everyone-wished-for
    title: The soup you take to other people
    minutes: 5
    blocks:
      - type: text
        text: |
          Everyone who looks after people has a speciality. Before reading on, find yours. It is the thing you do without being asked, and think any decent person would.
      - type: exercise
        kind: choose
        title: Your speciality
        intro: Mark the ones you take particular trouble over.
        question: What do you do for people?
        options:
          - Notice when ‘I’m fine’ is untrue
          - Remember the date they were dreading
          - Bring food
          - Make a fuss of their birthday
          - Take a job off their hands
          - Stand up for them
          - Check again weeks later, when others have forgotten
      - type: text
        text: |
          Now read your choices again, as things that someone might do for you. See whether one of them catches in your throat.

          We often know exactly what would comfort another person because we have wanted it ourselves. If wanting it felt hopeless or greedy, there is a neat way round. You find the need in somebody else, and meet it there. You get to be present while the care is given, and you run no risk of being refused.

          It works a little, as the smell of a meal does. But the hunger is left over, and it sends you looking for the next person to feed.
      - type: text
        kind: example
        text: |
          Whenever anyone in his building has a hospital appointment, Laszlo goes along and waits outside. He insists. One neighbour has told him twice that she would really rather go alone, and he finds this impossible to believe.

          He went to all of his own appointments by himself, six years ago. He had told everyone it was routine. What he remembers is the other patients, each with somebody holding their coat.
      - type: text
        text: |
          His neighbour has given him a clue. When you press care on someone who does not want it, or feel oddly hurt when they manage without, it may have been addressed to you all along.

          This is only a possibility to try on. Sometimes soup is soup. If it does fit, you need not ask anybody for anything yet. Say to yourself, once, ‘I would like that too.’ Some sadness may come with it, and you can leave off there and do something ordinary.

          Laszlo has a check-up in March. He has written it on the calendar in the hall, where visitors can see.
  - id: the-one-who-looks-after-everyone-the-bill
    title: After all I’ve done for them
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Are you sure? It’s a lot to ask.’

          ‘Don’t be silly, it’s no trouble.’

          A woman has said this to her brother about the airport runs, the dog and most of one summer’s childcare. Then he forgets to ask how her interview went. That night she lies awake going through it all, with dates. She had no idea she was keeping a list.

          People who give a great deal often have an agreement in the back of their minds. I will see to your needs without being asked, and one day you will see to mine. It has to stay unspoken, because having to ask would spoil it. Often it is hidden from the giver too.

          So her brother has run up a debt while being told at every visit that it was free. He may be a bit thoughtless. He has also believed her.
      - type: text
        heading: Reading the bill
        text: |
          The usual next step is shame. What sort of person counts favours? To make up for it you give some more, and the total rises.

          Try reading the bill before you tear it up. Resentment may be the only place where your own wishes have been written down. Look at what payment you had in mind. It is seldom the same favours back. She does not want a lift to the airport. She wants to be thought about when she is not in the room.

          Once that is known, it can be put as one present wish, such as ‘Ask me about my interview.’ A person can answer that. Presented with five years at once, most people dispute the figures.

          For today, only read it. And if the load truly is lopsided, as it often is in families, the anger has a fair point to make as well.
      - type: exercise
        kind: record
        title: An invoice nobody will get
        intro: Be as petty as you like.
        fields:
          - label: Made out to
          - label: For these things, which I said were no trouble
            hint: Put one item if the full list would wind you up
          - label: The payment I was hoping for
          - label: What they know about that hope
      - type: text
        kind: caution
        text: |
          Giving because you are afraid of what someone will do otherwise is a different situation, and voicing a wish may not be safe. ‘When a relationship is harming you’ covers it.
  - id: the-one-who-looks-after-everyone-empty-hands
    title: Ten minutes of being no use
    minutes: 5
    blocks:
      - type: text
        text: |
          Think of someone whose company you love, and ask what they do for you. You may struggle to answer. You like how they tell a story, or how they sit there. It would be odd to hear that they thought you kept them on for the errands.

          It is much harder to believe this in the other direction, and reasoning seldom gets you there. It takes some experience of being with a person, supplying nothing, and finding them still glad of you.

          So try a short spell of it, with an adult who is well and whom you like. Bring nothing and tidy nothing. Watch for the less visible services too, such as advising them or keeping the talk going with question after question. An interview can be one more way of waiting on someone.
      - type: text
        kind: example
        text: |
          Kathleen, who is 71, goes to her daughter’s without a casserole. There is a basket of unfolded washing in plain view. She sits on her hands, actually sits on them, and feels rude and rather blank.

          Her daughter asks if she is ill. Then there is a silence. Then, since her mother is for once at eye level, she asks what it was like to leave home at seventeen. They talk for an hour.
      - type: text
        text: |
          It does not always go so well, and the first feeling is rarely peace. Whatever the busyness kept off tends to arrive: shyness, or a sense of having no right to the chair. That feeling is worth meeting. It may be the very thing you have been working so hard to avoid.

          If ten minutes is beyond you, let one offer go unmade and notice what that is like.
      - type: exercise
        kind: plan
        title: Off duty
        intro: Choose the person and the occasion. A phone call counts.
        ifPrompt: What will you see or hear that makes you itch to help?
        thenPrompt: What will you do with yourself while the itch passes?
      - type: text
        kind: caution
        text: |
          Someone who depends on your care still needs it, and ‘Becoming a carer’ is about sharing that load. If looking after others has you missing meals, sleep or your own medical care, tell a doctor how much you are carrying.

          Do not try this on anyone who turns nasty when they are not waited on. ‘When a relationship is harming you’ is written for life with such a person.
