id: special-or-worthless
framework: PSYCHODYNAMIC
level: 3
concerns: [self-worth]
topics: [perfectionism, shame, identity]
title: Room to be ordinary
summary: Understand the swing between feeling exceptional and feeling like nothing, and find some ground to stand on in between.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: special-or-worthless-swing
    title: A lift that stops only at the roof and the cellar
    minutes: 5
    blocks:
      - type: text
        text: |
          At noon a customer says that it is the best haircut she has ever had, and Simeon begins planning his own chain of salons. At three another looks in the mirror and says, ‘That’s fine, thanks.’ By the time he has swept up, he is a fraud who should never have been given scissors.

          The two states feel like opposites, but they share a belief. Both hold that you have to be remarkable to be worth anything. On the roof you have managed it, and in the cellar you have not. That is why ‘fine’ lands like an insult.

          Each also feeds the other. The cellar is so awful that only a dazzling daydream will get you out. The daydream then sets a height from which the next ordinary afternoon is a fall.

          This can begin in a home where faces lit up for a performance and were elsewhere the rest of the time. It can begin with being put down, and vowing to show them. Either way, you had little chance to learn that a person can be middling and still be wanted at the table.
      - type: text
        heading: The floors in between
        text: |
          Most people who swing would like to lose the lows and keep the highs. Sadly they come as a pair, and the middle floors feel drab at first. It takes a while to notice that nobody there is frightened.

          One way to find them is through detail. Both extremes are vague, and speak of what you are. The middle speaks of what happened. Simeon did seven cuts today. One was lovely, five were sound, and one fringe was a bit heavy. Try describing a single hour of your own like that, if a day is too many.
      - type: exercise
        kind: record
        title: Three accounts of one day
        intro: Choose a recent day on which your stock rose or fell sharply.
        fields:
          - label: As told from the roof
          - label: As told from the cellar
          - label: As told from the second floor
            hint: Only things that happened, including the so-so ones
          - label: What I dislike about that last account
      - type: text
        kind: caution
        text: |
          Highs that last for days, with little need for sleep or with reckless spending, are a different matter and need a doctor soon. So do lows that will not lift. If the cellar ever holds thoughts of suicide, go to ‘Need help now’.
  - id: special-or-worthless-known
    title: Everyone loved you, and you went home hungry
    minutes: 5
    blocks:
      - type: text
        text: |
          You were on form. The story about the ferry went down better than ever, and someone said that you should be on the stage. It carried you as far as the bus stop. Now you feel hollow, and are already wondering how to top it.

          If praise were what you needed, you would expect some amount of it to be enough. When it never is, it may be standing in for something else.

          Admiration goes to what you put on show. You know how much was left out, so the parcel always seems to be addressed to someone slightly different. It can even add to the worry, since there is now more to live up to. And it needs distance. People have to stand back to look up.

          Being known is a plainer thing. Someone is aware that you sulk when you are hungry and are scared of the dentist, and they go on turning up. There is no thrill in it. But it does not have to be earned again each time, so it keeps.
      - type: text
        kind: example
        text: |
          When Sushila retires as head of a school, she gets two hundred cards calling her an inspiration. She reads them like someone eating ice.

          The caretaker’s says, ‘Who will hide in my boiler room before parents’ evening now?’ That is the one she keeps in her bag.
      - type: text
        text: |
          To be known, you have to let someone see a thing that does you no credit. Beware of the polished confession, the old disaster that you tell so well. That is another turn on the stage. What counts is usually current and a bit dull, such as not knowing what to do with your weekends.

          You will be able to tell by how it feels, which is flat and exposed, with no laugh to wait for. Choose a person who has been kind about small things.
      - type: exercise
        kind: plan
        title: One unimpressive thing
        intro: Saying it is one option. Leaving out your best story and seeing what happens is a gentler one.
        ifPrompt: With whom, and at what moment, will you next feel yourself starting to shine?
        thenPrompt: What plain, true thing could you let them see?
  - id: special-or-worthless-scorn
    title: Suddenly they are all idiots
    minutes: 5
    blocks:
      - type: text
        text: |
          On the way to the quiz, Spencer liked his team. On the way home he can see that they are small people with small lives, and he wonders why he has wasted his Tuesdays on them.

          When your opinion of others drops that fast, it is worth winding back the film. Somewhere there is usually a frame that went by too quickly to see.

          In round four he had been sure of a capital city. They wrote down his answer, and it was wrong. Someone said, quite fondly, ‘So much for the professor.’ For about half a second he felt tiny and hot. Then he noticed what a stupid laugh she had.
      - type: text
        heading: Passing the smallness on
        text: |
          Scorn is a very fast painkiller for shame. It moves the smallness out of you and into them. It also cancels the injury, since the views of idiots cannot hurt. Where anger wants something from the other person, scorn says that they were never worth wanting anything from.

          The relief is real, and so is the bill. People feel contempt even when it is silent, and they draw back. Nobody comforts you, because you do not look hurt. You look cold and rather grand. So the bruise goes untended, and is as sore as ever when the next knock comes.

          If you recognise this, go carefully. The scorn will be glad to turn round and start on you for being so petty. Try to look at that half second as you would at a child who has fallen over in front of the class and is shouting that he hates everyone.

          You do not have to confess to anybody. It is a good deal to think ‘that stung’, and to put off resigning from the team until you have slept.
      - type: exercise
        kind: steps
        title: Wind it back
        intro: Take a small, recent time when you found yourself looking down on someone.
        question: Starting from the scornful thought and going backwards, what came before it, and before that?
        hint: Look for a moment of being corrected, overlooked or teased. End with what you had wanted from them.
  - id: special-or-worthless-supposed-to-be
    title: The other you, who was going to be famous by now
    minutes: 6
    blocks:
      - type: text
        text: |
          Some people live beside a double. The double is the same age, and did everything that was expected. She finished the degree, kept her figure and was interviewed on the radio. Whatever you do, she is there, having done better.

          She may have been your own invention, or your family’s. Very likely she was once a help. A lonely or belittled child can get a long way on ‘one day they’ll see’.

          But while she is the real you, this life has to be a mistake or a waiting period. It is hard to care for the job you happen to have, or the people who happen to love you. They seem to belong to the understudy.

          Arguing seldom shifts her, and nor does lowering your goals in a sensible voice. She has been a companion and a hope, and parting from those takes mourning. That means admitting how lovely it would have been, and that it is not going to happen.
      - type: text
        kind: example
        text: |
          Youssef was the cleverest boy his town had produced, and was going to be a great scientist. At 56 he tests water samples for the council. He still drafts the prize speech in the shower.

          One morning, halfway through thanking his teachers, he thinks, ‘I’m never going to give this.’ He is low for most of a month. Somewhere in it he notices that a junior has been asking him good questions all year, and that he likes explaining. He had not thought of it as part of his life.
      - type: text
        text: |
          Letting the double go leaves you free to work hard and want things. They can be things that start from where you are.

          It is seldom done in one go, and today you might only notice when she turns up. If the sadness starts to feel like having no future at all, stop, and talk to someone today or use ‘Need help now’.
      - type: exercise
        kind: prompts
        title: The double and you
        intro: Describe the imagined one with some fondness, and then look at who is here.
        questions:
          - Who were you supposed to be, and what did that picture get you through?
          - What did you expect to have at last, once you became them?
          - What or who is in your actual life that they would have missed?
