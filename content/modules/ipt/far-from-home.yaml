id: far-from-home
framework: IPT
level: 3
concerns: [low mood, stress, relationships]
topics: [change, loneliness, identity]
title: Far from home
summary: Pin down what you miss, stay honestly in touch with the people you left, and become known where you are now.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: far-from-home-homesick-for
    title: The right bread, and it still wasn’t right
    minutes: 5
    blocks:
      - type: text
        text: |
          It takes Tenzin five months and two buses to find a shop with the proper flour. He makes the bread that he has been dreaming of, and it comes out well. He eats it standing in a shared kitchen and feels worse than before.

          So it had not been the bread. Going back over the picture in his mind, he sees what else is in it. It is early, people are wandering in half awake, and nobody is being polite. He misses being among people without having been invited.

          Homesickness presents itself as a longing for a whole place, and the only cure for that is a ticket. Looked at closely, it is usually made of particular things.

          Some belong to the senses, such as hills or a kind of rain. Some are people. And some are about who you were there: a person who knew how things worked, and whose family name meant something at the shop.

          These need different answers. A few can be found here, and a few have a cousin here. Others cannot be replaced and deserve to be grieved for, above all if you did not choose to leave or cannot return. Missing them does not show that coming was a mistake.
      - type: exercise
        kind: record
        title: Look closely at one picture
        intro: Take an everyday scene from home that keeps coming back. Choose a peaceful one, and stop if frightening memories come with it.
        fields:
          - label: Where it is, and what time of day
          - label: Who is there, and how they treat me
          - label: What I am in that scene that I am not here
          - label: Anywhere here that has had a trace of it
            hint: Leave this empty if nothing has yet
      - type: text
        text: |
          The next Sunday, Tenzin makes the bread again, earlier, and leaves the kitchen door open. A housemate comes down in a dressing gown, takes a piece and reads her phone. She puts jam on it, which is all wrong. They hardly speak.

          It is the nearest he has come. Nothing here will do for the mountains, and he has put a picture of them over the sink, where people sometimes ask about it.
  - id: far-from-home-calls
    title: Living by the clock of another country
    minutes: 5
    blocks:
      - type: text
        text: |
          You always know what time it is there. You know what they had for dinner and what the neighbour said. It is possible now to move across the world and go on spending every evening at home.

          Those calls are real support, and nobody should shame you out of them. But they have an unfair advantage. On one side are people who have loved you for years. On the other is a stiff half hour with someone who cannot yet pronounce your name. On any given night the call wins, and so the stiff half hours never add up to anything.

          Some people go the opposite way, and stop ringing because it hurts. They end up with nobody in either place.

          You need both, for different things. The people there know who you are. Only someone here can bring soup or lend a ladder. So look less at how much you call than at when, and at what it displaces.
      - type: text
        kind: example
        text: |
          Tala works abroad, and her children are with her mother. Their bedtime call is sacred and she would not move it for anyone. But she also spends her one free day in her room, with the line open to one relative after another.

          She tells her sister, ‘I’m going to be out on Sunday afternoons. I need to know someone here in case I’m ever ill.’ Her sister says that she is forgetting them already.

          Tala goes to the park where other women from the islands gather, and sends a picture. The next week her sister wants to know what the tall one said about her employer.
      - type: text
        text: |
          Those who stayed behind may fear losing you, so say when you will ring as well as when you will not. Recorded messages help, since they can wait until the local day is over. Having something to tell often improves the calls.

          A very small version is to keep the phone in your pocket for the first five minutes of a break.
      - type: exercise
        kind: plan
        title: One hour that belongs to here
        intro: Leave your most precious call exactly where it is.
        ifPrompt: When do you usually ring home while there are people around you could be with?
        thenPrompt: What will you do with that time, and when will you ring instead?
      - type: text
        kind: caution
        text: |
          Someone who demands that you stay on the line and prove where you are, and frightens you if you don’t, is doing more than missing you. Before cutting down those calls, read ‘When a relationship is harming you’.
  - id: far-from-home-another-language
    title: You are funny in your own language
    minutes: 5
    blocks:
      - type: text
        text: |
          By the time you have built the sentence, the talk has moved on. So you smile. People here think of you as sweet and rather quiet, and your friends at home would not recognise the description.

          It can happen without a change of language, too. Your warmth comes over as pushy, or your good manners as cold. In either case there is a particular loneliness in being liked as somebody else. It is tiring as well, and by evening you may have no words left in any tongue.

          The tempting plan is to wait, and be yourself once you are fluent. That could be years, and meanwhile people are settling their idea of you. It is better to let some of your character through now, with the mistakes in.
      - type: text
        heading: Give them a glimpse
        text: |
          Zita taught history for twenty years and was known for her sharp tongue. Now she stacks shelves and says ‘no problem’. One night, as a manager goes by, she tells the woman beside her, ‘In my country we say, he is looking for the horse while sitting on it.’

          It needs explaining, and the explaining takes a while. Then the woman laughs so hard that she has to put down the tins. She asks for another the next night. Zita tells her, ‘In my language I am very clever, you know,’ and the woman says that she had begun to suspect it.

          One listener is far easier than a table, because one person has to wait for you. Doing something together helps as well, since skill and kindness show without grammar.

          The effort should not all be yours. You can ask people to slow down, or to learn your name properly. Anyone who treats an accent as stupidity is making their own mistake. And an hour with people who share your first language is a rest that you may need in order to go on.
      - type: exercise
        kind: choose
        title: Letting a bit more through
        intro: Think of the quality that people at home would mention first about you.
        question: How could one person here get a sight of it?
        options:
          - Translate a saying or a joke, however badly
          - Prepare one good story in advance
          - Tell them what I did before I came
          - Cook, mend, play or make something with them
          - Say ‘Wait, I have an opinion’ and take my time
          - Explain how this is done where I come from
          - Show a photo of me in my element, with no speech needed
  - id: far-from-home-going-well
    title: The photo in front of someone else’s car
    minutes: 5
    blocks:
      - type: text
        text: |
          Perhaps they sold something to send you. Perhaps they told you not to go, or they are living through things that make your troubles look small. Whatever the reason, when they ask how it is, you say that it is wonderful, and hold the phone so that the damp does not show.

          It is a loving sort of lie, and it has a price. The people best able to comfort you no longer know that you need it. You come off each call lonelier. And since you are doing so well, they may ask for more money, or send a cousin to stay.

          Those who went before you probably did the same. That is partly why you expected it to be easier, and why you think that you alone are failing.

          There is no need for a general confession. One person at home who has the true picture makes a great difference. Choose someone who can hold a worry without spreading it, and tell them what you want done with it. Otherwise they may leap to ‘Come home.’
      - type: text
        kind: example
        text: |
          The whole street saw Vusi off. Ten months later he is washing cars and sharing a room with three men. He rings an uncle who spent the nineties abroad and came back with a famous leather jacket.

          ‘It’s harder than I’ve been saying. I’m not giving up, and don’t tell my mother. I wanted somebody to know.’

          His uncle is silent, and then says that he slept in a bus station for most of his first winter. The jacket was borrowed.
      - type: exercise
        kind: prompts
        letter: true
        title: The letter with the damp in it
        intro: Write to someone at home, knowing that it stays here. Afterwards, see whether there is one sentence you could really send.
        questions:
          - What is an ordinary day like for you, including the bad parts and anything you are quietly proud of?
      - type: text
        kind: caution
        text: |
          If you have been low or sleepless for weeks, or memories of what you left keep breaking in, see a doctor. You can ask for an interpreter and ask what is kept confidential. Groups that support migrants or students often know where care is free.

          Go to such a group first if the truth could bring threats from home, or if someone here holds your passport or your wages. ‘When a relationship is harming you’ explains how to seek help privately.
  - id: far-from-home-going-back
    title: A visitor in your own street
    minutes: 5
    blocks:
      - type: text
        text: |
          You were ready to feel foreign when you left. Nobody warns you about feeling it when you return. The bakery is a phone shop. Your friends have jokes that you were not there for. Someone says that you have picked up an accent, and it is not a compliment.

          While you were away, each side kept a still picture of the other. You were homesick for the place as it was on the day you went. They have been saving a seat for the person who left. Both pictures are out of date, and each of you can feel a little cheated.

          It often hurts that they ask so little. Years of your life get two minutes, and then it is back to somebody’s extension. They may not know what to ask. They may also hear every ‘over there’ as a remark on their having stayed. And things happened to them, too, which you may have been equally slow to ask about.
      - type: text
        kind: example
        text: |
          Four days into her first visit in six years, Uma has quarrelled with her brother about the traffic, the plastic bags and their father’s diet. He says, ‘You come for three weeks and inspect us.’

          That night on the roof she asks what it was like when their father was in hospital. She had followed it all by message and thought that she knew. He talks for an hour. Near the end he asks, for the first time, whether she has friends over there.
      - type: text
        text: |
          It helps to meet your people as you would someone you used to know well and would like to know again. Time with one of them, doing something ordinary, does more for that than a round of welcome dinners.

          You may find that you now miss each place from the other. Many people who have moved never get back to having a single home, and are best understood by others who have done it, from whatever country. If no visit is near, or possible, one of the questions below could go into your next call.
      - type: exercise
        kind: prompts
        title: Updating both pictures
        intro: Choose one person who stayed.
        questions:
          - What have they lived through since you left that you know only as a headline?
          - What would you ask them about it?
          - Which one change in yourself would you most like them to know?
