id: the-parent-you-mean-to-be
framework: ACT
level: 3
concerns: [relationships, stress, self-worth]
topics: [parenting, purpose]
title: The parent you mean to be
summary: Choose what matters most in your own parenting, and hold to it through advice, onlookers, boredom and surprise at who your child is.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-parent-you-mean-to-be-priorities
    title: Five experts and one plate of peas
    minutes: 5
    blocks:
      - type: text
        text: |
          A boy of four will not eat his dinner. His grandmother says he should sit there until he does. A video says that any pressure will spoil his feelings about food for life. A friend cuts vegetables into stars. In the course of one meal, his mother Rania tries all three, and then shouts.

          Advice conflicts partly because it is aiming at different things. One method is after obedience, another independence, another a peaceful evening. Each speaks as if its own aim were the only one. You cannot choose between routes until you know where you want to go, and no expert can tell you that.

          On matters of safety and health, such as safe sleep, car seats or a child who is not growing, follow a doctor or nurse. That leaves a huge area in which loving families have always differed.

          In that area, try choosing two or three words for how you want to be. Make them about your own conduct. ‘Raise a good eater’ depends on a four-year-old. ‘Be good company at the table’ can be achieved tonight, whatever becomes of the peas.
      - type: exercise
        kind: choose
        title: What they will have grown up with
        intro: All of these are good, which is the difficulty. Allow yourself three at most, or a single one for this week.
        question: What do you most want your child to get from you?
        options:
          - Steadiness
          - Affection
          - Fun
          - Being listened to
          - Clear limits
          - Room to try things alone
          - Our language, faith or traditions
          - An example of thinking of others
          - Honest answers
      - type: text
        text: |
          Picking some means being middling at the others. Somewhere a parent is doing those superbly, and you will hear about it. The thought ‘I am getting this wrong’ will come with you whichever you choose. It seems to be issued along with the child.

          Rania settles on steadiness and fun. Now a tip has to get past a question, which is whether it would help her be either. Most do not, and she lets them go by without having to prove them false. She puts the same food out calmly each night and asks him what the worst thing to find in a shoe would be.

          He has not eaten a pea. Her mother has views on this.
  - id: the-parent-you-mean-to-be-following
    title: The cow goes in the bath now
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘What colour’s the cow? What does a cow say? No, cows don’t go in the bath. Shall we make her a field?’

          That is a devoted father playing with his daughter. Here he is a week later.

          ‘The cow’s going in the bath.’ He waits. ‘Oh, and the bed’s going on top of the cow.’

          ‘She’s hiding,’ says his daughter. ‘She doesn’t want to go to nursery.’

          A child’s day is nearly all steering. It has to be, or nobody would have shoes on. Even our play tends to be full of small tests and improvements. Ten minutes without any gives a child something rare, which is the sense that what they think of is interesting in itself.

          The method is plain. Let them pick the activity. Get alongside, in whatever way your body allows, with the phone out of reach. Say what you see, copy what they do and take the part you are given. Step in only for safety.

          With a teenager it might be watching their game or hearing their song, without turning it into a talk.
      - type: text
        heading: What you will be up against
        text: |
          It is surprisingly hard. You will itch to teach, to tidy, or to straighten the tower before it falls. Your mind will read you a list of jobs. This is your half of the exercise, to feel each tug and come back to the cow. Twenty returns in ten minutes is normal.

          Most sessions reveal nothing about nursery or anything else. Try not to treat them as a way of getting information or better behaviour, because children can smell a purpose.

          They may be cross when it ends, which tends to mean that it was good. Give a warning and say when the next time will be. With several children or no strength, three minutes each from the sofa is the real thing in a smaller size.
      - type: exercise
        kind: record
        title: Notes from the passenger seat
        intro: Fill in the first two now. The others can be guesses, or drawn from the last time you played.
        fields:
          - label: When I could offer the ten minutes
          - label: The way I am most likely to take over
          - label: What my child does when nobody steers
          - label: Something about them I might otherwise miss
  - id: the-parent-you-mean-to-be-strangers
    title: Flat on the floor by the checkout
    minutes: 6
    blocks:
      - type: text
        text: |
          At home you might sit this one out. Here there are nine people watching, and you hear yourself using a voice you never use. It is either much harsher than usual or strangely sweet, and it is slightly too loud. It is meant for them.

          In public you get two problems at once. Your child is overwhelmed, and you are ashamed. Shame is the more urgent, so you do whatever will end it fastest, by threatening or giving in. Your child, at their worst moment, finds that you have turned to face someone else.

          Some onlookers really are judging, and some parents are watched more harshly than others for their age, colour or class. You may have to take that into account. Still, you are going home with only one of the people in this shop.

          Wale’s son is nine, looks twelve and cannot bear hand dryers. When it happens, Wale crouches with his back to the audience and speaks so that only the boy can hear. His neck burns throughout. It does not end any sooner, but he has nothing to apologise for in the car.
      - type: audio
        title: Turning your back on the gallery
        script:
          - say: Rehearse this when you are not driving and the children are safe. Open eyes work well. Drop it if it gets too close to the bone.
            pause: 4
          - say: Picture a public place you often go. Your child is starting up, and heads are turning.
            pause: 10
          - say: Feel where the heat comes in your body. Hear what you suppose they are thinking.
            pause: 12
          - say: Let them think it. In your mind, turn until they are behind you and you can see only your child.
            pause: 12
          - say: Look at that face. Is it tired, frightened or wanting something very badly?
            pause: 15
          - say: With the heat still in you, say what you would say if the two of you were alone. Keep it low. It can still be no.
            pause: 18
          - say: The strangers pay and leave, one by one. Let the scene fade, and come back to where you are.
            pause: 6
      - type: exercise
        kind: plan
        title: An audience of one
        intro: Leaving the trolley and going outside together is always among your options.
        ifPrompt: Where does it tend to happen, and what tells you that you have started performing?
        thenPrompt: Which way will you face, and what will you say quietly?
  - id: the-parent-you-mean-to-be-boredom
    title: It is only twenty past nine in the morning
    minutes: 5
    blocks:
      - type: text
        text: |
          You have been up for four hours. You have done the puzzle, read the tractor book three times and been a horse. You would die for this person, and you are so bored that your teeth hurt.

          Much of looking after children is repetitive, and takes exactly enough attention to stop you thinking about anything else. An adult mind finds that dull. It would be a plain fact, like sore feet, if people did not keep telling you to cherish every minute.

          Then there is the missing. You may long for the days when you left the house with only keys, or were known for being good at something. It can feel like wishing your child away, so you shove it down and act extra delighted.

          But you can miss a city without regretting that you moved. And feelings that are not allowed tend to find a side door. Often it is the phone, which lets you leave without going anywhere. Sometimes it is a snap over nothing.
      - type: exercise
        kind: rate
        title: Miss it on purpose
        intro: Think of one particular thing from before, such as a slow breakfast or a finished thought.
        question: How willing are you to miss it, without telling yourself off?
        low: A good parent would not
        high: I can miss it freely
        task: Spend half a minute remembering it properly. Say, ‘I loved that, and I miss it.’ Notice the rush to add ‘but I wouldn’t change a thing’, and for once leave that unsaid.
      - type: text
        text: |
          Pushing a swing, Robyn admits to herself, ‘This is extremely boring.’ Nothing dreadful follows. With no delight to keep up, her face relaxes, and she goes on pushing. It strikes her that doing a dull thing over and over because someone else loves it is a fair description of love.

          What she misses most turns out to be arguing about books. She cannot get the old evenings back, but she starts trading voice messages with a friend, from the park. If there is no room even for that, saying ‘bored’ to another parent can be a great relief to you both.
      - type: text
        kind: caution
        text: |
          Boredom comes and goes. If you feel flat nearly all the time, feel nothing for your child or think they would be better off without you, tell a doctor soon. This can happen to any parent, and help exists. For thoughts of harm to either of you, open ‘Need help now’.
  - id: the-parent-you-mean-to-be-real-child
    title: The football boots that stayed clean
    minutes: 5
    blocks:
      - type: text
        text: |
          Before your child arrived, you had already spent time with them. You had shown them your favourite places and had certain talks. That child was made out of your own hopes, and was very easy to get on with.

          Then someone else came. The pictured child does not leave at that point. It grows up alongside, always the same age, and you may only know it is there from a small drop in your chest at a school concert.

          While you are comparing, the real child shows up mostly as gaps. They are not sporty, not affectionate, not academic. Those words describe the one who does not exist.
      - type: text
        kind: example
        text: |
          Roberto has stood beside a pitch for three seasons, watching his daughter drift about near the corner flag. He has always said, ‘As long as you enjoy it.’ She has always checked his face.

          One wet morning he admits to himself that he is never going to have those drives home, going over the match. It is a real pang, and he tells it to his brother.

          The next week he asks her what she looks at, over there. She says there is a place where the ants cross the white line, and they do not like it. She has been observing this since she was seven.
      - type: text
        text: |
          Disappointment is hard to own, since it seems like a failure of love. Denied, it tends to leak out in sighs and helpful suggestions. It is kinder to feel it fully, well away from your child, with another adult or on a page. Where illness or disability has changed the picture, it may return at each new stage, and can be let in each time.

          Then look, as you would at someone else’s interesting child. You will still have to insist on homework and manners. You will be insisting to the right person.

          One fact is enough for today, so long as it has no ‘not’ in it. Roberto remains bored by ants. He has become quite interested in how she thinks.
      - type: exercise
        kind: prompts
        title: Two children
        intro: This works whether yours is four or forty. Keep it where they will not come across it.
        questions:
          - What had you looked forward to with the child you pictured?
          - How would you describe the one you have, without comparing them with anyone?
          - What could you ask them to show you?
