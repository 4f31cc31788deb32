id: staying-up-for-me-time
framework: ACT
level: 2
concerns: [sleep, stress]
topics: [rest, habits]
title: Staying up for time to yourself
summary: Work out what you get from staying up late, find some of it earlier, and make bedtime a choice that counts tomorrow in.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: staying-up-for-me-time-late-hour
    title: The only hour with nobody’s name on it
    minutes: 4
    blocks:
      - type: text
        text: |
          It is ten to one. Your eyes are sore, you could be asleep in minutes, and you are watching a stranger restore a rusty lamp. You know all about the importance of sleep. Being told again is unlikely to help.

          When a sensible person keeps doing something that costs them, it is generally paying for something as well. Until you know what, every plan for an earlier night is a plan to take that thing away and give nothing back. No wonder part of you refuses.

          The clue is seldom in the activity. You may have little interest in lamps. Look at the conditions. What is true at this hour that was not true at any other point today?

          For Hoa, who has a toddler and a mother-in-law at home, it is that nobody can want her. Even a quiet spell in the afternoon might be broken at any second, so she spends it listening. Only when they are all asleep does she come off duty.

          Jesper lives alone, and has all the solitude he can use. What he gets after midnight is freedom from the sense that he should be job hunting. Offices are shut, and so for a few hours he is not behind.

          They keep the same hours and watch much the same rubbish. Advice that suited one would be no good to the other.
      - type: exercise
        kind: choose
        title: What the night supplies
        intro: Think of the moment when you ought to go to bed and do not. If you cannot tell yet, ask yourself tonight while it is happening. You need not go up any earlier.
        question: What would you be giving up?
        options:
          - Knowing that nobody will interrupt
          - Choosing something without consulting anyone
          - Not being watched or touched
          - Time when I am not supposed to be achieving
          - Quiet
          - The one enjoyable part of the day
          - A small act of disobedience
          - Feeling like who I was before all this
      - type: text
        text: |
          Whatever you picked is a reasonable thing for a person to need. It is also worth noticing how long the night goes on supplying it. Hoa finds that the first half hour is bliss, and that the ninety minutes after it are mostly being too tired to stand up.

          If your trouble is that you go to bed and cannot sleep, that is a different problem. ‘How sleep works’ is a better place to begin.
  - id: staying-up-for-me-time-earlier
    title: Taking your cut off the top
    minutes: 5
    blocks:
      - type: text
        text: |
          Your own time comes last because it is made of leftovers. Everyone else is served, and you get what remains, at an hour when you are too worn out to do much with it. One way to loosen the night’s hold is to take a small portion earlier, while it is still worth having.

          Jarrah tried this three ways before it worked.
      - type: text
        heading: First try
        text: |
          He set aside twenty minutes after work for stretching and a language app. He stayed up as late as ever. What he loves about midnight is that nothing he does then is good for him, and he had swapped it for more homework. The earlier piece has to have the same flavour as the late one.
      - type: text
        heading: Second try
        text: |
          He played his game for twenty minutes at the kitchen table, with the family coming and going. He was asked four questions and felt he should be helping with dinner. Time in which you can be called on is a weak substitute.
      - type: text
        heading: Third try
        text: |
          He told them at home that he would be on the later bus. Now he sits in the shelter at the depot and plays there, out of everybody’s reach. His partner has claimed Saturday mornings in return.

          It came with a feeling he had not expected, which was guilt. At night he takes the time from his own sleep, so it seems to cost nobody anything. In daylight he has to be seen wanting it. Putting up with that is the price of the move.

          He still stays up some nights. But he comes to eleven o’clock less starved, and about half the time he finds he can take it or leave it.
      - type: exercise
        kind: record
        title: A daylight portion
        intro: Leave your bedtime alone for now. Add the earlier piece first, and see what follows.
        fields:
          - label: What my late hour has that this must have too
          - label: A seam in the day where it could fit
            hint: Five minutes before you go indoors is a real portion
          - label: How I will be out of reach
            hint: Anyone who depends on you needs to be in safe hands first
          - label: The feeling I will have to put up with
      - type: text
        text: |
          Some days have no seam in them anywhere. If all yours are like that, you are short of help, and it would be unjust to call it poor discipline. ‘Letting people help’ may be of more use than anything about bedtime.
      - type: text
        kind: caution
        text: |
          Perhaps the night is your only freedom because someone polices your days. Claiming time from that person could be risky, so begin with ‘When a relationship is harming you’.
  - id: staying-up-for-me-time-reluctance
    title: The three seconds after the episode ends
    minutes: 6
    blocks:
      - type: text
        text: |
          Between one video and the next there is a very short silence, and something is in it. Usually you have pressed the button before finding out what.

          Ilse, who is 72 and has nothing to get up for but a hospital car, waited one night to see. It was a small sinking, with the words ‘Was that it?’ The day had not had anything in it yet. So long as she stayed up, it still might.

          For other people the feeling faces forwards. Sleep is a trapdoor that opens straight on to the alarm clock, and staying awake holds the morning off.

          Either way, going to bed means accepting a small loss. This day is all it is going to be, and the next is coming. One more episode puts off that moment, but you meet it in the end anyway, at two o’clock and with less strength. You could try meeting it sooner, and see how big it really is.
      - type: audio
        title: Letting today be over
        script:
          - say: This is for home, at night, and never for a drive. Your eyes may stay open. If it gets too heavy, switch me off and put a light on.
            pause: 4
          - say: Let whatever you were watching or doing stay paused. Listen to the room without it.
            pause: 12
          - say: Notice the part of you that says, not yet. See if it has a place in your body.
            pause: 15
          - say: Ask what it was still hoping for from today, or what it does not want from tomorrow.
            pause: 20
          - say: You might agree with it. Yes, I would have liked more.
            pause: 15
          - say: Think of one thing that was in today, however plain. That was part of your life as well.
            pause: 15
          - say: The not yet does not have to go away. If you choose to go to bed now, it can come too.
            pause: 6
      - type: exercise
        kind: steps
        title: From here to the pillow, unwillingly
        intro: You are unlikely ever to feel that you have had enough. Plan a route that you can follow while still wanting more.
        question: What are your first few moves once the screen goes quiet?
        hint: Make the first one staying in the silence for three seconds. Some nights you will do that and then press play.
      - type: text
        kind: caution
        text: |
          If you dread the morning nearly every night, bring that to a doctor or a therapist. If you find yourself hoping not to wake, please use ‘Need help now’ tonight.
  - id: staying-up-for-me-time-morning-you
    title: The one who opens up at half past six
    minutes: 5
    blocks:
      - type: text
        text: |
          Two people run a café and have never met. One works the evening and leaves the pans in the sink. The other comes in at dawn, finds them, and writes a furious note. The evening worker reads the note, feels got at, and leaves the pans again.

          You may have a similar arrangement with yourself. At night, the person who must get up seems like a distant acquaintance who will probably cope. In the morning, the person who stayed up seems like a selfish fool. Each makes rules or messes for the other, and neither has ever asked how the other’s shift is.

          Rules have not worked, since the late hour is the very time when you are sick of being told what to do. But you might do for somebody what you would not do for a rule. Most of us will turn the television off for a tired person in the next room.

          To feel that way about your morning self, you need to see them in some detail. Where are they when the alarm goes? What is the first thing asked of them, and by whom?
      - type: exercise
        kind: prompts
        letter: true
        title: A note from the early shift
        intro: Write as the person you will be tomorrow morning, to the one who will be up tonight. Leave out the blame. Two lines on the back of a receipt is about the tone.
        questions:
          - What do you have to face today, what do you understand about why they stay up, and what one thing would you ask of them?
      - type: text
        text: |
          When Jamal writes his, he expects a demand for ten o’clock. What comes out is milder. ‘I know it’s the only time you get. I’ve got thirty teenagers at ten to nine. Could I have the last half hour, the bit you don’t even enjoy?’

          That seems fair, and on most nights he hands it over. On Friday there is a match he really wants to see. He stays up for it on purpose, and puts out his clothes and a clean mug by way of apology.

          Both of you count. The morning self owes something too, which is to stop starting the day with insults.
      - type: text
        kind: caution
        text: |
          If tomorrow includes driving or machinery, the morning gets the deciding vote. Never drive when you are drowsy. Ask a clinician before shifting your sleep times if you are pregnant or have epilepsy or bipolar disorder.
