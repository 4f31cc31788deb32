id: comfort-through-the-senses
framework: DBT
level: 2
concerns: [stress, sleep]
topics: [rest, emotions]
title: Comfort through the senses
summary: Find the sights, sounds, textures and tastes that settle you, learn when you need less of everything, and keep a few comforts within reach.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: comfort-through-the-senses-sights-sounds
    title: You are allowed to hate whale song
    minutes: 5
    blocks:
      - type: text
        text: |
          There is an official list of soothing things, and it has candles and waves on it. If those leave you cold, you might conclude that you cannot be soothed. More likely you have been using someone else’s list.

          What settles a person depends a good deal on where they have felt safe. Rain on a roof is bliss to one listener. To another, whose roof once leaked, it is a reason to get up and check the ceiling.

          Gurpreet tried a recording of a forest and lay there waiting for something to jump out. What works for her is the sound of a snooker match, low, in another room. Her grandfather watched it every afternoon while she did her homework. She also likes looking at the lit windows of the block opposite.
      - type: text
        heading: Why bother with the senses
        text: |
          When you are wound up, telling yourself that all is well tends to start an argument. A familiar sound makes no claims, so there is nothing to argue with. It offers a small piece of evidence that, here and for now, ordinary life is going on. Your problem stays unsolved, and you get to face it a little less braced.

          To find your own, go by your body and ignore your taste. Look for a longer breath that comes by itself, or eyes that stop darting. Things that change a little without ever surprising you are a good place to search: steam, a washing machine, far-off traffic, fish.

          Try two candidates today, for a minute each, and keep the better. Look or listen as if that were the task, because a comfort left running in the background soon goes unnoticed. From bed, you can compare two patches of the room. If one of these senses is closed to you, give both minutes to the other.
      - type: exercise
        kind: prompts
        title: Your unofficial list
        intro: Odd answers are the most useful ones. Skip the first question if looking back is unpleasant.
        questions:
          - Think of somewhere you have felt at ease. What could you hear or see there?
          - What do your eyes or ears rest on gladly where you live now?
          - What is meant to be relaxing and gets on your nerves?
  - id: comfort-through-the-senses-touch
    title: A warm mug and a heavy coat
    minutes: 5
    blocks:
      - type: text
        text: |
          Long before you understood a word, you were calmed by being wrapped up, held firmly and kept warm. Adults go on doing this without remark. We put a blanket round someone who has had a shock, and hand them a hot drink they never asked for. Touch can get through at times when talk cannot.

          It has several strands, and people differ over which one counts. See what is within reach, and find out.
      - type: exercise
        kind: rate
        title: Warm, heavy or soft
        intro: You will need a couple of minutes and whatever is lying near you. Check in with your body first.
        question: How braced does your body feel?
        low: Loose
        high: Rigid
        task: Hold something warm against your chest, even your own palm. Next, rest a cushion or folded coat on your lap. Last, stroke some fabric slowly with one thumb. Go back to whichever you were sorry to stop, and stay a minute.
      - type: text
        heading: Getting more from it
        text: |
          Slow and steady usually works best. Light, quick touch tends to put the skin on alert, as an insect would. Give it time as well, since the first half minute often feels like nothing.

          Different troubles may want different strands. Some people find that warmth helps with loneliness, weight with jitters, and a ridged or silky surface with a mind that will not stay put.

          Since his divorce, Elias has slept badly in a bed that feels too light. He cannot afford a special blanket. He folds his old work overcoat across his shins and puts a pillow against his back.

          At 58 he feels a fool arranging all this, and on the first night it makes him sadder, because it shows him what he has been missing. He keeps the coat there all winter. Lying awake under it is easier than lying awake without.

          If touch is unwelcome on some parts of your body, keep to hands or feet, and stop if it stirs up anything bad.
      - type: text
        kind: caution
        text: |
          Keep to warm, never hot, and wrap anything heated. Take extra care where your skin has less feeling, and do not fall asleep against a heat source. Any weight should be easy to push off by yourself. Skip it if you have trouble with breathing or circulation, and never put it on a baby or small child.
  - id: comfort-through-the-senses-scent-taste
    title: One orange, ten minutes
    minutes: 4
    blocks:
      - type: text
        text: |
          Walk into a bakery and the smell is wonderful. The people who work there can hardly detect it. Nose and tongue are built to report what is new, and they soon go quiet about anything that stays.

          So most of the comfort in a taste or a scent comes at the very start. When it fades we tend to chase it with more, and faster, which dulls it further. The sixth biscuit is eaten in search of the first.

          You get further by leaving gaps. Have a little, stop until it has quite gone, then have a little again. Each pause lets the sense recover, and you get something close to a first time over and over.
      - type: text
        kind: example
        text: |
          Filipa gets home from cleaning offices at six in the morning, too jangled to lie down. She sits on the stairs with an orange. She digs a nail into the peel and smells that, then holds it away, then smells it again. She eats one piece and waits until she can no longer taste it.

          Some mornings she forgets and finds the whole thing gone. On the others, the orange is where the shift ends and her own time starts.
      - type: text
        text: |
          None of this is about eating less. If you are hungry, have a proper meal. And if paying close attention to food makes you anxious, or eating is already a struggle, stay with scent alone. Alcohol is a poor choice here, since it works by blurring the senses you are trying to use.

          Smells are closely tied to memory, which is part of their power. It also means that one can take you somewhere you did not plan to go. If that happens, put it down, look round the room and choose a plainer one another day.

          The least you could do today is smell the soap the next time you wash your hands, twice, with a gap.
      - type: exercise
        kind: choose
        title: Already in the house
        intro: Nothing needs buying. If your sense of smell is weak, pick something sharp, fizzy or warm.
        question: Which could you take slowly, with pauses?
        options:
          - The steam from tea or coffee
          - Peel from an orange or lemon
          - One jar from the spice shelf
          - A leaf of mint or basil, rubbed
          - Soap or hand cream
          - Clean washing
          - A corner of toast
          - The air at an open window
  - id: comfort-through-the-senses-less
    title: When even nice things are too loud
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Shall I put some music on?’

          ‘No.’

          ‘Do you want a hug? Or I could run you a bath, with that lavender stuff.’

          ‘Please stop talking.’

          Emre is being offered kindness, and each offer lands like a slap. He has spent nine hours under strip lights with a radio on and people asking him things. Now he can feel the seam of his sock. He can hear the fridge.

          There is a state in which the senses are full, and anything further is too much, however pleasant. It is easily taken for bad temper, by you as well as by others. The sign is that small, neutral things have begun to hurt.

          Overload is common in autistic people and in those with migraine, and anyone can get there with little sleep and a noisy day.
      - type: text
        heading: Comfort by subtraction
        text: |
          Go round the senses and take one thing away from each. Turn off the overhead light. Shut a door, or cover your ears. Get out of the shoes, the waistband, the watch. Face a blank wall, so that the mess is behind you.

          Words are among the heaviest kinds of input, because you cannot help working out what they mean. That is why lying in the dark with your phone gives so little relief.

          Total silence suits some people and leaves others alone with their thoughts or a ringing in the ears. One flat sound, such as a fan, can be quieter in effect than none.

          Emre now says, ‘I’m full, back in ten,’ a phrase he explained on a better day. He lies on the bedroom floor with a T-shirt over his eyes. Afterwards he quite often wants the hug.

          Where you cannot leave, or must keep an ear out for a child, remove a single thing. Looking at the floor of the bus for three stops is a real reduction.
      - type: exercise
        kind: steps
        title: Your shutting-down order
        intro: It is hard to think when you are overloaded, so work this out now for the place where it usually happens.
        question: What will you switch off, take off or shut, starting with the worst?
      - type: text
        kind: caution
        text: |
          Ask a doctor about it if light or sound has newly become hard to bear, or overload is shrinking your life. If it comes with a sudden severe headache, or a fever and stiff neck, get emergency help.
  - id: comfort-through-the-senses-kit
    title: Packed by you on a better day
    minutes: 4
    blocks:
      - type: text
        text: |
          Ask someone on a calm afternoon what comforts them, and they can list five things. Ask at the worst point of a bad night and they will say that nothing does. Distress narrows what you can call to mind. It also makes a trip to the next room feel like a trek.

          A comfort kit gets round both problems. It turns remembering, choosing and fetching into one act, which is opening a bag. For the same reason it should be small. Twenty items would be one more decision.
      - type: text
        heading: A first attempt, and a second
        text: |
          Ebony made a beautiful one. It had a ribbon, a new notebook and a candle too good to light, and it lived on top of the wardrobe. She never once took it down. Her bad moments happen in the hospital car park, after visiting her brother.

          The second kit is a pencil case in the door of the car. It holds strong mints, a square cut from a worn flannel shirt, and a photo of a very fat pony. There is also a card in her own writing: ‘Mint first. You don’t have to drive yet.’ She has refilled the mints twice.

          So begin with the place, and pack for that. A bedside kit must work in the dark without waking anyone. One for work has to look like nothing much. Leave out things that cut both ways, such as a picture of someone you miss badly, and anything you could hurt yourself with.

          The card matters more than it seems to. When the time comes, you may feel that you have not earned comfort, or that it is stupid. A line from yourself, giving permission and a first step, can get you past that.

          Handle the things now and then when you are content, so they do not come to stand only for misery. And a kit can start as one smooth stone in a coat pocket, put there today.
      - type: exercise
        kind: record
        title: The packing list
        intro: Use things you already own.
        fields:
          - label: Where I usually am when it gets bad
          - label: Where the kit will live
            hint: Within arm’s reach of that spot
          - label: Something to hold
          - label: Something to smell, taste, see or hear
          - label: What the card will say
      - type: text
        kind: caution
        text: |
          A kit has its limits. If your bad nights ever bring thoughts of harming yourself, look at ‘Need help now’ today, and make it the first line on the card.
