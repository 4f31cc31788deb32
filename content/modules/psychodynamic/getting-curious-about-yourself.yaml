id: getting-curious-about-yourself
framework: PSYCHODYNAMIC
level: 1
concerns: [low mood, self-worth, stress]
topics: [emotions, identity]
title: Getting curious about yourself
summary: Learn to wonder about your own reactions, listen to what turns up, and stop before looking inward wears you out.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: getting-curious-about-yourself-reasons
    title: In tears over a discontinued soap
    minutes: 5
    blocks:
      - type: text
        text: |
          The shop has stopped selling the green soap. Gareth, a retired plumber, asks two assistants about it, then goes and sits in the bus shelter with his eyes running. ‘Ridiculous,’ he says. He does not even like the soap.

          Most of us have a word like that for our odd reactions. Silly, pathetic, oversensitive. It sounds like an explanation, but all it does is close the matter. You are left with the reaction, some shame on top, and no more idea than before.

          Psychodynamic therapy begins from a different assumption. A good deal of your mind works out of sight, and it has its reasons. If a feeling seems too big for its cause, perhaps it is the right size for something else.
      - type: text
        heading: The same question, in another tone
        text: |
          ‘Why did I do that?’ can be an accusation or a real question. You can tell which by whether you leave room for a reply.

          One way to make it real is to ask what would have to be true for the reaction to make sense. Gareth tries this on the way home. The soap was always by the sink at the yard where he worked. The yard is flats now. His barber closed in June. He wonders if he is upset about how much is being cleared away without anyone asking him.

          He cannot be sure. But he has stopped feeling like a fool, and he is a little interested.

          You may worry that having reasons is a way of making excuses. If you were rude to someone, you still owe them what you owe them. Understanding gives you a better chance of seeing it coming again. Sometimes, too, the reason is as plain as a bad night’s sleep.
      - type: exercise
        kind: rate
        title: Suppose it made sense
        intro: Choose a recent reaction that puzzled you a little. Feeling nothing when you expected to be pleased would count.
        question: How interested are you in that reaction?
        low: I only want to disown it
        high: I would like to know more
        task: Notice what you called yourself for reacting that way, and put that word aside. Then ask, ‘If this were exactly the right size for something, what might that be?’ Give it a minute. You could also carry the question around today without trying to answer it.
  - id: getting-curious-about-yourself-unsteered
    title: Three minutes with nobody steering
    minutes: 6
    blocks:
      - type: text
        text: |
          This is an experiment with one rule: put down whatever comes into your head next. It can be dull, rude, off the point or badly spelled. If nothing comes, write ‘nothing is coming’ until something does. Speaking into your phone works as well as typing.

          There is no need to go looking for anything deep. If a frightening memory turns up, you are free to break the rule and stop.
      - type: exercise
        kind: prompts
        title: Whatever comes next
        intro: Glance at the clock and keep going for three minutes without deleting. Five lines will give you the flavour if three minutes feels long.
        questions:
          - Start with something you can see or hear from where you are. Where does your mind go from there?
      - type: text
        heading: Why let it wander
        text: |
          When you set out to explain how you are, you tend to give the version you already know. You have told it before, and the bits that do not fit have been trimmed off. It is hard to learn anything from your own prepared statement.

          Take away the need to make sense, and something else has to choose what comes next. Often that is whatever is quietly on your mind. Therapists call this free association. They listen less to each thought than to the joins, where one thing leads to another for no clear reason.
      - type: text
        kind: example
        text: |
          Part of a page by Oona, who is nineteen:

          ‘Radiator ticking. This is stupid. Need milk. Oat milk because Bea’s coming, no she’s not, she moved it again. Fine. Must take that coat back. Never suited me, I only got it because she had one. Foot itches.’

          Reading it over, she sees that milk led to Bea, and so did the coat. If you had asked her, she would have said she was not thinking about Bea at all.
      - type: text
        text: |
          Look over yours once, as you might a note found in a library book. Does anything come up twice? Is there a jump you did not expect?

          Plenty of pages are shopping lists all the way down. It is also very hard to stop steering, and you may find you wrote the whole thing to sound good to some reader. In that case you could wonder who the reader was.
  - id: getting-curious-about-yourself-skipped
    title: The bit that came before ‘anyway’
    minutes: 4
    blocks:
      - type: text
        text: |
          Here is a voice message from Joaquín to a friend. See where your ear catches.

          ‘Weekend was all right. The train was a joke, we sat outside the station for fifty minutes, no announcement, and then the man with the trolley said the card reader was down. I’m claiming for it. Saw Dad, he’s selling the house, anyway, on the way back they’d double-booked my seat.’

          The train gets nearly all the words. The house he grew up in gets four.

          We tend to assume that people say most about what matters most. Quite often it goes the other way. Something tender gets mentioned, so that it has been said, and then we move on before a feeling can catch up. A psychodynamic therapist listens for that change of speed. They might only say, ‘You went past that rather quickly.’
      - type: exercise
        kind: choose
        title: How you hurry
        intro: Tell yourself the story of yesterday, as if a friend had asked. Or reread a long message you sent lately. Notice any spot where you speed up.
        question: What did you do at that spot?
        options:
          - Said ‘anyway’ or ‘whatever’
          - Made a joke of it
          - Said it was fine before anyone asked
          - Switched to practical details
          - Talked about how someone else felt
          - Let the sentence trail off
          - Left it out altogether
          - I found no such spot
      - type: text
        heading: Going back for it
        text: |
          If you found one, and it is not too raw, say that part again by itself. Give it a full stop and a few seconds of quiet. ‘Dad is selling the house.’ When Joaquín does this, no great wave comes. He thinks of the pencil marks on the pantry door, and feels a bit sick, and that is as far as he wants to go today.

          The aim is never to catch yourself out. Hurrying may be how you got through the weekend, and some things are skipped because they really are dull. You can usually tell the difference on the second pass. A dull thing stays dull when you slow it down.

          You can also leave the spot alone and merely note where it is, like folding the corner of a page.
  - id: getting-curious-about-yourself-guess
    title: Write your theory in pencil
    minutes: 5
    blocks:
      - type: text
        text: |
          There is a lovely click when an explanation of yourself falls into place. ‘So that’s why I’m like this.’ It is tempting to treat the click as proof.

          But any tidy story can produce it, including a wrong one. And once you are certain, you stop looking. Each new reaction gets filed under the old heading before you have properly felt it. A theory about yourself can become one more way of not listening.

          Careful therapists offer their ideas with a ‘perhaps’, and then watch what happens. They are less interested in whether you agree than in what you say next. A useful guess tends to stir something up, such as a feeling or another example. A poor one gets a nod and goes nowhere.
      - type: text
        kind: example
        text: |
          Ifeoma hates being given presents. For years she has put this down to growing up with little money. It is a good story and she tells it well.

          Then she notices that she happily took a costly pair of boots from her aunt. The gift that made her squirm was a cheap key ring from a neighbour, in the exact yellow she loves. She had never told him about the yellow.

          She tries a second guess: ‘Perhaps I don’t like finding out that someone has been noticing me.’ Her face goes warm, and two other times come to mind. That one seems worth keeping for now. Money may be part of it as well.
      - type: text
        text: |
          It was the detail that did not fit which taught her something. Most reactions have more than one cause, so there is nearly always such a detail to be found.

          Be most wary of guesses about the distant past. A feeling today cannot prove that something happened to you long ago. The same care applies to explanations from videos, friends or this app, none of which can see inside you.
      - type: exercise
        kind: record
        title: A second guess
        intro: Take a small quirk of yours that you have a ready explanation for. For a lighter go at this, say your usual explanation aloud with ‘perhaps’ in front.
        fields:
          - label: The quirk
          - label: How I usually explain it
          - label: A time that does not quite fit
          - label: Another possibility
            hint: Begin with ‘I wonder if’
          - label: What that stirs, if anything
  - id: getting-curious-about-yourself-stopping
    title: Putting the spade down
    minutes: 4
    blocks:
      - type: text
        text: |
          If ten minutes of looking inward is useful, surely two hours would get to the bottom of it? Many people assume so. They also assume that the more it hurts, the closer they must be.

          Yet therapy sessions end on time, even in the middle of something. That limit is part of how they work. It is easier to go near a sore subject when you know you will be let out again. And much of the settling happens afterwards, while you are peeling potatoes. On your own, you have to be the one who watches the clock.
      - type: text
        heading: How to tell you have had enough
        text: |
          The best sign is that the curiosity has gone. While you are still exploring, new things turn up, and you feel some warmth towards the person you are finding out about. You can be sad and still be in that state.

          When the same three thoughts keep coming round, or ‘I wonder why’ has become ‘what is wrong with me’, it is time. Stop at once if you feel numb, far away or panicky.

          Mirela, a dental nurse, starts wondering one night why her friendships fade. For a quarter of an hour it is interesting. By one in the morning she is reading messages from nine years ago and building a case against herself. She feels she cannot stop without an answer. In the end she writes, ‘Got as far as: I wait to be invited.’ She washes a pan and puts on a radio quiz. She sleeps badly, but the note is still there on Saturday, when she has the strength for it.
      - type: exercise
        kind: steps
        title: Your way back up
        intro: Work this out now and run through it as you close the lesson, so that it is familiar. A single step, like switching on a lamp, can be the whole routine.
        question: What will you do, in order, when it is time to stop looking inward?
        hint: You might note where you got to, use your hands for something, then find a human voice.
      - type: text
        kind: caution
        text: |
          Some things need another person in the room. If reflecting brings up frightening memories, or leaves you shaken into the next day, set it aside and take it to a therapist or a doctor. If it leads towards thoughts of suicide or self-harm, go to ‘Need help now’.
