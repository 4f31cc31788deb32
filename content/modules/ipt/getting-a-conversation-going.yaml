id: getting-a-conversation-going
framework: IPT
level: 2
concerns: [relationships, anxiety, self-worth]
topics: [communication, loneliness]
title: Getting a conversation going
summary: Learn the small, ordinary moves that start a chat, keep it alive and end it well.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: getting-a-conversation-going-opening
    title: In praise of the obvious remark
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Busy today.’ The other person can see that it is busy. They are standing in the same queue. As a piece of news it is worthless, and yet plenty of friendships have begun with no more.

          A first remark is really a question, and the question is ‘Shall we talk?’ It needs to be easy to answer and easy to let drop.

          Something witty puts the other person under pressure to match it. Something personal makes them wonder what you want. The thing in front of you both is safe, because they are as much an expert on it as you are.

          So if your mind goes blank around strangers, it may be less empty than you think. Several remarks have probably come up and been rejected as too dull. Those were the right ones.
      - type: text
        kind: example
        text: |
          At her first evening class, Lena spends ten minutes trying to think of something interesting. The silence sets like glue. The next week she speaks while she is still taking off her coat. ‘Is it always this cold in here?’

          The man on her left says, ‘Mm,’ and goes on reading. The woman on her right says, ‘Wait until January. I bring a hot-water bottle,’ and gets it out to show her.
      - type: text
        text: |
          The same words got both replies, so the words cannot have been what decided it. One person was free to talk and one was not. A short answer with no glance up means ‘not now’, and you can leave it there with no harm done. An answer with a bit added means go on.

          It is easiest in the first few moments after one of you arrives. Keep away from remarks on anyone’s body, and from running down a person who may turn out to be their friend.

          For a dry run, think of the remark in each place you go today and keep it to yourself.
      - type: exercise
        kind: plan
        title: Something you can both see
        intro: Think of the wait, the room, the weather or the reason you are both there.
        ifPrompt: Where will you next be beside someone with a minute to spare?
        thenPrompt: What perfectly ordinary thing will you say or ask?
  - id: getting-a-conversation-going-follow-up
    title: The second question is inside their answer
    minutes: 5
    blocks:
      - type: text
        text: |
          Here is someone trying hard.

          ‘Do you live nearby?’

          ‘Yes, we moved back last year.’

          ‘And what do you do?’

          ‘I’m in insurance.’

          ‘Any holidays planned?’

          Each question is fine, and each starts again from nothing. At this rate he will use up his whole stock in two minutes, and it will have felt like filling in a form. He is so busy preparing the next one that he missed the word ‘back’.

          ‘Back? So you grew up here?’

          ‘Two streets away. It’s very strange. My old school is flats.’

          ‘What’s it like, walking past?’

          Now she is telling him something that she has not said fifty times before, and he has had to think of nothing.
      - type: text
        heading: Listen for the spare word
        text: |
          People nearly always give a little more than the question needed. It may be ‘finally’, or ‘again’, or ‘with my brother’. That extra is often what they would be happy to talk about. Picking it up shows that you heard, and being heard is most of what people mean by a good conversation.

          You need no knowledge of the subject. Ignorance is an asset, since it lets you ask what a thing is like or how they got into it. At a pinch, repeat their word with a question mark on it.

          Be a little careful with ‘why’, which can sound like a challenge. And if an answer turns short or vague, you may have touched something private, so let that thread go. After two or three questions, say something of your own.

          Nerves make it hard to listen, and you will miss plenty. You can always go back: ‘You said earlier that you’d moved.’ Messages are a good place to learn, as the spare word sits still while you look for it.
      - type: exercise
        kind: record
        title: Find the thread
        intro: Write what you could ask next. There are several good answers to each.
        fields:
          - label: ‘Not bad. I finally got out to the garden.’
          - label: ‘I came by bus, for a change.’
          - label: ‘It’s my daughter’s dog, supposedly.’
          - label: Something a real person said or sent to me lately, and what I could ask
  - id: getting-a-conversation-going-answers
    title: Give them something to hold on to
    minutes: 5
    blocks:
      - type: text
        text: |
          When someone asks about your weekend, they have spent a little courage. ‘Quiet, thanks’ is true and polite, and leaves them holding a smooth ball with no handle. They try once more, get ‘not much, really’, and drift off.

          You conclude that they found you dull. Very likely they concluded that you wanted to be left alone.

          Short answers often come from modesty. You do not want to go on, and nothing you did seems worth reporting. But the other person was never after news. They need a noun or two, anything that might remind them of something.
      - type: text
        kind: example
        text: |
          Lutfi has been unwell and has hardly left his room, so he dreads the question. At the barber’s he tries the truth with one detail in it.

          ‘Quiet. I spent most of it watching a crow try to get into a bin.’

          ‘Did it?’

          ‘On Sunday.’

          The barber has strong views on crows. So does the man who is waiting. Lutfi barely has to speak again, and is told on leaving that it was nice to talk to him.
      - type: text
        text: |
          The pattern is the plain answer and then one particular. Small and slightly unsuccessful things work best, such as a burnt dinner or a series you gave up on. Anyone can join in with those, whereas a triumph can only be admired. A hint of what you thought about it gives them a second handle.

          This also lets you steer. If you would rather not discuss work or health, the detail you add is where the talk will go. ‘Not working at present. I’m mostly fighting with a sourdough’ leads to bread.

          Some handles will not be picked up, and that is ordinary. Since the same few questions come round all the time, you can look for your details in advance. One that you could use tomorrow is a good start.
      - type: exercise
        kind: prompts
        title: The answer, plus one
        intro: Reply to each truthfully, with one small particular that you would not mind being asked about.
        questions:
          - ‘What have you been up to?’
          - ‘Whereabouts do you live?’
          - Which question do you dread, and what could you add to lead somewhere easier?
  - id: getting-a-conversation-going-joining
    title: Standing at the edge with a paper cup
    minutes: 5
    blocks:
      - type: text
        text: |
          Watch a sociable person join a group and you will see that they do very little. They come up to the edge and look at whoever is speaking. They laugh when the others laugh. For a minute or so they say nothing at all, and somebody shifts to make room.

          Shy people go through exactly the same minute, and believe that they are being ignored. They may slip away moments before the circle would have opened.

          That wait is how joining works. A group in mid-story cannot stop to welcome you, and would be put out if it had to. By listening, you show that you have come to share what is going on. When you do speak, keep to their subject and keep it small. ‘Wait, whose van was it?’ is plenty.
      - type: text
        heading: Pick a group with a gap in it
        text: |
          In the break at a training day, Katrin goes up to two people who are face to face and talking low. They stop, smile, and wait for her to go. She spends the rest of the break in the toilets. It had nothing to do with her, as one of them was describing a divorce.

          At lunch she looks before she moves. Three or four people in a loose horseshoe, glancing about, are open to company. She says, ‘Mind if I join you? Carry on,’ and they do.

          She thinks of a remark about parking, but the talk has moved on, so she lets it go. She says perhaps ten words in all. In the afternoon one of them saves her a seat.

          Listeners are full members of a group, so being there can be your entire aim the first time.

          If you use a wheelchair, or cannot easily see or hear the cues, hovering may not work. Saying hello outright is quite proper, and so is asking people to turn or sit. It also helps to arrive early, and let the group form around you.
      - type: exercise
        kind: steps
        title: From the door to the circle
        intro: Think of a real place where people stand or sit about in clumps.
        question: What will you do, move by move, from coming in to first speaking?
        hint: Include what you will tell yourself during the quiet minute.
  - id: getting-a-conversation-going-ending
    title: Leaving while it is still nice
    minutes: 5
    blocks:
      - type: text
        text: |
          Every chat runs down. There is a ‘so, yes’, and a pause, and you both look at the middle distance. If you are unsure of yourself, that lull feels like being found out. You may bolt with a mumble, or hang on until the other person has to escape.

          The lull only means that a small thing is complete. And the other person is probably having the same doubt as you, about whether they went on too much. Whatever you do next is their answer.

          Lloyd used to say ‘anyway’ and vanish. He was amazed to hear that a woman at the swimming baths thought she had offended him. Now he says, ‘I must get on. I enjoyed that. Good luck with the tooth.’

          The first part makes it clear, and needs no invented excuse. The second settles their doubt. The third shows that he listened, and gives him his opening for next week, when he can ask about the tooth.
      - type: audio
        title: Practise a goodbye
        script:
          - say: Have a go at this somewhere private, and not while you drive. No need to close your eyes. You can leave this chat early too.
            pause: 4
          - say: Suppose we have been talking for five minutes. I have told you that I am painting my kitchen yellow on Saturday. And now we have run out.
            pause: 6
          - say: That was the lull. Tell me that you are going, in a few friendly words.
            pause: 10
          - say: Add that you liked talking, and mention something I told you.
            pause: 12
          - say: Now put it all together, without saying sorry.
            pause: 15
          - say: And picture yourself moving off at an easy pace. There is nothing to add.
            pause: 5
      - type: exercise
        kind: choose
        title: A parting line to keep handy
        intro: Knowing that you can get out makes it easier to go in.
        question: Which would come naturally to you?
        options:
          - I’m off now. It was good to talk
          - I’m glad I sat here
          - Tell me how it goes
          - I’ll look up that thing you mentioned
          - Remind me of your name before I go
          - See you next week, I hope
          - A smile and a wave, on days when words won’t come
      - type: text
        kind: caution
        text: |
          When fear of talking to people keeps you from work, study or errands, tips may not be enough. Tell a doctor or a therapist, as there are talking treatments made for it.
