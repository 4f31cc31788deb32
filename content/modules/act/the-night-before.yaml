id: the-night-before
framework: ACT
level: 3
concerns: [sleep, anxiety]
topics: [rest, fear]
title: The night before something big
summary: Stop preparing at a time you choose, rest while you are keyed up, and leave the waking to the alarm.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-night-before-finished
    title: Zip the bag at eight, go to bed at eleven
    minutes: 5
    blocks:
      - type: text
        text: |
          There are two popular ways to spoil the evening before a big day. One is to go on preparing until two in the morning. The other is to go to bed at half past eight.

          The first comes from waiting to feel ready. But the uneasy sense of something left undone is mostly the fact that tomorrow has not happened yet. Another look at the notes cannot touch that. So preparation has to be ended by announcement, at a time you picked earlier, while you still feel that there is more to do.

          The second looks wiser. Yet your body gets sleepy by its own clock, and has not been told about the interview. Turn in two hours early and you are likely to lie awake for two hours. By your real bedtime you have decided that you can’t sleep, and are too alarmed to.

          That leaves a gap between stopping and bed. It will probably be a fidgety one, so plan something mild to put in it.
      - type: text
        kind: example
        text: |
          The night before her citizenship test, Shreya puts the letter and her glasses in her bag. At eight she puts the handbook in too, does up the zip and says, ‘That’s what I’m taking.’

          At twenty past nine she cannot recall the date of a battle. The bag is right there. She stands in the hall for a while, wanting to, and knows that there would be another date behind that one. She goes back to the ironing and her serial, and to bed at the usual time.
      - type: text
        text: |
          You may truly be underprepared. Even then, choose the one thing most worth an hour, and set an end to it. And if you are reading this at midnight with the notes still open, you can make the announcement now and go straight to your last step.
      - type: exercise
        kind: steps
        title: From last look to lights out
        intro: Make the evening as much like any other as you can.
        question: What is your last piece of preparation, how will you mark the end, and what follows until your normal bedtime?
        hint: Put a clock time on the ending.
  - id: the-night-before-anticipation
    title: Tomorrow has got into bed with you
    minutes: 6
    blocks:
      - type: text
        text: |
          Children cannot sleep before a birthday, and nobody thinks that they are doing it wrong. Something is coming, and the body knows. Weddings, operations and first days have mostly been got through by people who were awake at two.

          An adult adds a demand. Tonight of all nights I must sleep, so this fizzing has to stop. Then each flutter is an intruder to be thrown out, and you spend the night as a doorman.

          You could let it stay. It has a fair reason to be there. Lying warm and still with a stomach full of moths is a kind of rest, and costs less than fighting them.

          There is a difference between the feeling and the rehearsing. The fizz can have its side of the bed without your running through the speech again for it.
      - type: audio
        title: Move over and make space
        script:
          - say: This is for bed, so never play it on the road. Your eyes can be open in the dark. Switch it off if it doesn’t suit you.
            pause: 5
          - say: Something is happening tomorrow, and it matters to you. Find the place in your body that knows.
            pause: 15
          - say: Notice if it flutters, hums or grips. Let it go at its own speed.
            pause: 20
          - say: You might shift a little, as you would for a dog that has climbed up and means to stay.
            pause: 15
          - say: Now find some part of you that has not heard the news. An elbow, perhaps, or a heel. It is lying there as on any night.
            pause: 20
          - say: When a scene from tomorrow starts, you need not play your part in it. Feel the sheet. It is still tonight.
            pause: 30
          - say: Nothing is wanted from you until morning. You can both lie here, asleep or awake.
            pause: 20
      - type: exercise
        kind: choose
        title: A few words for your bedfellow
        intro: Silas, awake before his daughter’s wedding, settles on ‘Yes, I know, big day.’ Pick a line of your own, or leave this and put the phone down.
        question: What will you say when it stirs again?
        options:
          - Of course you’re here
          - You can stay, but we’re not rehearsing
          - This is what caring about it feels like
          - We’ll go together, tired or not
      - type: text
        kind: caution
        text: |
          If you are drowsy in the morning, get there some way other than driving. When quite ordinary days start to bring nights like this, week after week, ask a doctor about it.
  - id: the-night-before-alarm
    title: 3.10, 3.55, 4.20, and the taxi is at six
    minutes: 4
    blocks:
      - type: text
        text: |
          Before an early start, you may surface again and again with a jolt, sure that you have overslept. You grab the phone. There are hours to go. You work out how many, check that the alarm is still set, and sink back until the next time.

          You have hired a night watchman and are staying up to keep an eye on him.

          Each look brings a second of relief, which makes the next more likely. It also brings light and arithmetic, so that a stirring you would have forgotten becomes a proper waking. And it never tells you anything that you can use. If the alarm has not gone, the answer is always to lie down.
      - type: text
        heading: A proper handover
        text: |
          Do the sensible things once, with full attention. Check the time, morning or evening, the volume and the charge. Set one backup if a lot depends on it. A row of seven alarms mostly tells you that you do not trust the first six.

          Then turn the clock away, and put the phone where you can hear or feel it but not see it.

          The doubt will still come. Alarms have been known to fail, and no amount of checking takes that chance to nothing. Handing over means lying there with a sliver of ‘what if’, and with no idea what time it is.

          Yesenia has to catch the first bus to a hospital appointment. She puts her phone in a saucepan on the floor and tells it, ‘Your shift.’ She wakes three times. Twice she thinks ‘not my job’ and stays put. Once she looks. If you cannot leave it alone all night, letting one urge pass is how it starts.

          A broken night and a dawn start can leave you too sleepy to drive safely, so have a lift or a bus in reserve.
      - type: exercise
        kind: rate
        title: Off duty
        intro: You can try this in the daytime, with a timer.
        question: How willing are you to not know the time, and leave it to the alarm?
        low: I have to look
        high: It can tell me
        task: Set a timer for two minutes, check it once and turn it face down. At some point you will feel sure that it should have gone by now. Notice that feeling, and wait for the sound.
