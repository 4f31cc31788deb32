id: riding-out-an-urge
framework: DBT
level: 2
concerns: [stress, low mood]
topics: [habits, emotions]
title: Riding out an urge
summary: Let an everyday urge rise and pass without acting on it, and make room to choose what you really want.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: riding-out-an-urge-watching
    title: The half of an urge you never see
    minutes: 6
    blocks:
      - type: text
        text: |
          An urge makes a forecast. It says that it will keep on growing until you give in, so you may as well give in now. Your own experience seems to back this up, because every urge you have obeyed was still climbing when you obeyed it.

          That is like leaving every film halfway and concluding that films do not end. Left unfed, most everyday urges swell, wobble and sink. They often come back, and sink again. You can only learn this by staying to watch, a practice often called urge surfing.
      - type: audio
        title: Staying for the second half
        script:
          - say: Listen when you are off the road, with your eyes open or shut. You are free to give up partway.
            pause: 4
          - say: Find a small, harmless pull. It might be to check a message, to fidget, or to skip to the end of this.
            pause: 12
          - say: Where does your body feel it? Try the hands, the mouth and the chest.
            pause: 15
          - say: Give its strength a number out of ten.
            pause: 8
          - say: It may offer reasons. You need not reply. Go back to the spot in your body, and see what it is doing now.
            pause: 30
          - say: Take another reading. Higher, lower or level?
            pause: 10
          - say: Keep watching, as you would watch a pan to see if it will boil.
            pause: 35
          - say: One last number. Whatever it is, you have had an urge for two minutes, and it has not moved your hands.
            pause: 5
      - type: text
        text: |
          Fabio tries this with the itch to check the football scores during his daughter’s bath. It goes six, seven, seven. Then he starts picturing the table, and it jumps to nine.

          That is the usual snag: thinking about the thing you want feeds the urge, while feeling it in your thumb does not. He goes back to the thumb. By the time she is in her towel, he has forgotten to take a reading.
      - type: exercise
        kind: rate
        title: Two readings
        intro: Use a mild urge that is here now, or come back when one turns up.
        question: How strong is the pull?
        low: Gone
        high: Very hard to resist
        task: Follow it in your body for two minutes without acting. Thirty seconds is a fair first go. If it has risen, you may have caught it on the way up.
      - type: text
        kind: caution
        text: |
          This is for ordinary habits. Hunger is a need, so eat. A heavy drinker should get a doctor’s advice before sitting out cravings, as a sudden stop can be dangerous. If the urge is to harm yourself, do not sit and watch it. Open ‘Need help now’.
  - id: riding-out-an-urge-four-corners
    title: An urge only quotes tonight’s prices
    minutes: 5
    blocks:
      - type: text
        text: |
          Most nights at about eleven, Giulia wants to look up the woman who got the job she went for. The choice seems clear. Looking will be interesting, and not looking will be itchy and dull. On those terms, anyone would look.

          And those terms are accurate. The urge has not lied to her. It has shown her two results out of four, namely acting now and resisting now. It has left out how each will seem in the morning.

          One Saturday, in daylight, she fills in the lot.

          - Looking, at the time: a buzz, and a feeling of keeping an eye on things.
          - Looking, later: awake till one, feeling as if I have eaten something off.
          - Not looking, at the time: restless, and left alone with being disappointed.
          - Not looking, later: no great joy. She gets a bit less important.
      - type: text
        heading: Give the habit its due
        text: |
          It is tempting to write a sermon, with nothing good under acting and nothing bad under resisting. A list like that falls apart at the first test. The urge points out what you left off, and you stop trusting the rest. Giulia’s holds up because it has already admitted that the next ten minutes will be worse if she resists.

          The ‘later’ lines have the opposite weakness. Far-off things look small, so ‘bad for my wellbeing’ stands no chance against a buzz. Use something you can nearly taste, from the last time it happened.

          The weighing has to be done while you are calm. In the grip of an urge, all you need do is read what you wrote. If four lines are too many to read then, keep the one that hits hardest.

          You might fill in all four and find that the habit costs very little. In that case you can drop the fight and enjoy it.
      - type: exercise
        kind: record
        title: All four prices
        intro: Choose an everyday habit that you are in two minds about.
        fields:
          - label: The urge, and when it comes
          - label: Acting on it, in the first ten minutes
            hint: Be generous
          - label: Acting on it, the next day
          - label: Resisting, in the first ten minutes
            hint: Include what is horrible about it
          - label: Resisting, the next day or month
      - type: text
        kind: caution
        text: |
          Some things should not be priced up alone. Starving, making yourself sick, drugs and heavy drinking all belong with a doctor, who also needs to guide any stopping. If the urge is to hurt yourself, write no list of its good points. Go to ‘Need help now’.
  - id: riding-out-an-urge-delay
    title: Ask me again at twenty past
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Never again’ is a large thing to say to a craving. It has to be refused for the rest of your life, starting this second, and the mere idea makes you want one last go.

          ‘In ten minutes’ meets much less resistance. Nothing is being taken away, so there is little to panic about. And it breaks the link that makes a habit a habit, in which wanting is followed straight away by having.

          Time alone may not be enough, though. Ten minutes spent gazing at the thing is ten minutes of advertising. So you also put some distance in, enough that acting would take several steps. Each step is one more point at which you might wake up and choose.
      - type: text
        kind: example
        text: |
          A retired man bids on old cameras online, and has more than he can store or afford. His rule is that when his finger is over the button, he notes the time. He leaves the tablet in the bread bin and takes the rubbish down to the yard.

          In the first week the urge comes seven times. Twice he comes back up and bids. Three times he still wants the camera, but in a way he can turn down. Twice he gets talking to someone, and finds the tablet next morning when he goes to make toast.
      - type: text
        text: |
          The two bids matter. At the end of the wait you must really ask yourself again, and yes has to be a possible answer. If ‘later’ always turns out to mean ‘no’, you will see through it as fast as a child does. A yes after ten minutes is at least a decision.

          Distance need not involve stairs. Logging out, or pushing the thing to the far side of the bed, adds a step. And a two-minute wait that you keep teaches more than a long one you abandon.
      - type: exercise
        kind: plan
        title: Arrange the gap
        intro: Settle the details now, since you will not feel inventive at the time.
        ifPrompt: What will you catch yourself about to do?
        thenPrompt: Where will you put it, or yourself, and what will fill the wait?
      - type: text
        kind: caution
        text: |
          Urges to gamble, drink or take drugs often need more than a delay, and a doctor can point you to proper help. If you drink heavily most days, see one before you cut down, because stopping suddenly can be dangerous. An urge to hurt yourself is no case for bargaining, so take it to ‘Need help now’.
  - id: riding-out-an-urge-rebel
    title: Breakfast for dinner, and other small revolts
    minutes: 4
    blocks:
      - type: text
        text: |
          Listen to the tone of voice an urge uses. Some of them plead. Others say, ‘Why shouldn’t I?’

          That second kind has less to do with the thing itself than it seems. You have been good all day. You were on time, you were pleasant to fools, you did what the letter said. Now something in you wants proof that your life is still your own, and the nearest proof is whatever you are not supposed to do.

          This explains why sensible methods can make such an urge worse. A new rule, a habit tracker or a lesson like this one is yet more authority. The more unwise the act is said to be, the better it serves.
      - type: text
        heading: Keep the defiance
        text: |
          The wish to be ungoverned for a while is a healthy one. What has gone wrong is the aim, since the only person your revolt lands on is you. So look for something that feels like getting away with it, and leaves no bill.

          It has to break a rule you really feel. Herbal tea will not do, because everyone would approve. The best targets are the small laws you have obeyed for years without anyone enforcing them.

          Gwen lives with her son’s family and is tactful from morning to night. Her answer has been to stay up until three over card games she hardly likes. One day she tries something else. She takes the gold-rimmed plate that has been saved for best since 1979, and eats chips off it, in bed, with the door locked.

          She feels thoroughly wicked, and is asleep by midnight. After a few weeks the plate loses its charge, as these things do, and she moves on to swearing in Welsh at the family’s smart speaker.

          If you need to rebel every single day, it is worth asking what you are rebelling against, and whether any of that could change.
      - type: exercise
        kind: choose
        title: Pick your offence
        intro: Go for whichever gives you a slight feeling of ‘I couldn’t.’
        question: What harmless rule could you break today?
        options:
          - Use something I have been saving for best
          - Abandon a worthy book halfway
          - Wear something absurd under ordinary clothes
          - Have breakfast food at night
          - Sleep with my head at the wrong end
          - Sing rude words to a respectable tune
          - Give someone in the newspaper a moustache
          - Pull a face behind a closed door, and leave it at that
