id: asking-for-what-you-want
framework: DBT
level: 1
concerns: [relationships, self-worth]
topics: [communication, confidence]
title: Asking for what you want
summary: Build a clear, fair request piece by piece, and say it so that it is heard the way you mean it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: asking-for-what-you-want-ranking
    title: The money, the friend or your own good opinion
    minutes: 5
    blocks:
      - type: text
        text: |
          Three people have each lent a friend the same sum, and none has been paid back.

          The first needs it for Friday’s rent. She will ask plainly, name the day and ask again if she has to, even if things are cool between them for a while.

          The second can manage without it, and his friend has had a dreadful year. He will mention it lightly and accept a little each month.

          The third doubts that she will ever see the money. But she has kept quiet about such things all her life, and is tired of how that feels. She will count it a success if she says the words without apologising.

          All three are handling it well. They want different things most.
      - type: text
        heading: Why put them in order?
        text: |
          Whenever you ask for something, there is the result to think of, and the relationship, and how you will feel about yourself afterwards. Often you can have them all. But there may come a point, usually when the other person frowns, at which one has to give.

          If you have not chosen beforehand, habit chooses. Some people always rescue the mood, and go home without the thing they came for. Others always win, and wonder why they are not invited back. Trying to protect all three completely tends to produce a request so padded that nobody notices it.

          To find your order, picture the journey home. Which would bother you more a week from now: not getting it, some distance between you, or having behaved in a way you dislike?

          Be careful if the relationship comes top every time. Wants that are never voiced tend to turn into resentment, and that wears a friendship down as surely as asking might.
      - type: exercise
        kind: steps
        title: First, second and third
        intro: Think of one thing you would like to ask of someone. You are not committing to ask it.
        question: For this request, how do you rank the result, the relationship and your self-respect?
        hint: Beside the top one, add what you would be willing to give up for it.
      - type: text
        kind: caution
        text: |
          With a person who frightens or controls you, safety outranks all three, and these asking skills do not apply. The module for that is ‘When a relationship is harming you’.
  - id: asking-for-what-you-want-facts
    title: An opening line they can only nod at
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘You’re always late picking up the kids.’

          ‘Always? I was early on the third.’

          ‘That was one time.’

          ‘So not always, then.’

          Candice wanted to ask her children’s father for a change of plan. Four lines in, they are discussing the third of the month, and she will never get to it.

          A person who senses a complaint coming listens for the weakest word. If your first sentence has anything in it that can be denied, that is what the conversation will be about. So begin with something they would have to agree with, however they feel about it.

          The following week she tries, ‘We said five o’clock. The last two Fridays it was nearer six.’ There is a pause, and he says, ‘Yeah.’ He does not look pleased. But they are both now talking about the same thing, and she can go on.
      - type: text
        heading: Opinions dressed as facts
        text: |
          Some words feel factual because you are so sure of them. ‘You ignored my message’ claims to know what went on in their head. ‘I wrote on Monday and haven’t heard back’ sticks to what you know. Watch also for ‘couldn’t be bothered’, ‘as usual’ and ‘yet again’.

          The plain version may seem too weak for how fed up you are. It is stronger than it sounds, since there is nothing in it to push against. How you feel can have a sentence of its own afterwards.

          Keep to one or two recent facts. Nine of them with dates is a prosecution, however accurate. And if the other person remembers it differently, you have found that out early, and one of you may be missing something.

          This works for requests with no complaint in them too. ‘I’ve been here a year now’ is a fine way to start.
      - type: text
        kind: caution
        text: |
          No opening is careful enough to make an intimidating or controlling person safe, and their reaction is not caused by your wording. Please look at ‘When a relationship is harming you’ if that is who you face.
      - type: exercise
        kind: record
        title: Boil it down
        intro: This is only a draft, so let the first line be as unfair as you like.
        fields:
          - label: How I would say it when cross
          - label: The words they would pounce on
            hint: Spotting one is a good day’s practice
          - label: What is left that we would both accept
  - id: asking-for-what-you-want-effect
    title: They may have no idea that you mind
    minutes: 5
    blocks:
      - type: text
        text: |
          When something has bothered you for months, it seems impossible that the other person does not know. You have sighed. You have shut a cupboard quite firmly. But from where they stand, you are someone who sometimes sighs.

          People can see what they do. What it leads to mostly happens out of their sight, in your afternoon or your stomach. Unless you tell them, your request sounds like a whim, and they will give it the weight of one.

          Claude is blind, and his new home help likes to tidy. He has twice asked her to leave things where they are, and she has cheerfully carried on. The third time he adds, ‘When I reach for the kettle and it’s gone, I feel lost in my own kitchen.’

          She had thought he was being polite about the extra work. She never moves it again.
      - type: text
        heading: Why only one sentence
        text: |
          Once you start, there is a pull to keep going until you have proved that you are entitled to mind. Each added reason gives the listener something else to query, and after the third they are mainly waiting for it to end. One sentence followed by a pause is more likely to be felt.

          Make it about what happens to you. ‘I feel you’re thoughtless’ is about them, whatever its first two words. ‘I end up rushing, and I get anxious’ is news that only you can give.

          Keep it true to size, as well. If you shrink it to ‘It’s no big deal’, they will believe you.

          You choose how much to show. With a manager or an official, or whenever naming a feeling is more than you want to do, give the practical effect: ‘It means I miss the last bus.’
      - type: exercise
        kind: prompts
        title: The part they cannot see
        intro: Pick a small thing that someone does, or leaves undone.
        questions:
          - What happens to you afterwards, when they are not looking? Ramble as much as you want.
          - Which single sentence from that would you want them to hear?
      - type: text
        kind: caution
        text: |
          Telling someone where it hurts is for people who would care. If they use such things against you, or you live in fear of them or under their control, keep it to yourself and see ‘When a relationship is harming you’.
  - id: asking-for-what-you-want-yes-or-no
    title: Did you ever actually ask?
    minutes: 5
    blocks:
      - type: text
        text: |
          Here are some things that Devika has said to her brother this year about their mother.

          - ‘It’s a lot, all these hospital trips.’
          - ‘It would be nice to get a break some time.’
          - ‘I could do with more support.’

          She would say that she has asked him for help again and again. He would say, honestly, that she never has. To the last one he replied, ‘Of course, anything you need,’ and felt that he had been supportive.

          A hint has one great attraction, which is that it cannot be refused. For the same reason, it cannot really be granted. You are spared hearing a no, and you feel turned down anyway, by someone who does not know that it happened.

          A request is something a person could say yes or no to, and afterwards you would both know whether they had done it. It names an action and usually a time. ‘Will you take Mum to the eye clinic on the ninth?’

          Ask for something they can do. Nobody can promise to care more or be less selfish, but they can drive to a clinic. If what you want is for them to stop something, say what you would like in its place.
      - type: text
        heading: Then leave the gap
        text: |
          After the question comes a silence while they think. It may last three seconds and feel like a minute. Many requests are lost right here, when the asker rushes in with, ‘But don’t worry, I can manage.’ Try counting your own fingers until they speak.

          Devika’s brother says no, as he is away on the ninth. It stings. Then he asks when the next one is.

          It can feel as though help is worth less if you had to spell it out. Yet a person who does it once they know has still chosen to. To warm up, ask for something that hardly matters, like a window opened.
      - type: exercise
        kind: plan
        title: Turn a hint into a question
        intro: Think of something you have been hoping that someone will offer.
        ifPrompt: When will you next have that person’s attention, with neither of you in a hurry?
        thenPrompt: What exactly will you ask, ending in a question mark?
      - type: text
        kind: caution
        text: |
          Some people hint because asking outright gets them punished. If fear or control is the reason in your case, trust that caution. ‘When a relationship is harming you’ will be of more use than this.
  - id: asking-for-what-you-want-good-for-them
    title: Give them a reason to be glad they agreed
    minutes: 5
    blocks:
      - type: text
        text: |
          While you are making a request, the listener is working out what it will cost them. That part they can see at once. Any benefit is further off, and they may not think of it unless you do.

          So before you ask, go round to their side of the table. What do they care about? What would be easier or pleasanter for them if they said yes?

          Caleb washes dishes in a hotel and wants his shifts fixed a fortnight ahead. His first thought is to explain how much it would help his studies. Then he considers what his supervisor hates most, which is ringing round for cover. He says, ‘If I know two weeks ahead, I can plan round it, and I won’t need to swap.’

          She agrees to try it for a month. She has a reason of her own now, so he is less likely to have to chase.
      - type: text
        heading: Is this manipulation?
        text: |
          It would be if the benefit were invented, or if you needed to hide what you were doing. Here everything is true and on the table, and they remain free to refuse. Compare it with the usual alternatives, such as sulking or dark hints about what will happen otherwise. Those can get a yes too, and it tends to be a grudging one.

          You do not have to buy every favour, and things you are owed need no sweetener. Between people who are fond of each other, ‘It would take a real weight off me’ is often the best reason there is.

          The step most often missed comes afterwards. When someone does what you asked, it is tempting to say, ‘Finally.’ They learn that agreeing gets them told off. If you have no request to make today, practise this end of it, and thank someone for a thing they have already done.
      - type: exercise
        kind: choose
        title: From their side
        intro: Have a particular person and request in mind. Pick only what is true and what you could deliver.
        question: What might they get out of saying yes?
        options:
          - Less bother later on
          - Knowing where they stand
          - A job done better or sooner
          - More relaxed time together
          - A favour I would be happy to return
          - The pleasure of having really helped
          - Nothing much, so I will say that and thank them
      - type: text
        kind: caution
        text: |
          You should never have to bargain for your safety, your own money or your freedom to see people. If you are offering things to keep someone from turning on you, go to ‘When a relationship is harming you’.
  - id: asking-for-what-you-want-voice
    title: Say it like ‘pass the salt’
    minutes: 6
    blocks:
      - type: text
        text: |
          Daria has the words exactly right. ‘This heater is faulty, and I’d like a refund.’ She says them to the counter, with a small laugh, already half turned towards the door. The assistant says that he is not sure they can do that, and she says, ‘No, of course.’

          When words and manner disagree, people tend to go by the manner. Hers said that she did not expect to get it. The same line through clenched teeth would have said that a fight was starting, and he would have answered that.

          You already own the tone you need. It is the one you use for the salt, or a bus ticket, when it has not crossed your mind that you might be out of order. It is level, loud enough, and lasts to the end of the sentence.

          You can borrow that tone while your knees are shaking. Customs about eye contact differ, and so do bodies and voices, so do not force a stare or fight a stammer. Facing the person and staying put will carry most of it.
      - type: audio
        title: Borrowing your everyday voice
        script:
          - say: Find somewhere private, and not behind a wheel. Do this with your eyes open, and quit whenever you want. Mouthing the words works too.
            pause: 4
          - say: Settle your weight evenly and lift your head, as far as is comfortable. Pick an object to speak to.
            pause: 6
          - say: Ask it, could you pass the salt?
            pause: 6
          - say: Now think of a real request, one sentence long.
            pause: 10
          - say: Ask for the salt again, and go straight on to your request in the same voice.
            pause: 12
          - say: Did it speed up, fade or grow a laugh? Try once more, and stay still when you reach the end.
            pause: 14
          - say: That quiet is where their answer would go. You can relax now.
            pause: 3
      - type: exercise
        kind: rate
        title: Three more goes
        intro: Keep your request in mind, along with the person it is for.
        question: How able do you feel to say it as though you mean it?
        low: Not able at all
        high: Fully able
        task: Say it three times, changing one thing only. You might slow down, drop the laugh, or keep the last word as loud as the first.
      - type: text
        kind: caution
        text: |
          Around someone threatening or controlling, making yourself small may be what protects you. Do not change that on the strength of a lesson. Read ‘When a relationship is harming you’.

          If you go without pay, care or other things you need because asking anyone feels impossible, a therapist can rehearse it with you.
