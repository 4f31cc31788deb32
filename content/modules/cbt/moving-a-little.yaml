id: moving-a-little
framework: CBT
level: 2
concerns: [low mood, stress]
topics: [health, motivation]
title: Moving a little more
summary: Find a gentle way of moving that fits your body and your means, and test for yourself what it does for your mood.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: moving-a-little-what-suits
    title: Your muscles can’t tell if it’s a gym
    minutes: 4
    blocks:
      - type: text
        text: |
          Someone has probably asked whether you have tried exercise. It is an irritating question, partly because it makes your trouble sound simple. It also calls up a picture of special clothes, a monthly fee and a body that does as it is told.

          Moving does lift mood a little for many people. But the picture is optional. Your legs do not know whether they are on a machine or carrying washing upstairs. Gentle amounts count, and the step from none to a bit seems to be the one most worth taking.

          So the useful question is which kind you would do again. That depends less on its benefits than on how much stands between you and starting. Count the hurdles, such as paying, booking, travelling, changing and being seen. When you are low, two may be one too many.
      - type: text
        kind: example
        text: |
          Audrey has arthritis in both feet, and everyone recommends swimming. They are right that it would suit her joints. It also takes a bus, a ticket, a cold cubicle and a costume. She has been once.

          What she does most days is conduct. She sits on a kitchen chair with the radio on, and brings in the brass with a wooden spoon. One overture leaves her warm and pink. It had not occurred to her to mention it when the nurse asked whether she took any exercise.
      - type: text
        text: |
          If your body varies from day to day, pick a pair, with one for better days and one for worse. The second might be circling your wrists and ankles in bed. And if your work already has you on your feet for ten hours, you may want something slow and loosening that is done for nobody but you.
      - type: text
        kind: caution
        text: |
          Check with a doctor first if you have a heart or breathing condition, faint easily, are pregnant or have had an eating disorder. Stop for pain. If effort makes you crash a day or two later, doing more can harm you, and ‘Good days and crashes’ is a better guide.
      - type: exercise
        kind: choose
        title: Few hurdles, no fee
        intro: Pass over anything you think you ought to pick.
        question: Which could you start in the clothes you have on?
        options:
          - Dancing to one song, seated or standing
          - Walking or wheeling to the end of the street
          - Stretching while the kettle boils
          - Sweeping, weeding or washing a window
          - Keeping a balloon up with a child
          - Wandering about during a phone call
          - Slow arm and leg movements, lying down
  - id: moving-a-little-ten-minutes
    title: Five minutes out and five minutes back
    minutes: 7
    blocks:
      - type: text
        text: |
          What helps people on average may or may not help you. Ten minutes of easy movement is long enough to find out, provided you take a reading at each end.

          Timing matters. The first few minutes often feel worse than sitting still, and any lift tends to come as you finish. Anwar had always judged walks by their first hundred metres, and so knew that he hated them. Scoring five of them afterwards, he got two that made no difference and three that raised him a point or two.

          Stay at a pace where you could chat. The recording gives you a three-minute sample indoors, which may be all that suits today. Try the full ten on a few different days before you decide.
      - type: text
        kind: caution
        text: |
          Pregnancy, fainting, heart or lung trouble and eating disorders are all reasons to get medical advice first. Skip this if exertion makes you crash. Stop if you are dizzy or in pain, and treat chest pain or severe breathlessness as an emergency.
      - type: exercise
        kind: rate
        title: A reading at each end
        intro: Give your first number while you are still sitting as you were.
        question: How is your mood at this minute?
        low: As low as it gets
        high: Really good
        task: Move gently, with the recording below or in your own way. Then sit for a minute before scoring again.
      - type: audio
        title: Three minutes of easy movement
        script:
          - say: Sit or stand with something steady nearby, and keep your eyes open. This is not one to follow while driving. Leave out whatever does not suit you, and finish when you choose.
            pause: 4
          - say: Begin by rolling your shoulders, slowly, in either direction.
            pause: 20
          - say: Now lift one heel and then the other, as if strolling. Or pat your knees in turn.
            pause: 30
          - say: Let your arms swing along. Feeling creaky or silly is usual about now.
            pause: 30
          - say: Reach forward with one hand, as though to a shelf, and then with the other.
            pause: 25
          - say: Go back to whichever movement you minded least.
            pause: 25
          - say: Slow down, and come to rest. Notice any warmth, and whether your head feels the same as before.
            pause: 10
  - id: moving-a-little-journeys
    title: You were going that way anyway
    minutes: 4
    blocks:
      - type: text
        text: |
          The costly part of a walk is the front door. You have to decide, find your shoes and overcome the wish to stay in. After that, the walking is fairly cheap.

          On any trip you already make, that cost has been paid. You are dressed and outside, because the child must be fetched or the milk bought. Adding six minutes there takes far less will than a separate outing. The trip also comes round by itself, so there is nothing to remember.

          It matters which end you add to. A man who works in a warehouse office decides to get off the bus a stop early each morning. He manages it once. In the mornings he is always four minutes late, and no one who is late gets off a bus.

          He moves it to the journey home, where nobody is timing him. That stretch happens to run beside a canal. Within a few weeks he has come to rely on it, as the place where work drains off before he meets his family.
      - type: text
        heading: Choosing your stretch
        text: |
          Look for the leg with no deadline and nothing heavy to carry. Walk to the shop and ride back. Take the long way after the school drop, when you are alone. Given a choice, take the route with trees or something to look at, and only one where you feel safe at that hour.

          Then find the exact point where the old way and the new way part. It may be a bus bell, a corner or a lift button. Habit will carry you straight past it unless you have picked it out in advance.

          If you seldom go out, you still make journeys. The trip to the kettle can take in the hallway twice. Wheeling counts as much as walking. On a day of pain or poor energy, take the short way and think no more of it.
      - type: exercise
        kind: plan
        title: Where the two ways part
        intro: Choose a trip you make at least twice a week, and add only a few easy minutes.
        ifPrompt: On which journey, and at what exact spot, will you have the choice?
        thenPrompt: Which way will you go from there?
      - type: text
        kind: caution
        text: |
          Keep to a stroll. Before adding hills, stairs or speed, ask a doctor if you are pregnant, prone to fainting, or have a heart condition, breathing trouble or an eating disorder. If small efforts can lay you up a day or two later, add nothing, and read ‘Good days and crashes’.
  - id: moving-a-little-bad-memories
    title: Picked last, thirty years ago
    minutes: 5
    blocks:
      - type: text
        text: |
          For some people, the smell of a sports hall is enough. Back come the changing room, the whistle and the two captains looking past them. For others it is a later memory, of a sneering instructor or of exercise done as a punishment for eating.

          From that you drew a conclusion, that you hate exercise and are not that sort of person. But think how much came in the same parcel. You were watched, ranked, cold and given no choice. You were not allowed to stop. Almost anything would be hateful on those terms, including eating cake.

          You may never have tried the moving without the rest.
      - type: text
        kind: example
        text: |
          Belen came last in every school run, and the class was made to wait and clap her in. At forty-four she tries a beginners’ fitness group. The leader, meaning well, calls out, ‘Come on, Belen, you can do it,’ and everyone turns round. She does not go back.

          It does show her what the sore spot is. She can stand being out of breath. What she cannot stand is being encouraged in front of people.

          She also recalls that in those same school years she spent whole evenings on her bicycle, alone, going nowhere. She had never filed that under sport. Her neighbour has a bike that he does not use.
      - type: text
        text: |
          Work out which ingredient did the harm, and design a version with none of it. If it was being watched, draw the curtains. If it was being measured, leave off anything that counts your steps.

          If it was being forced, try stopping early on purpose the first few times, while you still feel fine. One minute and then a sit down is a good way to prove who is in charge now.
      - type: exercise
        kind: prompts
        title: Unpack the parcel
        intro: A few words will serve, with no need to relive anything. Leave it if the memories are more than uncomfortable.
        questions:
          - Apart from the moving itself, what made it miserable?
          - Was there any way of moving you liked that nobody called exercise?
          - What conditions would you insist on now?
      - type: text
        kind: caution
        text: |
          If exercise has ever been tied up with making up for food, or you feel driven to do it when ill or hurt, talk with a doctor or a therapist before taking it up again.
