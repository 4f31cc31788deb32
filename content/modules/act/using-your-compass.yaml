id: using-your-compass
framework: ACT
level: 2
concerns: [low mood, stress]
topics: [purpose, habits]
title: Using your Compass
summary: Make the weekly Compass check-in honest and useful, from placing a dot to changing the values on it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: using-your-compass-placing
    title: Find the Tuesday before you move the dot
    minutes: 5
    blocks:
      - type: text
        text: |
          The Compass in this app gives each of your values a dot on a target. Once a week you drag the dots about. The centre means living that value fully, and the outer ring means far away.

          It can be done in eight seconds, and done at that speed it mostly measures your mood. On a bleak Sunday all the dots slide outwards together. That is the giveaway, since it is rare to have been equally far from everything.

          The screen asks how close the week felt. You will give a truer answer if you first remember what was in it. So before touching a dot, look for an occasion, something with a day and a place attached. Your messages or calendar can jog you.
      - type: text
        kind: example
        text: |
          Jia has had a miserable week and is about to put ‘Courage’ at the edge. She was frightened from Monday to Friday. Then she looks for occasions. On Tuesday she rang the bank. On Thursday she told her driving instructor that she had not understood. The fright, it turns out, came from being brave so often. She puts the dot at ‘Close’.

          ‘Friendship’ she would have placed near the middle, because she is so fond of her friends. She hunts for an occasion and finds three unanswered messages. That dot goes outwards.
      - type: text
        heading: Close to what?
        text: |
          The centre stands for living the value as fully as this particular week allowed. It has nothing to do with what a saint might manage, or you with more money and better knees. If you spent five days in bed with a fever, thanking the person who brought soup could put kindness right in the middle.

          Count what you did, whatever came of it. An invitation that was turned down was still offered. And when you cannot choose between two rings, take either. The remembering has already done most of the good.
      - type: exercise
        kind: record
        title: Evidence for one dot
        intro: Work through a single value here. If you have not set up your Compass yet, use any quality you care about.
        fields:
          - label: The value, and where my mood would put it
          - label: A time this week when I acted on it
            hint: Which day, and where? One occasion is a start.
          - label: A chance I had and let pass
          - label: Where I would put the dot now
  - id: using-your-compass-far-dot
    title: The dot that sits on the rim
    minutes: 4
    blocks:
      - type: text
        text: |
          There it is again, out at ‘Far away’, for the fourth week running. Within a second your mind has supplied a caption. ‘So much for caring about that. You’re all talk.’

          Look at how much was added. The dot said that in seven days you did little of one thing. The caption covers your whole character and the rest of your life. You can notice it as a caption, even thank your mind for its prompt service, and go back to what the dot actually reported.

          There is a practical reason to bother. People who feel judged by an instrument stop consulting it, or begin to fib. You nudge the dot in a ring so as to feel better, and now you have a compass that points wherever is comfortable.

          The pang itself can stay. You would feel nothing on being told you were far away from competitive ice dancing. A sting usually means that the value is still alive in you.
      - type: text
        heading: Same ring, different stories
        text: |
          Hector and Isla both have ‘Making things’ on the rim. Hector has newborn twins. He has made no error, and given the week again he would spend it the same way. All his dot asks of him is to keep it on the target, so it is not forgotten.

          Isla had three free evenings. Each time she got near her paints she felt a lurch about being no good, and watched something instead. Her dot is showing her a fear she might choose to meet.

          ‘I’m hopeless’ would have fitted both cases and helped in neither. It is more useful to ask what stood between you and the value. You could put the answer in the note under your next check-in, even as a single word.
      - type: exercise
        kind: choose
        title: What lay in between
        intro: Think of the value you have been furthest from lately.
        question: What best explains the distance?
        options:
          - Something else rightly came first
          - I was ill or worn out
          - It needs money, time or help that I lack
          - I was steering clear of a feeling
          - I forgot about it all week
          - I could not think what it would look like
          - I only count it when it is done perfectly
          - I do not know yet
      - type: text
        kind: caution
        text: |
          When every dot has stayed far out for several weeks, and daily tasks are slipping too, show your Compass history to a doctor or a therapist.
  - id: using-your-compass-one-ring
    title: From ‘far away’ to ‘some way off’
    minutes: 5
    blocks:
      - type: text
        text: |
          A target makes you want to hit the middle. Faced with five scattered dots, it is natural to resolve that next week they will all be there. That would take a new personality by Monday, and by Wednesday the whole idea has been dropped.

          Try a duller ambition. Choose one dot and aim to move it by one ring. The others may stay where they are, or even drift, since a week holds only so much.
      - type: text
        heading: Which dot?
        text: |
          After a check-in, the app offers a small step for a value that is furthest out. You are free to pick a different one. The furthest may be blocked for now, by illness or a lack of cash. Look for a dot that you miss, and for which the coming week has an opening.
      - type: text
        heading: How big is a ring?
        text: |
          Decide that now, in advance. Otherwise you will do the thing, and at the next check-in your mind will rule that it was too small to count.

          Ibrahim drives a delivery van, and ‘Being outdoors’ is at the very edge. The centre, for him, would be whole days in the hills. He asks what a week that was merely ‘some way off’ would contain. He settles on eating lunch outside the cab, twice.

          On Tuesday he eats on a wall behind a warehouse, and watches a wagtail. On Friday it pours, so he winds down the window and calls it a half. At the weekend he moves the dot. He has also begun noticing which drops on his route have a tree.

          That last part is common. A small move changes what you look out for, and the following ring is easier to picture from there. Pick a step that depends only on you, so that nobody else’s bad week can cancel it.
      - type: exercise
        kind: plan
        title: One ring’s worth
        intro: Choose your dot, and picture a week only slightly closer than the last.
        ifPrompt: Which moment in the next seven days offers an opening for this value?
        thenPrompt: What will you do then that you agree, today, is worth one ring?
      - type: text
        text: |
          Dots do not stay put, by the way. This one will wander out again some day, and you will fetch it back. Steering anything consists of such corrections.
  - id: using-your-compass-retiring
    title: When ‘adventure’ has had its turn
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘You’ve still got Ambition on there,’ says Joan’s daughter, looking over her shoulder.

          ‘I’ve always been ambitious.’

          ‘What for, these days?’

          Joan opens her mouth and finds nothing in it. Ambition got her out of a small town and through forty years of work. She has been dutifully marking it ‘far away’ since she retired, and feeling slightly told off.
      - type: text
        text: |
          Values are chosen, so they can be chosen again. A birth, an illness or plain time can change what you want your days to stand for. Keeping a value out of loyalty to a former self takes up a place that something livelier could use.

          The difficulty is that ‘this no longer matters to me’ is also what we say about things that matter too much. Someone who has been let down may be very keen to take ‘Closeness’ off the target.

          One way to tell is to remove the obstacle in your head. Suppose you could live this value next week, with no risk of failing or being hurt. If something in you leaps, it is probably still yours, with fear or grief in the way. If you feel only a polite lack of interest, it may be finished.

          Sometimes the wording is all that has aged. ‘Adventure’ once meant sleeping in railway stations. What you loved in it might carry on quite well as ‘Trying what I haven’t tried’.
      - type: exercise
        kind: prompts
        title: Keep, reword or set aside
        intro: Choose the value on your Compass, or in your head, that feels most like an old coat.
        questions:
          - What did it do for you in its day?
          - If it were easy and safe to live it next week, would you want to?
          - What have you been caring about lately that has no dot?
      - type: text
        heading: Making the change
        text: |
          Under ‘Your values’ in the Compass you can reword one or set it aside. New wording shows on your earlier check-ins too, so save that for when the meaning is the same. A value you set aside keeps its history. If you are unsure, leave it a month and ask again on a better day.

          Joan sets hers aside, and is a little sad for an evening. She has been spending a lot of time helping a neighbour’s boy with his applications. She has not yet found the word for that.
