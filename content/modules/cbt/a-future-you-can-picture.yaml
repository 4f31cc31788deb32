id: a-future-you-can-picture
framework: CBT
level: 2
concerns: [low mood]
topics: [purpose, motivation]
title: A future you can picture
summary: Understand why the future goes blank when you are low, and practise bringing one small piece of it back into focus.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-future-you-can-picture-blur
    title: Fog in both directions
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘What was last year like?’

          ‘Work, mostly. Being tired.’

          ‘And how do you see next year?’

          ‘Same, I suppose. I don’t really see it.’

          Neither of Brandon’s answers contains a single day. Last year he was best man at a wedding, got stuck in a lift with a cellist, and taught his niece to whistle. He has not forgotten these things, and would know them if you named them. They no longer come when he calls.

          Low mood tends to make memory general. You reach for an occasion and get a summary, such as ‘weekends are lonely’ or ‘I was never much good’. The search stops there, a level above the place where the details are kept.

          This matters for the future, because you build your pictures of it from pieces of the past. To imagine a good evening, you borrow a table from one memory and a face from another. When only summaries are to hand, all you can build is another summary.
      - type: text
        heading: A blank is easily misread
        text: |
          We judge how likely a thing is partly by how easily we can picture it. So ‘I can’t imagine anything good’ slides into ‘Nothing good is coming.’ The first describes how your mind is working this month. The second is a claim about years that have not happened.

          Your outlook may hold real difficulties. Even hard years have particular days in them, though, and some of those are decent. When you cannot see any days at all, suspect the fog. A year ago, Brandon could not have pictured the cellist.

          Detail tends to come back with practice. The exercise shows you where you are starting from, so drawing a blank is as informative as filling it in.
      - type: exercise
        kind: record
        title: Summary or single day?
        intro: Take a plain word, such as ‘rain’ or ‘kitchen’, and see what it brings. If it brings something painful, change the word.
        fields:
          - label: My word, and the first thing it brought to mind
          - label: Was that one occasion, or things in general?
          - label: One past occasion, with a place and a time of day
          - label: One occasion it might figure in next month
      - type: text
        kind: caution
        text: |
          Hopelessness that stays for a couple of weeks is a reason to see a doctor or a therapist. If seeing no future has become thinking about ending your life, go to ‘Need help now’ before anything else.
  - id: a-future-you-can-picture-one-day
    title: The day you bought the second-hand table
    minutes: 6
    blocks:
      - type: text
        text: |
          Asked for a happy memory, a low mind tends to offer either nothing or a lost golden age. Neither is any use for building on. What you want is a day that was about a six out of ten, and that could in principle happen again.

          It has to be one day. If your sentence has ‘used to’ or ‘would always’ in it, you are still holding a bundle. Pull one out by asking for the time when something slightly different happened.
      - type: text
        kind: example
        text: |
          ‘We used to go to markets,’ says Akua. Which time? She cannot say, so she scrolls back through her photos and stops at a blurred one of a table.

          It was a Saturday, and drizzling. She had toast first. The table would not fit on the bus, so she and her lodger carried it two miles. They kept putting it down. At one point they sat at it, on the pavement, and shared a bag of chips. Her arms ached that night and she slept well.

          She had not thought of the chips since. They only came back once she had got as far as the bus.
      - type: text
        text: |
          That is the reason for going through a day in order. Each detail is hooked to the next, so a dull one, like the toast, can pull up the rest.

          Once you have the day, look at what it was made of. Akua’s took an errand, one other person and some hours outdoors. ‘Be happy again’ is nothing she can plan for, but those ingredients still exist.

          A thought may cut in to say, ‘And look at me now.’ That is a step back up into summary. Return to what happened next. If the ache keeps growing, or the day belongs to someone you have lost, choose another or leave it for now.
      - type: exercise
        kind: steps
        title: One passable day, in order
        intro: Use a photo, an old message or something you own to find it. Where a whole day will not come, take an hour.
        question: What happened first, and then what?
        hint: Give each step one thing you saw, ate or heard.
  - id: a-future-you-can-picture-surprises
    title: Things you never saw coming
    minutes: 5
    blocks:
      - type: text
        text: |
          Pick someone or something that has mattered to you, and trace it back to the start. There is often a ridiculous accident there. You took the only free seat, or the course you wanted was full, or a cat walked in.

          Now think of yourself the week before. If asked what lay ahead, you would have said, ‘Nothing much.’ You would have felt quite sure.

          ‘Nothing will ever change’ is a forecast, made by taking today and extending it. It has to leave out every person you have not met and every event you have no reason to expect. Yet those are where much of life’s change comes from. And this forecaster has a record, which you can look up.
      - type: exercise
        kind: prompts
        title: Check the forecaster’s record
        intro: Small cases count, such as a pain that eased or a noisy neighbour who moved. If none comes, someone who has known you for years may have one.
        questions:
          - What did you once think would never end, that did?
          - What came into your life that you could not have predicted a month before?
          - Shortly before either, how sure were you that things would stay the same?
      - type: text
        heading: Why they are hard to find
        text: |
          Bad things often end without an announcement. There is no day on which you notice that you have stopped thinking about someone. So the ending is never stored as an event, and you have to find it by asking what used to keep you awake.

          Arash, at 58, gets three. He was certain he would never feel at home in this language, and now he dreams in it. He thought he and his daughter were finished when she was sixteen. And he met his closest friend because of a wrongly delivered parcel.

          ‘This time is different,’ he thinks. Then he recalls thinking that about his daughter, in those very words.

          His list does not prove that things will improve. Some of his surprises were bad ones, and some troubles have stayed. What it shows is that feeling certain has been no guide. That moves him from ‘never’ to ‘I don’t know’, and a person who does not know has some reason to answer the door.
      - type: text
        kind: caution
        text: |
          An empty page proves nothing, since low mood hides exactly these memories. If ‘never’ has you thinking about suicide, stop searching alone and use ‘Need help now’.
  - id: a-future-you-can-picture-near-event
    title: Picture as far as Thursday
    minutes: 6
    blocks:
      - type: text
        text: |
          Where do you see yourself in five years? It is a cruel question when you are low. Five days is a more workable distance, and ten minutes of one of them is enough to aim at.

          A plan held in words has little pull. Bahar had ‘should repot that plant’ in her head for a month. Then she pictured it, with newspaper on the step, the smell of the soil and the roots coming free in one piece. It began to seem like something that was going to happen.

          Choose an event that is likely and mostly up to you. Include the dull first move as well as the nice part. A daydream that skips to the end gives you no way in.

          Your picture may be dim, or more like knowing than seeing. One detail is something to build on. If it keeps turning into a scene of things going wrong, leave it for today.
      - type: audio
        title: A short visit to later this week
        script:
          - say: If you are driving, keep this for later. Otherwise, lower your gaze or close your eyes, as you prefer. You are free to stop partway.
            pause: 4
          - say: Choose one small thing that could really happen in the next few days, and that might be mildly pleasant.
            pause: 18
          - say: Give it a day and an hour. What is the light like at that time?
            pause: 12
          - say: Start a minute before. You may be as tired as you are now. See your hands make the first move anyway.
            pause: 15
          - say: Now you are in it. What is straight in front of you? What can you hear?
            pause: 20
          - say: Go on to the part you might like best. Let it be only as good as it could truly be.
            pause: 20
          - say: It is over, and you did it. Notice how you are sitting or standing afterwards.
            pause: 12
          - say: Pick one detail to bring back with you, and return to today.
            pause: 6
      - type: exercise
        kind: plan
        title: Meet the picture halfway
        intro: Pin down the opening of your scene, so that you know it when it comes.
        ifPrompt: What day and hour will it be, and where will you be?
        thenPrompt: What first move will you make, and which detail will you look out for?
