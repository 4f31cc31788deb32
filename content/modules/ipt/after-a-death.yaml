id: after-a-death
framework: IPT
level: 3
concerns: [low mood]
topics: [grief]
title: After someone dies
summary: Know what grief can do to your days and your body, tell the people around you what you need, and recognise when to get more help.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: after-a-death-no-timetable
    title: Dry-eyed at the funeral, in pieces by the tinned peaches
    minutes: 5
    blocks:
      - type: text
        text: |
          On top of losing someone, many people have the worry that they are doing it wrong. They have not cried, or cannot stop. They have heard that there are stages, and seem to have missed one.

          The idea of stages has comforted some, but grief does not keep to an order. It tends to come in surges, set off by small things, with stretches of numbness or plain normal life between. Some people are steady from early on, and stay so, and loved the person no less.

          One reason it is so uneven is that you do not lose someone all at once. You lose the person you rang from the station, when you are next at the station. You lose the one who knew about the boiler in the first cold week. Each part of your life has to find out separately.
      - type: text
        kind: example
        text: |
          Samuel gave the speech at his mother’s funeral and was back at work in a week. Everyone said how well he was doing. Seven months later he reaches for the peaches he always took her, and has to leave his basket in the aisle.

          By now nobody is asking. He assumes that it is too late to bring it up. At last he sends his cousin a message, ‘It’s only hitting me now.’ She rings that evening. She had thought he did not want it mentioned.
      - type: text
        heading: Other people’s clocks
        text: |
          Grief has no timetable, but sympathy often does. It comes thickest in the first weeks, when you may be too stunned to use it. After that, people go by how you look. Customs of mourning can carry you some of the way, and your feelings may still outlast them.

          So those around you will probably need telling where you really are. That holds too if you are having a good day and would like to be allowed it. You can work out the words now, and pass them on only when you want to.
      - type: exercise
        kind: prompts
        title: Where you are today
        intro: Answer for today alone. Stop whenever you have had enough.
        questions:
          - How do you think you are supposed to be by now, and how are you?
          - Who is out of date about that, and what one sentence would you like them to know?
  - id: after-a-death-body
    title: Keys in the fridge and lead in your legs
    minutes: 5
    blocks:
      - type: text
        text: |
          You expected to be sad. You may not have expected to feel as if you had flu, or to stand at a cash machine with no idea of a number that you have used for twenty years.

          Grief is very physical. People describe a hollow stomach, a tight throat, aching arms and feeling cold. Food tastes of nothing. Noise is unbearable. Many say that it feels oddly like fear.

          The fog has reasons. You are probably sleeping badly, and may have come to this worn out from months of caring. And a great many things that you did without thinking had that person built into them. Now each one snags and has to be thought about. That leaves little attention for where you put the keys.

          It is hard luck that this is when the forms arrive.
      - type: text
        heading: Borrow a head
        text: |
          Yoko, who is 77, has read the same letter from the pension office five times since her husband died. She tells nobody, because she is afraid that her mind is going and that her children will start talking about homes.

          When she does let it slip to a widowed neighbour, the neighbour says that she herself once posted her glasses. She comes round on Tuesday and sits by the phone with a pen while Yoko makes the call. She also gets her to book a check-up.

          People who have no idea what to say to you are often very glad of a job like that. Let them be your memory for a while. Put off any large decision that can wait, eat something small at the usual times, and don’t drive when you are dazed or short of sleep.
      - type: exercise
        kind: choose
        title: What someone else could carry
        intro: Mark what would help. You could show this screen to a person who has offered, and save yourself explaining.
        question: Which would take some weight off this week?
        options:
          - Sitting with me while I open the post
          - Making one official phone call
          - Taking notes at an appointment
          - Eating a meal with me
          - Giving me a lift
          - Reminding me what day things are
          - Minding things while I lie down
      - type: text
        kind: caution
        text: |
          Never assume that a symptom is only grief. Chest pain, severe breathlessness, or sudden weakness or confusion needs emergency help. See a doctor about anything else that is new or getting worse, and keep up the care of conditions you already have.
  - id: after-a-death-back-and-forth
    title: You laughed at something on the ninth day
    minutes: 5
    blocks:
      - type: text
        text: |
          For a whole half hour you were taken up with a quiz show, or a problem at work. Then you remembered, and felt as if you had left them somewhere.

          That half hour was part of grieving. A death hands you two jobs. One is to miss the person. The other is to run a life that has changed, with its meals and bills and other people.

          Nobody can do both at once, so most of us go back and forth, often many times a day, with spells of doing neither. The time away is what makes it possible to return.

          Trouble is more likely when you are held at one end. You may keep so busy that the loss never gets a minute. Or any step back into life may feel so disloyal that you do not take it.
      - type: text
        heading: Different people for each
        text: |
          The company you keep has a lot to do with which end you are at. Since his twin died, Yash, who is 22, finds that at home nobody speaks above a murmur. With his friends nobody mentions it at all. He had been angry with both.

          It goes better when he starts using each for what it is. He looks at photographs with his mother after supper. Then he says, ‘I’m going out for a couple of hours, and I’ll look in when I’m back,’ and plays pool with people who insult him as they always have.

          One night it comes over him in the middle of a game. A friend stands outside with him until it eases, and they go back in.

          You will not always get to choose the timing. But you can lean a little towards whichever side has been going short. Five minutes of it is a fair amount at first.
      - type: exercise
        kind: record
        title: Both directions
        intro: Think about the past few days, with no marks for balance.
        fields:
          - label: When I turned towards the loss
          - label: When I got on with something, or had a rest from it
          - label: Someone I can be sad with
          - label: Someone I can be ordinary with
          - label: Which of the two I could do with next
            hint: A place or an activity can stand in for a person
  - id: after-a-death-clumsy-words
    title: Sentences that begin with ‘at least’
    minutes: 5
    blocks:
      - type: text
        text: |
          At least she had a long life. At least it was quick. At least you are young enough to meet someone else. One person knows exactly how you feel because of their cat, and another crosses the road.

          Most of this comes from fright. People see a pain that they cannot mend, and reach for anything that might make it smaller. What you hear is that it ought to be smaller. Then, very often, you find yourself agreeing and making them feel better.

          You can know that they mean well and still be hurt. The danger is that after enough of it you stop seeing anyone, right when you need people. So it helps to decide who is worth your breath.
      - type: text
        heading: Most people, and the few
        text: |
          For most, you need only a way out. ‘Thank you for thinking of us’ will close almost anything. For prying, there is ‘I’m not going into that.’ You owe nobody an account of the death.

          For the few whom you want to keep close, it can be worth saying what would be better.

          ‘At least he’s not suffering now,’ says Siobhan’s oldest friend.

          ‘I know. But I can’t do bright sides yet. Could you say it’s awful?’

          ‘It’s so awful. I’ve been terrified of saying the wrong thing.’

          ‘I’d rather you said the wrong thing than stayed away.’

          The friend gets it wrong again within the month, and keeps coming. Some who vanished may also be waiting for a sign that it is not too late. Whether to give one is up to you, and on many days a nod and a closed door will be all that you have.
      - type: exercise
        kind: plan
        title: A reply in your pocket
        intro: It is hard to think when you are stung, so choose the words beforehand.
        ifPrompt: Which remark or question do you dread, and from whom?
        thenPrompt: What will you say, either to end it or to ask for something better?
      - type: text
        kind: caution
        text: |
          Someone who uses your loss to bully you, or to take over your money or your home, is being more than clumsy. Don’t try to put them right alone. ‘When a relationship is harming you’ has safer steps.
  - id: after-a-death-nights-mornings
    title: Two cups, before you remember
    minutes: 6
    blocks:
      - type: text
        text: |
          There may be a second, on waking, when it has not happened. Then you have to be told again. At the other end of the day there is nobody to say goodnight to, or no call to make, or no tablets to count out.

          The edges of the day are where a relationship is most made of habit, and they are the hours when visitors have gone. You may hear their key, or feel them sit on the bed. That is common after a death.

          There is no correct way to arrange things. Some people sleep on the other’s side, or with a jumper, or on the sofa with the radio on.

          It can also help to ask a living person to stand at one edge. Sid, widowed at 88, sends his granddaughter the word ‘up’ each morning, and she sends back the weather where she is. It replaces nothing. It means that somebody knows his day has begun.
      - type: audio
        title: Last thing at night
        script:
          - say: This is for when you have settled for the night, and never for the car. Leave a light on and your eyes open if you wish. Turn it off if it hurts too much.
            pause: 6
          - say: You have got to the end of another day without them. Let the bed take your weight.
            pause: 15
          - say: There may be some small thing from today that you would have told them. You can tell it now, aloud or silently.
            pause: 30
          - say: If tears come, there is time for them. If nothing comes, rest.
            pause: 20
          - say: If you had a way of saying goodnight, you may still use it.
            pause: 15
          - say: Now think of one living person who wishes you well. Picture where they are tonight, under their own roof.
            pause: 18
          - say: Feel the cover over you. There is nothing more to be done today.
            pause: 15
      - type: exercise
        kind: steps
        title: A handrail for the morning
        intro: Decide now, so that there is nothing to decide when you wake.
        question: After the moment of remembering, what few things will you do, in order?
        hint: The first can be as small as feet on the floor. Try to have another person in one of them.
      - type: text
        kind: caution
        text: |
          If you have hardly slept for many nights, or need alcohol to face the bedroom, tell a doctor. Do the same if what you hear or see frightens you, or tells you to do things. Should the night bring thoughts of dying to be with them, open ‘Need help now’.
  - id: after-a-death-more-support
    title: ‘Of course I’m like this. She died.’
    minutes: 5
    blocks:
      - type: text
        text: |
          That is what Sonam says when his brother suggests seeing someone. No doctor can bring his wife back, so what would be the use? Privately he has another reason. The pain is the last thing he has of her, and he does not want it taken away.

          It has been sixteen months. He drives four miles round to avoid the hospital, has not gone back to work, and no longer answers the door.

          Grief is no illness, and most people get through it with those around them. Its strength on a given day tells you little, since a terrible afternoon can come years on. What matters more is whether there is any movement, and how much of your life is still running.
      - type: text
        heading: Reasons to see a doctor or a therapist
        text: |
          - You are not managing to eat, wash or look after those who depend on you.
          - For weeks there has been no let-up at all, or you feel worthless as well as bereft.
          - You are relying on drink or drugs.
          - Pictures of the death, or blaming yourself for it, will not leave you alone.
          - Many months on, longing or avoiding reminders still rules most of your days.

          You need not wait for any of these. Having nobody to talk to is reason enough, and so is a death that was sudden or violent, or the death of a child. Hospices and community groups often offer support for free.
      - type: text
        kind: caution
        text: |
          If you are thinking about ending your life, or have stopped taking care of a serious illness because you hope to die, use ‘Need help now’ today. Let someone near you know as well.
      - type: text
        text: |
          Good help with grief will not ask you to let the person go. Sonam agrees to one appointment, with his brother making the call and waiting outside. The counsellor asks what his wife was like. He realises that for over a year he has thought only about her last three weeks, and he starts with how she drove.
      - type: exercise
        kind: choose
        title: One step towards company
        intro: This is for now, or to keep in case you need it later.
        question: Which could you see yourself doing?
        options:
          - Asking someone who knows me how they think I am
          - Letting another person book the appointment
          - Telling a doctor who died, when, and what I can’t do since
          - Finding out about a bereavement group
          - Speaking to someone from my faith or community
          - Reading this again in a month
