id: when-the-world-is-too-much
framework: ACT
level: 3
concerns: [anxiety, stress, low mood]
topics: [overthinking, purpose]
title: When the world feels too much
summary: Go on caring about wars, disasters and the planet in a way you can keep up, with a small part to play and room for your own life.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-the-world-is-too-much-care
    title: Crying over people you have never met
    minutes: 5
    blocks:
      - type: text
        text: |
          It was one detail that did it. In the report of the flood, among all the figures, there was a man carrying his neighbour’s sewing machine above his head. You have been near tears all day, and you feel a fraud, because nothing has happened to you.

          People may tell you that there is no sense in upsetting yourself over what you cannot change. They are treating the distress as an error. But the flood is real, and you have understood it correctly. To be hurt by harm to strangers is one of the better things about human beings.

          What is new is the amount. That capacity grew up in small places, where you heard of a few troubles and could walk round with food. Now it is shown the worst thing that happened anywhere, every hour, and there is no door to walk to.

          The urge to help rises and has nowhere to go. After enough of that it may turn to dread, or go numb.

          If you treat the feeling as a fault, you have two choices, to harden or to be ashamed. Treated as care, it can be asked what it is about. ‘Everything is terrible’ is too large to do anything with. The detail that got through to you is more exact.
      - type: exercise
        kind: prompts
        title: The detail that got through
        intro: Work from memory, with no need to look anything up, and pass over any image that horrifies you. One answer of the three is a fair night’s work.
        questions:
          - Of all that is going on, what in particular catches at you?
          - What do you love, or want kept safe, that it touches?
          - How would you finish ‘This hurts because I care about’?
      - type: text
        text: |
          Riku, who is twenty, has had a weight on him for months that he calls ‘the climate’. When he asks what it is about, he gets the frogs in the ditch behind his grandmother’s house, and how loud they used to be.

          He feels sadder than before, and less as though something is wrong with him. He rings her to ask if she has heard any this year.

          For some readers the news is about home, and the people in it are their own. That is fear and grief at first hand, and deserves the support that any such blow would.
  - id: when-the-world-is-too-much-keeping-watch
    title: Nobody has posted you on this wall
    minutes: 5
    blocks:
      - type: text
        text: |
          What did you learn from the last half hour of news that you did not know from the first five minutes?

          Often the answer is nothing, and yet it felt wrong to stop. That is a sign that you were doing something other than finding out. You were keeping watch, as one does at a bedside. It seems that if you look away, something will happen, or that you will have left those people on their own.

          It is a loyal impulse. At a real bedside, the patient can feel you there. The hard fact about a screen is that nobody on the other side can tell.

          The two activities are easy to separate once you know the marks. Getting informed has an end, and afterwards you could tell someone what happened. It sometimes changes what you do. Keeping watch has no end, goes over the same ground and leaves you less able to do anything.
      - type: text
        kind: example
        text: |
          Since the war began, Wendy has followed three live feeds from waking until one in the morning. She knows the names of villages. She has been meaning for five weeks to take some blankets to the collection point, and has been too drained.

          She changes to one written summary, after breakfast. The first evening she feels like a deserter, and paces. The next morning she finds that something dreadful did happen overnight, and that she has learned of it seven hours late. She looks honestly at what those hours would have changed.
      - type: text
        text: |
          Rules about screen time tend to fail here, because they leave out the guilt. To come off watch, you have to be willing to feel disloyal for a while, and not to know. ‘You and your phone’ has practical help with the rest.

          If you or your family are in the path of events, some watching is real work. Even then, official alerts and taking turns with a relative will serve better than one person who never sleeps.
      - type: exercise
        kind: rate
        title: Two minutes off the wall
        intro: Bring to mind the story you check most.
        question: How willing are you to let it go on for a while without you?
        low: I must keep looking
        high: I can be away and still care
        task: Turn the phone face down for two minutes, or for one. Wish the people in that story well, in whatever way is natural to you. When the pull to check comes, feel it as loyalty with nowhere to go, and stay where you are.
  - id: when-the-world-is-too-much-patch
    title: Four hundred metres of river
    minutes: 5
    blocks:
      - type: text
        text: |
          On the first Sunday of the month, seven people pull rubbish out of a stream behind a retail park. Wangari joined them after a winter of lying awake about the oceans. Her mind pointed out at once that this would make no difference to the oceans, and it still does so most months.

          Her mind is about right. Measured against the whole problem, anything one person does rounds down to nothing. If that is the test, the only sensible course is to lie awake.

          There is a different question, which is what you want to be doing about it, given that you cannot fix it. That one has answers. They all involve choosing, and choosing hurts, because to take up one cause is to leave a hundred others.

          You have to trust that other people are standing in those, as you are in this. Caring about everything equally tends to mean touching none of it.
      - type: text
        heading: Why with others
        text: |
          Despair is partly a belief that nobody else minds. The news feeds it, since it shows the harm and seldom the people quietly turning up. No argument shifts this as well as seeing a retired dentist in waders, wrestling a trolley.

          A group also carries on in the month when you cannot. Alone, every rest is a lapse.

          Be ready for it to be unglamorous. There will be a muddle about dates, and somebody who talks too much. Wangari has not once felt that she was saving the planet. She does know where the kingfisher sits, and there are six people to whom she need not explain why she is sad.

          Choose by what is near and what you can keep up, without waiting to identify the most important cause. It can be done from bed, by keeping a rota, translating a leaflet or writing to an official alongside others. And if you have nothing spare this year, it is someone else’s turn.
      - type: exercise
        kind: steps
        title: From caring to turning up
        intro: Settle on one concern, and assume that someone nearby or online has already started.
        question: What would get you from here to being among them once?
        hint: The first step might be finding out their name. That can be all for today.
  - id: when-the-world-is-too-much-joy
    title: A birthday cake on a day of terrible news
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘How can we sit here eating cake?’

          ‘Because she’s six.’

          ‘There are children her age under that rubble.’

          ‘I know there are. Are you going to light these, or shall I?’

          Qadir lights them. He has a point, all the same. It is not fair that he is in this kitchen and another father is in that street. He did nothing to earn the difference, and no way of thinking will make it come out even.

          Guilt proposes a sort of remedy, which is that he should at least not enjoy it. This feels like solidarity. But the gladness he refuses is not sent anywhere. The only result is one more child with a stricken father.

          It may help to ask what you want for the people you are grieving over. Very likely it is this: an ordinary afternoon, with everyone present and something silly going on. If such afternoons are precious enough to mourn, it is hard to argue that the one in front of you should be thrown away.

          You need not get rid of the sorrow first, or put it out of mind. Joy at such times comes with an ache in it. When the thought of the others arrives in the middle of a laugh, you can let it in, as you would a latecomer, and stay at the table.

          Qadir sings with a lump in his throat. His daughter spits on the cake a good deal in blowing it out.

          People often defend pleasure as fuel for the struggle, and it is true that those who last in any cause tend to laugh a lot. But it does not have to earn its place that way. Start with something as slight as the sun on a wall, if a party is beyond you.
      - type: exercise
        kind: plan
        title: When the thought arrives mid-laugh
        intro: Find a way to acknowledge it that does not involve leaving.
        ifPrompt: During which good thing is ‘How can I, when’ most likely to strike?
        thenPrompt: What will you say inwardly to those people, and what will you carry on doing?
      - type: text
        kind: caution
        text: |
          If nothing has given you pleasure for weeks, or pictures from the news keep breaking into your sleep, it is time to speak to a doctor or a therapist. When hopelessness about the world becomes not wanting to be in it, go to ‘Need help now’.
