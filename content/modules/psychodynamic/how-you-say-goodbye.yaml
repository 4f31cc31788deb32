id: how-you-say-goodbye
framework: PSYCHODYNAMIC
level: 3
concerns: [relationships, low mood]
topics: [change, grief]
title: How you handle goodbyes
summary: Recognise what you do when a job, a visit or a friendship is ending, and try being there for a small ending from start to finish.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: how-you-say-goodbye-usual-exit
    title: Four people on the café’s last day
    minutes: 5
    blocks:
      - type: text
        text: |
          The café is closing after nine years.

          The cook is not there, having found another job the week it was announced. One waiter has picked a furious row about the tip jar with the person he likes best. The other goes to put out the bins at four and does not come back. The owner is telling everybody that this isn’t goodbye, and has set up a group chat.

          They were all happy there. And each has found a way to miss the moment when you look at someone, and it is over, and you both know.

          Leaving early makes you the one who goes, which is easier than being left. A quarrel turns the thing into something you are well rid of. Slipping away saves you from finding out how much, or how little, people mind. And if you never admit that it has ended, there is nothing to feel.
      - type: text
        heading: The same door every time
        text: |
          Each exit seems to be caused by its circumstances. There really was a job, or a problem with the tips. It is only when you line up several endings that the likeness shows. Think how you left your last school, home or relationship, and even how you get off the phone.

          The style often dates from partings in which you had no say. Perhaps your family moved without warning, or people went and were not spoken of. It may have been the best that could be done then.

          Its cost falls partly on others, who tend to read it as not caring. The rest falls on you, since the end is when people say what you meant to them. The owner had written a card for the waiter who did the bins. It is still in her bag.

          Getting away from someone you fear is different. Going without a word may be the safest way there is, and ‘When a relationship is harming you’ says how to plan it.
      - type: exercise
        kind: choose
        title: When a job or a visit ends
        intro: Think of two or three ordinary endings, and leave deaths aside. If none comes, watch how you finish your next call.
        question: What do you tend to do?
        options:
          - Get out first
          - Stay on, but leave in my head
          - Find fault or start a row
          - Slip off without a word
          - Be ill or busy on the day
          - Organise everything so that I never stand still
          - Promise to meet, knowing we won’t
          - Hang on long after it is over
  - id: how-you-say-goodbye-never-mattered
    title: You never liked that flat anyway
    minutes: 4
    blocks:
      - type: text
        text: |
          For six years you loved the light in the kitchen. Then you are given notice, and within a week all you can see is the mould. Really it was only ever a stopgap. People ask if you are sad to go, and you are honestly puzzled.

          The mind has done a piece of accounting. It cannot prevent the loss, so it marks down the value until there is nothing to lose. The course was a waste of time. They were only work friends. It was never serious.

          Sometimes an ending does let you see faults that you could not afford to see before. To tell the difference, check the dates. Did you learn something new, or did your opinion drop on the day you heard? Look at the size of the change as well. A true second look leaves a mixed picture, and this leaves a blank.
      - type: text
        kind: example
        text: |
          When Yulia’s language class finishes, she tells her husband that it was a roomful of strangers with nothing in common. Clearing her phone, she finds a message that she sent him in February. ‘Can we go on Wednesday instead? I don’t want to miss class, it’s the only place I laugh.’

          She has no memory of feeling that. She reads it several times.
      - type: text
        text: |
          The write-off spares you a few weeks of missing something. In return it takes the whole stretch of time. What you mourn, you get to keep, as a place inside that you can visit. If each chapter is cancelled as it closes, you can reach middle age with the sense that nothing much has ever happened to you.

          There is no need to work up a feeling. Getting the record straight is enough, and it can be as slight as ‘I liked the light.’
      - type: exercise
        kind: prompts
        title: Ask someone who was there
        intro: Pick something finished that you now shrug about, and nothing that you left because it was harming you. The witness is you, halfway through it.
        questions:
          - What do you say about it these days?
          - What would you have said on a good day, before you knew that it would end?
          - What is one thing from it that you would like to keep on the books?
  - id: how-you-say-goodbye-time-of-year
    title: What is it about the end of September?
    minutes: 5
    blocks:
      - type: text
        text: |
          Nothing is wrong, and Yasir has been close to tears for a week. He is sleeping badly and has snapped at a customer. Then his sister mentions that it is twelve years since they packed up their parents’ farm. He had not thought of the date at all. He had only noticed that the mornings had begun to smell of cold.

          A hard time gets stored along with its surroundings. The angle of the sun goes in, and the fruit in the shops, and the festival that was coming up. A year later all of those return together. They can bring back the mood without the label, so that you look for the cause in your present life.

          That is the main reason to know your dates. Otherwise you may decide, every September, that you are in the wrong job.

          Therapists have often noticed this with endings that were rushed at the time. Yasir drove the van, dealt with the lawyer and was back at work on the Monday.
      - type: text
        heading: Hold the idea loosely
        text: |
          In a long enough life, every month has something in it, so a match proves little. Seasons also bring their own loads of bills, pollen and darkness. Count the link only if it moves you when you think of it, and do not go hunting for an event that you don’t recall.

          If it does fit, you can stop being ambushed. Put the stretch in your calendar, starting a couple of weeks early, as the approach is often worse than the day. Ask less of yourself then, and give the old ending a little of the attention that it missed. Yasir and his sister spend an hour on the phone, naming the fields.
      - type: exercise
        kind: record
        title: A tender place in the year
        intro: A few words will do, with no need to go into what happened.
        fields:
          - label: A time of year when I tend to dip
          - label: The weather, smells or events that announce it
          - label: Anything that I know ended around then
          - label: One allowance I could make when it next comes
      - type: text
        kind: caution
        text: |
          A dip that lasts more than a few weeks, comes every winter or brings flashbacks should go to a doctor. It is worth booking before the season starts.
  - id: how-you-say-goodbye-staying
    title: Wave until the bus has turned the corner
    minutes: 6
    blocks:
      - type: text
        text: |
          Big partings are a bad place to learn. Luckily there are small ones all the time. A visit finishes, a neighbour moves, a pair of boots wears out.

          Being present for one takes very little. You admit beforehand that it is the last time. You say one particular thing that it gave you. Then you let it end, without a promise to soften it, and wait a moment before filling the gap.

          At her final appointment for her hip, Sheila feels herself about to say that she will pop in some time. What she says is, ‘I don’t suppose I’ll see you again. You got me back up my own stairs.’ The young man goes pink. It is awkward for about four seconds. In the corridor she feels sad, and also unusually solid.

          What such moments can teach is that the feeling has a top, and comes down the other side. If you have always left before it, you have had no way to know. You can start without another person, using something that you are ready to throw out.
      - type: audio
        title: Seeing off a worn-out thing
        script:
          - say: Hold or picture an everyday thing that you have finished with. Pick nothing precious. Keep your eyes open if you like, stop if you need to, and save this for when you are not driving.
            pause: 10
          - say: Think when it came to you, and what your life was like then.
            pause: 15
          - say: Find a mark of use on it. Recall one place that it went with you.
            pause: 18
          - say: You may want to hurry, or to laugh this off. See if that is how you usually leave, and stay a little longer.
            pause: 15
          - say: Tell it what it was good for. Then put it down, and take your hand away.
            pause: 12
          - say: Feel the empty hand. Don’t pick up anything else yet.
            pause: 20
          - say: That was the end, and you were there for it. Look about you, and carry on with your day.
            pause: 4
      - type: exercise
        kind: plan
        title: The next small ending
        intro: Look for one that is coming anyway in the next week or two.
        ifPrompt: What is finishing, and at what point would you normally duck out?
        thenPrompt: What will you say or do to stay for the last minute of it?
      - type: text
        kind: caution
        text: |
          If you have been saying goodbyes or parting with your things because you are thinking of suicide, leave this practice. Open ‘Need help now’, and let someone know today.
