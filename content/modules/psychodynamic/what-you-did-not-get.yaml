id: what-you-did-not-get
framework: PSYCHODYNAMIC
level: 3
concerns: [low mood, self-worth]
topics: [family, grief]
title: Mourning what you did not get
summary: Let something that was missing from your upbringing count as a loss, ease off trying to collect it, and take in what is on offer now.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-you-did-not-get-absence
    title: ‘Nothing bad happened, so why am I sad?’
    minutes: 5
    blocks:
      - type: text
        text: |
          On the bus, a father asks his small daughter what she thought of her day, and then waits for the answer. Yusuf, two seats behind, has to look out of the window until it passes.

          He was fed and clothed, and nobody hit him. His parents kept a shop open fourteen hours a day so that he could stay at school. He has no story to tell. It is only that he cannot recall either of them asking what he thought about anything.

          Things that did not happen leave no memories. You tend to find them as he did, by an ache when you see someone else getting them.

          And as soon as you do, a court opens in your head. One voice says that they should have known. Another says that they did their best and had it far worse. The case can run for decades, and while it runs you never quite get to feel anything, since it has not been settled whether you are entitled to.
      - type: text
        heading: No verdict needed
        text: |
          A loss does not need a culprit. There may have been excellent reasons, such as illness, poverty or their never having had it themselves. The reasons explain why you went without. You still went without.

          So try leaving the question of fault to one side, and making the sentence about you. ‘I would have liked to be asked’ accuses nobody, and no evidence about the shop can disprove it. You can be grateful and say it. You may also be angry, and nothing here asks you to forgive.
      - type: exercise
        kind: choose
        title: I would have liked
        intro: Read slowly and see whether any line aches. You can notice that and mark nothing.
        question: What was in short supply?
        options:
          - Being comforted when I was upset
          - Someone being curious about me
          - Being enjoyed
          - Hearing that they were proud
          - Having someone take my side
          - Being shown how to do things
          - Being allowed to be the child
      - type: text
        kind: caution
        text: |
          Work only from what you already know, with no searching of the past. If frightening memories come, or you begin to feel far away, stop and look around the room. Those are best gone into with a therapist.
  - id: what-you-did-not-get-going-back
    title: This time she will be impressed
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Mum, I got the job.’

          ‘Oh. Is it further to travel? Your cousin’s having her kitchen done.’

          You could have written her reply in advance. You could have done the voice. And yet you rang her first, before anyone who would have cheered, and now you are as winded as if it had never happened before.

          The surprise is the part to wonder about. In other matters you learn from experience. You do not keep trying a shop that closed years ago. But some part of you has been kept from the news about her, and sets off each time with fresh hope.

          It had good cause. A child cannot afford to conclude that a parent has not got it to give. It is much safer to think, ‘I haven’t found the right way yet.’ That keeps the parent good and leaves you something to try. The price is that every failure becomes yours, and calls for better news or a better way of putting it.
      - type: text
        heading: Hope in disguise
        text: |
          You may feel sure that you gave up long ago. But hope can look like a very carefully chosen present. It can look like a speech, rehearsed in the shower, that will finally make them see. Even a quarrel that you have at every visit may be a way of asking again.

          One thing to check is whether anybody gets it from them. Sunita has spent years trying to draw a tender word from her father. At a wedding she watches him with his brothers, his wife and his oldest friend, and he talks to each about parking. She had always thought that he was keeping it from her.

          Sometimes another person does get it, which hurts more, and is still no measure of what you deserved. You need not stop hoping today. It is a lot to see the round as you go through it.
      - type: exercise
        kind: steps
        title: The usual round
        intro: Pick one ordinary call or visit that left you flat. Put this down if it becomes more than sad.
        question: What did you picture beforehand, what did you offer, what came back, and what did you tell yourself after?
        hint: Notice if the last step is a plan for doing it better.
      - type: text
        kind: caution
        text: |
          If going back exposes you to cruelty or fear, you are under no duty to keep in contact. ‘When a relationship is harming you’ covers family too.
  - id: what-you-did-not-get-giving-up
    title: The day you stop waiting at the window
    minutes: 6
    blocks:
      - type: text
        text: |
          It tends to come at an unimportant moment. Sinéad is cutting up her mother’s toast in the care home when she thinks, quite calmly, ‘She is never going to say it.’ She has known this for thirty years. Now she believes it, and she cries on and off for a fortnight.

          Hope has been holding the grief at bay. While the thing might still come, nothing has been lost. So giving up can feel like getting worse, and like deserting the child who waited so faithfully.

          But waiting was also work. Afterwards Sinéad notices that she no longer dresses with care for these visits, or needs the evening to recover. She can see an old woman who likes marmalade. Some people grow closer at this point, and some visit less.

          You cannot force that day, and the hope will flare again. You can try the thought on briefly, or only read the words below.
      - type: audio
        title: Trying on ‘it may not come’
        script:
          - say: Choose a time when you feel fairly steady and have no driving to do. Let your eyes stay open if that is easier. You can end this at any line.
            pause: 5
          - say: Think of what you have been waiting to get from them. Give it a few simple words.
            pause: 15
          - say: It was a reasonable thing to want.
            pause: 10
          - say: Now try saying, it may never come from them. See what your body does.
            pause: 20
          - say: If something in you says no, not yet, let it have its way. If there is sadness, keep it company.
            pause: 25
          - say: See whether any part of you is tired of trying, and would be glad to sit down.
            pause: 20
          - say: Leave it there. Notice the room you are in, the age you are now, and what you will do next.
            pause: 8
      - type: exercise
        kind: record
        title: Both sides of giving up
        intro: Note what you found, even if it was only a refusal.
        fields:
          - label: The saddest part would be
          - label: What I could stop doing
          - label: Someone or something comforting for the next hour
      - type: text
        kind: caution
        text: |
          This concerns one hope about one person. If it spreads into hopelessness about everything, stop, and use ‘Need help now’ if you think of suicide. A sadness that stays heavy for weeks is a reason to see a doctor or a therapist.
  - id: what-you-did-not-get-elsewhere
    title: The right words from the wrong person
    minutes: 5
    blocks:
      - type: text
        text: |
          An elderly neighbour looks over the wall that Yaw has rebuilt. He runs his thumb along a joint and says, ‘That’s a proper job, son.’ It is nearly word for word what Yaw has wanted all his life.

          He says that the end is a bit out of true, and goes indoors feeling irritable.

          You might expect a hungry person to fall on food. More often, those who went without something are poor at taking it. It comes from the wrong person and thirty years late. To accept it can feel like settling the claim for a fraction of what is owed.

          And it hurts, since tasting the thing shows you exactly what you missed, and how little it would have cost.

          So it gets brushed off, or never noticed, and you go on believing that there is none about.
      - type: text
        heading: In pieces, from several places
        text: |
          Nobody can give you that childhood now. A partner or friend who is asked to make up the whole amount will fail, however much they love you.

          What adults can get is portions. There may be a friend’s mother who remembers what you don’t eat, or a nurse who tucks in the blanket. A workmate asks you to text when you are home. These people need never know what they are supplying. Some of it can come from you as well, in how you put yourself to bed when you are ill.

          The skill is in letting a portion land. That mostly means doing nothing for a few seconds, where you would usually make a joke or point out the fault. If the moment goes by too fast, you can take it in later, alone.

          That evening Yaw goes out to look at the wall, and lets himself hear the sentence again. His eyes sting. On Saturday he asks the old man’s advice about a gate.
      - type: exercise
        kind: plan
        title: Let a portion in
        intro: Think who in your present life has shown a trace of what you lacked.
        ifPrompt: What might they say or do, that you would normally wave away?
        thenPrompt: How will you keep it for a few seconds longer?
