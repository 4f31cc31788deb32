id: after-a-slip
framework: DBT
level: 3
concerns: [stress, self-worth]
topics: [habits, shame]
title: After a slip
summary: Stop one slip from becoming a long slide, see how you drifted back to an old habit, and arrange your life to make the change easier to keep.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: after-a-slip-might-as-well
    title: One cigarette, and the thought that buys the packet
    minutes: 5
    blocks:
      - type: text
        text: |
          After seventy days without smoking, Orlando accepts one outside a funeral. It takes five minutes. Then he thinks, ‘Well, that’s that,’ and stops at a shop on the way home. He will start again on Monday, or after the holidays.

          The cigarette did a small amount of harm. The thought is about to do a great deal more. It treats the change as something like a plate, which is either whole or broken. If it is broken, one and a hundred are the same. His lungs, which count every one, would not agree. They also still have the benefit of the seventy days.

          It is worth noticing how convenient the thought is. It sounds like harsh self-criticism, and what it recommends is exactly what the habit wanted.

          DBT asks you to hold two positions. Before a slip, aim wholeheartedly at none. The moment there has been one, put the same energy into keeping it small. Having a plan for that gives you no permission, any more than knowing where the stopcock is makes you want a flood.
      - type: text
        heading: The next ten minutes
        text: |
          Get away from the place and the supply. Say what happened at its true size: ‘I had one.’ Tell someone who is on your side, if there is anyone, since a secret slip grows more easily. Then do whatever you would have been doing at this hour yesterday. Working out why can wait.

          There is no point at which it becomes too late for this. Orlando is four into the packet when he runs the rest under the tap. He texts his niece, ‘Had five. Stopped at 9.20.’
      - type: exercise
        kind: steps
        title: Where your stopcock is
        intro: Write this for whichever habit you are changing.
        question: What will you do straight after a slip, in order?
        hint: If you can remember only one step, make it leaving the spot.
      - type: text
        kind: caution
        text: |
          After a break from alcohol or drugs, an amount you once managed can kill. Call emergency services for anyone hard to wake or breathing slowly. If you are back to heavy daily drinking or sedatives, see a doctor before stopping, as doing so suddenly is dangerous. For a return to self-harm, use ‘Need help now’.

          Do not use this lesson on eating, where strict bans can do harm. ‘Eating and feelings’ takes a different approach.
  - id: after-a-slip-innocent-choices
    title: ‘I only went that way for the bread’
    minutes: 5
    blocks:
      - type: text
        text: |
          As Pat tells it, she found herself in front of the slot machines. It came out of the blue, after four months.

          Wind the day back, though. In the morning she took out cash, in case the window cleaner called. She told her daughter not to bother coming over. In the afternoon she fancied a particular loaf, sold by one baker, who happens to be on the seafront. Then it looked like rain, and there was a doorway.

          None of those was a decision to gamble, and each had a perfectly good reason. Together they delivered her to the arcade with money in her bag and nobody expecting her. By then, hardly anyone could have resisted.

          Pat was not exactly lying to herself. When you give something up, part of you goes on wanting it. That part knows that it would lose a straight vote, so it puts forward small motions that nobody could object to.
      - type: text
        heading: How to know one at the time
        text: |
          Listen for explaining. You do not usually justify your choice of bread. When you catch yourself making a case for something trivial, to nobody, it is worth a second look. Other signs are a small fizz of excitement that the errand does not deserve, or a sense that you will not mention this to anyone.

          Then say it outright: ‘This takes me closer.’ You may still go ahead, since some risky places cannot be avoided. But you will be choosing with the facts in view, at a stage when turning aside costs very little. Buying a different loaf is far easier than walking out of that doorway.

          The purpose of looking back is to find those cheap turnings. If it becomes a prosecution, stop, and keep whichever one you have found.
      - type: exercise
        kind: record
        title: One harmless-looking step
        intro: Think of a slip or a near miss, and go back a few hours or days before it.
        fields:
          - label: A small choice that brought me nearer
          - label: The reason I gave myself
          - label: Anything that felt slightly off about it
          - label: Another way I could have met that same reason
  - id: after-a-slip-good-run
    title: Doing so well that you stop doing it
    minutes: 4
    blocks:
      - type: text
        text: |
          Everyone expects the first week to be dangerous. Fewer people are warned about the fourth month, when you feel fine and can hardly remember what the fuss was about.

          Two things have happened by then. The memory of how bad it was has faded, faster than the memory of what was nice. And your precautions have worked so well that they look unnecessary. It is like standing dry under an umbrella and concluding that it must have stopped raining.
      - type: text
        kind: example
        text: |
          Gaming until dawn cost Nuru his first year at college. For the retake, he leaves the console at his aunt’s, studies in the library and plays football on Fridays. By February his marks are good and he has no cravings at all.

          So he lets the football go, and takes to working in his room. At Easter it seems childish to be keeping a machine at his aunt’s. He fetches it, partly to prove that he can play for one hour. For six days he can. On the seventh he hears the birds start.
      - type: text
        text: |
          Those six days are the cruel part. A first test often goes well, and that is taken as the result.

          Nuru had every right to be proud. His mistake was about where the success came from. He thought he had become a different person, when he was the same person with three good arrangements. Both things can be so at once: you have really changed, and the change is still resting on something.

          Supports need not all stay for ever. Retire them one at a time, on purpose, after talking it over with someone who remembers how things were. Any treatment is a matter for whoever prescribes it.

          Be most suspicious of any wish to test yourself. People who have lost interest in a thing seldom feel a need to prove it. With drink or drugs a test can be fatal, because your body no longer handles what it used to.

          If you are in a good run now, a couple of lines about why you began may be worth a lot to you in a few months.
      - type: exercise
        kind: prompts
        title: What is keeping you dry?
        intro: Answer for the present run, or for the last one before it ended.
        questions:
          - What did you do in the first weeks that has since lapsed?
          - Which piece would be easiest to put back?
          - What about the old days are you starting to forget?
  - id: after-a-slip-doors-ajar
    title: The bottle you keep for guests
    minutes: 5
    blocks:
      - type: text
        text: |
          Most people who give something up leave themselves a way back. The app is deleted, but the account is still open. The number is gone from your contacts, though you know which old message has it. You have told friends that you are ‘cutting down for a bit’, so that nobody will be surprised.

          A slip is useful for showing where yours is, because that is the way you went.

          These openings matter because urges are brief. One that meets an hour of obstacles will often die on the way. One that can be satisfied in thirty seconds needs you to be strong every single time. An open door is also tiring on the days you do not use it, as the question never quite gets put away.

          You can find yours by thinking of closing it. If the thing is really for guests, giving it away will cause no pang.

          Oriana felt a pang like a missed step. She had stopped drinking in the spring, with her doctor’s advice, and had slipped twice, both times on the guests’ brandy. No guest had ever asked for brandy. Handing it to a neighbour made her unexpectedly sad, because until then she had not quite been saying goodbye.

          The harder door was a sentence. She changed ‘Not tonight, thanks’ to ‘I’ve stopped’, and people gave up offering.

          You cannot seal everything, and there will always be a shop. The aim is to make the way back long enough for you to change your mind on it. If there is a door you are not ready to shut, admitting that it is one is honest work for today.
      - type: exercise
        kind: choose
        title: Which one gives you the pang?
        intro: Read slowly, and watch for the item you want to skip past.
        question: What could you close this week?
        options:
          - A supply kept for emergencies or visitors
          - Equipment that seems too good to throw out
          - An account that is paused and not closed
          - Saved card details
          - A contact I have only one use for
          - An exception for holidays or very bad days
          - Having told nobody that I mean it
      - type: text
        kind: caution
        text: |
          Anyone who drinks heavily or takes a drug daily should get medical advice before clearing out their supply. Withdrawal can be dangerous, and a doctor can make stopping safer.
  - id: after-a-slip-supportive-places
    title: Somewhere that nobody offers you one
    minutes: 5
    blocks:
      - type: text
        text: |
          Compare two evenings in the life of a man who has given up cannabis. On Friday he is on his oldest friend’s sofa, saying no thanks every twenty minutes. He is told that he used to be more fun. He gets through it, and walks home feeling that he has lost something.

          On Tuesday he helps at a workshop where people mend old bicycles. Nobody there knows that he has given anything up. He gets home and realises that it has not crossed his mind for three hours.

          Both evenings count as a success, but only one could be kept up for years. We tend to go on doing what the people around us warm to. If all your laughter and belonging come with the old habit attached, then each day of the change is being quietly punished. Willpower seldom outlasts that.

          Staying at home avoids the offers and leaves you lonely, which is its own road back. So the task is to add places where the new way gets you something.
      - type: text
        heading: Where to look
        text: |
          Some are built for it, like support groups, in a room or online. There you can say ‘I slipped’ and be met with nods. Others are places where the habit does not come up, such as anything held early in the morning. They will feel thin at first beside friendships of fifteen years, so give one several visits.

          Old friends need not all go. Some are fine in a different setting, and this man’s turns out to be good company at breakfast. With another, he finds that there is nothing to talk about, and that is a real loss.

          After a slip, you will want to stay away from the supportive places until you have a clean record again. That is the week to go.
      - type: exercise
        kind: plan
        title: Move one hour
        intro: Find the point in your week where the company makes it hardest.
        ifPrompt: Which day and time is that?
        thenPrompt: Where else could you be, even if only listening in to an online group?
      - type: text
        kind: caution
        text: |
          If slips are coming closer together, or putting your health, home or job at risk, ask a doctor or an addiction service for help. They expect people to have tried several times already.
