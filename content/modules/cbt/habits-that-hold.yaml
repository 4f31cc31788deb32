id: habits-that-hold
framework: CBT
level: 2
concerns: [stress, low mood]
topics: [habits, motivation]
title: Habits that hold
summary: Set up one small habit so that it needs less willpower and survives the days you miss.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: habits-that-hold-cue
    title: Straight after you feed the cat
    minutes: 4
    blocks:
      - type: text
        text: |
          Even in your worst week, certain things got done. You went to the toilet on waking. You plugged in your phone. If there is a cat, it was fed. None of this took resolve, because each action was set off by the one before it.

          A new intention has nothing to set it off. ‘I’ll do my knee exercises every day’ could happen at any time, so there is never a moment when it is due. You have to keep remembering it and keep deciding, and both get harder when you are stressed or low.

          The way round is to hitch it to something that already happens. Done in the same spot often enough, the old action starts to call up the new one. That often takes a couple of months, and it varies a lot, so do not be put off if you still need a note in week three.
      - type: text
        heading: Not every cue will take the weight
        text: |
          Doris wants to get a little daylight each morning. First she tries ‘after breakfast’. But on low days she skips breakfast, so the cue vanishes when she needs it most.

          Next she tries ‘when my daughter rings’. That happens without fail, but it leaves her upstairs with a head full of family news.

          Her third try is the moment she puts down the cat’s bowl. The cat sees to it that this is never missed. The bowl is beside the back door, and for two minutes she has nothing to do. She opens the door and stands there while he eats. That one sticks.

          So look for a cue that survives bad days, has a sharp ending and leaves you in the right place. If your hours are irregular, an event will serve you better than a time on the clock.

          Start with a version so short that it hardly delays you. Opening the door would have done for Doris. You can lengthen it once the link is made.
      - type: exercise
        kind: plan
        title: Hitch one thing to another
        intro: When you have written it, act out the pair once, even if it is the wrong time of day. It helps the join to stay in your mind.
        ifPrompt: What do you finish doing every day, however you feel?
        thenPrompt: What small action will come directly after it?
  - id: habits-that-hold-surroundings
    title: Seven small obstacles between you and the paints
    minutes: 5
    blocks:
      - type: text
        text: |
          To look at his phone, Caio has to move one thumb. To paint, which he loves, he has to do the following.

          - Clear the table.
          - Fetch a stool.
          - Lift the box down from the cupboard.
          - Find some paper.
          - Wash the brush he left dirty.
          - Fill a jar.
          - Think of something to paint.

          Each evening the phone wins, and he concludes that he cannot care about painting as much as he thought.

          None of those steps is hard, which is why he overlooks them. But every one is a place where a tired person can turn back. At the end of a day, what you do is decided less by what you value than by what is nearest.

          You can use that. Willpower has to be found afresh each night, whereas a box only has to be moved once. So when you do have a little energy, consider spending it on the room.
      - type: exercise
        kind: steps
        title: Walk the route
        intro: Pick something you would like to do more often. Start from where you usually are at that time, such as the sofa or the bed.
        question: What is every small thing that has to happen before you are really doing it?
        hint: Include finding, charging, changing clothes and making up your mind.
      - type: text
        heading: Now remove one
        text: |
          Find the step where you most often give up, and see if it can be done ahead of time or done away with. Deciding is often the heaviest, though it takes up no room.

          Caio shares a flat, so he cannot leave things spread out. He keeps a tray under the sofa with six colours and a small pad on it. He settles on painting the same mug until further notice. In the first fortnight he paints four times, which is four more than in the month before.

          It works in reverse too. Put a step or two in front of whatever usually wins, such as charging the phone across the room.

          Nothing needs to be bought. Shopping for equipment feels like progress and tends to add steps. Moving a single object to the place where you would use it is a fair day’s work on this.
  - id: habits-that-hold-reward
    title: Paid on the day
    minutes: 4
    blocks:
      - type: text
        text: |
          The habits you wish you did not have all pay promptly. The biscuit is nice now, and the bill comes later. The habits you want mostly run the other way. You do the dull stretches now, and in a few months your back may be somewhat better.

          The part of you that forms habits is poor at waiting. It learns from what happens during an action and in the seconds afterwards. If those seconds hold nothing pleasant, it sees no reason to come back, however good the long-term case.

          So check what comes right after your effort at present. For many people it is a remark like, ‘About time, and that wasn’t much.’ They are fining themselves for the very thing they want more of.
      - type: text
        kind: example
        text: |
          A man recovering from a broken wrist has ten minutes of hand exercises to do each day. He promises himself a new jacket if he keeps it up for two months. By the fifth day, the jacket is too far off to have any pull.

          Then he makes a different deal. He is fond of an old radio comedy, and he will play it only while he does the exercises. Within a week he notices that he is looking forward to four o’clock. The exercises are as boring as ever.
      - type: text
        text: |
          Needing a reward can seem childish. But low mood often mutes the natural glow of having done something, so you are replacing wages that have gone missing. Later on, the activity may begin to pay for itself.

          Keep the reward small, certain and quick. Make it an extra. Meals, rest and time with people are yours whether or not you have earned them, and alcohol makes a poor prize.

          If nothing feels pleasant at the moment, begin by cancelling the fine. Say ‘That’s done’ and end the sentence there.
      - type: exercise
        kind: choose
        title: Set the wage
        intro: Have one habit in mind, and try the reward on it today. Go by what you would really like, even if it is not very improving.
        question: What could come during it, or within a minute of finishing?
        options:
          - A song or a programme I keep only for this
          - A thick, satisfying tick on paper
          - Dropping a button in a glass jar
          - Sending ‘done’ to someone who will cheer
          - A few minutes in the best seat, by the window
          - One round of a puzzle
          - A word of credit from myself, said aloud
  - id: habits-that-hold-total-days
    title: Twenty-three days did not turn into none
    minutes: 5
    blocks:
      - type: text
        text: |
          A streak is a strange way to count. Practise something for twenty-three days, spend one in bed with a cold, and your score is zero. That is the same as the score of someone who never began.

          Your body keeps different books. Whatever those days built is still there on the morning after the gap. A single miss does very little to a habit.

          What does the damage is the thought that follows: ‘I’ve ruined it now.’ This is all-or-nothing thinking, and it has a practical result. If the thing is ruined, there is no reason to do it today either. One lost day becomes a lost month, which then seems to prove that you never stick at anything.

          Try a number that cannot go down. Count the total days on which you did it, whether or not they were in a row. Under that system, the day after a miss is worth exactly as much as any other.
      - type: text
        kind: example
        text: |
          Chanel says she has failed three times this year at learning sign language, which she wants for talking with her nephew. Her runs lasted twelve days, thirty days and nine days.

          Added up, that is fifty-one days of practice, and she can now ask him about school. Looking at the calendar, she sees something else. Each run was ended by one bad day, but each gap lasted about six weeks. She had been waiting to feel ready for a perfect new start.
      - type: text
        text: |
          The skill worth building, then, is coming back sooner. Return with the smallest version of the habit, and do no extra to make up. A debt makes the return harder.

          If the misses keep landing on the same weekday, the plan may not fit that day. Five days out of seven, on purpose, is a perfectly good habit.
      - type: exercise
        kind: record
        title: Recount it
        intro: Choose something you think of as a failed attempt. Rough figures are fine.
        fields:
          - label: The habit
          - label: Days I did it, across all my tries
          - label: What I told myself after the first miss
          - label: The least I could do to add one to the total
      - type: text
        kind: caution
        text: |
          When long-settled habits such as washing or eating have also slipped for two weeks or more, make an appointment with a doctor. That calls for more than a better way of counting.
