id: not-trying-to-sleep
framework: ACT
level: 1
concerns: [sleep, anxiety]
topics: [rest]
title: Giving up trying to sleep
summary: Take the struggle out of wakeful nights, and stop arranging your evenings and days around the chase for sleep.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: not-trying-to-sleep-effort
    title: Ask a good sleeper how they do it
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘What’s your method?’

          ‘My what?’

          ‘For getting to sleep. What do you do?’

          ‘I don’t know. I sort of lie there.’

          It is maddening, and it is the whole truth. People who sleep well have no technique. It is often the ones awake at three who have the most knowledge and the best discipline.

          Almost everything else in life gives way to effort, so when sleep goes wrong, you apply yourself. But trying is a waking activity. It means holding a goal in mind, doing something about it and checking how you are getting on.

          Sleep comes when those very things leave off. You may know the moment when you start to drift, think ‘It’s working’, and are wide awake again.

          This explains something that puzzles Gerard. Every evening he fights to stay awake through the news, and loses. He then goes up to bed, where he is allowed to sleep, and lies there like a plank. On the sofa he wanted nothing from himself. Upstairs he is at work.
      - type: text
        heading: So what do you do?
        text: |
          Your part is small. You can provide a dark place and a fairly regular time, and turn up. Whether sleep comes on a given night is not in your gift, which also means that a bad night is no failure of yours.

          The mind quickly spots an angle: ‘I’ll stop trying, and that will make me sleep.’ Then it lies there, not trying, with one eye open for results. Everyone does this, and there is no trick for getting round it. You can notice it, and go back to lying there.

          What is really on offer is a night with less fighting in it, and that is worth having however long you sleep.

          Tonight, see if you can catch one moment of trying. You need not even stop. Saying ‘That’s effort’ is a beginning.
      - type: exercise
        kind: choose
        title: Your night shift
        intro: Effort can be very quiet. Think back to the last time you lay awake.
        question: What work were you doing?
        options:
          - Holding myself perfectly still
          - Hunting for the right position
          - Keeping my eyes firmly shut
          - Trying to empty my mind
          - Relaxing as hard as I could
          - Checking whether I was drifting yet
          - Working out how many hours were left
          - Going through one method after another
  - id: not-trying-to-sleep-rituals
    title: Eleven things that must go right before bed
    minutes: 5
    blocks:
      - type: text
        text: |
          It began with a cup of camomile, which Ena liked. After a good night that followed a bath, she added the bath. Then came the pillow spray, the special glasses, the stretches and one particular recording of rain.

          Her evening now starts at half past seven and runs like the launch of a rocket. When her brother rings at nine, she looks at the phone in horror.

          Each item was sensible, and each was added after a bad patch. None has ever been taken away, because she dare not. Between them they deliver a nightly message: sleep is a fragile and dangerous business, and one slip will wreck it. She gets into bed as you would turn over an exam paper.

          A wind-down is a fine thing. The same bath can be a pleasure for one person and a precaution for another, so you cannot tell from the list. You have to ask what each step is being done for.
      - type: text
        heading: Two ways to tell
        text: |
          Think of having to skip it. If you would be a bit sorry, it is a comfort. If you would be frightened, it has become a charm.

          Or ask whether you would still do it if you knew that it made no difference to your sleep. Ena would keep the tea. She finds that she has come to loathe the rain.

          There is no need to sweep it all away. Choose the step you believe in least, and go without it for a week, letting the unease come to bed with you. Some of those nights will be bad, as some were before, and your mind will know exactly what to blame.

          You are doing it to get a piece of your evening back, so judge it by that. A gentler start is to do the same steps in the wrong order.

          Ena drops the stretches and rings her brother in the time saved.
      - type: exercise
        kind: record
        title: Comforts and charms
        intro: Go through what you do, and forbid yourself, in the last hours of the day.
        fields:
          - label: What I would keep even if it did nothing for sleep
          - label: What I do only because I am scared not to
          - label: The one I could loosen first
          - label: What I would like to do with that bit of evening
      - type: text
        kind: caution
        text: |
          Prescribed medicine and equipment, such as a breathing machine, are no part of this. Keep using them, and take any questions to whoever prescribed them. A steady bedtime that helps you manage bipolar disorder or epilepsy is no charm either, so hold on to it.
  - id: not-trying-to-sleep-quiet-rest
    title: Awake, warm and lying down
    minutes: 6
    blocks:
      - type: text
        text: |
          We tend to score the night in two columns, asleep and wasted. But there are very different ways of being awake. An hour of thrashing and doing sums leaves you wrung out. An hour of lying quietly, with nothing asked of you, costs far less.

          Rest does not do all that sleep does, and it would be false to say so. It has one great advantage, though, which is that you can choose it. It is available now, whatever happens later.
      - type: audio
        title: Nothing to get to
        script:
          - say: This is for bed or a chair, and never for a journey when you are driving. Your eyes can be open in the dark. Turn it off whenever you have had enough.
            pause: 5
          - say: You are awake. For the next couple of minutes, that does not have to change.
            pause: 12
          - say: Notice what is being done for you. Your head is being held up. So are your legs.
            pause: 20
          - say: Find one place that is fairly comfortable. It may be small, like the back of one hand on the sheet.
            pause: 25
          - say: The wish to be asleep may come by. Of course you wish that. Let it lie here too.
            pause: 20
          - say: For this minute there is nothing to answer, and no face to put on.
            pause: 25
          - say: Go back to the comfortable place, and have it for its own sake.
            pause: 30
          - say: The voice will stop now. If you are still awake, nothing has gone wrong. You can go on resting.
            pause: 5
      - type: text
        text: |
          Emmanuel spends his days lifting other people’s furniture. Awake at two, he used to lie there swearing. One night it strikes him that at two in the afternoon he would give a lot to be exactly here, flat, with nobody shouting ‘To your left.’

          Some nights he can feel that and some nights he cannot. On the ones when he can, he is tired next day without being bitter too.

          If lying there has turned into a fight that you cannot put down, you can rest in a chair with a low light for a while. Where getting up risks a fall, sit up against the pillows. ‘Making bed a place for sleep’ says more about when to move.
      - type: exercise
        kind: rate
        title: One minute off
        intro: You can try this by day as well, when less is riding on it.
        question: How willing are you to be awake and resting for the next little while?
        low: I can’t stand to be
        high: Quite willing
        task: Let whatever is under you take your weight. For about a minute, attend to the most comfortable part of you, or the least uncomfortable.
  - id: not-trying-to-sleep-regulars
    title: Evening, Money. Evening, That Thing I Said
    minutes: 4
    blocks:
      - type: text
        text: |
          Whoever runs an all-night café gets to know the regulars. There is the one who comes in at two to talk about his divorce, and the one who thinks the roof is about to fall in. She does not bar them, which would mean a scene. Nor does she pull up a chair. She says, ‘Evening, Frank,’ and goes on wiping the counter.

          Night thoughts feel like urgent news. Yet if you kept a list for a week, you would probably find the same four or five, saying much the same words. They get such a hearing because it is dark, you are tired and there are no other customers.

          Giving each a name lets you know it at the door. You cannot say ‘Ah, it’s Money’ and be wholly lost in money at the same instant. And a greeting is restful in a way that the other choices are not. Throwing a thought out takes force, and answering it takes wit, and both of those wake you further.
      - type: exercise
        kind: steps
        title: Tonight’s likely customers
        intro: This is best done by daylight. Keep the names short and not too hostile. Knowing even one by sight is useful.
        question: Who are your regulars, in their usual order of arrival?
        hint: Don’t forget the one who says how awful tomorrow will be.
      - type: text
        heading: After hello
        text: |
          Have a counter to go back to, such as the feel of the pillow on your cheek. The thought will speak up again, and you can nod again. Greeting it is no hint that it should leave.

          Fatima has Rent, Mum’s Cough and You’ll Be Useless Tomorrow. The cough is the cunning one. It says, ‘This time it’s important,’ and she is ten minutes into the conversation before she notices she has sat down. Then she says, ‘Oh, it’s you,’ and finds the pillow.

          It does matter, as it happens, and one lunchtime she books her mother an appointment. A real concern can be given proper time by day. It still drops in that night, out of habit.

          Some visitors are of another kind. Terrifying memories need a therapist’s help, so do not make yourself lie there with them. If the night brings thoughts of suicide, put the light on and open ‘Need help now’.
  - id: not-trying-to-sleep-keeping-plans
    title: All the things sleep has been given
    minutes: 5
    blocks:
      - type: text
        text: |
          First Fritz gave up band practice, because it ended at ten. Then he stopped staying over at his daughter’s. He no longer books anything for a morning, in case of a bad night, or for an evening, in case it causes one. He has handed all this over, and he sleeps no better than he did.

          Each sacrifice made sense by itself. Together they have raised the stakes. When a poor night means that tomorrow is cancelled, there is a great deal to lie awake about. And the emptied days leave him little to think of except how tired he is.

          It is worth asking what you wanted the sleep for. Most people say it is so that they can enjoy things and be good company. Those are the very things being traded away to get it.
      - type: text
        heading: Going tired
        text: |
          The other course is to keep the plan and take the tiredness with you. You will be there with gritty eyes, at perhaps two thirds of your best. Decide by whether the thing matters to you, and try not to decide at five in the morning, when nothing seems possible.

          If the whole of it is beyond you, keep a part, like the first hour or a phone call in place of the visit.

          Fritz goes back to the band after a wretched night, by bus. He yawns, and comes in early on the second march. For most of two hours he is a trombonist, and only now and then a man who cannot sleep.

          That night is no better than usual. He had not gone for the sake of the night, and he puts the next practice in his diary.
      - type: exercise
        kind: plan
        title: One thing to take back
        intro: Choose something you care about and tend to drop for sleep’s sake.
        ifPrompt: At what moment will you be tempted to call it off?
        thenPrompt: What will you go ahead with, and how will you get there safely?
      - type: text
        kind: caution
        text: |
          Never drive or use dangerous machinery when you are drowsy. Those plans should change. So should any that would set off a crash, if you have an illness that works that way. With bipolar disorder or epilepsy, or in pregnancy, guarding your sleep may be wise. Check with a clinician before taking back anything that means later nights.

          See a doctor if poor sleep has spoiled your days for a month or more. Go sooner if you snore loudly, gasp in the night or nod off without meaning to, or if you are barely sleeping and feel full of energy.
