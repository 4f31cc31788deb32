id: on-the-lowest-days
framework: CBT
level: 2
concerns: [low mood]
topics: [motivation, health]
title: On the lowest days
summary: Have a plan for the days when almost nothing is possible, and know when and how to bring in another person.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: on-the-lowest-days-minimum
    title: A wet cloth, a clean top and the curtain
    minutes: 4
    blocks:
      - type: text
        text: |
          If today is one of those days, here is the short version. Wipe your face. Change one thing you are wearing. Let some daylight in. Any one of them is worth doing, and you can read the rest another time.

          On a very low day, the usual standards are out of reach. A shower is really about fifteen tasks, with a cold part at the end. And when the proper version cannot be done, it is natural to do none of it.

          By evening you are sticky, in last night’s clothes, in a room that has been dim since yesterday. All of that feeds back. Your own skin keeps telling you how bad things are, and the thought of anyone seeing you shuts the door on help.

          A minimum list puts a floor under the day. It will probably not cheer you up. Its job is to leave you a little more comfortable, and tomorrow a little less far to climb.
      - type: text
        kind: example
        text: |
          Bridie’s first list said ‘shower, get dressed, short walk’. She wrote it on a middling day, and when a bad one came it was no use at all.

          The one now taped inside her wardrobe says ‘Curtain. Warm cloth, face and armpits. Toothbrush, paste optional. Other pyjamas.’ She keeps wipes and a spare toothbrush by the bed, for when the bathroom is too far.

          Last Thursday it took her until four in the afternoon. She counted the day as done.
      - type: text
        text: |
          Write yours for the worst day you have had, and make it so low that it is slightly embarrassing. Put the easiest thing first. There is no deadline, so a list begun at dusk still counts, with a lamp standing in for the sun.

          When you reach the end, you have finished. You may find that you can do more, but the list must never demand it.

          If it has been many days since you washed, that is a common part of being this low. Doctors have seen it often, and you can go to one as you are.
      - type: text
        kind: caution
        text: |
          If today has brought thoughts of dying or of hurting yourself, the list can wait. Open ‘Need help now’ first.
      - type: exercise
        kind: steps
        title: Your floor
        intro: Keep to three or four items that could each be done sitting down.
        question: What is the least you could do about light, washing and clothes? Start with the easiest.
  - id: on-the-lowest-days-food
    title: Dinner can be eaten out of the tin
    minutes: 4
    blocks:
      - type: text
        text: |
          There are vegetables in the fridge, bought on a hopeful day. You ought to cook them, so you cannot have cereal. But you cannot face cooking them. It is now five o’clock, and you have had two cups of tea.

          The idea of a proper meal can keep you from eating at all. And going without food brings its own weakness, fog and dread. These blend in with the low mood, so you never think to blame hunger. Some part of how bad you feel by late afternoon may be the part that a sandwich would fix.

          For today, the best food is whichever you will really eat. It can be cold, beige or the same as yesterday. The parts of a sandwich, eaten one after another at the cupboard door, do the same work as the sandwich.
      - type: text
        heading: Find the step that stops you
        text: |
          If it is standing and chopping, you need things that only have to be opened. If it is the washing up, eat from the packet. If it is getting to the kitchen, or meeting a housemate there, keep something by the bed, along with water.

          If you have no appetite, go by the clock and have a few mouthfuls every few hours. Drinking is often easier than chewing, so milk or soup may go down when toast will not.

          Bela cooked for a family for forty years, and is ashamed to be eating cold beans with a teaspoon. Then he thinks of what he gave his children when they were ill. It was whatever they would take, and he was glad of every spoonful. He now keeps one shelf for such days, and refills it when he is better.
      - type: exercise
        kind: choose
        title: Stock a low-day shelf
        intro: Choose what suits your body and your purse. If one of these is in the house and you have not eaten, fetch it before you answer.
        question: What could you manage on your worst day?
        options:
          - Bread, flatbread or crackers with anything on them
          - Cereal, with or without milk
          - Tinned beans, fish or fruit
          - Instant noodles or porridge
          - Bananas, dates or nuts
          - Yoghurt or cheese
          - Something filling that I can drink
      - type: text
        kind: caution
        text: |
          Get medical help today if you have had almost nothing to eat or drink for a day or more. If you have diabetes or an eating disorder, follow your care plan and tell your team about missed meals. Where money is why the shelf is bare, food banks and community kitchens are meant for this.
  - id: on-the-lowest-days-scale-down
    title: Between going and not going
    minutes: 5
    blocks:
      - type: text
        text: |
          Alinta has typed, ‘So sorry, can’t make it today.’ It is her cousin’s birthday lunch, with twelve people, in a restaurant across town. Her thumb is over the button.

          She knows how it goes from here. There will be a wave of relief, and then the photos, and a long afternoon of being someone who did not turn up. The next invitation will be harder.

          So she asks herself which part she cannot do. It turns out to be the table, and two hours of keeping her face arranged. Seeing her cousin would be all right.

          She deletes the message and writes, ‘I’m not up to the lunch. Could I bring your present round at six and stay for one cup of tea?’ At six she goes, with unwashed hair, and is home by seven.
      - type: text
        heading: A commitment has several dials
        text: |
          On a low day, a plan looks like a single lump that you must lift or drop. Usually you can turn down its length, the travel, the number of people or how much you have to perform. An appointment can become a phone call. A meeting can be attended with the camera off.

          The small version keeps the thread unbroken. Most people would much prefer a bit of you to none. Say early what you can do, name the end time, and keep the reason to one line. Offer only what you are fairly sure of, so that you do not have to back out twice.

          Sometimes even the smallest version is beyond you. Then cancel, in a short message, and let it be. That is far easier to come back from than silence. Try hardest to keep anything to do with your health, since a day like this is what the doctor needs to see.
      - type: exercise
        kind: prompts
        title: Make a smaller offer
        intro: Think of something coming up that you are tempted to drop.
        questions:
          - Which part of it is the part you cannot face?
          - What is left if you take that out?
          - How would you offer that, in two sentences?
      - type: text
        kind: caution
        text: |
          This is for people who can take a change of plan. If someone makes you afraid to alter one, or punishes you for it, better wording will not solve that. Please read ‘When a relationship is harming you’.
  - id: on-the-lowest-days-needs-a-person
    title: Some days are too heavy for an app
    minutes: 5
    blocks:
      - type: text
        text: |
          Many low days can be waited out with a blanket and a short list. Some need another human being. It helps to know the difference beforehand, because the worse the day, the more firmly it tells you not to bother anyone.
      - type: text
        kind: caution
        heading: Get help straight away
        text: |
          Open ‘Need help now’ if you are thinking about suicide or hurting yourself, or that people would be better off without you. You do not have to be sure that you mean it. If you have already harmed yourself, or feel you might act, call your emergency number.

          Nobody reads what you type into these exercises, so they cannot bring help to you.
      - type: text
        text: |
          Contact a doctor the same day if you have stopped eating or drinking, or cannot look after someone who depends on you. Do so too if you are hearing or believing things that frighten you, or using a lot of drink or drugs to get through.

          And tell someone you trust whenever a day feels different from your usual bad ones, or you have not spoken to anybody for several. There is no level of misery you must reach first.
      - type: text
        heading: When you have no words
        text: |
          Bjorn sends his brother ‘hey, how’s things’, and hopes that he will somehow guess. His brother sends a thumbs up. For an hour Bjorn takes this as proof that nobody cares.

          Then he tries a line he saved in his phone months ago. ‘I’m having a really bad day and shouldn’t be on my own. Can you ring me? You don’t have to fix anything.’ The phone goes four minutes later. His brother talks to him, mostly about a gearbox, all the way over on the bus.

          Hints are easy to miss. Say that it is bad, and name one thing the person can do. If there is no reply, they may be asleep or driving, so go on to the next name.

          If you have no names, a helpline or a duty nurse is a person too. Some lines take typed messages. ‘I don’t know what to say’ is an opening they hear every day.
      - type: exercise
        kind: record
        title: Ready for that day
        intro: If that day is today, skip this and reach someone now. Otherwise, fill it in and copy the message to somewhere you can send it from.
        fields:
          - label: Who I would try first
          - label: Who I would try if they do not answer
          - label: A service that is open at night
            hint: Look in ‘Need help now’.
          - label: My message, saying that it is bad and what I need
