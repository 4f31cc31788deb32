id: after-trust-is-broken
framework: IPT
level: 3
concerns: [relationships]
topics: [partners, friendship, anger]
title: After trust is broken
summary: Say exactly what was broken, choose what to ask and whom to tell, and judge over time whether it is being mended. Forgiving is left up to you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: after-trust-is-broken-agreement
    title: Sorry for the wrong thing
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I’ve said I’m sorry I told her. What more do you want?’

          Talia does not know. Her best friend passed on the news of her diagnosis, and has apologised four times. Each apology slides off. She is starting to think that she must be an unforgiving person.

          Then she notices which moment she keeps replaying. It comes a week after the telling. She had wondered aloud how people knew, and her friend had looked at her and said, ‘No idea.’ She had gone home and accused her own brother.

          Every close relationship runs on agreements, most of them never spoken. A betrayal often breaks several at once. There is the act, and the hiding of it, and perhaps being left to look foolish or to doubt your own senses. Until you know which one went deepest, the two of you may work away at mending another.
      - type: text
        heading: Finish the sentence
        text: |
          Try ‘I was counting on you to’, and see what comes. For Talia it is ‘tell me the truth when I asked’. She could have got over a loose tongue. When she says so, her friend stops defending the slip and goes very quiet. It is the first time they have been talking about the same thing.

          Naming it also shows where the damage stops. ‘I can’t trust her’ covers everything. A named agreement may leave others standing, or make it plain that the main beam has gone.

          Sometimes the reply is ‘We never agreed that.’ It may be so, as people do differ about what counts as private or as flirting. But if they took trouble to hide it, they probably knew what you expected.

          You can work this out and tell nobody. Leave it for another day if the replaying gets stronger as you write.
      - type: exercise
        kind: record
        title: Which promise it was
        intro: A line for each is plenty. There is no call to set down the whole story.
        fields:
          - label: The moment I keep going back to
          - label: I was counting on them to
          - label: What they think I am upset about
          - label: What I can still rely on them for, if anything
      - type: text
        kind: caution
        text: |
          Where naming a wrong gets you threatened, or you are forever told that you imagined it, clearer wording will not help. ‘When a relationship is harming you’ was written for that.
  - id: after-trust-is-broken-questions
    title: Answers you cannot give back
    minutes: 6
    blocks:
      - type: text
        text: |
          Being deceived damages the past. That holiday, that evening they worked late: you no longer know what was going on in your own life. So the hunger to ask is healthy. You are trying to get your history back.

          But questions are of different kinds. Some give you ground to stand on. How long did it last? Is it over? Who else knows? Is my health or my money at risk? Others give you pictures, such as what was worn or exactly what was said in bed. A picture seldom helps you decide anything, and it can stay for years.

          There is also the question that you have asked nine times. ‘How could you?’ has no answer that would do. Usually it is a statement in disguise, and it gets further as one. ‘I need you to see what this has done to me.’
      - type: text
        kind: example
        text: |
          In the first week after learning of his wife’s affair, Zhen asks everything, mostly at two in the morning. She answers. He now cannot go past a certain hotel, and is no clearer about his marriage.

          He starts writing questions down and leaving them for three days. Out of fourteen, four still matter. They sit down with those on a Saturday morning, for an agreed half hour. The one he had most needed turns out to be whether it was going on while his father was dying.
      - type: text
        text: |
          The choosing belongs to you. The person who hid things does not get to rule that you are better off not knowing. A question put aside can be asked next month, so holding it costs little.

          One kind should not wait. If there may be a risk to your sexual health, or debts in your name, get that checked for yourself, whatever you are told.
      - type: text
        kind: caution
        text: |
          Do not question someone whose temper you fear or who controls your life. Start with ‘When a relationship is harming you’.
      - type: exercise
        kind: rate
        title: Put one question in the drawer
        intro: Pick whichever question is pressing hardest. Stop if handling it brings pictures that you cannot shake off.
        question: How urgent does it feel to ask it this minute?
        low: It can wait
        high: I cannot hold it in
        task: Write it on something private. Under it, put what you would do differently depending on the answer. Then add the day, about three from now, when you will read it again and choose.
  - id: after-trust-is-broken-confiding
    title: Your sister will remember it longer than you do
    minutes: 5
    blocks:
      - type: text
        text: |
          After a betrayal there are two strong urges. One is to tell everybody. The other is to tell no one, because you feel a shame that by rights belongs to somebody else.

          Silence leaves you with a single person to talk to, and it is the person who hurt you. You do need someone else. This happened in your life, and you are entitled to speak of it even if they would prefer you did not.

          The catch in telling widely is that listeners get stuck at the point where you left them. They hear the worst night in full. They are not there for the long talks afterwards, if those come. Should you decide to stay, you may find yourself defending the person to your own family, and hiding the bad days.

          So look for a listener who could go with you either way.
      - type: exercise
        kind: choose
        title: Try a name against these
        intro: Think of the person you are most inclined to tell. If few of these fit, try another name, or a helpline where nobody knows you.
        question: Which are true of them?
        options:
          - They have never passed me anyone else’s secret
          - They ask questions before giving verdicts
          - They would respect me if I stayed
          - They would back me if I walked away
          - They do not have to see the other person often
          - They will not turn it into their own old story
      - type: text
        heading: Tell them what the job is
        text: |
          When Tiago finds that his brother has been taking money from their shop, his hand goes to the family group chat. He rings a man he used to play cards with instead. ‘I don’t know what I’m going to do. I need to say it out loud, and I need it to stay with you.’

          The man listens for an hour. Over the next month Tiago changes his mind three times, and never has to explain himself. To the relatives he says only that things are difficult at the shop.

          If you have already told the world, you can still go back to one or two and say what you need from here. Children, even grown ones, should not be made the confidant against a parent.
      - type: text
        kind: caution
        text: |
          If you are scared of what they would do on learning that you had talked, make a specialist service your first listener. ‘When a relationship is harming you’ explains how to reach one privately.
  - id: after-trust-is-broken-conduct
    title: Tears on the night, and what happens in March
    minutes: 5
    blocks:
      - type: text
        text: |
          How sorry someone is on the night they are found out tells you rather little. The distress is usually real. But people weep from shame and from fear of losing you, as well as from grasping what they did. You cannot tell which by looking, and you do not have to.

          Trust is a kind of forecast, and forecasts are built from records. What you need is a run of ordinary occasions on which they could have let you down and did not. That takes months, and no apology can shorten it. ‘I don’t know yet’ is a complete answer to ‘Do you trust me?’
      - type: text
        heading: Two people who gambled the savings
        text: |
          The first sobs, writes a long letter and books a weekend away. By spring he has stopped going to his meetings. Each further debt comes to light only when his partner finds it. Asked about one, he says, ‘I thought we’d moved on.’

          The second apologises rather stiffly. She sets up the shared statements herself. In March she says, ‘I put a bet on yesterday. You wouldn’t have seen it. I’ve told my group.’

          That is a horrible evening, and it is also the best evidence that her partner has had. An unwelcome truth, offered freely, is worth more than any number of checks that turn up nothing. Notice who is doing the work, too. If the repair would stop the moment you stopped supervising, you are the one making it.

          Look back about once a month, since daily marking will wear you out. For now you could recall only the past week.

          They may do everything right and you may still find that it is over for you. Good conduct does not put you in their debt.
      - type: exercise
        kind: prompts
        title: With the sound turned off
        intro: Leave out all that has been promised, and look at what has been done.
        questions:
          - What have they kept up without being reminded?
          - Have you learnt anything awkward from them before finding it yourself?
          - What happens when you have a bad day about it?
      - type: text
        kind: caution
        text: |
          Remorse and sweetness that follow each bout of cruelty can be part of abuse. If you are frightened, do not wait to gather a record. Read ‘When a relationship is harming you’.
  - id: after-trust-is-broken-your-doing
    title: When you did it, and they bring it up again
    minutes: 6
    blocks:
      - type: text
        text: |
          You have owned up, and changed, and had three good weeks. Then a song comes on in the car and it is all back, with the same questions. Something in you cries, ‘How long am I going to pay for this?’

          The day it came out may have been a relief to you, the end of hiding. For them it was the start. And when they raise it again, they are often asking whether you still know that it happened. If you seem to have put it away, they have to keep hold of it for both of you.

          Two replies make it last longer. One is impatience. The other is collapse, where you call yourself a monster until they have to comfort you. Both change the subject to your feelings.
      - type: text
        kind: example
        text: |
          Vanessa hid months of messages with an old flame. When her girlfriend goes silent at the buzz of a phone, she used to say, ‘It’s only work, for heaven’s sake.’

          Now she says, ‘That sound takes you back, doesn’t it? I did that. Ask me anything.’ Her face burns, and she stays in the room. Once she brings it up first, as they pass the date when it came out. They are a year on, and it is not yet certain that they will last.
      - type: text
        text: |
          If something important is still hidden, and you are safe with them, sooner is kinder, because each late discovery sets the clock back. After that, be dull and reliable in small matters. None of it buys forgiveness, and they remain free to leave. If they have asked you to stay away, patience means staying away.

          Your shame does need a hearing, from a friend who will neither excuse nor flog you. When you have no good words in you, ‘I’m listening’ will serve.
      - type: exercise
        kind: plan
        title: The next time it comes back
        intro: Prepare for the moment when you most want to defend yourself.
        ifPrompt: What do they say or do that makes you want to snap or crumple?
        thenPrompt: What will you say that keeps the attention on their hurt?
      - type: text
        kind: caution
        text: |
          Nothing you did entitles anyone to hit, threaten or isolate you. If you fear that, or it has begun, confess nothing more and see ‘When a relationship is harming you’. Where you are both safe but the same scene has repeated for months, a therapist who works with couples or families is worth finding.
