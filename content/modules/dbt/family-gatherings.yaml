id: family-gatherings
framework: DBT
level: 3
concerns: [stress, relationships]
topics: [family, communication]
title: Getting through family gatherings
summary: Go to a family occasion knowing when you will leave, what you will say to prying or provoking, and who is on your side.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: family-gatherings-length-of-stay
    title: Leave while you still like them
    minutes: 4
    blocks:
      - type: text
        text: |
          Looking back over ten years of New Year visits, Nhung notices that every bad scene took place on the third day. The first day is all food and news. The second is a bit long. On the third she is fifteen again and slamming a door.

          Most of us have a span for which we can be good company among relatives. It might be a weekend or ninety minutes. It says little about how much you love them, and it does not grow because you think it should.

          If you arrive with no end in mind, you will have to choose one when you are already frayed and somebody is cutting you more cake. Then you tend to go only once something has happened, and your leaving becomes a comment on it.

          A time announced last week offends far less. It also changes the hours before it, since most things are easier to bear when you know how long is left.
      - type: text
        heading: Say it as what you are giving
        text: |
          ‘I’ll be there from Friday until Sunday breakfast’ goes down better than ‘I can’t stay long.’ Find out which part matters most to the host, and be there for that. If you can, have your own way of getting home.

          Skip the invented excuse, because families solve those. Say there is no late train and an uncle will offer to drive you.

          Nhung’s mother says, ‘So short,’ on the phone, and again at the door. Nhung says, ‘I know. It’s been lovely,’ and keeps putting on her shoes. The hardest part is that it has been lovely, and she is tempted to stay after all. She feels guilty as far as the station. It is the first year that she rings home the same week.

          Where the length is out of your hands, you may be able to put a gap in the middle, such as a morning out alone.
      - type: exercise
        kind: record
        title: Find your span
        intro: Go by how past visits went, however you wish they had gone.
        fields:
          - label: How far in I usually start to fray
          - label: The part they most want me there for
          - label: When I will arrive and leave, and how
          - label: How I will tell them beforehand
      - type: text
        kind: caution
        text: |
          Not going is also a choice. If someone there has abused you, or leaving would be punished, a shorter visit is no safeguard. ‘When a relationship is harming you’ is the better guide.
  - id: family-gatherings-nosy-question
    title: ‘And are you seeing anyone?’
    minutes: 5
    blocks:
      - type: text
        text: |
          You probably know what the question will be, and who will ask it. It may concern babies, work, your weight or when you are moving back. The odd thing is that it catches you unready every year.

          A question creates a strong pull to answer. Under that pull, people tend to explain, and each detail is a handle for the next question. Or they snap, and spend the afternoon being the touchy one.

          It helps to know what you are after. Usually it is to keep your privacy and stay on good terms, without telling a lie. That calls for a warm voice with very little in it, followed by somewhere else for the talk to go. Many relatives are only reaching for a way in, and will take any other you offer.

          Nathan has been out of work since spring. To his great-aunt’s ‘Any luck yet?’ he says, ‘Nothing to report. I’ll tell you when there is. How’s the new knee?’ The knee takes twenty minutes. His cousin is harder to shift, and has to be told, ‘I’m having a day off from that subject.’
      - type: audio
        title: Hear it coming
        script:
          - say: Rehearse this somewhere private, though not behind the wheel. You can do it with open eyes. If the subject is too raw today, let it go.
            pause: 4
          - say: Picture the relative, plate in hand. Hear them ask it, in their own voice.
            pause: 10
          - say: Let a second go by. Now give a short, friendly answer aloud, with no reasons in it.
            pause: 12
          - say: Follow it straight away with a question about them.
            pause: 10
          - say: They try again. Oh, come on, you can tell me. Give the same answer, no longer than before.
            pause: 12
          - say: There is a small silence. Leave it for them to fill.
            pause: 8
      - type: exercise
        kind: plan
        title: This year’s answer
        intro: Keep whichever wording came out most easily. A smile and ‘Ask me another’ will serve if nothing did.
        ifPrompt: Who is likely to ask, and what?
        thenPrompt: What will you say, and what will you ask them about?
      - type: text
        kind: caution
        text: |
          Nosiness is different from being questioned by someone who monitors you or makes you pay for the wrong answer. With them, say whatever keeps you safe, and read ‘When a relationship is harming you’ in private.
  - id: family-gatherings-the-bait
    title: He says it, and then he looks at you
    minutes: 5
    blocks:
      - type: text
        text: |
          The look is how you can tell. Someone who wants your opinion asks a question and waits for it. Someone who is fishing makes a large statement about the government, or about people who have stopped going to church, and glances down the table to see if the float has moved.

          Priya has risen to her father-in-law at every meal for eight years. She brings facts. He enjoys himself hugely, and she shakes all the way home. Neither has shifted an inch.

          What hooks her is the thought that silence means agreement. Yet everyone present knows exactly what she thinks. Once she sees that, she can ask what she came for, which is to let the children see their grandparents and to eat some lamb.
      - type: text
        heading: Give it nothing to pull against
        text: |
          You can register that you differ and still decline the match. ‘You know I see that differently. Are there more potatoes?’ Keep your tone mild and a little bored. A sigh, a raised eyebrow or one quick correction all count as a bite.

          Expect a bigger worm next. When something has always got a reaction, people try harder before they give up. Her father-in-law has two more goes, the second quite outrageous. She attends closely to the taste of the mint sauce, and feels her reply burning in her throat. Then he turns to the subject of his gutters.

          Some remarks you will not want to let pass, such as a slur, or contempt for someone at the table. Your self-respect may matter more then than a smooth lunch. One sentence can do it: ‘Don’t use that word in front of me.’ You need not stay for a debate about it.

          A real talk about beliefs is still possible with some relatives. It has a better chance on a walk, with no audience.
      - type: exercise
        kind: choose
        title: Ways to let it float past
        intro: Think of the remark you are most likely to hear.
        question: Which response could you give without feeling that you had sold out?
        options:
          - We won’t settle that today
          - You know where I stand
          - Not over dinner
          - Nice try
          - I came to see you, so tell me how you are
          - Ask me when it’s the two of us
          - Saying nothing and taking a mouthful
      - type: text
        kind: caution
        text: |
          In some families, open disagreement brings threats or worse. These replies are not meant for that, and keeping your views hidden is no cowardice. ‘When a relationship is harming you’ covers relatives too.
  - id: family-gatherings-ally
    title: A cousin, a signal and a sudden need for ice
    minutes: 4
    blocks:
      - type: text
        text: |
          Part of what wears you down at a family table is that nobody else seems to notice. The dig is made, the dishes go round, and you begin to wonder if you imagined it. One person catching your eye can put a stop to that. With a witness, you have much less need to prove the point aloud.

          So it is worth recruiting someone beforehand. Do not rely on their sensing what you need. Pablo spent a whole christening furious with his husband for failing to rescue him. His husband had thought the conversation was going rather well.

          Before the next occasion, Pablo is exact. ‘If my brother starts on about my job, don’t defend me, it makes him worse. When I take my glasses off, ask me to help with something.’ It turns out that his husband would like saving from a certain aunt in return.
      - type: text
        heading: Somewhere to go
        text: |
          Every gathering has respectable exits. There is a dog to walk, a baby to wheel about, or something that has run out and must be fetched. Nobody questions a trip to the bathroom. If moving about is hard for you, ask the host in advance for a room to rest in.

          Go early, while you are only simmering, and take several short breaks in preference to one dramatic one.

          What you do out there matters. On their first trip for ice, the two of them go over the brother’s every word, and Pablo comes back angrier. On the second he allows himself one sentence about it, and then they look at the neighbours’ gardens. That time he returns able to enjoy the pudding.

          With no ally in the room, a friend who has agreed to receive messages can be your witness. Failing that, make a note for telling someone later.
      - type: exercise
        kind: prompts
        title: Brief your ally
        intro: Choose someone who can keep it to themselves and will not go into battle for you.
        questions:
          - Who could it be, there or on the phone?
          - What is the signal, and what exactly should they do or not do?
          - Where can you go for five minutes?
      - type: text
        kind: caution
        text: |
          A signal is for awkwardness. If you need someone beside you because a relative or partner frightens you, that takes a proper safety plan, and ‘When a relationship is harming you’ points to people who make them.

          And if visits cost you weeks of dread beforehand, or leave you low long after, consider talking them over with a therapist.
