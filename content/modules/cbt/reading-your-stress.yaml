id: reading-your-stress
framework: CBT
level: 1
concerns: [stress]
topics: [work, health]
title: Reading your own stress
summary: Work out what is weighing on you, notice overload sooner, and pick the kind of relief that fits.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: reading-your-stress-scales
    title: The same life that you managed last year
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I don’t know what’s wrong with me. Nothing’s changed.’ Babak has the same delivery round, the same two children and the same rent as a year ago. Then he was fine, and now he grinds his teeth.

          He is looking at only one side of the scales. Stress comes when what is asked of you outweighs what you have to meet it with. That second side holds time, money, health, skill, help, and some say in how things are done.

          Since last year, the neighbour who took the children on Wednesdays has moved away. His knee has started to ache. An app now sets his route, where he used to choose it. Nothing has been added to his load, and three things have been taken from under it.

          Lost supports are easy to miss, because they never appear on a list of things to do. People who miss them tend to decide that they have become weak.
      - type: exercise
        kind: record
        title: Both sides of your scales
        intro: Stay with this month. If you have the energy for one box only, make it the third.
        fields:
          - label: What others and life are asking of me
          - label: What I am asking of myself on top
            hint: Standards nobody else has set
          - label: What I used to have to lean on, and have less of now
          - label: What I still have, including anything I am not using
      - type: text
        heading: Who does the weighing
        text: |
          Your body reacts to your estimate of each side, and estimates can be off. Under strain, everything looks urgent and offers of help slip the mind. So read your lists once more. Does each demand really have to be met, now, to that standard? Has anyone said ‘let me know if you need anything’?

          Babak remembers that another parent did offer to share the school run. That will help with Wednesdays. It leaves the knee and the app.

          You may check and find that your estimate was right. Plenty of people are asked for more than anyone could give, with too little pay or help. If your scales show that, then stress is an accurate reading of your situation, and you can stop searching your character for the fault.
  - id: reading-your-stress-early-signs
    title: The first thing to go is the singing
    minutes: 5
    blocks:
      - type: text
        text: |
          Overload seems to come from nowhere. One day you are managing, and the next you are in tears because a bin bag split. Looked at afterwards, there was usually a run-up of a week or more, and it tends to follow the same order each time.

          You miss it because pressure points your attention at the task. The early stage may even feel good, all brisk and efficient. So asking ‘Am I stressed?’ gets a no until quite late. Small changes in what you do are easier to trust.
      - type: text
        kind: example
        text: |
          Astrid asks her flatmate whether he can tell when she is heading for a bad patch. He does not even have to think.

          ‘You stop singing in the kitchen. Then you start eating standing up. Then you lose your keys, and about three days after that you shout at the printer.’

          She had only known about the printer.
      - type: text
        text: |
          The earliest sign is often something that stops, which makes it hard to see from inside. The plants go dry, or you no longer send your brother silly pictures. Later signs are louder, such as snapping, silly mistakes or waking at five with a list.

          The quiet ones are worth more, since they come while you still have choices. At the singing stage, Astrid could put things right by moving one shift or keeping Sunday free. By the printer stage she is too frayed to work out what to move.

          To find your own order, start from the last time you boiled over or ground to a halt, and work backwards. Or skip the remembering and ask someone who sees a lot of you. Pick a calm moment, and try not to argue with the answer.
      - type: exercise
        kind: steps
        title: Your run-up, in order
        intro: Use things that a person sharing your kitchen could see or hear. When you have finished, notice which number you are at today.
        question: What changes as pressure builds, from the very first sign to the last?
      - type: text
        kind: caution
        text: |
          Headaches, stomach trouble or a racing heart should never be written off as stress. Have a doctor look at anything new, changing or lasting. Get emergency help for chest pain or severe breathlessness.
  - id: reading-your-stress-hassles
    title: A drawer that sticks eleven times a day
    minutes: 5
    blocks:
      - type: text
        text: |
          The shower runs cold. The charger works only at one angle. The lift is out again, so you go round by the ramp, and miss the bus. The clinic’s website wants a password, rejects it, and then will not let you choose it as your new one.

          At six, someone asks how your day was. You say that nothing happened, and wonder why you could scream.

          Big events get recognised. People send cards, and you make allowances for yourself. Small hassles are each too petty to mention, so they never get added up. Yet every one calls for a little burst of effort and self-control. When they come close together, you meet the next before you have settled from the last.

          They are not shared out fairly, either. Being short of money, disabled or new to a country adds dozens to a day. If that is your life, you are doing a good deal of work that others never see.
      - type: text
        heading: Multiply before you dismiss
        text: |
          Try counting yesterday’s on your fingers, from waking onwards. Then pick out the repeaters. A sticking drawer costs five seconds and a flash of temper. At eleven times a day, that is about four thousand flashes a year.

          Repeaters survive because, on any one occasion, putting up with them is quicker than mending them. That is true every single time, and so the drawer sticks for six years. It takes a separate moment, when you are not in the middle of wanting a spoon.

          Many hassles are beyond your reach, like the lift. Counting those at least explains the evening. But there are usually one or two that would give way to a few minutes.
      - type: exercise
        kind: rate
        title: Retire one repeater
        intro: Choose a small annoyance that you meet daily and have some power over.
        question: How much does the thought of meeting it tomorrow wear on you?
        low: Not a bit
        high: I could scream
        task: Give it three minutes. Take out whatever jams the drawer, silence the pointless alert, or put the thing where you always look for it. If it is the middle of the night, or a part is needed, leave yourself a note of the fix.
  - id: reading-your-stress-matching
    title: Why the hot bath didn’t help
    minutes: 5
    blocks:
      - type: text
        text: |
          Three people in one restaurant kitchen say they are stressed, and all three are told to relax.

          Abdi is covering two jobs because someone left. He has a long bath, and spends it thinking about the two jobs. There is more work than hours, and he will get no relief until some of it goes.

          Brenda has been handed the ordering, on a system nobody showed her. She has time enough, and lies awake all the same. Twenty minutes with someone who knows the system would do more for her than a week off.

          The third has come through a brutal holiday season. It is over and the rota is sane again, but he is still jumpy and worn out. For him the bath is exactly right, along with several slow weekends.
      - type: text
        heading: Which one are you?
        text: |
          Suppose you woke tomorrow fully rested. Would the week then fit? If so, what you need is recovery.

          If it still would not, suppose you also had the right help, tool or know-how. If that would do it, you need to add a resource. And if it would not fit even then, a demand has to be cut, shrunk or delayed.

          Most of us have one favourite answer and use it for everything. Some always reach for a better system, and end up with a beautifully organised impossible week. Others always cancel things, including those that were holding them up. The answer you need may be the one you never think of.

          At times the right answer is out of reach. Abdi cannot hire anyone. He can still shrink something elsewhere, and let the ironing go until the post is filled. Knowing that the load is the trouble also spares him from feeling that he has failed at baths.
      - type: exercise
        kind: choose
        title: Pick relief that fits
        intro: The first three options cut a demand, the next three add a resource, and the last two are recovery.
        question: Which would make the most difference this week?
        options:
          - Drop one thing altogether
          - Do one thing to a lower standard
          - Move one thing to next month
          - Learn the part I keep guessing at
          - Take up an offer of help
          - Find out what support I am entitled to
          - Keep half a day empty
          - Sit for ten minutes, if that is all there is room for
      - type: text
        kind: caution
        text: |
          See a doctor or a therapist if days off have stopped restoring you, or if you have come to need drink or drugs to wind down. With heavy drinking, see the doctor before you stop, because quitting all at once can be dangerous.
