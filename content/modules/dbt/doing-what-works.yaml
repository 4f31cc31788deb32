id: doing-what-works
framework: DBT
level: 2
concerns: [stress, relationships]
topics: [anger, work]
title: Doing what works
summary: Get further with situations that are unfair or badly run, and loosen your own refusal when it is costing you more than anyone else.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: doing-what-works-real-situation
    title: The bus that ought to come at ten past
    minutes: 4
    blocks:
      - type: text
        text: |
          The timetable says ten past eight. The bus comes at six minutes past, and has done since March. Every morning a woman reaches the stop at nine minutes past, watches it pull away, and is late for her class.

          She knows when it comes. If you suggested leaving earlier, she would tell you that she should not have to. And she is quite right, which is what makes this trap so hard to get out of. People who are plainly wrong tend to give up sooner.

          Most of us have a bus like this. We send long messages to a brother who reads only the first line. We wait for a manager to notice our work, though she has never noticed anyone’s. Our plan is excellent for the world as it should be, and we keep running it in this one.
      - type: text
        heading: Two separate questions
        text: |
          ‘Who is in the right?’ is one question. ‘What will get me where I want to go?’ is another. Doing what works means making sure the second gets asked, even when you have won the first.

          It stings, because adjusting feels like letting them off. So check who is feeling your protest. The driver has no idea it is going on. The whole fine is being paid by the person who was wronged.

          You can still object, in a form that might reach someone. She could catch the early bus and write her complaint while sitting on it. At times you will decide that a stand is worth what it costs you, and that is doing what works too, provided the stand is really your aim.

          Pick something low in stakes for a first go. Writing down how it really works, with no change of plan yet, is already half the skill.
      - type: exercise
        kind: record
        title: The printed timetable and the real one
        intro: Find a small annoyance that keeps catching you out in the same way.
        fields:
          - label: How it ought to work
            hint: Have your say
          - label: How it does work, going by the last five times
          - label: What I want out of it
          - label: What a newcomer would do, knowing only the second line
      - type: text
        kind: caution
        text: |
          A bus can be planned around. A person who scares or controls you will keep moving the timetable, and it is not your job to adjust better. ‘When a relationship is harming you’ is the guide for that.
  - id: doing-what-works-bureaucracy
    title: Your call is number fourteen in the queue
    minutes: 6
    blocks:
      - type: text
        text: |
          The housing office has lost Faisal’s form for the second time. After fifty minutes on hold, he has a speech ready. It covers eight months, the damp, his son’s cough and the meaning of the word ‘service’. Every line is true. The clerk says she is sorry he feels that way, and the call ends with nothing changed.

          A big system cannot be ashamed of itself. It moves when a particular box on a particular screen gets filled. The person who answers usually did not cause your trouble and can do only a few things about it. Your job is to find out what those things are.
      - type: text
        heading: His next call
        text: |
          Faisal gives the speech to a friend first. Then he rings with a pen in his hand and one aim, which is to learn what the case is waiting for.

          ‘I know this isn’t your doing. What does your screen say is missing?’

          It turns out that ‘damp’ goes into a slow pile, while ‘a repair affecting health’ goes into another. Nobody had told him. He asks a few more questions that work on most offices:

          - What is the exact name for what I am asking for?
          - Who decides, and by what date?
          - What should I do if I have heard nothing by then?
          - Can I have a reference, and that in writing?

          He notes her name and the time, and photographs the form before sending it again. Three weeks on he has an inspection date and still no repair. He also has a dated record, which is what an appeal or a formal complaint runs on.
      - type: text
        text: |
          It is unjust that the people with least to spare must do all this, and do it politely. Some do everything well and are still refused. Free advice centres, unions and elected local officials can often push where you cannot, so bring them in early, above all if there is a deadline.

          On a day with no fight in you, put the letters in one envelope and leave it at that.
      - type: exercise
        kind: steps
        title: Move it one desk along
        intro: Choose one claim, refund or application that has stalled.
        question: What are your next few moves, in the order you will make them?
        hint: Start with what to find or have ready. End with the day you will chase it.
  - id: doing-what-works-heels
    title: Shan’t, in a grown-up voice
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘You could ask the library to print it.’

          ‘It’s probably shut.’

          ‘It’s open till six. Or I could do it at work.’

          ‘I don’t want you getting into trouble.’

          ‘They might take it by email.’

          ‘I bought a printer so that I could print things.’

          Elke has been pressing the same button for half an hour. Each of her answers sounds like a reason. The clue is their speed, for she has turned down every idea before her friend reaches the end of it. She is even a little annoyed that the library is open.
      - type: text
        heading: A no to the whole situation
        text: |
          The word in DBT is wilfulness. It is the state of refusing to do what a moment needs, because you object to being in that moment at all. It can be loud, like forcing a drawer. It can also look like collapse: ‘Fine, I won’t apply, then.’ Everyone gets this way, most often when tired or already pushed around.

          A useful test is to picture someone solving the problem this instant. If you are truly unable, or short of money or strength, that picture brings relief. If your heels are in, it brings a flicker of disappointment. Some part of you was not done being thwarted.

          This is a word to use only on yourself. A thought-out refusal is a different matter, and nobody gets to call you wilful for declining what is bad for you.
      - type: exercise
        kind: choose
        title: How yours shows
        intro: Think of a recent time you made a small problem last longer than it had to.
        question: What do you do when your heels are in?
        options:
          - Answer every idea with ‘yes, but’
          - Repeat what has failed, only harder
          - Give up on the whole thing, grandly
          - Agree, then go very slowly
          - Turn down food, rest or help that I want
          - Go off the idea because someone suggested it
      - type: text
        text: |
          When you catch it, resist ordering yourself to stop. Stubbornness loves an opponent, and now there would be two of you pulling. Try only reporting it: ‘I am refusing at the moment.’ You may go on refusing afterwards.

          Elke does say it, aloud, and her friend laughs. She has ten more minutes of being against everything. At twenty to six she goes to find her shoes.
  - id: doing-what-works-threat
    title: What would it mean if you gave way?
    minutes: 5
    blocks:
      - type: text
        text: |
          The hearing aids have been in Godfrey’s drawer for five months. His daughter has explained the benefits many times, and he agrees with all of them. He says the batteries are a nuisance. This is a man who once rebuilt a boat engine on the kitchen table.

          When a refusal is much bigger than its stated reason, it is usually guarding something. More arguments in favour will bounce off, since they are aimed at the batteries. It gets you further to suppose that the refusal is right about some danger, and to ask which.

          One way in is to picture having already done the thing. It is over, and you went along with it. What is the first unpleasant thought?

          For Godfrey it is that people will start speaking to him in the bright, slow voice they used on his mother. Then they will start deciding things for him.
      - type: text
        heading: Common answers
        text: |
          Yours might be ‘They will think they were right all along.’ It might be ‘If I do it once, it will always be my job,’ or ‘If I try properly and fail, I will have no excuse left.’ These can sound petty when spoken. They tend to be about dignity or freedom, which nobody finds petty when it is their own.

          Once the threat has a name, you can ask whether refusing really keeps it away. Godfrey has to admit that his family already decide things without him, at dinner, because he cannot follow the talk.

          You can also look for a cheaper guard. He settles on wearing the aids at his dominoes club first, on a day he picks, telling no one. Whether he will wear them at home is still open.

          Sometimes you will find that the danger is real and refusing is your best protection. Then you can keep your no, and know what it is for. Where the danger is a person who bullies you into things, ‘When a relationship is harming you’ will be more use than this lesson.

          If the question leads somewhere old and painful, put it down for today.
      - type: exercise
        kind: prompts
        title: Ask the guard
        intro: Choose a sensible, fairly minor thing that you keep not doing. If you only get as far as the first question, let it follow you around for a day.
        questions:
          - Suppose you had done it. What might you have lost, admitted or let yourself in for?
          - How well is refusing protecting you from that?
          - How else could you protect it?
  - id: doing-what-works-unclenching
    title: Start with the fingers and the forehead
    minutes: 5
    blocks:
      - type: text
        text: |
          A refusal is something you do with your muscles. The fists close, the lips press together, the chin goes in. Your mind then reads those signals as news that the fight is still on.

          You cannot always decide to feel willing. You can usually decide to uncurl a hand, and that sends back slightly different news. It is the smallest possible way of going along with what has to be done, and it commits you to nothing further.
      - type: audio
        title: Opening your hands
        script:
          - say: Your hands need to be free for this, so it is no good while driving. There is no need to close your eyes, and you can quit at any point.
            pause: 4
          - say: Think of a small chore or rule that you resent. Keep to something minor.
            pause: 10
          - say: Notice what your hands and face have done about it.
            pause: 10
          - say: Let your fingers uncurl, as far as is comfortable. If it is easy, roll your hands over so the palms face up.
            pause: 15
          - say: Now let the space between your eyebrows widen. Let your back teeth come apart.
            pause: 12
          - say: Let the corners of your mouth ease, so slightly that nobody would see.
            pause: 12
          - say: Think of the chore again, and stay like this. If something closes, open it once more.
            pause: 20
          - say: From here, what would the first move be? Picture yourself making it, and then come back to the room.
            pause: 8
      - type: text
        text: |
          Told to redo a stock count that someone else got wrong, Fatou tries this under the table. Her hands close again three times. She still thinks it unfair, but she does the count at a normal pace, without slamming each box, and she does not take it home with her.

          Keep the face private. A smile put on for other people is one more thing to clench. If your hands hurt or do not move, use the jaw alone.
      - type: exercise
        kind: rate
        title: Palms up
        intro: Bring to mind one thing you need to do today and would sooner not.
        question: How hard are you pushing against it?
        low: Ready to get on with it
        high: Dug right in
        task: Keep thinking of it for half a minute with open hands and a loose jaw.
      - type: text
        kind: caution
        text: |
          Never use this to make yourself put up with being mistreated. A body that clenches around one person may have good cause, and ‘When a relationship is harming you’ takes that seriously.

          If standoffs keep costing you jobs, care or people you love, that pattern is worth taking to a therapist.
