id: moments-that-make-you-wince
framework: CBT
level: 2
concerns: [self-worth, anxiety]
topics: [shame, overthinking]
title: Moments that make you wince
summary: Understand why old embarrassments come back, cut them down to size, and get past new ones more quickly.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: moments-that-make-you-wince-uninvited
    title: Ambushed while peeling potatoes
    minutes: 4
    blocks:
      - type: text
        text: |
          Halfway through the potatoes, Chiara says ‘No, no, no’ to an empty kitchen. She has been visited by the time, eleven years ago, when an interviewer reached past her to open the door and she hugged him.

          Lots of people make a noise when this happens. Some hum, or swear, or screw up their face. It is among the commonest things a mind does.

          Memory is always matching the present against the past. A word, a smell or a turn of the arm can pull up an old scene, and idle tasks leave the way clear. Most of what surfaces is so bland that it sinks unnoticed. Social slips were stored with a bright label on, because staying in with the group has always mattered to human beings.

          They also come back with the feeling fresh. That is what misleads you. Since it still stings, you assume it must still be important, or that it has returned to tell you something about yourself.
      - type: text
        heading: The part you have a say in
        text: |
          You cannot stop a memory arriving. But there are two common responses that seem to invite it back. One is to slam the door, which marks it as dangerous. The other is to sit it down and question it about why you are like this.

          A third way is to treat it as a hiccup. Wince, give it a flat little title, and keep your hands moving. Chiara tries, ‘Ah, the hug.’ She finds that the heat is gone within one potato, so long as she adds nothing to it.

          It will probably call again. If all you manage next time is the usual groan, see whether you can notice how few seconds the whole thing takes.
      - type: exercise
        kind: plan
        title: For its next visit
        intro: Choose a small, harmless embarrassment that is a regular of yours.
        ifPrompt: What are you generally doing when it drops in?
        thenPrompt: What two or three words will you greet it with before carrying on?
      - type: text
        kind: caution
        text: |
          Being bullied, abused or badly frightened is different from a blunder, and those memories are not for this exercise. If one comes back as though it were happening again, or shame takes up hours of your day, a therapist is the right person to help.
  - id: moments-that-make-you-wince-their-blunders
    title: Name five embarrassing things your friends have done
    minutes: 4
    blocks:
      - type: text
        text: |
          Part of what keeps an embarrassment alive is its audience. You picture them out there still, each holding a perfect copy. You cannot look inside their heads to check. But you have been in the audience for other people all your life, so you can find out what an audience keeps.
      - type: exercise
        kind: rate
        title: Search your own archive
        intro: Pick a minor slip of yours that other people saw. Stay away from anything that still really hurts.
        question: How clearly do you think they remember it?
        low: Not at all
        high: In every detail
        task: Give yourself one minute to recall five blunders made by people you know, with who it was and what they did. For a quicker test, try to think of one from last month. Then consider your own witnesses again.
      - type: text
        text: |
          Over the years you must have seen thousands of wrong names, spilt drinks and jokes that died. Most people struggle to get to five. Asked for their own, they could fill a page.

          The reason is that your slip came with a jolt of alarm, and alarm makes memories stick. The people watching had no jolt. They were mostly wondering what to say next, or whether anyone had seen the stain on their cuff.

          You may object that you did remember a couple, so people do sometimes remember. That is true, and it leads to the more useful half of the test. When did you last think of it, before you went digging? And what has it done to your opinion of that person?
      - type: text
        kind: example
        text: |
          Denzel once came in a whole bar early, alone and loudly, in a brass band concert. He has felt for six years that this is how the band thinks of him.

          Searching for their mistakes, he comes up with one. Somebody dropped a cymbal during a memorial service. He thinks it was Daphne, though it may have been her brother. He likes them both.

          When he finally mentions his early entry, one player looks blank. Another says, ‘Oh, was that you?’ and starts straight in on the time she wore the wrong jacket.
      - type: text
        text: |
          If someone does keep bringing up your worst moment to make you squirm, that is a choice they are making. It tells you little about what everyone else has kept.
  - id: moments-that-make-you-wince-rest-of-day
    title: Let the clip run on to teatime
    minutes: 6
    blocks:
      - type: text
        text: |
          An embarrassing memory is usually about three seconds long. It starts at the mistake and cuts out on the worst frame, with every face turned towards you. You flinch away at that point each time, so that is where it always ends. As far as your feelings know, you are standing there still.

          In real life there was a fourth second. Somebody spoke, the subject changed, and later you had something to eat.

          Chetan’s clip is of fainting at a friend’s engagement party and taking the tablecloth with him. When he lets it run, he finds things he has not thought of since. An old lady fanned him with a menu and told him about her own wedding. There were very good samosas. He stayed until the end, and helped to stack chairs.

          He still winces at the tablecloth. But it is now one minute out of five hours, and the story ends with a man stacking chairs.

          You are only putting back what was there, so do not invent a happy ending. Where you cannot recall, it is enough to know that you must have got home.
      - type: audio
        title: Before and after
        script:
          - say: You will need your attention for this, so not while driving. Eyes open is fine. Choose a moment that was awkward and did no harm. If anything heavier comes up, stop and look round the room.
            pause: 10
          - say: Begin earlier that day. Where had you come from, and what were you there for?
            pause: 15
          - say: Come up to the awkward moment, and pass through it at normal speed.
            pause: 5
          - say: Keep going. What was the very next thing that anyone did?
            pause: 15
          - say: Move on by an hour. Where are you now? What are the others busy with?
            pause: 15
          - say: Go on to the end of that day, and to some ordinary thing you did before bed.
            pause: 15
          - say: Leave it there, with the day over. Notice where you are sitting, all this time later.
            pause: 5
      - type: exercise
        kind: steps
        title: The full-length version
        intro: Give the embarrassing part one line, no longer than the others.
        question: What happened that day, from start to finish?
        hint: The line that comes after the blunder is the one that matters, if you write no others.
  - id: moments-that-make-you-wince-fresh-blunder
    title: The ten seconds after you get it wrong
    minutes: 4
    blocks:
      - type: text
        text: |
          You have greeted your neighbour, warmly, by the name of her dog. What happens next is largely up to you.

          You could say, ‘Oh no, I’m so sorry, I can’t believe I said that, what is wrong with me?’ Now she has to look after you. She says it is fine, you apologise again, and you bring it up once more as you part. A two-second slip has become the subject of the meeting.

          You could pretend that it did not happen, and hurry off. Then you are both left holding it, and you start listening at the door before you go out.

          Or you could say, ‘That’s the dog, isn’t it? Sorry, Cynthia. How was the trip?’
      - type: text
        heading: Why the short one works
        text: |
          Straight after a slip, other people are unsure how much it matters, and they look to you to find out. If you treat it as small, they are usually glad to agree. Naming it saves them from pretending, and a question gives everyone somewhere to go.

          You do not have to feel relaxed, or be witty. You can do the whole thing while scarlet. A bit of visible embarrassment often makes people warm to you, since it shows that you care about getting it right.

          If you do joke, aim at the event. ‘That came out wrong’ is light. ‘I’m such a moron’ asks the listener to disagree with you, which is more work for them.

          Your body will take a few minutes longer than the conversation to move on. During those minutes you will want to apologise a second time, and later you may want to send a message. Try letting the first one stand. And if no words come at all, staying put and smiling does most of the job.

          All this is for slips that cost nothing but your dignity. When someone has really been hurt, see ‘Guilt and putting things right’.
      - type: exercise
        kind: choose
        title: A phrase for your pocket
        intro: Say your pick aloud once or twice today, so that your mouth knows the way.
        question: Which of these sounds like you?
        options:
          - Let me try that again
          - Well, that wasn’t the word I wanted
          - Oops. Where were we?
          - My mistake, thanks for telling me
          - That was graceful
          - Your name has gone clean out of my head
