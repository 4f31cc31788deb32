id: a-week-with-some-lift
framework: CBT
level: 2
concerns: [low mood]
topics: [motivation, habits]
title: Planning a week with some lift
summary: Put together a week with a better mix in it, make the plans likelier to happen, and build on them at a pace you can keep.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-week-with-some-lift-mix
    title: A week made entirely of chores
    minutes: 5
    blocks:
      - type: text
        text: |
          Two neighbours are both low, and their weeks could hardly look less alike.

          Aiko never stops. She works, shops, fills in her mother’s forms and cleans the oven. She will do something nice once she is on top of things, which has not happened in six years. Advice to get more active makes her want to throw something.

          Across the landing, Avi watches films and plays games, both of which he used to love. He eats at odd hours. There is a letter about his rent under the fruit bowl, and he can feel it from every room.

          Each is living on one kind of activity, and a week needs three kinds. Routine things, like meals and washing, give the days a shape. Necessary things, like that letter, grow worse if they are left. Enjoyable things supply a reason to bother with the other two.

          They depend on one another. Avi’s films have gone stale because he is using them to hide. Ten minutes with the letter might do more for his evening than a better film. Aiko has made pleasure a prize for finishing, and her list has no end.
      - type: exercise
        kind: record
        title: Sort the last few days
        intro: Put what you did under the heading that fits how it felt. Cooking can be any of the three, depending on the cook.
        fields:
          - label: Routine things that kept me ticking over
          - label: Necessary things I dealt with
          - label: Things I did because I like them, or used to
          - label: One small addition to the thinnest list
            hint: Five minutes’ worth, or two on a bad day
      - type: text
        heading: It will feel like the wrong thing
        text: |
          The kind you are short of is usually the kind you have a reason to avoid. So the right addition may be uncomfortable. Aiko sits down with a magazine while the floor is still dirty, and feels like a thief for the first few pages.

          The three need not be equal. Some lives hold far more duty than is fair, and no planning will change that. Aim for none of them to be at zero. If your days are already full, make room by swapping, and let the oven wait.
  - id: a-week-with-some-lift-when-where
    title: ‘Sometime this week’ never arrives
    minutes: 4
    blocks:
      - type: text
        text: |
          Even in a very low week, you may well get to the dentist. You do not want to go, and it does nothing for your spirits. But it is at ten past two on Wednesday, so you turn up. Meanwhile the swim that might really help, and that you could have at any time, does not happen.

          ‘Any time’ is the trouble. A plan with no slot has to be decided afresh every hour. Each time, later looks as good as now and a bit easier. By Sunday you have turned the swim down fifty times and felt slightly guilty for each.

          Giving it a day, a time and a place gets the deciding done once. It also lets you off for all the other hours. If the swim is on Friday, you are not failing to swim on Tuesday.
      - type: text
        kind: example
        text: |
          Bartek means to ‘get back into drawing’. Pressed for a day, he says Saturday. Pressed for a time, he says after he has dropped his son at football, at ten. And where? He had not thought. If he goes home he will lie down. So it will be in the car, facing the trees at the edge of the pitch.

          That shows him that the pad and pencil need to be in the glovebox. He puts them there the same night, and on Saturday he draws a tree.
      - type: text
        text: |
          Choosing the place made him picture it, and picturing it turned up the snag in advance. That is a good part of why the details matter.

          Pick the hours when you tend to have most in you. Where pain, shifts or children make the clock unreliable, fasten the plan to an event, such as the end of lunch. Then put it somewhere you will see without looking for it.

          Do not fill the whole week. A packed timetable is cheering to write and crushing to wake up to. Two or three slots are plenty at first, and you could begin with a single one tomorrow.
      - type: exercise
        kind: plan
        title: Book it like the dentist
        intro: Take one thing you have been meaning to do ‘at some point’.
        ifPrompt: Which day is it, and what time, or straight after what?
        thenPrompt: What will you be doing, in which spot, and what needs to be there already?
  - id: a-week-with-some-lift-forecast
    title: Guess the score before you go
    minutes: 6
    blocks:
      - type: text
        text: |
          Before you do anything optional, your mind runs a quick preview and tells you how much you will like it. You seldom notice this happening. You only hear the result, as ‘I don’t fancy it.’ Here is a chance to check one preview against the real thing.
      - type: exercise
        kind: rate
        title: Preview and performance
        intro: Choose a small pleasure within reach, such as a song you once loved, a piece of fruit or a page of a comic. Your first number is a guess. Your second is what you found.
        question: How much enjoyment is there in it?
        low: None whatever
        high: A great deal
        task: Do it now, for up to three minutes, with nothing else going on. Score it the moment you finish, going by how it was while it lasted.
      - type: text
        heading: Why previews run low
        text: |
          To picture how you will feel, you start from how you feel now. When you are low, you are imagining the park from the sofa, and the sofa gets into the picture. Previews also dwell on the start, with its shoes and cold air, and skip the middle where the good part usually is.

          A wrong forecast of this kind never gets corrected by itself. It tells you not to go, so you do not go, so nothing contradicts it.

          For one week, Adwoa writes two numbers beside each plan. Having her hair braided, she expects 2 and gets 5. Ringing her aunt, she expects 1 and gets 4. The market is 3 and 4. A leaving party is 3 and turns out to be 1.

          Nothing was wonderful, and the party was worse than she feared. That is useful too, and she decides that loud rooms can wait. But for quiet things with one other person, her guesses run about three points low.

          Her previews do not get any brighter for knowing this. She treats them as she treats the kitchen clock, which is ten minutes slow. When something looks like a 2, she adds three and decides on that.

          It takes five or six pairs of numbers to learn your own error. If no new plans are possible this week, score things that you have to do anyway.
  - id: a-week-with-some-lift-did-not-happen
    title: Find the minute the plan died
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I was going to go to the community garden on Thursday, and I didn’t. No willpower.’

          ‘Did you remember it on the day?’

          ‘Oh, yes. I was even dressed.’

          ‘So at that point you were going. Then what?’

          ‘I went to find my boots. And I thought, they’ll all ask where I’ve been since Easter.’

          ‘And then?’

          ‘I sat down on the stairs for a bit. Then it was too late.’

          ‘No willpower’ sounded like an explanation, but it would have led only to trying the same thing again with more self-disgust. The real obstacle was one question with no answer ready. This person needs a sentence, such as ‘I’ve had a rough few months, how are the beans?’
      - type: text
        heading: Walk through it slowly
        text: |
          A missed plan nearly always has a particular minute when it went from on to off. Find the last moment at which you still meant to do it, and look at what came next.

          If there was no such moment because you forgot, you need a reminder and nothing deeper. If you sat down ‘for a second’ on getting home, do the thing before you sit. If something was missing, like the fare or a clean shirt, that becomes the plan for the day before.

          Perhaps you knew as you wrote it that you would never go. Then it was too large, or it was somebody else’s idea of what is good for you. You are free to drop it and choose something you care about.

          Change one thing and book it again. Do not add a penalty, or double it to make up. And if looking back is only turning into a telling-off, leave the inquest and plan something half the size.
      - type: exercise
        kind: choose
        title: What happened in that minute?
        intro: Replay one plan from the past week or so that came to nothing. Add the change you will make, if you can see it.
        question: Where did it come off the rails?
        options:
          - It never crossed my mind until afterwards
          - I sat or lay down first
          - Something I needed was not ready
          - I pictured an awkward moment
          - I thought it would make no difference
          - Someone else’s needs took the slot
          - I was ill or in pain, and stopping was right
          - I never wanted to do it
  - id: a-week-with-some-lift-stepping-up
    title: Three weeks in and no happier
    minutes: 6
    blocks:
      - type: text
        text: |
          You have kept your side of the bargain. Most days you got dressed, walked to the corner and washed up. And you feel much as you did. It would be natural to stop, or to wait at this level until some reward turns up.

          But think about what has been restored so far. Would a week of dressing, washing up and walking to the corner make anybody happy? Those first steps get you moving. The things that used to feed you are probably a little further on.

          So let ease be your signal to step up, and leave mood out of it. When something happens most times you plan it, with less of a fight, it is ready to grow.
      - type: text
        heading: Which way to grow it
        text: |
          Longer is the obvious direction, and often the least useful. Try moving it closer to something you miss, such as company, skill or being of use.

          Ambrose has walked round the same block for twenty days. He could make it two blocks. What he misses since retiring, though, is being expected somewhere. So he bends the walk to pass the news stand, at the same hour, and buys his paper from the same man.

          A week later he starts collecting a paper for the woman next door as well. Beyond that he has pencilled in ‘ask about helping at the food bank’, and is not ready to think about it.

          Go up one notch at a time, and hold it for several days. Beware of the first good morning, when you will be tempted to do everything and then need three days to recover. If a notch proves too high, the one below is still yours.
      - type: exercise
        kind: steps
        title: The next three notches
        intro: Start from something you now manage fairly reliably, however small.
        question: How could it grow, one notch at a time, towards something you miss?
        hint: Put what you already do as number one.
      - type: text
        kind: caution
        text: |
          Do not build up like this if activity brings on pain or a delayed crash. ‘Good days and crashes’ is meant for that. And if your mood is getting worse, or has not stirred after a month of steady effort, see a doctor or a therapist. Activity is one kind of help among several.
