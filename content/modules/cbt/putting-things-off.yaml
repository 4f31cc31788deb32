id: putting-things-off
framework: CBT
level: 2
concerns: [stress, self-worth]
topics: [motivation, work, study]
title: Putting things off
summary: Work out what you are avoiding when you delay, and make a stuck task easier to start and to come back to.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: putting-things-off-the-feeling
    title: Why the oven is suddenly spotless
    minutes: 5
    blocks:
      - type: text
        text: |
          A woman who needs to write one short card spends two hours cleaning her oven. She calls herself lazy. It is an odd sort of laziness that chooses two hours of scrubbing over five minutes with a pen.

          The card is to a friend whose husband has died. Whenever she picks it up, there is a second in which she has no idea what to say, and feels clumsy and useless. Then she notices the state of the oven, and the feeling goes away.

          Most delay works like this. The task sets off something unpleasant, and turning away switches it off at once. Anything that brings such quick relief gets repeated. The cost comes days later, too late to teach you much.

          It follows that a new diary or a stricter timetable may not help. She had the time. And scolding makes things worse, because it adds shame to a task that already hurt to touch. By the third week, being late with the card is the main reason she cannot face it.
      - type: text
        heading: Slow down the swerve
        text: |
          The feeling is easy to miss, since you are gone almost before it arrives. To catch it, go towards the task on purpose. Pick up the letter or open the file, with no plan to do any of it. Stay for ten seconds and see what comes. Picturing this from your chair can work as well.
      - type: exercise
        kind: choose
        title: What was waiting there?
        intro: Use an everyday task that you have been stepping round for a while.
        question: What did you feel in the moment before you wanted to be elsewhere?
        options:
          - Afraid of doing it badly
          - Lost, with no idea where to begin
          - Bored to the point of itching
          - Resentful that it falls to me
          - Ashamed of how long I have left it
          - Scared of what I will find out
          - Sad about what finishing would mean
      - type: text
        text: |
          Each answer points somewhere different. Being lost calls for a question to someone who knows. Boredom may yield to music or company. Fear of doing it badly needs permission for a poor first go.

          The woman with the clean oven decides that feeling clumsy is part of the job. Her card begins, ‘I don’t know what to say.’ It goes in the post that afternoon.
  - id: putting-things-off-reasons
    title: The excuse that is mostly true
    minutes: 5
    blocks:
      - type: text
        text: |
          Hardly anyone thinks, ‘I shall now avoid my tax form.’ You think something reasonable, such as, ‘I’m tired, and I’d do it better after a good sleep.’ That thought lets you walk off with a clear conscience.

          It is hard to argue with, because you are tired. A good reason for later has two halves. The first is a fact. The second is a conclusion, which slips through behind the fact like someone following you through a ticket gate. Let the fact pass, and stop the conclusion.

          Dimitri has a coursework essay due for his plumbing course. Over a week he collects his reasons, and finds he has only three. He writes a reply to each.

          - ‘There’s only half an hour, so it’s not worth starting.’ There is only half an hour. I wrote most of the last one in half hours.
          - ‘I work best under pressure.’ I work under pressure. I have never tried any other way, so I have nothing to compare it with.
          - ‘I’ll feel more like it tomorrow.’ I said that yesterday, and this is the tomorrow I meant.

          None of his replies is an insult. They are drawn from his own record, which makes them hard to wave away.

          The last reason is the commonest of all. We picture tomorrow’s self as rested and keen, with a clear afternoon. The person who turns up is today’s self with one day less.
      - type: text
        heading: When later is right
        text: |
          Sometimes you really are too ill, or you need a figure that has not arrived. An honest postponement usually comes with a time attached, and you can say what will be different by then. ‘On Thursday, once I have the payslip’ is a plan. Be more suspicious of ‘when things calm down’.

          Replies are hard to invent on the spot, when half of you wants to lose the argument. Write one now, or spend today listening for your favourite reason and leave the reply for another day.
      - type: exercise
        kind: record
        title: Split one in two
        intro: Take the reason you gave yourself most recently.
        fields:
          - label: What I told myself
          - label: The part that is true
          - label: What happened the last few times I believed it
          - label: My reply
            hint: Try starting with ‘That’s so, and I could still’
  - id: putting-things-off-next-action
    title: Nobody can do ‘sort out pension’
    minutes: 4
    blocks:
      - type: text
        text: |
          Look at the items that have sat longest on your list. They often begin with ‘sort out’, ‘deal with’ or ‘look into’. Some are a single word, such as ‘teeth’.

          These name a result and give your body no instructions. Each time your eye lands on one, you would have to stop and work out what it involves. That bit of thinking is tiring, so your eye moves on to ‘buy milk’.

          Here is someone being walked through it by a patient friend.
      - type: text
        kind: example
        text: |
          ‘I need to sort out my old pension.’

          ‘If I were watching you start, what would I see?’

          ‘I’d be contacting them.’

          ‘By phone? What’s the number?’

          ‘I don’t know. I’m not even sure what the company is called now. It’ll be on a letter.’

          ‘Where’s the letter?’

          ‘In the box on top of the wardrobe. Which I can’t lift down, with my shoulder.’

          ‘So what would I see?’

          ‘Me asking you to lift down a box.’
      - type: text
        text: |
          For eight months this person believed they were bad with money. They were stuck behind a box.

          Keep asking until you reach something that could be filmed, and that you could do with what you have now. ‘Decide’ and ‘think about’ do not pass. ‘Write the two choices on a piece of paper’ does. Along the way you will often turn up the hidden snag, such as a lost password or a question you are embarrassed to ask.

          If you have no idea how the thing is done, that has a physical action too. You type the question into a search, or send it to someone who has done it.

          Resist mapping the entire route. A forty-step plan is a fine way to spend another afternoon not starting, and the later steps will change anyway. Whenever you finish an action, write down the one after it.
      - type: exercise
        kind: steps
        title: What the camera would see
        intro: Take the vaguest thing you have been meaning to do. Afterwards, cross it off your list and put the first action in its place.
        question: What are the first one, two or three physical actions?
        hint: Begin each with a word like open, find, ring or carry. Naming them is today’s whole job.
  - id: putting-things-off-five-minutes
    title: Five minutes, with a real way out
    minutes: 7
    blocks:
      - type: text
        text: |
          The worst moment of a dreaded task is often the one before you begin. From there you see the whole thing at once, every dull or difficult hour of it. Once you are inside, you only ever meet one piece: this line, this plate, this box on the form.

          When you delay, you visit that worst moment many times a day and never get beyond it. No wonder you believe the whole task will feel that way.

          Five minutes is long enough to find out. Set a timer, work until it rings, and then choose freely whether to go on.
      - type: exercise
        kind: rate
        title: From outside and from inside
        intro: Choose something you are putting off that is within reach of where you are.
        question: How unpleasant does this task seem?
        low: Quite all right
        high: Unbearable
        task: Work on it for five minutes by the clock, or for one minute if five makes you balk. Spend them on the task itself, since tidying the table first will tell you nothing. Then rate it as it was while you were doing it.
      - type: text
        heading: The permission has to be honest
        text: |
          This is sometimes taught as a trick, on the theory that you will be hooked and carry on for an hour. But you cannot fool yourself twice. If stopping secretly counts as failure, then five minutes means the whole job, and you will avoid it as before.

          So on at least one of your first tries, stop on the bell, even if it is going well.

          Colette has a carrier bag of receipts to enter for her dog-walking business. From outside, it rates an eight. From inside it is a four, mostly dull, with one bad moment over a faded ticket. She stops at five minutes, with eleven receipts done and a couple of hundred left.

          At that rate it would take weeks, and her mind points this out. But her previous rate was none. She has also practised starting, which was the only part she could not do.

          Should your number stay high, note exactly what made it so. There may be one step that you need help with, and now you know which.
  - id: putting-things-off-easy-to-resume
    title: Stop in the middle of the easy bit
    minutes: 4
    blocks:
      - type: text
        text: |
          A long job has to be started many times. You may have had one good session on yours, weeks ago, and be puzzled that you never went back. It is worth looking at how that session ended.

          People naturally stop at one of two places. They finish a section, so that next they face a blank. Or they hit a problem, so that next they face the problem, having forgotten half of what they knew about it. Either way, the hardest part is left lying across the doorway.

          There is a further trap for those who put things off. Having finally got going, you are afraid to stop, so you work until you are wrecked. Your freshest memory of the task is then its most miserable hour.
      - type: text
        kind: example
        text: |
          Dagny, who is 78, is writing down her childhood for her grandchildren. She used to press on to the end of each chapter, and then not open the notebook for a month.

          Now she breaks off partway through a story she knows well. Yesterday’s page ends, ‘and when we lifted the lid of the butter churn’. She leaves the notebook open, with her glasses on it. This morning she had finished the sentence before she had properly decided to sit down.
      - type: text
        text: |
          You can do the same with most things. Leave one easy sum undone. Thread the needle for the next seam. If you have to stop at a hard place, spend the last minute on a note saying where you got to and what you were about to try. Write it as if for a stranger, because by next week you will nearly be one.

          A loose end nags some people at night. If you are one of them, finish your section and rely on the note.
      - type: exercise
        kind: plan
        title: Leave yourself a way in
        intro: Think of a task that will take more than one sitting.
        ifPrompt: What will tell you it is time to stop, while you still have something left?
        thenPrompt: What will you leave open, laid out or written down?
      - type: text
        kind: caution
        text: |
          If delay has followed you since childhood, or is putting your income, studies or health at risk, describe it to a doctor or a therapist. Low mood and attention difficulties can both lie behind it, and both can be helped.
