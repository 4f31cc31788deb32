id: knowing-what-you-want
framework: PSYCHODYNAMIC
level: 2
concerns: [self-worth, low mood]
topics: [identity, purpose]
title: Knowing what you want
summary: Find the wishes that went quiet while you were fitting in, and let yourself have them before deciding anything.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: knowing-what-you-want-agreeable
    title: ‘I don’t mind, you choose’
    minutes: 5
    blocks:
      - type: text
        text: |
          With his wife away for a week, Leon goes to buy food for himself alone. He knows what she likes, and what each of the children will eat. He stands in the shop for twenty minutes and comes out with her usual yoghurt.

          He has always said that he doesn’t mind, and he has not been lying. When he looks inside for a preference, what he finds is a very accurate picture of everyone else’s.

          We all grow a polite outer self, and need one. But some children have to fit in early and thoroughly. Perhaps a parent was fragile, or had firm ideas, or the family could not afford to stand out. The child gets so quick at sensing what is wanted that the answer arrives before their own wish has formed.

          In psychodynamic thinking, this agreeable self is a sort of caretaker. It goes out and deals with people so that something more tender can stay indoors. It is often well liked. The cost is a faint sense that your life fits somebody else, and that the liking never quite reaches you.
      - type: text
        heading: Start where nobody is looking
        text: |
          Asking what you really want from life is likely to bring a blank, or another correct answer. A wish that is out of practice is slow and quiet. It has the best chance when nothing hangs on it and there is no face to read.

          Dislikes often come back first, so count those. On his fourth morning Leon discovers that he does not care for the yoghurt. He has been eating it for nineteen years.

          Give yourself one trivial choice today, and wait ten seconds longer than usual. If nothing stirs, pick at random and notice whether you are slightly glad or slightly sorry.
      - type: exercise
        kind: choose
        title: A choice that affects nobody
        intro: No reasons are needed for whatever you turn out to prefer.
        question: Where will you ask yourself first?
        options:
          - Which cup to use
          - How strong I take my tea or coffee
          - Music, talk or silence
          - Window open or shut
          - Where to sit
          - Which way to go home
          - Whether to finish a programme I am not enjoying
  - id: knowing-what-you-want-feeling-real
    title: When your face aches from being pleasant
    minutes: 5
    blocks:
      - type: text
        text: |
          Two things happen on the same Saturday. At lunch you are on good form. You tell the story about the landlord, you laugh in the right places, and everyone says you must do this more often. On the way home your face feels like something you have been carrying.

          Later you spend forty minutes helping a child look for woodlice. You are a bit grumpy and say very little. Afterwards you feel as if you had slept.

          A mood chart might score the lunch higher. Yet there is another scale, running from performed to real, and it does not follow happiness. You can feel real while crying or arguing. You can feel like a cardboard cut-out at your own birthday.
      - type: text
        heading: How to tell
        text: |
          When you perform, part of you sits in the audience, checking how it is going. You tend to know what you will say before you say it. When you are real, that seat is empty, and you can be surprised by what comes out. Often you only notice afterwards, since nobody was there taking notes.

          This matters for wanting, because wishes seldom turn up during a performance. All your attention is on the house. If you can find where you already feel real, you have found where to listen.

          There is no need to drop the act everywhere. Some of it is courtesy, some earns a living, and in certain places it keeps people safe. The strain comes when there is no backstage at all.

          Look back over the last few days for one moment of each kind. Where nothing felt real, take whichever was the least effort.
      - type: exercise
        kind: record
        title: On stage and off
        intro: Small, dull moments are often the telling ones.
        fields:
          - label: A time I was performing
          - label: What my voice or body was doing
          - label: A time I forgot to watch myself
            hint: Alone counts
          - label: What was not being asked of me then
      - type: text
        kind: caution
        text: |
          Feeling often that you or the world are unreal, as if behind glass, is a different experience. Skip the self-watching if it brings that on, and mention it to a doctor.
  - id: knowing-what-you-want-insurance
    title: You can’t lose what you never hoped for
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I only put in for it to see,’ Khadija tells people. It is a ground-floor flat with a bit of garden, and a ramp already fitted. She says it is probably damp. She says she is used to where she is. The housing office asks for one more document, and she leaves the letter on the side for nine days.

          Anyone who has hoped hard and been let down a few times may hit on this method. You cannot control what you get, but you can get at the wanting. Turn that down early enough, and no news can hurt you. It also spares you the special shame of having been seen to hope.

          It is a kind of insurance, and it does pay out. Disappointments really are duller. But the premium is taken every day, whether or not anything goes wrong.

          You lose the pleasure of looking forward. You try less hard, and people who could have helped believe you are not bothered. Even when the thing comes, it can fall flat, since by then you have talked yourself out of it.
      - type: exercise
        kind: prompts
        title: Not bothered, apparently
        intro: Find something modest that you have been shrugging about. Leave the great disappointments of your life out of it.
        questions:
          - What do you keep explaining that you can do without?
          - If it were certain to be yours, how much would you want it?
          - If you hoped and it fell through, who or what would get you through that week?
      - type: text
        heading: Too many reasons
        text: |
          True indifference is brief. It does not lie awake listing drawbacks. Khadija has five reasons for not caring, and has also worked out where the tomatoes would go.

          The policy was often taken out at an age when a let-down had to be borne alone. It may be worth checking whether you could stand one better now. You could begin with ‘I would quite like it’, said to nobody.

          She sends the document, and tells her sister that she wants the flat badly. It goes to someone else. She cries, which is horrible, and her sister comes over. Then she asks to be kept on the list for anything with a garden.
      - type: text
        kind: caution
        text: |
          When you have wanted nothing at all for two weeks or more, including food or company, talk to a doctor. Low mood can do that, and it can be helped.
  - id: knowing-what-you-want-daydreams
    title: The best bit of the daydream
    minutes: 6
    blocks:
      - type: text
        text: |
          Two people on the same bus are both winning the lottery. Lamar always skips to the scene where he hands his uncle a cheque, and his uncle is lost for words. Lotte never gets as far as spending anything. She is in a hotel room, and no one knows the number.

          Neither daydream has much to do with money. His might be about being taken seriously. Hers might be about an hour in which she cannot be needed.

          A daydream is made to please an audience of one, so wishes get into it that you would never state. They come in costume, though. The way in is to find the few seconds that you replay, and ask what you get to feel there. That feeling can often be had in a smaller size.

          If you don’t daydream, borrow a scene from a film you keep going back to.
      - type: text
        kind: caution
        text: |
          This is about daydreams you enjoy. Upsetting thoughts that barge in are not secret wishes. And if dreams of getting away have turned into thoughts of dying, open ‘Need help now’.
      - type: audio
        title: Pause it there
        script:
          - say: Drifting off like this is not for driving. You can gaze at something with your eyes open, and come out of it whenever you choose.
            pause: 4
          - say: Let a pleasant, familiar daydream start up. It can be as vain or as silly as it likes.
            pause: 25
          - say: Move on to the part you like best, and hold it still.
            pause: 12
          - say: Who is there, and how are they looking at you? Who has been left out?
            pause: 15
          - say: What do you no longer have to do?
            pause: 12
          - say: Try finishing this. Here, at last, I get to be.
            pause: 15
          - say: Now let the scenery go, and listen for a sound in the real room.
            pause: 6
      - type: exercise
        kind: record
        title: Out of costume
        intro: Jot down what you found, as a guess.
        fields:
          - label: The moment I replay
          - label: What I get to feel in it
          - label: Where a crumb of that might be had this week
  - id: knowing-what-you-want-owning
    title: A wish is allowed to stay a wish
    minutes: 5
    blocks:
      - type: text
        text: |
          One good reason for not knowing what you want is the belief that you would then have to do it. Admit that you long to live by the sea, and next thing you are uprooting the family. Safer never to raise the matter.

          Popular advice makes this worse, with its talk of following your dreams. It leaves only two respectable choices, to act or to stop wanting.

          There is a third. You can know a wish, feel its full size, and decide against it or decide nothing. Any life that has been chosen is surrounded by others that were wanted too. Longing for the sea takes nothing from your family.

          A wish you have owned may even be less likely to run away with you. The disowned ones tend to leak. They come out as sourness towards people who have the thing, or as a sudden rash move that seems to come from nowhere.
      - type: text
        kind: example
        text: |
          Kuldeep took over the family shop at twenty, and has been oddly sarcastic about his niece’s university plans. Cashing up one night, he says it under his breath: ‘I wanted to go. I still do.’

          He waits for something to collapse. He finds that he does not intend to sell the shop, which he is proud of, and that he is sad. The next time his niece talks about her course, he asks to see the reading list.
      - type: text
        text: |
          The sadness is the real price, and may be what the not knowing was for. Still, ‘I want it and I am staying’ has a person in it who is making a choice. That can feel quite different from being stuck.

          Most of us attach a ‘but’ so quickly that the first half is never heard. Try leaving a gap. Use a very minor wish if the large one is too tender, and stop if it swamps you.
      - type: text
        kind: caution
        text: |
          A wish to die, or to hurt yourself or someone else, is not for this exercise, and is too heavy to carry alone. Take it to ‘Need help now’. Leave out cravings too, and any wish to be thinner, as dwelling on those can feed them.
      - type: exercise
        kind: rate
        title: A sentence with no ‘but’
        intro: Think of something you would like to have in your life, such as a place or a pastime, and have no plan to pursue. Nothing will be decided here.
        question: How big a thing does it feel to admit it?
        low: Quite small
        high: As if everything would have to change
        task: Say or think ‘I want’, then the thing, then a full stop. Let twenty seconds pass before you allow any objections in.
