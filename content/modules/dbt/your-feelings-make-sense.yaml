id: your-feelings-make-sense
framework: DBT
level: 1
concerns: [self-worth, low mood]
topics: [emotions, shame]
title: Taking your feelings seriously
summary: Stop telling yourself off for what you feel, find the sense in it, and keep hold of it when others wave it away.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: your-feelings-make-sense-shouldnt
    title: The telling-off that follows the feeling
    minutes: 4
    blocks:
      - type: text
        text: |
          The old car is towed away for scrap, and Doug, watching from the kerb, finds that his throat has gone tight. Straight away a second voice comes in. ‘It’s a car. You’re fifty-six. Get a grip.’

          A moment ago he was sad. Now he is sad and ashamed, and when his neighbour says good morning he is curt with her, so he can add guilt.

          The sadness alone might have lasted as long as a cup of tea. It was the car in which he taught both his sons to drive. But he never gets as far as that thought, because he is busy with the question of what is wrong with him.

          Telling yourself not to feel something is meant to shut the feeling down. As a rule the feeling stays, since it has already happened, and you gain another on top. Do this for years and you may lose track of what you feel at all, or need other people to tell you whether you are allowed to mind.
      - type: text
        heading: It seldom uses the word ‘shouldn’t’
        text: |
          The telling-off can sound like common sense, or even like cheering yourself up. It often borrows the phrases of someone who raised you. You can know it by its effect, which is that you feel the same as before, only smaller.
      - type: exercise
        kind: choose
        title: How does yours put it?
        intro: Recall the last time you were upset by something that seemed too minor.
        question: Which of these do you say to yourself?
        options:
          - Don’t be so silly
          - I ought to be over this by now
          - A normal person wouldn’t care
          - I chose this, so I can’t complain
          - I’m being dramatic
          - I’m meant to be happy today
          - Why am I like this?
      - type: text
        text: |
          When you hear your phrase today, go back one step and ask what it was answering. Then state that, and stop. ‘I’m sad about the car.’ You do not have to approve of the feeling or explain it. You are only agreeing that it is there.

          If you cannot tell what it was, ‘Something got to me’ is accurate. And should more come up than you want right now, turn to something practical and leave it for another day.
  - id: your-feelings-make-sense-no-wonder
    title: Finishing the sentence ‘No wonder’
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I cried because the pharmacy was shut. Who does that?’

          ‘What did it take to get there?’

          ‘Two buses. I’d been working up to it since Tuesday.’

          ‘And what does it mean, that it was shut?’

          ‘That I have to do it all again tomorrow. And it was the one thing I was going to get done this week.’

          ‘So you spent all you had on one job, and got a locked door.’

          ‘Well, if you put it like that.’
      - type: text
        text: |
          A reaction looks absurd when the story has been cut too short. We tend to tell our own in the shortest and most damning way, with everything that would explain it left out. The friend here offers no comfort at all. She only puts the missing facts back.

          You can do this for yourself. Start by assuming that the feeling has a cause, as you would with a puddle on the kitchen floor, and go looking.

          Look in the present first. It is tempting to go straight to ‘I’m like this because of my childhood’, and the past does leave tender places. But that explanation can quietly suggest that a sound person would not have minded. Very often, anyone who wanted what you wanted, and had the day you had, would feel something similar.

          So ask what was at stake. Sadness usually means that something was lost, fear that something is at risk, and anger that something got in your way. Even if you turn out to have misread the situation, the feeling made sense of what you believed at the time.

          This is different from making excuses. You remain in charge of what you do next, and that tends to go better once you have stopped arguing about whether you should be upset.

          Sometimes no reason turns up. Then try, ‘There’s a cause, though I can’t see it yet,’ and let the search go.
      - type: exercise
        kind: record
        title: Put the facts back
        intro: Choose a small, recent reaction that you called stupid. Stay with that day, and stop if you are drawn towards older hurts.
        fields:
          - label: The short, damning version
          - label: What I had been hoping for or counting on
          - label: What else was true that day
          - label: The fuller version
            hint: No wonder I felt this way, given that…
  - id: your-feelings-make-sense-contest
    title: Only one person on earth would get to be sad
    minutes: 5
    blocks:
      - type: text
        text: |
          Other people have it worse. This is true, and it is true for nearly all of them as well. Follow the rule to its end and there is a single person, somewhere, who is entitled to be upset, while everybody else must count their blessings.

          Nobody applies it in the other direction. You would not refuse to enjoy a peach because someone else is on their honeymoon.

          The rule treats sympathy as a ration, so that any you take comes off another person’s plate. But when you deny your own trouble, nothing is delivered to them. If anything, people who are busy holding down their own pain have less attention to spare.
      - type: text
        kind: example
        text: |
          Diyar has been lonely since he moved abroad to study. His cousins back home are living with power cuts and no work. Whenever the loneliness rises, he thinks of them and feels disgusted with himself.

          He has begun to put off ringing them, because it is such an effort to sound lucky.

          One evening he tries saying both things, with neither cancelling the other. ‘They are having a frightening year. And I have eaten alone for forty days.’ It makes him cry a little. Then he rings home, and is able to listen properly.
      - type: text
        heading: Perspective or a gag?
        text: |
          Troubles do come in different sizes, and seeing that can be a relief. You can tell by the result. Real perspective leaves you steadier, and often warmer towards other people. The contest leaves you with the same ache, and a ban on mentioning it.

          Tact still applies. You might not take your sore knee to a friend who is in intensive care. That is a matter of choosing your listener, and the knee can be looked after all the same.

          The rival can also be your own past, as in ‘I’ve survived worse than this.’ You have, and this can still hurt.
      - type: exercise
        kind: prompts
        title: Withdraw from the contest
        intro: Take an everyday trouble that you have been ruling too small to count.
        questions:
          - Whose hardship do you measure it against?
          - How would you describe yours if there were nobody to compare it with? A handful of words is fine.
          - What might you do about it, if it counted?
  - id: your-feelings-make-sense-conclusions
    title: ‘I feel that nobody cares’ is two things
    minutes: 5
    blocks:
      - type: text
        text: |
          There is a fair objection to taking your feelings seriously. Some of them say terrible things. If you feel like a failure, are you supposed to nod along?

          The knot is partly in the language. We put ‘I feel’ in front of emotions, and also in front of claims about the world. ‘I feel hurt’ reports something inside you, and you are the authority on it. ‘I feel that nobody cares’ makes a statement about a large number of other people, who have not been consulted.

          Because the two arrive stuck together, it seems that you must take both or neither. You either believe that nobody cares, or tell yourself you are stupid to be hurt. The skill is to unstick them, give a full yes to the emotion, and leave the claim marked ‘not yet known’.

          An emotion can usually be named in one word. If ‘I feel’ is followed by ‘that’ or ‘like’, a conclusion is probably coming.
      - type: text
        kind: example
        text: |
          Connie is home for a week after an operation, and nobody from her walking group gets in touch. By the sixth day she feels that they never liked her.

          Her son says, ‘Don’t be daft, they love you.’ She finds herself arguing harder, because giving up the conclusion seems to mean giving up her right to be upset.

          Later she tries it another way. ‘I’m hurt, and I’m lonely. Six days is a long time. Why they haven’t rung, I don’t know.’ She is no happier, but she decides against leaving the group tonight.
      - type: text
        text: |
          The order matters. A feeling that has been acknowledged has less need of a dramatic case to justify it. So spend a little while on the first half before you touch the second. On a raw day, do the first half only.

          The conclusion may yet prove partly right. You can look into that when you are steadier. If it is ever that you would be better off dead, do not handle it alone, and go straight to ‘Need help now’.
      - type: exercise
        kind: rate
        title: Unstick one
        intro: Find a mildly painful sentence of your own that begins ‘I feel like’ or ‘I feel that’.
        question: How tightly does it have hold of you?
        low: Loosely
        high: Completely
        task: Name the emotion inside it in one word, and say what happened to bring it on. Stay with that for a few seconds. Then add, ‘The rest I don’t know yet.’
  - id: your-feelings-make-sense-dismissed
    title: After someone says you are overreacting
    minutes: 6
    blocks:
      - type: text
        text: |
          You tell someone that a thing upset you, and they say, ‘Oh, come on, it was nothing.’ It is remarkable how fast the ground can go. A minute ago you knew how you felt, and now you are unsure.

          People tend to go one of two ways. Some fold, and apologise for bringing it up. Others turn up the volume, making the story bigger so as to be believed, and then the volume is used as proof that they overreact. Either way, the other person has been made the judge of whether the feeling exists.

          They are in no position to judge that. They may know things you do not about what was meant, and those are worth hearing. But what it was like for you took place where only you could see it.
      - type: text
        heading: Be your own witness
        text: |
          As soon as you can, go over what you know first hand. Keep it modest and exact, because an exact account is hard to shake.

          Dae-ho tells his sister that he hated having his stammer imitated at dinner. She says that it was affectionate and he is too sensitive. On the train he types a note. ‘Uncle did my voice. People laughed. I felt humiliated and couldn’t finish my food. He may have meant it fondly.’

          His sister never does come round. That is a second hurt, and he lets himself count it. But the note reads the same a week later, and when he wants to talk, he picks a friend who stammers too.

          People dismiss things for many reasons, including guilt, or wanting badly for you to be all right. You can stop trying to convince them. ‘We see it differently, and it did hurt’ is a complete reply, and it works even if you only say it in your head.
      - type: exercise
        kind: record
        title: Your own account
        intro: Practise on a small brush-off. Put it aside if it starts to open up something bigger.
        fields:
          - label: What I saw and heard
          - label: What I felt
          - label: What they said about it
          - label: Anything in their view that may be fair
          - label: What stays true whether or not they agree
      - type: text
        kind: caution
        text: |
          Someone who keeps denying things that happened, or makes you afraid to speak, may be controlling you. Standing your ground may not be safe there, so read ‘When a relationship is harming you’.

          If you can seldom trust any feeling of your own, or are ashamed of most of them, a therapist can work on that with you.
