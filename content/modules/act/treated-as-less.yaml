id: treated-as-less
framework: ACT
level: 3
concerns: [stress, self-worth]
topics: [identity, shame]
title: When you are treated as less
summary: Call prejudice what it is, count what it takes out of you, and choose where your strength goes and who restores it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: treated-as-less-real
    title: ‘I’m sure they didn’t mean it like that’
    minutes: 5
    blocks:
      - type: text
        text: |
          The guard follows Quiana round the chemist’s, as he did last month. She is the only Black customer. When she mentions it at home, her flatmate wonders if he might have been stretching his legs.

          Now she has two things to get over, and the second will keep her awake longer.

          A lot of self-help, including some in this app, asks whether there is another way to see a situation. That is useful when fear is inventing things. It does harm when it is turned on something real.

          People are treated worse for their race, sex, faith, disability, class, size, age or whom they love. If that is happening to you, your thinking is not where the fault lies.

          Much of it comes in a form that can be denied. Any one incident might have been something else, and you will rarely get proof. But you have seen hundreds, and your flatmate has heard about one. You can be unsure of a single raindrop and still know the climate.

          The doubt is a large part of the damage. It has you holding an inquiry for days, acting as witness and as lawyer for the other side. You are allowed to close it without a ruling on what was in his heart. ‘I was followed. It fits a pattern I know. It was humiliating, and I did nothing to earn it.’

          Where these lessons speak of accepting, they mean letting yourself have your own anger and hurt. They never mean putting up with the treatment. Ending that is the job of the people and institutions that do it.

          Quiana says her four sentences while she puts the shopping away. She is angry, in a plain way that lets her eat her dinner. Whether to complain is a separate question, and she leaves it for the weekend.
      - type: exercise
        kind: prompts
        title: An account with no cross-examination
        intro: Choose a lesser incident, and stop if your body starts reacting as if you were back there. You could also write only ‘That happened, and it was wrong.’
        questions:
          - What was said or done, leaving out every ‘maybe’ you have added on their behalf?
          - How should you have been treated?
      - type: text
        kind: caution
        text: |
          If you are being threatened or harassed, your safety comes first. An equality body, a union or a community advice service can tell you what your options are where you live.
  - id: treated-as-less-on-guard
    title: The work you have done before you say hello
    minutes: 6
    blocks:
      - type: text
        text: |
          Nothing happened today, so why are you this tired?

          Go back over it. You chose your clothes with certain people in mind. You checked who was in the carriage before you sat down. You adjusted your voice on the phone, made yourself look harmless in the lift and had an answer ready for a remark that never came.

          Being on guard costs the same whether or not anything occurs. It runs underneath whatever else you are doing, and the people beside you, doing the same job without it, seem mysteriously to have more left.

          You learned it from experience, and it may well have kept you safe. Nobody who does not run your risks should tell you to drop it. But it has no off switch of its own, and tends to stay on in places where it has nothing to do.

          Rami, who gets picked for extra checks wherever there are checks, notices that he is still wearing his pleasant, unthreatening expression while alone in his kitchen. He starts taking it off with his shoes. On some evenings it will not come. He has at least stopped calling himself lazy for needing to sit down.
      - type: audio
        title: Nobody here to manage
        script:
          - say: Use this only somewhere you really are safe, and not when driving. Keep your eyes open by all means. If easing off feels wrong, stop there.
            pause: 5
          - say: Look round, and let the watchful part of you make its check. See the door. See who is here and who is not.
            pause: 12
          - say: It has worked hard today. You might acknowledge that.
            pause: 8
          - say: Notice your face. If it is arranged for anyone, let it do what it likes.
            pause: 15
          - say: Notice how much room you are taking up. Take a little more, if you would like to.
            pause: 15
          - say: Say a few words, aloud or inwardly, in the voice or the language that is most your own.
            pause: 15
          - say: Whatever stays tense can stay tense. Your guard will be there when you next need it.
            pause: 10
      - type: exercise
        kind: record
        title: The unpaid shift
        intro: Put today’s hidden work on record, or as much as you have energy to list.
        fields:
          - label: What I watched for
          - label: What I altered about myself
          - label: Where I judge that I need this
          - label: One place or hour where I may not
      - type: text
        text: |
          When you cannot come off guard anywhere, or have nightmares, or are going out less and less, a therapist or a doctor may help. It is fair to ask first what they understand about discrimination.
  - id: treated-as-less-got-inside
    title: You know the jingle without buying the product
    minutes: 5
    blocks:
      - type: text
        text: |
          You can probably sing an advert from your childhood, for something you never bought and would not want. Nobody asked whether you agreed with it. It was played often, and now it is in there.

          Messages about people like you get in by the same route. You may have rejected them completely, and even campaign against them. Then one day you wince at your mother’s accent, or feel flattered to be told that you are not like the others. After that comes a second shame, at finding the enemy’s opinion in your own head.

          Its being there shows only what you have been exposed to. You may not be able to erase it, any more than the jingle. What matters is whether it is steering.

          It can steer in two directions. You may obey it, and not apply, not ask, not take the seat. Or you may spend your life disproving it, and never once be late, loud or in need of help. The second looks like freedom, but the message is still setting the agenda.
      - type: exercise
        kind: choose
        title: Where it may be steering
        intro: There is no call to write out any insult. Read gently, and come away if it cuts too deep today.
        question: Do you recognise any of these?
        options:
          - I apologise for needing what others get without asking
          - I feel I must be twice as good
          - I feel that my mistakes count against all of us
          - I rule myself out before anyone else can
          - I keep my distance from people like me
          - I am grateful for being merely tolerated
          - I avoid things I enjoy because they fit the stereotype
          - None of these at present
      - type: text
        text: |
          Renzo uses a wheelchair, and knows his rights to the letter. He counts, one morning, and finds he has said sorry five times while a driver put down the bus ramp. The line that plays is ‘You are holding everyone up.’

          He does not debate it. He thinks, ‘That’s one of theirs,’ as you might on finding someone else’s sock in your wash. Then he considers what he himself believes about buses, which is that they are for the public.

          The next day the line plays as usual, and a passenger sighs. Renzo says, ‘Morning,’ and, once, ‘Thanks.’
  - id: treated-as-less-responding
    title: You do not have to take every one
    minutes: 5
    blocks:
      - type: text
        text: |
          The remark is made, and you have about two seconds. Speak, and you may be the difficult one for a year. Say nothing, and you will lie awake composing what you should have said, feeling that you let down everyone like you.

          Both cost something, and it is unjust that the bill comes to you. Since it does, you are entitled to decide how to pay. A rule that you must always speak leaves your day at the disposal of any fool. A rule that you never do has its own slow price.

          Ask first whether you are safe, and what power this person has over you. Then consider whether you will see them again, who else is listening and how much you have in you today.

          The same silence can be two different acts. It can be chosen, because you are keeping your strength for your exam or your children. Or you may freeze, which is a reflex and no failing. In neither case have you agreed with them.

          The two seconds are also less final than they feel. You can raise it next week, put it in writing, note the date or ask someone with less to lose to take it up.
      - type: text
        kind: example
        text: |
          The only woman on a building site, Wilda gets three comments in a day. She lets the delivery driver’s go by, as she would like to enjoy her sandwich. To the foreman’s she says nothing, and adds it to a dated list.

          The third is from the apprentice, who is copying the others and might yet turn out well. ‘What do you mean by that?’ she asks, and waits while he fails to explain. That night it is the driver who goes round in her head. She reminds herself what she kept the ten minutes for.
      - type: exercise
        kind: plan
        title: Your own policy
        intro: Take one thing that keeps happening. Deciding to let it pass, and to tell a friend later, is a full answer.
        ifPrompt: Which remark or treatment, from whom?
        thenPrompt: What will you do or leave undone, and for the sake of what?
      - type: text
        kind: caution
        text: |
          With anyone who might turn violent, get away and towards other people. If the contempt comes from someone at home who scares or controls you, challenging it can be dangerous, and ‘When a relationship is harming you’ is the one to read.
  - id: treated-as-less-no-explanation
    title: Someone who says ‘Oh no, not the head tilt’
    minutes: 4
    blocks:
      - type: text
        text: |
          Telling a kind outsider takes twenty minutes. You supply the background, explain why it was not a compliment and then look after them, because they are so shocked.

          Telling someone who has been there goes like this.

          ‘New manager found out I’m deaf.’

          ‘Head tilt?’

          ‘Head tilt. And I’m an inspiration.’

          ‘Congratulations. Chips?’

          Wayan feels better after those four lines than after any amount of sympathy. He has been believed without giving evidence. The thing has become one of a type, which happens to good people and can even be funny.

          Best of all, they can now talk about something else. Among people who share it, the fact that marks you out everywhere else becomes the least interesting thing about you.

          It is easy to treat such company as a luxury, and to let it slide when you are worn down. You may also have been taught that seeking it is a failure to fit in. But if most of your week takes something out of you, some part has to put it back, and that is worth planning like a meal.
      - type: text
        heading: If it is not that simple
        text: |
          Having one thing in common guarantees nothing. Groups have their own pecking orders, and you may be too much of one thing for this room and too little for that.

          Wayan grew up speaking, and at his first Deaf club his clumsy signing left him lonelier than ever. He got one friend out of it, at the bus stop afterwards. That is the friend with the chips.

          You may need different people for different parts of you. Notice, too, how a place leaves you. An online group that only passes round the latest outrage can send you away more drained than you came.

          Where there is nobody within reach, a memoir or a comedian can give you some of the same jolt of being known.
      - type: exercise
        kind: steps
        title: Where you can skip the background
        intro: Include people you have lost touch with, and voices you know only from a page or a recording.
        question: Who would get it at once? Begin with whoever is easiest to reach today.
        hint: You need no incident to report. You might be that person for them this week.
