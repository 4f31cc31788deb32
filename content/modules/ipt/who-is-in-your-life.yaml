id: who-is-in-your-life
framework: IPT
level: 1
concerns: [relationships, low mood]
topics: [friendship, family, loneliness]
title: Who is in your life
summary: Take stock of the people around you, however few, see what is there and what is missing, and choose one tie to work on.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: who-is-in-your-life-map
    title: Kitchen, doorstep, street
    minutes: 6
    blocks:
      - type: text
        text: |
          Some people could walk into your kitchen as it is right now. Others you would happily talk to on the doorstep. Others again you would greet in the street, and notice if they were gone.

          Sorting people by closeness is how interpersonal therapy takes stock of a life. It is worth doing on paper because a low mood deals in totals, such as ‘nobody’ and ‘everyone’. Names are more exact.

          Place people where they really are. A parent may belong in the street, and someone you know only through an online game may be in the kitchen. Close does not have to mean easy, either. The person you argue with most could be nearest of all. You need never tell them where you put them.
      - type: exercise
        kind: record
        title: Who stands where
        intro: Initials or descriptions will do, and animals may be included. Any line can stay empty. If the first one is painful, start from the street and stop when you like.
        fields:
          - label: Kitchen
            hint: They see you as you are
          - label: Doorstep
            hint: You talk, but you tidy yourself up first
          - label: Street
            hint: Familiar faces, with or without names
          - label: Out of reach, and still important
            hint: Far away, out of touch or no longer living
      - type: text
        heading: If the page looks bare
        text: |
          Dov, a night porter, has no one in his kitchen. He looks at that for some time. On the doorstep he has a cousin, and in the street the woman at the launderette and a man who walks a three-legged dog.

          It would be false to tell him that this is plenty. He is lonely, and the page shows why. It also shows something he had forgotten, which is that the cousin used to be further in. They never fell out. Dov began sleeping in the daytime, and the calls kept coming at the wrong hour.

          A map like this records moves, shifts, illness and luck far more than it records how likeable you are. It is also a map of today. Nearly every friend who ends up in someone’s kitchen began out in the street, so the faint names at the edge are worth writing down.
  - id: who-is-in-your-life-give-and-get
    title: What passes between the two of you
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘We get on fine’ is how most of us would sum up someone we have known for years. The summary was written long ago, and we seldom check it.

          An interpersonal therapist would ask for the particulars. Who rang whom last? What did you talk about, and for how long about each of you? When you were last ill, what did they do? Mood responds to what really happens between people, week by week, and that can drift a long way from the summary.
      - type: text
        kind: example
        text: |
          Amara would have said that she does all the giving with her father. She phones, she asks after his blood pressure, she listens to his views on the council. He never asks how she is.

          Going through the last month, she has to add some things. He checked her tyres without being asked. He posted her a cutting about pensions. He stood at the gate until her car had turned the corner.

          She sees that he gives a good deal, in a currency she had not been counting. She also finds that she still wishes he would ask how she is. And she notices that she has never once told him unprompted.
      - type: text
        text: |
          All three of her findings can stand together. Seeing what someone does give need not talk you out of what you miss. And being watched, threatened or controlled is never a gift, even when it is called love. For that, go to ‘When a relationship is harming you’.

          You may dislike the idea of keeping score with a person you love. The two sides do not have to match, and with a child or someone very ill they never will. The point is to know what this tie feeds in you and what it draws on. Then a vague tiredness after each visit becomes something you can put into words.

          When you are low, your own side is the one you are likely to undercount. If you are about to write that you give nothing, think about why they last got in touch.
      - type: exercise
        kind: prompts
        title: One person, one month
        intro: Choose someone who matters, and stick to things that took place. Your most recent conversation is enough to go on if a month is a blur.
        questions:
          - What have they had from you?
          - What have you had from them, including in forms you would not have chosen?
          - What do you keep hoping for, and do they know?
  - id: who-is-in-your-life-better-or-worse
    title: How you feel on the way home
    minutes: 4
    blocks:
      - type: text
        text: |
          Beforehand is a poor time to judge company. When you are low, you may dread everyone about equally. During is not much better, as you are busy keeping your end up. The clearest reading comes ten minutes after you part, or put down the phone.

          Are you still smiling at something, or rehearsing what you should have said? Do you feel more like yourself, or smaller?

          Min-jun, a trainee chef, takes this reading for a fortnight. He expects good marks for his old school crowd, since they laugh the whole time. Yet on three trips home out of three he feels faintly sore. Most of the laughing, he realises, is at him. The surprise is his great-aunt, whom he visits from duty. They watch snooker and barely speak. He comes away rested.
      - type: text
        heading: Before you draw conclusions
        text: |
          One bad reading means little. Look for what repeats, and then for the part that did it. With a closer look, Min-jun finds that the same friends are good company one at a time. It is the group that turns him into the joke.

          Tired is also different from worse. An hour with a grieving friend can empty you and still leave you glad you went. And if every single person leaves you feeling like a failure, that may be the low mood giving the marks.

          None of this means you must drop anybody. It tells you whom to seek out on a thin day, and whom to see when you have some strength to spare.
      - type: text
        kind: caution
        text: |
          If what you feel around someone is fear, or you watch every word in case they turn on you, that goes beyond draining company. ‘When a relationship is harming you’ was written for this.
      - type: exercise
        kind: plan
        title: Take a reading
        intro: Use your next contact with anyone, even an exchange of messages. With nothing coming up, think back to the last one.
        ifPrompt: Whom will you next be saying goodbye to?
        thenPrompt: Where will you be ten minutes later, and what will you ask yourself?
  - id: who-is-in-your-life-the-gap
    title: A lift, a listener and a laugh
    minutes: 4
    blocks:
      - type: text
        text: |
          Who would fetch you from the hospital? Who could you tell that you were scared to go in? And who would find the gown as funny as you did?

          Those may be three different people, and one of the questions may have drawn a blank. Practical help, a listening ear and plain fun are separate needs. A large supply of one does little to make up for another. That is how you can be surrounded by people who love you and still feel a lack, and then feel ungrateful on top.
      - type: exercise
        kind: choose
        title: Where no name comes
        intro: Try to put a name to each line, and mark those where you cannot. If that is all of them, mark only the one you would want first.
        question: Whom are you short of?
        options:
          - Someone to keep a spare key
          - Someone to help with a form or a bill
          - Someone I could cry in front of
          - Someone who listens without fixing
          - Someone to tell good news to
          - Someone to be silly with
          - Someone who likes what I like
      - type: text
        text: |
          Since her stroke, Odile has had no shortage of care. Her son does the shopping, and her friends ask, with their heads on one side, how she is really. It takes her a while to work out what is wrong. Nobody has tried to beat her at cards since February.

          Fun is the gap people most often wave away, as though it were a luxury. But it may be the only time you get to be something other than a person with a problem.

          Naming the gap turns ‘I need people’ into a much smaller search. It can also take the strain off someone who keeps disappointing you. Odile had been getting sharp with her son for being so dreary. He has never been playful in his life, and he is excellent at shopping.

          Before you look for anyone new, run through the people you already know, and jot down one who might suit the empty place. Some have never been tried in that part. Odile leaves the cards out on the table. One visitor tidies them away, and the next one deals.
  - id: who-is-in-your-life-one-tie
    title: One relationship, one notch
    minutes: 5
    blocks:
      - type: text
        text: |
          Asked which relationship you would like to change, you will probably think of the most painful. It may have been stuck for twenty years. That makes it a hard place to begin, above all when you are low.

          A better first choice has some movement in it. You are in touch, there is goodwill on both sides, and a small change would show up in your ordinary week. The change can go either way. You might want someone a little closer, or want a little more room.

          Saul, a window cleaner, thinks first of the brother who has not spoken to him since their mother’s will. He leaves that where it is for now. He picks the man he gives a lift to on Mondays, who is also recently divorced. They have only ever discussed traffic.
      - type: text
        heading: Turn the wish into a scene
        text: |
          Wishes about people tend to come out as a new personality for them. ‘I wish he were more open’ leaves you waiting. Interpersonal therapy looks at what happens between two people, because half of that is yours. So describe a moment that would go differently, and find your own line in it.

          Saul’s scene is that one of them asks about the weekend and gets a true answer. He can supply that himself. On Monday he says, ‘Quiet. I didn’t have the kids.’ There is a long pause. ‘Sundays are the worst,’ says his passenger, and then something about the roadworks.

          That is about the size of one notch. The other person might not take it up at all, and then you have learned something at a low price.
      - type: text
        kind: caution
        text: |
          Do not pick someone who threatens, frightens or controls you. No change in your half will put that right, and ‘When a relationship is harming you’ is the module to open. If every tie feels beyond reach and you have been withdrawing for weeks, a therapist or a doctor can be the first person you talk to.
      - type: exercise
        kind: steps
        title: From here to one notch along
        intro: Settling on the person is today’s part. The rest can be pencilled in.
        question: Who is it, and what two or three small moves of yours would lead towards the scene you want?
        hint: Begin with one you could make the next time you would be in touch anyway.
