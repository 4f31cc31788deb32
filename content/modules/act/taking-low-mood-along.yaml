id: taking-low-mood-along
framework: ACT
level: 2
concerns: [low mood]
topics: [motivation, purpose]
title: Taking low mood with you
summary: Do a few small things that matter to you on days when nothing seems to, without having to cheer up first.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: taking-low-mood-along-why-bother
    title: A question that never waits for the answer
    minutes: 5
    blocks:
      - type: text
        text: |
          You think of changing the sheets. ‘Why bother?’ You think of answering a message, or opening the curtains. ‘Why bother?’

          It has the form of a question, so you feel you ought to supply an answer before going ahead. Try giving it one. Clean sheets feel nice. ‘They’ll only get dirty again.’ You might sleep better. ‘And then what?’ It can keep this up all day, and no reply has ever been known to satisfy it.

          Now think back to a time when you were well. You changed the sheets then without having solved the meaning of life. You had no better answer in those days. The question was not being asked.

          That suggests it is something low mood produces, as a cold produces sneezes. It feels like seeing clearly at last. Yet real insight would tell one thing from another, and this says the same about a shower, a friend and the whole of your future.
      - type: text
        heading: Saying who is speaking
        text: |
          It can help to report the remark along with its source. ‘The mood says why bother.’ You are not contradicting it, and you can have some sympathy. It is trying, clumsily, to spare you effort and disappointment.

          Iwan is standing at the back door with a bag of peanuts for the bird feeder. The usual words arrive. On most days he stays there trying to think of a point, and then puts the bag down. Today he thinks, ‘That’s the mood. I haven’t got an answer for it.’ He crosses the wet grass with the question still open, and fills the feeder.

          The next day he names the mood and goes back to bed anyway. Even then, something is a little different. He has had a low morning, which is a smaller thing than having found out that life is empty.
      - type: exercise
        kind: plan
        title: Leave it unanswered
        intro: Choose one small act that the question has been blocking.
        ifPrompt: What will you be about to do when ‘why bother?’ next turns up?
        thenPrompt: What will you call the speaker, and what will your hands do next?
      - type: text
        kind: caution
        text: |
          When the question spreads from sheets to staying alive, do not handle it alone with a technique. Open ‘Need help now’. And if most days have felt pointless for two weeks or more, make an appointment with a doctor.
  - id: taking-low-mood-along-unfelt-value
    title: Steering by a coast you cannot see
    minutes: 5
    blocks:
      - type: text
        text: |
          One of the most frightening things about low mood is looking at what you love and getting no reading. The music is a noise. A photo of your best friend is a photo of a woman. It is natural to think that you have stopped caring, or never truly did.

          But the glow of caring is a feeling, and low mood dims feelings across the board. If everything went dark in the same few months, it is more likely to be fog than that the whole coast has moved. Sailors in fog go by the chart and their last known position. They go slowly, and they avoid big changes of course.

          You have a chart of sorts. It is the record of what you gave your time to when you could feel things.
      - type: exercise
        kind: prompts
        title: Last known position
        intro: Answer from memory, as if about someone else. You do not have to feel any of it. If your mind is blank, think what an old friend would say for you.
        questions:
          - Before this mood, what did you care about enough to put yourself out for?
          - What is one small thing that person would want kept going this week?
      - type: text
        kind: example
        text: |
          Isaura has always sent her godson a drawing on the first of the month. This month she sits in front of the envelope and could be addressing it to the gas company. It seems almost dishonest to send it.

          She reasons that she loved him in April, and has had no news since that would alter the matter. She draws a poor horse. She feels nothing when she posts it, and nothing when his mother sends a picture of it on the fridge.

          The horse is on the fridge all the same, and a boy of five has no idea that there was any doubt.
      - type: text
        text: |
          Acting this way can feel hollow, and may sharpen the sense of what is missing. Go gently on the amount. Try, too, not to use the act as a way of testing whether the feeling is back, or each one will end in a failed test.

          As for dishonesty, consider what you would think of someone who did that for you, with no pleasure in it to help them along. You would hardly say that they did not care.
  - id: taking-low-mood-along-useful
    title: You still know how to bleed a radiator
    minutes: 4
    blocks:
      - type: text
        text: |
          A man who has been off work with low mood since autumn meets his upstairs neighbour on the landing. She mentions that her bedroom is freezing. He has not shaved, and had been hoping not to be seen. He hears himself say that it is probably air in the radiator.

          It takes four minutes with a little brass key. He hardly speaks. Afterwards he goes downstairs and lies on the sofa, as heavy as before. Above him, a room is warming up.
      - type: text
        text: |
          Low mood turns your attention inwards, as any pain does. After a while every conversation is about how you are doing, and you may come to feel that you are only ever on the receiving end. Your mind then tells you that you have nothing to give until you are better.

          It has confused giving with sparkling. You may really have no sparkle at present. But you still know what you knew, and can still hold the other end of a thing. Usefulness has the great merit of working whatever you feel. Its results are out in the world, where your mood cannot revise them.

          This is different from being told to think of those worse off. Your trouble is real, and helping someone may not lift it at all. It is a way of being, for four minutes, a person you recognise.

          On a grey day, the best jobs are short, have a clear end and need no cheerful face. Do one now or offer it for today. A promise for every Tuesday could become one more weight.
      - type: exercise
        kind: choose
        title: Help that needs no smile
        intro: Look for one that you could do in your present state, dressed as you are.
        question: What could you manage today?
        options:
          - Bring in a neighbour’s bin or parcel
          - Answer a question that I happen to know about
          - Check over something a friend has written
          - Pass on a thing I no longer use
          - Tell someone their advice worked
          - Feed, walk or sit with an animal
          - Listen to someone else’s news for five minutes
          - Nothing today, as I am already giving all I have
      - type: text
        kind: caution
        text: |
          You do not have to be useful to earn your place. If you have begun to think that people would be better off without you, that is a sign of how low you are. Please go to ‘Need help now’ and talk to someone today.
