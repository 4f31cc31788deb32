id: on-your-own-side
framework: ACT
level: 1
concerns: [self-worth, low mood]
topics: [shame, emotions]
title: Being on your own side
summary: Respond to your own bad moments with plain words, a tone you can believe and small practical help.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: on-your-own-side-this-hurts
    title: The step before looking on the bright side
    minutes: 4
    blocks:
      - type: text
        text: |
          Stub your toe and you say ‘ow’. It changes nothing about the toe, and it seems to be necessary all the same.

          With other kinds of pain we often leave that step out. You see from a photo that your old friends met up without you. Within a second you are explaining it, or blaming yourself, or deciding that you were busy that day anyway. You may keep this up all evening without once having said that it hurt.

          Kindness is a response to pain, so it cannot start until some pain has been reported. A friend who met your bad news with instant advice, or with ‘Well, what did you expect?’, would seem to have missed something. The friend you want says ‘Oh, that’s hard’ first.
      - type: text
        heading: Keep it short
        text: |
          The words should be ones a child could follow. ‘That stung.’ ‘I’m lonely tonight.’ They say what it is like for you, and they stop before ‘because’.

          That is the difference between this and wallowing, which is the thing most people fear. Wallowing is long. It has a plot, a culprit and a view of the future. Admitting takes about three seconds and makes no case, so there is no need to settle first whether you have it bad enough.

          Gus, who is 81, has handed in his driving licence. He tells everyone it was the sensible thing and that he will save a fortune. For a week he is short with the whole family.

          Then, looking at the oil mark where the car used to stand, he says aloud, ‘I mind this very much.’ His eyes prick. He minds no less afterwards, but he has stopped having to pretend to himself, and at supper he is easier company.

          A feeling may swell for a moment when it is finally named. If it keeps on rising, turn to what you can see and hear, and leave the rest for another day.
      - type: exercise
        kind: choose
        title: Your word for ow
        intro: Think of a small knock from the past week that you hurried past. Try these against it, silently or aloud.
        question: Which comes closest?
        options:
          - That hurt
          - This is hard
          - I mind
          - I really wanted that
          - I miss it
          - That scared me
          - I’m worn out
          - No words, only a long breath out
  - id: on-your-own-side-tone
    title: Kindness in your own accent
    minutes: 5
    blocks:
      - type: text
        text: |
          Told to speak kindly to herself, Elif has a go. ‘You are a precious person, dear one, and you deserve love.’ She feels as though she has been licked by a stranger’s dog. She decides that this sort of thing is not for her.

          But nobody who ever cared for Elif talked like that. The kindest person she has known was her first boss at the bakery, a woman of few words. When Elif dropped a whole tray, this woman looked at it and said, ‘Well, that’s a pig. Sit down a minute.’

          Kindness comes in many dialects. It can be gruff, dry, brisk or nearly silent. What they have in common is that the speaker has seen your trouble and is for you. If the words you try sound fake, they may only be in the wrong dialect.
      - type: text
        heading: Tuning it
        text: |
          Leave out compliments. They are claims, and a low mind will contest them. ‘Rough one, eh?’ gives it nothing to contest.

          Attend to the sound more than the wording. ‘Come on, you daft thing’ can be a slap or an arm round the shoulders, depending on how it is said. You can tell which by whether you brace. Slower and lower usually helps, and so may the language you were small in.

          If no kind voice comes to mind from your past, listen to your own. Most people have one that they keep for a pet, a small child or a struggling houseplant. It is already yours, and has never been pointed this way.

          Even the right voice will feel odd at first, as new shoes do. Odd tends to wear off with use, while the licked feeling does not. The harsh voice will go on talking too, and the new one has no need to defeat it.

          When Elif next locks herself out, the usual commentary starts up. Alongside it she says, ‘Well, that’s a pig,’ and sits down on the step for a minute.
      - type: exercise
        kind: prompts
        title: Find the voice
        intro: Real people, characters and your own way with animals are all fair sources. If warmth brings up more sadness than you want today, aim for merely polite.
        questions:
          - Whose kindness have you been able to take without squirming, and how did it sound?
          - What would that voice say about the day you have had?
  - id: on-your-own-side-hand
    title: What your hand does when you hear bad news
    minutes: 5
    blocks:
      - type: text
        text: |
          Watch people getting a shock. A hand flies to the chest or the cheek, or they take hold of their own arms. Nobody teaches this. The body seems to know that a hurt place should be held, and it uses the nearest hand.

          You can do the same thing on purpose. It is handy when kind words start an argument, since a palm says nothing that could be contradicted. Think of how you might rest a hand on the back of someone who is crying. You would not be trying to push the tears back in. You would be letting them know that someone is there.
      - type: audio
        title: Trying a few places
        script:
          - say: You will need a free hand, so not while you are driving. Eyes open or closed, as suits you. If any of it feels wrong, take the hand away and stop.
            pause: 5
          - say: Call to mind something that is weighing on you a little.
            pause: 10
          - say: Rest one hand on your other forearm. Let it be heavy, and keep it still.
            pause: 15
          - say: If you care to, try it somewhere else. The top of the arm, the breastbone, or the side of the face.
            pause: 20
          - say: Stay wherever was best. Wait for the warmth to come through.
            pause: 20
          - say: You are the one being held, and also the one holding. Feel it for a moment from the side of the hand.
            pause: 18
          - say: The trouble can stay as it is, with this beside it. Lift the hand when you are ready.
            pause: 6
      - type: exercise
        kind: rate
        title: With a hand on it
        intro: Notice some small ache of feeling that is with you at present.
        question: How willing are you to keep this feeling company?
        low: I want nothing to do with it
        high: I can sit with it
        task: Put a hand wherever suited you, and leave it there for half a minute. Ask nothing of the feeling.
      - type: text
        text: |
          Some people feel a good deal, and some feel a hand. For others, touch is tied to pain or bad memories, and the chest in particular is too much. Pulling a blanket closer can carry the same meaning. So can picturing the gesture, if movement is hard.

          Ghassan found the hand on the heart far too theatrical. What he does, in the queue at the job centre, is hold his left wrist loosely in his right hand. He looks like a man waiting. Only he knows that it means, ‘I’m here, I’m not going anywhere.’
  - id: on-your-own-side-others
    title: Who else is up at this hour, with this
    minutes: 4
    blocks:
      - type: text
        text: |
          A young father is sitting on the edge of the bath at four in the morning. The baby has finally stopped. Ten minutes ago he thought, quite clearly, ‘I wish we had never had you,’ and now he is sure that no decent parent has ever thought such a thing.

          Pain tends to come with that extra clause, that it is only you. It is an easy mistake to make. People do their despairing in bathrooms and their coping in public, so you have seen all of your own worst moments and hardly any of theirs.

          Yet the world is very large. Whatever you are feeling, in whatever exact and shaming form, it is close to certain that someone else is feeling it this minute. There are other people on the edges of other baths.
      - type: text
        heading: This can be said cruelly
        text: |
          ‘Everyone goes through it’ often means ‘so stop complaining’. That uses other people to make your trouble smaller. The idea here leaves it at full size. It is so hard that it brings a great many people to their knees, and you are one of them.

          It works best when it is particular. ‘All humans suffer’ is too big to feel. So the father pictures one woman, in some city where it is already morning, with sick on her shoulder and the same sentence in her head. He finds that he does not think she is a monster. He thinks she needs some sleep, and he hopes she gets it.

          It is then a little awkward to leave himself out. He does not force the point. He stays there a moment longer, one of two, and goes back to bed.

          Your circumstances may be rare, and the people around you may truly not understand. In that case look for the feeling, which will be widely shared even where the story is not. When inventing a stranger is too much effort, a song by someone who has been there can do it for you.
      - type: exercise
        kind: prompts
        letter: true
        title: To someone in the same boat
        intro: Picture one person, anywhere, who has your trouble tonight. Give them a room to be in. A couple of lines is a letter, and you can break off if it cuts too deep.
        questions:
          - What would you like them to know, from someone who knows what it is like?
      - type: text
        kind: caution
        text: |
          Some thoughts need real company. If yours are of ending your life, open ‘Need help now’. Do the same if you feel close to hurting a baby, after laying them down somewhere safe. A new parent who feels low or frightened on most days should tell a doctor or midwife.
  - id: on-your-own-side-practical
    title: Change the bulb you have been living without
    minutes: 4
    blocks:
      - type: text
        text: |
          The light in Fola’s bedroom went in October. She has been getting dressed by the glow from the landing ever since. In January a friend asks to stay the night, and Fola changes the bulb within the hour. Standing on the chair, she thinks, ‘So it was worth doing for a person.’

          When you think little of yourself, it shows less in what you say than in what you put up with. You stay cold when there is a jumper in the next room. You eat standing up, out of the pan. You need the toilet for an hour and finish the emails first.

          None of these is a decision, exactly. It never seems worth the bother when it is only you.

          The good news in this is that kindness can be done without being felt. A nurse at the end of a long night may feel nothing much for the man in bed six, and she still turns his pillow. It is a real kindness, and his neck gets the benefit.

          You can treat yourself like that while your opinion of yourself stays wherever it is.
      - type: text
        heading: Picking the act
        text: |
          Ask what you would notice if you were looking after someone in your exact state. It is seldom a treat, and it need not cost anything. More often it is dull and specific, like dry socks or a glass of water. Sometimes it is a thing you would sooner avoid, such as booking the dentist.

          Your mind may say that you have not earned it. Let it say so, and carry on with the socks. Keep to one act, because a programme of self-improvement would soon become something else to fail at. From bed, it could be turning your own pillow.

          As you do it, know who it is for. That small nod is what makes it more than a chore.
      - type: exercise
        kind: plan
        title: As you would for a guest
        intro: Find one small discomfort that you would never leave a visitor in.
        ifPrompt: At what point today or tomorrow will you run into it again?
        thenPrompt: What will you do about it, whether or not you feel you deserve to?
      - type: text
        kind: caution
        text: |
          If you have stopped eating, washing or taking care of an illness, or you feel hatred for yourself most days, the kind act is to tell a doctor. For any urge to punish or harm yourself, use ‘Need help now’.
