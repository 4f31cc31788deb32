id: making-up-your-mind
framework: CBT
level: 3
concerns: [anxiety, stress]
topics: [overthinking, perfectionism]
title: Making up your mind
summary: Give each decision the time it deserves, stop when an option is good enough, and leave a choice alone once it is made.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: making-up-your-mind-reversible
    title: Pencil, pen or tattoo
    minutes: 4
    blocks:
      - type: text
        text: |
          Last month Mona spent nine evenings choosing a colour for the bathroom. In the same month she signed a two-year phone contract in four minutes, because by then she could not face another decision.

          Anxiety is bad at sizing. It asks ‘Could I get this wrong?’, and since the answer is always yes, every choice feels grave. Time spent makes it worse. After nine evenings the paint must be important, or why would she have spent nine evenings?

          A better question is ‘If I get this wrong, what would it take to undo?’

          Some choices are in pencil. You can return the thing, leave the class or have something else for lunch tomorrow. Give those a couple of minutes. Some are in pen, and can be crossed out with a bit of mess and expense. They might get an evening and a night’s sleep. A very few are tattoos, and deserve weeks and good advice.

          Which is which depends on your life. With no spare money, a pair of shoes can be pen.
      - type: exercise
        kind: record
        title: Size up what is waiting
        intro: Take one decision that is open at the moment. What to eat next is a perfectly good one to practise on.
        fields:
          - label: The choice
          - label: What I would actually do if it turned out wrong
          - label: Pencil, pen or tattoo
          - label: Time it has had so far
          - label: When I will decide by
      - type: text
        heading: Deciding in order to find out
        text: |
          With a pencil choice, trying is usually quicker than thinking. No amount of staring at a card could tell Mona how green would look in that light. One painted patch told her by lunchtime that it looked like a hospital.

          Bigger choices can sometimes be given a pencil stage. You might borrow before buying, or stay a week in the town before moving there.

          If you go faster on small things, you will get a few more of them wrong. That is the price, and it buys back your evenings. You will also have to decide before you feel ready, since that feeling may never come. When the time is up and two options are still level, either will do, and a coin can have the job.
  - id: making-up-your-mind-first-that-fits
    title: Stop at the first one that will do
    minutes: 5
    blocks:
      - type: text
        text: |
          Two brothers each need a rucksack. Marwan wants one that holds a laptop, keeps out rain and costs no more than he has in his wallet. The second one he sees does all three. He buys it and goes for lunch.

          Mehdi wants the best. He reads reviews for two weeks and learns about kinds of zip. His bag, in the end, is slightly better than his brother’s. He likes it less. He knows of one that was lighter and one with a cleverer pocket, and he thinks of them whenever he puts it on.

          To know that something is the best, you have to see everything, and these days there is no end to everything. To know that something meets your needs, you only have to look at the thing itself.
      - type: text
        heading: Write the needs before you look
        text: |
          Looking breeds needs. Mehdi had lived thirty years without caring about zips. So make the list first, keep it to about three points, and word each so that the answer is yes or no. ‘Nice area’ can be argued over for ever. ‘Within twenty minutes of work’ cannot.

          This is quite compatible with high standards. Set them where you like. The skill lies in stopping when they are met, even if that happens suspiciously soon.

          At that moment you will think that there might be a better one on the next page. There very likely is. You are letting it go on purpose, in return for the hours and the peace. Expect a few minutes of itch.

          If nothing passes after a fair search, drop your lowest need and look again at what you have already seen.

          A menu is a cheap place to learn this. Read from the top, order the first dish you would be glad to eat, and do not read the rest.
      - type: exercise
        kind: steps
        title: What it has to do
        intro: Pick something you will be choosing soon, and write this before you open a single listing.
        question: What must it have, with the most important need first? Stop at three or four.
        hint: Then take the first option that gets a yes on each.
  - id: making-up-your-mind-cost-of-waiting
    title: The option that never gets a column
    minutes: 5
    blocks:
      - type: text
        text: |
          Your list of pros and cons has two columns, one for each option. Both have drawbacks, so you put the list away for another week. In doing so you have picked a third option, which is to go on as you are while thinking about it constantly.

          That one never has its drawbacks listed. It feels free, and it feels blameless. If you choose and it goes badly, you did that. If things go badly while you are still considering, they seem only to have happened.
      - type: text
        kind: example
        text: |
          Mala, at 81, has been deciding for two years between a ground-floor flat in her own town and one near her son. She is terrified of picking the wrong one.

          Her granddaughter rules a third column and heads it ‘Still thinking’. They fill it in. Two more winters of the stairs. No bulbs planted, in case she left. The boiler not replaced, for the same reason. Three good flats gone to other people. Every Sunday phone call spent on the subject.

          Mala looks at it for some time. ‘Well, I’d never have picked that one,’ she says.
      - type: text
        text: |
          When a choice stays hard for a long time, it is often because the options are close. The gap between them may be much smaller than the gap between either one and limbo.

          Waiting is sometimes right. You may be due a test result, or be too low, too elated or too newly bereaved to trust your judgement. The check is whether you can name what you are waiting for, and roughly when it will come. Ask, too, when you last learned anything new. If it was months ago, more time is unlikely to bring more.

          You could also decide to stay as you are, and shut the question for a year. That is a real choice, and it would let you plant the bulbs.
      - type: exercise
        kind: prompts
        title: Fill in the third column
        intro: Nothing has to be decided today. You are only pricing the delay.
        questions:
          - What has staying undecided cost you so far, in sleep, money, chances or things on hold?
          - What, if anything, will you know in a month that you do not know now?
          - If you never choose, what will end up happening?
  - id: making-up-your-mind-closing-it
    title: Still reading reviews of the one you didn’t buy
    minutes: 5
    blocks:
      - type: text
        text: |
          Soon after a decision, many people feel a lurch. The thing they turned down starts to glow. It is tempting to read this as instinct speaking up too late, but it would most likely have happened whichever way they went. Choosing means losing the good parts of the other option, and this is when the loss is felt.

          From then on the contest is unfair. What you chose becomes real, with a smell and a rattle. What you turned down stays as it was in the advert.

          Megan had two offers of an apprenticeship and took the one at the joinery. After every dull day she looks at the other firm’s page, where nobody is ever sweeping up. She asks her mother most nights whether she did the right thing. Three months in, she has not brought in a mug or learned the names in the next workshop.

          She is checking in the hope of feeling sure. But each check opens the case again, and while it is open she holds back. Much of what makes a choice turn out well is done afterwards, by settling into it.

          She unfollows the other firm and takes in a mug. When the thought comes, she says, ‘Maybe it was better. I’ll never know.’ By the summer she has made a stool, and it comes about once a week.
      - type: exercise
        kind: choose
        title: Close the case
        intro: Think of a choice that you keep going back to. Take one step away from the rival, or one step into what you picked.
        question: What will you do today?
        options:
          - Close one tab
          - Cancel the alerts and delete the shortlist
          - Stop checking the price
          - Stop asking people if I chose well
          - Take off the label and use it
          - Do one thing to make it more my own
          - Set one date to review it, and leave it until then
      - type: text
        text: |
          Some decisions should be reopened. If you learn something important that you did not know, or find that you are unsafe, change course. A wave of the same old doubt does not meet that test.
      - type: text
        kind: caution
        text: |
          Finding even tiny choices impossible can be part of depression or an anxiety problem. If that has gone on for weeks, or second-guessing eats hours of each day, bring it to a doctor or a therapist.
