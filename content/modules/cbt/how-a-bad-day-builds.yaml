id: how-a-bad-day-builds
framework: CBT
level: 1
concerns: [stress, low mood, anxiety]
topics: [emotions, overthinking]
title: How a bad day builds
summary: Take one bad moment apart, see what keeps it going, and choose a small place to change it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: how-a-bad-day-builds-five-parts
    title: Five things happened at ten past nine
    minutes: 5
    blocks:
      - type: text
        text: |
          By evening, a bad day has usually set into one lump. Ask what was wrong with it and the honest answer is ‘everything’. That is hard to do anything about.

          Cognitive behavioural therapy, or CBT, starts by going much smaller. You pick a single minute when your mood dropped, and lay it out in five parts. Something happened. A thought went through your mind. You felt an emotion, your body reacted, and you did something.

          At the time, all five arrive together. Seeing them on separate lines shows how much of the moment was the event, and how much came after.
      - type: text
        kind: example
        text: |
          At ten past nine, Marek opens the washing machine and finds Sunday’s load, still wet and starting to smell. That is the event.

          His thought is, ‘I can’t even manage socks.’ The feeling is shame. In his body, his arms go heavy. His action is to shut the door on the washing and lie down with his phone.

          Written out, one thing strikes him. The first line is about laundry. By the second line, the subject has changed to what kind of man he is. He had not noticed it change.
      - type: text
        heading: Where the lines blur
        text: |
          Keep the event to what a camera would have caught. ‘She snubbed me’ already has a thought mixed in. The camera saw her walk past without speaking. You may be right about the snub, but it goes on the thought line.

          Thoughts also dress up as feelings. ‘I feel like nobody cares’ is a thought, and the feeling beside it might be lonely. As a rough guide, a feeling fits in one word and a thought needs a sentence.

          Sometimes you will find no thought at all. Leave the gap and start with whichever part you recall best. Even two lines out of five give you more to work with than ‘everything’.
      - type: exercise
        kind: record
        title: One minute, taken apart
        intro: Choose a small dip from today or yesterday, about the size of wet washing. Fill in the lines in any order.
        fields:
          - label: What happened
            hint: Only what a camera would show
          - label: What went through your mind
            hint: The exact words, or a picture
          - label: What you felt
            hint: One word for each emotion
          - label: What your body did
            hint: Tight, hot, heavy, jumpy
          - label: What you did next
            hint: Going quiet or putting it off counts
  - id: how-a-bad-day-builds-loop
    title: Why it is still going at teatime
    minutes: 5
    blocks:
      - type: text
        text: |
          How can something that took ten seconds at breakfast still be with you at five o’clock? Left alone, many feelings fade. When one lasts all day, it is worth asking what keeps topping it up.

          Often the answer is the very thing you did to cope. Your response to one moment becomes the start of the next.

          Say you give a customer the wrong change. You think, ‘I’m slipping,’ and feel a jab of fear. To make up for it, you work through your break. By two you are hungry and your eyes ache, so you ring up the same loaf twice. Now ‘I’m slipping’ seems to have proof. You decide to skip the afternoon break as well.

          Draw that with arrows and the last one points back to the first. Mistake, fear, no rest, mistake. CBT calls this a vicious circle.
      - type: text
        heading: Every step made sense
        text: |
          Nothing in that day was foolish. Working through the break eased the fear for a while, which is exactly why you would do it again. Most loops have a step like this, one that pays you now and charges you later. The relief comes in seconds and the cost comes hours on, so the two never look related.

          To find your own loop, start at a bad moment and keep asking, ‘And what did that lead to?’ Stop when you meet something you have already written.
      - type: exercise
        kind: steps
        title: Follow the arrows
        intro: Think of a day that went downhill in a familiar way. On a foggy day, two entries will do, what you did to cope and what came of it.
        question: What led to what, from the first bad moment until you were back where you began?
        hint: Write ‘relief’ beside any step that helped for a short while.
      - type: text
        text: |
          Your list may refuse to bend into a circle. Some days are a straight line of blows from outside: the bus, the bill, the pain, the rude official. Nothing you did kept that going, and there is no need to hunt for your part in it.

          If it does join up, you have learned something useful. You can work on what keeps a bad day turning without ever finding out what first set it off.
  - id: how-a-bad-day-builds-weak-link
    title: Go for the loosest link
    minutes: 4
    blocks:
      - type: text
        text: |
          It seems only sensible to tackle the worst part of a problem first. On a bad day, the worst part is the feeling. So people order themselves to cheer up or calm down, and then feel worse for failing.

          Feelings take very few orders. But they are tied to your thoughts, your body, your actions and your surroundings, and each of those keeps the others going. A ring like that can be opened anywhere. You are free to pick the place that costs you least.
      - type: exercise
        kind: choose
        title: Where is there some give?
        intro: Bring to mind a slump you fall into often. Look for a change you could manage while still feeling bad, then try it the first chance you get today.
        question: Which of these would take the least effort in the middle of it?
        options:
          - Moving the thing that sets me off out of sight
          - Going to another room or facing another way
          - Seeing to hunger, thirst or cold
          - Writing down the thought so I can check it later
          - Waiting five minutes before my usual escape
          - Doing the first bit of the job I am dodging
          - Keeping a plan I would normally cancel
      - type: text
        heading: Easy is a good reason
        text: |
          Philomena is 78, and her son phones less than he used to. On Sundays she waits in the hall by the telephone, thinking she has been forgotten. She puts off lunch in case he rings. By three she is cold and hungry, and if he does call she is short with him. The calls get briefer.

          She tries telling herself that he is only busy. She does not believe it, so that link holds. The following Sunday she props the kitchen door open and has her soup at noon. He rings at four. She is still hurt, but she has the patience to ask about his week, and they talk for longer.

          Soup has done nothing about how rarely he calls. That may need a frank talk one day. It has left her in a better state to have one.

          You might suspect that the easy link is a way of ducking the real issue. Judge by what happens in the hour afterwards. If you are a little more able to face things, it was worth doing. If nothing shifts, try another link. And when every one of them feels stuck, spotting the moment and saying ‘this is my loop’ is a start.
  - id: how-a-bad-day-builds-visible-change
    title: What would better look like from across the street?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I want to feel like myself again,’ Idris tells his cousin.

          ‘How would I know if you did?’

          ‘I’d be happier.’

          ‘Say I lived opposite and could only see your flat. What would be different?’

          He thinks. ‘The blind would be up before noon. You’d see me go out with the football bag on Wednesdays.’

          ‘Every Wednesday?’

          ‘One would be a start.’
      - type: text
        heading: Why the view from outside helps
        text: |
          Wanting to feel better is a fair wish, but it gives you nothing to do on a Tuesday morning. It is also hard to measure, because your mood does the measuring. On a low evening it will report that nothing has ever improved. A blind that went up on four days out of seven is harder to argue with.

          This is why CBT asks for goals that someone could see. There is a further reason. What you do may change weeks before how you feel. If you watch only the feeling, you could give up on something that has begun to work.

          Look out for goals that are really an absence, such as ‘stop moping’ or ‘worry less’. A neighbour cannot see you not worrying. Ask what you would be doing with that time, and write that down.

          Check, too, that the change is yours to make. Idris can turn up at football, though he cannot make the others glad to see him. And fit it to the health and money you have now, which may differ from what you once had.
      - type: exercise
        kind: prompts
        title: A change someone could see
        intro: Describe ordinary things, with a time or a place where you can. The first question is enough by itself if you are worn out.
        questions:
          - If things were a little better, what would an onlooker see you doing?
          - How often does that happen now, and how often would count as progress in a month?
          - What small piece of it could they see before tomorrow night?
      - type: text
        kind: caution
        text: |
          When most days have been bad for two weeks or more, or eating, sleeping and daily tasks are slipping, book a visit with a doctor or a therapist. Your answers here would help them. For any thought of suicide or of hurting yourself, open ‘Need help now’.
