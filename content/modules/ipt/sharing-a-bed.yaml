id: sharing-a-bed
framework: IPT
level: 3
concerns: [sleep, relationships]
topics: [rest, partners]
title: Sharing a bed or a bedroom
summary: Talk about bedtimes, snoring, separate beds and night duty in ways that protect both your sleep and your goodwill.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: sharing-a-bed-bedtimes
    title: ‘Are you coming up?’ ‘In a bit.’
    minutes: 5
    blocks:
      - type: text
        text: |
          One of you is finished by ten. The other comes alive about then, creeps in at one, and is woken at six by the first of four alarms. Each privately thinks that the other is being a little selfish.

          When people get sleepy is partly built in, and is hard to shift for love. An owl who goes up early to please someone tends to lie there, wide awake and resentful. So matching your hours is seldom the answer. It is more useful to find out what each of you is really asking for.

          There are usually two separate matters. One is being disturbed, which is about lights, drawers and buzzing. The other is what the difference seems to mean. ‘Are you coming up?’ may be a way of saying that this was the only time you ever talked. ‘In a bit’ may be guarding the one hour that a person gets alone.
      - type: text
        kind: example
        text: |
          Sota has complained for months about the landing light. His boyfriend buys a tiny torch, and is baffled when Sota is no happier.

          On a Sunday walk it comes out that Sota’s parents kept different hours in the year before they parted. They agree that his boyfriend will come and lie down for a quarter of an hour at ten, and then get up again. In return, Sota will rise at the first alarm. He manages this about four days in five.
      - type: text
        text: |
          Have the talk by day, since nobody is fair when they have been woken. Go in with something to offer as well as something to ask. The same goes for a sister or a room-mate, and the easiest opening is to ask what you do that wakes them.
      - type: exercise
        kind: choose
        title: One to ask for, one to give
        intro: Pick a pair that would make a fair swap.
        question: What could go into the deal?
        options:
          - A few minutes together at the earlier bedtime
          - Clothes laid out in another room
          - One alarm, with no snoozing
          - An alarm that vibrates
          - No big light while anyone is asleep
          - Screens and calls kept out of the room
          - No remarks about staying up or lying in
      - type: text
        kind: caution
        text: |
          Someone who keeps you awake on purpose, or dictates when you must be in bed, is doing something that no swap will solve. If that is so, or you are afraid to ask, see ‘When a relationship is harming you’.
  - id: sharing-a-bed-snoring
    title: You are the only witness to the snoring
    minutes: 5
    blocks:
      - type: text
        text: |
          It is an odd dispute, because one party was not there. You have lain through hours of it with murder in your heart. They wake up to an angry face, accused of something that they did not choose and cannot recall. It is also embarrassing, and may have been made a joke in front of friends. No wonder they say, ‘I don’t, much.’

          Yet you know something about their health that they cannot. Loud snoring sometimes goes with sleep apnoea, in which breathing keeps stopping for a moment through the night. It can leave a person worn out and put a strain on the heart. It affects women as well as men, and thin people too. It can be tested for and treated.

          So speak as a witness. Say what you have noticed and what worries you. Be honest that your own sleep is suffering, and suggest a step that you could take together.
      - type: text
        heading: Two ways to say it
        text: |
          At six in the morning, Sevda’s line has been, ‘You were like a road drill again.’ Her husband’s has been that she should try earplugs.

          After lunch one day she tries this. ‘I know you can’t help it. But you go quiet and then you gasp, and I lie there waiting for you to breathe. We’re both exhausted. Would you see someone, if I came too?’

          He says that it is nothing. She asks whether she may record a minute of it, and he agrees, to prove his point. He listens twice, and says no more that day. On Friday he asks which mornings she is free.

          If you are the one who snores, you could save someone a hard speech by asking what they hear.
      - type: exercise
        kind: record
        title: A witness statement
        intro: Keep to plain facts. The notes will be useful to a doctor even if the talk has to wait.
        fields:
          - label: What is heard at night, and how often
            hint: Include any pauses, gasps or choking
          - label: How each of us is by day
          - label: My opening sentence, with no joke in it
      - type: text
        kind: caution
        text: |
          Pauses in breathing, gasping, morning headaches or dozing off by day all call for a doctor soon. Nobody should drive while sleepy.

          If raising it could bring rage or punishment, your safety comes ahead of their check-up. ‘When a relationship is harming you’ is there for that.
  - id: sharing-a-bed-apart
    title: Leaving with your pillow at two, or by agreement at ten
    minutes: 5
    blocks:
      - type: text
        text: |
          Plenty of loving couples sleep apart, and few of them mention it. The shared bed stands for so much that leaving it can feel like an announcement.

          As a result it often happens without a word. One of you stumps off to the sofa in the night, then does so more often, then starts there. The other wakes alone and draws conclusions. It is this silent version that tends to do the damage.

          A bed does several jobs besides sleep. It is where you say the thing you forgot to say, get warm, make up and perhaps have sex. All of that came without anyone having to ask. Once you sleep apart, each piece has to be arranged, or it will quietly stop.

          So if you want to suggest it, say what you are keeping before you say what you are changing. Ask what they are afraid it means. Offer a trial, which might be only two nights a week.
      - type: text
        kind: example
        text: |
          Susannah’s back has her turning over all night, and she lies rigid so as not to wake her wife. ‘I want to go on ending the day with you,’ she says. ‘And I want to be able to thrash about.’

          With no spare room, they put a single mattress along the other wall. Both sleep better. After a month they notice that they are very polite and have not touched for days. Now they start off in the big bed, and whoever wakes first brings tea and gets in.
      - type: text
        text: |
          One of you may like the new way much more than the other, so ask again after a few weeks. Be truthful with yourself, too. If what you want to get away from is the person, that needs a talk of its own. And where there is no space at all, separate covers can be a surprising help.
      - type: exercise
        kind: prompts
        title: What else the bed was for
        intro: Answer whether you sleep apart already or are only thinking of it.
        questions:
          - What happens between you in bed, besides sleep, that you would hate to lose?
          - When and where could that happen now?
          - What might the other person most need to hear from you?
      - type: text
        kind: caution
        text: |
          You have a right to sleep, and to sleep alone. If you would not dare to move, or would be made to pay for it, please look at ‘When a relationship is harming you’.
  - id: sharing-a-bed-night-duty
    title: Both awake, both pretending not to be
    minutes: 5
    blocks:
      - type: text
        text: |
          The cry comes, or the bell from your father-in-law’s room. Two people lie very still, each working out whose turn it is. One gets up, with feeling. The other lies listening until they come back.

          Taking turns sounds fair, but it means that both of you are woken every time. Sleep in scraps does much less for you than the same amount in one piece. It is often better to cut the night in two, so that each has four or five hours of being truly off, plus whatever sleep they can get on duty.

          Off has to mean out of earshot, as far as your home allows. It also means that the one on duty does not come in to ask where things are, and the one off duty does not call out advice. Agree beforehand what is serious enough to wake them for.

          The sticking point is often, ‘But I have work in the morning.’ A day of caring is work too. The stretches need not be equal, and anyone who drives or uses machines must be rested enough to be safe. But nobody’s share should be nothing.
      - type: exercise
        kind: steps
        title: Tonight’s watches
        intro: Sketch a night to propose, in daylight. If every night is out of reach, plan a single one at the weekend.
        question: From evening to morning, who is on, when do you change over, and where does each of you sleep?
        hint: Settle who takes a waking that falls right on the changeover.
      - type: text
        text: |
          Sagal is breastfeeding, so it had seemed that there was nothing to divide. Now she feeds at nine and goes to bed with earplugs. Until two, her husband does all the changing and settling, and brings the baby in only to feed. It comes to about three and a half hours unbroken.

          They have lost their evenings, and they miss them. They have also stopped competing over who is more tired.

          If you have nobody to split the night with, ‘Nights you cannot control’ may be of more use.
      - type: text
        kind: caution
        text: |
          Never doze with a baby on a sofa or in an armchair. Put them on their back in their own cot first, in the same room as whoever is on duty.

          Anyone who has bipolar disorder or epilepsy, or is pregnant, should ask a doctor before taking a night watch or moving their sleep. If you cannot sleep even when you are off duty, or feel hopeless, see a doctor promptly.

          Should you be frightened to wake your partner, or to leave them in charge, read ‘When a relationship is harming you’.
