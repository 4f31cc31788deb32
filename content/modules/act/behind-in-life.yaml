id: behind-in-life
framework: ACT
level: 3
concerns: [self-worth, low mood]
topics: [identity, change]
title: Feeling behind in life
summary: Spot the schedule you judge yourself by, go after what its milestones stood for, and begin things at the age you are.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: behind-in-life-timetable
    title: A schedule drawn up by a fourteen-year-old
    minutes: 5
    blocks:
      - type: text
        text: |
          You cannot be late unless there is a time you were due. So if you feel behind, there is a timetable somewhere. Most people have never seen theirs written out, though they can recite it at once when asked. Try it before reading on.
      - type: exercise
        kind: steps
        title: The official timetable
        intro: Put down what you feel was supposed to happen, however silly it looks. Even one entry will show you the style of the thing.
        question: What was meant to have happened by what age, from earliest to latest?
        hint: After each, add where you think you picked it up.
      - type: text
        text: |
          Now look at it as a document. When was it written, and what did the author know?

          Quincy’s says that he will have his own place at twenty-two, be married at twenty-seven and be ‘sorted’ at thirty. He is thirty-six and lives in his aunt’s back room. He dates the thing to about the age of fourteen. Its sources were his parents, who bought a house on one wage, and a television comedy about people with enormous flats.

          It has no entry for the three years when he was ill. Nor is there a box for getting better, which is the hardest thing he has done. A timetable records only its own stops, so whole years of living show up on it as nothing.

          He also notices that it ends at thirty. The author could not conceive of anyone older.
      - type: text
        heading: It will not be withdrawn
        text: |
          Seeing where the schedule came from does not delete it. It will still speak up on birthdays, and relatives may read it aloud to you. There is little use in drawing up a new one with later dates, either, since that only books the same feeling for five years’ time.

          What you gain is the ability to hear two different things. ‘I would love a home of my own’ is a wish, and may be a real grief. ‘By now’ is the timetable. The wish can point you somewhere. All that ‘by now’ ever adds is shame.

          Listen out for those two words today, and for their cousin, ‘still’. When you catch one, you might think, ‘There’s the timetable,’ and see what is left of the sentence.
  - id: behind-in-life-milestone
    title: What was going to be inside the house
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I should own a house by now.’

          ‘Say you did. It’s a Saturday. What are you doing?’

          ‘I don’t know. Planting a pear tree. People are coming round later.’

          ‘Which people?’

          ‘Neighbours, I suppose. I’d know the neighbours.’

          Rachel has rented the same flat for eight years. She has never learned who lives opposite, since she was not going to be staying.

          A milestone is a kind of parcel. We want it for what we believe is in it, and after a while we forget that there are contents and long for the box. The way to see inside is to picture a dull day, well after the great event, and watch what you are doing.

          Some of what you find will come only in that parcel. Owning would mean that no landlord could give Rachel notice, and nothing else supplies that. It is unfair that it is out of her reach, and she goes on saving.

          But she also found a woman who plants things and knows her street. That is a way of behaving, and a tenant can do it too.

          It is the same with other milestones. Inside ‘a proper career’ there may be getting really good at something. Inside ‘married’ there may be knowing the small news of one person’s day.
      - type: text
        heading: Is this a consolation prize?
        text: |
          It would be, if you were told that it was as good, or that you should stop wanting the rest. Some absences, such as a child you hoped for, cannot be made up by anything, and need mourning.

          The point is narrower. While you wait for the parcel, you may be going without parts that were never locked in it. People sometimes refuse them on purpose, feeling that to start would be to admit the real thing is not coming.

          Rachel feels exactly that as she carries a small pear tree up the stairs in a pot. She has yet to knock on the door opposite.
      - type: exercise
        kind: record
        title: Unpack one parcel
        intro: Choose a milestone you have not reached, and not the sorest if you are feeling fragile.
        fields:
          - label: The milestone
          - label: What I am doing on a dull day, two years after it
          - label: The part that only it could give me
          - label: A part I could begin on this week
  - id: behind-in-life-celebrations
    title: Another thick envelope on the mat
    minutes: 5
    blocks:
      - type: text
        text: |
          You know what it is from the quality of the paper. You are pleased for them, and your stomach has dropped, and now you feel mean as well.

          Other people’s weddings, graduations and housewarmings are where feeling behind is sharpest. It is natural to start having other plans. But each one skipped makes the friendship a little thinner. In time you can be short of the milestone and short of friends too.

          Many people stay away because they think they ought to arrive with a pure heart. Yet your friend cannot see your heart. She can see whether you came, and whether you held her bag. Celebrating someone is a set of actions, and it can be done well by a person who is aching with envy.

          It helps to know what you are there for, and to make it about one person. A job helps too, because the worst moments tend to come when you are standing about.
      - type: text
        kind: example
        text: |
          Ranjit dropped out of medicine, and now his cousin is qualifying. He decides that he is going in order to tell her one thing, that he remembers her bandaging the cat. He puts himself in charge of their grandmother’s wheelchair.

          An uncle asks, ‘And what about you, these days?’ He has a line ready: ‘Still working it out. Doesn’t she look well?’ During the photographs it hits him harder than he had bargained for, and he spends ten minutes in the car park. Then he goes back in and tells her about the cat. He leaves before the dancing.
      - type: text
        text: |
          Judge such a day by whether you did what you went to do. You may feel flattened afterwards, so leave the evening soft.

          Sometimes the wound is too fresh, as with a baby’s party soon after a loss. Then staying home is a sound choice, and you can turn up in another way. Write a proper card, or ask to see them quietly the week after. What hurts friends most is usually the silence.
      - type: exercise
        kind: plan
        title: The moment you are dreading
        intro: Think of the next occasion, or the next announcement you will have to answer.
        ifPrompt: At what point is the pang likely to be worst?
        thenPrompt: How will you give it a minute, and what will you then do for the person you came for?
  - id: behind-in-life-too-late
    title: The oldest beginner in the room
    minutes: 5
    blocks:
      - type: text
        text: |
          Say that you have left something too late, and someone will tell you about a woman who published her first novel at ninety. It rarely helps. Your mind answers that she was a genius, and besides, it has a point. Start the violin at fifty and you will not lead an orchestra.

          So do not argue. Ask it to finish the sentence. Too late for what? It may well be too late to be young at it, or the best, or to have done it for forty years. It is seldom too late to be doing it on a Wednesday.

          You might also ask how long you have had this thought. Wayne first decided it was too late to learn to read music at seventeen, since the others had begun at seven. He thought so again at thirty, and wished he had started at seventeen. He is now fifty-eight, and thirty looks like the ideal age.

          The thought has never once varied with the facts. He concludes that it is a noise he makes when he wants something.
      - type: text
        heading: What starting stirs up
        text: |
          There is a reason the thought is so welcome. As long as it is too late, you are spared being a clumsy beginner in front of people half your age. You are also spared something sadder. If you start and love it, you will know what you have been missing.

          That does happen to Wayne. In his third lesson he picks out eight bars of a hymn, and on the way home he has to pull over. He could have had this all along. He lets himself be sorry about the forty years, and sees that giving up would make it forty-one.

          ‘Too late’ comes to every lesson. His teacher’s next pupil is six, and is a book ahead of him.
      - type: exercise
        kind: rate
        title: Begin while it is talking
        intro: Name something you would start if only you were younger.
        question: How willing are you to be a late beginner at it?
        low: I could not bear to be
        high: Late, and willing
        task: Say ‘My mind says it’s too late to learn this’ a few times, in an ordinary voice. While you are saying it, make one move towards the thing. Look up a class, learn one word or only write its name on a scrap of paper. Leave off if the words start to drag you down.
      - type: text
        kind: caution
        text: |
          When ‘too late’ has spread to your whole life and stays for weeks, talk to a doctor or a therapist, because low mood often speaks in those words. If it turns into thoughts of dying, ‘Need help now’ is the place to go.
