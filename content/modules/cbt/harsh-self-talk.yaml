id: harsh-self-talk
framework: CBT
level: 2
concerns: [self-worth, low mood]
topics: [shame, confidence]
title: Answering harsh self-talk
summary: Catch the names you call yourself, check whether they do any good, and replace them with corrections you can use.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: harsh-self-talk-exact-words
    title: Taking down the insults word for word
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I suppose I’m a bit hard on myself’ is how most people put it. It sounds mild, almost a virtue. The actual words are usually a good deal rougher, and they go by so fast that all you notice is the slump they leave behind.

          For one day, take them down as a court reporter would. Put them in quotation marks, swearing included, and note what had happened. You do not have to argue with any of it. A sudden sinking feeling or a tut under your breath is your signal to ask, ‘What did I call myself then?’

          This is Clodagh’s page by mid-afternoon.

          - Dropped a teaspoon. ‘Useless lump.’
          - Forgot the baby’s hat. ‘Useless. What sort of mother.’
          - Bus was early. ‘Typical you.’
          - Could not open a jar. ‘Useless.’

          She had thought of this voice as a sharp judge who saw through her. On paper it has about six words. It gives the same sentence for a teaspoon as for anything else, and it blames her for the bus.
      - type: text
        heading: Why the wording matters
        text: |
          Unrecorded, a name like that feels like something you have noticed about yourself. Between quotation marks it becomes something that was said, at a certain time, about a jar. A remark can be looked at, and in time it can be answered.

          You may seem to get worse on the day you start. You are hearing more of what was already there, and it is a lot to hear. Anyone spoken to like that since breakfast would be flat by three.

          Some people get no words, only a cringe or a picture of a disgusted face. In that case, write what the face would say.
      - type: text
        kind: caution
        text: |
          Collect two or three and then stop. Stop sooner if you find you are joining in. If the voice says you should hurt yourself, or that others would be better off without you, go to ‘Need help now’.
      - type: exercise
        kind: record
        title: One for the transcript
        intro: Think back to your last small slip, such as a spill or a wrong turning.
        fields:
          - label: What happened
          - label: What I called myself, exactly
          - label: The tone it was said in
            hint: Sneering, weary, furious, cold
          - label: What I notice, seeing it written beside the event
  - id: harsh-self-talk-does-it-work
    title: Has the shouting ever raised your game?
    minutes: 5
    blocks:
      - type: text
        text: |
          Many people keep their inner critic on for a practical reason. They think it gets results, and that without it they would never leave the sofa. That is a claim about cause and effect, and it can be put to a trial.

          It certainly seems true. You do something unusually badly, you tear into yourself, and the next attempt is better. But an unusually bad attempt is mostly followed by a more ordinary one, whatever you say in between. You could have recited a nursery rhyme and seen the same improvement.

          And if you have been harsh all your life, everything you have achieved was achieved with harshness present. So was everything you gave up. Without a comparison, you cannot know which it caused.
      - type: text
        kind: example
        text: |
          Desmond plays bowls twice a week and mutters ‘you clown’ after every poor shot. For a month he runs a trial. On Tuesdays he mutters as usual. On Fridays he says only what the bowl did, such as ‘short’ or ‘wide’.

          His scores come out about level. He had been sure that Fridays would be a shambles.

          There is one difference that he was not looking for. On Tuesdays he sticks to safe shots and goes straight home. On Fridays he tries harder ones, and twice he stays behind to practise.
      - type: text
        text: |
          A draw counts against the critic. If you do equally well either way, you have been paying in misery for nothing.

          Look beyond the score as well. When each mistake brings a telling-off, the cheapest way to avoid one is to attempt less. Harshness can produce a burst of effort and still leave you slower to start, quicker to quit and less willing to look at what went wrong.

          On the trial days, keep your standards exactly where they are. Only the commentary changes. If giving it up for a day feels reckless, give it up for one sink of dishes.
      - type: exercise
        kind: choose
        title: Decide what you will measure
        intro: Pick a low-stakes thing you do often. Do it once with your usual remarks and once with plain description. Choose your measures first, so the critic cannot move them afterwards.
        question: What will you compare?
        options:
          - How long I took to get started
          - How many mistakes I made
          - How long I kept going after one
          - Whether I tried anything difficult
          - Whether I worked out what went wrong
          - How drained I was at the end
          - How willing I was to do it again
  - id: harsh-self-talk-double-standard
    title: Same mistake, different defendant
    minutes: 5
    blocks:
      - type: text
        text: |
          A friend rings. She has been up three nights with toothache, and this morning she forgot an appointment that took weeks to get. She asks what you think of her.

          You probably think she is exhausted, and unlucky, and should ring them up. You did not have to strain for that or tell a white lie. It is your honest reading of the facts.

          Now suppose that you were the one who forgot. If the verdict changes to ‘hopeless’, something odd has happened, because the facts are identical. Only the name has been swapped.
      - type: exercise
        kind: rate
        title: Swap the name
        intro: Choose a small mistake of your own that still bothers you.
        question: How badly does it reflect on the person who made it?
        low: Not at all
        high: Very badly indeed
        task: Retell it with someone you like in your place. Give them your week, your sleep and only what you knew at the time. Picture their face as they tell you, and then rate it as their mistake.
      - type: text
        heading: But it is different for me
        text: |
          If a gap opened up, your mind will hurry to defend it. Its reasons deserve a hearing.

          One is, ‘I know all my other failures, so I can see it’s a pattern.’ You do have a thicker file on yourself. But your friend has a file as thick, which you have never been shown. If you read it, would you start calling her hopeless?

          Another is, ‘I expect more of myself.’ That sounds modest, yet it suggests that other people may be ordinary while you must be something better. Few of us would say so aloud.

          The view you take of a friend includes the circumstances, the rest of her character and what can be done next. It uses more of the evidence. That is a reason to trust it as the more accurate of your two opinions.

          Today, when you trip over something, say what you would say to her, with your own name at the front. It may sound false to begin with. If you cannot get the words out, try the narrower thought, ‘I wouldn’t say this to anyone else.’
  - id: harsh-self-talk-correction
    title: You can’t act on ‘pathetic’
    minutes: 5
    blocks:
      - type: text
        text: |
          Two driving instructors watch a learner stall on a hill. One says, ‘You’re hopeless.’ The other says, ‘You let the clutch up too fast. Hold it a second longer.’

          The second instructor is the stricter of the two. She has named the fault exactly, and she expects it to be put right. The first has let the learner off, in a way. If you are hopeless, there is nothing to be done.

          This is good news if kind words to yourself make you squirm. You can drop the insults without saying anything sugary. Sometimes you did get it wrong, and the job is to get the useful part out of the abuse.

          Ask what you did, on which occasion, and what you would do another time. The answer should be about an action. If it begins ‘I am’ or contains ‘always’, it is still an insult.
      - type: text
        kind: example
        text: |
          Cyrus goes overdrawn and is charged for it. ‘Pathetic,’ he thinks. ‘Forty years old.’

          His first rewrite is, ‘I need to be less careless with money.’ That is the same remark in a tie, and he still would not know what to do on Monday.

          His second is, ‘I forgot that the phone bill goes out two days before I’m paid. I’ll ask them to move the date.’ It takes one call.
      - type: text
        text: |
          Sometimes you will search an insult and find no correction inside. You were called weak for being ill, or stupid for not knowing what nobody had told you. Then there is nothing to fix, and you can say so: ‘No fault found.’

          The old word will probably still get there first. Let it be a cue to ask, ‘Meaning what, exactly?’ On a tired day, asking that question is plenty. Once you have a correction, give it one time only. Repeated all evening, it turns back into a beating.
      - type: exercise
        kind: prompts
        title: Get the useful part out
        intro: Work on something minor that you told yourself off for this week.
        questions:
          - What did you do or leave undone, in words a fair instructor would use?
          - What one thing, if any, would you do differently?
      - type: text
        kind: caution
        text: |
          When the attacks run for most of the day, or feel more like hatred than annoyance, bring them to a therapist or a doctor. Tell them the real words.
