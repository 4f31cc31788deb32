id: weighing-a-thought
framework: CBT
level: 2
concerns: [low mood, anxiety, self-worth]
topics: [overthinking]
title: Giving a thought a fair hearing
summary: Check a painful thought against the facts, reach a view you can believe, and know what to do when the thought turns out to be right.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: weighing-a-thought-evidence
    title: What have you actually got on yourself?
    minutes: 6
    blocks:
      - type: text
        text: |
          When you tell someone a painful thought, they usually rush to say it is not true. This rarely helps, since they have not heard your reasons. So when you examine a thought yourself, start with its side of the case, and let it finish.

          There is one rule. Only things that happened are allowed. ‘She sighed’ can go in. ‘She’s sick of me’ is another thought, and one thought cannot be a witness for another.
      - type: text
        kind: example
        text: |
          Bernice looks after her husband, who has had a stroke. Her thought is ‘I’m failing him.’

          In its favour she writes that she was sharp with him on Tuesday, and that they skipped his exercises twice this week. She adds ‘anyone else would be more patient’, then crosses it out, as she has no idea.

          For the other side she can think of nothing. So she goes through the week by the calendar. If they skipped the exercises twice, they did them five times. She got him to both appointments. On Thursday she made him laugh so much that he had to put down his cup.
      - type: text
        heading: When the second list is blank
        text: |
          That blank is normal. A mood fetches the memories that match it and leaves the others on the shelf. The first list will write itself, and the second has to be dug for. How easily something comes to mind is no guide to how much of it there is.

          Narrow questions dig best. When was this not completely true? What would someone who was there remind you of? If the thought were wholly right, what would you expect to have happened that has not?

          Then resist totting up a winner. Tuesday still happened, and Bernice is still sorry. But ‘I’m failing him’ was built from three facts, and she now has eleven. Any conclusion should have to cover them all.

          Start with a thought that hurts only moderately. If you find that you are only adding to the first list and sinking, stop, and try another day with someone beside you. Never collect evidence on whether you should be alive. That thought needs a person, and ‘Need help now’ shows how to reach one.
      - type: exercise
        kind: record
        title: Hear both sides
        intro: Write the thought as one plain statement, then stick to events.
        fields:
          - label: The thought
          - label: What has happened that supports it
          - label: What has happened that does not fit
            hint: A single fact is a start. Try your calendar or messages.
          - label: Anything above that is really a guess
  - id: weighing-a-thought-other-explanations
    title: The first explanation has only been quickest
    minutes: 5
    blocks:
      - type: text
        text: |
          You hold a stall at a craft fair and sell two things all day. Before you have packed the boxes, you know why. Your work is no good.

          Once the mind has an explanation that fits, it stops looking. That saves time, but fitting is a low bar. Many stories can fit the same few facts. The one that arrives first is usually the one you have told most often.

          So keep looking on purpose. It helps to search in set directions, as you would for lost keys.

          - The setting. It rained, and your table was behind a pillar.
          - The other people. It was the end of the month, and they had come mainly for cake.
          - Something you did that could be changed. There were no prices showing.
          - Chance. With forty visitors, two sales or six may be luck.

          The third direction matters. If every alternative lets you off, you will suspect yourself of making excuses. Some of the best explanations do involve you, in a way that is small and can be put right.
      - type: exercise
        kind: rate
        title: Give it some rivals
        intro: Bring to mind a recent let-down, and the reason you gave yourself for it at the time.
        question: How sure are you that your reason is the right one?
        low: It is one guess among many
        high: Completely certain
        task: Find another explanation in each direction, from the setting to other people, a fixable slip and chance. Each has to be something that really does happen. If you stall, ask what you would assume had it happened to a stranger.
      - type: text
        heading: You do not have to pick one
        text: |
          The rivals will probably feel thin beside the original. They are a minute old, and it has had years of rehearsal. There is no call to swap to the nicest. Going from ‘I know why’ to ‘It could be several things’ is the whole task, and even one rival gets you there.

          Not knowing has a practical use. A person who is certain gives up the stall. A person with five explanations asks the woman at the next table how her day went, and learns something either way.
  - id: weighing-a-thought-balanced
    title: A sentence that survives your own snort
    minutes: 5
    blocks:
      - type: text
        text: |
          After failing the written part of his electrician’s exam, Ahmet thinks, ‘I’m not cut out for this.’ He knows he is supposed to come up with something better, and has three goes.

          The first is ‘I can achieve anything I set my mind to.’ He snorts. It ignores the fail, so the fail pops straight up to answer it.

          The second is ‘Everyone has setbacks.’ He agrees, and feels nothing at all. It could be printed on a mug. It knows nothing about him.

          The third is ‘I failed the written paper by six marks, mostly on the sums. I passed the practical first time. I’m weak on one part of this, and I don’t know yet if I can fix it by June.’

          He reads it over, looking for something to object to, and cannot find anything. His jaw loosens a little.
      - type: text
        heading: Why the dull one works
        text: |
          You cannot fool yourself for long, since you know all the same facts. A new thought will only hold if it already contains the worst of them. Then the old thought has nothing left to spring on you.

          That makes balanced thoughts longer than painful ones, and less catchy. They have names and numbers in them. Often they include something you do not know yet.

          Watch the joining word, too. ‘But’ tends to wipe out whatever came before it, in either direction. ‘And’ lets both halves stand.

          Test your sentence by asking how much you believe it. If the answer is less than about half, it is too sunny, and should be moved back towards the gloom until it holds. A modest sentence you believe will do more than a splendid one you do not. The feeling to hope for is modest too, such as despair easing into disappointment.

          When a whole new sentence will not come, add ‘so far’ or ‘at this part’ to the old one.
      - type: exercise
        kind: prompts
        title: Draft until you cannot object
        intro: Take a discouraging thought from this week and build its replacement in pieces.
        questions:
          - What is the true part of it, stated as exactly as you can?
          - What else is true that it leaves out?
          - How do the two read when joined with ‘and’, and is there any word you would snort at?
  - id: weighing-a-thought-full-record
    title: One bad half hour, worked through on paper
    minutes: 7
    blocks:
      - type: text
        text: |
          A thought record is a set of questions that takes you from an upset to a considered view of it. It is written down for the same reason as long division. In your head, you lose your place and keep returning to the start.

          Here is one from Bushra, who moved to a new town a year ago.
      - type: text
        kind: example
        text: |
          What happened: Saturday, four o’clock. I invited five people for tea and two came.

          Feeling: Humiliated, 8 out of 10.

          The thought that hurt most: Nobody here wants to know me.

          For it: Three didn’t come. One of them never replied. I have been asked to only one house all year.

          Against it: Two came, and stayed until seven. One brought a cutting from her garden. Of those who didn’t, one had a sick child and asked for another date.

          A fairer view: It’s going more slowly than I hoped, and one person probably isn’t interested. Three seem to be. Humiliated is now 4. Also a bit homesick.
      - type: text
        heading: What to copy from her
        text: |
          She chose a single moment. ‘My life here’ would have been too big to examine. She kept the feeling to one word, and picked one thought out of the crowd.

          She also scored the feeling twice. Without the numbers she might have said that she still felt bad, so it had not worked. Zero was never the target, as a thin turnout really is disappointing. It is common, too, for a quieter feeling like her homesickness to show once the loud one drops.

          If your number does not move, you may have worked on a side issue, or written a fairer view that you do not believe. Or you may have started too soon. At the height of an upset, fill in the first three boxes and come back to the rest after a meal or a sleep.

          It is slow and stiff to begin with. After a dozen or so, many people find the questions starting up without the paper.
      - type: exercise
        kind: record
        title: Your own thought record
        intro: Pick a moment from the last few days that still niggles. Leave frightening memories for work with a therapist.
        fields:
          - label: What happened
            hint: When, where and who
          - label: The feeling, and its strength out of 10
          - label: The thought that hurt most
          - label: Facts for it
          - label: Facts against it
          - label: A fairer view, and the feeling’s strength now
  - id: weighing-a-thought-head-and-gut
    title: Still reaching for the old light switch
    minutes: 6
    blocks:
      - type: text
        text: |
          Move house, and for weeks your hand will go to where the light switch used to be. You know perfectly well where the new one is. The hand learns separately, by use.

          So it is when you say, ‘I know I’m not a burden, but I still feel like one.’ The reasoning has not failed. The slower part of you has had one lesson in the new view and thousands in the old.

          That part takes little notice of arguments. It learns from scenes and from doing. Alfie could list reasons why his friends do not mind slowing down for his crutches. What reached him was recalling one of them turning up unasked, with a route that had no steps, looking pleased with herself.

          Check, too, for an unspoken ‘yes, but’. If some fact is still holding the old view up, it needs a hearing. Otherwise, try dwelling on a scene, or skip the audio and go straight to acting on what you know.
      - type: audio
        title: Stay with one piece of evidence
        script:
          - say: Save this for when you are off the road and can sit still. Close your eyes or rest them on something. End it early if it turns painful.
            pause: 4
          - say: Think of something fair about yourself that you know and do not yet feel. Say it silently, once.
            pause: 12
          - say: Now find one real moment that backs it up. A small one is best.
            pause: 18
          - say: Put yourself there. Notice the place, and who is with you.
            pause: 15
          - say: Go to the very second that counts. See what was done, or hear what was said, at its real speed.
            pause: 20
          - say: If an objection starts up, let it wait, and play that second again.
            pause: 18
          - say: With the scene still in view, say your sentence once more. It may land a little, or not yet. Then come back to where you are.
            pause: 8
      - type: exercise
        kind: plan
        title: Act on it ahead of the feeling
        intro: Each time you behave as though the fairer view were true, the slow learner gets another lesson.
        ifPrompt: In what situation is the old feeling next likely to turn up?
        thenPrompt: What would you do there if you felt what you know?
  - id: weighing-a-thought-when-true
    title: You checked, and it’s true
    minutes: 5
    blocks:
      - type: text
        text: |
          A hearing is only fair if the thought is allowed to win. Sometimes it does. You did let someone down, or the friendship is over, or your health will not be what it was. Going on hunting for a kinder reading would be a way of not listening to yourself.

          Bettina’s thought is ‘The shop isn’t going to survive.’ She goes through two years of accounts, hoping to catch herself exaggerating. She has not been.

          But when she writes out everything she has been telling herself, it runs on. ‘The shop isn’t going to survive, so I’ve wasted nine years, and I’m a fool, and nobody will employ me at fifty-four.’

          The accounts support the first six words. They have nothing to say about the rest.
      - type: text
        heading: Find where the true part ends
        text: |
          A true thought often has passengers. Because the front of the sentence is solid, the rest gets waved through. Look for ‘so’ or ‘which means’, and check what follows as a separate claim.

          What remains needs a different question from ‘Is it true?’ Ask what it calls for. Some truths call for action, and the sooner you stop arguing with them the more choices you have. Bettina can still close before the lease renews, owing nothing.

          Others call only for sorrow. She loved that shop. Being sad about it is accurate, and there is no thinking error there to correct. On the evening she decides, she does nothing useful at all. She rings her oldest friend and cries.

          One more thing is worth knowing. A thought can be true without needing to be thought all day. Once you have taken in the news, the fortieth telling adds nothing, and you are allowed to turn to your supper.
      - type: exercise
        kind: choose
        title: What this truth asks of you
        intro: Hold in mind something unwelcome that you have checked and found to be so. Choose one you can think about without being swamped.
        question: What does it call for now?
        options:
          - Separating it from what I have added on
          - A practical step while there is still time
          - Advice from someone who knows the ground
          - Doing one thing differently in future
          - Time to be sad
          - Telling one person
          - Nothing today, beyond having admitted it
      - type: text
        kind: caution
        text: |
          If every bleak thought you check seems true, low mood may be doing the judging. Go through them with a therapist or a doctor. Never weigh up alone whether life is worth living, or whether others would be better off without you. Take those thoughts straight to ‘Need help now’.
