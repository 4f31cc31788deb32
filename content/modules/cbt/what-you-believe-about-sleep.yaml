id: what-you-believe-about-sleep
framework: CBT
level: 2
concerns: [sleep, anxiety]
topics: [rest, overthinking]
title: What you believe about sleep
summary: Check five frightening ideas about sleep against your own experience, so that a wakeful night has less riding on it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-you-believe-about-sleep-forecast
    title: Tomorrow has been ruined before
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘If I don’t get to sleep soon, I won’t be able to function.’ Few thoughts are better designed to keep a person awake. It announces a danger and sets a deadline, and your body responds by getting ready for action.

          If you have slept badly for a while, you have issued this forecast many times. You have also lived through every one of the days it was about. That is a large store of results, and most people never look at it. Once the day is under way, nobody goes back to mark the night’s prediction.

          To mark it, you first need to pin it down. What would not functioning look like?
      - type: text
        kind: example
        text: |
          Daoud interprets at a clinic. Awake at two, he is sure that he will lose his words in front of a patient and be sent home. In the morning he writes that on a bus ticket.

          That evening he adds what happened. His eyes stung all day. He had to grope for the word for ‘kidney’, and found it. He was short with his son at dinner. He got through six appointments, and one family asked if they could have him again.

          He reckons he has worked after a hundred such nights. He has never been sent home.
      - type: text
        text: |
          It was not a good day, and pretending otherwise would not help him. But the forecast had run two things together, how he would feel and what he could do. It was roughly right about the first and well out on the second.

          From that he can make a forecast that he will believe in the dark: ‘I’ll feel rough, and I’ll probably get most of it done.’ There is much less in that to stay awake for.

          One part of the warning deserves respect. If you are sleepy, you should not drive or do hazardous work, however well you cope otherwise.
      - type: exercise
        kind: rate
        title: Consult the results
        intro: Suppose that tonight turns out to be a poor night.
        question: How much of tomorrow do you expect it to wreck?
        low: None of it
        high: The whole day
        task: Go through the last day that followed a bad night, or only its morning. Count what you did, including dull things like getting dressed and answering people. Then count what you truly could not do.
  - id: what-you-believe-about-sleep-light-sleep
    title: Awake all night, yet you missed the rain
    minutes: 4
    blocks:
      - type: text
        text: |
          There is no such thing as noticing that you are asleep. You can only work it out afterwards, from a gap in your memory or the tail of a dream. When sleep is deep and long, the gap is obvious. When it is light and broken, it may leave no mark.

          In the lightest sleep, thoughts can carry on drifting, and you may still hear the odd sound. People roused from it often say that they were awake. And if you surface at one, at two and at three with the same worry each time, memory joins up the pieces. It hands you a single unbroken stretch of lying there.

          Cecily, who is 81, tells her neighbour that she did not close her eyes all night. She had the radio on low and heard every word. The neighbour asks if the downpour frightened her. Cecily looks out at the flattened geraniums. She also recalls, now, that the programme about Peru turned rather suddenly into one about cheese.
      - type: text
        heading: This does not mean you are making it up
        text: |
          Being told ‘You were asleep, I heard you’ is maddening. It sounds like a claim that you have nothing to complain of. A night that feels like eight hours awake is miserable, and such thin sleep may leave you far from refreshed.

          The reason to know about it is that ‘I got none’ is a frightening thought, and fright makes the next night lighter still. ‘I probably got some that I didn’t notice’ is usually nearer the truth, and easier to lie down with.

          Look for the signs in the morning only. Checking whether you are asleep yet is a sure way to wake up.
      - type: exercise
        kind: choose
        title: Traces of unnoticed sleep
        intro: Think of a night that felt completely sleepless. If no trace turns up, you can leave the question open.
        question: Did any of these happen?
        options:
          - An hour went by faster than an hour awake should
          - I missed a noise that others heard
          - A programme or story skipped ahead
          - My thoughts turned odd or dreamlike
          - I was in a position I don’t recall moving into
          - The alarm or the daylight took me by surprise
          - Someone came or went without my knowing
      - type: text
        kind: caution
        text: |
          Several nights of hardly any sleep while you feel unusually lively or fast is a different matter. Contact a doctor the same day.
  - id: what-you-believe-about-sleep-other-causes
    title: Last night, the usual suspect
    minutes: 5
    blocks:
      - type: text
        text: |
          You lose your keys after a good night and think, ‘Where are my keys?’ You lose them after a bad one and think, ‘Look what this is doing to me.’

          Once sleep is known to be a problem, it gets charged with everything. Each headache, slip and sharp word goes on its record, and no other enquiries are made. The record grows so long that by bedtime your whole life appears to hang on the next eight hours. It is hard to drift off under that sort of pressure.

          Meanwhile the other culprits go free, and some of them would be far easier to deal with.
      - type: text
        kind: example
        text: |
          By three o’clock, Cristian has a thick head and hates everybody. He slept for five hours, so the case seems closed.

          Going back over the day, he finds a few more things. He has had one coffee and no water. Lunch was a cereal bar. The stockroom where he works has no window, and he has been counting the same kind of hinge since ten. He is also dreading a call to his former wife.

          He cannot get the night back. He can eat a sandwich in the yard and make the call, and afterwards he feels about a third better.
      - type: text
        heading: Days that do not fit
        text: |
          If sleep alone decided your days, they would match your nights every time. Search for the exceptions. You have probably had a flat, foggy day after a long sleep. You may also have had a fine one on very little, because you were somewhere interesting with people you liked.

          Bear in mind that good sleepers are groggy when they first get up, and sag after lunch, and forget why they came into the room. They think nothing of it.

          The night does deserve some of the blame. The aim is to cut its share down to the true size. Next time you flag, even the two words ‘What else?’ will open the enquiry.
      - type: exercise
        kind: steps
        title: Line up the other suspects
        intro: Take today, or the last day you put down to bad sleep.
        question: What else could have played a part? Put whichever is easiest to fix at the top.
        hint: Think of food, water, air, sitting still, boredom, pain, a worry or a person.
  - id: what-you-believe-about-sleep-headlines
    title: Reading a sleep scare with your eyes open
    minutes: 5
    blocks:
      - type: text
        text: |
          Articles about the dangers of too little sleep are mostly aimed at people who could sleep and do not bother. They are mostly read by people who would give anything to sleep and cannot. The first group needs a nudge. The second is handed one more thing to think about at night.

          Sleep does matter for health. But a headline has been through several hands, each making it louder, and a few questions can turn it back down.
      - type: text
        heading: What to ask of it
        text: |
          Does it say ‘linked to’? That means two things were found together. Pain, illness, night work and money trouble all shorten sleep and also harm health in their own right. It can be very hard to tell what is causing what.

          Who was studied? Volunteers kept up all night in a laboratory are in a different state from someone getting broken sleep at home. Sometimes they turn out to be mice.

          How big was the risk to begin with? Buying a second raffle ticket doubles your chance of winning, and you will still probably go home without the hamper. A rise means little unless you are told the starting point.

          Is an average being passed off as a rule? Adults differ in the sleep they need, and eight hours is no pass mark.
      - type: text
        kind: example
        text: |
          Divya’s mother forwards her a piece saying that poor sleep destroys the brain. That night Divya lies there picturing the damage, minute by minute.

          In daylight she reads it to the end. Near the bottom, the researcher says that the effect was small and the cause is unknown. It does not wipe out her fear. But she can see that nothing in it was about what one Tuesday night does to one person.
      - type: text
        text: |
          You may be tempted to hunt for a soothing article to cancel the scary one. That search tends to turn up more scary ones. You already take sleep seriously, so further warnings have nothing to offer you, and scrolling past is allowed. A question about your own health is best put to a doctor who knows your history.
      - type: exercise
        kind: prompts
        title: Write the honest headline
        intro: Work from memory, with a claim about sleep that has stuck to you. Please do not go and look it up.
        questions:
          - What was the claim, and what did it leave you not knowing?
          - How would it read if it had to be accurate and boring?
  - id: what-you-believe-about-sleep-lost-ability
    title: Have you really forgotten how to sleep?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Something’s broken. I used to be able to do it, and it’s gone.’

          ‘You went off during the film on Saturday.’

          ‘That doesn’t count. I wasn’t trying to.’

          ‘And on the coach.’

          ‘That doesn’t count either.’

          ‘And you say you always drop off at six, once you’ve given up on the night.’

          ‘Yes. It’s typical.’

          Colm has had this conversation with his husband more than once. He hears each example as one more cruelty. Yet they are awkward facts for his theory, because a broken mechanism ought to be broken on coaches too.
      - type: text
        heading: Two explanations
        text: |
          One theory says that the ability has gone. Another says that it is intact, and is being overruled. The body will put off sleep whenever it senses a threat, which is a useful feature. After months of bad nights, bedtime itself can become the threat.

          The two theories predict different things. If the first were true, your sleep would be equally poor everywhere. If the second is true, sleep should slip through whenever the guard is down: when it does not matter, when you are meant to be awake, or when you have stopped hoping.

          Which you believe changes what you do. Someone who has lost a skill works hard to get it back, studies techniques and watches for progress. All of that keeps the guard up. Ask a good sleeper for their method and you will get a blank look, since they do not have one.

          Being overruled every night is still a real problem, and seeing it will not end it by Friday. But it is a problem that can be worked on. ‘Making bed a place for sleep’ deals with the practical side. For today, see if you can find one time that did not count, and count it.
      - type: exercise
        kind: record
        title: Which theory fits your facts?
        intro: Look back over the past few months, and include dozes.
        fields:
          - label: What I say has gone wrong with me
          - label: Times sleep came anyway
          - label: What those times had in common
          - label: A description that fits all of this
            hint: Perhaps beginning ‘I can sleep, and it gets held off when’
      - type: text
        kind: caution
        text: |
          After three months of frequent bad nights, or sooner if you are struggling, ask a doctor about CBT for insomnia. They can also look for physical causes. Be sure to mention it if you often fall asleep by day without meaning to.
