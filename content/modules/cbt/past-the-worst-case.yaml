id: past-the-worst-case
framework: CBT
level: 2
concerns: [anxiety, stress]
topics: [fear, overthinking]
title: Thinking past the worst case
summary: Slow down the leap from setback to disaster, find the likely outcome, and see yourself coping if things do go wrong.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: past-the-worst-case-counting-steps
    title: From one wrong invoice to losing the house
    minutes: 6
    blocks:
      - type: text
        text: |
          At ten to five, Bayani sees that he has sent an invoice to the wrong customer. By nine minutes to five, he is wondering how to tell the children that they have to move.

          It feels like one step. Fear shows you the start and the end, and cuts out the middle. Here is the middle, put back.

          - The customer is offended, and complains.
          - His manager treats it as serious.
          - She dismisses him for it, after six good years.
          - Nobody else will employ him.
          - No help comes from family, the lender or anywhere else.

          Every one of these has to happen, in turn. If any one fails, the story stops there.
      - type: text
        heading: Why long stories convince
        text: |
          Each link is possible, and as you picture it you start treating it as settled. So you arrive at the end as sure as you were at the beginning. But chances shrink as they are strung together. Even if each of five links were as likely as a coin landing heads, you would get all five about once in thirty tries.

          And most of Bayani’s links are far weaker than a coin toss. He knows of two colleagues who made the same slip, and both still have their desks.

          The middle also contains time. His chain would take about a year to play out, and he would be awake for all of it, doing things. There is a way off at each link. The nearest is to send a two-line correction, which he can do before five.

          You only ever have to deal with the link you are on. If writing out a whole chain sets you spinning, put the pen down and ask only what would have to happen next.
      - type: exercise
        kind: steps
        title: Put the middle back
        intro: Start from a small setback that has been growing in your mind. When you have finished, count the links and find the weakest.
        question: What would have to happen, one thing after another, to get from there to the disaster?
        hint: Beside any link, you can add what might stop it.
  - id: past-the-worst-case-likeliest
    title: The boring outcome nobody pictures
    minutes: 5
    blocks:
      - type: text
        text: |
          You are going to meet your partner’s parents for the first time. You have the worst case ready, in colour. You say something dreadful, a silence falls, and in the car home you are told that it is over.

          Now work out the best case, and be equally extreme. The mother weeps with joy. The father gives you his watch. They ask if you would mind being in the family portrait.

          You saw at once that this was ridiculous. It needs everything to go one way, and everybody to behave like people in a film. But the worst case has the same faults, and you have been treating it as realism. That is the use of the best case. It shows you what the far end of a range looks like.

          Between the two lies what will probably happen. There is some stiffness in the hall, and a long talk about which road you took. One of your jokes is not heard. You eat too much, and leave unsure what they thought.
      - type: text
        heading: Give it equal detail
        text: |
          The likely outcome loses the contest for attention because it is dull, and we never bother to imagine it. ‘It’ll probably be fine’ is four vague words against a feature film. So furnish it. Base it on how such things have gone before, for you or for people you know.

          Leave some discomfort in. Likely outcomes are usually a bit awkward or a bit disappointing, and you will not believe one that is spotless.

          Sometimes the likeliest result really is bad, and then your effort is better spent on planning for it. Otherwise, get ready for the middle. In this case, that means thinking of something to say about the road. When you are too tired for three versions, ask only, ‘What would I bet on?’
      - type: exercise
        kind: rate
        title: Worst, best and probable
        intro: Think of something in the next week or two that you are dreading.
        question: How likely does your worst case feel?
        low: Far-fetched
        high: Bound to happen
        task: Say the worst case in one sentence. Invent a best case that is every bit as extreme. Then spend a full minute on the version you would put money on, with at least three dull details.
  - id: past-the-worst-case-coping
    title: Answer the ‘what if’ for once
    minutes: 6
    blocks:
      - type: text
        text: |
          Being told that something is unlikely only goes so far. ‘Yes,’ you say, ‘but what if it does?’ It is asked as though no reply were possible. Try treating it as a plain request for information.

          Fear makes two estimates. One is how bad the thing would be, and the other is how little you could do about it. Look closely at a dreaded scene and you will often find that you are standing in it like a post. You have no phone, no voice and no past experience, and there is nobody else about.
      - type: text
        kind: example
        text: |
          Ailsa uses a powered wheelchair, and has stopped going beyond the local shops. What if it broke down across town?

          Well, what if it did? She supposes that she would swear, and probably cry. Then she would ring the repair line, whose number is on the frame. If it was raining, she would ask someone to release the brakes and push her into a doorway. She would hate that. She would ring the taxi firm with the ramp.

          It comes to about three cold, embarrassing hours and a fare she can ill afford. She had never put a length on it before. She saves the taxi number, and looks up what is on at the museum.
      - type: text
        text: |
          Notice that her plan includes crying. People often say ‘I couldn’t cope’ when they mean ‘I would be very upset.’ You can be very upset and ring a taxi. Most of the coping you have ever done probably felt like that at the time.

          Make the plan once and keep it short. Your mind will come back with ‘But what if the phone is flat as well?’ Planning for every branch is only worry with a clipboard. It is fair to answer, ‘Then I’d work something out.’

          Practise on a practical fear, and stop if you are getting more frightened as you go. The great losses cannot be handled in four boxes, and nobody should expect that of you.
      - type: exercise
        kind: record
        title: Then what would I do?
        intro: Suppose that it has happened, and put yourself back in the scene with your wits about you.
        fields:
          - label: The thing that has gone wrong
          - label: What I would do in the first hour, upset or not
          - label: Who or what I could call on
            hint: If you fill in one box, choose this one.
          - label: Something I have got through that was a little like it
  - id: past-the-worst-case-week-after
    title: The film always stops on the worst frame
    minutes: 6
    blocks:
      - type: text
        text: |
          Some fears come as a picture. Abel’s is of standing at the front of his church, having lost his place in the reading, with every face turned up. He flinches away from it each time, so it never gets any further. In his mind he has been standing there for three weeks.

          Real moments are followed by other moments. When Abel lets the picture run, he finds the line, finishes too fast and sits down with hot ears. Someone makes a kind remark that he could have done without. By Wednesday he is thinking about his tax. The next Sunday it is somebody else’s turn.

          No happy ending has been added. He has only put back the passing of time. You can do the same below, or more briefly by asking what you would be having for dinner a week later.
      - type: text
        kind: caution
        text: |
          Use an everyday fear about the future. Pictures of death, or of something terrible that really happened, are unsuitable for this. If those keep coming, a therapist can help you with them safely.
      - type: audio
        title: Let it run on
        script:
          - say: Find a seat, anywhere but behind a steering wheel. Keeping your eyes open will make the picture milder. You may stop at any stage.
            pause: 4
          - say: Bring up the awkward moment you have been dreading, as far as the place where it usually freezes.
            pause: 8
          - say: Now let it move. One minute has passed. What are you doing?
            pause: 15
          - say: It is that evening. You may still feel sore. See where you are, and what you are eating.
            pause: 18
          - say: It is the next morning. What needs doing? What is on the other people’s minds by now?
            pause: 18
          - say: A week has gone by. Find yourself in the middle of something ordinary. Notice what has changed, and what is the same.
            pause: 22
          - say: Let that be the last frame. Then look about the room you are really in.
            pause: 6
      - type: exercise
        kind: prompts
        title: A new last frame
        intro: Write it down, so that you have somewhere to wind on to when the old picture appears.
        questions:
          - Where are you a week afterwards, and what are you doing?
          - What, if anything, is left to deal with?
