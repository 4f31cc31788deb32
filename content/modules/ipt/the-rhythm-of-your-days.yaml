id: the-rhythm-of-your-days
framework: IPT
level: 1
concerns: [sleep, low mood]
topics: [rest, habits]
title: The rhythm of your days
summary: See how other people set the timing of your days, and use a little regular contact to keep sleep and mood steadier.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-rhythm-of-your-days-five-times
    title: What time did you first speak today?
    minutes: 5
    blocks:
      - type: text
        text: |
          Your body tries to get things ready in advance. It prepares to wake, to digest and to sleep at the hours when it expects you to. Light is its main way of telling the time. Meals and activity add to that, and other people decide a good deal about when you get any of them.

          When those events come at much the same hour each day, the forecast is good. When they jump about, you can feel as if you had flown somewhere: hungry at odd times, dull by day and wakeful at night. Some people’s moods are very sensitive to this.

          It is hard to see from inside, because each day’s timing has its own good reason. It shows when you write down the hours.
      - type: exercise
        kind: record
        title: Yesterday, by the clock
        intro: Put a rough time for each. If you can, add the time for a different sort of day beside it.
        fields:
          - label: Got up, or started the day
          - label: First exchanged words with someone
            hint: A call counts. If you note only one thing, make it this
          - label: Began my main activity
            hint: Work, study, housework or caring
          - label: Ate my main meal
          - label: Went to bed
      - type: text
        heading: Look at the spread
        text: |
          There are no right answers, and early is no more virtuous than late. Someone who always eats at ten at night has a rhythm. What you are looking for, over a few days, is the line that wanders most.

          Liesel translates manuals at home, and thinks of herself as very regular. She is up at eight every day. But her first conversation came at nine on Monday, at four on Tuesday, and on Wednesday not at all. Her main meal drifted along with it. Wednesday was the day she described to herself as never having started.

          Three days prove little, and low mood can be the cause of a shapeless day as well as its result. She changes nothing yet. She keeps the list on the fridge for the rest of the week, with a word beside each day for how it felt.
  - id: the-rhythm-of-your-days-timekeepers
    title: The boy upstairs was your alarm clock
    minutes: 5
    blocks:
      - type: text
        text: |
          For six years a child thundered down the stairs at ten to eight, and Kenneth, in the flat below, swore and put the kettle on. In the summer the family moved. By October he is getting up near eleven, missing the fresh bread, and no longer meeting the people he used to meet when buying it.

          He thinks that at 81 he must be letting himself go. It does not occur to him that he has lost a clock.

          Very little of anyone’s routine runs on willpower. It hangs on hooks: a shift, a dog, a carer’s visit, someone who wants dinner at seven. We take the credit for being disciplined while the hooks are there, and the blame when they go.

          This is one reason why a change among the people around you can hit harder than seems sensible. Along with whatever you feel about it, your days have come off their hinges. It can happen even when you are glad to see the person go.
      - type: text
        heading: Setters and scramblers
        text: |
          Some people hold your timing steady. Others, through no fault of their own, throw it about. It might be a partner on changing shifts, or a manager who sends tomorrow’s hours at midnight. You may have little say over those. It still helps to know that they are part of why you feel as you do.

          Go through a day and ask of each event, ‘Why then?’ Where the answer is a name, you have found a timekeeper. Where it is ‘no reason’, that part of the day is loose, and likely to slide when you are low. Doing the morning alone will tell you a lot.

          Kenneth does not try to become sterner with himself. He asks the baker to keep a loaf back until nine, and no later.
      - type: exercise
        kind: steps
        title: Why then?
        intro: Follow an ordinary day from waking to bed.
        question: What happens, in order, and who or what decides the time of each thing?
        hint: Mark any that used to have a timekeeper and have lost it.
      - type: text
        kind: caution
        text: |
          Illness can also change when you wake, so mention a large shift to a doctor. With epilepsy or bipolar disorder, or in pregnancy, get advice before a new timekeeper alters your hours of sleep.
  - id: the-rhythm-of-your-days-morning-contact
    title: Being expected at half past eight
    minutes: 4
    blocks:
      - type: text
        text: |
          An alarm does not mind being ignored. A person waiting at the corner does, a little, and on a low morning that can be the difference.

          One regular contact early in your day does several jobs at once. It gets you upright and often into daylight. It makes you use your voice. And what follows tends to line up behind it, so that breakfast and even bedtime wander less.

          The contact can be very slight. Being at the same time matters much more than being meaningful. In fact a proper conversation is a poor choice, because you will cancel it on the days you feel worst. Pick something you could do while miserable and unwashed.
      - type: text
        kind: example
        text: |
          Kyle, nineteen and between courses, agrees to run with a friend at seven. He has been waking at about ten. He goes once.

          The second attempt is with his grandmother, who does a word puzzle at a quarter past ten. He rings, stands at the window, and they compare scores. It takes two minutes. When he sleeps through, she rings him, and is unbearable about having won.

          She has told her friends that she does it for his sake. She has also started getting dressed for it.
      - type: text
        text: |
          His first plan failed because it was set for the person he wished he was. Begin near the hour you already manage, whenever your morning falls. Offer it as a swap, since plenty of people could use the same thing. Agree that a missed day needs no apology.

          With nobody to ask, you can become a regular without telling anyone. Go to the same counter or bench at the same hour, and before long somebody will be half expecting you.
      - type: exercise
        kind: choose
        title: A daily hello
        intro: Choose something you could keep up on most days, weekends included.
        question: Which could you try tomorrow?
        options:
          - A two-minute call at a set time
          - Swapping a photo of the sky with someone
          - Sitting down with a person I live with
          - Walking part of the way with a neighbour
          - The same shop or kiosk at the same hour
          - A live online group, class or prayer
      - type: text
        kind: caution
        text: |
          Do not cut your sleep short to fit this in. If you have bipolar disorder or epilepsy, or are pregnant, ask your clinician before you move your sleeping hours.
  - id: the-rhythm-of-your-days-evening-company
    title: The friend who is like a double espresso
    minutes: 5
    blocks:
      - type: text
        text: |
          It is no surprise when a quarrel keeps you awake. It takes longer to suspect the people you enjoy.

          Say your funniest friend rings at ten. You talk over each other, plan a business you will never start, and hang up at eleven feeling better than you have all day. At one you are still thinking of things you should have said. Nothing went wrong. Your body has had every sign that it is the middle of the afternoon.

          Company is one of the most rousing things there is, and the effect outlasts the goodbye. So there are two separate questions about any evening contact. Did you like it? And did it leave you faster or slower?

          Whatever is quick, competitive or unfinished tends to wind people up. Group chats and online games have no natural end. What winds people down is more often familiar and a bit repetitive, like hearing what someone had for dinner. But you have to find your own pattern. For some, an evening with nobody in it is the most restless kind.
      - type: exercise
        kind: prompts
        title: Last voices of the day
        intro: Think over the past few nights, or only last night if they have run together.
        questions:
          - Who or what leaves you buzzing, and for roughly how long?
          - Whose company makes you yawn, in a good way?
          - Could any of them change places in your day?
      - type: text
        heading: Keep the friend and move the hour
        text: |
          When you are low, lively company is too precious to cut. The idea is to give it room to wear off. You can even say so as a compliment: ‘You wake my brain up too much. Can I have you at seven?’

          Households have their own version. Bedtime is often the first moment two people are alone, so that is when the money or the teenager gets discussed. It may take a fixed slot elsewhere before either of you can leave the subject alone at night.

          And sometimes late is the only time there is, with shifts or a family overseas. You may decide that the call is worth the hour of sleep. Then at least you will know why you are awake, and can spend the last five minutes on something soothingly dull.

          That hour costs more if you are pregnant, or live with bipolar disorder or epilepsy, so ask your clinician before making a habit of it. And if you are drowsy next day, do not drive.
  - id: the-rhythm-of-your-days-upheaval
    title: One fixed point in an upside-down week
    minutes: 5
    blocks:
      - type: text
        text: |
          The relatives stayed for ten days and it was mostly lovely. Dinner was at six or at eleven. There was a nephew asleep where Lubna usually has her morning tea. Three days after they leave she is tearful and cannot get up, and decides that she must miss them more than she thought.

          Perhaps she does. She has also had every timing cue removed at once. Weddings, festivals and holidays do this as thoroughly as a house move or a spell of hospital visiting. We seldom guard against the happy ones.

          Keeping your whole routine through such a time is hopeless, and would make you poor company. So people let all of it go. The middle course is to choose one or two points to hold, and be easy about the rest. The start of the day is usually the best bargain.
      - type: text
        heading: Tell people beforehand
        text: |
          What knocks out a fixed point is nearly always politeness. It feels rude to slip off. Said on the first day, though, it is only a quirk of yours: ‘I go out for twenty minutes at eight. Anyone’s welcome.’ Said on the fifth, it sounds like a comment on the guests.

          On the next visit Lubna takes her tea on the front step, at the usual hour. She manages six mornings out of ten, and on four of them her uncle comes and sits there too.

          Plan the way back as well. Put something with another person in the diary for the first ordinary morning. If you cross time zones, hold your point by the local clock. And when upheaval comes with no warning, one meal at its usual time is something to hold on to.
      - type: exercise
        kind: plan
        title: What you will hold on to
        intro: Look ahead for the next thing that will scramble your days.
        ifPrompt: What visit, trip or busy spell is coming?
        thenPrompt: Which one daily thing will you keep at its usual hour, and who needs to know?
      - type: text
        kind: caution
        text: |
          A fixed morning should not mean night after night of short sleep, and never drive while drowsy. Anyone who is pregnant, or has epilepsy or bipolar disorder, should plan late nights or a change of time zone with their clinician.

          If you start needing far less sleep while feeling unusually fast, high or irritable, contact a doctor that day. See one too if sleep or mood has not settled a few weeks after life has.
