id: when-work-ends
framework: IPT
level: 3
concerns: [low mood, self-worth, stress]
topics: [work, change, identity]
title: When a job or career ends
summary: Work out what went with the job, find words for family and strangers, and keep or rebuild the company that work used to supply.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-work-ends-besides-pay
    title: How can you miss a job you moaned about?
    minutes: 5
    blocks:
      - type: text
        text: |
          The money is the loss that everyone understands, and it may be a frightening one. But people with a decent pension or payout often sink too, and so do people who hated every shift. Something else was in the pay packet.

          A job gets you up and tells you what day it is. It puts you among people whom you did not have to invite. It gives you things to be good at, someone who notices if you are missing, and a reason to feel that you have earned the evening.

          All of this came in one bundle, so you never had to know which parts you were living on.

          It is worth finding out, because ‘I need a job’ may take months to solve, or may no longer be possible. Some of the parts can be had sooner, one at a time, from different places.
      - type: exercise
        kind: choose
        title: The rest of the pay packet
        intro: Think of the best ten minutes of an ordinary working day, and what was in them.
        question: Which of these have you been going without?
        options:
          - A reason to be up and dressed
          - Jokes and idle talk
          - Being asked because I would know
          - Finishing something
          - Being tired in my body
          - Time away from the people I live with
          - Being the one who provides
          - Saying ‘we’ about something
      - type: text
        heading: Same factory, different losses
        text: |
          Two people are laid off from one production line. Trudy misses the break room. She starts going to the cheap morning swim, where the same women talk in the showers, and picks up noticeably.

          Todd tries the same sort of thing and comes home lower than he went. He never cared for chat. He was the one they fetched when the machine jammed. Nothing touches that until a neighbour knocks about a dead lawnmower.

          Both still need wages. But they are looking for work from slightly firmer ground, and they can tell their families something more useful than ‘I’m fed up.’

          Count what you are glad to be rid of as well, or the old job will start to glow. Then take the item that you miss most and think who might have a little of it. Naming it can be all for today.
  - id: when-work-ends-telling-home
    title: Sitting outside with the news
    minutes: 6
    blocks:
      - type: text
        text: |
          The plan is to tell them once you have something else lined up. That way it will hardly be bad news at all. Until then you need only act normally.

          Acting normally takes everything you have. The people at home can tell that something is wrong, and are left to guess what. They go on spending as usual, and you snap at them for it. And each day adds a second thing to confess, which is how long you have known.

          You do not need a solution in order to tell them. It is enough to say what has happened, what you know and do not know about money, and what you need tonight.
      - type: text
        kind: example
        text: |
          For eight days Zaid leaves at the usual time and sits in the library. On the ninth he says, ‘I’ve lost my job. It was last week, and I was too ashamed to say. We’re paid to the end of next month. I can’t do plans tonight.’

          His wife’s first words are, ‘What about the rent?’ Her next are about the eight days. It is an hour before she comes and finds him, and asks what he did about lunch all that time.
      - type: text
        text: |
          A first reaction is mostly fright. Try not to take it as their verdict on you. Fix a time in a day or two for the figures, and agree how often they may ask about the search.

          Children need it short and concrete. ‘My job has stopped. It’s nothing you did. We’ll have fewer treats for a while, and the grown-ups are dealing with it.’ Avoid promising what you cannot be sure of.

          If you live alone, the same goes for whoever you would least like to find out. When the words will not come, send a message ahead: ‘Bad news about work. I’ll tell you when I’m in.’
      - type: exercise
        kind: record
        title: What you will say at the door
        intro: Keep each part to a sentence.
        fields:
          - label: What has happened
          - label: What I know about money so far
          - label: What I need from you tonight
          - label: When we will sit down to plan
      - type: text
        kind: caution
        text: |
          If you fear being hurt or punished for this news, tell someone safe first and read ‘When a relationship is harming you’. If shame has you thinking that they would be better off without you, go to ‘Need help now’ this minute.
  - id: when-work-ends-what-do-you-do
    title: Four words that keep you home from parties
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘What do you do?’ used to take no thought. Now it feels like being asked for a ticket that you have lost. People turn down weddings to avoid it, and so lose company on top of work.

          The person asking is rarely checking your worth. They are stuck for something to say and hoping to be handed a subject. They will also take their tone from you. If you wince and explain the restructuring, they will be sorry and awkward. If you say it like the time of day, they will generally move on to whatever you offer next.

          So an answer needs a short true part, and then somewhere to go.

          Illness ended Vivian’s years as a vet at 49. For a while she said, ‘Nothing, now,’ and watched people flounder. She tried ‘I’m a lady of leisure’, and hated it.

          What she can say is, ‘I’m a vet by trade, not practising. At the moment I’m tracing a very dodgy great-grandfather.’ The trade is still hers, after all. When someone asks why she stopped, she says, ‘Health. Long story. How do you know the bride?’

          If you are looking for work, say what kind, since strangers sometimes know of some. A few people will lose interest on the spot, and they would have been dull company. Your line will feel wooden until you have said it several times, so the bathroom mirror is a fair first audience.
      - type: audio
        title: Three goes at the question
        script:
          - say: This needs your voice and a little privacy, so not while driving. Look wherever you like, eyes open, and walk away from it if you wish.
            pause: 4
          - say: Someone friendly is holding a plate next to you. So, what do you do?
            pause: 15
          - say: Try it again at half the length, with no sorry and no only. What do you do?
            pause: 12
          - say: Last time. Add something that you would enjoy being asked about. What do you do?
            pause: 15
          - say: They nod, and ask about that. The hard part is behind you.
            pause: 5
      - type: exercise
        kind: plan
        title: Keep the best version
        intro: Save the wording that was easiest to get out.
        ifPrompt: Where are you next likely to be asked?
        thenPrompt: What will you say, and where will you steer?
  - id: when-work-ends-colleagues
    title: Everyone signed the card, and nobody has rung
    minutes: 5
    blocks:
      - type: text
        text: |
          They knew about your mother’s operation and how you take your tea. They wrote ‘Keep in touch’ and seemed to mean it. Two months on, the silence makes you wonder if any of it was real.

          It very likely was. But those friendships never had to be arranged, so none of you has any practice at it. Their days are as full as ever, and two months feels to them like a fortnight. If you were let go and they were kept, they may also feel guilty, and suppose that they are the last people you want to hear from.

          That generally leaves the first move to the person who went, at the moment when they feel least like making it.

          Most work friendships do belong to the place, and can be valued for that. One or two may travel. A clue is whether you ever talked about anything else.
      - type: text
        kind: example
        text: |
          Ulises goes to the team’s usual drinks, and it is a mistake. They talk about a new system and a new manager. He has nothing to add, and lies awake going over who got his accounts.

          A few weeks later he writes to one of them, the woman he used to swap crime novels with. ‘I miss our lunches. I’m not after gossip or a job. I’ve got two books for you, if you can do Thursday.’

          She says that she has started several messages to him. They allow the office ten minutes. There is a sticky patch after that, and then they find that they have never discussed her years in the navy.
      - type: text
        text: |
          Expect the sticky patch. The friendship has lost its main subject and its meeting place, and needs a new one of each. If you do want help finding work, ask for that openly and separately, so that they are not left guessing which kind of coffee this is.

          Sending a joke that only they would get is a smaller way to show that the door is open.
      - type: exercise
        kind: prompts
        title: The one who might travel
        intro: Go round the old workplace in your mind, face by face.
        questions:
          - Whom would you want to see even if work could not be mentioned?
          - What might be stopping them from writing?
          - What could the two of you do or talk about now?
  - id: when-work-ends-expected
    title: Somewhere that would notice if you didn’t come
    minutes: 5
    blocks:
      - type: text
        text: |
          The first months of retirement can feel like a holiday. Then the shed is tidy, the trip has been taken, and it is a Tuesday in February. You can do whatever you like, and it makes no difference to anybody whether you do.

          People will tell you to keep busy. Yet a week can be full of galleries and crosswords and still have this hollow in it. The thing that has gone is being expected. For decades, if you failed to appear, somebody said, ‘Where’s she got to?’

          After all those years of obligation, it is natural to refuse any more. But a plan that depends on feeling like it will fail on exactly the days when you need it. A small promise to another person gets you out of the door in the rain.
      - type: text
        kind: example
        text: |
          Velma drove a bus for thirty-one years. She goes to free lectures, sits at the back and could be anyone. Her husband has begun to look hunted when she asks what he is doing today.

          Then she agrees to hear children read at the primary school, on Wednesdays only. The checks take two months and the first sessions are dull. In the spring she misses a week with a cold. When she returns, a boy of seven says accusingly, ‘You weren’t here. I had to do the dragon bit with Miss.’

          She thinks about that all the way home.
      - type: text
        text: |
          It need not be good works. A card game that takes four will do it, or a neighbour who counts on you for the walk to the shop. From an armchair, it could be a call that someone waits for each morning. One or two fixed points are plenty, and they make the free days feel free again.

          Offer a trial of six weeks if you fear being trapped. Finding out what day something meets would be a start.
      - type: exercise
        kind: steps
        title: Getting yourself expected
        intro: Choose one place or person that could come to count on you.
        question: What has to happen between today and your first regular turn?
        hint: Who to ask, how you would get there, and the most you are willing to promise.
      - type: text
        kind: caution
        text: |
          Lasting low mood is no normal part of ageing or of being out of work. If you have lost interest in most things for over two weeks, or the first drink is getting earlier, make an appointment with a doctor.
