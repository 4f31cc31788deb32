id: opening-the-envelopes
framework: CBT
level: 3
concerns: [stress, anxiety]
topics: [money, fear]
title: Opening the envelopes
summary: Face unread bills in small steps, find out where you stand and get ready to ask for free advice. This is help with the fear, and gives no financial advice.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: opening-the-envelopes-one-sitting
    title: Open them, and pay nothing yet
    minutes: 7
    blocks:
      - type: text
        text: |
          Putting a bill in a drawer works. The sick feeling eases at once, which is why the next one goes in after it. But the drawer gets louder, and soon the sound of the post or a banking alert is enough to set you off.

          Most people cannot open the letter because they cannot pay it. Those two jobs have become stuck together. Pull them apart, and have a sitting where the only task is to get things open and flat. Unread emails and app messages count as envelopes too.

          Maryam has thirty-one, and does them with her sister on the phone. They turn out to be from five senders, each repeating itself. One is worse than she thought, and her hands shake for an hour. Still, she went in with thirty-one troubles and came out with five.

          Letters like these are often worded to alarm, and sent by a machine that has no view of you. Read for the facts only. You could do a single one, or have someone you trust read it out.
      - type: audio
        title: Someone to open them with
        script:
          - say: You will need your eyes open and your hands free, so this cannot be done while driving. You may call a halt after any letter.
            pause: 4
          - say: Have the pile or the inbox in front of you. You may well be nervous, and you can begin while you are. If you feel unwell, leave it for today.
            pause: 8
          - say: Open the top one and lay it flat.
            pause: 20
          - say: Find who it is from, the amount and any date. Skip the rest.
            pause: 20
          - say: You have nothing to solve right now. Put it down and open another. If the sender is the same, put the newer one on top.
            pause: 40
          - say: If your mind has started on how you let this happen, bring it back to your hands. Sender, amount, date.
            pause: 45
          - say: Carry on for a few minutes more, or finish here. Leave the open ones unfolded, and go and do something different.
            pause: 4
      - type: exercise
        kind: prompts
        title: What was in there
        intro: Write this straight afterwards, before dread can retell it.
        questions:
          - How did what you found compare with what you expected?
          - Which one has the nearest date?
      - type: text
        kind: caution
        text: |
          Anything that mentions court, losing your home, collectors visiting or a supply being cut off should go to a free debt adviser within a day or so. Ask even if the date has passed, as there are often still options. If a letter leaves you feeling that you cannot go on, put the pile down and open ‘Need help now’.
  - id: opening-the-envelopes-real-figures
    title: ‘Thousands’ is not a number
    minutes: 7
    blocks:
      - type: text
        text: |
          How much does Miguel owe? At three in the morning it is a mountain, and he will die owing it. In a shop on payday it is probably not that bad. He has not added it up for two years, so it is free to be whatever size his mood makes it.

          A guess has another drawback. You cannot make a dent in it. When Miguel pays off fifty, ‘thousands’ minus fifty is still ‘thousands’, and he wonders why he bothered.

          One Sunday he writes it all on the back of a cereal box. It comes to 6,340. That is less than the night-time figure and a good deal more than the payday one. He feels ill, and goes for a walk.

          That night he wakes as usual, and the debt begins to swell as usual. Then he thinks, ‘No, it’s 6,340.’ It is a nasty number, but it stays where it is put.
      - type: text
        heading: Before you add up
        text: |
          Your own total may be worse than your guess. If so, it was that size yesterday too, and you were living with it then. The change is that someone can now help you with it, as any adviser will begin from these figures.

          Copy them down as a clerk would for a stranger. Each line will try to tell you its story, about what you bought or who let you down. Those can be heard another time.

          Put what you really spend on living, and resist writing what you think you should. If it comes to more than you have coming in, you have found a gap that willpower was never going to close.
      - type: text
        kind: caution
        text: |
          Debt can make it seem that there is no way out. There are recognised ways through even very large ones. If you have thoughts of suicide, before or after seeing the figure, leave the sums. Go to ‘Need help now’ and get someone to be with you.
      - type: exercise
        kind: record
        title: The guess and the figures
        intro: Round numbers are fine, and you can look up one balance a day if all at once is too steep. Leave out account numbers.
        fields:
          - label: My guess, before looking
          - label: Each amount owed, and to whom
          - label: The real total, with today’s date
          - label: What comes in each month
          - label: What it costs to live each month
            hint: Housing, food, power, travel, care
  - id: opening-the-envelopes-narrow-beam
    title: Why you can’t see past Friday
    minutes: 5
    blocks:
      - type: text
        text: |
          Moira knows the price of pasta in four shops. She knows to the hour when each payment leaves her account, and can feed three people until Friday on what is in her coat pocket.

          She has also missed the date to renew her travel pass, which will cost her far more than the pasta saved. She concludes that she is hopeless with money.

          The skill and the slip have the same source. When there is too little of something, attention closes in on the nearest shortfall, like a torch with a narrow beam. Inside the beam you are brilliant. Whatever lies outside it, such as next month or a form with no red ink on it, is hardly there.

          This happens to all kinds of people once they are short. Someone with savings forgets a renewal too, but it costs them nothing they will miss, and nobody calls it a character flaw. They also have not spent the morning doing sums.
      - type: text
        heading: Working with a narrow beam
        text: |
          The true cure for shortage is more money, and no way of thinking replaces it. But knowing about the beam lets you drop the self-blame and set a few guards.

          Be most careful when something offers to fix this week at a stroke. A fast loan sits right in the light, and its repayments sit in the dark. One question swings the torch: ‘What does this do to the Friday after?’

          The beam also widens a little at certain times, often for a day or two after money comes in. Moira now keeps forms and longer-range choices for then. On the other days she expects nothing of herself but getting to Friday.
      - type: exercise
        kind: choose
        title: A guard for the edges
        intro: Think of the last cost that caught you out although you had known about it.
        question: What might have brought it into view in time?
        options:
          - A phone alert a week before yearly or quarterly bills
          - Doing forms the day after I am paid
          - Sleeping on any new borrowing
          - Asking for the total I would repay
          - Someone who is not in the squeeze looking ahead with me
          - A free check on any support I could claim
          - Nothing would have, because the money was not there
  - id: opening-the-envelopes-adviser
    title: You can ring with it all still in a carrier bag
    minutes: 5
    blocks:
      - type: text
        text: |
          In Madoc’s head, the call goes like this.

          ‘And how did you let it get to this state? You spent how much on a dog?’

          When he does ring, after a year of meaning to get his papers straight first, it goes like this.

          ‘I’m behind with everything and I don’t know where to start.’

          ‘That’s fine, most people don’t. Is anyone threatening to take action this week? And have you got food in?’

          A debt adviser hears stories like yours all day. They will ask what you spend, and it can feel like an inspection. They ask so that they can show lenders what you need to live on. They also know which debts matter most where you live, and those are often not the ones that shout loudest.

          Waiting until you are organised is a very common way of never calling. Sorting the bag is part of what they do.
      - type: text
        heading: Finding the right people
        text: |
          Look for a charity or public service, through a government website, a library or a community centre. Some firms advertise free help and then sell a plan. Be wary of anyone who wants a fee first, rushes you or promises to wipe everything out.

          There may be a queue, and the first talk may end with nothing more than an appointment. Madoc cried during his, and the adviser waited. You need agree to nothing on the day. Many services have a typed chat, if saying it aloud is the barrier.
      - type: exercise
        kind: record
        title: A card to hold during the call
        intro: Fear empties the head, so write things you can read out.
        fields:
          - label: The service, and when I will try it
          - label: My first sentence
            hint: You are welcome to borrow Madoc’s.
          - label: The thing I am most afraid will happen
            hint: Ask them directly whether it can.
          - label: Anything they should know about my health or home
      - type: text
        kind: caution
        text: |
          If someone controls your money or has run up debts in your name, tell the adviser, from a phone that is safe to use. ‘When a relationship is harming you’ has more. And when money fear has stopped you sleeping or eating for weeks, see a doctor as well.
  - id: opening-the-envelopes-weekly-look
    title: Making your bank balance boring
    minutes: 4
    blocks:
      - type: text
        text: |
          If you look at your money only when a card is refused, then every look you have ever taken was bad news. No wonder the banking app makes your stomach turn. You have only met it in emergencies.

          A regular look breaks that link. It happens because it is Tuesday, in good weeks and bad, and most times it turns up nothing much. After enough uneventful visits, fear has less to go on. And no envelope is ever more than seven days old.

          It suits the opposite habit as well. If you check ten times a day, a fixed slot gives you somewhere to send the urge.

          Keep it to ten minutes. See what is there, open whatever has come, and note what is due before the next look. Anything that needs a call gets a time of its own.
      - type: exercise
        kind: plan
        title: Same time each week
        intro: Choose daytime or early evening, well away from bed. Follow it with something you like.
        ifPrompt: Which day is it, and what have you finished doing?
        thenPrompt: What will you look at, and what will you do when the ten minutes are up?
      - type: text
        heading: Two ways it breaks down
        text: |
          Malak’s first session ran for two hours. She went through every purchase, called herself names and drew up a budget with no pleasures in it. Naturally she did not turn up the next week. Now she sets a timer, and has a rule against remarks.

          The second danger came after her brother’s wedding, when she knew she had overspent. She thought she would skip a week and look once things had recovered. That is how her pile had started in the first place.

          The week you least want to look is the one that keeps the habit alive. So have a short form ready. Malak’s is to open the app, say the balance aloud and close it. She did that, said a rude word, and was back to the full ten minutes the Tuesday after.
