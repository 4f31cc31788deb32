id: the-long-view
framework: ACT
level: 3
concerns: [low mood, stress]
topics: [purpose, change]
title: Taking the long view
summary: Look at an ordinary week from years away, work out what you hope to have given people, and move a little time towards it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-long-view-ten-years
    title: A visitor from ten years on
    minutes: 6
    blocks:
      - type: text
        text: |
          Find an old photo taken indoors, and notice where your eye goes. It is seldom to whatever the picture was meant to show. You look at the background, at that sofa, the mug you had forgotten, someone’s arm.

          Distance changes the size of things in both directions. People like to say that your troubles won’t matter in ten years, which is irritating and sometimes false. The more useful half is that some things will matter much more than they seem to now. They are in the background of this week, making no noise.

          Rizwan’s week is all about a stock audit. Looking back from fifty-four, he cannot make himself care how it went. What he wants to see is the drive to school, with a boy of eight explaining sharks. He has been using that drive to rehearse figures. The audit still has to be done, but he gives the sharks their twelve minutes.
      - type: audio
        title: A day return to this week
        script:
          - say: Please do not play this while driving. Rest your gaze somewhere or close your eyes, and stop if looking ahead feels bleak.
            pause: 4
          - say: Suppose that ten years have gone by, or one year if ten is too far. You need not know how anything turned out.
            pause: 10
          - say: You have been allowed to come back and spend one day in this week. Arrive in the morning. Look at where you used to live.
            pause: 18
          - say: There is the thing you were so taken up with. See how large it looks to you now. It may be smaller, or it may not.
            pause: 15
          - say: You only have the day. Where do you go first? Who or what do you want a good look at?
            pause: 25
          - say: Notice the person you were, getting through all this. See what you feel towards them.
            pause: 15
          - say: Now let the ten years fall away. It is this week, and you are still in it.
            pause: 6
      - type: exercise
        kind: record
        title: What changed size
        intro: Note what the visitor saw, while it is fresh.
        fields:
          - label: Looked smaller from there
          - label: Looked every bit as big
            hint: Some weeks really are that hard
          - label: Looked more precious than I had thought
          - label: When I could give that a few minutes
      - type: text
        kind: caution
        text: |
          Low mood can make the future look blank. If it has looked that way for a couple of weeks, let a doctor or a therapist know. If you find you do not want to be here for it, go to ‘Need help now’.
  - id: the-long-view-thanks
    title: The card you would like to be sent
    minutes: 5
    blocks:
      - type: text
        text: |
          Think of someone you are grateful to, from a good while back. Now try to say what for.

          It is likely to be surprisingly small. They let you sit in their kitchen without asking what was wrong. They explained a thing twice and did not sigh. You may not know what qualifications they had, or whether they ever got on top of their paperwork.

          Being admired and being thanked are earned in different ways. Admiration goes to what you have achieved, and much of that depends on luck. Thanks go to what it was like to be on the receiving end of you. So asking what you hope to be thanked for is a quick route to the part of life that is in your hands.
      - type: exercise
        kind: prompts
        letter: true
        title: Addressed to you
        intro: Some years from now, on an ordinary day, a card comes. It may be from someone you know, or someone you have yet to meet. Write what you hope it says, whether or not you have earned it so far.
        questions:
          - How does it go on from ‘I never thanked you properly for the way you’?
      - type: text
        heading: If it stings
        text: |
          The mind tends to swap the question for a harsher one, about what people would say as things stand. It may add that nobody would write at all. Let that be said, and return to what you hope. A hope cannot be marked wrong.

          Ramona lives alone and has been out of work with a bad back for two years. She stares at the empty box for a good while. In the end she invents a young woman, new to the building, who writes, ‘You were the first person here who learned my name.’

          No such neighbour exists. But there is a man on the second floor whose name she has never asked.

          Check, too, that you would be glad to get your card. If you have spent your life being useful, the first draft may thank you for never complaining and never needing anything. Should that make your heart sink, write another. You might prefer to be thanked for being fun, or for showing someone that a person can say no.

          When a whole card will not come, look for the verb alone. Listened, stayed, taught and noticed are all things that can be done before tonight.
      - type: text
        kind: caution
        text: |
          Put the card aside if you cannot picture being here to receive it, or feel that people would be better off without you. That needs a living voice today, and ‘Need help now’ can lead you to one.
  - id: the-long-view-calendar
    title: What a stranger would make of your diary
    minutes: 5
    blocks:
      - type: text
        text: |
          Suppose a stranger were handed a full record of your last seven days, and asked to guess what you most care about. They might say, ‘Answering promptly.’

          That would be a little unfair. Most hours go on earning, chores, illness or sleep, and you did not choose that. The hours spent on a thing are a poor measure of love for it. So leave the totals alone and ask something narrower. Does the thing you would most like to be thanked for appear anywhere at all?

          Often it does not, for a plain reason. Whatever has a deadline, or someone chasing it, gets a place. Being a good uncle has neither. It can always be done next week at no cost, and so it can go undone for years without one decision being made.
      - type: text
        kind: example
        text: |
          Wiremu would like his nephews to say that he took an interest. He goes through his calendar and sent messages, and finds that he last spoke to either in March. He feels sick, and plans a week’s camping for them all.

          By July the trip has not been booked. It is too big to fit anywhere. What does fit is the wait for his Thursday takeaway, when he now sends each boy a question. The older one replies ‘ok’. The younger sends eleven photos of a bike.
      - type: text
        text: |
          Guilt favours grand gestures, because it wants the debt cleared in one go. A calendar favours small things that repeat. Ten minutes with a fixed place will usually outlast a splendid plan that needs a free weekend.

          Look also for what is there under another name. ‘Lift to the hospital’ may have been two hours of exactly the loyalty you care about. In that case nothing needs adding, and you might only go next time knowing what it is.

          Use the real record if you can bear to, since memory flatters some of us and slanders others. Yesterday alone makes a fair sample. Then find a slot that already comes round each week, and is going spare.
      - type: exercise
        kind: plan
        title: Give it a place in the week
        intro: Say to yourself, in a few words, what you hope people will one day thank you for. Then find it somewhere to live.
        ifPrompt: Which moment comes round every week with a few loose minutes in it?
        thenPrompt: What will you do there that the stranger could see and guess from?
