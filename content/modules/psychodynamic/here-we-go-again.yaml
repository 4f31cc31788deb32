id: here-we-go-again
framework: PSYCHODYNAMIC
level: 1
concerns: [relationships, self-worth]
topics: [partners, friendship, family]
title: The pattern that keeps repeating
summary: Use small, everyday moments to trace what you hope for from people, what you expect instead, and what you then do.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: here-we-go-again-three-stories
    title: Different people, the same aftertaste
    minutes: 6
    blocks:
      - type: text
        text: |
          Three things happened to Heledd this month, none of them worth mentioning.

          At the hairdresser’s, she said it was lovely when it was too short. Her brother asked if she minded him bringing his new girlfriend, and she said of course not. A colleague thanked her for being so flexible about the rota.

          After each she had the same feeling, a sort of smiling emptiness, as though she had been left out of something by her own arrangement. It was only the feeling that made her put them side by side.
      - type: text
        text: |
          Most of us have a scene or two that we keep finding ourselves in. We learned early how things tend to go between people, and we bring that knowledge to everyone we meet. The cast changes so much that it is hard to see the play is the same.

          You may have a summary already, such as ‘People walk all over me.’ Summaries teach very little, because they have been smoothed by use. An actual occasion still has the awkward details in it. Heledd’s show, for instance, that her brother did ask.

          Small stories serve better than great heartbreaks. You can look at them without being knocked over, and there is less in them to explain the feeling away. And it takes about three. One may be entirely down to the other person, and two could be bad luck.

          To find yours, start with a recent moment when you thought ‘here we go’. Hold the flavour of it, and see what else floats up. Accept whatever comes, even if you cannot see the link.
      - type: exercise
        kind: record
        title: Three that taste alike
        intro: For each, say who was there, what was said and how it ended. Keep to everyday moments from adult life, and stop if you are pulled towards anything frightening.
        fields:
          - label: A recent moment
          - label: Another, with someone else
            hint: If only one comes, save it. The week may supply more.
          - label: A third
          - label: The feeling I was left with
      - type: text
        text: |
          Resist explaining them for now. You may also feel a jab of ‘So the common factor is me.’ You are bound to be in all your own stories, and that does not make them all your fault. It does mean you are well placed to watch the next one.
  - id: here-we-go-again-wish
    title: What were you hoping they would say?
    minutes: 5
    blocks:
      - type: text
        text: |
          When we tell of being let down, we give the other person all the lines. She said this, and then she did not even do that. One thing is nearly always missing from the account, which is what we had come in hoping for.

          There must have been something, or there would be no disappointment. You can recover it by rewriting the scene so that it goes perfectly.
      - type: text
        kind: example
        text: |
          Isaac has two complaints. He told his father about his promotion, and his father asked about the pension. He showed a friend the shelves he had built, and the friend recommended a better kind of bracket.

          What should they have said? ‘Nothing special. I only wanted them to be less annoying.’ But in the perfect version, what happens? He squirms. ‘Dad puts down the paper.’ And then? ‘He says, did you really? He calls Mum in from the other room.’

          And the friend? ‘He runs his hand along it.’

          Isaac is 44. He says, very quietly, ‘I suppose I want someone to be delighted with me.’
      - type: text
        text: |
          The squirm is a good sign that you are close. First answers tend to be dignified, like wanting respect or basic manners. The wish underneath is usually simpler, and sounds rather young. Look at me. Stay. Let me do it myself.

          Everybody carries a few of these, at every age. They cause most trouble when we do not know we have them. Then we mention the promotion in an offhand way, as if it were nothing, and are crushed when it is treated as nothing.

          Knowing the wish will not get it granted. Some fathers are never going to put down the paper. But you can understand why a remark about brackets spoiled your afternoon, and give some thought to who is actually good at delight.
      - type: exercise
        kind: choose
        title: The line you were waiting for
        intro: Recall one or two small let-downs and replay them with the perfect ending. If that aches too much today, only read down the list and see where you slow.
        question: What were you wishing for?
        options:
          - To be admired
          - To be looked after without asking
          - To be picked first
          - To be understood
          - To be trusted to do it my way
          - To be told I had done nothing wrong
          - To have someone take my side
          - To be left in peace and still loved
  - id: here-we-go-again-expectation
    title: You already know how they’ll take it
    minutes: 5
    blocks:
      - type: text
        text: |
          Complete this quickly, before you have time to be fair. ‘If I let people see how much I want something from them, they will…’

          Whatever came, it probably did not feel like a guess. They will back away, or laugh. They will give it and resent me. They will take over. We hold these as we hold the knowledge that a dropped cup falls, and seldom put them in words at all.

          You can often spot one by the bracing. Hawa needs to tell a friend that she cannot come on Saturday. She has prepared three reasons and an offer of two other dates. Nobody has said a word yet, but she is plainly answering someone. When she stops to picture that someone, she sees a face going polite and cold.

          It is the same face she sees before ringing her landlord, and before asking her tutor for more time. These three people are nothing alike. The face must be one she brings with her.

          Such expectations were generally accurate once. Somewhere, perhaps for years, that was how it went, and it was wise to see it coming. You do not need to work out where in order to notice that you still expect it.

          They last because so much of what people do is unclear. The friend replies, ‘OK no worries.’ There is no tone in that at all, so Hawa supplies one, and goes to bed with her forecast confirmed.

          Try to name yours precisely. ‘They’ll react badly’ is too blurred to recognise next time. Going cold is different from getting angry, and both are different from being so hurt that you have to comfort them.
      - type: exercise
        kind: prompts
        title: The face you bring with you
        intro: Think of a minor thing you lately put off saying, or over-prepared for. A single word for the expected look is a good start.
        questions:
          - What exactly did you picture the other person doing?
          - Who else have you expected that from?
          - Has this particular person ever really done it?
      - type: text
        kind: caution
        text: |
          Sometimes the answer to that last question is yes, and often. If you brace because someone does punish or frighten you, your forecast is sound. Go to ‘When a relationship is harming you’.
  - id: here-we-go-again-next-move
    title: How it looks from the other chair
    minutes: 6
    blocks:
      - type: text
        text: |
          Here is Josip’s account of his first month at the bowls club. ‘I’d have liked to be asked to stay for a drink. But these places are all cliques, and I won’t hang about looking hopeful. So I pack up smartly and go. Four weeks, and not one of them has asked.’

          Here is the club secretary’s. ‘The new man seems nice, but he’s always in a great rush. I don’t think he cares for us much. We try not to pester him.’
      - type: text
        text: |
          When you want something and expect to be refused, you do something to protect yourself. You leave first, or go quiet, or get in a small dig. From inside, this feels like a response to what the other person is about to do.

          They cannot see the wish or the fear. All they get is the move, and to them it is the opening one. They answer it as anybody might. With sad regularity, their answer is the very thing you were guarding against.

          So the person who fears being a burden says she is fine, and gets no help. The one who expects to be criticised explains himself at such length that people grow short with him. Each comes away with fresh proof, and no idea that they had a hand in it.

          It can be painful to catch sight of this. Nobody does it on purpose, and the move probably saved you real hurt at some time. It is also the most hopeful part of the pattern to find, since it is the only part that you perform.
      - type: exercise
        kind: steps
        title: Once round the loop
        intro: Choose a small disappointment with someone who means you no harm.
        question: What did you want, what did you expect, what did you do, and what did they do then?
        hint: A box for each. Then reread the third box by itself, since that is all they saw.
      - type: text
        text: |
          You do not have to drop your guard all at once, and only watching it go up is worth a week’s attention. Josip cannot bring himself to ask. He takes rather longer over his shoelaces, and somebody says, ‘Not dashing off?’
      - type: text
        kind: caution
        text: |
          None of this applies to cruelty or prejudice. Nothing you do invites threats, violence or control. If you are living with those, ‘When a relationship is harming you’ is the module to read.
  - id: here-we-go-again-exception
    title: The day somebody missed their cue
    minutes: 5
    blocks:
      - type: text
        text: |
          Somewhere in your past is an occasion when the usual thing was all set to happen, and did not. You may need a while to find it. Times that fit the pattern get retold for years. The ones that do not fit have no shelf to go on.

          Haruka expects that if she makes a mistake, people will quietly think less of her and never say so. She therefore hides her mistakes, and feels that nobody really knows her. Asked for an exception, she says there are none.

          Later she remembers the day she lost the keys to the nursery where she works. There was no hiding that. She told a colleague, who said, ‘Oh, you absolute turnip,’ and spent her lunch hour going through the sandpit. They have been friends ever since.

          ‘But that’s only because she’s unusually nice,’ Haruka says.

          Perhaps she is, and it would be worth knowing how to spot such people. But go through it slowly and there is more. Haruka was too panicked to prepare a speech. She said it at once, and let her face show. Her colleague was given something that others never get, and so had something different to answer.

          There is one more detail. For some days afterwards Haruka felt raw and rather avoided her. Getting what you have wished for can be unsettling. The old ending hurts, but you know your lines in it, and you owe nobody anything. This may be one reason why we are so quick to call the exceptions flukes.
      - type: exercise
        kind: rate
        title: Go back over the fluke
        intro: Think of something you usually hope for from people and do not expect to get.
        question: How possible does it feel that it could go another way?
        low: It never will
        high: Quite possible
        task: Find a time when it went even slightly better, if only with a stranger. Replay it slowly. What was that person like? What did you do that you do not normally do? Notice any hurry to explain it away. If nothing comes, keep a lookout this week.
      - type: text
        text: |
          One exception will not undo a pattern, and yours is sure to come round again. If it keeps costing you friendships, partners or jobs, that is a very good reason to see a therapist. The pattern tends to turn up in that room too, where two people can look at it as it happens.
