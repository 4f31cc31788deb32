id: the-new-person
framework: IPT
level: 3
concerns: [anxiety, stress, self-worth]
topics: [work, study, change]
title: Being the new person
summary: Learn how a new place really works, ask what you need to, and settle terms with the people you now study, live or work beside.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-new-person-unwritten-rules
    title: Nobody mentions whose mug that is
    minutes: 5
    blocks:
      - type: text
        text: |
          The induction covers the fire exits. It leaves out that nine o’clock means ten to, that ‘any questions?’ means the meeting is over, and that nothing gets ordered unless you are nice to a man in the basement.

          People are not hiding these things. They have stopped being able to see them. So a newcomer finds each rule by walking into it, and goes home exhausted after a day of doing very little. In your last place you knew hundreds of such things, and it felt like being a capable person. Without them it can feel as if the capability has gone.

          Some people arrive with a head start, because their family or school was much like this place. They can look cleverer when they have only been told more.
      - type: text
        kind: example
        text: |
          Zuri is the first in her family to go to university. She takes ‘office hours’ to be the times when lecturers must not be disturbed. She also tries to read all forty books on the list.

          In the laundry room she asks a second-year what he wishes he had known. He says that nobody reads more than three, and that office hours are when lecturers sit hoping for a visitor. She is furious for an evening. Then she goes along, and gets twenty minutes of help with her essay.
      - type: text
        text: |
          The best guide is usually someone who came about a year before you. They know the rules and can still remember not knowing. Ask what caught them out, since ‘Is there anything I should know?’ will get a blank look.

          Watching works too, and takes less nerve. See when people really leave, and who gets glanced at before a decision. If hints tend to pass you by, it is fine to tell someone that you like things spelt out.

          Knowing a rule does not bind you to it. Some are silly and some unfair, and it is better to break those on purpose.
      - type: exercise
        kind: record
        title: Field notes
        intro: Write as a visitor studying the local customs.
        fields:
          - label: Something they say here that means something else
          - label: Who people really go to when stuck
          - label: A thing that still puzzles me
          - label: Who was new most recently before me
  - id: the-new-person-basic-questions
    title: Ask now, while it is still charming
    minutes: 4
    blocks:
      - type: text
        text: |
          On his second day, someone tells Ugo to put the returns through ‘the blue system’. He nods. He means to work it out. By week seven he has a drawer full of returns and a feeling in his stomach whenever anyone walks near it.

          A new person wants above all to look as though hiring them was no mistake. So the urge to hide ignorance is strongest in the very weeks when it costs nothing. Nobody expects you to know yet. Those training you are often more uneasy about a beginner who asks nothing, as they cannot tell what is going wrong.

          Questions also do a second job. Most people enjoy knowing the answer, and tend to warm to someone they have helped. ‘How do you do this?’ is among the few ways a newcomer has of starting a relationship.

          You can make yourself easy to help. Save up the ones that can wait and bring them together. Say what you have tried. Write the answer down where they can see you doing it, and spread your custom among several people. Anything to do with safety gets asked at once.
      - type: exercise
        kind: rate
        title: The thing you nodded at
        intro: Think of a word, a task or a person’s name that you are supposed to know by now.
        question: How embarrassing does it seem to ask?
        low: Not a bit
        high: Mortifying
        task: Put the question into one sentence and say it under your breath. Then picture someone newer than you asking you the same, and notice what you would think of them. Choose who gets it tomorrow, in person or by message.
      - type: text
        heading: If you think the window has shut
        text: |
          It never quite does, and today is the earliest date left. Owning the delay takes most of the sting out. Ugo finally says, ‘I should have asked this weeks ago. What is the blue system?’

          His colleague is a little put out about the drawer, and it takes them an hour to clear. She also tells him that it has not been blue since the update, and that no new person has ever found it.
  - id: the-new-person-groups
    title: Week three, and the tables look settled
    minutes: 5
    blocks:
      - type: text
        text: |
          You come in with your tray and they are all laughing already. Somehow there was a day when friends were handed out, and you missed it.

          Two things are wrong with the view from the doorway. One is that you can only see the people who are in groups. The others are in their rooms, or eating in their cars, each believing that they are the only one.

          The second is that early groups are mostly made of whoever stood together on the first morning. People cling to them from the same fear that you are feeling, and many are privately hoping to meet someone they have more in common with.

          Over the following months there is usually a good deal of reshuffling. The danger is that you will have withdrawn by then. Headphones and a quick exit protect you from looking left out, and they also tell everyone that you are content alone.
      - type: text
        kind: example
        text: |
          Tomoko starts a nursing course at 43, two weeks late, among people half her age. She gives up on the big noisy table after a couple of tries.

          She does keep arriving five minutes early, and says something to whoever is there. For most of a term that is all it is. Then placements mix everyone up, and she shares a bus with one of the noisiest, who says, ‘I don’t really know that lot. We only met in the queue for lanyards.’
      - type: text
        text: |
          A group is hard to befriend, since it has no ears. Its members, met singly at the sink or the bus stop, are much easier. That holds even in a workplace where the circles really are ten years old.

          Sometimes people are shut out on purpose, or for their accent or colour. That is the place’s failing, and worth taking to a tutor or manager. In any case, keep up with those who knew you before. They can remind you that you are someone people like, while the evidence here is still coming in.
      - type: exercise
        kind: choose
        title: Staying findable
        intro: The first on the list asks for no talking at all.
        question: What could you do this week to be there when things reshuffle?
        options:
          - Leave my headphones off for one break
          - Arrive a few minutes early
          - Sit by someone else who is on their own
          - Speak to one of the group when they are apart from it
          - Say yes to a dull errand that takes two
          - Admit to someone that I hardly know anybody yet
  - id: the-new-person-terms
    title: Talk about the washing-up before there is any
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Oh, I’m easy,’ everyone says on the first day. They all want to be liked. And each of them has firm beliefs, so far unspoken, about how long a pan may soak.

          Whatever happens in the first few weeks becomes the way things are. If you smile through a month of speakerphone calls, objecting in the second month looks like a change of character. It also tells the other person that you have been minding all along, which is the part that stings.

          Early on, nobody has done anything yet, so nobody can feel accused. You are only swapping information. A comfortable way in is to confess something first and ask for theirs.

          ‘I should warn you that I leave cupboard doors open. Tell me when it gets annoying. What drove you mad about the last person?’

          Get past words like ‘tidy’ and ‘late’, on which everybody agrees. One person’s late is half past ten.
      - type: text
        heading: The most useful term of all
        text: |
          You cannot foresee everything, so agree how you will tell each other. Some people want it said to their face. Others would far prefer a message. Almost nobody likes a note on the fridge.

          Vito, renting a room at 55 after a divorce, has this talk with his two housemates over the first takeaway. They cover guests, milk and the heating. None of them thinks to mention the bathroom at seven in the morning, which turns out to be the real problem.

          But he is able to say, ‘You know we said we’d say?’ and it is sorted out in the time it takes a kettle to boil.

          If you are joining a settled house or office, ask how they do things before adding your one or two needs. And if the first weeks are long gone, a new bill or a new term makes a fine excuse. A single question about their pet hate will get it started.
      - type: exercise
        kind: prompts
        title: What it is like to share with you
        intro: Think of a kitchen, a desk, a cab or whatever space it is.
        questions:
          - Which habit of yours deserves a warning?
          - What one thing are you pretending to be easy about? Put it with a time or a number.
      - type: text
        kind: caution
        text: |
          A housemate or landlord who makes you afraid to come home needs more than an agreement. Seek housing advice, and look at ‘When a relationship is harming you’.
  - id: the-new-person-in-charge
    title: The chat goes quiet when you walk in
    minutes: 6
    blocks:
      - type: text
        text: |
          On Friday you were one of them, complaining about the rota. On Monday you write it. Everyone says congratulations, so it takes a while to notice that you have lost something. You had people to grumble with, and work that you knew you were good at.

          The hush is seldom personal. You now have a say over their hours and their prospects, and they would be foolish to forget it. Your passing remarks have become heavier, too. A joke about someone’s timekeeping now goes home with them.

          New leaders tend to deny the change or overdo it. Tam, made foreman of the gardening crew he has worked in for six years, does both. For a month he says that nothing is different, and does the worst jobs himself to avoid asking. Then, worn out, he bawls at his closest friend over a late start.

          What helps is ten minutes with each of them alone. ‘This is odd for me, and maybe for you. What do you need from whoever does this job?’

          To his friend he adds an apology, and says, ‘There’ll be things I can’t tell you now, and I can’t give you the easy rounds.’ To the man who also applied, he says that he knows it, and that he will be relying on him about trees.

          He still goes for a drink on Fridays. He leaves after one, so that they can talk about him.
      - type: text
        heading: You need new equals
        text: |
          Your doubts and moans can no longer go to the team. They have to go somewhere, so look for someone who made the same step a year or two ago. If the talks above seem too much at present, find that person first.
      - type: exercise
        kind: steps
        title: One at a time
        intro: The conversation you least fancy probably belongs near the top.
        question: Who do you need a word with, in what order, and what has to be said to each?
      - type: text
        kind: caution
        text: |
          If someone answers your new role with threats, involve your own manager and do not meet them alone. ‘When a relationship is harming you’ covers intimidation.

          Nerves in any new role should ease as the months pass. If yours are growing, or you are missing days because of them, talk to a doctor or a therapist.
