id: what-matters-to-you
framework: ACT
level: 1
concerns: [low mood, stress, self-worth]
topics: [purpose, identity]
title: What matters to you
summary: Work out a few qualities you want to bring to your days, put them in your own words, and act on one in two minutes.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-matters-to-you-never-ticked-off
    title: Nobody has ever finished being kind
    minutes: 5
    blocks:
      - type: text
        text: |
          Some things you want can be ticked off. Pass the exam, find a flat, get to the end of the week. These are goals, and they have an odd feature. You spend nearly all your time not having reached them, and soon after you do, you need another.

          Other things can never be ticked off. Nobody says, ‘That’s honesty done,’ or retires from being curious. ACT, short for acceptance and commitment therapy, calls these values. A value is a way you want to go about things. It often fits a word like patiently, boldly or fairly.

          Something that is never finished may sound exhausting. But it also never has to be waited for. You can act fairly in the next five minutes, with no money and in a foul mood, and it is the real thing. Nor can it be lost. If you were unfair all last year, it is still open to you this afternoon.
      - type: text
        kind: example
        text: |
          Noor has been turned down for midwife training for the second time. It is a real blow, and no change of wording will soften it.

          Some weeks later she asks herself what sort of midwife she had meant to be. She knows at once: the one who stays steady when people are frightened.

          She still wants the job, and may not get it. But that evening her brother rings in a state about his debts, and she notices how she is speaking to him. No panel had to approve that.
      - type: text
        text: |
          Two things are easily taken for values. One is a feeling, such as being happy or calm. The other is how you want to be treated, such as being loved. Both are natural to want, and neither is up to you. If one comes to mind, ask how you would behave if you had it. The answer is likely to be a value.
      - type: exercise
        kind: record
        title: The value inside a goal
        intro: Any goal will do, including one you have missed. If you have none at present, use getting through tomorrow.
        fields:
          - label: Something I want that could be ticked off
          - label: How I would like to behave on the way, or once I had it
            hint: A word or two
          - label: Somewhere I could behave like that today
  - id: what-matters-to-you-most-alive
    title: Ten minutes when you were all there
    minutes: 6
    blocks:
      - type: text
        text: |
          Ask people what they value and they tend to give the answers that sound right. A memory is harder to fake. So look for a time when you felt fully there, and did not wish to be anywhere else.

          It is seldom the wedding or the prize. Eamon, a security guard, expects to land on a holiday. What comes is a wet lay-by, and showing a stranger’s teenage son how to change a wheel. He was cold and late. He remembers keeping his hands in his pockets so that the boy could do the last nut himself.
      - type: audio
        title: Back to one good moment
        script:
          - say: If you are driving, leave this for later. Otherwise, rest your gaze somewhere or close your eyes, as you prefer. You may end it whenever you choose.
            pause: 4
          - say: Let a time come to mind when you felt alive, or a little more awake than usual. It can be brief, and long ago.
            pause: 22
          - say: Look around inside it. What is the light like? What can you hear? Is anyone with you?
            pause: 18
          - say: Now notice yourself. What are you doing? What has your attention?
            pause: 18
          - say: How are you treating the person or the thing in front of you?
            pause: 20
          - say: If there is an ache in remembering, let it sit beside the rest.
            pause: 10
          - say: Come back to where you are, and bring one word for the way you were being.
            pause: 6
      - type: exercise
        kind: prompts
        title: What you brought to it
        intro: Low mood can hide good memories. If none came, use a moment when you admired someone else, and answer about them.
        questions:
          - What was the moment?
          - What were you doing, and in what spirit?
      - type: text
        text: |
          The easy mistake is to conclude that you need the scene back: that town, that body, that person. Often you cannot have it, and the memory hurts for that reason.

          Look at the part you supplied. Eamon has no use for another flat tyre. What he takes away is that he likes helping someone find they can do a thing. That can travel, and he could keep an eye out for it on tomorrow’s shift.
  - id: what-matters-to-you-narrowing
    title: Ten good things and room for three
    minutes: 5
    blocks:
      - type: text
        text: |
          The trouble with any list of values is that everything on it is good. Who would cross out honesty? So you agree with the lot, and come away with nothing that could help you decide how to spend a free hour.

          A value is useful when you can call it to mind at an awkward moment. Few of us can do that with more than about three. Have a go at choosing before you think too hard.
      - type: exercise
        kind: choose
        title: For this month only
        intro: Pick up to three, or add what is missing. One is enough if choosing tires you.
        question: How do you most want to act in the weeks ahead?
        options:
          - With care, for others or myself
          - With courage
          - With curiosity
          - Fairly
          - Honestly
          - Playfully
          - Reliably
          - Inventively
          - Patiently
          - Generously
      - type: text
        heading: If you got stuck at six
        text: |
          Take them in pairs. Suppose the coming month could hold plenty of one and only the usual amount of the other. Which would you be sorrier to miss? Keep the winner and bring on the next.

          Delphine, a bookkeeper who also looks after her mother, gets down to ‘reliably’ and ‘playfully’. Reliable is plainly the more respectable. It is what everyone says about her. But when she goes to drop ‘playfully’ she feels a pang, and she realises she will be reliable anyway, from sheer habit. She keeps the one that needs her attention.

          A pang like that is worth more than an argument. In ACT a value is something you choose, and you do not have to defend it, any more than you defend liking plums. You need not be good at it yet, either. Do check that you have not picked one as a punishment, because you think you fall short there.

          The ones you leave are in no danger. You will not start telling lies because honesty came fourth. And in a different season you might choose differently, which is why it is worth asking again. Tonight, see whether you can recall your few without looking.
  - id: what-matters-to-you-own-words
    title: Say it the way you would say it
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Compassion,’ Sipho reads out. ‘That’s what I picked.’

          ‘You sound like the wall of a bank,’ says his husband. ‘What does it mean?’

          ‘Being nice to people.’

          ‘You’re not, especially.’

          ‘No.’ He thinks. ‘It’s what my gran did. If someone turned up in trouble, she fed them before she asked what they’d done.’

          ‘Well, put that.’

          He writes, ‘Feed them first.’
      - type: text
        text: |
          Big words like compassion, respect and growth have been handled by so many people that they have worn smooth. You can agree with them all day without their ever suggesting something to do. Two people may also mean quite different things by one. For you, respect might be holding your tongue. For your neighbour, it is saying things to someone’s face.

          Your own phrase has a picture in it. When Sipho’s niece rings at midnight, having lost her keys again, ‘compassion’ would not cross his mind. ‘Feed them first’ does. He gets through most of the toast before he starts on the lecture.

          To find yours, think of someone who had the quality, and what exactly they did. Or explain it as you would to a child of six. It may come out as ‘have a look round the back’ or ‘sand the side nobody sees’. It does not have to make sense to anyone else.
      - type: text
        heading: Listen for a rule creeping in
        text: |
          If your wording contains must, always or never, it has hardened into a rule. ‘Never let anyone down’ can only be broken, and reading it makes most people tired. ‘Turn up for my people’ points the same way, and is still inviting the day after you have failed at it. Say yours aloud and notice whether you lean towards it or flinch.
      - type: exercise
        kind: prompts
        title: From the poster to your own mouth
        intro: Start from any quality that matters to you. Until a phrase comes, a person’s name can hold the place, as in ‘like Gran’.
        questions:
          - What is the big word, and who have you seen live it?
          - What did they actually do?
          - How would you put that in six words or fewer?
  - id: what-matters-to-you-two-minutes
    title: A value that fits inside two minutes
    minutes: 6
    blocks:
      - type: text
        text: |
          Once you have named something that matters, the mind tends to propose a project. If you care about learning, you must take a degree. If you care about family, you must mend everything with everyone. The project needs a better week than this one, so it waits, and the value becomes another thing to feel bad about.

          But a value is a way of acting, and a way of acting has no minimum size. Looking up the name of the bird on the roof is curiosity, whole and complete. Putting cream on your own cracked hands is care.

          It can even be something you were going to do anyway. Carys, who is mostly housebound with arthritis, takes in a grocery delivery every week. She has chosen warmth as a value. This time she looks at the driver and asks how his round is going. She feels awkward, and her mind remarks that this is hardly a life. He says, ‘Busy,’ and goes.

          Did it work? She got no glow and made no friend. In ACT, though, the question is whether she was, for that moment, the person she wants to be. She was. Good feelings sometimes follow such acts, but if they become the test, you will quit on the days you feel nothing.

          Notice that even this cost her some awkwardness. Things that matter usually carry a small fee, such as shyness, or regret at having left it so long. Being willing means agreeing to pay it. You do not have to like it.
      - type: exercise
        kind: rate
        title: Do it now, at small scale
        intro: Think of one quality you care about, and a two-minute act that has it in. Notice what discomfort comes attached.
        question: How willing are you to feel that discomfort in order to do this kind of thing?
        low: Not at all willing
        high: Fully willing
        task: Do the act, knowing what it is for, and let your mind comment as it likes. If the hour is wrong or your strength is gone, do ten seconds of it, such as writing the first line of a message.
      - type: text
        text: |
          If nothing at all has seemed to matter for a couple of weeks, including things you used to love, tell a doctor or a therapist. That kind of blankness deserves proper care, and is no sign that you lack values.
