id: the-darker-months
framework: CBT
level: 3
concerns: [low mood, sleep]
topics: [habits, rest]
title: The darker months
summary: Find out whether your mood follows the seasons, and plan for winter with more daylight, more to do and less dread.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-darker-months-year-map
    title: Why is it always February when you want to resign?
    minutes: 6
    blocks:
      - type: text
        text: |
          Searching her email for something else, Moana comes across three unsent letters of resignation. They were written in three different years, about two different jobs. All are dated within the same fortnight of late winter.

          Each time, she had good reasons. A low mood always finds some, in the job or the town or the person you live with. And a pattern that repeats once a year is very hard to see from inside. By the time it comes round, you have forgotten the last one.

          Mood does follow the seasons for many people. Shorter days can shift the body clock, and the winter kind of low often brings longer sleep, heavy limbs and a pull towards starchy food. Others are at their worst in the heat, or during the rains.
      - type: text
        heading: Go by the traces
        text: |
          ‘I hate winter’ is too blurry to plan with, and may not even be accurate. Look for things with dates on them. See which months have no photos, when your messages thin out, or when you last stopped going to something.

          Moana finds that her pictures stop in early November, a good three months before the letters. That is the useful date. Arrangements are far easier to make while you still feel like making them.

          Notice what else falls at that time. Heating bills, lonely holidays, slack work or the anniversary of a death can each make a season hard, and more light would not cure those. If your map shows no pattern at all, you have saved yourself from blaming the wrong thing.
      - type: exercise
        kind: record
        title: The shape of your year
        intro: Two or three years give the best picture, but begin with the last one. Use the months as they fall where you live.
        fields:
          - label: My best months
          - label: When things start to drop away
          - label: The lowest stretch, and what else happens then
          - label: When it begins to lift
          - label: A date to start preparing
            hint: A few weeks before the drop
      - type: text
        kind: caution
        text: |
          If a season takes away your ability to work or look after yourself, show this map to a doctor. There are treatments, and you need not wait for spring. Mention any times when you swing unusually high and need little sleep. For thoughts of ending your life, use ‘Need help now’.
  - id: the-darker-months-daylight
    title: A grey sky is brighter than your kitchen
    minutes: 4
    blocks:
      - type: text
        text: |
          From the window it looks as though there is no daylight to be had. The sky is the colour of a dishcloth, and the room, with its lamps on, seems much the brighter place.

          Your eyes are fooling you. They adjust so smoothly that they make poor light meters. Even under cloud, the open air in daytime is usually many times brighter than a lit room. The body clock is not fooled, and to it a day indoors is one long dusk.

          That clock helps to set when you feel awake, hungry and sleepy. It relies on morning light to keep it from drifting late. In summer you get some by accident. In winter it is possible to leave in the dark, return in the dark and get almost none for five days running.
      - type: text
        heading: Treat it like a shop that shuts early
        text: |
          Mbali works from her bedroom and always means to go out once she has got through her tasks. She gets through them at about half past four, when the light has gone.

          So she turns the day round. The tasks can be done after dark, and the daylight cannot. She now drinks her first coffee on the back step, in a hat, and buys her milk a pint at a time so as to need a morning errand.

          She notices nothing on the step except cold. What she notices, some ten days on, is that waking is less like being dug up.

          Twenty or thirty minutes is a reasonable aim, and five is worth having. Early is best, but midday will serve. There is no need to see the sun, and you should never look straight at it.
      - type: exercise
        kind: choose
        title: Where tomorrow’s light will come from
        intro: Find out when the sun rises and sets, and see what you already do between those times.
        question: Which of these would fit your day?
        options:
          - A hot drink in an open doorway
          - An errand moved to the morning
          - Part of my journey in the open air
          - A break or phone call taken outside
          - My chair or bed right beside the window, if I cannot get out or it is icy
          - A longer spell outdoors on my day off
      - type: text
        kind: caution
        text: |
          Fit the light round the sleep you already get. Rising earlier for it is something to check with a clinician if you have epilepsy or bipolar disorder, or are expecting a baby.

          Speak to a doctor before trying a light therapy lamp. This matters most if you have bipolar disorder or an eye condition, or take anything that makes you sensitive to light.
  - id: the-darker-months-winter-versions
    title: What was the fishing really for?
    minutes: 5
    blocks:
      - type: text
        text: |
          Summer does a lot of your arranging for you. Neighbours are outside, so you talk. The evening is light, so you wander. None of it is planned, and so when it ends, nothing feels cancelled. You only find that you have been on the sofa since five.

          Part of a winter low may be this plain loss of things to enjoy. It is also the part most within your reach.

          The obvious answer is to do the same thing indoors, and it often disappoints. Masato spends his summer evenings fishing from the harbour wall. One winter he tried fishing videos, which made him feel like a dog at a window.

          The next year he asked what he got from the wall, given that he hardly ever caught anything. It was having something fiddly to do with his hands, next to other men, with no duty to talk.

          Put like that, it has nothing to do with fish or with July. He finds it on Wednesday nights in a church hall, where volunteers mend toasters. Someone else on the same wall might have been there for the wide sky, and would need a different answer, perhaps a flask and a clear night.
      - type: exercise
        kind: prompts
        title: Translate one pleasure
        intro: Picture yourself on an ordinary good day in the light half of the year.
        questions:
          - What are you doing, and which part of it would you miss most?
          - Where else can that part be found when it is cold and dark, at a price you can manage?
          - On which day of the week could it happen?
      - type: text
        heading: Six o’clock feels like ten
        text: |
          Expect a struggle at the front door. Darkness tells you that the day is over, however early it is, and a winter plan that depends on your fancying it will seldom happen.

          A fixed weekly slot helps, and so does someone who expects you. If you are already out, go straight there without calling at home. Masato has learned never to take his shoes off on a Wednesday.

          Some translations need no front door. If what you loved was the chat over the fence, it can be a phone call at the same hour. If it was seeing things grow, it can be an onion sprouting in a jar.
  - id: the-darker-months-autumn-dread
    title: The first yellow leaf
    minutes: 5
    blocks:
      - type: text
        text: |
          It is a warm afternoon at the end of summer, and you feel perfectly well. Then you see coats in a shop window, and your heart sinks. ‘Here we go. Six months of misery.’

          Nothing has happened to the light yet. That drop came from a thought. Winter may be truly hard on you, and this is an extra charge on top, collected in advance.

          The thought also gives instructions. If you are about to shut down for half a year, there is no sense in joining a class or promising a visit. So you arrive at the darkest weeks with an empty calendar, and they are as bad as you said.
      - type: text
        kind: example
        text: |
          Milagros moved north twelve years ago and says each autumn that she cannot do another winter. Her son asks her to go through the last one month by month.

          October, she admits, was fine. November was slow. December had the baby’s visit in it. January and the start of February were dreadful, except for the week when her neighbour kept dragging her to the pool.

          She refuses to say that winter is cosy. What she will say is, ‘About six weeks are bad, and they are less bad when I swim.’ She buys the pool pass in October.
      - type: text
        text: |
          Dread usually makes two claims that are worth checking. One is that the whole season will be like its worst week. The other is that nothing you do has any bearing on it.

          For the second, compare your winters. The days were equally short in all of them, if you lived in the same place. So if one was easier than another, something besides the dark was at work.

          You may find that your bad stretch really is long. The forecast is then a reason to line up help early. It still has no claim on this afternoon.
      - type: exercise
        kind: rate
        title: A more exact forecast
        intro: Call up the sentence you usually say about the coming winter, or the rest of this one.
        question: How much dread do you feel?
        low: None
        high: As much as I can hold
        task: Say it again with a length in it, counting only the weeks that were really bad last time. Add one thing that made a difference. If you cannot face looking back, describe today’s actual weather and stop there.
