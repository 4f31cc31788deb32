id: feeling-things-strongly
framework: DBT
level: 3
concerns: [self-worth, stress]
topics: [emotions, identity]
title: When you feel things strongly
summary: Understand a temperament that reacts fast and settles slowly, let people see what things cost you, and leave yourself time to recover.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: feeling-things-strongly-temperament
    title: Still ringing long after the bell was struck
    minutes: 5
    blocks:
      - type: text
        text: |
          Anyone who has known a few babies knows that they come with different settings. One sleeps through a slammed door. Another startles, howls and takes half an hour to console. Neither has had time to develop a bad attitude.

          Those differences often last, shaped by whatever life adds. Some adults are set off by smaller things than most, feel them more fiercely and take longer to come back down. This is a description of temperament, and no kind of diagnosis.

          Of those features, the slow return is the easiest to overlook, and it explains a lot.
      - type: text
        kind: example
        text: |
          At half past eight a driver shouts at Nico and his brother on a crossing. Both are shaken. By nine his brother has forgotten it.

          Nico is still at about five out of ten when a curt email arrives. That takes him to seven. He has drifted down to six by lunchtime, when he finds that the shop has sold out of his usual sandwich, and his eyes fill with tears. ‘Over a sandwich,’ he thinks. ‘What is wrong with me?’
      - type: text
        text: |
          The sandwich added only a point or two. It landed on everything that had not yet drained away. His brother meets each event from a standing start, and so he seems to be coping better, when he has had less to cope with.

          Knowing this gives you a more useful question than what is wrong with you. Ask what you are still carrying from earlier. It also shows where effort pays. You may never alter how fast you react. You can often avoid striking the bell again, by replaying the scene or scolding yourself for minding.

          The same settings tend to apply to music, jokes and other people’s good news. Many who feel things strongly would not swap, though on some days they would like to be asked.
      - type: exercise
        kind: steps
        title: What was under the last straw?
        intro: Think of a time when a small thing got a big reaction. Choose one you can look at without being swept up again.
        question: What had stirred you earlier that day, in the order it happened?
        hint: Finding one earlier thing makes the point.
  - id: feeling-things-strongly-poor-fit
    title: A fern in a family of cactuses
    minutes: 5
    blocks:
      - type: text
        text: |
          In Nuala’s family, when the dog died, her father dug a hole and everyone had lunch. She was nine, and she cried for a week. They were kind people, and they were baffled. They said what would have helped any of them: ‘Don’t dwell on it.’

          DBT has an account of how trouble can grow from a mismatch like this. A child feels something strongly and is told that it is nothing much. So she shows it more, to get it across. The adults see an overreaction and play it down harder. Each side brings out more of what the other finds difficult.

          She ends up with two losses. Nobody teaches her how to handle a feeling of that size, since nobody in the house has had to. And she learns that she is ‘too much’, as though it were a measurement.

          But too much is always too much for someone, in some place. At 45, Nuala is still the dramatic one at her parents’ table. At the hospice where she volunteers, she is known for noticing when a visitor is about to break down. She is the same person in both buildings.
      - type: text
        heading: What follows from this
        text: |
          Seeing it as a matter of fit means that you need not find anyone guilty, yourself included. It leaves you responsible for how you act. It may also let you stop taking your tenderest news to the people least able to receive it. They might be very good for lifts and shelves.

          A poor fit can happen in a workplace or a marriage as well. Look for one setting where you do not have to turn yourself down. If no person comes to mind, start with a writer or singer who seems to run at your strength.
      - type: exercise
        kind: prompts
        title: Too much for whom?
        intro: Stay with your life as it is now. If old hurts begin to crowd in, close this and do something with your hands.
        questions:
          - Where do you most often feel that your reactions are the wrong size?
          - Where has the same quality been ordinary, or even welcome?
      - type: text
        kind: caution
        text: |
          Being mocked, frightened or punished for having feelings goes beyond a mismatch, and you did not bring it on. If it is happening now, see ‘When a relationship is harming you’.
  - id: feeling-things-strongly-swing
    title: Fine, fine, fine, and then the flood
    minutes: 5
    blocks:
      - type: text
        text: |
          After the last outburst, you promised yourself that it would never happen again. So when a friend cancels, you say it is fine. When someone takes your turn, that is fine too. You keep this up for three weeks. Then a person leaves a wet towel on the bed and gets all three weeks at once.

          You are ashamed, and you draw what seems the obvious lesson, that you must hold things in more firmly. With that, the next round has begun.

          It looks as if you have two opposite problems, but each one produces the other. Hiding a feeling takes it off your face while leaving it at work inside. Whatever caused it carries on, since nobody knows that you mind. And when the spill comes, people attend to the size of it and miss the point, which seems to prove that speaking is useless.
      - type: text
        heading: The missing middle
        text: |
          If you have mostly known silence and flood, you may have had little practice at showing a feeling while it is small. That is the thing to drill. It takes one sentence, on the day, in an ordinary voice. It need not ask for anything or lead to a discussion.

          Padraig tries it when his friend moves their fishing trip again. ‘Ah, I’m a bit disappointed. I’d been looking forward to it.’ His heart is pounding as if he had shouted. His friend says, ‘I know, me too,’ and that is the end of it. That evening he notices that he is not composing a speech.

          It will seem too minor to mention. That is the right size to practise on, because by the time it feels big enough you will not be able to say it calmly. Where saying it aloud is unwise or unsafe, tell it to yourself or put it on paper. That still keeps it off the pile.
      - type: exercise
        kind: choose
        title: In place of ‘fine’
        intro: Find a phrase or two for feelings of about three out of ten, to use with someone you trust.
        question: Which can you hear yourself saying?
        options:
          - I’m a bit disappointed
          - That stung slightly
          - I do mind, though not hugely
          - I’m getting a little frayed
          - I’m more nervous about this than I expected
          - Mostly fine, and partly not
          - I’m not sure how I feel about that yet
      - type: text
        kind: caution
        text: |
          If you say ‘fine’ because someone punishes any other answer, do not practise on them. That situation is the subject of ‘When a relationship is harming you’.
  - id: feeling-things-strongly-looking-capable
    title: Nobody helps the one who seems to be managing
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Honestly, I’m falling apart,’ says Ngozi, with a bright smile, while neatly stacking the chairs. Her friend laughs and says, ‘Aren’t we all.’ Ngozi goes home feeling that she has bared her soul and nobody cared.

          When words and manner disagree, people believe the manner. If you learned early to keep strong feelings off your face, the cover may now go on by itself. From inside, the distress is so loud that it seems it must be showing. From outside there is a well-dressed person making a joke.

          Something else adds to the confusion. What you can do may depend a great deal on your mood and on who is with you. Ngozi can chair a residents’ meeting on Tuesday and be unable to ring the dentist on Wednesday. People who saw Tuesday assume that Wednesday is a choice. She half thinks so herself, and wonders which of the two is the fake.

          Both are real. An ability that is there in one state can be out of reach in another.
      - type: text
        heading: Adding subtitles
        text: |
          You do not have to make your face match, or break down in order to be believed. You can tell the listener about the gap, and add a fact that they could not have guessed.

          Ngozi tries again the following week. ‘I know I look all right. I always do. I’ve had cereal for dinner nine nights running, and I sat in the car for an hour before I came in.’ She feels the smile arriving, and lets the sentence end without a joke. Her friend puts down the chair she is holding.

          Pick someone who has been decent with smaller things. It is your choice whether to tell anyone, and writing the subtitle for your own eyes is a reasonable place to stop.
      - type: exercise
        kind: record
        title: Picture and subtitle
        intro: Take one recent occasion when you came across as coping.
        fields:
          - label: What people saw
          - label: What it took, before or afterwards
          - label: One plain fact that would get this across
          - label: Who I might trust with it
      - type: text
        kind: caution
        text: |
          Doctors and therapists can be misled by a good front too. If keeping yours up leaves you unable to eat properly, wash or sleep, book a visit and describe your worst recent day. If it is hiding thoughts of suicide, go to ‘Need help now’, however well you look.
  - id: feeling-things-strongly-recovery-time
    title: The wedding takes three days
    minutes: 4
    blocks:
      - type: text
        text: |
          According to the calendar, the wedding is on Saturday from two until late. For Pari it begins on Friday, when she is too keyed up to eat much. It ends some time on Monday. She has a marvellous time, and on Sunday she picks a fight about a bath mat and wonders why she spoils everything.

          If you settle slowly, an event goes on in you after it has finished in the world. That holds for happy ones as much as sad. Delight, noise and six hours of faces all leave you stirred up, and while you are stirred up it takes less to tip you over.

          Most of us plan by other people’s recovery times. They can go from a funeral to the office, or from a party to a family lunch, so we book the same. It works better to learn your own figure and write the event into the diary at its true length.
      - type: text
        heading: What to put in the space
        text: |
          Good recovery is usually mild and familiar. Think of regular meals, an easy job for the hands, or a person you need not talk to. Lying in the dark going over everything you said keeps the event running.

          Give it an end as well, so that a quiet morning does not slide into a week of hiding. The purpose is to let you keep saying yes to big days.

          Be slow to believe conclusions that you reach in this stretch. The flatness after a high can feel like insight into your whole life.

          Before the next family celebration, Pari writes ‘landing’ across the following morning. She repots a plant and turns down brunch. She feels as raw as she did last time, but she knows what it is, and so does her wife.

          With children or shifts, a free morning may be a fantasy. Then look for ten minutes in between things, such as getting off the bus a stop early.
      - type: exercise
        kind: plan
        title: Book the landing
        intro: Look ahead for something that will stir you up, pleasantly or otherwise.
        ifPrompt: Which event will have ended, and when does the after-effect usually hit?
        thenPrompt: What will you keep that time for, and when will you rejoin things?
