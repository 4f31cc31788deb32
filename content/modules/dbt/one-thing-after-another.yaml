id: one-thing-after-another
framework: DBT
level: 3
concerns: [stress, low mood]
topics: [change, emotions]
title: When it is one thing after another
summary: Decide what to deal with first when troubles pile up, avoid fixes that cause the next crisis, and make sense of how you feel when it finally goes quiet.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: one-thing-after-another-which-fire
    title: Five emergencies and one of you
    minutes: 5
    blocks:
      - type: text
        text: |
          The fridge has died. The school wants a meeting. Her sister has left six messages about a family feud, a tooth has started to twinge, and there is a letter about the tenancy that needs an answer by tomorrow. By noon, Noemi has begun on all five and is sitting on the stairs with her coat half on.

          A run like this is seldom a sign that you manage life badly. Troubles breed, above all when there is no spare money or help to absorb the first one.

          With so many alarms going, attention goes to the loudest. That tends to be whichever has a person attached, so Noemi has given most of the morning to her sister. The letter makes no noise at all, and it is the only thing on the list that could lose her the flat.
      - type: text
        heading: Ask what is spreading
        text: |
          Everything on your list may be important, so importance will not sort it. Ask instead what will be worse, or past mending, if it is left for two days. Anyone’s immediate safety or urgent medical need comes first. After that, look to your home, food and income, and to any deadline that cannot be reopened.

          Some things are bad but stable. The fridge will be no more dead on Thursday.

          Others can be held with a two-minute message. Noemi tells the school, ‘I’ve had your note and will ring on Friday.’ She takes the dentist’s first free slot. Then she does the letter, and each time the fridge comes into her head she says, ‘Thursday.’

          Choosing means letting something go badly for now, on purpose, and that feels like neglect. Her sister is offended. But all five were going badly while she ran between them, and now there are four.
      - type: exercise
        kind: record
        title: Today’s one fire
        intro: Be quick and rough. If two seem equal, take the one that is faster to deal with.
        fields:
          - label: What gets worse if it waits
          - label: The first move on it
            hint: This could be asking someone to help you choose
          - label: What a short message would hold for now
          - label: What I am leaving, and until which day
  - id: one-thing-after-another-quick-fixes
    title: This week’s rescue, next week’s crisis
    minutes: 5
    blocks:
      - type: text
        text: |
          Some emergencies fall out of the sky. Others are the children of earlier ones. It can be worth tracing a family tree.

          Pranav’s car failed, so he took a fast loan to mend it. To meet the repayment he agreed to a string of double shifts. Worn out, he slept through his turn to collect his daughter. To calm her mother he promised to have the child all next weekend, when he is also down to work.

          The car was bad luck. Each step after it was a way to make a horrible feeling stop at once, and each sent the bill to a later date. Under pressure, next week hardly seems real. It looks like an empty place where things can be put.

          Borrowing is one way of doing this. So is promising what you cannot deliver, telling a small lie, or walking out on something in a blaze. They share a rush of relief that comes before anything has been solved.
      - type: text
        heading: Find the date on the bill
        text: |
          When you feel that rush coming, ask, ‘When does this come back, and what will I have then that I lack now?’ If the answer is nothing, look for a duller option. It will often involve a few bad minutes today, such as admitting something or asking for time. Much of the skill lies in sitting through those minutes.

          Pranav rings back. ‘I said the whole weekend and I shouldn’t have. I can do Sunday.’ He is told what she thinks of him, and it is unpleasant. But for the first time in a month, nothing is on its way.

          Sometimes every option is bad, and the costly fix is the only one there is. That is one of the ways that being short of money is expensive. Then take as little of it as you can, and write down the day it falls due.
      - type: exercise
        kind: plan
        title: Before you grab it
        intro: Think of the escape you most often use when cornered.
        ifPrompt: What will you be on the point of saying, signing or agreeing to?
        thenPrompt: How will you buy an hour, and who could you check it with?
      - type: text
        kind: caution
        text: |
          Getting away from danger is never a rash fix. Nor should you take back a promise made to someone you fear without support. ‘When a relationship is harming you’ deals with both.
  - id: one-thing-after-another-falling-apart
    title: You coped for months, so why now?
    minutes: 5
    blocks:
      - type: text
        text: |
          All through her husband’s illness, the house move and the trouble with their son, people told Ngaire that she was amazing. Now the scan is clear and the boxes are unpacked. She is supposed to be happy. She cannot choose between two kinds of rice, and last Tuesday she wept in a car wash.

          This order of events is very common. While there is something to be done, feelings that would slow you down get put off. When troubles overlap, there is no gap in which to have the fright from one before the next begins. They wait, and they come when there is room.

          Tiredness does the same. You were running on urgency, and only when that is switched off do you feel how little else was left.

          The timing is unkind, because by now the helpers have gone home. And it is easy to add a second layer, by telling yourself that you are ungrateful and have no reason to be like this. You have the same reasons you had in the spring, when everyone would have understood.
      - type: text
        heading: In small amounts
        text: |
          You do not have to feel it all in one go. When a wave comes, see if you can say what it belongs to. ‘That’s from the waiting room.’ Give it a few minutes, then turn to something ordinary. Going in and coming out again teaches you that there is a way out.

          Keep a light frame round the days, with meals, some air and one small task. Put off the backlog if you can. Ngaire tells one friend, ‘It’s hit me now, of all times,’ and the friend, who had been wondering when it would, starts bringing soup again.
      - type: exercise
        kind: prompts
        title: What there was no time for
        intro: Headings are all that is needed, with no detail. If it begins to swamp you, stop and put the kettle on.
        questions:
          - What have you had to get through lately?
          - Which feeling had to wait?
          - Who thinks you are fine now, and could be told otherwise?
      - type: text
        kind: caution
        text: |
          See a doctor if the exhaustion or low mood has not begun to lift after two or three weeks, or if memories keep forcing their way in. Take along any symptom of your own that you shelved. If you start to wish you were dead, use ‘Need help now’.
  - id: one-thing-after-another-quiet
    title: Nothing is wrong, and you can’t stand it
    minutes: 5
    blocks:
      - type: text
        text: |
          On a free Sunday, with the bills paid, a man walks from room to room. He checks that his phone is working. By four o’clock he has begun to think about resigning, or ringing the one relative who can be relied on for a fight.

          After a long time on alert, peace can feel like the moment before bad news. It may also be dull. A crisis told you what to do each morning, and you were good at it. Without one, it is tempting to treat the unease as a sign that something is wrong, and to go looking until something is.

          Check once whether anything needs you today. If it does not, the feeling is left over from before. Nobody can promise that trouble has finished, but staying braced will not keep it away, and it uses up the gap.

          Quiet is learned in small helpings. Total stillness is often too much at first, so have something mild to do.
      - type: audio
        title: One uneventful minute
        script:
          - say: This is for a spare moment when you are not driving. Leave your eyes open and move about if you wish. You can give it up halfway.
            pause: 4
          - say: Find something near you that is fine as it is, and needs nothing done to it.
            pause: 12
          - say: Find another.
            pause: 10
          - say: Part of you may be listening for the phone. Tell it that you will hear if it rings.
            pause: 12
          - say: Notice any restlessness, and where it is. It can be there without being given a job.
            pause: 20
          - say: Look at the light in the room, and what it is falling on.
            pause: 18
          - say: That was more than a minute, and you were not needed for any of it.
            pause: 4
      - type: text
        text: |
          The man buys a second-hand fish tank. It gives him something to check and small problems to solve, with very little at stake. For weeks he only fusses with the filter. Then one evening he notices that he has been sitting there for some time, watching the fish.
      - type: exercise
        kind: rate
        title: A small helping of quiet
        intro: Pick a time when nothing is pressing. The number may go down before it goes up, and thirty seconds is a fair first try.
        question: How bearable is it to have nothing to deal with?
        low: I want to climb the walls
        high: Quite comfortable
        task: Spend three minutes on something that solves nothing. Shuffle cards, doodle or watch the street. When you start hunting for a problem, come back to it.
      - type: text
        kind: caution
        text: |
          A lull between someone’s rages is a different kind of quiet, and your watchfulness there is up to date. Keep it, and look at ‘When a relationship is harming you’ when you have some privacy.
