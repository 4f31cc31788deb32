id: wanting-to-be-liked
framework: ACT
level: 3
concerns: [self-worth, relationships, anxiety]
topics: [confidence, friendship]
title: Wanting to be liked
summary: Go on caring what people think while letting it decide less of what you say and do.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: wanting-to-be-liked-belonging
    title: You were a hit, and you went home lonely
    minutes: 5
    blocks:
      - type: text
        text: |
          The evening could not have gone better. Your story got its laugh, you knew about the right film, and someone said you must come again. On the bus you feel hollow, and already faintly worried about keeping it up.

          Wanting to be liked is nothing to cure. We are creatures who cannot manage alone, and the wish for a place among others goes as deep as thirst. But the mind treats that wish as a problem to be solved, and its usual solution is to make you special. Be the funniest or the most helpful, it says, and they will have to keep you.

          The flaw is that a place won by performing feels as if it lasts only as long as the performance. The applause goes to the act. You, who know what was left out, cannot quite collect it. So you can be given a great deal of approval and stay hungry, because approval was standing in for something else.
      - type: exercise
        kind: choose
        title: What the act is for
        intro: Think of people you work hard to impress. Suppose you had succeeded for good, and could never lose your place with them.
        question: What would you then get to do?
        options:
          - Be quiet in their company
          - Turn up on a bad day
          - Assume that I was invited
          - Admit that I had not understood
          - Ask for a hand with something
          - Listen without preparing my next line
          - Find out whether I like them
      - type: text
        text: |
          Whatever you picked is probably closer to what you are after. And it can be tried directly, in a small amount, without qualifying first.

          Remi always arrives at his walking group with material. One Sunday he has slept badly and has nothing. The urge to be entertaining nags him for the first mile, and he lets it nag. He drops to the back, beside a woman he has made laugh for two years, and learns that she keeps bees and is dreading an operation.

          Nobody tells him he was on good form. He misses that. On the way home, though, he is thinking about her, where he would normally be going over his reviews.

          You can keep your wit, which is a pleasure to people. See if there could be five minutes today, or a single exchange, in which it is off duty.
  - id: wanting-to-be-liked-vote
    title: The committee that meets about your coat
    minutes: 5
    blocks:
      - type: text
        text: |
          In a charity shop, Rudo tries on a yellow coat and loves it. Then the comments begin. Her aunt thinks it is loud. A man she dated twice thinks she is trying too hard. Some girls from school, who must now be forty, are smirking. She hangs it up again.

          None of these people is in the shop. Most of us carry such a committee, and call it ‘everyone’ or ‘people’. It is worth asking for names. The members turn out to be an odd bunch, who mostly got their seats by once being unkind. Those who love you are often missing, since their approval never seemed in doubt.

          The usual advice is to stop caring what anyone thinks. That cannot be done, and would make you a menace if it could. You need a few people who can tell you that you are behaving badly.

          What you can do is separate a voice from a vote. The old members will go on talking, and you will go on feeling a twinge when they do. A vote means that you would change your actions for them.

          Give votes to people who know you, wish you well and live in a way you respect. Agreeing with you should not be a condition. Votes can also go by subject. A boss has one on your work, and none on your weekends. Anyone who must live with the results of a choice deserves a hearing.
      - type: exercise
        kind: steps
        title: Appoint the voters
        intro: Take one decision, of any size, on which you keep hearing ‘What will people think?’
        question: Whose view do you choose to count, starting with the weightiest?
        hint: Check that you are on the list. A list of one is allowed, and so is someone who has died.
      - type: text
        heading: Afterwards
        text: |
          Expect the people you left off to be as loud as ever. When one pipes up, you might say who it is: ‘That’s the man from the two dates.’ There is no need to prove him wrong. He may truly dislike the coat.

          It is different when someone enforces their opinion, and you would be afraid to come home in the wrong clothes. Defying them could be unsafe, so begin with ‘When a relationship is harming you’.

          Rudo’s list for clothes comes to herself and her friend Bea. She sends a photo, and Bea says that it makes her look like a lifeboat. Rudo considers this seriously, and finds that she would like to look like a lifeboat.
  - id: wanting-to-be-liked-preference
    title: I don’t mind, whatever you want
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Inside or outside?’

          ‘Oh, I’m easy.’

          ‘Outside, then?’

          ‘Perfect.’

          You are cold for the next hour and a half.

          Having no preferences feels like a safe way to be liked, as there is nothing to object to. There is also not much to get hold of. People grow fond of particulars, of the friend who hates musicals and always wants the window seat.

          And someone who cares about you would enjoy pleasing you now and then. You are keeping that from them, while leaving them all the work of choosing.

          You probably know this already. What stops you is the few seconds after ‘I’d rather sit inside.’ There is a lurch, as if you had been rude, and you search their face. Then comes the urge to take it back: ‘But honestly, either’s fine.’

          Taking it back ends the lurch at once, and that is why the habit lasts. So the real practice lies in those seconds. You say the thing, close your mouth and let the unease be there. You are choosing to have it, for the sake of being known.
      - type: exercise
        kind: rate
        title: Say it and add nothing
        intro: Think of one small thing you would prefer, which someone close to you does not know.
        question: How willing are you to feel the lurch of saying so?
        low: I would rather be cold
        high: I will take the lurch
        task: Picture their face and say, aloud if you can, ‘Actually, I’d prefer’, and the rest. Then count ten with no softening words. Notice where the wish to add some is felt, and let it stay there.
      - type: text
        text: |
          After thirty years, Winnie tells her sister that she does not like coffee cake. Her sister, who has baked one every birthday, is hurt and then exasperated. ‘What else?’ she demands. It is an uncomfortable afternoon, and the longest talk they have had in ages.

          Start with something that has less history. You need not get your way for it to count. If you look inside and find no preference, guess, and see whether the guess disappoints you.
      - type: text
        kind: caution
        text: |
          The unease here should be the harmless kind. With a person who scares you or punishes you for having wishes, do not push through it. The module for that is ‘When a relationship is harming you’.
  - id: wanting-to-be-liked-wrong-impression
    title: Somewhere, a stranger thinks you jumped the queue
    minutes: 5
    blocks:
      - type: text
        text: |
          You had only stepped out of the line to fetch a basket. The man behind did not see that, and he gave you a look. Three hours later you are still explaining it to him, in your head, with diagrams.

          Being disliked for something you did is bad enough. Being disliked by mistake has a special itch, because it seems so fixable. One more sentence would do it.

          But everyone who has met you holds a rough sketch of you, and every sketch is wrong somewhere. Yours of them are too. If you make it your job to keep all those copies correct, the job has no end. It produces the second message that clarifies the first, and the long preface to every remark.

          Some errors should be put right. Do it when your work, your safety or a close bond is at stake, or when someone is hurt by what they think you meant. The ones to practise on are those whose only cost is that you know about them.
      - type: text
        kind: example
        text: |
          Radek leaves a neighbour’s party after twenty minutes, because his stoma bag needs attention. He hears later that she thought him stand-offish. He could clear his name, at the price of telling her something he prefers to keep private.

          He drafts three notes and sends none. Each time he passes her door, up comes ‘She thinks I’m a snob,’ with a squeeze in the chest. He lets it come. Since he does care about being a good neighbour, he says good morning and brings in her bin, as he would have anyway. He has no idea what she thinks now.
      - type: text
        text: |
          It is tempting to soothe yourself with ‘They have probably forgotten.’ Perhaps they have. But that keeps your peace resting on their opinion. Try the barer version, ‘They may always think that,’ and see if you can make lunch with it. Holding off an explanation until tomorrow is a fair first attempt.

          When going over what people think takes hours of your day, or keeps you from seeing them, a therapist can offer real help.
      - type: exercise
        kind: record
        title: One sketch left as it is
        intro: Choose a misreading that harms nobody.
        fields:
          - label: What they may wrongly think of me
          - label: What I itch to do about it
          - label: What I would be carrying if I left it
          - label: How I want to behave, whatever they think
