id: losing-someone-slowly
framework: IPT
level: 3
concerns: [low mood, stress]
topics: [grief, caring, health]
title: Losing someone slowly
summary: Recognise the grief that comes during a long illness, stay in touch with the person as they change, and get support that can last the distance.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: losing-someone-slowly-still-here
    title: Missing someone who is in the next room
    minutes: 5
    blocks:
      - type: text
        text: |
          Something funny happens at the chemist’s, and Teresa thinks, ‘I must tell Mum.’ She is on her way to see her mother at that moment. But the mother who would have loved the story has been gone for about a year.

          In a long illness, a person can leave in instalments. You lose their advice, or their cooking, or the plans you had made together. Each of these would be mourned if it came alone. As it is, there is lunch to get, and it seems indecent to grieve for someone who is sitting there waiting for it.

          So the grief goes unnamed, and comes out as tiredness or a short temper. It can help to be exact. You are mourning particular things that have already ended, which takes nothing from the person who remains. Often it is easier to enjoy what is left once you have stopped checking for what has gone.
      - type: exercise
        kind: prompts
        title: Gone, and still here
        intro: Keep to one or two things under each question. If you start to feel swamped, put this down and turn to something ordinary.
        questions:
          - What did you have with them that has already ended?
          - What of them still turns up, even now and then?
          - Who could bear to hear your first answer?
      - type: text
        heading: Everyone asks after the patient
        text: |
          ‘How’s your mum?’ people say, and Teresa gives the medical news. Nobody is being unkind. They do not know there is a second question.

          One day she adds a sentence. ‘About the same. I miss her, though.’ The first person she tries it on says that at least she still has her. The second, whose husband had a stroke, says, ‘Yes. It’s lonely, isn’t it?’ Teresa now knows whom to ring.

          You may also catch yourself wishing it were over. A great many loving people do. It is a wish for the strain to end, theirs and yours, and it has no power to hurry anything. That one can stay unspoken until you have found your second person.

          Thinking of doing something to end their life, or your own, is different and cannot wait. Take that to ‘Need help now’.
  - id: losing-someone-slowly-connecting
    title: A visit with no questions in it
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Do you know who I am, Grandad? What did you have for lunch? Who came on Sunday?’

          Umar asks out of love. He is feeling for how much is left. But to a man whose memory is failing, it is an exam, and he can tell from his grandson’s face that he is doing badly. Within ten minutes he is cross and wants to lie down.

          Most ordinary talk runs on recent facts, which are often the first thing to go. Other channels can stay open much longer. A person may still read a tone of voice, know a tune or like to be useful. The mood of a visit can linger after the visit itself is forgotten.

          On another day Umar comes in from the front and sits down level with him. ‘Hello, Grandad, it’s Umar. I’ve got these shoes to polish and I could do with a hand.’ They do one each. His grandfather calls him by his uncle’s name and tells him he is using too much polish. They are together for most of an hour.
      - type: text
        heading: Answer the feeling
        text: |
          When they say something untrue, you seldom have to correct it or go along with it. If they ask for a mother long dead, you might say, ‘You’re thinking about her. She sounds a good person to have around.’

          Where speech is going but the mind is clear, the need is different. Leave long gaps, ask before finishing their sentences, and keep bringing them adult news. In either case, talk to them and never across them.

          Some days nothing will reach them, through no fault in your approach. Five minutes is a real visit. And not being recognised hurts, however well you handle it, so have someone to tell afterwards.
      - type: exercise
        kind: choose
        title: Something to bring in place of questions
        intro: Go by what this person always liked, and drop it if they stiffen or turn away.
        question: What might you try when you are next together?
        options:
          - Music from when they were about twenty
          - A familiar job for the hands, such as folding
          - A story I tell them, with nothing to recall
          - Hand cream or a hairbrush, if touch is welcome
          - A prayer, rhyme or song in their first language
          - Sitting side by side, looking out of the window
      - type: text
        kind: caution
        text: |
          Confusion or drowsiness that gets much worse over hours or days needs urgent medical attention. A sudden loss of speech is an emergency.
  - id: losing-someone-slowly-wishes
    title: When they say they won’t see the spring
    minutes: 6
    blocks:
      - type: text
        text: |
          In many homes where someone is very ill, both people know and each is sparing the other. The ill person stays cheerful for the family. The family stays cheerful for them. Each is left alone with the largest thing on their mind.

          Raising it can feel like giving up on them. But it is very unlikely that you would be putting the thought in their head. Often they have already tried the door, with a remark about who should have the car, and been told not to talk like that.
      - type: text
        kind: example
        text: |
          ‘I don’t suppose I’ll see those come up,’ says Vera’s wife, watching her plant bulbs. Vera says, ‘Of course you will,’ and hates herself all evening.

          Two days later she goes back to it. ‘What you said about the tulips. I hope you’re wrong. In case you aren’t, is there anything I should know?’

          She has always assumed that her wife would want to stay at home. It turns out that she would feel safer with nurses near. What she minds about is having the radio on, and not being visited by a certain cousin. After six minutes she says, ‘That’ll do,’ and they have lunch.
      - type: text
        text: |
          Hope and preparation can share a sentence, as they did there. Ask what matters to them before you ask about arrangements. One day you may have to speak for them, and it is far lighter to report a wish than to guess at one.

          Promise only what is in your power. ‘I’ll do all I can’ will wear better than ‘I’ll never let you go into a home.’ Their medical team can tell you how wishes are recorded where you live. If memory or speech is likely to fade, sooner is better.

          They may not want to discuss it, and in some families such things are never said directly. Respect that. You could ask only whom they would trust to decide.
      - type: text
        kind: caution
        text: |
          Someone who has frightened or controlled you is owed no bedside talk, however ill they are. ‘When a relationship is harming you’ applies at the end of a life too.
      - type: exercise
        kind: plan
        title: Ready for the next opening
        intro: Reassurance jumps out by reflex, so it helps to have other words waiting.
        ifPrompt: What sort of remark, or what quiet moment, might open the subject?
        thenPrompt: What will you say to show that you can bear to hear more?
  - id: losing-someone-slowly-near-goodbyes
    title: The third time you are told to come quickly
    minutes: 6
    blocks:
      - type: text
        text: |
          The call comes, and you drop everything. You sit by the bed and say what you had been saving. Then on Thursday they ask for toast.

          You are glad, and under the gladness there may be something horribly like annoyance. You had gathered all your strength for an ending, and now must do it again on some unknown date. By the third time you may feel nothing. That is how exhaustion works, in devoted people as much as any.

          Support wears thin as well. Friends rallied for the first alarm, and you feel awkward about sounding another. So you tell fewer people each time, while needing them more.

          Zeke has made the five-hour trip to his father four times this year. He finally tells one friend, ‘This could happen many more times. Can I send you the word “again”, and you’ll feed the cat and ring me that night?’ He also asks the nurses which changes would mean he should set off.

          He still might not get there. People often die when the family has stepped out, and no amount of watching can rule it out. So he has taken to ending every ordinary visit with the same few words, ones that he could stand to have been the last.
      - type: audio
        title: Off watch for two minutes
        script:
          - say: If you are driving, keep this for when you have arrived. Leave your eyes open if you like, and break off at any point.
            pause: 4
          - say: Your phone will ring if you are needed. It can do that without your listening for it.
            pause: 10
          - say: Let whatever is under you take your weight. Find one thing in view that has nothing to do with illness.
            pause: 20
          - say: Think of something you have already said or done for them. That has happened, and it stays, whatever the last day is like.
            pause: 20
          - say: Now think what you need in the next hour. It may be food, or sleep, or a voice.
            pause: 10
      - type: exercise
        kind: record
        title: A standing arrangement
        intro: Settle this between alarms, a line at a time if need be.
        fields:
          - label: The person I will tell every time
          - label: What they could take care of
          - label: How I would like to end each ordinary visit
      - type: text
        kind: caution
        text: |
          When a call finds you half asleep or shaking, let someone else drive. If you can no longer sleep or eat properly even in the calm spells, see a doctor on your own account. Hospice teams often support relatives well before a death.
