id: coffee-noise-and-pillows
framework: CBT
level: 2
concerns: [sleep]
topics: [rest, habits, health]
title: Coffee, noise and pillows
summary: Find out which drinks, habits and features of your room really affect your nights, and adjust them cheaply.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: coffee-noise-and-pillows-caffeine
    title: Where is your four o’clock cup at midnight?
    minutes: 5
    blocks:
      - type: text
        text: |
          Everybody knows someone who has a strong coffee after dinner and sleeps like a stone. Bodies clear caffeine at very different speeds, so their habits are no guide to yours. Nor is your own past, since people often grow more sensitive with age.

          Caffeine works by blocking the signal that tells you how sleepy you are. The lift you can feel fades in an hour or two, but the blocking goes on much longer. In many adults, about half of a cup is still at work five hours later, and some is there at midnight.

          You may fall asleep perfectly well on it. The effect can show up as lighter sleep and more waking, which few people trace back to the afternoon. They only know that they are tired next day and need another cup.
      - type: text
        kind: example
        text: |
          Cem is sure that caffeine cannot be his trouble, because he never touches coffee. Then he counts the small glasses of black tea that come round at the barber’s where he works. There are nine, and the last is at closing time.

          He tries a week with none after four, and notices little. He tries a week with none after one, and wakes less in the night. The hard part is sitting empty-handed while the others drink, so he keeps a jar of dried mint by the kettle.
      - type: text
        text: |
          You can search for your own cut-off in the same way. Move the last cup a couple of hours earlier, hold it there for a week, and see. The morning ones can stay. Cutting everything at once tends to bring headaches and muddy the result, and making the last cup a half is a gentler opening move.

          If an early cut-off changes nothing after a fair trial, have your tea back. Poor sleepers give up enough pleasures without losing innocent ones.
      - type: exercise
        kind: record
        title: Yesterday’s caffeine
        intro: Count cola, energy drinks, green tea, mate and dark chocolate too. Some medicines contain caffeine, and a pharmacist can tell you if yours does.
        fields:
          - label: What I had, and when
          - label: Hours between the last one and bed
          - label: What that last one was for
            hint: Energy, a break, warmth, company
          - label: The cut-off I will try, and what I will have after it
  - id: coffee-noise-and-pillows-nightcaps
    title: Evening comforts that wake you later
    minutes: 5
    blocks:
      - type: text
        text: |
          A drink at bedtime does help many people to fall asleep. That is what makes it so convincing. You are awake to see the part that works, and the rest happens hours later, when it looks like a separate problem.

          As the body clears alcohol, it swings the other way. The second half of the night turns light and restless, often with heat, thirst or a trip to the toilet. Alcohol also slackens the throat, so snoring gets worse.

          A few nights a week, Deirdre has a whisky to help her drop off. A few nights a week, she wakes at three for no reason. When she marks both on the calendar, they turn out to be largely the same nights. Without the whisky she is slower to fall asleep, but three o’clock mostly goes by without her.

          She had been judging the whisky by the first half hour. Two other comforts are worth judging by the whole night.
      - type: text
        heading: The last smoke and the late plate
        text: |
          A cigarette or vape feels calming because it ends a craving, and perhaps because you step outside for it. Nicotine itself is a stimulant. You could move the last one earlier and still have your five minutes on the doorstep. If you decide to quit, sleep may be unsettled for a while, and a pharmacist can advise.

          A large meal shortly before lying down can bring heartburn and a restless start. Going to bed hungry keeps people awake too, so do not skip food for the sake of sleep. If you get home late, see whether the bigger meal could come earlier, with something lighter at the end.

          None of this has to be given up on principle. Today you might only notice which half of your night is the troubled one.
      - type: text
        kind: caution
        text: |
          If you drink heavily or every day, or get shaky or sweaty without it, stopping suddenly can be dangerous. See a doctor before you cut down. Go as well if you cannot sleep without alcohol, or if you snore loudly and wake up choking.
      - type: exercise
        kind: prompts
        title: Both halves of the night
        intro: Choose whichever of these is most often part of your late evening.
        questions:
          - What does it do for you at the time?
          - How do the later hours go on nights with it, and on nights without?
          - What would be a safe, small way to find out more?
  - id: coffee-noise-and-pillows-room
    title: A towel, two pegs and a fan
    minutes: 5
    blocks:
      - type: text
        text: |
          A great deal is sold to people who sleep badly. Before you spend anything, lie on your bed for two minutes at the hour you normally sleep, and take stock. What can you hear and see? Are you too warm? The room only has to be good enough, and usually one thing is doing most of the harm.

          With noise, it is change that wakes you. People sleep through the steady roar of a train and are roused by one door in a quiet house. So adding an even sound, such as a fan, can work better than chasing silence. It makes each bang stand out less.

          Light matters most towards morning, when sleep is thin. It tends to get in round the edges of things. Peg the curtains together, lay a rolled towel along the door, or rest a soft T-shirt over your eyes.

          As for heat, your body needs to cool a little to sleep, and it sheds warmth through the hands and feet. Several thin covers are easier to adjust than one thick one. In hot weather, keep the sun out by day. In cold weather, socks can help you settle.
      - type: text
        kind: example
        text: |
          A man living over a takeaway has been saving for a new mattress. His two minutes show him that the mattress is fine. The shop’s green sign lights up his pillow, and the shutter comes down at one like a dropped tray.

          Cardboard in the top of the window deals with the sign. He drags the bed to the inner wall and plays a recording of rain. The shutter still wakes him about half the time.
      - type: text
        text: |
          Some rooms cannot be put right with pegs. Thin walls, overcrowding and a home you cannot afford to heat or cool are housing problems, and no failing of yours.

          Make one or two changes and then stop. Hunting down every last glimmer trains you to notice glimmers. If the room is decent and you still lie awake, ‘Making bed a place for sleep’ is more likely to help.
      - type: exercise
        kind: choose
        title: Tonight’s free repair
        intro: Whatever you try, make sure that you could still hear a smoke alarm or anyone who depends on you, and see your way to the door.
        question: Which would tackle the worst thing in your room?
        options:
          - A steady background sound
          - Moving my head away from the noisy wall
          - Closing the gap in the curtains
          - Something soft over my eyes
          - Turning one glowing gadget to face away
          - Thinner layers, with my feet out
          - Shading the window during the day
          - Socks
