id: your-own-skills-card
framework: DBT
level: 3
concerns: [stress, anxiety]
topics: [habits, emotions]
title: The right skill at the right time
summary: Pick a coping skill that suits how strong the feeling is, keep it in working order, and find out what went wrong when it does not help.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: your-own-skills-card-matching
    title: A skill for a three and a skill for a nine
    minutes: 5
    blocks:
      - type: text
        text: |
          Ten minutes after learning that her rent is going up by a third, Pooja sits down to examine whether her feelings fit the facts. She reads the first question four times. Then she throws the pen across the room and decides that none of this stuff works.

          She had picked a good tool for a different moment. The stronger a feeling gets, the less thinking you have to spare. Any skill that involves weighing, wording or seeing another side needs a mind that is at least partly free.

          So before choosing what to do, take a rough reading. A handy test is whether you could follow a recipe right now.
      - type: text
        heading: What suits each level
        text: |
          If you could not, use something that needs no thought. Stop where you are, put the phone down, let your breath out slowly or leave the room. The whole aim is to make nothing worse. ‘Getting through a hard moment’ teaches these.

          If you could follow it with effort, you can manage a skill with one step. Name the feeling, or give your hands a job for twenty minutes.

          If you could follow it easily, this is the time for checking facts, making plans and having conversations.

          The mismatch can run the other way as well. Someone who reaches for distraction at every mild unease will get through each evening and never deal with anything. The emergency skills are there to bring you down to where the others can be used.

          Pooja goes out and waters the balcony, slowly. Later she can say, ‘I’m scared.’ It is the next morning before she looks up whether the rise is even allowed.
      - type: exercise
        kind: steps
        title: Your card
        intro: Put a single thing on each line, because at the top of the scale you will not be able to choose. Use whatever has helped before, whether or not it has a name.
        question: What will you use when you cannot think, then when you can think a bit, then when your head is clear?
        hint: The first line is the one to have, if you write no others.
      - type: text
        kind: caution
        text: |
          Thoughts of suicide or of hurting yourself are off this scale altogether. They call for another person, and ‘Need help now’ shows how to reach one.
  - id: your-own-skills-card-daily-record
    title: Sixty seconds on what you tried today
    minutes: 4
    blocks:
      - type: text
        text: |
          Coping leaves very little trace. The row you did not have and the message you did not send are nowhere to be seen by bedtime. The one time you lost your temper is on full display. Judged from memory, you will nearly always seem to be getting nowhere.

          People in DBT keep a brief daily card for this reason. Where a mood log records what happened to you, this records what you did about it. Have a go with the day you have had.
      - type: exercise
        kind: record
        title: Today’s entry
        intro: A few words a line. Stop when the minute is up.
        fields:
          - label: The trickiest moment
          - label: What I tried, if anything
          - label: When I thought of it
            hint: Before, during, afterwards or not until now
          - label: Did things go better, worse or the same for it?
      - type: text
        heading: The third line
        text: |
          That question about timing is where progress shows first. A new skill usually begins by occurring to you the next day. Then it comes an hour too late. Then it comes in the middle, and you ignore it. Each of these feels like failing, yet the thought is arriving earlier every time.

          Ned keeps his card on the lid of his sandwich box, and fills it in on the train home. For two weeks nearly every entry says ‘afterwards’. In the third there are two that say ‘during’. Reading back, he also sees that he has only ever used one skill, which is walking off. It suits the warehouse, and goes down badly with his boyfriend.

          Keep the record too small to dread. If it grows into a diary, it will be dropped in the first hard week, which is the week you would learn most from. A tick for ‘tried something’ can stand in on those nights.

          After a gap, start again from today. Five days filled in on a Sunday are mostly fiction.
  - id: your-own-skills-card-calm-practice
    title: Fire drills are held when nothing is burning
    minutes: 4
    blocks:
      - type: text
        text: |
          Under pressure, people do what they have done most often. You may have snapped, fled or apologised many thousands of times. A skill that you have read about once is up against all that, and it is being asked to make its first appearance on your worst day.

          There is a second problem with saving it for emergencies. If you only ever slow down when you are frantic, slowing down starts to remind you of being frantic.

          The answer is to run through it when you have no need of it. This will feel pointless, as there is no distress to relieve. You are only making the movements familiar. Here is a drill for one of the plainest skills, pausing before you act.
      - type: audio
        title: A pause, with nothing at stake
        script:
          - say: Leave this for later if you are driving. Otherwise, stay as you are, eyes open, and drop out whenever you have had enough.
            pause: 4
          - say: Start some small movement, like tapping your fingers or rubbing your sleeve.
            pause: 7
          - say: Now stop, and let your hands lie where they are.
            pause: 5
          - say: Name one thing you can see, and one thing you feel.
            pause: 10
          - say: Ask yourself what would be useful to do next. Any answer is fine.
            pause: 8
          - say: Start the movement again. This time, call the stop yourself, and go through the rest without me.
            pause: 25
          - say: That was the whole drill, and you have now done it twice.
            pause: 3
      - type: text
        text: |
          Once it is easy, try it on small annoyances, like a slow website or a lid that will not come off. These are the bridge between the drill and the real thing.

          Oluchi practises whenever she waits for the lift in her building. After a month, her mother says something about her hair, and she notices that her hands have gone still by themselves. She does go on to say the sharp thing. But there was a gap before it, and she had never had one of those.
      - type: exercise
        kind: plan
        title: Hang it on something daily
        intro: Choose one skill and stay with it for a couple of weeks. Ten seconds a time will do.
        ifPrompt: Which dull, calm moment comes round every day?
        thenPrompt: Which skill will you run through in it?
  - id: your-own-skills-card-troubleshooting
    title: ‘I tried that and it did nothing’
    minutes: 5
    blocks:
      - type: text
        text: |
          When a lamp will not light, you check the bulb and the plug before giving up on electricity. When a skill fails, people tend to go straight to ‘It’s useless’ or ‘I am.’ A skills teacher would want the details first. The talk might go like this.

          ‘I went for a walk after the phone call, and it did nothing.’

          ‘How long for?’

          ‘Twenty minutes.’

          ‘And where was your mind?’

          ‘On the call. I was working out what I should have said.’

          ‘So the call came along too. What did you do when you got in?’

          ‘Made dinner. Still furious.’

          ‘What would you usually have done?’

          ‘Rung back and screamed at him.’

          Two things have come to light. The skill was only half done, since the legs went for a walk and the attention stayed behind. And it partly worked, because there was no second call. Many skills are meant to get you through without damage. If you measure them by whether you felt fine, you will throw away ones that are doing their job.
      - type: text
        heading: Other places to look
        text: |
          You may have started too late, or stopped after thirty seconds. You may have been too hungry or short of sleep for anything to work well. Checking every few moments to see if the feeling has gone will also keep it close.

          Sometimes the feeling returns because its cause does. No amount of soothing will settle an unpaid wage, and that needs tackling as a problem.

          And some skills do not suit some people. Attending to the breath makes a fair number more anxious. After a few honest tries, you are free to cross one off.
      - type: exercise
        kind: choose
        title: Check the bulb and the plug
        intro: Take one recent time when something you tried fell flat. A guess gives you one thing to alter on the next go.
        question: What is the likeliest explanation?
        options:
          - I was too worked up for that kind of skill
          - I gave it very little time
          - My mind was still on the upset
          - I expected the feeling to vanish
          - I was exhausted, hungry or in pain
          - There is a real problem that needs solving
          - That one does not suit me
          - Looking back, it helped a little
      - type: text
        kind: caution
        text: |
          These skills were designed to be learned with a coach. If feelings overwhelm you most weeks despite practice, ask a doctor or a therapist about a DBT skills group or individual therapy.
