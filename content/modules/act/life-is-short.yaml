id: life-is-short
framework: ACT
level: 3
concerns: [anxiety]
topics: [fear, purpose]
title: Knowing that life is short
summary: Meet the everyday fear of time passing, live with questions nobody can answer, and begin one thing you have been saving for some day.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: life-is-short-jolt
    title: The sum you do while brushing your teeth
    minutes: 5
    blocks:
      - type: text
        kind: caution
        text: |
          This lesson is about wanting more time. If you are having thoughts of ending your life, leave it and go to ‘Need help now’. After a recent death or a serious diagnosis, you may prefer to have someone with you.
      - type: text
        text: |
          A song you think of as fairly new turns out to be twenty years old. You add twenty to your age. For a second or two you know, in your stomach, what you normally know only as a fact, and the floor seems to drop.

          This visits people of every age, often at night or in the middle of being happy. It differs from most fears in that there is no mistake to correct. Time is limited. Reassurance has nothing to get hold of, which is why people grab for the phone or the light switch.

          There is no harm in that now and then. But if you always bolt, you only ever meet the fear at its peak. You never find out that it has a far side, and you may start avoiding silence, birthdays or going to bed.

          Rasmus, who is forty-four, gets it on the stairs, carrying laundry. For once he sits down where he is. It is very bad for a few breaths, and then it turns into something more like sadness. After that he is a man on the stairs, holding warm towels, and very fond of them.
      - type: audio
        title: When the floor drops
        script:
          - say: This is not to be used while driving. It is best with eyes open. If fear rises towards panic, stop, put on a light and move about.
            pause: 4
          - say: There is no need to call the fear up. If a trace of it is here, say, this is the old fear, the one that people have always had.
            pause: 12
          - say: Notice where it touches your body. Let it have that place, and add no more sums.
            pause: 15
          - say: Feel what is holding you up. Press against it a little.
            pause: 12
          - say: The thought is about another time. Say what day it is today, and where you are.
            pause: 10
          - say: Find one nearby thing that you are glad exists. Let the fear and the gladness both be here.
            pause: 20
          - say: When you are ready, go on with whatever you were doing, at an ordinary speed.
            pause: 5
      - type: exercise
        kind: plan
        title: Before you reach for the phone
        intro: Staying for one breath longer than usual is a real change.
        ifPrompt: Where and when does the jolt tend to find you?
        thenPrompt: What will you call it, and what will you touch or look at while it passes through?
  - id: life-is-short-open-questions
    title: You will not crack it by four in the morning
    minutes: 5
    blocks:
      - type: text
        text: |
          What is it all for? What happens afterwards? How can anything matter, if it ends?

          Your mind is a tool for solving things, and it takes these on in the same spirit as a lost wallet. It assumes that there is an answer nearby, and that you cannot relax until it is found. So it goes round again, with a feeling of being nearly there.

          People have worked on these questions for thousands of years. Some have come to a faith or a philosophy that they live by, and most of those will tell you that they still have nights of doubt. Whatever you believe, being certain does not seem to be required. All those people got up and fed the hens.

          There is a difference between wondering and trying to make a fear go away. Wondering is roomy. It can be shared, it turns up new thoughts, and you can leave off for supper. The other thing is urgent and repeats itself. Any answer it finds wears off within the hour, and has to be checked.
      - type: text
        kind: example
        text: |
          Since a classmate’s illness, Rana has been reading about the nature of time until her eyes hurt. She has told herself that there is no sense in revising, or seeing anyone, until she has established whether there is a point.

          Her grandfather, who prays five times a day, asks what she is studying so hard. She tells him. ‘Ah, that one,’ he says. ‘I’ve had that one since I was your age.’ He asks her to hold the other end of a shelf. It had not occurred to her that a person could have it for sixty years and also put up shelves.
      - type: text
        text: |
          Leaving a question open is something you do. You hear it, answer truthfully that you do not know, and turn to what is in front of you with the itch unscratched. You can give it a proper outing in daylight, with a friend or someone from your faith.

          If such thoughts take hours of your day, bring panic or make the world seem unreal, a doctor or a therapist can help. Should ‘What is the point?’ ever come to mean that you want to die, use ‘Need help now’.
      - type: exercise
        kind: rate
        title: Ask it and leave it
        intro: Choose the question your mind returns to. On a shaky night, use a lighter mystery, such as what a cat thinks about.
        question: How willing are you to go the rest of today without the answer?
        low: I have to settle it
        high: It can stay open
        task: Say the question once, slowly. Reply, ‘I don’t know.’ When ‘Yes, but’ arrives, give the same reply in a friendly tone. Then do one small thing that needs doing, such as filling a glass.
  - id: life-is-short-this-month
    title: Taking one thing out of ‘some day’
    minutes: 5
    blocks:
      - type: text
        text: |
          Living each day as if it were your last is poor advice. Nobody would go to the dentist, or plant anything. It also turns the shortness of life into a whip, so that you cannot watch a silly programme without feeling that you are wasting it.

          Lists of a hundred things to see have the same fault. They try to beat the limit by fitting everything in. But you are going to miss nearly everything, as everyone does. Once that has sunk in, it can be restful. The only job left is to pick a few things and really do them.

          For that, the pang about time is a useful pointer. When it comes, it is seldom about everything. It tends to bring up the same one or two items, and they are often modest. You never learned your mother’s language. You keep meaning to spend a few days with your brother.

          Such things stay undone because they matter. While it lies in the future, the visit is perfect. Begun, it will be an actual weekend, with rain and not much to say. You have to be willing to swap the lovely idea for a middling real thing.

          Some of them also have a window, which will close long before your life does. Knees, parents and small children are all like this. It makes sense to take those first.

          For fifteen years, Woo-jin has been going to walk the length of the coast with his oldest friend, when they both have a spare month. He rings and proposes the first nine miles, on the twenty-third.

          They get lost behind a sewage works and his friend talks mostly about pensions. There are six hundred miles to go, and they will probably never finish. They have booked the next nine.

          A month is a good span, long enough to find a free day and too short to turn into some day. Leave your job and your savings where they are. You are looking for a beginning.
      - type: exercise
        kind: steps
        title: The first nine miles
        intro: Take the thing that came to mind while you were reading, even if it seems too small.
        question: What will you do about it today, this week and before the month is out?
        hint: Today’s part might be saying it aloud to one person.
      - type: text
        kind: caution
        text: |
          If time feels short because you have been thinking of suicide, or the visit you have in mind is really a goodbye, please go to ‘Need help now’ before you plan anything.
