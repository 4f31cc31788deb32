id: calls-and-forms
framework: CBT
level: 3
concerns: [anxiety, stress]
topics: [fear, communication]
title: Phone calls and official forms
summary: Make a call you have been putting off, answer one without being rushed, and finish a form without being certain of every box.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: calls-and-forms-no-face
    title: Four seconds of silence on the line
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Hello, I need to change my appointment.’

          Nothing.

          In that gap, the caller decides that he has rung the wrong department, that he sounded rude, and that the woman at the other end is rolling her eyes at a colleague. She is in fact waiting for her screen to load.

          At a counter he would have seen that. He would also have had a stream of small signs that all was well: a nod, a lifted finger, a glance at the computer. We lean on these constantly without knowing it. The phone removes every one, and leaves blanks where they were. An anxious mind fills blanks with disapproval.

          With nobody to look at, your attention also swings round to yourself. You hear your own voice, and it sounds odd. And unlike a message, a call gives you no chance to edit. So you can be at ease in a room, fluent in writing and still dread ringing the dentist.
      - type: text
        heading: Filling the blank more accurately
        text: |
          Since you are going to picture something, picture what is most likely. A person who answers calls all day is typing, reading or hunting for a button. You may be their fortieth caller, and several of the others could not find their own reference number. A flat voice usually means it is three in the afternoon.

          You can check this. On your next call, let one silence run without apologising into it. Listen for keys, and for what the person says when they come back. ‘Sorry, it’s slow today’ is a common one. With no call to make, listen to someone else on the phone and count their ums.
      - type: exercise
        kind: prompts
        title: Replay one blank
        intro: Go back to a call that left you uncomfortable.
        questions:
          - Which pause or tone bothered you, and what face did you picture?
          - What might the person have been doing with their hands and eyes?
          - What did they say next?
      - type: text
        text: |
          If hearing, speech or language makes the phone hard, the difficulty is more than nerves. Asking an office to deal with you in writing, or through an interpreter or relay service, is a sensible use of what exists.
  - id: calls-and-forms-three-notes
    title: A call that fits on a sticky note
    minutes: 5
    blocks:
      - type: text
        text: |
          To ring about her broken boiler, Natalia has written a page and a half. It has branches, for things they might say. She has been improving it since Tuesday, in a cardigan and a hat.

          When she finally dials, a man says, ‘Postcode?’ That is nowhere on the page, and her mind goes white.

          A full script promises safety, but the other person has not been sent a copy. While you hunt for your place you stop listening, which makes you more likely to get lost. And if the call does go well, the script takes the credit, so the next one needs a script too.
      - type: text
        heading: Prepare less
        text: |
          Dread tends to peak while the phone is ringing and for the first few seconds. So write your opening line out in full. ‘Hello, I’m ringing because my boiler has stopped’ is all it need be. After that, the other person usually takes the lead. They have had this conversation many times.

          Under it put three notes: the detail they will ask for, the main fact, and what you want to happen. Natalia’s would read ‘tenant number’, ‘no heat since Sunday’ and ‘a date for repair’. Look at the last one before you say goodbye. Relief can hurry you off the line without the thing you rang for.

          Dial soon after writing it, since more waiting will only give the dread longer to work. Afterwards, judge the call by whether the business got done. Natalia said ‘sorry’ five times and gave her old postcode first. An engineer is coming on Monday.
      - type: exercise
        kind: record
        title: The whole of your preparation
        intro: Choose a routine call that is waiting to be made. Allow yourself two minutes for this.
        fields:
          - label: My opening line
          - label: The number or detail they will want
          - label: The main fact
          - label: What I want by the end
      - type: text
        text: |
          To warm up, you could ring a shop and ask when it closes. Smaller still, ring an office after hours and say your line to the recorded message.
  - id: calls-and-forms-slow-down
    title: ‘Hold on while I find a pen’
    minutes: 4
    blocks:
      - type: text
        text: |
          When you make a call, you choose the moment. When one comes in, the other person is ready and you are holding a wet saucepan. No wonder it is tempting to watch the screen until it stops. But then there is a message to dread and a call to return, and a minute’s discomfort has been stretched over two days.

          Obinna does pick up, when the hospital rings. The clerk rattles off a date, a building and something about not eating. He says, ‘Yes, yes, lovely, thanks,’ because he does not want to seem slow. He puts the phone down knowing none of it. He concludes that he is hopeless on the phone.

          What let him down was the pretending. He was following a rule that the caller sets the speed and he must keep up. Yet the clerk is fast only because she has said it two hundred times. She wants him in the right building, and would much prefer to repeat herself now.
      - type: exercise
        kind: choose
        title: Brakes you can put on a call
        intro: Try these aloud, since a line you have said once is easier to find in a fluster.
        question: Which would come most naturally to you?
        options:
          - Sorry, who is calling, and what is it about?
          - Hold on while I find a pen
          - Could you go more slowly? I’m writing this down
          - I got the date but missed the rest
          - Let me read that back to you
          - Could you send me that in writing?
          - I can’t talk now. When could you ring again?
      - type: text
        text: |
          Before you use one, guess how the caller will react, and see if you were right. Obinna expects a sigh. The next time, he does get a small one. He also gets the room number, and finds that he can live with a sigh.

          You need not answer everything. Begin with a call you are expecting, or ask a friend to ring you at some point today without saying when.
      - type: text
        kind: caution
        text: |
          An honest caller will let you take your time. If someone hurries you towards a payment, a password or a code, hang up. Contact the organisation yourself, on a number you already trust.

          These lines are for clerks and ordinary callers. If the name you dread on the screen belongs to someone who threatens you or keeps tabs on you, do not practise on them. Read ‘When a relationship is harming you’.
  - id: calls-and-forms-wrong-answer
    title: Stuck for a month at question nine
    minutes: 5
    blocks:
      - type: text
        text: |
          The form asks how many people live with you. Your son stays three nights a week. There is one small box, and on the last page there is a warning about false statements. You put it behind the toaster.

          Forms are written for tidy lives, and many are written badly. When yours does not fit, the mind can jump from ‘I might get this wrong’ to losing the money or being accused of fraud. Meanwhile the deadline gets closer, and missing it may be the likeliest way to lose out.

          Those warnings are aimed mainly at people who set out to mislead. An honest slip more often leads to a query or a delay. Some forms do carry high stakes, such as those for immigration, courts or benefits. For those, look for a free advice service to go through it with you.
      - type: text
        heading: Go round the hard box
        text: |
          One doubtful question can make a whole form feel impossible. So go through once in pencil, or in draft, doing only what you know by heart. Put a dot by the rest. On a second pass, do the ones that need a paper looking up.

          Pita does this with a housing form of forty questions, and is left with two dots. He asks the office about one and notes down what they tell him. For the other, he gives his best honest answer and writes in the space at the end, ‘My son stays Friday to Monday. I was unsure whether to count him.’

          He reads it through once, keeps a photo and sends it while still feeling uneasy. A fifth reading would not have removed that feeling. He has not heard back yet.
      - type: exercise
        kind: steps
        title: From behind the toaster to sent
        intro: Think of a form that is waiting, and split it into short sittings.
        question: What will you do at each sitting, and who could you ask about the dots?
        hint: The first could be finding the deadline and filling in your name.
      - type: text
        kind: caution
        text: |
          When fear of calls or paperwork has you going without money, housing or medical care, a therapist can help with it. Many can be reached first by email.
