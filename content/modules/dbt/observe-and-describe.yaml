id: observe-and-describe
framework: DBT
level: 2
concerns: [anxiety, stress]
topics: [attention]
title: Noticing and putting it into words
summary: Practise noticing what is really there, steering your attention, and saying what you find without adding to it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: observe-and-describe-before-naming
    title: The second before you know what it is
    minutes: 4
    blocks:
      - type: text
        text: |
          Put a hand into a pocket or a bag, or down beside your seat, and touch something without looking. For an instant there is only coolness, or a ridge, or a bit of give. Then the word arrives, ‘keys’ or ‘seam’, and you will probably find that you stop feeling it.

          That is what names are for. They let the mind close the case and move on. Most of the day this saves time, but it means that you deal largely in labels, and a label brings along everything you already believe about the thing.

          Observing is the skill of staying with the raw material a little longer. It comes early in DBT’s version of mindfulness, because every other skill depends on noticing what is there.
      - type: text
        kind: example
        text: |
          Waiting for the ferry to work, Ciaran thinks ‘freezing’, and hunches, and hates it, as he does each morning.

          One day he goes looking for the freezing. There is a sting along the tops of his ears. There is a thin line of air at one wrist. His back, he is surprised to find, is perfectly warm, and so is most of the rest of him.

          He would still prefer to be indoors. But the word had covered his whole body and the whole winter, and the thing itself is two ears and a wrist.
      - type: text
        text: |
          It does not always turn out smaller. Sometimes you find that a thing is stronger than you thought, or more pleasant. The gain is that you are getting today’s information.

          You cannot stop the words from coming, and there is no need to. When one turns up, let it go past and return to the sensation. A second or two of plain sensing at a time is normal, even with practice. If you had that much with your hand in the bag, you have done it once already.
      - type: exercise
        kind: rate
        title: Something you have touched a thousand times
        intro: Choose a dull object within reach, such as your sleeve or a mug.
        question: How much does there seem to be to notice about it?
        low: Nothing at all
        high: A great deal
        task: Move one fingertip over it very slowly for half a minute. Look for places where the feel of it changes. If touch is difficult for you, listen to one steady sound in the same way.
  - id: observe-and-describe-narrow-wide
    title: From a torch beam to a lantern
    minutes: 6
    blocks:
      - type: text
        text: |
          Attention has a width as well as a direction. It can close down on one spot, or spread to take in a whole room. Under strain it tends to jam at one end.

          Two people are in the same busy waiting room. One has heard nothing for ten minutes except a man sniffing. The sniff has become the size of the world. The other is getting everything at once, the lights and phones and doors, and feels that she may have to leave.

          They need opposite things. He could widen, until the sniff is one sound among twelve. He does not have to block it out, which never works for long. She could narrow, and give herself the stitching on her bag to look at.

          Neither width is the correct one. What you are practising is the change between them, so that it is available when you are stuck. Learn it somewhere quiet first.
      - type: audio
        title: Closing in and opening out
        script:
          - say: This changes what you notice, so it is unsafe while driving. It is done with open eyes, or with sounds if you prefer. End it early if you need to.
            pause: 4
          - say: Choose one small thing, a mark on the wall or a single sound. Give it everything. Find its edges.
            pause: 18
          - say: Keep it there, and let in whatever is next to it.
            pause: 12
          - say: Now open right out. Take in what is above, below and far off to both sides. Your small thing is still in there somewhere.
            pause: 20
          - say: Close in again, until there is only the one thing.
            pause: 14
          - say: And open out once more, at your own speed.
            pause: 16
          - say: Finish at whichever width is more comfortable today.
            pause: 5
      - type: exercise
        kind: prompts
        title: Which way do you jam?
        intro: It may differ from place to place.
        questions:
          - Which was harder for you, closing in or opening out?
          - Where in your week do you get stuck on one thing, or flooded by everything?
      - type: text
        text: |
          There is a pocket version that takes five seconds. Look at your thumbnail, then at the whole scene behind it, then at the nail again. Nobody around you will know that you are doing anything.
  - id: observe-and-describe-only-observed
    title: Nobody has ever seen a dirty look
    minutes: 5
    blocks:
      - type: text
        text: |
          You can see eyebrows come together. You can see a mouth go flat, and eyes move to you and away. The dirtiness is something you add, so quickly that it seems to have come in through your eyes with the rest.

          To describe, in the strict sense, is to put words only on what you observed. That covers what reached your senses, and what went on inside you. It leaves out other people’s feelings and motives, and everything in the future, since nobody has observed those.

          The reason to be so fussy is that your emotions respond to your account of a thing. Tell yourself ‘They were all bored’ and you will feel what a person feels who has bored a room, whether or not it happened.
      - type: text
        kind: example
        text: |
          Daniela comes out of leading her first museum tour and reports, ‘It was a disaster. They couldn’t wait to get away.’

          She has another go, keeping to what she observed. ‘There were nine people. One looked at his watch twice. Two left before the pottery. A woman asked about the coins. My mouth was dry. I had the thought that they were bored.’

          She does not know why the two left. She notices that the woman with the coins was missing from the first report altogether.
      - type: text
        text: |
          Look at how she handled the thought. It did occur, so it belongs in the description, labelled as a thought. That keeps it from being passed off as a fact about nine strangers.

          A description makes no attempt to look on the bright side. ‘I’m sure they loved it’ would be as much of an addition. And when something bad has happened, plain words will show it clearly: ‘He called me an idiot in front of two customers.’

          You will go on making guesses about people, as everyone must, and many will be right. The skill lies in knowing which parts are guesses. For an easy start, try it on a stranger in a photograph or a television with the sound off.
      - type: text
        kind: caution
        text: |
          If you have learned that a certain look comes before someone hurts or punishes you, trust what you have learned. You need no proof to get safe. ‘When a relationship is harming you’ can help.
      - type: exercise
        kind: record
        title: Tell it twice
        intro: Use a slightly uncomfortable moment from the past day or so.
        fields:
          - label: How I first told it to myself
          - label: What I saw and heard
          - label: What I noticed in my body
          - label: What went through my mind
            hint: Begin with ‘I had the thought that’
          - label: What I do not know
  - id: observe-and-describe-coming-back
    title: Score a point each time you return
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘I tried mindfulness and I can’t do it. My mind wandered the entire time.’

          ‘How do you know?’

          ‘Because I kept catching it. Twenty times in five minutes.’

          ‘And then what did you do?’

          ‘Went back to the sound of the fan. And then it wandered again.’

          This person believes that they failed twenty times. In fact they carried out the whole exercise twenty times, which is a solid session.

          Minds wander, including those of people who have practised for decades. You do not choose the leaving, and you are not there when it happens. The only part that can be trained comes next, when you notice where you are and move. Someone whose attention never strayed would get no practice at that.

          And that is the move you need in daily life. When you are ten minutes into a worry, perfect stillness is not on offer. What helps is being able to think, ‘Oh, I’ve gone,’ and come back to the road or the child in front of you.
      - type: text
        heading: Come straight back
        text: |
          The usual mistake is to stop on the way for a telling-off. ‘There I go again, I’m useless at this’ feels like part of returning, but it is a second trip. So is working out how you got from the fan to your old maths teacher.

          It also makes noticing unpleasant. A dog that is scolded whenever it comes back learns to stay out longer. Try one neutral word, such as ‘back’, and then the very next sound.

          Some days you will be gone for nearly the whole time and wake up only at the end. That is one return, and it goes on the scoresheet. Tiredness, pain and the way your brain is built all affect how often you drift, so there is no number to beat.
      - type: exercise
        kind: plan
        title: Two minutes of returning
        intro: Use something you will be doing anyway, like brushing your teeth. Keep your attention on one sound or sensation in it, and count your returns.
        ifPrompt: During which daily activity will you watch for your mind having left?
        thenPrompt: What word will you say, and what will you come back to?
  - id: observe-and-describe-looking-outward
    title: You can practise on a tree
    minutes: 5
    blocks:
      - type: text
        text: |
          So many attention exercises begin with the breath that you might think it was compulsory. It was picked because it is always to hand and, for a lot of people, fairly neutral.

          For Chau, who has had asthma since she was two, it is the least neutral thing there is. Asked to notice her breathing, she starts checking it, and within a minute her chest is tight. She has left two classes believing that she was too anxious even for mindfulness.

          There are many reasons why turning inward can feel bad. The body may be where your pain is, or where panic starts. It may hold reminders of things that were done to you. With eyes shut and nothing to do, some people feel far away or unreal.

          The skill consists of noticing something, putting plain words to it, and returning when you drift. Nothing in that says the something has to be inside you.

          Chau now practises at the window, on a plane tree. ‘Top branch moving. Patch of yellow bark. Pigeon.’ She says it under her breath, standing up, for about a minute. This is the full exercise, and she need never move on from it.
      - type: text
        heading: Uncomfortable, or too much?
        text: |
          Boredom and fidgeting are ordinary, and you can stay and observe them. The sign to stop is that you are no longer the one watching. Fear is climbing fast, the room seems distant, or the past feels like the present.

          If that happens, end the practice. Move about, say aloud where you are, and take hold of something solid. Pushing on does not build strength.

          Should you want to try looking inward one day, start at the edges, with your hands or the soles of your feet. Visit for a few seconds and then go back out to the tree.
      - type: exercise
        kind: choose
        title: Set it up your way
        intro: Take whichever of these you like, and use them with any practice in this app, whatever its instructions say.
        question: What would make noticing feel safe enough to try today?
        options:
          - Watching something outside a window
          - Listening to sounds in the distance
          - Holding an object with an interesting surface
          - Moving while I do it
          - Saying what I notice out loud
          - Stopping after fifteen seconds
          - Having a person or a pet nearby
      - type: text
        kind: caution
        text: |
          If panic, flashbacks or spells of feeling unreal keep happening, in practice or outside it, see a therapist or a doctor before going further inward. Ask for someone with experience of trauma, if that is part of your story.
