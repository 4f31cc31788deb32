id: a-dream-that-ended
framework: ACT
level: 3
concerns: [low mood, self-worth]
topics: [grief, purpose, change]
title: When a dream has ended
summary: Work out whether to go on with a long-held hope, mourn it if it is over, and carry what you loved in it somewhere new.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-dream-that-ended-persistence
    title: One more year, for the sixth year running
    minutes: 5
    blocks:
      - type: text
        text: |
          Two actors of forty sit outside the same audition. They have had equally little work. One is looking forward to the next ten minutes, because she gets to play the scene. The other has not enjoyed acting for years. She is here because otherwise she would have to ring her mother and say that it was all for nothing.

          From outside, both are showing grit. We hear a lot in praise of that, mainly from the few for whom it paid off. Nobody interviews the people who stopped at a sensible time and were glad.

          The odds alone cannot tell you whether to continue. A long shot may be a fine way to spend a life, if the trying is itself a life you want. The thing to find out is whether you are still moving towards something, or only keeping ahead of what you would feel if you stood still.

          There are some signs of the second. You set deadlines and quietly move them. A small success brings no joy, only a sinking sense that now you must carry on. You avoid people who might ask how it is going. And your reasons are all about the past, and how much you have put in.

          Those years are spent whichever you choose. Going on cannot get them back, and stopping cannot take away what was good in them.

          Wiktor has failed the exams to be an airline pilot three times, and is about to borrow for a fourth. He asks himself how he would feel if some rule barred him from trying again, through no fault of his. The answer comes before he can tidy it. He would sleep for a week.

          He does not withdraw that day. Tiredness can give that answer too, so he takes a month off and asks again. What he wants is to be able to stop, so that if he goes on, it is he who is going.
      - type: exercise
        kind: prompts
        title: Asking without deciding
        intro: Hold one ambition in mind, and take whichever question you can face. Your answers commit you to nothing.
        questions:
          - If nobody would ever know or ask, would you keep working towards it?
          - What would you have to feel on the first morning after setting it aside?
          - If next year brought no breakthrough, would you still be glad to have spent it this way?
      - type: text
        kind: caution
        text: |
          All this is about whether to keep a goal. If it is life itself that you feel like giving up on, leave these questions and reach someone through ‘Need help now’.
  - id: a-dream-that-ended-its-due
    title: Missing a place you never lived
    minutes: 6
    blocks:
      - type: text
        text: |
          You knew that future in detail. You knew where the desk would go, and what you would say when people asked what you did. You may have gone there every day for years, in queues and before sleep. Then it was cancelled, and since it never existed, nobody sent a card.

          People hurry you along instead. They say that it was not meant to be, and ask what is next. You may hurry yourself, by deciding that it was a stupid idea and you never really wanted it.

          Sneering at a dream does dull the pain. But it requires you to side against the person who hoped, and it makes hoping for anything else look foolish. You also end up with a growing list of streets, programmes and people to avoid.

          To give a lost future its due is to say that it would have been good, that you wanted it and that it is not going to happen. All three parts are needed. It often helps to do something with your hands as you say it, since that is how people have always marked an ending.
      - type: text
        kind: example
        text: |
          For eleven years Wanjiru and her sister saved towards a small farm. The money went on a medical bill. For months she said, ‘Well, goats are a lot of work.’

          One evening she gets out the exercise book with the plans in it, and reads it through, down to the names for the goats. She cries harder than she did in the hospital. She and her sister cook the meal they had meant to have on the first night. Then she puts the book on the shelf with the photograph albums.
      - type: text
        text: |
          Once will not finish it. The future you lost had dates in it, and you may feel them go by, in the month you would have qualified or moved. You can nod to those days as they come. If writing is more than you want tonight, say only, ‘I really wanted that.’
      - type: exercise
        kind: prompts
        letter: true
        title: To the one who first had the idea
        intro: Write to yourself as you were when the dream was new. Tears are to be expected, but stop and find company if you feel yourself going under.
        questions:
          - What were they right to want, and what do you like about them that you mean to keep?
      - type: text
        kind: caution
        text: |
          If months pass and you cannot take an interest in anything, ask a doctor or a therapist for help. If life without the dream seems not worth having, please open ‘Need help now’.
  - id: a-dream-that-ended-salvage
    title: What can be carried off the wreck
    minutes: 5
    blocks:
      - type: text
        text: |
          When his knee ended his hopes of playing rugby for a living, everyone told Rawiri the same thing. He could coach. He tried it for a season, and stood in the rain watching other men do what he wanted to do.

          The nearest thing to a dream is often the worst place to look for what was in it. It has the same scenery, and may have none of what you went for.

          To find that, leave aside the big scene with the cup or the applause. Go to the ordinary moments, on the way, when you were most content. Rawiri’s were at six in the morning, in a cold shed, with five others, all of them suffering and nobody letting anyone quit. There was not even a ball in it.

          A dream is a goal, and goals can be lost for good. Beneath it there is usually a way you liked to be, which was yours before the dream and was the reason you picked it. His was something like going through hard things shoulder to shoulder. No surgeon has told him to give that up.
      - type: exercise
        kind: choose
        title: What you went for
        intro: Recall one unremarkable hour when chasing it felt right. If remembering is still too sharp, go by which line below gives you a twinge.
        question: What were you getting to do in that hour?
        options:
          - Get slowly better at something difficult
          - Be among people who cared as much as I did
          - Make something that was not there before
          - Look after someone or something
          - Run things my own way
          - Move people, or make them laugh
          - Understand how a thing works
          - Give everything I had
          - Do my family proud
      - type: text
        text: |
          Be honest about what cannot be saved. Rawiri also wanted to be famous, and to buy his mother a house. Those went down with the ship, and it would be false to say that he has lost nothing that mattered.

          He is twenty-four and sells flooring. One night the stockroom floods, and he and three others shift rolls of carpet until dawn. Driving home, filthy, he recognises the feeling. He does not know yet what to do about that.

          For now you need only carry your own answer around for a few days, and see where else it turns up.
  - id: a-dream-that-ended-new-directions
    title: Nothing else feels like it did
    minutes: 4
    blocks:
      - type: text
        text: |
          Ten minutes into the pottery class, you ask yourself, ‘Could this be my new thing?’ It plainly could not. You do not go back, and you add it to the evidence that you will never care about anything again.

          The contest was hardly fair. The old dream had years of your life in it, with friends, skills and memories attached. You are holding a seedling next to a felled oak. If you think back, the oak probably began as something slight, like a teacher’s remark or a wet afternoon with nothing else to do.

          Mild interest is all that anything can offer at the start. While you are looking for a replacement, you will throw away every bit of it as too small.

          There may be loyalty involved as well. Enjoying something else can feel like admitting that the first love was not so special. That feeling can come along without being obeyed.

          So try taking the vacancy down. Nothing is being interviewed. You do a thing a few times because it is faintly appealing, and the only question afterwards is whether you would mind doing it again.

          Rebecca spent twelve years working towards a university post that never came. Since then she has tried sea swimming, which she loathed, and helping at a repair café, which was all right. She also reads to a blind neighbour, and has got rather involved in a dispute about a footpath.

          None of these is her calling, and she may not have another. When people ask what she is doing now, she has no sentence for it, and that still smarts. Her weeks, however, have several things in them that she would be sorry to miss.
      - type: exercise
        kind: rate
        title: Something of no great promise
        intro: Think of anything that has caught your attention lately, however weakly.
        question: How willing are you to spend time on something that may lead nowhere?
        low: Only the real thing will do
        high: Happy to potter
        task: Give it two minutes now. Read about it, try a scrap of it or find out where it happens. When your mind says that it is not the same, agree, and finish the two minutes. If nothing has caught you, use them to look out of a window for something that does.
