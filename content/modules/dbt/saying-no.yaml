id: saying-no
framework: DBT
level: 2
concerns: [relationships, self-worth, stress]
topics: [communication, confidence]
title: Saying no
summary: Buy time before you agree, turn things down briefly and honestly, and stay steady when someone pushes or is disappointed.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: saying-no-pause
    title: The yes that gets out before you do
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Could you possibly,’ says the woman from the residents’ group, and Esra hears someone say, ‘Of course.’ It is her own voice. She finds out what she has agreed to in the rest of the sentence.

          A yes that fast is a reflex. A request opens a second or two of tension, and agreeing is the quickest way to close it. Your real opinion travels more slowly. It tends to arrive on the way home, as a sinking feeling.

          Resolving to say no more often seldom helps, because it asks you to beat the reflex with the hardest word you know. It is easier to put a different reflex in its place. You learn one sentence that closes the tension without deciding anything, such as ‘Let me think, and I’ll tell you tonight.’
      - type: exercise
        kind: choose
        title: Your holding sentence
        intro: Pick one that sounds like you, and say it aloud a few times so that your mouth knows the way.
        question: What could come out in place of ‘of course’?
        options:
          - Let me think, and I’ll tell you tomorrow
          - I need to look at my week first
          - Can you send me the details?
          - What would it involve, exactly?
          - I’ve stopped answering on the spot, so give me an hour
          - Hmm, one second
      - type: text
        heading: Using the time
        text: |
          Use it on everything for a while, even things you would love to do. That way it is there when you need it, and nobody learns to hear it as a refusal. With a message, the pause is already built in. You have only to put the phone down before replying, which makes that the gentlest place to start.

          Once you are alone, ask whether you would agree if it were happening this evening. Next month always looks empty, and it will be as full as today when it comes. Ask, too, what you would be dropping to make room.

          Then answer when you said you would. A pause that trails off into silence is harder on people than a no.

          Esra pauses on five requests in a fortnight, and ends up agreeing to four. She is surprised how different those four feel, now that she was there when they were accepted.
      - type: text
        kind: caution
        text: |
          If you agree at once because keeping a certain person waiting is dangerous, that reflex is protecting you. Leave it in place, and read ‘When a relationship is harming you’.
  - id: saying-no-how-firm
    title: From ‘I’d rather not’ to ‘No’
    minutes: 5
    blocks:
      - type: text
        text: |
          In one week, Franco is asked for three things he does not want to give.

          His neighbour, who fed his cat all summer, needs a lift to the station at six in the morning. A workmate wants to swap a shift, which would cost Franco his five-a-side game. And his cousin would like him to tell an insurance firm that he saw an accident he did not see.

          If the only choices were giving in and slamming the door, he would probably give in three times. But refusal comes in strengths. At the soft end you show reluctance and stay open to persuasion. In the middle you say no, and would think again if you learned something new. At the far end there is nothing they could tell you that would change it.
      - type: text
        heading: What sets the strength
        text: |
          Weigh what a yes would cost you against what a no would cost them. Consider whether this is yours to do, as a parent, say, or under your contract. Look at which way the favours have been running. And two things settle it outright: you cannot do it, or you believe it is wrong.

          So the neighbour gets, ‘It’s early for me. Try the taxi firm, and if they can’t, I’ll take you.’ The workmate gets, ‘No, I play on Tuesdays,’ though a sick child would alter that. The cousin gets, ‘I won’t do that.’

          Notice what is missing from the sum. It does not include how much fuss each will make. Left to instinct, many of us are firmest with gentle people and softest with pushy ones. Franco’s cousin will sulk for a month, and the neighbour would never say a word.

          Choose the strength before you speak, and use words that match. ‘I’m not sure I can’ invites another try, so it is unkind to you both if you mean never. Anything to do with your own body needs no weighing at all.
      - type: exercise
        kind: record
        title: Set the dial
        intro: Use a request you are facing, or an old one if that feels easier. You need not act on the result.
        fields:
          - label: What I am being asked
          - label: What yes costs me, and what no costs them
          - label: What I fairly owe here, if anything
          - label: Soft, middling or final
            hint: Is there anything they could say that should change it?
      - type: text
        kind: caution
        text: |
          This weighing assumes you are free to refuse. Where a no of any strength is met with threats or control, the module to use is ‘When a relationship is harming you’.
  - id: saying-no-no-excuses
    title: An excuse is a problem they can solve
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Come camping with us in June.’

          ‘Oh, I’d love to, but I haven’t got a tent.’

          ‘We’ve got a spare.’

          ‘Right. Only I think that’s the weekend my aunt’s coming.’

          ‘We haven’t picked a weekend yet. Which one’s she coming?’

          You now have a tent, and an aunt to keep track of. Your friend has done nothing wrong. You said that you would love to come and that something was in the way, so she kindly set about moving it.

          We invent obstacles because ‘can’t’ seems to hurt less than ‘don’t want to’. The price is that you will be asked again, and must remember what you said. You also teach yourself, a little each time, that your own wishes would not have been reason enough.
      - type: text
        heading: The short version
        text: |
          ‘Come camping with us in June.’

          ‘It’s nice to be asked. Camping’s not for me, so I’ll say no. I want to hear about it after.’

          There is some warmth, and there is a clear refusal, and there is nothing to get a grip on. You can give a reason if it is true and you want to. Keep to one, because a pile of them sounds like a cover story.

          ‘I’m not taking on anything more’ is a reason, and so is ‘I need a quiet weekend.’ You are also entitled to keep a reason private.

          The difficult part comes next, when you have to stop talking. There will be a gap of about two seconds while the other person adjusts. It feels like a cliff, and that is when people blurt out ‘Maybe next time.’ Let them be the one to fill it. Mostly they say, ‘Fair enough.’

          Offer something else only if you would like doing it. And for a first outing, try a stranger. The offer of a loyalty card can be met with ‘No, thanks’ and nothing more.
      - type: exercise
        kind: prompts
        title: Retire an excuse
        intro: Think of something you keep dodging with one story after another.
        questions:
          - What have you been telling them, and what is the real reason?
          - How could you decline in twenty words or fewer, all of them true?
      - type: text
        kind: caution
        text: |
          With someone who scares you or runs your life, say whatever keeps you safe, true or not. Plain refusals are for safe people. See ‘When a relationship is harming you’.
  - id: saying-no-repeating
    title: You do not need a new answer each time
    minutes: 6
    blocks:
      - type: text
        text: |
          Some people hear a no as the start of talks. They come back with a reason, then some flattery, then a sad face. Ordinary manners tell you that each new point deserves a new reply. So you dig for more reasons, each weaker than the last, and when you run out it seems that you have lost and must do it.

          There is no such rule. You can fail to answer an argument and still decline.

          The skill is to choose one short sentence and keep returning to it. In front of it, put a few words to show you were listening. Keep your volume where it began. With no fresh material to work on, most people wind down.

          Gauri’s brother wants to borrow her van again. ‘I know it’s awkward for you, and I’m not lending it,’ she says.

          He reminds her who helped her move. ‘You did, and I’m not lending it.’ He says she sounds like a robot. She nearly cracks at that one. ‘I expect I do,’ she says. He asks if she knows a cheap hire place.
      - type: audio
        title: Three pushes
        script:
          - say: Keep this for when you are not driving. You can do it with open eyes, aloud or silently. Switch it off if being pushed, even in play, upsets you.
            pause: 4
          - say: A friendly acquaintance wants you to run a stall on Saturday, and you have decided against it. Choose your sentence now.
            pause: 12
          - say: Here is the first push. Oh, go on, it is only a couple of hours.
            pause: 10
          - say: Here is the second. But you are so good at it. Nobody else does it properly.
            pause: 10
          - say: Check your speed, and let your voice stay low. Here is the third. Well, I don’t know what we will do, then.
            pause: 12
          - say: Now they say nothing. Let the silence be.
            pause: 10
          - say: They say, all right, I will ask around. That is the end of the practice.
            pause: 4
      - type: exercise
        kind: plan
        title: The push that gets you
        intro: Most of us can withstand every kind but one. It may be praise, pity or being called selfish.
        ifPrompt: What could someone say that usually makes you fold?
        thenPrompt: What few words will show you heard, and what sentence will you go back to?
      - type: text
        text: |
          Real news, such as an emergency, is a fair reason to think again. The same plea said louder is not news. After three or four rounds you may end the conversation, and if you usually fold at the first, lasting until the second is progress.

          Do not try to outlast anyone who turns frightening when crossed, or who controls you. Holding firm can raise the danger there, and ‘When a relationship is harming you’ explains what may help.
  - id: saying-no-taking-back
    title: I said I would, and I was wrong to
    minutes: 5
    blocks:
      - type: text
        text: |
          Five weeks ago, in a warm moment, Edwin offered to make the cake for his friend’s anniversary party. It is to have three tiers. Since then his hours have gone up and his wrist has flared. He knows he cannot do it, and has known for twelve days.

          He has spent those days hoping to be rescued. Perhaps the party will be called off. Perhaps he will get flu. Meanwhile he has stopped opening her messages.

          The delay feels like a way of not letting her down yet. From her side, it is the most costly part. With three weeks’ notice she has a small chore, and with two days’ notice she has a crisis. Time is the main thing he still has to give her, and he is using it up.
      - type: text
        heading: Should you withdraw?
        text: |
          Your word does matter. If the thing is tomorrow, others have built on it and you merely do not fancy it, it may be best to go, and learn for another time. Pulling out is fair when things have changed, when the job has grown, or when going ahead would do you real harm.

          A yes to sex or touch is different, and can be taken back at any moment for any reason.

          When you do withdraw, put the news in the first line. Avoid hints like ‘I’m a bit worried about the cake’, which angle for her to release you. She will most likely say, ‘You’ll be brilliant.’

          Edwin writes, ‘I can’t make the cake after all. I took on more than I could do, and I should have told you sooner. I’m sorry for the bother. I can send you the names of two bakers.’

          She replies, ‘Oh no. OK. Wish I’d known last week.’ That is fair, and it stings. He can open her messages again.

          If you are sitting on one of these, draft it now. Whether to send it can be decided in daylight.
      - type: exercise
        kind: prompts
        letter: true
        title: A draft that goes nowhere
        intro: This is saved for you alone. Give the news, own your part once, and offer only what you can really do.
        questions:
          - What would you write to the person who is still counting on your yes?
      - type: text
        kind: caution
        text: |
          Was the yes forced from you, or would changing your mind be punished? Then good wording will not make it safe. Start with ‘When a relationship is harming you’.
  - id: saying-no-disappointment
    title: ‘Oh,’ she said. ‘Never mind.’
    minutes: 5
    blocks:
      - type: text
        text: |
          You told your mother you would not be coming this weekend. You were kind and clear. There was a small pause, and her voice went flat, and now the call is over and you can hardly sit still.

          Many a no survives the conversation and dies in the next hour. You send a long message explaining again. You offer two other weekends and a present. Or you ring back and say you have moved some things around.

          Behind this is a hope that, done properly, a refusal would leave nobody sad. So her sadness must mean you did it wrong. But she wanted to see you, and she is not going to. Disappointment is the fitting response, and no wording would have spared her it.
      - type: text
        heading: Let her have it for a while
        text: |
          Think of the last time someone turned you down. You probably drooped, grumbled a bit and made other plans. In your mind, though, your mother is still sitting by the phone with that face. You have frozen her at the worst second. The real one may be watching a quiz by now.

          Rushing to fix her feeling treats her as unable to bear what you bear all the time. It also stops you from ever finding out that people get over it.

          The guilt may be loud, particularly if you are new to this. Ask whether you have learned anything since you decided, apart from the fact that she minds. If not, the decision is as good as it was.

          Give your hands a job, and send nothing for an hour, or for ten minutes if an hour is out of reach. When you next speak, be your usual self, with no grovelling.

          Some people do stay cool for a time, and a few liked you mainly for your yes. That is a real loss, and worth knowing about.
      - type: exercise
        kind: rate
        title: Unfreeze the picture
        intro: Bring to mind someone you have turned down, or would like to.
        question: How strong is the pull to make it up to them?
        low: I can leave it be
        high: I must fix it now
        task: See their face at the moment of hearing no. Then let time run. Picture what they are likely to be doing ten minutes on, that evening, and a week later.
      - type: text
        kind: caution
        text: |
          Disappointment passes without your being made to pay. Threats, or days of silence meant to break you, belong under ‘When a relationship is harming you’, and are not yours to sit through. If guilt stops you refusing even when your health is suffering, a therapist can work on that with you.
