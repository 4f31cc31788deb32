id: a-low-opinion-of-yourself
framework: CBT
level: 1
concerns: [self-worth, low mood]
topics: [confidence, shame]
title: How a low opinion of yourself sticks
summary: See how a harsh view of yourself was learned and how it protects itself, then start keeping the evidence it throws away.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-low-opinion-of-yourself-learned
    title: A conclusion reached by an eight-year-old
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I’m left-handed.’ ‘I’m stupid.’ The two sentences are built alike, and from inside they can feel equally plain. Yet one is a fact you could film. The other is an opinion, and there was a time before you held it.

          No baby thinks poorly of itself. A view like that gets worked out from how you were treated, whom you were compared with and what was missing. Sometimes prejudice teaches it. Sometimes it comes late, from a bad boss or a long illness.

          Often the working out is done by a child, who has very little to go on. Children seldom think, ‘This adult is unfair’ or ‘This school doesn’t suit me.’ The explanation nearest to hand is themselves.
      - type: text
        kind: example
        text: |
          Bilal changed countries at eight and spent two years in lessons he could not follow. He was put at the table by the door and given colouring to do. He concluded that he was slow.

          At forty-six he speaks three languages, and still hands any form to his wife. Asked what he would make of a boy who could not do fractions in a language he had never heard, he says, ‘Nothing. How could he?’ It has not struck him before that this is the whole of the original case.
      - type: text
        text: |
          His conclusion made sense, given what he knew. It has never been reviewed, and thirty-eight years of repeating it have made it feel like knowledge. Anything you hear often enough starts to ring true, including what you hear from yourself.

          You do not have to believe the opposite. For today, try a change of wording. When the old sentence turns up, put ‘I learned to think’ in front of it. That much is accurate whether or not the opinion is, and it leaves room for a second look. It works even if you have no idea where the view came from.
      - type: text
        kind: caution
        text: |
          There is no need to search your past or go back into anything frightening. If painful memories start to press in, close the exercise and turn to something in the room.
      - type: exercise
        kind: prompts
        title: Put it as an opinion
        intro: Choose one of your milder judgements of yourself, and keep your answers brief.
        questions:
          - How would you finish ‘I learned to think that I am…’?
          - What do you know now, about life or people, that you did not know when you first thought so?
  - id: a-low-opinion-of-yourself-filter
    title: Two doors, and a guard on only one
    minutes: 4
    blocks:
      - type: text
        text: |
          If a harsh view of yourself is wrong, you would expect life to have corrected it by now. Years have passed, and some things must have gone well. Where did they go?

          Listen to Aoife, who has made the food for her uncle’s seventieth.

          ‘That lamb was wonderful.’

          ‘It’s only a recipe. You can’t really go wrong.’

          ‘And feeding thirty, from that tiny kitchen.’

          ‘Well, I had help with the chairs.’

          ‘Everyone’s saying so.’

          ‘They’re being kind. Did you try the rice? I ruined the rice. That’s me all over.’

          The lamb was down to the recipe, but the rice was down to her. In a year she will remember this as the party where she ruined the rice, and she will be honestly reporting all that she kept.
      - type: text
        heading: Different rules for different news
        text: |
          Minds take in what they expect more easily than what they do not. Bad news about you fits, so it walks straight in. Good news is stopped at the door and questioned until a reason is found to turn it away. Much of it is never noticed at all.

          Then you consult your memory, find it full of failures, and feel that the matter is proved. This is why achieving more so rarely helps. A bigger success meets the same guard.

          There is a quick way to tell this from modesty or realism. Swap the explanations over. Would Aoife accept that the rice was the recipe’s fault, and the lamb was her all over? She would call that absurdly biased. It is exactly as biased as what she does now.

          You will not be able to stop the guard by deciding to. You can get to know its lines, though, since it has only a few. Catching one as it leaves your mouth is plenty for a first day.
      - type: exercise
        kind: choose
        title: Your guard’s favourite lines
        intro: Think of the last time something you did went well, or someone thanked you.
        question: How did you turn it away?
        options:
          - It was luck
          - Anyone could have done it
          - They were being polite
          - Someone else did the real work
          - It took me far too long
          - They don’t know what I’m really like
          - One part went wrong, so it doesn’t count
          - I can’t recall such a time, which may be the filter too
  - id: a-low-opinion-of-yourself-holding-back
    title: The audition sung at half volume
    minutes: 5
    blocks:
      - type: text
        text: |
          The community choir needs someone for eight bars of solo, and Benedikt would dearly like it to be him. He is also sure he will not be picked.

          So he does not practise, since there is no point. On the night, he begins by saying that he has a bit of a cold and this will probably be awful. He sings to his shoes. The part goes to someone who could be heard.

          ‘I knew it,’ he thinks on the way home. And he did know it. What he misses is how much of the result he arranged.
      - type: text
        heading: What holding back buys
        text: |
          A low opinion of yourself makes forecasts, and you act on them as you would on any forecast. You stay away, or start late, or give up at the first snag. The poor result is then added to the evidence, with no note of how it came about.

          There is real shelter in this. If you fail without trying, you can tell yourself it was never a true test. Trying fully and failing would seem to settle the question for good. Half an effort is a kind of insurance.

          The catch is that the policy never pays out. Benedikt does not go home thinking, ‘That told me nothing.’ He feels every bit as rejected as if he had sung his heart out. He has had the pain of failing and none of the chance.

          Would he have got the solo otherwise? Nobody knows, and he might well not have. But ‘I don’t know how good I am’ is a different belief from ‘I’m no good’, and it is the one his evidence supports.
      - type: exercise
        kind: record
        title: Was it a true test?
        intro: Look at one small thing that you expected to go badly, and that did or never happened. Do it as a puzzle, and put it down if it becomes one more charge against you.
        fields:
          - label: What I expected
          - label: How I held back because of that
            hint: Didn’t prepare, apologised first, left early, never entered
          - label: What I took the result to prove
          - label: What is in fact still untested
      - type: text
        text: |
          A full effort at something you care about is a big place to start. A smaller one is to leave off the apology, once, before you show someone a thing you have done.
  - id: a-low-opinion-of-yourself-daily-record
    title: A notebook for things that don’t count
    minutes: 5
    blocks:
      - type: text
        text: |
          Your mistakes already have an excellent record keeper. It works nights and can produce something you said eleven years ago, word for word. Nobody has been keeping the other file.

          That is the reason to write down, each day, a few things that do not fit your poor view of yourself. It has to be written, because these are the very items your memory drops. By Friday, Monday’s will be gone.

          Record plain events, with a word on what each might show. Praise such as ‘I am a wonderful person’ will only start an argument. An event is harder to deny.
      - type: text
        kind: example
        text: |
          Amina has been out of work for a year and believes she is no use to anyone. For three evenings her page stays blank, as she is waiting for something good enough. Then she changes the rule. Anything she would notice in a friend goes in.

          - Showed a man how the ticket machine works. Helpful.
          - Rang about the damp again, third time. Persistent?
          - My niece sent me her drawing before anyone else. Wanted, maybe.

          She feels like a fraud writing them. After a month there are fifty. She can explain away any one, but explaining away all fifty has begun to feel like hard work.
      - type: text
        heading: When you hear ‘that doesn’t count’
        text: |
          Take it as a sign that you have found one. That phrase is the sound of something being thrown away. Write the item down anyway, and end the sentence before the ‘but’.

          You need not feel any glow. A belief built over decades is unlikely to move for a week of notes, so think in months, and read back through them now and then. Two or three entries a day is a good rate. One is fine, and a missed day needs no making up.
      - type: exercise
        kind: plan
        title: Open the other file
        intro: Tie the writing to something you already do daily, at an hour when you are not at your lowest.
        ifPrompt: Which everyday moment will remind you?
        thenPrompt: Where will you write, and what is today’s first entry?
      - type: text
        kind: caution
        text: |
          For some people, looking for good sets off fierce self-hatred. If so, put the notebook aside and do this with a therapist. The same goes if your view of yourself keeps you from people or work. Should it turn to thoughts of hurting yourself, open ‘Need help now’.
