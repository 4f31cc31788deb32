id: something-bigger
framework: ACT
level: 3
concerns: [stress, low mood]
topics: [attention, rest]
title: Looking up and out
summary: Give some of your attention to the living world and the large one, from a window or a doorstep, with your troubles still in tow.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: something-bigger-one-patch
    title: The same scruffy tree, every day
    minutes: 4
    blocks:
      - type: text
        text: |
          From her bed, Shauna can see a gutter, part of a wall and the top third of a tree. For the first month of her illness she would have told you there was no view.

          She began looking at it each day while her tea cooled. For a week it was a tree. Then she saw that the left side moved in the wind before the right. A pigeon turned out to be the same pigeon. One morning the twigs looked thicker, and she realised that she was seeing buds, earlier than she had ever seen them in her life.
      - type: text
        heading: Why the same place
        text: |
          The mind saves effort by naming things. Once it has said ‘tree’, it stops looking and goes back to your problems. A new beauty spot gets round that for a few minutes, but you would need another tomorrow.

          Going back to one place works differently. On a second visit there is a question to ask, which is what has changed. You cannot answer it from inside your head. You have to use your eyes or ears, and for that moment you are in touch with something that is going on without you.

          Hard times also tend to feel like one long identical day. A patch of living world keeps a different record, in which no day comes twice.

          You may not feel calmer. Your worries will come to the window too, and can stand beside you while you look. Shauna is as ill as she was. She also has something to report when her brother rings, besides how she is.

          Choose for nearness over beauty. Weeds by a bus stop will serve, or the piece of sky between two roofs. If it is dark now, pick the spot and leave the rest until it is light.
      - type: exercise
        kind: record
        title: First visit
        intro: Spend a minute with your patch. Note things exact enough to be checked tomorrow.
        fields:
          - label: Where it is, and where its edges are
          - label: Something I had not noticed before
            hint: A sound or a smell is as good as a sight
          - label: Something that may be different next time I look
          - label: The point in my day when I am near it anyway
  - id: something-bigger-vast
    title: Being small for a minute
    minutes: 6
    blocks:
      - type: text
        text: |
          People who point at the stars and say that your problems are tiny deserve to be ignored. The rent is due whatever the size of the galaxy.

          Still, something does happen in front of a thing too large or too finely made to take in. The mind usually relates everything to you, and what you should do about it. Faced with a thundercloud or a moth’s wing, it has no advice. Your trouble stays the same size, and for a moment it is no longer the only thing there.

          That moment cannot be ordered, but you can put yourself in its way. The intricate is often easier to come by than the vast. For this practice, find a leaf, a stone or a cut onion, or use the back of your hand.
      - type: audio
        title: Closer, then further
        script:
          - say: Do this with your eyes open, or by touch, and not at the wheel. Stop at any point. Bring your object close.
            pause: 6
          - say: Find the smallest detail you can make out. Now see if there is a smaller one inside it.
            pause: 20
          - say: Follow one line or ridge as far as it goes. It is likely that nobody has ever followed that one before.
            pause: 20
          - say: Think of what this is made from. All of it was once something else, such as rain, or air, or rock.
            pause: 18
          - say: The same stuff was here before there were people to look at it. You need not manage to picture that.
            pause: 18
          - say: If your own concerns have come back, let them be here too. There is room.
            pause: 12
          - say: Feel your weight where you are, and let the thing be ordinary again.
            pause: 5
      - type: text
        text: |
          Salvador cleans offices on the nineteenth floor and has always worked with his back to the glass. One night he stands there while a storm crosses the whole city. He tries again the next night and sees only his reflection. He now looks most nights, and about one in ten catches him.
      - type: exercise
        kind: choose
        title: Where you might be caught
        intro: Pick what you could reach this week without spending anything.
        question: What will you go and look at, or listen to?
        options:
          - The moon or the clouds, from the door
          - A wide stretch of sky over a park or field
          - The oldest tree or building nearby
          - Moss, frost or a feather, very close up
          - A great many voices singing together
          - Film of the deep sea, without leaving bed
      - type: text
        kind: caution
        text: |
          If vastness makes you feel unreal, or that nothing has a point, stop and keep to small, near things. Should that feeling hang about for days, tell a doctor or a therapist.
  - id: something-bigger-tending
    title: A spring onion in a jam jar
    minutes: 4
    blocks:
      - type: text
        text: |
          Stand the root end of a spring onion in a little water, and within days it will usually put up a green shoot. It needs fresh water now and then. It has no opinion of you.

          When you are low, doing things for your own good can be strangely hard, since you are the very person you have lost interest in. A living thing moves the reason outside you. It is dry, so you water it. Whether you feel caring does not come into it, and the water works the same either way.

          That is worth seeing for yourself. The mind says that you have gone cold and have nothing to give. Meanwhile there you are at the tap. Care is something you can do on a day when you cannot feel it.
      - type: text
        heading: Look before you pour
        text: |
          Most of tending is finding out what this particular thing needs. A woman who is anxious to get it right waters her first houseplant every morning, and it rots in a month. Her mind says, ‘You can’t even keep a plant alive.’

          She is upset, and she tries again with a cutting from the launderette. This time she feels the soil first and turns the leaves over. On most days the answer is that it wants nothing. She finds that the asking has become the part she likes.

          Plants do die, for expert growers too. Start with something that cost nothing, and expect a pang if it goes. Please don’t take on an animal as a remedy, since it will need you on your worst days for years. If you have one already, you could give one of its meals your whole attention.

          You need not own anything at all. A dish of water for the birds is tending, and so is a glance at how the street tree is doing in the heat.
      - type: exercise
        kind: plan
        title: Your daily round
        intro: Choose one living thing, and tie the visit to something you do even on bad days.
        ifPrompt: What will you be doing when it is time to look in on it?
        thenPrompt: What will you look in on, and how will you tell what it needs?
