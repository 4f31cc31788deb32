id: what-your-mood-log-says
framework: CBT
level: 2
concerns: [low mood, stress]
topics: [emotions, habits]
title: What your mood log can tell you
summary: Keep a mood log that gives a fair picture, ask it useful questions, and know when to put it down.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-your-mood-log-says-ordinary-days
    title: The days with nothing to report
    minutes: 4
    blocks:
      - type: text
        text: |
          After a month, Bethan opens her mood log and finds nine entries, every one of them miserable. ‘So it’s official,’ she thinks. ‘I’m like this all the time.’

          There were thirty days in that month. She logged when she felt terrible, because that was when she thought of it. On the other twenty-one she was at work, or watching something, or wondering what to have for tea. She has made a careful record of the times she felt like making a record.

          If you photographed your street only when it flooded, the album would suggest that you lived in a river. And it would look like evidence, which makes a lopsided log more misleading than none.

          Some people lean the other way. They log when they are doing well, and avoid the app when they are not. Either way, the mood is deciding whether the mood gets measured.
      - type: text
        heading: Let something else decide
        text: |
          Choose a cue that has nothing to do with how you feel, such as finishing lunch. Log then, whatever you find. Keep to about the same time, since many people’s mornings and evenings differ. You can still add an entry in a bad moment, as long as you know those are extras.

          The middling entries will seem pointless as you make them. They are what gives the rest a meaning. Suppose you slept badly before most of your awful days. That looks like a discovery, until you learn that you slept badly before most of the ordinary ones as well.

          Do not labour over the score. Your first guess is good enough, and no note is needed. If daily is more than you want, three fixed days a week still make a fair sample. Leave missed days empty, because filling them in later brings back the bias of memory.

          Bethan’s next month has eight bad days, about the same as before. It also has seventeen that were so-so and two that were good.
      - type: exercise
        kind: plan
        title: A cue that ignores your mood
        intro: Look for something that happens on your best and worst days alike.
        ifPrompt: Which daily event will be your signal to log?
        thenPrompt: What will you do when it comes, even if there seems nothing to say?
  - id: what-your-mood-log-says-tags
    title: A tag that is on everything tells you nothing
    minutes: 5
    blocks:
      - type: text
        text: |
          It is tempting to tag every entry with all that applies, in the hope that some truth will rise out of the pile. What usually rises is that you work, eat and have a family. Logging takes longer each day, and then you stop.

          Tags work by comparison. They split your entries into those with and those without, so you can see whether the two groups differ. That means a good tag begins with something you are wondering about.
      - type: text
        kind: example
        text: |
          Alvaro cleans offices, and has tagged ‘work’ on six days out of seven. His mood on those days is all over the place.

          What does he really want to know? He has been offered more hours, and can take them at either of two sites. At one he is alone, and at the other he is in a pair. He has always thought of himself as a loner.

          He makes two tags of his own, ‘solo shift’ and ‘paired shift’, and ignores the rest. After three weeks, the paired days are mostly a step higher. He takes the extra hours there.
      - type: text
        heading: What made his tags good
        text: |
          Each applied on some days and not on others. Each was a plain fact, which he could answer the same way in any mood. A tag such as ‘rough day’ would have failed that test. It is the low score over again in words, and will always seem to explain it.

          And something hung on the answer. Before you track a thing, ask what you would do differently if you knew.

          Try to include something you suspect of helping, since a log of nothing but culprits is dreary to keep. Decide where the line falls, too. Does ‘went outside’ include taking out the rubbish? Either answer is fine if you stick to it.

          A single tag is a complete project. When it has told you what it can, retire it and wonder about something else.
      - type: exercise
        kind: record
        title: One question for the next three weeks
        intro: You can add a tag of your own when you log a mood. Work out here what it should be.
        fields:
          - label: I wonder whether my mood is different when…
          - label: The tag, in a word or two
          - label: What exactly has to happen for it to apply
          - label: What I might change if the answer is yes
  - id: what-your-mood-log-says-hunch
    title: Does ringing your sister make you miserable?
    minutes: 5
    blocks:
      - type: text
        text: |
          The log seems clear. On the days tagged ‘rang my sister’, your mood is well below its usual level. You begin to think about ringing her less.

          But when do you ring her? Perhaps it is when you are already having a dreadful day. In that case the log has caught her at the scene, as it would catch firefighters at fires. Cutting down the calls would remove the thing that was helping.

          A log can show that two things turn up together. It cannot show which led to which. This applies to cheerful findings too. You feel better on days when you cook, but it may be that you only cook when you feel better.

          There could also be a third thing behind both. Maybe you ring her on Sundays, and Sundays are hard for reasons of their own.

          Or it may be chance. If there are only four such days, a single awful one will drag down the lot. Look through enough tags and one is bound to stand out by luck.
      - type: exercise
        kind: choose
        title: Cross-examine a pattern
        intro: Take a link you have seen in your log. With no log yet, use one you believe in, like ‘I’m worse when it rains.’
        question: Which of these could be true of it?
        options:
          - It really does affect my mood
          - My mood comes first and leads me to it
          - Each feeds the other
          - Both go with a certain day, place or state of health
          - The effect shows up the day after
          - There are too few entries to say
      - type: text
        heading: How to find out
        text: |
          Break the link between your mood and the choice. Decide ahead, by the calendar, when you will do the thing. Ring on Tuesday and Friday for three weeks, however you feel. Or, with less effort, log once before a call and once after.

          If you usually come off the phone a step higher, she is cleared. If you go in fine and come out flattened, time after time, the hunch has earned some attention.

          Keep such trials to small things that are easy to undo. Never stop or change a medicine because of a chart. Show the pattern to whoever prescribed it.

          With someone who frightens or controls you, run no trial. You need no figures to take that seriously, and ‘When a relationship is harming you’ is the place to start.
  - id: what-your-mood-log-says-easing-off
    title: Digging up the seed to see how it’s doing
    minutes: 4
    blocks:
      - type: text
        text: |
          A thermometer does not change your temperature. Asking yourself how you feel is different, because the question turns your attention inwards and sets it looking for trouble. Once a day, that does little harm. Asked every hour, it can wear away the mood it is checking on.

          Bisi began with one entry each evening. By the second month she was making seven or eight. At a friend’s barbecue she caught herself wondering whether this was a three or a four, and by the time she had decided, it was a two. At night she studied the line, and a dip could spoil the next morning.

          She had also begun to feel that a low score was a bad mark. Now and then she rounded up, so as not to let the chart down.
      - type: text
        heading: Is it still earning its place?
        text: |
          A log is there to help you decide things. If it has told you nothing new for weeks, and you feel worse after opening it, it has stopped doing its job. That holds for the one in this app as much as any other. You owe it nothing, and a gap does no damage.

          There are several ways to ease off. You can log once a day and look back only monthly. You can note what you did and leave out how you felt. Or you can stop for two weeks and see.

          Bisi stops. For three days she is uneasy, as though nobody is watching the pan. It is a common fear that without checking you will slide and not notice. So she picks one outward sign, which is skipping choir twice running, and agrees with herself to take stock if that happens.

          If a clinician asked you to keep the log, tell them what it is doing to you, so you can change the plan together. And if it is painful to look at because it shows two weeks or more of mostly low days, let a doctor or a therapist see it before you put it away.
      - type: exercise
        kind: prompts
        title: Review the reviewer
        intro: Carrying on as you are is a perfectly good outcome, and so is dropping one check a day.
        questions:
          - What is the last thing you did differently because of your log?
          - How do you usually feel in the minute after looking at it?
          - How much tracking, if any, would suit the next two weeks?
