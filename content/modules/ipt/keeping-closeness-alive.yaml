id: keeping-closeness-alive
framework: IPT
level: 2
concerns: [relationships, low mood]
topics: [partners, communication]
title: Keeping closeness alive
summary: Use small everyday moments to stay close to a partner, or to anyone you share your life with.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: keeping-closeness-alive-small-bids
    title: ‘Come and look at this bird’
    minutes: 4
    blocks:
      - type: text
        text: |
          Hardly anyone says, ‘I would like a moment of connection with you.’ They say that next door have got a new fence. They read out a bit of the news, or sigh at an email, or call you to the window.

          Judged on content, these remarks can safely be ignored, and a tired person will ignore them. But each is also a small bid for your company. The bird is the excuse.

          One missed bid is nothing, and everybody misses plenty. When most are missed, the other person seldom complains, since it would sound silly. They bid less. The home becomes very peaceful, and a year later neither of you can say what went wrong.
      - type: text
        kind: example
        text: |
          Since his mood dropped, Kelvin has been answering most things with ‘mm’. He is saving his strength for a proper talk with Luz, when he feels better. One evening he hears her laugh at something on her phone, start to turn towards him, and then send it to her sister.

          He has no more energy than he had a minute ago. He says, ‘What was it?’

          It is a goat on a trampoline. He does not find it very funny. But she moves along the sofa to show him, and stays there.
      - type: text
        text: |
          You do not have to be fascinated. Looking up is an answer, and so are three words. If you are in the middle of something, ‘Show me in five minutes’ counts, provided you then ask.

          Some bids come badly wrapped. ‘You’re always on that thing’ may be one, from a person whose nicer attempts got nowhere.

          The same goes for a child, a parent or a friend who sends you links. Spend a day spotting them, if answering is beyond you for now. And if it is your own bids that keep falling flat, the other person may not know what they are. You can tell them: ‘When I go on about the fence, I’m saying hello.’
      - type: exercise
        kind: plan
        title: Catch one
        intro: Everyone has a typical way of bidding. Think of one person’s.
        ifPrompt: What do they tend to say, send or do when they want a bit of you?
        thenPrompt: What is the least you could do that would count as an answer?
      - type: text
        kind: caution
        text: |
          Insults and threats are not badly wrapped bids, and more attention from you will not stop them. If you dare not miss one of this person’s remarks, see ‘When a relationship is harming you’.
  - id: keeping-closeness-alive-doorways
    title: The first minute after the key in the door
    minutes: 4
    blocks:
      - type: text
        text: |
          In many homes, only the dog still does it properly. He stops what he is doing, comes to the door and makes it clear that things were not the same without you. The humans call out, ‘Did you get the milk?’

          Comings and goings take up a couple of minutes a day, and weigh much more than that. A goodbye is the last you know of each other for hours, so it tends to get carried around. A hello answers a question that nobody outgrows, which is whether it makes a difference that you are here.

          They are also easy to lose, because both people are at their worst. One is late, or has come in wrung out. The other has been waiting all day to hand over a problem. Each wants to be attended to first.
      - type: text
        heading: The person, then the business
        text: |
          The change can be one of order only. Pause, look at them, and say something that is about nothing except their being there. The milk can come ten seconds later.

          Kalani, who is at home all day with chronic pain, used to meet her wife with everything she had saved up to say. Her wife would head for the bathroom with her coat still on. Both felt unwanted.

          Now they have a hug in the hall, then a quarter of an hour apart, then talk. The quarter of an hour no longer feels like a snub, because of what comes before it.

          For goodbyes, try to part knowing one thing about the other’s day ahead. It gives you something to ask when you meet.

          It may feel staged at first, and on low days you may not feel the gladness. That is the use of a habit, which can carry on while the feeling is away. If you live apart, the start and end of a call will serve. At its very smallest, it is lifting your eyes and saying their name.
      - type: exercise
        kind: steps
        title: Rearrange one doorway
        intro: Pick a hello or a goodbye that has worn thin. Include touch only if you both like it.
        question: What would you like to happen first, second and third?
      - type: text
        kind: caution
        text: |
          For some people the sound of that key brings fear. If it does for you, the cause is nothing in how you say hello, so do not propose a new routine. Read ‘When a relationship is harming you’ when you have some privacy.
  - id: keeping-closeness-alive-their-kind-of-care
    title: All those flowers, and she wanted the tap fixed
    minutes: 5
    blocks:
      - type: text
        text: |
          Treating others as you would like to be treated is a good rule for strangers. With someone close, it can lead to years of wasted effort. You give what would delight you, they thank you politely, and you try harder at the same thing. Both of you end up feeling unappreciated.

          It is tempting to sort people into types, those who like words and those who like deeds. Real preferences are fussier than that, and they change. What felt like love before the baby or the illness may now feel like one more thing to be grateful for.

          Asking ‘What do you want from me?’ rarely helps. It sounds weary, and most people do not know. You get further by asking for a memory.
      - type: text
        kind: example
        text: |
          ‘When did you last feel really looked after by me?’ Krishna asks his husband, expecting to hear about the surprise weekend away.

          His husband thinks. ‘When you rang the garage, because you knew I was dreading it.’

          ‘That took two minutes. What about the weekend?’

          ‘It was lovely. I do like to know what to pack, though.’

          Krishna is put out for an hour or so. The weekend took months of saving.
      - type: text
        text: |
          Expect that small sting, and try not to argue for your gift. Ask what it was about the thing they chose. For Krishna’s husband, it was that someone had noticed a dread and quietly removed it. Knowing that, Krishna can think of a dozen others, all free.

          Do one without announcing it. Then offer your own memory, since they have been guessing too.

          If things are too flat between you for such a question, you can learn a lot by watching. Notice what they thank you for twice, or mention to other people.
      - type: exercise
        kind: prompts
        title: Guess first, then ask
        intro: Write your guesses now, so you can see later how near you were.
        questions:
          - How do you usually show this person that you care?
          - Which moment do you think they would name?
          - Which would you name, if they asked you?
      - type: text
        kind: caution
        text: |
          If someone is cruel or controlling, it is never because you have failed to find the right way to love them. ‘When a relationship is harming you’ is the module for that.
  - id: keeping-closeness-alive-good-news
    title: ‘That’s nice. Have you seen my charger?’
    minutes: 5
    blocks:
      - type: text
        text: |
          We know that we should rally round when someone close has bad news. Good news seems able to look after itself. Yet a person who brings you a small triumph is in an exposed position. They are showing you what they care about, and the pleasure is not quite complete until someone has joined in.

          Lila comes home and says that she has been asked to train the new starters.

          ‘Are they paying you extra?’ says her mother. ‘You do too much already.’

          This is love, and the question is a fair one. But Lila’s face closes, and the next good thing that happens is told to someone else. Here is how it might have gone.

          ‘They picked you? Who asked? What did she say, exactly?’

          Now Lila gets to live it a second time, with company. The matter of pay will keep until tomorrow.
      - type: text
        heading: When you can’t feel it
        text: |
          Questions do most of the work, which is lucky for quiet people. You need not whoop. Put down what you are holding and ask for the story.

          In a low spell, another person’s good news can leave you blank, or show up everything that is stuck in your own life. That does not make you mean. You can be on their side without being able to feel much, and say so: ‘I’m flat today, so it won’t show. But this is good, and I want to hear it.’

          That is worth doing, because people often start hiding their happiness from someone who is struggling. They mean it kindly, and it leaves you with only half of them.

          If you fumbled it at the time, you can go back. ‘I didn’t make enough of your news’ is a pleasure to hear even a week late, and it fits in a text.

          You owe no such amends to a person who punishes you for too little applause, or who spoils your own good news on purpose. ‘When a relationship is harming you’ is about treatment like that.
      - type: exercise
        kind: record
        title: A second go at their good news
        intro: Think of something a person was pleased about lately. A bargain or a finished jigsaw qualifies.
        fields:
          - label: What they told me
          - label: What I said
          - label: Why it may have mattered to them in particular
          - label: A question that would let them tell it again
  - id: keeping-closeness-alive-something-new
    title: Being bad at something together
    minutes: 5
    blocks:
      - type: text
        text: |
          After enough years you can do both sides of the conversation. You know what they will order and what they will say about it. It is easy to conclude that there is nothing left to find out.

          What you really know is how they behave in about a dozen situations, because those are the ones your life keeps supplying. At the start, everything you did together was a first, and you gave each other the credit for how interesting it all was. Some of that belonged to the firsts.

          This is why a special dinner can fall so flat. It is the usual situation with a tablecloth, and more pressure to talk. Something unfamiliar gives you a thing to react to, and a chance of seeing the other person react.
      - type: text
        kind: example
        text: |
          A couple married for 41 years try following a dance lesson from a video, in the kitchen, he with one hand on the worktop for balance. It is a shambles. They give up after twelve minutes and agree never to do it again.

          But she had not known that he counts under his breath in his first language. He had forgotten that she gets hiccups when she laughs. For weeks, either of them can set the other off by saying ‘and slide’.
      - type: text
        text: |
          Choose something that is new to you both. If one is the expert, you will get a lesson, along with all your usual roles. Keep it short and cheap enough that a flop costs nothing.

          Suggest it as something you fancy, and leave out ‘we never do anything’. If you are low, you may not fancy anything, so go for whatever you mind least. Swapping chairs for one meal is a beginning.
      - type: exercise
        kind: choose
        title: A first for both of you
        intro: Mark a few, and let the other person make the final choice.
        question: What have you two never done?
        options:
          - Drawn each other in five minutes
          - Got off the bus at a stop we have never used
          - Cooked something neither of us can pronounce
          - Read a story aloud in turns
          - Learned a card game from the rules
          - Watched a sport we do not understand
          - Had breakfast outside
      - type: text
        kind: caution
        text: |
          Novelty helps with staleness. Months of bitterness or coldness call for a relationship therapist, and lost interest in everything calls for a doctor. If there is fear between you, go to ‘When a relationship is harming you’.
