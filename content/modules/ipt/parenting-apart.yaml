id: parenting-apart
framework: IPT
level: 3
concerns: [relationships, stress]
topics: [parenting, family]
title: Parenting apart or alone
summary: Work with a former partner without drawing the children in, get through handovers, and build some backup when you are the only adult at home.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: parenting-apart-colleagues
    title: Answer the part about the swimming kit
    minutes: 5
    blocks:
      - type: text
        text: |
          The message says, ‘No swimming kit AGAIN. Nice to see nothing changes. Need it by Thursday.’

          Veronica’s first reply runs to eleven lines and reaches back to a camping trip six years ago. It is all true. She leaves it unsent while she does the washing-up, then reads his message again, looking for the part that concerns a child. There is a kit, and there is a Thursday.

          She sends, ‘I’ll leave it at the school office tomorrow.’

          Most people who split up get to stop seeing each other. Parents have to end one relationship and start another with the same person, in the same week.

          The old one had its rights. You could expect to be understood, comment on their character and ask where they had been. The new one has none of those, and much of the fighting comes from still trying to use them.
      - type: text
        heading: Someone from another department
        text: |
          A useful model is a colleague you did not pick, on a project that you both care about. You would keep to one subject, ask clear questions and put agreed changes in writing. You would say thank you, and leave them to run their own office. In their home, that means bedtimes and dinners are their affair, so long as the children are safe.

          Letting a jab go past can feel like admitting it. But the argument over who was right has no judge and no closing date. Veronica reads her eleven lines to a friend, who enjoys them very much.

          Your ex may not follow suit. Hers is still sarcastic, though their exchanges now last two messages where they used to last an evening. If being civil is out of reach today, being an hour slower is a gain.
      - type: text
        kind: caution
        text: |
          Some former partners use the children to go on frightening or controlling. You cannot be colleagues with someone doing that. Seek legal advice, and read ‘When a relationship is harming you’.
      - type: exercise
        kind: record
        title: Sift one message
        intro: Use a mildly annoying one, recent or typical.
        fields:
          - label: The part that is about the children
          - label: The part that belongs to the old relationship
          - label: My reply to the first part only
          - label: Who can hear what I think of the second
  - id: parenting-apart-the-middle
    title: ‘Tell your father’ and other heavy parcels
    minutes: 5
    blocks:
      - type: text
        text: |
          Hardly any parent sets out to put a child in the middle. It happens because the child is going there anyway, and it saves a phone call. ‘Tell your father the trip money is due.’ The child delivers it, watches his face change, and feels that they did that.

          Children tend to think of themselves as made from both parents, so a remark about one lands partly on them. They also read very small signs. If your mouth tightens when they mention a good weekend, they learn to have had a boring one. In time they may be running two edited lives, and seeming to cope beautifully.
      - type: exercise
        kind: choose
        title: What has been travelling with them
        intro: Nearly every separated parent will recognise some of these. Spotting one is today’s work.
        question: Which would you like to take off your child’s hands?
        options:
          - Carrying messages about money or dates
          - Answering my questions about the other home
          - Keeping something secret for me
          - Overhearing me on the phone
          - Having to pick between us
          - Cheering me up when they leave
          - Hiding that they had fun
      - type: text
        heading: Taking it back
        text: |
          Zack finds a theme park wristband pushed to the bottom of the bin. His daughter, who is eight, had told him that they did nothing much. He could never afford that park, and it stings.

          At bedtime he says, ‘I think I’ve made it hard to tell me about nice things at Mum’s. That’s my mistake. You’re allowed to love it there.’ She says nothing. Two days later he gets twenty minutes on the log flume.

          You need not pretend that the other parent is perfect. When they fail to turn up, stay with what your child feels and leave out the verdict. ‘You were all ready. That’s so disappointing, and it’s nothing you did.’ Even if the other home goes on sending parcels, one place without them is a rest.
      - type: text
        kind: caution
        text: |
          Always listen if a child says they are scared or being hurt, and contact a child protection service or the police. If dealing with your ex directly is unsafe, use another adult, and see ‘When a relationship is harming you’.
  - id: parenting-apart-handovers
    title: After the car pulls away
    minutes: 5
    blocks:
      - type: text
        text: |
          There is half a bowl of cereal on the table, and the house is so still that you can hear the fridge. People tell you how lucky you are to get a break.

          A handover packs a lot into five minutes. You see your ex, you lose your children, and you must look cheerful about both. Then the role that has filled every moment switches off. It is a change of life in miniature, and you go through it every week or two.

          The doorstep goes best when it is short and always the same. Keep business for another time. Tell the children when you will see them and mention something you will be doing, so that they need not picture you sitting in the dark. Where it can be arranged, having one parent drop at school and the other collect spares everyone.
      - type: text
        kind: example
        text: |
          Tess used to wave them off, go up to tidy their room and still be sitting on the bottom bunk at nine. She made grand plans for her free weekends and carried out none of them.

          Now she plans the first hour only. She has her coat on when their father arrives, and leaves when they do. She takes her washing to her aunt’s, where she is given soup and not expected to sparkle. The house is still empty when she gets in, but she has missed the moment when it empties.
      - type: text
        text: |
          If going out is not possible, a call booked for ten minutes after they leave can do the same job. And should you find that you enjoy the peace, your children lose nothing by it.

          The return needs some slack as well. Children often come back rude, wild or silent, because they are changing worlds too. By itself that says little about either home. Food and no questions is a good first half hour.
      - type: text
        kind: caution
        text: |
          With an ex who has threatened or controlled you, the doorstep can be a dangerous place. Hand over through another adult or somewhere supervised, and keep your plans for afterwards to yourself. ‘When a relationship is harming you’ points to people who can help arrange it.
      - type: exercise
        kind: steps
        title: From packing the bag to an hour after
        intro: Set it out so that nothing has to be decided while you are feeling it.
        question: What will happen, in order, at the next handover?
        hint: Include your goodbye words, and the first person you will speak to afterwards.
  - id: parenting-apart-backup
    title: Who would you ring if you were the one being sick?
    minutes: 5
    blocks:
      - type: text
        text: |
          A home with one adult can run very well, right up until that adult is on the bathroom floor with a stomach bug. Even on good days, some part of you knows that there is nobody behind you. It is one reason why you are so tired.

          Lone parents are often the last to ask for anything. You may feel watched for signs of not coping. You may have no spare evening with which to pay a favour back. And it is hard to look at anyone you know and think of them as a second parent.

          Nobody has to be that. The missing adult can be split into thin slices. One person could be on the school’s list for collecting. Another could sit in the flat for twenty minutes while you get to a chemist. A third, who may live far away, could be the one you ask, ‘Am I being too strict?’ Deciding everything alone is a load too.
      - type: text
        heading: Ask while nothing is wrong
        text: |
          Takumi, a widower with two boys, catches the woman from downstairs by the bins. ‘If I ever had to take one of them to hospital in the night, could I knock, so the other can stay asleep?’ He has known her for three years, and the boys like her. She looks pleased, and says that she never sleeps anyway.

          The father he asks about football lifts says no, because of his shifts. So that line stays blank until spring.

          He has not yet had to knock. But he notices that a cough in the night no longer sets him calculating.

          A narrow request for a rare event is easy to grant. Choose people you know well and your children are at ease with. Where there is nobody, tell the school, a family centre or your child’s nurse, who may know of local schemes.
      - type: exercise
        kind: record
        title: The reserves
        intro: Pencil in whoever comes to mind, asked or not. Blanks show you where to look next.
        fields:
          - label: Could come in the night
          - label: Could collect if I am held up
          - label: Could talk over a decision
          - label: Would love to hear what my child did today
          - label: The one I will ask first
      - type: text
        kind: caution
        text: |
          Leave off anyone whose help comes with threats or a hold over you, as described in ‘When a relationship is harming you’. If you feel hopeless most days, or your child stays withdrawn for weeks, take it to a doctor.
  - id: parenting-apart-step-parent
    title: Someone else has plaited her hair
    minutes: 5
    blocks:
      - type: text
        text: |
          It is a very good plait, better than you can do. Your daughter says the new person’s name as though she has always known it. You were not consulted about this adult, and it may hurt more than the separation did.

          Or perhaps the new partner is yours, or you are the newcomer. From any of these seats the difficulty is similar. Everybody knows roughly what a parent or a teacher does. Nobody agrees on what a step-parent does, so each person has privately written a different job description.

          The parent hopes for a deputy. The newcomer hopes to be liked, and to have a say in their own kitchen. The other parent wants them to stay well back. The child, who chose none of it, may feel that liking them is treachery, and be rudest after the nicest days.
      - type: text
        kind: example
        text: |
          When Vasil moves in, he sets about getting Zahra’s son off his games console. He hears ‘You’re not my dad’ within the week, and Zahra finds herself defending a boy she had been cross with herself.

          They start again. She makes the rules and does the telling-off. When she is out, he is like any adult left in charge: ‘Your mum said nine.’ In return, she insists that he is spoken to politely. She also keeps Saturday mornings for her son alone.

          Eighteen months on, the boy asks Vasil to look at his bike.
      - type: text
        text: |
          Authority tends to be accepted only after there is a relationship to carry it, and that can take years. Courtesy can be asked for from the start. Love has to be left to come or not.

          If you are the one looking at the plait, it may help to know that children add people without subtracting any. Saying ‘That looks lovely’ frees her from hiding it. On a raw day, saying nothing against it is generous too.
      - type: exercise
        kind: prompts
        title: Write the job description
        intro: Answer from wherever you sit, with a view to comparing notes with one of the other adults.
        questions:
          - What is the step-parent welcome to do?
          - What should stay with a parent for now?
          - What might the child be afraid of losing?
      - type: text
        kind: caution
        text: |
          Take it seriously if a child seems frightened of any adult, and get child protection advice. If you are frightened or controlled yourself, skip comparing notes and go to ‘When a relationship is harming you’.
