id: roads-and-flights
framework: CBT
level: 3
concerns: [anxiety]
topics: [fear, confidence]
title: Nervous on roads and flights
summary: Sort out what kind of help your driving needs, win back a route safely, and travel as a passenger without standing guard.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: roads-and-flights-skill-or-fear
    title: Rusty at the wheel, or frightened of it?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I’m a terrible driver’ can mean two quite different things, and they need different help.

          Nuno passed his test eleven years ago and has hardly driven since. He was never taught to join a fast road. He does not know where to look or how to judge the gap. His nerves are giving him accurate news.

          Olive drove daily for thirty years, until she had a wave of panic on a bridge. She could talk a learner through that bridge perfectly. What she dreads is the feeling coming back.

          Telling Nuno to face his fear would be reckless, because he needs lessons. Lessons would do little for Olive. She needs safe chances, planned with a therapist, to find out that she can feel nervous and still drive well.
      - type: text
        heading: Telling which is yours
        text: |
          A gap in skill tends to be specific, and it shows from outside. You clip the same kerb on calm days and anxious ones. Fear is more changeable. It may be worst the night before, or vanish when a certain friend is beside you, though the friend never touches the controls.

          Often there is some of each. Avoid a thing for years and you do get rusty. Fear can also produce poor habits, like braking early or crawling up a slip road. Then someone sounds a horn, and it seems to confirm the worst.

          You are badly placed to judge this alone, since feeling unsure and being unsafe are so alike from the driver’s seat. One session with an instructor who takes nervous drivers can settle it. If that costs too much, a calm and experienced driver could watch you on easy roads. Ask what they saw you do, which is more use than ‘You were fine.’
      - type: exercise
        kind: prompts
        title: What would a camera show?
        intro: This is done from an armchair. Pick one part of driving that you avoid.
        questions:
          - Could you explain to a learner how it is done? Where would you get stuck?
          - When you last did it, what would have looked wrong from outside, if anything?
          - Does that point towards teaching, practice with the fear, or both?
      - type: text
        kind: caution
        text: |
          There is a third possibility. Blackouts, dizzy spells, sleepiness or changes in your sight or memory need a doctor before you drive again.
  - id: roads-and-flights-one-route
    title: Winning back the road to your sister’s
    minutes: 6
    blocks:
      - type: text
        text: |
          A driving fear redraws the map. First one junction is out, then the ring road, and in time a twenty-minute trip takes fifty by the back lanes. Every detour brings relief, and leaves you surer that the direct way would have ended badly.

          If you are licensed, fit to drive and have the skills, you can reverse this a piece at a time. Choose one route that leads somewhere you want to go. Then change a single thing on each attempt, such as the distance, the traffic or whether you have company.

          Keep the steps smaller than you would for other fears. You are in charge of a vehicle, so you want nerves mild enough to leave your attention on the road.
      - type: text
        heading: Settle the stopping rule at home
        text: |
          Without a rule, you will spend the whole drive asking whether to stop. Base it on what you can do. With damp hands and a quick pulse, you may still be holding your lane, reading signs and checking mirrors. If so, you can carry on.

          If you cannot do those things, or feel faint, sleepy or unable to see clearly, signal and pull in at the first safe place. Do the same if you are in doubt. Go on only when you are fully steady, or ring for a lift. Chest pain or severe breathlessness means stopping and calling emergency services.
      - type: text
        kind: example
        text: |
          Nomsa starts with one exit’s worth of the bypass, early on a Sunday, with her cousin beside her. She predicts that she will swerve. She does it four times and the car goes straight.

          On her first weekday try she realises she has stopped using her mirrors. She turns into a petrol station, sits for twenty minutes and takes the quiet way home. The rule has done its job. She adds a Saturday step in between.
      - type: exercise
        kind: steps
        title: One route, in pieces
        intro: Write this while parked or at home. Practise only when rested and sober, and repeat each piece until it bores you a little.
        question: What are the stages, from easiest to the whole trip, and where could you pull in on each?
        hint: Sitting in the car with the engine off can be the first.
      - type: text
        kind: caution
        text: |
          If the fear began with a crash that still comes back to you, or you have panic attacks at the wheel, plan this with a therapist before trying it.
  - id: roads-and-flights-routine-noises
    title: That thump was the wheels
    minutes: 5
    blocks:
      - type: text
        text: |
          A minute or two after take-off, the engines go quieter and the plane seems to sink. The man in 14A knows that they have failed. The woman in 14B turns a page. She knows that pilots ease off the power at about this point, and that climbing less steeply feels like dropping.

          They heard the same thing. When you have no explanation for a noise, fear supplies one, so it is worth learning the usual running order.
      - type: text
        heading: An ordinary flight
        text: |
          - On the ground, lights may flicker as the power supply changes over. Pumps can whine or even seem to bark.
          - Soon after lifting off comes a thump, as the wheels fold away.
          - Whirring follows, while panels on the wings slide in. A turn may feel far steeper than it is.
          - Chimes are mostly the crew ringing each other, or a passenger wanting water.
          - Well before landing, the engines drop to a murmur. Later the whirring and the thump return.
          - After touching down there may be a roar, as the engines help with braking.

          Bumps come from moving air, much as a boat meets waves. Wings are built to bend. The main risk in rough air is being thrown about the cabin, which is why you keep your belt fastened. Sometimes a plane climbs away when it was about to land, and comes round again. Pilots practise this often.
      - type: exercise
        kind: record
        title: Your worst moment of a flight
        intro: Choose the one sound or movement that gets you most, and give it a caption to take on board.
        fields:
          - label: What I hear or feel
          - label: What fear says it means
          - label: The routine explanation
          - label: My caption
            hint: Two words can do it, such as ‘wheels up’
      - type: text
        text: |
          Your stomach may lurch even when you know all this, because the jolt of alarm is quicker than thought. The facts help with the next ten seconds, when you either name the noise or start composing the headline.

          Learn them once and then stop. Nightly reading about aircraft, or checking forecasts for rough air, keeps you on the case without making you surer. There will always be one noise that was on nobody’s list. Your fridge makes some of those too.
  - id: roads-and-flights-passenger
    title: The brake pedal on the passenger side
    minutes: 4
    blocks:
      - type: text
        text: |
          After two hours in his daughter’s car, Percy’s right leg aches. He has been braking all the way. He has also checked every junction, kept an eye on the speed and said ‘Lorry’ several times. On planes he studies the faces of the crew, and he never sleeps, in case he is needed.

          Being carried means having no control, and keeping watch feels like getting a bit back. The catch comes at the end. You arrive safely, and some part of you concludes that it was a near thing and a good job you were looking. A thousand safe trips can go by without teaching you anything.

          Watching also finds things. Stare at a flight attendant for long enough and she will frown, probably about the sandwiches. A gasp from the passenger seat can even startle a driver who was doing well.
      - type: text
        heading: Going off duty
        text: |
          The test is to stop for a short, set stretch and see whether the vehicle manages without you. Put both feet flat. Let your hands lie open. Give your attention to the side window, a puzzle or the talk. Screwing your eyes shut and listening hard is still keeping watch.

          Expect to feel worse at first, as though you were being careless. Percy tries it from one village to the next, about four minutes. He looks up twice. On the way home he manages longer, and sees a river he had not known was there.

          All this assumes an ordinary, competent driver. If someone is drunk, drowsy, racing or using their phone, your fear is right. Get out when it is safe, and find another way home. Driving to scare you on purpose is abuse, and ‘When a relationship is harming you’ says where to take that.
      - type: exercise
        kind: choose
        title: Resign from one post
        intro: Think of your next trip by car, bus or plane. Even the distance between two bus stops makes a test.
        question: Which job will you leave to the people in charge?
        options:
          - Pressing a brake that is not there
          - Checking the speed
          - Calling out things the driver has seen
          - Gripping the handle or armrest
          - Reading the crew’s faces
          - Listening for changes in the engine
          - Following the height on the flight map
