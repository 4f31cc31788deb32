id: then-and-now
framework: PSYCHODYNAMIC
level: 2
concerns: [relationships, stress, anxiety]
topics: [emotions, work]
title: When then gets into now
summary: Spot when an old relationship is colouring a present one, and get a clearer look at the person in front of you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: then-and-now-too-big
    title: A small remark and a three-day storm
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Hang on, let’s hear from someone else.’ It is said pleasantly, at a tenants’ meeting, and Lenny has in fact been talking for a while. He goes hot to the roots of his hair. He hears nothing more that evening. On the third day he is still composing his resignation.

          He knows that it is out of proportion, and this only adds shame to the pile.

          There is another way to see it. The feeling may be exactly the right size for something, though that something did not happen at the meeting. The mind meets each new event by asking what it is like. It matches fast and roughly, and sends up the feeling that went with the old occasions. What it leaves off is the date.

          So an old feeling never seems old. It seems to be entirely about the woman with the clipboard.
      - type: text
        heading: Divide it in two
        text: |
          A few signs suggest that the past has joined in. The feeling arrives whole, with no build-up. It is drearily familiar. It talks in ‘always’ and ‘nobody’ about a person you have met twice.

          When you notice that, give the present its share first. Being cut short in public would nettle most people, perhaps three points out of ten. Lenny is at nine. The three can be taken up with her if he likes. The other six are his to be curious about, and she could never apologise enough to cover them.

          You do not have to know where the extra comes from. Noticing that there is some can be enough to keep a letter unsent.

          Check plainer causes too, such as pain or a bad night. And the fiftieth slight about your accent hurts more than the first because it is still going on.
      - type: text
        kind: caution
        text: |
          People who are being mistreated are often told that they overreact. If someone scares or belittles you, the whole of the feeling may belong to today. Leave the dividing and read ‘When a relationship is harming you’.
      - type: exercise
        kind: record
        title: Today’s share and the remainder
        intro: Use a flare-up that has cooled. If it heats up again as you write, leave it and look around the room.
        fields:
          - label: What happened, in one flat sentence
          - label: How big it might be for most people, out of ten
          - label: How big it was for me
          - label: What the extra part was saying
            hint: Leave this blank if it had no words
  - id: then-and-now-reminds-you
    title: Taking against someone on sight
    minutes: 5
    blocks:
      - type: text
        text: |
          The new person has said about forty words, and you already know all about them. You know they will take the credit, and how they will look when you make a mistake. It is worth asking where you got so much information.

          Nobody meets a stranger from scratch. We have a small stock of important people, and one matching detail can call up a whole character. A laugh will do it, or a way of pausing before your name. The rest is filled in from the original. The psychodynamic word for this is transference.

          It works for liking as well. You may trust someone with far too much because they have your favourite aunt’s eyebrows.
      - type: exercise
        kind: prompts
        title: Who else made you feel this way?
        intro: Pick someone fairly new who stirs you more than they have earned. If the trail leads towards a person who harmed you, go no further with it here.
        questions:
          - What exact detail gets to you?
          - Who do you become around them?
          - With whom have you been that person before, if anyone comes to mind?
      - type: text
        heading: The likeness may be in you
        text: |
          The second question is often the one that opens it, and is worth answering even alone. The two people may differ in age, sex and everything else. What matches is the position you find yourself in.

          Kemi cannot think who her physiotherapist resembles. He is a cheerful man of 25. But around him she turns sullen and pretends not to be trying. She last did that with her older sister, who was good at everything and said ‘nearly’ in the same bright way.

          And the casting can come true. Faced with a sulk, the physiotherapist gets brighter and more encouraging, and so more like the sister every week.

          Once she has seen it, Kemi still winces at ‘nearly’. But she can think, ‘That’s my sister’s word,’ and do the stretch.

          A resemblance does not prove you wrong about someone. You might be quick to spot a bully because you knew one. It only means that your verdict came early, and you can keep your wits about you while the evidence comes in.
  - id: then-and-now-parent-power
    title: When ‘have you got a minute?’ turns your legs to water
    minutes: 5
    blocks:
      - type: text
        text: |
          The first people in charge of you had enormous powers. They controlled food and shelter, they seemed to know everything, and their faces told you whether you were good. That was your introduction to authority. Later bosses, teachers and doctors tend to be shown into the same chair.

          Their real powers are much narrower. A manager can set your hours, and may be able to end your job, which is serious. But she cannot rule on whether you deserve to exist. If it feels as though she can, you may have added that to her duties.
      - type: text
        kind: example
        text: |
          Luis, 46, is retraining as an electrician. When the instructor says ‘tidy work’, he sings all the way home. When the instructor spends longer at someone else’s bench, he feels a jealousy that astonishes him.

          He has not understood the last unit, and has been hiding it for a month. He could not bear to disappoint the man. It takes a failed test to show him the oddness of this. He has been keeping his confusion from the one person who is paid to clear it up.
      - type: text
        text: |
          Some people fight every boss where Luis tries to please, and it can come from the same place. Either way, the other person has been made very large.

          It is hard to give up, because there is a hope in it. Someone with the power to condemn you could also, one day, give you the blessing you have been waiting for. Shrink them to life size and you lose that. You are left with a tired person who has a boss of their own, and who thinks about you less than you supposed.

          That is a loss, and it also makes it possible to ask them a question. See which extra powers you have handed over. On a low day, it is plenty to picture them hunting for their glasses.
      - type: exercise
        kind: choose
        title: Not in their job description
        intro: Think of someone who has, or had, a bit of authority over you.
        question: What have you put them in charge of?
        options:
          - Whether I am a good person
          - Whether I may enjoy my evening
          - Whether I am really ill or tired
          - Noticing what I need without being told
          - Being proud of me
          - Liking me best
          - Never being wrong
      - type: text
        kind: caution
        text: |
          Some people in charge really do humiliate or threaten, and fear of them belongs to the present. ‘Friction at work’ has a lesson on bullying.
  - id: then-and-now-differences
    title: Spot the difference, with people
    minutes: 5
    blocks:
      - type: text
        text: |
          Likenesses find themselves. Differences have to be looked for, one by one, as in those puzzles with two nearly matching pictures. That is why knowing that someone reminds you of the past often changes so little. You have done only the half that the mind does anyway.

          Katya’s flatmate goes silent when he is annoyed. So did her stepmother, for days, until Katya had guessed the crime and apologised. Now he is quiet over breakfast, and she is already going through what she might have done.

          Telling herself ‘he is not her’ is too general to get a grip. She needs particulars.

          - His longest silence so far has lasted about an hour.
          - He still passed the milk.
          - When she once asked what was wrong, he told her.
      - type: text
        heading: The other figure in the picture
        text: |
          Then comes the part that people tend to forget. The biggest difference between the two scenes is you.

          A child cannot leave, cannot compare this home with others, and needs that one adult for everything. Waiting and guessing was the best move she had. Katya is 29, with a door key and a friend across the park. Even if he did sulk for a week, she could find it tiresome and go out.

          This half holds even when the new person turns out to be rather like the old one. Your choices may be narrowed by money or health, so list only those you really have. Being able to think ‘this is unfair’ is one.

          The feeling will probably lag behind the facts. Katya’s stomach stays tight all morning. But she goes for her swim without apologising, which she could not have done at nine.
      - type: exercise
        kind: rate
        title: Find four differences
        intro: Bring to mind a safe person who sometimes sets off an old, mild dread.
        question: How much does it feel like being back there?
        low: Clearly the present
        high: Exactly like then
        task: Name two things this person has done that the earlier one never would. Then name two things you can do now that you could not. If you get stuck, say your age and today’s date.
      - type: text
        kind: caution
        text: |
          Stop if the number climbs. When the past comes back as flashbacks, nightmares or lost stretches of time, ask a doctor about seeing a therapist trained in trauma.
