id: guessing-what-they-think
framework: CBT
level: 2
concerns: [relationships, anxiety]
topics: [overthinking, friendship, partners]
title: Guessing what they think
summary: Tell what you know about someone from what you have filled in, and check a guess without starting a quarrel.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: guessing-what-they-think-slow-reply
    title: Read at ten past two, and nothing since
    minutes: 5
    blocks:
      - type: text
        text: |
          You suggested meeting up. They saw the message five hours ago. Since then you have reread it for anything pushy, gone over your last meeting, and more or less accepted that the friendship is cooling.

          It feels as though evidence has been piling up all afternoon. In fact you have the same single piece that you had at the start, which is that they have not answered yet.

          Here is a way to weigh it. If they had gone off you, what would your screen show? Nothing. If they were fond of you and had opened the message in a lift, what would it show? Also nothing. A clue that looks the same either way cannot tell you which is true.

          Into that blank goes whatever you already fear. One person reads ‘I’m boring’, another ‘she’s angry’, another ‘there’s been an accident’. If silences from quite different people always say the same thing to you, it is likely that you are supplying the words.
      - type: exercise
        kind: rate
        title: Look at your own unanswered pile
        intro: Think of a reply you are waiting for, or one you fretted over lately.
        question: How sure are you that the delay is about you?
        low: Not at all sure
        high: Completely sure
        task: Recall a message or two that you were slow to answer yourself, from people you like. What was the real reason each time? Could the sender have worked it out from their end?
      - type: text
        heading: But they’ve been online
        text: |
          Ceren is stung to see her friend posting pictures while her own long message sits there. Then she remembers her godmother’s letter, unanswered for three weeks because it deserves a proper reply. In that time she has sent dozens of silly videos to people she cares about less. Quick things get done first.

          Over months, silence can tell you something. If one person never starts a conversation and turns down every plan, you are entitled to notice and be hurt. That takes a run of events, set against how they usually are.

          For a single message, choose a day on which you will send a light nudge. Until then, try to leave the conversation closed, or at least to get through one meal without opening it.
  - id: guessing-what-they-think-character
    title: I was held up, but you are inconsiderate
    minutes: 5
    blocks:
      - type: text
        text: |
          Two flatmates each left a dirty pan in the sink last week.

          Cosmin left his because his mother rang with bad news about her hip, and then he was late for work. He knows that this was not like him. Dev left his because Dev is a slob who thinks other people are there to clean up after him.

          If you asked Dev, you would hear about a migraine, and about how Cosmin has always been a bit selfish.

          Neither is lying. When you do something, you are looking outwards at everything pressing on you. When another person does it, the pressures are out of sight, and all you can see is them. So your own lapses come with a story attached and theirs seem to come straight from their character.

          It matters because of where each explanation leads. A circumstance is over by tomorrow. A character is for ever, and once you have named it you start collecting proof. Cosmin now sees every cup Dev leaves out and none that he washes.

          Some people run this the other way round, and excuse everyone except themselves. The remedy is the same, which is to use one method for both parties.
      - type: text
        heading: Lend them a story
        text: |
          When you next hear yourself think ‘she’s so’ or ‘he’s such a’, ask what would have to be going on for you to do that same thing. You need not believe the answer. It only has to remind you that there is a part you cannot see. Strangers are the easiest to practise on.

          The pan still needs washing, and you can still say so. ‘Could you do your pan?’ tends to get further when you have not spent the day deciding what he is.
      - type: exercise
        kind: record
        title: One method for both of you
        intro: Take a minor annoyance from the past few days.
        fields:
          - label: What they did
          - label: What I decided it showed about them
          - label: A time I did something like it, and why
          - label: What might have been going on out of my sight
      - type: text
        kind: caution
        text: |
          This is for everyday lapses. A hard day does not excuse frightening or controlling someone. If you are forever finding reasons for treatment like that, turn to ‘When a relationship is harming you’.
  - id: guessing-what-they-think-one-question
    title: A question with no answer tucked inside it
    minutes: 5
    blocks:
      - type: text
        text: |
          Her father has said barely a word since she picked him up, and Davina is sure she knows why. She missed his birthday lunch. There are two ways the next minute could go.

          ‘Are you going to sulk about Sunday all day?’

          ‘Who’s sulking? Though since you bring it up…’

          Or else:

          ‘You’re quiet today, Dad. What’s on your mind?’

          ‘Oh, it’s this hearing aid. Everything sounds like a crisp packet.’
      - type: text
        text: |
          The first version has a question mark, but the verdict is already in it. He has to defend himself, and now he really is cross about Sunday. She will go home believing that she read him correctly, when her question made the mood it claimed to find.

          A neutral question gives only what you saw or heard, and leaves the meaning to them. Before you speak, ask yourself whether it leaves room for an answer that would surprise you.

          If you want to check one guess in particular, own it as a guess. ‘I wondered if you were upset about Sunday. Have I got that wrong?’ Pick a time when neither of you is rushing, and use your voice if you can, since a typed line gets read in whatever tone the reader fears.
      - type: text
        heading: Then stop at one
        text: |
          When they say it is nothing to do with you, you will be tempted by ‘Are you sure?’ Ask that three times and you will have an irritated person in front of you after all.

          It is true that people sometimes say ‘fine’ when they are not. You have shown that you are willing to hear, and it is now up to them. Act on the answer you were given.

          And your guess may be right. That stings, but you can talk about a real complaint, which is usually smaller than the one you had written for them.
      - type: exercise
        kind: prompts
        title: Take the verdict out
        intro: Start from a guess you are carrying about someone. Drafting the question is useful even if you never put it.
        questions:
          - What did you see or hear, leaving out what it meant?
          - What one open question could you ask about it?
      - type: text
        kind: caution
        text: |
          Where you study someone’s moods in order to stay safe, or they punish questions, do not try this. Go to ‘When a relationship is harming you’.

          If you feel that most people are against you, and no answer eases it, talk that over with a doctor or a therapist.
