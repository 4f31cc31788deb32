id: getting-out-of-dwelling
framework: CBT
level: 2
concerns: [low mood, anxiety]
topics: [overthinking]
title: When you keep going over it
summary: Tell when thinking has turned into circling, learn where it tends to start, and have some ways out.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: getting-out-of-dwelling-or-reflecting
    title: What do you know now that you didn’t an hour ago?
    minutes: 4
    blocks:
      - type: text
        text: |
          Dwelling feels like work. It is serious and tiring, and it is about something that matters. There is often a sense of being nearly there, as if one more go round will do it. That is why ‘stop thinking about it’ is such useless advice. It sounds like being told to abandon a job.

          Some thinking about painful things is well worth doing. You cannot tell which kind you are in from the subject, or from how much it hurts. You can tell from what it produces.
      - type: text
        kind: example
        text: |
          Ayesha is left out of the first team. Walking home, she feels wretched and thinks it through. She has been slow since her ankle injury. The new player is good. She will go back to the exercises she dropped. This takes about twelve minutes.

          She then thinks about it for nine more days. She replays the coach’s face, and wonders what it is about her that people can do without.

          On the tenth day she tries listing what she has worked out. There are three items, and she had them all before she reached her front door.
      - type: text
        heading: Signs that you are circling
        text: |
          Useful thought moves. It narrows towards a decision or something you had not seen, and then it lets you go. Dwelling repeats itself, often word for word. It also tends to widen, from one team sheet to your whole life.

          So when you notice that you have been at it a while, ask whether anything new has come up in the last five minutes. If it has, carry on. If it has not, you can leave with a clear conscience, since the job was finished some time ago.

          Grief is different, and has no need to produce anything. Missing someone over and over is part of losing them.

          Catching yourself circling will not always stop it. It is a habit, and will start up again without asking. Putting a name to it once today, even afterwards, begins to wear away the idea that it is your duty.
      - type: exercise
        kind: prompts
        title: Hours in, findings out
        intro: Name the subject in a few words only, so as not to set it going.
        questions:
          - What have you been going over, and for roughly how many hours in all?
          - What have you decided or understood as a result?
          - When did the last new thought about it arrive?
  - id: getting-out-of-dwelling-times-places
    title: It always starts at the sink
    minutes: 5
    blocks:
      - type: text
        text: |
          Benicio would have said that he broods about the family business all the time, because it is so important. For three days he keeps an old receipt in his pocket, and notes on it where he is whenever he catches himself.

          It is not all the time. It is in the shower, at one particular set of traffic lights, and above all while washing up. He can be perfectly cheerful through dinner. Then he runs the hot tap, faces the dark window, and is back in the quarrel with his brother.

          If importance were the cause, it would come at any hour. Something that keeps appointments is more likely to be a habit. And habits are set off by their surroundings, the way a smoker’s hand moves when the coffee arrives.
      - type: exercise
        kind: choose
        title: Where does yours wait for you?
        intro: Think back to the last few bouts, and to where you were as each began. If you cannot tell, borrow his method for a day.
        question: Which are your usual spots?
        options:
          - Lying in bed after waking
          - In the shower or bath
          - On a journey I know by heart
          - During a chore that needs no thought
          - The first minutes alone after seeing people
          - After looking someone up online
          - When pain or hunger sets in
          - An empty stretch of the weekend
      - type: text
        heading: Get there before it does
        text: |
          Most of these spots have something in common. Your body is parked or on automatic, nobody is talking to you, and your mind has been left with no job.

          Twenty minutes into a bout, it is hard to get out. In the first few seconds it is much easier, and beforehand is easiest of all. So change the spot itself. Do the thing at another hour, go by another street, or give your ears something to follow.

          Benicio tries music, and finds he can brood through it quite comfortably. Sad songs even help. What works is pulling down the blind and putting on a football phone-in before he touches the tap. He is too busy disagreeing with the callers.

          You do not need to fill every quiet moment of your life. Plenty of daydreaming is harmless. Start with the one spot that costs you most.
  - id: getting-out-of-dwelling-how-questions
    title: A question with no bottom to it
    minutes: 6
    blocks:
      - type: text
        text: |
          You forgot a close friend’s birthday, and it is now two days later. Here are two ways the next few minutes could go.

          Why did I forget? Because I’m wrapped up in myself. Why am I like that? I’ve always been like it. Why does anyone put up with me?

          Or else: How did I forget? I did remember on Monday, on the bus. I thought I’d wait and write something proper. Then on the day I was at the clinic until six. How could I put it right? I could send a voice message now.

          The same lapse gets the same amount of attention in each. But ‘why’ asks for causes and meanings, and when you are low, the answer is always some flaw in you. That flaw then needs a ‘why’ of its own. Each step is broader than the last, and further from anything you could do.

          ‘How’ asks for a sequence. It holds you to one occasion, with days and buses in it. Sequences come to an end, and along the way they show you places where things could have gone differently.
      - type: text
        heading: Isn’t that a bit shallow?
        text: |
          It can feel so. ‘Why’ has an air of getting to the root of things. Yet look at which version found something out. Only the second noticed that you put off a quick message because you wanted to send a good one. That is nearly the opposite of not caring.

          The word itself has no magic. ‘How could I be so stupid?’ is a ‘why’ in disguise. The test is whether the answer could be filmed.

          Keep this for everyday regrets. Do not go step by step through anything terrifying, and stop if your distress climbs. When you have no strength for the whole sequence, jump to the last question: how will I spend the next ten minutes?
      - type: exercise
        kind: rate
        title: Ask it the other way
        intro: Pick a small recent mishap that has had you asking why.
        question: How stuck do you feel about it?
        low: I can see what to do
        high: Going round and round
        task: For two minutes, tell yourself how it came about. Start from the last point when things were fine, and say where you were and what happened next. Finish with how you could take one step from here.
  - id: getting-out-of-dwelling-absorbed
    title: Something that leaves no room for the commentary
    minutes: 5
    blocks:
      - type: text
        text: |
          Go for a walk, people say, and take your mind off it. So you go, and your mind comes too. An hour later you are home, having seen nothing and been over the whole business four more times.

          Dwelling needs very little space. It can run alongside walking, ironing and most television. To shift it, an activity has to want the same attention that the dwelling is using.

          The ones that do tend to answer back. You do something, it responds, and you have to adjust. A ball comes over the net, a sauce starts to catch, a toddler changes the rules. They are also pitched about right. Too easy and your mind wanders off, while too hard gives it a fresh failure to discuss.
      - type: text
        kind: example
        text: |
          Since her redundancy, Azadeh has tried novels, and reads each page three times. She has tried a language app, and kept thinking how bad she was at it.

          Then her niece leaves a necklace with her, knotted into a lump. Azadeh sits under the lamp with two pins. This loop goes under that one. No, over. When she looks up, twenty-five minutes have gone, and her forehead feels different.

          She has no wish to take up jewellery. But it tells her what to look for, which is something small, close up and fiddly. She gets out the broken clock.
      - type: text
        text: |
          Expect the first five minutes to be poor. The thoughts will keep tugging, and will insist that they are more important than a necklace. Each time, go back to a physical detail of what you are doing. Try not to check whether it is working, as that puts your attention back on yourself.

          Is this running away? It would be if there were a decision waiting. When you have been round the same track many times, there is nothing left there to run from. Any real problem will keep, and you will come back to it fresher.

          For nights and flat days, have a version that needs no getting up, such as drawing your own hand.
      - type: exercise
        kind: record
        title: What takes you in?
        intro: Go by what has really gripped you, however unimpressive.
        fields:
          - label: A time I lost track of the clock, at any age
          - label: What it was about it that held me
            hint: Speed, detail, making, solving, another person
          - label: Something with that quality I could start within a minute
          - label: Where I will leave it ready
  - id: getting-out-of-dwelling-together
    title: The same phone call every Sunday
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘And then he said it was never a promise.’

          ‘Unbelievable. Read me the message again.’

          ‘What do you think he meant by “for now”?’

          ‘It’s like what he did at New Year.’

          These two friends love each other, and have had this conversation eleven times. Each hangs up feeling close to the other and slightly worse about life. Because the closeness is real, neither notices the second part.

          Telling someone your troubles is one of the best things you can do with them. A big hurt may need telling many times. But two people can circle as well as one, and with more stamina, since each supplies fresh material when the other flags.
      - type: text
        heading: Check an hour later
        text: |
          During the talk, both kinds feel like relief. The difference shows afterwards. When talk has helped, the thing seems a bit smaller, or at least put down for the night. After dwelling together, it is all stirred up again, and you have two new grievances.

          Another clue is what has gone missing. Do you know what else is happening in your friend’s life? When did the two of you last laugh about something unrelated?

          Please do not take this as a reason to keep quiet, or as proof that you are a burden. Keep the friend and the call, and alter the shape.

          You might give the subject the first quarter of an hour. You might say how it has left you feeling, which often gets skipped in all the detective work. Or meet to do something, so that there is another thing to talk about.

          It is easiest to steer when the topic is your own. On the twelfth Sunday, one of them says, ‘I’ve given that man enough of our phone bill. How was your interview?’ There is a short, lost silence. Then she hears about the interview.

          If you would feel awkward announcing anything, ask one question about something else and see where it goes.
      - type: exercise
        kind: plan
        title: A turning off the usual road
        intro: Think of the person with whom you most often go over things.
        ifPrompt: What will you hear yourself saying that shows you are on another lap?
        thenPrompt: What will you ask or suggest instead?
      - type: text
        text: |
          When going over things takes hours of most days, alone or in company, it is worth seeing a therapist. Tell them about the circling itself, so that the sessions do not become one more place to do it.
