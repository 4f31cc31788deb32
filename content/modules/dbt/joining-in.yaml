id: joining-in
framework: DBT
level: 2
concerns: [low mood, anxiety]
topics: [attention, friendship]
title: Throwing yourself in
summary: Notice when you are watching life from the edge, and try small, safe ways of getting caught up in it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: joining-in-half-out
    title: At the party with your coat on
    minutes: 4
    blocks:
      - type: text
        text: |
          There is a way of going to something without quite arriving. You take the seat nearest the door. You offer to mind the bags, or take the photos. Part of you stands a little way off, giving a report on how it is going and when you could decently leave.

          Afterwards you think, ‘Well, I went, and it did nothing for me.’ That seems like proof that going is pointless. But you paid the full cost, the getting dressed and the getting there, and then stood where very little could reach you.
      - type: text
        heading: What the edge is for
        text: |
          Hanging back is a kind of insurance. If you never really tried, you cannot really have looked foolish. If you never hoped to enjoy it, you cannot be let down. People who are low or anxious have good reason to want that cover.

          The trouble is that enjoyment mostly happens while nobody is checking for it. Asking ‘Am I having a nice time?’ takes you out of the time to ask. This is why DBT counts taking part as a mindfulness skill, alongside the quieter ones. It means letting the activity have the attention you usually spend on watching yourself.
      - type: text
        kind: example
        text: |
          Florin has been to the community garden four times. He stands by the shed with his rucksack on both shoulders, and has formed views on how the place is run.

          On the fifth visit someone hands him a tray of leeks, and he has to put the rucksack down to plant them. Getting each one to stand upright turns out to be fiddly. When he next wonders what time it is, a quarter of an hour has gone. He could not tell you whether he enjoyed it, since he was busy with the leeks.
      - type: text
        text: |
          Watching from the side is sometimes exactly what you want, or all your body can manage. The version to look for leaves you feeling shut out. You can do it alone, too, with a film playing and a thumb on your phone.

          Spot your own version once today. If you have anything to spare, drop it for two minutes.
      - type: exercise
        kind: choose
        title: Your coat
        intro: Recall the last thing you attended but did not feel part of.
        question: How do you keep one foot outside?
        options:
          - I stay near the way out
          - I keep my phone in my hand
          - I find a job that sets me apart
          - I review it all in my head as it happens
          - I do it jokingly, to show I don’t mean it
          - I keep checking whether I feel better yet
          - I say early on that I can’t stay
  - id: joining-in-rhythm
    title: The chorus will not wait for you
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Lose yourself in it’ is an impossible order. The harder you try to forget yourself, the more you are thinking about you. It is easier to pick something that does the job on your behalf, and few things do it better than a beat.

          A beat keeps coming. If you step aside to judge the last line, you miss the next one. The same goes for a ball thrown against a wall or a fast round of snap. Each asks for a small answer from you right now, and then another, and the commentary cannot get a word in.
      - type: exercise
        kind: rate
        title: One song, with you in it
        intro: This takes about three minutes, and can be done in silence if others are asleep. First, see where you are starting from.
        question: How caught up do you feel in what you are doing?
        low: Watching from outside
        high: Right inside it
        task: Play or recall a song you know well. Sing it, mouth it or tap it out with any part of you that moves easily. When you lose your place, come in again on the next beat. One finger and one chorus count.
      - type: text
        heading: If you stayed outside
        text: |
          Check the difficulty first. Something too easy leaves room to brood, and something too hard brings on the critic. You want to be kept slightly busy. Add the words, use both hands, or try the part the drums play. If you kept stumbling, slow it down.

          Then check whether you were supplying anything. Music can wash over a low mood for hours and leave it untouched. It takes hold more readily once you have a part to keep up.

          Gita, who is 78, had the radio on all day and heard none of it. One afternoon she began clapping the pattern of a wedding song from her girlhood, and found she had the third line wrong. It took six goes to get it back. For those few minutes she did not think about her hip or the empty chair.

          The sadness was there again afterwards, and that took nothing away from the minutes. You usually find out you were absorbed only as it ends, so the thought ‘Oh, I’m back’ is a sign that you went.
  - id: joining-in-silliness
    title: Everyone else has put on the paper hat
    minutes: 5
    blocks:
      - type: text
        text: |
          Sooner or later a group will want you to do something daft. It may be a birthday song with actions, a team name for the quiz, or a photo where you all pretend to hold up a tower. Your whole body says no.

          You are correct that it is pointless, and the pointlessness is what makes it work. When people look a bit foolish together, each is showing the rest that they feel safe enough to. Nobody is being marked on skill. All anyone takes in is who came along.

          This has an odd result for a shy person. Doing the actions very small, with a pained smile, feels like the way to avoid notice. In a row of flapping arms, though, the eye goes straight to the still one. Joining in is often the better hiding place.
      - type: text
        kind: example
        text: |
          At his niece’s sixth birthday, the adults are told to be farm animals. Enzo draws the goose. He says ‘honk’ in his ordinary voice, and the room goes quiet and looks at him.

          When his turn comes round again, he fixes his eyes on his niece and does it properly, with the neck. His face burns. She shrieks, and attention moves on to the cow. Later a man he has never managed to talk to passes him some cake and calls him Goose.
      - type: text
        text: |
          Two things helped him there. He looked at someone who was enjoying it, which left less attention for picturing himself. And he went ahead while still embarrassed. That feeling tends to peak at the start, so waiting for it to clear means waiting until the game is over.

          Your chance may be much milder, such as adding a bad pun to a string of them in a group chat. Laughing openly at other people’s efforts is a way in as well.
      - type: exercise
        kind: plan
        title: Say yes in advance
        intro: These moments pass in seconds, so it helps to have made up your mind beforehand.
        ifPrompt: Where might a bit of harmless nonsense come your way this week?
        thenPrompt: What will you do to join it, and who will you look at?
      - type: text
        kind: caution
        text: |
          Harmless means nobody is the target and anyone can sit out. You owe no group your part in mockery, drinking, risk or touch you do not want. If fear of looking foolish keeps you from most company, or nothing has been fun for weeks, a therapist or doctor can help with both.
