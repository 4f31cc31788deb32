id: landing-the-day
framework: CBT
level: 2
concerns: [sleep, stress]
topics: [rest, habits]
title: Bringing the day in to land
summary: Shape the last part of your evening so that you reach bed with less on your mind and your sleepiness intact.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: landing-the-day-buffer
    title: The last useful thing you do tonight
    minutes: 5
    blocks:
      - type: text
        text: |
          At ten to eleven, Carmen is hanging out washing and disputing a gas bill on her phone. At eleven she is lying in the dark, exhausted, with her mind going like a sewing machine. She would never expect her four-year-old to go from a bouncy castle to sleep in ten minutes.

          Alertness takes a while to drain, and while it lasts it hides how sleepy you are. The slowing down has to happen somewhere. If you leave no room for it before bed, it takes place in bed, where it feels like being unable to sleep.

          A buffer moves it earlier. You pick a point, perhaps three quarters of an hour before bed, after which you stop being useful. Nothing more gets solved, answered or bought.
      - type: text
        heading: What goes in it
        text: |
          Baths and candles are optional. The test of an activity is whether you could put it down halfway without minding. An old comedy may pass where a gripping novel fails. Lower lights help, and so does anything with no other person waiting at the end of it.

          Order matters more than people expect. Many get nicely drowsy, then stand up to lock the door, pack a bag and scrub their teeth under the brightest lamp in the home. Do those jobs at the start, so that when sleepiness comes you have only to walk to bed.

          Carmen cannot spare three quarters of an hour. She manages fifteen minutes, on the kitchen floor with her back against a cupboard, looking through a seed catalogue. Some washing stays in the basket. She notices that she has started yawning again.

          Even five minutes makes an edge to the day. Keep it loose, and skip it when life gets in the way. A routine that must be performed perfectly has become one more job.
      - type: exercise
        kind: steps
        title: From busy to bed
        intro: Design this for an ordinary night, with the time and space you really have.
        question: What will happen, in order, between your last task and lying down?
        hint: Put the bright, upright jobs first and the quietest thing last.
  - id: landing-the-day-next-steps
    title: Hold tomorrow’s meeting at seven this evening
    minutes: 6
    blocks:
      - type: text
        text: |
          For a busy person, the pillow may be the first quiet place all day. Your mind has been waiting since morning to raise a few matters, and at last it has you alone.

          It is a poor time for a meeting. You cannot look anything up, ring anyone or write anything down. So nothing gets settled, and each item comes round again.

          You can offer an earlier slot. Sit down for ten minutes, at least a couple of hours before bed, and ask what is likely to bother you tonight. Beside each concern, write the next step and when you will take it.

          The step is what makes this work. A bare list of troubles only reminds you of them. But the mind will often let go of a thing that is unfinished, so long as it is in hand.
      - type: text
        kind: example
        text: |
          Dafydd farms sheep and does this on the back of a feed invoice, after his evening meal.

          - Noise from the trailer wheel. Jack it up before I load, first thing.
          - Can’t cover the vet’s bill. Ring at nine and ask about paying in parts.
          - No idea what to do about the lease. Ask my sister on Sunday who she used.
          - Mam’s scan. Nothing to do until the 14th. I’m going with her.

          He has solved none of them. That night the wheel and the bill stay away. The scan still comes, as he thought it might.
      - type: text
        text: |
          As his list shows, finding out who to ask is a step. So is stating plainly that there is nothing to be done yet.

          When an item turns up in bed, tell it what was decided: ‘That’s down for nine o’clock.’ Decline to go into it further. Anything new can go on tomorrow evening’s page. It may take a week before your mind trusts that the meeting will really be held.

          If ten minutes starts stretching to forty, cut back to a single concern and shut the notebook.
      - type: exercise
        kind: record
        title: This evening’s business
        intro: If you are reading this in bed, give it a few words only, and do it properly tomorrow.
        fields:
          - label: The thing most likely to come up tonight
          - label: Its next step, and when
          - label: The runner-up
          - label: What happens next with that one
          - label: Anything that can only be waited for
  - id: landing-the-day-sofa-doze
    title: Staying awake past the weather forecast
    minutes: 4
    blocks:
      - type: text
        text: |
          It seems like a bad joke. At half past nine no power on earth could keep your eyes open. You surface as the credits roll, creep to bed so as not to lose the feeling, and lie there until two.

          The need for sleep builds up all day, much as hunger does. By evening you have a good appetite, and you depend on it to carry you over into the night. A doze is a snack before dinner. It is too small to nourish you and big enough to take the edge off.

          People seldom count these dozes, because they never decided to have them. If you often have to ask what happened in the programme, you are probably having one.

          There is some comfort in it. The sofa shows that you can fall asleep with no effort at all. The task is to save that for an hour or so.
      - type: text
        heading: Act before you are under
        text: |
          Resolve is no help, as the part of you that would do the resolving is the part that nods off. Change the conditions beforehand.

          Czeslaw, a widower of 74, always goes at the same point, soon after the weather. He is warm, fed and tilted back, with one lamp on. He tries sitting forward, and wakes up sitting forward.

          What works is moving the washing up. He now leaves it until the weather comes on, and afterwards sits on a dining chair to play patience. He misses the doze, which was the sweetest sleep he got. On most nights, though, he is off before midnight.

          If the nodding starts within half an hour or so of your bedtime, there is no need to fight it. Go to bed. And where illness means that you need to sleep in the evening, have the sleep.
      - type: text
        kind: caution
        text: |
          Giving up the doze may cost you some sleep at first. In pregnancy, or with bipolar disorder or epilepsy, ask your clinician before trying. If it leaves you drowsy next day, do not drive.
      - type: exercise
        kind: choose
        title: Get past the danger hour
        intro: Work out when you usually drift, and try one of these on one evening.
        question: What could you set up before then?
        options:
          - A more upright seat
          - The blanket left in another room
          - The main light on until I start winding down
          - Something for my hands, like mending or cards
          - A small chore saved for that time
          - A phone call with someone chatty
          - Asking someone to say my name if I nod
  - id: landing-the-day-word-game
    title: Apple, bucket, canoe
    minutes: 5
    blocks:
      - type: text
        text: |
          A mind cannot be emptied on request, but it can be occupied. There is only so much room for inner talk and pictures. Fill that room with something harmless, and tomorrow’s difficult phone call has trouble getting in.

          Counting sheep is too easy, since you can count and fret at once. A hard puzzle wakes you up. What you want lies in between, with no story, no score and nothing to do with you.

          One such game goes through the alphabet. For each letter, think of a plain object and look at it for a few seconds before moving on. A string of unconnected pictures is rather like what the mind produces anyway as it nears sleep.
      - type: audio
        title: The first few letters
        script:
          - say: This may make you drowsy, so it must not be played while driving. Have your eyes open or closed, and give up whenever you please.
            pause: 4
          - say: A is for apple. See its colour, and whether it has a stalk.
            pause: 10
          - say: B is for bucket. It might be metal or plastic. Look at the handle.
            pause: 10
          - say: C is for canoe, pulled up on some grass.
            pause: 12
          - say: Find your own for D. Take the first ordinary thing that comes.
            pause: 15
          - say: Now E. If a letter is slow, or brings something you dislike, pass on to the next.
            pause: 15
          - say: Carry on by yourself from F. Whenever you lose your place, start from any letter you fancy.
            pause: 45
      - type: text
        text: |
          Choose your material with a little care. Destiny, who is nineteen, first tries people’s names, and gets as far as the J who dumped her. Things in a supermarket suit her better. She does not see pictures in her head, so she says each word slowly to herself, which does the same job.

          The game cannot make you sleep. If you reach Z, you have at least spent the time in duller company than your worries. Should you be getting cross, leave it and sit up with something quiet for a while.
      - type: exercise
        kind: rate
        title: Try it while you are awake
        intro: A daytime run shows whether this game is the right size for your mind.
        question: How crowded is your head?
        low: Nearly empty
        high: Packed
        task: Pick a bland subject, such as animals or things in a shed. Go through five letters or ten, lingering on each.
      - type: text
        kind: caution
        text: |
          A head that races most nights for weeks is worth mentioning to a doctor. Do so promptly if it races all day too and you feel little need for sleep.
