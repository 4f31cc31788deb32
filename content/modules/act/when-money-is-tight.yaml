id: when-money-is-tight
framework: ACT
level: 3
concerns: [stress, self-worth]
topics: [money, shame]
title: Dignity when money is tight
summary: Keep shame about money from cutting you off, so that you can still give, see people and say no with warmth.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-money-is-tight-worth
    title: The card machine says ‘declined’
    minutes: 5
    blocks:
      - type: text
        text: |
          The machine is reporting on an account. By the time you have put back the cheese and the shampoo, your mind has turned it into a report on you.

          It has had plenty of help. We ask what someone is worth, and say that they are doing well, and mean money both times. You can know that pay depends on luck, health and where you were born, and that some of the most needed work is paid nothing. The verdict arrives anyway.

          Being short of money is a real problem, and nothing here will make it smaller. The shame is worth separate attention, because it gives orders of its own. It says to keep your head down, tell nobody and not claim what you are entitled to. Obeying it tends to leave you poorer.

          You need not win an argument with it. It is enough to find the join between the fact and the verdict. ‘I have eleven left until Friday’ is a fact, and you will have to deal with it. ‘And my mind says that makes me a failure’ is the other part. Said like that, with the join showing, it has a little less authority.
      - type: text
        kind: example
        text: |
          Russell ran his own roofing firm for twenty years. He has twice got as far as the door of the food bank and gone home. The word in his head is ‘scrounger’, in his father’s accent.

          The third time he thinks, ‘Yes, Dad,’ and goes in with the word still sounding. He has asked himself how he would like to behave in there, and the answer is the way he did on any job. He gives his name clearly, looks at the volunteer and holds the door for a woman with a pram.

          It is a horrible quarter of an hour, and he comes out with food.
      - type: exercise
        kind: record
        title: Find the join
        intro: Take a recent moment when money made you feel small. The first two boxes are the main work.
        fields:
          - label: The bare fact
          - label: What my mind said it made me
          - label: What that verdict told me to do or avoid
          - label: How I would like to carry myself there
      - type: text
        kind: caution
        text: |
          Free debt or benefits advice exists in many places, and ‘Opening the envelopes’ helps with that side. See a doctor if money worry has taken your sleep or your hope for weeks. If you ever think your family would be better off without you, go to ‘Need help now’ that minute.
  - id: when-money-is-tight-generous
    title: Arriving with empty hands
    minutes: 4
    blocks:
      - type: text
        text: |
          One of the less noticed pains of being hard up is that you stop getting to give. You were perhaps the one who brought flowers or picked up the bill. Now you are always saying thank you, and it wears a hole in you.

          It is easy to conclude that generosity must wait for better times. But money was only ever its handiest form. What a present says is, ‘I thought about you when you were not there, and went to some trouble.’ There are other ways to say that, and they mostly depend on having noticed something.

          Noticing is what keeps a free gift from feeling like a cheap substitute. A general offer to help any time is soon forgotten. ‘You said you dread that hospital car park, so I’ll come with you’ could not be bought at any price.
      - type: exercise
        kind: choose
        title: What you have in stock
        intro: Think of one person, and of something they have grumbled about or longed for lately.
        question: What could you give them?
        options:
          - Company for an errand they dread
          - Waiting in for their delivery
          - Something I know how to fix or explain
          - An hour with their child, parent or dog
          - A memory of them, written down
          - The loan of something I own
          - Remembering the date of their hard day
          - One sentence of exact praise, sent now
      - type: text
        text: |
          For her oldest friend’s seventieth, Qudsia can afford nothing. She writes out, on both sides of a sheet, what she remembers of the summer they met. At the party it lies on a table among large, shiny boxes, and she badly wants to take it back.

          She has promised herself not to say, ‘It’s only.’ An apology would turn the moment towards her purse, and oblige her friend to comfort her. She says, ‘This is for you,’ and puts up with the blush. Her friend rings the next morning to dispute several of the facts, and they are on the phone for two hours.

          Being poor takes a lot of time and energy, so those are not free either. Give what you can spare. And if you find you are doing favours to work off the shame of having been helped, you may stop. The people who helped you probably liked getting to give, as you do.
  - id: when-money-is-tight-social
    title: ‘Can’t make it, sorry’, for the fifth time
    minutes: 5
    blocks:
      - type: text
        text: |
          The group has picked a restaurant. You look up the menu, add the fare and remember that they always split the bill. You write that you are shattered this week.

          It works, and nobody finds out. But see it from their end. Someone who is always tired or busy looks like someone who has gone off them. After a while they tactfully stop asking. You meant to hide a lack of money, and what you have shown is a lack of interest.

          There are two discomforts on offer. One is the hot minute of letting it be known. The other is the slow chill of dropping out. It is worth choosing between them on purpose, since the second is what you get by default.

          The hot minute can be short. You owe no figures and no story. Say no to the cost and yes to the people, in the same breath: ‘Dinner’s beyond my budget, but I want to see you. I’ll come along after.’ If you would sooner not mention money at all, get in first. Whoever suggests the plan sets the price.
      - type: text
        kind: example
        text: |
          Ruby, on an apprentice’s wage among friends with salaries, finally types it. For six minutes nobody answers, and she feels as if she has taken her clothes off.

          One friend sends a heart and goes on booking expensive things. One offers to pay, which is kind and makes her squirm. A third writes to her privately: ‘Thank God. I’ve been putting it all on a credit card.’ Those two now meet on Mondays, on a bench, with a flask.
      - type: text
        text: |
          You will still miss some things, and hear about them afterwards, and mind. Now and then you might let someone treat you, if you would have done the same for them. And a whole group is a hard place to begin, so feel free to start with its easiest member.
      - type: exercise
        kind: rate
        title: Draft the hot minute
        intro: Have in mind a friend you have been putting off because of cost.
        question: How willing are you to feel embarrassed for the sake of seeing them?
        low: I would rather stay in
        high: They are worth the blush
        task: Compose two sentences, in your head or on paper. One says what you cannot stretch to, and the other offers something you can do, with a day. Take out any second apology. Read it over and let your face get warm.
      - type: text
        kind: caution
        text: |
          If you cannot afford to see friends because someone controls your money, or you fear what they would do if you went, a frank message will not solve it. ‘When a relationship is harming you’ was written for that.
  - id: when-money-is-tight-saying-no
    title: The letter about the school trip
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Do you think I’m made of money? Have you any idea what the electric costs?’

          Rafael had not meant to say that. His son had only held out a letter. But he wanted so much to say yes, and the wanting hurt so sharply, that it came out as anger at the boy for asking.

          When you cannot give someone you love a thing they long for, there is an ache. It may be a child, or a parent back home who needs more than you can send.

          Most of what goes wrong next is an attempt to get away from that ache. You snap, or say the thing is rubbish anyway. You say ‘We’ll see’ and let them hope. Or you say yes, and borrow.

          Each of these passes the pain along, to them or to next month. If you can stand to keep it for a few minutes, something else becomes possible. You can refuse the thing and stay on the side of the person who wants it.

          Rafael tries again at bedtime. ‘I shouldn’t have shouted. It sounds a brilliant trip, and you were right to ask. We can’t do it this year. The money is my job to worry about.’

          His son says that everyone else is going, and turns to the wall. Rafael’s chest feels as though it has been stood on. He does not explain further or promise anything. He stays sitting on the bed.

          The ache is no evidence that you have failed them. You would not have it unless you loved them, and it is unfair that some families feel it weekly and others never.

          It is also worth asking whether there is a hardship fund, as these are often kept quiet. When you are too raw to answer well, ‘I’ll tell you tonight’ is honest, provided that you do.
      - type: exercise
        kind: steps
        title: A no that stays close
        intro: Think of a request you will have to turn down, or one you wish you had turned down differently.
        question: What will you do with the ache first, then what will you say, and what will you do while they are disappointed?
      - type: text
        kind: caution
        text: |
          It is another matter if someone takes your money, or makes you afraid to refuse it. A warm no will not make that safe. Please look at ‘When a relationship is harming you’.
