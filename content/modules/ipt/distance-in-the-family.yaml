id: distance-in-the-family
framework: IPT
level: 3
concerns: [relationships, low mood]
topics: [family, grief]
title: Distance in the family
summary: Think through how much contact you want with a relative, live with a rift whoever began it, and find people to count on. Nothing here urges you to reconcile.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: distance-in-the-family-range
    title: Lunch, twice a year, somewhere with a car park
    minutes: 5
    blocks:
      - type: text
        text: |
          Advice about a painful relative comes in two sizes. Either family is family and you must put up with it, or you should cut them off. Faced with those, many people endure until they explode, stay away until the guilt builds, and then go back to exactly what they left.

          Contact has more than one dial. There is how often, and for how long. There is where, and who else is present. There is whether you speak or write. And there is how much of your real life you bring, which can be turned down without anyone knowing.

          Trouble usually has its conditions. If you can find them, you may be able to keep whatever is worth having and leave out the worst.
      - type: text
        kind: example
        text: |
          Looking back, Tatiana sees that every terrible scene with her father happened at his house, after the second bottle, when she had no way of leaving. At noon, in public, he is a fairly interesting man.

          She makes no speech. She starts suggesting lunch at a garden centre halfway between them, and is busy when he proposes weekends. She tells him about her dog and nothing about her love life.

          It works, and on the drive home she sometimes cries. This is the amount of father that she can have, and she had wanted more.
      - type: text
        text: |
          A fair test of any level is how long you dread it beforehand and how long you take to recover. You can try one for a few months and alter it. For some people the right amount turns out to be none, and they seldom get there lightly.

          The least you might do is notice the minute at which the next call goes sour.
      - type: exercise
        kind: choose
        title: Which dial would you turn?
        intro: Have one relative in mind, and think of the times that went least badly.
        question: What would be worth trying for a season?
        options:
          - Less often
          - Shorter, with my own way home
          - Only on neutral ground
          - Only with other people there
          - In writing, answered when I am ready
          - Friendly, with my private life left out
          - Cards and big occasions only
          - A complete break, to be reviewed by me
      - type: text
        kind: caution
        text: |
          With someone who frightens or controls you, there may be no safe dose, and pulling back can provoke them. Plan it with help, beginning at ‘When a relationship is harming you’.
  - id: distance-in-the-family-silence
    title: The birthday card that gets no answer
    minutes: 6
    blocks:
      - type: text
        text: |
          They are alive, somewhere, buying groceries and getting older, and they do not want to hear from you. You may have been told why, or have only guesses. It is a bereavement with no funeral, and one that could in theory be undone by any buzz of the phone.

          That possibility makes it very hard to rest. There is always one more letter that might do it. But to someone who has asked for distance, each approach shows that they have not been heard. If they have said no contact, keeping to it is the one message that can still get through. That includes gifts, calling round and going through other people.

          If they have not said so, you might write once, briefly, with no defence in it. Say that you would listen whenever they wished, and then leave it with them.

          Send nothing to someone who has frightened you, or who uses silence to bring you to heel. ‘When a relationship is harming you’ is the better guide there.
      - type: text
        heading: Where the rest of it can go
        text: |
          Vernon’s daughter stopped speaking to him four years ago. For two of those he told everyone that she was very busy. He stayed in on her birthday, and on his own, in case she rang.

          Then he told the truth to a man at the bowls club, who turned out to have a brother he had not seen since 1990. With that friend he has been able to reread her last email, and to wonder whether some of it might be so.

          He keeps a notebook of things he would have told her. He also went away this spring, for the first time, and took his phone.

          She has not been in touch. Living more fully has not meant that he has stopped hoping.

          Shame keeps many people from telling anyone, so they lose one relationship and go into hiding from the rest. One person who knows is worth looking for.
      - type: exercise
        kind: prompts
        letter: true
        title: Kept here, unsent
        intro: Since it will never arrive, it has no need to persuade. Two lines will do. Stop if you find yourself pleading, sinking or saying goodbye.
        questions:
          - What small piece of this week’s news would you have liked to tell them?
      - type: text
        kind: caution
        text: |
          If the silence fills most of your waking thoughts, month after month, a therapist can help you carry it and look at it honestly. Should it bring thoughts of suicide, turn to ‘Need help now’ straight away.
  - id: distance-in-the-family-go-betweens
    title: The aunt who says life is too short
    minutes: 5
    blocks:
      - type: text
        text: |
          A rift between two people is felt by twenty. Sooner or later one of them takes you aside to say that your mother is looking very thin, and that you only get one.

          Go-betweens are rarely villains. They love you both, they have heard one side, and they would like their family occasions back. They often lean on whichever person seems more reasonable, which is a compliment you could do without.

          The natural response is to lay out your evidence. But that appoints them judge, and they will carry your case across the way and return with the reply. Every meeting becomes another hearing. In time you can lose the aunt as well, because there is nothing else left between you.

          Try letting them off the job.
      - type: text
        kind: example
        text: |
          ‘She asks about you all the time.’

          ‘It must be horrible being in the middle, Auntie. You don’t have to fix it, and I won’t ask you to take my side. Please don’t bring me messages or take any back.’

          ‘But if you’d only ring her.’

          ‘I know. I came to see you, though. How was the hip appointment?’

          Tunde has to say this on three visits running. On the fourth, his aunt gets as far as drawing breath, and offers him cake.
      - type: text
        text: |
          Tell them if there is news that you would want, such as a serious illness. The same goes when you are the one who has been shut out, and a relative keeps bringing scraps that leave you sleepless.

          Then there are the innocent askers, like the hairdresser who wonders if you are going home for the holidays. They are making conversation and will follow wherever you point. ‘Staying here this year. What about you?’ is true and sufficient. For someone who may become a friend, there is ‘We’re not in touch.’ Having that one line ready is plenty to be going on with.
      - type: exercise
        kind: plan
        title: For the next well-meant remark
        intro: Pick the one that most often catches you off guard.
        ifPrompt: Who is likely to bring it up, and with what words?
        thenPrompt: What will you answer, and what will you turn the talk to?
      - type: text
        kind: caution
        text: |
          If you keep away for safety, a request may not stop things being passed on. Tell go-betweens nothing about where you live or go, and see ‘When a relationship is harming you’.
  - id: distance-in-the-family-reconnect
    title: Has anything changed except the date?
    minutes: 6
    blocks:
      - type: text
        text: |
          Something usually sets it off. There is a baby, or a diagnosis, or a message out of nowhere that says ‘Thinking of you.’ All at once it seems that you must decide by the weekend.

          Time apart softens memory, and the peace you have gained can make you wonder if it was ever so bad. It is easier to think clearly if you have worked out beforehand what would need to be different.

          There are three places to look. They may have changed, in a way you could point to. You may have, so that what once flattened you would now only annoy. Or the circumstances may have, as when the disputed house is sold. If none has, you are likely to get what you had before.

          People differ over whether the past must be acknowledged. For some, nothing is possible without it. Others find that they can do without an apology so long as the behaviour stops. It matters to know which you are, or you may go in claiming the second and waiting for the first.
      - type: exercise
        kind: record
        title: Your conditions
        intro: ‘Nothing would be enough’ and ‘not now’ are both real answers. There is no need to write out what happened, and you can stop if it starts replaying.
        fields:
          - label: What would have to be different
          - label: Any sign that it is
          - label: What I could live without ever hearing
          - label: Anything I would want to own myself
          - label: The smallest step that I could take back
          - label: What would tell me to stop
      - type: text
        text: |
          After seven years, Tracey hears that her sister has stopped drinking. She waits until it has been a year. They exchange a few emails, then meet for forty minutes, with a friend of Tracey’s due to ring at the end.

          Her sister does not mention the past, but she turns up on time and asks for nothing. When Tracey says that she is not ready to involve the children, she says, ‘Fair enough.’ How someone takes a small no is about the best evidence you can get. They have a second coffee planned.

          If the relative is dying, ask what you would want to have done even if they are exactly as they always were. Staying away can be a considered choice then too.
      - type: text
        kind: caution
        text: |
          Where there was abuse, or you still feel fear, do not test the water alone. ‘When a relationship is harming you’ points to people who can advise. And if they have asked for no contact, the first move stays with them.
  - id: distance-in-the-family-chosen
    title: The blank line marked ‘emergency contact’
    minutes: 5
    blocks:
      - type: text
        text: |
          You can have good friends and still stall at that line on the form. What relatives provide, at their best, is the right to assume. Somebody will fetch you after the operation. You are expected somewhere at New Year without being asked.

          Friendship does not come with that, but it can grow it. The difference is that it has to be said aloud at some point. Friends tend to suppose that you have family for such things, and hold back so as not to intrude.

          Saying it is hard if your first family taught you that needing people goes badly. Some respond by never asking. Others hand a new friend the whole vacant post at once, and are crushed when it is dropped. It generally goes better in small pieces, spread over several people, with favours running both ways.
      - type: text
        kind: example
        text: |
          Zane’s parents have not spoken to him since he transitioned. For three years he has eaten with the same two friends on Mondays, and he looked after their cat through its last illness. With a hospital form in front of him, he types, ‘Can I put you down? It would mean they’d really ring you.’

          The answer is, ‘Who on earth have you been putting?’

          He had been making up a name.

          They still go to their own parents in December, and that week is still hard. So the three of them have started a feast of their own in January, which already has rules about who makes the gravy.
      - type: text
        text: |
          Repetition does much of the work. A thing done three years running becomes something that you are expected at. None of it has to cancel your sadness about the people you started with.

          Hospitals and the law may still turn to blood relatives by default. If you want a friend to speak for you, find out how to put that in writing where you live.

          If nobody is near that point yet, ‘Making friends as an adult’ starts further back. Today you might only notice who has turned up more than once.
      - type: exercise
        kind: rate
        title: Who has been acting like family?
        intro: Some of it may be there already, without the name.
        question: How much does it feel as if you have people behind you?
        low: Nobody at all
        high: Solidly backed
        task: Go over the past year for anyone who fed you, fetched you, remembered a date or asked you for a real favour. Pick one. Think of a small thing you could offer to be counted on for.
      - type: text
        kind: caution
        text: |
          Be slow to lean on anyone who calls you family within weeks and then wants you to drop other people. If you have come to fear displeasing them, ask them for nothing and look at ‘When a relationship is harming you’.
