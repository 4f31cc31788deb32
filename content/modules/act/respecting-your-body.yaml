id: respecting-your-body
framework: ACT
level: 3
concerns: [self-worth]
topics: [health, identity]
title: Respecting a body you may not love
summary: Look after, move and dress your body decently whatever you think of its looks, and meet changes and stares on your own terms.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: respecting-your-body-care
    title: You can feed it without finding it beautiful
    minutes: 5
    blocks:
      - type: text
        text: |
          First you were told your body was wrong. Then you were told to love it. If you have stood at a mirror trying to mean that, you may have come away with two failures where you used to have one.

          Both messages agree that the main thing about a body is your opinion of it. And opinions of this kind are stubborn. They were laid down early and are topped up daily. You could wait a very long time for yours to change.

          In the meantime, dislike tends to leak into treatment. It seldom looks dramatic. You put off going to the toilet for two hours. You leave a cracked heel or a sore tooth for months. You dry yourself as if you were scrubbing a step.

          Treatment, unlike opinion, is yours to decide. You already behave decently to people you do not admire. If a dull neighbour were cold in your house, you would shut the window, without first searching your heart.
      - type: text
        kind: example
        text: |
          Ricardo has disliked his soft chest and belly since he was twelve. He notices that on days when he hates them most, he skips lunch, stays in yesterday’s shirt and does not bother with his glasses. It is as though services had been withdrawn.

          He settles on a minimum that will be provided whatever the verdict. There will be lunch and a clean shirt. On Thursday he catches his reflection in a van door and thinks the usual thing, word for word. Then he goes and has lunch.
      - type: text
        text: |
          Do not look to this to make you like what you see. If you keep checking for that, care becomes one more beauty treatment that failed. Nor need you be grateful for all that your body can do, which rings hollow when it is ill or lets you down. It is a living thing in your charge, and that is sufficient grounds.
      - type: exercise
        kind: choose
        title: Provided regardless
        intro: Pick what your body will get from you even on a day when you cannot stand it.
        question: What goes in your minimum?
        options:
          - Meals at the usual times
          - The toilet when it asks
          - Being warm or cool enough
          - Being washed and dried gently
          - Attention to the sore bit I keep ignoring
          - The check-up I have been avoiding
          - A drink of water, now, and no more promises than that
      - type: text
        kind: caution
        text: |
          If feelings about your body have you going without food, making up for eating or losing hours a day to your appearance, see a doctor. That applies at any size.
  - id: respecting-your-body-movement
    title: Moving with the camera off
    minutes: 5
    blocks:
      - type: text
        text: |
          A small child rolling down a bank has no idea what she looks like. She knows the thump, the smell of grass and the sky going round. Some years later a camera is installed, a few feet away and at an unkind angle. From then on she watches herself move.

          Attention is limited, and whatever goes to that picture is taken from sensation. You can finish a whole swim knowing how your thighs looked on the steps, with no memory of the water.

          There is another channel, which never stopped broadcasting. Muscles and joints report stretch, weight and speed. This is how you know where your arm is in the dark. Nothing on that channel is fat or thin or old. A good stretch feels much the same in any shape of body.

          Whitney used to think she hated dancing. In her kitchen with the light off, she finds that she likes the moment when her weight tips from one side to the other. The camera cuts in every few seconds. She thinks, ‘Picture,’ and goes back to the tipping.
      - type: audio
        title: One arm, from within
        script:
          - say: Sit or lie anywhere except behind the wheel. Have your eyes open or closed. Stay well short of pain, and stop if being in your body feels upsetting.
            pause: 5
          - say: Choose a part that moves easily. I will say arm, but a finger or your head would do.
            pause: 6
          - say: Lift it very slowly. Feel how much it weighs, and which muscles take the load.
            pause: 15
          - say: Let it travel wherever feels good. Notice the air on your skin.
            pause: 20
          - say: If you have started seeing yourself from outside, that is the camera. Leave it running, and find the stretch again.
            pause: 15
          - say: Try a little faster, or slower. See which speed the arm prefers.
            pause: 18
          - say: Let it come down, and feel the moment when the effort stops.
            pause: 8
      - type: exercise
        kind: record
        title: What no photo would show
        intro: Describe that movement, or another from today, using only things that can be felt.
        fields:
          - label: The movement
          - label: How it felt from inside
            hint: Heavy, springy, warm, creaky, smooth
          - label: When the camera cut in
          - label: Any part I would do again for the feel of it
  - id: respecting-your-body-dressing
    title: A wardrobe that belongs to someone else
    minutes: 5
    blocks:
      - type: text
        text: |
          Of the thirty or so things on her rail, Ronke wears four. The rest fit the woman she was before the twins, or the one she intends to be by summer. Every morning she goes past them all to reach the same grey top.

          She will not get anything in her present size, because that would make it official. So for three years she has dressed like someone whose luggage has been lost.

          Clothes that do not fit are often kept as a spur. You can check from your own experience whether they have spurred anything. What a tight waistband reliably does is mention your stomach every time you sit down. Clothes that fit go quiet, and let you think about other things for hours together.

          The same goes when illness has made you smaller, or buttons have become hard, or you now sit all day in trousers cut for standing.
      - type: text
        heading: The price of admission
        text: |
          Dressing the body you have means feeling something you have been putting off. There may be a pang at the number on the label, or real grief for a time of life. That pang is the cost, and it comes in one lump. The other way, you pay a little every morning.

          You are making no forecast by it. Bodies go on changing, and this one needs something to wear on Wednesday.

          It need not take money. Ronke begins by moving everything that does not fit into a bag on top of the cupboard, and has a short cry over a green dress. The rail looks bare, and nothing on it is against her.

          Weeks later, at a clothes swap, she asks herself what she used to like, before the only question was what would hide her. She had forgotten about stripes.
      - type: exercise
        kind: steps
        title: Clothes for the present tenant
        intro: Nothing has to be thrown away. Begin with whatever touches you all day, since underwear and shoes do the most nagging.
        question: What will you move, mend, loosen or replace, and in what order?
        hint: Step one could be changing out of anything that is digging in right now.
  - id: respecting-your-body-scars
    title: The glance, and the second glance
    minutes: 6
    blocks:
      - type: text
        text: |
          Kind friends will tell you that nobody notices. If you have a scar, a missing part or a face that has changed, you know that they do. There is a glance, a quick look away, and then another when they think you are busy. It is tiring, and you did not volunteer.

          Two meetings are going on, and the first is your own. A changed body can go on surprising you for a long while. Many people learn to wash and dress without ever quite seeing the place. That keeps it new.

          If you want to, and once any wound has closed, you can get acquainted by degrees. Rest a hand there over your clothes. Another day, look for a few seconds, and use the words a map would use, like ridged, pale or curved. Sorrow or anger may come. Nobody is asking you to call it a badge of courage.

          Stop if this takes you back into how it happened. That is work to do with a therapist beside you.
      - type: text
        heading: Then there is everyone else
        text: |
          You can see that someone is looking. What they think is supplied by your own mind, usually in the words you fear most. You will rarely find out, and you cannot stop the looks. What remains yours is where you go and what you do in the next five seconds.

          It helps to have that ready. You might nod, or carry on as you were. For questions, one line and a change of subject will serve: ‘Old burn. Is this seat free?’ So will ‘I don’t talk about it.’ Curiosity gives nobody a right to the story, and if someone is hostile, getting away comes first.

          Reza has grafts down one arm, and a daughter who wants to be taught to swim. He wears long sleeves to the bank, because he cannot be bothered with it there. At the pool he is stared at by a boy with a float, and feels it like a draught. He keeps his eyes on his daughter’s chin, which needs to come up a bit.

          Covering up is a perfectly good choice on any day. The thing to watch is whether the looks are deciding where you go.
      - type: exercise
        kind: plan
        title: Your next five seconds
        intro: Think of somewhere safe that you would like to be, where you might be noticed.
        ifPrompt: What look or question do you expect there?
        thenPrompt: What will you do or say, and what will you turn back to?
