id: when-illness-changes-things
framework: IPT
level: 3
concerns: [relationships, low mood, stress]
topics: [health, change]
title: When illness changes your relationships
summary: Decide who is told what, explain your limits, and stay a full member of your relationships during an illness and after treatment.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-illness-changes-things-versions
    title: Your diagnosis in three lengths
    minutes: 5
    blocks:
      - type: text
        text: |
          Along with an illness you are handed a second job, as its press office. Each telling means hearing it again yourself, watching a face fall and answering questions. And everyone who has been told will want updates.

          It is easy to feel that whoever asks is owed the lot. But this is your information, and giving different amounts to different people is no lie. It helps to ask what you want from telling each one.

          From a very few you want company, so they get the whole thing, fears included. From some you need a practical change, so they get the effects: ‘I’m having treatment and will be away on Mondays.’ From the rest you want to be treated normally. They can have ‘a health thing, being looked after’, or nothing at all.

          You can always tell more later, and you cannot tell less. So while you are unsure, go short. At work, find out your rights before naming a condition, as the rules vary and some jobs have safety duties.
      - type: text
        kind: example
        text: |
          When Torsten learns that he has Parkinson’s, he tells a neighbour on the stairs, mainly because she is there. Within a week a man he barely knows has gripped his arm in the post office.

          He is more deliberate after that. His daughter and his oldest friend hear everything. His daughter rings the relatives, using words that he has approved, and adds, ‘He’d like it kept in the family, and he doesn’t want articles.’

          He tells the chess club nothing for a year. It is the one evening when people are only trying to beat him.
      - type: text
        text: |
          Say each time whether the news may be passed on, because people honestly do not know. Someone may be hurt to have heard late. ‘I wasn’t ready’ is all the reason required.

          If you have only lately found out, choose the first person and let everyone else wait. Anyone who might use the news to hurt or control you can be left out, however closely related. Tell your medical team about that fear, and see ‘When a relationship is harming you’.
      - type: exercise
        kind: record
        title: Who hears what
        intro: Put names, and a few of the words you would use.
        fields:
          - label: The whole story
          - label: Only what it means in practice
          - label: One line, or nothing
          - label: Who could do some of the telling for me
  - id: when-illness-changes-things-unseen-limits
    title: ‘But you were fine on Saturday’
    minutes: 5
    blocks:
      - type: text
        text: |
          People only ever see you when you are well enough to be seen. They get the two hours at the birthday lunch. They miss the day of lying still that paid for it in advance, and the three days of paying afterwards. On their evidence, you are a healthy person who cancels a lot.

          You probably add to the effect by putting on a good show. And the words available are no help. Say ‘tired’ or ‘sore’, and they think of their own tiredness, which a brisk outing would cure.

          What they lack is the part that happens offstage. Amounts and prices convey it better than adjectives. ‘I can stand for about ten minutes.’ ‘I can have a shower or cook, but not both.’ If it varies, say that too, or a good day will be held against you.
      - type: text
        heading: Add what would work
        text: |
          Tilly is 26, and her best friend has started saying ‘if you can be bothered’. One bad morning Tilly sends her a picture of the ceiling. ‘This is the day after seeing you. It was worth it. I get about one outing a week, and I’ve been spending it on you.’

          Her friend had thought that she was being dropped. Tilly goes on, ‘Keep asking me. Daytime is best, somewhere with proper chairs. Or come and lie on the bed and watch rubbish.’

          The friend still forgets, and suggests a festival. But she also turns up on a Wednesday with a laptop.

          A limit by itself can sound like a rejection, so the second half matters. Keep this effort for the few who count. A stranger who glares at you for using a seat is owed no medical history. And never go past your limits to prove that you have them.
      - type: exercise
        kind: prompts
        title: The part they never see
        intro: Write it once, and it can be pasted into a message on days when you have no strength to explain.
        questions:
          - What does one ordinary outing or task cost you, before and after?
          - What way of spending time together could you usually say yes to?
      - type: text
        kind: caution
        text: |
          Someone who forces you past your limits, or withholds your aids, medicine or care, does not need a better explanation. That is abuse, and ‘When a relationship is harming you’ shows where to turn.
  - id: when-illness-changes-things-reactions
    title: Handing round the tissues at your own bad news
    minutes: 6
    blocks:
      - type: text
        text: |
          You tell them the results and their eyes fill. Before you know it you are patting their hand and saying that the doctors are very hopeful. They leave feeling better. You go and lie down.

          There are reasons for doing it. You love them, you feel like the cause of their pain, and their fear stirs up your own. But each time you rush in, they learn that you are coping marvellously and that this is how visits go. In the end you may avoid the people closest to you because you have not the energy to cheer them up.

          Their distress is a fair response to caring about you, and most adults can bear it. They do need comfort. It can come from somebody who is less in the thick of it than you are.

          Veda’s mother rings every night and weeps. Veda has started making her blood results sound better than they are. At last she says, ‘Mum, I know you’re frightened. I can’t be the one who helps you with that. Will you ring Auntie first, and then ring me and tell me about the neighbours?’

          Her mother is wounded, and for a few days very formal. She still cries sometimes. Veda has learnt to wait and say, ‘I know,’ and has found that it passes without her doing anything.

          That wait is the smallest form of this, and needs no announcement.
      - type: audio
        title: Leaving the gap unfilled
        script:
          - say: Sit or lie however is easiest, provided you are not driving. Closing your eyes is optional, and so is finishing.
            pause: 5
          - say: Think of someone who loves you. You have told them that this week was not good. Their face drops.
            pause: 10
          - say: Notice the cheerful thing that you want to add. For now, keep it.
            pause: 15
          - say: They are sad, and they are still in one piece. Picture someone standing behind them, whom they can talk to later.
            pause: 15
          - say: With that taken care of, what would you like from them?
            pause: 20
      - type: exercise
        kind: plan
        title: Resigning as comforter
        intro: It may be tears, miracle cures or orders to stay positive.
        ifPrompt: Whose reaction do you most often end up looking after, and how does it begin?
        thenPrompt: What will you say, or leave unsaid?
      - type: text
        kind: caution
        text: |
          If you soothe someone because their moods are dangerous, keep doing what keeps you safe. Tell a nurse or doctor when you are alone with them, and see ‘When a relationship is harming you’.
  - id: when-illness-changes-things-still-give
    title: Tired of saying thank you
    minutes: 5
    blocks:
      - type: text
        text: |
          By his own count, Titus says it about thirty times a day. He was the one with the ladder and the trailer, who helped everybody move house. Now his kidneys have failed and a friend drives him to the hospital three times a week. He has started telling other people not to visit. He cannot stand to run up any more debt.

          One morning he tells the friend that he is sorry to be all take. The friend looks at him oddly. ‘Who do you think I’ve been talking to about my son for six months?’

          Titus had not counted that. It was only sitting in a car.
      - type: text
        text: |
          We tend to recognise our giving in one form, the one we were proud of. When illness stops that, the account seems to show nothing going out. Yet the ladder was always a way of delivering something else, such as taking a person’s problem seriously. That can often travel by another route.

          You may even have things now that are in short supply. You are in when people ring. You are hard to shock. You remember that their interview was today.

          Others can block this without meaning to. They stop telling you their troubles, which seem too small beside yours. You may have to say, ‘I’m sick of my news. Give me yours, and don’t leave out the moaning.’

          None of this is rent. You would deserve looking after if you could give nothing whatever, and there will be days like that. The reason to look is that it feels better to be in a relationship than at the receiving end of one. It does not stop Titus missing the ladder.
      - type: text
        kind: caution
        text: |
          If you have begun to think that people would be better off without you, or of stopping treatment to spare them, skip the exercise. Open ‘Need help now’ and tell your medical team today. That thought often comes with depression, which can be treated however ill you are.
      - type: exercise
        kind: rate
        title: What went the other way
        intro: Have in mind one person who does a lot for you.
        question: How much do you feel you bring to them?
        low: Nothing at all
        high: A great deal
        task: Go back over your last hour together. Look for anything they told you, laughed at or asked your view on. If you have the strength, send one line asking how that thing turned out.
  - id: when-illness-changes-things-after-treatment
    title: Everyone is celebrating except you
    minutes: 5
    blocks:
      - type: text
        text: |
          The last appointment comes, and there may be cake. The lifts and the casseroles stop. People say, ‘You must be so relieved,’ and ask when you will be back full time. And about now, for the first time, you fall apart.

          The timing makes sense. During treatment you had a task and a team, and no room to take in what was happening. The feelings have waited until it was safe. Your family and friends, though, were frightened all the way through, and are longing to be finished. They reach the end of it as you reach the beginning.

          They also have only two parts to offer you, the patient and the person you were. You may be neither. Your body may be altered, your strength unreliable, and some things that you cared about may now seem pointless. Since nobody can see this third stage, it has to be described.
      - type: text
        kind: example
        text: |
          Six weeks after her last session, Zelda’s family assume that she will host the holiday meal as she always did. Her son keeps saying how good it is to have her back.

          She tells him, ‘The treatment’s over, and I’m about a third of the way through getting over it. I’m scared before every check-up. I need you not to tell me it’ll be fine.’

          He says, ‘I need it to be fine.’ It is the first she has heard of what the year was like for him.

          The meal is at his flat, on borrowed chairs. She finds that she does not want the job back at all, and has yet to mention this.
      - type: exercise
        kind: choose
        title: A bulletin for the stage after
        intro: Mark what is true, even if you are not ready to issue it.
        question: What do the people around you need to hear?
        options:
          - I look better than I feel
          - I could still use help with one or two things
          - The weeks before check-ups are hard
          - I am only now taking it in, and want to talk
          - I would like a rest from the subject
          - Please don’t call me brave or lucky
          - Some of the changes are here to stay
          - I want different things now, and am still finding out what
      - type: text
        kind: caution
        text: |
          Report new or returning symptoms to your medical team without waiting for the next review. Tell them as well if fear or low mood is running your days. They see it often at this stage, and may know of a therapist or a group.

          If anyone bullies or threatens you for not being back to normal, save your explanations and turn to ‘When a relationship is harming you’.
