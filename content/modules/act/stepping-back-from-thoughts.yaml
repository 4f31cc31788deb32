id: stepping-back-from-thoughts
framework: ACT
level: 1
concerns: [anxiety, self-worth, low mood]
topics: [overthinking]
title: Stepping back from thoughts
summary: Notice when a thought has started steering you, and get enough room from it to choose what you do, without having to argue.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: stepping-back-from-thoughts-hooked
    title: You can tell a hook by the tug
    minutes: 4
    blocks:
      - type: text
        text: |
          All day, thoughts go through you and leave no mark. ‘That cloud looks like a boot.’ ‘I could move to Peru.’ Some are quite nasty, and even those mostly drift on. Then one catches, and you are being towed.

          In acceptance and commitment therapy, or ACT, this is known as being hooked. It means that a thought has taken over the steering. How gloomy the thought is does not settle it, and nor does whether it is true. You find out by looking at what you did next.
      - type: text
        kind: example
        text: |
          On two Fridays running, Ethan has the same thought on his way to lunch with the other apprentices: ‘They only ask me to be polite.’

          The first time, it comes and goes somewhere on the stairs. He eats his chips and argues about films.

          The second time, it catches. He takes the end seat. He starts keeping count of who looks at him. He thinks of something funny and does not say it, and after ten minutes he remembers an errand. If you asked him, he would not say that he had had a thought. He would say that lunch was awkward.
      - type: text
        text: |
          The words were identical on both days. That is useful to know, because it suggests you need not get rid of a thought to be free of its pull. Which thoughts turn up is largely out of your hands anyway.

          A hook tends to do two things. It moves you, so that you cancel, snap, check or go quiet. And it takes your attention, so that you miss what is going on. Ethan did not hear someone ask if he was coming on Saturday.

          Fighting a thought can be a way of being hooked by it. Had he spent the meal proving to himself that they do like him, he would have missed every bit as much. Pleasant thoughts can tow you too, such as ‘There’s loads of time.’

          It is easiest to start from the behaviour and trace the line back. If you cannot find the thought, noticing that you were pulled off course is a good day’s catch.
      - type: exercise
        kind: record
        title: Follow the line back
        intro: Find a small moment this week when you did not act as you would have liked.
        fields:
          - label: What I did, or stopped doing
          - label: What my mind had said a moment before
          - label: What I missed while I was being towed
  - id: stepping-back-from-thoughts-problem-finder
    title: A surveyor who never goes off duty
    minutes: 4
    blocks:
      - type: text
        text: |
          Take a building surveyor to a friend’s new home and she will see the damp. She may be very happy for them. She cannot help it, since finding what could go wrong is her trade, and nobody ever sued a surveyor for pointing out too much.

          You have something like her in your head. For most of human history, missing a danger cost far more than imagining one. We come from the people who wondered what that rustle was, and whether the others were going off them. Minds compare, predict and find fault because that kept their owners alive.

          Many people believe that a healthy mind would be mostly content, and that theirs must be broken. But a steady stream of warnings and complaints is the standard model.
      - type: exercise
        kind: prompts
        title: Let her do a survey
        intro: Look at whatever is in front of you for twenty seconds, and invite your mind to find fault. Keep it to the room, and leave yourself out of it.
        questions:
          - What did it come up with?
          - What has it been warning you about most today?
          - What might it be trying, however clumsily, to protect?
      - type: text
        heading: The report is never finished
        text: |
          It is natural to think you will relax once the present problem is solved. Edna thought so while she waited fourteen months for a ground-floor flat. On the day she got the keys, she had about four minutes of joy. Then her mind said, ‘Ground floor. Burglars.’

          She could have taken this as a sign that she is impossible to please. What she did was laugh, and say, ‘You don’t hang about, do you?’ She checked that the windows locked, which was sensible, and went on measuring for curtains while it moved on to the boiler.

          If you wait for the all-clear before you enjoy anything, you will be waiting on someone whose job is never to give it. Nor can you sack her, and sometimes she is right about the damp.

          What you can do is hear the report as a report. It lists what might be wrong, and it has nothing to say about whether this is a good place to live.

          When the next warning comes, try a brief, civil reply, like ‘Noted, thanks.’ If you are too worn down to be civil, ‘There it goes’ does the same work.
  - id: stepping-back-from-thoughts-i-notice
    title: Five words to put in front
    minutes: 5
    blocks:
      - type: text
        text: |
          Thoughts do not come labelled as thoughts. ‘I’m going to mess this up’ arrives in the same voice as ‘It’s Tuesday’, and you respond as you would to any other fact. This practice puts the label back on. It makes more sense tried than described.
      - type: audio
        title: Adding the label
        script:
          - say: Please don’t do this while driving. You can look at the floor or shut your eyes, and you can drop it at any stage.
            pause: 4
          - say: Choose a thought that nags at you. Take a middling one, and leave the worst alone. Get it down to a short sentence.
            pause: 12
          - say: Say it to yourself the way it usually comes, and see what it does to you.
            pause: 10
          - say: Now begin with the words, I notice the thought that. Then say your sentence, unchanged.
            pause: 12
          - say: Go through that again, more slowly. I notice the thought that.
            pause: 14
          - say: See where the thought seems to be now. It may be as close as ever, or there may be a little space.
            pause: 12
          - say: Let it stay wherever it is. Notice one sound as well, and then carry on with your day.
            pause: 5
      - type: text
        heading: What changed
        text: |
          You did not soften the sentence or answer it. But the longer version has two things in it, a thought and somebody noticing. That somebody can go on to do things that the thought would not have picked.

          Before each shift as a trainee tram driver, Flor thinks, ‘I’m too slow to learn this.’ In the locker room she tries the longer form. It still stings, and she has no idea yet whether it is true. There is enough of a gap, though, for her to ask the instructor to go over the junction again, which the bare thought had always forbidden.

          Sometimes the feeling eases too. Take that as luck. Once you start gabbling the words to make a thought go away, they become one more way of wrestling with it. And some people feel no shift at first. A shorter tag, such as ‘Mind says’, may suit you better when you are tired.
      - type: exercise
        kind: rate
        title: With the label on
        intro: Use the same nagging thought or another mild one. Stop if it begins to drag you under.
        question: How willing are you to let this thought be around while you get on with things?
        low: It has to go first
        high: It can come along
        task: Say it three times, unhurried, with ‘I notice the thought that’ in front. Leave a pause after each.
  - id: stepping-back-from-thoughts-where-to
    title: Read the front of the bus
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘But it’s true,’ says Fernando. ‘I have left it too long.’ His old friend was widowed in the spring, and he has still not written. Each time he gets out a card, the thought arrives, and he puts the card back.

          He could debate it. How long is too long? He has held that debate many times, and it uses up the evening nicely. There is another question, which skips it altogether. If he lets this thought tell him what to do, where does he end up?

          That one he can answer at once, because he has made the trip so often. It goes to the drawer, then to feeling ashamed, then to crossing the road when he sees her. In a year it gets to having no friend.

          You do not board a bus because it is a real bus, or because it has stopped right in front of you with its doors open. You look at where it is going. Thoughts can be treated in the same way, and the regular ones run very reliable routes.
      - type: text
        heading: It depends on where you want to go
        text: |
          This is no scheme for keeping only the cheerful ones. ‘That mole has changed’ is an unwelcome thought that takes you to the doctor, so get on. ‘It’s probably nothing’ is a soothing one that takes you nowhere. The same words may even help on one day and hinder on another.

          So you need some idea of your own direction. Fernando wants to be someone who stands by people. He sits down again, and the thought pulls up as usual. He leaves it there with its engine running, and writes, ‘I have left this far too long.’ Then he writes the rest.

          You will still find yourself three stops down the wrong route quite often. Asking ‘Where is this one going?’ works from on board as well, and for today the asking alone is worth doing.
      - type: exercise
        kind: steps
        title: List the stops
        intro: Choose a thought that calls for you most days. Leave aside whether it is right.
        question: Put the thought first. When you do as it says, where does it take you, stop by stop?
        hint: In the last box, say whether that is somewhere you want to be.
      - type: text
        kind: caution
        text: |
          When thoughts take up hours of your day, or keep you from work, sleep or people for weeks, see a doctor or a therapist. Thoughts of ending your life call for a person’s help straight away, and ‘Need help now’ shows where to find it.
