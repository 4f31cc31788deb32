id: reasons-and-promises
framework: ACT
level: 2
concerns: [low mood, self-worth]
topics: [motivation, confidence]
title: Keeping promises to yourself
summary: Make fewer and smaller promises to yourself, keep them while your mind objects, and pick them up again cleanly when you slip.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: reasons-and-promises-on-demand
    title: Six good reasons not to scratch your nose
    minutes: 4
    blocks:
      - type: text
        text: |
          Ask your mind why you had better not scratch your nose in the next minute. Give it a few seconds.

          Germs, it may say. You might make it red. It is a bad habit, it will only itch more, you are busy reading, and why should you do what an app says? None of these existed before you asked. They were run up on the spot, and some are rather good.

          Now ask why you certainly should scratch it. The same supplier will be happy to help.

          We are trained to this from the age of about three, when adults begin asking why we did things. ‘I don’t know’ goes down badly, so we learn to produce something acceptable. In time we come to believe that these statements are what moves us.
      - type: text
        kind: example
        text: |
          Izzy has promised herself ten minutes a day on her maths for a resit. For one week she writes down why she did not do it. Monday was too busy. Tuesday was so empty that she could not get going. On Wednesday she felt too low, and on Thursday she felt good for once and did not want to spoil it.

          Each had been wholly convincing at the time. In a row, they look like four routes to one address. On Friday she did the ten minutes, and she was as tired that day as on any other.
      - type: text
        text: |
          She was not lying, and ‘excuses’ would be too harsh a word. Monday really was busy. A reason can be perfectly true and still not be what decided the matter. Quite often a flinch comes first, and the reason is sent along afterwards to make it respectable.

          Some reasons should change your plans, of course. Fever, pain and the first signs of a crash in a long illness always count. With others, a fair test is whether you would have accepted them in advance, when you made the promise.

          For the rest, it is useful to know that the supply will never run out. There is no day coming on which your mind has nothing against it.
      - type: exercise
        kind: prompts
        title: Place a bulk order
        intro: Choose something small that you have been meaning to do.
        questions:
          - How many reasons against it can you get in one minute? Ask for more when they slow down, or settle for three.
          - Pick the best. Was there ever a day when that was true and you went ahead with something anyway?
  - id: reasons-and-promises-debate
    title: Leaving while the committee is still sitting
    minutes: 5
    blocks:
      - type: text
        text: |
          It is ten past six, and you said you would ring your uncle at six. One voice says he will keep you an hour. Another says he is lonely. The first says you are in no state to cheer anyone up. The second says you always feel better afterwards. The first says that is not true, what about last month?

          You are waiting for the good voice to win. It seems only proper to have the matter settled before acting on it.

          But this contest has a bias built in. For as long as it lasts, you are not ringing. So one side needs a clear victory, and the other only needs to keep talking until it is too late to call. Every fine new argument you bring in gives it something more to answer.

          There is another way to act, which you use whenever you take one apple from a bowl of six. You choose. There may be reasons all round you, for and against, and the hand goes out without their permission. If asked why, you could only say, ‘That’s the one I picked.’

          A promise can be kept on those terms. ‘I haven’t proved that I should, and I’m ringing.’ The committee will go on meeting in the background, and may still be at it while he tells you about his gutters.

          This would be a poor way to decide on a loan or a house move. It is for small things that you already thought through, on a clearer day. If nothing new has come to light since then, the debate is a repeat.

          Never use it to hold yourself to eating less, or to exercising when you are hurt or spent. There the voice that objects is the one looking after you.
      - type: exercise
        kind: rate
        title: Act with the vote still open
        intro: Find some small task that you have been arguing with yourself about today.
        question: How willing are you to begin it with the argument unsettled?
        low: I need to be convinced
        high: They can talk while I start
        task: Give each side one sentence, and let the side that is against it speak last. Make no reply. Say, ‘I choose to,’ and do the opening move, even if that is only finding the number or the pen.
      - type: text
        text: |
          Letting the other side have the last word can feel like leaving a tap dripping. That itch is the real thing being practised here, more than the task.
  - id: reasons-and-promises-bet
    title: Would you put your coat on it?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘From now on I’m doing my knee exercises twice a day,’ says Janek.

          His neighbour has heard this before. ‘Bet you your good coat you don’t.’

          ‘Well, not every single day. There’s Thursdays.’

          ‘Once a day for a month?’

          Janek looks at the coat.

          ‘What would you bet it on?’

          ‘Monday, Wednesday and Friday. This week. The short set.’
      - type: text
        text: |
          He knew all along what he was likely to do. It took a stake to make him consult that knowledge. Until then he was describing the person he wished he was, and calling it a promise.

          Grand vows are tempting when you feel bad about yourself, because they pay out at once. For one evening you are someone who exercises twice a day. The bill comes later. After enough broken vows, you hear your own promises as you would those of a friend who always cancels. You say ‘lovely’ and do not write it in the diary.

          That friend could not win you back with a bigger invitation. They would have to say a small thing and then do it, several times running. The same goes for you. For a while, what you promise matters less than its coming true.

          A bet also needs a day when it is settled, which rules out ‘from now on’. And you would be a fool to bet on anything you do not control, such as a knee that stops hurting.

          The promise you end up with may embarrass you. You are welcome to do more than it says. Keep the extra as a free gift, though, and do not let it quietly become the new terms. Your larger hopes can stay as large as ever, under the name of hopes.
      - type: exercise
        kind: record
        title: Find the safe bet
        intro: The stake stays imaginary. Think of a possession you would hate to lose, and watch for the moment you stop hesitating.
        fields:
          - label: The promise I usually make
          - label: What I know will get in its way
          - label: The version I would bet on
            hint: In a rough patch, this might be one thing, once, today
          - label: The day the bet is settled
  - id: reasons-and-promises-no-penalty
    title: Coming back with no fine to pay
    minutes: 5
    blocks:
      - type: text
        text: |
          Think of a library book that is two months overdue. You have finished it and you pass the library daily. What keeps it under your bed is the fine, and the look you expect at the desk. The longer you leave it, the worse both get.

          Many of us run our promises on the same system. Before you may resume, you must make up the missed days, sit through a lecture on your character and agree to stricter terms. It is meant to put you off lapsing. But the lapse has already happened by then, so the only thing it can put you off is returning.

          Hadiza had promised herself a page of her diary each night. She missed three nights when her mother was staying. On the fourth she owed four pages, and was too tired for four. By the end of the month she owed a short book, and had moved the diary to a drawer so as not to see it.

          The visit cost her three pages. The fine cost her all the others.

          When she did go back, she wrote the date and described that day’s weather. She left no blank pages for catching up.
      - type: text
        heading: Isn’t that letting yourself off?
        text: |
          You still own up. ‘I said I would, and I didn’t.’ That will hurt a little, since you cared, and the hurt can be felt without being added to. If the same thing keeps tripping you, change the promise to allow for it.

          Then ask whether you still choose this. Occasionally you will not, and can end it honestly. If you do, carry on at the usual size, at the next ordinary chance. Waiting for Monday or the first of the month is one more kind of fine.

          Anyone who has kept something up for years has come back to it a great many times. Seen from a distance, that is what sticking to it looks like.
      - type: exercise
        kind: steps
        title: Your returns desk
        intro: Think of a promise that is lying under the bed at present.
        question: What will you say and do, in order, to take it up again with nothing owed?
        hint: Keep it short enough to finish in five minutes. Getting the thing out of the drawer can be today’s share.
      - type: text
        kind: caution
        text: |
          If you punish your lapses by going without food or sleep, please tell a doctor or a therapist. If you have urges to hurt yourself, use ‘Need help now’.
