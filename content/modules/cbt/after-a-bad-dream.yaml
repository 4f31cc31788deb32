id: after-a-bad-dream
framework: CBT
level: 3
concerns: [sleep, anxiety]
topics: [rest, fear]
title: After a bad dream
summary: Find your bearings when a dream wakes you, go back to bed with less dread, and know when dreams are worth taking to a professional.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: after-a-bad-dream-bearings
    title: Waking up the rest of the way
    minutes: 5
    blocks:
      - type: text
        text: |
          For a minute after a bad dream, you are in two places. Your eyes are open, but your heart is still running from something. A dark room offers very little to settle the matter, so the dream goes on seeming the more solid of the two.

          The temptation is to lie rigid and go back over it. That keeps feeding you the dream, when what you are short of is facts about the room. If you have woken a moment ago, you can collect some now.
      - type: audio
        title: This bed, this night
        script:
          - say: This is for bed, and never for the road. Open eyes are best here. Put on a low light if you can reach one, and switch me off whenever you like.
            pause: 8
          - say: Tell yourself, in a whisper, that you were asleep and now you are awake.
            pause: 6
          - say: Shift out of the position you woke in. Prop yourself up a little, if that is easy.
            pause: 10
          - say: Say where this room is, and what year it is. What did you last have to eat?
            pause: 12
          - say: Reach for something beside you. Feel its edges, and think where it came from.
            pause: 15
          - say: Find the door with your eyes. Now find the dullest thing in the room.
            pause: 12
          - say: Your body may take some minutes to catch up. Turn the pillow over, and think of one ordinary thing you will do tomorrow.
            pause: 10
      - type: text
        text: |
          Nobody thinks clearly at that hour, so it helps to do the same things in the same order. Neville, who is 79 and unsteady on his feet, does all of his lying down. He presses the lamp, puts on his glasses and reads the label on his hand cream. Nothing in a nightmare has ever had a list of ingredients.

          He often still feels shaken afterwards, and he used to take that as a sign that something was wrong in the house. Now he allows it a quarter of an hour with the radio on low.
      - type: exercise
        kind: steps
        title: Your way back to the room
        intro: Keep it short enough to do half asleep, and leave the dream itself out. This can wait for daylight.
        question: What will you do first, second and third on waking?
        hint: Put whatever you need within reach before you lie down.
  - id: after-a-bad-dream-delaying-bed
    title: Staying up so the dream can’t find you
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘If I get tired enough, I’ll go out like a light and I won’t dream.’ This is Oksana’s theory, and it is why she is sorting a drawer at two in the morning. When she does sleep, it is on the sofa, by accident, with the television on.

          It is a reasonable theory, and on the first night it may even seem to work. Our most vivid dreaming comes late in a night’s sleep, so a short night cuts some of it off.

          But the brain keeps count. When it has been kept short of dreaming sleep, it tends to make up for it at the next chance, with longer and more intense spells. Tiredness also makes the days more fraught, which gives dreams more to work with. So three short nights can end in a dreadful fourth, and that seems to prove that sleep is dangerous.
      - type: text
        heading: Checking the theory
        text: |
          Oksana puts two marks on the calendar each morning. One is for roughly when she lay down, and the other for whether a dream woke her. She writes nothing about what was in it. For ten nights she goes to bed when she first feels sleepy.

          She had expected a nightmare every night. She gets two, which is no more than she had on the sofa. They are as nasty as ever. On the other eight nights she has slept, and she meets the bad ones with more in reserve.

          The hardest part is the moment of stopping, because the delay seldom feels like fear. It feels like a drawer that needs sorting. You can spot it by the mismatch: your eyes are stinging and you are starting something new.

          Have somewhere gentle to go at that point, such as a story you already know, played quietly in bed. If your proper bedtime feels too far to jump, come back by half an hour.
      - type: exercise
        kind: plan
        title: When the stalling starts
        intro: Plan for the moment you begin putting bed off.
        ifPrompt: What do you catch yourself doing when you are sleepy and avoiding bed?
        thenPrompt: What will you do to get there, and what comfort will be waiting?
      - type: text
        kind: caution
        text: |
          If lying down brings panic, or memories of something real, leave this experiment until you have a therapist’s help. Ask your clinician before moving bedtime if you are pregnant or have bipolar disorder or epilepsy. After a very short night, find another way to travel than driving.
  - id: after-a-bad-dream-invented-scene
    title: A daydream with you as the director
    minutes: 6
    blocks:
      - type: text
        text: |
          People who have many bad dreams can come to feel that pictures in the mind are things that happen to them. Making some up on purpose, in daylight, gives you practice at being the one who chooses. Therapists who treat nightmares often begin here. It may or may not reach your nights.

          The scene should be new, pleasant and nothing to do with any dream or painful memory. Pradeep first tried a beach he knew, and it filled up with people he missed. So he invented a slow train through orchards, with a trolley that serves only mangoes. He rides it for a few minutes after lunch.

          If something upsetting pushes in, stop, look round you and name what you see. Should that happen twice, put this practice aside. It is best skipped altogether if you have flashbacks.
      - type: audio
        title: A garden that never existed
        script:
          - say: Do this by day, sitting somewhere safe, and not at the wheel. Your eyes can stay open, resting on the floor. You may end it at any point.
            pause: 5
          - say: Make up a small garden. It could be on a roof, or a barge, or anywhere that pleases you.
            pause: 15
          - say: Put a seat in it, and give the seat a colour.
            pause: 10
          - say: Now change the colour, for no reason except that you can.
            pause: 10
          - say: Choose the weather. Add one sound you like, and turn it up or down until it suits.
            pause: 18
          - say: Let something mildly good happen. Perhaps a snack arrives, or a duck walks through.
            pause: 25
          - say: Decide that the scene is over. Look at the real walls around you, and move your hands.
            pause: 6
      - type: text
        text: |
          Changing the colour matters more than seeing it clearly. That is the moment when you steer. If you get no pictures at all, tell it to yourself as a story, or settle for thinking up the seat.
      - type: exercise
        kind: rate
        title: Who is steering?
        intro: This looks at how much say you feel you have over your imagination. It often takes many days to shift.
        question: How far do you feel able to choose what you picture?
        low: No say at all
        high: Fully up to me
        task: Spend one minute in the garden or a scene of your own. Alter two details on purpose, then bring it to an end.
  - id: after-a-bad-dream-getting-help
    title: Nightmares are a proper reason for an appointment
    minutes: 4
    blocks:
      - type: text
        text: |
          A woman has seen her doctor three times about tiredness. On the fourth visit, with her coat already on, she mentions the dreams.

          ‘How often?’

          ‘Three or four nights a week. About six years.’

          ‘You’ve never said.’

          ‘Well, they’re only dreams. I didn’t think there was anything you could do.’

          Many adults keep quiet for the same reason, or because nightmares sound like a child’s complaint. Doctors do not always think to ask. Yet there are talking treatments made for this very problem, and some are quite short. They can be worth trying even when the dreams have gone on for years.
      - type: text
        heading: When to go
        text: |
          An odd bad dream in a hard week needs no treatment. See a doctor or a therapist if any of these fits.

          - They come most weeks, or spoil your days, or make you afraid to sleep.
          - They replay or echo something that really happened.
          - You hit out, kick or leave the bed while asleep.
          - You wake choking or gasping.
          - They began with a change in medicine, or in how much you drink.

          The last three need a doctor in particular, because the cause may be physical. Stopping a medicine or heavy drinking suddenly can be dangerous, so ask first. And if the nights leave you thinking of ending your life, open ‘Need help now’ without waiting for an appointment.
      - type: text
        heading: You can keep the plot to yourself
        text: |
          What stops many people is the thought of describing the dream. A first appointment needs very little of that. How often, how long and what it costs you will tell a clinician most of what they need. ‘It’s linked to something I’m not ready to talk about’ is a full answer.

          Dreams tied to real events are work to do with someone trained, at a pace you agree. Please do not write them out or go through them alone to get ready.
      - type: exercise
        kind: prompts
        title: Before your coat is on
        intro: Draft something to say at the start of a visit, or to hand over on your screen. Leave out what happens in the dreams, and stop if you feel pulled towards it.
        questions:
          - About how often do dreams wake you, and since when?
          - What do they make harder the next day?
          - What would you like to ask for?
