id: becoming-a-carer
framework: IPT
level: 3
concerns: [stress, relationships]
topics: [caring, family, change]
title: Becoming a carer
summary: See the size of the role you have taken on, ask relatives and professionals for their part, and keep hold of the relationship underneath.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: becoming-a-carer-the-role
    title: It started with a bit of shopping
    minutes: 5
    blocks:
      - type: text
        text: |
          Nobody interviewed you. You picked up a few groceries, and then it made sense to do the prescriptions, and then you were the number that the hospital rang. Each step was too small to count as a decision.

          Changes of role usually come with a first day, and on that day other things get moved to make room. A change that creeps has no such moment. You are still expecting yourself to be the same worker, friend or parent as before, with a part-time job on top that appears in no diary. When you fall behind, it looks like a flaw in you.
      - type: text
        kind: example
        text: |
          Tendai is twenty and cannot understand why he is failing his course. He would never call himself a carer. His mother can wash and dress, after all. She has a mental illness, and he only keeps an eye on things.

          A tutor asks him to talk through last week. There were the bills, two appointments, the cooking, and three nights sitting up. He has his phone face up through every lecture. She adds it to about thirty hours, and asks when he had been planning to study.
      - type: exercise
        kind: record
        title: Last week, counted
        intro: Put down what you did that you would not do if they were well. Rough guesses are fine, and so is counting yesterday alone.
        fields:
          - label: Hands-on help and errands
          - label: Calls, forms and arranging
          - label: Listening out, checking and calming
          - label: What has been pushed aside to fit it in
          - label: Who has no idea that I do all this
      - type: text
        heading: If you dislike the word
        text: |
          Many people do. ‘I’m her husband,’ they say, or ‘In our family that is what daughters are for.’ Some languages have no term for it at all. Calling it a role can seem to turn love into labour.

          You need never use the word at home. Think of it as a password for outside. Said to a doctor, a college or an employer, ‘I’m a carer’ may bring advice or leeway that ‘things are a bit busy’ will not. It also lets you find the others, who tend to know what can be claimed locally.

          Tendai got two deadlines moved. What he noticed more was that he stopped calling himself lazy.
  - id: becoming-a-carer-shares
    title: The brother who rings with suggestions
    minutes: 6
    blocks:
      - type: text
        text: |
          Care is seldom shared out. It settles on whoever lives nearest, or has no children, or is the daughter. Once it has settled, the others see a situation that is being handled.

          They may honestly not know the size of it. An ill parent will often rally for a visitor, and tell them on the phone that all is well. You, meanwhile, feel that nobody decent should need asking. So you say ‘I’m managing’ in a certain tone, and they hear that you are managing.

          Having to ask is unfair, and it is still the likeliest way to get anything. Facts do better than reproaches, since guilt tends to make people stay further off. Send everyone the same plain list of what a week involves. Then ask each for something whole and lasting, which they will own without reminders.
      - type: text
        kind: example
        text: |
          Vilma’s brother lives four hundred miles away and thinks that their father seems fine. He wonders if she has tried a jigsaw. She asks him to come for three nights, and goes away while he is there.

          He rings on the second morning. ‘Is he always up at four?’

          He takes over all the paperwork and pays for a cleaner. Their sister, sent the same list, replies with a heart and does nothing.
      - type: text
        text: |
          Equal shares are rare. People differ in money, in health and in what kind of parent they had, even within one family. Aim for more than you have now. Try to keep childhood out of it, and let those who take a job do it in their own way.

          If someone has been asked clearly twice and has not moved, you have your answer. You are entitled to be angry. But the effort of waiting for them may be better spent on a neighbour or a carers’ service. Writing the list, with no decision yet about sending it, is a reasonable place to stop today.
      - type: text
        kind: caution
        text: |
          Do not take on a relative who bullies or threatens you, and see ‘When a relationship is harming you’. If they are mistreating the person who needs care, tell a doctor or social services.
      - type: exercise
        kind: steps
        title: Jobs that could leave your hands
        intro: Bills, bookings and a nightly phone call can all be done from far away.
        question: Which job will you ask which person to own? Put the likeliest yes first.
  - id: becoming-a-carer-refusal
    title: ‘I don’t want a stranger in my kitchen’
    minutes: 5
    blocks:
      - type: text
        text: |
          You have found the service, checked the price and explained it very reasonably. They say that they are perfectly all right. You list the recent mishaps, and they say it louder.

          The two of you are guarding different things. You want them safe. They want to remain the person in charge of their life, and each piece of help looks like a step towards losing that. To accept your offer they must first agree that they are failing. The better you prove it, the more they have to resist.

          It can go differently if you begin from what they want to keep.
      - type: text
        heading: Two attempts
        text: |
          Usman tells his aunt, who is 88, that she cannot cope and needs someone in. She does not speak to him for a week.

          Later he asks what she would most hate to give up. Her own cooking, she says, and this house. He asks what gets in the way. She admits that after changing the bed she is too worn out to cook. He wonders about someone for the beds and floors, for one month, whom she would interview and could dismiss.

          She dismisses the first. The second is allowed to stay, outside the kitchen. The alarm pendant still hangs on the bedpost.

          An adult who understands a risk has the right to take it, and that is hard to watch. You have rights as well. Their refusing other help does not oblige you to fill every gap, and you can say what you are able to do. For this week, you might drop the subject and only listen for what they are protecting.
      - type: exercise
        kind: prompts
        title: From their side of the door
        intro: Think of one offer that keeps being turned down.
        questions:
          - What would saying yes mean about them, in their eyes?
          - What do they most want to go on doing?
          - What small help would serve that, and leave them the boss of it?
      - type: text
        kind: caution
        text: |
          If they seem unable to grasp the danger, or others are at risk from their driving or the cooker, tell their doctor. If refusal comes with violence or menace, even through illness, stop persuading and get safe. ‘When a relationship is harming you’ is for carers too.
  - id: becoming-a-carer-getting-heard
    title: Describe the worst night, with numbers
    minutes: 6
    blocks:
      - type: text
        text: |
          Before the assessor comes, you clean the house. You get your husband shaved and into a good shirt. Asked whether he can manage the stairs, he says yes, and you do not like to contradict him. The report finds a couple who are coping well.

          Good care hides the need for it. Professionals see twenty minutes, and have to ration what they give. They will mostly go by what is said, and ‘It’s a bit much sometimes’ cannot be put on a form.

          Zdenka learns this the slow way. Before the next review she keeps a tally for a week and sends it ahead, so as not to shame him in the room. ‘I was up nineteen times. He fell twice. My back is going, and without a regular break I won’t be able to carry on.’

          She asks by name for respite, which means someone else taking over for some hours or days. She is offered one afternoon a fortnight, after a wait. It is too little. She takes it, and asks them to record that she requested more.

          Services are thin in many places, and a no may have nothing to do with how you asked. It is still worth saying, ‘Who else should I try?’
      - type: audio
        title: When they ask how you are managing
        script:
          - say: You can practise this with your eyes open, anywhere but behind the wheel. Switch it off if it gets too near the bone.
            pause: 4
          - say: A busy, pleasant person looks up from a screen and says, and you are coping all right? Notice the answer that jumps up.
            pause: 8
          - say: This time begin with the word no. Add one thing that happened this week, and how many times.
            pause: 20
          - say: Say what it is doing to you.
            pause: 15
          - say: Now say what you need. Stop there, without adding that others have it worse.
            pause: 15
      - type: exercise
        kind: record
        title: A note to hand over
        intro: If your voice fails on the day, they can read it.
        fields:
          - label: What happens on a bad day or night, and how often
          - label: What would happen if I were not there
          - label: The effect on my own health
          - label: The break or help I am asking for
      - type: text
        kind: caution
        text: |
          If you would be made to pay at home for speaking up, ask to be seen alone and tell them that. There is more in ‘When a relationship is harming you’.
  - id: becoming-a-carer-still-us
    title: Ten minutes with no mention of tablets
    minutes: 5
    blocks:
      - type: text
        text: |
          Listen to a day of your own talk. Have you taken it? Do you need the toilet? Mind the step. It is possible to be with someone from morning to night and hardly meet them.

          Caring pushes out the older relationship because its jobs are urgent and the other’s never are.

          It also runs one way. You used to lean on each other, and now you keep your troubles from them, since they have enough to bear. That is kindly meant. But it retires them from being your mother, or husband, or friend, and leaves them only the part of patient.

          Often the quickest way back is to need something from them.
      - type: text
        kind: example
        text: |
          Since her partner’s spinal injury, Tova has been unfailingly bright. One evening, too tired to keep it up, she lets out that her manager is making her life a misery.

          He asks sharp questions. He is rude about the manager, and then tells her that she has handled it badly. They have something close to a quarrel, their first in a year. She goes to bed feeling married.
      - type: text
        text: |
          It helps to mark the change of hats. Finish the task, wash your hands, and sit down where you used to sit. If any outside help is on offer, consider spending it on the jobs that most get between you, which for many people are the intimate ones.

          Where illness has taken conversation, a small piece of the old footing may survive in a nickname or a programme that you always watched. Some days there will be nothing left in you after the chores, and using the nickname is all there is to do. And if you were never close, caring does not require you to become so.
      - type: exercise
        kind: choose
        title: Off duty together
        intro: Think back to what the two of you were like before.
        question: What could you bring back for ten minutes?
        options:
          - Asking their opinion on a problem of mine
          - Gossip
          - A game, played to win
          - Teasing, and being teased
          - Touch that has no task in it
          - Letting them teach me something
          - Our old argument about music or politics
  - id: becoming-a-carer-no-longer
    title: When you promised they would never have to move
    minutes: 7
    blocks:
      - type: text
        text: |
          The promise was made in a kitchen, years ago, by two people who had no idea what it would involve. Neither was picturing a person who needs two to lift them, or who goes out of the front door at night.

          Needs can outgrow what anybody could give alone. In a care home the same work is done by several people, who go home and sleep. Reaching that point says nothing about how much you love them. It may help to ask what the promise was for. Usually it meant ‘I won’t abandon you’, and that can be kept at another address.
      - type: text
        kind: example
        text: |
          Trevor is 81. After the second time that he and his wife end up on the floor together, he talks to her nurse, and then to her. ‘I can’t keep you safe here any more. I wish I could. I want us to look at places together, and I’ll be there every afternoon.’

          She says, ‘You promised.’

          He wants to explain all over again. He says, ‘I did. I’m so sorry,’ and stays beside her while she cries. It is three more conversations before she says that it would have to have a garden.
      - type: text
        text: |
          Be clear about the part that is settled, which is what you can no longer do. Leave them as much choice as possible in the rest.

          There may be other answers, such as paid help at night, though cost and waiting lists can narrow things cruelly. Ask their care team to set out the options, and to guide you if the person cannot follow the discussion.

          Relatives who object can be asked which nights they are offering. You may feel guilt and relief together for a long while, and neither shows that you chose wrongly.

          If you cannot yet say it to them, say it to one other person first.
      - type: exercise
        kind: prompts
        title: What ends and what goes on
        intro: Writing this decides nothing. Break off if it becomes too painful to do alone.
        questions:
          - Which part of the care is now beyond you, or soon will be?
          - What will you go on being and doing for them, wherever they live?
      - type: text
        kind: caution
        text: |
          See a doctor soon if your own health or mood is giving way. If you fear you might hurt them or yourself, use ‘Need help now’. If you are afraid of them, let a professional lead this talk, and read ‘When a relationship is harming you’.
