id: giving-worry-a-time
framework: CBT
level: 2
concerns: [anxiety, stress, sleep]
topics: [overthinking]
title: Giving worry a time and place
summary: Separate problems from what-ifs, keep the what-ifs to one short slot a day, and see how they tend to turn out.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: giving-worry-a-time-what-if
    title: Has it happened yet?
    minutes: 5
    blocks:
      - type: text
        text: |
          The washing machine is making a new noise. What if it floods? What if the water goes through to the flat below, and they complain, and the landlord decides you are more trouble than you are worth? Where would you even go?

          In fifteen seconds you have become homeless, and your body has responded to each stage as news. Yet only the first sentence describes anything that exists.

          That first sentence is a current problem. It is here, and there is something to be done about it, such as looking for a coin in the drum. The others are what-ifs. They may be possible, but they offer nothing to take hold of. You cannot calm a neighbour who has not complained.

          The mind uses the same machinery on both. With a real problem it reaches an action and stops. With a what-if it finds no action, so it moves on to the next what-if. Oddly, the real problem often gets left behind. People can worry all evening about eviction and never look in the drum.
      - type: text
        heading: Sorting the doubtful ones
        text: |
          Some things have not happened but plainly will, like a bill due on Friday. Treat those as current. Others allow one sensible precaution, such as finding out where the water turns off. Take it, once. Whatever remains after that is a what-if.

          A good check is to ask what someone would see you doing if you dealt with this today. If the only answer is ‘thinking about it’, you have your result.

          At three in the morning, almost nothing passes that check. Even a real problem has no handle until the offices open. If that is when you are reading, write one line for the morning and leave the rest of this.

          Danger is always current, whatever the hour. Chest pain or severe breathlessness needs emergency help. For thoughts of suicide, or fear of someone at home, open ‘Need help now’.

          Calling something a what-if does not make it silly, or make it go away. It tells you that no work is being neglected if you turn to something else.
      - type: exercise
        kind: record
        title: Find where the facts stop
        intro: Take whatever has been on your mind today and pull it into its parts.
        fields:
          - label: What has really happened, or is certain to
            hint: This box is sometimes empty.
          - label: What I have added that starts with ‘what if’
          - label: Anything a person could be seen doing about the first box
          - label: The earliest time that could be done
  - id: giving-worry-a-time-postponing
    title: Tell it ‘six o’clock’
    minutes: 5
    blocks:
      - type: text
        text: |
          A worry behaves like someone with an urgent message. Tell it to go away and it knocks harder. It is more willing to accept ‘later’, so long as it sees you write the message down and name a time.

          Ayumi is reading to her son when she thinks, ‘What if my contract isn’t renewed?’ She writes ‘contract’ on her hand, thinks ‘tomorrow at six’, and goes back to doing the bear’s voice. Two pages on, it returns. ‘Got you already,’ she thinks, and does the bear again.

          It comes back five times in one story. That is normal, and each return is another go at the skill. She has still heard more of the story than she did last night.

          Keep the note to a few words, or it becomes worrying on paper. Do look at it when you said you would. If waiting hours seems impossible, begin by putting a worry off for ten minutes. Anything that needs action for someone’s safety should of course be done now.
      - type: audio
        title: Practise saying later
        script:
          - say: Have something to write on, which rules this out if you are driving. Eyes open is best. You can stop the practice whenever you want.
            pause: 5
          - say: Let one of today’s smaller worries come forward. Get only its headline.
            pause: 10
          - say: Write it down in three or four words.
            pause: 15
          - say: Choose when you will come back to it, well away from bedtime. Tell it that time.
            pause: 10
          - say: Now pick an object near you, and study it as if you had to draw it. Follow its edges.
            pause: 25
          - say: If the worry has come back, tell it that it is on the list. Then find where the light falls on your object.
            pause: 25
          - say: You may still feel uneasy. The unease can stay while the thinking waits.
            pause: 12
          - say: Decide what you are doing next, and go on to that.
            pause: 3
      - type: exercise
        kind: plan
        title: Protect one part of the day
        intro: Start with a stretch of time that you would most like to have back.
        ifPrompt: What will you be in the middle of when a worry knocks?
        thenPrompt: Where will you note it, what time will you give it, and what will you turn back to?
  - id: giving-worry-a-time-appointment
    title: Fifteen minutes on the stairs
    minutes: 5
    blocks:
      - type: text
        text: |
          Sitting down to worry on purpose sounds like the last thing you need. But worry that is allowed anywhere gets linked with everywhere, until the bus, the bath and the pillow can all set it off. Giving it one slot gathers it in. It also keeps the promise you make each time you tell a worry ‘later’.

          Bheki holds his at half past five, on the third stair. He chose it because he never sits there otherwise, and it is not comfortable enough to linger. He sets a timer and opens the day’s list, which has seven items.

          Three have gone cold. He can hardly recall why ‘tone of that email’ seemed so pressing at ten that morning, and he crosses them out. One turns out to be a job, and goes in the diary.

          The other three he worries about, as hard as he likes. He does not try to be reasonable. With his full attention on them, he notices that he runs out of material in about six minutes and starts repeating himself.
      - type: text
        heading: The end is the important part
        text: |
          You will not feel finished when the timer goes, because what-ifs have no finish. Stopping anyway is the thing you are practising. Whatever is left can come to tomorrow’s appointment.

          Willpower is a poor brake, so arrange for something to come next. On his first try Bheki had nothing planned, and was still on the stairs at ten past six. Now he puts rice on beforehand, and has to get up or it burns.

          Hold yours at least a few hours before sleep, and never in bed. Five minutes is a fine length to start with. If the time comes and nothing on the list has any life in it, take the day off.
      - type: exercise
        kind: steps
        title: An order of business
        intro: Set out your own appointment, beginning with when and where you sit down.
        question: What will happen, from opening the list to being busy with something else?
        hint: Make the last step something that will not wait.
      - type: text
        kind: caution
        text: |
          This does not suit everyone. Drop it if several tries leave you more wound up. Do not use it for frightening memories, or for thoughts that you feel forced to check or undo. When worry has filled most days for months, or is costing you sleep and work, ask a doctor or a therapist for help with it.
  - id: giving-worry-a-time-looking-back
    title: Whatever happened to last month’s worries?
    minutes: 5
    blocks:
      - type: text
        text: |
          What were you worried about on this date last month? It probably felt enormous, and there is a fair chance that you cannot now say what it was.

          Worry never reports back. When a dreaded day passes quietly, you get a second of relief, if that, and the next item is already on the desk. The rare time it was right is remembered for life. With its misses forgotten and its hits framed, it keeps a fine reputation.

          You can do the reporting back yourself. Go through old notes, or search your messages for ‘worried’ and ‘what if’, and write beside each one what came of it.
      - type: text
        kind: example
        text: |
          Anouk has three weeks of notes, with twenty-six different worries. Seventeen did not happen. Five cannot be marked, as they concern things like her old age.

          Four came true. Her card was declined in a shop, as she had feared. In the worry, this ended with a staring queue and lasting shame. In life she put back the cheese.

          She notices something else. The worst event of those weeks was her father’s fall, and it is not in the notes at all. She dealt with it that same night, with no rehearsal.
      - type: text
        text: |
          Your figures will be your own. If life is very insecure, more of your worries may come true, and that points to needing practical help. Even then, mark two things separately: whether it happened, and whether it went the way the worry said.

          Your mind will object that the next one could be different. So it could. The record cannot settle any single case. It tells you how much weight to give the source, as you would with a friend who has announced the end of the world most weeks since you met.

          With nothing written down to check, note one worry today, along with the date by which you will know.
      - type: exercise
        kind: choose
        title: Close a few old files
        intro: Look at last month in your calendar, and recall what you dreaded about the things in it.
        question: How did they turn out?
        options:
          - It never happened
          - It happened, and was smaller than advertised
          - It was bad, and I dealt with it
          - It was every bit as bad as I feared
          - Something else happened that I had not thought of
          - It is the kind that can never be checked
          - I can’t remember what the worry was
