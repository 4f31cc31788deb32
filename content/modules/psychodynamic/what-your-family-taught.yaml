id: what-your-family-taught
framework: PSYCHODYNAMIC
level: 2
concerns: [relationships, self-worth]
topics: [family, emotions]
title: What your family taught without saying
summary: Put words to the unspoken rules and parts you grew up with, and see where they still steer you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-your-family-taught-upset
    title: What happened next when someone cried
    minutes: 5
    blocks:
      - type: text
        text: |
          A child comes in from school in tears, left out of a game. In one home, a plate of food appears. In another, someone does a funny voice until she laughs. In a third, her mother gets so upset that the child ends up saying it was nothing really.

          All of these children may be dearly loved. Each is also getting a lesson, and will get it hundreds of times, on what a feeling is and what should be done about it.

          Nobody says the lesson aloud, which is why it lasts. A spoken rule can be argued with when you are fourteen. An unspoken one passes for the way things are. You may not find out that you have it until you live with someone who has a different one.
      - type: text
        kind: caution
        text: |
          Stay with everyday scenes that you already remember, from whoever brought you up. There is no need to search. If home was frightening, you can skip this, and do stop if you feel shaky or far away.
      - type: exercise
        kind: choose
        title: The usual response
        intro: Think of a grazed knee or a lost toy. If childhood is hazy, answer for what your family would do today.
        question: When someone was upset, what generally followed?
        options:
          - They were fed or given something
          - They were sent off until they felt better
          - Someone made a joke
          - Someone fixed the problem at once
          - They were told that others had it worse
          - Someone else became even more upset
          - Everyone carried on as normal
          - Someone stayed and listened
      - type: text
        heading: Who does it now?
        text: |
          We tend to go on treating our feelings as they were first treated. Lindiwe was sent to her room, kindly enough, to come down when she had a nicer face on. At 44 she gets some bad news and goes to sit in the parked car. Her husband is hurt. In his family, that would mean he had done something.

          It had never struck her that the car was her room. She had thought it was what anyone would do.

          Look at what you picked, and ask whether you did a version of it to yourself this week. You might want to keep it. A sandwich and some privacy have seen many people through. Knowing that it is one family’s custom lets you wonder what else you might have liked.
  - id: what-your-family-taught-your-part
    title: The clever one, the funny one, the handful
    minutes: 5
    blocks:
      - type: text
        text: |
          Listen to a parent introducing their children and you can often hear the cast list. ‘She’s our reader. He’s the sporty one. And this one was never any trouble.’

          The parts usually start from something real. Then they harden, because they are useful. Children with separate territories have less to fight over. A clown can lift a tense mealtime. Even the difficult one may be doing a job, by giving everyone something to agree about. An only child can be handed several parts at once.

          What is easy to miss is that each part comes with a ban. If your sister owns clever, you had better not be caught trying. If you are the easy one, you cannot have a problem. A flattering part may be the hardest to leave, since you were paid so well for it.
      - type: text
        kind: example
        text: |
          Kieran was the scatty one. The story of how he left his trumpet on two different buses is told every New Year. He tells it himself.

          He has now run a hospital stockroom for eleven years without losing so much as a swab. Yet when his father needs someone to handle his paperwork, Kieran says, ‘Best not me,’ before anyone else can.

          His sister, the responsible one, takes it on. She mentions later that she would love, once, to be thought too hopeless to ask.
      - type: text
        text: |
          Notice how Kieran’s part survives. The evidence against it is never denied. It only fails to become a story, and so the trumpet stays and the eleven years slide off.

          Today, look for a fact about you that has never made it into the family version. If none comes, think how a friend would describe you, and see whether your relatives would recognise the person. Should the part you were given be a cruel one, go only as far as feels steady.
      - type: exercise
        kind: record
        title: The cast list
        intro: Use the words that would have been said at home.
        fields:
          - label: I was the one who
          - label: What that did for everyone else
            hint: A guess is all anyone could make
          - label: A quality that belonged to somebody else
          - label: A time I showed that quality anyway
  - id: what-your-family-taught-fifteen-again
    title: Forty on the train, fifteen by teatime
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Is that the coat you came in?’

          That is all your mother says. You have a life elsewhere, in which people find you reasonable. And you hear yourself answer, in a voice you have not used since your last visit, ‘What’s wrong with it?’

          Sliding back to a younger way of being is called regression, and almost everyone does it. Earlier versions of us seem to be kept in storage, ready for the right cues. A family visit supplies them all together. You get the same chair and the same smell of cooking. Even a phone call has the same sigh in it.

          Meanwhile the things that hold your adult self in place have been left behind. You may have no key, no say over dinner and nobody present who knows you as you are now. The others are sliding too. Your mother may not have fussed over a coat in months.
      - type: text
        heading: What the fifteen-year-old came for
        text: |
          A stranger could say the same about your coat and you would shrug. It stings here because some part of you is still hoping. Perhaps this was to be the visit when they looked at you and said you had turned out well.

          That is why vowing to stay calm so often fails by the first evening. The vow takes no account of the hope. It can help more to admit it on the way there: ‘I would like them to be impressed, and they may talk about my coat.’

          Expect to slip, and think about the way back. Anything from your present life can serve, such as a message to a friend or an errand run alone. At the least you can ask yourself, silently, how old you feel. Whoever asks that question is your real age.
      - type: exercise
        kind: plan
        title: A way back to your own age
        intro: Plan for the next visit or call. Nothing here obliges you to see anyone who is unsafe for you.
        ifPrompt: Which remark, or which tone in your own voice, will tell you that you have slipped?
        thenPrompt: What piece of your adult life will you reach for?
  - id: what-your-family-taught-handed-down
    title: Your parents had parents
    minutes: 6
    blocks:
      - type: text
        text: |
          Clearing a cupboard, Lourdes finds a photograph of her father holding her as a baby. She works out that he was 23. Her own son is 26 and cannot keep a plant alive.

          Her father never praised her. Top marks got a nod and a question about the next exam. She has always read this as a plain report on her: nearly good enough.

          Now she sets beside it some things she has always known. He was taken out of school at twelve. His mother believed that admiring a child out loud drew bad luck. It is possible that he had never heard praise done, and that the nod was already more than he got.
      - type: text
        heading: Why look further back
        text: |
          A child has only one explanation for how she is treated, which is herself. She cannot see the debts, the move to a new country or the grandmother. So whatever was missing gets stored as a fact about what she deserved.

          Adding a generation offers another reading. The thing was in the family before you were born, and any child who arrived in your place might have met it.

          There is a trap, though. Understanding can be used to cancel your own side: they had it so much worse, so how can you complain?

          Lourdes feels a rush of pity for the young man in the photograph. She also did need to hear ‘well done’, and he could have learned. Many people with hard beginnings do. An explanation puts you under no duty to forgive.

          You may know very little about those who raised you. In that case, work out how old they were when you were five, and think of someone that age. If you were badly harmed, their story can wait as long as you like, and feeling worse is a reason to close this.
      - type: exercise
        kind: prompts
        title: One generation up
        intro: Pick a person who brought you up, and use only what you already know. Treat your answers as guesses.
        questions:
          - What was in short supply when they were small?
          - What did they pass on unchanged, and what did they try to do differently?
          - Is there anything you took to be about you that may have begun before you?
  - id: what-your-family-taught-pulled-back
    title: ‘This isn’t like you’
    minutes: 5
    blocks:
      - type: text
        text: |
          Touch one piece of a hanging mobile and all the others swing until it settles where it was. Families can be like that. When one person changes, even for the better, everyone else has to move, and nobody asked them.

          For years Karim has carried messages between his mother and his aunt, who fall out about twice a season. One day he says, gently, that he would rather they spoke to each other.

          First they carry on as though he had not said it. Next comes concern: is he sleeping, is it that new friend of his? Then his brother rings to say that their mother is very hurt. By the weekend Karim feels like a criminal, and passes on a message.
      - type: text
        heading: The pull from inside
        text: |
          No one plotted this. Two women were faced with a conversation they had avoided for decades, and they reached for what had always worked. They may also have heard his change as a way of leaving them.

          But the strongest pull was his own. Being the go-between was how he knew he belonged. Without it he felt disloyal, and a little unemployed. He took the guilt as proof that he had done wrong, though guilt also turns up when you have only done something new.

          It helps to expect all this, so that the first wave does not look like the final result. It also helps to show that you are staying. On his second try Karim declines the message, and in the same breath asks his mother to lunch. She is chilly through the soup. He does not yet know how it will settle.

          You can forecast your own family’s moves without changing a thing today.
      - type: exercise
        kind: steps
        title: Forecast the pull
        intro: Think of one small thing you would like to stop doing, or start doing, in your family.
        question: What would happen first, and what after that, to bring you back into line?
        hint: Include what you would say to yourself, and mark the point where you would usually give in.
      - type: text
        kind: caution
        text: |
          If stepping out of line could bring threats, violence or the loss of your money or freedom, do not test it. Go to ‘When a relationship is harming you’. When family contact leaves you low or sleepless for days, a therapist can help you think it through.
