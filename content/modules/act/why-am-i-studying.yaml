id: why-am-i-studying
framework: ACT
level: 3
concerns: [stress, low mood]
topics: [study, purpose]
title: Remembering why you study
summary: Link dull work to your own reasons, stay with a page you do not yet understand, and keep a long project moving when nobody is watching.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: why-am-i-studying-dull-unit
    title: Nobody enrols for Unit Seven
    minutes: 5
    blocks:
      - type: text
        text: |
          Simone signed up to become a midwife. She had been at her sister’s side for a birth, and walked home at dawn knowing what she wanted. Eighteen months later she is reading about the correct storage of records, and wondering if she has picked the wrong life.

          A course takes your reason and chops it into units, each with its own deadline. Before long the deadlines are all that you can see. You work to avoid failing, and the best that can happen is brief relief. That is thin fuel for several years.

          The reason is usually still there, a few links away. You can reach it by asking ‘so that what?’ until you arrive at something you care about. It tends to have a face in it.

          Simone is learning about records so that her notes are clear. That is so the person who takes over at four in the morning knows what she knew. And that is so a frightened woman does not have to explain everything again.
      - type: exercise
        kind: steps
        title: So that what?
        intro: Start from the dullest thing you have to study this week.
        question: Put the task in the first box. In each box after it, what is the one before for?
        hint: Stop when you reach a person or a scene. Two boxes may get you there.
      - type: text
        heading: When the link is only a hoop
        text: |
          Some units will never be of use, and you need not pretend. The honest chain may be, ‘So that I pass, so that I qualify, so that my son has his own room.’ That is a perfectly good one.

          Nor will any chain make the chapter interesting. Simone is still bored. The change is that she is being bored on somebody’s behalf, by her own choice, and she finds that she can do twenty minutes of that. She writes ‘4 a.m.’ at the top of the page.

          Put a word or two from your last box where you will see it, and read one paragraph under it. If every chain you try ends in what someone else wants for you, ‘Whose values are these?’ may be the better place to look.
  - id: why-am-i-studying-confusion
    title: The third reading, and it still makes no sense
    minutes: 6
    blocks:
      - type: text
        text: |
          Watch for the exact moment when you leave your books. It is seldom random. Very often you have reached a line that you do not follow, there is a hot, swimming feeling, and then somehow you are in the kitchen.

          There are respectable ways of leaving too. You can copy the page out neatly, go back over a chapter you already know, or hunt for a fifth video that might explain it painlessly. They all look like study, and they all get you away from the feeling.

          Yet that feeling is what it is like when your present ideas do not fit the thing in front of you. Anything really new has to be reached through it. If you once learned to read it as ‘I’m stupid’, you will have been leaving at the very point where the learning was about to be done.
      - type: text
        kind: example
        text: |
          Santiago, 44, is retraining as an electrician. At the first equation he is back in the bottom set, ears burning. He notes that ‘thick’ has turned up, as it does, and keeps his finger on the page.

          He follows line one. He follows line two. In line three a number has moved to the other side, and he does not see how. Ten minutes later he still doesn’t. But ‘I can’t do maths’ has become ‘Why did the twelve move?’, and that is something he can ask on Monday.
      - type: text
        text: |
          Staying means doing what he did, which is feeling along for the edge of what you understand. Staring at the whole page and suffering will not do it. Nor is it a vow to manage alone. Some books are badly written and some steps were never taught, so once you have your question, take it to someone.
      - type: exercise
        kind: rate
        title: Three minutes of fog
        intro: Find, or call to mind, a passage or problem that you have been steering round.
        question: How willing are you to feel lost in it for a short while?
        low: Get me out
        high: I can be lost
        task: Go through it until you reach the last part that makes sense, and mark the spot. Notice what your body wants to do. Stay up to three minutes, and try to word one question. Marking the spot is a result in itself.
  - id: why-am-i-studying-long-project
    title: Month nine of a thesis nobody has read
    minutes: 5
    blocks:
      - type: text
        text: |
          For most of your education, someone told you every week or so how you were doing. Then comes the long project, and the signal goes dead. A good day’s work and a wasted one are met with the same silence.

          The mind dislikes a blank, and supplies the missing marks itself. On Tuesday the project is rather brilliant. On Wednesday, with no new facts, it is worthless. It is tempting to settle the matter before going on, so you read chapter one again to see if it is any good. Chapter one gets very polished in this way.

          The question cannot be answered from where you sit. You will have to work without knowing, as a person rows with their back to where they are going. What you can know each day is whether you worked in the way that you respect.
      - type: text
        heading: A different kind of mark
        text: |
          Choose a quality or two that you want in the work, such as care, or honesty about awkward evidence. At the end of a sitting, write one line on where it showed.

          Yara is writing about the fishing villages her family came from. Her lines say things like, ‘Checked the date when I could have guessed,’ and, ‘Cut two pages I liked because they weren’t true.’ By word count, that second day was a loss. In the log it is one of her best.

          On some days the line is, ‘Opened it and fixed a comma.’ Those go in too.

          Check as well whether some of the silence is your own doing. The longer you go unread, the better the work must be to justify the wait. Yara has been about to email her supervisor since March. She sends five rough pages with one question, and is still waiting to hear.
      - type: exercise
        kind: plan
        title: When you want a verdict
        intro: Decide what you will do the next time the need to know takes over.
        ifPrompt: What do you catch yourself doing when ‘Is this any good?’ has got hold of you?
        thenPrompt: Which unfinished part will you turn to, and with what quality?
      - type: text
        kind: caution
        text: |
          Poor supervision is a real problem, and you can raise it with whoever runs the course. If you have been unable to face the work for weeks, and sleep or appetite has gone too, see a doctor or a student counsellor.
