id: making-friends-as-an-adult
framework: IPT
level: 2
concerns: [relationships, low mood]
topics: [friendship, loneliness]
title: Making friends as an adult
summary: Put yourself where friendships can start, make a first invitation, and help a pleasant acquaintance grow into something regular.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: making-friends-as-an-adult-same-faces
    title: Will these people be here next week?
    minutes: 5
    blocks:
      - type: text
        text: |
          School was not full of unusually suitable people. It was full of the same people, every day, with nothing to do at break. If friends came more easily then, that is most of the reason.

          Adults who want company often go looking for new faces, at a talk or a party or a one-day course. That sets a very hard task. You have two hours to find someone, charm them and get their number, or you will never meet again.

          Where the same people come back, no single evening has to succeed. You can be dull one week. Someone can mention a sick cat, and the next time you have a question to ask. We also tend to warm to a face merely from having seen it before, so some of the work is done while you sit there.
      - type: text
        kind: example
        text: |
          In her first year in a new town, Kamala goes to thirty events and meets perhaps two hundred people, once each. She also attends a weekly yoga class, where everyone lies in silence and then leaves.

          In her second year she joins seven people who pick litter by the river and have a flask of tea afterwards. For three weeks she thinks that they are not her sort. In the fifth, someone has brought an extra cup.
      - type: text
        text: |
          Her yoga class had the same faces but no slack. You need some time in which talk can happen, such as a break or a shared bit of clearing up. Small beats large. A mild interest in the activity is enough, so long as the place is cheap and near enough for a bad day.

          The first visit will nearly always feel like a failure, because everyone else is on their twentieth. Unless people are unkind, settle on five or six goes before you judge.

          Nothing need be joined today. Finding out when one thing meets is a real step.
      - type: exercise
        kind: record
        title: Size up one place
        intro: Try a library, a place of worship, a volunteer rota or a small online group. It may be somewhere you already go.
        fields:
          - label: What it is, and when it meets
          - label: Whether the same people come each time
          - label: When there would be a chance to talk
          - label: What might stop me by week three
          - label: How many goes I will give it
  - id: making-friends-as-an-adult-invitation
    title: ‘Sometime’ is not a day of the week
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘We should get a coffee sometime.’

          ‘We should, definitely.’

          Two fathers have had this exchange at the side of a swimming pool since September. Both mean it. Each goes home thinking that if the other were really keen, he would have suggested a day.

          A vague invitation cannot be turned down, which is why we like it. For the same reason it cannot be accepted. Somebody has to take the small risk of saying a thing to which the answer could be no.

          It can feel absurdly like asking for a date. Adults are supposed to have their friends already, and you are letting it be seen that you have room for one. But think how you would feel to be asked. Even people who cannot come are generally pleased for the rest of the day.
      - type: text
        heading: Make it easy to say yes to
        text: |
          The best first invitation is a short step from where you already are. Tack it on to the thing you both attend, or to something they have mentioned liking. Give it an obvious end, so that neither of you is signing up for a whole evening. Keep it cheap, because you do not know their budget, and meet somewhere public.

          Then name the day before you ask if they are free. ‘What are you doing on Saturday?’ makes people nervous, as they do not know what they are about to be unable to get out of.

          In February one of the fathers, Lev, says, ‘I’m taking her for chips after the lesson next Saturday. Half an hour or so. Do you two want to come?’ His heart is going as if he had swum the lengths himself. The other man says, ‘Oh, good,’ and gets out his phone.

          Lev was going for chips anyway. That form is the gentlest of all, if a direct offer is more than you can face, since your plan survives either answer.
      - type: exercise
        kind: plan
        title: Put a day in it
        intro: Think of someone you are always pleased to run into, and feel at ease with.
        ifPrompt: When will your paths next cross, in person or on a screen?
        thenPrompt: What will you suggest, on which day, and for about how long?
      - type: text
        kind: caution
        text: |
          If what stops you inviting anyone is how a person at home would react, that comes first. See ‘When a relationship is harming you’.
  - id: making-friends-as-an-adult-reading-replies
    title: ‘Sorry, can’t do Thursday’
    minutes: 5
    blocks:
      - type: text
        text: |
          It took you three weeks to ask, and it took them four seconds to reply, probably from a bus. That imbalance is worth keeping in view as you read the message for the ninth time. There is less in it than you are getting out.

          Most adults turn down a lot of things they would enjoy. One refusal tells you almost nothing. What information there is lies in whether they do any of the work of keeping the idea alive.

          - ‘Can’t do Thursday. Is the week after any good?’ This is a yes with a diary problem.
          - ‘Not this month, my mother’s staying. Do ask again.’ Take them at their word, and ask again.
          - ‘Maybe, I’ll see how things go.’ This could be anything, including shyness or having no money.
          - ‘That’s kind, but I’m not taking on anything extra.’ This is a no, and should be respected the first time.
      - type: text
        heading: Decide your rule while you are calm
        text: |
          For the unclear ones, a rule saves a lot of brooding. You might ask once more after a few weeks, with a different sort of plan. If that gets another fog, say, ‘The offer’s open,’ and leave it with them.

          Lolade asks two women from her language class. The first says maybe to the cinema, and later jumps at a walk. She could not afford the ticket. The second is charming, says ‘oh, what a shame’ twice, and suggests nothing. Lolade feels about eleven years old for an evening. She never does learn why.

          Some people have no room, and some will not take to you, as you do not take to everyone. Either way, greet them as usual next time. Going cold turns a missed coffee into a lost acquaintance, and can spoil the class for you too.

          If a reply is stinging now, ‘No problem’ is all you need send. Think about the rest another day.

          Do not ask again if the person mocks you for asking, or makes you pay for their company by obeying them. ‘When a relationship is harming you’ describes where that can lead.
      - type: exercise
        kind: prompts
        title: Read it again, plainly
        intro: Use a time when someone did not take up your suggestion, or a reply you are afraid of getting.
        questions:
          - Which of the four kinds is it nearest, going only by the words?
          - How many times will you ask a person before you leave it with them?
          - When did you last put off someone you liked, and why?
  - id: making-friends-as-an-adult-by-turns
    title: Your turn, my turn, a little deeper
    minutes: 5
    blocks:
      - type: text
        text: |
          It is possible to have coffee with someone for two years and remain acquaintances. Time alone does not do it. At some point one of you has to say a thing that you would not say to everybody.

          Closeness tends to grow the way two people wade into cold water. One goes in to the knees and looks round. The other comes level, and perhaps a bit further. Neither is ever far ahead, so neither feels foolish.
      - type: text
        kind: example
        text: |
          Karol has been alone a long time. When a man from his walking group is friendly, it all comes out: the divorce, the debts, the bad winter. The man is kind, and afterwards a little careful. Karol, mortified, talks of nothing but boots for six months.

          With the next person he tries something in between. ‘I nearly didn’t come today. I get nervous about these things.’

          ‘Do you? I sat in the car for ten minutes, my first time.’

          They leave it there. Two walks later, she mentions that her son is not speaking to her.
      - type: text
        text: |
          There was nothing shameful in what Karol told the first man. It was too far to match, and so the man could only become a helper or a bystander. A knee-deep remark leaves room for ‘me too’.

          Knee-deep might be a real opinion, a small worry or something you love that is a bit uncool. After you say it, watch what they do. Asking more, offering something back and remembering it later are all ways of coming level. If they change the subject, stay where you are for a while. If they pass you other people’s secrets, stay there for good.

          It may be that someone has already gone first and is standing there getting cold. Answering them is the easiest place to begin. And you never owe anyone your most painful things, however much they have told you.
      - type: exercise
        kind: steps
        title: Ankles, knees, waist
        intro: Have one acquaintance in mind. A word or two can stand for each thing.
        question: What might you let them know about you, from the lightest to the more personal?
        hint: Go on to the next only when they have taken a turn.
  - id: making-friends-as-an-adult-standing
    title: Same time next month?
    minutes: 4
    blocks:
      - type: text
        text: |
          A great many friendships die of admin. You meet, it goes well, and then meeting again takes fourteen messages. Each time, somebody has to think of it, wonder whose turn it is and risk seeming keen. Sooner or later both of you are tired in the same month.

          A standing arrangement turns this round. Once it is ‘first Sundays’, meeting is what happens if nobody does anything, and it takes an effort to stop it. That is worth a lot if your mood dips, because getting in touch is often the first thing to go.

          It changes the talk as well. People who meet twice a year spend the whole time on headlines. Those who meet often run out of news, and get on to what they actually think.
      - type: text
        heading: Ask before you part
        text: |
          The moment to suggest it is at the end of a good second or third meeting, while you both still know that you enjoyed it. Offer less often than you would ideally like, and choose something that needs no booking or tidying.

          Leonie and Khanh begin with dinner at each other’s homes every fortnight. Each tries to match the other’s cooking, and by the third round both are inventing colds. What lasts is the thing they fall into afterwards, which is doing their food shopping at the same hour on Mondays. They have now been through a redundancy and a bereavement, mostly in the tinned goods aisle.

          Agree what happens when one of you cannot come. The simplest rule is that you skip it and the next one stands, with no hunting for another date.

          Some lives cannot hold a fixed slot, and some people feel trapped by one. In that case, or if it seems too bold, settle only the next date before saying goodbye.

          Offer a regular slot only to someone you could cancel on without fear. If a new friend already demands to know where you are, look at ‘When a relationship is harming you’.
      - type: exercise
        kind: choose
        title: Something that could repeat
        intro: Think of a person you have enjoyed seeing at least once, or hope to.
        question: What could you both still manage in a bad week?
        options:
          - Staying on for a drink after something we both attend
          - An errand we each have to do anyway
          - The same short walk, or the same bench
          - A call while we both cook
          - Watching one programme, together or apart
          - A monthly game
          - Fixing the next date each time we meet
      - type: text
        kind: caution
        text: |
          If low mood or dread has made you miss every meeting for a month, even ones you wanted, let a doctor or a therapist know. Making friends is easier with some help for that alongside.
