id: limits-that-last
framework: DBT
level: 2
concerns: [relationships, stress]
topics: [communication, family, friendship]
title: Knowing your limits
summary: Find where your own limits lie, state them in a way you can keep to, and take it well when other people have theirs.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: limits-that-last-resentment
    title: The name on the screen that makes you sigh
    minutes: 4
    blocks:
      - type: text
        text: |
          You love your cousin. So it is puzzling that when her name lights up your phone, you watch it ring. Afterwards you do the dishes while making a speech to her in your head, with dates.

          Limits are rarely known in advance. You find one the way you find a low beam, after walking into it. Dread beforehand and resentment afterwards are the sore spot. They usually mean that you have been giving more of something than you can give freely.

          It is tempting to turn that into a trial. Either she is too demanding or you are too selfish. Neither has to be true. She may be asking something quite reasonable, which someone else would not mind, and which you cannot keep up.

          A limit is a fact about you at present, like how much you can lift. It shrinks when you are ill or stretched, and she cannot see it from where she is.
      - type: text
        heading: Find the exact edge
        text: |
          Resentment smears. Left long enough, it tells you that you are sick of the whole person, and people do end friendships over what began as a matter of timing.

          So change one detail at a time in your mind, and see when the dread lifts. Suppose the call were at noon, and not at ten at night. Suppose it were sure to end in twenty minutes. Suppose it were about anything but her ex, or she asked you one question.

          You may find that you could happily talk for an hour, on any subject, so long as it is not the last thing before bed. That is a far smaller problem than not loving your cousin.

          Nothing needs to be said to anyone yet. For now it would be useful even to note which name made you sigh.
      - type: exercise
        kind: rate
        title: Alter one detail
        intro: Think of a regular call, visit or favour that you have come to dread a little. The second time you answer, rate the best version you found.
        question: How much does your heart sink at the thought of it?
        low: Not a bit
        high: To my boots
        task: Picture it shorter. Then picture it less often, at another hour, with more notice, and with a thank you. Notice which change makes the most difference.
      - type: text
        kind: caution
        text: |
          Dreading a tiring person is one thing. If what you dread is what they might do to you, adjusting the details will not fix it. Go to ‘When a relationship is harming you’.
  - id: limits-that-last-what-i-will-do
    title: A sentence you can keep without their help
    minutes: 5
    blocks:
      - type: text
        text: |
          For years Guillermo has been telling his friend, ‘You have to stop being late.’ He has said it kindly and he has said it crossly. He has said it outside a great many cinemas.

          The weakness of that sentence is that only his friend can make it true. It is a rule for another adult, and all Guillermo can do when it is broken is repeat it.

          Compare this one: ‘I’ll wait until the film starts, then I’ll go in and leave your ticket at the desk.’ His friend remains free to be as late as he likes. Whatever he does, Guillermo sees the film.

          Asking people to change is fine, and is usually the thing to try first. A limit is for when you have asked. It names the situation and says what you will do in it. ‘If my weight comes up, I’ll change the subject once, and then I’ll say goodbye.’ ‘After nine my phone is off, and I’ll reply in the morning.’
      - type: text
        heading: How it differs from a threat
        text: |
          The grammar is the same, so look at the purpose. A threat is picked to hurt enough that they give way, and it has failed if they do not. A limit is picked to look after you, and it works even if they never change. ‘I’ll never go out with you again’ is a threat, and both of them know he does not mean it.

          Choose the smallest action that would really protect you, and one you could carry out on a tired day. If you depend on the person for a home or for care, that may be as modest as going quiet and picking up a book.

          Tell them at a calm time, with the friendly reason if there is one. Guillermo says, ‘I’d like to stop being annoyed when I see you.’ His friend misses the first twenty minutes of the next two films. They have a better drink afterwards than they have had in years.
      - type: exercise
        kind: plan
        title: Turn it round
        intro: Take something you keep telling a person to stop. You can write this with no promise to announce it.
        ifPrompt: What do they do, described without any adjectives?
        thenPrompt: What will you do that needs no agreement from them?
      - type: text
        kind: caution
        text: |
          Someone who rules by fear may treat a stated limit as a challenge. Do not announce one to them. ‘When a relationship is harming you’ has safer first steps.
  - id: limits-that-last-now-and-then
    title: How to train someone to ask nine times
    minutes: 5
    blocks:
      - type: text
        text: |
          When a drinks machine swallows your coin and gives nothing, you try once more and walk away. When a slot machine does the same, people stay for hours. The difference is that the slot machine sometimes pays. No single loss means anything, because the next go might be the one.

          A limit that gives way now and then turns you into the second machine.

          Estelle has told her grown son that she will not top up his money between paydays. Mostly she holds to it. About one time in four, when he has kept on all evening, she sends forty to get some peace. She thinks of herself as being firm three quarters of the time, and cannot see why he asks more than ever.

          From his side the lesson is clear. Asking once never works, and asking nine times sometimes does. He need not be scheming, or even aware of it. And whenever she holds out longer before folding, she teaches him to go on longer.
      - type: text
        heading: It gets worse first
        text: |
          When something that used to work stops working, people try it harder before they give up. So the first weeks of holding steady often bring more pushing. It looks like proof that the limit was a mistake, and it is the most costly moment to give in.

          Knowing this, pick your ground. One limit that you always keep is worth more than five that you mostly do. If you can tell that tonight you have not got it in you, say yes at the first ask. That at least does not reward the wearing down.

          Estelle warns him that she has been giving mixed signals and is going to stop. The next month is horrible. She feeds him whenever he comes round, and is glad to talk about anything else. In the third month he asks once, hears no, and says, ‘Worth a try.’
      - type: exercise
        kind: record
        title: What have they learned?
        intro: Think of a limit that keeps getting tested. A child or a dog will do as well as an adult.
        fields:
          - label: What I say the rule is
          - label: What it takes to make me fold
          - label: The rule as they would describe it
          - label: What harder pushing would look like, and what would help me last
      - type: text
        kind: caution
        text: |
          Pushing here means nagging and sulks. Threats, violence and control are never something you trained into a person, and they are not to be waited out. Give way if that keeps you safe, and read ‘When a relationship is harming you’.

          Nor should talk of suicide ever be ignored as one more push. Get them help through ‘Need help now’.
  - id: limits-that-last-stretching
    title: The sofa is yours until the ninth
    minutes: 5
    blocks:
      - type: text
        text: |
          Sooner or later, someone you care about will have a real emergency, and it will not fit inside your limits. You need your evenings, and your friend’s wife has left. You never have house guests, and your nephew has been evicted.

          A limit that could not bend for that would be a poor thing. Part of the reason for guarding your strength is to have some to spend. The question is how to stretch so that you can spring back.

          Caving in and stretching may involve the very same favour. You cave because the pressure got too much, and you find out afterwards what you have agreed to. You stretch because the need has changed, and you set the terms yourself.
      - type: text
        heading: Put the end in at the beginning
        text: |
          ‘Stay as long as you need’ is lovely to say. It also means that the only way it can finish is by your running out of patience, so that a kind act ends in a row. A date named on the first day is part of the gift. The same date named in week five is an eviction.

          Use a real date, since ‘until you’re on your feet’ never comes. Say that it is an exception. And drop something else for the duration, because the extra has to come from somewhere.

          Fikru tells his nephew, ‘I’m no good at sharing, as you know. I want you here anyway, until the ninth. We’ll talk on the first about where you go next.’ He excuses himself from a committee for the month. Because he can see the end, he finds he does not much mind the shoes in the hall.

          On the first, the new room turns out not to be ready until the sixteenth. Fikru sleeps on it and agrees to that one week. Choosing again is allowed, as long as it is a choice.

          You may be in an open-ended stretch already. It is not too late to give it a date, even one that for now only you know.
      - type: exercise
        kind: prompts
        title: Terms of the loan
        intro: Think of extra help that you are giving, or may soon be asked for.
        questions:
          - What are you willing to do beyond the usual, and until what date?
          - What will you put down to make room for it?
          - How will you tell them both the offer and its end?
      - type: text
        kind: caution
        text: |
          If you would be afraid to name an end, or the other person controls what you may refuse, this is no free choice. ‘When a relationship is harming you’ speaks to that.
  - id: limits-that-last-receiving
    title: Please ring before you come round
    minutes: 5
    blocks:
      - type: text
        text: |
          Graça has a key to her daughter’s flat, and drops in most days with soup. One afternoon her daughter, looking at the floor, asks if she would mind ringing first from now on.

          Several replies spring to mind. ‘What have I done?’ is one. ‘After everything’ is another. The most tempting is, ‘Don’t worry, I won’t trouble you again,’ with the key laid on the table.

          However much you believe in limits, being handed one hurts. It comes with the news that something you did gladly has been a strain, perhaps for some time. It is natural to hear ‘less of this’ as ‘less of you’.

          Yet think what it takes to say such a thing. Her daughter has probably rehearsed it for weeks. People who are done with us seldom go to that trouble. They get busy and fade. Someone who tells you their limit is usually trying to find a way to keep you.

          A request for no contact at all is different. Look for no hidden hope in it, and take them at their word.
      - type: exercise
        kind: choose
        title: Your first impulse
        intro: Recall a time someone asked you for less, or for different. Knowing your reflex makes it easier to sit out.
        question: What are you most tempted to do?
        options:
          - Ask for reasons until I find a weak one
          - List what I have done for them
          - Withdraw far more than they asked
          - Apologise until they take it back
          - Keep to it, with little remarks
          - Decide that this one time doesn’t count
          - Think up a limit for them in return
      - type: text
        heading: Taking it at its size
        text: |
          Do what was asked, and no more than that. She said to ring first. She did not say to stay away, and staying away would be a way of making her pay. You need not agree with a limit, or understand it, to keep to it. A practical question is fine, such as whether a message would do.

          On the spot, ‘All right, thanks for telling me’ is all you need, and a bare ‘All right’ will pass. The hurt can go to someone else. Graça cries to her sister for an hour. On Thursday she rings, feeling like a salesman, and is told it is not a good day. On Saturday she rings again, and her daughter has the kettle on.
      - type: text
        kind: caution
        text: |
          A person’s limits cover their own time, home and body. Rules about who you see or what you wear are control, whatever they are called, and ‘When a relationship is harming you’ explains more. If small limits often throw you into days of panic or despair, a therapist can help with that.
