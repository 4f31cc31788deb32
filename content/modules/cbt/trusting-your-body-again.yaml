id: trusting-your-body-again
framework: CBT
level: 3
concerns: [anxiety, low mood]
topics: [health, fear, confidence]
title: Trusting your body again
summary: Understand the caution that follows a fall, injury or health scare, find out what is safe for you, and return to one thing you have missed.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: trusting-your-body-again-caution
    title: The wrist mended in six weeks
    minutes: 5
    blocks:
      - type: text
        text: |
          It was February when Norman slipped on the back step. The plaster came off before Easter. It is now September, and he has not been down the garden. He has also given up baths, the bus and the top cupboard, none of which had anything to do with it.

          Before a fall, an injury or a scare with your heart, you probably gave your body little thought. It was what you did things with. One bad moment can end that, since the brain needs only a single lesson about danger. And it applies the lesson widely, to anything that looks a bit the same.

          At first this is useful. Caution keeps you off the ankle while it knits. But bone and muscle repair with time, whereas fear mostly changes through experience. If you never do the thing, no news arrives to say that it has become safe.
      - type: text
        heading: How care can backfire
        text: |
          Strength and balance fade when they are not used. After a summer in his chair, Norman really is wobblier. When he stands he feels the wobble, and takes it as a warning to do less. His daughter, who had a fright too, says, ‘Sit down, Dad, I’ll get it.’

          His spirits have sunk as well. The garden was where he talked to the neighbour, and the bus was how he got to dominoes. He says that he turned old in one afternoon.

          Some of your caution may be exactly right. Bodies do change, and some limits are lasting. The first job is only to see which rules you are living by and where each came from.

          When Norman goes through his, he finds that the hospital gave him one, about lifting, and it ran out in April. The rest he can now take to his doctor as questions.
      - type: exercise
        kind: record
        title: Who made each rule?
        intro: Change nothing yet. Think about life since the event, and leave this if your mind keeps going to the moment itself.
        fields:
          - label: What a clinician told me to avoid, and for how long
          - label: What other people have stopped me doing
          - label: What I have stopped by myself
          - label: The one I miss most
            hint: Start here if the lists feel long
  - id: trusting-your-body-again-clear-answer
    title: What does ‘take it easy’ mean?
    minutes: 5
    blocks:
      - type: text
        text: |
          Two people leave the same heart ward with the same advice, to be sensible and listen to their bodies. One is up a ladder by the weekend. The other, Paulette, does not lift a kettle for three months.

          Vague advice gets filled in by whatever you already feel. And listening to your body is little help when you are frightened, because a frightened body talks all the time. You need something firmer to go by, and only someone who knows your case can give it.

          General questions tend to get general answers. At her first check-up Paulette asks, ‘Is it all right to do things?’ and is told, ‘Within reason.’ At the next, she names the thing.

          ‘Can I pick up my granddaughter? She weighs about twelve kilos.’

          ‘In your case, yes, now.’

          ‘I get puffed on our hill. Which kind of puffed is all right, and which kind means stop?’

          The nurse takes her through it, and through what would mean calling an ambulance. Paulette writes it on a card. The nurse also mentions a supervised exercise class, which nobody had thought to offer.
      - type: text
        heading: Both halves of the answer
        text: |
          People are usually told the danger signs. They are less often told which odd or uncomfortable feelings to expect as they get going again. Without that second list, every twinge seems to belong on the first. Ask for both, and ask when each limit ends.

          Sometimes the honest reply is that nobody can be sure. You can still ask what they would suggest trying first. Once you have an answer, go by it, and return when something changes. Asking a fourth person the same question tends to stir the doubt up again.

          If no appointment is due, a message to the clinic with one question in it may be answered sooner than you think.
      - type: exercise
        kind: prompts
        title: Questions too exact to wave away
        intro: Write these as you would put them to your doctor, nurse or physiotherapist.
        questions:
          - Which activity do you want a yes or no on? Say how far, how heavy or how long.
          - Which sensation do you most need explained?
          - Which restriction were you never given an end date for?
      - type: text
        kind: caution
        text: |
          Never save up chest pain, severe breathlessness, fainting or sudden weakness for a check-up. Call emergency services.
  - id: trusting-your-body-again-bracing
    title: Moving as if you were carrying a full bowl
    minutes: 5
    blocks:
      - type: text
        text: |
          Watch someone cross an icy pavement. Their shoulders rise, their steps shorten and they hardly breathe. After an injury, people can go on moving like that on dry ground for months, without knowing.

          This is called guarding. It feels protective, but muscles held tight get tired and sore, and a stiff body is slower to catch its balance. The ache is then taken as a sign of damage, which calls for more guarding.

          Nalani’s back was declared sound a year ago. She learns that she still guards it when her small son does an impression of her picking up a sock. He turns his whole body like a wardrobe, and winces before he has begun to bend.

          The wince that comes beforehand is the thing to look for. It shows you what your body is expecting.
      - type: audio
        title: The moment before you move
        script:
          - say: Be seated or lying down for this, with your eyes open, and not in the middle of driving. Stop if anything hurts, or if you would prefer to.
            pause: 5
          - say: Choose a small movement that you already make safely every day, such as reaching for a cup. Do not make it yet.
            pause: 10
          - say: Get ready to do it, and notice what gets ready with you. Check your jaw, your shoulders and your other hand.
            pause: 12
          - say: Now go ahead, in your usual way, and come back to rest.
            pause: 12
          - say: Pick one part that joined in without being needed. Let it be a little looser.
            pause: 8
          - say: Make the movement once more, letting an ordinary breath out as you go. Notice any difference, or that there was none.
            pause: 12
      - type: exercise
        kind: choose
        title: Where you stand guard
        intro: Go by the practice, or by what you notice the next time you get out of a chair.
        question: Which of these do you catch?
        options:
          - My breath stops
          - My jaw or face tightens first
          - My shoulders lift
          - I turn all in one piece
          - A hand goes to the old sore place
          - I keep my weight off one side
          - Nothing so far
      - type: text
        kind: caution
        text: |
          Noticing is all that is asked today. Keep using any stick, brace or way of moving that you were advised to, and never force a movement through pain. A physiotherapist can tell you which habits you are ready to drop.
  - id: trusting-your-body-again-one-activity
    title: Back in the shallow end
    minutes: 5
    blocks:
      - type: text
        text: |
          Being told that you may do something is a long way from feeling that you can. It is tempting to wait for the confidence to come back first. But trust in a body returns as it does with a person who once let you down, through small promises kept.

          Choose one activity that your clinician has agreed to, and that you miss. Wanting it matters, because you will be nervous and there has to be something on the other side.

          Then set an amount you could manage on a poor day. Do that much, and stop there even if it is going wonderfully. The usual mistake is to treat the first outing as a test of whether you are your old self.
      - type: text
        kind: example
        text: |
          Cleared to swim after his shoulder operation, Orhan is so happy to be in the water that he does twenty lengths. He is sore for three days and certain that he has torn something. The physiotherapist checks it, finds no harm and suggests four.

          Four is humiliating. He is overtaken by a woman keeping her hair dry. But he does four on three visits, and is fine the morning after each. Then he does six. Somewhere in the fifth week he gets to the end of a length and realises that he spent it thinking about lunch.
      - type: text
        text: |
          Before each try, note what you fear will happen. The next day, note what did. In between, resist prodding and testing the part to see how it is, which can make anything tender.

          There may be grief in this, if the new version is smaller than the old. You can be sad about that and still go on Tuesday.
      - type: exercise
        kind: steps
        title: Small promises
        intro: Stay within what you have been cleared for, and raise only one thing at a time.
        question: What amounts will you build through, beginning with one you are sure of?
        hint: Finding your kit, or visiting the place to watch, can come first.
      - type: text
        kind: caution
        text: |
          Stop for pain, dizziness or any sign you were warned of, and get advice. If effort makes you crash a day or two later, do not build up in steps, and tell your doctor. If fear still blocks you a month or so after being cleared, ask about a therapist who works with people recovering from illness or injury.
