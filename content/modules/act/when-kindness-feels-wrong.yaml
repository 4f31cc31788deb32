id: when-kindness-feels-wrong
framework: ACT
level: 2
concerns: [self-worth]
topics: [shame, emotions]
title: When kindness feels wrong
summary: Understand why treating yourself well can feel risky, undeserved or sad, and find a form of it that you can actually use.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-kindness-feels-wrong-going-soft
    title: Who gets the credit for everything you’ve done?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘If I stopped being hard on myself, I’d never get off the sofa.’ People who say this are often among the hardest workers you could meet. They believe that a slob lives inside them, and that only constant shouting has kept it in.

          The belief is difficult to shake, because the shouting has been there for everything. It was present when you passed the exam and when you got the children to school. A cockerel could make the same case about the dawn. It was also present for everything you put off, hid from or gave up, but somehow it never gets the blame for those.

          Harshness does get people moving. It tends to move them away from being shouted at, though, and finishing the job is only one way to manage that. Never starting works as well. So does not looking too closely at your mistakes.

          You do not need to be talked out of the fear. You can bring it with you to a small trial, somewhere that little is at stake.
      - type: text
        kind: example
        text: |
          Ivan drives himself through everything with a muttered ‘Come on, you lump.’ He agrees to do one week’s ironing under different management. The old voice pipes up as usual, and he lets it. He only declines to join in. What he says on purpose is ‘Collar next. That’ll do nicely.’

          He feels uneasy throughout, as if he had left the front door open. The ironing gets done in the usual time. When he scorches a cuff, he has a look at the dial, which he has never done before, being too busy swearing.
      - type: exercise
        kind: record
        title: One job under new management
        intro: Choose a minor task. Everything else in your life can stay as strict as you like.
        fields:
          - label: The task
            hint: Making one sandwich is a big enough trial
          - label: What I usually say to make myself do it
          - label: What I am afraid would happen without that
          - label: Why I would want it done, even with nobody shouting
          - label: What I will say this time
      - type: text
        text: |
          Your fourth answer is the one to hold on to. If you found any reason at all, then something besides fear has been getting you up in the mornings.
  - id: when-kindness-feels-wrong-deserving
    title: The tomato plant has not earned its water
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘You deserve a break,’ says a friend.

          ‘I don’t. I’ve done nothing all day.’

          ‘You do loads for people.’

          ‘Only because I’d feel bad otherwise.’

          ‘Everybody deserves kindness.’

          ‘You don’t know what I’m like.’

          The friend will lose, as friends always do. She is up against someone with access to all the files. And by arguing that you do qualify, she has accepted that there is a test.
      - type: text
        text: |
          A great deal of care is given with no test at all. You water a plant because the soil is dry. An ambulance crew will splint your leg without asking for references. In these cases the only question is what is needed, and we would think it bizarre to raise the other one.

          You can deal with yourself on that footing. The thought ‘I don’t deserve it’ may stay, and may feel entirely true. You leave it undecided, perhaps for ever, and ask something that has an answer. Am I cold? When did I last eat?

          Jelena forgot her sister’s birthday. That night she notices she has been sitting for two hours in wet socks, with an obscure sense that this is fitting. She cannot persuade herself that she merits dry ones. She thinks, ‘Deserved or not, my feet are cold,’ and changes them.

          If you have really done wrong, it can seem that comfort would be a way of dodging it. But her sister was getting nothing out of the wet socks. Whatever you owe to someone else is a separate matter, and the module ‘Guilt and putting things right’ goes into it. You will not do it any worse for being fed and warm.
      - type: exercise
        kind: rate
        title: Deserved or not
        intro: Find one plain need that you have at this moment, such as a drink, a blanket or a different position.
        question: How willing are you to meet it while your mind says you have not earned it?
        low: Not until I qualify
        high: Willing, qualified or not
        task: Let the objection have its say, and do not answer it. Then say ‘Deserved or not’, state the need and see to it. Should that stick, pick a need so small that it slips under the bar, like moving a cushion.
      - type: text
        kind: caution
        text: |
          A feeling that you deserve to suffer should be told to a doctor or a therapist, especially if it has you skipping meals or medical care. If it turns to thoughts of harming yourself, ‘Need help now’ is the place to go.
  - id: when-kindness-feels-wrong-sadness
    title: Fine until somebody was nice about it
    minutes: 5
    blocks:
      - type: text
        text: |
          You have held up through a dreadful week. Then a woman behind a counter says, ‘You look done in, love, take your time,’ and you have to go and stand outside.

          It is a common thing, and it can happen with your own kindness too. People try a gentle word on themselves, expecting to feel soothed, and are ambushed by sorrow. Many conclude that kindness is bad for them and do not try again.

          Think of hands that have been out in the frost. They feel nothing much until you come indoors. The aching starts as they warm, though it was the cold that did it.

          While you are coping, you cannot afford to know how hard things are. Warmth signals that you might put the load down, and then you feel what it weighed. It may also show you how long you have gone without. There is real grief in that, and it makes sense that it would come now.
      - type: text
        heading: Lukewarm water first
        text: |
          Nobody puts frozen hands on a hot stove. You can choose a low heat and a short time.

          Habib, a widower, was always the one who managed. One night he says aloud, ‘That was a lot to do on your own, old man.’ His chest heaves so suddenly that he gets up and cleans the fridge.

          A few days later he tries again, in daylight, with a radio programme due to start in five minutes. The sadness comes. He lets it be there, keeps his eyes on the yard, and thinks, ‘Yes, well, it was a lot.’ When the programme begins he blows his nose and listens to it.

          You need not work out where your sadness comes from, or go back through the past for it. If frightening memories arrive, or you feel panicky or far away, stop and attend to the things around you. That much is better approached with a therapist beside you.
      - type: exercise
        kind: plan
        title: Ready for the thaw
        intro: Plan one kind sentence for yourself, at a time with something ordinary to follow it. Making the plan may be as far as you go today.
        ifPrompt: When you try it, what will be the first sign that sadness has come too?
        thenPrompt: How long will you let it stay, and what will you turn to afterwards?
  - id: when-kindness-feels-wrong-neutral
    title: As civil as a good bus driver
    minutes: 4
    blocks:
      - type: text
        text: |
          Three things could be said to a person who has dropped a full jar of jam.

          The first is ‘You clumsy idiot, you ruin everything.’ The second is ‘Oh, sweetheart, you are precious and doing your best.’ The third is ‘Jar’s broken. Shoes on, then the dustpan.’

          If you have lived with the first for years, you have probably been urged to try the second. It may have made your skin crawl. It may even have set off a fresh round of abuse for being so soppy. From where you stand, it is too far to jump.

          The third is within reach. It is how a decent bus driver treats a passenger. He does not love you and has no view on your inner worth. He lowers the step, waits until you are seated and tells you when it is your stop. You could travel a long way with someone like that.

          Neutral talk has two parts, which are what happened and what comes next. It contains no account of what sort of person you are. That is why it tends to get past the guards, since there is nothing in it to disbelieve.
      - type: exercise
        kind: choose
        title: Lines you could say with a straight face
        intro: Think of a recent small blunder, and try each of these against it. Keep any that do not make you wince.
        question: Which could you stand to hear from yourself?
        options:
          - That happened
          - Right, what does this need?
          - That did not go to plan
          - Tired people drop things
          - No further comment
          - Sit down first, then decide
          - No words at all, only fetching the dustpan
      - type: text
        text: |
          The insult will probably still get in first. It has had a lot of practice, and you are not required to stop it. Your line is the second thing said.

          Juno, who is nineteen, could not get through a kindness exercise without wanting to throw the phone. For two months she used ‘Noted’ and nothing else. One day, having missed a train, she heard herself add, ‘Bad luck.’ She had not planned to.

          It might grow like that for you, or it might stay at plain good manners. If you have been used to contempt, good manners all day long would be a very large change.
  - id: when-kindness-feels-wrong-hard-thing
    title: The friend who drives you to the dentist
    minutes: 6
    blocks:
      - type: text
        text: |
          Jonas has had a bad tooth since June, and three people have views on it. His brother says he is a pathetic coward. His flatmate says he should not push himself, and brings ice cream. His friend Honor says, ‘I know you’re terrified. Ring them now, I’ll sit here, and I’ll take you on the day.’

          The brother sees the tooth and ignores the fear. The flatmate sees the fear and ignores the tooth. Only Honor is looking at the whole of him, including the man who will have to live in that mouth next year.

          If you distrust kindness, it may be because you have only pictured the flatmate’s sort. You are right that it would not be enough. Caring about someone often means asking a lot of them. What marks it as kindness is that it admits the cost, offers help and does not walk off if they falter.

          Sometimes the hard thing it asks is that you stop, or cancel. You can tell by asking which choice you would thank yourself for in a month.
      - type: audio
        title: Asked by someone on your side
        script:
          - say: Save this for a time when you are off the road. Eyes open or closed makes no difference, and you can call a halt whenever you need.
            pause: 4
          - say: Think of something safe and ordinary that would be good for you, and that you have been dreading.
            pause: 12
          - say: In a level, friendly voice, tell yourself what is hard about it. Begin with the words, I know.
            pause: 15
          - say: In the same voice, say why you want it for yourself all the same.
            pause: 15
          - say: Now offer some help. What would make it a little easier on the day?
            pause: 18
          - say: Last, say how you will treat yourself if you do not manage it the first time.
            pause: 15
          - say: Notice what it is like to be asked in that way.
            pause: 8
      - type: exercise
        kind: steps
        title: Escort yourself there
        intro: Arrange the hard thing as you would for a frightened friend.
        question: What will you do for yourself before it, during it and after it?
        hint: Let the ‘after’ stand however it goes. Today’s part might only be looking up the number.
      - type: text
        text: |
          Jonas hangs up on the first try. Honor says nothing and stays where she is, and he dials again.
