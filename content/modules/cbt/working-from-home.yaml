id: working-from-home
framework: CBT
level: 3
concerns: [low mood, stress]
topics: [work, loneliness, habits]
title: When home is also work
summary: Put back the movement, light and company that working at home removes, and spend less of the day proving that you are there.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: working-from-home-commute
    title: Eleven steps from bed to desk
    minutes: 4
    blocks:
      - type: text
        text: |
          Nobody misses the crowded bus. But hidden inside that trip were a walk at each end, a dose of morning sky, some stairs and a few dozen faces. You got them twice a day, in any mood, without ever deciding to.

          When the commute goes, those go with it. Movement and daylight both help to hold up mood and keep sleep in time. The loss is gradual, so the flatness that follows is easy to blame on the job or on yourself. It can be puzzling to feel worse when life has become easier.

          One Thursday, Pascal finds his shoes where he left them on Sunday. He resolves to walk for half an hour every morning. It happens once. Each day after that he opens the laptop first, to see if anything has come in, and something has.
      - type: text
        heading: Why the bus worked
        text: |
          The commute had a destination and a fixed time, and it came before the work. A walk for its own sake has none of those, so it loses to every email. The replacement stands a better chance if you build them back in.

          Pascal learns that the rolls come out of the bakery’s oven at eight. He takes to fetching one warm, and the laptop stays shut until he is back. It is seven minutes each way. After two weeks he notices that the heavy spell he used to get before lunch has thinned out.

          It may feel like stealing time from work. That time used to be yours, or at least the bus company’s, and the job has quietly taken it over.

          When going out is hard, because of your body or someone who needs you, look for the nearest version. Five minutes at an open door, moving whatever moves comfortably, has both of the ingredients.
      - type: exercise
        kind: choose
        title: A reason to be out by nine
        intro: Adjust the hour to your own working day. Try one for a week, and compare your afternoons with the week before.
        question: What could come between getting up and logging on?
        options:
          - Fetching one thing for breakfast
          - Going with someone as far as their school or stop
          - Walking or wheeling to a particular tree and back
          - Taking out a neighbour’s dog
          - Hanging out washing or seeing to plants
          - Taking my first call outside
          - Drinking something hot on the step
  - id: working-from-home-green-dot
    title: Keeping the little dot green
    minutes: 5
    blocks:
      - type: text
        text: |
          She takes her phone to the toilet. She nudges the mouse while reading a printed report, so that her status will not turn to ‘away’. In the office, Neha thought nothing of twenty minutes in the kitchen. At home she answers every message within sixty seconds.

          In a shared building, people can see that you have turned up. At home that proof is missing, and quick replies come to stand in for it. Underneath is a prediction: ‘If I’m slow, they’ll think I’m doing nothing.’

          As long as you always answer at once, the prediction never gets tested. It also has a cost. Work that needs thought gets chopped into scraps, so you end the day with little to show. Then you feel more of a need to look busy.
      - type: text
        heading: Put a number on it
        text: |
          First ask what you assume when a colleague takes an hour to reply. Probably that they are working.

          Then run a small trial. Neha sets her status to ‘On the budget until 11, ring if urgent’, and closes the chat for forty-five minutes. She writes down what she expects, which is three annoyed messages and a remark from her manager. She is too twitchy to do much for the first quarter of an hour.

          At eleven there are two messages. One says, ‘Never mind, found it.’ She notices an urge to apologise anyway and to work through lunch, which would have spoiled the test. By the fourth morning she has finished the budget.

          Some employers really do track every idle minute, and some jobs consist of answering fast. If yours is like that, the pressure comes from outside, and it is wearing. Find out what the stated rule is, and take every break it gives you. Many people discover that the rule they were obeying was a good deal stricter than the real one.
      - type: exercise
        kind: record
        title: A trial absence
        intro: Fill in the first three now and the last one afterwards.
        fields:
          - label: What I have really been told about reply times
          - label: When I will be slower, and for how long
            hint: Ten minutes with the phone in another room is a fair first go
          - label: What I predict, and from whom
          - label: What was waiting when I came back
  - id: working-from-home-on-camera
    title: Six hours opposite your own face
    minutes: 4
    blocks:
      - type: text
        text: |
          If you have come here from a screen full of faces, try this before reading on.
      - type: exercise
        kind: rate
        title: Off air
        intro: Notice your eyes, your jaw and the muscles you smile with.
        question: How strained do your face and eyes feel?
        low: Quite at ease
        high: Stiff and aching
        task: Put the screen down for one minute. Let your face go as blank as it likes. Look at the farthest thing you can see, and lean or turn in a way that would take you out of shot.
      - type: text
        text: |
          It seems unreasonable to be so tired after a day of sitting and talking. But think what the same meeting would be like in a room. Everyone would sit an arm’s length away, facing you. You would have to keep your head inside a small frame, and nod hugely to show that you were listening. And someone would be holding up a mirror.

          The mirror may be the worst of it. Seeing yourself pulls attention onto how you are coming across, and few people look for long without finding fault. You end up attending the meeting and supervising your face at the same time.

          Most video tools let you hide your own picture while others still see you. Otis resists this, in case he does something odd without knowing. Then it strikes him that he got through fifty years of conversations that way.

          He tries it in a friendly meeting first. For five minutes he feels as if he has let go of a handrail. Afterwards he can recall what people said.

          The other strains have small remedies too. Shrink the window, so that the heads are less than life size. Sit further back, where you have room to fidget. When a call is with one person you know, they may be as glad as you to make it voice only.

          Otis is still tired on days with seven meetings. No setting fixes that. He has at least stopped spending the gaps between them looking at a smaller screen.
  - id: working-from-home-alongside
    title: Someone else’s typing
    minutes: 4
    blocks:
      - type: text
        text: |
          You can talk to people all day for work and still be lonely. Every call has a purpose, and ends when the purpose does. What has gone is the other sort of contact, where somebody sighs at a printer and you look up.

          The usual advice is to see friends in the evening. But after a day alone, many people feel less like company. Talking has come to seem an effort, so they cancel, and the next day it seems a bigger one.

          It is easy to conclude that you have become a person who prefers solitude. That may be so, but check it against how you feel after company as well as before.

          Working beside someone is a low step back in. It takes no extra hours, and you do not have to be interesting.
      - type: text
        kind: example
        text: |
          Ping translates manuals, and realises one evening that she has not used her voice since Monday. She tries a café. It is expensive, and among strangers who change daily she feels no less alone.

          Then she learns that a man downstairs is studying for his nursing exams. On Wednesdays they now share her kitchen table. They say what they each mean to get done, ignore one another for an hour and a half, and have tea. He sniffs, and she gets slightly less work done. Wednesday has become the day she washes her hair.
      - type: text
        text: |
          The difference from the café is that he would notice if she were missing. Look for the same person or the same faces, at a time that repeats, so that it need not be arranged afresh each week.

          A library table can become that, given a month. If your work is private or you cannot get out, a call left open with a friend can serve, with the sound off between hellos. Half an hour is long enough to find out.
      - type: exercise
        kind: prompts
        title: Who else is on their own all day?
        intro: They need not do your kind of work, or paid work at all.
        questions:
          - Which part of your week feels emptiest?
          - Who, or what place, could you work beside then?
          - How would you suggest it in one line?
      - type: text
        kind: caution
        text: |
          Speak to a doctor if you have felt low on most days for two weeks or more, or if leaving home has begun to frighten you.
