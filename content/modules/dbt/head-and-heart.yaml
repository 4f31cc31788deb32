id: head-and-heart
framework: DBT
level: 1
concerns: [stress, relationships, anxiety]
topics: [emotions, attention]
title: Head and heart together
summary: Learn to tell when feeling or logic has taken over, and practise making choices that listen to both.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: head-and-heart-emotion-mind
    title: When everything suddenly seems obvious
    minutes: 4
    blocks:
      - type: text
        text: |
          The choir leader moves Yolanda to the back row. By the end of the first song, Yolanda can see it all. He has never liked her. None of them have. She has wasted six years of Thursdays. On the bus home she leaves the group chat and offers her music folder, free, to anyone who will collect it.

          On Saturday she recalls that he moved all the tall people.

          Dialectical behaviour therapy, or DBT, teaches skills for handling strong feelings. It has a name for Yolanda’s state on the bus: emotion mind. A feeling has taken charge of what you notice, what you recall and what seems sensible to do.
      - type: text
        heading: Hard to see from inside
        text: |
          You might expect this state to feel emotional. More often it feels like seeing clearly at last. The feeling lets in only the facts that agree with it, so the case looks complete. Asking yourself ‘Am I being reasonable?’ is little use, since the answer will be yes.

          It works better to learn your outward signs. These tend to stay the same whatever the subject. One person types very fast. Another starts saying ‘always’, or wants to give things away. You can spot a sign like that while still feeling sure you are right.

          And you may be right. Emotion mind can be set off by real unfairness. It is also the state in which people fall in love or leap to defend a friend. Its weakness is that it leaves out tomorrow. Pain, hunger and a short night all make it easier to slip into.
      - type: exercise
        kind: choose
        title: Your giveaways
        intro: Think back to a minor upset that looked different two days later. Recall how you behaved while it was hot.
        question: What tends to show when a feeling has taken charge of you?
        options:
          - It has to be settled this minute
          - I say always, never or everyone
          - Old grievances come back in a row
          - I talk or type faster
          - I want to quit, cancel or delete
          - Anyone with another view seems against me
          - I go silent and want to hide
          - I make big, excited promises
      - type: text
        text: |
          Watch for one of those signs until bedtime. When it shows, say ‘emotion mind’ to yourself, in the tone you would use for ‘it’s raining’. You need do nothing more about it yet. Catching it an hour late counts, and so does spotting it in someone on television.
  - id: head-and-heart-cold-logic
    title: The plan that was perfect on paper
    minutes: 5
    blocks:
      - type: text
        text: |
          Anyone who has been burned by their own feelings may decide that the cure is to be logical about everything. It sounds safe. Nobody gets told off for being too sensible.

          DBT calls this cool state reasonable mind. It deals in facts, costs and timetables, and you want it there when you read a contract. Trouble comes when it runs things alone. It counts whatever is easy to count, and treats the rest as zero.
      - type: text
        kind: example
        text: |
          Kwabena, a warehouse packer, works out that the early shift would save him forty minutes of traffic a day. He swaps. The sums are correct, and for a month he cannot think why he is so flat.

          On the old shift he walked his daughter to school. She used to tell him long, muddled stories about a girl in her class. That walk never appeared in his sums, because it did not save or cost anything.

          He cannot swap back until spring. He does at least stop telling himself he has no reason to mind.
      - type: exercise
        kind: prompts
        title: What the sums left out
        intro: Pick an arrangement in your life that makes good sense and still sits badly. A small one is best. If no answers come, name the arrangement and leave it there.
        questions:
          - What is the sensible case for it?
          - If your feelings could add one line to that case, what would it be?
      - type: text
        heading: Catching it as it happens
        text: |
          Listen today for phrases like ‘there’s no point being upset’ or ‘it makes no difference to me’. Notice if someone tells you their trouble and you reply with three solutions. Another clue is a well-made plan that you somehow never carry out.

          When you catch one, ask, ‘And do I mind?’ How you feel is one of the facts of the case. It affects whether you will stick to a plan and what the plan will take out of you. Logic that ignores it is working with a figure missing.

          You may still choose the same thing. When money or time is short, there is often only one option. Knowing what it costs you lets you look for some other way to get back a little of what you lost.
  - id: head-and-heart-wise-mind
    title: An answer both sides of you can sign
    minutes: 6
    blocks:
      - type: text
        text: |
          Sunniva has promised to help a friend paint a kitchen, and wakes up drained. Her feelings say to switch off the phone. Her logic says a promise is a promise, all eight hours of it. She hears each one out. What comes is, ‘I want to see her, and I have about two hours in me.’

          DBT calls this wise mind: what you know when you have the facts and the feelings in view together. It need not land halfway. On another day the wise answer might be to stay in bed. The test is that you did not have to hide anything from yourself to reach it.

          Each side tends to get louder when it is ignored. So the practice is to give them a turn each before you ask.
      - type: audio
        title: A turn each
        script:
          - say: Save this for when you are not driving. Your eyes can stay open, and you can break off at any point.
            pause: 4
          - say: Choose a small decision that is waiting for you. Something about today or tomorrow.
            pause: 12
          - say: Let feeling speak first. What does it want, and what is it afraid of? Let it be as unfair as it likes.
            pause: 20
          - say: Now give the facts their turn. What do you know for sure? What is likely to follow from each choice?
            pause: 20
          - say: Keep both in front of you, like two things on one table. Ask yourself, knowing all this, what is the wise thing here?
            pause: 25
          - say: If the arguing starts again, put the question once more, and listen.
            pause: 20
          - say: You may have an answer, part of one, or none. Look around you, and finish there.
            pause: 3
      - type: text
        text: |
          Often nothing comes on the first few tries. This is a skill, and it is best drilled on choices that hardly matter, such as what to eat. ‘I need to know more’ is a perfectly wise answer. With no energy for the whole practice, fill in the first two lines below and let them sit side by side.
      - type: exercise
        kind: record
        title: What each one said
        intro: Note it down while it is fresh, in the words that came.
        fields:
          - label: Feeling said
          - label: The facts said
          - label: With both in view
            hint: Try a sentence with ‘and’ in the middle
  - id: head-and-heart-knowing-or-impulse
    title: Will it still be true on Thursday?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Trust your gut’ is awkward advice, because the gut has more than one voice. A deep sense of what is right says ‘I know’. So does a flash of temper.

          Two students each decide to leave the same course. Hamid decides on Monday night, an hour after a poor mark. He wants the form sent before anyone can talk him out of it. When his flatmate mentions the fees, he walks out of the room.

          Lourdes has had the thought since autumn. It turned up again on the day she got her best mark. When someone mentions the fees, she says, ‘I know. That part is horrible.’ She is sad about it, and in no special hurry.

          The decision is the same, and Hamid feels it more strongly. Strength, then, tells you very little.
      - type: text
        heading: Two checks
        text: |
          The first is whether it can wait. An impulse tends to insist on now, as if it knew it would not last. The steadier kind of knowing, which DBT calls wise mind, is still there after a meal, a sleep and a change of mood.

          The second is whether it can bear to hear the other side. An impulse needs certain facts kept out of the room. Quiet knowing can look at the cost and stay put.

          Be a little careful with relief. Deciding to cancel something you dread brings instant calm, and that can pass for wisdom. See whether you are still glad once the event has gone by without you.

          Neither check is proof, and Hamid may turn out to be right. If so, he loses nothing by sending the form on Thursday.
      - type: exercise
        kind: plan
        title: Set your waiting time
        intro: Decide this today, while nothing is urgent. Where a night’s wait sounds impossible, begin with ten minutes.
        ifPrompt: What do you tend to feel suddenly sure you must do?
        thenPrompt: How long will you wait, and which unwelcome fact will you look at in the meantime?
      - type: text
        kind: caution
        text: |
          An urge to get away from danger needs no waiting time. Go.

          Never use these checks on a thought of ending your life or harming yourself. Such a thought can feel calm and last for months, and that does not make it wise. Use ‘Need help now’ straight away.

          Talk to a doctor or a therapist if sudden decisions keep costing you money, work or people. Make it soon if they come with racing thoughts and little need for sleep.
