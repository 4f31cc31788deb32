id: playing-with-words
framework: ACT
level: 2
concerns: [anxiety, self-worth]
topics: [overthinking]
title: Loosening the grip of words
summary: Try four odd little experiments that show a thought to be sounds and letters, so that it has less say in what you do.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: playing-with-words-only-sound
    title: Say ‘pickle’ until it falls apart
    minutes: 5
    blocks:
      - type: text
        text: |
          You will need half a minute somewhere you can mutter. A whisper works, and so does signing the word or writing it over and over.
      - type: audio
        title: Wearing out a word
        script:
          - say: This game is not one for drivers. Your eyes can stay open throughout, and you can drop out at any point.
            pause: 3
          - say: Say the word pickle, once. See what arrives with it. A jar, perhaps, or a sharp smell. Your mouth may even water.
            pause: 10
          - say: Now say it again and again, at a brisk pace, breathing normally. Keep on until I speak.
            pause: 25
          - say: And rest. What is left of the jar? Notice what your lips and tongue were doing.
            pause: 8
          - say: You can finish here. Or pick a mild word that you use against yourself, such as messy or slow. Say it once, and notice what comes.
            pause: 12
          - say: Now give that word the same treatment, over and over.
            pause: 25
          - say: Rest again. Say it one last time, and listen to it as a noise.
            pause: 6
      - type: text
        heading: There was never any pickle
        text: |
          Two small sounds made your body get ready for food that was not in the room. That is the great trick of language, and it works equally well with ‘useless’. The word turns up, and you droop as though a fact about you had walked in.

          Repeating it tires the trick out for a few seconds. You get to hear the sound with nothing attached.

          The meaning soon comes back, as it should. Nor have you shown that the word is false. Hattie tried it with ‘awkward’, and ended up sounding like a crow. She still has the thought at every party. But now there is a faint caw in it, and she finds it harder to leave early on the say-so of a crow.
      - type: exercise
        kind: choose
        title: What became of the word
        intro: People get different results, so report what you found.
        question: What did you notice as you repeated it?
        options:
          - It turned into a noise
          - It ran together and made a new word
          - I mostly felt my mouth moving
          - I laughed
          - It meant the same all the way through
          - It stung more, so I stopped
      - type: text
        kind: caution
        text: |
          Leave out slurs, and any word that someone used while hurting you. If a word grows heavier as you repeat it, break off and look around the room.
  - id: playing-with-words-voice
    title: Bad news, read out as the football results
    minutes: 5
    blocks:
      - type: text
        text: |
          A thought comes with a delivery. ‘You’ve made a mess of that’ tends to arrive low, close and certain, in a voice very like your own. If you think in pictures, it may come in heavy black capitals.

          A good deal of its authority lies in that styling. We are used to trusting whatever sounds grave. You can find out how much by keeping every word the same and changing everything else.

          Ignacio has the thought ‘They all think you’re dull’ whenever he sends a message to his friends. He tries it as a sports announcer, rising on ‘all’ and falling on ‘dull’. He tries it so slowly that each word takes a full breath. Last, he pictures it piped in pink icing on a cake.

          The announcer does nothing for him. The cake does. He can read the sentence and, at the same time, see that it is a sentence. He leaves his message up instead of deleting it.

          He has made no attempt to decide whether he is dull. The words were left alone on purpose, because editing them would start an argument, and his mind has never lost one of those.
      - type: exercise
        kind: rate
        title: Same words, new delivery
        intro: Pick a familiar, nagging thought of middling size. Put it in one short sentence and hear it in its usual voice.
        question: How willing are you to let this thought play while you get on with something else?
        low: I have to deal with it
        high: It can play away
        task: Run it two or three times in a new style. Try a station announcement, a lullaby, or tiny print at the foot of an advert. If you cannot hear or see things in your head, write it with your other hand.
      - type: text
        heading: If it feels like being laughed at
        text: |
          Then stop, because you have probably picked the wrong thought. This suits the pompous, repetitive sort. It does not suit grief, or fear about something serious that is really happening. Nobody needs to hear ‘I miss her’ from a cartoon duck.

          People who were often mocked may dislike comic voices altogether. Comedy is optional. Saying the thought at half speed, quite gently, makes the same point, and takes one breath or two.
      - type: text
        kind: caution
        text: |
          This game is for thoughts you know to be your own. If you hear voices that others do not, talk to a doctor before experimenting with them. A thought of suicide should never be restyled and left to play. It is what ‘Need help now’ is for.
  - id: playing-with-words-i-cant
    title: Disobeying yourself with one finger
    minutes: 4
    blocks:
      - type: text
        text: |
          Think the words ‘I can’t tap my finger.’ Think them firmly, several times over, and while you do, tap your finger. A blink or a nod will serve if that suits your body better.

          It is a silly thing to have done. But you have now had a thought saying that something was impossible, and done the thing during the thought. You did not have to replace it with ‘I can’ first.

          Most of us live as though that could not happen. ‘I can’t face the kitchen’ is treated like a locked door, and we sit outside waiting for a better thought to bring the key. Thoughts certainly lean on us. They are not wired straight to the muscles, though, and the gap can be widened with practice.
      - type: exercise
        kind: steps
        title: From silly to slightly real
        intro: List three or four small, safe acts, and do the first while telling yourself that you can’t. The rest can wait for other days.
        question: Starting with the easiest, what will you do while thinking ‘I can’t’?
        hint: For instance, touch my ear, then pick up that mug, then open the message from the dentist.
      - type: text
        heading: But I didn’t believe the finger one
        text: |
          True, and the real ones are much more convincing. They come with a heaviness that feels like proof. That is the reason for working up gradually, so that you learn what it is like to move while convinced.

          Huda has not been into her sewing room since a customer complained about a dress. She goes down the passage saying, ‘I can’t go in there, I really can’t.’ She says it turning the handle, and she is still saying it as she winds a bobbin. It feels true the whole time.

          Listen closely and ‘I can’t’ is often short for ‘I can’t without feeling something horrible’. That longer version may be perfectly accurate. Huda did feel horrible. It describes a price, however, and you can decide whether to pay a price.
      - type: text
        kind: caution
        text: |
          Sometimes ‘I can’t’ is a plain report from a body that is ill, in pain or out of energy. Respect those. This experiment is only for things you are able to do safely, with no crash to follow.
  - id: playing-with-words-pocket
    title: A day out with a scrap of paper
    minutes: 5
    blocks:
      - type: text
        text: |
          On the back of a bus ticket, a man of sixty writes, ‘You’ve left it too late.’ He has been hearing this for years. Written down, it takes up less room than he expected.

          He puts it in his coat and goes to his first swimming lesson. He comes across it when he looks for a locker coin, and his stomach drops. He finds it again at the bakery. By evening it has a grease spot on it, and when it turns up with his keys he thinks, ‘Oh, it’s you.’

          The ticket said the same thing all day. It also went everywhere he decided to go.
      - type: text
        heading: Why you don’t tear it up
        text: |
          You may have met the advice to write a thought down and burn it. That can be satisfying. The trouble is that your mind has kept a copy, and when the thought returns it looks as if you have failed. The ceremony also agrees that these words were too dangerous to have around.

          Carrying it rehearses something closer to real life. Old thoughts tend to stay. What can change is their rank. After a day among receipts and door keys, the words have become one more thing you happen to have on you. You have not had to agree with them, any more than you agree with a bus ticket.

          Choose a thought that pinches a bit, and save the worst for another time. If someone might find the paper, write only the first letter of each word. A whole day is not required. You could take it as far as the kettle and back.
      - type: exercise
        kind: record
        title: The passenger’s details
        intro: Write your thought on any scrap and put it in a pocket, a sleeve or your phone case. Then note where it is going.
        fields:
          - label: What the paper says
          - label: What it usually talks me out of
          - label: Where I will take it today
          - label: How I will greet it when I come across it
      - type: text
        kind: caution
        text: |
          Thoughts of ending your life or hurting yourself do not belong on the paper. Take those to ‘Need help now’. And if harsh or frightening thoughts fill hours of most days, a therapist can offer far more than word games.
