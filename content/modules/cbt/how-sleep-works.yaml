id: how-sleep-works
framework: CBT
level: 1
concerns: [sleep]
topics: [rest, health]
title: How sleep works
summary: Understand the two forces that bring on sleep, what a normal night looks like, and which signs belong with a doctor.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: how-sleep-works-pressure
    title: Tonight’s sleep starts building at breakfast
    minutes: 4
    blocks:
      - type: text
        text: |
          Nobody can get hungry by trying. You go without food for some hours and hunger arrives by itself. Sleep works in much the same way. From the moment you wake, a need for it starts to collect in the brain, and it keeps collecting until you sleep again.

          This is known as sleep pressure. When it is high, you drop off sooner and sleep more deeply. Time awake is what builds it, and an active day seems to add a little. Sleeping is what lets it out.

          It drains fastest at the start, which explains a common puzzle.
      - type: text
        kind: example
        text: |
          At nine each evening Beryl cannot keep her eyes open. She misses the middle of every detective drama. At half past ten she locks up, gets into bed and lies there, bright as a button, until one.

          She tells her son that she never naps, and she believes it. The forty minutes in the armchair do not seem to count. But they work like bread before dinner. By bedtime, the sharp edge of her appetite has gone.

          She starts watching from an upright chair, with the big light on and some mending to do.
      - type: text
        text: |
          There is comfort in this if you are reading in the middle of a bad night. The mechanism is very hard to break. Each hour you spend awake is adding to the pressure, with no skill needed from you. Worry or pain can hold sleep off for a time, but the need keeps growing underneath.

          It also means that much of what helps is done in daylight. By bedtime, the pressure is either there or it is not. You could start by only noticing where yours leaks, and change nothing yet.
      - type: exercise
        kind: choose
        title: Look for the leaks
        intro: Go back over the last three days, counting any sleep at all outside your main stretch.
        question: Where might some of the pressure be escaping?
        options:
          - Nodding off in front of a screen
          - Dozing as a passenger
          - A long or late nap
          - Drifting off while settling a child
          - Going back to sleep after the alarm
          - Nowhere that I can find
      - type: text
        kind: caution
        text: |
          Naps are no problem if your nights are fine, and illness may make them necessary. Safety always outranks tonight’s sleep. If you are drowsy, do not drive or use machinery, and nap if you need to.
  - id: how-sleep-works-getting-up
    title: Jet lag without the holiday
    minutes: 5
    blocks:
      - type: text
        text: |
          On weekdays Bogdan is up at half past six. On Saturday and Sunday he sleeps until ten. Every Sunday night he lies awake, and he has always put it down to dreading Monday.

          That may be part of it. But as far as his body knows, he flies three time zones west each weekend. At eleven on Sunday night, it thinks the evening has hardly begun.

          You have an inner clock that decides when you are alert and when you are ready to sleep. It does not keep perfect time, so it resets daily, chiefly by the light that reaches your eyes after you wake. Get up at much the same hour and it receives the same signal each day. In time, sleepiness starts arriving to a timetable too.
      - type: text
        heading: Why the morning end
        text: |
          Most people try to mend their sleep by fixing a bedtime. Yet you cannot decide when to fall asleep. You can decide when to get up, so that is the end to hold.

          There is no virtue in making it early. Nine o’clock every day serves the clock better than six on some days and noon on others. Choose an hour you could bear all week, give or take a little. Then get some daylight, outdoors or at a window.

          The hard part is keeping to it after a poor night, when you most want to stay put. The reward also lags by a week or two. Bogdan cannot face half past six on a Saturday and settles for half past seven. Closing some of the gap is a fair way to begin.
      - type: text
        kind: caution
        text: |
          Ask your clinician before shifting your sleep times if you have bipolar disorder or epilepsy, or are pregnant. Leave room for a full night, and never drive sleepy. If your hours rotate, ‘Sleeping around shifts’ will fit you better.
      - type: exercise
        kind: plan
        title: One hour for all seven days
        intro: Settle this now, because nobody reasons well from under a blanket. It helps to have something pleasant waiting.
        ifPrompt: What time will be your cue to get up, on free days as well?
        thenPrompt: Where will you go for light, and what will you have there to enjoy?
  - id: how-sleep-works-normal-night
    title: Good sleepers wake up too
    minutes: 4
    blocks:
      - type: text
        text: |
          Eight solid hours, from the moment your head touches the pillow. Many of us mark our nights against that picture, and almost nobody sleeps like it.

          Real sleep comes in rounds of roughly an hour and a half. You sink, rise, dream and come close to the surface. Often you wake, shift the pillow and go under again. Most deep sleep comes early, so the second half of the night is lighter and more broken. With age it gets lighter still.

          Very short wakings leave no memory. The person who says they slept straight through woke several times and forgot.
      - type: text
        kind: example
        text: |
          Two sisters share a room before a family wedding. Around four, both surface.

          The elder thinks something like ‘mm, dark’ and turns over. The younger thinks, ‘Oh no, not again,’ finds her phone and works out how many hours are left. She is awake until five.

          At breakfast one reports a perfect night and the other a broken one. Up to the moment of waking, they had the same night.
      - type: exercise
        kind: prompts
        title: What are you marking against?
        intro: Look at the standard before you look at the sleep. Answer only the first if it is late and you are fading.
        questions:
          - What would a night have to be like for you to call it good, and where did you get that idea?
          - Think of a day when you felt reasonably well. What was the night before it really like?
      - type: text
        heading: How much is yours
        text: |
          Eight hours is a middle figure, like an average shoe size. Most adults need somewhere from seven to nine, and some a little less or more. A person built for seven who chases eight will lie awake for an hour each night, wondering what is wrong.

          Your days are a better guide than the total. Judge in the late morning, since nearly everyone is groggy at first and dips after lunch. If you are mostly alert, and do not nod off whenever you sit quietly, you are probably near your amount.

          Lying awake for long stretches, night after night, is a real problem and worth working on. The brief surfacings can come off your list of worries. When you next notice one, try calling it the gap between two rounds.
  - id: how-sleep-works-catching-up
    title: The trouble ended in March, so why am I still awake?
    minutes: 6
    blocks:
      - type: text
        text: |
          What starts a run of bad nights is usually no mystery. There was a cough, a deadline or a break-up. The odd thing is that the cause can pass and leave the bad nights behind. When that happens, look at what you began doing to cope.

          Adaeze used to be in bed from eleven to seven and asleep for nearly all of it. Then came a frightening month when her lease was ending. She started going to bed at half past nine to give herself a chance. She stayed there until eight when she could, and lay down after work.

          The new flat is lovely. She now spends about eleven hours a day lying down, and still sleeps for seven of them, in scraps.
      - type: text
        heading: Rolled too thin
        text: |
          Your body makes only so much sleep in a day. Spread it over more hours and it behaves like pastry rolled too wide, going thin and then tearing into holes. The holes look like proof that you need to catch up, so you roll it wider.

          Behind this lies a reasonable belief, that every lost hour has to be paid back. But the body makes up much of the loss through depth. After a short night it tends to sleep more deeply, provided it has had a full day awake first.

          So the most useful answer to a bad night is often to keep to your usual hours. That means the hours you kept when you slept well, and no fewer. If dropping every prop at once sounds grim, begin with the one you would miss least. Adaeze starts with the early night, which she never enjoyed anyway.
      - type: exercise
        kind: record
        title: Before the bad patch and since
        intro: Rough memories are fine. You are looking for what has crept in.
        fields:
          - label: What first upset my sleep, and whether it is still going on
          - label: My usual hours back when I slept better
          - label: What I have added in order to catch up
            hint: Early nights, lie-ins, naps, cancelled plans
          - label: The one I could let go of first
      - type: text
        kind: caution
        text: |
          If a baby, a job or an illness is robbing you of sleep, take it where you can. With epilepsy, bipolar disorder or a pregnancy, get medical advice before altering your hours. Stay off the road on any day you feel drowsy.
  - id: how-sleep-works-see-a-doctor
    title: Sleep problems that no routine will fix
    minutes: 5
    blocks:
      - type: text
        text: |
          For two years Alasdair did everything the articles said. He gave up coffee, bought thick curtains and kept regular hours. He slept for eight of them, and woke each day with a headache, feeling as though he had been dug up.

          Then he shared a tent with his brother, who said in the morning, ‘You know you stop breathing?’

          Some sleep trouble has a physical cause, and good habits cannot reach it. You are badly placed to spot it, being asleep at the time. It is easy to spend years blaming your own discipline.
      - type: text
        heading: Worth an appointment
        text: |
          None of these tells you what you have. Each is a good reason to ask a doctor.

          - Loud snoring, above all with gasps, choking or pauses. This can happen at any body size.
          - Dropping off in the day without meaning to, despite enough time in bed.
          - A crawling urge to move your legs that comes on at rest in the evening.
          - Hitting out during dreams, or walking about in your sleep.
          - Being woken often by pain, heartburn, sweats or your bladder.
          - Sleep that changed when a medicine did. Ask before altering anything you take.
          - Poor sleep on most nights for many weeks that is spoiling your days.

          One difference is worth mentioning when you go. People kept awake by a busy mind are often worn out yet unable to nap. If you could fall asleep anywhere, say so in those words. ‘I’m tired’ is something a doctor hears all day, while ‘I fell asleep during my own lunch’ gets attention.

          Many of these causes can be treated. If booking feels like a lot today, ask someone who has slept near you what they have heard.
      - type: text
        kind: caution
        text: |
          Do not drive if you have been fighting sleep at the wheel. Get seen the same day if you are barely sleeping yet feel unusually full of energy and racing ideas. Waking with chest pain or severe breathlessness is an emergency.
      - type: exercise
        kind: steps
        title: From a suspicion to an appointment
        intro: If anything above sounded familiar, lay out how you will follow it up. If nothing did, note how you would find out what you do in your sleep.
        question: What needs to happen, and in what order?
        hint: You might ask a witness or record a night’s sound, then book, then write your opening sentence.
