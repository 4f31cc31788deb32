id: friction-at-work
framework: IPT
level: 3
concerns: [stress, relationships]
topics: [work, communication]
title: Friction at work
summary: Clear up mismatched expectations with a boss or colleague, recognise when it has become bullying, and find out who can back you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: friction-at-work-role
    title: Three people, three ideas of your job
    minutes: 5
    blocks:
      - type: text
        text: |
          The dentists think that Varun is there to keep the diary full. The nurses think he is there to help clear up between patients, as the last receptionist did. Varun thinks he is there for whoever is standing at the desk. He works flat out, and all three parties are faintly disappointed.

          He has concluded that the senior nurse dislikes him. She has concluded that he thinks himself above wiping a chair.

          A good deal of what passes for a clash of personalities is of this kind. Jobs drift. A favour done twice becomes a duty, or someone leaves and their tasks roll to the nearest desk. Each person carries a picture of what you are for, and takes it to be obvious. When you fail to match it, they look for the reason in your character.
      - type: text
        heading: Get the pictures side by side
        text: |
          ‘That’s not my job’ may be true, but it sounds like a door shutting. A question about order usually gets further. Take it to whoever has the power to settle it, with a real case.

          Varun asks the practice manager, ‘When the phone’s ringing and a room needs turning round, which do you want me to leave?’ She had no idea that he was doing rooms. She says the phone comes first, and rooms only after four.

          He asks if she would tell the nurses herself. This is the step that people miss. An answer given to you alone leaves everybody else’s picture as it was. He also sends her two lines saying what he understood.

          You may be told that it all comes first. Then say which you will do first unless you hear otherwise. Some jobs really are two jobs, and it is useful to know that the fault is in the sums. If asking feels risky, spend a day noting who hands you what.
      - type: exercise
        kind: record
        title: One disputed task
        intro: Choose the one that causes the most sighing.
        fields:
          - label: The task, and how it came to me
          - label: Who expects it, and why they might
          - label: What gets left when I do it
          - label: My question, and who can settle it
      - type: text
        kind: caution
        text: |
          This is for muddle among people of goodwill. If someone at work keeps you in line through fear, read ‘When a relationship is harming you’ before raising anything.
  - id: friction-at-work-upwards
    title: Telling the boss that the new rota won’t work
    minutes: 6
    blocks:
      - type: text
        text: |
          It is no cowardice to think twice before contradicting the person who sets your hours. The risk is real, and it is greater if your contract is short, your visa depends on the job, or people like you get called difficult sooner.

          So do some watching first. What happened to the last person who disagreed? Does this boss take things better in private, or in writing, or a day later?

          Someone in charge tends to hear two questions in any objection. One is whether the plan is good. The other is whether they are still in charge. If you settle the second at the outset, they have more attention for the first. Name the aim that you share, tell them what you can see from where you stand, and leave the decision openly with them.
      - type: text
        kind: example
        text: |
          Vesna cleans hotel rooms. At the morning meeting she nearly says that whoever drew up the new rota has never made a bed. She waits, and catches her supervisor by the linen store.

          ‘I know you need the rooms ready by two. The sheets don’t come until eleven, so we’ll all be stood waiting. Could we do bathrooms first? It’s your call.’

          The supervisor says that the rota stays. Three weeks later it changes, with no mention of Vesna. But she is asked what she thinks of the new trolleys.
      - type: audio
        title: Thirty seconds by the linen store
        script:
          - say: Try this on a break or at home, never on a drive. Your eyes can be open, and you are free to quit partway.
            pause: 4
          - say: Think of a decision at work that you doubt. Tell your boss what you know they are trying to achieve.
            pause: 15
          - say: Give them one fact that they may not have.
            pause: 15
          - say: Suggest something, and hand the choice back.
            pause: 15
          - say: They say they will think about it. Thank them, and let that be the end.
            pause: 8
      - type: exercise
        kind: prompts
        title: Worth saying?
        intro: Deciding to keep this one to yourself is a legitimate result.
        questions:
          - What can you see from your position that they cannot from theirs?
          - What might speaking cost you, and what might silence?
      - type: text
        kind: caution
        text: |
          Anything unsafe or unlawful needs putting in writing, with outside advice. And no phrasing makes it safe to cross a boss who threatens people. ‘When a relationship is harming you’ explains why.
  - id: friction-at-work-credit
    title: When ‘we’ did the work and ‘I’ presented it
    minutes: 5
    blocks:
      - type: text
        text: |
          By now you have probably told your partner, your friend and the person at the next bench. The only one who has not heard about it is the colleague concerned. With them you have been a bit short, and they have either not noticed or think that you are moody.

          Whether they take the praise or leave you the mopping, the arrangement has two halves. They do what they do, and you make it painless by covering and keeping quiet. From their side, nothing is wrong. You cannot control their half, but you can withdraw yours.

          Keep to one recent case, and leave their motives out. ‘You always steal my ideas’ can be denied with real feeling, since most people remember their own part in things as larger than it was. Then spend most of your words on the next occasion. They can agree to that without having to confess.
      - type: text
        kind: example
        text: |
          ‘On Friday you left at ten and I did the fryers again. This week, will you take fryers or floors?’

          ‘I had a bus to get. Anyway, you’re quicker.’

          ‘Could be. Which do you want?’

          He picks floors. On Friday he does half of them and gets his coat. Tegan’s hands itch for the mop. She says, ‘There’s still the back,’ and carries on with her own job. He does it, with a bad grace.
      - type: text
        text: |
          The talk matters less than that first test afterwards. If you quietly finish their share, they learn that you did not mean it. Where leaving it would put someone at risk, do it, and let the person in charge know.

          With credit, the matching move is to be visible sooner. Agree who will present which part, or send your piece round under your own name. In the moment, you can add pleasantly, ‘Yes, when I ran those figures I found something else too.’ That needs no confrontation, so it is a good place to start if you dread one.

          After two clear tries, it is reasonable to go to a manager.
      - type: exercise
        kind: plan
        title: Your half of the arrangement
        intro: Picture the very next time it is likely to happen.
        ifPrompt: What will your colleague do, or leave undone?
        thenPrompt: What will you say or do where you would usually cover?
      - type: text
        kind: caution
        text: |
          Skip the private word if this person intimidates you or has some hold over you. Get backing first, and see ‘When a relationship is harming you’.
  - id: friction-at-work-bullying
    title: Each thing sounds petty when you say it aloud
    minutes: 6
    blocks:
      - type: text
        text: |
          A meeting that you were not told about. A sigh when you speak. Your leave refused, and your work checked when nobody else’s is. Try telling a friend any one of these and you hear how small it sounds, so you decide that you are too sensitive.

          Ordinary friction is about something. It runs both ways, it tends to ease when the matter is settled, and a blunt person is blunt with everybody. Bullying keeps coming back to the same target, who cannot easily answer. Put right what was complained of and the complaint moves. Raising it often makes things worse.

          The difference matters because the remedies are opposite. With friction, it pays to look at your own part and talk it over. With bullying, that sends you hunting for a fault in yourself that was never the cause.

          Since the harm lies in the pattern, you need a way of seeing the pattern. Note each event on the day, with the exact words and who was there. Leave out what you think they meant. Keep it somewhere that is yours, off work equipment, and do not copy confidential files.
      - type: text
        kind: example
        text: |
          After five weeks, Timur’s notebook has twenty-two entries. Nineteen happened when the site manager was away, and they began the week after he queried his overtime. He had noticed neither fact. He has not decided what to do, but he has stopped wondering if he is making it up.
      - type: exercise
        kind: record
        title: A first entry
        intro: Practise on a lesser incident, and stop if you begin to feel shaky. A date and five words is still a record. Keep your own copy outside this app too.
        fields:
          - label: Date, time and place
          - label: What was said or done
            hint: As a camera would have caught it
          - label: Who else was present
          - label: What I did, and how it affected my work or health
      - type: text
        kind: caution
        text: |
          Threats, violence, sexual harassment or abuse about who you are need no pattern. Once is enough to report. You do not have to confront anyone, and ‘When a relationship is harming you’ says more about fear and control.

          If you feel sick before shifts or have stopped sleeping, see a doctor and tell them what is happening at work.
  - id: friction-at-work-allies
    title: ‘Did you notice that too?’
    minutes: 6
    blocks:
      - type: text
        text: |
          When you are treated badly in front of others and they all study their shoes, it is easy to think that they agree. More often each is uneasy and waiting for someone else. Meanwhile you start eating lunch alone, at the time when you most need people.

          A low-risk opening is to ask one of them what they made of a particular moment. If they shrug, you have given nothing away.

          If they say, ‘I thought that was out of order,’ you can ask for something small. They might write down what they saw, or stay in the room next time. Some will sympathise and do no more, as they have rent to pay too.
      - type: text
        heading: Know whose door it is
        text: |
          A personnel or human resources team can put things right, but it works for the employer. Ask what will be kept private before you begin. A union, a workers’ advice centre or an employment lawyer is there for you. It often makes sense to see one of those first, and early, because some rights run out quickly.

          Find the written procedure, if there is one. Work out what you want to happen, since ‘I want to be moved off his shift’ is easier to act on than a history. Ask to bring someone to any meeting, and send a note afterwards of what was said.

          Zohra, who packs in a warehouse, finds that two other women have had the same remarks from the same team leader. They get advice and complain together. It takes four months, which are miserable. He is given a warning and moved, and one of the three leaves anyway.

          Formal routes can be slow, and people are sometimes punished for using them even where that is illegal. Weighing that up and choosing to look for another job is no defeat. Reading the policy commits you to nothing.
      - type: exercise
        kind: steps
        title: Doors, in the order you would knock
        intro: Include one person outside work whose only task is to be on your side.
        question: Who will you go to first, and who next if that leads nowhere?
      - type: text
        kind: caution
        text: |
          You can decline to sit down for mediation with someone you fear. An employer who holds your passport or stops you leaving is a matter for specialist help or the police. See ‘When a relationship is harming you’.
