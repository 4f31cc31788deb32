id: the-sting-of-being-left-out
framework: DBT
level: 3
concerns: [relationships, self-worth, anxiety]
topics: [friendship, loneliness]
title: The sting of being left out
summary: Get through the hurt of not being asked, avoid making it worse, judge what it means and say plainly when you would like to join in.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-sting-of-being-left-out-first-hour
    title: You have seen the photo, and you are not in it
    minutes: 5
    blocks:
      - type: text
        text: |
          There they all are, round a table, glasses up. You count the heads. Something drops in your stomach, and your face goes hot. Close behind comes a second hurt, that a grown adult should mind so much about a pizza.

          Almost everyone minds. Humans have always depended on their group, and any sign of being dropped from it sets off something very like pain. It can happen even with people you do not much like. The sting arrives at full strength whether the cause was malice or a shortage of chairs, so it tells you nothing yet about which.

          For the first hour, treat it as you would a trapped finger. Admit that it hurts, and get it out of the door. Enlarging the picture, seeing who has liked it and scrolling back for clues all shut the door on it again. They feel like finding out, but the answer is not in there.

          When it happened to Noel, he had got as far as checking the date on a menu in the background. He put the phone in the bread bin and said aloud, ‘I’d have liked to be asked.’ Then he had a shower, and rang his grandmother about nothing in particular.

          It still ached at bedtime, though by then it was about one dinner and no longer about his whole life.

          The call did the most. Being left out of one group can make you feel that you belong nowhere, and a brush with anyone who is pleased to hear you corrects that. You need not mention what happened. A cat will do, or an old kind message read again.
      - type: exercise
        kind: rate
        title: Out of the door
        intro: Use this while a sting is fresh, or with a small one from lately. Working out why it happened can wait for tomorrow.
        question: How sharp is it?
        low: Barely there
        high: As sharp as it gets
        task: Close whatever showed it to you. Say in plain words what you would have liked. Then spend two minutes with something warm, such as a drink, a blanket or a living creature.
  - id: the-sting-of-being-left-out-reject-first
    title: ‘Fine, I never liked them anyway’
    minutes: 5
    blocks:
      - type: text
        text: |
          Hurt leaves you feeling small, and anger offers a quick way back up to full height. You could leave the group chat. You could be busy for the next three things, or answer in single words until somebody notices. If it is going to end, at least you will be the one who ended it.

          Often there is a hope folded inside this, that they will come after you. The coldness is meant as a message, and the message is ‘Please show me that I matter.’

          The trouble lies in how it reads from the other side. When the other parents go for coffee without her, Olga starts waiting at the far end of the school gate with her earphones in.

          They see a woman who wants to be left alone, and they politely leave her alone. By half term she really is outside the group, and she feels that she was right all along.
      - type: text
        heading: Go by what you want in a month
        text: |
          Ask whether you would like these people in your life once the sting has faded. If so, or if you are unsure, the urge is pulling against you, and the skill is to lean gently the other way. Do what you would have done had it never happened. Stand where you usually stand, and say your usual hello.

          It has to include your face and voice. ‘Hope you all had a lovely time’ can be said in a way that draws blood. There is no call to gush, either, or to win them back with favours.

          Olga takes the earphones out. The first morning is stiff, and she has to speak first. On the third, someone asks whether she has been all right, as they had wondered.

          When ordinary warmth is beyond you, settle for doing nothing that is hard to undo. Muting a chat gives the same peace as leaving it. And if these people have been cruel, you can still walk away next week, with a cool head.
      - type: exercise
        kind: plan
        title: Leave the bridge standing
        intro: Most of us have one favourite way of going cold.
        ifPrompt: What do you feel like doing when you have been passed over?
        thenPrompt: What would you do on a normal day with these people, and can do again?
      - type: text
        kind: caution
        text: |
          An urge to back away from someone who scares or controls you is a sound one, so do not work against it. You owe them no fresh warmth. ‘When a relationship is harming you’ fits that better.
  - id: the-sting-of-being-left-out-pattern
    title: One missed invitation, or a habit of forgetting you?
    minutes: 5
    blocks:
      - type: text
        text: |
          A fresh snub calls up all its relations. Within minutes you are remembering a party from years ago and a team you were not picked for at school. It feels like a pattern. But those were different people, and they cannot be evidence about these ones.

          Once you are calmer, you can look at the facts of this group alone. Go through the last five or six times they met, as far as you know without digging. Include the times you were asked, and the times you were asked and said no.
      - type: text
        kind: example
        text: |
          Prakash misses out on a trip to the cricket. Counting up, he was invited to four of the last six things, and turned down three because of his shifts. The cricket was four tickets that somebody’s uncle had. When he mentions it, his friend looks stricken.

          Opal does the same count for her team at the depot and gets none out of six. Everyone else was asked each time. Talk stops when she comes in, and the one lunch she suggested was ignored and then held without her.
      - type: text
        text: |
          They felt equally bad, and they are in different situations. Three things tell them apart: how often it happens, whether anyone else is left out too, and what people do when you step towards them. The last is the most telling. Thoughtless people tend to make room once they notice.

          Checking the facts sometimes confirms the feeling. Opal is being shut out, which is unfair, and it makes sense that she is sad and angry. Knowing lets her stop trying to be more likeable, and spend that effort on people who answer. At work, being frozen out can be bullying, so she starts a note of dates for her union.

          You may also end up with too little to go on. ‘I don’t know yet’ is a proper finding, and needs nothing more from you today.
      - type: exercise
        kind: record
        title: This group, these last few months
        intro: Keep to what you saw or were told. Set it aside if you find yourself adding up your whole past.
        fields:
          - label: Times I was included or asked
          - label: Times I was not, and who else was not
          - label: What happened when I made a move
          - label: My reading for now
            hint: A one-off, a drift, a pattern or too soon to say
      - type: text
        kind: caution
        text: |
          If you feel unwanted in every group, or each slight lays you low for days, that is something a therapist can work on with you.
  - id: the-sting-of-being-left-out-plain-bid
    title: ‘Is there room for one more?’
    minutes: 4
    blocks:
      - type: text
        text: |
          Some neighbours in Nobuo’s building play cards on Friday evenings. For a year he has been dropping hints in the lift.

          ‘Cards again tonight? Sounds lively, from downstairs.’

          ‘Oh dear, are we too loud?’

          Once, feeling sore, he tried, ‘All right for some.’ That got a puzzled smile. At last, aged 77 and with a dry mouth, he says something else.

          ‘I used to play, and I miss it. If you ever have a spare seat, I’d love to come.’

          ‘You? We thought you liked your peace. We’re a four at the moment, but Ivy’s away all of next month.’
      - type: text
        text: |
          A hint feels safer because it cannot be turned down. For the same reason it cannot be accepted. And a hint with hurt in it gives people something to defend themselves against, when you wanted to give them something to say yes to.

          A plain bid names the thing, says that you would like it, and points to the future. It leaves out the times you were not asked. It also leaves out running yourself down, since ‘You probably don’t want me’ obliges them to comfort you.

          Many people feel that it does not count if they had to ask. Yet most groups run on habit and give little thought to who might be wishing they were there. Several of those at the table probably invited themselves once. You will learn more from how you are treated when you come than from who spoke first.

          The answer may be no, or a vague ‘We must’ that leads nowhere. Ask once more at most, and have something pleasant lined up for afterwards. Nobuo gets four Fridays, and is now first reserve.
      - type: exercise
        kind: prompts
        title: Turn a hint into a bid
        intro: Drafting it commits you to nothing, and a message is as good as saying it.
        questions:
          - What would you like to be part of, and who is the friendliest person in it?
          - How would you ask, in two sentences with no reproach?
          - What will you say if there is no room?
      - type: text
        kind: caution
        text: |
          Where someone shuts you out to punish you or keep you in line, and you are afraid of them, asking to be let in is the wrong tool. ‘When a relationship is harming you’ was written for that.
