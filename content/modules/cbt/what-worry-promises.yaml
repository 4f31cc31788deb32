id: what-worry-promises
framework: CBT
level: 2
concerns: [anxiety]
topics: [overthinking]
title: What worry promises you
summary: Check the beliefs that keep worry going, both the ones that say you need it and the ones that say you cannot stop.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-worry-promises-prepared
    title: Nine hours of worry and one spare shirt
    minutes: 5
    blocks:
      - type: text
        text: |
          If you could press a button and never worry again, would you? Many worriers hesitate. Miserable as it is, it seems to be the reason they are never caught out. Nobody gives up a habit that they believe is holding their life together.

          So it is worth checking what it delivers. Balraj has to travel to another city to give a toast at an engagement. Over the week before, he reckons, he worries for nine hours. Afterwards he lists everything he did as a result. He booked an earlier train, printed his words and packed a spare shirt.

          Those were good ideas, and he had all three on the first evening. The remaining hours went on scenes of people not laughing. He arrived so short of sleep that he left the present on the train.

          Worry and preparing happen at the same time, so worry gets the credit. If you have always done both, you have never seen what preparing can do alone.
      - type: text
        heading: ‘At least I’ll be braced’
        text: |
          This is the second half of the promise, that suffering in advance will take something off the bill. Think of a time when bad news came after weeks of dread. Did it hurt less? People mostly say that it hurt as much as ever, and that they met it already tired.

          You can run a comparison on something minor. Give it ten minutes with a pen, do whatever you wrote down, and decline further meetings on the subject. Then see whether you were any less ready than usual.

          You will probably feel less ready, as though you had left the house without a coat. Go by what happens. If even a small trial seems reckless for now, think of someone you know who is both reliable and calm, and ask how they get ready.
      - type: exercise
        kind: record
        title: What did the hours buy?
        intro: Use an event that is now over, and that you worried about a good deal.
        fields:
          - label: The event, and my rough hours of worry
          - label: What I did to prepare
          - label: How long it took to think of those things
          - label: What the rest of the time did to me
          - label: A small event where I could try the ten minutes alone
  - id: what-worry-promises-caring
    title: Love that never reaches the other person
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I was awake half the night about you.’

          ‘Oh, Gran. You mustn’t.’

          ‘Well, somebody has to. Are you eating? Is that street lit? You sound as if you’ve got a cold.’

          ‘I’m fine. Everything’s fine.’

          He is nineteen and new to the city, and everything is not fine. He had rung to say that he was lonely. But he does not want to cost her the other half of the night.

          In many families, worry is how love is spoken. To stop would feel like going off duty, or like proof of a cold heart. Some people also half believe that their worrying keeps the other person safe, and that the one carefree evening will be when the phone rings.

          The love is real, and it is why the worry picks this person. But they are separate things. Her sleepless hours did not light his street. The only part that reached him was a reason to tell her less.
      - type: exercise
        kind: prompts
        title: From the receiving end
        intro: It is easier to see the difference when you are the one being cared for.
        questions:
          - Who has made you feel well looked after, and what did they do?
          - How much of that depended on their being anxious about you?
          - Think of someone you worry over. What could you do this week that they would notice and like?
      - type: text
        heading: Send something that arrives
        text: |
          You cannot help the first pang, and there is no need to. When it comes, you might treat it as a reminder that you love someone, and ask whether there is anything to deliver. It could be a recipe, a lift, or a question with no checking in it. A one-line message is enough.

          Often there is nothing to do, and you go back to your evening. Expect a stab of guilt the first time you realise that you have not thought about them for hours. Then look and see whether you love them any less.

          The next week, his grandmother tries ‘What’s it like there in the evenings?’ and holds her tongue. After a moment he says, ‘A bit quiet, actually.’
  - id: what-worry-promises-interrupted
    title: Where does it go when the doorbell rings?
    minutes: 6
    blocks:
      - type: text
        text: |
          Aisling says that once her worrying starts, nothing on earth can stop it. On Tuesday she was deep in it when a neighbour knocked about an escaped rabbit. She spent twenty minutes under a hedge. Back indoors, she had to think for a second to recall where she had got to.

          Anything that will pause for a rabbit can be paused. You will have had your own interruptions, and finding one is useful even if you skip the practice below.

          Worry feels unstoppable partly because two things get lumped together. The first ‘what if’ pops up by itself, and nobody can prevent that. What follows is more like a conversation, in which you answer, picture it and ask what then. You can leave your side of that unsaid, even while the thought is still hanging there.
      - type: exercise
        kind: rate
        title: Test the brakes
        intro: Answer from your gut first, and again once you have tried it.
        question: How strongly do you believe that your worrying cannot be interrupted?
        low: I can break in
        high: It is wholly beyond me
        task: Play the recording, or do it alone. Worry about something minor for twenty seconds, break off to name things around you, then repeat. A gap of any length is evidence.
      - type: audio
        title: Start, stop, start, stop
        script:
          - say: Do this somewhere quiet, and not at the wheel. Leave your eyes open throughout. If it gets too strong, switch it off.
            pause: 4
          - say: Choose a small worry, such as a late parcel. Now worry about it on purpose.
            pause: 20
          - say: Leave it there, in the middle of the sentence. Look around and count everything with a corner.
            pause: 18
          - say: Now go back, and pick up the worry where you left it.
            pause: 18
          - say: And leave it again. Think of a food for each letter, starting from A.
            pause: 20
          - say: This time there is no task. If the worry speaks, let it go unanswered, like a phone ringing next door.
            pause: 20
          - say: That is the end. Think back over whether there were any gaps, and who made them.
            pause: 6
  - id: what-worry-promises-harm
    title: ‘All this worrying is going to make me ill’
    minutes: 5
    blocks:
      - type: text
        text: |
          At some point in a long night, the subject can change. You began with the car insurance. Now you are thinking about what all this must be doing to your heart, or whether this is how people lose their minds.

          That second worry is a particularly good trap. If worrying is dangerous, you must stop at once. So you try to force it out, and keep checking whether it has gone, which brings it back. Each return now looks like harm being done, and gives you more to worry about.
      - type: text
        kind: example
        text: |
          Bill read a headline saying that stress kills, and has been trying urgently to relax ever since. He fears that one day his mind will give way, like a rope.

          His daughter asks when his worst ever stretch was. It was the winter the farm nearly went under, thirty years ago. He worried day and night for four months.

          And what happened to his mind? He thinks about it. He was tired and bad company. He also did the lambing and the tax return. If there is a breaking point, four months of his best efforts did not find it.
      - type: text
        heading: A fair account of the risk
        text: |
          Worry has real costs. It can spoil sleep, tighten muscles and take the pleasure out of things. Strain that goes on for years is one of many influences on health, and is a sound reason to get some help.

          That is a slow matter, though, and one night of worrying will not decide it. A bout of worry is ordinary thinking stuck on an unpleasant subject. It does not wind tighter until something snaps. Left alone, it tends to peter out, as all of your earlier ones have.

          So when the second worry starts, you can afford to be unimpressed. Something like ‘I’m worrying again, how tiresome’ leaves you with only the car insurance. Even noticing the moment when the subject changes takes some of the force out of it.
      - type: exercise
        kind: plan
        title: Keep it to one layer
        intro: Prepare a reply that is true and rather bored.
        ifPrompt: What frightening thought about your own worrying tends to turn up?
        thenPrompt: What will you remind yourself about how past bouts have ended?
      - type: text
        kind: caution
        text: |
          Have any new physical symptom checked, without assuming that worry caused it. Chest pain or severe breathlessness calls for emergency help. And if you have felt unable to control worry on most days for months, tell a doctor or a therapist, including what you fear it is doing to you.
