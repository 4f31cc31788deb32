id: putting-down-a-grudge
framework: ACT
level: 3
concerns: [relationships, stress]
topics: [anger, family]
title: Putting down a grudge
summary: Give an old wrong less of your time, without excusing it, making up or waiting for an apology.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: putting-down-a-grudge-hours
    title: The speech you give in the shower
    minutes: 5
    blocks:
      - type: text
        text: |
          It is a very good speech by now. It sets out the dates, foresees their excuse and demolishes it. You have delivered it while driving, while chopping carrots and through the whole second half of a film.

          Let us take it that every word is true. You were wronged, and they got away with it. People who urge you to move on often start by chipping at that, and so you have to go through the evidence again. Here it can stand.

          That frees you to look at a different matter, which is how long it all takes. Rehearsing does not feel like spending time. It feels like working on the case, as if a hearing were coming up. Anger is also livelier company than hurt, so there can be a grim pleasure in it.
      - type: exercise
        kind: record
        title: A timesheet for the case
        intro: Take an old grievance over something that has stopped. Rough guesses will serve. Leave out what they did, or you will be off again.
        fields:
          - label: Minutes a day arguing with them in my head
          - label: Time spent retelling it, or looking them up
          - label: Places and people I miss out on because of it
          - label: What I was in the middle of, the last time it took over
      - type: text
        text: |
          Rupert’s brother cleared their mother’s house without telling him, and sold the piano. That was four years ago. Rupert makes it about half an hour a day, which comes to a month of days and nights. His brother has attended none of these sessions. The person who has sat through them is Rupert’s wife, who can mouth the part about the piano stool.

          His first response to the figure is fresh rage, since here is another thing his brother has taken. His second is to wonder what he used to think about in the shower.

          You cannot stop the opening line from arriving. The choice comes a little later, when you notice that you are in paragraph two. You might say, ‘The piano speech,’ or whatever yours is called, and feel the water on your back. The anger can remain while you do.

          For today it would be something to catch it once, even at the very end.
      - type: text
        kind: caution
        text: |
          Memories of violence or terror that force their way in are a different thing from a grudge, and are no fault of yours. Leave those out of this, and ask a therapist about help for trauma.
  - id: putting-down-a-grudge-separating
    title: Four things sold in one box
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Can’t you let it go?’ says the family, with a wedding coming up. What they mean is that you should agree it was not so bad, feel warmly again and sit next to him. Offered that bundle, a self-respecting person may well keep the grudge.

          But the box holds separate things, and you can take any one without the others.

          - Excusing is deciding that it was not really wrong.
          - Trusting is expecting that they will not do it again.
          - Reconciling is having them back in your life, which takes two.
          - Letting go is ceasing to spend your days on making them pay.

          Only the last is meant here, and even that is up to you. It can be done in complete privacy. The other person need never hear of it, and you need not call it forgiveness.
      - type: text
        heading: When the grudge is the fence
        text: |
          Qamar’s cousin borrowed money for a funeral and spent it on a motorbike. She has noticed that whenever her anger starts to cool, she stokes it on purpose. She is soft-hearted, and fears that without it she would lend to him again.

          Many grudges are kept for this reason. They are doing the job of a decision. Once the decision is properly made, they can be relieved of it.

          So she makes one. She will never lend to him, however she happens to feel, and she will be civil at weddings from a different table. This holds on days when she is furious and on days when she remembers him as a sweet little boy. She no longer has to guard against her own good moods.

          Her aunt still thinks she is being hard. Letting go in this sense may not satisfy the people who were asking for it.
      - type: exercise
        kind: choose
        title: Take only what you want
        intro: With one person in mind, pick any mixture. They do not have to match.
        question: Which of these do you choose, for now?
        options:
          - I go on holding that it was wrong
          - I keep my distance
          - I am polite, and no more
          - I see them, and do not rely on them
          - I stop stoking the anger when it cools
          - I stop trying to get others on my side
          - I would like to be close again
          - I am not ready to put any of it down
      - type: text
        kind: caution
        text: |
          If the person frightens or controls you, your anger may be a warning worth keeping, and nobody should press you towards contact. See ‘When a relationship is harming you’ before any of this.
  - id: putting-down-a-grudge-no-apology
    title: The sorry that is not in the post
    minutes: 6
    blocks:
      - type: text
        text: |
          Her father refused to pay for her training, and paid for her brother’s. Radhika is forty-six now, and he is eighty. On each visit she steers the talk towards those years and leaves a gap. He fills it with news of his gutters.

          She has also never framed the diploma she got at night school. It would look as though no harm had been done.

          Waiting for an apology can quietly require you to stay injured. Your unhappiness is the evidence, and if you were to flourish, the case might be closed without a hearing. So a part of your life is put on hold, and the only person who can release it is the one who let you down.

          The wish is entirely reasonable. But whether someone can apologise depends on how much shame they are able to face. It has little to do with how much you are owed. Some of the largest debts are held by the people least able to admit them.
      - type: text
        heading: What would it have said?
        text: |
          An apology carries several messages. It says that the thing happened, that it mattered and that you deserved better. It also says, ‘I care that I did it.’ That last one only they can give, and going without it is a real loss. The others are true whoever says them.

          When you stop waiting, what often comes up from under the anger is sadness. It may help to know that beforehand. The hope will flicker again, too, at birthdays or when they fall ill. You can notice it without setting out a chair for it.

          Radhika writes down the words she wants, and finds that the line she needs is ‘You were as clever as he was.’ She shows it to an old school friend, who says, ‘Cleverer.’ It is the wrong voice, and she cries anyway. She has got as far as measuring for a frame.
      - type: exercise
        kind: prompts
        title: The words you are owed
        intro: Nothing here is for sending or raising with them. Stop if it opens more than you want open tonight.
        questions:
          - What is the one sentence you most want to hear?
          - Who else knows it to be true, counting yourself?
          - If you knew for certain it would never come, what would you stop putting off?
      - type: text
        kind: caution
        text: |
          The after-effects of abuse are nothing you are holding on to, and a therapist can help with them. Do not go seeking an apology from someone you fear. If they are still in your life, ‘When a relationship is harming you’ comes first.
  - id: putting-down-a-grudge-standing-for
    title: Keep the principle and lose the opponent
    minutes: 4
    blocks:
      - type: text
        text: |
          Plenty of people have treated you carelessly, and you have forgotten most of them. The one that stuck probably trod on something you hold dear, like loyalty, fair shares or keeping your word.

          That is part of why a grudge is hard to drop. It seems to be the only thing still insisting that the principle matters. Giving it up would feel like changing sides.

          Yet resenting a breach of fairness adds no fairness to the world. And a grudge can slowly turn you against the very thing it guards. Someone who was betrayed stops confiding. Someone whose generosity was abused becomes careful and mean. The wrongdoer ends up setting your standards.
      - type: text
        kind: example
        text: |
          A head chef once put Waleed’s dish on the menu under his own name, and won a prize for it. For years after, Waleed hid his notebooks and showed the juniors nothing.

          Asked what exactly was trampled, he says, ‘You say whose work it is.’ He notices that he cannot remember when he last did. That Saturday a customer praises the flatbread, and he brings the nineteen-year-old out of the kitchen, floury and appalled, to be thanked. He enjoys this more than anything else that month.
      - type: text
        text: |
          To find yours, finish the sentence ‘You don’t do that to people.’ Then turn it over and say what you do do. ‘You don’t vanish when someone is ill’ becomes ‘You turn up.’

          Check who the act is for. If you are picturing your enemy hearing about it, they are still the audience. That is a normal way to start, and you can keep bringing your eyes back to the person in front of you. When you have nothing to spare for others, the one you treat fairly today can be yourself.

          You owe the wrongdoer no thanks for any of this. You cared about the principle before they came along, which is why it hurt.

          If anger keeps spilling on to people who did nothing, or you find yourself planning revenge, get help from a doctor or a therapist without delay.
      - type: exercise
        kind: plan
        title: Let the sting be a reminder
        intro: The old resentment is going to come round anyway, so give it an errand.
        ifPrompt: What usually brings the grievance back to mind?
        thenPrompt: What will you do for someone that day, in the way it should have been done for you?
