id: coping-ahead
framework: DBT
level: 2
concerns: [anxiety, stress]
topics: [fear, emotions]
title: Coping ahead
summary: Prepare for a daunting event by finding its hardest minute, rehearsing how you will get through it and planning for afterwards.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: coping-ahead-hardest-minute
    title: Which sixty seconds are you dreading?
    minutes: 5
    blocks:
      - type: text
        text: |
          Dread is a poor map-maker. It shades in the whole of Saturday, and most of the week before. You cannot prepare for something that size, so you go on dreading it.

          Look closely at a feared event, though, and the fear is rarely spread evenly. There are long flat stretches and one or two spikes.

          Gemma has been feeling ill about a friend’s wedding for a month. She goes through it in order, asking of each part, ‘If it were only this, would I mind?’ The train is fine. The ceremony is fine, since everyone faces the front. The meal has name cards. She could even stand the dancing.

          Then she gets to the gap after the ceremony, when the couple go off for photos. She sees herself on a lawn, holding a glass, while everyone else closes into circles. Her stomach drops. It is the moment of walking up to one of those circles. A ten-hour day has been taking the blame for about a minute.
      - type: exercise
        kind: steps
        title: Walk through it
        intro: Pick something coming up that is daunting but safe. Go briskly, and notice where your body reacts.
        question: What are its parts, from setting off to getting home? Write ‘this one’ beside the worst.
        hint: If you know the spot already, put down that alone.
      - type: text
        heading: Where the spikes tend to be
        text: |
          Check the joins. The hardest minute is often an arrival, a wait or a goodbye, when you have no set role. It may be one question that somebody is bound to ask. It may even be at home beforehand, with one shoe on, when cancelling is still possible.

          Once you have it, get specific. What will you feel, and what will that make you want to do? Gemma expects a flush of shame and a strong pull towards the toilets, where she could lose forty minutes.

          That is a problem of a size that can be prepared for. She needs a direction to walk in and one sentence. She decides she will look for someone else who is standing alone, and ask how they know the bride.

          If you go through your event and find it is all spike, take the first minute. Getting in is what makes the rest possible.
  - id: coping-ahead-rehearsing
    title: A rehearsal with the wobble left in
    minutes: 6
    blocks:
      - type: text
        text: |
          People are often told to picture themselves succeeding, calm and fluent. The flaw shows on the day. Your voice shakes, which was not in the script, and you have practised nothing for a person whose voice is shaking.

          Worry is a rehearsal too, but it always cuts at the worst frame. You go blank, everyone stares, and the clip starts again.

          A useful run-through includes the bad moment and carries on past it. Before you begin, choose one plain thing to do when it hits, such as putting both feet down or saying, ‘Give me a second.’
      - type: audio
        title: Through and out the other side
        script:
          - say: Pick a time when you are not behind a wheel. Eyes may stay open. If this gets to be more than mild nerves, stop and look around you.
            pause: 5
          - say: Think of a safe event that you are a bit nervous about. Be inside it, looking out, shortly before the hard part.
            pause: 15
          - say: Now the hard part comes. Let yourself feel a little of it. The heat, or the blankness, or the wish to leave.
            pause: 12
          - say: Here is where you make your move. Do it slowly, and go through every bit of it.
            pause: 20
          - say: The nerves are still with you. Say or do the next thing anyway. It can come out clumsily.
            pause: 20
          - say: Keep going until the moment is behind you, and something ordinary is happening.
            pause: 15
          - say: Run it once more, a little faster. The wobble, your move, the next thing.
            pause: 25
          - say: That is the end. Notice where you really are, and what day it is.
            pause: 5
      - type: text
        text: |
          Feng rehearsed the spoken part of his citizenship test like this, on three evenings. Each time he pictured failing to understand a question, going hot, and asking, ‘Could you say that more slowly?’

          In the real test it happened on the second question. He went every bit as hot as he had imagined. What he thought was, ‘Ah, this part,’ and the sentence came out by itself.

          Two or three runs are enough, as more can slide back into worry. If picturing is hard for you, say your line aloud once to the wall.
      - type: exercise
        kind: rate
        title: Before and after a run
        intro: Have your event in mind. This asks about getting through, which is possible with plenty of nerves.
        question: How sure are you that you could get past the hard part?
        low: Not at all
        high: Quite sure
        task: Go through it once in your head, with the recording or without. Do not stop until you are out the far side.
  - id: coping-ahead-backup
    title: And if the breathing doesn’t work?
    minutes: 4
    blocks:
      - type: text
        text: |
          A woman goes to a meeting at her son’s school with one plan, which is to breathe slowly if she gets upset. Ten minutes in she is upset, and she breathes slowly, and nothing happens. Now she has the meeting to deal with and a new thought as well: ‘It isn’t working, and that was all I had.’

          That thought does more damage than the first upset. Any skill misses some of the time, for no deep reason. If it is your only one, you also lean on it too hard, checking every few seconds for results. Having a spare takes the weight off, and the first often works better as a result.
      - type: text
        heading: What makes a good spare
        text: |
          It should be of a different sort. Whatever defeats one calming method will probably defeat its cousins. So if your first choice works on the body, let the second use your eyes, a piece of paper or another person.

          It should be cruder, too. By the time you need it you will be more rattled, and able to do less. Reading out a sentence you wrote last night is about the right level.

          Best of all is a spare that does not need you to feel any better.

          At the next meeting, the same mother brings her two main points on a card. She breathes, it fails again, and she starts to cry. She slides the card across the table and says, ‘This is what I came to say.’ The teacher reads it, and they spend the rest of the time on those points.

          Behind the spare, keep a decent way of stepping out: ‘I need two minutes, and I’ll be back.’ Then stop planning. A fourth and fifth backup would mostly be worry with a clipboard.

          Decide how you will know when to switch, for instance after one honest minute of the first thing. With little time to prepare, learn only the stepping-out line.
      - type: exercise
        kind: choose
        title: Second in line
        intro: Think of what you usually rely on in a tense moment, then pick something unlike it.
        question: What could you still do if that let you down?
        options:
          - Read from a note I wrote earlier
          - Say aloud that I am finding this hard
          - Ask a question, so that they talk for a while
          - Write down what is being said
          - Take a slow drink of water
          - Give an agreed signal to someone with me
          - Step out for two minutes and return
  - id: coping-ahead-afterwards
    title: The plan that ends at the exit
    minutes: 4
    blocks:
      - type: text
        text: |
          Errol prepared for his benefits hearing like a general. He had the papers in order, the route checked and a line ready for when he lost his thread. He got through it well.

          At ten past eleven he was on the pavement, with shaking legs and nothing in the diary for the rest of his life. He had not eaten. He walked about, going over each answer. By two he had spent the week’s food money on a jacket and picked a fight with his sister on the phone.

          When you dread something, the future seems to stop there, and so the plans stop too. But a body that has been keyed up for days does not stand down because a door has shut behind you.

          You may be jittery, tearful, giddy or suddenly empty. You have been holding yourself together, and the reason for doing so has gone. This can happen even when things went well.
      - type: text
        heading: Furnish the next hour
        text: |
          Decide beforehand where you will go, and make it a particular place. Allow for the plain needs you will have ignored, like food, water and the toilet. Line up something easy that holds your attention a little, or the replay will take the slot.

          Know whether you are someone who wants a voice or wants quiet. If it is a voice, tell them ahead what you will need, since ‘How did it go?’ can start the very inquest you hoped to avoid. Any real lessons will still be there tomorrow.

          Above all, do not make the hour a prize for doing well. You get it whatever happens, and you will need it most if you froze or left early.

          For his next appointment, Errol packs a cheese roll and picks a bench by the canal. That is the entire plan, and a plan can be that small.
      - type: exercise
        kind: plan
        title: From the door onwards
        intro: Take the next hard thing in your calendar and extend it by an hour.
        ifPrompt: Where will you be at the moment it is over?
        thenPrompt: Where will you go, and what will you have ready, however it went?
      - type: text
        kind: caution
        text: |
          If ordinary events cost you weeks of dread or days of recovery, or you have started turning most of them down, speak to a therapist or doctor about anxiety.
