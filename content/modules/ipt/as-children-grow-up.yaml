id: as-children-grow-up
framework: IPT
level: 3
concerns: [relationships, low mood]
topics: [parenting, change]
title: As children grow up and away
summary: Agree new terms with a teenager or grown child, stay within their reach, and find your own feet as the job changes.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: as-children-grow-up-freedom
    title: What the ten o’clock rule was for
    minutes: 5
    blocks:
      - type: text
        text: |
          Parents tend to be working from the child of a year ago. Teenagers are working from the person they will be next year. That leaves a gap of two years, and most of the shouting takes place inside it.

          ‘Everyone else can stay till midnight.’

          ‘I don’t care about everyone else. It’s ten.’

          Argued like this, one of you has to lose. To you the subject is safety. To them it is whether you think they are a baby. Neither subject has been mentioned.

          A rule is one answer to a worry. If you put the worry itself on the table, there may be other answers, and a fifteen-year-old who wants something can be very inventive.

          ‘What bothers me is you at that bus stop on your own.’

          ‘What if I come back with Tia, and her brother meets us?’

          ‘Then eleven. Message me when you set off. We’ll see how it’s gone after three Saturdays.’
      - type: text
        heading: What stays fixed
        text: |
          You are still the parent, and a few things will not be up for discussion. They are easier to hold when there are only a few, and when hair and the state of the bedroom have been handed over entirely. If your streets are more dangerous for your child than for their friends, say so honestly.

          They will get it wrong sometimes. Going back one step for a set time teaches more than cancelling everything. Try to make owning up cheaper than being found out, because from now on most of what you know will be what they choose to tell you. Let them know that they can always ring for help, whatever rule has been broken.

          You could begin by asking which rule they find most babyish, promising only to think about it.
      - type: exercise
        kind: record
        title: Behind one rule
        intro: Take the one you argue about most.
        fields:
          - label: The rule, and how old they were when I made it
          - label: What I am afraid would happen without it
          - label: What it costs them, as they see it
          - label: What would let me loosen it one notch
      - type: text
        kind: caution
        text: |
          Some parents are afraid of their teenager. Violence or threats at home call for outside help before any bargaining, and ‘When a relationship is harming you’ is a place to start.
  - id: as-children-grow-up-pushed-away
    title: They only talk at a quarter to midnight
    minutes: 5
    blocks:
      - type: text
        text: |
          This is a person who once followed you into the toilet to go on telling you about sharks. Now you get ‘fine’, and a closed door. If a friend treated you so, you would take the hint.

          It does hurt, and hurt suggests two courses. You can chase, with more questions. Or you can withdraw, and see how they like it. But a young person who is working out how to be separate needs something steady to push off from. They often check that you are still there right after shoving you away.

          What tends to work is being around, mildly occupied and easy to interrupt. Talk comes more readily side by side than face to face, and it nearly always comes at a bad time.
      - type: text
        kind: example
        text: |
          Thelma is raising her grandson, who is sixteen and has barely spoken since Easter. One night, as she is turning off the lights, he appears and stares into the fridge. He remarks that someone in his year has been dumped.

          The last time this happened she said, ‘Is that why you’ve been so moody?’ and he was gone. Tonight she finds a pan that could do with drying. ‘That’s rough,’ she says. He gets out the cheese. By the second sandwich it is fairly clear who the someone is, and she never lets on.
      - type: text
        text: |
          Keep making small offers, and take each no lightly. Being invited matters even to someone who never comes. You can object to real rudeness and still say goodnight. On days when you are too sore for more, the goodnight alone keeps the line open.

          Take the soreness to another adult. And if your child confides in an aunt or a trusted teacher for a while, count that as good news.
      - type: exercise
        kind: plan
        title: When they hover
        intro: Openings are easy to miss, since they look like loitering.
        ifPrompt: Where and when does your child tend to drift near you?
        thenPrompt: How will you stay put, and which question will you swallow?
      - type: text
        kind: caution
        text: |
          Pulling away from friends, food and interests as well is a reason to talk to a doctor. If you see signs of self-harm or hear talk of dying, ask them directly and use ‘Need help now’.
  - id: as-children-grow-up-left-home
    title: Still buying too much milk
    minutes: 5
    blocks:
      - type: text
        text: |
          For twenty years you worked towards this, and it has gone to plan. They can manage without you. It is an odd job in which success means being let go, and you can be proud and bereft in the same breath.

          More has left than one person. Their friends no longer come through the kitchen. You have stopped running into the other parents. Nothing requires dinner to be at any particular time. If you have a partner, you may be looking at each other across the table with your main subject gone.

          It is tempting to try to get all of this back down the phone. But a nineteen-year-old cannot supply a timetable, a social life and a purpose from a distance. If they sense that they are being asked to, they tend to ring less.
      - type: exercise
        kind: choose
        title: What went with them
        intro: Apart from the child, whom nobody replaces, some of these could be found elsewhere.
        question: Which do you miss most?
        options:
          - Being needed for something every day
          - Noise and coming and going
          - Someone to feed
          - The adults I met through them
          - A shape to evenings and weekends
          - Hearing about new music and new words
          - Having an ally or a helper at home
      - type: text
        text: |
          Vijay spent nine years of Saturdays beside a cricket pitch. After his daughter leaves, he messages her five or six times a day and studies the ticks. Eventually he asks what would suit her. She says one proper call a week, and pictures of the cat at any time.

          That leaves Saturdays. He tries a painting class, because people keep telling him to find a hobby, and is bored stiff. What he misses is standing in the cold with other adults, caring about a score. The club, it turns out, has nobody to do the scoring for the under-twelves.

          Give it some seasons. This week you might do no more than tell another parent from those years that the house feels strange. They are probably pouring milk away too.
      - type: text
        kind: caution
        text: |
          Sadness that comes in waves is to be expected. When it lies over everything for weeks and you feel of no use to anyone, let a doctor or a therapist know.
  - id: as-children-grow-up-advice
    title: Biting your tongue about the van
    minutes: 6
    blocks:
      - type: text
        text: |
          Your son is thirty-one, and rings to say that he is leaving a steady job to sell coffee from a van. You can see four things wrong with this before he has finished the sentence. You may be right about all four.

          From anyone else, ‘Have you thought about the winter?’ would be a question. From a parent it can sound like a mark out of ten.

          Your opinion weighs more with him than he would admit, which is why he fights it. He has to defend the plan, so he cannot air his own doubts. And he learns to tell you things only when they are settled.

          The way to be consulted is to make it safe to tell you things. Be interested first. Then ask whether he wants your thoughts, and be ready for a no. If he says yes, give them once. Forwarded articles count as a second time.

          Real danger, to them or a grandchild, is different and should be named plainly. So is a request for your money, where you have every right to an opinion.
      - type: audio
        title: Letting the advice go by
        script:
          - say: Here is a short rehearsal, for when you are not driving. Have your eyes open or shut, and hang up on it whenever you please.
            pause: 4
          - say: Hear your grown child telling you a plan that makes you wince a little.
            pause: 10
          - say: Up comes the thing you want to say. Let it sit in your mouth, unsaid.
            pause: 15
          - say: Now ask them something you do not know the answer to. What appeals to them about it, perhaps.
            pause: 15
          - say: Ask if they would like your view. They say, not really. Find a friendly reply.
            pause: 15
          - say: The worry is still yours. Think who else you could take it to.
            pause: 8
      - type: exercise
        kind: rate
        title: The advice you are sitting on
        intro: Call up one thing that you are itching to tell them.
        question: How badly do you need to say it?
        low: I can leave it
        high: I am bursting
        task: Ask yourself whether they could already recite your opinion. Then recall one mess that they got out of without you, and how they did it.
      - type: text
        text: |
          It will slip out sometimes. ‘Sorry, you didn’t ask’ repairs a good deal, and is an easier habit to start with than silence.
      - type: text
        kind: caution
        text: |
          Holding your tongue should be something you choose. If you do it because your son or daughter scares you, or presses you for money, read ‘When a relationship is harming you’.
  - id: as-children-grow-up-home-again
    title: Twenty-eight, and back in the small bedroom
    minutes: 5
    blocks:
      - type: text
        text: |
          Within a week of moving back, a woman who has run her own home for six years is leaving bowls in the sink. Her mother, Zeynep, who had been enjoying her evenings, is lying awake listening for the key.

          Neither meant it to happen. They have only ever lived together in one way, and the house remembers it. Unless something new is agreed, the last arrangement comes back into force, and that one was drawn up for a seventeen-year-old.

          Each also tends to want the pleasant half of both deals. The child would like an adult’s freedom with the laundry done. The parent would like an adult’s help, along with a say in what time they get up.
      - type: text
        heading: Would you ask it of a cousin?
        text: |
          Suppose a grown cousin were staying for some months. You would expect a share of the bills or the work, quiet at night, and a word about guests. You would not comment on their diet or go into their room. That is roughly the line. What affects the household is open to discussion, and how they run their life is theirs.

          Zeynep raises it in a café, where they are less likely to slip into their old voices. She asks for two dinners a week and a text if her daughter is staying out. Then she asks what she does that grates. The answer is ‘Any news?’, said every evening about the job hunt. She agrees to stop, and mostly does.

          People often come home because something has gone wrong, or because rents are impossible, and they may be ashamed. Having a real part to play can ease that. In many families adults have always lived together, and the terms still need updating.

          A date to talk again saves anyone from having to ask ‘How long?’ If a full discussion feels too formal, settle the bowls.
      - type: exercise
        kind: prompts
        title: New terms for an old house
        intro: Make your own notes before you ask for theirs.
        questions:
          - What have you gone back to doing that you would never do for, or to, a lodger?
          - What do you need from any adult who lives with you?
          - What do you like about having them there, and have you said?
      - type: text
        kind: caution
        text: |
          If a grown child intimidates you or takes your money, house rules are the wrong tool. That can be abuse, and ‘When a relationship is harming you’ is meant for parents as well.
