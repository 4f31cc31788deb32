id: when-fear-shapes-relationships
framework: IPT
level: 2
concerns: [anxiety, relationships]
topics: [fear, partners, family]
title: When fear shapes your relationships
summary: See how anxiety and your relationships act on each other, explain it to people who matter, and adjust together as you do more.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-fear-shapes-relationships-who
    title: Who had arrived, and who had left?
    minutes: 5
    blocks:
      - type: text
        text: |
          Ask people about a bout of nerves and they will tell you where it happened. It was the supermarket, or the ring road. They seldom mention who had rung that morning, or who was away.

          Yet how much we can face depends a good deal on how things stand with our people. The same shop is one place when there is somebody at home to tell about it, and another when you parted on a sharp word. This may be part of why a fear can be so maddeningly uneven.
      - type: text
        kind: example
        text: |
          Kasper’s bad days on the tram seem to come from nowhere. He marks the last five on a calendar, and adds what was going on with other people.

          Three fell in weeks when his twin was working offshore and could not be phoned. He hardly ever does phone her from the tram. It seems to be enough that he could.

          One was the day before a visit from an old friend, who is doing very well and always asks about his plans. The fifth he cannot link to anything.
      - type: text
        text: |
          He has found two different things. One person’s absence leaves him without a backstop, which raises the question of whether she should be his only one. Another’s presence puts him on trial, and the nerves begin a day ahead.

          A third kind is worth looking for, which is the person with whom something is unsaid. Nerves can gather round a disagreement that you are trying not to have.

          A link does not make anybody to blame, and some fear has nothing to do with people. But ‘out of nowhere’ leaves you helpless, while ‘when she is away’ can be planned for. Try it with your latest bad patch, or wait and ask the question when the next one comes.
      - type: exercise
        kind: record
        title: Put the people back in
        intro: Take one recent anxious spell and look at the day or two around it.
        fields:
          - label: Who I had been with, or was about to see
          - label: Who was out of reach
          - label: Anything unsettled between me and someone
          - label: Who I wanted, when it was at its worst
      - type: text
        kind: caution
        text: |
          If your nerves rise when one person comes home because of how they treat you, the fear may be accurate. Please read ‘When a relationship is harming you’.
  - id: when-fear-shapes-relationships-cancelling
    title: The fourth headache this month
    minutes: 5
    blocks:
      - type: text
        text: |
          You had bought the present. You were dressed, and had been sitting on the edge of the bed for forty minutes. Then you sent, ‘So sorry, not feeling great, have a lovely time.’

          Your friend saw none of that. She saw a one-line message, half an hour before her dinner, much like the last three. From outside, being too frightened to come looks exactly like not caring enough. The excuses are meant to protect the friendship, and they leave her to draw the one conclusion that is untrue.

          They cost you something too. Each has to be remembered and kept up, so that seeing her becomes one more thing to be nervous about.
      - type: text
        heading: Telling one person
        text: |
          It is easier on an ordinary day than in the act of cancelling. You need no medical words. Say that it was fear, say that you wanted to be there, and say what you could manage.

          Libby writes, ‘Those weren’t headaches. I get very frightened in restaurants lately, and I was ashamed to say. It’s never been about you. Could we do the park?’

          Her friend answers, ‘I thought you’d gone off me. I wish you’d said. I’d paid a deposit.’ And a minute later: ‘Which park?’

          Relief and annoyance often come together like that. The reason explains the empty chair, but she still had to sit opposite it, and you can be sorry for that part.

          Say what you want to happen next, or a kind friend may stop inviting you to anything. You might ask to be kept on the list, with leave to come for only the first half hour. ‘Facing a fear in steps’ can help with the restaurants themselves.

          Whom you tell is up to you, and it can be nobody. Even ‘I really did want to come’ corrects the worst of the mistake.
      - type: exercise
        kind: prompts
        title: What they did not see
        intro: Pick someone who has been decent about other people’s troubles.
        questions:
          - Going only by your messages, what might they think?
          - What would you be willing for them to know?
          - What could you offer to do with them as things stand?
      - type: text
        kind: caution
        text: |
          Keep your fears from anyone who would use them against you. And if you cancel because someone makes you suffer for going out, the module you need is ‘When a relationship is harming you’.
  - id: when-fear-shapes-relationships-taken-over
    title: ‘It’s all right, I’ll do it’
    minutes: 5
    blocks:
      - type: text
        text: |
          It starts with one kindness on one bad day. You cannot face the phone, and someone who loves you picks it up. You feel better, and so do they, since it is hard to watch a person struggle. Next time neither of you discusses it.

          Over a few years, a household can be rebuilt round a fear without anyone noticing. It comes to look like an ordinary division of labour. She does the driving, he answers the door.

          The way to tell the difference is to picture the other person away for a month. With an ordinary chore you would be annoyed. With one of these, your stomach turns over.
      - type: exercise
        kind: choose
        title: Jobs that have changed hands
        intro: Count only what fear handed over. Help that you need because of disability or illness is another matter.
        question: What does someone now do for you?
        options:
          - Makes my calls
          - Drives, or comes on every journey
          - Goes into shops
          - Speaks for me when we are out
          - Opens my post
          - Makes my excuses
          - Stays in so that I am not alone
          - Has the last word on my decisions
      - type: text
        heading: What it does to the two of you
        text: |
          The fear gets no chance to shrink, which is one cost. The other is to the relationship. One of you slowly becomes the capable one and the other the looked-after one. It is hard to disagree with a person you cannot do without, so you may swallow things. They may feel tied, and guilty for feeling it.

          Lucia makes her list and sees that most of it has gone to her son, who is twenty. She remembers that he turned down a trip with friends last summer, saying he did not fancy it. She feels sick with shame for an evening.

          Shame would have her hide the list, or snatch everything back at once. What she does is ask him which job he would most like to be rid of. She expects the shopping. He says it is telling Grandma that she has a cold.

          Seeing the list is enough for one day. When you are ready, her question is a good one to borrow.
      - type: text
        kind: caution
        text: |
          If someone took these things over against your wishes, or keeps telling you that you could never cope without them, do not raise it with them yet. Look at ‘When a relationship is harming you’.
  - id: when-fear-shapes-relationships-braver
    title: When your helper is out of a job
    minutes: 5
    blocks:
      - type: text
        text: |
          For the first time in six years, Kimani has been to town on the bus alone. He comes in glowing. His wife says, ‘You might have told me. I’d have run you in,’ and is quiet all through supper.

          He had thought that she would be the happiest of anyone. She has longed for this.

          But his change has changed her life too, with no notice. She has spent the afternoon at the window. She has seen him try before, and picked up the pieces. And those drives were when they talked. For years she has known exactly what she was to him, and now she is less sure.

          Old tiredness can surface at this point as well. A helper who never felt able to complain may get cross only once you seem strong enough to hear it.
      - type: text
        heading: Agree the handover
        text: |
          None of this is a reason to slow down. It does need talking about. Say which one thing you are taking back, and that you expect to look frightened while you do it. Otherwise they will see your face and step in, as you have always wanted them to.

          Settle what they should do if you wobble, such as wait until you ask in words. Agree that one bad day does not hand the job back for good.

          Then see to the closeness, which was tangled up with the help. Kimani says, ‘I want to do Tuesdays by myself. But I’d miss the drives. Could we go somewhere on Sundays, for no reason?’ He also asks what she might do with her Tuesdays. She says that she has no idea, and it is some weeks before she looks pleased about it.

          If you are not yet taking anything back, you could begin by thanking them, and asking what it has been like.
      - type: exercise
        kind: plan
        title: When they reach to do it for you
        intro: Choose one small, safe job that you would like to have again.
        ifPrompt: At what point is your helper likely to step in?
        thenPrompt: What will you say that keeps the job and keeps them close?
      - type: text
        kind: caution
        text: |
          Unease is common, but hiding your keys, threatening you or forbidding you is control. Do not bargain with it, and see ‘When a relationship is harming you’. If fear still runs your household after months of effort, ask a doctor about therapy that your helper can sometimes attend.
