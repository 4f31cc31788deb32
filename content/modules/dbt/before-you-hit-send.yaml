id: before-you-hit-send
framework: DBT
level: 3
concerns: [relationships, stress]
topics: [communication, anger]
title: Before you hit send
summary: Hold back a heated message, cut it down to what you need, bear the wait for a reply and know when to leave the keyboard.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: before-you-hit-send-urgency
    title: The more it has to go now, the longer it should wait
    minutes: 4
    blocks:
      - type: text
        text: |
          Messages that are really urgent tend to be short and dull. ‘Train cancelled, can you get the kids?’ You can name what will go wrong if one waits an hour.

          The other kind of urgency lives in your body. Your thumbs are flying, you have stopped walking in the middle of the pavement, and it is unbearable that this person should go one more minute without knowing what you think. Ask what would go wrong in an hour, and the honest answer is often, ‘I might not want to send it any more.’

          A strong emotion comes with a push to act, and the hurry is part of the push. Once, a letter had to be stamped and carried to the postbox, which gave your calmer judgement time to turn up. Now the gap is about a second.

          You have to put the delay back by hand, and the feeling of hurry can be your reminder to do it.
      - type: text
        kind: example
        text: |
          The family chat informs Patience that she will be having their father for the holidays, again. She has typed nine lines before she notices that she is holding the phone like a weapon.

          She copies them into her notes, where there is no send button, and tells herself that she may send every word at six o’clock. At six she still objects, and means to say so. But she is glad that the line about her sister’s divorce has been seen by nobody.
      - type: text
        text: |
          That permission helped her. ‘Never’ would have started a fight with herself, whereas ‘at six’ was bearable. Anything true in the message will still be true then.

          Spend the wait on something else, since rereading the draft keeps you at the same heat. If silence feels impossible, ‘Seen this, will answer later’ holds your place.
      - type: exercise
        kind: choose
        title: Signs that it belongs in drafts
        intro: Recall how it felt to write a message that you later regretted.
        question: Which of these will you treat as your signal to wait?
        options:
          - I am typing much faster than usual
          - I have stopped what I was doing to write it
          - I have not finished reading theirs
          - It begins with ‘And another thing’
          - I am picturing their face as they read it
          - I do not want anyone to talk me out of it
          - I have been drinking
      - type: text
        kind: caution
        text: |
          A message asking for help should go at once. If you are in danger or thinking of suicide, tell someone now, or open ‘Need help now’.

          And where a slow reply would be punished, answer in whatever way keeps you safe. ‘When a relationship is harming you’ is about living under that pressure.
  - id: before-you-hit-send-purpose
    title: Two hundred words about a drill
    minutes: 5
    blocks:
      - type: text
        text: |
          Here is part of what Pedro has written to a friend.

          ‘Third time of asking about my drill. I suppose it’s too much to expect, from a man who was late to his own mother’s birthday. You’ve always been like this and I’m not the only one who says so. Don’t worry about it, I’ll put up the shelves with my teeth.’

          It was a pleasure to write. Now he asks what he wants to be different once it has been read. He wants the drill by Saturday. He would like to keep the friend. He would also like him to feel terrible, and he has to admit that this aim is at war with the other two.

          A reader answers the most wounding line and skips the rest. So the reply to this would be about the birthday, or about who else says so. Nowhere does the message even ask for the drill. Its last sentence tells him not to bother.
      - type: text
        heading: What to cut
        text: |
          Take out other occasions, remarks on character and unnamed people who agree with you. Then look for the sentence you are proudest of. It is usually the one that is there to hurt.

          What remains can still be firm, and can say that you are annoyed. A feeling stated plainly is much easier to answer than one acted out in sarcasm.

          Pedro sends, ‘I’ve asked a couple of times and I’m getting fed up. I need the drill for Saturday. Can you drop it round, or shall I fetch it on Friday?’ It looks flat to him. The drill comes back on Friday, without an apology and without its charger.

          If there is a bigger grievance underneath, it deserves a conversation of its own.
      - type: exercise
        kind: record
        title: Boil one down
        intro: Work on a message you are itching to send, or an old one. With no patience for a rewrite, delete its best line and see what is left.
        fields:
          - label: What I want to happen after they read it
          - label: How I want things to stand between us
          - label: The line that is only there to sting
          - label: The message in three sentences or fewer
      - type: text
        kind: caution
        text: |
          If you redraft every message out of fear of what someone will do, no wording will make that safe. Please read ‘When a relationship is harming you’ instead.
  - id: before-you-hit-send-no-reply
    title: Read at 14.02
    minutes: 5
    blocks:
      - type: text
        text: |
          The first message asked about Sunday. The second said, ‘No worries if not.’ The third asked whether she had done something. The fourth said to forget it, and the fifth apologised for the other four. When Nadia’s friend came out of a long afternoon at the hospital with his mother, he found an entire quarrel that had taken place without him.

          Only the first of those was about Sunday. The rest were sent to ease the feeling of waiting, and each did, for about a minute. Then there was one more unanswered message on the screen, and more to feel sick about.

          A silence has many possible causes, and from where you sit they all look alike. You cannot think your way to the right one. What you can practise is leaving the question open with your thumbs still.
      - type: audio
        title: Their turn
        script:
          - say: If you are on the road, this and the message must both wait. Otherwise, lay the phone face down. Look wherever you like, eyes open, and stop listening if it does not suit you.
            pause: 6
          - say: Say only what you know. I sent a message, and there is no answer yet.
            pause: 8
          - say: Find where the waiting sits in your body. It may be in your chest, or in the hand that wants to reach.
            pause: 15
          - say: Your mind will offer one more thing that you could write. Let it finish, and leave your hands where they are.
            pause: 20
          - say: Think of a message you once answered late, from someone you were fond of.
            pause: 12
          - say: Now pick something to do for the next half hour that takes both hands, or all of your attention.
            pause: 8
      - type: text
        text: |
          One follow-up is reasonable when you need an answer. Fix its time in advance, going by how quickly this person usually replies, and keep it to the practical matter. If you have already sent three, you can stop at three. And a real reason to fear for someone’s safety changes things, so ring them or get help.
      - type: exercise
        kind: plan
        title: The one follow-up
        intro: Settle this now, so that you need not decide again every five minutes.
        ifPrompt: By what day and time would it be fair to ask again?
        thenPrompt: What single, neutral line will you send?
      - type: text
        kind: caution
        text: |
          Some people use days of silence to frighten or control. Getting better at waiting is no answer to that, and ‘When a relationship is harming you’ explains why.
  - id: before-you-hit-send-use-a-voice
    title: When the paragraphs start getting longer
    minutes: 4
    blocks:
      - type: text
        text: |
          Try saying ‘Do what you think is best’ warmly. Now say it wearily, and then with ice in it. On a screen, all three look the same. The reader has to supply the voice, and a reader who is upset picks the worst one available.

          In speech you would see the wince and put it right within a second. In writing, the misreading stays there to be studied. Each of you can quote the other. Before long you are both preparing a case.

          Some signs show that a thread has passed the point where more typing will help. The messages are growing. Someone has written ‘That’s not what I said.’ You are scrolling up for evidence.
      - type: text
        heading: Changing channel
        text: |
          How you suggest it matters. ‘We need to talk’ sounds like a summons, and ringing without warning can feel like an ambush. Say something friendly about why, and offer a time. The hard part is leaving their last point unanswered. If you rebut it and then propose a call, they will need to rebut you first.

          Nils and his daughter have spent two days texting about who pays for her course. He deletes his latest essay and writes, ‘I think I sound colder on here than I feel. Can I ring after your shift?’

          When she picks up he can hear that she has a cold, and that she is worried. He had been reading her as haughty. They do not agree about the money in that call, but they stop fighting about the word ‘entitled’.

          Speech does not suit everyone. If either of you is deaf, or thinks better in writing, use whatever carries the most warmth for you both. A short voice note is a halfway step when a live call feels like a lot.
      - type: exercise
        kind: prompts
        title: An invitation off the thread
        intro: Bring to mind an exchange that has been going round in circles.
        questions:
          - In what voice have you been reading their messages, and what other voice would fit the same words?
          - What could you write to suggest talking, with one warm phrase and a time?
      - type: text
        kind: caution
        text: |
          With a person who scares you, or who denies afterwards what was said, keeping to writing may protect you. Do not feel you owe them a call or a visit. See ‘When a relationship is harming you’.
  - id: before-you-hit-send-unfinished
    title: Letting a stranger stay wrong about bus lanes
    minutes: 4
    blocks:
      - type: text
        text: |
          An argument in a kitchen ends because somebody has to go to bed. An argument online has no such luck. The other side can be replaced by fresh people, and there is an audience, in front of whom nobody can afford to give way.

          Ottilie left one comment on a local page at lunchtime. It is now past eleven. She has looked up traffic figures, composed replies in the bath and missed most of a film. A man with a picture of a boat has called her naive. She is waiting for him to write, ‘You’re right, I hadn’t thought of that.’

          Put that way, she knows it will not come. But if she can only leave once he gives in, then the man with the boat is in charge of her bedtime.

          She may well be correct about the bus lanes. A separate question is whether the next reply will achieve anything. Anyone open to persuasion read her first comment, and stopped long before the fourteenth. If the cause matters, ten minutes writing to the council would do more for it.
      - type: text
        heading: How to go
        text: |
          Leave without announcing it. ‘I’m done here’ is one more move, and you will want to see how it went down. Turn off the alerts for that thread, and do not look in, because reading keeps you arguing in your head.

          This means he gets the last word, and it will itch. You will think of the perfect answer while cleaning your teeth. Try recalling who you were arguing with online a year ago, to get an idea of how long the itch lasts. If leaving for good is too galling, leave until breakfast.
      - type: exercise
        kind: rate
        title: Sit out one round
        intro: Think of a thread, live or recent, where you have more to say.
        question: How strong is the pull to go back in?
        low: I could take it or leave it
        high: My thumbs are already moving
        task: Say, ‘They think I’m wrong, and they can go on thinking it.’ Unclench your hands. Then give two minutes to something in the room that can be finished, like a cup to wash.
      - type: text
        kind: caution
        text: |
          Threats and harassment are another matter, to be saved, blocked and reported. If your own angry messages keep costing you friends, sleep or work, a therapist can help you get ahead of them.
