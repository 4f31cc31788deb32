id: hoping-for-a-child
framework: IPT
level: 3
concerns: [low mood, relationships, stress]
topics: [grief, health, partners]
title: When a hoped-for child has not come
summary: Find words for the waiting and the losses, tell the people close to you what helps, and look for company whichever way things go.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: hoping-for-a-child-cycles
    title: A loss that comes round every month
    minutes: 5
    blocks:
      - type: text
        text: |
          You had promised yourself not to work out the due date, and you worked it out. For two weeks there was a possible person, with a birthday. Then the answer came, perhaps in a toilet at work, and you washed your hands and went back in.

          Most griefs are given some time. This one is followed within days by the need to hope again, whether you are trying at home, at a clinic or through an adoption agency. There is never a point at which it seems right to be comforted, since next month might make it all unnecessary.

          Years can go by like that. You put off telling friends until there is good news. You turn down the trip in case you are expecting by then. Gradually the hope becomes the only thing in the diary.

          On top of this, someone will advise you to relax. You did not bring this about by wanting it too much, and you have no duty to stay positive.
      - type: text
        heading: Different days need different company
        text: |
          Because the round repeats, you can learn its shape. Tanvi finds that during the wait she wants to be kept busy and asked nothing. On the day itself she wants one person to know. About three days later she wants to talk.

          She had once told six friends, and then had six hopeful faces to disappoint each month. Now she tells one, with instructions. ‘Never ask. If I send a full stop, it’s a no. Say that it’s rotten, and come round at the weekend.’

          It hurts as much as it did. But it has stopped happening in secret, and she has said yes to a wedding in June, on the grounds that she can always cancel.

          If you are the partner whose body is not involved, or are doing this alone, you are even less likely to be asked. The same map is worth drawing.
      - type: exercise
        kind: record
        title: The shape of one round
        intro: Note what you want from other people at each stage. Do only the stage you are in now, if the rest is hard to look at.
        fields:
          - label: While I am waiting
          - label: On the day of a no
          - label: In the week after
          - label: Who could follow these instructions
          - label: One plan I will make regardless
  - id: hoping-for-a-child-pregnancy-loss
    title: You decide what to call what you lost
    minutes: 6
    blocks:
      - type: text
        text: |
          This lesson is about losing a pregnancy. It will not ask you to go back over what happened, and you can close it at any line.

          Other people are quick to supply the words. The hospital has its terms, which can sound like plumbing. A relative says it was not meant to be. A leaflet talks of angels. You may find yourself using whichever language the listener prefers, and feeling a little lonelier each time.

          For one person, a daughter died, and she has a name. For another it was a beginning, or a summer that had been planned. Someone else is mostly shaken by what their body went through. The number of weeks does not settle which. People who ended a pregnancy can grieve too, and so can partners.

          Finding your own words matters because nobody else had the chance to know what you lost. They have no memories to go on. They will take their lead from you, and without one most fall silent or say ‘at least’.
      - type: text
        kind: example
        text: |
          Una miscarried at ten weeks, before she had told anyone. For months she refers to it as ‘when I was off in February’. In September she says to her sister, ‘I was going to have a baby this week. I don’t need cheering up. I wanted someone else to know the date.’

          Her sister asks if she may write it in her own diary. Every September since, she has sent a short message.
      - type: exercise
        kind: prompts
        title: In your language
        intro: A single word is an answer, and it can stay private for good. Stop if pictures of the event itself start coming.
        questions:
          - Who or what did you lose, as you think of it?
          - Which words would you like people to use, and which to leave out?
      - type: text
        text: |
          Many people search the weeks before for something they did wrong. Everyday things such as working, worrying or having a row are not what ends a pregnancy. If one question keeps circling, put it to a doctor or midwife, even years later.
      - type: text
        kind: caution
        text: |
          Heavy bleeding, severe pain, fever or faintness needs emergency care. If nightmares, self-blame or low mood are still strong after some weeks, a doctor or a therapist can help. For any thought of ending your life, go to ‘Need help now’.
  - id: hoping-for-a-child-two-speeds
    title: One is reading about clinics, one says wait and see
    minutes: 6
    blocks:
      - type: text
        text: |
          By breakfast, Zara has found a new clinic and worked out how to borrow the money. Vince says, ‘Let’s not rush.’ She hears that he does not want a child as she does. He hears that nothing else about their life counts any more.

          Most people facing a choice like this are divided inside. Part wants to go on and part longs to stop. In a couple, the two halves tend to get shared out, one each. She dare not admit that she is tired, in case he seizes on it. He dare not admit that he still looks at prams, in case she books the appointment.

          Each then argues a purer case than they believe, and the gap looks wider than it is.
      - type: text
        heading: A talk in which nothing gets decided
        text: |
          It can help to agree on twenty minutes when nothing said will be used as a vote. Each of you speaks only about the half you usually leave out.

          Zara says that she dreads the needles and misses being a person with other interests. Vince says that he had picked a name. He has been saying ‘wait’ because he cannot stand to watch her get another of those phone calls.

          They still want different things. They agree on two months off and put the next talk in the calendar. The date matters, because where age or waiting lists are involved, an endless pause decides the question by itself.

          Some differences remain after all the understanding. Going on takes two willing people, and whoever’s body is involved has the last word on what is done to it. Many clinics have a counsellor for exactly this point. For now you could answer the first question below, and show nobody.
      - type: text
        kind: caution
        text: |
          Forcing someone towards or away from a pregnancy, by threats or trickery, is abuse. Opening up will not make that safer. Turn to ‘When a relationship is harming you’.
      - type: exercise
        kind: prompts
        title: The half you leave out
        intro: The other person may be a partner, a co-parent or anyone who shares the decision.
        questions:
          - What do you feel that would seem to weaken your side?
          - What might they be keeping back for the same reason?
          - When could you both talk with no decision due?
  - id: hoping-for-a-child-baby-news
    title: Please tell me by text
    minutes: 5
    blocks:
      - type: text
        text: |
          A friend who knows what you are going through gets pregnant. She thinks hard about how to tell you, and concludes that you deserve to hear it face to face. So she takes you to lunch. You have one second to arrange your expression, and then the whole meal to get through.

          Or she cannot face it, and you find out last, from a photograph.

          Both are attempts at kindness by someone with no information. You can be glad for a friend and stabbed by her news, and the stab usually arrives first. What most people need is somewhere private to have it, so that the gladness has time to catch up.

          It is easiest to say so before there is any news, when it cannot be taken personally. ‘If you ever have something to announce, I do want to know. Would you text me, in the evening, without the scan picture? I may take a few days to answer.’
      - type: exercise
        kind: choose
        title: How you would like to hear
        intro: People differ, which is why friends cannot guess. Your picks could become a message, or be passed on by one ally if you would sooner not ask.
        question: What would you want a friend to do?
        options:
          - Write, so that I can react in private
          - Tell me before the group hears
          - Leave out pictures unless I ask
          - Keep inviting me, and accept a no
          - Let me be the one to bring it up
          - Tell me exactly as they would anyone else
      - type: text
        heading: Say what you still want
        text: |
          A friend who is told only what hurts may back away altogether. So add the part about keeping them.

          Tuan and his husband have waited three years to adopt. He tells his oldest friend that he will miss the naming party, and would like to come by on a quiet weekday with soup. The friend is stung, and says so. He had wanted Tuan there. It is awkward for a month, and then the soup gets delivered, and they talk mostly about football.

          A little disappointment like that can be lived through. Someone who would use your sore spot to punish or control you should not be handed it. For that, see ‘When a relationship is harming you’.
  - id: hoping-for-a-child-company
    title: After everyone else went off to the school gate
    minutes: 5
    blocks:
      - type: text
        text: |
          There may have been a last appointment, or a relationship that ended too late, or no particular day at all. At some point you understood that you would not be raising a child. If you are still trying, this lesson can wait, and it is no hint that you should stop.

          Along with the child, you lost a way of meeting people. Parents are handed one another, at clinics and gates and touchlines, for twenty years. Your friends went off down that road without meaning to leave you. It can happen all over again when the grandchildren come.

          So a thin diary at this stage says little about you. The company that others get by default, you have to go and find. That is unfair, and it can be done.
      - type: text
        kind: example
        text: |
          At 47, Thea joins an online group for people who wanted children. It is the first place where nobody asks if she has thought of adopting. For a year she needs it badly.

          Then she notices that she would also like some evenings when the subject does not exist. She starts helping with scenery at an amateur theatre. There she meets a woman of seventy with no children, a crowded kitchen and a spare key to half the street. Thea watches her closely. She had not been able to picture being seventy at all.
      - type: text
        text: |
          Those are two kinds of company, and you may want both. People who share the loss spare you from explaining. People who share an interest know you for something other than an absence. Those who happily chose a life without children can be fine friends, though they may not grasp the grief.

          Old friends with families are worth another try as well. Some have assumed that you would find their homes painful, and would love to be asked out. Whether you want a part in their children’s lives is up to you.

          Nor do you have to make up for anything by being remarkable. An ordinary life with some people in it is the aim.
      - type: exercise
        kind: plan
        title: The hour that belongs to families
        intro: Start from the point in the week or year when you feel most left out.
        ifPrompt: When does it seem that everyone else is with their children?
        thenPrompt: Who else might be free then, and how will you reach them? Reading a group’s page counts.
