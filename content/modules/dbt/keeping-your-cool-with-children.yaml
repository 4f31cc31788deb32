id: keeping-your-cool-with-children
framework: DBT
level: 3
concerns: [stress, relationships]
topics: [parenting, anger]
title: Keeping your cool with children
summary: Catch overload before it becomes temper, step away safely, hold a limit kindly and make up with a child after you have shouted.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: keeping-your-cool-with-children-overload
    title: One more small hand on your sleeve
    minutes: 4
    blocks:
      - type: text
        text: |
          The cooker fan is on. So is a cartoon. One child is making a noise like a siren, quite happily, and the other has been attached to Preeti’s leg or hip since six this morning. Then the siren child pats her arm to show her a drawing, and she roars, ‘Get off me.’

          Nobody had misbehaved. That is what makes this kind of anger so shaming, and so puzzling. But ears and skin have a limit, as a stomach does, and love does not raise it. You also cannot tune children out as you would traffic, since part of you is always checking whether that was a happy scream.

          Overload seems to come from nowhere because your attention is all on them. It does give notice, though. You may find that you are squinting, or that your own hair and waistband have become annoying. You may read the same line on a packet three times, or go stiff under a cuddle.

          Put it into words when you notice: ‘It’s too loud for me.’ That points to a different remedy from ‘They’re being impossible.’
      - type: text
        heading: Subtract what you can
        text: |
          The load is a total, and the children are the part that is hardest to turn down. So start with everything else. Preeti switches off the fan and the big light, and takes off her scratchy jumper. She says, ‘My arms need a rest. Sit next to me and tell me about the picture.’ It buys her enough room to finish the pasta.

          Try a check at some fixed point, like putting the pan on, before you think you need one. On a day when nothing can be switched off, knowing that you are nearly full is still some protection.
      - type: exercise
        kind: rate
        title: Take one thing away
        intro: You can do this wherever you are, with or without children about.
        question: How crowded do your senses feel?
        low: Lots of room
        high: Full to the brim
        task: Count what is reaching your ears, eyes and skin. Remove one thing that is not a person, such as a background noise, a glare or something tight. Stay able to hear the children, and give it a minute.
  - id: keeping-your-cool-with-children-step-away
    title: Put the baby down and go into the hall
    minutes: 5
    blocks:
      - type: text
        text: |
          Loving parents can feel a surge of real rage at a child who will not stop. If your grip is tightening or your movements are getting rough, it is time to put some distance between you. A child can cry for a few minutes in a safe place without harm. Shaking a baby, even briefly, can kill or injure them for life.

          Lay a baby on their back in an empty cot. Put a toddler somewhere with no water, heat, stairs or cords, and turn off the cooker. Tell an older child, ‘I’m too cross to talk. I’ll be in the hall, and I’m coming back.’ Stay in the home, within earshot, and look in every few minutes.

          If you cannot leave, or they follow you, sit on the floor with your hands under your legs and say nothing for a bit.
      - type: audio
        title: Outside the door
        script:
          - say: Use this once your child is somewhere safe, and never while driving. Keep your eyes open. Cut it short whenever you need to go to them.
            pause: 4
          - say: Lean on a wall, and let it take some of your weight. Spread your fingers wide.
            pause: 12
          - say: You may still hear crying. For this minute you do not have to solve it.
            pause: 15
          - say: Let a breath go out slowly, as if cooling a spoonful of food. Do that a few more times.
            pause: 25
          - say: Ask whether your hands could be gentle now. If so, go back in slowly. If not, look in from the doorway, and ring someone.
            pause: 6
      - type: text
        text: |
          The first time Osvaldo did this, at four in the morning, he sat on the stairs feeling that he had deserted his daughter. She was still screaming when he went back. But he picked her up softly, which five minutes earlier he could not have promised.
      - type: exercise
        kind: steps
        title: Know it before you need it
        intro: Fit this to your home and the age of your child.
        question: Where does the child go, what do you say, where do you go, and who could you ring?
      - type: text
        kind: caution
        text: |
          If you fear you will hurt your child, get another adult there and use ‘Need help now’. A child who has been shaken or hurt needs emergency care at once, even if they seem fine. Get urgent medical advice, too, for an unusual cry or a baby who seems ill.
  - id: keeping-your-cool-with-children-feeling-and-limit
    title: ‘You wish we could stay, and we’re going home’
    minutes: 5
    blocks:
      - type: text
        text: |
          At the playground gate, a four-year-old is lying on the ground. Her grandfather, Phil, can see two options. He can tell her that she is being silly and there is nothing to cry about. Or he can give her ten more minutes, and go through it all again then.

          Those look like opposites, yet they share an aim, which is to make the crying stop. One tries to cancel the feeling and the other cancels the limit. A lot of adult temper comes from needing a child to obey and also to agree that it is fine.

          There is a third way, in which the child keeps the feeling and you keep the decision. Phil crouches down. ‘You were having such a good time. It’s rotten to stop.’ He waits a moment, so that it can land. ‘And it’s time to go. Walking or carried?’

          She is carried, howling, as far as the chemist’s. So it has not worked, if working means silence. But he has not shouted or backed down, and he feels oddly steady. She has heard that her feeling has a name and does not frighten him.
      - type: text
        heading: Where it goes wrong
        text: |
          The usual slip is to gabble the first half. ‘I know you’re sad but’ fools nobody. Try to recall really wanting something, and let that into your voice. The other slip is to go on explaining. Give the reason once, as a child in full cry cannot take in a second one.

          Older children need it drier. A fourteen-year-old may loathe being told what she feels, and accept ‘Yes, I’d be annoyed too. The phone still stays downstairs.’

          If they hit or run for the road, stop them first and find the words afterwards. And when you have no words left, a sympathetic ‘I know’ while you carry on buckling the straps contains both halves.
      - type: exercise
        kind: record
        title: Both halves, ready made
        intro: Take a limit that gets a protest most days.
        fields:
          - label: What my child wants at that moment
          - label: How I could say that back as if I meant it
          - label: The limit, in under ten words
          - label: A small choice I can offer inside it
      - type: text
        kind: caution
        text: |
          If an older child’s violence frightens you, or another adult at home does, holding firm alone may be unsafe. Get outside support. ‘When a relationship is harming you’ says how.
  - id: keeping-your-cool-with-children-worst-half-hour
    title: It is always ten past eight
    minutes: 5
    blocks:
      - type: text
        text: |
          Keep track of when you shout, and you may find that your bad character has a timetable. In many homes most of it falls in one slot, such as leaving for school, the stretch before dinner or the bath.

          Each night you resolve to be more patient tomorrow. But patience is the very thing that runs out at that hour. When trouble is this predictable, it is more effective to change the hour so that it needs less.

          Begin by watching it once, like a visitor. Nomvula, who has three children and a bus to catch, would have said that the whole morning was chaos.

          On inspection it is fine until the television goes off. Then there are six shoes to find, in a narrow hall, while she is still making lunches and calling orders from the kitchen. She has had nothing to eat.
      - type: text
        heading: Move things before you try to move people
        text: |
          Look for jobs that could happen at another time, and for standards that could be lowered. Look at the order, too. A child asked to leave something nice for something dull will resist every day. Put the dull thing first, and the nice thing does the pulling for you.

          In Nomvula’s new version, the television goes on only when shoes are on. Lunches are made the night before. The youngest sleeps in tomorrow’s T-shirt, which she has decided not to tell her mother. She eats a banana before waking anyone.

          For three days it is worse, because children protest at any new system. By the second week, shoes are going on with startling speed. The lunches have crept back to the morning, as she is too tired at night. She shouts on about one day in five.

          Some of the squeeze may come from too little money or too few adults, and no rearranging will cure that. Even so, one moved job can be the difference between a tight half-hour and an impossible one.
      - type: exercise
        kind: choose
        title: One alteration
        intro: Picture your own worst slot, and the exact point at which it tips. Give any change a week before judging it.
        question: What might take some of the pressure off?
        options:
          - Feed the children sooner
          - Feed myself sooner
          - Shift one job to a quieter time
          - Put the dull task before the fun one
          - Give the thing that always gets lost a box by the door
          - Keep two children apart for that stretch
          - Go over and speak instead of calling from another room
          - Stop insisting on something that does not matter
  - id: keeping-your-cool-with-children-reconnecting
    title: Going back in after you have yelled
    minutes: 5
    blocks:
      - type: text
        text: |
          The house has gone quiet, and you keep seeing their face. Guilt at this point tends to suggest one of two things. You could act as if nothing happened and be extra nice at dinner. Or you could go in and tell them what a terrible parent you are.

          The first leaves a child to explain it alone, and children usually decide that they were the cause. The second gives them the job of comforting you. What they need is smaller than either. They need to hear that it happened, that it was yours, and that you are still theirs.

          Wait until you are properly calm, or the apology will turn back into the telling-off.
      - type: text
        kind: example
        text: |
          On the landing, Ozan tries it over. ‘I’m sorry I shouted, but if you’d listened the first time.’ He can hear where that is heading.

          He sits on the floor by his son’s bed. ‘I shouted very loudly, and I think it scared you. I’m sorry. Looking after my temper is my job.’ His son, who is seven, goes on fitting bricks together and does not look up. Ozan stays. After some minutes he is handed a wheel and told to find another one like it.
      - type: text
        text: |
          That wheel is the reply. Children often come back through play, and teenagers through a remark about something else entirely. Do not ask for a hug or to be told that it is all right. Let them take the time they take.

          Saying sorry costs you no authority. The rule about felt pens on the wall still stands, and you can return to it later, separately. Meanwhile they have seen how a person owns up.

          If they are already asleep, or you cannot face it tonight, breakfast is not too late.
      - type: exercise
        kind: prompts
        title: Three short sentences at their level
        intro: Use a recent time, and words your child would understand. If this turns into an attack on yourself, leave it there.
        questions:
          - How would you say what you did, and that it was not their fault?
          - What does your child like doing with you that could come next?
      - type: text
        kind: caution
        text: |
          Apologies wear thin if nothing changes. When you shout most days, or your child seems wary of you, ask a doctor about parenting support and about your own mood. Never make it your task to smooth over another adult’s frightening behaviour. For that, read ‘When a relationship is harming you’.
