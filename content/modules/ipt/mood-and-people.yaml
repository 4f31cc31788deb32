id: mood-and-people
framework: IPT
level: 1
concerns: [low mood, relationships]
topics: [emotions, communication]
title: Your mood and your people
summary: See how your mood and your dealings with people affect each other, ease your load for now, and pick one area to work on.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: mood-and-people-encounters
    title: Who had you been talking to?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘It came out of nowhere,’ Thandeka says. ‘Wednesday I could hardly lift my head.’

          ‘How was Tuesday?’ her lodger asks.

          ‘Fine. I was singing at lunch.’

          ‘And Tuesday night?’

          ‘Nothing happened. My sister rang about her holiday.’ She stops. ‘We’d talked about going together, at one point.’

          ‘Did you say so?’

          ‘I said it sounded lovely.’
      - type: text
        text: |
          A low mood often seems to arrive like weather. Interpersonal therapy, or IPT, looks at what goes on between people, and it keeps asking two questions. When your mood changed, what had been happening with someone? And when something happened with someone, what did your mood do?

          The link is easy to miss, for the reason Thandeka missed it. There was no row. She was pleasant on the phone, and the drop came hours later. The encounters that weigh most can be the ones where something went unsaid.

          Contact that never happened belongs in the picture too. A reply that did not come is an event. So are three days without hearing your own name.

          People are not behind every dip. Pain, sleep and money all have their say. But a mood from nowhere leaves you nothing to do except wait. ‘I was hurt and I hid it’ is something you could act on one day, and it does not require your sister to be a villain.
      - type: exercise
        kind: record
        title: This week’s low and high
        intro: Scrolling back through your calls or messages may jog your memory. Do only the better moment if the low one feels too near.
        fields:
          - label: A point this week when I sank
          - label: Who I had seen, heard from or missed beforehand
            hint: Look back as far as a day
          - label: What I had hoped for from them
          - label: A point when I felt a little lighter
          - label: Who was part of that, and what passed between us
            hint: A stranger counts
      - type: text
        text: |
          Give the lighter moment as much thought as the other. Thandeka’s singing came after ten minutes at the fence, being asked for her advice on tomatoes.
  - id: mood-and-people-what-shows
    title: Low on the inside, cold from the outside
    minutes: 4
    blocks:
      - type: text
        text: |
          One evening, told twice.

          Piotr’s version is that it took everything he had to get to his friend’s birthday. He sat at the end so as not to drag anyone down. He could think of nothing worth saying. He slipped off early to spare them, and nobody has been in touch since.

          His friend’s version is that Piotr came late, sat as far away as he could and looked bored. He left without a goodbye. She thinks she must have offended him, and has decided to give him some room.

          Both of them are being considerate, and both feel dropped.
      - type: text
        heading: What gets lost on the way out
        text: |
          Low mood turns down the small signals that tell people you like them. Your face moves less. Your voice flattens, you ask fewer questions, and replies take days. For some people it comes out as snapping.

          Because the misery is so loud to you, it seems it must be obvious. But others get only the outside, and they tend to explain it by something about themselves. They step back. You see them step back, and it fits what the mood was already telling you.

          None of this is your fault, and acting cheerful would use strength you do not have. It is cheaper to supply a caption. Piotr writes, ‘I’ve been flat lately and it makes me go quiet. I was glad to be asked.’ His friend sends back a heart and not much else. But she invites him to the next thing.

          A caption need not reveal anything private. ‘Slow at replying, still pleased to hear from you’ does the job. Keep it for people who have been decent to you, since you owe nobody an account of your mood.

          If you go quiet around someone because they scare or control you, there is no misunderstanding to clear up. Send no caption, and see ‘When a relationship is harming you’.
      - type: exercise
        kind: prompts
        title: Add a caption
        intro: Think of one person you like and have seen or messaged lately. Writing the line is today’s task, and it can stay unsent for as long as you want.
        questions:
          - Going only by what they saw or heard, what might they think you feel about them?
          - What is one sentence that would give them a truer picture?
  - id: mood-and-people-timeline
    title: What else was going on that spring?
    minutes: 6
    blocks:
      - type: text
        text: |
          After some months, feeling low can start to seem like your character. It helps to find out whether it has a start date.

          Ask when you last felt more or less yourself. Landmarks are easier than dates. How were you on your last birthday, or when the weather turned? Then set beside that what was happening among your people. Who arrived, who left, who fell ill, who began to need more from you?

          In interpersonal therapy this is one of the first jobs. Most of us keep the story of our mood and the story of our life in separate drawers. Laid along one line, they often explain each other.
      - type: exercise
        kind: steps
        title: A line through the last stretch
        intro: Cover only this latest hard patch, in headlines. Anything frightening can go down as ‘a bad time’, with no detail. Short of energy, put one entry for before and one for after.
        question: From when you last felt all right until now, what changed around you, and how were you at each point?
        hint: For instance, ‘Autumn, new manager, sleeping badly’. Include changes that were meant to be good news.
      - type: text
        heading: Reading it
        text: |
          Look a little before the drop, and do not pass over things that seem too small.

          Clive, who drives a school bus, had always blamed his knee operation in March. On paper, though, he was in good spirits through April. The slide began in May, when his brother got engaged and stopped coming round on Fridays. Clive had been pleased for him, so he had never counted it as a loss. Fridays were the only time he talked about anything but work.

          The order can run the other way, with the mood coming first and the strain between people following. It can also lag, so that you cope all through a crisis and sink when the visitors stop.

          Perhaps your line shows no beginning, because you have felt this way for years. Then look for when it last got worse, or briefly better. Two things happening together does not prove that one caused the other. It does show you where it might be worth trying a change.
  - id: mood-and-people-slack
    title: If this were a chest infection
    minutes: 5
    blocks:
      - type: text
        text: |
          With a bad chest, you would know the rules. You would cancel something, eat toast for dinner and let the floor stay dirty. If you were lucky, someone would tell you to go and lie down. You would not take any of it as news about your worth.

          Low mood can take as much from your energy, sleep and concentration. Yet with no cough to show for it, people hold themselves to the full list. They fall short, call it laziness, and sink further.

          Interpersonal therapy offers the same terms you would get if you were unwell in any other way. You are let off some things for now, without blame. In return, getting better becomes one of your jobs.
      - type: text
        heading: Mind what you drop
        text: |
          Here the likeness to a bad chest ends, because days in bed tend to deepen a low mood. Left to ourselves, we often cut the wrong things. We keep every duty and cancel the one friend. Try to trim the standards and keep the company.

          Shirin is raising twins alone and has been low since winter. She had stopped her Saturday coffee with another mother in order to catch up on ironing. For one month she swaps them back. The boys go to school creased. Her own mother remarks on it, which stings, and Shirin feels guilty for most of the first coffee. She goes again.

          Setting a date to look at it afresh answers the fear that you will slide for ever. And where nothing can be dropped, because there is no sick pay and no one else, that is a real unfairness. What may still be possible is doing a thing to a lower standard, or leaving off the scolding afterwards.
      - type: exercise
        kind: choose
        title: Excused for two weeks
        intro: Pick something that could start today.
        question: What will you let yourself off until a fortnight from now?
        options:
          - Cooking from scratch
          - Tidying before anyone comes round
          - Answering messages the same day
          - Being good company when I do turn up
          - Offering to take on extra
          - A big decision that can wait
          - Calling myself lazy
      - type: text
        kind: caution
        text: |
          You would get a chest looked at if it dragged on. Do the same for a mood that has stayed down most of the day for a fortnight, and see a doctor. Thoughts of ending your life should not wait for an appointment, so turn to ‘Need help now’.
  - id: mood-and-people-focus
    title: Loss, conflict, change or too few people
    minutes: 5
    blocks:
      - type: text
        text: |
          When several things are wrong, it is natural to give each a little worry in turn. You end up exhausted, with none of them moved. Interpersonal therapy asks you to back one for a few weeks, and it sorts the choices into four.

          - Loss. Someone has died, and life has not found a shape without them. The module ‘After someone dies’ starts here.
          - Conflict. You and someone who matters want different things, loudly or in silence. See ‘What we expect of each other’.
          - Change. A move, a birth, an illness or an ending has altered who you are to others. See ‘When your role in life changes’.
          - Isolation. There have been too few people for a long while. See ‘Understanding loneliness’.

          If the conflict is with someone who scares or controls you, it needs a different kind of help. Read ‘When a relationship is harming you’ first.
      - type: text
        heading: When more than one fits
        text: |
          Ask which began closest to the time your mood dropped. Then ask which one the others seem to hang from.

          Bertrand, 71, could tick three. He has sold his farm, he bickers with his wife, and he knows nobody in town. The bickering is loudest, so he nearly picks that. But the rows are mostly about his being in the kitchen all day, and he had plenty of company when he had cattle to sell. He chooses change.

          It can feel like neglect to leave the rest. In practice these troubles share a lot of roots. If Bertrand finds somewhere to be useful two mornings a week, he will meet people, and his wife will get her kitchen back.

          Your choice is allowed to be wrong. Should it explain nothing after a few weeks, swap.
      - type: exercise
        kind: rate
        title: Try a focus on for size
        intro: See whether saying it in one sentence makes things any clearer. When no sentence will come, ruling out one of the four is progress.
        question: How clear are you about where to begin?
        low: It is all one tangle
        high: I know which thread
        task: Say, aloud or in your head, ‘I think my mood has most to do with’, and finish with one of the four and the person or event it involves. Try again with your second choice. Notice which one you wanted to keep talking about.
