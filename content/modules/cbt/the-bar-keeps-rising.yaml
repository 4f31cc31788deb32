id: the-bar-keeps-rising
framework: CBT
level: 2
concerns: [self-worth, stress]
topics: [perfectionism, work, study]
title: When the bar keeps rising
summary: Notice how your standards creep upwards, decide when a job is finished, and rest your worth on more than results.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-bar-keeps-rising-moving-target
    title: If I managed it, it must have been easy
    minutes: 5
    blocks:
      - type: text
        text: |
          Think of something you once badly wanted to pass, finish or be chosen for, and then did. How long did the gladness last?

          For Daisuke it was the length of a corridor. He had told himself all term that seventy in the pharmacy exam would mean he belonged on the course. He got seventy-four. By the time he reached the stairs, he had decided that it was an easy paper. By the bottom of them, seventy-four was the least he could decently get from now on.

          Had he scored sixty-six, he would not have said that it was a hard paper. He would have said that he was not good enough.

          Put those together and you have a game with two outcomes. Miss the target, and the fault is in you. Hit it, and the fault was in the target. No score exists that would count as a win, which is how a person can do better every year and feel further behind.
      - type: text
        heading: Wanting to improve is different
        text: |
          People who enjoy getting better at things raise their sights too. But they get to keep what they have done. The next goal is something they would like, and the last one stays achieved.

          When the bar is rising in the harmful way, each best result turns into the new minimum. Success brings a short relief and then more to defend. You can tell which you have by asking whether a good result leaves you freer or more afraid.

          The move depends on forgetting where the bar was. So write today’s target down before you begin, however small the job. If you meet it, write ‘met’ beside it, and set no new one until tomorrow. You do not have to feel pleased for it to be true.
      - type: exercise
        kind: prompts
        title: Where was the bar before?
        intro: Go back to the thing you thought of at the start.
        questions:
          - Beforehand, what did you tell yourself it would mean to manage it?
          - Afterwards, how did you explain it away?
          - What would the person you were then say about that explanation?
  - id: the-bar-keeps-rising-extra-effort
    title: What did the third hour buy?
    minutes: 5
    blocks:
      - type: text
        text: |
          The first wipe of a dirty window changes the whole room. The second gets the streaks. By the fifth you are moving one faint smear from corner to corner, and it takes as long as the first did.

          Most work has this shape. The early effort buys a great deal, and each later stretch buys less. Past a certain point it may even do harm, as when a fresh paragraph is rewritten until it is stiff.

          From inside, you cannot feel the curve flatten. The longer you look at something, the smaller the flaws you can see, so there always appears to be about the same amount wrong with it. You need a view from outside.
      - type: text
        kind: example
        text: |
          A woman who writes the newsletter for her allotment society saves a copy after one hour, another after two, and the last after five. A week later she reads all three.

          The first has a wrong date in it, so the second hour was well spent. Between the other two she has to hunt for the differences. She has changed ‘shed’ to ‘hut’ and nudged a picture of a marrow.

          Those three hours were the only dry afternoon that week, and she had meant to spend it on her own beans.
      - type: text
        text: |
          The late hours did buy her something. They put off the moment of sending, and they soothed her nerves a little. It helps to be clear about that, because then you can ask whether you would knowingly trade an afternoon for it.

          A few tasks repay every last check, such as measuring out a medicine. Part of being skilled is telling those from the newsletters. If everything gets your utmost, the things that need it are sharing you with the things that do not.

          Today you could save or photograph something at the point where it first seems all right. Then go on polishing as much as you like, and compare the two tomorrow.
      - type: exercise
        kind: choose
        title: Signs that the curve has gone flat
        intro: Recall the last job that took you far longer than it takes other people.
        question: What were you doing near the end?
        options:
          - Changing things and changing them back
          - Rereading without finding anything
          - Fixing parts nobody will see
          - Looking up more when I already had plenty
          - Starting again over one small flaw
          - Redoing what someone else had done well enough
          - Adding extras that were never asked for
  - id: the-bar-keeps-rising-define-finished
    title: Draw the finish line before you set off
    minutes: 4
    blocks:
      - type: text
        text: |
          A guest is coming to stay, and you set out to get the place ready. You make up the bed. From there you can see dust on the lamp. The clean lamp shows up the wall. At one in the morning you are sorting a drawer that your guest has no reason to open.

          At no point did you decide to do all that. ‘Ready’ had no definition, so you went on until it felt ready. For someone with high standards that feeling may never come, and then the only things that can end a job are the deadline and collapse.

          Your judgement is at its best before you start. You can still see what the task is for, and you have not yet been drawn in by the details. That is the time to say what finished will look like.
      - type: text
        heading: Something a stranger could tick off
        text: |
          ‘Until it’s nice’ will not work, and nor will ‘until I’ve done my best’, since you could always have done more. ‘Clean sheets, clean toilet, food for breakfast’ will work. Anyone could walk in and say whether it had been done.

          Get the list from the purpose. A guest needs to sleep, wash and feel welcome, and the last of these goes better if you are awake. If someone else set the task, you can ask what they need from it. It is often less than you were planning.

          When you reach the line, you will spot something else, and it will seem essential. This is the moment the list was written for. Put the new thing on a separate note and leave it overnight. Anything that truly matters will still matter in the morning.

          Mark the end with an act, such as putting the cloth away, and have somewhere to go next. It is very hard to stop while standing in front of the work. To get the feel of it, you might start with a single message: one greeting, one question, read through once.
      - type: exercise
        kind: plan
        title: Say when
        intro: Choose a job coming up that tends to spread.
        ifPrompt: Which two or three things, once true, will mean it is finished?
        thenPrompt: How will you close it, and what will you go and do?
  - id: the-bar-keeps-rising-good-enough
    title: Sending it at eighty per cent
    minutes: 6
    blocks:
      - type: text
        text: |
          Behind most overwork there is a forecast. If I hand over anything less than my best, they will notice, and they will think less of me for good. You may have acted on this for decades without once seeing it tested.

          To test it, hand over one thing that does its job and has not been polished. Pick something where a flaw would be cheap to mend, and where nobody’s safety or livelihood is involved. A text to a friend, sent without rereading, is a fair place to begin.

          Write the forecast first, in terms you could see or hear. ‘They’ll secretly be disappointed’ can never be proved wrong. What would disappointed people do?
      - type: exercise
        kind: record
        title: Forecast and result
        intro: Do the top three lines now and the others once you have heard back.
        fields:
          - label: What I will hand over
          - label: The polishing I will leave out
          - label: What I expect them to say or do
          - label: What they said or did
          - label: What it took to put right, if anything
      - type: text
        kind: example
        text: |
          Corinne types up the minutes at a housing office. They usually take her a whole evening, unpaid. This time she gives them fifty minutes. She predicts that her manager will ask if something is wrong.

          Her finger itches to add, ‘Sorry, these are a bit rushed.’ She leaves it off, sends them, and sleeps badly.

          Next day one person replies, to say that she has misspelt his surname. She goes hot all over. She corrects it, and he writes, ‘Ta.’ Her manager says nothing, and asks her to do the next lot as usual.
      - type: text
        text: |
          The misspelling was the most useful part. Had nobody spotted anything, she would have learned only that she got away with it. As it is, she has seen a flaw get noticed and found out the price, which was two minutes and a hot face.

          Leaving off the apology mattered too. With it, she could have told herself that they made allowances.

          Now and then the result goes the other way, and someone does want more. That tells you about one person and one kind of task. Give them the extra, and go on testing elsewhere.
  - id: the-bar-keeps-rising-spread-worth
    title: A table with only one leg
    minutes: 6
    blocks:
      - type: text
        text: |
          When you lie in bed deciding whether you were any good today, what do you count? If the answer is nearly all about what you got done and how well, then a lot is resting on one support.

          That goes some way to explaining why easing off is so hard. A poor piece of work is a nuisance to someone who is also a brother, a bad singer and a regular at the café. To someone who is nothing but their work, it is a ruling on the whole person. Of course they check it nine times.

          The arrangement tightens by itself. Achievement takes up more hours, so other things wither, so achievement matters still more. Telling yourself that you have worth regardless seldom shifts it. The other parts of life need some real hours before they can bear any weight.
      - type: text
        heading: Watch for the scoreboard
        text: |
          Dragan, a chef, sees this after one lukewarm review leaves him unable to eat for a day. He takes up cycling, to have something else. Within a month he is logging his speeds and is ashamed of them. He has built the same leg twice.

          What helps in the end is Monday mornings with his aunt, watching her quiz shows. There is no way to be good at it. For some weeks it feels like a waste of a morning. But when the next bad night in the kitchen comes, he notices that it is going to make no difference at all to Monday.

          So look for something where turning up is all that is asked. It may feel pointless at first, since you are still measuring with the old ruler. Give it ten minutes this week, or one message to a person who has never cared about your results.
      - type: exercise
        kind: rate
        title: What else is standing?
        intro: Think of a recent time when your work or study fell a little short.
        question: How much of you does that seem to sum up?
        low: A tiny corner
        high: All of me
        task: Name three things that were as true the day after as the day before. Try someone you matter to, somewhere you belong, and something you love without being good at it. If one is hard to find, that shows where to put some time.
      - type: text
        kind: caution
        text: |
          Seek help from a doctor or a therapist if your standards are stopping you finishing anything, or have spread to strict rules about food, weight or exercise.
