id: nights-you-cannot-control
framework: DBT
level: 3
concerns: [sleep, stress]
topics: [rest, parenting, caring]
title: Nights you cannot control
summary: Get what rest you can when someone else needs you at night, keep everyone safe at the worst hour, and ask less of the days.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: nights-you-cannot-control-advice
    title: Sleep tips written for someone with no one to listen for
    minutes: 5
    blocks:
      - type: text
        text: |
          Keep regular hours, the leaflet says. Never nap. Leave your phone in another room and consider earplugs.

          Rekha reads this at ten past four, beside the phone that sounds an alarm when her son’s blood sugar falls. She has been up twice. Now she can add to her troubles that she is doing sleep wrong.

          Most sleep advice is meant for people who have the chance to sleep and cannot. It works partly by saving up their sleepiness for one stretch at night. You have sleepiness to spare, and what you lack is the chance. Rules made for the first problem can make the second one worse.

          A rough way to tell which is yours is to picture a night in a quiet room, with someone you wholly trust in charge. If you would be asleep before your shoes were off, your sleep is in working order. It keeps being interrupted.
      - type: text
        heading: Go by what works here
        text: |
          Put one question to any tip: in this home, this month, would it get me more rest? That may mean bed at half past eight, or a nap at an improper hour. Where there are two adults, it may mean separate rooms and half the night each, so that both get one unbroken piece.

          The snag is that these can feel like giving in, as though arranging life around bad nights will make them permanent. The nights are happening either way. Rekha had been forcing herself through Saturday afternoons awake, for the sake of her routine. She now sleeps while her son is at his cousin’s, and is nicer to everyone by teatime.
      - type: exercise
        kind: choose
        title: Suspended until further notice
        intro: You can take these up again when your nights are your own. Dropping the guilt about one you already break also counts.
        question: Which rules do not apply to you at present?
        options:
          - No sleeping in the daytime
          - Up at the same hour whatever happened
          - No phone or monitor by the bed
          - Eight hours, all in one piece
          - Adults do not go to bed before nine
          - Couples must share a room
          - Whoever has no paid job does every night
      - type: text
        kind: caution
        text: |
          Two rules stay. Do not drive when you are drowsy. And never doze with a baby on a sofa or in an armchair, which is very dangerous for them. A midwife or nurse can go through safer sleeping with you.

          Broken or shifted sleep carries extra risk with bipolar disorder or epilepsy. If you have either, or are pregnant, tell your clinician about these nights soon, and plan any new hours with them.
  - id: nights-you-cannot-control-settling
    title: Back in bed, and still on duty
    minutes: 5
    blocks:
      - type: text
        text: |
          The person you got up for is asleep again. You are lying rigid with your head slightly off the pillow, so as to have the use of both ears. There seems little point in dropping off when you could be called at any second.

          A ten-minute job can cost an hour in this way. The job had a clear beginning, and nothing has told your body that it ended.

          You can give it an ending. While you are up, keep things as dull as safety allows, with enough light to walk by and no messages. Make one last check and make it properly. Then do the same small thing each time you return.

          Walter helps his wife to the toilet most nights at about two. Afterwards he turns his pillow over and thinks, ‘Seen to.’ He reminds himself that her bell has woken him every time, without his lying in wait for it. Some nights he sleeps. On others he only gets warm, which he reckons is better than standing guard.

          If you truly might not wake when needed, ask a nurse about a louder alert, so that a machine can do the listening.
      - type: audio
        title: Standing down
        script:
          - say: This is for bed, once the other person is safely settled in their own place, and never for the road. Eyes can be open or shut. If you are called, or have had enough, leave it.
            pause: 5
          - say: You went, and you did what was needed. That one is finished.
            pause: 10
          - say: Notice whether you are holding your head up a little. Give the whole weight of it to the pillow.
            pause: 15
          - say: Your hands have been working. Let them lie open, with nothing to carry.
            pause: 15
          - say: Your hearing may be reaching out across the room, or down the hall. Let it come back. Any sound that matters will travel to you.
            pause: 25
          - say: You do not know how long you have. Leave the sum undone, and find the warmest place in the bed.
            pause: 25
          - say: For this minute, nobody needs anything. There is no more to listen to here.
            pause: 10
      - type: exercise
        kind: steps
        title: The way back to bed
        intro: Make it short enough to follow half asleep.
        question: What will you do each time, from the last check to lying down?
        hint: It could be as little as two words and a turned pillow.
  - id: nights-you-cannot-control-rage
    title: The fifth time you are woken
    minutes: 5
    blocks:
      - type: text
        kind: caution
        text: |
          Close to losing control right now? Put a baby down on their back in an empty cot, or see that an older child or adult cannot fall, and step out of the room. Never shake or handle anyone roughly. If someone may have been shaken or hurt, call emergency services at once, even if they seem well.
      - type: text
        text: |
          Gentle people can feel pure fury at four in the morning. Being dragged from sleep again and again wears away whatever usually stands between a feeling and an act. It may come out as rage, or as sobbing you cannot stop. Few people mention it, so each thinks they are the only one.

          The feeling does no harm by itself. What matters is where your hands are when it peaks. At that hour you will not reason your way down, so the skill is to put distance in first.

          Learn your early sign. It may be patting that has got faster, or speaking through your teeth. A very common one is the thought, ‘You are doing this on purpose.’ When a baby or a confused parent starts to look like an opponent, it is time to go.
      - type: text
        kind: example
        text: |
          Rhys hears himself hiss, ‘What do you want from me?’ at a child of nine weeks. He lays her in the cot, still screaming, and goes to the kitchen. He leans on the counter and reads the back of a cereal box aloud, crying a bit.

          After five minutes he looks in. She is safe and he is not ready, so he wakes his partner, although it is not her turn.
      - type: text
        text: |
          Walking away from someone in distress feels like the very thing a good carer would never do. That belief keeps people in the room past their limit. A few minutes of crying in a safe place will not damage them.

          Check every few minutes, and go back when your hands are slow again. If the cry is unusual or they seem ill, get medical advice straight away.
      - type: exercise
        kind: plan
        title: Decided in daylight
        intro: Keep it to words you could follow with no thinking left. ‘Down safe, door, kitchen’ is a complete plan.
        ifPrompt: What is the first sign, at night, that you need a break?
        thenPrompt: Where will they be safe, where will you go, and who could you wake or ring?
      - type: text
        text: |
          Tell a doctor or nurse this week if such nights keep coming, and today if you have been rough or fear you might be. For thoughts of harming yourself or them, use ‘Need help now’.
  - id: nights-you-cannot-control-lower-bar
    title: Running a reduced service
    minutes: 5
    blocks:
      - type: text
        text: |
          When a railway is short of drivers, it can go on promising every train and cancel them one by one. Or it can publish a thinner timetable and keep to it. About as many trains run either way, but the second is far easier to live with.

          Most people on broken sleep are still promising every train. They mean to cook, reply, keep fit and remember birthdays. Each day a few of these fall through, and each feels like a fresh failure.

          Lowering the bar on purpose starts with admitting a fact you dislike. You have less to give, and that will probably be so next week as well. The hope that tonight might be the turning point is what keeps the old timetable on the wall.

          Choosing also changes what gets dropped. Left to chance, the things that survive are those other people can see. The floor gets mopped for a visitor, and you miss lunch.
      - type: exercise
        kind: record
        title: The thinner timetable
        intro: Write it for a typical tired day, leaving your rare good ones out of it.
        fields:
          - label: Still running
            hint: Food, safety, your own health care, and one thing that is for you
          - label: Running in a cheaper form
          - label: Not running for now
            hint: If you fill in only one box, make it this one
          - label: When I will look at this again
      - type: text
        heading: When the season has no end date
        text: |
          Wambui has turned her disabled brother twice a night for three years, and is tired of hearing that it will pass. She reviews her list on the first of each month. Ironing went long ago. Dinner is the same four meals. She has told her friends that she reads every message and answers hardly any.

          She tried dropping church too, found that she missed it badly, and put it back. She still minds about the state of the garden.

          There is a limit to what trimming can do, and past it you need another pair of hands. See a doctor if you cannot sleep even when you get the chance, or have felt low or on edge for two weeks. After a birth, confusion, strange beliefs or feeling no need of sleep call for emergency care.
