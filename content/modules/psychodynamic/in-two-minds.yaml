id: in-two-minds
framework: PSYCHODYNAMIC
level: 2
concerns: [stress, anxiety]
topics: [motivation, change]
title: In two minds
summary: Understand being stuck as a disagreement inside you, and hear from the side that usually gets shouted down.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: in-two-minds-even-pull
    title: Why going nowhere is so tiring
    minutes: 5
    blocks:
      - type: text
        text: |
          From across a field, an evenly matched tug of war looks like some people standing still. You have to get close to see that everyone is working flat out.

          Being stuck can be like that. Months pass, nothing is done, and you call yourself lazy. Yet laziness ought to be restful, and this is exhausting. The tiredness suggests that two strong wishes are on the rope.

          There is a sign to look for. Whenever you lean one way, the other way starts to shine.
      - type: text
        kind: example
        text: |
          Lowri has been about to move to the city for two years. When she books to view a room, the village turns lovely. The light is on the hill, and her grandfather waves from his gate. She cancels. By the next morning she could scream at the sight of the hill.

          She has made many lists of pros and cons. They always come out level, and if they don’t, she thinks of something to add.
      - type: text
        text: |
          The swing has a cause. As you near one choice, you begin to feel the loss of the other, and it pulls harder. The middle is the only spot where nothing has to be given up. So staying stuck is a solution of sorts. It keeps both lives possible, at the price of living in neither.

          Usually we count only one side as a wish and call the other a weakness. Lowri says, ‘I want to go, but I’m a coward.’ It is nearer the truth to say, ‘I want to be somewhere nobody knows me, and I want to be where everybody does.’

          That does not settle it. It does end the hunt for an answer that costs nothing, and she can stop insulting herself. Try your own sentence with ‘and’ in the middle. If that is all you do, you have the main part.
      - type: text
        kind: caution
        text: |
          If what you are torn about is whether to go on living, please do not weigh it up alone on a page. Open ‘Need help now’ and let someone hear it.
      - type: exercise
        kind: record
        title: Both ends of the rope
        intro: Take something you have been about to do for a long time. Word each side as a thing you want.
        fields:
          - label: I want
          - label: And I also want
          - label: What I would grieve if the first one won
          - label: What I would grieve if the second one won
  - id: in-two-minds-a-hearing
    title: Let the foot on the brake speak
    minutes: 7
    blocks:
      - type: text
        text: |
          The side of you that wants to change has all the good lines. It has health and common sense behind it, and your friends agree with it. The other side is never invited to speak. So it votes in the only way it can, by forgetting, mislaying things and feeling suddenly tired.

          Piling up more reasons rarely shifts it, because none of them answers its objection. You have not yet heard what that is.

          A man of 78 has had hearing aids in a drawer since spring. He agrees with everything his family says about them. One evening he asks himself, with real curiosity, what is good about leaving them there.

          ‘They’re fiddly’ comes first. He asks what else. ‘They make me look old.’ And what else? After some time: ‘At those big dinners, nobody expects me to keep up. If I could hear and still had nothing to say, I’d have no excuse.’
      - type: text
        heading: Past the first answer
        text: |
          Early answers tend to be the presentable ones. The one that matters is often a little embarrassing, and arrives with a feeling of ‘oh’. It usually shows that the reluctant side is looking after something, such as your dignity or your tie to someone.

          The hearing has to be honest. If you listen only so as to win, you will get the presentable answers again. Agree beforehand that nothing has to change today. You may even find that the objection is right.

          More often it can be given terms. He starts wearing the aids on walks with one grandson, and leaves them out for the dinners.

          Some terms should not be settled in private. If the side that says no is refusing food or a treatment you need, or defending heavy drinking, let a doctor hear its reasons with you.
      - type: exercise
        kind: prompts
        letter: true
        title: From the side that says no
        intro: Let it write to you about an everyday change, with no interruptions. A two-line note will do. If it brings up something frightening from the past, stop and keep that for a therapist.
        questions:
          - Begin ‘I have been holding you back because’. What is it protecting, and what would it need before it eased off?
  - id: in-two-minds-digging-in
    title: I was going to, until you told me to
    minutes: 5
    blocks:
      - type: text
        text: |
          You are on your way to take the rubbish out when a voice calls, ‘Can you take the rubbish out?’ And now you cannot. A second ago it was your idea. To do it now would be obedience.

          Most people know this flash. For some it runs much of life, and it does not check who gave the order. Kwame loves drawing, until he writes ‘draw every day’ on a card above his desk. He does not touch a pencil for five weeks. The night he takes the card down, he draws until one.

          Saying no is among the first ways a child finds out that she is a separate person. Where an open no was not allowed, a slow one often grew in its place. You said ‘in a minute’, and kept one small patch of ground that nobody could take. That may have been well worth defending.
      - type: text
        heading: A strike against yourself
        text: |
          The trouble starts when you speak to yourself in the voice you once resisted. One part issues a strict new timetable. Another folds its arms. The first gets stricter, and so on. If breaking your own rule brings a flicker of triumph along with the guilt, this may be your pattern.

          It feels like freedom. But if you must do the opposite of whatever is ordered, the order is still deciding. Real freedom would include doing a thing even though somebody wants you to.

          Swapping ‘must’ for a softer word will not fool you if the threat behind it is the same. The no has to be truly available. Then you can ask what you would want if nobody, yourself included, would be keeping score.

          Try that on one low-stakes item today, or only listen to the tone your list is written in.
      - type: exercise
        kind: rate
        title: Withdraw the order
        intro: Choose something optional that you keep telling yourself to do, like a hobby or a cupboard. Meals, treatment and anything else that keeps you safe stay as they are.
        question: How hard are your heels dug in?
        low: Not at all
        high: Nothing would move me
        task: Tell yourself, and mean it, that you may leave this undone all week with no telling-off. Wait half a minute. Then see whether any wish of your own is left.
  - id: in-two-minds-other-half
    title: ‘Yes, but’, said to everyone in turn
    minutes: 5
    blocks:
      - type: text
        text: |
          On Tuesday, Leticia tells a friend how sick she is of running the choir.

          ‘Then give it up.’

          ‘Yes, but they’re like family. And you should hear them when it goes right.’

          On Thursday she tells her son how wonderful the choir is.

          ‘Then stick with it.’

          ‘That’s easy for you to say. It eats my whole week.’

          She comes away from each talk feeling clear, and rather misunderstood. By morning the clearness has gone.
      - type: text
        text: |
          Holding two opposed wishes is uncomfortable. A quarrel with someone else is much easier, because you only have to be on one side. So, without meaning to, we tell the story in a way that gets the listener to pick up one half. Then we are free to feel nothing but the other.

          The relief lasts as long as they keep arguing. Meanwhile nothing gets decided, since the two wishes are never in the same head at the same time. And if you ever do give in, it will have been their idea, and their fault.

          You can spot it by its effect on people. They grow heated about your life while you grow calm. Someone seems to care more than you do about your leaving or staying. It is worth asking where they got their arguments. Quite often, it was from you.

          Taking your half back can be as brief as, ‘Part of me thinks exactly that.’ Expect to feel more torn when you say it. Leticia does, when her friend stops pushing and says, ‘That sounds hard.’ For the first time she has both things in front of her, and starts to wonder about sharing the job.
      - type: exercise
        kind: plan
        title: Take back your half
        intro: Think of whoever has been arguing one side of your dilemma for you.
        ifPrompt: What do they say that sets off your ‘yes, but’?
        thenPrompt: How will you own that view as partly yours, aloud or only in your head?
      - type: text
        kind: caution
        text: |
          When people keep saying that they fear for your safety, listen to the fear itself. And if one question has had you circling for months, at a cost to your sleep or health, a therapist can hear both sides without taking either.
