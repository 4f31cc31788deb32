id: off-autopilot
framework: ACT
level: 2
concerns: [stress, low mood]
topics: [attention, habits]
title: Coming off autopilot
summary: Find the parts of your day that pass without you, and use a drink, a route and a chore to be there for a few of them.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: off-autopilot-missing-stretches
    title: Where were you between six and eight?
    minutes: 5
    blocks:
      - type: text
        text: |
          Suppose a detective wanted to know your movements yesterday. You are not a suspect, but she is fussy. She will accept only what you actually remember, and strikes out anything that begins ‘I must have’ or ‘I always’.
      - type: exercise
        kind: steps
        title: Your statement
        intro: Go through yesterday, or only the evening if you are tired. A real memory has some detail that belongs to that day alone.
        question: What do you truly recall, in order?
        hint: Where there is nothing, write ‘gap’ and roughly how long it lasted.
      - type: text
        heading: Reading the gaps
        text: |
          Most statements are more hole than cloth. Once you have done something a few hundred times, it can run without your attention, and little gets stored. This is one reason a stressful month can feel endless while it lasts and leave almost nothing behind.

          Autopilot is a fine piece of equipment. Nobody needs to be fully alive to every button they do up, and trying would be exhausting. The pity is that it does not select. It takes over whatever is familiar, and the familiar includes your home, your meals and the people you see most.

          Jasleen expects her gaps to be at work. In fact she can recall work in tiresome detail, because things kept going wrong. The big blank runs from six to eight. In that time she ate, and walked the old dog she has loved for thirteen years. She could not say which way they went.

          She is content to go on missing the bus ride. She would like the dog back.

          Look at your own gaps with that question. Is there one you would have liked to attend? Choose its first moment, such as the click of the lead, and try to be there for that much today. Collect one detail that would satisfy the detective.

          You may also find a stretch where being absent is a mercy, like a painful treatment or a grim shift. You can leave that one as it is.
      - type: text
        kind: caution
        text: |
          Ordinary gaps are dull ones. See a doctor if you find yourself in places with no idea how you got there, or if you or others notice your memory getting worse.
  - id: off-autopilot-familiar-drink
    title: Your ten thousandth cup
    minutes: 6
    blocks:
      - type: text
        text: |
          Fetch whatever you drink most often, so long as it has no alcohol in it. Tap water is ideal. If you cannot drink at the moment, holding and smelling something will give you most of this.
      - type: audio
        title: As if nobody had told you
        script:
          - say: This needs your hands and your attention, so keep it for when you are not driving. Leave your eyes open, and finish early if you want to.
            pause: 4
          - say: Suppose you have been handed this in a foreign country, and did not catch its name. Feel its weight, and its warmth or coolness.
            pause: 12
          - say: Look at the surface. See what is reflected there, and what happens when you tilt it.
            pause: 12
          - say: Bring it slowly closer. Find the distance at which a smell begins, if there is one.
            pause: 12
          - say: When it is cool enough, take a small sip. Notice which part of your mouth hears about it first.
            pause: 15
          - say: Swallow as you normally would. Then wait, and follow the taste until you cannot find it.
            pause: 20
          - say: Take a second sip, and see whether it is the same as the first.
            pause: 15
          - say: The rest is yours, to drink any way you like.
            pause: 3
      - type: exercise
        kind: prompts
        title: Tasting notes
        intro: Try to get past ‘nice’ and ‘normal’.
        questions:
          - What did you find that you could not have told someone beforehand?
          - At what point did your mind say it had got the idea?
      - type: text
        text: |
          Once you know what a thing is called, you mostly deal with the name. The mind says ‘tea’, fetches what it has on file, and saves you the bother of tasting. What you practised was putting the file aside and checking the thing itself.

          That is no guarantee of delight. Hugo has had instant coffee every morning since he was sixteen. Giving it his full attention, he discovers that it tastes of burnt cardboard, and that what he loves is the hot mug against his chest. He regards this as useful to know.

          A drink is an easy place to learn, since nothing hangs on it. But you also keep files marked ‘Mondays’, ‘my mother’ and ‘how I feel in the mornings’. Low mood in particular likes to report that everything is the same as ever. It may be some time since anyone went and looked.
  - id: off-autopilot-one-sense
    title: The way to the bus stop, by ear
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Notice your surroundings’ is an instruction that lasts about four paces. There is too much out there, and you have seen it all before. With nothing particular to do, your attention goes back indoors to its worries.

          It does much better with a narrow brief. If you have ever needed a postbox, you will know how a street can suddenly be full of things that are almost postboxes. You can use that on purpose, by putting one sense in charge of a trip you make all the time.

          Itzel has gone the same three hundred metres to the stop for six years, usually while arguing with her supervisor in her head. On Wednesday she goes by sound.

          Her own gate has two notes. There is water running under a drain cover. Her footsteps go dull beside the hedge and ring beside the wall, and somebody at number forty is practising scales. Then the supervisor cuts in, and she misses everything as far as the chemist. A shutter rattling up brings her back.

          She arrives no calmer, particularly. But she has been somewhere, and it was Wednesday there, as opposed to the same old morning she has been having for years.

          Worry and brooding have no weather and no date. They are much alike wherever you do them. The senses only report on here and now, which is why any one of them will serve as a way out to the street.

          Your route might be from the bed to the bathroom, on foot or on wheels. You could also do a short section, from one lamp post to the next, and daydream the remainder with a clear conscience.
      - type: exercise
        kind: choose
        title: Give one sense the lead
        intro: Think of a trip you will make within the next day. Pick a sense that works well for you and does not overwhelm you.
        question: What will you follow?
        options:
          - Sounds that are not engines
          - Everything of one colour
          - Whatever is above door height
          - Changes in the ground under my feet or wheels
          - Where the air turns warmer or cooler
          - Smells, and where each one ends
          - Shadows and reflections
      - type: text
        kind: caution
        text: |
          Traffic gets all your senses. Drop the game at crossings, and do not play it while driving or cycling.
  - id: off-autopilot-dull-chore
    title: How do your hands fold a towel?
    minutes: 5
    blocks:
      - type: text
        text: |
          Nobody is going to tell you that cleaning the cooker is secretly a joy. Chores are repetitive, and you may be doing more than your share. If so, ‘Sharing the load at home’ is the module for that.

          Still, part of what makes them dreary is the way we lean out of them. From the first plate you are measuring the distance to the last. The whole stretch is treated as a delay before your life resumes. Added up, such delays come to a fair slice of the life.

          We assume that we stop paying attention because a thing is boring. It also runs the other way. Anything becomes boring when you give it a tenth of your attention, as you will know from half watching a good film.

          Curiosity cannot be ordered up as a feeling. It can be started with a question, provided that you do not know the answer and can only get it by watching. Which hand leads when you wring out a cloth? Can you tell by sound when a pan is clean? What is the least force that will do the job?

          Ilya folds towels in a hotel basement, several hundred a shift. One night he tries to catch how he does it. It turns out that his left little finger makes a flick that squares the corner. He never taught it that.

          He watches this small expert with some respect for a dozen towels, then gets bored and puts the radio back on. A dozen is about right.

          Boredom will very likely turn up for you too, and you can examine that as well. Where is it, exactly? Many people find a sort of forward tilt, as if the body were already leaving the room.
      - type: exercise
        kind: rate
        title: One question, one chore
        intro: Pick a small job within reach, such as wiping a surface or pairing socks.
        question: How willing are you to be in this job for as long as it takes?
        low: I want it over
        high: I can be here for it
        task: Think of a question about it that only watching can answer. Work at your normal speed for two minutes, or for one sock, and find out. When you notice you are counting what is left, go back to the question.
