id: a-life-beside-caring
framework: ACT
level: 3
concerns: [stress, low mood]
topics: [caring, purpose]
title: A life of your own beside caring
summary: Make room for the thoughts and guilt that come with looking after someone, and keep part of your life for yourself.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-life-beside-caring-unsaid
    title: What you thought outside the bedroom door
    minutes: 5
    blocks:
      - type: text
        text: |
          One morning there was no sound from her mother’s room. Rosemary stood on the landing with the tea, and for a second, before the fear, she felt something lift. Then her mother coughed. Rosemary went in and did the tablets and the sheets, and has told nobody in the two years since.

          People who look after someone for a long time have such thoughts. I wish this were over. I don’t like him any more. That smell disgusts me. She has had her life and now she is having mine.

          They are seldom spoken, and being called a saint makes it harder. So each carer supposes that the thought is the truth about them, and the years of care a sort of cover.

          A mind in a hard situation looks for exits. It does this by itself, as a tongue goes to a broken tooth. When the only exit is a terrible one, it will look there too. Wanting the strain to end and dreading the loss can sit in the same second. And a wish has no power to bring anything about.
      - type: text
        heading: The cost of keeping it out
        text: |
          Rosemary has been making up for that second ever since. She turned down a day centre place, because a woman who could feel that had no right to it. She is more exhausted as a result, and the thought comes more often.

          The other way is to let it be one of the things that cross a tired mind. You might say, ‘There’s the wish-it-were-over thought,’ with no defence and no sentence passed. It can even serve as a gauge. When it comes daily, you are probably running very short of something.
      - type: text
        kind: caution
        text: |
          A passing wish differs from an urge or a plan. If you think of ending their life or your own, use ‘Need help now’ at once. If you have been rough, or fear you will be, see that they are safe, step away and ring a doctor or care service today.
      - type: exercise
        kind: prompts
        title: Read the gauge
        intro: The thought itself can stay off the page. If this leaves you shaken, put it away and do something with your hands.
        questions:
          - At what times of day, or during which tasks, do you most long to be somewhere else?
          - What are you most short of at those times?
          - If another carer told you how much they sometimes resent it, what would you say?
  - id: a-life-beside-caring-chosen
    title: You never applied for this post
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I don’t know how you do it,’ people say, as though there had been a form with a box for no. You lived nearest, or you were the daughter, or you were the one married to him when it happened.

          It would be an insult to tell you that it is all a choice really. The illness was not chosen, and neither was the lack of help. But when every act of the day comes under ‘have to’, you vanish from your own life. There is only a pair of hands, being operated by the situation.

          So it is worth looking for the places where you have been choosing all along. They are in whatever you do that a stranger, paid to cover the basics, would not.
      - type: text
        kind: example
        text: |
          Qiang has to get his father washed and dressed. He does not have to shave him with a brush and soap, or put him in a shirt with a collar. An electric razor and a sweatshirt would save twenty minutes.

          He had been counting those minutes as part of the burden. Asked why he does it, he is almost annoyed. ‘Because he was always smart. I won’t have him look like a patient.’ Nobody gave him that rule. It is what he thinks a person is owed.
      - type: text
        text: |
          What you find need not be love. Some people care for a parent who was never kind to them, and what they are choosing is to be decent, by their own standard and from a certain distance.

          The same search can turn up extras that you would not choose, kept up only from fear of what a relative might say. Those can go. Qiang stops ironing the pyjamas.

          And finding something of your own in the work does not bind you to do all of it for ever. The wish to see someone treated with dignity can also be the reason for bringing in help, or for a move to a care home.

          Tomorrow, pick one task and say inwardly, ‘This bit is mine.’ If no bit is, take that as a sign of how much you need relieving.
      - type: exercise
        kind: record
        title: One task, taken apart
        intro: Use something you do for them every day.
        fields:
          - label: What has to be done, by anyone
          - label: The way I do it that is my own
          - label: What that says I stand for
          - label: An extra I would not choose, and could drop
  - id: a-life-beside-caring-break
    title: Two hours off, and guilt has its coat on too
    minutes: 6
    blocks:
      - type: text
        text: |
          The sitter has come. You have explained everything twice. As you reach the door, the person you care for says, ‘Will you be long?’

          Everyone tells carers not to feel guilty about taking a break. So you wait for a day when you don’t, and never go. It is more practical to assume that guilt is coming. After so long on watch, it goes off whenever you leave, however good the arrangements. Check once that they are safe. They may be safe and also displeased.

          Having failed to keep you home, guilt will try to run the outing. It suggests that you pick up their prescription, ring to check and get back early. You can feel it and still turn down its ideas.

          Widad spent her first three free afternoons buying things for her husband. On the fourth she sat in the public gardens, feeling like a criminal, until the time was up. Somewhere in the second hour she got interested in a man pruning roses.

          If there is nobody to take over, that is a real lack, and worth raising with a doctor or a carers’ organisation. Meanwhile this applies to five minutes on the step while they sleep.
      - type: audio
        title: For the first minutes of a break
        script:
          - say: Play this once you have arrived, and not while you drive. Keep your eyes on your surroundings if you like, and cut it short whenever you please.
            pause: 4
          - say: Your body has got here. Your mind may still be back there, going through the list. Give it time to catch up.
            pause: 12
          - say: See if guilt has come along. Find where it is sitting, in your stomach, perhaps, or your throat.
            pause: 15
          - say: You might tell it, I know. You can stay, and we are not going back yet.
            pause: 15
          - say: Now find one thing here that has nothing to do with illness. Look at it, or listen, for a while.
            pause: 25
          - say: Ask yourself what you would like to do next. The answer may be slow, if you have not been asked lately.
            pause: 20
      - type: exercise
        kind: plan
        title: When guilt suggests going home
        intro: Agree beforehand what would be worth a phone call, so that a quiet phone can be trusted.
        ifPrompt: At what point in a break do you usually give in?
        thenPrompt: What will you say to the guilt, and what will you stay and do?
      - type: text
        kind: caution
        text: |
          Needing care gives nobody the right to threaten you or forbid you to go out. If it is fear that keeps you in, more than guilt, read ‘When a relationship is harming you’ before you test it.
  - id: a-life-beside-caring-thread
    title: When ‘How are you?’ gets an answer about someone else
    minutes: 4
    blocks:
      - type: text
        text: |
          An old friend asks how you are, and you say, ‘Not bad, he’s sleeping better.’ It is only later that you notice.

          Caring takes over by reasonable steps. Your own things are the only ones that can be cancelled without harm to anyone, so they are. You tell yourself that you will pick them up afterwards. But nobody knows when that is, and it is an uncomfortable thing to look forward to.

          You probably cannot keep your old life. You may be able to keep one thread of it. A thread differs from a rest. Lying in front of the television restores you, and anyone might do it. A thread is something that makes you this particular person, the one who follows cricket, or knows about fungi, or does voices.

          To survive, it has to suit the conditions. It should bear being dropped in the middle, need no setting up and let nobody down when you miss a week. It is a bonus if it involves someone who knows you in that way, and does not ask after the patient.

          Reggie played bass in pub bands until his daughter’s accident. He tried staying in the band, cancelled five rehearsals and left, feeling worse than before. Now the bass stands unplugged beside her feeding pump. While the feed runs, he works out a few bars of something. On Sundays he sends the drummer twenty seconds of it, and the drummer tells him that he is dragging.

          It is a thin thing compared with what he had, and sometimes it makes him miss the rest more. But he can say ‘I play bass’ in the present tense.

          You will be told that this makes you a better carer. It may. You would be entitled to it even if it did not, since there are two lives going on in your home.
      - type: exercise
        kind: choose
        title: Which thread?
        intro: Think of what people used to come to you for, or tease you about. Putting its object where you can see it would do for today.
        question: What could you keep going, a few minutes at a time?
        options:
          - Something I make or play
          - A subject I like knowing about
          - A team or a series I follow
          - A toe in my old line of work
          - A friend with whom caring is off the agenda
          - My prayers or other practice
          - The way I like to dress
          - Something I grow
