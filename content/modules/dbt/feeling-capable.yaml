id: feeling-capable
framework: DBT
level: 2
concerns: [self-worth, low mood]
topics: [confidence, motivation]
title: Feeling capable again
summary: Rebuild the sense that you can do things, with one well-pitched task a day and a pause to notice it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: feeling-capable-pitching
    title: How far back to stand from the bucket
    minutes: 4
    blocks:
      - type: text
        text: |
          Give a child a ball and a bucket, and watch where she stands. She will not stay right over it for long, since dropping the ball in proves nothing. Nor will she go to the far end of the street. She finds the distance at which she might miss, and when she stops missing she takes a step back.

          She is making the feeling of being capable, and she knows the recipe. It needs a real doubt, followed by a success.

          Adults who have lost heart tend to stand in the two other places. They keep to what cannot go wrong, which leaves them feeling nothing. Or they announce that they will clear the whole house by Sunday. That is oddly safe as well, since nobody could be blamed for missing from there. Neither gives them any news about themselves.
      - type: text
        heading: Finding today’s distance
        text: |
          Look for a task of which you would say, ‘Probably, if I make an effort.’ It should have a clear end, so that you will know you did it, and it should depend on you. ‘Send the application’ qualifies, where ‘get an interview’ does not.

          The right distance moves with your health and your week. After a long spell in hospital, Eleni, who used to run a ferry terminal, finds that hers is changing a duvet cover. It takes two rests. She is annoyed at how pleased she is. Nine days later it has stopped pleasing her, so she steps back, and tackles the bus to the library.

          Do one such thing on most days. If you never miss, stretch a bit. If you miss more often than not, come closer, and treat that as aiming. Where an illness makes you pay later for effort, let the challenge be skill or patience, and keep within your energy.
      - type: exercise
        kind: record
        title: Three distances
        intro: Choose one area, such as cooking, paperwork or a puzzle, and bracket it.
        fields:
          - label: So easy I would feel nothing
          - label: So hard I would not really try
          - label: Probably, with an effort
            hint: This is the one for today. On a bad day it may look a lot like the first.
          - label: How I will know it is done
  - id: feeling-capable-one-practical-thing
    title: Oh, I don’t do tyres
    minutes: 5
    blocks:
      - type: text
        text: |
          Nearly everyone has a job they hand over without thinking. It may be the online banking, the sewing on of buttons or anything with a fuse. At some point another person was slightly quicker, so they did it. They got the practice and you did not. Twenty years on, the gap looks like a fact about your brain.

          Sharing out jobs is sensible, and needing help is no failing. But each ‘I can’t do that’ takes a little off your idea of yourself, and some bring a low hum of worry about what you would do alone. Learning one is a quick way to surprise yourself. A practical skill is also hard to argue with afterwards, because the button stays on.
      - type: text
        kind: example
        text: |
          Folake has always had her son order her repeat shopping on the tablet. She asks him to teach her. He says, ‘It’s easy, you go here, here and here,’ and it is done, and she has learned that it is easy for him.

          The next week she sets terms. She will hold the tablet, and he will sit on his hands. She writes each step on a card in her own words, including ‘the little basket, top corner’. It takes fifty minutes.

          The week after, she does it alone, and receives six kilos of ginger. She also receives everything else she wanted, including the toffees she never liked to ask him for.
      - type: text
        text: |
          Her terms are worth copying. Your hands have to do it, since watching gives only the feeling of having learned. A video suits some people better than a relative, as it can be paused without sighing. Then repeat the job by yourself within a few days, before it fades.

          There will be a stretch when you feel stupid. The person who usually does it went through that as well, long ago, with nobody looking.

          Choose something where a mistake is cheap, and leave gas, wiring and ladders to those who are trained. You can hand the job back once you know how. Today’s part might be no more than finding out what the tool is called.
      - type: exercise
        kind: choose
        title: The one you always pass on
        intro: Pick something that your body allows and that you would be quietly proud of.
        question: Which would you like to be able to do?
        options:
          - Cook one dish that someone else always makes
          - Sew on a button or take up a hem
          - Pump up a tyre
          - Read the meter and understand the bill
          - Back up my own photos
          - Book a ticket or plan a route
          - Tighten a loose handle
          - Clear a slow plughole
  - id: feeling-capable-registering
    title: Done, and gone in a second
    minutes: 4
    blocks:
      - type: text
        text: |
          You put off a phone call for eleven days. It is there when you wake and there when you try to read. At last you make it, and it takes four minutes. Before the phone is back on the table you are thinking, ‘Should have done that last week. Now, the gutters.’

          Add up the time. Being someone who had not made the call got many hours of your attention. Being someone who had made it got about a second. Memory keeps what we dwell on, so it is no surprise which of those people you believe yourself to be.

          This is how a person can get through a great deal and still feel useless. The mind holds on to open jobs and drops closed ones, which is efficient, and leaves you with a list made up entirely of things you have not done.
      - type: exercise
        kind: rate
        title: Go back for one
        intro: Answer for how you feel at this minute, without working it out.
        question: How capable do you feel?
        low: Not in the least
        high: Very
        task: Find one thing from the past two days that took some effort. Getting washed may be it. Recall how it looked beforehand, and the point where you might have given up. Say what you did, starting with ‘I’. Stay with that for fifteen seconds.
      - type: text
        heading: Stick to the facts
        text: |
          No praise is required. If you tell yourself you were marvellous, you will only start a quarrel. ‘I didn’t want to ring, and I rang’ cannot be disputed. The ‘I’ matters, because people who feel low tend to say that things ‘got sorted’, as though by weather.

          You may hear ‘Anyone could have done that.’ Perhaps so, but it was hard for you, and you knew that well enough an hour before. A task should not be regraded as easy on the sole ground that you managed it.

          People in the old trades had a habit for this. A plasterer steps back and looks at the wall before he washes his tools. Try that after the next thing you finish. Look at the empty sink, or the word ‘sent’, for as long as it takes to dry your hands.
      - type: text
        kind: caution
        text: |
          When nothing you do has given any satisfaction for some weeks, or you feel worthless most days, let a doctor know. That can be part of depression, and there is help for it.
