id: flat-and-restless
framework: ACT
level: 3
concerns: [low mood]
topics: [motivation, purpose]
title: Flat, bored and restless
summary: Get to know your boredom, follow very faint interests, and keep going with something after the shine has worn off.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: flat-and-restless-study-boredom
    title: The fourth look in the fridge
    minutes: 6
    blocks:
      - type: text
        text: |
          There was nothing in it the other three times. You have also started two programmes and picked up your phone while already holding it. You badly want something, and everything on offer is wrong.

          Boredom is usually left within a second or two of its arrival. So you can be bored for years and hardly know what it is like. That matters, because it often has something to tell you, and each quick fix takes off enough of the edge that you never hear what.

          This practice stays a little longer than usual. Half of it is plenty for a first go.
      - type: audio
        title: A close look at being bored
        script:
          - say: This is for sitting somewhere safe, never for driving. Your eyes can stay open, and you can leave off whenever you choose.
            pause: 4
          - say: Nothing interesting is going to happen. Let the boredom come.
            pause: 25
          - say: How do you know that you are bored? Look for the evidence in your body.
            pause: 18
          - say: See if there is a heavy part and a fidgety part. Find where each one is.
            pause: 20
          - say: Something in you may be reaching. Let it reach, and see what it is reaching for.
            pause: 25
          - say: Is there any other feeling here that has been going by the name of boredom? There may not be.
            pause: 20
          - say: Look round the room, and move in whatever way you like.
            pause: 4
      - type: exercise
        kind: choose
        title: What it was made of
        intro: Go by what you found this time. Another day may be different.
        question: What was in your boredom?
        options:
          - Tiredness
          - A body that wants to move
          - Wanting someone to talk to
          - Wanting something difficult to do
          - Sadness
          - A job I am avoiding
          - Plain boredom, all the way down
      - type: text
        text: |
          When Yiannis tries this, on his third week between jobs, he finds it mostly in his forearms. They want to lift something that somebody needs lifted. He had been offering them comedy clips.

          Some lives really are short of things to do, through illness or lack of money, and looking closely will not alter that. It can show you which lack is biting, so that whatever effort you have goes to the right place.
      - type: text
        kind: caution
        text: |
          Some restlessness needs a doctor quickly. Ring one today if you cannot keep still and it began with a new medicine or dose, or if your thoughts are racing and you hardly need sleep.
  - id: flat-and-restless-flicker
    title: Two per cent interested
    minutes: 4
    blocks:
      - type: text
        text: |
          Advice about finding your passion is cruel to a flat person. You look inside for a blaze, see none, and conclude that nothing is there.

          Interest in a low spell is much smaller than that, and it may not be a feeling at all. It shows in what you do. Your eyes stay on a shop window one second longer than on the rest. You read to the end of a notice. You think ‘huh’.

          Close behind comes a second thought, which asks where this could possibly lead. You are hardly going to become a locksmith at your age. The flicker is made to sit an interview for the post of Meaning of Life, and it fails, as anything would on its first day.

          Yet strong interests are mostly grown. You learn one thing, which lets you notice another, which raises a question. The caring builds up afterwards, from the attention you have paid.
      - type: text
        kind: example
        text: |
          Waiting at a crossing, Sabine sees that the drain cover has the name of a foundry on it, in a town she has never heard of. Her mind says, ‘So what?’ She lets it say so, and looks up the town.

          It is not very interesting. But the next cover has a different name, and by the weekend she has taken a longer way home, twice, to see what is down there.
      - type: text
        heading: One step, and soon
        text: |
          Follow a flicker for a single step. Pick the thing up, ask the question or cross the road to see. Do it within the minute if you can, since these do not keep. Buy nothing and announce nothing, because a plan would smother it.

          Most will go out, and that is no loss. You are practising turning towards things, after a long time of letting them slide past. On a day with no step in you, saying ‘that was one’ keeps your eye in.
      - type: exercise
        kind: prompts
        title: Slightly less dull than the rest
        intro: Go back over the last day or two. Odd and trivial answers are the likeliest to be real.
        questions:
          - What did you look at, or listen to, a moment longer than you had to?
          - What is one thing you don’t know about it, and how could you find out today?
  - id: flat-and-restless-sample
    title: Borrow a value until bedtime
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘What matters to you?’

          ‘Nothing much.’

          ‘Here’s a list. Kindness? Adventure? Learning?’

          ‘They all sound fine. For someone.’

          When you are flat, a list of values reads like a menu when you have a heavy cold. Thinking harder will not help, because you are trying to choose by a feeling that is switched off for now.

          There is another way to find out, which is to act first. Pick a quality almost at random and behave for one day like a person who cares about it. You are making no claim about your true self. It is closer to wearing a borrowed coat round the block.

          The day itself can stay as it was. A value is a manner of doing things, so it can be tried on the breakfast and the bus ride you already had coming.
      - type: text
        heading: Seán’s three days
        text: |
          On Monday he tries ‘adventurous’. He sits on the other side of the bus and buys a fruit he cannot name. Nothing stirs.

          On Tuesday he is ‘generous’, and lets people go ahead of him in queues. It is mildly annoying.

          On Wednesday it is ‘thorough’. He dries between the prongs of the forks. He tightens the cupboard handle that has spun for a year. He would not say that he enjoys it. But on Thursday, when he is meant to be ‘playful’, he notices that he is going round the other handles.
      - type: text
        text: |
          That is the kind of result to look for. Pleasure is a poor guide at present. Ask whether the day had a bit more shape, and whether you would mind being that person again.

          Save the verdict for the evening. If you check after each act to see whether it meant anything, you will spend the day checking. And if a whole day is too long a loan, take it for the length of one meal.
      - type: exercise
        kind: steps
        title: A day on loan
        intro: Choose a word, such as curious, gentle, thorough, bold or welcoming. Take the third if you cannot choose.
        question: From morning to night, at which two or three points will you act that way, and how?
        hint: For example, ‘At the till, ask one real question.’
      - type: text
        kind: caution
        text: |
          When nothing has mattered for two weeks or more, book a talk with a doctor. Flatness can come with depression, physical illness or some medicines. If it turns to thoughts of ending your life, open ‘Need help now’.
  - id: flat-and-restless-week-four
    title: The cupboard of things you were really into
    minutes: 5
    blocks:
      - type: text
        text: |
          In the cupboard are a yoga mat, a chess book and most of what you need to make cheese. Each had about three wonderful weeks. Then came a day when it was ordinary, and you thought, ‘So that wasn’t it either.’

          Beginnings pay very well. You improve every time, and you get to picture the new person you are about to be. For someone who is flat, that lift is precious. It also runs out at much the same point whatever the activity, which means its going tells you little about whether the activity suits you.

          If you always leave then, you live the first three weeks over and over. Some rewards are only handed out later, such as being greeted by name, or finding that your hands know what to do. Between the early pay and the late pay lies a stretch with hardly any.
      - type: exercise
        kind: rate
        title: One dull go
        intro: Think of something you began with a good reason and have started to let slip.
        question: How willing are you to do it while it bores you?
        low: Only if it’s fun
        high: Bored is fine
        task: Say what it was for, apart from the thrill. Then do two minutes of it, or get its things out ready. Make no effort to enjoy it.
      - type: text
        heading: Staying or going
        text: |
          You are allowed to give things up. Some people love sampling, and the cupboard is a fair record of a curious life. The test is whether the reason has gone, or only the fizz.

          Yumi has lost interest in both the cheese and her sign language class. When she asks what the cheese was for, there is no answer, and she gives the kit away. The class was so that she could talk to her deaf nephew. He is still there, and now he is six.

          She notices a sudden strong wish to take up the drums. She writes ‘drums’ on a note, and commits to four more classes before deciding anything. They are about as dull as she feared. In the third she learns enough to follow a very long account of a dinosaur.
