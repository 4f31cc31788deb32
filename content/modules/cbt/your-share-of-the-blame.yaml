id: your-share-of-the-blame
framework: CBT
level: 2
concerns: [self-worth, low mood]
topics: [shame, overthinking]
title: Your fair share of the blame
summary: Work out how much of something that went wrong is really yours, judging by all its causes and by what you knew at the time.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: your-share-of-the-blame-dividing
    title: Serve yourself last
    minutes: 7
    blocks:
      - type: text
        text: |
          The family missed the ferry, and lost the first day of their only holiday. Aziz knows whose fault it was. He went back into the house to look for his sunglasses.

          When something goes wrong, the search for causes tends to stop at the first one found. If you are prone to guilt, that will be you. Your own part is the one you saw from inside, and the only one you can imagine having done differently.

          A fairer method is to think of the blame as ten coins. List everything that helped to bring the thing about, and hand the coins round. There is one rule, which is that you come last. Start with yourself and you will take nine before anyone else is in the room.
      - type: text
        kind: example
        text: |
          Roadworks cost them thirty-five minutes, so Aziz gives those four coins. The ferry firm had moved check-in earlier and said so in small print, which earns two. His teenage son would not get up, and gets one. The queue at the petrol station gets another.

          That leaves two for him, for the sunglasses and for not allowing more time. He had been carrying ten since August.
      - type: text
        text: |
          Is this wriggling out of it? Wriggling would be ending up with none when some are yours. Aziz keeps his two, and they are a size he can do something with. Next year he will leave an hour earlier. With all ten, he could only feel like a man who ruins things.

          You may find that your share really is large. Then you have at least measured it, and ‘Guilt and putting things right’ takes up what to do next.
      - type: text
        kind: caution
        text: |
          Use this for everyday mishaps. If someone chose to abuse or attack you, there is nothing to divide, because that belongs to them. Stop if you find yourself pulled towards memories of that kind.
      - type: exercise
        kind: rate
        title: Hand round the coins
        intro: Think of a plan or occasion that went wrong, and that you have put down to yourself.
        question: How much of the blame is yours?
        low: None of it
        high: All ten coins
        task: Name every other cause you can, including people, rules, weather, money and luck. Give each its coins, using your fingers or real ones, and see what is left. If sharing out is too fiddly right now, only name the causes.
  - id: your-share-of-the-blame-hindsight
    title: Reading the story when you know the ending
    minutes: 6
    blocks:
      - type: text
        text: |
          Read a detective novel twice and the murderer is obvious from chapter two. The clue might as well be underlined. It is hard to believe that you missed it, and impossible to get back to not knowing.

          Your own past gets reread in the same way. Once you know how something turned out, the few signs that pointed there light up. The many that pointed elsewhere fade. You are left thinking, ‘I should have known,’ or even, ‘Deep down I did know.’

          Bonnie left a steady job for a small firm that closed seven months later. She keeps returning to the interview, where she noticed a dead plant in reception and had a funny feeling.

          Then she finds the message she sent a friend that night. It lists better pay, a shorter journey and a full order book. It mentions that her old job was giving her headaches. Two sensible people had told her to take it. The plant does not appear.

          As for the funny feeling, she has had one before every change in her life, including all those that went well.
      - type: text
        heading: Two separate questions
        text: |
          Did it turn out badly? And was it a bad decision? A sound choice can meet bad luck, as a reckless one can get away with it. To judge the choosing, you may use only what was on the table that day. That includes how much time you had, how tired or young you were, and which options you could see.

          Try supposing that it had all worked out. Would you now look back on the same choice as foolish? If you would call it sensible, or even brave, then what you are blaming yourself for is the ending.

          Sometimes there was a plain warning and you waved it off. That gives you one particular thing to check in future, which is a good deal less than being unable to trust yourself. But if you trusted someone who went on to abuse you, no missed sign makes that your fault.

          Choose a regret of moderate size, and set this aside if it starts to flood you. The pocket version is to add ‘knowing what I know now’ whenever you say ‘I should have’.
      - type: exercise
        kind: record
        title: Back to the day you chose
        intro: Old messages are more reliable here than memory, if you have any.
        fields:
          - label: The choice
          - label: What I knew then, including my reasons in favour
          - label: What state I was in, and what was pressing on me
          - label: What I only learned afterwards
          - label: What I would say of someone else who chose that way, on that day
  - id: your-share-of-the-blame-three-kinds
    title: Three ways to be involved in a broken window
    minutes: 5
    blocks:
      - type: text
        text: |
          One child aims a stone at a window. Another hits it with a badly kicked ball. A third is indoors, and did not think to close the shutters. The glass is equally broken each time, yet any five-year-old could tell you that these are different.

          Guilt tends to lose the difference. It has a single phrase, ‘my fault’, and hands out the same sentence for all three.

          Meaning harm is the most serious. Causing it by accident is less so, and depends on whether you took ordinary care. Failing to prevent it usually weighs least. It does count sometimes, when you could see the harm coming, had the power to stop it, and it was your place to. All of those have to be true.

          Without that limit there would be no end to it. The number of things you did not prevent is the number of things that have happened.
      - type: text
        kind: example
        text: |
          ‘I lost Mum her savings,’ says Burak.

          What happened is that a man rang his mother, claiming to be from the bank. Burak usually visits on Wednesdays, and that week he went on Thursday.

          Did he intend it? The question is absurd. Did he cause it? No, the caller did. Could he have prevented it? Possibly, had he been in the room, but nothing marked that Wednesday out.

          One person in this story meant harm, and Burak has hardly given him a thought. He tries again. ‘Someone robbed my mother, and I wish I had been there.’
      - type: text
        text: |
          Listen to your verbs. ‘I lost’, ‘I let’ and ‘I made’ can quietly move you up from bystander to culprit. Changing that one word may be all you want to do today.

          The truer sentence is not always a relief. Guilt at least suggests that you were in control. Without it, Burak has to face that bad things can reach his mother whatever he does. If a feeling like that comes up strongly, pause here and find some company.
      - type: exercise
        kind: choose
        title: Name the charge correctly
        intro: Take one of the lighter things you call your fault.
        question: Which statements describe your part?
        options:
          - I meant it at the time, and regret it now
          - I caused it by being careless
          - I caused it while taking ordinary care
          - I saw it coming and could have stepped in
          - I could only have stopped it by knowing the future
          - It was never in my power
          - Someone else chose to do it
  - id: your-share-of-the-blame-if-only
    title: It never rains in the life you didn’t choose
    minutes: 5
    blocks:
      - type: text
        text: |
          Every ‘if only’ has two halves. The first is what you should have done, and you have been over that a thousand times. The second is ‘then everything would have been fine’. That half is seldom even said aloud, so it never gets checked.

          Agatha is 71, and thinks that if only she had not sold the house by the sea, she would be happy and the grandchildren would come every summer. In her mind it is always about five in the afternoon there, in June.

          Her brother asks what she would have done about the roof. She had forgotten the roof. There were also the forty steps, and the hour’s drive to the hospital where she now goes monthly. And the grandchildren are seventeen and nineteen, and do not go anywhere with anyone.

          She might still have been happier there. But she has been comparing a real life, with its drains and Februaries, against one that never had to take place.
      - type: text
        heading: Let the other life run on
        text: |
          When the mind rewrites the past, it changes one thing, gets the result it wants and stops the film. To be fair to yourself, keep it rolling. The same people would have been in it, with the same natures, and you would still have been you. The reasons for your real choice would still have been pressing.

          You will usually find several ways it could have gone. One is better, one is worse, and in a few the same trouble arrives by another road. What you lost, then, was a chance of something better. That can be worth some sadness, but it is a smaller thing to answer for than throwing away certain happiness.

          A quick way to mark this is to change ‘would have’ to ‘might have’ when you hear it.
      - type: text
        kind: caution
        text: |
          Some ‘if onlys’ concern a death or something terrible that was done to you. Please work on those with a therapist, and see one too if guilt has been with you daily for months. If you feel you deserve to be hurt or to die, use ‘Need help now’.
      - type: exercise
        kind: prompts
        title: The second half of the sentence
        intro: Pick an ‘if only’ that nags at you without overwhelming you.
        questions:
          - What ending have you been taking for granted?
          - What would a bad, ordinary week in that life have had in it?
          - How else might it have turned out, even if you had done the ‘right’ thing?
