id: the-feeling-underneath
framework: PSYCHODYNAMIC
level: 1
concerns: [anxiety, stress]
topics: [emotions, fear]
title: The feeling underneath
summary: Explore whether some of your unease is guarding another feeling, and get to know that feeling in small amounts.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-feeling-underneath-signal
    title: Jittery, with nothing to be afraid of
    minutes: 5
    blocks:
      - type: text
        text: |
          The call was perfectly friendly. Hana’s oldest friend rang to say she is opening a stall at the weekend market, selling dumplings. Hana said that was wonderful. Now she is pacing the flat with a fluttering stomach, and has checked her bank balance twice.

          There is nothing wrong with her bank balance. The dumpling stall, though, was Hana’s idea. She has been talking about it for three years.

          We think of nerves as a warning about something outside us. Psychodynamic therapy adds that they can warn of something inside. If you have learned that a certain feeling causes trouble, the first stirring of it can set off an alarm. The alarm is so quick and so loud that you never meet the feeling. All you know is that you are anxious.

          Anxiety with no clear subject is hard to bear, so the mind soon finds it one. Money will do, or whether the door is locked. That may be why some worries, once settled, are at once replaced by others.
      - type: text
        heading: Go back to where it began
        text: |
          When nerves seem to have no good cause, leave aside what they claim to be about. Find the last moment you felt all right, and look at what came next. Then ask what another person might have felt in your place. That is often easier to see.

          Hana supposes that another person might be pretty angry. She does not feel angry herself. But she notices that she has stopped pacing.
      - type: exercise
        kind: plan
        title: A question for stray nerves
        intro: Get this ready for your next unexplained flutter, and try it out on the most recent one. Noting when it began is useful even if you go no further.
        ifPrompt: What is your first sign of nerves that do not match the occasion?
        thenPrompt: What will you ask yourself about the minutes before they started?
      - type: text
        kind: caution
        text: |
          Plenty of anxiety hides nothing. It can come from a real threat, strong coffee or a health problem. Have a doctor check any bodily symptom that is new or changing, and get emergency help for chest pain or severe breathlessness.
  - id: the-feeling-underneath-triangle
    title: Three corners on a scrap of paper
    minutes: 6
    blocks:
      - type: text
        text: |
          Draw a triangle balanced on its point, or picture one. At the bottom, write ‘feeling’. At one top corner write ‘unease’, and at the other ‘escape’.

          Psychodynamic therapists use a map like this for something that happens in about a second. A feeling begins to rise. It makes you uneasy. You do something that takes you away from both. The feeling goes at the bottom because it is the part you are least likely to see.

          It happens from the bottom up, but you fill it in from the top down.
      - type: text
        kind: example
        text: |
          Emeka’s apprentice is leaving the bakery after four years. On her last morning she starts to thank him, and he finds himself explaining how to descale the oven.

          That night he draws the triangle. The escape is easy to spot, since she will never use that oven again. Then he asks what he noticed the instant before he spoke. His neck was hot, and he did not know where to look. That is the unease.

          For the last corner he asks, ‘If I had kept quiet five more seconds, what might have come?’ He writes ‘fond of her’, and after a while, ‘sad’.
      - type: exercise
        kind: record
        title: Your triangle, from the top
        intro: Find a small moment when you veered off, perhaps into a joke, a chore or your phone. The two top corners make a good enough map for a first try.
        fields:
          - label: The moment
            hint: Who was there, and what was being said
          - label: Escape
            hint: What you did instead of staying with it
          - label: Unease
            hint: What you noticed a second earlier
          - label: Feeling
            hint: A guess, or a question mark
      - type: text
        heading: What the map is for
        text: |
          Therapists call these escapes defences, and everyone needs them. Nobody could get through a working day feeling everything in full. There is more about them in ‘The ways we dodge feelings’.

          The catch is that an escape works. The unease drops, so you take the same exit sooner on the next occasion, and never find out whether the feeling could have been borne. The map lets you see what that cost, and decide whether you mind. Emeka finds that he does. He buys a card, and it sits on the shelf for a week before he writes in it.
  - id: the-feeling-underneath-off-limits
    title: ‘I’m not really an angry person’
    minutes: 5
    blocks:
      - type: text
        text: |
          Many of us have a sentence like this, and say it with some pride. I never get angry. I’m not one for tears. I don’t need a fuss made.

          It may be true, since temperaments differ. But life hands nearly everyone reasons for the whole range of emotions. If one never shows up, it is fair to wonder whether it is being turned away at the door.

          Which one gets barred varies from person to person. In some homes you could shout but not cry, and in others the reverse. School, work and what was expected of boys or girls all play a part. For some people, showing anger is still punished more harshly than it is for others. A ban usually had a good reason behind it.
      - type: text
        heading: Finding something by its absence
        text: |
          You cannot look straight at a feeling you do not have, so look at the gap around it. Do friends get that feeling on your behalf, and seem puzzled by your calm? Is there one you can hardly stand to watch in other people?

          It need not be a painful one. Ines, at 58, passes the last exam for her librarian’s diploma. Her friends whoop. She says the paper was easy this year, and feels slightly ill. She has always disliked people who are pleased with themselves. When she tries finishing the sentence ‘If I felt proud’, the ending arrives by itself: ‘someone would take me down a peg.’

          That ending is the useful find. It tells her what the ban is meant to prevent, and she can begin to wonder whether it is still likely, among these particular friends. She can also feel a thing in private and show it to nobody.
      - type: exercise
        kind: choose
        title: Which one sticks in the throat?
        intro: Say each line to yourself as if it were true, and mark any that make you wince. That is enough for now. If you want more, ask what you expect would happen if you meant it.
        question: Which of these is hardest to say?
        options:
          - I am angry with you
          - That hurt me
          - I am sad about it
          - I am frightened
          - I miss you
          - I wish I had what you have
          - I am proud of myself
          - I am really happy
  - id: the-feeling-underneath-stand-in
    title: Crying when you are cross, shouting when you are scared
    minutes: 5
    blocks:
      - type: text
        text: |
          A girl of fifteen gets home two hours late, with a dead phone. Her father, Tariq, has been at the window picturing ambulances. What she gets is ten minutes on respect.

          Across town, Bronagh is told that the repair she paid for was never done, and that there will be no refund. She opens her mouth to object and bursts into tears. The man offers her a tissue.

          He was terrified and it came out as anger. She was angry and it came out as sorrow. Neither is pretending. When one feeling is hard to have, the mind can send on another that it knows better, like an understudy. Anger lets Tariq feel strong where fear would leave him helpless. Tears let Bronagh be upset without threatening anyone.
      - type: text
        heading: How you might tell
        text: |
          A feeling that fits tends to run its course. After crying over something sad, people often feel tired and a bit clearer. A stand-in brings little relief however long it goes on, because the first feeling is still waiting.

          It also fetches the wrong response. Bronagh wanted her money and got sympathy. Tariq wanted to hold his daughter and got a slammed door. If people keep giving you something you did not want, that can be a clue.

          There is no code book here. Anger is not always fear in disguise, and it can be maddening to be told so when you have been wronged. Often the feeling on top is the true one. Only you can check, by asking what was there in the very first instant.

          Whatever lies under someone else’s rage, it gives them no right to frighten you. If you live with that, turn to ‘When a relationship is harming you’.

          Next morning Tariq says, to the toaster more than to her, ‘I was frightened.’ She says, ‘You could have said that.’ She is still grounded.
      - type: exercise
        kind: prompts
        title: Who was meant to be on stage?
        intro: Think of an everyday upset that left you no better for having had it. If nothing lies behind it today, stop at the first answer.
        questions:
          - Which emotion comes most easily to you, whatever has happened?
          - On that occasion, if it had not been available, what might you have been left feeling?
          - What did you want from the other person, and what did you get?
  - id: the-feeling-underneath-small-amounts
    title: A teaspoon of it at a time
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘If I start, I’ll never stop.’ People say this about crying, and about anger too. A feeling that has always been kept out seems to come in only two sizes, none and all.

          Nothing here calls for letting it all out. Being swamped would only teach you that you were right to be afraid. What builds trust is having a little, stopping on purpose, and finding yourself in one piece.

          Anselm has been brisk about moving into sheltered housing. One evening he lets himself miss his old back step for as long as his tea takes to brew. His eyes prick. He takes out the teabag. The next night he feels nothing, and the night after, a little again.
      - type: text
        kind: caution
        text: |
          Use something mild, and leave anything traumatic alone. Going foggy, sick or panicky means stop. If feelings often swamp you, or anxiety is shrinking your life, this is work to do with a therapist.
      - type: audio
        title: Near it, and away again
        script:
          - say: Do this only when you are settled somewhere, and never while driving. You can leave your eyes open. You decide when it ends.
            pause: 4
          - say: First find something plain to come back to. A mug, a sound, the edge of a blanket.
            pause: 10
          - say: Now think of a small thing you said you didn’t mind. Try the words, I did mind, a bit.
            pause: 10
          - say: If anything stirs, stay near it for a few seconds.
            pause: 8
          - say: That will do. Go back to your plain thing, and notice it closely.
            pause: 18
          - say: If you feel steady, visit once more. Where do you feel it? What might it be called?
            pause: 15
          - say: And come away again. You went towards it and you left, both by choice.
            pause: 6
      - type: exercise
        kind: steps
        title: Measures for later
        intro: Plan some gradual ways to know this feeling better. The first could be as slight as admitting it might exist.
        question: What would a teaspoon of it be, then a spoonful, then a small cup?
        hint: Perhaps thinking the word, then writing a sentence, then hearing a song that has it in.
