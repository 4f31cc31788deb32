id: permission-to-stop
framework: ACT
level: 2
concerns: [stress, sleep, self-worth]
topics: [rest, perfectionism]
title: Permission to stop
summary: Rest, play and end the day while there is still more to do, and make room for the guilt that comes with it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: permission-to-stop-itch
    title: Eleven seconds on the sofa
    minutes: 6
    blocks:
      - type: text
        text: |
          That is about how long Jyoti lasts. She sits down, sees a dead leaf on the plant, and is across the room before she knows she has moved. While she is up she may as well empty the bin. People tell her she should relax, and she would, if it were not so unpleasant.

          For someone who is always doing, the first thing to arrive in a pause is a kind of itch. Getting up relieves it at once. Each time you do, the lesson is driven in a bit further that the itch must be obeyed.

          So the first skill of resting is to feel restless and stay where you are. Do not expect to enjoy it.
      - type: audio
        title: Not getting up
        script:
          - say: Sit or lie somewhere, with nothing on the stove and no vehicle to control. Look wherever you like. You are free to end this early.
            pause: 4
          - say: For the next two minutes you have no task. You do not even have to relax.
            pause: 20
          - say: A job may have occurred to you. Notice how it says that it will only take a second.
            pause: 12
          - say: See where your body is getting ready to go. It might be in the legs, the hands or behind the eyes.
            pause: 18
          - say: Let it be ready, and stay. Shift or fidget if you need to.
            pause: 25
          - say: Is it the same job calling now, or has another taken over?
            pause: 20
          - say: In a moment you can move. Pick the moment yourself, a little after the itch says go.
            pause: 8
      - type: exercise
        kind: steps
        title: The jobs that came calling
        intro: Note them, even if you only stayed for the first.
        question: In what order did your mind offer you things to do?
        hint: Include any names it called you when you did not get up.
      - type: text
        text: |
          Jyoti’s list runs from a tax form to descaling the kettle to sorting the spare buttons. Each came with exactly the same urgency. She had always supposed that the jobs caused the itch. It now looks as if the itch comes first and goes hunting for a job, in which case no amount of finishing would ever have cured it.
      - type: text
        kind: caution
        text: |
          If stillness brings panic, get up. A restlessness that is new, or that began after a change in medicine, is something to tell a doctor about promptly.
  - id: permission-to-stop-valuing-rest
    title: You are not a phone on charge
    minutes: 5
    blocks:
      - type: text
        text: |
          The usual way to sell rest to a busy person is to say that it will make them more productive. They should recharge their batteries. This often gets them as far as the sofa, but it leaves the same boss in charge.

          If rest is for the sake of work, you may have only as much as the work requires. You must be properly exhausted to qualify. You should use the most efficient kind. And if you get up from an hour’s lying down and feel no fresher, you have wasted an hour and failed at that too.

          There is an older idea, found in many of the world’s holy days and long lunches. It holds that unhurried time is one of the things all the work is for.

          You might try counting it among your values, alongside being fair or loyal. Then an hour on the step in the sun is an hour of living as you meant to. It has nothing to prove afterwards.
      - type: text
        kind: example
        text: |
          Hakan remembers his grandfather sitting outside the shop each evening with a glass of tea, available to anyone who passed. He has always thought of him as a man who knew how to live. It has not occurred to him until now that he admires in the old man what he calls laziness in himself.

          He takes a chair on to the balcony. Guilt comes out with him and stays the full quarter of an hour. He decides that this is how it feels to act on a value he is new to.
      - type: text
        text: |
          Rest is unfairly shared out. If you have two jobs or someone to care for, the obstacle may be hours far more than attitude, and valuing it will not conjure them up. It may help you to claim the three minutes that do come, when you might have wiped something.

          And if illness makes you lie down for much of the day, that can be hard labour. You too might want a little rest of the chosen kind.
      - type: exercise
        kind: prompts
        title: Rest with nothing to show
        intro: Suppose it were proved that resting did nothing at all for your output.
        questions:
          - Who have you known, person or animal, who was good at being at ease?
          - What kind of rest would you still want in your life, and where could a few minutes of it go today?
  - id: permission-to-stop-play
    title: A tower of sugar packets
    minutes: 4
    blocks:
      - type: text
        text: |
          See what became of Imogen’s pastimes. She liked wandering about, so she got a step counter. She liked novels, and set a target of fifty a year. She made some earrings for fun, was told she could sell them, and now has a backlog of orders. She cannot understand why she never feels she has had a day off.

          A mind that runs on achievement can turn anything into a job. It only needs something to count, improve or show to people. Once that is in place you can fall behind, and the thing has joined the list.

          Play is whatever you do for the sake of what is happening while you do it. It is one of the few times when you are not on your way to being better. If your worth has always seemed to hang on results, it gives you a few minutes’ experience of existing without any.

          To protect it, pick something that leaves nothing behind. It should be too silly to get good at, or else be knocked down at the end.
      - type: exercise
        kind: choose
        title: Of no use to anyone
        intro: Choose one and give it five minutes, or the length of an advert. Take no photograph.
        question: Which pointless thing appeals, even slightly?
        options:
          - Stacking things until they fall
          - Drawing on a steamed-up window
          - Making up a song about what I am doing
          - Throwing socks at a basket without keeping score
          - Giving voices to pigeons
          - Racing raindrops
          - Dancing with only my hands
          - Peeling an orange into a strange shape
      - type: text
        heading: If it isn’t fun
        text: |
          It may not be, at first. When you are out of practice, the opening minutes are mostly embarrassment and a voice saying that you are a grown adult. Let the voice go on. Take care, too, that having fun does not become the result you are now chasing.

          Waiting in a café, Imogen starts leaning sugar packets against each other. She feels an idiot. Then the second storey holds, and for perhaps half a minute she wants nothing in the world but a third. She catches herself wondering if there is a technique she could look up, and blows the whole thing over.
  - id: permission-to-stop-undone
    title: Shops close with stock on the shelves
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I’ll stop when everything’s done’ sounds like a reasonable policy. It worked at school, where the homework had a last question. In adult life the laundry is being made dirty as you fold it, and each message you answer breeds a reply.

          Under that policy, the day can only end when you are too tired to go on. So every day ends in defeat, however much was in it.

          A shopkeeper does it differently. She does not stay open until she has sold everything. At six she turns the sign round, with the shelves still full, and nobody thinks she has failed. The day is over because she says so.

          The hard part is the minute after. Unfinished things give off a nagging hum, and you know you could quieten one of them in ten minutes. But you have tried that, and the hum moved to the next thing. Stopping means agreeing to hear it for a while.
      - type: exercise
        kind: rate
        title: Turn the sign round
        intro: Think of one job that is unfinished and that can safely wait until tomorrow.
        question: How willing are you to go to bed with it undone, and to feel that?
        low: I couldn’t leave it
        high: It can sit there
        task: Look at it, or picture it, for half a minute without touching it. Say, ‘That is not done, and I have finished for today.’ Then do one thing that marks closing time, such as putting out the kitchen light.
      - type: text
        text: |
          A father of three, on his own, picks half past nine. Packed lunches have to be made before then, since there is a real cost if they are not. The heap of clean washing has no such claim.

          On the first night he sits with his back to it, feeling it there like a person. On the second he cracks and folds it. By the second week the children have learned to dress from the heap, and he has seen most of a detective series. He would still prefer it folded.

          If leaving a whole job is more than you can stand, leave the last bit of one, such as a single pan. And if your head keeps listing things once you are in bed, ‘Bringing the day in to land’ has a way of setting them down earlier in the evening.
