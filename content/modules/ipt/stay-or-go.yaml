id: stay-or-go
framework: IPT
level: 3
concerns: [relationships, stress]
topics: [partners, change]
title: Wondering whether to stay
summary: For a relationship that is unhappy but safe. Find out what could change, what parting would involve, and how to act on either answer.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: stay-or-go-how-serious
    title: They know you are cross, but do they know you might go?
    minutes: 5
    blocks:
      - type: text
        text: |
          When a long relationship ends, one person often says, ‘I told you for years.’ The other says, ‘I had no idea.’ Both may be telling the truth.

          What was said for years was ‘You’re always on that phone’ and ‘We never go anywhere.’ To the speaker these meant ‘I am so lonely that I think about leaving.’ To the hearer they were the normal grumbles of living together.

          Then comes a stage that misleads even more. The unhappy one gives up complaining. The house goes quiet, and their partner thinks that things have improved.

          If you are weighing up whether to stay, part of your evidence is probably that they have not changed. It is worth checking whether they have ever heard what is at stake.
      - type: text
        kind: caution
        text: |
          Do not tell a partner who scares or controls you that you are thinking of leaving. It can put you in danger. Read ‘When a relationship is harming you’ first, somewhere private.
      - type: exercise
        kind: record
        title: What has really been said
        intro: Count only spoken or written words. Sighs and sleeping at the edge of the bed are left out.
        fields:
          - label: The plainest thing I have told them
          - label: When I said it
            hint: In a row, as a joke, or calmly
          - label: What they probably think is wrong
          - label: The sentence they have not heard
      - type: text
        heading: Saying it in a level voice
        text: |
          Ulla has shouted ‘I can’t do this any more’ so often that it has become the way their rows end. One Sunday, when nothing is the matter, she turns off the radio. ‘I’ve been wondering whether we should stay together. I haven’t decided. I didn’t think it was fair to go on wondering without you.’

          Her partner goes white, says, ‘Over the phone thing?’ and takes the dog out. It is Tuesday before he asks her what she meant.

          Such a sentence cannot be taken back, and it may start them wondering too. Say it only if it is true, and never to win a point. You may find that you are avoiding it because you are afraid they would change, and you would have to stay. That is worth knowing, even if you get no further today.
  - id: stay-or-go-enough-change
    title: What would a good enough Wednesday look like?
    minutes: 6
    blocks:
      - type: text
        text: |
          A lovely weekend, and you are staying. A sour remark on Monday, and you are looking at flats. When the only standard is that things must get better, every day becomes a fresh vote, and the count never closes.

          It is hard on the other person too. They can tell that they are being marked, and cannot find out on what. They may put great effort into flowers when what you wanted was to be asked a question.

          So try to describe the least that you could gladly stay for. Both words count. ‘Least’ keeps out the perfect partner, whom nobody gets. ‘Gladly’ keeps out a life that you could merely put up with.
      - type: text
        kind: example
        text: |
          Viktor starts with ‘I want her to respect me.’ He asks himself what a lodger would see, if she did. She would not correct him in front of their friends. She would talk to him before spending large sums. Most weeks there would be one evening that they both looked forward to.

          He had also written that she would be more outdoorsy. He crosses that out. She has never owned a raincoat, and he knew it when they met.
      - type: text
        text: |
          People can change what they do far more readily than what they are like. If your list needs a different temperament, or a different answer on having children, the question becomes whether you can live well without it.

          Date what you write. Standards drift, in both directions. Some people lower the bar each time it is missed, until they are grateful for a civil breakfast. Others raise it each time it is met.

          Last, suppose that you got everything on the list, starting tomorrow. Some people feel a rush of longing at that thought, and some feel their heart sink. Low mood can flatten the answer, so ask on more than one day. If you have energy for only one question, make it that one.
      - type: exercise
        kind: prompts
        title: The least you could gladly stay for
        intro: This list is for your own eyes first.
        questions:
          - What two or three things would a visitor see happening in an ordinary week?
          - What would they see you doing differently?
          - When you picture all of it coming true, what do you feel?
      - type: text
        kind: caution
        text: |
          If your list includes not being frightened, or being allowed money or friends, those are beyond bargaining. Please read ‘When a relationship is harming you’.
  - id: stay-or-go-real-try
    title: Three months with both feet in
    minutes: 5
    blocks:
      - type: text
        text: |
          Doubt changes the thing it is examining. While you are unsure, you hold a little back. You do not book the holiday or bother to make up properly after a quarrel. Your partner feels the draught and holds back too. Then you look at this chilly arrangement and wonder if it is worth keeping.

          You may not have seen for years what the two of you are like when both are trying. Promising for ever would be false. But you might be able to promise a season.

          That means agreeing on a date, some months off, and on two or three things each of you will do. Until then the question of leaving is adjourned. It will still come into your head, and you can note it down for the day and go back to what you promised.
      - type: text
        kind: example
        text: |
          Zoe and Terrence give it until the clocks change. He will come home for supper and say when he is upset. She will stop discussing him with her mother, and will suggest things again.

          The first fortnight is all good manners. Week five has a dreadful row, and for once they go back and finish it. Both keep their word.

          When the date comes they are kinder to each other than they have been in years, and Zoe knows that she wants to go. She had feared the effort would be wasted in that case. In fact it is what lets her stop asking.
      - type: text
        text: |
          Another couple might do the same and find that they had forgotten the date. You cannot know beforehand. Pay most attention to the middle weeks, after best behaviour has worn off.

          Both of you must know that it is happening, since a secret test is only more watching. Be wary of extending it again and again. And if you have already tried with your whole heart, you do not owe another round. When a season is more than you can offer, see what one undivided weekend is like.
      - type: exercise
        kind: plan
        title: When you feel a foot sliding out
        intro: Your own half is the only one that you can plan.
        ifPrompt: What tends to happen right before you withdraw and start keeping score?
        thenPrompt: What would you do at that moment if you were staying?
      - type: text
        kind: caution
        text: |
          Trying harder cannot stop someone intimidating or controlling you, and no trial period is due to them. The module for that is ‘When a relationship is harming you’.
  - id: stay-or-go-facts
    title: Finding out what a one-bedroom flat costs
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I could never afford it.’ ‘I’d lose the children.’ ‘I’d be fine, I’d get a little place by the sea.’ People rest years of their lives on sentences like these without checking one of them.

          Looking things up feels like a betrayal, or like the first step on a slide. Yet a fact commits you to nothing. And as long as you believe that you cannot leave, you have no way of learning whether you want to stay.

          The main unknowns are usually where each of you would live, what money and debts there are, and how children would be cared for. A visa, a pension or help with a disability may hang on the relationship as well. The law differs widely from place to place, and unmarried partners often have fewer rights than they suppose.

          A friend’s divorce is a poor guide. Look for a free advice service, a law clinic or an official website. What friends can tell you is something else you need to know, such as who has a spare bed.
      - type: text
        kind: caution
        text: |
          If your partner frightens you, checks your phone or keeps you from the accounts, signs of leaving could put you in danger. Type nothing below, since answers are saved, and search only from a device that they cannot reach. ‘When a relationship is harming you’ covers privacy and specialist help.
      - type: exercise
        kind: steps
        title: Questions that have answers
        intro: Turn each thing you have been assuming into something that could be looked up or asked.
        question: What do you need to find out, starting with whatever matters most to the decision?
        hint: Add who would know. Five minutes of looking at rents is a first step.
      - type: text
        heading: What the numbers did
        text: |
          Usha, at 58, had always believed that she would be penniless. An adviser at the library goes through it with her. She would be a good deal poorer, and she would manage.

          To her surprise she goes home feeling warmer towards her husband. He has stopped looking like a jailer. She has not made up her mind, but she has begun to say what she thinks at dinner.

          The news can also be bad. Money does trap people, and it is no failure of nerve to be held by it. Even then, a figure gives you something to plan towards. Find things out, but take advice before you move out or shift shared money.
  - id: stay-or-go-ending
    title: Why a soft maybe is the crueller goodbye
    minutes: 7
    blocks:
      - type: text
        text: |
          Once you have decided, you will want to find a way of saying it that does not hurt. There is none, and the search for it produces phrases like ‘I need some space’ and ‘maybe one day’. They get you out of the room. The other person then lives on them for months.

          The kindness open to you is of a plainer sort. Choose somewhere private, with nothing that either of you must do next. Say it in the first minute. Give one true reason, without a list of their faults. Know where you will sleep that night.

          When Vaughn ends things, his partner asks what he could do differently. It would be so easy to name something. Vaughn says, ‘There isn’t anything. I’m sorry. I have decided.’ He has to say it three times, and feels like a brute. They leave the question of the furniture for another week.

          They may be angry, and may never agree with your reason. You can listen for a while without reopening it. Then help them think of someone else to ring.
      - type: text
        kind: caution
        text: |
          All this assumes that you are safe. With any fear or control, do not end it alone or in person. See ‘When a relationship is harming you’. If either of you talks of suicide, use ‘Need help now’. Staying cannot be the treatment for that.
      - type: audio
        title: Hearing yourself say it
        script:
          - say: Rehearse only where you cannot be overheard, and not at the wheel. Eyes open is fine. Stop if you need to, since this binds you to nothing.
            pause: 5
          - say: Begin with a few words of warning, such as, I have something painful to tell you.
            pause: 8
          - say: Now say that the relationship is over, in one sentence.
            pause: 15
          - say: Was there a perhaps in it, or a for now? If you did not mean it, try again without.
            pause: 15
          - say: Add one thing you were glad of. Then stay quiet, as you would have to on the day.
            pause: 20
          - say: That was only practice. Look about you, and notice how it felt to hear.
            pause: 6
      - type: exercise
        kind: prompts
        title: Words you can stand by
        intro: Write these only if you are ready to.
        questions:
          - What is your one true reason, put as gently as it can be while staying true?
          - What will you be tempted to promise, and what will you say in its place?
      - type: text
        text: |
          If you have circled this decision for many months and your sleep or health is paying, a therapist can help, seen alone or together. Helping people to part is within their job.
