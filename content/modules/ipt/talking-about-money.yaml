id: talking-about-money
framework: IPT
level: 3
concerns: [relationships, stress]
topics: [money, partners, family]
title: Talking about money
summary: Understand what lies under a money quarrel, and find words for debts, unequal incomes and requests from relatives.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: talking-about-money-meaning
    title: A two-day row about a punnet of cherries
    minutes: 5
    blocks:
      - type: text
        text: |
          When the quarrel is far bigger than the sum, the sum is probably standing in for something. Toni comes home with cherries, out of season. Uri asks what they cost. They are barely speaking until Thursday.

          They have been through the budget many times, and it never helps, because they agree about the arithmetic. What they have never compared is what they learnt about money before they met.

          Both grew up short of it. In Uri’s home, men once came and took the television. He concluded that money in the bank is what stops the knock at the door. In Toni’s, any cash would be gone by Monday whatever you did, so on payday her mother bought something lovely. It was how they showed that they were not beaten.

          So she holds out the cherries, meaning ‘We’re all right.’ He sees them and thinks, ‘We’re not safe.’ Each is trying to keep away the same fear, by a method that sets off the other’s.
      - type: text
        heading: Ask for the story
        text: |
          Money can stand for safety, freedom, love or holding your head up. Your own meaning feels like plain common sense, which makes the other person look mean or reckless. You will seldom find theirs by asking why they bought something. Ask, at a peaceful time, what payday was like when they were ten.

          Knowing does not make two people alike, and it cannot stretch an income that is too small. It does change what you are bargaining over. Uri and Toni settle on a sum that is never touched, and a much smaller one that is never questioned. He still winces at cherries. She now says, ‘Nobody’s coming for the telly.’

          Your own half of the story can be worked out alone.
      - type: exercise
        kind: prompts
        title: Where you learnt it
        intro: Have in mind a partner, relative or friend whose way with money baffles you.
        questions:
          - What is one thing you remember about money in your childhood home?
          - When they spend or refuse to, what do you fear it means?
          - What do you not know about how it was for them?
      - type: text
        kind: caution
        text: |
          Having to account for every coin to someone you are afraid of goes beyond a difference in outlook. Leave this talk, and read ‘When a relationship is harming you’.
  - id: talking-about-money-owning-up
    title: Say the whole number the first time
    minutes: 6
    blocks:
      - type: text
        text: |
          A hidden debt takes a lot of looking after. You have to reach the post first and keep your phone face down. You go vague when holidays come up. The person you are hiding it from feels the distance, and may be imagining something quite different.

          Most people intend to tell once they have paid it down. Meanwhile it grows. If it touches someone else’s home, plans or name, and they are safe to tell, hearing it from you is far better than finding a letter.

          At the last moment there comes a strong urge to round down. You name half, to see how they take it. This is the costliest mistake available. They will get over the shock, ask ‘Is that everything?’ and believe you. The other half then has to come out as a fresh lie.

          So add it all up first. A free, non-profit debt adviser will do that with you and will not be shocked. Telling them can be your rehearsal, and is enough for one week.
      - type: text
        kind: example
        text: |
          Vanya’s began with a car repair on a card that his wife did not know about. Three years on there are three cards. He writes the totals on one sheet, and picks a morning when the children are out.

          ‘I’ve been hiding a debt from you. It’s eleven thousand four hundred. That’s all of it, and it’s written here. I’m sorry I lied.’

          She is less angry about the money than about the summer when she took extra shifts and he let her think that they were saving. She wants to see the statements, and then she wants him out of her sight for the day. That night, though nothing is mended, he sleeps right through.
      - type: text
        text: |
          Your relief will arrive at the same moment as their shock, so do not ask to be forgiven yet. Keep the reasons until they want them, and do not assume that they will help to pay. If betting or another habit lies behind it, that is part of the whole number.
      - type: exercise
        kind: steps
        title: From secret to said
        intro: The module ‘Opening the envelopes’ can help if you cannot yet look at the figures.
        question: What needs to happen, in order, up to and including your first sentence?
      - type: text
        kind: caution
        text: |
          Do not confess to someone who may hurt you, or reveal money kept for getting away. See ‘When a relationship is harming you’. Debts can be dealt with, even large ones. If yours has led to thoughts of suicide, open ‘Need help now’.
  - id: talking-about-money-equal-say
    title: Does the bigger wage get the bigger vote?
    minutes: 5
    blocks:
      - type: text
        text: |
          Few couples would say so out loud. But listen to how each of them mentions a purchase. One says, ‘I’ve ordered a new phone.’ The other says, ‘Would it be all right if I got some shoes?’

          Often nobody imposed this. The one who earns less starts asking, out of delicacy. The one who earns more says, ‘Of course, you don’t need to ask,’ and feels generous. And so it is established that there is something to be granted. In time the lower earner may go quiet on other matters too, like where to live, since they are not the one paying.

          Pay reflects what a market gives for certain hours. It takes no account of who is raising children, who fell ill, or who moved town for the other’s job. Both people are spending their one life in this household, and that is the ground for an equal say.
      - type: exercise
        kind: choose
        title: How it works at present
        intro: Answer from either side. Whatever you cannot tick may be worth a conversation, and noticing it is a fair first step.
        question: Which are true in your home?
        options:
          - We can both see all the accounts
          - Each of us has some money that needs no explaining
          - We check with each other above the same amount
          - Either of us can say no to a big purchase
          - After the bills, neither is left much shorter than the other
          - Both of us have something put by for old age, or neither has
          - None of these yet
      - type: text
        heading: Arrangements outlast reassurance
        text: |
          Since Zev cut his hours to look after their son, he has been buying his partner’s birthday presents with her money and cutting his own hair. She keeps telling him that it is all theirs. He says, ‘I know you mean it. But it lands in your account, so I have to come to you. I’d like not to have to.’

          She had not seen it, as there is nothing to see from her side. They set up a transfer that leaves each with the same small amount. She admits in turn that being the only real wage frightens her, and that she had felt unable to say so.

          Pooling everything can be fair, and so can paying shares according to income. A good check is whether you would each accept the arrangement if the wages were swapped.
      - type: text
        kind: caution
        text: |
          Keeping you from money or work, or running up debts in your name, is financial abuse. Asking for fairness may not be safe then. Go first to ‘When a relationship is harming you’.
  - id: talking-about-money-relatives
    title: Was it a loan or a gift? Ask them both
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Pay me back whenever you can,’ you said, because terms seemed cold between family. You meant by the summer. Your cousin heard that there was no hurry in the world. Now you notice his new trainers, and he has noticed you noticing, and he has stopped coming on Sundays.

          The vagueness that was meant to protect the relationship is the thing that wears it away. Money between relatives can be a gift, a loan or regular support. Any of them can work, provided that both people think it is the same one.

          A loan needs an amount, dates, and a word about what happens if a date is missed. Lend only what you could survive losing. Signing as guarantor can leave you with the whole debt, so get advice first. Sometimes a smaller sum given outright costs less in the end.
      - type: text
        heading: When supporting them is a given
        text: |
          For many people, sending money to family is part of being a decent adult, and they would not wish to stop. The strain comes from never knowing what will be asked next.

          Tuva was paying for each of her mother’s and brothers’ emergencies as it came, and falling behind with her own rent. She had begun to dread the sight of their names on her phone. She works out what she can keep up, and tells them, ‘This much, on the first of every month, without your asking. I won’t have more in between.’

          The first time that she holds to it, a brother calls her hard. She nearly gives way, and later does for a dentist’s bill. But some of the calls now are only calls.

          When you are asked, you rarely have to answer on the spot. ‘Let me look at my figures and tell you tomorrow’ is worth learning even if you change nothing else. An old, foggy loan can still be cleared up as well: ‘We never said when. What would be manageable?’
      - type: exercise
        kind: record
        title: Before you answer
        intro: Use a request that you are facing, or money that has already gone.
        fields:
          - label: What I think it is
            hint: Gift, loan or regular support
          - label: What they probably think it is
          - label: What I can spare without missing my own bills
          - label: The sentence that would make it clear
      - type: text
        kind: caution
        text: |
          If a relative gets money from you by scaring you, get help before refusing. ‘When a relationship is harming you’ says where. And when money worry has been wrecking your sleep for weeks, see a doctor as well as a debt adviser.
