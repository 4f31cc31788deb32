id: anger-you-swallow
framework: PSYCHODYNAMIC
level: 2
concerns: [low mood, relationships, self-worth]
topics: [anger, emotions]
title: The anger you swallow
summary: Spot anger that has turned into self-blame or sulking, feel it safely, and find out what it is standing up for.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: anger-you-swallow-turned-inward
    title: She cancelled, so you must be boring
    minutes: 5
    blocks:
      - type: text
        text: |
          At ten past six, Harriet’s friend cancels for the third time. The food is already in the oven. By half past, Harriet is thinking that she is needy and dull, and was a fool to buy the good cheese.

          Something odd has happened in those twenty minutes. One person behaved badly, and a different person is being told off.

          If you could slow the film, you might see a single frame in which Harriet thinks, ‘How dare she.’ It is followed by a lurch of fear. She has few friends in this town, and cannot afford to be furious with one. The anger is already moving and has to land somewhere. There is one target that will never walk out on her.

          This is an old observation in psychodynamic therapy. Turning on yourself keeps the other person good and the bond safe. It may have been the only sensible course when you were small and depended on people who could not take your temper. The price is a flat, heavy feeling that seems to come from nowhere.

          There are many roads into low mood, and this is only one. You might suspect it when your opinion of yourself drops sharply after dealing with someone. Another clue is that the charges fit them better than you. Harriet has been calling herself thoughtless.

          She tries it the other way round, aloud, to the oven. ‘That was thoughtless of you.’ She feels guilty at once, and also more awake than she has all evening. She eats some of the cheese.
      - type: exercise
        kind: steps
        title: Find where it turned round
        intro: Choose a small occasion when you came away from someone feeling bad about yourself. This stays private, and you do not have to be fair.
        question: What did they do, what flickered in you first, and what did you end up calling yourself?
        hint: If you find no flicker, write what a loyal friend would have said about them.
      - type: text
        kind: caution
        text: |
          If looking at this makes the attack on yourself louder, leave it for today. When self-blame and heaviness go on for weeks, a therapist or a doctor should hear about it. Any urge to hurt yourself is a reason to use ‘Need help now’.
  - id: anger-you-swallow-sideways
    title: Yes, of course, and forty minutes late
    minutes: 5
    blocks:
      - type: text
        text: |
          A man who is on time for everything is always late for one thing, which is helping his father-in-law on Saturdays. He agreed to it warmly. He does not plan the delay. He finds that the car needs petrol, or that he cannot think where his gloves are, and he arrives full of real apologies.

          When a no cannot be said, it often gets acted out instead. We forget the errand, or do it slowly and slightly wrong. We say ‘Nothing’s the matter’ and shut the cupboards with great precision.

          There is an unkind name for this, passive aggression, and it is nearly always used about other people. It is more helpful to see it as the protest of someone who does not feel entitled to protest. Servants, conscripts and children have always relied on it. Its beauty is that it can be denied, even to yourself.

          A sulk has a hope in it as well. It says, ‘If you cared, you would know what you did.’ To explain would spoil the test.

          The trouble is that the anger gets delivered without the message. The father-in-law feels the snub, and has no way of learning that every Saturday is too many. He concludes that the man is unreliable. And the man, who had a fair complaint, is now the one saying sorry.

          Of course, people are also late and forgetful because they are overloaded, or because their minds work that way. What suggests a protest is that it is choosy. It happens with one person, and there may be a tiny gleam of satisfaction when they are put out.
      - type: exercise
        kind: record
        title: Add the subtitles
        intro: Think of something you keep failing to do properly for one particular person. Owning it to yourself is the whole of today’s job.
        fields:
          - label: What I said I would do, or said I felt
          - label: What I actually do
          - label: What that would say, if it had subtitles
            hint: Rude is fine here
          - label: What I fear would follow if I said it outright
      - type: text
        kind: caution
        text: |
          If you later want to speak, ‘Saying no’ can help. But where an open no would be punished, going sideways may be what keeps you safe. Do not give it up on this lesson’s account, and read ‘When a relationship is harming you’.
  - id: anger-you-swallow-in-the-body
    title: Furious, in a chair, harming nobody
    minutes: 6
    blocks:
      - type: text
        text: |
          If the only anger you saw as a child came with shouting or days of silence, you may take the feeling and the behaviour to be one thing. Having sworn off the behaviour, you have had to swear off the feeling too.

          Yet people who explode are often no better at feeling anger than people who swallow it. They cannot bear it inside them, so they throw it at someone. There is a third possibility, which is to let it be fully there in your body while you do nothing whatever.

          This involves no pillow thumping, and no going over the story to work yourself up. You are finding out that you can contain it, as a flask holds something hot.
      - type: text
        kind: caution
        text: |
          Use a petty annoyance, never someone who abused you. Stop if you feel panicky, blank or close to lashing out. Skip the audio if you have a heart condition. Pain or pressure in your chest is never part of the practice, and needs emergency help.

          If your anger already tends to spill over, ‘When anger runs hot’ is the better module.
      - type: audio
        title: Letting it be warm
        script:
          - say: Do this on your own, and well away from driving. Eyes open is a good way to do it. You can put it down at any moment.
            pause: 4
          - say: Recall a small thing someone did that was out of order. Take one picture of it, and let the rest of the story go.
            pause: 12
          - say: Say inwardly, I did not like that. Leave their excuses until later.
            pause: 12
          - say: Look for any warmth or energy. It may start low down. Give it the run of your chest and arms.
            pause: 20
          - say: Your hands may want to push something away. Let them want to, and let them lie still.
            pause: 18
          - say: Notice that nothing in the room has been damaged. The other person, wherever they are, has felt nothing.
            pause: 12
          - say: Let the picture go. Move your fingers, and name to yourself two things you can see or hear.
            pause: 8
      - type: exercise
        kind: choose
        title: What turned up
        intro: Two seconds of warmth is a fair amount for a first attempt.
        question: What happened when you gave it room?
        options:
          - I felt hot or strong
          - I sat up straighter
          - I started defending them
          - I felt guilty
          - It turned into tears
          - I got nervous and stopped
          - Very little
      - type: text
        text: |
          Judith tried it on a man who had talked over her head to the person pushing her wheelchair. She had expected to feel like a monster. What she mainly felt was large, and quite calm.
  - id: anger-you-swallow-love
    title: After all she has done for you
    minutes: 6
    blocks:
      - type: text
        text: |
          It is easy to be cross with a parking company. The anger that gets swallowed is mostly for people we love, and it goes down fastest when they are good to us, or frail, or doing their best.

          Hamza’s grandmother brought him up. She also tells every visitor about the exams he failed. Each time, he feels something flare, and at once thinks of her working nights to buy his uniform. What sort of person could be angry with her? He has noticed lately that he visits less, and is rather polite when he does.

          Underneath is a belief that the two feelings share one tank, so that any anger must be draining the love. Small children do seem to feel this. In a rage, they lose sight of the parent they adore, and fear they have wrecked something. With luck they find, again and again, that the parent is still there at teatime.

          Not everyone gets enough of that. If your anger seemed to wound people or drive them off, you may never have learned that a bond can hold it.

          But anyone who matters to you will sometimes let you down, because you want so much from them. And the anger cannot be put under by itself. Some of the warmth tends to go with it, which may be why Hamza has turned polite. In trying to protect her from his feelings, he has been taking himself away.

          Walking home one night, he lets himself think it through to the end. ‘I hate it when you do that. It’s mean.’ The guilt is sharp. Some way behind it, to his surprise, comes a rush of fondness, and the thought of her terrible slippers.
      - type: exercise
        kind: prompts
        letter: true
        title: Both on one page
        intro: Write to someone you love about one modest grievance. This will not be sent. Try not to withdraw each complaint as soon as you have made it, and stop after a sentence if the guilt gets loud.
        questions:
          - What are you angry with them for, and what do you love in them that is still there when you have said so?
      - type: text
        kind: caution
        text: |
          People can also love someone who frightens or controls them. Love is no reason to put up with that, or to risk telling them you are angry. ‘When a relationship is harming you’ is there if this sounds familiar.
  - id: anger-you-swallow-protects
    title: What is the dog barking at?
    minutes: 5
    blocks:
      - type: text
        text: |
          When a dog barks in the night, you can shout at it to be quiet or you can let it loose. You could also go and see what it is standing in front of.

          Anger talks mostly about the other person. They are selfish, they always do this, somebody should tell them. You can listen to that for days and learn nothing new. It is more revealing to turn round and look at what is behind the anger, on your side of the fence.

          Ilona is seething because her husband has put some paint tins on the table in the box room. She knows this is out of proportion, and so she has said nothing and told herself not to be petty. It has been nine days.

          She asks what the anger is guarding. It is only a table. It is where she was going to do her translating, if she ever got back to it. It is, now that she thinks of it, the one surface in the house that was hers.

          The anger seems to be the only part of her that still believes she will translate something. She had been treating it as a flaw in her character, and it has been keeping her place.

          Once it is heard in this way, anger often lowers its voice. It also becomes easier to use. ‘You dump things everywhere’ would start a row. ‘I want that table kept for my work’ is something she can say calmly. As it turns out, she moves the tins herself and puts a dictionary there.

          Dogs do sometimes bark at the postman. You may find yours is guarding a wish always to come first, or something that was threatened long ago and is safe now. That is worth knowing as well.
      - type: exercise
        kind: rate
        title: Go and look
        intro: Pick a small resentment that you have been calling silly.
        question: How much sense does this anger make to you?
        low: None, it is only petty
        high: I can see what it is for
        task: Finish the sentence ‘Hands off my…’ in three or four ways, leaving the other person out of it. It might be your time, your good name or someone you love. Stay with the ending that rings truest, or take the sentence away to finish later.
      - type: text
        kind: caution
        text: |
          If what it guards is your safety, take it seriously and do not confront the person. ‘When a relationship is harming you’ sets out safer steps.
