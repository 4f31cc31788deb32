id: making-things-again
framework: ACT
level: 3
concerns: [low mood, self-worth]
topics: [motivation, perfectionism]
title: Making things again
summary: Go back to drawing, writing, sewing, playing or building, and keep at it while your mind hands out marks.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: making-things-again-before-marks
    title: Maps of islands nobody asked for
    minutes: 5
    blocks:
      - type: text
        text: |
          A small child who has finished a painting will often walk off and leave it on the floor. The good part is over. It was the moment when the yellow ran into the blue.

          At some point the painting starts to be about the painter. It may happen through a sneer. It happens as often through praise, because once you are the talented one, each new piece could lose you the title. From then on, making anything means finding out what you are worth. Plenty of people quietly stop.

          You cannot become a person who has never been judged. But the first reason is usually still there under the later ones, and it can be chosen again on purpose.
      - type: text
        kind: example
        text: |
          Stellan has not drawn since he failed to get into art school, twenty-six years ago. Asked what he loved about it, he says, ‘Being good at it.’

          Then he goes further back, to age eight, and a roll of spare wallpaper. He drew islands. He would put in a harbour and then have to work out where its people got their water. He never showed them to anyone. What he loved was inventing a place and having it ask him questions.

          That evening he draws a coastline on a cereal box. It needs a bridge.
      - type: text
        text: |
          Notice how exact his reason is. ‘Being creative’ would have got him nowhere. Yours might be fitting parts together, making a racket or getting a smell to fill the kitchen.

          An exact reason is useful in two ways. It can be had in ten minutes, at any level of skill. And it can move to another craft, if your hands, eyes or purse no longer allow the old one.

          If childhood had no room for making things, or is no place you want to visit, go by what your fingers do now during a long phone call.
      - type: exercise
        kind: record
        title: Before anyone was marking
        intro: Find one time when you were lost in making something.
        fields:
          - label: What I was making, and out of what
          - label: The best moment in it
            hint: Something that happened before it was finished
          - label: What it later became about
          - label: A way to get that moment with what is in the house
            hint: Finding the pencil can be today’s share
  - id: making-things-again-badly
    title: Draw a dreadful horse
    minutes: 5
    blocks:
      - type: text
        text: |
          You will need a pen and something that was going in the bin. If drawing is not possible for you, a terrible rhyme about a horse, said aloud, works the same way. Do this first and read the reasons after.
      - type: exercise
        kind: rate
        title: Ninety seconds of bad art
        intro: You are about to make something poor, deliberately. Nobody will see it.
        question: How willing are you to have a bad thing exist with you as its maker?
        low: I couldn’t stand it
        high: Quite willing
        task: Draw a horse badly. Get the legs wrong. Cross nothing out, and carry on until it has a tail. Then look at it for ten seconds and put your initials on it.
      - type: text
        heading: What that was for
        text: |
          When you have made nothing for years, it seems that what you lack is time or an idea. Often the barrier is one particular feeling, the wince as something clumsy comes out of your own hand. As long as you must not feel that, you cannot begin, because nearly everything is clumsy at first.

          Aiming low lets you meet the wince by appointment. You find out where it lands in your body and how long it stays. You also find that your hand can keep moving while a voice says ‘embarrassing’. There is no need to answer the voice. About the horse, it may well be right.

          Watch for a sly turn. Part of you may have hoped that the horse would be bad in a charming way, and reveal a loose, natural gift. That is the old contest with new rules. A dull, lumpen horse has done the job in full.
      - type: text
        text: |
          Yetunde has owned four metres of beautiful cloth for six years and cannot cut it. She sets out to sew the ugliest bag she can from a stained pillowcase. Halfway along the first seam she starts unpicking, and loses the evening to getting it straight.

          Now she knows exactly where it catches her. For the second try, she leaves the unpicker in another room.

          You can take this into your own craft with the cheapest materials you have. And if you read this far with no horse, one leg would be a start.
  - id: making-things-again-taste
    title: Your ear is twenty years ahead of your fingers
    minutes: 5
    blocks:
      - type: text
        text: |
          You can hear exactly how the tune should go. Then you play it, and out comes something like furniture being moved. You know it is poor, and you know precisely why.

          This is the special misery of starting as an adult, or coming back after a gap. In all the years you were not practising, you were still listening, reading and looking. Your judgement has had daily training and your hands have had none.

          Friends say that it sounds lovely, which only makes you lonely. So leave the judgement standing. Look at what comes attached to it.
      - type: text
        heading: Two messages in one envelope
        text: |
          ‘That bar drags, and I have no business doing this.’ The first half is about the work, and gives you something to try. The second half offers nothing to do except stop. They arrive in the same voice, so the accuracy of one lends weight to the other.

          You can take the note and let the rest go on talking. When the disappointment comes, ask it to point. If it can name a bar, a joint or a sentence, work on that one spot and let the other faults stand for today.

          It is only fair to say that the gap may never close. As you improve, you hear finer faults, so it can seem that you are getting worse. People who make things all their lives are disappointed a good deal. They have come to treat it as part of the working conditions, like sawdust.
      - type: text
        kind: example
        text: |
          A man of 71 takes up the fiddle his father played. Whenever he hears himself properly, he puts it away and listens to the old recordings, which finishes him off for a week.

          He makes one change. At the moment he wants to shut the case, he plays the worst two bars once more, slowly. Then he may shut it. Some days he does, and some days he looks up half an hour later.
      - type: exercise
        kind: plan
        title: At the point where you usually stop
        intro: Plan for the moment of disappointment, since you can count on it coming.
        ifPrompt: What do you see or hear in your work right before you give up?
        thenPrompt: What one small spot will you work on first, even for a single minute?
  - id: making-things-again-sharing
    title: Post the poem and go and wash up
    minutes: 5
    blocks:
      - type: text
        text: |
          At five past seven, Soraya was pleased with her poem. At ten past, she sent it to a group of friends. By nine she has looked at her phone some thirty times, has two small hearts to show for it, and can see that the poem is rubbish.

          Not a word of it has changed since five past seven.

          Wanting a response is natural. Most things are made partly for someone, and a silence stings. But watching for the response does nothing to bring it. Each look asks ‘Am I any good?’, and since people are mostly at dinner or on a bus, nearly every look comes back as a no. She has had one quiet evening and felt it as thirty refusals.

          Watching also gets into the next piece. You begin making whatever did well last time, and drift from what you wanted to say.
      - type: text
        heading: Decide where your part ends
        text: |
          Ask why you are sharing it, and look for a reason that is complete once it has gone. To give something, say, or to join in, or to call the thing finished. The hope of applause will come along too, and it can.

          Then settle beforehand when you will look, and give your hands something to do until then. Wet or floury hands are ideal. The urge to check will rise and sink several times. You might name it as it comes, ‘wanting to know’, and go on with the pan.

          Soraya sends her next poem to one person, who once lost a mother too, and does not look until breakfast. There is no reply yet. She has already begun another.
      - type: exercise
        kind: steps
        title: Sending and walking away
        intro: Lay out one small act of sharing. Propping the thing on your own shelf, where a visitor might see it, counts.
        question: In order, what will you share and with whom, what will you do straight after, and when will you look?
        hint: Make the last step a return to making something.
      - type: text
        kind: caution
        text: |
          If a cool response leaves you hating yourself for days, or nothing at all has given you pleasure for a fortnight, talk it over with a doctor or a therapist.
