id: less-judging
framework: DBT
level: 2
concerns: [self-worth, relationships]
topics: [attention, shame]
title: Going easier on the judgements
summary: Notice the verdicts you pass on yourself and others, and say what you mean in words that stir up less.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: less-judging-verdict-or-preference
    title: Is coriander disgusting?
    minutes: 4
    blocks:
      - type: text
        text: |
          One person says that coriander is disgusting, and another that it is delicious. You could send the leaf to a laboratory and they would find neither quality in it. Each speaker has taken something that happens in their own mouth and announced it as a fact about the plant.

          That is what a judgement does. ‘I don’t like this’ turns into ‘This is bad’, and the ‘I’ drops out of sight. With herbs it hardly matters. It starts to matter when the subject is a person.

          Dieter likes to get to the station with half an hour in hand. His partner likes to step on to the train as the doors close. For years, each has known the truth about the other, which is that one is neurotic and the other irresponsible. There is nothing to be done with those words except deny them.

          On one trip Dieter says, ‘I really hate running for trains.’ It is the same dislike, as strong as ever. But his partner has nothing to defend, and admits to hating platforms. Two preferences can be haggled over. They are currently trying fifteen minutes.
      - type: text
        heading: Put yourself back in the sentence
        text: |
          Going easier on judgements does not require you to like everything. You may end up stating your tastes more boldly, since ‘I want’ and ‘I can’t stand’ show more of you than a ruling does. That is partly why verdicts are tempting. They let you have your way without being seen to want anything.

          It works on the ones about yourself too. ‘My voice is horrible’ sounds like something everyone must agree on. ‘I don’t like hearing my voice’ leaves room for the people who do.

          Some things go beyond taste, such as cruelty. For those, say what harm was done. But a surprising share of a day’s verdicts turn out to be coriander. Food, music and weather are the easiest places to begin.
      - type: exercise
        kind: record
        title: Three translations
        intro: Write a verdict that you have passed lately, then say it again starting with ‘I like’, ‘I dislike’ or ‘I wish’.
        fields:
          - label: One about a thing
            hint: ‘This town is a dump’ might become ‘I wish there were somewhere to go at night’
          - label: One about another person
          - label: One about me
  - id: less-judging-counting
    title: An hour with a pocketful of beans
    minutes: 4
    blocks:
      - type: text
        text: |
          Cora thinks of herself as easy-going. Before a trip to the market, she puts twenty dried beans in her left pocket, meaning to move one across each time she judges something.

          Stupid place to park. Lovely baby. Awful coat. I look a fright in that window. Daylight robbery. She runs out of beans before she reaches the fish stall.

          Judging is so constant that it passes for seeing. You cannot do much about a habit that you never catch in the act, so the first drill is only to count. You make no attempt to stop, and you do not ask whether the judgement is right. The coat may well be awful.

          Counting does something by itself, though. In order to move the bean, you have to step back and recognise, ‘That was a judgement.’ For that instant it is a thing your mind did, and no longer a plain feature of the coat.
      - type: text
        heading: What goes in the tally
        text: |
          Count anything that marks a thing as good or bad, or says how it ought to be. Include the approving ones, since they come from the same marking scheme. Plain facts, like ‘That bus is late’, stay out. ‘Useless buses’ goes in. When in doubt, count it and move on.

          Pen marks or fingers do as well as beans. A high total means that you were paying attention, and it will probably rise as you get sharper.

          The pattern is more interesting than the number. Cora notices that hers come thickest while she is queuing with sore feet. She also notices that each remark about another woman’s looks is followed, within seconds, by one about her own.

          Stop when the hour is up, or after ten minutes if that is what you have. Leave this drill out if counting tends to become a compulsion for you, or if the tally is turning into evidence against yourself.
      - type: exercise
        kind: choose
        title: Choose your hour
        intro: You want a stretch with plenty to react to and nothing very painful in it.
        question: When will you keep count?
        options:
          - On a bus or a train
          - Going round the shops
          - Scrolling through my phone
          - Watching the news or a talent show
          - While cooking and clearing up
          - In a dull meeting or class
          - Looking out at the street
  - id: less-judging-consequences
    title: Bad for what, and for whom?
    minutes: 5
    blocks:
      - type: text
        text: |
          When a carpenter calls a plank bad, she means something exact. It has a split, and a shelf made from it would give way. It might do very well for kindling. The word is a short way of stating what will follow, and she could give you the long way if you asked.

          ‘Good’ and ‘bad’ mostly start out like that. Then we forget the long version, and the badness seems to soak into the thing itself. ‘I was bad last night’ has stopped being about any result. It is a stain, and all you can do with it is feel ashamed.

          The practice is to unpack the word again. Say what happened, what it led to, and how you feel about that.
      - type: text
        kind: example
        text: |
          Curtis has two entries on his conscience. He was bad on Saturday, because he stayed in bed until noon. And he is a bad grandson.

          He unpacks the first. He stayed in bed, so the washing was done on Sunday instead. He looks for further consequences and cannot find any.

          He unpacks the second. He has not rung his grandmother for five weeks. She has few callers, and has probably been listening for the phone. He feels sorry about that, more sharply than when he was only a bad grandson. He rings her from the bus.
      - type: text
        text: |
          Under one label, those two had felt the same. Spelt out, one vanished and the other told him what to do. So there is little danger that dropping the word will let you get away with things. Consequences are often harder to dodge than verdicts.

          The same holds when someone else is at fault. ‘That was a terrible thing to do’ can be shrugged off as your opinion. ‘I waited an hour in the rain’ stays put.

          Most actions have more than one result, so include the welcome ones. Staying up late may have cost you a clear morning and given you the only quiet hour of the day. With both in view, you can decide whether it was a fair price.
      - type: exercise
        kind: prompts
        title: The long version
        intro: Take some small thing that you recently called bad, lazy or wrong. It can be a wet Tuesday, if you would prefer to keep yourself out of it.
        questions:
          - What happened, with no marks awarded?
          - What did it lead to, wanted or unwanted, and for whom?
          - Is there anything in that you would like to change?
  - id: less-judging-tone
    title: But all I said was ‘fine’
    minutes: 5
    blocks:
      - type: text
        text: |
          Try saying ‘You’ve loaded the dishwasher’ in three ways. Say it as good news. Say it as a bare fact. Then say it with a small pause before the last word, and a breath out through the nose.

          The third has no judging words in it, and anyone would know that they had been judged.

          Once people start minding their language, the verdicts often move house. They turn up in a sigh, a raised eyebrow or a specially patient voice. This can be harder on the listener than a plain complaint, since there is nothing to answer. If they object, you can say, ‘I didn’t say anything.’

          Dagmar is showing her father how to send a photo, for the fourth time. She is proud of not having said one critical thing. Then he puts the phone down and says, ‘I’ll manage without. I can hear you being nice.’

          She asks herself what the voice would have said if it had words. The answer is, ‘You should know this by now.’ Under that is something simpler, which is that she is tired, and it scares her to see him forget things.
      - type: text
        heading: Use the sigh as a bell
        text: |
          There is little point in clamping down on your face. Treat the sound as notice that a ‘should’ has gone by, and find out what it was. Then you can go back to the facts, or say the real thing, such as ‘I need a break, shall we try after tea?’ The tone tends to follow.

          Listen to how you speak to yourself as well. ‘It’s eleven o’clock’ can be the time, or it can be a whole speech about your character.

          Keep this for your own sighs. Other people’s may mean a bad back, and some voices are naturally flat or sharp. Catching one of yours today, even hours afterwards, is a start.
      - type: exercise
        kind: rate
        title: Read it like a weather report
        intro: Think of a plain fact about your day that you have been saying to yourself with an edge, such as ‘The bed isn’t made.’
        question: How much does that sentence sting?
        low: No sting
        high: A sharp one
        task: Say it once in your usual way, and notice what your face and breath do. Then let your forehead go, and say it twice more like an announcer giving the wind speeds.
  - id: less-judging-judging-the-judging
    title: Told off for telling yourself off
    minutes: 5
    blocks:
      - type: text
        text: |
          A stranger’s child is screaming in the supermarket, and you think, ‘What hopeless parents.’ Then you think, ‘What a nasty thing to think. I’m so judgemental.’ Then, since you have been reading about this, ‘And now I’m judging myself. I can’t even do that right.’

          Each layer feels like a correction of the one below. All of them are the same activity, pointed at a new target. Nearly everyone who starts noticing their judgements goes through a spell of this, and for a while feels like a worse person than before.

          It helps to be clear about what is being asked. The first thought is not up to you. Minds sort things into good and bad at great speed, often in phrases picked up long ago from other people. A judgement can pass through your head without being your considered opinion.

          What you can choose is whether to build on it. And you can stop building at any floor, by describing the last thing that happened. ‘A judgement went by.’ If you only wake up at the third layer, describe that one. There is no need to go back and undo the others.
      - type: text
        kind: example
        text: |
          Dov volunteers at a night shelter, and is horrified by some of what crosses his mind about the guests. For months he has made up for each thought with an hour of private disgust at himself. It has made him stiff and over-polite, and he has been thinking of giving up.

          He tries saying, ‘There’s one,’ and going on pouring the tea. The thoughts come about as often as before. But they take up two seconds each, and he has attention left over to learn who takes sugar.
      - type: text
        text: |
          It may seem that without the self-reproach you would be letting the thought stand. But punishing yourself does nothing for the person you judged. If you want to do right by them, look again, and see what the verdict left out. That parent in the supermarket may be very near tears.
      - type: exercise
        kind: plan
        title: Stop at the next floor
        intro: Choose words with no scolding in them.
        ifPrompt: Which kind of judgement do you most dislike catching in yourself?
        thenPrompt: What will you say, if only ‘oh’, and what will you turn back to?
      - type: text
        kind: caution
        text: |
          If guilt about your own thoughts fills much of the day, or you feel driven to confess or cancel them, describe this to a doctor or a therapist. It is a known difficulty, and there is help for it.
