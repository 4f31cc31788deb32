id: taking-criticism
framework: CBT
level: 3
concerns: [self-worth, relationships]
topics: [work, communication, confidence]
title: Taking criticism
summary: Find out what a criticism really refers to, keep the part that is true, and own a mistake briefly.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: taking-criticism-example
    title: What did they mean by ‘unprofessional’?
    minutes: 5
    blocks:
      - type: text
        text: |
          A vague criticism is a blank form, and you fill it in yourself. Told that she can be a bit unprofessional, Marta nods, says sorry and goes home. By midnight it covers her clothes, her accent, her laugh and the day she cried in the stockroom.

          Two days later she goes back.

          ‘I’ve been thinking about what you said. Could you give me an example, so I know what to change?’

          ‘Oh. Well, you had your tea on the counter on Saturday.’

          ‘Was there anything else?’

          ‘No, it’s the tea, really. Head office has a thing about it.’

          People often notice one act and report it as a quality. The quality is what wounds, since it seems to be about all of you. Asking for an example turns it back into an act, which has a size and can be done differently.
      - type: text
        heading: Asking so that you get an answer
        text: |
          The same question can be a challenge. ‘When? Name one time.’ Saying why you want to know makes the difference. So does what you do next, for if you dispute the first example, you will not be given a second. Write it down and judge it later.

          The answer may be bigger than a cup of tea. Even so, you will have one real thing to deal with in place of every possible thing.

          If they cannot think of a case, they may still have a point. Ask them to tell you the next time they see it. Until then you have nothing to work on, and can leave the form blank.

          Few people can manage any of this while they are stinging. Going back later works well, and so does a one-line message.
      - type: exercise
        kind: plan
        title: Your question, ready made
        intro: Use a label you were given lately, or one you half expect.
        ifPrompt: Who might say something sweeping about you, and in what setting?
        thenPrompt: How will you ask for an example, and what reason will you give?
      - type: text
        kind: caution
        text: |
          Some people criticise in order to keep you small, and asking for detail only invites more. If you are afraid of the person, or they control what you do, leave this skill aside and see ‘When a relationship is harming you’.
  - id: taking-criticism-three-piles
    title: Unpacking a two-star review
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘Cake arrived forty minutes late. Impossible to get hold of. Far too much lemon. Clearly doesn’t care about her customers.’

          Malia bakes to order from her flat. On first reading, she decides to give up. On second reading, she decides that the customer is a monster. Both readings treat the review as one lump, to be swallowed or spat out.

          The next day she takes it a claim at a time.

          The cake was late. Anyone with a clock would agree, so that is true.

          ‘Impossible to get hold of’ is partly true. She answered four messages that week, and missed two calls while driving over. She rewrites it at its proper size: ‘I didn’t warn her that I was running late.’

          The lemon is taste. Another sensible person might say the opposite, and several have.

          That leaves ‘doesn’t care’, which goes in no pile. It is a guess about the inside of her head, made by someone who has never been there.
      - type: exercise
        kind: record
        title: Sort one piece of feedback
        intro: Choose something mild and at least a day old. Use the words that were really said, since memory tends to sharpen them. Some boxes may stay empty.
        fields:
          - label: 'True'
            hint: A fair witness would agree.
          - label: Partly true, rewritten at its proper size
          - label: Taste
          - label: Guesses and insults, to be left here
          - label: One thing I will do differently, if any
      - type: text
        heading: Where sorting goes wrong
        text: |
          Pain is a poor guide to the right pile. The line that hurt Malia most was the one with nothing in it. Manner misleads too, because a rude person can be correct and a kind one mistaken.

          Check your own lean. If everything you are ever told lands under true, or everything under taste, ask someone level-headed to sort it with you. And when unconnected people keep offering the same ‘taste’, think about moving it.

          You may still choose to follow a preference, if it belongs to whoever is paying. You can do that without agreeing that you were wrong.

          Malia now sends a message when she sets off, and the recipe stays as it is. When a full sort is beyond you, cross out the guess about your character and leave the rest for another day.
      - type: text
        kind: caution
        text: |
          Daily put-downs from someone who frightens or controls you are not feedback, and you need not sift them for a grain of truth. ‘When a relationship is harming you’ will serve you better.
  - id: taking-criticism-owning-an-error
    title: Say what happened, say the fix, then stop
    minutes: 5
    blocks:
      - type: text
        text: |
          When you have made a mistake at work, two speeches offer themselves. One explains at length how it could have happened to anybody. The other says that you are an idiot and cannot believe you did it.

          They seem like opposites, but both are about you. The first asks the listener to acquit you and the second asks them to comfort you. Meanwhile they are waiting to hear how bad it is and what happens now.

          Three sentences will usually tell them. Say what you did and what it affects. Say what you are doing about it. Say what will stop it happening again. One ‘sorry’ can go wherever it fits.
      - type: text
        kind: example
        text: |
          Minh has printed five hundred wedding menus from an old file. His first draft to the owner runs to a full screen, and mentions his bad night, the confusing folder and his willingness to resign.

          What he finally says is this. ‘I printed the menus from last week’s file, so they have the wrong date, and I’m sorry. I can rerun them by three if you approve the card. From now on I’ll match each file to the signed proof.’

          The owner swears, and is short with him until lunch. Then she asks him to show the others the proof check.
      - type: text
        text: |
          The hard part is the silence afterwards. You will want to fill it, or to apologise again at intervals until they say it is fine. Let them be annoyed for a while. It is a reasonable response to wasted card, and it passes sooner when they do not have to look after you as well.

          If there were other causes, raise them once the fix is under way. Own only your share. Where an error could bring legal or disciplinary action, make people safe, report it properly and get advice from a union or similar body.

          With no fix in mind yet, go early with the first sentence alone, and ask for help.
      - type: exercise
        kind: steps
        title: Three sentences
        intro: Practise on a small slip, past or present.
        question: What would you say, in order? Give the error, then the repair, then the safeguard.
        hint: Start with ‘I’, and cut anything that describes your character.
      - type: text
        kind: caution
        text: |
          No wording will satisfy someone who uses your mistakes to frighten or control you. ‘When a relationship is harming you’ is written for that. If even gentle correction costs you days of sleep, or drives you to hide errors, it is worth taking to a therapist.
