id: one-thing-at-a-time
framework: DBT
level: 2
concerns: [stress]
topics: [attention, work]
title: One thing at a time
summary: Find out what constant switching costs you, and practise giving one task, one person or one hour your whole attention.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: one-thing-at-a-time-switching
    title: A, one, B, two, C, three
    minutes: 4
    blocks:
      - type: text
        text: |
          Say the letters from A to J, as fast as you like. Then count from one to ten. Now weave the two together: A, one, B, two, and on to the end.

          The same twenty items came out of your mouth. Yet the woven version probably took far longer, and somewhere near G you may have frowned and lost your place. That small strain is the price of switching. At each change you had to put one list down, pick up the other and find where you were.

          When two jobs both need thought, doing them ‘at once’ mostly means hopping between them. No single hop costs much. The bill comes in the evening, when you are worn out and cannot point to anything you finished.
      - type: text
        kind: example
        text: |
          Efua sits down to renew her bus pass online. While the page loads she answers her sister. That reminds her to check the rice. Back at the form, she has been logged out, so she reads a headline while the new code arrives.

          Forty minutes later she has typed her address three times. She feels as if she has been chased, though there is nobody else in the flat.
      - type: text
        heading: Who moved you?
        text: |
          We tend to blame the buzzing phone. Look closely, though, and Efua started every one of those hops herself. Each came at a tiny dull or awkward patch: a slow page, a wait for a code. Leaving gave her a second of relief, and being so busy felt like getting on.

          Some lives allow little choice about this. If you mind a toddler or run a front desk, you will be pulled about, and it is fair to count that as part of the work. The hops worth finding are the ones nobody asked you to make.

          During your next ordinary task, put a pencil mark on some scrap each time you leave it. There is no need to behave any better than usual. With no task to hand, think back over the last half hour instead.
      - type: exercise
        kind: record
        title: Count the hops
        intro: Report on one stretch of ten minutes or so, the way a bird counter would.
        fields:
          - label: What I set out to do
          - label: How many times I left it
            hint: A rough guess is fine
          - label: What came right before I left
            hint: A sound, a wait, a hard bit, a thought
          - label: How I felt by the end
  - id: one-thing-at-a-time-ten-minutes
    title: Ten minutes that belong to the ironing
    minutes: 6
    blocks:
      - type: text
        text: |
          The hard part of doing one thing is all the other things. The moment you choose the ironing, the unpaid bill and the unanswered message each explain why they should have been picked. So you iron with half a mind, and keep the rest on call.

          Nothing gets paid or answered that way. You only hold the same election again every few seconds. A timer lets you hold it once. For ten minutes the choice is closed, even if it was not the very best choice, and very few jobs are harmed by waiting that long.
      - type: text
        heading: Setting it up
        text: |
          Name the task narrowly, such as ‘these four shirts’. Put the phone out of reach, with any calls you must take left on. Keep a bit of paper beside you. When another job pipes up, write one word for it and go back. It was mostly afraid of being forgotten.

          Then give your attention something to grip. Follow the point of the iron into the collar. If the task is a form, read each question as though someone were asking it aloud.

          Expect a bad patch two or three minutes in. With nothing playing in the background, the quiet can itch. Ezra, trying this on a basket of school uniforms, reaches for his pocket five times and writes down ‘dentist’ twice. Around the seventh minute he notices the smell of hot cotton, and that his tongue has come away from the roof of his mouth.

          Those five returns were the practice. You cannot order a mind to stay, but each time you fetch it back, the route gets a little more familiar.
      - type: exercise
        kind: rate
        title: Close the election
        intro: Try a short stretch now, on any small job within reach. Begin by checking how your mind is.
        question: How scattered do you feel?
        low: All in one place
        high: In every direction
        task: Set a timer for ten minutes, or three on a rough day. Do the one job and nothing else. Note stray jobs in a single word, and stop when the timer goes.
      - type: text
        text: |
          Some people attend better with steady music on, or with something to fiddle with. If that is you, keep it. The question to ask of any extra is whether it holds you at the task or carries you off.
  - id: one-thing-at-a-time-interruptions
    title: Leave a bookmark, then turn your chair
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Have you seen the blue folder?’

          ‘Mm,’ you say, still typing.

          ‘Only it’s got the thing for Friday in it.’

          ‘Mm. What? Which Friday?’

          You have now typed the word ‘Friday’ into a message about drains. The other person has not been answered, so they stay. Both of you are getting cross, and a ten-second question is in its second minute.

          Half turning feels like a way to protect your task. You grip it because you fear that, if you let go, you will never find your place again. The fear is reasonable, and it can be dealt with directly.
      - type: text
        heading: The same moment again
        text: |
          ‘Have you seen the blue folder?’

          ‘Five seconds.’ You type ‘next, ask about cost’. You take your hands off the keys and face them. ‘Right. Blue folder. On top of the fridge.’

          They go. You read your four words and carry on.

          The note is a bookmark, and it works best when it says what you were about to do. What you have already done will still be there to see. Away from a desk, it can be a spoon left on the jar you need next, or a number said aloud.

          With your place safe, you can let the interruption become the one thing you are doing. People who get your whole face often need less of your time.
      - type: text
        heading: Coming all the way back
        text: |
          The second turn is the one that gets skipped. The person has left, and you spend five more minutes on how you never get a moment’s peace. By then you are the one interrupting. Mark the end with something small, like pulling in your chair, and go to the bookmark.

          You will not manage this every time, least of all in a house with small children. Aim for one clean turn today. Even lifting your hands from the task while someone speaks is a good part of it.
      - type: exercise
        kind: plan
        title: Your bookmark
        intro: Think of the interruption you can most rely on getting.
        ifPrompt: Who or what will break in, and what will you be in the middle of?
        thenPrompt: How will you mark your place before you turn to them?
  - id: one-thing-at-a-time-this-hour
    title: Lifting the whole week at breakfast
    minutes: 5
    blocks:
      - type: text
        text: |
          At seven on Monday morning, Gloria is buttering toast. She is also taking her husband to the eye clinic, which is on Wednesday. She is covering Thursday’s late shift, finding Friday’s rent and sitting through Sunday with her brother. She looks at all this and thinks, ‘I can’t.’

          She is right. Nobody could do those things at once, and at once is how the mind presents them. It leaves out the sleeps and meals that come between. It sets seven days of demands against the strength she has at this one breakfast.

          The week itself will arrive differently, in single file. What Monday at seven requires is toast, shoes and a bus.
      - type: exercise
        kind: prompts
        title: Sort the load
        intro: Look at the clock, and think only as far as sixty minutes from now. In the middle of the night, the true answer to the first question may be ‘lie here’.
        questions:
          - What does this hour really ask of you?
          - What else have you been carrying, and which day does each piece belong to?
      - type: text
        heading: But someone has to think ahead
        text: |
          Yes, and planning can be the one thing you do with an hour. You sit down with the calendar, and you get up with something booked or written. Carrying is different. It goes over Wednesday for the ninth time and leaves Wednesday exactly as it was.

          So when a later day barges in, ask whether it needs anything from you now. If so, do that piece or note it. If not, say when it belongs: ‘That one is Wednesday’s.’ Then name what your hands are doing.

          Gloria finds that the rent does need something today, a call about her wages, and she gives that to her lunch break. The clinic and her brother need nothing. They come back several times before the bus stop, and she sends them on again. When an hour still feels too wide, she goes down to the next five minutes.
      - type: text
        kind: caution
        text: |
          Sometimes each hour really is overfull, and no way of thinking will fix that. ‘Too much to do’ looks at cutting the load. If you have felt swamped for weeks, or cannot keep your mind on even one thing, tell a doctor. Poor concentration has many causes, and they can be looked into.
