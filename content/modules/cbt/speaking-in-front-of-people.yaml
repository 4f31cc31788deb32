id: speaking-in-front-of-people
framework: CBT
level: 3
concerns: [anxiety, self-worth]
topics: [fear, work, study]
title: Speaking in front of people
summary: Prepare with your listeners in mind, speak up sooner, stop reading doom into faces and carry on after a slip.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: speaking-in-front-of-people-listeners
    title: They came to find out about the parking
    minutes: 5
    blocks:
      - type: text
        text: |
          Ask a nervous speaker what they hope for and you will hear a list like this. Don’t shake, don’t go red, don’t sound stupid. Every item is about the speaker, and most are outside their control.

          A talk built on those aims is built for defence. You put in everything, so that no one can say you missed something. You write out each word and read it fast. The result is hard to listen to, and you can feel that as you give it.

          The people in the chairs have their own list. What is this about, does it affect me, and what do I have to do?
      - type: text
        kind: example
        text: |
          Mirza has to tell forty neighbours about repairs to their block. He has six pages, beginning with the history of the roof.

          He tries it on the woman next door, who stops him in the first minute. ‘Will I have to move my car?’ She also wants to know how long it will be noisy, and what it will cost her.

          He takes in one card with those three questions on it. His voice wobbles throughout. When he gives the dates, he sees forty heads go down to write them, and for a few seconds he forgets to be looked at.
      - type: text
        text: |
          You can probably give directions to a stranger without stage fright. Your mind is on getting them to the station. A talk can be the same kind of errand, and it has a test that you can pass while trembling. Did they get what they needed?

          This holds even when you are being marked. An examiner needs to follow your argument, and wedding guests need one story and a signal to raise their glasses.

          Cutting material will feel like taking off armour. Keep the extra pages in your bag, in case of questions. If time is short, work out the one sentence they should leave with, and say it first and last.
      - type: exercise
        kind: record
        title: From a seat in the third row
        intro: Use something you have coming up, even if it is only your turn in a group.
        fields:
          - label: One typical listener, and what they know already
          - label: What they are wondering as they sit down
          - label: The sentence I want them to take away
          - label: What I was including only to protect myself
  - id: speaking-in-front-of-people-early
    title: The price of a first remark keeps going up
    minutes: 4
    blocks:
      - type: text
        text: |
          Two minutes into a meeting, anything will do. ‘Is this the latest version?’ is a perfectly good contribution.

          At twenty minutes, you feel that having been quiet so long, you had better say something worthwhile. You polish a sentence. While you are polishing, you lose the thread, and someone else makes your point in a rougher form. At fifty minutes, only brilliance could justify breaking the silence. You leave worn out, having said nothing.

          Waiting feels like gathering courage, but it mostly gathers dread. You spend the whole hour about to speak, which is the most uncomfortable part of speaking.

          So get in while it is cheap. Aim to be heard in the first five minutes, and let it be ordinary on purpose. You find out that your voice works in this room. Others start to include you when they glance round, which makes a second remark easier.
      - type: exercise
        kind: choose
        title: Something ordinary to open with
        intro: Think of your next meeting, class or group call. None of these needs an original idea.
        question: Which could you say near the start?
        options:
          - A word to one person before it begins
          - That I agree with someone, and one reason
          - A question about a date or a detail
          - A plain fact from my own area
          - A check that I have understood
          - Thanks to someone for a piece of work
          - A line typed in the chat, then one aloud
      - type: text
        heading: Is it worth their time?
        text: |
          Melody objected that she did not want to be one of those people who talk for the sake of it. So at one staff meeting she kept a tally of what the others said. Out of some sixty remarks, she judged two to be clever. The rest were things like ‘Tuesday’s better’, and she had thought no worse of anyone for them.

          The next week she asked, in the third minute, whether the delivery had come. She started at the same moment as someone else, and had to say it again. Then she heard the rest of the meeting, for the first time in months.

          Some groups do talk over certain people, however they speak. If that is yours, asking the chair for a slot on the agenda may serve you better.
  - id: speaking-in-front-of-people-blank-faces
    title: The man frowning in the second row
    minutes: 5
    blocks:
      - type: text
        text: |
          When you talk to one person, they help. They nod, lift their eyebrows and say ‘mm’. If they stopped and gazed at you without moving, something would be badly wrong.

          Put that same person in an audience and they go off duty. Nobody expects them to respond, so the face hangs slack. You are then met by thirty copies of a look that, in conversation, would mean disaster. It is the look of someone watching television.
      - type: exercise
        kind: rate
        title: Catch your own listening face
        intro: Picture yourself speaking to rows of still, unsmiling people.
        question: How sure do you feel that they are bored or disapproving?
        low: I could not say
        high: Certain
        task: Without changing it, notice what your face is doing as you read this. Are you smiling or nodding? Think how it would look from a stage, and whether a speaker could tell from it what you are thinking.
      - type: text
        text: |
          Fear makes it worse by hunting out the grimmest face and returning to it. Matiu, giving a talk on beekeeping at the library, fixes on a man with folded arms and a deep frown. He speeds up. He drops his best story, so as to release the poor man sooner. Now the talk really is getting harder to follow.

          Afterwards the man comes up with two detailed questions about swarms. He is a little deaf, and frowns when he concentrates. A woman who smiled throughout turns out to have been waiting for the next event.

          You will not usually get to find out. And in any room a few people will be bored, or thinking about their feet. That happens to fine speakers too. The point is that faces cannot tell you which, so they are a poor reason to change course.

          Give the talk you planned, and move your gaze around the room. If you need to know whether people are following, ask them. When looking at faces is more than you can manage, rest your eyes between two heads near the back.
  - id: speaking-in-front-of-people-stumble
    title: Rehearse losing your place
    minutes: 6
    blocks:
      - type: text
        text: |
          What do you do when you trip over a line while practising? Most people go back to the beginning. After ten runs they have a beautiful opening, and no experience at all of carrying on from a mistake. On the day, that is the one skill they are sure to need.

          Ordinary speech is full of slips, and listeners tidy them away without noticing. A gap that feels endless to you passes for thought. What they do notice is a long apology.

          A recovery has few parts. You stop, find your place and say something plain, such as ‘Let me put that again.’ Notes with a few large headings make the finding easier.

          Minna practised her speech for her sister’s fortieth with a friend who clapped at random to put her off. At the party she went blank after the first laugh. She heard herself say, ‘Now, where had I got to?’ and someone called out, ‘The caravan.’ She left out a whole paragraph, and only she ever knew.

          The audio will interrupt you in the same way. You can do it in a whisper, or in your head.
      - type: audio
        title: Two interruptions
        script:
          - say: Find somewhere you can talk, other than behind a wheel. Keep your eyes open, as you would with an audience. Stop if you have had enough.
            pause: 4
          - say: Start explaining how to make a meal you know well. Begin now.
            pause: 18
          - say: Stop there. You have lost your place. Stay silent until I speak.
            pause: 5
          - say: That was five seconds. Say, the next thing is, and go on from about where you were.
            pause: 18
          - say: Now say a wrong word on purpose. Correct it without saying sorry, and keep going.
            pause: 18
          - say: Bring it to an end with one last sentence.
            pause: 10
          - say: That talk went wrong twice, and a listener would still know how to make the meal.
            pause: 3
      - type: exercise
        kind: plan
        title: Your line for getting back
        intro: Choose words that sound like you, and use them in every practice from now on.
        ifPrompt: Which kind of stumble do you dread most?
        thenPrompt: What will you do in the pause, and what will you say after it?
      - type: text
        kind: caution
        text: |
          If you are dropping courses or refusing jobs to avoid speaking, or need a drink to do it, consider a therapist. It is a common fear, and they will have met it before.
