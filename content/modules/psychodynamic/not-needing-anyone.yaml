id: not-needing-anyone
framework: PSYCHODYNAMIC
level: 2
concerns: [relationships, stress]
topics: [loneliness, emotions]
title: Not needing anyone
summary: Look at how managing alone became part of who you are, and try letting other people matter a little more.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: not-needing-anyone-pride
    title: Getting the wardrobe upstairs by yourself
    minutes: 5
    blocks:
      - type: text
        text: |
          It took three hours, a blanket and a length of rope, and there is a gouge in the wall. Two friends live within a mile. Kirsty tells the story often, and the point of it is always that she rang neither.

          Being able to manage is a fine thing, and it may have got you through years when nothing else would. What is curious is the glow. Why should a job feel better for having been harder and lonelier than it needed to be?

          One possibility is that the pride came second. First there was a time when help was not on offer, or came with a lecture, or was brought up afterwards. Wanting it hurt. And a young mind can do something clever with that. It turns ‘nobody is coming’ into ‘I don’t need anybody’.

          The facts stay the same, but now you are in charge of them. Something that happened to you has become something you chose. Adults tend to admire the result, and call you very grown up.
      - type: text
        heading: Can, or must?
        text: |
          Kirsty has another favourite story, about getting herself to the dentist on two buses at the age of ten. She tells it for laughs. One day a listener does not laugh, and says, ‘Who was meant to take you?’ She is annoyed for the rest of the evening.

          Nobody is proposing to take your competence away. The question is whether it has an off switch. A person who is free to manage alone can also ask, when asking would be easier. If you would sooner hurt your back, something more than preference may be at work.

          Try hearing one of your own proud stories as that listener did. Choose a light one, and leave it if it turns heavy. Or only count, today, how often you say, ‘No, I’ve got it.’
      - type: exercise
        kind: prompts
        title: A story you like to tell
        intro: Think of a time you coped entirely on your own.
        questions:
          - What are listeners supposed to conclude about you?
          - If someone you love had been in that spot, at that age, what would you have wanted for them?
  - id: not-needing-anyone-neediness
    title: Why needy people make your skin crawl
    minutes: 5
    blocks:
      - type: text
        text: |
          Someone in the group chat has a cold, and has mentioned it three times. Hearts are pouring in. One person is going round with lemons. You once worked through a kidney infection without telling a soul, and you put the phone down with something close to disgust.

          Mild boredom would be easy to explain. It is the heat that is interesting, since this cold is costing you nothing.

          When we have gone to great trouble to shut something away in ourselves, it is hard to watch it strolling about in someone else. They are breaking a rule that you have kept at a high price. Worse, they are getting away with it. If a person can say ‘poor me’ and be brought lemons, what was all your silence for?

          Scorn closes that question quickly. As long as needing looks revolting, you will never be tempted.
      - type: exercise
        kind: record
        title: Follow the shudder
        intro: Pick someone whose neediness irritates you more than it affects you.
        fields:
          - label: What they do
          - label: The word I privately use for it
            hint: You could stop here and listen for where else you use that word
          - label: What they get by doing it
          - label: What I expect I would get, if I did the same
      - type: text
        heading: What the guard is standing in front of
        text: |
          Your last answer may show what the dislike protects you from. Some people expect a rolled eye. Some expect nothing at all to happen, which can be worse. Others fear that their need, once let out, would have no bottom.

          That last fear is common, and has a simple source. A need that is never met is never seen to end. People who ask for a bit of sympathy and get it are usually done by teatime.

          Some people really do ask for more than you can give, and you are entitled to tire of them. But notice if your scale has only two marks on it, silent and pathetic. Most of human life goes on in between. You might wonder what a person one notch along from you would have said about that kidney infection, and to whom.
  - id: not-needing-anyone-being-given-to
    title: The rush to pay it back
    minutes: 4
    blocks:
      - type: text
        text: |
          While Konstantin is away at a funeral, the man next door cuts his grass. Konstantin stands looking at it with his bag in his hand. He feels got at. By nightfall he has delivered a box of chocolates worth rather more than the mowing, and can breathe again.

          It looks like good manners. But the neighbour, holding the chocolates, seems a little let down. He had wanted to do something for a man who was having a bad week, and he has been paid off.

          Giving is the safer end of a kindness. The giver chooses the moment and has something to spare. To receive, you have to be seen lacking. If gifts in your past had strings on them, you may also be waiting for the tug.

          And there is a quieter risk, which is that you might like it. Warm water hurts cold hands. A bit of unexpected care can make you feel, all at once, how long you have gone without. Settling up fast gets you out before that arrives.
      - type: text
        heading: Leave it owing
        text: |
          People who are close are always slightly in each other’s debt, and have lost track of who is ahead. Being all square is how we leave things with a shop.

          So the experiment is to let one small kindness stand for a while. Say thank you, leave off ‘you shouldn’t have’, and see what the discomfort is made of. Choose a giver who has never used a favour against you. With some people, your wariness is well earned.

          You can practise on a memory first. A held door is big enough, if anything larger makes you squirm.
      - type: exercise
        kind: rate
        title: Thirty seconds in debt
        intro: Bring to mind something small that a person did for you lately, unasked. Your number may go either way, and both are informative.
        question: How strong is the urge to even things up or wave it away?
        low: I can let it stand
        high: I can hardly bear it
        task: Picture the moment before they did it, when you crossed their mind. Stay there for half a minute, without planning anything in return.
  - id: not-needing-anyone-missed-you
    title: ‘Oh, you’re back’
    minutes: 5
    blocks:
      - type: text
        text: |
          Missing someone does not always announce itself. For the three weeks that her workmate is on leave, Lian thinks the canteen has gone downhill. The days drag. She keeps noticing things that would make a good story, and then feeling irritable for no reason.

          On the Monday he returns, she glances up and says, ‘Oh, was it this week?’ She is rather short with him until Wednesday.

          To miss a person is to find that they have got in. Some part of your contentment now walks about on other legs, and can book a holiday without consulting you. If you have built your safety on needing no one, that is bad news, and the mind may decline to deliver it. You get the flatness with the name taken off.

          The reunion is often where it shows. Coolness at the door says that you were fine without them. It may also make them pay, a little, for having gone.
      - type: text
        heading: What the other person sees
        text: |
          The act tends to be convincing. People conclude that they make no difference to you, and in time they come round less. You then have more reason than ever to rely on yourself.

          The first admission is private, and you can leave it at that. Think of a recent dull stretch, ask who was absent, and try the sentence with their name in it. If the person has died and this opens more than you can hold today, let it rest.

          Saying it aloud comes in many sizes. On Thursday Lian manages, ‘It was very boring here.’ He looks so pleased that she has to go and fill the stapler.
      - type: exercise
        kind: choose
        title: A size you could say
        intro: Have one safe person in mind, and hear each line in your own voice.
        question: Which could you get out?
        options:
          - To myself only, ‘I missed them’
          - It was quiet without you
          - I saw this and thought of you
          - I’ve been saving up things to tell you
          - I’m glad you’re back
          - I missed you
      - type: text
        kind: caution
        text: |
          People who cope alone tend to seek help late. If you have felt empty or cut off from everyone for weeks, or you drink to get through evenings, see a doctor or a therapist while you are still managing.
