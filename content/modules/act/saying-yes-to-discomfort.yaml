id: saying-yes-to-discomfort
framework: ACT
level: 2
concerns: [anxiety, low mood]
topics: [fear, purpose]
title: Discomfort worth having
summary: Decide which uncomfortable things are worth doing, do them at a size you can manage, and judge them by what you took part in.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: saying-yes-to-discomfort-willing
    title: Nobody wants to put a hand down the drain
    minutes: 4
    blocks:
      - type: text
        text: |
          If your only door key fell into a blocked sink, you would roll up your sleeve. You would not first try to feel positive about grey water. You would be disgusted from start to finish, and you would get the key.

          So you already know how to be willing. It means agreeing to have an unpleasant experience because it comes attached to something you are after. Wanting and liking are feelings, which turn up or fail to. Willingness is nearer to an action, and can be done on a day when both are absent.

          With emotions, we forget this. Told to accept our nerves, we suppose we are meant to stop minding them. We look inside, find that we still mind very much, and decide that we are not ready.

          Helga, who is 81, has been invited to a lunch club. Her hearing is poor and she dreads having to say ‘Pardon?’ all through the meal. For months she has asked herself whether she wants to go, and the answer has been no. It is a truthful answer, and will probably never change.

          One day she puts it differently. ‘Will I be embarrassed six or seven times, in return for a hot dinner with people?’ She thinks it a steep charge. She rings up and books the minibus.
      - type: text
        heading: A real question allows a no
        text: |
          You would not put your arm in that sink for a bent paper clip. Some discomfort buys nothing, and some is a sign of danger or bad treatment. There is no merit in saying yes to those. Even with something safe and worthwhile, you may look at the price and say, ‘Not today.’ Said knowingly, that keeps the choice in your hands.
      - type: exercise
        kind: rate
        title: Change the question
        intro: Think of one safe thing you have been avoiding because of how it would make you feel.
        question: How willing are you to have that feeling in order to do it?
        low: No deal
        high: I’ll take the deal
        task: First say, with as much feeling as you like, ‘I don’t want this and I won’t enjoy it.’ Let that stand. Then name the exact discomfort, guess how long it would last, and ask, ‘Will I have that, in return for this?’
  - id: saying-yes-to-discomfort-what-for
    title: What are these sweaty palms buying?
    minutes: 5
    blocks:
      - type: text
        text: |
          Two men are in the same beginners’ Spanish class, and both hate being asked to speak.

          Ian is there because he has read that you should get out of your comfort zone. When his turn comes and his face burns, the burning is all there is. He lasts three weeks.

          Jabari’s son has married a woman from Peru, and her mother is coming in the spring. He wants to be able to ask her if she slept well. His face burns every bit as much. But while it does, he is thinking about a breakfast table.
      - type: text
        text: |
          Discomfort has an unfair advantage over purpose. It is here, in the body, in full detail, while the reason is somewhere off in the future. Unless you bring the reason into the room on purpose, you are weighing something against nothing.

          For that, it has to be about as vivid as the fear. ‘Personal growth’ will not stand up to a pounding heart. A face or a particular scene might. Keep asking ‘so that what?’ until you reach something you can see.

          One answer needs care, which is ‘so that I stop being anxious’. It is a reasonable wish, and the module ‘Facing a fear in steps’ deals with fear directly.

          As a reason to carry in with you, though, it lets you down at the worst point. Every surge of nerves suggests that the plan is failing. A breakfast table is unaffected by how nervous you get.

          Now and then you will ask what it is all for and find nothing there. Perhaps you only felt you ought to be the kind of person who does this. Ian may have been quite right to leave, and to save his courage for something he cares about.
      - type: exercise
        kind: prompts
        title: Follow it to the breakfast table
        intro: Take something uncomfortable that is coming up, and that you have some choice about.
        questions:
          - What will you have to feel?
          - You would go through that so that what? Keep going until you reach a person or a scene.
          - Which word or two could bring that to mind at the hardest moment? A name alone can do it.
      - type: text
        text: |
          Put those words where you will meet them at the time, such as the back of your hand or the title of the calendar entry.
  - id: saying-yes-to-discomfort-limits
    title: Twenty minutes, with your coat off
    minutes: 5
    blocks:
      - type: text
        text: |
          There are two ways to make a daunting occasion smaller. You can go for the whole evening and be only slightly there, near the exit, eyes on your phone. Or you can go for twenty minutes and be there altogether.

          The first is the one most of us pick, and it is poor value. You pay three hours of strain and meet nobody. You come home with fresh evidence that such things are grim.

          The second uses the kind of limit that you can really enforce. How long, where and with whom are all yours to set, as tightly as you please. Inside that fence, you let the feelings do whatever they do, and give yourself to the thing.

          The limit that fails is ‘I’ll stay as long as I don’t get too anxious’. It sounds sensible. But it makes you spend the visit taking your own temperature, and it hands the decision to the very feeling you were trying to get free of.
      - type: text
        kind: example
        text: |
          Harpreet has not been to the temple kitchen since her divorce. She decides on half an hour, on a weekday, rolling bread only. For that half hour she will take a place in the middle of the table and answer whoever speaks to her.

          At ten minutes she badly wants to bolt, and goes on rolling. At thirty she is almost enjoying it, and someone asks her to stay and serve. She stays two hours, gets cornered by an aunt, and cannot face going back for a month.

          On her second try she leaves at thirty minutes, in the middle of a good conversation.
      - type: text
        text: |
          Keep to your limit even when things go well, at least at first. You can afford to be wholehearted because you trust the fence. You may always leave, of course, if you are unwell or unsafe.

          If you cannot picture joining in fully for twenty minutes, shorten the time until you can. Ninety seconds of real talk on a doorstep is a complete one of these.
      - type: exercise
        kind: record
        title: Build the fence
        intro: Pick a safe occasion that matters to you and that you are tempted to skip.
        fields:
          - label: Where I will go, and which part of it
          - label: When I will leave, by the clock
          - label: How I usually keep one foot outside
            hint: Phone, coat, helping in the kitchen all night
          - label: What I will do instead while I am there
  - id: saying-yes-to-discomfort-scoring
    title: A better answer to ‘How did it go?’
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘How was your niece’s concert?’

          ‘Bad. I was on edge from the moment I sat down. It eased off a bit in the middle, then it came back.’

          ‘What did she play?’

          ‘Oh. The trombone. She had eight bars on her own, actually. She looked for me afterwards and I waved the programme.’

          The first answer is a medical bulletin. The concert does not appear in it. After a long spell of anxiety or low mood, many people report on everything this way, without noticing that they do.
      - type: text
        text: |
          The way you score an outing decides what you do next. If success means feeling calm, then the concert was a failure, and staying at home would have been a triumph. Follow that scoring faithfully and it leads to a very quiet life.

          It also marks you on the one part you could not control. Whether dread turned up was largely luck. Going in, listening and waving were yours.

          So try telling it by what you took part in. There is no need to pretend you had a lovely time. ‘I felt dreadful, and I heard her solo’ holds both facts, and gives the second its proper place.
      - type: exercise
        kind: steps
        title: Tell it again in verbs
        intro: Choose a recent outing or call that you wrote off because of how you felt.
        question: From setting out to coming home, what did you do, see or join in with?
        hint: Start each line with an action. If you turned back at the gate, ‘got to the gate’ goes in.
      - type: text
        heading: This scoring can be stricter
        text: |
          Sometimes it marks you down. You might get through a wedding in perfect calm by spending it in the car park, and the old system would call that a good day. The new one notices that you missed the wedding.

          When your list comes out thin, treat it as a guide to the next occasion. Pick one thing you would like to be able to put on it, such as having spoken to the bride. And the next time someone asks how it went, see if you can get one event into your answer ahead of the bulletin.
      - type: text
        kind: caution
        text: |
          Pain or a crash in the days after an outing does belong in the score, and is a reason to do less. And if dread or low mood has been shrinking your life for a month or more, give the full bulletin to a doctor or a therapist. They will want to hear it.
