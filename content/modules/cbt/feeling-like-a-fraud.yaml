id: feeling-like-a-fraud
framework: CBT
level: 3
concerns: [self-worth, anxiety]
topics: [work, confidence, study]
title: Feeling like a fraud
summary: Check the idea that you have fooled everyone, and try dropping the habits that stop you finding out otherwise.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: feeling-like-a-fraud-luck
    title: Eleven years of flukes
    minutes: 5
    blocks:
      - type: text
        text: |
          Ask Manu how he came to run a restaurant kitchen and he will explain it all. He got the first job because they were desperate. He was moved up because someone left. The good review came because the critic happened to order the fish.

          Each story is believable alone. Laid end to end, they ask you to accept eleven years of accidents, all in the same direction. They also need four separate employers to have watched him cook every night and noticed nothing.

          He uses another method for his failures. When a sauce splits, luck does not come into it. That is the real Manu showing through.

          With the books kept this way, no amount of success can help. Each new one is entered as a debt, something more that he will be found not to have deserved.
      - type: text
        heading: Give luck its proper share
        text: |
          Luck is real, and so are head starts. Denying that would leave you with a story you could not believe. The useful question is what had to happen after the lucky part.

          Someone did leave. That explains why there was a vacancy. It does not explain why Manu was picked out of five cooks, or why he was still there a year later. The critic did order the fish, and somebody had cooked it.

          When luck runs out as an explanation, others tend to step in. ‘I only worked hard.’ ‘They only liked me.’ Try those without the ‘only’. Working hard and being good to work with are a large part of being able to do a job.

          None of this may feel true straight away. For today, it is worth something to catch one ‘only’ as it leaves your mouth.
      - type: exercise
        kind: record
        title: Audit one success
        intro: Choose something that went well and that you usually explain away.
        fields:
          - label: What I achieved
          - label: The part that really was luck or help
          - label: What I then had to do with it
            hint: Would anyone off the street have managed, given the same break?
          - label: Who judged it, and what they had seen of my work
          - label: An account that includes all of the above
  - id: feeling-like-a-fraud-over-preparing
    title: The late nights get all the credit
    minutes: 5
    blocks:
      - type: text
        text: |
          You are asked to give a short update on Thursday. A colleague would spend twenty minutes on it. You spend three evenings, and prepare answers to fourteen questions. Nobody asks any. It goes well.

          What have you learned? You might hope it would be ‘I can do this.’ More likely it is ‘That was close. Thank goodness I prepared.’

          It gets worse, because you hide the three evenings. When someone says you make it look easy, you now have a real secret. They are praising a person who did it in twenty minutes, and you know that person does not exist.

          So the preparing, which was meant to deal with the fear, keeps it in good health. You have never once seen what you can do on an ordinary amount of effort.
      - type: exercise
        kind: choose
        title: Work that is there to cover you
        intro: Some preparation serves the task. The rest is insurance against being found out, and you can often tell it by the wish to keep it quiet.
        question: Which of these would you be embarrassed for people to know about?
        options:
          - Scripting remarks that are meant to sound offhand
          - Reading up on things I already know
          - Preparing for questions that have never been asked
          - Redrafting short messages many times
          - Working hours that I do not record
          - Learning the topic before the class that teaches it
      - type: text
        heading: Find out what it was holding up
        text: |
          Take one of those and leave it out once, on an occasion that matters little. Write down first what you think will happen. If leaving it out feels reckless, trim it by a quarter. Keep any check that protects somebody’s safety.

          Makena, in her second year of law, reads every case three times before a seminar. One week she reads them once. She feels sick going in, fumbles a date, and otherwise says much the sort of thing she always says. The tutor’s manner does not change.

          Her first thought is that she got away with it. Expect that thought, since it is the old explanation reaching for the new result. It takes five or six such weeks before ‘getting away with it’ starts to look like knowing the subject.
  - id: feeling-like-a-fraud-what-they-look-up
    title: What the best person you know has to look up
    minutes: 4
    blocks:
      - type: text
        text: |
          Finish this sentence without thinking: ‘Someone who really belonged in my position would never…’

          People say things like ‘need to ask’, ‘forget the basics’ or ‘feel out of their depth’. Feeling like a fraud takes two beliefs, one about you and one about what the real thing is like. The second is rarely examined.

          It is built from poor evidence. You witness every one of your own blanks. Other people have theirs silently, and speak up when the talk reaches something they know.
      - type: text
        kind: example
        text: |
          Murray has been a vet for three years, and slips into the back room to check things. One day he finds the senior partner in there, watching a video of an operation she is about to do.

          ‘Haven’t done one since the spring,’ she says, without lowering the volume. He asks what else she looks up. Anything to do with tortoises, she says, and she has never really understood the blood machine.

          They both have gaps, and they both check. He is the only one who shuts the door.
      - type: text
        text: |
          Able people usually know the common things well, notice when they have reached their edge, and know where to go next. Learning more can even make you feel more ignorant, because you see how large the subject is.

          You can gather your own evidence. Ask someone you respect what they still find hard. A quieter way is to listen for a day and count how often good people say ‘I’d have to check.’

          You may turn up a gap that does matter. Give it a name and it becomes something to learn, with an end to it.

          And if you are the only person of your background in the room, you may truly be doubted more than others are. That is a fault in the room. Someone who has come the same way will be the best person to ask.
      - type: exercise
        kind: prompts
        title: The real entry standard
        intro: Think of an actual person who does your kind of work or study well.
        questions:
          - What have you seen them ask, forget or get wrong?
          - What did you conclude about them when they did?
          - If they count as the real thing, what does the role in fact require?
  - id: feeling-like-a-fraud-saying-so
    title: Three words, with people listening
    minutes: 5
    blocks:
      - type: text
        text: |
          A customer asks Mahsa whether the boiler she is fitting will work with solar panels. She has no idea. Here are two ways she has answered such questions.

          ‘Well, it depends on the system, there are a lot of factors, in principle most of them, broadly.’ She then lies awake in case it was wrong.

          ‘Oh no, sorry, I should know that, I’m hopeless, I’ve only been qualified a year.’ The customer, who was not worried, begins to be.

          This time she tries a third. ‘I don’t know. I’ll ring the maker and tell you before I leave.’ Her ears burn. The customer says, ‘Lovely,’ and asks if she takes sugar.
      - type: text
        heading: Being found out on purpose
        text: |
          The fear says that one exposed gap will bring everything down. Each bluff leaves that idea untested, and adds a small true reason to feel fake. Saying that you don’t know runs the test, at a moment you have chosen.

          Keep it to two parts, the plain fact and what you will do about it. Leave off the apology, because listeners take their cue from you on how serious it is. There is a bonus, too. People who have heard you say it can put more weight on you when you say you are sure.

          Judge the result by what they do. Do they take the job away, or stop asking you things? Your own hot face does not count as their reaction.

          Begin with someone fair. A few workplaces do punish honesty, and a known sneerer makes a poor test. An easier first step is to ask what an abbreviation stands for.
      - type: exercise
        kind: plan
        title: Have the words ready
        intro: The bluff comes out fast, so the other answer needs to be prepared. Say it aloud once after you write it.
        ifPrompt: Where, and from whom, are you likely to get a question you cannot answer?
        thenPrompt: What exactly will you say, in two short sentences?
      - type: text
        kind: caution
        text: |
          When fear of exposure has you working most nights, turning down chances you want or planning to quit, a therapist can help you test it at a manageable pace.
