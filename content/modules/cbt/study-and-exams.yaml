id: study-and-exams
framework: CBT
level: 3
concerns: [stress, anxiety]
topics: [study, fear]
title: Getting through study and exams
summary: Revise in ways that work even when they feel worse, catch up from behind, handle a blank mind and decide what to do after a poor result.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: study-and-exams-close-the-book
    title: It all looks familiar with the book open
    minutes: 6
    blocks:
      - type: text
        text: |
          Try to picture both sides of a coin or banknote you have handled for years. Which way does the design face? What do the words say? You would know it anywhere, and yet you probably cannot produce it.

          Recognising and recalling are different abilities. Rereading your notes builds the first, and an exam asks for the second.

          Rereading is popular because it soothes. Each line gets a little nod, and you never have to be wrong. Closing the book risks finding out that you do not know it, which is the very thing you are afraid of. So the more anxious you are, the more hours you may put into the method that tells you least.
      - type: exercise
        kind: record
        title: Two minutes with the book shut
        intro: Take one small topic that you have read lately. A single definition is big enough. Fill in the first three boxes before you look.
        fields:
          - label: The topic
          - label: How much I expect to recall
          - label: Everything I can drag up
            hint: Scraps and guesses count. Keep trying a little after you run dry.
          - label: What I missed, now that I have checked
      - type: text
        heading: If that felt horrible
        text: |
          The straining is the useful part. Each time you haul something out of memory, it comes more easily the next time. Even a failed try helps, so long as you then look up the answer. This is why good revision often feels like going badly.

          Munira has been through her anatomy notes four times, in four colours. With a blank sheet she can name three of the eight wrist bones, and she nearly gives up the course. But the gap was there before she looked. She has found it three weeks early, in her own kitchen, where it costs no marks.

          Next day she gets six. She leaves it for three days, and gets six again, though a different six. She also stops spending time on the shoulder, which she turns out to know.

          Come back to your own topic tomorrow, and start with the blank page.
  - id: study-and-exams-far-behind
    title: Seven weeks behind with three to go
    minutes: 6
    blocks:
      - type: text
        text: |
          Every Sunday night, Martin draws up a timetable. It starts from week one and needs eleven hours a day. By Monday lunch he is behind on the timetable too. He has stopped going to classes, since he would not follow them, and so the gap grows by a week each week.

          His plans all have the same aim, which is to arrive where he would have been if nothing had gone wrong. That is no longer on offer. A plan that can work begins by giving it up, and asks how to get the most from the time that is left.
      - type: text
        heading: What he does next
        text: |
          First he stops the gap growing. He goes to this week’s class and understands about half, which is half more than he got in bed.

          Then he counts his real hours. Going by last week, and allowing for his bar shifts, he has about forty in all.

          Next he looks at old exam papers. Of ten topics, four come up every year, and one of those is needed for the other three. He starts there. He crosses out three topics entirely, which makes him feel sick and then, for the first time in a month, able to begin.

          Last comes the thing he has most avoided. He writes to his tutor, ‘I’ve fallen a long way behind. I plan to focus on these four. Is that sensible?’ The reply swaps one topic and mentions a form for extra time that he had never heard of.

          Shame tells you to catch up first and get in touch afterwards. But extensions and other options tend to close as the date nears. If you do only one of these things, send the message.

          Sometimes the honest count shows that it cannot be done. Putting off an exam or dropping a course is then a decision you can make on purpose.
      - type: exercise
        kind: steps
        title: In order of marks
        intro: Rank the work so that wherever time runs out, the most valuable part is done.
        question: Which topics or pieces will you tackle, most valuable first?
        hint: Use the last line for what you are choosing to leave.
  - id: study-and-exams-real-conditions
    title: Sit it once before it counts
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘I could do it all at home.’ That is very likely true. At home you had tea, music and a glance at the notes. You picked the questions you liked, and when one got sticky you went to see what was in the fridge.

          An exam tests the subject, and also a second set of skills. You have to share out time, keep going while unsure, and think with your heart thudding. If you revise only in comfort, you try those for the first time on the day.

          So a practice that makes you nervous is doing its job. It lets you find out that you can be nervous and still produce an answer.
      - type: text
        kind: example
        text: |
          Mele is 46 and taking her electrician’s exam, her first test since school. She sits an old paper in the library, with a timer running and her phone in a locker.

          She scores well under the pass mark. Going through it, though, she sees that nearly all she wrote was right. She spent twenty-five minutes refusing to be beaten by a question worth three marks, and never reached the last two pages.

          More revision would not have fixed that. In the next practice she works on one thing, which is walking away from a question when its time is up.
      - type: text
        text: |
          It is tempting to save practice papers until you feel ready. That usually means the night before, too late to use what they show. Go early, and expect a low mark. Sort the lost marks into things you did not know, things you misread and things you never got to.

          When you get the urge to pause the clock, try to stay in your seat. That minute is the one you came to practise.

          If you are allowed extra time, rest breaks or a reader, rehearse with those. If you think you may need them, ask well ahead.
      - type: exercise
        kind: choose
        title: Make it a little more real
        intro: You can add the conditions gradually over several tries.
        question: Which will you bring into your next practice?
        options:
          - One question against the clock, and no more
          - Notes in another room
          - Questions I have not seen or chosen
          - Silence, at a table
          - The same pen, keyboard or calculator as on the day
          - A public place with strangers rustling
          - The full length, at the real time of day
  - id: study-and-exams-blank
    title: You turn over the paper and there is nothing there
    minutes: 6
    blocks:
      - type: text
        text: |
          Everyone else has started writing. You read the first question three times and it might as well be in another alphabet.

          Think when the answers usually come back after a moment like that. It is on the stairs, or on the bus home. So they were in there throughout. A surge of fear can block recall for a while, and thinking ‘I’ve forgotten everything’ tops up the fear.

          Pulling harder seldom works, as you know from hunting for a name. Memories are linked to their neighbours, and it is easier to get in from next door. Write any scrap connected with the topic, or do an easier question and return.

          When it happened to Mordecai in a history exam, all he could recall was that the page had a coffee ring on it. He drew the ring. Beside it there had been a map, and on the map a port, and the port had a treaty. He lost five minutes and one date that never did come back.

          A routine is easier to find under stress if you have been through it before. Reading the script counts, if you would prefer not to picture the scene.
      - type: audio
        title: A blank, rehearsed
        script:
          - say: This is for a desk or a chair, never for the road. Leave your eyes open if that is steadier, and drop out whenever you want.
            pause: 4
          - say: Picture the exam. You read a question and nothing comes. Let yourself feel a little of that lurch.
            pause: 10
          - say: Put down the pen. Feel the seat under you, and the table under your hands.
            pause: 10
          - say: Tell yourself, this is a blank, and I can spare it a minute.
            pause: 10
          - say: Now think of a real topic you are studying. Find one word that belongs to it. Any word will do.
            pause: 12
          - say: Where were you when you learned that? What came before it, or after?
            pause: 15
          - say: If more is coming, see yourself jot it down. If not, see yourself mark the question and turn to another.
            pause: 10
          - say: Either way, the pen is moving again. Come back to the room you are in.
            pause: 4
      - type: exercise
        kind: plan
        title: Your way back in
        intro: Keep it short enough to recall when you can recall nothing else.
        ifPrompt: What is the first sign that you have gone blank?
        thenPrompt: What will you say to yourself, and what will you do with your pen?
  - id: study-and-exams-after-the-result
    title: The mark is in, and it isn’t enough
    minutes: 6
    blocks:
      - type: text
        text: |
          A bad result is a real loss. You had a picture of next year, and perhaps other people had paid towards it. If the news is fresh, you need do only two things. Find out whether any deadline falls in the next few days, and be near someone kind. The rest of this can wait.

          When you are ready, notice what the mind has done with the number. It has probably run it forward through your whole life, with no course, no career and no respect. It can do that because you had only ever studied one route. With that one shut, the map looks blank.

          The blank is mostly missing information. You have never needed to know about resits, reviews of marking, other colleges or ways in through work. Someone at your school or college deals with these every year.
      - type: text
        kind: example
        text: |
          Mansour misses the grade for pharmacy, and for two days tells nobody. He can see nothing ahead but the look on his father’s face.

          An adviser gets him to list six, including ones he dislikes. He could resit, ask for a review, take a foundation year, train as a technician, study chemistry, or work for a year. The review changes nothing, and the foundation year costs too much.

          That leaves four. He has not chosen yet. But when he breaks the news, he has the list in his hand.
      - type: text
        text: |
          Write down every route before you judge any. Shame will push you towards whichever ends the feeling fastest, such as quitting on the spot or booking the first resit. Before a resit, get the marker’s comments and work out what would be different.

          Some routes will be slower or dearer than the one you lost. It is fair to mind that, and to take one anyway.
      - type: exercise
        kind: prompts
        title: Draw in the other roads
        intro: Put a question mark beside anything you are assuming and have not checked.
        questions:
          - What was this result meant to lead to, and what did you want from that?
          - What are all the things a person in your position could do next?
          - Who would know the facts, and by what date must you ask?
      - type: text
        kind: caution
        text: |
          If it feels as though your life is over, or you think of harming yourself, open ‘Need help now’ straight away. If you are afraid of what someone at home will do, tell a staff member first, and look at ‘When a relationship is harming you’.

          See a doctor or a student counsellor if you are still unable to eat, sleep or face people after a couple of weeks.
