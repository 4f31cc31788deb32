id: against-your-conscience
framework: ACT
level: 3
concerns: [stress, self-worth]
topics: [work, shame, caring]
title: When work goes against your conscience
summary: Name the strain of being kept from doing right at work, sort out which part is yours, and weigh what to do about it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: against-your-conscience-naming
    title: A tiredness that a week off does not touch
    minutes: 5
    blocks:
      - type: text
        text: |
          The visit is booked for fifteen minutes. In that time Rhoda can get an old man washed or she can get him fed. Today he started telling her about his wife, and she said, ‘That’s lovely,’ while backing towards the door.

          Her agency has noticed that staff are stressed, and has sent round a link about resilience.

          Stress is having more to do than you can manage. What Rhoda has includes that, with something else inside it. She knows what the right thing is, she is prevented from doing it, and it is her own hand that shuts the door. The name for this is moral distress.

          It turns up wherever people carry out decisions they did not make. A teacher moves on while a child is still lost. A clerk refuses a claim that any decent person would allow. Someone in sales reads a script to a customer who plainly cannot afford it.

          The signs differ from plain overwork. Particular faces stay with you. You dodge the question of what you do, or wince at being called an angel. You may have grown cynical, and make jokes that would once have shocked you.
      - type: text
        heading: Why the name matters
        text: |
          If you call it stress, the fault seems to lie in your coping, and the goal is to stop minding. But the minding comes from the same place as your good work. You would not want to be looked after by someone who could back out of that door and feel nothing.

          Naming it fixes no rota. It does let you stop treating your conscience as a symptom. Rhoda tries a sentence in the car: ‘He should have been listened to, and I wasn’t given the time.’ Later she says it to a colleague, who is silent and then tells her about a woman on her own round.
      - type: exercise
        kind: record
        title: Say what was wrong
        intro: Take an everyday instance and leave the worst one alone. Use no details that could identify anyone. Should you begin reliving it, stop there.
        fields:
          - label: What ought to have happened
            hint: This line can stand by itself
          - label: What I had to do
          - label: What I believe in, that it went against
      - type: text
        kind: caution
        text: |
          When scenes from work come back as nightmares, or you need drink to get them out of your head, or you have come to think of yourself as a bad person, please see a doctor or a therapist.
  - id: against-your-conscience-whose-choice
    title: Who decided there would be one of you?
    minutes: 5
    blocks:
      - type: text
        text: |
          Listen to how you tell it. ‘I left her waiting for two hours.’ ‘I turned that family away.’ There is only one person in those sentences.

          The others are missing because they were not in the room. Somebody set a budget, and somebody chose not to fill a post. They did it months ago, and never saw a face. Guilt tends to settle on whoever is standing closest.

          Taking all of it has a hidden appeal. If it was your fault, then by being quicker or cleverer you could stop it happening again. That can be easier to bear than knowing it will happen again on Monday, whatever you do.

          The opposite story, that it is all the system, has a cost as well. If nothing is up to you, then you are a part in a machine, and there is no point in your being decent.

          Most people swing between the two. It is steadier to tell it with both in: what was settled before you arrived, and what you did with the options left.
      - type: text
        kind: example
        text: |
          At a housing office, Wasim had one emergency room to give and three households who needed it. For weeks he has been saying that he put a man on the street.

          Told in full, it goes differently. The city had provided one room. He gave it to the woman with the baby, and he would again. Then, because he felt so bad, he told the man curtly and without looking up.

          That last part is his. It is far smaller than what he had been carrying, and it stings more sharply. It is also something he can do differently.
      - type: text
        text: |
          Judge your choice against the options you really had. The mind likes to slip in an extra one, in which you somehow helped everybody.

          The guilty feeling may not shrink to fit the facts, and you need not make it. Much of it may be sorrow, which is owed to the man whoever was to blame. For today, you could try one retelling that begins, ‘With one room to give,’ or whatever your limit was.
      - type: exercise
        kind: prompts
        title: Put everyone back in the sentence
        intro: Choose an occasion that nags at you mildly, keeping names out. If it turns into a prosecution, close it for now.
        questions:
          - What had already been decided, and by whom, before you came on duty?
          - What options were truly open to you?
          - Of what you did with them, what do you stand by, and what would you change?
  - id: against-your-conscience-small-acts
    title: What can still be done in thirty seconds
    minutes: 4
    blocks:
      - type: text
        text: |
          Here are two ways to refuse the same refund.

          ‘Unfortunately you don’t meet the criteria. Is there anything else I can help you with today?’

          ‘I’m not able to approve it, and I can see that leaves you in a mess. You do have a right to appeal. Have you got a pen?’

          The company keeps the money both times. But the second caller has been told the truth by a human being, and the person who said it has been one.

          When you cannot do the job as it should be done, it is tempting to decide that nothing short of that counts. You go blank and say the words. It numbs things for a while, and it is how people come to feel that they no longer know themselves.

          A value such as honesty or respect can be acted on in nearly any amount. The system decides how much time and money there is. It has less control over whether you use someone’s name, warn them before you touch them, or write down what really happened.
      - type: exercise
        kind: choose
        title: What you will not give up
        intro: Choose something you could keep to on your worst shift, within the rules of your work. One is better than five.
        question: Which of these will be yours?
        options:
          - I look at people when I give them bad news
          - I do not say things I know to be false
          - I tell people what they are entitled to ask for
          - I say sorry for the wait, and mean it
          - I record what was left undone, and why
          - I stay out of the jokes about the people we serve
          - I check on a colleague after a bad one
      - type: text
        heading: Two things to watch
        text: |
          Staying human means feeling it more. Roya, who takes those refund calls, found that the blank voice had been protecting her. She now has more calls that hurt, and less dread of herself at the end of the day. Some afternoons she goes back to the script, and lets that be.

          The other risk is trying to fill the whole gap yourself, with unpaid hours, skipped meals or your own money. That gap was made by an organisation and is bigger than you. Filling it in secret also hides it from those who should see it.

          Small acts do not make a bad system acceptable. They keep you in working order while you decide what to do about it.
  - id: against-your-conscience-weighing
    title: Say something, stay quiet or go
    minutes: 6
    blocks:
      - type: text
        text: |
          Three people at a nursery know that there are often too few adults for the babies. Regina reports it, and is given the worst shifts until the inspector comes. Wyn leaves for another job, says why in writing, and lies awake over the children he left. Rina, whose permit depends on the post, stays. She notes the numbers each day and lets Regina have them.

          Each of them sometimes thinks that one of the others did the right thing.

          If you are searching for the option that leaves you feeling clean, you may search for ever. Speaking up brings fear, and can be punished even where that is illegal. Staying brings the sense of taking part. Leaving brings guilt and lost pay. A more answerable question is which of these you are willing to carry, and for the sake of what.

          Two things weigh heavily. One is how serious the harm is. The other is what you can afford to lose, which differs unfairly from person to person. Providing for your family is a matter of conscience too.
      - type: text
        heading: Before you decide
        text: |
          The mind tends to offer only a blazing speech or silence. There is a good deal in between. You can ask a question in writing, or find out whether a colleague sees what you see. Several people are harder to punish than one.

          Get advice early, from a union, a professional body or an independent advice service. Protections vary by country, and may depend on whom you tell first. Keep your own dated notes, off work devices, and ask before copying anything confidential.

          If you stay, name now the thing you will not do, and a date to think again. Lines that were never drawn have a way of moving.
      - type: exercise
        kind: steps
        title: Finding out before you leap
        intro: No decision is needed today. Leave out anything that identifies a person or your workplace.
        question: What would you need to learn or put in place, starting with the step that carries least risk?
        hint: Reading the reporting policy at home commits you to nothing.
      - type: text
        kind: caution
        text: |
          Where someone is in danger or being abused, it cannot wait on this weighing, and you may have a legal duty to report it. If an employer threatens you or holds your papers, do not confront them, and seek outside help. ‘When a relationship is harming you’ describes that kind of control and how to ring for advice unseen.
