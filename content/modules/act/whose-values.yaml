id: whose-values
framework: ACT
level: 2
concerns: [self-worth, stress]
topics: [purpose, identity, family]
title: Whose values are these?
summary: Sort what you care about from what you do for approval or out of fear, and decide which of the things you were handed you want to keep.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: whose-values-nobody-knew
    title: A year in which nobody finds out
    minutes: 5
    blocks:
      - type: text
        text: |
          A strange law is passed. For one year, no news of you will reach anybody. You may study, give, cook, pray or keep fit, and it will have all its usual effects. But no one will know it was you, and no one will notice if you stop.

          What would you still be doing by spring?
      - type: exercise
        kind: record
        title: Under the new law
        intro: Think of the things you put real effort into. Go by your first reaction, and try it on a single activity if the whole list is tiring.
        fields:
          - label: I would carry on with
          - label: I would drop, with relief
          - label: I would take up, now that nobody could laugh
          - label: Whose face came to mind as I answered
      - type: text
        heading: What the law removes
        text: |
          Some things reward you in the doing. Others pay out later, in somebody’s good opinion. From outside they look the same, and after enough years they can be hard to tell apart from inside. Taking the audience away shows which is which.

          It matters because the second kind keeps you waiting. However well you do, the result lies with someone else, who may be distracted, hard to please or no longer alive.

          Ikenna keeps a spotless car, sends money to his cousins and is working towards a second degree. He expects the money to be the thing he would drop, as he grumbles about it so much. But he finds he would send it unsigned. He likes to think of the girls in school.

          It is the degree that vanishes, the moment he cannot picture telling his father.

          He does not leave the course. He does stop wondering why it is such heavy going.

          Hardly anything will come out pure, and wanting to be appreciated is no flaw. In many families, bringing credit to your people is itself a way of loving them. If you would choose that freely, it is yours too.

          Nor does it matter where a value came from. All of them were picked up from somebody, like the language you speak. The question is whether it still goes when nobody is pushing. You could check one today by doing a little of it and telling no one.
  - id: whose-values-have-to
    title: Counting the have-tos before breakfast
    minutes: 5
    blocks:
      - type: text
        text: |
          Listen to Hester describe her Saturday. ‘I have to take Mum to the market, then I have to make a cake for the fundraiser, and I have to do the late shift.’ She sounds like someone being moved between prisons.

          Now she tries each one again, in a different form. ‘I choose to, because I care about.’

          ‘I choose to take Mum, because I care about her still picking her own fish.’ That is true, and her shoulders come down slightly.

          ‘I choose to make the cake, because I care about.’ Nothing comes. She was asked in front of people.

          ‘I choose to do the late shift.’ This makes her angry. Without it she cannot pay the rent, and she is not going to call that a choice.
      - type: text
        text: |
          All three results are useful. ‘Have to’ had been covering three quite different things with one grey sheet.

          The first was something she loves that had come to sound like an order. This happens to almost anything we do regularly. The purpose drops out of the sentence, and we begin dragging our feet against a command that nobody is giving. Saying the purpose aloud puts it back.

          The second was mostly fear of what people would think. She may bake the cake regardless, this once, and she knows what to listen for when she is next asked.

          The third is a real constraint. Plenty of people have only bad options, and it would be an insult to tell them it is all in the wording. The most Hester will say is that she is keeping a roof over two heads, and that she stands behind that. The shift is still underpaid.

          So use the phrase as you would tap a wall, to hear what is behind it. Do not force it where it rings false. And beware of making it a new rule, under which you have to say ‘choose’.
      - type: exercise
        kind: plan
        title: Tap one wall
        intro: Pick a duty that comes round often. You can try the other wording silently, and once is a fair trial.
        ifPrompt: When are you next likely to hear yourself say ‘I have to’?
        thenPrompt: How might the sentence go with ‘I choose to, because I care about’?
  - id: whose-values-stick
    title: Call yourself a kind person?
    minutes: 5
    blocks:
      - type: text
        text: |
          Working out your values has one risk that is seldom mentioned. The part of your mind that finds fault is listening, and you have handed it a list.

          Before, it could only call you useless in a general way. Now it can say, ‘I thought you were supposed to care about patience.’ This is harder to shrug off, because you do.

          Joel chose ‘being there for people’ after a friend’s death, and for some months it warmed him. Then it began to set. He could not let a call ring out. He lay awake going over who he had not checked on.

          When a friend’s name lit up his phone, what he felt was dread, and he listened to her with one eye on how well he was listening.

          The words had not changed. But a value draws your attention outwards, to the friend. Once it has become a stick, the subject is always you, and whether you pass.
      - type: exercise
        kind: choose
        title: Has one of yours set hard?
        intro: Bring to mind the value you most often feel bad about.
        question: Which of these fit?
        options:
          - It only speaks up after I have failed
          - Living it brings relief at best, never satisfaction
          - It allows no days off, even for illness
          - There is one correct way to do it
          - It applies to how I treat everyone but myself
          - I have started avoiding the people or things it is about
          - None of them, it still feels like mine
      - type: text
        heading: You can keep the value
        text: |
          It is tempting to throw the whole thing out. Usually it only needs taking back from the wrong hands.

          Notice which way in time it is facing. The stick deals in what you should have done. A value can only be acted on from here forwards, and there are always several ways to do it. So when you hear the accusing tone, try asking, ‘What is one way I would like to do this, with the strength I have today?’

          Joel lets the next call go, eats his dinner and rings back at eight. He feels guilty throughout the meal. At eight he is actually interested in what she says.

          On some days you will manage only to think, ‘That’s the stick.’ If guilt is constant, or drives you to confess or check over and over, a therapist can help, and it is worth asking one.
  - id: whose-values-traditions
    title: Going through the box you were handed
    minutes: 6
    blocks:
      - type: text
        text: |
          Every family hands down a box. In it are recipes, holy days, ways of treating guests and views on debt. There is also who gets served first, and what is never discussed. It tends to be presented as a single item, to be taken or left.

          Some people take it whole and stagger. Others leave the lot, and find at forty that they miss a certain soup. Doing the opposite of your parents on every point still lets them set the agenda.

          In fact the box has been repacked by everyone who ever carried it. Your great-grandmother dropped things that her own mother thought essential. Choosing is part of how a tradition stays alive.
      - type: text
        kind: example
        text: |
          Each year Hye-jin’s family honoured their dead with a great table of food. The women cooked for two days and the men did the bowing. She swore she would never hold one, and for nine years she let the date go by, feeling oddly homeless each time.

          This year she asks herself what the day was for. She thinks it was for not letting people vanish. She and her brother make three dishes between them, add the doughnuts their father liked, and both bow.

          Her aunt, shown a photo, says that it is not the proper way. Hye-jin feels about eight years old for the rest of the evening. She has put next year’s date in the calendar.
      - type: text
        text: |
          It helps to separate a custom from what it was carrying. You may want the meaning in a new form. You may love the form, the candles or the tune, though you no longer hold the belief. And some things can end with you.

          Expect guilt whichever you change. It shows that you belong to these people, and cannot tell you whether you chose well.

          You could begin by keeping one small thing on purpose this week, even a greeting or a way of cutting fruit.
      - type: exercise
        kind: prompts
        title: Repack the box
        intro: Think of whoever raised you, or a community you grew up in. Leave any frightening memories where they are.
        questions:
          - What would you gladly carry on as it is?
          - What would you alter, and what was it for?
          - What can stop with you?
      - type: text
        kind: caution
        text: |
          No announcement is needed. Where breaking with custom could bring threats, punishment or the loss of your home, safety comes first, and ‘When a relationship is harming you’ covers families too.
