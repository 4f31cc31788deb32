id: helping-someone-feel-heard
framework: DBT
level: 2
concerns: [relationships]
topics: [communication, partners, friendship]
title: Helping someone feel heard
summary: Listen so that the other person can tell they have been understood, even when you see things differently.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: helping-someone-feel-heard-attention
    title: But I can repeat every word you said
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘You’re not listening.’

          ‘I am. You said Dana’s leaving and they’re giving you her clients.’

          Gabor has it word for word, and he never looked up from his phone. He feels he has won. His husband says, ‘Forget it,’ and goes to run a bath.

          What Gabor missed is the part that had not been said yet. People seldom lead with the thing that matters. They put out a dull first sentence, like a foot testing ice, and watch what happens to it. If it seems to hold, they go on to ‘and I don’t think I can cope.’

          The speaker cannot see inside your head. All they have to go on is your outside. So attention that does not show is, for their purposes, not there.
      - type: text
        heading: Let them see it cost something
        text: |
          The clearest signal is stopping. Turn off the tap, close the lid or take out the earphone. It tells them that they have been ranked above something. After that, little is needed beyond a face that changes with the story and the odd ‘mm’.

          The harder distraction is the one indoors, where you are getting your reply ready. It shows more than you would think, as a look of waiting. When you catch yourself at it, drop the reply and get curious about how their sentence will end.

          Showing attention need not mean staring. Many people talk best side by side, on a walk or over the washing-up. Some listen best with their eyes down and their hands busy. If that is you, say so: ‘I’m looking away so I can take it in.’ On the phone, small sounds do the work of a face.

          Nobody can do this all day. When you have nothing to give, ‘I want to hear this properly, can it be after I’ve eaten?’ is kinder than half an ear, so long as you do go back. Two whole minutes are a good day’s practice.
      - type: exercise
        kind: plan
        title: Catch the dull first sentence
        intro: Think of someone who tends to start talking while you are busy. A neighbour or a caller counts.
        ifPrompt: Who is it, and how do they usually begin?
        thenPrompt: What will you stop doing, in a way they can see or hear?
  - id: helping-someone-feel-heard-gist
    title: ‘No, that’s not it’ means it is working
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘I understand’ is a claim with no proof attached. You could say it in your sleep. If you want someone to know that they have got through, hand back what you received and let them inspect it.

          That means the heart of it, in your own words, and much shorter than they put it. Repeating their exact phrases sounds like a parrot or a training course. Aim for the tone of someone checking directions.
      - type: text
        kind: example
        text: |
          Golda’s father has been going on for ten minutes about the new warden at his sheltered flats.

          ‘So she’s moved the coffee morning, and Thursday’s no good for you.’

          ‘No, no. Thursday’s all right.’

          Golda very nearly says, ‘Well, you said it wasn’t.’ She tries, ‘Oh, I’ve got it wrong. What’s the bad bit?’

          ‘She put up a notice. Eleven years I’ve done the urn, and I read it on a notice.’

          ‘Nobody asked you.’

          ‘Nobody asked me,’ he says, and for the first time he stops.
      - type: text
        text: |
          Her first go was a miss, and it did the job anyway. It gave him something to push against, and in correcting her he found out what he meant. You do not have to be perceptive to do this. You have to be easy to correct.

          That is where it usually goes wrong. Being told ‘no’ when you are trying to be nice is irritating, and it is tempting to prove that they did say that. Let it go. They are the only authority on what they meant.

          Watch as well for opinions smuggled into the summary. ‘So you’re upset over a notice’ is a verdict. A fair summary is one they would sign, and giving it does not commit you to agreeing.

          You can tell when you have arrived. People say ‘Yes, exactly’, their shoulders come down, and they stop repeating themselves.

          Try it once today, before you give any view of your own. For a dry run, sum up a caller on the radio.
      - type: exercise
        kind: record
        title: In one line
        intro: Think of the last time someone told you about a trouble at length.
        fields:
          - label: What they talked about
          - label: What I said in reply
          - label: The heart of it, in a dozen words
            hint: What did they keep coming back to?
          - label: What I could say if they told me that was wrong
  - id: helping-someone-feel-heard-unsaid
    title: Good news, in a flat voice
    minutes: 4
    blocks:
      - type: text
        text: |
          Your friend tells you that her daughter has got the job in Canada. ‘It’s a wonderful chance,’ she says, lining up the sugar packets. ‘We’re all thrilled.’

          You could answer the words and say congratulations. Or you could answer the sugar packets as well: ‘That’s great for her. It’s a long way, though, isn’t it?’

          People often leave out the feeling they think they should not have. They would be glad to have it noticed, and cannot be the one to bring it up. When you get there first, you show that it is a thinkable thing to feel, and they are spared having to confess it.
      - type: text
        heading: How to guess
        text: |
          Look for a mismatch between the words and the voice, or for something missing that you would expect to hear. Add what you know of this person’s life. Be careful of asking only how you would feel, since that is a guess about you.

          Then offer it so that it is easy to decline. ‘I might be way off’ helps, and so does a question mark. Go for a milder word than you suspect. Someone who would deny being heartbroken may agree that it is ‘a bit strange’, and carry on from there under their own steam.

          Keep to feelings, and stay away from motives. ‘That sounds lonely’ keeps a person company. ‘You’re only saying that because you’re jealous’ catches them out. Choose a private moment, too, since a good guess can bring tears.

          If they say, ‘No, I’m fine,’ take it, the first time. You may be wrong. You may be right, and they do not want to do this in a café. Pressing on with ‘Are you sure? You seem upset’ turns an offer into a search. They have seen that the door is there, and people sometimes come back to it weeks later.

          Where a guess feels too forward, ‘And how is it for you?’ goes in the same direction.
      - type: exercise
        kind: prompts
        title: Between the lines
        intro: Recall someone whose words and manner did not quite agree lately. A character in a drama will serve.
        questions:
          - What did they say, and what did you notice?
          - What are two different things they might have been feeling?
          - How could you offer one of those so that it would be easy to wave away?
      - type: text
        kind: caution
        text: |
          There is one time to drop the mild words and not settle for ‘fine’. If you fear that someone is thinking of suicide, ask them plainly. Asking does not put the idea there. ‘Need help now’ can be used on their behalf.
  - id: helping-someone-feel-heard-makes-sense
    title: No wonder, after the week you’ve had
    minutes: 5
    blocks:
      - type: text
        text: |
          Upset people usually have two troubles. There is the thing itself, and there is a fear that they are ridiculous for minding. You can hear the second in how they begin: ‘I know it’s stupid, but.’

          Our usual comforts make that one worse. ‘Don’t worry, it’s nothing’ is kindly meant. Yet if it is nothing, they must be a fool to be shaking. So they explain again why it is something, and you reassure harder, and they end up arguing for their own distress.

          What helps is to show how a sensible person gets from that event to this feeling. The key word is ‘because’, or anything that does its work.
      - type: text
        kind: example
        text: |
          Fahad’s flatmate has been asked to ‘pop in for a chat’ with her manager tomorrow, and she cannot eat her dinner. He is about to say that it is bound to be about the rota.

          Then he thinks of what he knows. He says, ‘Well, no wonder. The last time anyone asked you in for a chat, you lost your job.’

          She puts down her fork. ‘That’s it. Those exact words.’ A bit later she says, ‘It might only be the rota, I suppose.’
      - type: text
        heading: Two places to find the because
        text: |
          One is in the person: their past, their health or the night they had. Fahad used that. The other is in the situation, when nearly anyone would react the same way. He might have said, ‘Who wouldn’t be rattled by a message like that at five o’clock?’

          Use the second whenever it is true. If someone is angry at being treated badly, and you say it makes sense given their childhood, you have told them the fault is in their wiring. Go to their history only when the present does not explain enough, and only to history they have shared freely.

          It can seem that this would feed the feeling. More often people calm down once they can stop defending it, and they reach for the other view themselves. Fahad never agreed that she would be sacked.

          When you cannot see any because, do not fake one. Assume that there is one, and ask what the worst part is.
      - type: exercise
        kind: choose
        title: An opening you could say naturally
        intro: Think of someone who is upset about something. Try finishing each of these for them.
        question: Which would sound like you?
        options:
          - No wonder, when
          - Of course you are, after
          - Anyone would be, if
          - I’d be the same, with
          - That figures, seeing how much you put into
          - Well, yes, on top of
          - Help me see which part got to you
  - id: helping-someone-feel-heard-disagreeing
    title: The tenth of it you can honestly agree with
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘You never let me do anything. Everyone else is going. You treat me like a baby.’

          Efrain’s daughter is fifteen, and wants to go to a festival for three nights. Her speech contains at least three errors of fact, and he is ready to take them in order. He has done so before. It has never once led her to say, ‘Good point.’

          When we disagree, we go straight for the weakest thing the other person said. They conclude that we missed the strongest, so they say it all again, louder. Listening well in a dispute means doing the reverse, and hunting for the part that is right.

          There nearly always is one. It may be a fact, or a feeling that follows from where they stand. It may be the thing they want underneath, which can be fair even when the demand is not.

          Efrain looks, and finds two. ‘It’s rotten to be the one who hears about it afterwards,’ he says. ‘And you’re right that the rules haven’t changed since you were thirteen.’
      - type: text
        heading: Then leave a gap
        text: |
          If ‘but’ follows in the same breath, all that was only a run-up. Let it stand long enough for her to answer. Your own view will keep for a minute.

          Say only what you believe. Granting something false to calm a person down is a way of handling them, and it will be quoted back at you. ‘I’m sorry you feel that way’ fails for the opposite reason, as it grants nothing.

          The fear is that giving an inch loses the argument. But understanding and deciding are separate. The answer on the festival is still no, and she still goes upstairs. The next day, though, they have a real talk about what time she comes home on Saturdays.

          In the heat of things you may find nothing at all. Looking for it afterwards, by yourself, builds the same skill.
      - type: exercise
        kind: record
        title: Pan for the true bit
        intro: Use a running disagreement with someone you are basically safe with.
        fields:
          - label: What they say, as they would put it
          - label: The part that is true, fair or understandable
          - label: How I could say that, ending in a full stop
          - label: What I still think
      - type: text
        kind: caution
        text: |
          You need not search for merit in insults or threats. If someone frightens you or keeps you doubting your own mind, this skill can be turned against you. Please see ‘When a relationship is harming you’.
  - id: helping-someone-feel-heard-equal
    title: The tilted head and the special voice
    minutes: 5
    blocks:
      - type: text
        text: |
          Since her breakdown, everyone has been lovely to Georgia. They ask how she is with their heads on one side. They agree with whatever she says. Nobody has told her a piece of bad news, or a dirty joke, since February.

          The visitor she looks forward to is her old friend Enid. Enid listens for as long as it takes, and says it sounds like hell. Then she says that Georgia’s plan to move to a remote island is daft, and asks what she should do about her own awful lodger.

          Too much gentleness carries a message. It says, ‘I have judged that you cannot take the normal me.’ The person may be unable to point to anything wrong, and still come away feeling like a patient. One of the deepest ways to show you have heard someone is to go on being yourself with them.
      - type: text
        heading: Pain and ability together
        text: |
          The aim is to take in the whole of their trouble without shrinking your idea of who they are. You react as you really do, even if that is ‘He said what?’ You ask what they are thinking of doing before you supply a plan.

          You keep inviting them, and let them be the one to say no. And you let them be of use to you, since always receiving is hard on anybody.

          None of this is a licence for bluntness or ‘pull yourself together’. Enid can call the island daft because she listened first. There are also days when a person does want only softness. An equal gets asked which sort of day it is.

          Often the special voice comes from our own fear of saying the wrong thing. You can say that instead: ‘I don’t know what to say, and I don’t want to go all careful on you.’

          One ordinary message would be a start, of the sort you would have sent before their trouble began.
      - type: exercise
        kind: prompts
        title: What have you put away?
        intro: Think of someone you have been handling with care, or a time when you were handled that way.
        questions:
          - What dropped out of the way you were together?
          - Which piece of it could come back this week?
      - type: text
        kind: caution
        text: |
          Respect includes being frank when listening is not enough. If someone has been sinking for weeks, tell them you think they need a doctor or therapist. If they speak of ending their life, use ‘Need help now’ for them.
