id: uneasy-after-dark
framework: CBT
level: 3
concerns: [sleep, anxiety]
topics: [rest, fear]
title: Uneasy after dark
summary: Tell real night-time risks from unease, stand down from listening, and get used to the dark or an empty home at your own pace.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: uneasy-after-dark-unsafe-or-uneasy
    title: Would it still worry you at noon?
    minutes: 5
    blocks:
      - type: text
        text: |
          Plenty of adults are frightened at night, and few of them say so. Before working on the feeling, it is worth finding out whether it has a point. Nobody should train themselves to sleep through a real danger.

          The strength of the fear will not tell you. It can be overwhelming in a very safe house. A better guide is whether there are facts that you could show to someone in daylight.
      - type: text
        kind: example
        text: |
          On the ground floor lives Nam, whose window does not latch. Twice this month somebody has tried the street door. At noon he still thinks this is a problem, and so does everyone he tells.

          On the fourth floor lives Polly, who has two good locks, a chain, a wedge and a camera. In nine years nothing has happened. At noon she can laugh about it. At midnight she is pricing a second camera.
      - type: text
        text: |
          Nam needs a repair, and to report what he has seen. Once the latch is fixed he will probably sleep better. That is typical of fear with a practical cause: it eases when the cause is dealt with.

          Each of Polly’s purchases bought her about a week. If sensible measures are in place and the fear keeps asking for more, then more is unlikely to satisfy it. The camera has even given her something new to check.

          So make one inspection, by day. Think about doors, windows, a working smoke alarm and a way to call for help. Ask what a calm neighbour in the same building would consider enough. Settle your standard then, and do not reopen it after dark. If you have energy for one thing only, test the smoke alarm.
      - type: exercise
        kind: record
        title: The daylight inspection
        intro: Keep this to the building and its fittings. If it is night now, come back in the morning.
        fields:
          - label: What is already in place
          - label: Anything that needs mending, and who could do it
          - label: What I have added that only helped for a while
          - label: What I will count as enough at bedtime
      - type: text
        kind: caution
        text: |
          If you fear a particular person, inside your home or outside it, take that seriously even without proof. Read ‘When a relationship is harming you’, and ring emergency services if you are in danger. Some streets and buildings are unsafe, too, and being unable to afford a move is no fault of yours.
  - id: uneasy-after-dark-listening-out
    title: The house creaks in the daytime too
    minutes: 5
    blocks:
      - type: text
        text: |
          This one starts with a minute or two of listening. It works best in daylight, or at an hour when you feel at ease at home. Skip it if you sometimes hear voices.
      - type: audio
        title: Counting the noises
        script:
          - say: Sit somewhere indoors for this, never in a car you are driving. There is no need to shut your eyes, and if it makes you jumpy you can break off.
            pause: 4
          - say: Listen as hard as you can to the room you are in. Count each separate sound.
            pause: 20
          - say: Now listen further off, through the walls and above the ceiling. Add those to your count.
            pause: 20
          - say: Notice whether there is one you cannot explain. Leave it unexplained.
            pause: 10
          - say: Next, give your mind a job. Think of a food beginning with A, then B, and keep going.
            pause: 30
          - say: You can leave the alphabet there. What became of the noises while you were busy?
            pause: 8
      - type: text
        text: |
          Most people find several sounds they had not heard a minute before. The sounds were there all along. Attention works like a volume knob, and at night fear turns it right up.

          Buildings do tick and knock as they cool, and there is less traffic to cover it. But listening out does the rest. You lift your head off the pillow to make sure that there is nothing, and so you hear something, and so you listen harder. The silence you are waiting for does not exist in any house.

          Owain used to mute the television at every click. One Sunday afternoon he counted eleven noises, including the ‘footstep’ on the landing, which comes shortly after the heating goes off. He still hears it at night, and his stomach still tightens. He says ‘Pipes’, and leaves the sound on.

          You do not have to stand guard in order to be roused. A loud or unusual noise tends to get through by itself, the way your name does across a room. The alphabet is always there, should you want somewhere else to put your mind.
      - type: exercise
        kind: plan
        title: After the next creak
        intro: This is for the small, familiar noises of a home you know to be secure.
        ifPrompt: Which sound usually sets you listening?
        thenPrompt: What will you call it, and what will you turn back to?
      - type: text
        kind: caution
        text: |
          Voices that nobody else hears, or noises that seem to carry messages for you, are worth taking to a doctor soon. They will have met this before, and there is help for it.
  - id: uneasy-after-dark-by-degrees
    title: From every light on to one small lamp
    minutes: 5
    blocks:
      - type: text
        text: |
          Until she was 61, Pilar had never spent a night alone. She went from a bedroom full of sisters to a marriage. Now she is divorced, and she sleeps with the ceiling light on, the television talking and the wardrobe door open so that she can see inside.

          Once, disgusted with herself, she turned everything off. She lasted twenty minutes, and was more frightened the next night.

          Wariness of the dark is part of being a creature that relies on its eyes. It fades with experience of dark places where nothing happens. If you have always had a light or another person, you may never have collected that experience. It can be gathered at any age, in amounts small enough that you stay to see how things turn out.
      - type: text
        heading: Practise before bedtime
        text: |
          It is hard to be brave and fall asleep at the same time, so separate the two.

          Pilar begins at seven in the evening. She sits on the bed with the light off and the door ajar. At first the room is solid black. After five minutes her eyes have adjusted, and there is the chair, with her cardigan on it. She had never waited long enough to see that.

          When that gets dull, she changes one thing at night. The ceiling light gives way to a lamp. A week later the lamp moves to the hall. Each change costs her a poor night or two. The television is proving harder, and she has put it on a timer.

          Decide each step in the daytime, and move on when you have seen it go all right several times. You also choose where to finish. There is no prize for total darkness, and a night light harms nobody.
      - type: exercise
        kind: steps
        title: Dimming by stages
        intro: Think of what you rely on now, whether light, sound or having someone near.
        question: In what order could you turn those down, gentlest change first?
        hint: One minute in a dim room, with your hand on the switch, counts as a stage.
      - type: text
        kind: caution
        text: |
          Always keep enough light to reach the toilet without falling. If darkness brings back something that was done to you, put the light on and stop. That fear deserves a therapist’s company.
  - id: uneasy-after-dark-jolts
    title: Odd things that happen on the edge of sleep
    minutes: 5
    blocks:
      - type: text
        text: |
          Falling asleep involves several changes in the brain and body, and they do not always happen in step. The results can be startling.

          The best known is the jolt. You are drifting off, you seem to miss a stair, and your whole body jumps. It is very common, and more so when you are overtired or have had a lot of coffee.

          Stranger is waking up unable to move. While you dream, most of your muscles are switched off, which stops you acting the dream out. Now and then you wake before they come back on. This is called sleep paralysis. It lasts from seconds to a couple of minutes, and ends by itself.

          Your breathing carries on throughout, though your chest may feel heavy. Scraps of dream can linger too, so that you sense or see someone in the room. People all over the world have given that visitor a name.
      - type: text
        kind: example
        text: |
          It happens to Olu twice during his exams, and he tells nobody, because he thinks he is losing his mind. He starts putting off sleep, which makes another episode more likely.

          By the third time he has learned what it is. He thinks, ‘Woke up in the wrong order.’ He gives up straining to sit, and works on moving one finger. It is still horrible, but afterwards he turns over and goes back to sleep.
      - type: exercise
        kind: choose
        title: Ready for another one
        intro: Fighting tends to add to the fright. Having even one of these in mind gives you something else to do.
        question: What might you try, during an episode or to make one less likely?
        options:
          - Tell myself what it is and that it ends
          - Wiggle one finger or toe
          - Let my breathing look after itself
          - Settle on my side, if that is comfortable
          - Keep steadier hours this week
          - Tell one person that it happens
      - type: text
        kind: caution
        text: |
          A lesson cannot tell what your own episodes are. See a doctor if they are new, frequent or make you fear bed. Go soon if you fall asleep suddenly by day, go weak when you laugh, wake gasping, jerk repeatedly, or wake with a bitten tongue or wet bed. Do not drive until those have been checked.

          Weakness that stays once you are fully awake, a drooping face or slurred speech needs emergency help.
