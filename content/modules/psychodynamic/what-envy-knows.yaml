id: what-envy-knows
framework: PSYCHODYNAMIC
level: 3
concerns: [self-worth, relationships]
topics: [emotions, friendship, family]
title: What envy can tell you
summary: Own up to envy in private, find out what it wants, and keep it from costing you people and pleasures you care about.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-envy-knows-longing
    title: Which part of her news went in like a pin?
    minutes: 5
    blocks:
      - type: text
        text: |
          People will admit to rage or laziness long before they admit to envy. It says two humbling things at once, that you lack something and that you grudge it to someone else. So it mostly travels under other names. You are ‘a bit concerned’ about your friend’s new venture, or suddenly tired when she talks of it.

          That is a waste, because envy is very well informed. You do not feel it towards everyone who has more than you. Thousands of people are richer or better looking and leave you quite unmoved. When it does strike, it has picked out something.

          And it is usually more exact than it first appears. To find out what it has picked, go back to the very sentence or picture that stung.
      - type: text
        kind: example
        text: |
          Yemi comes home from seeing a friend’s new house in a foul mood. She supposes that she wants a house, which is hopeless, and that she is shallow as well.

          But she had enjoyed the kitchen, and the garden left her cold. It was a box room at the top, with one chair in it. Her friend had said, ‘Nobody’s allowed in here.’ Yemi shares a bed with a toddler and a phone with her mother. She had not known how much she wanted a door.
      - type: text
        text: |
          Envy often points at a wish that you have ruled out, which is why you had to meet it in someone else’s life. Turned back into ‘I want’, it is less sour and more sad. It also stops being about her.

          Some such wants can be partly met. Others cannot, and some point to plain unfairness in who gets what. Even then, you know what hurts.

          Nobody else need hear of this. Saying ‘I’m envious’ once, inwardly, is the hard part, and the boxes can wait.
      - type: exercise
        kind: record
        title: Find the pin
        intro: Take a recent pang of a size you can look at.
        fields:
          - label: Who it was, and what I called the feeling at the time
          - label: The parts of their luck I don’t much want
          - label: The exact detail that stung
          - label: The wish, with their name left out
            hint: Begin with ‘I long for’
  - id: what-envy-knows-spoiling
    title: ‘I’d hate all that travelling anyway’
    minutes: 5
    blocks:
      - type: text
        text: |
          Within a minute of hearing that a workmate has won a place on a course, Stuart has the matter dealt with. The course is not well thought of. She only got it by being friendly with the right people. And who would want to sit in a classroom at their age?

          He feels no envy whatever. That is what the minute’s work was for.

          There are two ways to close a painful gap between you and a good thing. You can reach for it, which is slow and might fail. Or you can make it not good, which is instant. The mind does this so smoothly that it feels like seeing through things, and it may earn you a name for being sharp.
      - type: text
        heading: What it costs
        text: |
          Once you have spoiled something, you cannot have it either. Stuart can hardly apply next year for a course that he has shown to be worthless. Nor can he ask her how she got in, or enjoy what she tells him about it.

          Done often, this leaves you in a world with nothing much in it. Happy couples are smug, keen people are naive, and anything lovely is overpriced. It is safe from envy and very dull. The habit can even spoil help, when good advice has to be found useless because someone else had it to give.

          Of course some things really are overrated. The sign to look for is heat. What you truly don’t want, you forget about. If you keep going back to add to the case, and would be a little pleased to hear it had gone wrong, something in you probably wanted it.

          Having such thoughts harms nobody. You can let one go by and only think, ‘That was quick.’ Or you can go a step further and put the good thing back.
      - type: exercise
        kind: rate
        title: Let it be good
        intro: Think of something another person has that you have been running down. The number may go up, and that would be worth knowing.
        question: How much do you want it, or something like it?
        low: Not in the least
        high: Very badly
        task: For half a minute, describe what is good about it, with no ‘but’. Finish with ‘and I haven’t got it’. See what you feel in the quiet after that.
  - id: what-envy-knows-siblings
    title: Fifty-three, and still measuring the slices
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Your brother rang,’ says your mother. ‘He’s been so good.’ You have driven two hours to clean her oven. He rang. And you, a grown person with a pension plan, would like to lie on the floor and howl.

          Children watch the cutting of a cake so closely because it tells them about something else. A parent’s attention is what they live on, and there really is only so much. The question under ‘his is bigger’ is whether there is a place for me.

          Many families keep the peace by sharing out the ground. One child gets to be clever and another funny. One is the beauty and one is no trouble. It works, but each may grow up believing that the other’s patch is closed to them for life.
      - type: text
        heading: The contest travels
        text: |
          It does not need the sibling to be present. Siân cannot think why she minds so much about a new volunteer at the food bank. He is younger, he turns up late, and everybody is delighted to see him. She has been there every week for six years.

          Put that way, she recognises him. She was four when the first one arrived.

          It helps her to ask who the judge is. She has been stacking tins harder and harder under the eye of a manager who is not comparing them and has no prize to give. Being reliable was how she competed then. It did not win then, either, and that is the old sore.

          Favourites are sometimes real, and you may have been right about the slices. It is also common for grown siblings to find that each thought the other had won. If you were an only child, the rival may have been a cousin, or a parent’s work.
      - type: exercise
        kind: prompts
        title: The old scoreboard
        intro: Take whichever question catches you and leave the others. If this stirs more than an ache, put it aside.
        questions:
          - Which one were you, and what was somebody else’s patch?
          - Who in your life now gives you the same feeling, and whose notice are you competing for?
          - What might you try if that patch had never been taken?
  - id: what-envy-knows-playing-down
    title: This old thing? It was in the sale
    minutes: 5
    blocks:
      - type: text
        text: |
          Listen to how you deliver good news. Some people cannot let a piece of it out of the house without a complaint to go with it. The holiday was nice but it rained. They passed, but it was an easy year. The new love is lovely, though he snores.

          This passes for modesty, and it can be closer to fear. Being envied is uncomfortable. A face you rely on goes still, and you feel the warmth drop. Many cultures have charms against that look.

          If you once had a parent, sister or best friend who went cold when you shone, you may have made a charm of your own. You damage the thing a little yourself, before anyone else can.

          It keeps you liked. But you hear your own account too, and after enough tellings it is the rain that you remember. Friends may also sense that they are being handled, as people too fragile for your happiness.
      - type: text
        kind: example
        text: |
          After years of illness, Sunil is having a good spell. At his support group he finds himself hunting for symptoms to mention. He has begun leaving his bicycle round the corner.

          One week he tells the member he trusts most, ‘I’ve been well since April, and I’m loving it.’ She is silent for a bit. ‘I’m sick with envy,’ she says. ‘Where have you been riding?’
      - type: text
        text: |
          She did envy him, and they were both still there afterwards. That is the thing a lifetime of playing down never lets you learn.

          Tact still has its place. You would not sing about your pay rise to someone sacked that morning. Tact is chosen for one person on one day, whereas the charm is used on everybody. And if a certain person really does punish you for good fortune, you are right to take your news elsewhere.
      - type: exercise
        kind: choose
        title: Your usual charm
        intro: Spot yours. Then tell one safe person one good thing without it, or write the bare sentence for your own eyes.
        question: How do you take the shine off?
        options:
          - I add a complaint
          - I put it down to luck
          - I say how cheap or easy it was
          - I make myself the joke
          - I rush to praise them
          - I let them find out months later
  - id: what-envy-knows-both
    title: Crying in the car, then going in with the present
    minutes: 5
    blocks:
      - type: text
        text: |
          Your closest friend has got the very thing you have wanted for years. You said, ‘That’s wonderful,’ and felt as if you had been kicked. Now you are wondering which was the truth, and you fear that it was the kick.

          We tend to suppose that the uglier feeling is the real one, and the decent one a cover. But they are about different people. The gladness is about her, and the pain is about you. Neither has to be subtracted from the other.

          In fact envy is keenest with those we love, because they are near us and like us. It could so easily have been you.

          Friendships are seldom ended by the feeling itself. They are more often ended by the hiding of it. Acting pure delight is so tiring that you begin to avoid her, and all she knows is that you vanished when she was happy.
      - type: text
        heading: Giving each its turn
        text: |
          Yvonne has been single for nine years when her oldest friend gets engaged. On the night of the party she parks a street away and lets herself feel it fully. It is not fair, and she wanted it to be her. She has also arranged to ring her cousin afterwards and be as mean as she likes.

          With the envy provided for, she finds that she does not have to guard against it so hard. During the speeches she looks at her friend’s face and is, for a while, plainly happy.

          Whether to tell the friend is a matter of judgement. Some friendships are deepened by ‘I’m thrilled, and it’s a sore spot’, said on a quiet day. And when the thing is too raw, you can send your love in a card and stay at home.
      - type: exercise
        kind: plan
        title: Room for the two of them
        intro: Think of someone dear whose good fortune hurts.
        ifPrompt: When will you next be face to face with it?
        thenPrompt: Where will the envy get its say, and what will you do for them out of the gladness?
      - type: text
        kind: caution
        text: |
          If other people’s happiness has become so painful that you are dropping friends, or you check on someone’s life for hours, take it to a therapist. There is often a grief under it that needs company.
