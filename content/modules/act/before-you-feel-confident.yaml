id: before-you-feel-confident
framework: ACT
level: 2
concerns: [self-worth, anxiety]
topics: [confidence, fear]
title: Before you feel confident
summary: Start things, be seen learning and put your name forward while the doubts are still talking.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: before-you-feel-confident-trust
    title: Handing yourself the keys
    minutes: 5
    blocks:
      - type: text
        text: |
          When a father first lends his daughter the car, he may feel sick until she is home. Has he shown confidence in her? Of course he has. He gave her the keys. Had he felt perfectly serene and kept them in his pocket, she would not have thought much of his faith.

          With other people, we understand that confidence is something you place in them. The word comes from the Latin for trust. Only in our own case do we take it to mean a feeling, a sort of inner sunshine that has to arrive before we can start.

          That feeling exists, and it is pleasant. It mostly comes from having done a thing many times. So it is never there for the first time, when you could really use it.

          The other kind is available at once. You hand yourself a job, with your stomach churning, and do not snatch it back.
      - type: text
        heading: Trust yourself to do what?
        text: |
          Probably not to succeed, as you have no grounds for that yet. Telling yourself you will be brilliant is a promise you know you cannot back. Look for what you could honestly be relied on for.

          Jamila has been in the country for three years, and has always taken her nephew to speak for her at the clinic. She cannot trust herself to understand everything. She thinks she can trust herself to say, ‘Slower, please,’ and to ask for an interpreter if she is lost. She can also undertake not to call herself an idiot on the bus home.

          On that basis she goes alone to book an appointment. Her voice shakes, and she has to have the date written down. She comes out holding the card.

          Her last undertaking may be the most important. It is hard to attempt anything for someone who will savage you if it goes wrong.
      - type: exercise
        kind: choose
        title: What you can be relied on for
        intro: Think of something you are putting off until you feel confident. Like the father, you can start by lending the car for a trip round the block.
        question: However it goes, what could you trust yourself to do?
        options:
          - Turn up
          - Prepare a reasonable amount
          - Say so when I do not understand
          - Carry on after a stumble
          - Ask for help if I am stuck
          - Leave if it is truly unsafe
          - Speak decently to myself afterwards
  - id: before-you-feel-confident-beginner
    title: Wobbling round the car park at fifty-three
    minutes: 5
    blocks:
      - type: text
        text: |
          Children are bad at things in public all day long. Then we grow up, collect a few things we can do, and arrange never to be seen doing anything else.

          Julius never learned to ride a bicycle. His plan has long been to master it in secret and then appear one day, gliding. But he has no secret place bigger than his hallway. So the plan has stood still for thirty years.

          Many of us have one like it. We will join the class once we are fitter, or speak the language once we are fluent. The entry fee we have set ourselves is the very thing we would be going there to get.

          One Sunday he takes a borrowed bike to a free lesson behind a supermarket. Shoppers can see him. A boy of about six rides past, twice. Julius feels huge and foolish, and notices a strong urge to clown, so that everyone will know he is not really trying.

          That urge is worth watching for. You can attend and still hide, by joking, apologising for each attempt or standing where the teacher cannot see. It takes the edge off the embarrassment. It also means nobody can correct you, since they have not seen your real best.

          He lets his face burn and tries in earnest. The instructor spots at once that he is staring at the front wheel. By noon he can go about four metres.

          It would be nice to report that no one was looking. A few were, and one smirked. Being a beginner does include some of that, and the question is whether you would take it in exchange for the thing you want to learn.
      - type: exercise
        kind: steps
        title: Widen the audience
        intro: Name to yourself something you would like to learn. Then think about who could watch you do it badly.
        question: From easiest to hardest, in front of whom could you be a beginner?
        hint: The first might be the cat, or one friend sent a ten-second clip. Try that one this week.
      - type: text
        text: |
          One plain sentence can replace all the apologising. Say ‘I’m new to this’ at the start, once, and then give your attention to the handlebars.
  - id: before-you-feel-confident-title
    title: Now showing, for the nine hundredth time
    minutes: 4
    blocks:
      - type: text
        text: |
          On Monday, Iona thinks that the others on her course are quicker than she is. On Wednesday, that her friend only invited her out of pity. On Saturday, looking at a cake she has made, that anyone else’s would have risen.

          She treats these as three separate findings, and looks into each with care. It is alarming how they all point the same way.

          But they agree because they come from the same writer. The setting changes and the plot never does. Everyone else has got something, she has not, and it is about to be noticed. Almost everybody has some such story, including people you envy.

          Giving yours a title lets you recognise it from the first few frames. Iona calls hers ‘Everyone Else Got the Instructions’. Now, when a thought starts up about how neatly the woman opposite has packed her lunch, she need not examine the lunch. She can think, ‘Oh, it’s the Instructions,’ much as you would on finding an old film on television.

          She has not decided that the story is false. Some of her classmates really are quicker. Knowing that it is a repeat only means that she does not have to sit down and watch to the end.
      - type: exercise
        kind: prompts
        title: Name the picture
        intro: A good title is one you could say with a sort of weary fondness. Avoid any that is an insult in itself. ‘That One Again’ will serve until you think of better.
        questions:
          - What are two or three doubts you have had about yourself lately?
          - What plot do they share, and what will you call it?
          - What are you usually about to do when it comes on?
      - type: text
        text: |
          That last question often has an interesting answer. The story is rarely shown while you are doing nothing. It tends to be scheduled for the moment before you try something you care about. So a fuller life may bring more screenings for a while.

          Saying the title will not switch it off, and if you use it for that you will be disappointed. Say it, and go on with whatever it interrupted.

          If the story never leaves the screen, and has kept you from work, study or company for a month or more, it is time to get a therapist or a doctor involved.
  - id: before-you-feel-confident-forward
    title: Turning yourself down to save them the trouble
    minutes: 5
    blocks:
      - type: text
        text: |
          There is a panel that has rejected you for more things than any other. It meets in your head, takes about three seconds and has never seen the other candidates.

          It passes for modesty, or realism. Yet it claims to know a great deal, such as what these people need, who else has asked, and what they would make of you. The real judges often do not know those things themselves until the day.

          What the inner panel really offers is a gentler kind of no. It is private, it is instant, and you get to keep the thought that you might have been chosen. Those are real comforts. You pay for them with every yes you would have had.

          Try dividing the labour. Your job is to say truthfully what you can do and that you would like the chance. Their job is to decide. Doing their job for them includes opening with ‘I’m sure you’ve got better people’, which is a rejection letter with a space left for their signature.
      - type: text
        kind: example
        text: |
          The community radio station wants a presenter for its gardening hour. Hortense has listened for years, and knows more about slugs than the last one did. She also has a strong accent and no experience.

          She writes four lines. She deletes a fifth, which began ‘I quite understand if’. With her thumb over the button she feels like a child holding up a drawing, and she sends it feeling like that.

          They pick someone else. It stings for most of a week, and her mind says it told her so. All the same, she notices that this is a different sensation from her usual one. It has an end. She is not going to be wondering about it in ten years.
      - type: text
        text: |
          Real judges can be careless or prejudiced, and you may have good cause to know it. You are entitled to pick where you offer yourself, and to rest between tries. Only make sure that a no has actually been said by somebody before you count it.
      - type: exercise
        kind: plan
        title: Pass it to the real panel
        intro: Think of a role, a team, a shift or a turn that you would like. Writing the message and leaving it in drafts is a respectable first day’s work.
        ifPrompt: When will the chance to offer yourself next come up?
        thenPrompt: What will you say, with the apology left out?
