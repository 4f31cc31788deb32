id: thinking-shortcuts
framework: CBT
level: 2
concerns: [low mood, anxiety]
topics: [overthinking]
title: Shortcuts that mislead
summary: Get to know five quick habits of thought that make things look worse than they are, and a way to check each.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: thinking-shortcuts-missing-middle
    title: A marking scheme with only two grades
    minutes: 5
    blocks:
      - type: text
        text: |
          For twenty-three days running, Aditi practises her Portuguese. On the twenty-fourth she forgets. ‘Well, that’s ruined,’ she thinks, and does not open the book again until autumn.

          The missed day cost her fifteen minutes. The word ‘ruined’ cost her five months.

          All-or-nothing thinking sorts things into two boxes, such as success and failure, or coping and falling apart. Everyone does it when upset, since two boxes are quick. But the boxes are never the same size. The good one holds only the flawless, and the bad one takes everything else. Nearly all of real life lands in the bad one.

          It also removes any reason to carry on. If twenty-three days out of twenty-four scores the same as none, you may as well give up.
      - type: text
        heading: Put the ends in first
        text: |
          Telling yourself to see shades of grey is too vague to help. Draw a line from nought to ten, and describe the ends before you place yourself on it.

          Say you have called a visit to your father a disaster. What would a true nought be? Perhaps shouting, a slammed door and no contact for a year. Ten would be a whole day of warmth, which the two of you have never had. Yours was a decent lunch, a sour ten minutes about politics and a stiff goodbye. That might be a five.

          A five is nothing to celebrate, and you need not pretend otherwise. Its advantage is that you can ask what would make it a six. Nobody can improve a disaster, but you could leave before the news comes on.
      - type: exercise
        kind: rate
        title: Mark it again
        intro: Think of something recent that you wrote off as ruined, useless or a total mess.
        question: How well did it go?
        low: As badly as it possibly could
        high: Perfectly
        task: Describe to yourself what a real nought would have looked like, in detail. Then a real ten, and then a five. Now set what happened beside those and see which it most resembles.
      - type: text
        text: |
          When there is no time for drawing lines, the word ‘partly’ does some of the same work. Try slipping it into the next verdict you hear yourself give.
  - id: thinking-shortcuts-always-never
    title: How Tuesday turns into always
    minutes: 4
    blocks:
      - type: text
        text: |
          You lock yourself out. Standing on the step, you could think, ‘I have locked myself out.’ What you are more likely to think is ‘I always do this. I can never get anything right.’

          In two short sentences, one event has been stretched in two directions. It has spread through time, from today to your whole life. And it has spread sideways, from keys to everything. You now have a lifetime of failure to feel, and you are still on the step.

          It seems well founded, because the other two occasions spring to mind at once. The thousands of times you left with your keys made no memory at all. Things that go right are mostly invisible, so any count made from memory comes out crooked.
      - type: exercise
        kind: record
        title: Shrink it back to size
        intro: Find a recent thought of yours with always, never, everyone or nothing in it.
        fields:
          - label: The sweeping version
          - label: The single event that set it off
          - label: About how many times it has happened, out of how many chances
          - label: The same complaint with a day and a place in it
            hint: If counting is beyond you, go straight here and begin with ‘This time’.
      - type: text
        heading: But it really does keep happening
        text: |
          Sometimes there is a pattern, and then getting its size right matters even more.

          Boris says that he never keeps a job. He has had six, and lost three, which is enough to take seriously. But ‘never’ has kept him from looking at the other three, since it says they do not exist.

          When he lays them side by side, the three he lost all began at seven in the morning. The ones he kept, for years in one case, were all late shifts. He had been treating it as a flaw that ran through his whole character. It looks more like something to bear in mind when he reads the adverts.

          The exceptions are where the useful information is kept. Even if the honest word turns out to be ‘often’, it invites you to ask what was different the other times. ‘Always’ closes the matter before you get that far.
  - id: thinking-shortcuts-feeling-as-proof
    title: ‘I feel guilty, so I must have done something’
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I shouldn’t have taken the day off.’

          ‘You had a fever.’

          ‘I know, but I feel so guilty.’

          ‘What did you do wrong?’

          ‘I must have left them in a mess.’

          ‘Has anyone said so?’

          ‘No. But I wouldn’t feel like this for nothing, would I?’

          That last line is the shortcut. It takes a feeling as evidence about the world. I feel scared, so this is dangerous. I feel stupid, so I must have sounded it. I feel hopeless, so there is no hope.

          Follow it round and you find a circle. The thought ‘I’ve let them down’ produced the guilt. The guilt is then brought in to confirm the thought. It seems as if two sources agree, when one has only been repeating the other, like a rumour coming back to the person who started it.
      - type: text
        heading: What about trusting your gut?
        text: |
          Gut feelings can be very good where you have had long practice and found out each time whether you were right. A cook knows when the bread is done. And if a person or place makes you feel unsafe, you can leave first and think later.

          But most of us have one feeling that goes off regardless. For some it is guilt, and for others dread. You can spot yours by its record. If you feel guilty when you rest, when you say no, and when a police car passes, then its turning up today tells you little about today.

          Another check is whether the feeling changes while the facts stand still. If your situation is hopeless at midnight and merely difficult after breakfast, the hopelessness was reporting partly on the hour.

          The feeling may well stay after you have seen through it. You can feel guilty and go back to bed with your fever. The briefest form of this skill is to say ‘I feel guilty’ and put the full stop there, before the ‘so’.
      - type: exercise
        kind: prompts
        title: Ask for a second source
        intro: Pick something you have been sure of lately mainly because it feels true.
        questions:
          - What do you feel, and what have you concluded from it?
          - What would someone conclude who had all your facts and none of the feeling?
          - When has this same feeling been strong and mistaken?
  - id: thinking-shortcuts-should
    title: The wish inside a ‘should’
    minutes: 5
    blocks:
      - type: text
        text: |
          Eight months after her knee operation, Annika still needs the handrail. ‘I should be over this by now,’ she thinks, on every staircase. She feels ashamed, and has started missing her exercise class so that nobody sees how slow she is.

          One day she tries saying it differently. ‘I wish I were over this by now.’ To her surprise, her eyes fill. She does wish it. She misses walking by the river.

          The facts are the same in both sentences. But ‘should’ says that a rule has been broken, so somebody must be at fault. Aimed at yourself, it brings guilt. Aimed at other people or the traffic, it brings anger. Either way you get the original let-down with a prosecution on top.

          A preference leaves you with the let-down only. It may feel sadder at first, as it did for Annika. It also tells you what you want, and wanting the river is a better reason to go to the class than shame was.
      - type: text
        heading: Say it as strongly as you mean it
        text: |
          There is no need to pretend you hardly mind. ‘I would very much like’ is still a preference. Follow it with how things stand, as in ‘I’d love to be quicker, and for now I’m not.’

          Now and then the translation will not go through. You try ‘I would like to read more serious books’ and find that you would not. That rule belonged to someone else, and you can hand it back.

          Some shoulds are real duties, like feeding a child or keeping your word. Leave those as they are. The ones to question set rules for things nobody can do to order, such as how to feel or how fast to mend.

          For today, you might only count how many times the word goes by.
      - type: exercise
        kind: choose
        title: Try one in the new wording
        intro: Each of these began life as a ‘should’. Say them under your breath and see which one catches.
        question: Which are true for you, put this way?
        options:
          - I wish this had stopped hurting, and it hasn’t yet
          - I’d like to have more energy than I do
          - I wanted to be further on by this age
          - I’d prefer not to need help, and at present I do
          - I’d love them to notice without being told
          - I would rather be enjoying this
          - Put as a wish, mine turns out to be something I don’t want
  - id: thinking-shortcuts-personal
    title: Walking in halfway through someone else’s day
    minutes: 5
    blocks:
      - type: text
        text: |
          The woman at the pharmacy counter does not return your smile. She puts the bag down hard and calls for the next person. All the way home, you wonder what you did.

          You were present for forty seconds of her day. You did not see the morning she had, or the customer before you. Of all the possible causes of her mood, only one was in your view, and it was you. That is true of every scene you are ever in, so it is no wonder you keep coming up as the suspect.

          People sometimes call this self-centred, which is unkind and misses the point. Many who do it once had to watch someone’s moods closely. And it only runs one way. When a stranger is cheerful, you do not assume that you caused it.
      - type: text
        heading: Take yourself out of the scene
        text: |
          Ask whether it would have gone the same with someone else standing where you stood. Often you can check. Linger by the door, and see how she treats the next in line.

          Baptiste teaches an evening class, and a man in the second row yawns and leaves early three weeks running. Baptiste rewrites his whole course. In the fourth week he overhears that the man starts a night shift at nine, and comes for the first hour because he cannot bear to miss it all.

          Most of the time you will get no such explanation. You have to make do with ‘That may have had nothing to do with me.’ On a weary day, saying that much is the whole exercise.

          Some things are personal. If someone is warm to everyone else and cold to you, again and again, trust what you have seen. The same goes for prejudice. Even then, being the target does not make you the cause.
      - type: exercise
        kind: plan
        title: Before you plead guilty
        intro: Most of us do this more with certain people or in certain places.
        ifPrompt: Whose frown, silence or short reply are you most likely to take as your doing?
        thenPrompt: What will you look at, or ask yourself, to see whether it was there before you arrived?
      - type: text
        kind: caution
        text: |
          Talk to a doctor or a therapist if thoughts like these are making you avoid people. Go soon if it has begun to seem that strangers, signs or broadcasts carry messages meant for you.
