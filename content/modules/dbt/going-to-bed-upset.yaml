id: going-to-bed-upset
framework: DBT
level: 1
concerns: [sleep, stress]
topics: [rest, emotions]
title: Going to bed upset
summary: Work out what is keeping you up after a bad evening, come down from it, and leave the rest until morning.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: going-to-bed-upset-which-part
    title: Which part of you is still up?
    minutes: 4
    blocks:
      - type: text
        text: |
          When a baby cries at night, whoever gets up runs through a short list. Is she hungry, wet or cold? Nobody expects one remedy to cover them all. With ourselves we are less methodical. We say ‘I can’t sleep’, and try whatever we tried last time.

          After an upsetting day, it is worth looking in three places.

          Start with the body. Is your heart going, or your jaw set? Did the upset make you miss dinner? A body in that state cannot be reasoned with. It needs something physical, such as a snack, a slow stretch or some longer breaths out.

          Next, look for a feeling. This may be a weight or an ache, with few words to it. It tends to ease a little when it is named and given some comfort, like a pillow to hold or a familiar voice on the radio.

          Last, listen for thought. This comes in sentences, about what you should have said or what you will do tomorrow. It may settle for a line on a notepad, followed by something dull to attend to.
      - type: text
        kind: example
        text: |
          On the night her best friend announces that she is emigrating, Chiyo lies awake working out the price of flights. She gets up and writes the figures down. Back in bed, she starts on time zones.

          When one set of thoughts is put away and another takes its place, they are often being supplied from below. She checks again and finds that she is very sad. She says so, to the ceiling, and fetches the old quilt. It is a while before she sleeps, but the arithmetic stops.
      - type: text
        text: |
          Often all three are awake. In that case, or if you cannot tell, begin with the body, since it is the simplest to help. Keep the whole check under a minute and do it once. A wrong guess costs you nothing more than a stretch or a glass of water.
      - type: exercise
        kind: record
        title: A quick round
        intro: Answer for tonight, or for the last night you lay awake after a bad day.
        fields:
          - label: Body
            hint: Hot, tight, restless, hungry, sore
          - label: Feeling
            hint: One word
          - label: Thought
            hint: The sentence that keeps coming
          - label: The loudest of the three, and one thing I could give it
  - id: going-to-bed-upset-coming-down
    title: Twenty minutes between the row and the pillow
    minutes: 5
    blocks:
      - type: text
        text: |
          After a horrible evening, the natural wish is to get into bed and have the day be over. So you go straight from the slammed door or the bad news to lying in the dark.

          But the event finishes well before your body does. The chemistry of an upset takes time to clear, and each fresh go over the details tops it up. A dark, silent room with nothing to do is the ideal place for going over details.

          It may be quicker to go to bed later. Spend twenty minutes or so coming down first, in stages, as you would on a steep path.

          Begin by cutting off the supply. Close the messages and stop telling the story. Then do something mildly active with your hands, since you will be too stirred up for stillness. When you notice yourself slowing, move on to something warm and quiet.
      - type: text
        kind: example
        text: |
          At half past ten, Carlos has a shouting match with his teenage daughter. He has to be up at six to open the garage, and he grudges every minute.

          Still, he goes and pairs the clean socks. For the first dozen he is slapping them together. Then he washes his face and neck in warm water, and sits on the edge of the bath reading the back of a shampoo bottle. A huge sigh comes out of him from nowhere.

          He takes that as his cue. Nothing is mended, and he feels rotten about one thing he said. But he lies down heavy instead of buzzing.
      - type: text
        text: |
          Do not wait to feel fine, which could take days. You are looking for a sign from the body, such as a sigh, a yawn or hands that have warmed up. It is quite possible to sleep while sad.

          A drink will offer itself as a short cut, and tends to wake you later. If you have no twenty minutes in you, sit on the side of the bed with the lamp on for two.
      - type: exercise
        kind: steps
        title: Your way down
        intro: Work this out on a calm day, using only what is in your home late at night.
        question: What three or four things would you do, from the most active to the most still?
      - type: text
        kind: caution
        text: |
          If you are afraid of someone in your home tonight, staying safe comes before settling down. Use ‘Need help now’, and when you can, read ‘When a relationship is harming you’.
  - id: going-to-bed-upset-nothing-sent
    title: The office is closed until breakfast
    minutes: 4
    blocks:
      - type: text
        text: |
          Around one in the morning, the perfect message occurs to you. It explains everything, and it is only nine paragraphs long. You feel certain that once it has gone you will be able to sleep.

          Think through what sending would really bring. If they reply, you are in a conversation at one in the morning, between two people at their worst. If they do not, you are lying beside a phone, waiting. There is no version in which you roll over and drift off.

          The same goes for resigning, breaking up and booking tickets. A decision promises to stop the churning, but it is being taken by someone both upset and exhausted, with nobody to consult.

          You cannot judge case by case which night-time ideas are sound, because the judge is the one who is impaired. That is the reason for a flat rule. Between certain hours, nothing gets sent and nothing gets settled. The rule takes no view on whether you are right, so there is nothing to argue with.

          It can be restful, too. If no decision is allowed tonight, you are excused from reaching one.
      - type: text
        heading: Somewhere to put the words
        text: |
          Delphine writes hers on paper, where a thumb cannot slip. One night it is two pages, telling the community garden committee what she thinks of them. After breakfast she finds that she still means one sentence of it. She sends that, and it gets a decent answer.

          If you were taught never to sleep on a quarrel, you could agree on a holding line, such as ‘I want to sort this out, let’s talk tomorrow.’ And if a rule for every night seems a lot, adopt it for tonight.
      - type: exercise
        kind: plan
        title: Set your closing time
        intro: Let the hours run until you have been up a while and eaten something.
        ifPrompt: After what hour will an urge to send or decide count as night business?
        thenPrompt: Where will you put it, and when will you look at it again?
      - type: text
        kind: caution
        text: |
          Asking for help is never covered by this rule. If you are in danger, unwell, or thinking of suicide or self-harm, wake someone up or use ‘Need help now’ at once.

          Getting away from someone who scares or controls you need not wait for morning, and you owe them no talk. See ‘When a relationship is harming you’.
  - id: going-to-bed-upset-counting-back
    title: Down from thirty, one breath at a time
    minutes: 6
    blocks:
      - type: text
        text: |
          A tongue keeps going to a chipped tooth, and attention keeps going to whatever hurt you today. Ordering it away does little. It needs another place to be, and in the dark there are not many on offer.

          Counting your breaths backwards makes one. Forwards is so well worn that it runs by itself while you brood. Backwards takes a sliver of effort, enough that you will notice when you have left. The breath sets the pace, so you cannot rush.

          You are not meant to reach the bottom. Donal, lying awake after a wounding remark from his son, gets from thirty to twenty-six and finds that he has been back in the conversation for some time. He picks up at twenty-six. This happens over and over.

          He could call that failure. Yet without the count, he would have spent the entire half hour with the remark, and worked it up into something larger. As it is, it keeps being interrupted.
      - type: audio
        title: Counting down
        script:
          - say: This belongs in bed or an armchair, never in a car you are driving. Your eyes may rest open. You can let the whole thing go at any number.
            pause: 5
          - say: Leave your breathing as it is, even if it is uneven from crying. Find where you can feel it going out.
            pause: 10
          - say: As the next breath leaves, think, thirty.
            pause: 5
          - say: With the one after, twenty-nine. Wait for each breath to come before you number it.
            pause: 25
          - say: If the day has pulled you back, that can wait. Take up the last number you remember.
            pause: 35
          - say: The hurt may be lying there next to you. Let it lie, and count the next one.
            pause: 40
          - say: The voice will stop now. Go on down for as long as it suits you.
            pause: 15
      - type: exercise
        kind: choose
        title: Make it fit you
        intro: The count is a resting place, and it may or may not lead to sleep. If it becomes a battle, sit up with a low light for a bit.
        question: Which version would you use tonight?
        options:
          - From thirty, as it is
          - From five, again and again, for when I am worn out
          - From a hundred, so the end is out of sight
          - Picturing each number as it goes
          - With a hand resting on my ribs
          - Counting slow finger taps, as watching my breath makes me uneasy
      - type: text
        kind: caution
        text: |
          Going to bed in distress on most nights for a fortnight is more than a counting practice should be asked to carry. Tell a doctor or a therapist what your evenings are like. If you are lying there thinking of suicide or self-harm, leave the numbers and open ‘Need help now’.
