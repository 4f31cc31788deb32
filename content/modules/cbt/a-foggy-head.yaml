id: a-foggy-head
framework: CBT
level: 3
concerns: [low mood, stress]
topics: [attention, work, health]
title: Working with a foggy head
summary: Understand poor concentration and when to have it checked, and arrange your day so that it asks less of your memory.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-foggy-head-why
    title: You can’t recall what never went in
    minutes: 6
    blocks:
      - type: text
        text: |
          The part of your mind that holds things while you use them is small. Think of a kitchen worktop with room for about four items. A sum, a sentence or the reason you came upstairs all have to fit on it.

          Worry takes up room there. So do pain, grief and going over things. Poor sleep and low mood slow down the work on whatever space is left. When someone then tells you a date, there is nowhere to set it down. Later it seems that you forgot, when really it was never stored.

          Then comes a twist. You notice the lapses and start to watch for them. Now ‘What is wrong with me?’ is on the worktop too, and it is a bulky item.

          That is one common way for fog to come about. It is far from the only one, and you cannot tell the causes apart by how they feel. Thyroid trouble, anaemia, menopause, broken breathing in sleep, the aftermath of a virus, alcohol and some medicines can all do it.
      - type: text
        kind: example
        text: |
          Marguerite, 58, is nursing her father and has twice left her card in a shop. She is privately sure that it is dementia, and so tells nobody for five months.

          When she does go, she takes three examples and a rough start date. The doctor asks about her nights and orders blood tests. One shows something treatable. The doctor thinks that four hours of sleep is playing a part as well, and books a review to see what is left once both are dealt with.
      - type: text
        kind: caution
        text: |
          See a doctor if fog is new, is getting worse or has lasted more than a few weeks. Go promptly if you get lost in familiar places, or others are more worried than you are.

          Sudden confusion, slurred speech, a drooping face, weakness on one side or a sudden severe headache needs emergency help. So does confusion after a blow to the head.
      - type: exercise
        kind: record
        title: Notes to take with you
        intro: Fog is hard to describe from inside a consulting room. Put down what you can now, even if that is a single example.
        fields:
          - label: When it began, and what else changed around then
          - label: Two things that have actually happened
          - label: When it is better, and when worse
          - label: Other changes in my body, sleep or mood
          - label: Anything I take
            hint: Include alcohol and things bought without a prescription.
  - id: a-foggy-head-fixed-places
    title: A bowl by the door has no bad days
    minutes: 4
    blocks:
      - type: text
        text: |
          Pilots read from a checklist on every flight, however well they know the plane. Nobody thinks their memories are failing. It is understood that a busy head drops things, and that paper does not.

          Yet people in a fog often refuse such help. They feel that they ought to be able to remember, or fear that leaning on notes will make them worse. So they carry ‘dentist, bins, ring the school’ around all day, repeating it. That uses up the very attention they are short of.

          Whatever you hand over to a note or a place, you can stop rehearsing.
      - type: text
        heading: Why the last system failed
        text: |
          Most likely there were too many of them. Morgan had sticky notes, two apps and the back of one hand, and so had to remember where each thing was written. They now use one small notebook, tied to their bag with string. It gets read whenever the kettle is on.

          Or the note was too short. ‘Thurs 2 J’ is clear when you write it and a riddle by Thursday. Write whole words, and do it while the person is still talking. ‘Let me get that down’ sounds careful to most ears.

          Or the place was chosen for the person you would like to be. Morgan put up a hook inside a cupboard and never used it. Their keys always landed on top of the fridge, so that is where the bowl went.

          The best reminders sit where the action happens. A parcel leaning on the front door needs no remembering at all. An alarm helps if it rings when you can act, and says what it is for.

          Setting up a whole system is itself a job for a clear day. Fix the one lapse that costs you most, and let the others go on for now.
      - type: exercise
        kind: plan
        title: Hand one thing over
        intro: Think what you lose or forget most often, and find the moment when it slips away.
        ifPrompt: What are you doing at that moment? Coming in, perhaps, or being told a date?
        thenPrompt: Where will the object or the fact go, every time?
  - id: a-foggy-head-reading
    title: The same paragraph for the fourth time
    minutes: 6
    blocks:
      - type: text
        text: |
          Your eyes reach the foot of the page and you have no idea what it said. You go back to the top. If you were once a reader, this can feel like losing a piece of who you are.

          The usual response is to try the same kind of book as before, for as long as before, last thing at night. It goes badly, and you leave it for a month. Every attempt ends in defeat, so the sight of the book starts to put you off.

          After a low or strained time, stamina is more likely to come back the way it does in a leg. You find what you can do now, do a little less than that most days, and add to it slowly. Stopping while it is still going well matters, because that is the memory you bring to the next try.
      - type: text
        kind: caution
        text: |
          If mental effort makes you ill a day or two later, as it can with ME or long Covid, building up like this could set you back. Follow ‘Good days and crashes’ in its place.
      - type: exercise
        kind: rate
        title: One easy page
        intro: Find something light, or something you have read before and loved. You have got this far down a screen, which counts as a warm-up.
        question: How possible does reading feel?
        low: Out of the question
        high: Quite within reach
        task: Read one page, or one paragraph on a thick day. Keep a finger or a card under the line. If you drift, carry on from where you are. At the end, say roughly what happened and close the book.
      - type: text
        heading: Let some of it go past
        text: |
          Carrying on after a drift feels wrong. But you never did take in every word. You used to skim and wander without noticing, because you were not checking. Going back for each lost line turns a story into an exam, and breaks the thread that would have pulled you along.

          Madhu used to get through a history book a week. After a hard year she starts again with a detective story she knows the end of, one page after breakfast. She pencils the characters’ names inside the cover. She adds a page whenever three days in a row have felt easy.

          By the second month she is on six pages, with a drop back to two during a cold. One morning she finds that she has read past her marker without meaning to.

          Listening to a book counts, and larger print can help. If the trouble with reading is new or getting worse, have a doctor look into it, and get your eyes tested.
  - id: a-foggy-head-clearest-hour
    title: Spending your best hour on the washing-up
    minutes: 4
    blocks:
      - type: text
        text: |
          Fog is seldom the same thickness all day. Most people have a stretch when it thins. It may be mid-morning, or after a shower, or late in the evening when the house is quiet.

          Look at what you do with that stretch. Very often it goes on small, easy jobs. You feel a bit more able, so you clear the decks before facing the hard thing. By the time you have finished, the fog is back.

          Then you meet the hard thing at your worst, fail at it, and conclude that it is beyond you. It has never had a fair trial.
      - type: text
        kind: example
        text: |
          Mikkel keeps the accounts for a boatyard. For three days he marks each hour as clear, cloudy or thick. He had thought he was useless throughout, but half past nine to half past ten is clear on all three. He has been spending it deleting emails, and attempting the wages at three.

          He swaps them. The first morning is lost to hunting for the timesheets. After that he lays them out the afternoon before, when he is fit for little else. The wages take fifty minutes, where they had been taking two afternoons.
      - type: text
        text: |
          The hardest task, for this purpose, is the one where you must hold several things in mind at once. A form, a decision or a tricky message would qualify. Plenty of unpleasant jobs need no thought, and those can go in the thick hours.

          It takes some nerve to leave easy things undone while you work. It may help to know that they will be no harder at three o’clock, which cannot be said of the wages.

          If other people own your best hour, see whether you can get ten minutes of it, or use it on a day off. And now and then, give it to something you love. It would be a pity if forms got every clear moment you had.
      - type: exercise
        kind: prompts
        title: Make one swap
        intro: Go by the last few days. A rough guess at the time is fine to start from.
        questions:
          - When is your head least foggy, and what do you tend to do then?
          - Which task deserves that time tomorrow?
          - What could you lay out beforehand, so none of it goes on searching?
