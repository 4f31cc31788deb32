id: knowing-why-is-not-enough
framework: PSYCHODYNAMIC
level: 3
concerns: [self-worth, low mood]
topics: [change, habits]
title: When knowing why is not enough
summary: Get through the slow stretch between understanding a pattern and living differently, and notice change when it comes.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: knowing-why-is-not-enough-sooner
    title: Three days late, then an hour, then mid-sentence
    minutes: 5
    blocks:
      - type: text
        text: |
          In films, someone sees where their trouble began, weeps and is free. In life you see where it began, and on Thursday you do it again. It can seem that all you have gained is a better seat for watching.

          An insight is had once, in a calm moment, in words. The pattern was practised thousands of times and is set off in an instant. It has to be met again and again, in each of the places where it lives. Therapists call this working through, and it takes up far more of a therapy than the discoveries do.

          During that time, counting how often you do the thing will only discourage you. A better measure is how long it takes you to notice.
      - type: text
        kind: example
        text: |
          Simran knows exactly why she takes over whenever anyone near her is struggling. In January she realises on a Sunday that she did it on the Thursday. By March she is realising on the way home.

          In May she hears herself saying, ‘Give it here, I’ll ring them,’ knows what she is doing, and goes right on. This is the worst stage, and she nearly gives up.

          In July she stops halfway and says, ‘Sorry, did you want help?’ In August, with a bad cold, she is back to Sundays.
      - type: text
        text: |
          Watching yourself do it feels like failure, though it is the first time that you have been present at the scene.

          And the late catches are what make the earlier ones possible. Each time you go back over an episode with some interest, you learn a little more of how it starts. For Simran there is a tightness in the hands, and before that a second of dread at the other person’s face.

          Scolding spoils this. If every catch is followed by a telling-off, you will soon stop catching. A plain ‘there it was’ does the job, even with nothing written down.
      - type: exercise
        kind: steps
        title: The latest showing
        intro: Take a pattern that you understand well, and the last time it happened.
        question: What were its stages, from the first faint sign to the point where you noticed?
        hint: The step right before you noticed is the one to listen for in future.
      - type: text
        kind: caution
        text: |
          A pattern that puts you or anyone else in danger, such as lashing out or driving after drink, cannot be left to change at this pace. Take it to a doctor or a therapist now.
  - id: knowing-why-is-not-enough-feels-false
    title: Fold your arms the other way
    minutes: 4
    blocks:
      - type: text
        text: |
          Try it now, or clasp your hands with the other thumb on top. It feels distinctly wrong, almost like someone else’s body. Yet your usual way is no more honest. You have only done it more.

          The sense of ‘this is really me’ is largely a sense of the familiar. So the first time you accept an offer of help, or let a silence run without filling it, you are likely to feel like a bad actor. Many people turn back here, on the grounds that they do not want to be fake.

          There is often more to it than novelty. The old way was how you kept your place with the people you needed. Dropping it sets off the alarm that it was built to keep quiet. You do the healthy thing and feel, for hours, that you are about to be in trouble.

          It may help to recall that the old way was once put on as well. No baby is born saying, ‘Don’t worry about me.’
      - type: text
        heading: New, or really not you?
        text: |
          Some new behaviour is a poor fit, particularly when it comes in borrowed language. Seamus has always met sympathy with a joke. When a friend asks about his wife’s illness, he tries, ‘Thank you, I’m feeling very vulnerable,’ and they both want to leave.

          The next time he says, ‘It’s rough, to be honest,’ and leaves off the punchline. This feels false too, like standing there in a hat. But the words are his and they are accurate. Driving home, he notices that he is less tired than he usually is after company.

          So ask whether what you said was true, and how you were the next day. How natural it felt at the time will be the last thing to change.
      - type: text
        kind: caution
        text: |
          With some people, the sense that you are about to be in trouble is correct. If the old way protects you from someone who scares or controls you, keep it for now and see ‘When a relationship is harming you’.
      - type: exercise
        kind: rate
        title: Wear it in
        intro: Think of one true sentence that the old you would never say.
        question: How much does it feel like somebody else’s line?
        low: It’s mine
        high: Pure acting
        task: Say it five times, aloud or in your head. Each time, change any word that you would not really use, while keeping the meaning. It may take many more goes than this for the number to move.
  - id: knowing-why-is-not-enough-missing-it
    title: Homesick for your worse self
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘You must feel so much better,’ people say to Yamileth, now that she no longer lives from one emergency to the next. She pays bills when they come. She has not had a midnight row in a year.

          She does feel better. She also feels like a house after the guests have gone. Nobody rings to see if she is all right. She has no stories. Some evenings she thinks of the old days, which she knows were dreadful, with something very like longing.

          It is hard to tell anyone this, when they are all so pleased. But a way of being that lasted for years was giving you something. It may have made you feel vivid, or needed, or blameless. It may have been a likeness to someone. Yamileth’s mother lived in the very same uproar, and being calm feels like having moved a long way from her.
      - type: exercise
        kind: choose
        title: What was good about it
        intro: Think of a habit of yours that has loosened, even a little. Give it its due.
        question: What do you miss?
        options:
          - The intensity
          - Being the one everybody needed
          - Being worried about
          - Always knowing whose fault it was
          - Having a reason not to try
          - The people I did it with
          - Being like someone I love
          - Knowing who I was
      - type: text
        heading: Missing it without going back
        text: |
          If you believe that you should be nothing but glad, the longing will seem to prove that the change was a mistake. Or it will go unspoken and be acted on, and you will find yourself starting a fire for the warmth.

          It is safer to miss it openly, as you might a town that you were right to leave. That old way got you through, when you had nothing better. Some of what it gave can be found by other means, and some is gone.

          Yamileth has started cooking her mother’s dishes, loudly, with all the pans. It helps on some evenings. On the others she says, ‘I miss it tonight,’ and that is as much as anyone need do.
      - type: text
        kind: caution
        text: |
          If what you miss is dangerous, such as heavy drinking, not eating or hurting yourself, tell a doctor or a therapist while it is still only a pull. ‘Need help now’ is there for when it is strong.
  - id: knowing-why-is-not-enough-no-longer
    title: You never notice hiccups stopping
    minutes: 4
    blocks:
      - type: text
        text: |
          There is no moment when you feel the last one. Some time later it occurs to you that they have gone, or it never occurs to you at all.

          Deep change is often like that. You expect to feel like a new person, and keep checking for it. But much of what alters is that certain things fail to take place. You send a message and do not reread it. Someone is short with you, and by lunch you have forgotten.

          There is nothing to notice, because your mind was on something else, and that is the very change.

          Meanwhile every relapse is an event, with a date and a stomach ache. So the record you keep is bound to be unfair. You also move on to being bothered by the next thing, and feel about as dissatisfied as ever.
      - type: text
        kind: example
        text: |
          ‘Two years of trying,’ says Sherif, ‘and I’m exactly the same. Dad made one remark on Sunday and I was upset all evening.’

          ‘And on Monday?’ says his husband.

          ‘I went to work. Why?’

          ‘You used to go to bed for two days. And we used to have to stop the car on the way there.’

          Sherif had forgotten about stopping the car.
      - type: text
        text: |
          To find absences, you have to go looking. Take an ordinary week from a few years back and walk through it, asking what you had to do then to get by. Think about what you dreaded, rehearsed or needed to recover from. Someone who knew you then may remember better than you do.

          Count the things that are shorter or rarer as well as those that have gone. The sore spot itself may always be there. And check that a thing has stopped because you can now bear it, since giving up going anywhere would also make for a quiet record.

          If you find nothing, it may be early days. Note what a bad week involves at present, so that you have something to look back on.
      - type: exercise
        kind: record
        title: Things that didn’t happen
        intro: Compare now with a time before you began working on this.
        fields:
          - label: Something I used to do that I had almost forgotten
          - label: Something that still happens but is over sooner
          - label: What I do with the time it used to take
          - label: Who might have noticed more than I have
