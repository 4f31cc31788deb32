id: letting-people-help
framework: IPT
level: 1
concerns: [stress, anxiety, low mood]
topics: [communication, friendship]
title: Letting people help
summary: Tell someone how things really are, ask the right person for one clear thing, and steer help that has gone off course.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: letting-people-help-burden
    title: ‘They’ve got enough on their plate’
    minutes: 5
    blocks:
      - type: text
        text: |
          Suppose you learned that a good friend had been through a dreadful winter and kept it from you, so as not to be a bother. You would hardly feel grateful. More likely you would be a little hurt, and wonder what sort of friend they took you for.

          Yet from the inside, keeping quiet feels like consideration. You go down the list. One has a baby, one has a bad hip, one has been so good already. By the end you have said no on everybody’s behalf, and none of them has been consulted.

          The sum also assumes that your silence costs them nothing. But people close to you can usually tell that something is wrong. Left to guess, they worry, or decide that you have gone off them.
      - type: text
        kind: example
        text: |
          Kiri has been taking three buses to her treatment sooner than trouble her brother. When he finds out, he is cross. ‘I’ve been sitting at home feeling useless,’ he says.

          He can do Mondays. He cannot do Thursdays, and says so. Oddly, it is the Thursdays that reassure her. If he can say no, his yes must be real.
      - type: text
        heading: The part that is true
        text: |
          Help does take time and effort, and people sometimes tire. What wears them down tends to be a need with no edges, or being the only one who knows, or never hearing that they made a difference.

          You can do something about each of those. Ask for a thing that has an end, tell more than one person, and say afterwards what it did for you. Then leave them to judge their own plate.

          No asking is needed today. Check one of the refusals you have made for someone else.
      - type: exercise
        kind: prompts
        title: Who said no?
        intro: Think of one kind person you have decided not to trouble.
        questions:
          - What have they actually said or done that suggests they would mind?
          - When someone last turned to you, what did it cost you, and what did you get from it?
      - type: text
        kind: caution
        text: |
          If feeling like a burden has become a thought that people would be better off without you, go to ‘Need help now’ straight away. And if someone calls you a burden to keep you cowed, asking more nicely is no answer. ‘When a relationship is harming you’ is for that.
  - id: letting-people-help-right-person
    title: Taking your tears to the man with the spreadsheet
    minutes: 5
    blocks:
      - type: text
        text: |
          The evening his landlord gives him notice, Lars rings his father, wanting to hear that it is rotten luck. His father asks about the deposit and starts listing websites. Lars hangs up feeling that he has nobody.

          Next day he asks his friend Kit to help him go through the tenancy papers. Kit is outraged for him, cries a little, and loses page two.

          He has two good helpers and has sent each the other’s job.
      - type: text
        text: |
          We tend to choose whom to ask by rank. The biggest trouble goes to the closest person, who ought to be able to deal with all of it. When they fumble, it looks like a lack of love. But people who love you equally can have very different talents, and under pressure each falls back on the one they trust.

          So start from the need. ‘I can’t cope’ is usually several needs in a heap. There may be something to be carried, something to be found out and something to be wept over. Pull them apart, and then go by track record. Who has done this particular thing well before, for anyone?

          The answer may be a person you hardly know, like the neighbour who once took on the same landlord. It may be a service, such as a library desk or an advice centre. With few people around you, those belong on the list all the more.

          There can be a pang in this. Lars would still like comfort from his father, and might tell him so one day. This week he sends him the papers. They come back within the hour, with notes.
      - type: exercise
        kind: record
        title: Sort the heap
        intro: Take whatever is weighing on you and split it up. Fill in only the lines that apply.
        fields:
          - label: Something that needs doing, and who is handy at it
          - label: Something I need to know, and who would know
          - label: Something I need to say, and who can hear it
          - label: The easiest of these to ask for
            hint: Choosing it can be all you do today
      - type: text
        kind: caution
        text: |
          Leave off anyone whose help comes with threats or a hold over you, however capable they are. ‘When a relationship is harming you’ says more.
  - id: letting-people-help-true-answer
    title: Something between ‘fine’ and everything
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘How are you?’

          ‘Fine, thanks. You?’

          It is out before you have thought. With the bus driver, that is as it should be. But when you give the same answer to everyone, the people who would care are working from wrong information. They act as if you are fine, and it feels as if nobody has noticed.

          Often what keeps ‘fine’ in place is the sense that the only other answer is the whole story, with tears, by the bread shelves. It helps to have a middle-sized one ready.

          ‘How are you?’

          ‘Not brilliant, actually. It’s been a long month.’

          That is true, and it takes four seconds. It lets the other person choose whether to come closer, and you can still choose how much to add.
      - type: exercise
        kind: choose
        title: Your four-second answer
        intro: Think of one trusted person who is likely to ask this week. Mutter each line to find one that sounds like you.
        question: What could you say in place of ‘fine’?
        options:
          - I’ve been better
          - Up and down, mostly down
          - Worn out, to be honest
          - Not great. I don’t want to go into it, but it’s good to see you
          - Struggling a bit. Have you got ten minutes some time?
          - A message later on, ‘I said fine earlier, and I’m not really’
      - type: text
        heading: If they fluff it
        text: |
          You will have been working up to this, and they will have had no warning. Their first response may be poor. Try not to treat it as their last.

          Kazuo tells a man at his bowls club that he has been very low since the winter. The man says, ‘Ah. Well. Chin up,’ and studies the grass. Kazuo wishes he had never spoken. Two days later the man rings, for the first time ever, supposedly about the fixtures. He stays on for half an hour.

          Some people never do come back to it. That tells you about their range, and it is worth trying a second person before you give up on true answers.

          If the true answer has been ‘bad’ nearly every day for two weeks, make a doctor one of the people who hears it.
      - type: text
        kind: caution
        text: |
          With a person who stores up your low moments to use against you, ‘fine’ is a sensible answer, and ‘When a relationship is harming you’ may be of more use. If the true answer is that you think about ending your life, open ‘Need help now’ without waiting to be asked.
  - id: letting-people-help-one-job
    title: Cashing in ‘let me know if you need anything’
    minutes: 4
    blocks:
      - type: text
        text: |
          Eleven people have said it since Lupe’s operation, and there is no milk in the house. She is starting to think that it is only a thing people say.

          For a few, it is. Most of the others meant it, and are now waiting politely. They cannot see your fridge, and they are afraid of barging in. So the offer hands the work of organising to the person least able to do it, and both sides sit by the phone.

          Somebody has to turn the goodwill into a job. If your mind goes blank at ‘What do you need?’, think about when you last groaned. It was probably over something dull, like the bins or a bed that needed changing. Dull jobs are ideal. They can be finished, and the helper knows they got it right.
      - type: text
        heading: What, when and how long
        text: |
          Begin with their own offer, which is still good weeks later. Then give enough detail that they can answer from their diary.

          Lupe writes, ‘You kindly said to let you know. Could you take the dog round the park on Wednesday? Half an hour, any time before dark. Do say if not.’

          The first person is away. The second says yes within a minute, and asks if she wants anything from the shop.

          Notice that she did not prove she had tried everything else first. A long apology makes the favour sound bigger, and gives the reader the extra task of reassuring you.

          When even one message is beyond you, keep a list of groans on a scrap of paper. The next time anyone offers, show it and let them pick. Or ask one organised friend to do the asking.
      - type: exercise
        kind: plan
        title: Have the job ready
        intro: Decide now, so that you are not caught saying ‘I’m all right, thanks’.
        ifPrompt: Who has offered, and when will you next see or hear from them?
        thenPrompt: What one job will you name, and for which day?
      - type: text
        kind: caution
        text: |
          You can let an offer lapse. If it comes from someone who scares you, or who uses favours to take over your keys or money, read ‘When a relationship is harming you’ before letting them further in.
  - id: letting-people-help-redirecting
    title: Another article about what you should try
    minutes: 5
    blocks:
      - type: text
        text: |
          You finally told your sister about the anxiety, and now a link arrives every morning. She asks in the evening whether you have read it. You have begun to dread her name on the screen, and to feel like a monster, since she is the only one who is trying.

          The usual way out is to tell her you are much better. That stops the links, and it loses you your one ally.

          Unhelpful help often comes from a person who cannot bear to do nothing. She is frightened for you, and sending things gives the fright somewhere to go. Each time you write ‘thanks, will have a look’, she learns that it is working.

          This is why a bare ‘please stop’ tends to fail. It leaves her with the same worry and no outlet. It is easier to turn a stream than to dam it, so offer her something else to do.
      - type: text
        kind: example
        text: |
          ‘I can tell you’re thinking about me all the time, and that means a lot. The articles have started to feel like homework, though. What really helps is when you send me pictures of the cat.’

          ‘I was only trying to help.’

          ‘I know. You do. That’s why I’m putting in an order.’

          She is stiff for a day. Then a cat arrives. The next week there is another article, and you reply, ‘Cat, please.’
      - type: text
        text: |
          A little hurt is normal, and so is needing to say it twice. It goes best when you can point to something the person has already done that did help. Then they hear that they are good at this.

          If you do not know what would be better, say that, and ask them to check with you before acting. Writing the words and leaving them unsent will still show you what you wanted.
      - type: exercise
        kind: steps
        title: Turn the stream
        intro: Draft it for one well-meaning person, in the order you would say it.
        question: What do you appreciate, what is not working, and what would you like in its place?
        hint: One sentence a box, ending on the thing they can do.
      - type: text
        kind: caution
        text: |
          Help that you are not allowed to refuse, such as being watched or having decisions taken from you, may be control. If saying this would make you afraid, see ‘When a relationship is harming you’.
