id: more-than-your-labels
framework: ACT
level: 2
concerns: [self-worth, low mood]
topics: [identity, confidence]
title: More than your labels
summary: Notice the descriptions of yourself that have started giving orders, and get some practice at acting outside them.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: more-than-your-labels-exceptions
    title: Shy, except with dogs and after ten o’clock
    minutes: 5
    blocks:
      - type: text
        text: |
          Finish the sentence ‘I am’ three times, quickly, with words about your character. Then come back to each one and add ‘except’.
      - type: exercise
        kind: record
        title: I am, except
        intro: Take the first words that come, kind or unkind. For the exceptions, think of particular people, places and times of day.
        fields:
          - label: I am
            hint: Up to three words, though one will give you the idea
          - label: Except when
          - label: Except with
          - label: Something I have ruled out because of one of these words
      - type: text
        heading: A trick of grammar
        text: |
          ‘I am shy’ is built the same way as ‘I am five foot four’. So it sounds like something you are all the time, in the bath and while asleep. Really it is a summary of certain things you did in certain company, with the details thrown away.

          Summaries are handy. The trouble starts when one turns round and begins giving orders. You were quiet at some parties, so you are shy. You are shy, so you cannot go to the party.

          Imran has been ‘disorganised’ since a school report said so. Adding ‘except’, he gets his fishing box, in which every hook is filed by size. He also gets his father’s hospital appointments, of which he has never missed one. Last month he turned down the job of club secretary without a moment’s thought.

          His mind has an answer ready. Those don’t count, it says, because he cares about them. Yours will probably make a similar ruling, and you can let it. There is no need to win the case and be declared organised, which would be one more word to live up to. Imran does lose his keys most days.

          It is enough to have seen that he varies. He is a person who does things one way here and another way there. That leaves the question of club secretary open, to be settled by whether he would like to do it.

          Some words, such as those for a disability or a heritage, may be accurate, hard won and precious. Nothing here asks you to give those up. Even the truest of them leaves most of you undescribed.
  - id: more-than-your-labels-flattering
    title: What the easy-going one is not allowed to say
    minutes: 4
    blocks:
      - type: text
        text: |
          The obvious cure for a bad label is a good one. Swap ‘I’m stupid’ for ‘I’m clever’, and the job would seem to be done.

          But watch a person who has to be clever. They cannot ask what a word means. They drop any hobby that does not come quickly, and argue long after they know they are wrong. An insult is at least something you would like to escape. A compliment you will guard with your life.

          Every flattering label comes with a list of things you must now never do. The list is unwritten, so you tend to discover it when some ordinary act feels strangely impossible.
      - type: text
        kind: example
        text: |
          Everyone loves how easy-going Jody is. In the shared house, Jody took the room with no window. On the group holiday, Jody slept on the sofa.

          Now the others are choosing a place to eat, and it is one where Jody can have nothing but chips. The sentence ‘Could we go somewhere else?’ is all ready. Behind it comes a flash of real fear. If I’m not the easy one, what do they keep me for?

          Jody has the chips. But on the walk home, that question seems worth a second look.
      - type: exercise
        kind: choose
        title: The small print on a compliment
        intro: Think about what people praise you for, and what you would hate to be seen doing.
        question: Do you hold any of these posts?
        options:
          - The strong one, who may not need anything
          - The clever one, who may not be puzzled
          - The nice one, who may not object
          - The funny one, who may not be sad
          - The reliable one, who may not cancel
          - The sensible one, who may not want something daft
          - The rebel, who may not enjoy something popular
      - type: text
        text: |
          You can keep the quality. It helps to turn it from something you are into something you like to do. ‘I am generous’ is threatened every time you say no. ‘I care about giving’ survives a no quite easily, because nobody does what they care about every minute of the day.

          Try rewording yours like that now, in your head. Or leave the words alone and listen out today for the thought ‘I can’t, I’m the one who’. It marks the edge of the post you hold.
  - id: more-than-your-labels-two-stories
    title: Five facts and two biographies
    minutes: 6
    blocks:
      - type: text
        text: |
          These things are all true of Ingrid. She left a nursing course at twenty. She has had nine jobs. She moved home when her father was ill. She ended an engagement. She is 47 and rents a room.

          Here is how she usually tells it. ‘I never stick at anything. I dropped out, I drifted, I ran home, I couldn’t even get married, and now I’ve nothing to show.’

          Here is another telling. ‘I won’t stay where it’s wrong. I left a course and a man that didn’t suit me, whatever it cost. I can turn my hand to nine trades, and when Dad needed someone I was the one who was free.’

          No fact has been changed. What differs is the glue, the little words like ‘never’, ‘even’ and ‘ran’. We remember the glue as though it were among the things that happened.
      - type: text
        heading: Which is the real one?
        text: |
          You might expect to be told that it is the second. But that is a story too, and it has a catch of its own. A woman who ‘won’t stay where it’s wrong’ may be out of the door at the first dull week. Ingrid could write a third version about money and bad luck, and it would fit as snugly.

          The reason for writing another is to catch yourself being the author. A life story always hints at its next chapter. So long as there was only one, Ingrid saw no point in starting the evening class, because she knew how that would end. With two, she does not know.

          Real harms stay real in every version. If someone wronged you, you are not being asked to retell it as a blessing. Keep to ordinary ups and downs for this, and put it away if you find yourself reliving something.
      - type: exercise
        kind: prompts
        title: Same facts, new glue
        intro: Use one strand of your life, such as work or homes. If that is too large, use last weekend.
        questions:
          - What are four or five bare facts, such as a form might ask for?
          - How do you usually join them up?
          - How else could they be joined, without a single lie? It need not be a happier tale.
  - id: more-than-your-labels-out-of-character
    title: That’s not like you
    minutes: 4
    blocks:
      - type: text
        text: |
          At 68, Horace has never bought a flower. He has nothing against them. He is a practical man, and the stall outside the station has always been for other sorts of people.

          On Friday he buys a bunch of yellow tulips. His ears burn. All the way home a voice asks who he thinks he is, and he carries them head down, like a wet umbrella. He puts them in a measuring jug.

          He finds he does not care about tulips one way or the other. What stays with him is that nobody stopped him.
      - type: text
        text: |
          You can agree that you are more than your labels and still never set foot outside them. The fence is made of one feeling, a prickle of ‘this isn’t me’. We take that prickle for the voice of our true self. Mostly it is what anything unpractised feels like. Fold your hands with the other thumb on top and you will get a small dose.

          There is a different feeling that comes from acting against your values, and that one deserves heeding. To tell them apart, ask if you would think less of a friend who did the same thing. If you would not, it is probably only newness.

          So choose something harmless, cheap and easily undone. A talker might let a silence run. A planner might set off without looking up the route. A serious person could send a ridiculous picture. If being seen is too much for now, play a kind of music that people like you do not listen to.

          You are not trying to uncover a hidden real you, and you need never do it again. The aim is to have done something with the label shouting in your ear. One day a thing you care about will lie on the far side of that fence, and you will have been over it before.
      - type: exercise
        kind: plan
        title: One small trespass
        intro: Pick your act. If someone remarks that it is unlike you, ‘I know’ is a complete reply.
        ifPrompt: When will you next be about to do the typical thing?
        thenPrompt: What harmless, untypical thing will you do there?
      - type: text
        kind: caution
        text: |
          Some labels are too heavy to shift by playing. If ‘worthless’ or ‘a burden’ has come to feel like plain fact, tell a doctor or a therapist. If it brings thoughts of dying, open ‘Need help now’.
