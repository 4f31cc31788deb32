id: closeness-without-pressure
framework: ACT
level: 3
concerns: [relationships, anxiety]
topics: [partners, health]
title: Physical closeness without pressure
summary: Be more present in the touch you want, hold ideas of normal more loosely, and find words for a yes or a no.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: closeness-without-pressure-watching
    title: The critic at the foot of the bed
    minutes: 6
    blocks:
      - type: text
        text: |
          Someone you like is kissing you, and you are over by the wardrobe, taking notes. How does your stomach look from there? Are you taking too long? Is your body going to do what it should?

          This is very common, and it undoes itself in a simple way. Pleasure depends on noticing what you feel. Attention spent on checking is taken from the skin, so you feel less, which gives you more to check.

          Ordering the watcher out only adds a second watcher. What you can do is notice that you have moved outside, and pick one sensation to come back in by. That is easiest to learn alone and dressed, with nothing at stake.
      - type: audio
        title: One hand, from outside and inside
        script:
          - say: This uses only your hands, or any patch of skin that feels neutral. It is not for when you are driving. Have your eyes open or shut, and finish early if you wish.
            pause: 5
          - say: First, think how your hand would look to someone else. Judge its age, its nails and its shape.
            pause: 12
          - say: That is the outside view. Now move a fingertip slowly across the back of it, and find out what is warm and what is cool.
            pause: 20
          - say: Notice where the skin is smooth and where it drags. It does not have to be pleasant.
            pause: 20
          - say: Go outside again on purpose. Ask whether you are doing this properly, and see what happens to the feeling.
            pause: 10
          - say: Say to yourself, watching. Then come back to the warmth and the pressure.
            pause: 20
          - say: Let your hands rest. That return is the whole skill.
            pause: 4
      - type: text
        text: |
          Since her surgery, Yasmin has spent every close moment tracking where the scar is in relation to her husband’s eyes. She starts using the warmth of his back under her palm as her way in. She leaves and returns a dozen times in an evening. Before, she left once and stayed out.
      - type: exercise
        kind: choose
        title: Your way back in
        intro: Pick something plain that you could find during a hug, or on your own in the shower.
        question: Which sensation is easiest for you to return to?
        options:
          - Warmth or coolness
          - Weight and pressure
          - The texture of hair or cloth
          - A familiar smell
          - The sound of a voice
      - type: text
        kind: caution
        text: |
          Never use this to get through touch that you do not want. If you freeze, go numb or meet bad memories, stop. A therapist who works with trauma is the right help for that.
  - id: closeness-without-pressure-no-goal
    title: A hug that is not the start of anything
    minutes: 5
    blocks:
      - type: text
        text: |
          Sami puts a hand on Selam’s shoulder while she is at the sink, and feels it turn to wood. She likes his hand. But she is tired, and if she leans into it he may think that she means more, and then she will have to disappoint him. It seems fairer not to begin.

          After a year of such fairness they hardly touch. Both of them miss it.

          When each touch is the first step on a staircase, you have to decide about the top before you set foot on the bottom. The answer will often be no. The same happens to someone who fears that their body will let them down further up.

          So some couples agree on a kind of touch that leads nowhere. They settle it beforehand, in daylight. It might be ten minutes of lying together, or one brushing the other’s hair. Either can end it at any moment, without a reason.
      - type: text
        heading: Two ways it goes wrong
        text: |
          The first is to treat it as a clever route to sex. If one of you is secretly hoping, the other can tell. Keep to the agreement even when it goes well, so that it can be trusted another day.

          The second is a stop that has to be paid for. A sigh or a turned back is enough to make it costly. The one who hears ‘that’s enough’ may well feel a pang, and their part is to carry it and stay friendly. It is worth each calling a stop once, early, for practice.

          The first time, Selam stops after a minute, mainly to see what he will do. He says, ‘Right you are,’ and asks if she wants the window open. The next time she falls asleep on his arm.
      - type: exercise
        kind: record
        title: Terms you could relax under
        intro: Draft what you would propose to a partner, now or in future. They are free to turn it down.
        fields:
          - label: Touch I would welcome for its own sake
            hint: Feet touching on the sofa is a fine place to begin
          - label: What is left out, this time
          - label: The word or signal for stop
          - label: What I would like to happen right after a stop
      - type: text
        kind: caution
        text: |
          This needs a partner who stops when asked. If yours carries on, punishes you or makes you afraid, no agreement will fix that. Please read ‘When a relationship is harming you’.
  - id: closeness-without-pressure-normal
    title: Who told you twice a week?
    minutes: 5
    blocks:
      - type: text
        text: |
          Almost everyone carries a figure for how much sex other people are having, and almost nobody can say where they got it. With the figure come rules. Men always want it. Happy couples never have to plan it. By seventy you should be past caring.

          Real desire varies hugely, between people and across one life. For some it arrives unprompted. For others it appears only once something pleasant is under way. Some feel little or none, ever, and are well.

          You may know all that and find that the rule still bites. Rules seldom leave because they have been corrected. It is more useful to watch what happens when you obey one.
      - type: text
        kind: example
        text: |
          Two women have been together for sixteen years. One of them keeps count. When the gap passes a month she thinks, ‘We’re turning into flatmates,’ and starts something she does not feel like. Her partner senses a duty being done and goes quiet. Both lie awake afterwards.

          One Sunday they are reading with their legs tangled, and she is entirely happy until she remembers that it has been five weeks. She thinks, ‘Here’s the inspector.’ For once she stays where she is. Later she asks her partner whether she actually minds, which in sixteen years she has never done.
      - type: text
        text: |
          The answer to that might be yes. Two people often want different amounts, and it can hurt on both sides. But with ‘normal’ in the room, one of them has to be faulty. Without it there is a difference, which can be talked about, and nobody owes sex to close it.

          When your own rule next speaks, try putting ‘I’ve picked up the idea that’ in front of it. You could leave it there for today, or go on to the questions.
      - type: exercise
        kind: prompts
        title: If there were no average
        intro: These apply whether you fear that you want too little or too much, with a partner or without.
        questions:
          - What is your rule about desire, and what does it get you to do or avoid?
          - If nobody else’s habits could be known, what closeness would you want in your life at present?
      - type: text
        kind: caution
        text: |
          See a doctor about pain, bleeding, trouble with erections, or a marked change in desire. Health and medicines can both play a part. If the subject keeps causing distress, a qualified sex therapist can see you alone or together.

          A partner who uses ‘normal’ to wear you down, or makes you afraid to refuse, has gone beyond a difference in desire. ‘When a relationship is harming you’ is about that.
  - id: closeness-without-pressure-words
    title: Four years of not mentioning the ear thing
    minutes: 5
    blocks:
      - type: text
        text: |
          Early on, Yuri’s girlfriend kissed his ear, and he made a polite noise. He cannot stand having his ear kissed. She has done it faithfully ever since, believing it to be his favourite.

          He has tried tilting his head. Hints like this are appealing because they can be denied, and for the same reason they do not work. Meanwhile some part of him is always on guard, and she is being loving towards a man who does not quite exist.

          There is a belief that the right person would know without being told. But bodies differ too much, and they change. The only way she can find out is if he goes through about twenty seconds of acute embarrassment. No wording removes that. He can only decide that being known is worth a red face.
      - type: text
        heading: Making it sayable
        text: |
          A wish, or a long-standing dislike, is often easiest away from the bedroom. Try it side by side, or in writing. You can begin with the awkwardness itself, and include something that you do like.

          ‘I feel daft, and I should have said years ago. Ears don’t really work for me. I love it when you hold the back of my neck.’

          She is mortified, and asks what else he has been putting up with. It is an uncomfortable walk. Near the end of it she says that, since they are on the subject, there is a thing he does with her hair.

          Wishes and limits work differently. A wish is an invitation, and the other person may decline. A limit needs no agreement and no good moment. ‘Stop’ or ‘not that’ can be said in the middle, about something you have said yes to a hundred times.
      - type: exercise
        kind: rate
        title: Hear it in your own voice
        intro: Think of one small thing you would like more of, or less. Nobody else is involved yet.
        question: How willing are you to feel embarrassed for the sake of saying it?
        low: Not yet
        high: Ready to blush
        task: Put it in one sentence, in words you would really use. Say it to the empty room twice, or only mouth it. Let your face do whatever it does.
      - type: text
        kind: caution
        text: |
          If a limit of yours has been ignored, the fault was never in how you put it. Where speaking up brings anger, pressure or fear, turn to ‘When a relationship is harming you’, or to ‘Need help now’ if you are in danger.
