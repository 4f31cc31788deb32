id: after-a-break-up
framework: IPT
level: 3
concerns: [low mood, relationships, self-worth]
topics: [partners, grief, change]
title: After a break-up
summary: Sort out what you are missing, decide about contact and shared friends, and reach an account of the ending that you can live with.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: after-a-break-up-missing
    title: Is it them you miss, or Sunday mornings?
    minutes: 5
    blocks:
      - type: text
        text: |
          The ache has only one word for what it wants, and the word is their name. So every pang seems to be evidence that you should be together.

          But a partner holds many posts at once. They are the person you tell when the train is late, and the name on the hospital form. They may come with a home, a second family and a picture of next year. All of it went on the same day, and it hurts as a single lump.

          Some of that lump is this one human being, with their particular way of telling a story. That part can only be mourned. The rest is made of needs, and needs can slowly be met by other people. It is worth finding out which is which, or you will believe that only one person on earth can help with any of it.
      - type: text
        heading: Look at when it strikes
        text: |
          For a week Uche notes the times he nearly rings his ex-girlfriend. Almost all are at ten past six, as he leaves the depot. For four years that was when he reported on his day. If he is honest, she had not listened with much interest for the last two.

          He starts sending his cousin a voice message at ten past six. It takes a surprising amount of the edge off.

          It does nothing for the moment when he sees a badly spelt sign that only she would have found funny. That one really is her. He stands there and misses her, and it is a cleaner feeling than the lump was.

          When your next pang comes, try asking whether someone else you liked would do, if they walked in now.
      - type: exercise
        kind: rate
        title: Tell it to somebody else
        intro: This is a way to learn what the present ache is made of. A number that stays put is as informative as one that drops.
        question: How strong is the pull towards your ex at this moment?
        low: Hardly there
        high: Overwhelming
        task: Think of one small thing from today that you would once have told them. Send it to another person. If it is the middle of the night, write it out ready and choose who will get it.
  - id: after-a-break-up-leaving-left
    title: Two people, one ending, different calendars
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘How can she be so calm? Eleven years, and she’s sorting out the broadband.’

          Very often, the one who leaves began grieving long before. They did it on the way to work and lying awake beside you, for months. By the day they speak, they are some way down a road that the other person is only now stepping on to.

          If you were left, that calm can look like proof that you never mattered. More likely you are comparing your first week with their fiftieth. You also have a wound that they do not, which is that you had no say. It is natural to hunt for the flaw in yourself that would explain it.

          If you did the leaving, your pain has another shape. You have hurt someone you care about, and you can reopen the decision every lonely night. Sympathy goes to the other side. People assume that you got what you wanted, so you may feel you have no right to be sad. Yet missing someone is quite compatible with having been right to go.
      - type: text
        kind: example
        text: |
          Violet ended her marriage at 61. Friends keep calling her brave, and she keeps crying in the supermarket. The one person who would understand what has been lost is her husband, so she rings him. He takes each call as a sign that she is coming back.

          After the third time she sees what it is costing him. She tells a friend, ‘I chose this and I’m heartbroken. Please don’t congratulate me, and don’t ask if I’m sure.’
      - type: text
        text: |
          Whichever side you were on, the other person is badly placed to comfort you. One of you wants to be forgiven and the other wants to be wanted, and neither has that to give. Friends can do better, once they know which pain they are dealing with. Perhaps you have some of each, as when you had to say the words because they would not.
      - type: exercise
        kind: choose
        title: What your friends have not realised
        intro: Pick what is true. Saying it to someone can come on another day.
        question: What would you like one person to understand?
        options:
          - I am still in shock, however long they saw it coming
          - I feel unwanted, and it helps to be invited to things
          - Hearing my ex run down does not help me
          - I ended it and I am grieving too
          - I feel guilty, and need to say so without being argued with
          - I am relieved, and ashamed of the relief
          - We both agreed, and it still hurts
      - type: text
        kind: caution
        text: |
          On either side, the first weeks can bring thoughts of suicide. If they come to you, go to ‘Need help now’ and get someone to be with you.
  - id: after-a-break-up-contact
    title: Judge the message by the morning after
    minutes: 5
    blocks:
      - type: text
        text: |
          One friend says to block them everywhere. Another says that grown-ups stay friends. Neither rule knows anything about you, and you have better evidence to hand, which is what happened the last few times.

          Contact nearly always feels good for the first minutes, because it stops the missing. So look further on. How did you sleep? How much of the next day went on working out what they meant? Count looking at their photos too, as that is contact with only one of you present.
      - type: text
        kind: example
        text: |
          Zubair and his ex-boyfriend swap jokes most days, and are proud of how well they are handling it. Then Zubair asks himself whether he would be pleased to hear that his friend had met someone. His stomach answers.

          He writes, ‘I like hearing from you too much. I need to stop until the end of April. Email me if it’s about the deposit.’

          In the third week he cracks and sends a picture of a goose. He does not treat this as the end of the attempt. The next goose goes to his sister.
      - type: text
        text: |
          A stated pause is kinder than vanishing, and easier to keep than ‘never’. If a friendship is possible, it will most likely still be possible in a few months. If they have asked you for space, that settles it, however much you have left to say.

          Children, work or a lease may rule out a clean break. Then you can narrow things to one channel and to practical subjects. The smallest version is to mute their updates, which nobody need know about.

          Whatever you choose leaves a hole at certain hours. A rule is far more likely to hold when another person is standing in that hole.
      - type: exercise
        kind: plan
        title: For when your thumb is hovering
        intro: Decide now, on behalf of the person you will be at that moment.
        ifPrompt: When are you most likely to make the kind of contact that costs you the next day?
        thenPrompt: Who or what will you turn to first?
      - type: text
        kind: caution
        text: |
          An ex who threatens, follows or monitors you is owed no explanation, and danger can rise after a split. Get specialist advice before announcing anything. ‘When a relationship is harming you’ explains how.
  - id: after-a-break-up-shared-friends
    title: Who gets the quiz team?
    minutes: 5
    blocks:
      - type: text
        text: |
          Furniture gets divided out loud. Friends and places are usually divided by guesswork. You stay away in case your ex is there. The friends, unsure whom to invite, put off inviting either. From your sofa it looks exactly as though they have chosen.

          Most of them are only afraid of doing the wrong thing. They are waiting for someone to tell them the rules, and it may as well be you. ‘I’d like to keep seeing you, and I’m glad if you see her too. Let me know when we’re both asked to something. And I’d rather not have news of her.’

          The hard part is keeping your own side of that. A shared friend knows things, and it is very tempting to ask, or to put your case. But a friend who is used as a spy or a jury starts to dread your name on the phone. Save the uncut version for someone who is wholly yours.

          You may lose a few all the same, and perhaps your ex’s family, whom you loved. That is a grief of its own.
      - type: text
        heading: Taking a place back
        text: |
          Trish has been going the long way round to avoid the market where they shopped every Saturday. It is also the cheapest food in town. She goes back on a Wednesday, with a talkative niece, and feels sick by the egg stall. By the fifth visit it is mostly a market again.

          The little restaurant she leaves alone. She has no use for it that would be worth the trouble.

          Places pick up new meanings from being used, so spend your effort on the ones you need. One message to one friend would be a good day’s work.
      - type: exercise
        kind: steps
        title: What you mean to keep
        intro: Think of the people and places you have been steering round since it ended.
        question: Which will you go back to first, and which after that?
        hint: Start with the one most likely to be glad of you.
      - type: text
        kind: caution
        text: |
          If you are afraid of your ex, keep avoiding places where they may be, and assume that shared friends could pass things on. Go by ‘When a relationship is harming you’ in place of this lesson.
  - id: after-a-break-up-account
    title: Telling it without a villain or a fool
    minutes: 7
    blocks:
      - type: text
        text: |
          In the daytime version, Tadeo’s ex was cold and selfish. In the night version, he was needy and ruined everything. He has been going between the two for eight months.

          The versions have something in common. In each, only one person does anything. That is why neither will settle, as he keeps recalling things that do not fit. And neither is of any use for the future. One teaches him to trust nobody, and the other that nobody should have him.

          A friend asks what each of them had been hoping for. Slowly he gets to this. ‘I wanted us to do most things together. She wanted a lot of time alone. We never said so. When she went quiet I pressed, and when I pressed she went quieter. And she lied about the job in another city, which was wrong.’

          It is a duller story, and sadder. But he can put it down at night. It also has something in it he can use, which is to talk early about how much company each person wants.
      - type: text
        heading: Two people does not mean half each
        text: |
          The lie stays hers. An account like this shares out actions, and the shares may be very unequal. It can also take in things that neither of you chose, like illness, distance or having no money.

          If the break is fresh and anger is what gets you dressed in the morning, leave this for later. Do it once, for a few minutes, and stop if it turns into another trial of yourself. Your ex does not have to see it or agree.
      - type: text
        kind: caution
        text: |
          If you were abused or controlled, you have no share in that to look for. Skip the exercise and see ‘When a relationship is harming you’.

          After any break-up, see a doctor or a therapist if weeks go by and you still cannot work, eat or sleep. Use ‘Need help now’ if you feel you cannot go on living.
      - type: exercise
        kind: record
        title: The version with both of you in it
        intro: Write what people did, leaving out words for what they are.
        fields:
          - label: What was good, and really was
          - label: What each of us was hoping for
          - label: What each of us did when we did not get it
          - label: What was outside our control
          - label: What I would say sooner to someone new
