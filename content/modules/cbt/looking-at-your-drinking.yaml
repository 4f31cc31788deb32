id: looking-at-your-drinking
framework: CBT
level: 3
concerns: [stress, low mood, sleep]
topics: [habits, health]
title: An honest look at drinking
summary: Learn when cutting down needs a doctor first, see what alcohol really does for you, and plan for the moments when it is offered.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: looking-at-your-drinking-doctor-first
    title: Before you pour it all down the sink
    minutes: 5
    blocks:
      - type: text
        text: |
          The wish to stop often arrives all at once, on a bad morning. With most habits you could act on it there and then. Alcohol is different, because for some people stopping suddenly is dangerous.

          Alcohol slows the brain. If it is there in quantity most days, the brain adjusts by pushing the other way, like someone leaning into a strong wind. When the wind drops without warning, they fall. That is withdrawal, and at its worst it causes seizures and can kill.

          Speak to a doctor before you stop or cut down if you drink heavily, or on most days, or if any of these is true.

          - You get shaky, sweaty, sick or very anxious as drink wears off.
          - A drink puts that right, or you need one early in the day.
          - It takes far more than it used to.
          - You have had withdrawal or a seizure before.

          If you are unsure, ask anyway. Try to be seen within days, and until then do not stop abruptly or design a schedule of your own.

          In pregnancy, no amount is known to be safe. If you are pregnant and drink only a little, now and then, you can stop at once. If you drink more than that, or have any of those signs, ring a midwife or a doctor today.

          A long-term illness, or taking anything that makes you drowsy, is also a reason to ask soon, however little you drink.
      - type: text
        kind: caution
        text: |
          Call emergency services for a seizure, confusion, severe shaking, fever, or seeing or hearing things after drinking less. Milder shakes or sweats need medical advice the same day. Drink can also make thoughts of suicide more dangerous, so use ‘Need help now’ if they come.
      - type: text
        text: |
          None of this depends on what sort of person you are. Mwangi has never missed a day at the surveyor’s office or been seen drunk. He has had most of a bottle of wine and some whisky every night for years. On a trip to his mother’s, where there is none, he lies awake drenched and cannot hold his cup at breakfast.

          He rings a doctor that morning. He is tempted to halve the amount, as people do. He gives the true one, because the advice is only safe if the figure is right. The doctor is unsurprised, sees him that day and sets out a way to do it with support.
      - type: exercise
        kind: plan
        title: Asking first
        intro: No one checks this, and it cannot tell you that you are safe. Use it to get your words ready. A local alcohol service or a nurse can be the first call if a doctor feels daunting.
        ifPrompt: When is your next chance to ring or call in somewhere?
        thenPrompt: How will you ask whether it is safe for you to cut down?
  - id: looking-at-your-drinking-one-week
    title: Tuesday’s wine and Wednesday’s dread
    minutes: 5
    blocks:
      - type: text
        text: |
          The good of a drink arrives in ten minutes. The cost turns up some eight hours later, under another name. It is called a bad night, or a short temper, or a sense that something awful is about to happen.

          We learn from what follows quickly, so the drink gets the thanks and life gets the blame. Yet as alcohol wears off, the body swings towards alertness. Sleep breaks up, and the next day can be anxious or flat with no headache to give the game away. By evening you could really do with a drink.

          Whether this applies to you is something a week of notes can begin to show. The trick is to set each day’s mood beside the night before.
      - type: exercise
        kind: record
        title: Last night and today
        intro: Do one entry now, and the same on paper around noon each day for a week. Take the week as it comes, and never have a drink for the sake of the notes. On a rushed day, put down two numbers, the drinks and the mood.
        fields:
          - label: What I drank yesterday, with sizes
            hint: Go by what left the bottle. ‘None’ is an entry too.
          - label: What was going on before the first one
          - label: How the second half of the night went
          - label: Mood today, from 0 to 10
          - label: Anything else that could explain it
      - type: text
        heading: Reading the week
        text: |
          Marjorie would have said she had a glass or two. Her first discovery is that her glass holds a third of a bottle. Her second is a strong wish to leave out Thursday, on the grounds that it was not typical. She puts it in. Most weeks have a day that is not typical.

          After one glass, her mornings look the same as after none. After two or more she is awake at four, and scores about three points lower. One bad day followed no drink at all, and was entirely due to her brother.

          Seven days cannot prove a cause, and hard days may lead to drinking as well as follow it. You may see no link, though a good morning does not show that an amount is harmless. Either way, keeping the record commits you to nothing.
      - type: text
        kind: caution
        text: |
          If you drink heavily or daily, do not add a dry night for the sake of comparison. Stopping suddenly can be dangerous. Take the record to a doctor first. If you are pregnant, or wake shaky or sweating, skip the week of notes and get medical advice today.
  - id: looking-at-your-drinking-expectations
    title: Relaxed before it could have reached you
    minutes: 5
    blocks:
      - type: text
        text: |
          Notice when the relief comes. For many people it is at the first sip, or even at the sound of the can opening. Alcohol needs some minutes to get to the brain. Whatever dropped your shoulders in that second, it was something else.

          A drink comes in a package. You stop working, sit down, hold something cold and are understood to be off duty. You also expect to feel better, which has an effect of its own. Alcohol takes the credit for the lot, and so it comes to seem that you cannot unwind or be sociable without it.

          You can find out its true share by keeping the package and changing what is in the glass.
      - type: text
        kind: caution
        text: |
          Skip this test and see a doctor if you drink heavily or most days, or feel shaky or sweaty without it. Missing your usual drink could be unsafe. If you have already stopped, never drink to compare, and avoid lookalike drinks if they stir a craving.
      - type: text
        text: |
          Mladen has a few beers on Fridays and at parties. He runs two trials.

          On Friday he takes a cold ginger ale to the same balcony chair, with the same music. He predicts that his tension will stay at eight. After half an hour it is four, about what beer achieves.

          At a birthday he predicts that he will have nothing to say all night. The first twenty minutes are truly harder than usual. Then he warms up, at about the point when he would have thanked the second beer. He does not dance, and he leaves earlier.

          So it does do something. It speeds up the start and it gets him dancing. That is a smaller claim than ‘I’m no good without it’, and he can weigh it against the price.

          Make your prediction exact, and write it first, or you will remember having known all along. The first try is the strangest, so allow more than one. If you are not ready to swap anything, time the relief on an ordinary evening.
      - type: exercise
        kind: prompts
        title: Set up a fair trial
        intro: Choose an easy occasion, with little riding on it.
        questions:
          - What do you count on a drink to do there?
          - Without it, what exactly do you predict after half an hour?
          - What else comes with that drink, which you will keep the same?
  - id: looking-at-your-drinking-offers
    title: ‘Same again?’ takes one second to answer
    minutes: 5
    blocks:
      - type: text
        text: |
          You meant to have two. Looking back, you cannot find the moment when you changed your mind. Someone bought a round, someone topped you up, and one appeared while you were in the toilet.

          In company, the next drink comes unless you act. And you are asked to act quickly, in front of people, after taking something that weakens resolve. So do the deciding at home. ‘I’ll take it easy’ will not survive. You need a number, which may be none, and the name of what you will have after that.

          Asking for something goes down better than refusing. An offer is mostly a friendly gesture, and ‘Yes please, a lime and soda’ lets the person make it. Answer at once, as hesitation sounds like a wish to be persuaded. Go easy on reasons too, since people will helpfully solve them.
      - type: text
        kind: example
        text: |
          At her uncle’s table, an empty glass is an insult to the host. The first time, Masha says she has an early start. He says that one more will help her sleep, and she loses count.

          The next time she fills the glass with water herself before he gets there, and asks for more of his dumplings. He protests once. She says, ‘No, I’m happy with this,’ and he moves on to her cousin. Nobody else has looked up.
      - type: exercise
        kind: choose
        title: For the next occasion
        intro: Picture where you will be, and the moment when your plan usually gives way.
        question: Which moves would work with those people?
        options:
          - Say at the start that I am getting my own tonight
          - Buy the first round, then drop out
          - Allow no top-ups, so that I can count
          - Keep a soft drink in my hand
          - Repeat one short line without adding to it
          - Tell one ally beforehand
          - Arrive late, or fix my way home in advance
          - Give this one a miss and see them another way
      - type: text
        text: |
          If you go past your number, you can still stop at the one you are on. Next day, find the moment it turned and plan for that. Do not drive after drinking.
      - type: text
        kind: caution
        text: |
          Heavy or daily drinkers need a doctor’s advice before cutting down. It is also time for a doctor or an alcohol service if you keep setting limits and cannot hold them. And where saying no to someone would put you in fear, these lines are the wrong tool. Read ‘When a relationship is harming you’.
