id: being-open-about-who-you-are
framework: ACT
level: 3
concerns: [self-worth, relationships, anxiety]
topics: [identity, fear]
title: Being open about who you are
summary: Decide for yourself what to share and with whom, with safety first and no deadline, and find somewhere you need not watch your words.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: being-open-about-who-you-are-privacy
    title: What did you do at the weekend?
    minutes: 5
    blocks:
      - type: text
        text: |
          Two men in the same office each have a boyfriend whom nobody there has heard of.

          Raul likes to keep work and home apart. He says, ‘Quiet one, thanks,’ and thinks no more about it.

          Rufus prepares his answer on Sunday night. He changes ‘we’ to ‘I’, and keeps track of what he has told to whom. He eats at his desk, since lunch leads to questions. There is a colleague he really likes, and he avoids her most of all.

          They disclose exactly the same amount. So the amount cannot be what matters, and there is no rule that a healthy person tells everything. Whether it is your sexuality, your gender, a diagnosis, a belief or your past, the information belongs to you.

          The difference lies in the upkeep. Privacy is like a shut door, which stays shut by itself. Hiding is a door you have to lean on. It takes attention all day, and it spreads, until you are avoiding harmless subjects because they are next to the dangerous one.

          It can also spoil affection, since every kind word gets the silent reply, ‘You wouldn’t say that if you knew.’
      - type: exercise
        kind: record
        title: Shut, or leaned on?
        intro: Take one setting in your life. You need not name the thing itself, and should not if anyone else might see this phone.
        fields:
          - label: The place or the people
          - label: What I do there to keep it unknown
          - label: What that protects
          - label: What it keeps me from, if anything
      - type: text
        text: |
          Finding that you are hiding does not mean you should stop. Often there are excellent reasons, and the blame for those lies with whoever made it unsafe. It still helps to know what the effort is costing, so that you do not mistake the tiredness for a flaw.

          You may also find that some of the upkeep can go while the secret stays. Rufus tells nobody anything. He does try out Raul’s three words, and discovers that people hardly listen to the answer. On Wednesday he goes to lunch.
  - id: being-open-about-who-you-are-unsettled
    title: None of the boxes, or not yet
    minutes: 5
    blocks:
      - type: text
        text: |
          The stories you hear tend to begin, ‘I always knew.’ That is little help if you are forty-seven and have only lately begun to wonder. The question might be who you are drawn to, whether ‘man’ or ‘woman’ quite fits, or which of your family’s two cultures is yours.

          Not knowing something so close to home can feel absurd. So the mind opens an investigation. It goes through your childhood for clues. It has you take quizzes at midnight, and watch your own reactions to people in the street.

          The trouble is that a feeling under inspection stops behaving naturally. Ask yourself forty times whether you are hungry, and you will have no idea. And when every small response must count as evidence for a verdict that could change your life, you can hardly afford to have any.

          Things like this tend to come clear, when they do, through living. That needs some slack, in which you can like something without its having to mean anything.

          Quinn has been asking ‘What am I?’ for two years, and changing the answer weekly. In the end Quinn tries a smaller question, ‘Did I like that?’ The short haircut gets a yes. Being called ‘sir’ by mistake was interesting. A new name, tried out at a coffee counter, felt like someone else’s.

          These facts do not add up to a word so far. They are solid, though, which none of the verdicts were.

          Leaving it open is different from being told that it is a phase. No answer would be the wrong one, and if you do know, you need not pretend to doubt. A word can be a great relief, and you may use one for now and change it later. Other people’s wish for an announcement sets no deadline.

          If the checking itself takes hours and feels more like dread than curiosity, even ‘Did I like that?’ can become one more check. Leave it unasked, and see a therapist about the checking. Avoid anyone who offers to change your sexuality or gender identity, which does not work and does harm.
      - type: exercise
        kind: rate
        title: A day off from the inquiry
        intro: Hold your own question lightly in mind. Nothing about it needs typing.
        question: How willing are you to be someone who does not know yet?
        low: I need a verdict
        high: I can live here a while
        task: Think of two or three small things you do know about what you like, or a single one. After each, your mind will say ‘So that means’. Let the sentence trail off unfinished.
  - id: being-open-about-who-you-are-safety
    title: Before you say what cannot be unsaid
    minutes: 6
    blocks:
      - type: text
        text: |
          In films, the person finally blurts it out at a family dinner, and after a bad ten minutes there is hugging. It can leave you feeling that only cowardice is holding you back.

          Some fear is the kind to take with you, such as dread of an awkward silence. Some is accurate information about danger. Honesty is a fine thing to value, and so is having somewhere to sleep. Before telling anyone, it is worth finding out which fear you have.

          Start with what this person holds. Could they affect your home, money, job, care, children or right to stay in the country? Have they ever been violent? In some places the law itself is the danger, and messages can be used as evidence.

          Then ask where it will travel. A person can be loving and quite unable to keep a secret. Think of what they have told you about other people.

          You can learn something by mentioning a stranger in the same position, and listening. It is only a rough guide, since people can be better or worse when it is their own.
      - type: text
        kind: example
        text: |
          At twenty, Rayan no longer believes in his family’s religion, and feels a fraud at every meal. His parents pay his fees and he lives under their roof. When a cousin left the faith, his father had her photograph taken down.

          He decides that he will not tell them until he has an income, and perhaps not then. He does tell one friend from outside the community, on a walk, and says clearly that it must go no further. The meals are still hard. He thinks of his silence now as something he is doing for his future.
      - type: text
        text: |
          If you do go ahead, choose a place you can leave, with your own way home. Have someone expecting to hear from you, and know where you could stay. A support group for people in your position will know the local risks. ‘Not yet’ and ‘never, with this person’ are both respectable decisions.
      - type: exercise
        kind: choose
        title: What would need to be true
        intro: With one person in mind, go through these. Do it without ticking if your phone is ever looked at.
        question: What would you want in place first?
        options:
          - Money of my own
          - Somewhere else I could sleep
          - One ally who already knows
          - Good reason to think they can keep it quiet
          - Advice on my legal position
          - A calmer time in my own life
          - Nothing would make it safe, so I choose not to
      - type: text
        kind: caution
        text: |
          Do not test this on someone who frightens or controls you. Threatening to expose you is itself abuse, and ‘When a relationship is harming you’ covers getting support. If being rejected or trapped leaves you thinking of suicide, go straight to ‘Need help now’.
  - id: being-open-about-who-you-are-one-place
    title: Ninety minutes, every other Thursday
    minutes: 4
    blocks:
      - type: text
        text: |
          Nobody in Wilhelmina’s village knows that she has been in prison, and she intends to keep it so. Twice a month she takes a bus to a town where six women meet above a library. They seldom talk about prison. But she can say, ‘I learned that inside,’ about a way of folding shirts, and the talk goes on.

          Openness is often pictured as all or nothing, as though you must tell the world or stay hidden. Yet the biggest step may be from nowhere to somewhere. With no place at all, it is easy to start believing that the edited version is the only one fit to be seen. One place is enough to keep you in touch with the rest.

          You will know it by the missing delay. Ordinarily there is a half second before you speak, in which each sentence is checked. Where that stops, you may find that you are quicker and sillier than you thought.

          It may not stop at once. For her first three visits Wilhelmina was as careful as ever, from sheer habit, and went home with a headache. After the fourth, when she did talk, she felt horribly exposed for a day. Such a backlash is common, and does not by itself mean that you misjudged the room.

          The bus home can be hard too. Having put the weight down, you feel it when you pick it up. She gets off a stop early and walks, to change back slowly.

          Your place might be one friend, a helpline or a group online. With strangers, keep back your full name, your address and any pictures until trust has been earned. If no person is safe at present, it can be an hour alone, with the music, the clothes or the prayers that are really yours.
      - type: exercise
        kind: prompts
        title: Somewhere with no delay
        intro: Be as vague as you need to be about names and places.
        questions:
          - Where, or with whom, have you come nearest to not checking your words?
          - What ordinary remark would you love to be able to make in passing?
          - How could you get a little time in such a place this month?
