id: understanding-the-alarm
framework: CBT
level: 1
concerns: [anxiety]
topics: [fear, health]
title: Understanding your alarm
summary: Learn what fear is doing in your body, why it goes off when you are safe, and what steering round it has cost you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: understanding-the-alarm-body-signs
    title: Why fear dries your mouth
    minutes: 5
    blocks:
      - type: text
        text: |
          A dry mouth is a strange thing to be given when you are about to speak. So are trembling hands when you need to sign your name. It can seem that your body picks the worst moment to break down.

          The signs make more sense once you know that fear has one basic plan. It gets you ready to run, fight or keep very still. It uses that plan for a charging dog and for a letter from the bank.

          - Your heart speeds up to send blood to the big muscles.
          - Your breath quickens to supply them.
          - Those muscles tighten for action, and tight muscles shake.
          - Sweat starts early, to cool you during the escape.
          - Digestion is put on hold, so saliva dries up and your stomach lurches.
          - Attention locks on the threat, leaving little for names or sums.
      - type: text
        kind: example
        text: |
          Abena is waiting to take her driving test. Her fingers are icy and her left knee will not keep still. She thinks, ‘My legs have gone. I’m too weak to work the pedals.’

          In fact her legs are more than ready. Blood has left her fingers to supply them. She is prepared for a sprint and has been asked to sit on a plastic chair. When her name is called, the knee is still jumping, and it presses the pedal perfectly well.
      - type: text
        heading: What knowing can do
        text: |
          An explanation will not switch any of this off. But fear often comes in two layers. First there is the test, and then there is fright at what your body is doing about the test. That second layer feeds on mystery, so it can thin out when a sign has a known job.

          If thinking about your body sets you on edge, pick the sign that bothers you least and leave the others for now.
      - type: exercise
        kind: choose
        title: Give each sign its job
        intro: Think of a recent time when you were mildly nervous and knew why.
        question: What was your body getting ready to do?
        options:
          - Thumping heart, to fuel my muscles
          - Quick breathing, to prepare for a run
          - Shaking, from muscles primed to move
          - Sweating, to keep me cool
          - Dry mouth or butterflies, as digestion paused
          - Cold hands, as blood moved inwards
          - A blank mind, with all attention on the threat
      - type: text
        kind: caution
        text: |
          Illness can cause these signs too, and an app cannot tell which is which. Take new or changing ones to a doctor. Chest pain or severe breathlessness needs emergency help.
  - id: understanding-the-alarm-false-alerts
    title: The sparrow is wrong all day long
    minutes: 4
    blocks:
      - type: text
        text: |
          Watch a sparrow at some crumbs. A door shuts and it is gone. It comes back, a shadow moves, and it is gone again. It may flee fifty times before noon with no cat anywhere near.

          You could call that poor judgement, until you look at the prices. Fleeing for nothing costs a crumb. Staying put at the wrong moment costs everything. When one mistake is so much cheaper than the other, a good alarm makes the cheap mistake often.

          Yours is built on the same terms. It goes for speed, so it acts on a rough likeness and leaves the checking until later. A coat on a hook is close enough to an intruder. ‘Can we have a word?’ is close enough to being thrown out.
      - type: exercise
        kind: prompts
        title: One alert that came to nothing
        intro: Find a small scare from the past week or two that turned out to be harmless. Leave anything that truly hurt you out of this.
        questions:
          - What set the alarm off, and what did it take that thing to be?
          - What was it really?
          - Was anything making you jumpier than usual that day?
      - type: text
        heading: The setting moves
        text: |
          Some people are born with a lighter trigger. Short sleep, long strain and strong coffee can lighten it further. So can a spell when bad things really did keep happening.

          All through the winter that his father was ill, Aurelio’s phone brought bad news. His father has been well since spring. Yet his stomach still drops at every ring, even when it is the optician. He had been calling himself ridiculous. He now thinks of his alarm as about six months out of date, which is easier to live with.

          A false alert feels exactly like a true one, because the same machinery makes both. So the strength of your fear cannot tell you which you have. For that you need to look outwards and ask what is actually in front of you. Asking that once today, even an hour after the jolt, counts as practice.

          Sometimes the answer will be a real threat, such as a person who frightens you with good cause. Then the alarm is right, and getting safe comes first.
  - id: understanding-the-alarm-relief
    title: What you learn in the car park
    minutes: 5
    blocks:
      - type: text
        kind: example
        text: |
          The queue at the supermarket is long, and Bashir feels the dread climbing. He puts his basket on the floor and walks out. By the time he reaches the car park, his shoulders have dropped and the air tastes wonderful.

          ‘That was close,’ he thinks.

          The following week he turns back at the vegetables. The week after, he feels sick while writing the list.
      - type: text
        text: |
          Nothing bad has ever happened to him in that shop. So how has he become more afraid of it?

          Look at it from the alarm’s side. It warned of danger, he left, and he survived. As far as it can tell, it saved him. It will do the same again, a little earlier to be safe. What would have happened in five more minutes is something neither of them got to see.

          Then there is the relief itself. We repeat whatever pays off quickly, and few things pay off as quickly as escape. The reward comes in seconds. The cost comes next week, too late to seem connected.

          You can get the same payment without leaving your chair. Let a call ring out, change the subject, or send the message that says you cannot make it. That warm loosening afterwards is the sign that a fear has been fed.
      - type: text
        heading: Noticing comes first
        text: |
          None of this makes leaving cowardly. Anyone would take an exit that worked so well, and where the danger is real you should. Nor do you have to force yourself to stay anywhere today. ‘Facing a fear in steps’ shows how to go back gradually, by choice.

          For now, use relief as a marker. Avoiding can get so smooth that you hardly feel the fear at all, and the ‘phew’ is the only part left to catch. If no example comes to mind, skip the boxes and listen out for one tomorrow.
      - type: exercise
        kind: record
        title: Follow one ‘phew’
        intro: Recall something safe that you lately left, cancelled or put off because of nerves.
        fields:
          - label: What I got out of
          - label: How I felt in the first minute afterwards
          - label: How I feel now about doing it again
            hint: Easier, harder or the same
          - label: What I never got to find out
  - id: understanding-the-alarm-the-bill
    title: A calm life that keeps getting smaller
    minutes: 6
    blocks:
      - type: text
        text: |
          It is possible to be ruled by fear and seldom feel afraid. If you have arranged never to meet the thing, your days may be quite peaceful. So ‘How anxious am I?’ can be a misleading question. You learn more by asking what the peace costs.

          Agnieszka would say that her dislike of trains is no trouble. She takes two buses instead. One evening she works it out on a napkin, and the buses come to five extra hours a week.

          She keeps going. There was a course she did not apply for, because it was in the next city. Her brother drives over to fetch her for every family meal. Her oldest friend has a son of three whom she has seen only on a screen.

          It is the little boy that bothers her. The five hours she could put up with.
      - type: text
        heading: Where to look
        text: |
          Time and money are the easy costs to find. Harder to see are the things that never happened, and the jobs other people have quietly taken on for you.

          Hardest of all are fears that now pass as tastes. ‘I’m not a party person’ may be perfectly true. To check, suppose you could be sure of feeling calm. Would you go then? If you still would not, it is a preference, and you can keep it with a clear conscience.

          Adding this up can turn into a way of scolding yourself. If it does, stop at a single item. Each choice made sense on the day. The reason to count is that facing a fear is uncomfortable work, and people rarely do it for the sake of being less anxious. They do it for something they want back.
      - type: exercise
        kind: steps
        title: What you would want back first
        intro: Think through places, people, work or study, and small daily freedoms.
        question: What has fear been taking from you? Start with the loss you mind most.
        hint: Be particular, as in ‘swimming with my niece’.
      - type: text
        kind: caution
        text: |
          When fear is keeping you from earning, studying, leaving home or getting medical care, bring this list to a doctor or a therapist. It is a very common reason to ask for help, and there are well-tried ways of working on it.
