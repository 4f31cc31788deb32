id: people-who-bring-out-your-best
framework: IPT
level: 1
concerns: [self-worth, relationships]
topics: [confidence, friendship]
title: People who bring out your best
summary: See how your company affects your opinion of yourself, and shift a little time towards those who are glad of you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: people-who-bring-out-your-best-company
    title: Dull at one o’clock, funny at six
    minutes: 5
    blocks:
      - type: text
        text: |
          The story is about a pigeon that got into the bank. At lunch, Linh tells it to a cousin whose eyes keep sliding to the door. She speeds up, drops the best detail and ends with, ‘Anyway, it was funnier at the time.’ She thinks, as she often does, that she is a boring person.

          That evening she tells it to a neighbour, who puts down his shopping and says, ‘No. What did the manager do?’ She does the manager’s walk. She had not known she could.

          We speak of confidence as something we carry about, like height. A good deal of it is made on the spot, between two people. An interested face draws more out of you, and what comes out really is better. A bored or correcting one makes you hurry and hedge. Then you go home and take the whole result as a fact about yourself.

          When your opinion of yourself is low, you also tend to choose which result to believe. The lunch was the truth, and the neighbour was being nice. But he could not have drawn out something that was not there.
      - type: exercise
        kind: rate
        title: Borrow some company
        intro: Take a reading of yourself as you are now, and again after a minute with a good memory. It may not budge.
        question: How much do you feel like someone worth talking to?
        low: Not in the least
        high: Very much
        task: Recall a person with whom you were easy, even once or long ago. Picture what they did while you spoke, and what you were like in return.
      - type: text
        heading: What exactly do they do?
        text: |
          It is seldom praise. Flatterers can leave you feeling quite small. More often the person waits for the end of your sentence, or remembers what you said last time. They may argue with you as though your view were worth the trouble.

          Over the next day, notice one moment when you shrink or expand in company, and what the other person did right before. If you see nobody, an old chat on your phone will show it too. Look at whom you write to in long, daft paragraphs, and who gets three careful words.
  - id: people-who-bring-out-your-best-mattering
    title: Somebody notices when you are not there
    minutes: 5
    blocks:
      - type: text
        text: |
          There is one thing about yourself that you can never observe, which is what a place is like without you. You do not hear anyone ask where you have got to. You are not there when someone reads your message twice.

          So it is easy to underrate how much you figure in other lives, and people will hardly ever put you right. Think of those whose presence you quietly count on. You have probably told none of them.

          Since it goes unsaid, you have to look at conduct. Mattering shows in small adjustments that other people make because you exist. They keep something to tell you. They buy the biscuits you like. They may even be annoyed with you for cancelling, which nobody is about a person who makes no difference.
      - type: text
        kind: example
        text: |
          Kostas has been out of work for a year and would say that he is no use to anyone. Most mornings he reads the paper in the library. After a week away with flu, he comes back, and the old man at the next table looks up.

          ‘I had to do the chess problem on my own,’ he says, quite sharply. He has kept all five of them, torn out and folded in his glasses case.

          Kostas’s first thought is that anyone would have done. It may be so. But it was his chair the man had been watching.
      - type: text
        text: |
          ‘Anyone would have done’ is the usual way of throwing out this evidence. Nearly every bond begins with whoever happened to be there, and then it becomes you in particular.

          Mattering a little to a few people may be less than you long for. It is still a place to start from. When you spot a sign, you could answer it, by turning up again or saying that you noticed.

          You may find none today. Low mood hides such memories, and some lives offer few chances to make them. An empty list is no measure of your worth.
      - type: exercise
        kind: choose
        title: Signs you figure in someone’s day
        intro: Include children, neighbours and people you know online.
        question: Which have happened in the last few months?
        options:
          - Someone asked where I had been
          - Someone sent me a thing they thought I would like
          - Someone wanted my opinion
          - Someone remembered how I take my drink
          - Someone told me their news
          - Someone grumbled that they never see me
          - An animal waited for me
          - None comes to mind today, so I will keep a lookout
      - type: text
        kind: caution
        text: |
          If you keep thinking that nobody would miss you if you died, please open ‘Need help now’.
  - id: people-who-bring-out-your-best-auditioning
    title: The one face in the room that isn’t smiling
    minutes: 5
    blocks:
      - type: text
        text: |
          Nine people say the meal is wonderful. Lesley is watching her aunt, who chews for a while and asks whether the recipe was meant to have so much lemon.

          Lesley planned the menu around this aunt. She will plan the next one around the lemon. The other nine might as well not have come.

          Approval that is hard to get feels as though it must be worth more. We take the person who is never satisfied for the one with real standards, and mark down everyone who likes us as easily pleased. A rare crumb of praise, every year or so, keeps the whole thing going.

          But a scale that shows the same number whatever you put on it is no good for weighing. So check the instrument. Is this person pleased with anyone? When you fixed the last fault, did they notice, or find another?
      - type: text
        heading: What stopping looks like
        text: |
          You cannot decide to stop caring. You can change what you do, and an audition is made of particular acts. You prepare too much. You bring your good news to them first. You ask what they thought, and then defend yourself.

          Drop one of those and stay as friendly as before. No speech is needed. Next time, Lesley cooks what she likes, and does not ask. Her aunt offers a view on the rice anyway. Lesley says, ‘Could be,’ and turns to the cousin who is having thirds.

          She feels flat afterwards. Giving up an audition means accepting that you may never get the part, and that is a real sadness. If you are not ready for it, begin by noticing whose face you check.
      - type: exercise
        kind: record
        title: Review the judge
        intro: Think of the person whose good opinion you work hardest for.
        fields:
          - label: What I do to win them over
          - label: When it last worked, and for how long
          - label: How they speak of other people
          - label: One effort I could leave out next time
      - type: text
        kind: caution
        text: |
          If you please someone because displeasing them is dangerous, do not experiment with stopping. Start with ‘When a relationship is harming you’. And if you feel worthless in every kind of company, week after week, take that to a doctor or a therapist.
  - id: people-who-bring-out-your-best-one-hour
    title: The friends who never chase you
    minutes: 4
    blocks:
      - type: text
        text: |
          Time tends to go to whoever complains. The relative who sulks gets the Sunday call. The group that would talk about you gets the Friday night. Meanwhile the friend who says ‘whenever suits you, I’d love to see you’ has not been seen since April.

          In this way a week can fill up with the people you feel worst around, without your ever choosing them. The easy ones are put last precisely because they will forgive it.

          That has a cost beyond missing them. Your picture of yourself is topped up daily from how you are received. If most of your hours are spent being found slightly wanting, it is hard to argue yourself into any other view. Changing the hours can be simpler than changing your mind.
      - type: text
        heading: Move it, since you cannot add it
        text: |
          A tired person has no spare hour, so it has to come from somewhere. Look for one that can be trimmed without a scene. You might leave something earlier, or give up watching online the people who make you feel behind.

          Khalid stays for drinks after five-a-side, mostly to be teased about his first touch. He starts leaving after one, and rings his old foster mother on the walk home. She answers with his name, as if she had won something.

          Nothing much is said in these calls. He hears about her knees. After a month or so he notices that the teasing bothers him less, though it has not changed at all.

          Pick the person who sounds glad when it is you. If there is no such person yet, pick the place where you are greeted most warmly. Ten minutes is a fair opening bid.
      - type: exercise
        kind: plan
        title: One hour, reassigned
        intro: Find the time first, and then the person.
        ifPrompt: At what point in your week could you come away from something that leaves you smaller?
        thenPrompt: Who will get that time, and how will you reach them?
      - type: text
        kind: caution
        text: |
          Someone who punishes you for seeing other people is doing more than sulking. In that case, read ‘When a relationship is harming you’ before you change anything.
