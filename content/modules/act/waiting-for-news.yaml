id: waiting-for-news
framework: ACT
level: 3
concerns: [anxiety, stress, sleep]
topics: [fear, health]
title: Waiting for news
summary: Get through the days before a result or a decision, and arrange to hear it in a way that suits you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: waiting-for-news-handed-over
    title: Your part ended on Thursday
    minutes: 4
    blocks:
      - type: text
        text: |
          For weeks there was always something to do. There were papers to find, or appointments to get to. Then the sample went to the lab, or the form went through the slot, and all at once there was nothing.

          The mind does not take this in. Effort has been the answer so far, and it goes on supplying effort. It rewords an answer you have already given. It reads about other people’s cases and refreshes the page. All this feels like working on the problem, though the pedals are no longer joined to the wheels.

          Part of the trouble is that nothing marked the change. So it is worth finding the line and drawing it on purpose.

          First ask whether any action is left that could alter the result or its reaching you. There may be one or two. Do they have the right number for you? When should you chase it? Do those, or put a date on them. What remains is out of your hands.
      - type: exercise
        kind: record
        title: Handover note
        intro: Write it as you would at the end of a shift.
        fields:
          - label: What I did
          - label: Anything still mine to do, and when
          - label: Who has it now
          - label: The date I will chase it if I have heard nothing
            hint: Worth filling in even if you skip the rest
      - type: text
        text: |
          Drawing the line can feel worse at first. The busyness was keeping off a sense of helplessness, and now you meet it. It may even seem that to stop fretting is to stop caring, and that you will be punished for it. You can have that thought, and notice that nobody at the lab can tell whether you are fretting.

          Rahim has sent off the appeal for his mother’s visa. For three nights he rereads his copy, and on the third he finds a comma out of place. The next day he ties the folder with string, puts it on top of the wardrobe and says aloud, ‘That’s with them now.’

          He is as frightened as before. When his mind starts redrafting, he glances at the wardrobe. The string is a nuisance to undo, and so far he has undone it once.
      - type: text
        kind: caution
        text: |
          If you are waiting on a medical test and your symptoms change or worsen, seek care without waiting for the result. Never assume that silence means all is well.
  - id: waiting-for-news-hope-and-dread
    title: Sure it’s fine at breakfast, sure it isn’t by noon
    minutes: 5
    blocks:
      - type: text
        text: |
          One friend says that you must stay positive. Another says it is best to expect the worst, and then anything else is a bonus. Rivka, nine days from her biopsy result, has tried both.

          Being positive meant standing guard against every dark thought, and feeling she had done herself harm when one got in. Expecting the worst meant stamping on hope, which kept coming up like a weed. She read meaning into the receptionist’s tone. She changed sides about six times a day, and each change felt like news.

          Both methods are attempts to know early. But no information has come in since breakfast. Hope and dread are both there because the thing matters and could go either way. Together they make an accurate picture, and neither has any pull on the result.

          So you can give up choosing. The swings will go on, and you need not believe or correct each one. When her sister asks how she is feeling about it, Rivka has started to say, ‘Both.’
      - type: audio
        title: One in each hand
        script:
          - say: If you are driving, leave this until you have parked. You can look at your hands throughout, and stop if the fear gets too big.
            pause: 4
          - say: Rest your hands a little apart, or picture two places side by side.
            pause: 6
          - say: In one, put the hope. Let yourself want it, for a moment, as much as you really do.
            pause: 15
          - say: In the other, put the dread. You need none of its pictures, only the weight.
            pause: 12
          - say: One may be heavier today. Leave them uneven.
            pause: 12
          - say: See if you can feel both hands at once. Say quietly, I do not know yet.
            pause: 20
          - say: Notice that there is someone in the middle, holding these. Feel the seat under that person.
            pause: 12
          - say: Now move your fingers, and give them something ordinary to do.
            pause: 4
      - type: exercise
        kind: prompts
        title: Let each have its say
        intro: Give them a line apiece, with no reply from you. On a raw day, go straight to the last question.
        questions:
          - What does the hope say?
          - What does the dread say?
          - What do you actually know, as of today?
  - id: waiting-for-news-the-days
    title: Eleven days that will not be refunded
    minutes: 4
    blocks:
      - type: text
        text: |
          Given a button that skipped to the day of the result, most people would press it. The time between seems like packing material. You do not plan anything for it, since you could not enjoy it properly, and so it fills up with waiting.

          These days are still yours, though. If the news is good, you may be glad that they held something besides fear. If it is bad, you may be glad of the very same thing. That much can be settled without knowing the result.

          This is no order to treasure every moment. You will be distracted and short-tempered, and you may read the same page four times. The question is what is worth doing even with half your mind.

          Killing time and using it can look alike. The difference is in how you judge them. A thing done to take your mind off the wait has failed as soon as you remember. A thing done because it matters still counts, though you thought about the letter throughout.
      - type: text
        kind: example
        text: |
          Warren will hear on the nineteenth whether his depot is closing. He tries a long thriller and cannot follow who anyone is. So he decides that these will be the days when he painted his mother’s fence.

          He thinks about the depot on every plank. His mother brings out tea and criticises the corners. By the nineteenth he has had a wretched fortnight, and has also had nine lunches with her, and the fence is green.
      - type: text
        text: |
          Work for the hands tends to suit, and so does easy company. Anything that needs deep thought may have to be let off. If your wait has no end date, name a purpose for this week only, or for the coming afternoon.
      - type: exercise
        kind: choose
        title: These were the days when I
        intro: Look for something you would be glad of whichever way the news goes.
        question: What could this wait also be for?
        options:
          - Spending time with one particular person
          - Mending, sorting or painting something
          - Keeping life ordinary for the children
          - Getting outdoors once a day
          - Cooking things that will keep
          - Being of use to someone else
          - Going back to a game or a show I love
          - Staying fed and washed, which is plenty at present
  - id: waiting-for-news-hearing
    title: Where you want to be when you open it
    minutes: 5
    blocks:
      - type: text
        text: |
          The last time, Raquel read her result on a crowded tram, because the alert came and her thumb moved. It held two words she did not understand. It was ten past five on a Friday, and the clinic had shut.

          People spend weeks on what the news will be and hardly a minute on how it will arrive. Planning that can feel like tempting fate. Yet it is one of the few parts you have any say in, and you may remember the scene for a long time.

          Start by asking how it will come. It could be a call from a hidden number, a letter or a line on a website. You can often state a preference, or switch off the preview on your screen. If a call catches you in a shop, you can say, ‘Give me a minute to get somewhere quiet.’

          Then think about company. The person who loves you most is not always the best choice, if you would end up looking after them. Some people want a hand to hold, and others want to be alone first with someone on standby. With nobody close by, you could ask whether there is a nurse or an adviser to talk to afterwards.

          Expect to take in very little after the first sentence, whichever way it goes. Have a pen, and two questions ready: what happens next, and who can I ring when I think of more?

          This time Raquel has turned off the alerts. She will look on Tuesday morning, when the clinic is open, at her own table, with her neighbour in the next room doing a crossword. She has told everyone else that the result is due on Friday, to give herself three days of not being asked.

          She has kept the afternoon clear either way. Even good news can leave you shaky and tearful.
      - type: exercise
        kind: steps
        title: The first hour
        intro: Make one plan that would do for good news, bad news or the common third kind, which is more waiting.
        question: From the moment you know it has arrived, what will you do?
        hint: If you settle only one thing, let it be who you will tell first. Give yourself time before driving.
      - type: text
        kind: caution
        text: |
          When a wait stops you eating or sleeping for more than a few days, tell a doctor, who may also be able to chase a medical result. If you feel you could not go on living after bad news, use ‘Need help now’ before it comes.
