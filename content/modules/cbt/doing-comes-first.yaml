id: doing-comes-first
framework: CBT
level: 1
concerns: [low mood]
topics: [motivation, habits]
title: Doing comes first
summary: Find out what low mood has squeezed out of your days, and put one small piece back without waiting to feel like it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: doing-comes-first-spiral
    title: The kind of tired that rest makes worse
    minutes: 6
    blocks:
      - type: text
        text: |
          All your life, one rule has worked: when you are tired, rest. So when low mood fills your limbs with wet sand, you do the sensible thing. You cancel, lie down and wait for your strength to come back. And it does not come.

          Mood lives partly on what comes in during a day. A bit of talk, a job finished, some sun on your arm. Each is too small to notice, and nearly all of them come from doing something. Do less and the supply drops. Your mood follows it down, everything looks harder, and you do less again.
      - type: text
        kind: example
        text: |
          Tevita’s hours at the garage are cut, and he feels too flat for his uncle’s barbecue. Saying no brings real relief, for about twenty minutes.

          The next week he skips the market too. Dishes collect, so he avoids the kitchen. A month on he is resting eleven hours a day and has never been so exhausted. He takes this as a sign that he needs more rest.
      - type: text
        text: |
          Tevita did not cause his low mood, and he is no lazier than he was. The cut in hours started it. But pulling back now keeps it going, and that part he can reach. Working from this end, by adding small doses of activity, is known in CBT as behavioural activation.

          You need not take it on trust. Tiredness makes a prediction, that any effort will leave you with less. That can be checked.
      - type: text
        kind: caution
        text: |
          Some tiredness does need rest. If you have an illness in which effort brings pain, or a crash in the days after, stay inside your limits. Tiredness that is new or will not lift should be seen by a doctor, since it can have physical causes.
      - type: exercise
        kind: rate
        title: Does it cost what it says it will?
        intro: One try settles nothing, but it is a first reading. If your number holds level, you got something done for free.
        question: How much energy do you have right now?
        low: None at all
        high: Plenty
        task: Spend two minutes on something light. Rinse a few cups, water a plant or go to the door and look at the street. From bed, you could sit up and straighten the covers.
  - id: doing-comes-first-one-day
    title: Was the whole day really a three?
    minutes: 5
    blocks:
      - type: text
        text: |
          Asked about her Monday, Rosalind would say she did nothing and felt awful throughout. But this Monday she kept notes on the back of an envelope, marking her mood out of ten as she went.

          - 8 o’clock, awake in bed, thinking. 2
          - 10, shower and toast. 3
          - Noon, sofa, looking at old workmates online. 1
          - 2, took a parcel round to next door. 5
          - 5, television, not following it. 3
          - 8, television, the pottery programme. 4

          It was a poor day, and the envelope does not say otherwise. Still, it moved between one and five. The parcel, which she had put off for days, was the best of it. The sofa, which she thought of as her break, was the worst. And two spells of television were different things, depending on whether she had chosen the programme.
      - type: text
        heading: Why write it at the time
        text: |
          Memory takes its colour from your present mood. Look back on a low evening and the whole day is painted the same grey. The slightly better half hours are the first to vanish, and those are the ones you need. They show what still works on you, even a little.

          Try not to write ‘nothing’. You were somewhere, doing something, if only lying on your side going over a mistake. That is an activity, and it has effects like any other.

          Some people dread seeing an empty day in writing. This is no timesheet, and a full one earns no prize. You are only looking for a difference of a point or two. If every number comes out the same, see whether any stretch at least passed more quickly.
      - type: exercise
        kind: record
        title: Four readings
        intro: Fill in the part of the day you are in, with what you are doing and a mood from 0 (worst) to 10 (best). Estimate the rest from the past day, then try it live on paper tomorrow. Even two readings can be compared.
        fields:
          - label: Morning
            hint: Doing what, where, and the number
          - label: Middle of the day
          - label: Late afternoon
          - label: Evening or night
          - label: What was different about the highest one
  - id: doing-comes-first-stopped
    title: Things you never decided to give up
    minutes: 5
    blocks:
      - type: text
        text: |
          Somewhere near you there may be an object that has not moved for months. A library card, a cake tin, a pair of boots with old mud on them.

          You probably never chose to stop using it. You missed one week, for a good reason, and then another. Low mood takes things so quietly that the smaller life comes to look like the normal one.

          This is why ‘What would you enjoy?’ is such a hopeless question when you are down. The answer is nothing, because looking forward is one of the things that has stopped working. ‘What did you use to do?’ is a matter of fact. You can answer it in any mood, and old photos or messages will help.

          Count more than the fun. People also stop the small routines, like shaving or sitting at a table to eat. And they stop the necessary jobs, like opening the post. Those were never a pleasure, but leaving them adds a steady hum of dread.
      - type: exercise
        kind: steps
        title: What has dropped out
        intro: Walk through an ordinary week from a better time, and note what is missing now. You are promising nothing by writing it down. Naming that one unmoved object would be a list of sorts.
        question: What have you stopped doing? Put the easiest to pick up again first, and the hardest last.
        hint: Try for a pleasure, a routine and a job that needs doing.
      - type: text
        heading: If the list hurts
        text: |
          It can be sad to see it all together. It may also be the first fair account of why you feel as you do. Take that much out of anyone’s week and they would sag.

          Some things cannot come back, because the health, the money or the person has gone. For those, ask what the activity gave you.

          Winston is 84, and gave up his vegetable plot when his sight failed. Thinking it over, he finds he does not much miss the digging. He misses having something to check on each morning. He now has three pots of herbs on the sill, and tests the soil with his thumb. He says plainly that it is not the same. He also gets up for them.
  - id: doing-comes-first-shrinking
    title: Cut it down until it is almost silly
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Cook a proper dinner’ has been on Keiko’s list for nineteen days. She used to do it every night after a full day’s teaching, so it seems little enough to ask.

          That is the snag. She has sized the task for the person she was last year. Each evening that it goes undone, she collects one more piece of evidence against herself.

          So she haggles. Could she make an omelette today? Honestly, no. Boil an egg? Perhaps, if the pan were clean. Slice a tomato and put it on the bread she was going to eat anyway? Well, yes, obviously.

          That ‘well, obviously’ is what to listen for. A ‘perhaps’ means cut again.
      - type: text
        heading: Keep the live part
        text: |
          Notice that she kept the knife and the board, which are what she liked about cooking. Reading recipes would have been as small, but with none of the thing itself in it. When you shrink an activity, try to hold on to a scrap of what made it worth doing.

          Your mind may sneer that a tomato is pathetic, and that this is what you have come to. Expect that. Effort has to be judged against the load being carried, and yours is heavy at present. A first step has one purpose, which is to get done, so that there can be a second.

          When it is done, you may stop. If every tiny step turns out to be a trick to get an hour’s work from you, you will soon refuse the tiny steps. Keiko stays at tomatoes for four days before she gets to the egg.
      - type: exercise
        kind: choose
        title: Ways to make it smaller
        intro: Hold in mind one thing you keep meaning to do. Apply as many cuts as it takes to be sure of it today, and add the finished version in your own words. If it still does not happen, it needed one more cut.
        question: How will you shrink it?
        options:
          - Two minutes, then stop
          - One of it, such as one plate or one page
          - Only the part I used to like best
          - Sitting or lying down
          - Here, without having to get ready or go out
          - Badly, on purpose
          - With someone else starting me off
  - id: doing-comes-first-plan-over-mood
    title: Eleven o’clock comes and you don’t want to
    minutes: 5
    blocks:
      - type: text
        text: |
          Last night the plan seemed fine. You would go round the block at eleven. Now it is eleven, and you look inside for the wish to go, and there is none. It seems reasonable to leave it until there is.

          When you are well, wanting usually comes before doing. In low mood the order tends to reverse. The wish to be outside turns up, if it turns up, somewhere near the second corner. Waiting for it indoors is like waiting for a bicycle lamp that runs off the wheels to light before you pedal.

          So the aim is to let the plan decide. You made it with your longer interests in view. The mood has one suggestion, which is ‘not now’, and it would say that at any hour.
      - type: text
        heading: Skip the debate
        text: |
          Once you start asking whether you really have to, you will probably lose. You can agree with the mood instead. ‘True, I don’t want to. Where are my shoes?’ It helps to have settled the details beforehand, so that nothing is left to discuss.

          Lachlan, off work from a call centre, plans ten minutes on the guitar after the lunchtime news. He leaves it out of its case. On Monday he plays and feels nothing. Tuesday is the same. On Wednesday he stays on the sofa. On Thursday he plays his ten minutes, without adding Wednesday’s, and that evening he catches himself working out a chord on the arm of the chair.

          It felt like going through the motions, and it was. Enjoyment is often the last thing to return. For the first couple of weeks, score yourself only on whether you began.
      - type: exercise
        kind: plan
        title: An appointment your mood cannot cancel
        intro: Fix one small activity to a moment in the next day. Include a cut-price version, such as standing on the step, for if you are truly unwell when it comes.
        ifPrompt: What time or event will be the signal, however you feel?
        thenPrompt: What will you do first, and what is the cut-price version?
      - type: text
        kind: caution
        text: |
          The plan outranks your mood, but your body can still overrule it. Call it off for pain, or if effort makes you crash in the days after.

          If a few weeks of small steps change nothing, or you cannot manage to eat or wash, it is time for help from a doctor or a therapist. If life starts to seem not worth living, please use ‘Need help now’.
