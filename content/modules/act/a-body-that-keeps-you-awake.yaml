id: a-body-that-keeps-you-awake
framework: ACT
level: 3
concerns: [sleep, stress]
topics: [rest, health]
title: When your body keeps you awake
summary: Spend less of the night wrestling with aches and inner noises, and be better company for yourself when sleep will not come.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-body-that-keeps-you-awake-one-change
    title: The search for the perfect position
    minutes: 4
    blocks:
      - type: text
        text: |
          You try the left side, then the left side with a knee up. You fold the pillow and unfold it. Each new arrangement is lovely for about twenty seconds, and then the ache finds you again.

          Those twenty seconds keep the search going. They suggest that the right position exists and you very nearly had it. But almost any change brings a moment’s relief, merely by being a change.

          And after each one you run a check to see if it has worked, which means going over your body looking for discomfort. You always find some, and the looking keeps you alert.

          On certain nights there is no comfortable position. There are only several fairly uncomfortable ones, in any of which a person might eventually drift off.
      - type: text
        heading: One change, made properly
        text: |
          Ask what would help most, and do it thoroughly, even if it is a bother. People will wriggle for an hour to avoid getting up for the toilet or another blanket. If you are unsteady at night, keep such things in reach.

          Then call that your place for a while. Some discomfort will remain, and soon a suggestion will arrive about your other side. See if you can feel that as an urge, a sort of leaning in the muscles, and let it go by like a bus you do not need.

          Quentin has an arthritic shoulder. His one change is a cushion to rest the arm on. The first night he takes the idea too far, and lies like a soldier on parade, hating it. The second night he allows himself to move whenever he has let two urges pass. Quite often he loses count.

          Do move for pain that is sharp or building, or for numbness, and keep to any advice you have been given about turning or position. If you are shifting because it is hard to breathe lying down, sit up and get medical help now.

          Legs that crawl and demand to be moved most evenings are worth describing to a doctor, as there may be a treatable cause.
      - type: exercise
        kind: plan
        title: Tonight’s one change
        intro: Choose it now, and put whatever it needs beside the bed.
        ifPrompt: How will you know that getting comfortable has turned into searching?
        thenPrompt: Which single change will you make, and what will you tell yourself when the next suggestion comes?
  - id: a-body-that-keeps-you-awake-background
    title: The noise that starts when the house goes silent
    minutes: 5
    blocks:
      - type: text
        text: |
          People who live beside a railway will ask, ‘What train?’ The same people can be kept up all night by a tap dripping two rooms away. Loudness has little to do with it. A sound stays at the front of the mind for as long as it is marked as something to be dealt with.

          That is the bind with ringing ears, or the thud of your heart against the mattress. Trying not to hear it is a way of dealing with it. So is checking whether it is worse than yesterday. Both tell your attention that this is the most important thing in the room.

          You cannot push a sound into the background. You can stop pulling it forward, and give it some company. Many people find that a fan or quiet rain sounds help. Set the level a little below your own noise, so that the two mix. If you try to drown it, you will lie there testing whether it is drowned.

          Thirty years of sawmills left Ruslan with a high whistle. He misses silence, and has had to be sad about that. These nights he lets it play along with the boiler and the road. It is there whenever he checks. There are longer gaps between the checks.
      - type: audio
        title: One player in the band
        script:
          - say: Listen lying down, and never while driving. There is no need to shut your eyes. If this makes the noise more upsetting, turn it off.
            pause: 5
          - say: Let yourself hear the sound your body is making. For once, you are not trying to get away from it.
            pause: 10
          - say: Leave it playing, and find another sound in the room. The rustle of the covers will do.
            pause: 18
          - say: Now listen for something beyond the walls.
            pause: 18
          - say: Let them all go on together, with none of them in charge.
            pause: 25
          - say: When yours steps to the front, let it. Then add the others again, and the weight of the blanket.
            pause: 25
          - say: Nothing here needs an answer from you. It can all carry on by itself.
            pause: 10
      - type: exercise
        kind: choose
        title: One job fewer tonight
        intro: These are all ways of keeping a sound under watch.
        question: Which could you leave undone, even once?
        options:
          - Blocking my ears to test how loud it is
          - Counting my pulse when no doctor has asked me to
          - Comparing tonight with last night
          - Turning other sound up until it is covered
          - Reading about cures in bed
      - type: text
        kind: caution
        text: |
          Have any new noise or heartbeat change checked first, above all ringing in one ear, whooshing in time with your pulse, or an uneven beat. Sudden hearing loss needs care the same day. A pounding heart with chest pain, faintness or breathlessness is an emergency.
  - id: a-body-that-keeps-you-awake-company
    title: Sitting up with yourself
    minutes: 5
    blocks:
      - type: text
        text: |
          Anyone who has sat up with a sick child or an old dog knows how little there is to do. You cannot make it stop. You straighten the blanket, offer water and say, ‘I know.’ And it plainly matters that you are there.

          Now consider who sits up with you on a sore night. For many of us it is someone who sighs, looks at the clock and says, ‘Not this again. You do realise we have to be up at seven.’

          That voice is trying to get you to sleep. When sleep is not on offer, it has nothing else to suggest, and so you have the soreness and a bad companion too. On such a night you can change the goal. The hours are going to pass either way, and you have some say in how you are treated during them.

          You do not have to feel tender towards yourself. A good night nurse may be thinking about her feet, and still turns the pillow gently. It is done mostly through small acts and tone of voice.
      - type: text
        kind: example
        text: |
          At half past two, with her eczema raging, Wren gives up on the night. She says, ‘Oh, you poor old thing,’ and feels silly. She puts on the low lamp and sees to her skin slowly, as she would for someone else, where she usually slaps at it. Then she plays a book she knows by heart.

          She is awake until five, and tired all the next day. What is missing is the feeling of having been in a fight.
      - type: text
        text: |
          A good companion also makes no promises. ‘You’ll drop off soon’ sets up another disappointment. ‘This is rotten, and I’m staying’ can be said all night and remain true. When you are too sore to move, that sentence and a hand laid somewhere that does not hurt can be the entire visit.

          Such a companion would also know when to fetch help. If symptoms break your sleep several nights a week, or a new pain wakes you, tell a doctor. For chest pain, sudden severe pain or a struggle to breathe, ring emergency services without waiting for morning. And if a night turns to despair, ‘Need help now’ is there at any hour.
      - type: exercise
        kind: steps
        title: The night round
        intro: Write instructions for whoever is looking after you tonight, who happens to be you.
        question: What should they say first, and what small comforts should follow?
        hint: Include some that can be done without leaving the bed.
