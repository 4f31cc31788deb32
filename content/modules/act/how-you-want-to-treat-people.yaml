id: how-you-want-to-treat-people
framework: ACT
level: 1
concerns: [relationships]
topics: [purpose, partners, friendship]
title: How you want to treat people
summary: Choose how you want to behave towards one person in your life, and turn that into things you can do even on a cold day.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: how-you-want-to-treat-people-your-half
    title: A world expert on someone else’s faults
    minutes: 5
    blocks:
      - type: text
        text: |
          You could probably give a short talk, without notes, on how one particular person ought to change. You would have examples. Much of it might well be true.

          Now try a talk on how you want to behave when you are with them. Most people dry up after a sentence. Nearly all our study goes into the half of a relationship that we cannot operate.

          Meanwhile our own half runs by reflex. They are short with us, so we are short back. They forget to ring, so we stop ringing. Bit by bit we come to act like someone we do not much care for, and it all seems to be their doing.
      - type: text
        kind: example
        text: |
          Hassan’s brother never asks him a single question. So on their Sunday calls Hassan has taken to giving one-word answers, to see how long it takes him to notice. The test has been running for two years.

          It strikes him one Sunday that he is funny and open with everyone else. He has allowed his brother’s habit to pick his personality for him. That week he tells the story of the flooded lift without waiting to be asked, and he enjoys telling it.
      - type: text
        heading: Why should it be me?
        text: |
          Perhaps it should be them. The word ‘half’ says nothing about blame, and they may have caused nine tenths of the trouble. You start with your side because those are the only arms and mouth you can move.

          Your half also holds more than being pleasant. It includes being truthful, setting limits and deciding how much time to give. What it cannot include is their response. If you behave well in order to make them behave well, you will be watching them as closely as ever.
      - type: exercise
        kind: record
        title: Two halves of one moment
        intro: Think of a small, regular annoyance with someone you feel safe with.
        fields:
          - label: What they do
            hint: One line, however tempting it is to go on
          - label: What I do next
            hint: Count silences and sighs. You can stop here for today.
          - label: How I would like to act, even if they never change
      - type: text
        kind: caution
        text: |
          If this person frightens or controls you, no improvement in your half will stop it, and you are not the cause. Please read ‘When a relationship is harming you’.
  - id: how-you-want-to-treat-people-three-qualities
    title: Different people need different words from you
    minutes: 5
    blocks:
      - type: text
        text: |
          Pick one person you deal with most weeks and have no reason to fear. A friend, a parent or the man downstairs would all serve. Suppose that a year from now you overhear them telling someone what you have been like lately. Which three words would you be glad to have earned?
      - type: exercise
        kind: choose
        title: Three words for one person
        intro: Keep that person’s face in mind as you read down the list.
        question: With them, how do you want to be?
        options:
          - Attentive
          - Frank
          - Light-hearted
          - Dependable
          - Affectionate
          - Firm
          - Encouraging
          - Unhurried
          - Appreciative
          - Willing to be helped
      - type: text
        heading: Why one person, and why three
        text: |
          ‘Be good to people’ is too wide to steer by. A shy nephew and a bossy old friend call for quite different things. Once you have a face in front of you, some fine words turn out to be beside the point, and one or two begin to sting.

          You take three because any quality goes wrong when it is left in sole charge. Patience alone will put up with anything. Frankness alone leaves bruises. A good set pulls in slightly different directions, like the ropes on a tent.

          Ida is 76, and her grown-up grandson has moved into her spare room. Her first choices are kind, patient and understanding. Reading them over, she sees she has written the same word three times. She has been all of that since March, and has started hiding in her bedroom.

          She keeps ‘kind’, and adds ‘frank’ and ‘good company’. The last one surprises her. She has been so busy bearing with him that they have not played cards once. That evening she gets out the pack.

          Check your own set in the same way. If all three words are soft, is one with some backbone missing? If they are all stern, the reverse may be true. At least one should leave room for you to be a person with needs too.

          Then say them over to yourself before you next see or message this person. Should only one stick, go in with that. Nothing needs announcing, and they may never say the words you hoped to overhear. You will know whether you brought them.
  - id: how-you-want-to-treat-people-camera
    title: Would any of it show up on film?
    minutes: 4
    blocks:
      - type: text
        text: |
          Two friends both care a great deal that Jolanta’s mother is in hospital.

          The first thinks about her constantly. She lies awake feeling for her, and has drafted a long message several times, but it never seems good enough to send.

          The second thinks about her roughly twice a week. On each occasion he sends a photo of his ugly dog, with the words ‘No need to reply’.

          Jolanta believes that one of her friends has forgotten her.
      - type: text
        heading: Nobody can see in
        text: |
          From the inside, caring about someone feels like an activity. It takes time and leaves you tired, so it is easy to assume that something has been delivered. But other people only ever receive what a camera and a microphone would pick up.

          That makes a useful test for any quality you want to bring. ‘Be supportive’ gives an actor nothing to go on. Where is she standing? What is in her hands? What does she say first? Keep asking until a stranger could play the part.

          ‘Attentive’ might come out as turning the phone face down when he starts talking. ‘Respectful’ might be knocking on a teenager’s door and then waiting. It will look disappointingly small next to the feeling behind it. Nearly all love does, on film.

          Watch out for directions that only say what to leave out. ‘Don’t interrupt’ shows a person sitting there. Give that person something to do, such as asking what happened next.

          And think about who is watching. You might show care by offering six solutions, to someone who would rather have a cup of tea. When you have tried your scene, look at how it landed. You can keep the quality and change the action as often as you need.
      - type: exercise
        kind: steps
        title: Write the scene
        intro: Choose one quality and one person. Set the scene at a moment that is likely to come up within a day or so.
        question: Shot by shot, what would the camera see you do?
        hint: Actions and spoken words only. A film of one shot, such as a thumb pressing send, is still a film.
      - type: text
        text: |
          There is some comfort in the test as well. The camera cannot record that you felt awkward, or had a mean thought on the way there. It shows that you came.
  - id: how-you-want-to-treat-people-without-warmth
    title: Cutting the toast when you feel nothing tender
    minutes: 5
    blocks:
      - type: text
        text: |
          Some mornings you look at a person you love and feel about as much as you would for a coat stand. They are telling you about their dream. You can hear them chewing.

          A common belief says that any kindness now would be fake, and that the honest course is to wait for the warmth to return. Yet fondness comes and goes with sleep, pain, money and the time of day. If your behaviour follows it exactly, the people near you never know who they will get.

          There are two things you could be true to here. One is this morning’s mood. The other is what you have decided about how to treat this person. Both are really yours, and the second has usually been around longer.

          A man who looks after his wife cuts her toast into strips, because her grip is poor. On some days he does it full of tenderness. Today he is bored and wants to be fishing. He notes the boredom, lets it be there, and cuts the strips the same width. He does not call her darling, since that would stick in his throat.

          That is roughly where the line falls. You need not claim a feeling or put on a voice. Plain, decent acts are available without either. Even ‘I’m flat today, and you haven’t done anything’ is a caring thing to say, and may be all you have.
      - type: exercise
        kind: rate
        title: Care from a cold start
        intro: Think of someone who matters to you, but for whom you feel little or feel irritable at present.
        question: How willing are you to do them a small kindness while feeling exactly as you do?
        low: Not until I feel different
        high: Ready to, as I am
        task: Name the feeling to yourself. Then do one useful thing for them, or get it ready for later. Fill their water bottle, or look up the thing they asked about. Leave your feelings to do as they please.
      - type: text
        kind: caution
        text: |
          Lost warmth can be telling you something. If it went because you are being scared, belittled or controlled, you do not owe more kindness. Turn to ‘When a relationship is harming you’.

          If you have felt nothing for anyone for several weeks, see a doctor or a therapist, as low mood can do that.
