id: feeling-nothing-much
framework: PSYCHODYNAMIC
level: 2
concerns: [low mood]
topics: [emotions]
title: When you feel nothing much
summary: Make some sense of numbness, notice when it comes and what still gets through, and know when to take it to a professional.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: feeling-nothing-much-volume
    title: One knob for the whole orchestra
    minutes: 5
    blocks:
      - type: text
        text: |
          Somebody tells you wonderful news, and you hear yourself say, ‘That’s wonderful.’ You arrange your face. Inside, you are waiting for a feeling to arrive, like a person on a platform after the last train.

          It is puzzling to lose the pleasant feelings, since you never had any quarrel with them. But the mind’s equipment for turning things down is rather basic. It cannot quieten the drums and leave the violins. If something was too loud for too long, everything may have been lowered together.

          Heather spent two years getting her son through a serious illness. She could not afford to be terrified, and after a while she was not. Now he is well and back at college. She had expected joy. She feels about his recovery much as she does about the new bus timetable, and wonders what kind of mother that makes her.

          It may make her one who did what was needed. Nobody decides to go numb, and it does not lift on the day the danger ends. She has been straining to feel glad. It could be that gladness will only come back along with some of the fright, and that part of her is in no hurry.

          So it can be worth wondering what you might have needed not to feel, around the time things went quiet. There is no call to force it. Trying to blast through with thrills, drink or a row tends to confirm that feelings are dangerous.

          Turned down is also different from switched off. If you listen for joy or grief, you will hear nothing. Listen for something much fainter, such as slightly preferring one mug.
      - type: exercise
        kind: rate
        title: Listening at low volume
        intro: This asks for no big emotion, and a zero both times is an honest answer.
        question: How much can you sense going on in you at present?
        low: Silence
        high: Plenty, and clearly
        task: Pick two things near you, such as two colours or two fabrics. Ask which you would rather keep, and notice how you knew. Try a few more pairs. A faint dislike counts as much as a liking.
      - type: text
        kind: caution
        text: |
          Numbness can also come with physical illness, lasting low mood or some medicines. A doctor can help you sort out which, so ask one before drawing conclusions or changing anything you take. If you are tempted to hurt yourself so as to feel something, please turn to ‘Need help now’.
  - id: feeling-nothing-much-went-blank
    title: You were there until the pudding
    minutes: 5
    blocks:
      - type: text
        text: |
          Blankness gives the impression of having always been there. Looked at closely, a day often has a join in it. There was a stretch when you were more or less present, and a later one when you were behind glass.

          You can close in on the join as you would hunt for a lost glove, by asking where you last definitely had it.

          Jiro comes home from a family lunch feeling like a coat on a hook. Was he like that on the way there? No, he was enjoying a song. During the soup? He was annoyed about his chair, so he was still in. By the washing-up he had gone.

          That leaves the pudding. Nothing happened during the pudding. His sister was talking about her new flat. His mother said how nice it was to have one of them settled, and passed the cream.

          He had not forgotten the remark. He would have said that it did not bother him, and in a sense that is right. It looks as if he left before it could.

          This is what makes such moments hard to find. You are searching for something upsetting, and the whole effect of going blank is that nothing was. So go by the timing alone. Whatever came right before is of interest, however harmless it seems. It may even be something nice, like praise or a hug.

          Jiro still feels nothing about it. He can only say that a person might have been hurt. But ‘I go blank when I’m compared’ is a very different thing to believe about yourself from ‘I am empty.’ It suggests there is someone in there, with rather quick reflexes.
      - type: exercise
        kind: record
        title: Narrow it down
        intro: Take an ordinary recent day, with nothing frightening in it. If you start to fade as you think about it, stop, press your hands together and say where you are.
        fields:
          - label: The last time I felt anything at all
            hint: Irritation and boredom count. You could end with this one.
          - label: The first time I noticed I had gone
          - label: What was said or done in between
          - label: What a person might have felt about that
      - type: text
        text: |
          Sometimes the answer is noise, hunger or three hours of company, and there is nothing more to read into it. Some days have no join. One you do find is only a guess until you have seen it happen a few times.
      - type: text
        kind: caution
        text: |
          Jiro could remember the whole lunch. If pieces of your day are missing altogether, or you often feel unreal, do not hunt through them by yourself. Describe it to a doctor or a therapist first.
  - id: feeling-nothing-much-borrowing
    title: Moved by a cartoon robot
    minutes: 6
    blocks:
      - type: text
        text: |
          A woman who felt nothing when her marriage ended finds herself in pieces over a programme about repairing old toys. She thinks this shows that her feelings are in the wrong place. It may be that they have found the one place where they are allowed.

          A story offers very good terms. The trouble is somebody else’s, so you need not do anything about it. No one is going to turn and ask if you are all right. And it will be over by ten. With those promises made, whatever stands guard in you may let a little through.

          The lump in your throat is your own, however. The programme has none to give. So the things that reach you, when little else does, can tell you something about what is waiting.

          Look for the exact moment. It is often not the official sad part. For this woman it is never the tale of how the bear got damaged. It comes when the mender turns it over carefully and says, ‘Well, he’s been through a lot.’

          She does not have to spell out why. In fact, pouncing on the meaning can break the terms, and then the programme stops working. For some time it may be best to feel it for the bear.

          Other feelings can be borrowed too. You might be drawn to furious music, or to tales of people who walk out of their lives and get on a ship.

          Try one song or one scene today, and then do something else. Hours of bleak material tend to deepen the flatness, and anything tied to your worst times is best left alone. Old favourites can be a let-down, since you will be checking whether they still work. Something you come across sideways often does better.
      - type: exercise
        kind: prompts
        title: What still gets through
        intro: Think of a song, story, game or advert that stirred you even faintly. If there has been none lately, name one you might try.
        questions:
          - What was it, and at which moment?
          - What was that character or singer feeling, or being given?
          - If you care to ask, is there anything in that you know about?
  - id: feeling-nothing-much-getting-help
    title: How to tell a doctor that nothing feels real
    minutes: 6
    blocks:
      - type: text
        text: |
          Pain sends people for help. Numbness has no such alarm, because the part of you that would be worried has been turned down with the rest. You may look well and be getting to work. So it is wise to decide by the facts, without waiting to feel that it is serious.

          Book a doctor or a therapist if any of these is so.

          - The flatness has lasted more than a couple of weeks.
          - You often seem to be watching yourself from outside, or the world looks like a stage set.
          - You lose stretches of time.
          - It began after something frightening, or after a drug or a change of medicine.
          - You are neglecting yourself, or taking risks in order to feel something.

          Feeling unreal is a well-known experience, often called dissociation. Many people have a brush with it when exhausted or shocked. Those who get it a lot tend to keep quiet, for fear of sounding mad. Professionals have heard it before, and there are ways of helping. A doctor can also check for physical causes.

          It is a poor thing to explore alone. Gazing inwards and testing whether you feel real can thicken it. Until you have help, leave aside exercises that send you inside, including those in this app. Favour plain tasks and other people, and do not drive while you feel detached.
      - type: text
        kind: caution
        text: |
          If you are thinking of suicide or of hurting yourself, go to ‘Need help now’, however calm you feel about it. Sudden confusion, or strangeness with a head injury, weakness or slurred speech, needs emergency care.
      - type: text
        heading: Getting it across
        text: |
          The snag is that you will describe it in a level voice, and may be taken for someone who is fine. At his first appointment Hollis said he had been ‘a bit out of it’, and was advised to get more sleep.

          For the second he wrote it down. ‘Since March, most days, my hands don’t seem like mine and my family seem like actors. I know they’re real. I sound calm, and that is part of the problem.’ He handed over the note. This time the doctor asked a good many questions, and referred him on.
      - type: exercise
        kind: steps
        title: Getting it in front of someone
        intro: Make the plan now, even if it is only for some future time. Nobody monitors what you write here, so it has to reach a person through you.
        question: What would you do, in order, to get an appointment and be understood there?
        hint: You might begin with one sentence that starts ‘It is as if’, or by asking someone to make the call with you.
