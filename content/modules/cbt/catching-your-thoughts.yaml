id: catching-your-thoughts
framework: CBT
level: 1
concerns: [anxiety, low mood, self-worth]
topics: [overthinking, emotions]
title: Catching your thoughts
summary: Spot the quick thought behind a change of mood, put it into a clear sentence, and find the one that matters most.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: catching-your-thoughts-three-readings
    title: One note, pushed under three doors
    minutes: 5
    blocks:
      - type: text
        text: |
          Everyone in the building gets the same slip of paper. It says, ‘Would residents please remember to shut the street door at night.’

          In flat one, Angus thinks, ‘Someone must have got in.’ He feels a chill, and checks his lock twice.

          In flat two, Blessing thinks, ‘They mean me. They’ve all been talking about me.’ Her face burns, and she waits until the stairs are empty before going out.

          The man in flat three thinks, ‘I’ve reported that latch twice and nobody listens.’ He feels weary, and drops the note in the bin.

          Ask any of them why they feel as they do, and they will say it was the note. But the note was the same for all. Between reading and feeling, each added a meaning, so quickly that it seemed to be printed on the paper.
      - type: text
        heading: Each feeling fits its thought
        text: |
          None of the three is being irrational. Anyone who believed a stranger had been on the landing would be scared. Thoughts of danger bring fear, thoughts of being judged bring shame, and thoughts that nothing will change bring gloom.

          This is useful when a reaction of yours seems too big for what happened. It is probably the right size for what you took it to mean. These instant readings are called automatic thoughts. You do not pick them. They come from your history, your mood and how you slept.

          Events still matter, of course. Some would be awful on any reading, and sometimes the painful reading is the right one. The man in flat three may be quite correct about the latch. The point for now is only that there is a reading, and it can be looked at.

          If your own are hard to see, practise on someone in a television drama. Other people’s are always easier.
      - type: exercise
        kind: record
        title: Pass it along the corridor
        intro: Take a minor thing that bothered you this week, and hand it to two people you know who are unlike you.
        fields:
          - label: What happened, with no meaning added
          - label: What I took it to mean, and how I felt
          - label: How the first person would read it, and feel
          - label: How the second would read it, and feel
  - id: catching-your-thoughts-mood-shift
    title: You were fine a minute ago
    minutes: 5
    blocks:
      - type: text
        text: |
          Halfway through folding the washing, you notice that you feel dreadful. You were all right when you started, and nothing has happened since.

          Wind back slowly. There were towels, then socks, then the shirt you bought for evenings out. And with the shirt, for less than a second, came ‘I never go anywhere now.’

          Thoughts like that are too quick and too familiar to draw attention. The feeling they leave is louder and stays much longer. So there is no need to watch your mind all day. Wait for a dip or a jolt, then ask what passed through right before it.

          Ask soon, as these thoughts fade like dreams. And ask ‘what’, because ‘Why do I feel like this?’ brings theories. You want the actual words, or the picture, since some thoughts come as pictures.
      - type: audio
        title: Wind back to the dip
        script:
          - say: This is for a time when you are sitting somewhere safe, and never for driving. Your eyes can stay open, and you can break off whenever you like.
            pause: 4
          - say: Find a moment from the past day or two when your mood slipped a little. Keep to something small.
            pause: 15
          - say: Go to a minute before it, while you still felt all right. Where were you, and what were your hands doing?
            pause: 12
          - say: Now let it run forward slowly. Stop at the point where the feeling changes.
            pause: 15
          - say: What did you see, hear or remember right then?
            pause: 12
          - say: And what went through your mind? Take it in its own words, even if they are rude or childish.
            pause: 18
          - say: If nothing comes, make a guess, and notice whether it clicks.
            pause: 12
          - say: Leave that moment where it is. Look around, and find something near you that is blue or green.
            pause: 5
      - type: text
        text: |
          Often you will come up empty, above all at first. Some dips are plain hunger or tiredness. Noting when and where it happened is still half the skill.
      - type: exercise
        kind: plan
        title: Use the dip as a doorbell
        intro: Most people have one bodily sign that their mood has turned, such as a sigh or a sinking stomach.
        ifPrompt: What is the first thing you notice when yours turns?
        thenPrompt: What will you ask yourself, and where will you jot the answer?
  - id: catching-your-thoughts-full-claim
    title: What ‘typical’ is short for
    minutes: 5
    blocks:
      - type: text
        text: |
          People who have lived together for years can quarrel in single words. You have lived with yourself longer than that, and your thoughts have worn down to stubs. ‘Typical.’ ‘Oh, great.’ ‘Here we go.’

          A stub can hurt a good deal while saying nothing you could disagree with. Is ‘typical’ true or false? To find out, you have to write it out in full.

          Questions hide things in the same way. ‘Why can’t I cope like everyone else?’ sounds like an enquiry. It has slipped two claims past you, that you are not coping and that everyone else is. You go off hunting for the reason and never check either.
      - type: text
        kind: example
        text: |
          Anton, who is 77, misses the start of a video call with his grandchildren because he cannot find the button. All he catches himself thinking is ‘What’s the use?’

          He tries answering it as his mood would. ‘There’s no use.’ In what? ‘In trying to keep up with them.’ Because? ‘Because they find me a nuisance and only ring when their mother makes them.’

          It is an unpleasant thing to see written down. It does explain why a button spoiled his afternoon. And he notices that he is not entirely sure of it. The younger one rang last week by herself, to show him a snail.
      - type: text
        heading: How to unpack one
        text: |
          With a stub, ask ‘meaning what?’ until you have a whole sentence. With a question, give the gloomy answer you were already assuming. With a ‘what if’, state it as a forecast, so that ‘What if I’m late?’ becomes ‘I’ll be late and they won’t see me.’

          You have finished when someone could reply, ‘I don’t think that’s so.’

          Spelling it out can sting for a minute, although the claim was at work on you either way. Stick to everyday upsets, and stop if the sting keeps growing. You can always collect the stub today and open it another time.
      - type: exercise
        kind: prompts
        title: Write it out in full
        intro: Start from something you really do mutter.
        questions:
          - Which word, groan or question comes up when things go wrong for you?
          - The last time you thought it, what was it claiming about you, other people or the future?
  - id: catching-your-thoughts-the-sting
    title: Pressing along the bruise
    minutes: 5
    blocks:
      - type: text
        text: |
          A doctor examining a sore wrist presses in several places. Here? Here? Most get a shrug, and one makes you yelp. Thoughts can be examined in the same way, because an upset usually brings several and they do not hurt equally.

          Alma forgets that it is costume day at her son’s school. He is the only child in uniform. On the bus afterwards she is close to tears, and she types out what is in her head.

          - They should have sent a reminder.
          - I’ll be late now as well.
          - The teacher thinks I’m disorganised.
          - He’s learning that he can’t rely on me.

          She has spent the journey so far on the first one, drafting a stiff message to the school. It has not helped. That thought would account for being annoyed, and she is nearly crying. When she reads the fourth, her throat closes.
      - type: text
        heading: How you know you have found it
        text: |
          Check the thought against the feeling, for both kind and size. Would anyone who believed this feel as you do? If your feeling is an eight and the thought would earn a three, there is another one to find.

          It often comes last, after the respectable ones. It tends to be about you, and you would rather not say it aloud. If your list seems too mild, take the strongest item and ask what would be the worst part of that, were it true. Ask once or twice, and no more.

          Finding it saves effort. Alma could prove that the teacher thinks well of her and feel no better. If she is going to question any thought, or tell one to a friend, it should be the fourth. ‘Giving a thought a fair hearing’ shows how to question it.

          The sorest thought is no more likely to be true than the rest. It hurts because it touches something you care about.
      - type: exercise
        kind: steps
        title: From a shrug to a yelp
        intro: Use a recent upset of modest size. Afterwards, do something ordinary for a few minutes.
        question: Which thoughts came with it? Put the mildest first and the sorest last.
        hint: With only two, you can still tell which presses harder.
      - type: text
        kind: caution
        text: |
          Leave off if this opens up more than you can settle. When the same cruel thought lies under nearly every upset, week after week, a therapist is the right person to take it to.
