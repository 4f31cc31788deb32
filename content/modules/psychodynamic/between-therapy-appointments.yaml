id: between-therapy-appointments
framework: PSYCHODYNAMIC
level: 3
concerns: [relationships, anxiety, low mood]
topics: [health, communication]
title: Making the most of therapy
summary: Bring more of what matters into your appointments, including your feelings about the therapist, and know when something is wrong.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: between-therapy-appointments-lingers
    title: What you thought of on the stairs going down
    minutes: 4
    blocks:
      - type: text
        text: |
          The real answer often comes ten minutes late. In the room you said, ‘I don’t know, fine, I suppose.’ Now you are at the bus stop, or have shut the laptop, and it arrives whole. By next week it will be gone, and you will open with the traffic.

          It makes sense that things surface afterwards. Nobody is looking at you any more, so your guard drops. A good deal of therapy takes place in these hours, and your therapist sees none of it unless you carry it back.

          There is no need for minutes of the meeting. What is worth catching is whatever stays of its own accord. It may be one word of theirs that you keep arguing with. It may be a mood, or a tune, or a sudden need for chips.
      - type: text
        kind: example
        text: |
          Selin spent fifty minutes on her divorce, and thought it a useful session. But what she keeps going back to is that the therapist, seeing her shiver, got up and closed the window.

          It seems too trivial to mention. She notes ‘window’ on her phone anyway, and reads it out the next week with an apology. They spend the hour on how long she would have sat there cold.
      - type: text
        text: |
          If you can, leave a few minutes empty after an appointment, before the messages and the school run. Put down a line or two and then let it alone. A single word is often enough to find the place again.

          Going completely blank is worth reporting too. So is being shaken for days. If sessions leave you unable to work or sleep, tell your therapist, so that the pace can change. Ask what to do in a crisis between appointments, and use ‘Need help now’ if you feel unsafe.
      - type: exercise
        kind: record
        title: What stayed
        intro: Think of your latest appointment. Your therapist cannot see this, so take it along if you want it heard.
        fields:
          - label: The moment I keep returning to
            hint: However small or beside the point
          - label: How I was for the next few hours
          - label: What I would say now that I didn’t then
  - id: between-therapy-appointments-left-out
    title: Fourteen sessions, and you haven’t mentioned it
    minutes: 5
    blocks:
      - type: text
        text: |
          Each week, on the way there, you decide that today is the day. Then something else has come up, and it is quite important, and the time goes. You leave relieved and a little cheated.

          Many people in therapy have such a thing. It may be a debt, or how much they drink, or something about sex. Often it gets harder as time passes, because you have come to like this person and they seem to think well of you.

          Therapy can help without your telling everything. But it is hard to take in someone’s good opinion while you are thinking, ‘You wouldn’t say that if you knew.’
      - type: text
        heading: Talk about the not telling
        text: |
          You do not have to leap. There is a step before telling, and a therapist will see it as real work.

          ‘There’s something I keep not saying,’ says Sachin, ‘and I’m not going to say it today.’

          ‘All right. What do you picture me doing, if you did?’

          ‘You’d be very professional. And you’d go off me.’

          They talk about that for most of the session. It turns out that he expects it of everybody, a polite face with the warmth gone from behind it. The fear has shaped far more of his life than the betting has. He gets to the betting three weeks later.

          Try to raise it near the start. Things said with a hand on the door are safe from being answered, which leaves you a week to imagine the answer.

          If you are worried about who else might be told, ask first. Privacy has limits, mostly to do with serious danger, and a therapist should explain theirs. What you share remains your choice, and painful past events can wait until you are ready. Thoughts of suicide are the thing not to save up. Say those at once, or go to ‘Need help now’.
      - type: exercise
        kind: choose
        title: A way to get near it
        intro: Don’t write the thing itself here. Pick only an approach.
        question: Which could you manage in the first ten minutes?
        options:
          - Say that there is something, and no more
          - Name the general area
          - Say what I fear they will think
          - Ask what they keep private
          - Hand over a note
          - Say it while looking out of the window
          - Correct something I played down before
  - id: between-therapy-appointments-hurt
    title: When your therapist gets your sister’s name wrong
    minutes: 5
    blocks:
      - type: text
        text: |
          Sooner or later they will glance at the clock while you are crying. Or they will forget something big, or offer a theory so wide of the mark that you wonder who they have been listening to.

          See what you do next. You might nod and say, ‘That’s interesting.’ You might bring only safe topics for a month, or find that you can no longer make Thursdays. Whatever it is, it may well be what you do when anyone hurts you.

          That is why it is worth speaking up here. This is one of the few relationships in which the other person’s job includes hearing that they got it wrong. You do not have to look after them, or be fair, or be sure.

          A hurt that is voiced and then mended can be among the most useful things in a therapy, above all if you have never seen it done.
      - type: text
        kind: example
        text: |
          Safiya has drafted a message saying that she feels much better and will leave it there. She goes once more.

          ‘Last week you called my family “too involved”. Where I’m from, that’s what a family is. I felt you were looking down on us, and I nearly didn’t come back.’

          The therapist begins to explain what he meant, and stops. ‘No. I made an assumption, and I’m sorry. Will you tell me what I missed?’ She stays wary for another session or two, and tells him that as well.
      - type: text
        text: |
          A good response need not be instant or graceful. Look for interest, and for some owning of their part. They may wonder with you whether the hurt is an old one, but that should never be a way of handing it all back to you.

          It is not too late if it happened months ago. If you can’t say it to their face, ask whether you may put it in writing.
      - type: exercise
        kind: steps
        title: Three sentences to take in
        intro: Use a moment that jarred, even slightly.
        question: What did they say or do, how did it leave you feeling, and what have you done differently since?
        hint: You could open with ‘This feels petty, but it has stayed with me.’
      - type: text
        kind: caution
        text: |
          This is for honest mistakes. You need not talk things through with a therapist who scares, shames or controls you. You can leave, and ‘When a relationship is harming you’ applies to professionals as well.
  - id: between-therapy-appointments-breaks
    title: She is away for August, and of course that’s fine
    minutes: 5
    blocks:
      - type: text
        text: |
          Everyone needs a holiday. Szymon says so when his therapist gives him the dates, and hopes that she has a lovely time. The next week he forgets his appointment, for the first time ever. By mid-August he is thinking that therapy is rather a racket.

          It is embarrassing to mind. This is a professional, whom you see for under an hour a week. But you have been telling someone things that you tell nobody else, and they have listened closely. People get attached under those conditions.

          The adult in you understands about annual leave, while a younger part notes that she can do without you and has other people to go to.

          That part seldom speaks directly. It may show as lateness, a flat last session or a sudden recovery. Some people feel mainly relief, and that is as worth saying as the rest.

          A break is useful for this reason. Elsewhere you can only describe how you take being left. Here it is happening, with someone who will come back and be willing to hear about it.
      - type: exercise
        kind: rate
        title: The unreasonable version
        intro: Think of a break or an ending in your therapy, past or to come. A number that rises is as informative as one that falls.
        question: How much do you mind?
        low: Not a bit
        high: Very much
        task: Say the polite thing that you told them, or would. Then say what a five-year-old might say in your place. Keep it brief, and see whether any of it rings true.
      - type: text
        heading: When it is the last one
        text: |
          Endings stir the same things more strongly, especially when money or a service has set the date. Old troubles often flare in the final weeks. This need not mean that the work is undone, but do report it.

          You may be tempted to skip the last session. Try to go, and start talking about it several weeks before. There should be room for what you did not get as well as for thanks. Before any long gap, agree whom you will contact if things get bad.

          In September, Szymon manages, ‘I suppose it was quite a long month.’ His therapist treats this as the large statement that it is.
  - id: between-therapy-appointments-fit
    title: Is it meant to feel this bad?
    minutes: 6
    blocks:
      - type: text
        text: |
          Three people each come out of therapy feeling awful, and each wonders about stopping.

          The first has been talking about her brother, and is wrung out. She dreads some sessions. But she feels that the therapist is beside her in it, she knows roughly what they are trying to do, and when she once said ‘slow down’, he did. Outside, small things have begun to shift. This is what hard work tends to look like.

          The second has been going for five months to someone pleasant. He wants practical help with leaving the house, and she asks about his childhood. He has said so twice, and nothing has altered. That sounds like a poor fit, which need be nobody’s fault. He can ask for a review, or for the name of someone who works differently.

          The third has been told that she is special. Her therapist messages late at night, talks about his marriage and has suggested that others would not understand. When she said that she was uneasy, he put it down to her trouble with trust. That is a crossed line.
      - type: text
        heading: Telling them apart
        text: |
          The amount of pain is a poor guide. Between the first two, the best test is to voice your doubt and see what happens to it. It is fair to ask yourself whether you always want to leave at about this point. It is also fair to decide that you are right. You can stop without your therapist’s agreement.

          Getting steadily worse is never something to sit out as hard work. Tell your therapist or a doctor, and use ‘Need help now’ if you feel unsafe.

          The third person needs no test, and no discussion with her therapist.
      - type: text
        kind: caution
        text: |
          Sexual or romantic approaches are never part of therapy. Nor are threats, humiliation, borrowing money, demands for secrecy, or pressure to change your sexuality or to recall things you don’t. The responsibility is theirs, whatever you felt or agreed to.

          You can stop at once, keep any messages, and tell their employer, their professional body or a doctor. ‘When a relationship is harming you’ may help.
      - type: exercise
        kind: prompts
        title: Taking stock of yours
        intro: If you cannot tell from inside, describing one session to a person you trust may be easier than answering these.
        questions:
          - What did you come for, and what has moved since?
          - What happened the last time you disagreed or asked for something different?
          - What would you want to see in the next month in order to carry on?
