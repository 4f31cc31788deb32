id: a-job-you-cannot-leave
framework: ACT
level: 3
concerns: [stress, low mood]
topics: [work, purpose]
title: A job you cannot leave yet
summary: Find your own reasons and a little room to move in work you dislike, while keeping a way out in progress.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-job-you-cannot-leave-makes-possible
    title: Who you are really working for
    minutes: 4
    blocks:
      - type: text
        text: |
          People who say that life is too short for a job you hate usually have savings. You may have rent, a visa tied to an employer, or hours that fit round someone’s care. Staying can be the right decision and still feel like a defeat every morning.

          Part of what wears you down is that the cost and the benefit are kept in different places. The cost is in your face for eight hours. The benefit goes out by bank transfer, unseen, and mostly takes the form of things not happening. Nobody wakes up struck by not having been evicted.

          So the mind concludes that the days are for nothing. It is worth joining the two ends up again, in some detail. ‘It pays the bills’ is too worn to be felt. Which bill, and what goes on in the room that it heats?
      - type: exercise
        kind: record
        title: Follow the money home
        intro: Trace one thing the job provides until you reach something you care about. It may be the hours or the papers as much as the pay.
        fields:
          - label: The job gives me
          - label: Which means that
          - label: A moment last week that depended on it
            hint: Shutting your own front door is a good enough answer
          - label: What it costs me, to be fair to both sides
      - type: text
        text: |
          Rocco guts chickens on a line. It is cold and it stinks, and he has no wish to find it meaningful. He has worked out that by the first break on Monday he has covered his son’s trumpet lesson. The rent takes until Wednesday afternoon. Part of Friday goes to his mother’s eye drops, in another country.

          He still thinks, ‘I hate this,’ when the alarm goes. Some days he adds, ‘and I’m going, for the trumpet.’ The hours are no shorter. But he had been thinking of himself as a man who never had the nerve to leave, and this is a different man, who is seeing to things.

          None of this means you should be grateful, or that the pay is fair. You can know exactly why you stay and also press for better. And if you follow the trail and find that the reason ran out some time ago, that is worth knowing too.
  - id: a-job-you-cannot-leave-who-is-helped
    title: The person at the far end of the spreadsheet
    minutes: 5
    blocks:
      - type: text
        text: |
          A village baker saw who ate the bread. Most work now is cut into such thin slices that you never meet the person it is for. You hear of them only when something goes wrong. Do it well, and there is silence.

          That gives you a way to find them. Suppose you did your job carelessly for a week. Leaving aside your boss, whose day would be worse?

          Rabia checks addresses for a firm that delivers medical supplies. She has described it as moving numbers from one box to another until she dies. But if she let a wrong flat number through, a parcel of pads would go to the neighbour. Some proud old man would have to go and ask for it.

          She has never seen this man, and he will never know that she exists. She takes to calling him the Colonel. When she catches an error, about twice a day, she thinks, ‘Not today, Colonel.’ The other seven hours are as dull as ever.
      - type: text
        heading: Whose meaning is it?
        text: |
          Employers are fond of purpose, and sometimes offer it in place of money. You are right to be wary. What is meant here is private, and is no reason to work harder or stay longer. It is for you, because it hurts to spend your days being no use to anyone, and that may not be quite the case.

          Or you may look and find that the product helps nobody. Do not force it. Try nearer to hand. There may be someone on the next shift who finds things left in order, or a new starter who is less scared because of you. In some jobs the only people you can do any good to are the others stuck there.

          If the work does actual harm, that is a different trouble, taken up in ‘When work goes against your conscience’.

          On your next working day, do a single task with your person in mind. It can be one you would have done in exactly the same way.
      - type: exercise
        kind: prompts
        title: Find your Colonel
        intro: Go for one person, real or likely, since ‘the public’ is hard to care about.
        questions:
          - Who is spared some trouble when you do your work properly?
          - What are they doing at the moment when it reaches them?
          - Which of your tasks matters most from where they stand?
  - id: a-job-you-cannot-leave-one-corner
    title: The part nobody wrote down
    minutes: 4
    blocks:
      - type: text
        text: |
          Two guards work the same desk in the same lobby, on different nights. One has learned to greet the cleaners in four languages. The other has drawn up, unasked, a really clear map for lost couriers. Their contracts are identical.

          No job is described completely. There is always some slack in how a thing is done, in what order or with whom. When you hate a job, you tend to stop using that slack. You withdraw, do what is required and save your real self for the evening.

          As a protest this is understandable. The trouble is that the employer hardly notices, while you have to be absent from most of your waking life. And the self that has been switched off all day does not always come back on at six.

          So think of a quality you miss in yourself, such as being curious, playful or good with your hands. Then look for one corner of the day where it could be let in. Keep it small enough that it needs nobody’s permission and breaks no rule that matters.
      - type: text
        kind: example
        text: |
          Willa, who once meant to teach, works in a returns warehouse. Her first idea is to offer to rewrite the training notes. Her manager is delighted, gives her a deadline and no extra time, and she ends up with more job.

          Her second idea she keeps to herself. Whenever a temp starts, she takes ten minutes to show them the three things nobody tells you. She likes working out how each one learns. It appears on no record.
      - type: text
        text: |
          Her first try shows what to avoid. A good corner leaves you with slightly more life than it takes. If it mainly benefits the firm, choose again.

          Some work is timed to the second, and leaves almost nothing. Then the corner may be your break, or what you choose to notice. And no corner makes up for bullying or danger, which are matters for a union or an advice service.
      - type: exercise
        kind: choose
        title: Where there is some give
        intro: Think through a shift from start to finish, looking for anything left up to you.
        question: Which corner could you make your own?
        options:
          - How I greet one particular person
          - One task done to my own standard, for my own pleasure
          - The order I do things in
          - Finding out how some part of the place works
          - Looking out for whoever is newest
          - Swapping a duty with someone who prefers mine
          - Where I go for ten minutes at break
  - id: a-job-you-cannot-leave-way-out
    title: Keeping the word ‘yet’ honest
    minutes: 5
    blocks:
      - type: text
        text: |
          On bad days you compose your resignation, and scroll through vacancies at midnight without applying. On better days it does not seem so urgent. Between the days when you are too miserable to act and the days when you are not miserable enough, years can go by.

          A way out that runs on feeling will keep stalling like this. It does better with a fixed hour, kept whether the week was foul or bearable.

          Put the hour where you have something left, which is seldom after a shift. Spend it on things that leave a trace, like a page of a course, a message sent or a sum worked out. Browsing leaves none. Use your own device and your own time, and finish by noting where to start next week.
      - type: text
        heading: Why you will want to skip it
        text: |
          You might expect this to be the best hour of the week. It is often the worst. As long as leaving is a daydream, it cannot turn you down. Once you open the form, you meet the gaps in your history and the thought that this job is all you are fit for. Cleaning the oven starts to look pressing.

          Those feelings are what the way out is paved with, and having them means that you are on it. The hour is kept if you stayed in the chair with them.

          Roshan sells phone contracts and wants to be an electrician. He has Sunday from nine to ten. In four months he has kept eleven Sundays, found out what the course costs and relearned fractions. He cannot afford to start before next autumn. When his supervisor goes on about targets, he thinks about fractions.

          In a crushing week, ten minutes will hold the place.
      - type: exercise
        kind: rate
        title: The first two minutes of the hour
        intro: Think of the next real step towards leaving, the one you keep sliding past.
        question: How willing are you to feel what that step stirs up?
        low: Not this week
        high: Willing, doubts and all
        task: Choose the day and time of your hour, and put it wherever you keep appointments. Beside it, write the very first thing you will open or look up. Listen to what your mind says about your chances, and leave the entry there.
      - type: text
        kind: caution
        text: |
          Some jobs cannot be waited out. If you are sick or weeping before shifts, or the gloom no longer lifts on days off, see a doctor and say that work is part of it.
