id: getting-back-in-touch
framework: IPT
level: 2
concerns: [low mood, relationships]
topics: [friendship, loneliness]
title: Getting back in touch
summary: Break a silence that has grown awkward, deal with unanswered messages, and keep a thread going when you have little energy.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: getting-back-in-touch-embarrassment
    title: Too late to reply, and later every day
    minutes: 5
    blocks:
      - type: text
        text: |
          The message from her old friend was long and lovely, and Kerry wanted to do it justice. She would answer at the weekend, when she had more energy. By the next weekend it needed an apology as well. After a month it needed a really good reason. That was two years ago.

          In the same two years she has replied promptly to her dentist, her landlord and a man selling a bookcase.

          This is the odd thing about such silences. They often settle on the people we care about most, because only those people seem to deserve better than we can manage. The first delay may have come from tiredness or low mood. But that cause can pass and the silence carry on, running on embarrassment alone.

          Each time the friend comes to mind you wince, and put the thought away. Putting it away brings relief, and adds a day. In time, someone you love has become a thing you feel bad about.
      - type: text
        heading: The view from their end
        text: |
          Kerry thinks of her friend several times a week, and assumes that the friend is thinking of her as often, with growing anger. Yet guilt and annoyance age differently. Guilt builds, since you commit the offence again each morning. Annoyance at a missed reply mostly fades.

          They may have been hurt. They may also be wondering what they did wrong, or believe that it was their turn. Two people can sit out years like this, each too ashamed to write.

          The wince is unlikely to go before you act, so there is no use in waiting for it. But you can find out what else is there. Nothing has to be sent today.
      - type: exercise
        kind: rate
        title: The person behind the wince
        intro: Think of someone you drifted from without any falling-out.
        question: When you think of them, which is stronger, the guilt or the fondness?
        low: All guilt
        high: All fondness
        task: Leave the gap out of it for one minute. Recall a particular time with them, such as something that made you both laugh. Ask yourself how you would feel if they wrote tonight.
      - type: text
        kind: caution
        text: |
          Some silences protect you. If you stopped answering a person who frightened or controlled you, you owe no reply, and ‘When a relationship is harming you’ may help.
  - id: getting-back-in-touch-short-message
    title: Three lines after three years
    minutes: 5
    blocks:
      - type: text
        text: |
          The first draft begins, ‘I am the worst friend in the world and I completely understand if you never want to hear from me again.’ It goes on for four screens, through a house move, a bad spell and a broken phone. Logan has been improving it since April.

          Consider what it would be like to get. The reader has to absorb three years of trouble, assure him that he is not the worst friend in the world, and write something of matching length. They will want to do it justice. They may leave it until the weekend.

          A long excuse is meant as respect, but it is nearly all about the sender. What the other person would most like to know is that they were thought of, and that the silence was not caused by them.
      - type: text
        kind: example
        text: |
          What he finally sends is this.

          ‘Saw a man eating a raw onion on the train and thought of you. Sorry I went quiet, it was a rough patch and nothing you did. I’d love to hear how you are.’

          For two days there is nothing. Then: ‘I did wonder. I was a bit sad about it, to be honest. It was ONE onion.’
      - type: text
        heading: If they were hurt
        text: |
          One plain sorry is enough to open with. If you missed something large, like a death or a birth, name it and be sorry for that in particular. Should they tell you it hurt, hear it without bringing out the four screens. The story can be told later, if they ask and you want to.

          You cannot be sure of an answer. Numbers change, and some people will have moved on. Send it in the daytime, when you have something to do next, and allow them at least some of the slowness you needed.

          A draft saved in your notes is most of the way there.
      - type: exercise
        kind: record
        title: Three lines
        intro: Give each box one sentence and no more.
        fields:
          - label: What brought you to mind
          - label: A word about the gap
            hint: No names for yourself
          - label: Something easy for them to answer
      - type: text
        kind: caution
        text: |
          Loneliness can make it tempting to write to someone who used to scare or mistreat you. Before you mend that one, read ‘When a relationship is harming you’.
  - id: getting-back-in-touch-backlog
    title: The red number on your phone
    minutes: 6
    blocks:
      - type: text
        text: |
          It says 214, and it feels like 214 disappointed people. You have started picking up the phone with your eyes slightly to one side.

          Unopened, a backlog is a single lump, and it seems that you cannot touch any of it until you can face it all. There is also the fear that if you answer one person, the rest will somehow see that you are alive.

          Count people and the lump shrinks. When Kateryna looks, after five bad weeks, most of her number is two group chats. A good deal more is about events that are now over. That leaves six human beings. Three have only sent something funny. One needs a date from her. Two have written, in different ways, ‘Are you all right?’
      - type: text
        heading: Answer the person, once
        text: |
          You do not owe a reply to each message. One note to each person covers everything they have sent, and it can be much the same note. ‘I’ve been under the weather and off my phone. It was good to find this. Still slow, but here.’

          Groups can be marked as read without reading. If something mattered, it will come round again. Begin with anyone who may be worried, and then anyone who is held up waiting for you.

          The catch is that people answer. Kateryna sends her six, and within ten minutes has five new ones, which nearly puts her back under the duvet. She would have done better with two a day, and no questions on the end. ‘No need to reply’ is a useful thing to add, and a quick response does not oblige you to be quick in return.

          Give it ten minutes and stop. If you cannot bring yourself to look, ask someone you trust to sit beside you, or read only the names.
      - type: exercise
        kind: steps
        title: From a number to a few names
        intro: You can do this from memory, before opening anything.
        question: Who will hear from you first, and who after that?
        hint: Draw the line for today after the second name.
      - type: text
        kind: caution
        text: |
          Being unable to face anybody for weeks on end is worth telling a doctor about, especially if sleep, eating or work has slipped too.

          Messages that threaten or hound you do not belong on this list. ‘When a relationship is harming you’ can point you to support.
  - id: getting-back-in-touch-low-energy
    title: Keeping the pilot light on
    minutes: 4
    blocks:
      - type: text
        text: |
          When you are low, a proper catch-up asks for everything you lack. You need news, a bright voice and an answer to ‘How are things?’ So you put it off until you are more yourself, and your friends get nothing at all.

          Between the full blaze and nothing, there is a setting that uses hardly any fuel. It carries one message, that you are still there and still like them. A friendship can run on that for a long time. And when you do have more to give, there is no cold start to dread.
      - type: exercise
        kind: choose
        title: Contact you could manage lying down
        intro: Pick for your worst sort of day, and think who would get it.
        question: Which take almost nothing out of you?
        options:
          - A photo of whatever is in front of me
          - A heart or a thumb on their message
          - A song or a clip, with no comment
          - A move in a slow online game
          - A ten-second voice note
          - Listening to their news, with mine off the agenda
          - Having them round to watch something in silence
          - A postcard
      - type: text
        heading: Tell them the code
        text: |
          There is one risk. A friend who writes three paragraphs and gets back a thumb may feel brushed off. Small signals work best when you have explained them once. You could say, ‘I’m not up to talking much. I love hearing from you, so please keep going, and keep inviting me.’

          That last part matters. Kind people stop asking after a few refusals, because they do not want to press.

          Through a long illness, Lamin sends his oldest friend a picture of the same tree from the same window, every few days. The friend sends back his own view, which is of a wall. Neither adds a word for most of one winter.

          In February no tree comes for nine days, and the friend rings to see what has happened. Lamin had not realised that he was also giving someone a way to notice.

          You could send your first one now, or in the morning if it is late. When even that is too heavy, let a friend send things, and count looking at them as your half.
      - type: text
        kind: caution
        text: |
          A friend can miss what a silence means. If things get so bad that you think of suicide or self-harm, do not wait for anyone to notice. Say it in words, and use ‘Need help now’.
