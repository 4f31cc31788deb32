id: hormones-heat-and-mood
framework: CBT
level: 3
concerns: [sleep, low mood, stress]
topics: [health, rest, change]
title: Hormones, heat and mood
summary: See how your mood and sleep move with a cycle or the menopause, make the hard days and hot nights easier, and bring a clear record to a clinician.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: hormones-heat-and-mood-charting
    title: ‘Oh, so that’s what that was’
    minutes: 5
    blocks:
      - type: text
        text: |
          For five days your life is plainly a mistake. Then your period starts, and you think, ‘Oh.’ It is possible to be surprised in this way every month for twenty years. A mood seldom says where it has come from.

          The error can run the other way too. Once you suspect hormones, a bad day near a period gets counted as proof, and a bad day at any other time gets blamed on the traffic. Memory finds whichever pattern it was looking for.

          The way round both is a very brief note each day, made before you check the date. The fine days matter as much as the rough ones. What you want to learn is whether there is a stretch when the trouble clears, and it takes two or three months to see that.
      - type: exercise
        kind: record
        title: Today’s line on the chart
        intro: Make the first entry here, then carry on wherever you will see it daily. Leave missed days blank instead of guessing.
        fields:
          - label: Mood from 0 to 10, and one word for it
            hint: On a busy day, put the number alone
          - label: Last night’s sleep
          - label: Anything in my body
            hint: Bleeding, pain, heat, headache
          - label: Anything else going on
          - label: Days since my last period began, if that applies
      - type: text
        heading: What might turn up
        text: |
          Nia, who is 27, finds a week of low numbers that lifts soon after bleeding starts. The rest of her month is good.

          Her aunt is 49, with periods that come when they please. Her chart shows no monthly shape at all, and at first she thinks it was a waste of ink. Then she sees that nearly every low day follows a night broken by heat. In midlife, or if you do not bleed, sleep and symptoms may tell you more than dates.

          A third person might find that they are low all month, and somewhat lower before a period. That matters, because waiting for it to pass would be the wrong plan. It is worth showing to a doctor. And if your worst days frighten you, go now, with however little is on the chart.

          The chart belongs to you. Finding a rhythm in your anger gives nobody the right to wave away what you were angry about.
  - id: hormones-heat-and-mood-lighter-days
    title: Your best week keeps making promises for your worst
    minutes: 5
    blocks:
      - type: text
        text: |
          Around day ten of her cycle, Parveen can do anything. That is when she offers to host the family lunch, take an extra shift and paint the hall. The dates she picks are about a fortnight off. She arrives at them sore, sleepless and near tears, cancels the lot and calls herself unreliable.

          We all tend to plan as though we will feel the way we do now. If your dip comes at a fairly regular time, you have something most low moods never give, which is notice. You can look at the calendar before saying yes.
      - type: text
        heading: Lighter, with something left in
        text: |
          Her first attempt is to clear those four days completely. It goes badly. With nothing to do and nobody to see, she lies on the bed and reviews her faults. Low mood feeds on an empty diary, whatever set it off.

          The next month she sorts more carefully. Things that call for patience or a brave face get moved. Things that carry her along stay in, such as a slow swim and a film with a friend who needs no entertaining. She still feels rotten, but she cancels nothing, and so there are no apologies to make afterwards.

          Plenty cannot be moved, of course. Rotas and children take no account of cycles. Then the easing has to happen at the edges, with plainer meals and a floor left unswept.

          Treat the forecast as you would a chance of rain. Some months the dip never comes, and there is no need to go looking for it. If your timing is irregular, keep a lighter day ready to use when the first signs show.

          As for the sudden certainty that you must resign or move house, write it down and read it in a week. If it still looks true then, it deserves your attention.

          One kind of thought should never be left for a week. If the dip makes you want to die or to hurt yourself, open ‘Need help now’ that day, however sure you are that hormones are behind it.
      - type: exercise
        kind: choose
        title: A favour for the person you will be
        intro: Find the next likely dip and see what is already booked there.
        question: What could you arrange now?
        options:
          - Only pencil a dot on those days
          - Move one demanding thing to a better week
          - Get in some food that needs no effort
          - Fix an easy hour with someone I like
          - Keep a gentle version of my usual exercise
          - Swap a chore or a shift ahead of time
          - Check the date before I agree to things
  - id: hormones-heat-and-mood-hot-flush
    title: Three minutes of heat, and the commentary on top
    minutes: 5
    blocks:
      - type: text
        text: |
          It starts in the chest and climbs. Odette is halfway through showing a couple round a flat, and she can feel sweat gathering on her lip. ‘They’re staring. I look past it. I have to make this stop.’ She loses her sentence, rushes the last two rooms and thinks about it all evening.

          A hot flush is a physical event. Changing hormones make the body’s thermostat touchy, so that it throws off heat at the slightest excuse. You did not think it into being, and you cannot think it away.

          What you say to yourself can still alter how bad those minutes are. Embarrassment brings its own heat and its own racing heart, and it lasts long after the flush has gone. CBT for the menopause works on that part. People often find that flushes bother them less, even when they come as often.
      - type: text
        heading: Two thoughts worth checking
        text: |
          One is about other people. From inside, it feels as if you must be glowing like a stove. Odette asks her sister to tell her honestly what one looks like. ‘A bit pink. I’d have thought you’d come up the stairs.’ Some flushes do show. Even then, onlookers have many explanations to hand and not much interest.

          The other is ‘I can’t stand this, it goes on for ever.’ She times a few. Most are over in about three minutes, and she has stood every one.

          At the next viewing she thinks, ‘Here it comes. Three minutes, and they’re looking at the cupboards.’ She slips off her jacket and carries on talking. She is every bit as hot. By the time she has locked up, she has forgotten about it.

          Now and then someone does make a remark. That is their bad manners, and at work you are entitled to object.
      - type: exercise
        kind: prompts
        title: Rewrite the commentary
        intro: Pick a recent flush that happened in company. If no thought comes back to you, listen out during the next one.
        questions:
          - What did you tell yourself as the heat rose?
          - What did anyone really say or do?
          - What short, true sentence would you prefer to hear in your head?
      - type: text
        kind: caution
        text: |
          Have new flushes checked by a doctor, as they have more than one cause. Sweating with chest pain or severe breathlessness is an emergency.
  - id: hormones-heat-and-mood-night-sweats
    title: Soaked at 3 a.m., and back down in five minutes
    minutes: 4
    blocks:
      - type: text
        text: |
          You wake drenched. On goes the big light. You hunt through a drawer, strip the bed, fight a clean sheet onto it and look at the time. You work out how little of the night is left. The sweat itself was over in a few minutes, but you have now done a quarter of an hour’s housework and some arithmetic, and you are thoroughly awake.

          You may have no say over being woken. You have some over what follows. Light, decisions and crossness all tell the brain that the day has started. A good routine removes as many of them as it can, so that you get dry without ever quite surfacing.

          Most of the work is done at bedtime. Lie on a large towel, which can be pulled out and dropped on the floor on the side you do not walk on. Keep a dry top and some water within reach. Use two thin covers in place of a thick one, because a chill often follows the heat.
      - type: exercise
        kind: steps
        title: A routine for half-shut eyes
        intro: Aim for something you could do by feel. If you get dizzy or might fall, make it one that keeps you in bed.
        question: From waking wet to lying down again, what happens in what order?
        hint: For tonight, a spare top under the pillow may be the whole plan.
      - type: text
        kind: example
        text: |
          Nerys has had sweats since cancer treatment brought her menopause on at 38. Her routine is covers off, top off, towel out, dry top, sip, lie down. The step she finds hardest is leaving the clock alone.

          She also used to lie there raging at how unfair it was. It is unfair, and she now says so by day, to a friend. At night she keeps to ‘Wet again. Dealt with.’ She gets back to sleep quickly about half the time.
      - type: text
        text: |
          When sleep does not return, ‘Awake in the small hours’ takes over from here.
      - type: text
        kind: caution
        text: |
          Do not assume that night sweats are hormonal. A doctor should hear about any that are new or drenching, and soon if you also have a fever, a lasting cough, a lump or weight loss you cannot explain.
  - id: hormones-heat-and-mood-clinician
    title: The appointment always falls on a good day
    minutes: 5
    blocks:
      - type: text
        text: |
          Petra booked it from the bottom of a terrible week. By the time it comes round she feels fine, and a bit of a fraud.

          ‘I get a little up and down before my period. I suppose everyone does.’

          The doctor agrees that it is very common, and she is outside again in six minutes.

          Three months later she goes back with a sheet of paper, and reads from the top of it.

          ‘For eight days each month my mood is two or three out of ten. It clears when I bleed. I’ve missed five days of work since March. I’d like to know what could be causing it, and what the options are.’

          This time there are questions, a blood test and a second appointment.
      - type: text
        text: |
          Her record spoke for the person who could not be there, the one in the bad week. Notice that she boiled it down. A clinician with ten minutes cannot read ninety entries. They need the pattern and what it stops you doing, since ‘common’ covers everything from a nuisance to a wrecked life.

          Go when mood, heat, pain or poor sleep is getting in the way of work or the people you love. You need not wait until the chart is complete. There are several kinds of treatment for cycle and menopause troubles, and which might suit you is a matter for that conversation.

          Some people are brushed off even with good notes. If you hear ‘It’s your age’, you can ask, ‘What can be done about it, and what else might it be?’ You can also ask for someone with more experience in this area.
      - type: text
        kind: caution
        text: |
          See a doctor promptly about very heavy bleeding, bleeding between periods, or any bleeding a year or more after they stopped. If part of the month brings thoughts of suicide, use ‘Need help now’. Those thoughts need care even when you expect them to lift in a few days.
      - type: exercise
        kind: record
        title: The top of your sheet
        intro: Write it so that it could be read aloud in half a minute.
        fields:
          - label: What happens, and when
          - label: How long this has been going on
          - label: What it has stopped me doing
            hint: The most useful line, if you write only one
          - label: What I take or have already tried
          - label: The question I want answered
