id: distraction-on-purpose
framework: DBT
level: 2
concerns: [stress, anxiety]
topics: [emotions, attention]
title: Distraction on purpose
summary: Use distraction as a short, chosen break from distress, strong enough to work and with a way back at the end.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: distraction-on-purpose-demanding
    title: Why the television is not working
    minutes: 5
    blocks:
      - type: text
        text: |
          The vet will ring some time after four. Until then there is nothing Edith can do, so she puts on a programme about houses. Twenty minutes later she has not seen a single house. She has been at the vet’s the whole time.

          Distraction works by taking up room. You can hold only a few things in mind at once, and whatever fills those places keeps other things out. Television asks so little that a strong worry can run right alongside it. The programme carries on whether you are there or not.

          What you need is something that stops when you stop. Edith gets out the jar of foreign coins and starts sorting them by country, then by year. Each time her mind leaves, her hands halt, and she notices. She is still worried at four, but she has not rung the surgery six times or wound herself any higher.
      - type: text
        heading: Match it to the moment
        text: |
          Mild unease may need no more than a podcast. Stronger distress needs a task with right answers, such as a puzzle, a recipe or a quick game.

          At the very top there is a twist. When you are badly shaken, hard thinking goes, and a cryptic crossword will only add failure to the pile. There you want something easy that comes fast and uses your eyes or hands. Dealing cards into suits would do, or pairing every sock in the drawer.

          So when a distraction fails, adjust it before you give up. If you can worry and do it at once, add a rule or speed up. If you keep getting stuck, drop a level.

          All this is for times when the problem cannot be worked on yet, or you are too stirred up to work on it well. It gets you across a stretch of time, and that is all it has to do. Thoughts of suicide or self-harm need a person more than a puzzle, and ‘Need help now’ will show you how to reach one.
      - type: exercise
        kind: rate
        title: Find your level
        intro: Try this on whatever is nagging at you now, provided it can safely wait.
        question: How much of your mind is it taking up?
        low: A corner
        high: All of it
        task: For two minutes, name animals so that each begins with the last letter of the one before. Cat, toad, donkey. If that leaves room to worry, take turns between animals and places. If it is too hard, name any animals at all, quickly.
  - id: distraction-on-purpose-other-way
    title: Three songs away from where you are
    minutes: 5
    blocks:
      - type: text
        text: |
          Miserable people reach for miserable songs, and angry people for loud ones. It makes sense. Music that matches your mood feels like being understood, and sometimes one good cry to one sad record leaves you clearer.

          The way to tell is to check how you are after half an hour. If you are on the ninth play and further down than when you began, the song has stopped keeping you company and started keeping you there.

          Music and comedy are made to produce feelings, and they work even when you know what they are up to. That means you can use them to start up a second feeling, one that pulls against the first. For dread you might want something with a swagger. For anger, try something tender or ridiculous. For heaviness, choose a beat.
      - type: text
        heading: Go by stages
        text: |
          The usual mistake is to jump too far. Turned down for a flat, Ekow puts on the happiest song he owns and lasts eleven seconds. It is like being grinned at.

          Another night he gets there in steps. He begins with a slow, sore one that agrees with him. Next comes one that is still sad but has a bass line. The third is an old highlife tune his mother used to cook to, and by then he can stand it. He gets up and puts some water on.

          With comedy, go for what you already know. A distressed mind has little patience for new characters, and an old favourite starts working before the joke arrives. Steer clear of anything close to the sore spot, and of sneering humour when you are cross. You need not laugh. A breath out through the nose shows that something else has got in.

          Being amused for three minutes is no insult to your trouble. It will be as serious afterwards as it was before.

          Choosing is hard when you are upset, so do it ahead of time. Even one title, saved where you can find it, gives you something to press.
      - type: exercise
        kind: steps
        title: A short running order
        intro: Pick the mood you most often get stuck in. Songs, sketches, clips and comic strips all qualify.
        question: What will you play first, second and third?
        hint: Begin near the mood, and end a little way off from it.
  - id: distraction-on-purpose-container
    title: A tin with a lid, on a high shelf
    minutes: 6
    blocks:
      - type: text
        text: |
          Telling yourself not to think about something gives the mind no action to carry out. It also sounds as if the matter will be dropped, so the part of you that cares keeps bringing it up.

          Putting it somewhere is a different instruction. You know what it is to put a thing away, and you know that things put away are kept. Picturing that can make it easier to leave a problem alone for a few hours. Use an everyday worry for this, such as a bill or an awkward message.
      - type: audio
        title: Putting it away for now
        script:
          - say: If you are driving, leave this until you have parked. You can keep your eyes open throughout, and end it whenever you choose.
            pause: 4
          - say: Pick one problem that you can do nothing about for the next few hours. Give it a label of two or three words, and leave out the details.
            pause: 12
          - say: Now think of something to keep it in. A tin, a trunk, a locker. What is it made of? How does it close?
            pause: 15
          - say: Put the problem inside, as it is, unfinished. If it does not fit, make the container bigger.
            pause: 12
          - say: Close it. Listen for the sound that makes.
            pause: 8
          - say: Set it somewhere out of the way, where you could find it again. Tell it when you will be back.
            pause: 15
          - say: If a bit of it turns up later, you can say, that is in the tin, and leave the lid on.
            pause: 8
          - say: Now look at what is really in front of you, and choose something to do with your hands.
            pause: 5
      - type: text
        text: |
          It will leak. Fumiko shelves a dispute with her energy company so that she can watch her grandson’s school play. It gets out during the first song and twice more before the end. Each time she thinks ‘sewing box, ten tomorrow’ and looks for him among the sheep. She sees most of the play.

          Not everyone gets pictures in their head. Writing the label on a scrap of paper and shutting it in a real drawer does the same job, and takes ten seconds.
      - type: exercise
        kind: record
        title: A ticket for what you left
        intro: Note it here, as a cloakroom would, so that you need not keep it in mind.
        fields:
          - label: The label
          - label: What it is in, and where
          - label: When I will collect it
      - type: text
        kind: caution
        text: |
          Stop if frightening memories come up. When those keep forcing their way in, they need more than a lid, and a therapist who works with trauma is the person to ask.
  - id: distraction-on-purpose-return-time
    title: Back at half past three
    minutes: 4
    blocks:
      - type: text
        text: |
          A sign on a shop door that says ‘Back at 3.30’ tells you the business is running. A shut door with no sign could mean anything.

          A break from distress and an escape from it can be the very same activity. The same game, on the same sofa, may be either. What separates them is whether you have arranged to come back.

          The natural plan is to return when you feel ready. But the moment you think of the problem you feel a pang, which seems to show you are not ready, so you play another round. By that rule you could be gone for weeks. And it is poor rest, because you half know you are hiding.
      - type: text
        kind: example
        text: |
          Gethin, who is 20, gets an email saying he has failed a unit. He is too upset to take in the rest, so he sensibly starts a game. He surfaces at two in the morning, feeling sick, with the email still unread.

          Next day he tries again. He picks something with an ending, a single match, and sets an alarm in the kitchen. He also decides what coming back will consist of: reading the second paragraph. When the alarm goes he does not want to. He reads it standing up. It is about how to resit.
      - type: text
        text: |
          Set the time before you start, since you will be in no state to judge once you are in. Be wary of feeds and anything else built to have no last page. And keep the return small. Nobody comes back willingly to ‘sort out my life’.

          At the set time, ask whether you could now do that one small thing. You are looking for able, which comes a good while before comfortable. If you truly are not, name a new time, once. Turning up only to rebook still keeps the shop open. Late at night, the right time to name is usually after breakfast.

          Some troubles have no task attached. Then coming back means asking yourself how you are, and waiting for the answer.
      - type: exercise
        kind: plan
        title: Write the sign
        intro: Use something you are taking a break from now, or are likely to soon.
        ifPrompt: What alarm or natural ending will tell you the break is over?
        thenPrompt: What one small thing will count as having come back?
