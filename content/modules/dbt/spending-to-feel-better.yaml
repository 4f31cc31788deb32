id: spending-to-feel-better
framework: DBT
level: 3
concerns: [stress, low mood]
topics: [money, habits]
title: Spending to feel better
summary: See what a purchase is promising, spot a seller’s false hurry, limit the damage after a splurge and know when to bring in help.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: spending-to-feel-better-the-promise
    title: The person who would own that dish
    minutes: 5
    blocks:
      - type: text
        text: |
          In the second before you want something badly, there is often a little film. It goes by so fast that you notice only the wanting.

          Nina slows hers down. She is in bed, about to buy a large blue casserole dish. In the film she is carrying it to a table where six friends are laughing. Her hair is up. She is the kind of woman who has people round.

          She has not had anyone round since she moved here. She already owns the napkins from an earlier showing, and a set of glasses still in their box.

          Sellers know that we buy the film. The trouble is that only the dish gets delivered. This may be why the best moment is so often the click, and why parcels can sit unopened. For that instant you have done something about your life, and the ache lets up.
      - type: text
        heading: Put it into a sentence
        text: |
          Try finishing this: ‘With that, I would feel…’ or ‘I would be someone who…’ You might get organised, attractive, looked after, or a good father. Then turn the word over, and you will usually find how you are feeling tonight.

          There is nothing foolish in the wish. Once it has a name, you can ask whether the object is really the missing part. Sometimes it is, and a warm coat will make you warm. If money is tight, a small treat may also be the one choice you get all week, and nobody should sneer at that.

          What stands between Nina and that table is asking somebody, which is far more frightening than paying. She leaves the dish in the basket. She has got as far as deciding which neighbour it would be.
      - type: exercise
        kind: prompts
        title: Slow the film down
        intro: Use something you are tempted by now, or something you bought and never used. The first question alone can be revealing.
        questions:
          - When you picture having it, where are you and what are you like?
          - What were you feeling before you started looking?
          - What would give you a taste of that scene with what you already have?
  - id: spending-to-feel-better-false-hurry
    title: Only two left, and eleven people are looking
    minutes: 4
    blocks:
      - type: text
        text: |
          A quarter of an hour ago you did not know that these headphones existed. Now a red clock is counting down, and you feel that you are about to lose them.

          That feeling was made for you, by people who test which wording works best. A timer turns ‘Do I want this?’ into ‘Can I get it in time?’ A crossed-out price makes spending feel like saving. ‘Reserved in your basket’ suggests that the thing is already yours, so that closing the page means giving it up.

          All of it aims to get the decision made while emotion is in charge, before the part of you that knows about the gas bill has been consulted. It works best on people who are tired or low, and being clever is little protection.

          Fear is useful when there is a real threat. So check what this one amounts to. If the clock reaches zero, you will be exactly where you were at breakfast, with the same money.
      - type: text
        kind: example
        text: |
          As an experiment, Ollie sits and watches a ‘final hours’ offer run out. His palms are damp for the last ten seconds. The next morning he gets an email saying that it has been extended by popular demand.

          Another time, a jacket really does sell out. He minds for most of an evening. Asked about it a month later, he cannot remember the colour.
      - type: text
        text: |
          Describing the trick, in flat words, takes some of the force out of it. ‘That is a countdown. It is there to hurry me.’ Then ask whether you wanted the thing before you saw the offer. A reduction on something already on your list is a real saving.

          You can also meet fewer of these. Turning off one shop’s alerts takes less effort than resisting them every night.
      - type: exercise
        kind: choose
        title: Which ones get you?
        intro: Knowing your own weak spots makes them easier to see in the wild. There is no need to open a shop to check.
        question: What most often hurries you into paying?
        options:
          - A clock counting down
          - A warning that stock is low
          - Being told that others are looking
          - A high price with a line through it
          - Being a little short of free delivery
          - A code that runs out at midnight
          - Paying later in small pieces
          - A salesperson who can only do this price today
  - id: spending-to-feel-better-undoing
    title: The bags are still in the boot
    minutes: 5
    blocks:
      - type: text
        text: |
          They have been there for nine days. Penny spent most of a month’s food money in one afternoon, after a bad visit to her mother, and she has been driving it around ever since. She has not looked at her bank balance. When she thinks of the bags she feels sick, so she thinks of something else.

          Shame makes us want to hide the evidence, even from ourselves. After a splurge that is an expensive instinct, because much of the damage can be reversed, and only for a while. Orders can often be cancelled before they are sent. Shops may take things back for a few weeks. Feeling dreadful can seem like a way of paying, but it refunds nothing.

          The way through is to do the reverse of hiding, briskly, as if clearing up for a friend.
      - type: text
        heading: Go by what runs out first
        text: |
          Cancel whatever has not been sent, along with any trial that will start charging. Then gather the rest in one place, labels on, and find the last date for each. Rules vary, so check. Ask for money back where you can, since a credit note brings you into the shop again. If you used a pay-later plan, make sure that it stops too.

          Penny dreads the counter most. She has a story prepared. The assistant says, ‘Anything wrong with them?’ and she says, ‘Changed my mind,’ and he is already scanning.

          She gets about two thirds of it back. The sale boots cannot be returned, and she decides to wear them instead of keeping them as a reproach. For the gap that remains, she rings the electricity company before the payment is due.

          Beware of two things afterwards. A refund can feel like a windfall, and ask to be spent. And a vow to buy nothing nice for a year tends to end in another afternoon like the first.

          If the spree was out of character, and came with racing thoughts or hardly needing sleep, ring a doctor before you start on the returns.
      - type: exercise
        kind: steps
        title: The salvage list
        intro: Keep to objects and dates, with no remarks about yourself.
        question: What can be cancelled, returned or sold, starting with the nearest deadline?
        hint: Bringing one bag indoors, or finding one receipt, gets it started.
  - id: spending-to-feel-better-outside-help
    title: When you are the only one who knows the real figure
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I’ll tell her once I’ve sorted it out.’ Nikos has been saying this to himself for fourteen months. In that time he has taken out one card to cover another, learned when the post comes, and begun betting on tennis at night, because one good win would mean never having to tell her at all.

          The size of a sum is a poor guide to when you need help, as it depends on what you have. Other signs are clearer. You are hiding or lying about money. You are borrowing to spend, or to repay other borrowing. Or you are gambling to win back what has gone.

          Each of these feeds itself. The secret causes dread, and spending or betting is how you have learned to get away from dread. Betting is also built so that the longer you go on, the more surely you lose. Waiting until you have fixed it alone keeps you inside the thing that is causing it.
      - type: text
        heading: Two kinds of help
        text: |
          For the money, look for a free, non-profit debt adviser, and be wary of firms that charge. They have seen larger figures than yours. For the urge, see a doctor, a therapist or a gambling support service. Many banks can block betting payments, and you can often have yourself barred from the sites.

          Tell a doctor promptly if the spending comes in bursts with little sleep and racing energy, or began after a new medicine. Either can have a medical cause.

          Nikos starts with a stranger, typing the number into a helpline’s chat box at one in the morning. The reply is, ‘Thanks. Is any of that rent?’ He has not told his wife yet. He has put the block on his card.
      - type: exercise
        kind: plan
        title: One other person
        intro: The figure does not have to go in here. Looking up a service and saving its name would be a real step.
        ifPrompt: When will you next have ten private minutes?
        thenPrompt: Who will you contact, and what will your first line be?
      - type: text
        kind: caution
        text: |
          Debt and gambling losses can make people feel that others would be better off without them. If that thought has come, go to ‘Need help now’ straight away. Debts have ways out.

          If you hide spending because someone controls your money or scares you, do not confess to them. See ‘When a relationship is harming you’.
