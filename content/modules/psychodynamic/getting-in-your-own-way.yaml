id: getting-in-your-own-way
framework: PSYCHODYNAMIC
level: 3
concerns: [self-worth, anxiety]
topics: [confidence, work, family]
title: Getting in your own way
summary: Wonder what you might be protecting when you stall, hold back or cannot enjoy doing well, and let yourself want things openly.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: getting-in-your-own-way-finish
    title: One form short of qualifying
    minutes: 5
    blocks:
      - type: text
        text: |
          Sebastián has done three years of a plumbing apprenticeship, in all weathers. To qualify, he has to hand in a folder. It is complete apart from one signature, and it has been behind the seat of the van since February.

          He also left school a month before the exams, and once missed the train to sign for a flat he loved. He calls it being useless. Yet a useless person would trip at any point along the way, and he trips only in the last ten metres.

          When that happens more than once, it is worth looking at what lies over the line. We assume that a finish is all gain. But it also ends something, and starts something else. The work can now be judged. More will be expected. People who helped you may consider their job done.

          Part of you can dread those things while the rest sincerely wants the prize. There is no plot. You only find that you are oddly sleepy, or busy, or that it slipped your mind again.
      - type: exercise
        kind: steps
        title: The morning after the finish
        intro: Pick something that has been nearly done for a long time. Suppose that you completed it today.
        question: What would happen next? And after that? Go on until you reach a step that you don’t like.
        hint: Include who would act differently towards you.
      - type: text
        heading: What he found
        text: |
          Sebastián’s list goes from certificate to better pay to his own van. There it stops, because in his own van there is nobody in the other seat. The older man he works with is the first who has ever been patient with him. Qualifying means losing those lunches.

          A fear that has been named can be dealt with directly. He might say what the three years have meant, or ask if he can still ring about a tricky boiler. Until now, the only way he had of keeping the man was to remain unfinished.

          Not every stall has a hidden meaning. Last steps are often paperwork, or cost money, and some minds find that kind of task hard wherever it falls. If your list turns up nothing, ask someone to sit beside you while you do it.
  - id: getting-in-your-own-way-not-trying
    title: Not bad, considering you did it the night before
    minutes: 5
    blocks:
      - type: text
        text: |
          It is a neat arrangement. You start the application at midnight, or go out the evening before the audition. If you fail, well, you hardly tried. If you scrape through, think what you could have done. Either way, one thing is kept perfectly safe, which is the idea of how good you would be if you ever gave it everything.

          People who live like this are often thought not to care. More likely they care so much that a true result would be unbearable. Somewhere they came to feel that a mark for the work is a mark for the person.

          It can start with being laughed at for trying. It can also start with being the child who never had to, and was loved for that. For such a child, effort is already a kind of failure.
      - type: text
        kind: example
        text: |
          Shona is known in her family as the one who could have done anything. At 38 she has a drawer of competition entries, each dashed off on the closing day.

          This year she spends six weeks on one short story, and tells her sister so. Posting it, she feels as if she has no skin. It is not placed.

          She has two very bad days. Then she notices something new, which is that she wants to know what was wrong with it. She never could learn from the others, since the answer was always ‘I rushed’.
      - type: text
        text: |
          Trying does mean giving something up. You swap a limitless talent that you cannot use for a limited one that you can. There is some grief in that, and it explains why advice about planning your time has never touched the problem.

          So do not begin with the thing you have been saving yourself for. Try properly at something small, like a soup, and let it be judged without a word of excuse. Or begin by hearing the excuse as it leaves your mouth.
      - type: exercise
        kind: choose
        title: The excuse you pack in advance
        intro: Think of the last time you were going to be measured.
        question: What did you have ready, in case it went badly?
        options:
          - I left it until the last minute
          - I was tired or hungover
          - I had taken on too much else
          - I only went in for a laugh
          - I never read the instructions
          - I told everyone I didn’t really want it
          - I aimed so high that nobody could blame me
  - id: getting-in-your-own-way-guilt
    title: Hiding the receipts from your mother
    minutes: 5
    blocks:
      - type: text
        text: |
          A woman pays for a sandwich and a coffee, and works out without wanting to that it took her mother two hours of cleaning to earn as much. She eats it quickly. She has not told anyone at home about her promotion, and she has somehow not replied to the email about the next one.

          Her parents wanted exactly this for her. They wore themselves out for it. That is what makes the feeling so confusing.

          To a child, being like your people is how you belong to them. Getting more than they had can feel like leaving, or like saying that their life was not good enough. And some old part of the mind believes that there is one pot of luck, so that your share came out of theirs.

          The ‘more’ need not be money. It can be a gentle marriage, a safe country, or good health when your brother has none.
      - type: text
        heading: How the debt gets paid
        text: |
          Guilt that goes unnoticed tends to arrange its own payments. You may stop one rung short, or get rid of money as fast as it comes. You may keep the good life and take care never to enjoy it, working until you are as tired as they were. It is a way of keeping them company.

          There is love in that. But none of the payment reaches them. Her mother’s knees are no better for the sandwich being eaten without pleasure.

          Sometimes the family does mind, and says that you have changed. They can be proud and hurt together, and some distance may be real. It still leaves a choice about how to be loyal. You could give what you can afford, visit, ask for their stories, or treat cleaners as you wish she had been treated. Those do arrive.
      - type: exercise
        kind: prompts
        title: Keeping faith another way
        intro: If writing feels disloyal, have one small comfort today at an ordinary speed, and see who comes to mind.
        questions:
          - What do you have that someone you love never got?
          - How might you be making sure that you don’t have too much of it?
          - What way of honouring them would they actually feel, or have been glad of?
  - id: getting-in-your-own-way-ambition
    title: Saying ‘I want to run the place’
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Would you be interested in chairing it?’

          ‘Oh, I don’t mind. If nobody else wants to.’

          Somebody else does. Sigrid, who has had plans for the residents’ committee for three years, congratulates him warmly. She then spends twelve months noticing everything he gets wrong.

          Small children shout ‘Watch me’ from the top of the slide with no shame at all. What they need is for someone to look and be pleased. If the reply was ‘Nobody likes a show-off’, or if nobody looked, the wish itself can come to seem disgusting. Some groups of people are also made to pay more for it than others.

          A wish that has been shamed does not leave. It waits to be discovered, and resents those who ask. You may work very hard in the hope that someone will insist on giving you what you have never said you wanted.
      - type: text
        heading: The fear of being unbearable
        text: |
          It can seem that if you let out any pride, there would be no end to it. Wishes kept in the dark do tend to feel enormous. Said aloud, they usually turn out to be a normal size. Sigrid wants to chair a committee of nine people and sort out the bins.

          Pride that is allowed is fairly quiet, too. It is the few seconds in which you look at what you did and think, ‘That’s good, and I did it.’ See whether you cut those seconds short, and with whose words.

          Owning an ambition does expose you. If you have said that you want it, people will know when you don’t get it. So start where there is no audience.
      - type: exercise
        kind: rate
        title: Without the apology
        intro: Think of something you would like to achieve, or are privately proud of.
        question: How forbidden does it feel to say so?
        low: Perfectly allowed
        high: Unspeakable
        task: Say it in one sentence starting ‘I want’ or ‘I’m proud that’. Leave out ‘sort of’ and the little laugh. Say it again while picturing someone who would be pleased to hear it. Thinking it is a step, if your voice won’t.
      - type: text
        kind: caution
        text: |
          When you can see yourself wrecking chance after chance and still cannot stop, or each success is followed by a slump, a therapist can help you work out what is at stake.
