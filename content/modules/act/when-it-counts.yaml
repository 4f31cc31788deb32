id: when-it-counts
framework: ACT
level: 3
concerns: [anxiety, stress]
topics: [attention, confidence, study]
title: Performing when it counts
summary: Put your attention on the task in a test, match or performance, in whatever state you happen to arrive.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-it-counts-perfect-state
    title: Hunting for the zone in the car park
    minutes: 5
    blocks:
      - type: text
        text: |
          Once, it all flowed. You were loose and clear and could not miss. Ever since, you have been trying to get that feeling back before anything important, with the same song and the same breakfast.

          So twenty minutes before the start, you look inside to see if it has come. You find a dry mouth and a head full of wool. Now you have two problems, the event and the state you are in, and you give the last twenty minutes to the second.

          Think back to that golden day, though. You almost certainly were not working on how you felt. You were taken up with the thing itself, and the feeling came along behind. Searching for it points your attention inwards, which is the one direction it was not pointing then.
      - type: exercise
        kind: record
        title: How you felt and how it went
        intro: Look through your own history of exams, interviews, games or shows. Fill in whichever you can recall.
        fields:
          - label: A time I felt awful and did well enough
          - label: A time I felt great and it was nothing special
          - label: What I do beforehand to get my feelings right
          - label: What the task needs from me in any state
            hint: Something a camera could see, like reading each question twice
      - type: text
        heading: Working with what turned up
        text: |
          People who perform for a living do most of it on days when they feel wrong. They have a cold, or have had a row. Much of their craft lies in getting a decent result out of an indifferent day.

          Seo-yeon interprets in court. She used to shut herself in the toilets trying to get calm, and would come out having not looked at her list of terms. These days she takes stock in a few words, such as ‘jittery, bit slow’. Then she asks what a jittery, slow interpreter should do. Usually it is to take fuller notes and ask for a repeat sooner.

          How you feel can make some difference, and you may not be at your very best. But if you have seven tenths of yourself available, you can give all seven to the job, or spend three of them looking for the rest.

          All this is about nerves and off days. Pain, faintness or real illness is a reason to stop and be seen, however big the occasion.
  - id: when-it-counts-supervising
    title: Why you forget how to walk when people are looking
    minutes: 5
    blocks:
      - type: text
        text: |
          Sign your name in the air, or say it aloud, at your usual speed. Now do it again while directing every movement, deciding exactly when each curve or sound should begin.

          The second go had more care in it, and was probably worse.

          When you first learn a skill, you talk yourself through it piece by piece. With practice the pieces join up, and run far faster than words can follow.

          Then comes a day when it really matters, and it seems reckless to leave it to habit. So the talking part of you steps back in to make sure. It breaks the movement into pieces again, and you perform like the beginner you were when it was last in charge.

          This is why a wobble can snowball. Each slip seems to call for closer supervision.
      - type: text
        kind: example
        text: |
          Suleiman has reversed a lorry into the practice bay dozens of times. With an examiner beside him, he begins to wonder how far he normally turns the wheel. He has never known. He clips the cone and fails.

          Before the retest he practises with his attention on one thing, the back corner of the trailer and where he wants it to go. On the day, a voice still asks what his hands are doing. He lets it ask and looks at the corner.
      - type: text
        heading: Give the supervisor another job
        text: |
          ‘Don’t think’ is useless advice. Attention has to rest somewhere, so put it on the effect you want. That might be the spot where the ball should land, or the sound at the back of the room.

          It will feel careless, and that feeling is the price. This only applies to what you have already practised well. A half-learned skill still needs its instructions, and safety checks should always be done deliberately.
      - type: exercise
        kind: rate
        title: Hands off
        intro: Choose something harmless that you know by heart, such as tying a lace, typing a line or saying a rhyme.
        question: How willing are you to let it run without making sure?
        low: I have to control it
        high: It can run, slips and all
        task: Do it once while watching each movement. Then do it twice thinking only of the result, as if a judge were present. Feel the pull to step in, and let any mistake go by.
  - id: when-it-counts-routine
    title: The ten seconds before you begin
    minutes: 6
    blocks:
      - type: text
        text: |
          The worst moment is often the gap right before the start. There is nothing to do yet, so the mind fills it with consequences. A short routine gives you a path across that gap, ending at the first action.

          It differs from a lucky charm in what it is for. A charm is meant to make things go well, and a calming ritual is meant to make you feel right. Either can seem not to have worked, and then you have to do it again. A starting routine only moves your attention. You do it once and go, however you feel.

          Sorcha, who sings at weddings, has three beats. She presses her heels down. She finds the far wall. She thinks ‘tell them’, and hears the first note. Her knees shake throughout.
      - type: audio
        title: Walk through your start
        script:
          - say: Rehearse this sitting still, away from any driving. There is no need to close your eyes, and you may break off whenever you like.
            pause: 4
          - say: Picture the moment before something you have to do. Choose one that makes you only a little nervous.
            pause: 12
          - say: Let the nerves be there. Make one small movement that you can feel, such as pressing down a foot or a fingertip.
            pause: 8
          - say: Now find one thing outside you that belongs to the task. It could be the page, a face or the ball.
            pause: 10
          - say: Give yourself a word or two about what to do. Then picture your very first action.
            pause: 12
          - say: Run it again at real speed. The movement, the thing outside, the word, and begin.
            pause: 12
          - say: Now suppose that you have made a mistake halfway through. Use the same path to start again.
            pause: 12
      - type: exercise
        kind: steps
        title: Your own three beats
        intro: Keep it under ten seconds, with nothing in it that you could leave at home.
        question: What will you feel, look at and tell yourself, in order?
        hint: Choose a word for what to do. ‘Smooth’ is more use than ‘don’t rush’. The word alone can be a routine.
      - type: text
        text: |
          Use it in ordinary practice, many times, so that it is dull and familiar by the day. If you notice it growing extra steps, or needing to be repeated until it feels right, cut it back to one.
  - id: when-it-counts-playing-safe
    title: Ninety minutes of not asking for the ball
    minutes: 5
    blocks:
      - type: text
        text: |
          At the trial for the first team, Yannick makes no mistakes at all. He stands where he is slightly hard to pass to. When the ball does come, he gives it straight back. Afterwards the coach cannot remember which one he was.

          Every field has a version of this. You give the interview answer that nobody could object to. You pick the essay question that bores you, or sing a shade quieter than the person next to you. From outside, it looks like taking part. Only you know that you have found a way of attending while staying away.

          It is hard to give up because it works. You avoid the hot moment when everybody sees you miss. The cost comes later and more quietly, as a flat feeling on the way home.
      - type: text
        heading: Caution or hiding?
        text: |
          Sometimes the safe choice is the right one. To tell, ask what it is protecting. If the short pass is best for the team, that is judgement. If you saw the long one, knew it was on and thought of how you would look, that is hiding.

          You cannot decide to succeed, but you can decide what you will attempt. So set an aim that is met by trying. Yannick’s, for the next match, is to call for the ball five times, and once straight after an error.

          He calls four times. He loses it twice, and one of those leads to a goal against. It feels every bit as bad as he expected. He also hits one pass that he will think about for the rest of the week, and he goes home muddy.

          Try yours first where little hangs on it, in a rehearsal or a class. Even once is a change from never.
      - type: exercise
        kind: prompts
        title: Being properly in it
        intro: Think of an occasion that is coming up.
        questions:
          - How do you hide there, in a way that nobody else would spot?
          - What would you want to have attempted, even if it did not come off?
      - type: text
        kind: caution
        text: |
          If fear has you pulling out of things you care about, or you need a drink to go on, speak to a doctor or a therapist. It is a problem they know well.
