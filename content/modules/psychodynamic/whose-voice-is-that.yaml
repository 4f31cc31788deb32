id: whose-voice-is-that
framework: PSYCHODYNAMIC
level: 1
concerns: [self-worth, low mood]
topics: [shame, family]
title: Whose voice is that?
summary: Listen to your self-criticism with curiosity about where it learned its lines and what sets it off, and recall a kinder voice you also took in.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: whose-voice-is-that-borrowed
    title: Nobody your age says ‘slapdash’
    minutes: 5
    blocks:
      - type: text
        text: |
          Ishaan is 23. When he sends an email with a word missing, something in him says, ‘Slapdash.’ He has never used that word aloud. None of his friends would. One day it strikes him as odd, like finding a stranger’s hat in his wardrobe.

          He listens again. It has a little sniff in front of it. And there is the piano teacher he went to for six years, with her pencil.
      - type: text
        text: |
          We learn to talk to ourselves by being talked to. A child takes in the voices around them, much as they take in an accent, and goes on using them when the speakers have left the room. In time the quotation marks wear off. What was once somebody’s opinion on a bad afternoon now sounds like the plain truth.

          Traces of the source often remain. The criticism may call you ‘you’, or use your full name. It may come in the language of your childhood, or care about things you do not, such as what the neighbours think.

          Putting the quotation marks back does not silence it. But a person can be considered, as the truth cannot. You can ask what they knew, what they were frightened of, and whether you would go to them for advice today.

          Hold any answer loosely. Inner voices are seldom exact copies, and are often harsher than the original. Yours may be a blend of a parent, a playground and a magazine. It may be how someone you loved spoke about herself, while being nothing but gentle with you. A familiar ring is no proof of what anyone did, and nobody has to be confronted.
      - type: exercise
        kind: record
        title: Take down its exact words
        intro: Use a telling-off you gave yourself for something minor. If the voice belongs to someone who terrified you, do not go closer on your own. Close the lesson and do something ordinary.
        fields:
          - label: What it said, word for word
          - label: The tone, or the face that goes with it
          - label: Any part I would never say to someone else
          - label: Who or where it faintly recalls
            hint: ‘No idea’ is common. Leave it blank and keep an ear open.
          - label: What I think of the slip, in my own words
      - type: text
        kind: caution
        text: |
          ‘Voice’ here is a way of talking about your own thoughts. If you hear it as a sound, or feel that someone is putting thoughts into your head, do not go looking for who. Tell a doctor soon, as there is good help for that.
  - id: whose-voice-is-that-protecting
    title: Getting in first
    minutes: 6
    blocks:
      - type: text
        text: |
          Why would a mind keep something that makes it so miserable? People who try to evict their inner critic often find, to their surprise, that they feel unsafe without it. That is a hint that it may have been taken on to do a job.

          Think of a child who gets laughed at whenever she is excited and loud. She cannot change the people who laugh. What she can do is post a lookout inside, who hisses ‘Stop showing off’ a second before they would. It hurts, but much less, and in private.

          There is another service a critic can perform. When the adults are unhappy or unreliable, it may be less frightening for a child to think ‘I am bad’ than ‘Nobody here can cope.’ If the fault is yours, there is at least something to work on.

          Either way, the lookout was appointed by someone very young. That would explain why its methods are so crude, and why it has not noticed that you have moved house.
      - type: text
        kind: example
        text: |
          Whenever Joyce reaches for a second helping, or the better seat, she hears ‘Greedy.’ She is 67 and has hated that voice all her life.

          She tries asking what it thinks would happen if it kept quiet. What comes is her mother’s face at the end of the month, counting. Nobody in that house ever called her greedy. She wonders if she started saying it herself, so as never to ask for something her mother would have to refuse.

          The next time it speaks, she finds she is less angry than sorry for it. ‘There’s enough now,’ she tells it. It does not believe her yet.
      - type: text
        text: |
          To see that it meant to help is no reason to believe what it says, or to excuse anyone who made it necessary. And you may find no good intention at all. Do not invent one.

          You can stay entirely in the present for this exercise. Stop if you begin to feel small and scared.
      - type: exercise
        kind: prompts
        letter: true
        title: To the lookout
        intro: Write to your critic about one thing it always goes on about. The letter could be a single question, left for it to think over.
        questions:
          - What do you suppose it is afraid would happen to you, and what should it know about your life now?
      - type: text
        kind: caution
        text: |
          A critic that rations your food is no guardian, whatever it claims, and a doctor should know about it. Do not write to one that wants you hurt or dead. Open ‘Need help now’ instead.
  - id: whose-voice-is-that-wanted
    title: Rewind five seconds
    minutes: 5
    blocks:
      - type: text
        text: |
          Some attacks on yourself follow a mistake. Others seem to come from a clear sky. You are on the bus, nothing has gone wrong, and all at once you are pathetic and always have been.

          The attack is so loud that it wipes out whatever came before. If you can wind back a few seconds, you will quite often find a small, live wish.

          Here is one such bus ride, played backwards. A man is thinking that he is a ridiculous person with a stupid face. Before that, he was looking out of the window. Before that, the bus passed a hall with a poster for dance classes. And for about half a second, he had thought, ‘I’d love that.’

          By the next stop he has forgotten the poster. He knows only that he is in a foul mood with himself, and he will spend the evening on the subject of his face.

          Seen this way, the criticism has done something rather efficient. Wanting is risky, since you might be refused or look foolish. A person busy loathing himself is in no danger of going dancing. It would be little use to reassure him about his face, as that was never the point.

          Critics tend to have their specialities. One pounces on any wish to be noticed. Another goes for the wish to rest, to be held or to say no. After a few rewinds you may learn which of your wants is under guard.

          You are not bound to act on what you find. It is already something to have the wish back, and to let it last a few seconds longer than usual.
      - type: exercise
        kind: plan
        title: What was I about to want?
        intro: Get ready for the next time. The tape will often be blank, and noting where you were is a useful result too.
        ifPrompt: What words or sudden drop will tell you that the critic has pounced?
        thenPrompt: What will you ask yourself about the moment before, and where will you jot the answer?
      - type: text
        kind: caution
        text: |
          A critic that hardly ever lets up, or that you hear as a real voice outside you, is a reason to see a doctor. If it tells you to hurt yourself or that you should die, go to ‘Need help now’ straight away.
  - id: whose-voice-is-that-kind-look
    title: Someone who was pleased when you walked in
    minutes: 6
    blocks:
      - type: text
        text: |
          If harsh voices can get inside you, so can the other sort. They are easy to overlook because they said less. Criticism comes in sentences, whereas being liked is mostly a matter of how someone looks up when you arrive.

          The person need not have been central. For Hervé it is the man who ran the bicycle shop, who let him sit on a crate after school. He remembers no praise. The man would say, ‘Ah, the inspector,’ and hand him something to hold.

          Yours might be an aunt, a dinner lady, a friend you met last year or a dog. If nobody comes, borrow a character from a book or film. Having had too little of this is a real lack, and says nothing about whether you were likeable.
      - type: audio
        title: Being looked at kindly
        script:
          - say: Wait until you are not driving for this. Let your eyes stay open if that is more comfortable. Should it hurt more than you want today, stop there.
            pause: 4
          - say: Let someone come to mind who was glad of you, and with whom you felt safe.
            pause: 18
          - say: Put them where they usually were. See what they are doing with their hands.
            pause: 14
          - say: Now they notice you. Watch what happens to their face. Hear what they call you.
            pause: 18
          - say: You have not done anything to earn it. You only came in. See if you can let them go on looking.
            pause: 20
          - say: Suppose they could see you this week, with all that you have on. What might they say or do?
            pause: 20
          - say: Leave them there, getting on with things, and return to your own surroundings.
            pause: 5
      - type: exercise
        kind: choose
        title: What came with them
        intro: Warmth is only one of the usual results.
        question: What did you notice?
        options:
          - Something in me loosened
          - I missed them
          - I wanted to look away
          - I thought, ‘They didn’t know the real me’
          - I felt I had let them down
          - I could see them but felt little
          - I got as far as a name
      - type: text
        text: |
          Watch for the critic doing an impression of them. If your kind person turned disappointed, ask whether they ever really wore that expression.

          Hervé’s critic points out that the man was nice to all the children. That may be so. It remains true that somebody saw him most days for three years, and kept the crate.
