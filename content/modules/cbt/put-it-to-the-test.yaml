id: put-it-to-the-test
framework: CBT
level: 2
concerns: [anxiety, self-worth, low mood]
topics: [confidence, fear]
title: Put it to the test
summary: Turn a gloomy or fearful belief into a prediction, try it out safely, and read the result fairly.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: put-it-to-the-test-prediction
    title: Your fears are written like horoscopes
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘You will face a challenge this week.’ A horoscope is never wrong, because it never says enough. ‘It’ll be awful’ works the same way. Whatever happens, some part of it can be counted as awful, and the fear keeps its perfect record.

          To learn anything from experience, you need a forecast that could lose. It has to be clear enough for two people to bet on and agree afterwards who had won.
      - type: text
        kind: example
        text: |
          Asha has a new hearing aid and has been wearing her hair down to hide it. If she ties it back, she says, ‘people will be weird’.

          What would they do? ‘Stare.’ For how long, and how many of them? She has to think. What else? ‘Talk to me slowly, like a child.’

          She ends up with this. ‘At Thursday’s quiz night, at least three of the five on my team will speak to me more slowly or loudly than usual. Nobody will ask me for an answer in the music round.’ She is eight out of ten sure.

          Written down, it already looks a bit much. She changes the eight to a seven.
      - type: text
        heading: Two forecasts that will not do
        text: |
          The first is ‘I’ll feel anxious.’ You probably will, so it proves nothing. Go on to what you think the anxiety will lead to. Will you be unable to speak, or have to leave?

          The second is ‘They’ll secretly think less of me.’ Hidden thoughts cannot be checked, and so this one can survive any amount of friendliness. Ask what people who thought that would do.

          Put it in writing beforehand. Memory is quick to adjust, and once a thing has gone fine you will feel that you never really expected otherwise. The surprise is what changes a belief, and the note is what preserves the surprise.

          You do not have to go through with anything yet. Pinning the forecast down is a piece of work in itself.
      - type: exercise
        kind: record
        title: Make it a bet
        intro: Choose something ordinary and safe that you expect to go badly.
        fields:
          - label: The vague version
          - label: What exactly would be seen or heard
            hint: Who, how many, for how long
          - label: How sure I am, out of 10
          - label: What would have to happen for me to admit I was wrong
  - id: put-it-to-the-test-design
    title: An experiment you can afford to lose
    minutes: 6
    blocks:
      - type: text
        text: |
          Some beliefs have never been tested, because you have always obeyed them. Bryn believes that if he admits he does not know something, people will treat him with scorn. So for thirty years he has nodded along and looked things up later. No scorn has come, and he gives the nodding the credit.

          An experiment means disobeying once, on purpose, and watching. His first idea is to confess in front of the whole team that he has never understood the budget. That is a poor design. If he is right, it could cost him, and he is so frightened of it that he will never do it.

          His second is to ask his wife what a word means. That is safe, but he already knows she will be nice about it. The belief is not on the line.

          The third sits in between. At the hardware shop, when the assistant uses a term he does not know, he will say, ‘Sorry, what’s that?’ He predicts a smirk or a sigh.
      - type: text
        heading: Check your design
        text: |
          Could you shrug off the worst result within a day? Nothing that risks your health, income or safety belongs in an experiment. Nor should you ever try one on a person who frightens or controls you. ‘When a relationship is harming you’ is the place to turn in that case.

          Have you left out your usual padding? If Bryn makes a joke about being an idiot first, he will decide afterwards that the joke saved him.

          And will you be looking? Nervous people tend to study the floor and fill in the other person’s face from imagination. He has to see it to know whether it smirked.

          When the whole plan still feels too big, watch somebody else do the thing and note what happens to them. That is a real experiment too.
      - type: exercise
        kind: steps
        title: Write the method
        intro: Take one ‘if I do this, that will happen’ of your own. Aim for a test that makes you a little nervous and a little curious.
        question: What will you do, from noting your prediction to writing down the result?
        hint: Include where and when, what you will leave out, and what you will watch.
  - id: put-it-to-the-test-survey
    title: Ask five people whether they do it too
    minutes: 5
    blocks:
      - type: text
        text: |
          How do you know what is normal? You see your own life from backstage and everyone else’s from the seats. Whatever people are embarrassed by, they hide, and so each of them can go on believing they are the only one.

          Beliefs such as ‘Nobody else does this’ or ‘Anyone would look down on that’ are claims about other people. The direct way to check them is to ask some.
      - type: text
        kind: example
        text: |
          Bukola is often bored when playing with her three-year-old, and thinks a loving mother would not be. She guesses that one parent in five at most will admit to it, and that the rest will be shocked.

          Over a week she asks five, lightly. ‘Do you ever get bored playing shops?’

          Three say yes before she has finished the question. One says he hides in the bathroom. The fifth says no, she loves it, but that bedtime stories make her want to chew the carpet. None of them looks shocked, and two seem grateful to have been asked.
      - type: text
        heading: Getting answers you will believe
        text: |
          Ask about them. ‘Do you think I’m a bad mother?’ can get only one reply, and you will throw it out as politeness. ‘Do you ever’ and ‘What would you think of someone who’ leave people free, and you need not reveal why you want to know.

          Choose a mix of people. Leave out anyone who scares or controls you, and see ‘When a relationship is harming you’ if a name came to mind.

          Guess the answers first, then ask once. Going back again and again for comfort is a different habit, which ‘Checking and asking again’ deals with.

          Be ready for one answer you dislike. People vary, and someone may hold exactly the view you feared. Your belief was that everyone does. One in five makes it that person’s opinion.

          If you have nobody to ask at present, put the question to yourself about a friend. What would you think of them? That gives you a survey of one, and the answer often differs from the one you give yourself.
      - type: exercise
        kind: prompts
        title: Draft your survey
        intro: Start with something mildly embarrassing, and keep your deepest secrets for another day.
        questions:
          - What do you assume that other people never do, or would think badly of?
          - How could you ask about it without hinting at the answer you want?
          - Who could you ask, and what do you expect each to say?
  - id: put-it-to-the-test-mixed-result
    title: When the thing you feared half happens
    minutes: 5
    blocks:
      - type: text
        text: |
          Tidy results are rare. More often you come home with something like Alejandro’s.

          He is 68, and had not danced since his wife died. He predicted that at the beginners’ class he would get the steps wrong, that partners would be annoyed, and that he would have to leave by the break.

          He did get the steps wrong. Of six partners, one tutted and steered him like a trolley. Four were too busy with their own feet to notice, and one laughed along with him. He felt hot and miserable after the tutting, for about two songs. He stayed to the end.

          On the bus, his summary is ‘I was right.’
      - type: text
        heading: Mark each part separately
        text: |
          A fear usually holds several claims in a row. The thing will happen, people will react badly, and you will not be able to stand it. Alejandro’s first claim was right, his second was one sixth right, and his third was wrong. He had let the first answer for all three.

          In a way he was lucky to be tutted at. Had everyone been lovely, he would still be wondering whether he could bear it if they were not. Now he knows that it takes two songs.

          Watch for the opposite dodge as well, where the good parts get put down to a fluke. If you think it was an unusually kind crowd, that is a new prediction, and next week can test it.

          Keep your conclusion as small as your evidence. One evening cannot show that people are always patient. It can support ‘Most didn’t mind, and I got over the one who did.’ If you are too churned up to judge, write down only what happened and mark it tomorrow.
      - type: exercise
        kind: choose
        title: Read your own result
        intro: Think of a time lately when you did something in spite of expecting the worst, and it went so-so.
        question: Which findings does it honestly support?
        options:
          - It happened, but less than I predicted
          - It happened, and people cared less than I predicted
          - It hurt, and passed sooner than I predicted
          - It is true of one person or place only
          - I was right, and there is a practical problem to work on
          - I was too guarded for it to be a real test
          - I need another go before I can say
      - type: text
        text: |
          When result after result goes your way and the belief will not budge, or you cannot bring yourself to try at all, a therapist can plan the tests with you.
