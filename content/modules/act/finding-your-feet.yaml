id: finding-your-feet
framework: ACT
level: 1
concerns: [stress, anxiety]
topics: [attention, emotions]
title: Finding your feet
summary: Notice when thoughts and feelings have carried you off, steady yourself, and get back to what you were doing while they are still there.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: finding-your-feet-swept-away
    title: Did I already wash my hair?
    minutes: 4
    blocks:
      - type: text
        text: |
          You are in the shower, and you are also in next week’s meeting with the landlord. He has said something outrageous. You have made a fine reply. Your heart is going and your jaw is set. Then the water runs cool, and you find you are holding the shampoo with no idea whether you have used it.

          For several minutes you were swept away. A thought had stopped seeming like a thought and become the place where you were. Your body joined in as if the landlord were really there.

          Minds do this all day, and much of it is harmless. It matters when it takes you from something you care about, or starts choosing your actions. You might come out of that shower and snap at the first person you see.
      - type: text
        heading: You only ever catch the return
        text: |
          Nobody notices the moment of leaving. The part of you that would notice has gone along too. So there is little point in vowing to stay present. What you can practise is the other end, the second when you come to.

          Acceptance and commitment therapy, or ACT, sets great store by that second, because it is the first one in which you have a choice. Most of us spend it on a telling-off: ‘There I go again, what is wrong with me?’ That is a fresh current, and away we go.

          Try marking it with a plain note of where you have been. ‘Ah, at the landlord’s.’ You do not have to decide whether the worry is true, or make it leave. The rent may be a real problem that deserves half an hour with a pen.

          Since you cannot rely on coming to by chance, borrow a reminder from your day. A kettle, a doorway or a tap will do.
      - type: exercise
        kind: plan
        title: Borrow a reminder
        intro: Pick something that will happen a few times before you next sleep. One catch is plenty for a tired day.
        ifPrompt: Which everyday sound or action will be your cue?
        thenPrompt: What few friendly words will you use to ask where your mind has been?
      - type: text
        text: |
          At first it may seem that you drift more than you used to. Most likely you drift as much as ever, and are now there to see some of it.
  - id: finding-your-feet-steadying
    title: The parts of you that still take instructions
    minutes: 5
    blocks:
      - type: text
        text: |
          Try this one before reading the reasons. Use whichever parts of your body move and feel comfortable, and skip any that hurt. It works lying down too.
      - type: audio
        title: Feet, hands, back
        script:
          - say: This is for somewhere you can be still, so never at the wheel. Keep your eyes open if you like. Stop whenever you want to.
            pause: 4
          - say: Notice what is going on in you. Worry, tiredness, nothing much. Whatever it is can stay.
            pause: 10
          - say: Press your feet lightly into the floor, or your heels into the bed. Any part that is resting on something will do. Feel it push back.
            pause: 12
          - say: Ease off. Now press again, half as hard. You chose that.
            pause: 10
          - say: Lay a hand on whatever is nearest. Spread the fingers slowly, then draw them in.
            pause: 12
          - say: Let your back grow a little longer, as far as suits it. Notice where your head ends up.
            pause: 12
          - say: Check on the feeling you began with. It may be the same. Around it is a body, and you are the one moving it.
            pause: 12
          - say: Make one more small movement, any you please, and end with that.
            pause: 4
      - type: text
        heading: What that was for
        text: |
          You cannot tell dread to stop and expect it to obey. You can tell a thumb to move, and it moves, even in the thick of dread. Slow, chosen movement puts you back in touch with what you still control.

          People often say, ‘I did it and I was still anxious.’ In ACT that is no failure. A passenger on a lurching bus takes hold of the rail, and the bus goes on lurching. The rail is there so that she can stay upright and get off at her own stop.

          Dermot uses it in the queue at the benefits office, pressing his palms on the rims of his wheelchair. His stomach churns throughout. When his number is called, he asks both the questions he came with.
      - type: exercise
        kind: choose
        title: One to take with you
        intro: Pick a movement nobody would notice, and use it once today while you wait for something. Three seconds of it can stand in for the whole practice.
        question: Which could you do almost anywhere?
        options:
          - Pressing my heels down
          - Spreading my toes
          - Opening one hand slowly
          - Touching my thumb to each finger
          - Leaning into the seat or bed
          - Lifting my head a little
  - id: finding-your-feet-widening
    title: Dread, and also a fridge humming
    minutes: 5
    blocks:
      - type: text
        text: |
          A strong feeling works like a torch in a dark room. It lights one thing, and that thing seems to be all there is.

          The usual advice is to point the torch elsewhere and take your mind off it. That has its uses, but it is tiring. You have to keep checking that you are still not looking.

          ACT suggests something closer to switching on the ceiling light. The feeling stays in plain view, at its full size. You also see everything else that is here. With more in view, there is more you can respond to, and the feeling is no longer your only source of instructions.
      - type: text
        kind: example
        text: |
          It is past midnight and Nasreen is in her kitchen, dreading the morning’s driving test. She says under her breath, ‘Here is dread, under my ribs. And the fridge is humming. Dread, and a blue tea towel. Dread, and cold tiles.’

          After a minute she peeks to see if it has gone. It has not, and she feels cheated. She goes round again anyway. This time she notices the cat, who has been sitting by an empty bowl for some while. She feeds him, still dreading the test.
      - type: exercise
        kind: rate
        title: The feeling and the room
        intro: Use a mild feeling that is already here, such as restlessness. The scale asks about willingness, meaning how far you can let it be there without a fight. The number may well stay put.
        question: How willing are you to have this feeling with you for the next few minutes?
        low: I want it out
        high: It can stay
        task: Name the feeling, say ‘and’, then name one thing you can see, hear or touch. Do this five or six times, reaching further out each time, until you get to the most distant thing you can sense. A single ‘and’ is the short version.
      - type: text
        text: |
          Nearly everyone peeks, as Nasreen did. Of course you would like the feeling gone. That wish can join the list with everything else: ‘Wanting this to stop, and a car going by.’
      - type: text
        kind: caution
        text: |
          If naming the feeling makes it flood in, drop that half and stay with the room, or stop. Should you often feel unreal, lose stretches of time or get pulled into frightening memories, ask a doctor or a therapist for help with it.
  - id: finding-your-feet-returning
    title: Pick up the very next stitch
    minutes: 4
    blocks:
      - type: text
        text: |
          Steadying yourself has a last step that often gets left off. You notice you were miles away, you feel the floor, you look round the room. Then you sit there with nothing to do, and the worry collects you again.

          Attention needs somewhere to go. In ACT, the reason for coming back to the present is that something here is worth your while. So finish by asking, ‘What was I doing, and what is the very next movement?’ A few things tend to get in the way.
      - type: text
        heading: ‘I’ll go back once I’ve thought this through’
        text: |
          The mind always says it needs one more minute. You can let it go on talking while you begin. Wen alters clothes for a living, and is waiting to hear whether her visa will be renewed. No amount of thinking will bring the letter sooner. She finds the needle, finds the hem, and looks closely at where the point goes in. The visa comes along too. She drifts and returns perhaps twenty times, and the trousers take twice as long as usual. They do get hemmed.
      - type: text
        heading: ‘I can’t face the whole job’
        text: |
          ‘Get back to cooking’ is too vague for a rattled mind. ‘Pick up the spoon’ can be done. Choose a movement that takes a second or two, and give your senses one detail of it to follow, like the drag of the spoon through the pan.
      - type: text
        heading: ‘It’s only the washing-up’
        text: |
          Next to a big fear, most tasks look trivial. It can help to recall who the task is for. A clean cup is a small favour to whoever gets up first tomorrow, even if that is you.

          Now and then you will come back and find that the task really is worth nothing to you. You were scrolling, say. Then choose another. And if it is the middle of the night, the thing in front of you may be lying warm and resting.
      - type: exercise
        kind: record
        title: Your way back in
        intro: Use whatever you were doing before you opened this, or will do after. Then give it one minute. Making the first movement and no more is a fair attempt.
        fields:
          - label: The thing in front of me
          - label: Who or what it is for
          - label: The very next movement
            hint: Two seconds long
          - label: What my mind will probably keep saying
            hint: It can carry on while you do
