id: becoming-a-parent
framework: IPT
level: 3
concerns: [low mood, stress, relationships]
topics: [parenting, change]
title: Becoming a parent
summary: Adjust to life with a baby as it really is, keep other adults on your side, and know which changes need care quickly.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: becoming-a-parent-the-gap
    title: You were going to be the kind who took the baby everywhere
    minutes: 5
    blocks:
      - type: text
        text: |
          Before the baby, there was a picture. You may not have known that you had one until it failed to come true. It had a certain kind of birth in it, a way of feeding, and a version of you who was tired but amused.

          With any other upheaval, you could say that it was not what you had hoped. Here, each complaint seems to be about the child. So you add ‘but I wouldn’t change it for the world’, quickly, before anyone can look worried. Other new parents do the same, and each goes home thinking that the rest are fine.

          It helps to treat the baby and the job as separate things. You can love one and dislike a good deal of the other. You have also lost a life in which you were good at things and could leave the house on a whim. Missing it is part of changing roles, and the missing tends to ease sooner when it can be said.
      - type: text
        kind: example
        text: |
          Temi went through four years of treatment to have her son, so she feels that she has signed away the right to mind anything. She had pictured breastfeeding in cafés. Feeding did not work out, and he screams in the pram.

          When an aunt asks if she is loving every minute, she is too tired to lie. ‘About ten minutes a day.’

          ‘As many as that?’ says the aunt, and tells her some things about her own first winter that nobody in the family has heard.
      - type: text
        text: |
          The picture was drawn by someone who had never met this baby. Often it also assumed help, money or health that you turned out not to have. Falling short of it is poor evidence about you.

          See if you can say one true sentence to one adult, and leave off the reassuring ending. Typing it here with one thumb is a start.
      - type: exercise
        kind: record
        title: The picture and the real thing
        intro: Choose an everyday part of it. If the birth was frightening, keep that for a talk with a midwife or doctor.
        fields:
          - label: What I thought it would be like
          - label: What it is like
          - label: What I miss from before
          - label: Anything good that was never in the picture
          - label: Who could hear this without panicking
      - type: text
        kind: caution
        text: |
          When there have been no good minutes for a couple of weeks, or you feel a failure most of the time, tell a doctor or your baby’s nurse. If you think of harming yourself or the baby, go straight to ‘Need help now’.
  - id: becoming-a-parent-slow-bond
    title: Looking after a small stranger
    minutes: 6
    blocks:
      - type: text
        text: |
          Everyone said that you would feel it the moment you held them. What you felt may have been closer to politeness. Plenty of parents start there, whether they gave birth, stood by or adopted, and very few mention it.

          This is a relationship, with someone you have only lately met, who cannot yet give much back. Like others, it often grows from getting to know the person. Meanwhile, what reaches your baby is being fed, held and answered. That care counts in full, whatever you feel while giving it.

          The snag is that shame makes you step back. Ulrich passed his daughter to his wife whenever she cried, since his wife seemed to have the feeling. So he got less practice, and felt more of a visitor.

          At two months he took over the morning wash. For weeks it was a chore. One day he heard himself tell a nurse, with some heat, that she prefers the other shoulder.

          If the distance troubles you or is not shifting, tell your baby’s nurse or a doctor. They hear it often, and low mood, which can be treated, is a common cause. Feeling that the baby would be better off without you needs help the same day, through ‘Need help now’.
      - type: audio
        title: Finding out who this is
        script:
          - say: Keep your eyes open for this, and never play it while driving. If you are sleepy, lay the baby on their back in the cot first. Stop when either of you has had enough.
            pause: 5
          - say: There is nothing you are meant to feel. Look at one hand, and see what it is doing.
            pause: 15
          - say: Now the face. If they are awake, see where they are looking.
            pause: 15
          - say: Tell them one thing you have noticed, in your ordinary voice. Then leave a gap, as you would for anyone.
            pause: 20
          - say: If a sound or a wriggle came, answer it. If they looked away, they are having a rest.
            pause: 15
      - type: exercise
        kind: prompts
        title: What you know already
        intro: Answer as if briefing a babysitter.
        questions:
          - What does this baby like or object to that a stranger would not guess?
          - Which bit of the day together do you mind least?
  - id: becoming-a-parent-allies
    title: The contest over who is more tired
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I was up three times.’

          ‘I’ve done a nine-hour shift.’

          ‘You got to eat lunch sitting down.’

          It can be a partner, your own mother or a friend who has moved in to help. Whoever shares the baby with you, you are likely to have this conversation. There is more work than two people can do, and each sees all of their own part and a fraction of the other’s. Both honestly conclude that they are doing most of it.

          Underneath, each is asking to have their effort noticed. But it feels as though there is one lot of sympathy in the house, and that whoever wins it gets the nap. So neither can afford to give any.

          Try granting theirs before you mention yours.

          ‘I was up three times.’

          ‘Three. That’s brutal. I’m finished as well. How do we get to bedtime?’

          Now the shortage is the enemy, and there are two of you facing it.
      - type: text
        heading: Two ways to fasten a nappy
        text: |
          The other thing that splits allies is one becoming the expert. The expert corrects, the learner hangs back, and soon one is overloaded and the other feels useless. Agree on the matters of safety, such as how the baby is put down to sleep. Beyond those, whoever is holding the baby does it their way, and the other may need to leave the room.

          Sometimes the split really is unfair, and kind words should not paper over that. ‘Sharing the load at home’ deals with it. Raise it by daylight, as nothing said at four in the morning should go on the record.
      - type: exercise
        kind: rate
        title: Something you saw them do
        intro: Bring to mind whoever shares the care, even for a few hours a week.
        question: How much do the two of you feel like one side right now?
        low: Opponents
        high: Firmly together
        task: Go through their last day and night as they lived it. Find one thing they did that got no mention. Tell them you noticed, or save it for when they are awake, and add nothing about your own day.
      - type: text
        kind: caution
        text: |
          Abuse can begin or worsen around a birth, and tiredness never explains it. If you fear for yourself or the baby, set teamwork aside and open ‘When a relationship is harming you’.
  - id: becoming-a-parent-visitors
    title: They hold the baby while you make the tea
    minutes: 5
    blocks:
      - type: text
        text: |
          Nine days after a caesarean, Valentina is on her feet looking for biscuits. Her father-in-law has had the baby for an hour and is explaining that she picks him up too much. He will go home believing that he has been a great help.

          A birth hands out new roles all round, and nobody is told what theirs is. Grandparents are beginners too. They want to matter, and the only things they have to offer unprompted are their arms and what they did thirty years ago. When you do it differently, they may hear that they did it wrong.

          That is why a limit tends to go down better with a part attached. ‘Come at two, for an hour. Could you bring that lentil thing? Nobody else makes it properly.’ Terms are far easier to set before a visit than during it. If there are two of you, each can speak to their own family.

          Valentina’s husband asks his father to take charge of the pram, which has a bad wheel, and of the weekly shop. He does both with great seriousness. He still says that the baby is spoilt.
      - type: text
        heading: Which advice to answer
        text: |
          Most of it can pass with ‘You may be right.’ Keep your firmness for safety, such as sleeping position, smoke or visiting with a cold. It can save face to say, ‘The advice has changed since we were small, and we’re going by the new.’

          In many families a relative moves in for the first month, and that can be a blessing. You might also be longing for more visitors than you get. The test is the same for any custom, which is whether you are more rested when they leave. On a day when you cannot face asking anything, take the baby to the bedroom for a long feed.
      - type: exercise
        kind: choose
        title: Terms for the next visit
        intro: Think of who is coming soonest.
        question: What would you like them to be told beforehand?
        options:
          - Please message before setting off
          - An hour is about our limit
          - Bring food, and make your own drink
          - When the baby cries, hand them back
          - Hold the baby while I wash or sleep
          - Ask how I am, too
          - We are not ready yet, and will send pictures
      - type: text
        kind: caution
        text: |
          A relative who rules the house through fear, or keeps your baby from you, will not be managed by tact. See ‘When a relationship is harming you’.
  - id: becoming-a-parent-other-adults
    title: Never alone, and nobody to talk to
    minutes: 5
    blocks:
      - type: text
        text: |
          At four in the afternoon a delivery driver asks how you are, and your voice comes out rusty. You have been touched and needed since dawn. You have not had one exchange with a person who knows your name.

          Your old life probably supplied adults without your arranging it. That supply stopped at the very time you took on something hard and new. With nobody to say ‘Mine does that too’, every difficulty looks like your own doing.

          The usual advice is to join a baby group, and some people love them. Others find a room of strangers with nothing in common but the month they gave birth. It is only one source, and what you are after is more modest than friendship. Aim for one adult voice before the middle of the day.
      - type: text
        kind: example
        text: |
          Ziad is at home with twins. He tries the singing session at the library, where he is the only man, and spends it changing nappies in the corridor. Three coffees with old friends get cancelled because of naps.

          What lasts is the things he cannot be late for. His grandmother, two time zones away, is propped against the toaster most mornings. A retired neighbour is generally in her front garden and likes to inspect the babies. And a mother from that corridor turns out to be awake at five as well, and sends messages that say only ‘Up?’
      - type: text
        text: |
          Arrangements with a fixed time and a clean shirt in them will keep falling through. Look for ones that can survive being forty minutes late or cut off mid-sentence.

          Friends without children may be keeping away out of respect. They often need telling that they are wanted, that the place is a tip, and that you would love to hear about something other than babies. On days when the door is beyond you, a recorded message still has a voice in it.
      - type: exercise
        kind: plan
        title: Tie an adult to something the baby does
        intro: Clock times are little use at present, so hang it on an event that comes round daily.
        ifPrompt: Which feed, walk or nap begins your loneliest stretch?
        thenPrompt: Whom will you ring, message or go past?
  - id: becoming-a-parent-prompt-care
    title: What should not be put down to having a new baby
    minutes: 6
    blocks:
      - type: text
        text: |
          All new parents are tired and tearful at times, which makes it easy to explain away something more. Depression and severe anxiety are common in the first year. They come to fathers, partners and adoptive parents as well as to those who gave birth, and they can be treated.

          Speak to a doctor, midwife or nurse within days if low mood, dread or rage has lasted two weeks, or sooner if it is getting worse. Do the same if you cannot sleep when you have the chance, keep reliving the birth, or are drinking to get through.

          Many parents get sudden unwanted thoughts of harm coming to the baby, even at their own hands, and are horrified. Such thoughts differ from wanting to act. Mention them if they stick, or make you avoid caring for the child.
      - type: text
        kind: caution
        heading: Get emergency help at once
        text: |
          - A parent is confused, hears or sees things, or holds strange or suspicious beliefs.
          - They are racing or elated and barely need sleep.
          - They think of suicide, feel the baby would be better off without them, or feel they might harm the baby.

          Call emergency services or use ‘Need help now’, even if it comes and goes. Another adult should stay with parent and baby.

          After a birth, heavy bleeding, fever, chest pain, breathlessness, a severe headache or a painful swollen leg also needs emergency care.
      - type: text
        heading: Often someone else sees it first
        text: |
          Tyrone never cried. He worked later and later, and sat outside in the van. His sister said, ‘You’ve not been yourself since about June. I’ll ring the doctor with you.’ He had kept quiet for fear of being thought an unfit father. The appointment turned out to be about how to support him at home, which is the usual aim.

          If you ever feel close to losing control, lay the baby on their back in the cot, step out for a few minutes and call someone. Never shake a baby.
      - type: exercise
        kind: steps
        title: Who gets called
        intro: Nobody reads what you save here, so if any of the above fits today, make the call now. Otherwise, get the list ready and show it to another adult.
        question: Whom would you contact, in order, if one of you seemed unwell?
        hint: Include someone who answers at night. One saved number is better than none.
