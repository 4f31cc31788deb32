id: good-days-and-crashes
framework: CBT
level: 3
concerns: [stress, low mood]
topics: [health, rest]
title: Good days and crashes
summary: If you live with limited energy or lasting pain, learn to spot what sets off a crash and stay within your limits. Pacing helps you manage an illness and does not cure it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: good-days-and-crashes-pattern
    title: Thursday’s crash began on Tuesday
    minutes: 5
    blocks:
      - type: text
        text: |
          You wake up and, for once, feel nearly like yourself. There is a week of washing and a friend you have cancelled on twice. Who knows when you will get another day like this? You do all of it, and it is wonderful.

          Then you are flat for four days. The washing builds up again, so that when the next good day comes there is even more reason to cram it.

          Many people with long-term pain or fatigue know this cycle. Every step in it is reasonable, and the illness behind it is real. What makes it hard to learn from is the delay. In some conditions the payback comes a day or two after the effort, or even three. You look at yesterday, find that you did nothing, and decide that crashes come from nowhere.
      - type: text
        kind: example
        text: |
          Manoj has been ill since a virus two years ago. He cannot manage a diary, so he puts two marks on the calendar each night. One is for how much he did and one for how he felt, each small, medium or large.

          Day by day they seem unrelated. Then his daughter reads each symptom mark against the activity from two days before. Four of his five crashes line up. The fifth never does get explained.
      - type: exercise
        kind: steps
        title: Wind back from a crash
        intro: Use a recent one, and rest between boxes if screens tire you.
        question: What did you do three days before it, two days before, and the day before? End with the crash and how long it lasted.
        hint: Include what you told yourself on the best of those days.
      - type: text
        text: |
          Finding a pattern does not make the crashes your fault. Infections, weather, hormones and the illness itself all cause them too. You are looking for the share you might have some say in.

          The thought on the good day is worth knowing by heart. It may be ‘I must make the most of it’ or ‘Perhaps I’m better.’ When you next hear it, you could leave one thing on the list undone.
      - type: text
        kind: caution
        text: |
          Exhaustion or pain that has never been looked into needs a doctor, as does any new symptom. Tell them if effort makes you worse a day or more later, because that changes what advice is safe for you.
  - id: good-days-and-crashes-baseline
    title: An amount you could do again tomorrow
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘How long can you stand at the cooker?’

          ‘Half an hour. I did it on Sunday.’

          ‘And on Monday?’

          ‘Well, on Monday I was in bed.’

          Muriel has answered the way most people do, with her record. For planning a life, the useful figure is what you can do on most days and be no worse for it afterwards. This is often called a baseline.

          To find one, take a single activity and think what you manage on a poorer day, short of a crash. Start clearly below that, to leave room for surprises. Hold it for a week or so, since payback can be slow to show. If you still get worse, lower it.

          For Muriel it comes to six minutes. She was a school cook, and she cries when she sees it written down. A baseline is often insultingly small, and there can be real grief in learning it.
      - type: text
        heading: The hard part is the good day
        text: |
          Keeping to six minutes when you feel fit for thirty seems a wicked waste. What you may get in return is some idea of how you will be on Saturday. Muriel now chops sitting down and cooks in two short goes. Over a month she makes more dinners than she did in bursts, and she accepts an invitation for the first time in a year.

          Treat the figure as a ceiling. On a bad day you do less, or none, and owe nothing.

          Nor is it the first rung of a ladder. With some conditions, people find after a steady spell that they can do a little more. With others, such as ME or long Covid with crashes after effort, pushing up by fixed steps can do lasting harm. Leave any increase until you have talked with a clinician who knows your illness.

          Children or a job may force you over your level. That is a shortage of help, and no failing of yours. Steadying even one activity is worth doing.
      - type: exercise
        kind: record
        title: A first guess at one baseline
        intro: Work from memory. Please do not test your limit to find out.
        fields:
          - label: One everyday activity
            hint: Sitting up, reading and talking all qualify.
          - label: What I do on a good day, and what follows
          - label: What I manage on a poorer day
          - label: A figure below that, to try for a week
  - id: good-days-and-crashes-hidden-effort
    title: But all you did was sit and talk
    minutes: 6
    blocks:
      - type: text
        text: |
          Mariko kept her steps low all week and crashed anyway. She could not understand it. On the day in question she had not left her chair. She had only filled in a benefits form and had two old friends to tea.

          Thinking, listening and feeling draw on the same supply as walking. So does sitting upright, or coping with noise and bright light. A visit can involve all of these, plus the work of looking well. Happy things count too, which seems especially unfair. Two hours of laughing may cost as much as a row.

          Knowing this lets you bargain. Mariko now sees one friend at a time, lying down, with the radio off. She never puts a form on the same day. She has kept the friends, because a budget spent wholly on chores is hard to live on.

          It also changes what counts as rest. Lying down with a phone rests your legs while your head goes on working. The short pause below has very little in it. If sound is tiring today, have the quiet without the voice.
      - type: audio
        title: Two minutes with nothing to follow
        script:
          - say: Lie or lean somewhere that holds you up. Do not listen while driving. Eyes can be open or covered, and you can turn me off at any time.
            pause: 10
          - say: Let the surface take the weight of your head.
            pause: 25
          - say: There is nothing to picture and nothing to get right. Your symptoms may stay as they are.
            pause: 40
          - say: If you have started planning, that can be done later.
            pause: 45
          - say: I will stop talking now. Stay as long as you like, and get up slowly.
            pause: 5
      - type: exercise
        kind: choose
        title: What you have not been counting
        intro: Think of a day that wiped you out although you hardly moved.
        question: Which of these cost you more than you allow for?
        options:
          - Phone or video calls
          - More than one person talking
          - Forms, bills and decisions
          - Reading or scrolling
          - Noise, lights or being a passenger
          - Putting on a well face
          - Worry or an argument
          - Excitement
  - id: good-days-and-crashes-by-the-clock
    title: Putting down the brush with half a fence to go
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Listen to your body’ is good advice with one flaw. In many long-term conditions the body reports late. It is like a fuel light that comes on after the tank is dry. If you carry on until you feel you must stop, you have already overspent.

          A timer can give the warning that your body does not. You choose a length that has been safe before, and stop when it rings, while you still feel fine. Then you rest properly before deciding whether to do more.

          This works in one direction only. If symptoms come before the bell, stop at once. The clock is never a reason to keep going.
      - type: text
        kind: example
        text: |
          Mick’s back allows about ten minutes of painting. When the timer goes he has a third of a panel left, and no pain at all. It would be daft not to finish. He finishes, and since the brush is wet he does the next one. The fence then stands untouched for nine days.

          On his second attempt he puts the timer on the kitchen step, so that he has to walk away to silence it. He keeps a bag ready to wrap the brush in. There is a chair by the step.
      - type: text
        text: |
          What beat him the first time was a rule he has had since boyhood, that you finish what you start. It served him well for fifty years. He has had to reword it as ‘I finish things in instalments.’

          Your own version may be ‘I’m nearly there’ or ‘They’ll think I’m lazy.’ It will speak up at the bell, and it will sound like common sense. Stopping at the right time nearly always feels too soon, and you only see the benefit a day or two later, when nothing happens.

          Timing your whole life would be exhausting in itself. Use it for the one activity in which you most often lose track.
      - type: exercise
        kind: plan
        title: When the bell goes
        intro: Pick something that can safely be left half done, and a length well inside what you can manage.
        ifPrompt: What will you be doing when the timer rings, and after how many minutes?
        thenPrompt: How will you leave the job, and where will you rest?
  - id: good-days-and-crashes-flare-plan
    title: Is this my usual flare, or something else?
    minutes: 6
    blocks:
      - type: text
        text: |
          However carefully you pace, there will be flares. Each one brings a string of questions at the time you are least able to think. Should I rest completely or keep moving a little? What do I cancel? Is this the one I ought to ring someone about?

          Some of those you can answer ahead by yourself. You can keep easy food and water within reach, save a message that cancels things, and agree who will fetch the children or feed the cat.

          Others need a clinician, because the right answer depends on your condition. Gentle movement helps some kinds of pain flare, and can deepen a crash that was brought on by effort. Any question about medicines belongs with them too.

          Appointments are short, and ‘What should I do when it’s bad?’ tends to get a vague reply. A draft gets a better one, since correcting a page is quick.
      - type: text
        kind: example
        text: |
          Meiling hands her nurse half a sheet. It says what her usual flare is like, and that it lasts three to five days.

          The nurse agrees with most of it, and stops at one line. Meiling has listed fever among the things she waits out. With her treatment, the nurse says, a fever means ringing the same day. In six years it had never come up.
      - type: exercise
        kind: record
        title: Half a sheet for your next appointment
        intro: Write it on a fair day, a box at a time if need be.
        fields:
          - label: My usual flare, and how long it lasts
          - label: What I drop, and who helps
          - label: What seems to ease it, and what makes it worse
          - label: 'To ask: which signs mean I should call, and whom?'
          - label: 'To ask: how should I start again afterwards?'
          - label: A true sentence to read in the middle of one
            hint: Such as what happened with the last three
      - type: text
        text: |
          That last box is there because a flare tends to bring the thought that this is permanent, and that you caused it. Your own words from a clearer day can answer back.

          If you are brushed off, it is reasonable to bring someone with you or ask for another opinion.
      - type: text
        kind: caution
        text: |
          Never put chest pain, severe breathlessness, sudden weakness, confusion or new loss of bladder or bowel control down to a flare. Get emergency help. If you cannot eat or drink, or it is unlike your usual pattern, call a doctor that day. Should a flare bring thoughts of suicide, go to ‘Need help now’.
