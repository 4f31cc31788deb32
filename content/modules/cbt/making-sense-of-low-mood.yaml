id: making-sense-of-low-mood
framework: CBT
level: 1
concerns: [low mood, self-worth]
topics: [health, motivation]
title: Making sense of low mood
summary: Recognise the less obvious faces of low mood, stop mistaking them for flaws, and know what getting better tends to look like.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: making-sense-of-low-mood-disguises
    title: Low without feeling sad
    minutes: 4
    blocks:
      - type: text
        text: |
          Ask Bruno if he has been feeling down and he will say no, truthfully. He has not cried since he was twelve. He does have a few separate complaints.

          The stairs have got longer, which he puts down to turning sixty. Food tastes of nothing, and he blames the shop. And everyone has become so annoying. On Sunday he roared at his granddaughter for humming, then sat in the shed for an hour, sick with shame.

          It is his sister who asks when each of these began. The answer, all three times, is around October.
      - type: text
        text: |
          The word ‘mood’ suggests something that happens only in your feelings. But a low spell can reach the whole body, and sadness may be a small part of it or missing altogether.

          Energy drops in a way that sleep does not put right. You may move and speak more slowly, or be restless and drained at once. Appetite can go in either direction. Some people forget meals, while others graze all evening without much tasting anything.

          Temper is the sign that surprises people most. Patience takes energy, and when you have none spare, a small noise or question is one demand too many. This one is costly, because tears bring people closer and snapping sends them away.
      - type: text
        heading: Why it helps to join them up
        text: |
          Taken one at a time, the changes get explained as age, greed or a nasty streak. Those sound permanent. Seen together, with a starting date, they look more like a state you are in, and states can shift.

          Bruno still owes his granddaughter some kindness. But he has one thing to look into now, where before he had three reasons to dislike himself.

          What matters is change from your own normal. If you have always hated mornings, that tells you nothing. Where a list feels like too much, try his sister’s question on a single complaint.
      - type: exercise
        kind: choose
        title: Things I had been explaining away
        intro: This has no score and cannot tell you what is wrong. It is a way to notice the explanations you have been giving.
        question: Which have you caught yourself saying lately?
        options:
          - I must be getting old
          - I’m out of shape, that’s all
          - Food isn’t what it was
          - I’ve no willpower in the evenings
          - People are being so irritating
          - I’m turning into a horrible person
      - type: text
        kind: caution
        text: |
          Physical illness can cause these same changes. Have them looked at if they persist, and promptly if you are losing weight without trying.
  - id: making-sense-of-low-mood-lazy
    title: If this were laziness, you would be enjoying it
    minutes: 5
    blocks:
      - type: text
        text: |
          Think of a properly lazy afternoon, if you can recall one. There was something you could have been doing. You preferred not to, and it was delicious.

          Now compare a low afternoon. The laundry is across the room. You have been about to do it since noon. You have pictured doing it, ordered yourself to do it and called yourself names. By five you are worn out, and it has not moved.

          A camera would record the same thing both times, a person on a sofa. That is why other people confuse the two. You have better information than the camera, and yet you may have taken its side.
      - type: text
        heading: Two things that do not fit
        text: |
          Someone dodging effort drops the dull things and keeps the fun. Low mood takes both. Andile, who is twenty, has stopped going to lectures, and his parents say he is idle. But he has also not opened the game he saved up for all summer. It is hard to see what he would be getting away with there.

          The other misfit is timing. A trait would have been with you all along. If there was a time when you did these things without a thought, then something has changed.

          What changes is a sum the mind does before any action, setting the effort against the reward. Low mood marks the effort up and the reward down. Nearly everything then comes out as not worth it, including things you care about deeply.
      - type: exercise
        kind: prompts
        title: Does the word fit?
        intro: Use whichever name you call yourself for not getting things done.
        questions:
          - What have you stopped doing that you used to do for pure pleasure?
          - What is it really like, inside, during the hours when you are ‘doing nothing’?
          - What took effort today that nobody would have seen?
      - type: text
        text: |
          Many people hang on to the insult because they fear that without it they would stop altogether. It has had a long trial, though. If it worked, the laundry would be done.

          The name you give the trouble decides what you try next. ‘Lazy’ calls for more shouting. ‘Everything costs more at the moment’ calls for a cheaper task, such as carrying one armful to the machine. Even if you do nothing else, try that second sentence once today.
  - id: making-sense-of-low-mood-no-reason
    title: ‘But I’ve got nothing to be low about’
    minutes: 6
    blocks:
      - type: text
        text: |
          Misery with a cause at least makes sense. Without one, you get the misery and a charge of ingratitude as well. You count your blessings, find them all present, and feel worse.

          Mood does not need an event to set it off. Some people are more prone to low spells, and it can run in families. Causes can also be too gradual to notice, like a year of seeing slightly fewer people. Or they arrive late, so that you sink months after a hard time, once it is safe to.

          And sometimes the cause is in the body, where no amount of soul-searching will find it. Thyroid trouble, low iron, blood sugar problems and disturbed breathing at night can all flatten a person. So can hormone changes, the tail of an infection, alcohol and some medicines.
      - type: text
        kind: example
        text: |
          Aroha puts off the appointment for five months, because she would feel silly taking a slot from someone with a real problem. When she goes, she reads from a card. ‘I’ve felt flat and tired since May. Nothing has happened. Could it be physical?’

          The doctor asks a lot of questions and orders blood tests. They all come back normal, and Aroha starts to apologise for wasting her time.

          ‘We’ve ruled some things out,’ the doctor says. ‘You still feel awful, so let’s talk about that.’ They book a longer visit.
      - type: text
        text: |
          Either result would have been worth having. And you may never find the reason, which matters less than you would think. Much of what helps low mood works on what keeps it going now.

          If you have been low most days for two weeks or more, that alone is grounds to see a doctor. Ask before changing any medicine. If you drink heavily, ask before stopping that too, as a sudden stop can be dangerous.

          Where care is costly or slow to get, a nurse or pharmacist may be a nearer first stop. Thoughts of ending your life should not wait for any appointment, so use ‘Need help now’.
      - type: exercise
        kind: record
        title: A card to read from
        intro: It is easy to say ‘not too bad’ from habit once you are in the room. Notes prevent that, and writing them commits you to nothing.
        fields:
          - label: Roughly when I last felt like myself
          - label: Changes in my body since then
            hint: Sleep, weight, pain, thirst, periods, feeling cold
          - label: Anything I started, stopped or caught around that time
          - label: What I can no longer manage as I did
          - label: My first sentence
  - id: making-sense-of-low-mood-uneven
    title: Other people may notice before you do
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘You sound better.’

          ‘I’m not. Yesterday was as bad as ever. I’m right back where I started.’

          ‘What about the day before?’

          ‘That was all right, I suppose. I got the bus to the library.’

          ‘And who rang who today?’

          ‘I rang you.’

          ‘You haven’t done that since the winter.’

          Both of these people are telling the truth. Yesterday really was as bad as ever. When low mood lifts, the bad days often keep their full depth for a good while. What changes first is how often they come and how long they stay. From the bottom of one, you cannot see either of those things.

          A bad day can even hurt more once you are mending. When every day was grey, there was nowhere to fall from.
      - type: text
        heading: Why you are the last to know
        text: |
          The parts tend to come back at different speeds. People often do more, eat better and talk more before they feel much different. A friend sees the doing. You go by the feeling, which is at the back of the queue.

          Your standard also moves. In the worst weeks, a shower was an achievement. Once you shower daily it stops counting, and you are disappointed about something harder. The gap between you and ‘doing well’ seems never to close, because you keep carrying the far end forward.

          So make your comparisons over a month or more, and use things that leave a trace. Sent messages, photos and bus tickets are better witnesses than memory. On a very bad day, put off the comparison altogether until the day has passed.
      - type: exercise
        kind: plan
        title: For the day it all seems undone
        intro: Dips are likely, so it is worth having an answer ready for the next one.
        ifPrompt: What words will go through your head when you think you are back at the start?
        thenPrompt: Which fact will you check, or whose view will you ask for?
      - type: text
        text: |
          An honest look may show that nothing has improved in a month, or that things are sliding. Believe that too. It means the help you have is not yet enough, and a doctor or therapist should hear about it.
