id: two-things-true
framework: DBT
level: 2
concerns: [self-worth, relationships, low mood]
topics: [emotions, identity]
title: Two things can be true
summary: Hold two opposite truths at once, about yourself or someone else, and find a way forward that respects both.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: two-things-true-best-and-change
    title: You did your best, and it needs to go differently
    minutes: 5
    blocks:
      - type: text
        text: |
          After you let someone down, two lawyers tend to turn up in your head. One says you could easily have done better, so you must be selfish or lazy. The other says you were exhausted and nobody could expect more. They can argue all night, and whichever wins, nothing changes. Found guilty, you feel too wretched to try. Let off, you have no need to.

          The ‘dialectical’ in dialectical behaviour therapy means that two opposed things can both be true. The approach grew from a practical problem. People who were only pushed to change felt blamed, and people who were only accepted felt left in their misery. They needed both at once.
      - type: text
        heading: What ‘your best’ means here
        text: |
          It does not mean the finest you have ever managed. It means what you could do on that day, with the sleep, the skills and the fears you had then. Seen that way, your best is a result with causes. Alter the causes and you may get a better best.

          That is how the two truths help each other. You can only bear to look closely at what went wrong if you are not on trial. And looking closely is where you find the thing to alter.
      - type: text
        kind: example
        text: |
          Eilidh has cancelled on the same friend three times, each time within an hour of meeting. She writes, ‘By evening I am so flat I can hardly speak, and I keep hoping until the last minute that it will lift.’ That is true.

          Under it she writes, ‘She paid for a babysitter, and I can’t keep doing this to her.’ That is true too. With both on the page she sees something neither lawyer had raised. She could stop agreeing to evenings.
      - type: exercise
        kind: record
        title: Both on one page
        intro: Use an everyday lapse, nothing that haunts you. If it turns into an attack on yourself, stop there.
        fields:
          - label: What I did or failed to do
          - label: Why that was what I could manage then
          - label: Why it still needs to change
          - label: One thing that might raise my best
            hint: Leave this blank until something occurs to you
      - type: text
        text: |
          Most people find one of the middle lines easy and the other almost impossible to write. The one that sticks is the one to read over again tomorrow.
  - id: two-things-true-and
    title: The word that rubs out the first half
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘It was a lovely meal, but the rice was a bit dry.’ Ask the cook next day what was said, and you will hear about rice.

          ‘But’ tells a listener that the real message is coming, and that what went before can be thrown away. It does the same when the listener is you. ‘I got to the shop, but I didn’t do the washing’ goes into the record as a day when you did not do the washing.

          Try those sentences with ‘and’. I got to the shop, and I didn’t do the washing. No fact has been sweetened. There are now two things on the table where there had been one, and neither has to beat the other.
      - type: exercise
        kind: prompts
        title: Swap one word
        intro: Catch a sentence you have said or thought lately that had ‘but’ in the middle. If none comes, borrow ‘I’m coping, but it’s hard.’
        questions:
          - Write it with ‘and’ in place of ‘but’. Which half had you been throwing away?
          - If that half counts too, what might you do about it?
      - type: text
        heading: Why it feels wrong
        text: |
          The new sentence often sounds unfinished, as though you still owed a verdict. Stay with that for a bit. Plenty of things in life have no verdict.

          Gustavo looks after his father, and for a year he has swung between two sentences. On some days it is ‘I’m sick of this, but I love him,’ and he cancels his one night out. On others it is ‘I love him, but I’m sick of this,’ and he lies awake feeling like a monster.

          ‘I love him, and I’m sick of this’ makes him cry a little. It also describes a man who should keep visiting and keep his night out.

          The swap has limits. It will not rescue a first half you never meant, and people can hear a complaint coming whichever word you put before it. Nor does a kind half cancel a harmful one. In ‘He can be sweet, and he frightens me,’ the fear stays true and needs acting on. ‘When a relationship is harming you’ is there for that.

          You can leave most of your buts alone. Go after the ones that keep deleting the same thing.
  - id: two-things-true-left-out
    title: Every word true, and something missing
    minutes: 5
    blocks:
      - type: text
        text: |
          Here is one flatmate’s account. ‘I asked Femi, quite nicely, to wash one pan. He walked out and slammed the door.’

          Here is the other’s. ‘I came in from a twelve-hour shift, and before I had my coat off, Greta was on about a pan.’

          Neither is lying. Greta has left out that he was still in the doorway. Femi has left out that the pan had been there since Sunday, and that it is the only one. Each has told the story to a friend, and with every telling it has become a little smoother.

          When a quarrel will not shift, we usually go back and check our own facts. They hold up, so we feel surer than ever. A more useful check is to ask what is missing. You can do that without giving up anything you know.
      - type: text
        heading: Where to look
        text: |
          Notice where your story starts. Most of us begin at the other person’s first bad move, so try winding back ten minutes, or a week. Notice any part you hurry over when you tell it. And listen for whatever the other person keeps repeating, since people tend to repeat what they think has not gone in.

          You will know you have found something by a slight sinking feeling. It need not make things half your fault. The missing piece may be a tenth of the picture, and still be the tenth that explains why they will not budge.

          Greta finds hers, the doorway, and for now she tells nobody. She still wants the pan washed. She has at least stopped believing that she lives with a man who slams doors for no reason.

          If your stories always end with you to blame, the search runs the other way. What you leave out is probably their part, or your own good reasons.

          Keep this for ordinary disputes. No missing piece would justify someone threatening, controlling or hurting you. If that is your story, stop searching it for your share, and open ‘When a relationship is harming you’.
      - type: exercise
        kind: choose
        title: The part on the cutting-room floor
        intro: Run through a small disagreement the way you usually tell it. Ticking a likely gap is plenty, even if you cannot fill it yet.
        question: What does your version skip?
        options:
          - What happened before my story starts
          - The tone I used
          - What kind of day they were having
          - The point they keep making
          - Something they did get right
          - What I wanted and never said
          - My own good reasons
          - A pressure on us both, like money or space
  - id: two-things-true-middle-path
    title: Boot camp on Monday, nothing by Friday
    minutes: 5
    blocks:
      - type: text
        text: |
          From now on, Eun-ji will study for four hours every night. She manages it twice. On the third night she is so tired that she watches one episode, and since the rule is broken anyway, six more. For ten days she does not open a book. Disgusted, she draws up a new plan, with five hours in it.

          She believes she has a strict self and a lazy self, and that the strict one needs more power. Yet each is producing the other. The harsh plan causes the collapse, and the collapse makes the case for a harsher plan. The same swing shows up over spending, housework and children’s bedtimes.
      - type: text
        heading: Take something from each end
        text: |
          The obvious fix is to split the difference, and it often fails. Two hours a night is still a rule that snaps the first time it is bent.

          A middle path starts by asking what each end is right about. Eun-ji’s strict side knows that the exam is real and that moods cannot be left in charge. Her lax side knows that she works all day and needs some evenings to be her own. Any plan that ignores one of them will be overthrown by it.

          So she is firm on one point and loose on the rest. Four nights a week, the book gets opened. Which nights, and for how long, is up to her. Fridays are off, without being earned. A missed night is not paid back.

          Be warned that a plan like this brings no thrill. A severe one lets you feel like a new person for a whole Sunday evening. The middle one feels like too little, right up until you notice that it is the fifth week and you are still doing it.

          For today, it would be a start to name one thing you swing on and say which end you are at.
      - type: exercise
        kind: plan
        title: A rule that bends
        intro: The swing begins at the first bad day, so that is the day to plan for. Leave food and weight rules out of this, as they need more care.
        ifPrompt: What sort of day usually breaks your rule?
        thenPrompt: What small part will you hold to on that day, and what will you let go?
  - id: two-things-true-changing
    title: Check the date on what you know
    minutes: 5
    blocks:
      - type: text
        text: |
          An aunt gives you something with owls on it every year, because you liked owls when you were nine. She was paying attention. She found out something true about you, and then she stopped finding out.

          We all keep pictures like that. ‘My son can’t handle money.’ ‘We tell each other everything.’ ‘I’m no good in groups.’ They were accurate when taken, and they are stored in the present tense with no date on the back.

          Meanwhile the people in them keep moving. If you expect things to hold still, each shift arrives as a fault or a betrayal. ‘You’ve changed’ is hardly ever said as praise. If you expect movement, the same shift is news, which may be sad or welcome, and you can ask what it calls for.
      - type: text
        kind: example
        text: |
          For six years Goran and his closest friend spoke most nights. Since the friend’s twins were born it has been a message every few weeks. Goran has begun to think the friendship was never what he took it for.

          He tries putting dates on things. They were very close, then. They are in a thin stretch, now. The second does not reach back and make the first false, and it is no more the final version than the first was. He still misses the calls. He starts sending voice notes that can be played at four in the morning with a baby on one arm.
      - type: text
        text: |
          This cuts both ways. A good arrangement will need adjusting, and that does not show it was badly made. A bad patch is in motion too, though low mood will insist that it is permanent.

          Expecting change is different from counting on the one you want. If someone keeps treating you badly, go by what they are doing now.

          The quickest form of this is to add ‘these days’ or ‘so far’ to one sentence about yourself. The longer form is below.
      - type: exercise
        kind: prompts
        title: An old photograph
        intro: Pick one thing you ‘know’ about yourself or someone close.
        questions:
          - What is it, and roughly when did you learn it?
          - What have you seen in the past few months that does not quite match?
      - type: text
        kind: caution
        text: |
          If your view of yourself or others often flips from wonderful to worthless, a therapist can help you steady it. See a doctor if it has seemed for a fortnight or more that nothing can ever improve. Should that turn into not wanting to be alive, do not wait out the fortnight. Use ‘Need help now’.
