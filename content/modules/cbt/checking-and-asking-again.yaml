id: checking-and-asking-again
framework: CBT
level: 2
concerns: [anxiety]
topics: [habits, fear]
title: Checking and asking again
summary: See why one more check or one more question never settles it, and practise leaving a small doubt unanswered.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: checking-and-asking-again-blur
    title: Less sure after the sixth look
    minutes: 4
    blocks:
      - type: text
        text: |
          Start with a small experiment on a word. It takes half a minute, and it shows something about locks and taps that is hard to believe otherwise. Skip it and read on if you already feel driven to repeat words, or if things often seem unreal to you.
      - type: exercise
        kind: rate
        title: Wear out a word
        intro: Think of the word ‘spoon’, once, and of the thing it stands for.
        question: How clear and real does its meaning feel?
        low: Only a noise
        high: Perfectly clear
        task: Say ‘spoon’ thirty times, aloud or in your head. Try hard, each time, to be completely certain of what it means.
      - type: text
        text: |
          For many people the word goes strange. You still know what a spoon is, yet the feeling of knowing has drained away. The mind stops making a vivid record of anything it meets over and over.

          Checking does this to a memory. The first look at the cooker leaves a sharp picture. The next five are nearly the same, and they smear together, along with yesterday’s six. Out on the street, you search for a clear image of the dial and find a blur. The obvious cure seems to be another look.

          People in this loop often decide that they have a bad memory. Usually the facts are in there, and it is their confidence that has been rubbed thin.
      - type: text
        kind: example
        text: |
          Cuong shuts up the flower shop each night and tries the door until his wrist aches. He is never sure of it. His own bicycle, which he locks with one click while thinking about dinner, has never given him a second’s doubt.

          He had assumed that he checks the shop because he is unsure. It has not struck him before that it might run the other way as well.
      - type: text
        text: |
          The shop matters more, of course, and it belongs to someone else. Checking tends to take root where you would feel most to blame. It is a trouble of careful people.

          Some time today, find your own pair: one thing you check a lot, and one you do once and forget. Ask which you feel surer about. You need not change either yet. If your memory is slipping in other ways too, or people close to you have noticed it, have a doctor look into that.
  - id: checking-and-asking-again-once
    title: Leaving before it feels locked
    minutes: 5
    blocks:
      - type: text
        text: |
          How do you know when a check is finished? Most people stop at a fact: the key turned. People who get stuck are waiting for a feeling, a sort of inner click that says all is well. When you are tired or anxious, that click may not come at all, however locked the door is.

          So checking once means walking away while it still feels unfinished. The nagging is expected, and it does not mean you did it wrong. Each time you leave it unanswered, you get a chance to learn that it can be carried, and that it says little about the door.
      - type: text
        heading: Keep the one check ordinary
        text: |
          The habit will look for a side entrance. One check turns into one very long stare. Or you take a photo, or say ‘locked’ in a special way, or arrange for someone else to leave last. Going over it in your head on the bus counts as well. Aim for the glance that a sensible friend would give.

          Dolores picks the bathroom tap, which bothers her less than the front door. She turns it off, looks once and sets out for the library. On the first day she gets as far as the gate and goes back. On the second she keeps going, with a flood in her mind all the way down the hill.

          Somewhere among the large-print shelves she forgets about it. She only realises this on the way home.

          Could she one day leave a tap running? Yes, as anyone could. She is choosing to run the same small risk as her neighbours, in return for her mornings.
      - type: exercise
        kind: plan
        title: One look, then go
        intro: Choose the mildest thing you check. Someone who usually checks eight times could begin with four and work down.
        ifPrompt: What will you have checked, and where will you be when the pull to go back arrives?
        thenPrompt: What will you carry on towards, with the doubt still there?
      - type: text
        kind: caution
        text: |
          Keep any checks that your job or your medical care requires. Keep them too if someone is a real threat to you, or if you often do leave things on. Practise only on the extra ones that anxiety has added, and choose something easier if the distress takes over your day.
  - id: checking-and-asking-again-shelf-life
    title: The shelf life of ‘I’m sure it’s fine’
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Did my message to the landlord sound rude?’

          ‘No, it was fine.’

          The shoulders come down. The kettle goes on. Then, before the tea is drunk: ‘You did read the last line, though?’

          Asking is a good way to get information, and information keeps. Once you have been told where the station is, you do not need telling again at lunchtime. If an answer wears off, you were probably after something else, which is relief from not being certain.

          One way to tell is to ask yourself whether you already know what they will say. Often you could recite it.
      - type: text
        heading: Why put a clock on it
        text: |
          The relief is real and it comes at once, so that is the part you remember. The doubt creeps back later, slightly reworded, and passes for a new question. Nothing links the two unless you write down the times.

          A student who is worried about an application form does this for two days. His sister’s first ‘You filled it in right’ lasts the whole afternoon. The second lasts about an hour. The fifth is gone before she has left the room, because he thought she said it a bit quickly.

          He had believed he was getting closer to the answer that would finally do it. On paper, each one bought less than the one before. Every round had also taught him that this doubt was too much to handle alone.

          Your figures may differ. If one answer settles you for good, it was a fair question and you were right to ask. Searching online counts as asking, and so does rereading a kind message.
      - type: exercise
        kind: record
        title: Time one answer
        intro: Carry on asking as you normally would. The only change today is that you look at the clock twice.
        fields:
          - label: What I asked, and who or what I asked
            hint: Yesterday’s question is fine if nothing comes up
          - label: The answer I expected
          - label: When the relief came
          - label: When the doubt was back
          - label: The ‘yes, but’ it came back with
      - type: text
        text: |
          Look hardest at that last line. If the doubt can find a gap in any reply, then a better reply is unlikely to be what you need.
  - id: checking-and-asking-again-comfort
    title: Asking for company in the doubt
    minutes: 6
    blocks:
      - type: text
        text: |
          The person who answers your worried questions is in a bind. If they reply, they know you will be back. If they refuse, they feel cruel. Many end up doing both, patient nine times and snappish on the tenth.

          There is another thing they could offer, and it has to be agreed in advance. They can leave the question alone and respond to how you feel. ‘That doubt’s really got hold of you tonight. Come and sit here.’ An answer can be picked apart, but there is little in that to pick at.
      - type: text
        kind: example
        text: |
          On a calm Sunday, Carys tells her wife, ‘When I keep asking if I’ve offended someone, your answers stop working. Could you answer once, and after that give me a hug or find us something to do?’

          On Tuesday her wife tries it, and says only, ‘I’m not allowed to answer that.’ It feels like a door shutting, and Carys cries.

          They talk again and see that the warm half had been left out. They settle on, ‘I think that’s the worry asking. I’m here. Shall we do the crossword?’
      - type: text
        text: |
          The plan must be yours. Having answers taken away by someone else’s decision feels like punishment. Start with one topic, and keep the right to change the terms on any calm day.

          Warn them that you will probably say, ‘But this time it’s different.’ Agree what they should do then. Agree too that anything truly new, such as a fresh symptom or a smell of gas, always gets a straight reply.
      - type: exercise
        kind: prompts
        title: Draft the agreement
        intro: You can write this and show nobody yet. If it is a search engine you ask, write what you could say to yourself.
        questions:
          - Which question do you keep bringing, and to whom?
          - What could they say or do that would feel kind without answering it?
      - type: text
        kind: caution
        text: |
          Only make this deal with someone you feel safe with. If they frighten you, control you or work at making you doubt your memory, read ‘When a relationship is harming you’.

          If checking and asking eat up an hour or so of your day, or cutting down feels impossible, a doctor or a therapist can offer treatment designed for this loop.
