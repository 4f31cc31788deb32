id: one-problem-at-a-time
framework: CBT
level: 1
concerns: [stress, low mood]
topics: [overthinking, work, money]
title: One problem at a time
summary: Pull one workable problem out of the heap, find some options, and try the one you can start on.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: one-problem-at-a-time-sorting
    title: When ‘everything’ turns out to be six things
    minutes: 6
    blocks:
      - type: text
        text: |
          Troubles carried in the head take turns. You start on the rent, which reminds you of your mother, which reminds you of the fridge, and then here is the rent again. Because they keep coming round, a handful can feel like hundreds. None stays long enough to be dealt with.

          On paper each appears only once. You can then see that they need different things from you.
      - type: text
        kind: example
        text: |
          Bao tells his cousin that everything is wrong. She hands him a pen, and everything comes to six lines.

          The leaking fridge and the late rent could both be changed by something he does. His mother’s failing memory cannot, and nor can the sale of the firm he works for. A neighbour’s remark about the bins will be forgotten in a month. So will the haircut.

          He notices that the bins have had more of his week than the rent.
      - type: text
        heading: The awkward middle pile
        text: |
          Small troubles often hog attention like that, perhaps because they are less frightening to think about. Those you can drop on purpose.

          The ones you cannot solve are often the ones that matter most. Putting them in their own pile takes nothing from their importance. It excuses you from hunting for a fix, and from feeling a failure when there is none. They call for company and time. ‘Accepting what you cannot change’ is written for that pile.

          Do check their edges, though. Bao can do nothing about his mother’s memory, but she keeps locking herself out, and he could leave a key next door. A large unsolvable thing usually has a few small solvable ones stuck to it.

          Give the listing three minutes at most. If seeing it grow makes you feel worse, sort only the trouble that is loudest right now.
      - type: exercise
        kind: record
        title: Empty the heap and sort it
        intro: Use two or three words for each trouble. Nothing has to be solved on this page.
        fields:
          - label: Something I do could change these
            hint: Even partly, or with help
          - label: These matter, and are out of my hands
          - label: These will not matter in a month
          - label: The one from the first pile I would start with
            hint: A middle-sized one is best for learning on
  - id: one-problem-at-a-time-one-sentence
    title: From ‘money is a nightmare’ to a date and an amount
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Money is a nightmare.’

          ‘All the time?’

          ‘Mostly the end of the month.’

          ‘What happens then?’

          ‘The electricity goes out on the twenty-fourth and there’s never quite enough. So the bank charges me. Then I’m paid on the twenty-eighth and I start out behind.’

          ‘So the bill comes four days before the wages.’

          ‘Well, yes. Put like that.’

          The person answering is no richer than a minute ago. They may be badly underpaid, and no wording will mend that. But there was nothing to be done about a nightmare, and you can probably think of two things to do about those four days.
      - type: text
        heading: What a usable sentence has in it
        text: |
          It says what happens, and when, in terms a stranger could picture. It also says what you want instead. A problem is the gap between those two, and you need both sides to see how wide it is.

          Two kinds of sentence look specific and lead nowhere. One is a verdict, such as ‘I’m useless with money.’ The only remedy it offers is to become someone else.

          The other has a solution hidden inside it. ‘I can’t afford a car’ allows one answer, which you have already ruled out. ‘I have to be across town by six, before the buses start’ allows several. If your sentence feels like a dead end, ask what you wanted the missing thing for.

          Getting exact can sting at first. Vagueness is a sort of padding, and you may have to look at a figure you have been avoiding. If you do not know the facts yet, that can be today’s whole problem: ‘I don’t know what I owe, and I want to by Friday.’
      - type: exercise
        kind: prompts
        title: Question it until it is small
        intro: Be the friend who keeps asking. If your last answer needs the word ‘also’, you have two problems, so keep one.
        questions:
          - How do you usually put this trouble when you groan about it?
          - The last time it happened, what took place, where and with whom?
          - In one sentence, what is happening and what do you want instead?
  - id: one-problem-at-a-time-options
    title: Let the bad ideas in too
    minutes: 6
    blocks:
      - type: text
        text: |
          Feeling that you have no options seldom means that none has occurred to you. More often each was turned down so fast that you barely saw it. ‘I could ask, no. I could move the, no, that wouldn’t work.’

          Stress and low mood both speed up that ‘no’. So try holding it back for three minutes, on one practical problem, before reading why.
      - type: exercise
        kind: rate
        title: Three minutes with no judging
        intro: Choose an everyday problem that has had you stumped, and find something to write on.
        question: How boxed in do you feel by this problem?
        low: Plenty of ways to go
        high: No way to move
        task: List eight things a person could do about it. Include one that is absurd, one that involves someone else, and doing nothing. Finish writing each idea even if you can see what is wrong with it. On a foggy day, aim for three.
      - type: text
        heading: What the absurd one is for
        text: |
          The first two or three ideas are the ones you have been circling for weeks. Anything new lies behind them, and you only reach it by carrying on after you seem to have run out. A silly idea keeps the pen moving. It may also have a sensible one folded inside.

          Anjali’s dog howls while she is out, and the man downstairs has complained. She cannot pay for a sitter and will not give the dog up. For a month, that has been the whole list.

          Made to reach eight, she writes ‘leave the radio on’, ‘smuggle him into work’ and, crossly, ‘let the man downstairs have him, then’. She looks at that one for a while. The man downstairs would hate it. But the widow on the ground floor is home all day, and always stops to scratch his ears.

          Had she been judging as she went, the cross idea would never have reached the page.

          If your number stayed high, your options may truly all be poor. That happens, above all when money is short. It is still worth having them in a row, because some poor options are a good deal better than others.
      - type: text
        kind: caution
        text: |
          If you feel so trapped that dying or hurting yourself comes to mind as a way out, put the list down. Open ‘Need help now’ and let another person look at this with you.
  - id: one-problem-at-a-time-first-step
    title: Choosing the drawback you can live with
    minutes: 5
    blocks:
      - type: text
        text: |
          If one of your options had nothing wrong with it, you would have taken it long ago. Any problem that has hung around is likely to have only flawed answers. People stall here, going down the list again in the hope that a clean one has appeared.

          Meanwhile they are living with the option called ‘leave things as they are’. It has drawbacks too, and it is the only one that never gets inspected.

          Two questions will usually thin the field. How much would this help, if it went about as well as things usually go? And would I really do it, this week, with the energy I have? When the answers pull apart, give more weight to the second.
      - type: text
        kind: example
        text: |
          Since his hip got worse, Barnaby cannot carry shopping up to the third floor. Moving house would solve it completely, and he knows he will not move. Asking his daughter is free, but she lives an hour away. A delivery of the heavy things every two weeks would cost a little, and he dislikes websites.

          He decides he minds the website least. Then nothing happens for five days, because ‘sort out deliveries’ is not something a person can do.

          He tries again. After Sunday’s lunch he will put his glasses and bank card by the tablet and find the shop’s page. By three o’clock, twelve tins and a sack of rice are on their way.
      - type: text
        text: |
          A first step is ready when you can see what your hands will be doing. It should take under ten minutes and depend on nobody else. Looking up an opening time qualifies, and on a bad day that may be the size to go for.

          Expect the other options to look better the moment you have chosen. You are now close to this one’s faults and far from theirs. Treat your choice as a two-week trial, and let the doubts wait until then. For large decisions that cannot be undone, go more slowly and see ‘Making up your mind’.
      - type: exercise
        kind: plan
        title: The opening move
        intro: Take a problem of your own and settle on a passable way of tackling it.
        ifPrompt: Which moment in the next two days will be your cue to begin?
        thenPrompt: What will you pick up, open or look for first?
  - id: one-problem-at-a-time-second-try
    title: ‘It didn’t work’ can mean four things
    minutes: 5
    blocks:
      - type: text
        text: |
          You were falling behind with coursework, so you planned to do an hour each evening once the children were asleep. Two weeks on, you are still behind. The obvious conclusion is that plans do not work for you.

          Before you accept that, find out where this one broke. There are four likely places, and each has a different repair.
      - type: text
        heading: It never happened
        text: |
          Perhaps you fell asleep beside the youngest on nine nights out of fourteen. Then the hour of study has hardly been tested. The timing failed, and you might try twenty minutes at lunch.
      - type: text
        heading: It helped, but too little
        text: |
          Perhaps you were three essays behind and are now two. Low mood files that under failure, since the problem is still there. Compare with where you would have been with no plan. Something that half works is usually worth keeping and adding to.
      - type: text
        heading: You did it and nothing moved
        text: |
          That is disappointing, and it is also a clear result. Cross the option off and take another. Sometimes the block is a person or an office that said no, which is no measure of how well you tried.
      - type: text
        heading: It was the wrong problem
        text: |
          Perhaps you sat down every night and stared at the page. Time was never what you lacked. You do not understand the second unit, and you need someone to explain it. You could only have learned this by trying, which is why a first attempt is seldom wasted.
      - type: exercise
        kind: choose
        title: What the second try needs
        intro: Think of something you attempted lately that fell short. You can name the repair today and leave making it until you have more in you.
        question: Which change fits what went wrong?
        options:
          - The same idea at a better time of day
          - The same idea with a smaller start
          - Keep going, since it is slowly helping
          - Keep it and add a second thing
          - Drop it and take another option
          - Describe the problem afresh
          - Bring in someone who knows this field
      - type: text
        kind: caution
        text: |
          Debt, housing and legal trouble often need an adviser, and free ones exist in many places. If for two weeks or more you have been too low or strained to make even small decisions, tell a doctor or a therapist.
