id: going-places-again
framework: CBT
level: 3
concerns: [anxiety]
topics: [fear, confidence]
title: Going places again
summary: Map the places fear has put out of bounds, and win back shops, buses and going out alone, in steps that you choose.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: going-places-again-the-border
    title: Fine as far as the postbox
    minutes: 6
    blocks:
      - type: text
        text: |
          Nobody else can see the line, but Mzia could chalk it on the pavement. It runs past the postbox, behind the small grocer and along the near side of the bridge. Inside it she is an ordinary woman doing her errands. A step beyond, her legs turn to string.

          She never decided on it. She had a bad turn in the big market and stopped going there. Then she left out places that were like the market. Each thing she gave up brought relief, and made the next place along into the new edge.

          When she draws it on paper, she finds that the line moves. With her sister she can go a mile further. Early morning adds two streets. The cinema is possible from an aisle seat, while the hairdresser, which is nearer, is out of the question.
      - type: text
        heading: What the odd shape tells you
        text: |
          If the places themselves were dangerous, an aisle seat would make little difference. Her map is really a chart of one thing, which is how fast she could get away unnoticed if the feeling came. At the hairdresser she would be in a gown, with half a haircut.

          Yours may be drawn round something else, such as toilets, somewhere to sit or distance from help. Once you know the rule, twenty separate fears become one question that can be tested. What would really happen if the feeling came and you stayed?

          The things that move the line are useful too. They are dials that let you make a step slightly harder or easier. The place to begin is the strip where the answer is ‘it depends’.

          If your line is at the front door, or the bedroom door, it can be mapped in the same way.
      - type: exercise
        kind: record
        title: Your map, in words
        intro: You do not have to go anywhere today. Leave off places you avoid because they are truly unsafe or not accessible to you.
        fields:
          - label: Where I can go without thinking
          - label: Where it depends, and on what
          - label: Where I no longer go
          - label: What the hard places have in common
          - label: The one I most want back
      - type: text
        kind: caution
        text: |
          Have dizziness, faints, a racing heart or breathlessness checked by a doctor before you treat them as fear. If you can rarely leave home, or the map is still shrinking, ask for a therapist. Many can start by phone or video.
  - id: going-places-again-back-of-the-shop
    title: They keep the milk at the back
    minutes: 6
    blocks:
      - type: text
        text: |
          You may go to the shop every day and be no less afraid of it. Look at how you go. You take a basket, so that it can be dropped. You keep the door in sight, move fast, and leave if there are more than two people waiting.

          Each trip ends with the sense that you got out in time. In time for what? You have never stayed to see.

          Myles believes that at the back of the supermarket his legs will give way. He goes at a quiet hour and stands by the milk for three minutes, holding on to nothing. His legs feel like water. They also go on holding him up. He is still frightened when he leaves, but he now knows that feeling weak and falling are separate things.

          Name your own prediction before you go in. The second aisle may be far enough for a first visit. If you bolt, wait outside a while and see whether you can go back in briefly. You can play the audio in one ear the first few times, and then go without it.
      - type: text
        kind: caution
        text: |
          This is for familiar feelings that a doctor has checked. Keep any walking aid or medical item you need, and do it seated if you are pregnant, prone to fainting or made ill by standing. Chest pain or severe breathlessness needs emergency help.
      - type: audio
        title: Staying by the shelves
        script:
          - say: This is for inside the shop, with your eyes open, and not for the drive there. Staying is your choice, and so is stopping.
            pause: 4
          - say: Go to the spot you picked, at the pace of someone with time to spare.
            pause: 25
          - say: Turn so that the exit is behind you. Loosen your grip on whatever you are carrying.
            pause: 12
          - say: Pick something off the shelf and find out where it was made.
            pause: 20
          - say: If the urge to leave is here, let it be as loud as it likes. You do not have to calm down. But if this feels unlike your usual fear, sit down and ask for help.
            pause: 30
          - say: Think of what you predicted. Is it happening, or does it feel as though it is about to?
            pause: 20
          - say: When you go, go slowly. If there is a queue, you might join it.
            pause: 4
      - type: exercise
        kind: prompts
        title: Before and after the shop
        intro: Answer the first now, and the second when you have been.
        questions:
          - Where will you stay, for how long, and what does fear say will happen?
          - What would the shop’s camera have recorded?
  - id: going-places-again-one-more-stop
    title: When the doors close
    minutes: 5
    blocks:
      - type: text
        text: |
          A bus or train takes away the thing an anxious person relies on most, which is being able to leave this second. That makes it hard. It also makes it good for practice, because it comes ready cut into short, known lengths.

          Practise when you have nowhere to be. A trip to an appointment adds the fear of being late, and comes round too seldom to teach you much. Choose a quiet hour and a route with close stops. A day ticket, if you can afford one, lets you do the same stretch several times.
      - type: text
        kind: example
        text: |
          Mutsa’s first go is to sit at the tram stop and watch three trams leave. Two days later she rides one stop and walks back.

          For a week her rule is to get off when it gets bad, and she makes no progress. The fear always drops as she steps on to the platform, so it seems that the platform saved her.

          Then she names her stop before boarding. The wave comes at the second stop, as usual. The doors open, she stays in her seat, and they close again. It climbs for a bit longer. Somewhere before the third stop, on a moving tram, it begins to come down.
      - type: text
        text: |
          That is what the extra stop is for. As long as you leave at the peak, you believe it would have gone on rising for ever. On some rides it will stay high the whole way, and you will learn that you can be carried along feeling awful and still arrive.

          Try to be a passenger while you are there. Look out of the window, or at people’s shoes. Counting the seconds with your eyes screwed shut is a way of not quite being on the tram.

          Sooner or later there will be an unplanned halt between stops. Nobody enjoys the first one. It asks the same thing of you as the rest of the ride, for a few minutes more.

          Know how you will get home, and keep to routes and hours that anyone would think safe.
      - type: text
        kind: caution
        text: |
          Ride out only the waves you know, once a doctor has looked into them. For chest pain, severe breathlessness, faintness or anything new, tell the driver or a passenger and get medical help. If outings bring a crash in the days after, do not keep adding stops.
      - type: exercise
        kind: steps
        title: Your line, stop by stop
        intro: Use a real route and real stop names. Change one thing at a time, such as the distance, the crowd or how far you sit from the door.
        question: What rides will you take, from one you could do this week to the journey you want back?
  - id: going-places-again-solo
    title: What does your companion actually do?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I couldn’t have done it without you.’

          ‘I didn’t do anything. I was looking at the socks.’

          ‘But if I’d had one of my turns.’

          ‘You did have one, by the lifts. I held your coat and it went off.’

          Merle has not been out without her husband for three years. Her doctor has looked into the turns and found them to be panic.

          Her husband has no medical training. In all that time, his whole treatment has been to stand nearby and say, ‘All right?’ Every wave of fear she has had, she has got through with her own body. But he was there, so he gets the credit.

          A companion is often what makes going out possible at all, and there is no shame in that. The cost is that your confidence is kept in someone else’s pocket.
      - type: text
        heading: Lengthen the gap
        text: |
          There are many stages between together and alone. Agree each one beforehand. Your companion must be exactly where they said they would be, since slipping off to prove a point can undo weeks of work. Ask them not to keep enquiring how you feel.

          Merle begins by walking to the chemist while he waits at the corner. Later she sets off ten minutes ahead. For a time she keeps him on the phone all the way, until she notices that this is him coming too. Now the phone stays in her bag.

          It turns out that he finds it hard as well. He has got used to worrying, and to being needed. They have to talk about that.

          Have your own turns checked before you try this, above all if you have ever fallen or blacked out. Keep any help that you need because of a disability or illness. If you have no companion, the same steps work for a voice on the phone.
      - type: exercise
        kind: choose
        title: The next gap
        intro: Use a trip that is already easy with company.
        question: Which would be a stretch that you could say yes to?
        options:
          - Only talking the idea over, for now
          - They walk twenty paces behind
          - We take different aisles
          - They wait outside while I pay
          - I go ahead and we meet there
          - We go together and I come home alone
          - I go alone and tell them about it afterwards
      - type: text
        kind: caution
        text: |
          It is another matter if someone will not let you go out alone, or you are scared to suggest it. Do not try to negotiate these steps with them. ‘When a relationship is harming you’ was written for that situation.
