id: sleeping-away-from-home
framework: CBT
level: 3
concerns: [sleep]
topics: [rest, change]
title: Sleeping somewhere else
summary: Know what to expect from a strange bed, get what rest you can in a room you do not control, and help your body catch up after a long flight.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: sleeping-away-from-home-first-night
    title: Part of you stays up on the first night
    minutes: 4
    blocks:
      - type: text
        text: |
          Sleep laboratories often set aside the first night’s recording. Even good sleepers take longer to drop off in a new place, and wake more, so that night says little about how they usually sleep.

          It makes sense for an animal. In an untested spot, it pays to keep one ear open. Your own home is full of noises, but your brain has long since checked each one and filed it. Here the lift, the pipes and the door down the hall are all new, and it wakes you to ask about them.

          A lovely room makes little difference, and nor does knowing that you are safe. What settles the matter is a night going by with nothing happening. The second is usually better.
      - type: text
        kind: example
        text: |
          On the first night of a week by the sea, Nabil is awake at one, three and five. He thinks, ‘Six more of these. The holiday’s ruined.’ By breakfast he is looking up trains home.

          His sister, in the next room, has slept about as badly. ‘First night,’ she says, and asks for the jam.
      - type: text
        text: |
          They lost the same sleep. But Nabil has multiplied his by seven, and he will go to bed tonight with something to prove. That worry can keep the wakefulness going after the newness has worn off.

          It is more useful to expect a light night and budget for it. Keep the next morning easy if you can, and avoid planning a long drive, since you must not do it drowsy. Before something important, arriving a day sooner helps, where time and money allow.

          You can also give your brain a head start on its checks. Spend a while in the room before bedtime. Find out what is humming. Try the way to the toilet with the light on. None of this will buy a perfect night, though it leaves fewer questions for three in the morning.
      - type: exercise
        kind: choose
        title: Introduce yourself to the room
        intro: Think of the next strange bed you are likely to sleep in.
        question: What would make the place less new by bedtime?
        options:
          - Bringing my own pillowcase
          - Unpacking a few things as soon as I arrive
          - Sitting quietly and naming each noise
          - Learning the light switches and the way to the toilet
          - Doing my bedtime things in the usual order
          - Nothing, except saying ‘first night’ when I wake
  - id: sleeping-away-from-home-shared-rooms
    title: When someone else controls the light switch
    minutes: 5
    blocks:
      - type: text
        text: |
          Most sleep advice assumes a room of your own. It has little to say about a hospital bay where a machine is beeping, a bunk above a stranger, or a cousin’s sofa that you cannot lie on until the film ends.

          In such places, a solid night may not be on offer. Holding out for one adds a second disturbance, which is your own fury. A trolley takes ten seconds to pass. ‘How is anyone meant to sleep in here?’ can run for an hour.

          Try aiming to collect rest in pieces, wherever it turns up. The usual rules about naps and getting out of bed can wait until you are home. Lying warm with your eyes shut does less for you than sleep, but a good deal more than lying there compiling a complaint.
      - type: text
        heading: The space within arm’s reach
        text: |
          You may still have a say over what reaches your eyes and ears. A soft T-shirt makes an eye mask. Earplugs or a steady sound can blunt the noise, provided you could still hear an alarm. If you are guarding your phone and money, put them where you can feel them.

          Then there is what you could find out. After her hip operation, Pearl spends three nights under a corridor light, not liking to be a bother. On the fourth she mentions it. The nurse draws a curtain, and says that two of her checks can be done in one visit.

          The man opposite snores on. She gets two stretches of two hours, and another after lunch.
      - type: exercise
        kind: record
        title: Sort out the disturbances
        intro: Use the place you are in, or one you are going to.
        fields:
          - label: One I can block or soften myself
            hint: Stop at this one if you are worn out
          - label: One that staff or a host might be able to change
          - label: One I will have to let go by
          - label: The quietest hour, when I could catch up
      - type: text
        kind: caution
        text: |
          On a ward, tell staff about pain, and ring for help before getting up if you are unsteady. If you feel unsafe where you are staying, keep your ears free and tell someone in charge, or a housing service. Staying alert there is good sense.
  - id: sleeping-away-from-home-time-zones
    title: Your stomach is still in Manila
    minutes: 5
    blocks:
      - type: text
        text: |
          Three days into a visit to her grandchildren in Madrid, Ofelia is nodding off at six in the evening and making rice at three in the morning. She has arrived, but her body clock is still on its way. Left alone it moves by very roughly an hour a day.

          Daylight is the strongest way to help it along, and the timing depends on which way you flew.

          If you went west, as she did, you need to stay up later. Get outside in the late afternoon and early evening, and keep things dim when you wake too soon.

          If you went east, you need to be sleepy earlier, which most people find harder. Morning light helps. After a long hop, though, local dawn may fall in your body’s late evening and push you the wrong way. For the first days, have your daylight from late morning, then bring it earlier.

          Beyond eight hours or so of difference, the middle of the day is a fair bet.
      - type: text
        heading: Meals keep time too
        text: |
          Your digestion has a daily rhythm of its own, and it takes note of when you eat. A full meal in a bright kitchen at three tells it that nothing has changed. Eat at local times, even if you only want a little. If hunger wakes you, have something small by a low light.

          Ofelia takes over the five o’clock trip to the playground, and leaves a banana by the bed. She has a short nap after lunch, with a grandson posted to wake her. It still takes most of a week. She is weepy on the fourth day, and is glad to know that jet lag can do that.

          For a stay of only two or three days, it may be easier to keep close to home time.
      - type: exercise
        kind: prompts
        title: Your first two days there
        intro: Use a trip that is coming, or work out what you would change about the last one.
        questions:
          - Which way are you flying, and so when do you want daylight?
          - What would get you outdoors then, or at least to a window?
          - Which local meal will you turn up for, hungry or not?
      - type: text
        kind: caution
        text: |
          Do not drive while jet lag has you sleepy. See a doctor before travelling if you take medicine at set times, are pregnant, or have diabetes, epilepsy or bipolar disorder. Get help promptly if you feel sped up and seem to need no sleep.
