id: back-after-time-off
framework: CBT
level: 3
concerns: [stress, anxiety]
topics: [work, health, change]
title: Going back after time off
summary: Prepare for a return to work after illness or a hard time, with a trial run, a gradual plan and an answer for the curious.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: back-after-time-off-dry-run
    title: Use up some of the firsts beforehand
    minutes: 6
    blocks:
      - type: text
        text: |
          A first day back is really a dozen firsts. It may be your first alarm in months, first proper shoes, first crowded train and first sight of the building. Taken together they can use up a day’s strength before you have done any work.

          Most of them can be had early, one at a time, on days when nothing depends on it. Try on the clothes. Make the journey at the real hour and come home again. Spend a morning on something about as demanding as the job.

          Maxine, off for five months, rides to the stop outside her office a week ahead. Her stomach turns over at the sight of the sign. On a second trip it turns over less. She also finds that the timetable has changed, and that she needs to sit down after the hill.

          A hard rehearsal shows you what to plan for. If you cannot get there in person, go through it in your head. Dread tends to stop the film at the worst frame, so be sure to run it until you are home.
      - type: text
        kind: caution
        text: |
          Stay within what your doctor has cleared. If you were harmed or badly frightened at work, skip the audio and plan your return with a therapist.
      - type: audio
        title: There and back
        script:
          - say: Do this sitting somewhere safe, and not while you drive. Keep your eyes open if you prefer. If it becomes more than mildly uncomfortable, switch it off.
            pause: 4
          - say: It is the morning of your return. You are dressed, and a bit nervous. See yourself gather your things.
            pause: 12
          - say: Follow the way to work, whether that is across town or across the room.
            pause: 15
          - say: You arrive. Someone says hello, and you say it back. The nerves come in with you.
            pause: 12
          - say: Go to your place and start on one small, dull task. What do your hands do first?
            pause: 15
          - say: Something is awkward. Perhaps you have forgotten a code. See yourself ask, and be told.
            pause: 15
          - say: Now it is time for a break. Pick where you go.
            pause: 10
          - say: Your hours are done, and you leave. Go all the way to taking off your shoes.
            pause: 12
      - type: exercise
        kind: steps
        title: Firsts to get out of the way
        intro: Spread them over the days you have left, and keep the last day free.
        question: Which parts of the working day could you try in advance, easiest first?
  - id: back-after-time-off-gradual-plan
    title: Half the hours needs half the work
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘Take it easy and see how you go’ is kindly meant, and it is a poor plan. It leaves you to announce, in the middle of a busy shift, that you have had enough. Few people can do that in their first week back.

          Waiting until you are completely well has its own problem. Some of the stamina for a job only comes from doing it. A gradual return lets you rebuild it there, in stages that were agreed while everyone was calm.

          This does not hold for every illness. If effort brings a crash a day or two later, a timetable of rising hours can do harm. Tell your doctor before agreeing to one, and see ‘Good days and crashes’.
      - type: text
        kind: example
        text: |
          Melaku goes back to the hotel reception desk on mornings only. Nobody thinks about which hours those are. Mornings are when the whole hotel checks out, so he gets most of a day’s pressure in half the time. By the second week he is close to going off again.

          The plan is rewritten. He does eleven to three, in the back office at first, with no complaints to handle. Desk time is added in the third week, and longer hours in the fifth. Each Friday he and his supervisor take ten minutes to decide whether to move up or repeat the week.
      - type: text
        text: |
          So plan the duties as well as the hours, and raise only one at a time. Settle who is doing the rest, or it will be waiting for you in a heap. Base the first week on what you can do on a middling day, even if that looks embarrassingly little.

          To find useful adjustments, name the hardest moment of the job and ask what would ease it. It could be a stool, a quieter spot, written instructions or a later start. If work helped to make you ill, something about it has to be different for good.

          Rights and sick pay vary from place to place, so check with a union or an advice service. A doctor’s note that lists the changes often carries weight. Where shorter hours are impossible, one adjustment is still worth asking for.
      - type: exercise
        kind: record
        title: A draft to discuss
        intro: Take this to your doctor or employer as a starting point.
        fields:
          - label: Days and hours in the first week
          - label: Duties I will start with
          - label: Duties that wait, and who might cover them
          - label: The hardest moment, and what would ease it
          - label: When we review, and what would mean repeating a stage
      - type: text
        kind: caution
        text: |
          You should not have to bargain over this with someone who bullied or intimidated you. Ask for a different contact, and see ‘When a relationship is harming you’.
  - id: back-after-time-off-ready-answer
    title: ‘Hello, stranger, we thought you’d left’
    minutes: 4
    blocks:
      - type: text
        text: |
          For many people the work is the lesser worry. What keeps them awake is the corridor, and the first person who asks where they have been.

          It feels like a demand for a full account. Mostly it is a greeting. The asker has noticed you were gone, wants to be friendly and has somewhere to be in two minutes. They may be nervous of saying the wrong thing, and will gladly follow your lead.

          Without a line ready, you are likely either to freeze or to tell far more than you meant to. So decide now. A short true answer is easier to live with than an invented one, which has to be kept up. You can always tell someone more later, and you can never tell them less.
      - type: exercise
        kind: choose
        title: Try these in your own voice
        intro: Say each one aloud or under your breath. You may want one for friends and another for everybody else.
        question: Which could you say and then stop?
        options:
          - I was unwell, and I’m on the mend now
          - I had some things to deal with at home
          - I had a rough patch with my mental health and took time to get help
          - Long story, and I’m giving it a rest today
          - I’d sooner not go into it, but thanks for asking
          - Good to see you too
      - type: text
        heading: Then pass the ball
        text: |
          A pause after your line invites a second question. Ask one of your own, such as ‘What have I missed?’ Most people would much sooner talk about the new rota.

          Magda uses hers nine times on her first day at the sorting office, and it works on eight. The ninth person says, ‘Unwell with what, though?’ She says, in the same pleasant tone, ‘Oh, I’m not going into it. Is that machine still jamming?’ There is a small silence, and she lets it be his.

          What she had not prepared for was the friend who said nothing at all. It hurt, until she learned he had been trying to spare her.

          If even one line feels like too many, ask a workmate to put it about beforehand that you would like a plain hello.

          These lines are for ordinary nosiness. If someone corners you, or threatens to spread what they know, get backing from a manager or a union, and read ‘When a relationship is harming you’.
  - id: back-after-time-off-no-debt
    title: Trying to pay back your sick leave
    minutes: 5
    blocks:
      - type: text
        text: |
          Say it is your third week back. You are over the first nerves and feeling better than you expected. You are due to leave at two, but everyone else is flat out, and they covered for you all that time. You stay until four. Someone says it is good to have the old you back.

          Underneath is the idea that you have run up a debt. It is worth asking what the terms are. How many extra hours would clear it? Who would tell you when it was paid? A debt with no figure can never be settled, and you will go on paying until you drop.

          Then think of a time you covered for someone. You may have grumbled. But when they came back, did you expect them to work the weeks again? More likely you wanted them to stay well, so that you could stop covering.
      - type: text
        kind: example
        text: |
          Montse returns to the flower stall after an operation and is soon taking the dawn market run, to make it up to her business partner. Ten days later she is in bed for a week.

          Her partner is blunt. ‘I can plan round four hours a day. I can’t plan round ten and then none.’

          Now Montse leaves at noon, with buckets still to be emptied. She feels dreadful as far as the corner.
      - type: text
        text: |
          Feeling well on reduced hours shows that reduced hours suit you. It does not yet show that you are ready for more. Save any increase for a planned review, and judge by how your evenings are going as well as your days.

          Guilt will probably come when you keep to the plan. It tends to fade with repeats, provided you do not buy it off. Thank the people who helped, once and properly. If they were badly overloaded, that was a staffing matter.

          On days when you doubt you can walk out unaided, arrange to be expected somewhere else.
      - type: exercise
        kind: plan
        title: When the urge to repay comes
        intro: Think where you are most likely to offer more than was agreed.
        ifPrompt: What will you see or hear that makes you want to stay on or volunteer?
        thenPrompt: What will you tell yourself, and what will you do next?
      - type: text
        kind: caution
        text: |
          Go back to your doctor early if the old symptoms return, or if all your time at home goes on recovering. Slowing a plan is much easier than starting again.
