id: thoughts-that-stoke-anger
framework: CBT
level: 2
concerns: [relationships, stress]
topics: [anger, overthinking]
title: Thoughts that stoke anger
summary: Find the thoughts that turn an annoyance into a ruined afternoon, and have something cooler ready.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: thoughts-that-stoke-anger-broken-rule
    title: A law that only you have read
    minutes: 5
    blocks:
      - type: text
        text: |
          You hold a door open, and a man walks through without a glance. It has cost you three seconds. Ten minutes later you are still composing remarks.

          The size of anger often has little to do with the size of the harm. It follows the sense that a rule has been broken. You can usually find the rule by completing the words ‘People should’ or ‘You don’t’. You don’t walk through a held door without saying thanks.

          Everyone has hundreds of these, and they feel like plain common decency, known to all. That is where the heat comes from. If the rule is obvious, then whoever broke it must have known, and must have thought you were not worth the trouble.
      - type: text
        kind: example
        text: |
          Delroy seethes whenever his son-in-law starts clearing plates while others are still eating. In the house where Delroy grew up, nobody moved until the last fork was down. To clear early was to say, ‘Hurry up and go.’

          The son-in-law was raised over a restaurant. There, leaving an empty plate in front of an older man was an insult.

          For three years, each has been showing the other respect and wondering why the meals are so tense.
      - type: text
        text: |
          Once a rule is in words, you can put some questions to it. Does this person know it? Did they ever agree to it? Do decent people anywhere do it differently?

          Some rules come through with full marks. People should not cheat you or mock your accent, and anger about that is doing its job. Others turn out to be house customs. You can go on liking those, and can try the wording ‘I much prefer it when’. A preference that is not met is annoying, but there is no criminal to pursue.

          Even a good rule will be broken by somebody most days. Holding it is one thing, and being astonished every time is an extra that you could do without.
      - type: exercise
        kind: record
        title: Write out the law
        intro: Use a small thing that riled you more than it harmed you.
        fields:
          - label: What they did
          - label: The rule it broke
            hint: Getting this far is most of the work
          - label: Where I learned that rule
          - label: What rule they might be following
          - label: Mine, reworded as a preference, if it is one
  - id: thoughts-that-stoke-anger-on-purpose
    title: Three ways to get your foot trodden on
    minutes: 5
    blocks:
      - type: text
        text: |
          On a crowded train, a heel comes down on your toes. Perhaps the train lurched. Perhaps its owner was looking at her phone. Or perhaps she looked you in the eye and stamped. Your foot hurts the same amount in each case, and your anger is wildly different.

          So a good part of anger rests on a judgement about intent. That judgement is made in an instant, and when you are tired or sore it leans towards the third answer. You can hear it in phrases like ‘he knows perfectly well’ and ‘she does it to wind me up’.

          The step that gets skipped is from ‘this affected me’ to ‘this was aimed at me’. Most people who put you out were not thinking about you at all. That is hardly flattering, but it is a long way from an attack.
      - type: text
        heading: Sorting one out
        text: |
          For the third week running, next door’s bin is blocking the path, and Cleo cannot get her wheelchair past. She is certain it is because she once complained about their music.

          She asks what she has really seen, and realises that she has never watched the bin arrive. The next week she looks. The collectors drop it there, and her neighbour steps round it on his way out.

          She files him under careless. She is still angry, with reason, since being overlooked in this way takes a piece out of most of her days. But she has stopped feeling that she lives beside an enemy, and she now knows that the first call is to the bin company.

          Each kind needs something different. What was unavoidable needs a way round. Carelessness needs pointing out, and if it goes on after that, it starts to become a choice. Deliberate harm calls for protection and backing.
      - type: exercise
        kind: choose
        title: Which kind was yours?
        intro: Pick a recent annoyance that has had time to cool. Go only on what you saw and heard.
        question: What does the evidence support?
        options:
          - They could not have helped it
          - They had no way of knowing it mattered
          - They could have known, and did not think
          - They knew, and put their own convenience first
          - They wanted to upset me
          - I can’t tell, and can leave it at that for today
      - type: text
        kind: caution
        text: |
          When someone keeps hurting or scaring you, you need not settle whether they mean it before you get help. ‘When a relationship is harming you’ says where to begin.
  - id: thoughts-that-stoke-anger-ranting
    title: Winning the argument in the shower
    minutes: 5
    blocks:
      - type: text
        text: |
          The exchange with the receptionist lasted forty seconds. Since then, Conrad has told it to his wife, his brother and a man at the chemist’s. He has also rerun it privately, with better lines for himself and worse ones for her. By evening he is angrier than he was at the desk, partly about things she says only in his version.

          He would tell you that he is getting it out of his system. That idea pictures anger as steam, which has to be let off. If it were so, the fourth telling would be calmer than the first.

          Anger behaves more like a fire. Left alone, it burns down. But your body responds to a vivid replay much as it did to the event, so each run-through puts on another log. The story gets simpler as it goes, too. The queue behind him and his own sharp opening dropped out around lunchtime.

          It is hard to stop because it is rather enjoyable. In the replay you are eloquent and entirely in the right. And as the other person is not there to give in, it never reaches an end.
      - type: text
        heading: Talking that does help
        text: |
          None of this means bottling it up. Telling someone once, and being understood, can be a real relief. The thing to check is whether anything new is turning up. Have you seen what hurt, or decided what to do? If the words are the same as last time and your pulse is climbing, you are stoking.

          At that point, ask if there is an action to take, such as a complaint to write. If so, give it a time. Then put your mind on something absorbing that has nothing to do with the matter. Pounding a cushion while thinking of them is one more replay.

          The argument will start up again without asking you. You can walk out of it mid-sentence, even when you are winning. Skipping a single retelling today would be a start.
      - type: exercise
        kind: plan
        title: Leave mid-sentence
        intro: Mental arguments like the times when your hands are busy and your head is free.
        ifPrompt: Where and when do you catch yourself arguing with someone who is not there?
        thenPrompt: What will you give your mind to in that spot?
  - id: thoughts-that-stoke-anger-cooler-line
    title: You are number fourteen in the queue
    minutes: 6
    blocks:
      - type: text
        text: |
          Waiting comes with a commentary. ‘This is ridiculous. They’re doing it on purpose. I haven’t got time for this.’ Said every few seconds for twenty minutes, it delivers you to the front in a fury, where you meet someone who did not cause the delay.

          You are unlikely to think of anything wiser on the spot, because anger narrows the mind. Luckily these situations repeat, so a line can be prepared.

          It has to be one you believe. ‘I am at peace’ will only annoy you further. Good lines tend to grant the nuisance and then give its true size.

          Chantal spends a lot of time on hold to the benefits office. The service really is poor, and she has said so in writing. Her line is, ‘It takes as long if I boil.’ She still starts to boil, most times. But she now gets to the adviser able to remember her question.

          A line learned in a calm chair may not turn up when you are cross. So practise it with a little irritation in the room.
      - type: exercise
        kind: choose
        title: Find your line
        intro: Take one of these into the practice below, or put it on a note by the phone and skip the rehearsal.
        question: Which could you say and mean?
        options:
          - This is slow, and it isn’t about me
          - Ten minutes late is the whole of the damage
          - Everyone here wants to be somewhere else
          - The person who answers didn’t design this
          - They can have my time without having my afternoon
          - I can complain better when I’m cool
      - type: audio
        title: A rehearsal in a slow queue
        script:
          - say: Rehearse this at home and never in real traffic. Your eyes can stay open. If you get more than mildly cross, end it there.
            pause: 4
          - say: Picture an everyday wait that gets to you. Put in the sounds, and the thing that is not moving.
            pause: 12
          - say: Let your usual comments start. Notice the first place in your body that tightens.
            pause: 10
          - say: Now say your line, slowly, in a level voice. Let your hands come open.
            pause: 12
          - say: There is a further delay. Feel the flicker, and say the line again.
            pause: 15
          - say: At last it is your turn. Hear yourself speak in the way you would like to.
            pause: 10
          - say: Let the scene go, and come back to where you are.
            pause: 3
      - type: text
        kind: caution
        text: |
          If your temper has scared someone, broken things or made you drive dangerously, ask a doctor or a therapist for help with anger now. If you might hurt somebody, get away from them and open ‘Need help now’.
