id: towards-or-away
framework: ACT
level: 2
concerns: [stress, low mood, anxiety]
topics: [purpose, habits]
title: Towards or away
summary: Learn to tell which of your everyday actions take you towards the life you want, and to catch the moment when you could go either way.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: towards-or-away-sorting
    title: Yesterday, sorted into two piles
    minutes: 5
    blocks:
      - type: text
        text: |
          We usually grade a day by how it felt, or by how much got done. There is another way to sort it. Some actions took you towards the people and things you care about. Others were mainly ways of getting away from something inside you, such as dread or boredom.

          Here is part of a Thursday belonging to Imani, who is twenty and in her first year at college.

          - Asked a question in class, blushing. Towards.
          - Ate lunch in the library so as not to have to find a seat near anyone. Away.
          - Copied out her notes in four colours instead of starting the essay. Away.
          - Lay on the floor listening to an album she loves. Towards.

          The worst moment of her day is in the towards pile. The most hardworking one is in the away pile, and lying on the floor beats it. Sorting by comfort or by effort would have hidden all that.
      - type: text
        heading: Away is no sin
        text: |
          It is tempting to read the piles as good and bad. But every living thing moves away from discomfort, and it works. Lunch in the library really was a relief. That is exactly why she will want to do it again tomorrow.

          The question is one of proportion. Getting away has no destination, so a life made mostly of it can be very busy and still arrive nowhere you chose. You may know that feeling already, as being worn out with nothing to show for it.

          Only you can do the sorting, because only you know what each action was for. Plenty of things, like putting on socks, belong in neither pile. Leave those out.
      - type: exercise
        kind: record
        title: Your two piles
        intro: Run through the past day from waking. Nothing has to change as a result.
        fields:
          - label: Things I did that went towards something
            hint: On a bad day, opening this lesson may be the one
          - label: Who or what they went towards
          - label: Things I did mainly to get away
          - label: The feeling or thought I was getting away from
      - type: text
        text: |
          If you now feel like scolding yourself for the second pile, try sorting the scolding. Ask where an hour of that has generally taken you.
  - id: towards-or-away-same-action
    title: Two baths that looked exactly alike
    minutes: 4
    blocks:
      - type: text
        text: |
          On Monday you run a bath because your back aches and you would like to look after it. You notice the heat. When the water cools, you get out.

          On Wednesday you run a bath because there is an email you cannot face. You lie there not thinking about it, very hard. You top up the water twice, and on the way to bed you avoid looking at your phone.

          No list of healthy habits could tell these two apart. The same goes for exercise, prayer, tidying, helping a neighbour and reading lessons in an app. Any of them can be a way of living or a place to hide. And things with a bad name, like cancelling plans, can be exactly what your values call for.
      - type: text
        heading: Telling from the inside
        text: |
          One clue is where your attention goes. When you are moving towards something, you tend to be interested in the thing itself. When you are escaping, part of you keeps glancing back to see if the feeling is still following.

          Another is what happens if you are interrupted. Missing Monday’s bath would be a pity. Missing Wednesday’s might make you snappish or panicky, because it was holding something off.

          You can also ask, ‘If I felt fine right now, would I still want to do this?’

          Often the answer is ‘partly’. Henrik goes to his choir because he loves singing and because he cannot stand his empty flat. He spent a while worrying that this spoiled it. But motives are nearly always mixed, and the choir costs him nothing he cares about. The four other evenings he has filled are the ones he means to look at.
      - type: exercise
        kind: prompts
        title: One habit, two occasions
        intro: Choose something you do often. If no occasions come to mind, carry the last question with you and ask it once, in the act.
        questions:
          - When did you last do it for its own sake, or for someone you care about?
          - When did you last do it mainly to escape a feeling?
          - What small sign tells you which kind it is?
      - type: text
        text: |
          Finding that you are in a Wednesday bath does not oblige you to leap out. You might stay ten more minutes, actually feel the water, and then open the email in your towel.
  - id: towards-or-away-the-fork
    title: With your hand already on the door
    minutes: 5
    blocks:
      - type: text
        text: |
          Looking back, it is easy to see where an evening went the other way. At the time there seemed to be no junction at all. You meant to join the others, and then you were somehow at home with your coat off.

          A well-worn escape runs so smoothly that it does not feel like deciding. Still, there is nearly always a marker at the spot. It may be a sinking in the body, or a movement, like a hand going to a pocket. Very often it is a stock phrase in a reasonable voice. ‘I’ll quickly check something first.’ ‘They won’t notice if I’m not there.’

          Learn your own marker and you have a chance of waking up beside it.
      - type: text
        kind: example
        text: |
          Jerome wants to read to his daughter at bedtime, but he is a slow reader and it shames him. Most nights he finds he is taking out the rubbish at half past seven.

          For the first week he only realises afterwards. In the second he realises at the bins. Then one night he hears himself think, ‘Might as well do the rubbish,’ while he is still in the hall. He stands there with the bag and says, ‘This is the place.’

          He takes the rubbish out anyway. Two nights later he puts the bag down and goes upstairs, hot in the face.
      - type: text
        text: |
          That is the usual order of learning. The noticing arrives late and creeps earlier. The night he saw the fork and went to the bins was progress, since for the first time he was choosing.

          Do not expect the towards path to look inviting when you get there. The feeling you have been avoiding is standing on it. It helps to name what lies beyond, in a word or two, such as a child’s name.

          And a missed turning is seldom the last. Halfway through the escape there is another, and you can take that one.
      - type: exercise
        kind: plan
        title: Mark the spot
        intro: Pick one small escape that you make most days.
        ifPrompt: What phrase, movement or sensation shows that you have reached the fork?
        thenPrompt: How will you pause there, and what will you remind yourself lies the other way? Pausing can be the whole plan.
      - type: text
        kind: caution
        text: |
          When the way out is drink, drugs or gambling, and you see the fork but cannot turn, bring in a doctor. Stopping heavy drinking suddenly is dangerous, so get that advice first.
