id: ways-we-dodge-feelings
framework: PSYCHODYNAMIC
level: 2
concerns: [anxiety, relationships]
topics: [emotions]
title: The ways we dodge feelings
summary: Recognise your own ways of slipping past a feeling, such as joking, explaining or going vague, and choose when you still want them.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: ways-we-dodge-feelings-old-protection
    title: Still ducking for a beam that isn’t there
    minutes: 5
    blocks:
      - type: text
        text: |
          A person who grows up in a cottage with a low doorway learns to duck. After a few bruises it needs no thought. Years later, in a modern flat, they may still dip their head on the way into the kitchen, and be puzzled if you mention it.

          Minds learn to duck too. If a certain feeling once led to trouble, or was more than you could manage alone, you will have found a way of not quite having it. Therapists call these ways defences. Everyone has them, and we would be in a poor state without any.

          What makes them hard to see is their speed. The feeling is gone before it has been felt, so there is no sense of avoiding anything. It seems to be your personality. You are someone who looks on the bright side, or who likes to keep things practical.
      - type: text
        kind: example
        text: |
          Inga changed schools seven times. She got very good at thinking about the next place before the van had left the last one, and it carried her through.

          Now her closest friend says that she is moving abroad. Within a minute Inga is looking up shipping firms and saying what an opportunity it is. The friend goes quiet, and then says, ‘I thought you might mind.’

          Inga is baffled. That night she cannot settle, and reorganises a cupboard.
      - type: text
        text: |
          At nine, Inga had nobody with time to hear that she minded. This time someone was sitting there hoping to. That is how you can tell a defence has outlasted its job. The old danger has gone, and the protection has begun to cost you something you want.

          It deserves some respect all the same. Calling yourself fake or closed off will only give you one more thing to duck. For today, see if you can identify a move of your own. If you draw a blank, think what people tease you about.
      - type: exercise
        kind: choose
        title: How do you duck?
        intro: Recall a recent moment when you might have been expected to feel something. There is no need to trace it back to childhood.
        question: What did you do?
        options:
          - Found the bright side at once
          - Started making arrangements
          - Became funny
          - Became very reasonable
          - Looked after someone else
          - Found fault with something small
          - Went sleepy or foggy
          - Decided I had never cared anyway
  - id: ways-we-dodge-feelings-joking
    title: The laugh that lets everyone off
    minutes: 4
    blocks:
      - type: text
        text: |
          Jack is home after a heart operation, and his daughter is putting away his shopping. With her back to him she says, ‘I was really scared, Dad.’

          ‘So was I,’ he says. ‘Have you seen what they charge for parking?’

          She laughs. She finishes the shopping, and they talk about the parking.

          It is a good line, and look how it is built. The first three words are the truest thing he has said all month. He lets them out and has them back inside before anyone can touch them.
      - type: text
        text: |
          Humour is among the best protections people have. It can let you look straight at something awful, in company, and wards and wakes are full of it. So the thing to watch is the timing. After one kind of joke, the subject is still in the room and easier to talk about. After the other kind, it has gone.

          The second kind tends to arrive at a precise moment. A voice drops, or someone holds your eye, and there is a swelling in your chest. The joke lets out the pressure. It also gives the other person an instruction, since it is very hard not to laugh. They go along with it, and may not try again for a long while.

          Funny people can end up much loved and rather lonely. They may also fear that being entertaining is what they are kept for.

          You would not need to give up a single joke. Try being late with one. Let it wait for a slow count of three, and notice what is there in the gap. If it is out before you can stop it, you can go back, even days later.

          Jack does it on the phone on Sunday, where she cannot see his face. ‘That thing you said by the fridge. I was, you know.’ There is a silence, and she says, ‘I know, Dad.’ Then he tells her about the man in the next bed, and they both laugh properly.
      - type: exercise
        kind: plan
        title: Three seconds late
        intro: If joking is not your way, use whatever you say to lighten things. You may keep what you find in the gap to yourself.
        ifPrompt: With whom, or on what subject, do you feel a joke coming as soon as things turn sincere?
        thenPrompt: What will you do or say before you let it out?
  - id: ways-we-dodge-feelings-explaining
    title: An excellent lecture on your own heartbreak
    minutes: 5
    blocks:
      - type: text
        text: |
          Asked how she feels about being left out of her friend’s wedding party, Hina says this.

          ‘I think it touches on some old material about being the middle child. And of course friendships do get reshuffled in your thirties. She’s under a lot of pressure from her mother, so in a way it isn’t about me at all.’

          All of that may be correct. But you could listen for an hour and not learn whether she is sad or furious. She has been asked what she feels and has answered why, and then moved on to why someone else does.

          This is the hardest dodge to catch, because it looks so much like facing things. It is a favourite with thoughtful people, and with readers of lessons like this one. Explaining lifts you to a balcony from which you can see the whole affair, including a small figure down there to whom it is happening.

          One sign is that you understand yourself perfectly and nothing shifts. Another is that you can tell it in the same even voice every time. A feeling that has only been explained tends to hang about, still waiting to be had.

          Feelings mostly speak in short, plain words, and are seldom fair to everyone. So one way down from the balcony is to ration your vocabulary. Hina allows herself five words, with no ‘because’.

          Her first go is ‘It’s an understandable decision.’ Her second is ‘I wanted her to ask.’ Her chin wobbles, and she immediately thinks how interesting that is.
      - type: exercise
        kind: rate
        title: Five short words
        intro: Choose a modest upset that you have already explained to yourself.
        question: As you think of it, how near does the feeling seem?
        low: I only know about it
        high: I can feel it now
        task: Say it in five words or fewer, such as a small child would know. Then add nothing for twenty seconds. When the commentary starts up, say the words again. If more comes than you want, go back to explaining, which you know works.
      - type: text
        text: |
          A high number is not the goal, and a flicker is enough to go on with. Your understanding will still be there afterwards. It tends to be more use once it has something to work on.
  - id: ways-we-dodge-feelings-vague
    title: Sort of a bit weird, I suppose
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘There was some stuff with my flatmate, and it was kind of a bit off, but it’s nothing really.’

          The young man who says this can describe a goal he saw ten years ago down to the blade of grass. He is not short of words in general. The mist comes down over certain subjects only.

          Feelings attach to particulars. It is nearly impossible to be hurt by ‘some stuff’. So if you keep an event blurred, you can mention it without its going off. And if you never quite said you were upset, nobody can tell you that you are making a fuss.

          Here is the same sentence being brought into focus, one turn at a time.

          - What stuff? ‘He had people round.’
          - And what happened? ‘He did an impression of me.’
          - Of what, exactly? ‘My stammer. Ordering a pizza.’
          - And ‘a bit off’ means? ‘I went and stood in the bathroom.’
          - Feeling what? ‘Ashamed. I thought he liked me.’

          Nothing was dug up here. He knew every one of those facts already. He had only avoided having them all in one place.

          ‘It’s nothing’ works in a similar way, by shrinking where the mist blurs. So does ‘Other people have it worse.’ Some things truly are nothing, and those you forget. If you have told yourself four times since Tuesday that it was nothing, you might wonder who keeps asking.

          Being exact has a cost, which is that you may then have to think about doing something. That could be what the mist was for. You are allowed to know how you feel and take your time over the rest.
      - type: exercise
        kind: steps
        title: Turn the focus ring
        intro: Pick something small that you have been calling fine, odd or no big deal. Go only as many turns as you like.
        question: Start with the vague version. Can you make each line a little more exact than the last?
        hint: Who, and what words? Then try it without ‘a bit’, ‘sort of’ or ‘maybe’.
      - type: text
        kind: caution
        text: |
          If your head really swims or you feel distant as you get closer, stop and look about you. Never strain to sharpen a hazy memory from long ago. And some people find all feelings hard to put into words, which is no dodge. ‘Naming what you feel’ may suit them better.
  - id: ways-we-dodge-feelings-choosing
    title: A door with a chain on it
    minutes: 5
    blocks:
      - type: text
        text: |
          On learning that they have defences, some people resolve to do without them. Juanita did. Having always said ‘Can’t complain’, she answered her manager’s ‘How are you?’ with ten honest minutes on her loneliness. He looked at his screen. It came up later, as a doubt about whether she was coping.

          Her guard had been right about him. The only thing wrong with it was that it treated everyone as him, including her cousin, who has been asking for years and really wants to know.

          So the aim is to have some say. A nurse needs to be able to put her feelings away until the shift ends. Anyone who meets prejudice learns where to keep a straight face. A defence is only a prison when you cannot take it off anywhere.
      - type: text
        heading: Opening it a few inches
        text: |
          You cannot go by nerves alone, because lowering a guard feels risky even with the safest person alive. Go by their record. What did they do with the last small thing you told them? How do they talk about other people’s troubles?

          Then consider the moment. The right person may be no good while parking a car. And you will want a little time afterwards before you have to be competent again.

          If all that looks promising, say one sentence more than usual, and watch. Do they slow down and turn towards it? Juanita tells her cousin, ‘The evenings are a bit long, actually.’ Her cousin stops chopping and says, ‘I did wonder.’ That is as far as they take it that day.

          The next morning Juanita wishes she had said nothing. This backwash is very common, and is no evidence that it went badly.
      - type: exercise
        kind: record
        title: Where the chain stays on
        intro: Deciding to keep your guard up everywhere this week is a choice as well.
        fields:
          - label: Somewhere my guard is doing a needed job
          - label: Someone with a good record
          - label: The one extra sentence I might say to them
          - label: What would tell me to go on, or to leave it there
      - type: text
        kind: caution
        text: |
          Stay guarded with anyone who scares you or uses your feelings against you, and see ‘When a relationship is harming you’. If there is nobody you can open up to, or every attempt brings panic, a therapist is a good person to begin with.
