id: rules-you-live-by
framework: CBT
level: 2
concerns: [self-worth, anxiety]
topics: [perfectionism, confidence]
title: The rules you live by
summary: Put one of your unspoken rules into words, weigh it up, and try out a version that gives you more room.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: rules-you-live-by-finding
    title: Three upsets with one thing in common
    minutes: 6
    blocks:
      - type: text
        text: |
          In a single week, three small things spoil Dinesh’s day. A shop assistant has to show him how to use the new till. His daughter corrects the way he says a word. At a residents’ meeting, someone asks him about the drains and he has to say he is not sure.

          Each time he burns for hours, and he knows that the event does not deserve it. Laid side by side, they have something in common. In all three, he was seen not knowing something.

          He tries finishing a sentence. ‘If people see that I don’t know, then…’ The ending arrives before he can tidy it: ‘they’ll stop taking me seriously.’
      - type: text
        text: |
          Everyone carries rules of this kind. They are picked up early and seldom put into words, rather like the grammar of your first language. You notice one only when it gets broken and something feels badly wrong. That makes an outsized reaction a good place to dig.

          Finding the rule saves work. You could spend all year answering one upsetting thought after another, about tills and words and drains. The rule is what keeps producing them.

          When you get it on paper, you may want to protest that you believe no such thing. Dinesh would tell anyone that there is no shame in asking. The test is whether you act as if it were true, and he has driven many miles to avoid asking the way.

          So go for the blunt wording, the one that makes you slightly uncomfortable. ‘I prefer to be well informed’ is the version for visitors. Common blunt ones include ‘If I say no, they’ll go off me’ and ‘If I’m not busy, I’m worthless.’
      - type: exercise
        kind: prompts
        title: Lay yours side by side
        intro: Use recent, minor upsets. If this leads towards memories that are hard to bear, put it down and do something ordinary for a while.
        questions:
          - Which two or three small things have stung more than they should? One will get you started.
          - What were you doing, or failing to do, in each?
          - How would you finish ‘If I do that, then…’, writing fast?
      - type: text
        text: |
          Hold the result as a guess. A good guess will also explain some things you avoid, and will let you predict what is going to sting next.
  - id: rules-you-live-by-accounts
    title: What the rule pays and what it charges
    minutes: 6
    blocks:
      - type: text
        text: |
          Nobody keeps a rule for thirty years unless it does something for them. If you try to throw one out because it is ‘irrational’, the part of you that knows its value will quietly fetch it back. So begin by giving it full credit.

          Take the rule ‘If I am ever a bother, people won’t want me around.’ Consuelo learned it as the fifth child in a tired household, where it was a fair reading of the facts. It has made her an easy guest and a well-liked colleague. She has had very few quarrels in her life.

          Then she turns to the costs. She sat through a whole holiday in a room that gave her a rash. She took two buses home from hospital sooner than ring a friend. When the friend found out, she was hurt, and said, ‘I never know if you need me at all.’

          That last item is the sort to look for. The rule was meant to keep people close, and it was holding one of them off. Strict rules often end up costing the very thing they promise.
      - type: text
        heading: Why the costs are hard to see
        text: |
          Obeying a rule brings a little relief on the spot. The price is mostly made of things that never happened, such as help you did not get or jobs you did not try for. Nothing marks their absence, so you have to go looking.

          There is also a standing charge. However well you keep the rule, you are only safe until tomorrow. Decades of being no bother have never once let Consuelo feel sure of her welcome.

          Adding this up can bring some grief for the lost years. You were working with what you knew. Break off if it gets heavy, and keep to the past month when you return.
      - type: exercise
        kind: record
        title: Do the accounts
        intro: Use any demand you make of yourself that has an ‘always’ or a ‘never’ in it. You are not agreeing to give it up.
        fields:
          - label: The rule
          - label: What it has earned me
            hint: You could stop here for today
          - label: What it has made me do or put up with
          - label: What has not happened because of it
          - label: The part I would want to keep
  - id: rules-you-live-by-redraft
    title: A rule you could keep with the flu
    minutes: 5
    blocks:
      - type: text
        text: |
          Bridges are built with small gaps in them, so that they can swell in the heat without cracking. A personal rule needs something similar. ‘I must never let anyone down’ has no gap in it. One bout of illness, or two people wanting you on the same day, and it breaks.

          Writing a better one usually takes a few goes. Here are the drafts of a volunteer football coach who once ran a training session with a fever.

          His first is, ‘Other people’s needs are not my problem.’ This is the old rule turned upside down. He does not believe it, and would dislike anyone who did.

          His second is, ‘I should try not to let people down unless it really can’t be helped.’ It sounds softer. But to him it can always be helped, if he sleeps less, so nothing would change.

          His third is, ‘I like being reliable, and I usually am. When I’m ill or my family needs me, I can cancel, with as much notice as I can give. People can be disappointed and still trust me.’
      - type: text
        heading: What the third one has
        text: |
          It keeps the thing he cares about. It names real exceptions ahead of time, so that he does not have to judge them while feeling guilty. And it says what falling short means, which is much less than he had assumed.

          It is also long and rather dull. Fair rules tend to be, since they have to fit real life. The old one was snappy because it left so much out.

          Do not expect the new wording to feel true yet. The old rule has had years of practice. A draft that you half believe is ready to be tried.

          A few rules should stay rigid. If yours keeps you off drink or drugs, or holds you to a treatment plan, leave it whole and pick another.
      - type: exercise
        kind: rate
        title: Redraft one of yours
        intro: Bring to mind a strict rule you hold yourself to. Rate it as it stands, and afterwards rate your new version.
        question: How possible would this rule be to keep in a really bad week?
        low: Impossible
        high: Quite possible
        task: Say or jot down a new version. Start with what you care about, add one or two times when it need not apply, and finish with what would still be true of you then. Short of words, swap ‘always’ for ‘usually’ and hear how that sounds.
  - id: rules-you-live-by-one-day
    title: A Wednesday spent as if you believed it
    minutes: 6
    blocks:
      - type: text
        text: |
          You can know that a rule is too strict and still feel it in your stomach. Argument seldom reaches that far down. What does reach is seeing the rule broken and the punishment fail to arrive. If you have always obeyed, you have never had the chance.

          So borrow a roomier rule for one day. You do not have to believe it. Ask what someone who did believe it would do, at particular hours, and do those things. In the evening you can have the old one back.
      - type: text
        kind: example
        text: |
          Dunya’s old rule is, ‘If I’m not cheerful, people won’t want me.’ Her new one is, ‘I can be quiet sometimes and still be liked.’ She predicts that a day without sparkle will have her workmates at the bakery keeping their distance.

          At seven, asked how she is, she says, ‘Bit tired.’ At the break she lets a silence go unfilled. At noon she forgets, and does ten minutes of funny voices.

          All morning she feels rude. What she observes is different. One person says, ‘Me too.’ One asks if she is cross, and accepts that she is not. The others notice nothing. She gets home with enough energy to cook.
      - type: text
        text: |
          Keep those two records apart, as she did. You will almost certainly feel that you are doing something wrong, because that is how breaking an old rule feels. The evidence lies in what other people did, and in what came of it.

          Afterwards the old rule will try to explain the day away. You were lucky, or they were being polite. Let it say so, and pick another day. It takes a number of these before the stomach catches up.

          Someone who did well out of your old rule may grumble. Note whether it is the disaster you predicted, or only a grumble.
      - type: exercise
        kind: steps
        title: The day, in order
        intro: Choose an ordinary day with little at stake. A whole day is optional, and a single lunch break makes a decent trial.
        question: From morning to night, what would you do differently under the roomier rule?
        hint: Two to four small acts. Beside each, put what the old rule says will happen.
      - type: text
        kind: caution
        text: |
          If a rule protects you from someone’s temper or control, do not test it on them. See ‘When a relationship is harming you’. Take no day off from a rule that keeps you sober or well, either.

          If the smallest bend brings panic or lasting self-hatred, this work is better done with a therapist.
