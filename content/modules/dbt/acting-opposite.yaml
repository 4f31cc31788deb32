id: acting-opposite
framework: DBT
level: 2
concerns: [low mood, anxiety]
topics: [emotions, motivation]
title: Doing the opposite of the urge
summary: Learn when and how to turn a feeling down by doing the reverse of what it urges, and when to follow the urge after all.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: acting-opposite-refuelling
    title: Your feelings are watching what you do
    minutes: 4
    blocks:
      - type: text
        text: |
          You spot someone you half know at the far end of the supermarket, and feel a small jolt of nerves. You slip into the next aisle. Now you need to know where they are. You listen for their trolley and study the tinned fish. By the time you reach the till, your heart is pounding over a person you quite like.

          They did nothing in those five minutes. All the extra fear came from behaving like someone who is being hunted.

          We usually think of the traffic as going one way: a feeling comes, and it makes us act. It also runs back. What you do is taken as evidence of how things stand. Hide, and there must be danger. Shout, and it must be an outrage. Draw the curtains at noon, and things must be hopeless.

          Acting also changes what you meet next. Behind the curtains there is nothing to contradict the sadness. From the fish aisle you never find out that the chat would have lasted twenty seconds.
      - type: text
        heading: Why it is hard to notice
        text: |
          Obeying an urge nearly always feels better at first. The relief comes at once, and the top-up comes later, so we credit the action with the first and never connect it with the second. A mood that seems to have lasted all day by itself may have been fed thirty times.

          There is some hope in that. You have little say over the first jolt, and rather more over the feeding. The skill known as opposite action builds on this. When a feeling is not helping and you are safe, you do the reverse of what it asks, and let it draw conclusions from that.

          Before reversing anything, it is worth seeing the loop once in your own life. You can do that from where you are sitting, with yesterday as your material.
      - type: exercise
        kind: record
        title: One turn of the loop
        intro: Choose a recent mood that hung about longer than its cause.
        fields:
          - label: The feeling, and what it told me to do
          - label: What I did
          - label: How I felt in the first minute
          - label: How I felt an hour on
            hint: If it really was better, say so
  - id: acting-opposite-true-opposite
    title: Out of the house and still in hiding
    minutes: 5
    blocks:
      - type: text
        text: |
          Low mood tells Fergus to stay in, so he makes himself go out. He walks for an hour after dark, hood up, along streets where he will meet nobody. He does this for two weeks and feels no different. So much for doing the opposite, he thinks.

          The walk may be good for him in other ways. But he has reversed the wrong thing. His urge was never much about walls. Put into exact words, it says, ‘Don’t let anyone see you like this.’ And he has found a way of obeying it outdoors.

          To find a true opposite, first get the order word for word. Ask what the feeling is most keen to prevent. Two people lying on two sofas may be under quite different orders.
      - type: text
        heading: Some orders and their reverses
        text: |
          - ‘Don’t move, it’s all too heavy.’ Get one thing going, with your hands or your whole body.
          - ‘Don’t be seen.’ Go where someone will know you, and greet them.
          - ‘Don’t be a bother.’ Ask a small question, or say which you would prefer.
          - ‘Don’t look at it.’ Open the thing and read to the end.

          You can often tell the right one by a particular flinch. It may be far less work than the wrong one, and you will want to do it less. Fergus would sooner walk ten miles than buy milk from the woman who always asks how he is.

          There is no need to leap to the far extreme. The reverse of hiding is being seen a bit, and a party would be overdoing it. He goes for the milk at four in the afternoon. He says, ‘Oh, not so bad,’ and hears about her knee. It takes six minutes, and it is the first thing in a fortnight to leave him slightly lighter.

          For someone who cannot get out, the same move might be a voice message in place of a text, or a blind raised halfway. And if you have an illness in which effort brings a crash, ‘Don’t move’ may be your body speaking. That order is one to obey.
      - type: exercise
        kind: prompts
        title: Get the order exactly
        intro: Think of one way you have been pulling back from people or things that are safe.
        questions:
          - If the urge could speak, what would it say, beginning with ‘Don’t’?
          - What is the smallest act that would plainly disobey that?
  - id: acting-opposite-all-the-way
    title: When your shoulders have not been told
    minutes: 6
    blocks:
      - type: text
        text: |
          Gulsen does go to the language class she was dreading. She comes in sideways, eyes down, and hurries to a corner. She sits on the front inch of the chair with her bag on her knees, thinking, ‘Nearly over, nearly over.’ After five weeks of this she is as nervous as on the first night.

          Her feet went to the class, and the rest of her went on running away. An emotion listens to all of it: face, posture, speed and the words in your head. If most of those still say ‘danger’, turning up gets outvoted.

          Going all the way means bringing those along. Fear tends to hurry and shrink, so you slow down and use the whole seat. Sadness drags and droops, so you lift your gaze and move a touch more briskly. Two wholehearted minutes may teach you more than an hour of gritted teeth.
      - type: audio
        title: Walking in, twice
        script:
          - say: Do this somewhere settled, and never while you drive. Open eyes are fine. Leave out any movement that hurts, and stop if you have had enough.
            pause: 4
          - say: Think of a safe, ordinary thing that you shrink from a little.
            pause: 10
          - say: Let your body take the shape it usually takes there. Notice where your eyes go, and what your arms do.
            pause: 12
          - say: Now change it, piece by piece. Bring your gaze level. Let your arms come away from your body.
            pause: 12
          - say: Let the seat or the bed have your full weight, like someone who means to stay.
            pause: 12
          - say: In this shape, picture yourself beginning the thing. Go at an easy pace. Look at whoever or whatever is there.
            pause: 20
          - say: Hear your first words, loud enough to reach. In your head, try saying, I am here for this.
            pause: 15
          - say: Notice which part of you slid back first. Then let the picture go.
            pause: 5
      - type: text
        text: |
          Nobody can steer six things at once in a real room. Pick the one that seems to lead the others. For Gulsen it is the bag. Once it is on the floor, her back finds the chair and she can see the teacher.

          Work with the body you have. If eye contact is painful for you, or sitting upright is not possible, choose another part.
      - type: exercise
        kind: choose
        title: The part that lags behind
        intro: Choose something to change for the first minute of one task today.
        question: What will you bring along this time?
        options:
          - A level gaze
          - Unfolded arms
          - A slower pace, for nerves
          - A livelier pace, for heaviness
          - A voice that carries
          - Coat off and bag down
          - No counting the minutes
  - id: acting-opposite-not-faking
    title: Isn’t this putting on a brave face?
    minutes: 5
    blocks:
      - type: text
        text: |
          If you have spent years saying ‘fine, thanks’ through clenched teeth, advice to act against your feelings may sound like more of what wore you out. The objection deserves a proper answer, because from across the room the two can look alike.

          Take two sisters at a cousin’s engagement lunch. Both are recently single, and both would like to be in bed.

          Elena tells herself she has no business being sad. She smiles until her cheeks ache, and keeps checking that nothing shows. She could not tell you afterwards what anyone said. In the car she feels lonelier than before she came.

          Eva says to herself at the gate, ‘I’m sad, and it wants me to go home. I’ve been home all week and it hasn’t helped.’ She goes in and asks an uncle about his pigeons. When someone asks how she is, she says, ‘Up and down. Glad I came out.’ The sadness visits several times during the meal, and she lets it.
      - type: text
        heading: Where they part
        text: |
          Bottling up works on the feeling, and tries to make it not exist. Opposite action begins by naming the feeling, then leaves it alone and changes the behaviour. Eva has nothing to guard, so her attention is free for pigeons.

          They also differ in who they serve. A mask is worn so that other people will believe something. Eva is running a trial for her own sake, and she can call it off.

          A good check is whether you could tell a friend what you are doing. ‘I feel like hiding, so I’ve come out’ spoils nothing, whereas a mask is ruined by being mentioned.

          As for being true to yourself, the urge is only one of the true things about you. Eva’s wish to stay part of her family is another.

          If you already mask all day, your opposite may run the other way. The urge you keep obeying is to conceal, and going against it would mean telling one safe person you are tired. Admitting it to yourself, silently, is the place to begin.
      - type: exercise
        kind: prompts
        title: What you would say at the gate
        intro: Think of something coming up that you want to do and do not feel like doing.
        questions:
          - What will you honestly be feeling?
          - What is your own reason for going ahead, apart from how it looks?
          - If someone asks how you are, what could you say that is short and true?
  - id: acting-opposite-follow-it
    title: Some urges have read the situation correctly
    minutes: 5
    blocks:
      - type: text
        text: |
          A new skill is tempting to use on everything. Having learned to go against her nerves, Fiona has made phone calls, joined a swimming group and returned a kettle. So when a man from the group offers her a lift, and something in her says no, she thinks she ought to push through that too.

          Then she looks at what the feeling has to go on. He has asked three times. He knows which street she lives in, and she never told him. She takes the bus.

          She will never learn whether she was right, and she does not need to. Where safety is in question, a wasted bus fare is a cheap mistake.
      - type: text
        heading: When to go with it
        text: |
          Opposite action is meant for feelings that do not fit the facts, or whose advice would make things worse. The rest of the time, emotions are doing their job. Fear of a real danger should get you away. Sadness soon after a loss should slow you down and bring people near. Guilt over real harm should send you to put it right.

          The body has its own sound urges. Pain, fever and the crash that follows effort in some illnesses are all reasons to stop. Overriding them can set you back a long way.

          It can be hard to tell, and the strength of the urge is no guide. Try asking whether it is particular. Fiona’s old nerves said the same thing about every person and every phone call. This was about one man, and it could point to things he had done.

          You can also look at what happened the last few times you obeyed. Needed rest or needed distance tends to give something back.

          People who pride themselves on pushing through may find that following an urge is the harder skill. It could start as small as sitting down when your legs ask.
      - type: exercise
        kind: plan
        title: One signal you will honour
        intro: Name an urge that you tend to overrule, and later wish you had heeded.
        ifPrompt: In what situation does it come, and how does it feel?
        thenPrompt: What will you do to follow it promptly?
      - type: text
        kind: caution
        text: |
          An urge to hurt yourself or to die is never one to follow. Go to ‘Need help now’. Urges to go without food, or to check and wash again and again, can also pose as good instinct. Take those to a doctor.

          If past events have left you unable to tell safe from unsafe, work on that with a therapist before you go against any big fear.
