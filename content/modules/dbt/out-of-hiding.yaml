id: out-of-hiding
framework: DBT
level: 2
concerns: [self-worth, relationships]
topics: [shame, emotions]
title: Coming out of hiding
summary: Recognise shame when it hits, check whether hiding is really needed, and take small, chosen steps back towards safe people.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: out-of-hiding-hot-drop
    title: The second after the card is declined
    minutes: 4
    blocks:
      - type: text
        text: |
          The machine beeps, and the cashier says it a little too loudly. Heat runs up your neck. At the same time something falls, as if a lift had dropped a floor inside you. Your eyes go to the ground. You know there is another card in your pocket, and for a moment you cannot think what a pocket is.

          That is shame. It is among the fastest of the emotions, and its message is that you have been seen to be the wrong sort of person. People have always needed their group in order to live, so the body treats this as an emergency. It makes you small and quiet, and looks for a way out.

          Oddly, many people who feel it daily would say they seldom do. It is so unpleasant that we leave it within a second for something easier to bear. By the shop door you are furious with the bank, or making jokes, or numb. Asked later how you felt, you say ‘annoyed’, and cannot explain why you now walk to a different shop.
      - type: exercise
        kind: choose
        title: Your nearest exit
        intro: Use a minor moment, on the scale of that beep. If older and heavier ones crowd in, leave the exercise and look at what is around you.
        question: Where do you usually go, straight after the drop?
        options:
          - Anger at whoever saw
          - Calling myself names
          - Clowning, before anyone else can
          - Explaining far too much
          - Going blank or sleepy
          - Getting out, and never going back
          - Deciding I never cared anyway
      - type: text
        heading: Working backwards
        text: |
          Whatever you picked is your best clue. The next time you find yourself there, wind back a few seconds and see whether there was a drop.

          It is worth the trouble because shame does not announce itself as a feeling. Fear says ‘I am scared’, but shame says ‘I am pathetic’, and that sounds like information. Putting the right name to it turns it back into something that is happening to you. It has a start, and the worst of it usually has an end within minutes.

          Feeling it is no proof that you have done anything wrong. People feel it over being poor, being ill and being mistreated.

          For today, say ‘That was shame’ once, even hours late. If the word itself is too hot, ‘the drop’ is name enough.
  - id: out-of-hiding-three-cousins
    title: One wrong name, three bad feelings
    minutes: 5
    blocks:
      - type: text
        text: |
          Three people make the same slip. Each is giving a short speech of thanks at a club, and each gets the name of a long-serving helper wrong.

          Eitan goes pink, claps a hand to his head and corrects himself. By the weekend he is telling it as a story. That is embarrassment. It is about a moment, it wants to be smoothed over, and it turns funny with age.

          Faith sees the helper’s face fall and feels a tug. She keeps thinking, ‘All those years, and I made her feel like nobody.’ She goes to find her afterwards. That is guilt. It is about an act, and it pulls you towards the person you hurt.

          Gil thinks, ‘Now they have all seen what I am.’ He leaves by the side door and misses the next two meetings. That is shame. It is about the whole self, and it pulls you away.
      - type: text
        heading: Why the difference matters
        text: |
          Gil feels the worst by far, and he may take that as a sign of a fine conscience. Yet he is the only one who does nothing for the helper. She hardly appears in his thoughts, which are all about Gil. She may even suppose he does not care.

          This is no fault of character. An act can be put right, while there is no obvious repair for being yourself, so hiding is all that shame can think of. It can also attach to things that are not acts at all, such as an accent or a body.

          The three often come mixed, and sorting them tells you what to do. The embarrassed part needs only time. The guilty part may need an apology, which ‘Guilt and putting things right’ can help with. Whatever is left, saying ‘I am’ and wanting to vanish, is the part whose advice you should question.

          For a quick test when you are tired, ask which way you want to move. Do you want to laugh it off, go to them or disappear?
      - type: exercise
        kind: record
        title: Sort one wince
        intro: Take a small blunder from the past month, and stop if it starts to swell. Any of the parts may turn out to be empty.
        fields:
          - label: What happened, in a line
          - label: The part that might be funny in a year
          - label: The part that affected someone else
          - label: The part that starts with ‘I am’
            hint: Put it in quotation marks, as something shame said
  - id: out-of-hiding-would-they
    title: Who exactly is ‘everyone’?
    minutes: 5
    blocks:
      - type: text
        text: |
          Shame deals in crowds. ‘If people knew,’ it says, or ‘Everyone would think.’ The crowd has one face and one opinion, and it is never asked to give names.

          But being rejected is something that particular people do. So the prediction can be checked, one person at a time.

          Fidel is 44 and reads very slowly. He has a stock of ways to hide it, mostly involving forgotten glasses. He has turned down being secretary of his fishing club, and is thinking of leaving before they ask again. When he looks hard at the crowd in his head, he finds that they are all about nine years old, and sitting at desks.

          He goes through the real members. One has a son with dyslexia, and speaks of him proudly. Two were kind when another man went bankrupt. The fourth mocks people’s spelling and would certainly say something.
      - type: text
        heading: What counts as evidence
        text: |
          How strongly you feel it tells you about where you learned it. For these people, the best guide is how they have treated others who slipped or differed, and how they talk about those who are absent.

          Be exact about the outcome, too. Surprise, a clumsy question or a week of awkwardness would be uncomfortable. Being dropped is another thing. Fidel’s honest forecast is one remark from one man, and no change in who he goes fishing with.

          Sometimes the check comes back the other way. There are families, workplaces and countries where being known would cost you your home, your living or your safety. Then keeping quiet is good sense. It shows what they are like, and does not make the thing shameful. You can hold it as private, and look elsewhere for people who would not blink.

          Working this out obliges you to tell nobody. It can be a relief only to know that you are hiding from one person, when you had thought it was the world.
      - type: exercise
        kind: prompts
        title: Take the register
        intro: Think of something fairly small that you keep from view. You need not write what it is. Checking one name is a fine start, and you can close this if it gets painful.
        questions:
          - Who, by name, are you keeping it from?
          - What have you seen each of them do when someone else was exposed?
          - Going by that, what would each most likely do?
  - id: out-of-hiding-telling
    title: I have never told anyone about the spare room
    minutes: 5
    blocks:
      - type: text
        text: |
          A secret has a way of spoiling affection. Someone says they think the world of you, and a voice adds, ‘You wouldn’t if you knew.’ However much you are liked, it goes to the edited version. You can reason with that voice for years. What tends to quiet it is watching a real face find out, and stay friendly.

          That takes only one person and one small thing. Whether to do it at all is up to you, and keeping things private is your right.
      - type: text
        kind: example
        text: |
          Elspeth is known for being organised. Her spare room is so full of unopened parcels and old papers that the door will not fully open. Driving back from a garden centre, she says to her friend, ‘Can I tell you something I’m embarrassed about? I don’t want it fixed.’

          She says it in three sentences, to the windscreen.

          ‘Oh,’ says her friend. ‘Is that why I’ve never been upstairs?’ Then, after a roundabout, ‘That must be tiring.’ Then she asks if they should stop for petrol.

          Elspeth had been braced for horror, and is almost offended.
      - type: text
        heading: Giving it a fair chance
        text: |
          Choose by track record. You want someone who does not bring you other people’s secrets, and who has no power over your job or home. That may not be the person closest to you. Beware of picking the hardest one to please, in the hope of a full pardon.

          Start with something you could survive being handled badly. Say what you want from them. Then tell it plainly, without ‘You’ll think I’m disgusting’, which teaches them how to take it. If you can, glance at their face afterwards, or your mind will fill in an expression of its own.

          You may well feel raw the next morning and want to avoid them. That is common even when it went well. Send an ordinary message about something else. If it did go badly, you have learned about that one listener.
      - type: exercise
        kind: record
        title: If you were going to
        intro: This is a sketch, and it can stay one. Saying the words to an empty room is a step by itself.
        fields:
          - label: Who has earned it, and how
          - label: A setting where talk comes easily
          - label: My opening line
          - label: What I would ask of them
            hint: To listen, say, or to keep it to themselves
      - type: text
        kind: caution
        text: |
          Give nothing to someone who has used your confidences to scare or control you. ‘When a relationship is harming you’ covers that. Memories of abuse or violence are not small things, so do not use them for this practice.
  - id: out-of-hiding-going-back
    title: The first Tuesday after
    minutes: 5
    blocks:
      - type: text
        text: |
          Three weeks ago, Giang burst into tears in the middle of her evening pottery class and ran out, leaving a bowl on the wheel. She has not been back. At first she had one thing to be ashamed of. Now she has the absence as well, and it grows by a week every week.

          While you stay away, the last scene stays the latest. In Giang’s mind eleven people are still turned towards the door with their mouths open. The only thing that can replace that picture is a newer, duller one, and she has to go there to get it.

          How you go back makes a difference. Shame will offer a deal: you may attend, so long as you come late, sit at the back and keep saying sorry. Take that deal and you act out the verdict all evening. Other people also take their cue from you. If you treat it as unspeakable, they will tiptoe, and you will read the tiptoeing as disgust.
      - type: text
        heading: Like someone with a right to be there
        text: |
          Arrive a little early, since it is easier to be joined than to make an entrance. Take your usual place. Lift your chin to level, and say hello first to one person.

          Have one line ready in case it comes up, such as ‘Yes, that was a bad day. I’m glad to be back.’ If you did someone harm, make one proper apology, in private. Crying, fainting and failing need none.

          Giang gets as far as the car park one week and goes home. The next week she goes in. Her face is scalding for the first ten minutes, and one man does avoid her eye. Someone has wrapped her bowl in plastic so that it would not dry out. By the break she is mainly worried about its rim.

          The car park was part of it, and you can take it in such stages too. Go back only to places that you want and that treated you decently. There is nothing to prove by returning to where you were bullied.
      - type: exercise
        kind: steps
        title: The first five minutes
        intro: Think of somewhere safe that you have been avoiding since an awkward moment.
        question: What will you do, from reaching the door to being busy with something?
        hint: Include who you will greet, and your one line.
      - type: text
        kind: caution
        text: |
          Shame that never lifts, or that goes back to things done to you, is work to share with a therapist. If wanting to disappear ever becomes wanting to die, open ‘Need help now’ at once.
