id: sharing-the-load
framework: IPT
level: 3
concerns: [stress, relationships]
topics: [partners, family, parenting]
title: Sharing the load at home
summary: Show the work that nobody sees, judge fairness by the rest each person gets, and hand jobs over so that they stay handed over.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: sharing-the-load-visible
    title: ‘But I took her to the party’
    minutes: 5
    blocks:
      - type: text
        text: |
          He did, and it used up his Saturday afternoon. He cannot see why Sonia is so tired and short with him.

          She found the invitation at the bottom of a school bag. She checked the date, replied, and moved the dentist. She found out what the other child likes, bought it, and saw that they were out of tape. She washed the dress on Thursday so that it would be dry. At ten to two she said, ‘You need to leave now.’

          Most jobs at home have a part that can be seen and a longer part that cannot. Someone has to notice that the thing is needed, work out how, and keep it in mind until it is done.

          That part has no set hours, which is why it can go on at three in the morning. When it is done well, the only sign is that nothing goes wrong.

          So two people can each believe honestly that they do half. One feels taken for granted and the other feels unjustly accused. A standing quarrel like that wears on the mood of both.
      - type: text
        heading: Show one job
        text: |
          ‘I do everything’ invites a list of exceptions. It works better to lay out a single job from end to end, at a calm time, as a thing the other person has had no way of seeing.

          Then ask for one of theirs. Sonia learns that he has been tracking a noise in the car and his mother’s heating bill, and had never thought to say. It does not come out even, and she tells him so. But they are now looking at the same list.

          Nothing has to be shared out in that first talk. You may want to write it only for yourself, to see why you are tired.
      - type: exercise
        kind: steps
        title: The whole of one small job
        intro: Pick something that looks like ten minutes’ work to the people you live with.
        question: What are all its steps, from first noticing to being able to forget about it?
        hint: Mark the ones that happen only in your head.
      - type: text
        kind: caution
        text: |
          If you do it all because you are scared of what happens when something is missed, a list will not help. Go to ‘When a relationship is harming you’.
  - id: sharing-the-load-free-time
    title: Who gets to sit down, and for how long?
    minutes: 5
    blocks:
      - type: text
        text: |
          Arguments about who does more can seldom be settled. Is an hour of driving a van worth an hour with a toddler? Does cooking count if you like it? Each of you was present for all of your own work and little of the other’s.

          It is easier to measure what is left. When the paid work, the housework and the caring are done, how much time does each of you have to spend as you please?

          If that is about equal, the deal is probably fair enough, however the jobs are split. This also gets round the matter of who earns more, since it treats an hour of each life as worth the same.

          Count with care, because free time comes in different grades. Three hours in one piece is worth more than the same in scraps. Time when you can be called on at any moment is hardly free. And notice who announces that they are going out, and who has to ask.
      - type: text
        kind: example
        text: |
          A brother and sister live with their frail father. He works long shifts, and thinks of her as being at home all day. When they count, each has about nine hours a week.

          But his are a whole Saturday’s fishing. Hers come twenty minutes at a time, with an ear on the stairs. She has not been out of reach since Easter.

          ‘I don’t want you to give up fishing,’ she says. ‘I want one of those.’ He can hear that far better than he heard ‘You’re never here.’ They settle on Sunday afternoons.
      - type: text
        text: |
          Rest that an illness forces on someone should not be counted as their leisure. And you may find that neither of you has any time at all. Then there is too much work for two, and you can stop suspecting each other and look for something to drop or someone to ask.
      - type: exercise
        kind: record
        title: Last week’s time off
        intro: Rough guesses will serve. Treat the one about them as a question to put to them.
        fields:
          - label: My longest stretch with nobody able to call on me
          - label: Theirs, as far as I know
          - label: What each of us had to arrange to get it
          - label: The stretch I would like to ask for, or to offer
      - type: text
        kind: caution
        text: |
          Being forbidden to go out, or made to account for every hour, is control. Don’t try to bargain with it. ‘When a relationship is harming you’ is the place to start.
  - id: sharing-the-load-whole-job
    title: The laundry is yours now, including knowing about it
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘You only have to ask’ is kindly meant. But it leaves one person as the manager, who must notice, ask, remind and thank. The other waits for orders and gets corrected. Neither likes who they have become.

          The way out is to move a whole job, with its noticing and its planning. Whoever has the laundry is the one who knows that there is sport on Wednesday and that the powder is low.

          Such handovers usually fail on a question that nobody discussed, which is what counts as done. To one of you it means folded and put away. To the other it means dry and findable. So settle the lowest standard that you can both live with. Describe the result and leave the method to the owner.
      - type: text
        heading: The third week
        text: |
          Yves and his wife agree that everyone will have clean things for the morning, and that nothing will sit wet overnight. She tells him once about the wool. He does it all on two evenings, in a way that she finds bizarre.

          In the third week she sees the basket overflowing on a Tuesday, and quietly puts on a load. Then another. By the end of the month it is her job again, and he says, with some justice, that he had been going to do it that night.

          They start over with one more rule. She will neither rescue nor remind, and any complaints will wait until Sunday. If he forgets, he is the one who deals with the child who has no shorts. This happens once.

          Both sides have something to bear. One must put up with its being done differently, and the other must get good at it without supervision. Start with a job where a slip does no harm, so never with medicines or the rent. It could be as minor as the bins.
      - type: exercise
        kind: plan
        title: For the first wobble
        intro: Think of one job to hand over or take on, and what ‘done’ would mean.
        ifPrompt: What will you see that tempts you to step in, or to wait until you are told?
        thenPrompt: What will you do to leave the job with its owner?
      - type: text
        kind: caution
        text: |
          A standard has to be agreed freely. Where one person inspects and punishes, and the other is afraid, see ‘When a relationship is harming you’ before trying any of this.
  - id: sharing-the-load-reopening
    title: An arrangement made for people you no longer are
    minutes: 5
    blocks:
      - type: text
        text: |
          It made sense at the time. You were at home with the baby, or between jobs, so you took on the cooking and the forms. The baby is now fifteen and you work five days a week. You still do the cooking and the forms.

          Household deals are seldom made aloud, so they have no end date. Life changes and the jobs stay where they fell. The person who gains by this rarely notices, without any ill will, since nothing is hurting them. The one who loses waits for them to notice, and takes each day that they don’t as an answer.

          It helps to open with what has changed. ‘This has never been fair’ asks the other person to plead guilty to years, and they will fight it. ‘We set this up when things were different’ lets you both have been reasonable.
      - type: text
        kind: example
        text: |
          Sabir retired eighteen months ago. His wife, whose hands are getting bad, still brings him lunch.

          ‘When you were out ten hours a day, I was glad to do the house,’ she says. ‘You’ve retired. I’d like to know when I do.’

          He is quiet, and then says that he had thought the kitchen was hers and that he would be in the way. There is some truth in this. She finds it harder than she expected to see him move the pans. They agree that he will do lunches and floors until the new year, and then talk again.
      - type: text
        text: |
          A job can be a burden and also a part of who you are, so allow for mixed feelings on both sides. A trial with a date on it is easier to say yes to, and it means that nobody has to reach boiling point to raise the subject again. For today, you might only ask for a time to talk.
      - type: exercise
        kind: prompts
        title: Then and now
        intro: Choose one part of the arrangement that has outlived its reason.
        questions:
          - What was true when it began that is no longer true?
          - How could you say so, and what would you suggest trying for a month?
      - type: text
        kind: caution
        text: |
          If every attempt ends in the same row, a couples or family therapist may help. See a doctor if you have been exhausted or low for weeks. And if asking for change would put you in fear, read ‘When a relationship is harming you’ first.
