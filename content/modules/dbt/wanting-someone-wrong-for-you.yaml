id: wanting-someone-wrong-for-you
framework: DBT
level: 3
concerns: [relationships, low mood]
topics: [partners, emotions]
title: Wanting someone who is not good for you
summary: Judge a strong attraction by how it treats your life, stop topping up a longing, and go at a pace that lets you see who someone is.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: wanting-someone-wrong-for-you-intensity
    title: But I have never felt this way about anyone
    minutes: 5
    blocks:
      - type: text
        text: |
          After four days of silence, the phone lights up. ‘Been thinking about you.’ Rohan has to sit down on the stairs. Nobody else has ever done this to him with four words, and he takes it as proof that the two of them belong together.

          The feeling is real. It is worth asking what it is made of. Water tastes wonderful when you have been kept thirsty, and a good part of what floods him on the stairs is relief. The person who ended the misery also supplied it.

          Warmth that comes unpredictably holds attention far harder than warmth you can count on. You cannot stop watching for it. From the inside, thinking about someone all day is very hard to tell from love.
      - type: text
        heading: Two separate measurements
        text: |
          Intensity is how much you feel. Fit is how well your life goes with this person in it. Some couples have plenty of both, so passion is no bad sign. But you cannot read one off the other.

          Fit shows in dull facts. Do you want the same kind of relationship? Do plans happen? Can you say that something bothered you? Are you funny around them, or mostly careful?

          Rohan goes through the past fortnight. He finds one marvellous evening, two cancellations and about eleven days of feeling slightly sick. He also notices that he drafts his replies in a separate app first.

          He wants this man exactly as much after counting. He has not decided anything. He can now say, though, ‘I am wild about him, and I am unhappy most of the time,’ without using the first half to cancel the second.
      - type: exercise
        kind: record
        title: The feeling and the fortnight
        intro: Take two typical weeks with this person, or only yesterday if two weeks is a lot to face. Stick to what a diary would show.
        fields:
          - label: How strong the pull is, in my own words
          - label: What came right before the best moments
            hint: Notice any silence, row or scare
          - label: How I spent the time in between
          - label: What I want, and what they have said they want
      - type: text
        kind: caution
        text: |
          If the lows include being frightened, watched or cut off from others, this goes beyond a poor fit. Please read ‘When a relationship is harming you’.
  - id: wanting-someone-wrong-for-you-costs
    title: Play the memory to the end
    minutes: 5
    blocks:
      - type: text
        text: |
          Longing is a skilful film editor. It keeps the night you danced in the kitchen, and cuts before the part where you were left waiting at the clinic. Nothing it shows you is false, which is why it is so convincing.

          Any strong emotion calls up the memories that match it. At the peak of missing someone, you know in a general way that there were problems, but you cannot feel a single one. So the costs have to be written down in a cooler hour and left where you will find them.

          General words will be no use then. ‘She was unreliable’ is easily answered with ‘Nobody’s perfect.’ You need scenes as sharp as the ones on the other side.
      - type: text
        kind: example
        text: |
          Renata’s first list says that her ex was selfish, cold and a liar. Reading it one lonely Friday, she thinks, ‘That’s unfair,’ starts defending her, and has rung her within the hour.

          Her second list has no insults in it. ‘I ate my birthday dinner in my coat, in case she called and wanted to meet. I stopped seeing my sister, because I was tired of explaining.’ At the top she has put, ‘Yes, the kitchen really happened.’ There is nothing in this one to argue with.
      - type: text
        text: |
          Notice that the better list is mostly about Renata. You do not have to prove that someone is bad in order to know what being with them cost you. Granting the good at the start also keeps the longing part of you reading.

          When the favourite scene next begins, let it play, and then ask, ‘And what happened after that?’ Keep going until you reach the following week.

          Expect to feel sadder for it. The list takes away the hope that one message would fix everything, and what is left is plain missing. That aches, but it is less likely to make you dial.
      - type: exercise
        kind: prompts
        letter: true
        title: For the next time you miss them
        intro: Use ordinary let-downs, and stop if you find yourself back in anything frightening. One true scene can be the whole letter.
        questions:
          - Writing to yourself on a night of longing, what will you agree was good, and what do you need to be reminded came after?
  - id: wanting-someone-wrong-for-you-feeding
    title: No contact, apart from forty looks a day
    minutes: 5
    blocks:
      - type: text
        text: |
          You have not spoken for five months, and you cannot understand why it is no easier. Yet you know that they have had a haircut. You know when they were last online, and you have a theory about the elbow at the edge of that photo.

          As far as your feelings can tell, you saw this person twenty minutes ago.

          An emotion fades when it stops being set off. Love comes with an urge to get nearer, and every look obeys that urge and starts the feeling again. Old messages do it, and so does the playlist. So does posting something in the hope that they will see.

          When you have decided that a love is doing you harm, you can act against its urge. You will go on feeling it for a while. What you stop is the deliveries.
      - type: exercise
        kind: steps
        title: Close the supply lines
        intro: List the ways this person still reaches you, with what you could do about each. Then do the first.
        question: From least wrench to greatest, what could you mute, move or put away?
        hint: Their name in your search bar, the old thread, photo reminders, the friend who passes on news
      - type: text
        heading: What makes it hard
        text: |
          Looking is the last thing you still do together, in a way. Giving it up can feel like a second parting, and the urge often climbs for some days before it drops. You will think of excellent reasons to check, such as making sure they are all right.

          Nothing has to be destroyed. Qasim cannot face deleting three years of messages, so he moves them to an old laptop at his aunt’s. He mostly looked on the bus home, so he saves a football podcast for that journey. In the third week he looks once, and feels dreadful until the next afternoon. That is how he learns that he had been feeling better.

          If you share children or a workplace, keep one channel for practical matters and let the rest go. And where stopping seems impossible, begin by not looking from bed.
      - type: text
        kind: caution
        text: |
          Keep any threatening messages, if it is safe to, as you may need them. If you check on someone because you fear them, talk to an abuse service before you block them. ‘When a relationship is harming you’ says more.
  - id: wanting-someone-wrong-for-you-pace
    title: Things you cannot know by the third week
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I feel as if I’ve known him all my life.’

          ‘What’s he like when he doesn’t get his way?’

          ‘It hasn’t come up.’

          It has been sixteen days. Wanda, who is sixty-one, has talked with him until three most nights and has already missed two swims with her friends. She has been here before, and last time it took four years to get out of what she got into in a month.

          Talking can tell you someone’s account of themselves very fast. Other things only show when they happen to arise. You have to wait to see a person bored, or in the wrong, or keeping a promise that has become a nuisance. Until then, hope fills the gaps.

          The purpose of going slowly is to keep your attachment from running far ahead of your information. Then, if you learn something unwelcome, you can still afford to have learned it.
      - type: text
        heading: Pace what you do
        text: |
          You cannot slow the feeling, and you may as well enjoy it. What you can set is how often you meet, when the phone goes down and which plans stay in the diary. Hold back longest on whatever is hard to undo, such as money, keys or a move.

          Say so openly, which is what separates this from playing hard to get. Wanda manages, ‘I like you a lot, and I tend to rush. I’m going to keep to twice a week for now.’

          The reply is your first piece of slow information. Someone can be disappointed and still go along with it. Wanda’s man says, ‘Pity. Thursday, then?’ Oddly, she feels a bit flat. After years of suspense, calm can take some getting used to.

          With nobody new in sight, you could name the one weekly thing you would not give up for anyone.
      - type: exercise
        kind: plan
        title: Your own speed limit
        intro: Look at how things have taken off before, and find the first thing you tend to throw overboard.
        ifPrompt: What moment would tell you that you are speeding up again?
        thenPrompt: What will you keep to, and how will you say it warmly?
      - type: text
        kind: caution
        text: |
          If asking to slow down brings rage, pressure or checking up on you, do not try to negotiate. Turn to ‘When a relationship is harming you’. And when longing has spoiled your sleep or work for months, or you keep returning to people who hurt you, that is a good thing to take to a therapist.
