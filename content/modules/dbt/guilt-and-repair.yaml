id: guilt-and-repair
framework: DBT
level: 2
concerns: [relationships, self-worth]
topics: [shame, communication]
title: Guilt and putting things right
summary: Work out whether your guilt is earned, apologise and make amends when it is, and stop paying when it is not.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: guilt-and-repair-own-code
    title: Which rule did you break, and is it yours?
    minutes: 5
    blocks:
      - type: text
        text: |
          On Sunday night, Farzana feels guilty about two things. She stayed in bed until ten. And on Friday, to fill a silence, she told a colleague about a friend’s fertility treatment.

          The two feel much the same, a sort of sour weight. If anything the lie-in is heavier, because she has had more practice at feeling bad about that.

          Guilt goes off whenever a rule is broken. It does not check who wrote the rule, or whether you still agree with it. So the strength of the feeling is a poor guide to whether you have done wrong. You have to get the rule out and read it.

          Farzana’s first is ‘Decent people are up by seven.’ Written down, it is plainly her father’s, from the years when he had a shop to open. She would not teach it to a child or think less of a friend who broke it.

          Her second is ‘What people tell you in trust, you keep.’ She would teach that one. She would be hurt if it were broken against her, and she would hold to it even if nobody could ever find out. That guilt is hers, and it has something for her to do.
      - type: exercise
        kind: prompts
        title: Read the rule
        intro: Choose one everyday thing that is pricking you. Getting the rule into words is the main work, and the rest can wait.
        questions:
          - What rule did you break? Write it as it would appear on a sign.
          - Would you want someone you love to live by it? Why, or why not?
          - If it is nearly right, how would you reword it?
      - type: text
        heading: Is this a way to wriggle out?
        text: |
          It could be, if you rewrote the rules each time they pinched. The guard against that is to ask whether you would accept the new version from other people. An honest check will sometimes leave you feeling worse, as it did Farzana about Friday.

          Nor is a rule false because you inherited it. Much of what your family or faith gave you may be what you would choose. Often a good value has only been stretched, so that ‘Care for your parents’ has become ‘Never let them be displeased.’

          When the rules are set by someone you fear, and keep changing so that you are always in the wrong, making amends will not end it. That is a matter for ‘When a relationship is harming you’.
  - id: guilt-and-repair-apology
    title: Sorry if, sorry but, and sorry that
    minutes: 5
    blocks:
      - type: text
        text: |
          Eoin promised to be at his sister’s first gig, and went to the pub instead. He has three goes at a message.

          ‘Sorry if you were upset about Thursday.’ He knows she was. The ‘if’ makes the harm a matter of opinion, and the subject of the sentence is her reaction. He does not appear in it at all.

          ‘Sorry I missed it, but it’s been a mad week and you only reminded me once.’ Now he appears, with a lawyer. By the end she is the one who owes an apology.

          ‘I’m sorry that I didn’t come. I said I would, and you were looking out for me. That was a rotten thing to do on your first night.’

          The third is hard to send. It leaves him with no cover, and that is the reason it can work. Someone who has been hurt wants to know that you see the same event they do. Until they hear it, they have to keep making the case.
      - type: text
        heading: What to do with your reasons
        text: |
          The ifs and buts creep in because you want it known that you are not a bad person. Your reasons may even be true. They can be given later, if you are asked. If the other person had a share in it, that can have its own conversation on another day. You can be fully sorry for your part without claiming the whole.

          There is an opposite way to spoil it. ‘I’m the worst brother alive, I hate myself’ sounds more sorry, yet it obliges her to look after him. Keep the attention on what it was like for her.

          Then stop, and let her answer. She may want to tell you about it at more length than you would like. Hearing that out is the second half of the apology.

          If you cannot yet say it without the ‘but’, write both halves down here and wait a day. And if they have asked not to hear from you, leaving them in peace is the apology.
      - type: exercise
        kind: record
        title: A clean draft
        intro: Pick something modest that you do regret. Nothing here gets sent.
        fields:
          - label: Everything I want to say in my defence
            hint: Get it out, then leave it in this box
          - label: I am sorry that I
            hint: Name the act
          - label: What that was like for you
      - type: text
        kind: caution
        text: |
          With a person who controls or threatens you, an unguarded apology may be kept and used as a weapon. Read ‘When a relationship is harming you’ before you offer one.
  - id: guilt-and-repair-matching
    title: Flowers will not mend a ladder
    minutes: 4
    blocks:
      - type: text
        text: |
          A man borrows his neighbour’s ladder and backs his car over it. He feels awful, and goes round with a huge bunch of lilies. The neighbour, who cleans windows for a living, now has lilies and no ladder.

          Guilt wants relief, and it will take the nearest kind. It tends to suggest a gesture that shows how bad you feel. A repair starts from the other end, by asking what this person has less of because of what you did.

          With ladders that is easy. Other losses take more thought, but they have shapes too. If you cost someone time, you can take a job off them. If you left them alone with something, you can turn up. If you damaged their name, the repair belongs in front of the same people who heard the damage.

          Gerda blamed a junior cook for a wrong order, loudly, during service, and later found it was her own mistake. A quiet word in the storeroom would have been much more comfortable. She says it at the next day’s briefing, with everyone there. It takes fifteen seconds, and he stands differently for the rest of the shift.
      - type: text
        heading: Size, and when to stop
        text: |
          Too much is a mismatch as well. A lavish repair for a small wrong puts the other person in your debt. If you are unsure, make an offer and let them amend it, which is less work for them than ‘What can I do?’

          Lost trust is the slow one. No single act restores it, only doing what you said, many dull times over.

          Some things cannot be given back, and some people are gone or want no contact. Then you can do right by the next person in their position. And where you cannot afford the whole repair, a first instalment with an honest date is worth more than a grand promise.
      - type: exercise
        kind: choose
        title: What are they short of?
        intro: Think of one wrong you would like to put right. Find the loss, then add a repair of the same shape in your own words.
        question: What did it take from them?
        options:
          - Money or a belonging
          - Time or rest
          - Credit for their work
          - Their standing with other people
          - An occasion they had looked forward to
          - Company when they needed it
          - Being able to rely on me
          - I don’t know, and need to ask
      - type: text
        kind: caution
        text: |
          A fair repair has an end. If someone uses your mistake to justify watching you, scaring you or taking your freedom, see ‘When a relationship is harming you’.
  - id: guilt-and-repair-not-yet
    title: Are we all right now? Are we, though?
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Thanks for saying that,’ her friend wrote. ‘I need a bit of time.’

          That was on Monday. On Tuesday, Erin sent a heart. On Wednesday she sent a funny dog, and then, ‘Hope we’re OK?’ By Friday she has begun to feel wronged. She owned up, she paid the money back, and she did it all properly. How long is she supposed to be punished for?

          It is easy to treat an apology as a coin, with forgiveness due to drop out of the slot. But you and the other person are on different clocks. You may have been living with the thing for weeks, and saying sorry felt like the end. For them it can be the start, the first time they have been sure that it happened and was wrong.

          Each ‘Are we OK?’ asks the hurt person to set that aside and make you feel better. Press hard enough and you may get a ‘Yes, fine.’ Forgiveness obtained that way tends to come undone, and now they cannot even tell you they are still sore.
      - type: text
        heading: What waiting well looks like
        text: |
          Say once that there is no hurry and that you will leave the next move to them. If you have to meet, be friendly and ordinary. Going about with a stricken face is another way of asking. Keep up whatever change you promised, without pointing to it. If they have asked for no contact, that covers messages through friends too.

          The discomfort has to go somewhere, so take it to someone outside the matter, or to a page. You can know that you have done your part before they have said so. They might come round in a month, or partway, or never, and the repair was right in any case.

          Erin types, ‘I’ve been crowding you. Take as long as you need.’ Then she moves the chat to where she cannot see it. It has been sixteen days.
      - type: exercise
        kind: plan
        title: When your thumb is over their name
        intro: Use a present wait or a likely one. Plan only as far as tonight, if further is too hard.
        ifPrompt: When does the need to check on them get strongest?
        thenPrompt: Where will you take that feeling, so that it does not land on them?
      - type: text
        kind: caution
        text: |
          Needing time is different from holding a fault over you to keep you obedient or afraid. If that is what is happening, patience is the wrong tool, and ‘When a relationship is harming you’ may help.
  - id: guilt-and-repair-not-wrong
    title: Still paying for having moved away
    minutes: 5
    blocks:
      - type: text
        text: |
          Nine years ago Gopal left his home town to train as a nurse, and he has been making up for it ever since. He spends every holiday there. He arrives with presents he cannot afford, and takes care never to mention that he likes his life. He has thought it through many times, and he does not believe it was wrong to go.

          You might expect so much paying to have cleared the debt. It works the other way. Each time he makes amends, he behaves like a man who has done harm, and the guilt takes that as confirmation. A real wrong has a size and can be paid off. This has no size, so there is no last instalment.

          People do it over being ill, ending a relationship, earning more than a brother or needing an evening alone. Someone may really have been sad as a result. You can care about that without having wronged them.
      - type: text
        heading: Stop the payment and keep the love
        text: |
          When guilt does not match your values, the way through is to go on doing the thing, openly, and leave off the penance. To tell which acts are penance, ask whether you would still do them if you knew for certain that you owed nothing. Gopal would still ring his mother on Sundays. He would not have bought the television.

          On his next visit he brings a box of sweets. When his aunt asks about the city he says, ‘I’m happy there.’ The guilt roars, as it usually does at first. His aunt sniffs. His mother, later, asks to see a photo of his flat, which she has never been shown.

          It takes many repeats for the feeling to catch up. Start with your smallest payment, or with noticing it as you make it.
      - type: exercise
        kind: prompts
        title: Go through the standing orders
        intro: Think of something you feel bad about and, on reflection, do not consider wrong.
        questions:
          - What do you do, or go without, to make up for it?
          - Which of those would you keep if you owed nothing?
          - Which one could you skip this week?
      - type: text
        kind: caution
        text: |
          Do not test this on someone who enforces the debt with fear or control. ‘When a relationship is harming you’ comes first.

          Guilt about nearly everything can be a sign of depression, so take that to a doctor. If you feel that others would be better off without you, use ‘Need help now’.
