id: cooling-a-row
framework: DBT
level: 3
concerns: [relationships]
topics: [partners, anger, communication]
title: Cooling a row at home
summary: See how ordinary rows build between two people, agree some limits in advance, and find your way back to each other afterwards.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: cooling-a-row-winding-up
    title: From a bin bag to ‘like your mother’ in six moves
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Did the bin go out?’

          ‘I’ve been in for five minutes.’

          ‘I only asked.’

          ‘You never only ask.’

          ‘Because if I don’t, nothing gets done.’

          ‘You sound exactly like your mother.’

          Ask either of these two who started it, and they will point, sincerely, at the other. Each was only responding. We feel the full weight of what is said to us, while our own remarks seem light because we know the reasons for them. So each person returns what feels like an equal blow, and it lands as a harder one.

          As tempers rise, something else happens. What people say drifts away from what they feel. The one who asked about the bin was tired of being the person who remembers. The one in the doorway had been hoping for a hello. Both of those might have met with sympathy. They came out as accusations, and it is very hard to answer an accusation with understanding.

          Then neither feels understood, and a person who feels misunderstood says it again, louder.
      - type: text
        heading: Every other line is yours
        text: |
          Since each move feeds the next, the climb can be slowed from either side, without settling who began. Suppose the third line had been, ‘So you have. Hello.’ Or the fourth, ‘I know. I’m worn out and it came out sharp.’ The bin would still need taking out.

          One softer line is sometimes trampled, because the other person already had their next one loaded. It may take two in a row. Early moves are far easier to change than late ones, so it is worth knowing how your own rows open. Spotting the first two lines as they go by would be plenty for this week.
      - type: exercise
        kind: steps
        title: Your usual staircase
        intro: Choose a small, familiar row with someone you live with. Record your own part as a microphone would have heard it.
        question: Who says or does what, turn by turn?
        hint: Beside one of your turns, add what you were feeling underneath.
      - type: text
        kind: caution
        text: |
          This describes two people on an equal footing. If one of you threatens, controls or hurts the other, the person on the receiving end has not wound them up and shares no blame. ‘When a relationship is harming you’ can help you tell the difference.
  - id: cooling-a-row-ground-rules
    title: Terms for the next row, agreed over toast
    minutes: 5
    blocks:
      - type: text
        text: |
          When things are good between you, the last thing you want is to bring up arguing. So the subject of how you argue only comes up mid-argument, where ‘Don’t raise your voice at me’ is heard as another shot.

          It is worth risking ten minutes of a nice morning. A week after a row, people have often forgotten the topic. What they remember is the name they were called, or the door closing. If you can remove the one or two moves that do that lasting damage, you can afford to disagree.

          Open with one of your own. ‘I know you hate it when I follow you from room to room. I’d like to stop. Could we each pick something?’ That is a very different start from handing over a list of their faults.
      - type: text
        kind: example
        text: |
          Oscar and Naveen’s first try is ‘Be respectful’. It lasts until the next quarrel, which becomes a quarrel about what is respectful.

          Their second try has two rules that a stranger could check. Nobody mentions splitting up in the middle of a row. And whoever needs to leave the room says when he will be back. Naveen had not known that Oscar lay awake for nights after each ‘Maybe we shouldn’t be together.’ He had thought of it as a thing one says.
      - type: exercise
        kind: choose
        title: What you would offer first
        intro: Two or three rules are as many as an angry person can remember.
        question: Which would you be willing to be held to?
        options:
          - No threats to split up during a row
          - No name-calling or mimicking
          - Nothing serious after ten at night
          - Not while either of us is driving or has been drinking
          - Either can call a break, and is not followed
          - Things told in confidence are never used
          - Out of the children’s hearing
          - One subject at a time
      - type: text
        text: |
          Rules will get broken, so agree what happens then. A brief ‘Sorry, that one’s out’ from the person who slipped works best. Once you start policing each other, the rules become ammunition. You can also adopt one privately, if you are not ready for the talk.
      - type: text
        kind: caution
        text: |
          An agreement needs two people who are both free to say no. When the rules bind only you, or you are scared to raise the idea, leave this and look at ‘When a relationship is harming you’.
  - id: cooling-a-row-peace-offering
    title: An apology disguised as a plate of fruit
    minutes: 4
    blocks:
      - type: text
        text: |
          Forty minutes after the shouting, Nasir comes in and sets down a plate of sliced pear. He says nothing. His wife looks at it and says, ‘You think that fixes it?’ He takes himself off to the other room, and they lose the rest of the weekend.

          Very few people, while still upset, can manage a full apology. They send out something smaller first, to see if it is safe. It might be food, a feeble joke, a remark about the dog, or an unasked-for chore done rather loudly. These offers are easy to miss, as they are designed to be deniable.

          They are also easy to slap down. Two people seldom cool at the same speed, so the offer tends to arrive while you are still hot. And taking it can feel like agreeing that the matter is closed. But a person whose offer is refused feels foolish on top of angry, and the next one will be longer in coming.
      - type: text
        heading: Take the pear and keep the point
        text: |
          You can accept the wish to be friends again while the disagreement stays open. It helps to say both. ‘Thank you. I’m still upset, and I do want to talk about it later.’

          If you cannot get that far, let them know it arrived. ‘I can see you’re trying. I need a bit longer.’ Even eating a slice in silence is an answer.

          The next time, she moves her feet so that he can sit down. They get through the pear. The talk about his brother’s loan happens the following day, and goes better for being between two people who are on speaking terms.

          That later talk does have to happen. If there is only ever fruit, it is fair to say so.
      - type: exercise
        kind: prompts
        title: Learn the local language
        intro: Think about how the last few quarrels in your home came to an end.
        questions:
          - What does the other person do when they want to make up?
          - What do you do, and would they know that is what it means?
          - How could you answer an offer while you are still cross?
      - type: text
        kind: caution
        text: |
          Gifts and tenderness that follow threats or violence are often part of how abuse continues. You are under no duty to soften. There is more on this in ‘When a relationship is harming you’.
  - id: cooling-a-row-after-shutdown
    title: Coming back from behind the wall
    minutes: 5
    blocks:
      - type: text
        text: |
          Partway through an argument, some people go out like a pilot light. The words stop coming. You stare at a patch of floor, hearing ‘Say something’, and there is nothing there to say. You may look bored, while your heart is going like mad.

          This is often what being overwhelmed looks like, and it can seldom be pushed through. The other person cannot see inside, though. To them it seems that you have stopped caring at the very moment they most needed you to.

          The blankness itself may pass within an hour or so. What stretches it into days is usually something else. You are embarrassed, you do not know how to begin, and you expect the row to resume the instant you do. Being unable to speak has shaded into avoiding it, and that second part is where you have a choice.
      - type: text
        heading: You can return without an answer
        text: |
          Pania used to wait until she had worked out a complete reply, which could take until Wednesday. By then her girlfriend was frantic, and there were two things to fight about.

          Now she watches for the first sign that she is working again, which for her is noticing that she is hungry. She goes and sits in the same room. Then she says, ‘I went blank. I did hear you, about the money. I can do ten minutes now, if we go slowly.’

          Showing that something went in matters most, as it relieves the other person of having to say it all again. Pania also finds it easier side by side, so they often do it over the washing-up. On a bad day she sends the first sentence by text from the bedroom.

          Her girlfriend is sometimes sharp at first, having been left alone with it. ‘That must have been a horrible wait’ usually gets them past that.
      - type: exercise
        kind: record
        title: Your way back in
        intro: Prepare this now, while you have words.
        fields:
          - label: How I can tell that I am able to think again
          - label: Where I could put myself, before saying anything
          - label: My first sentence
          - label: What would help me stay this time
      - type: text
        kind: caution
        text: |
          Going quiet around someone you fear is a way of protecting yourself, and you should not force yourself out of it. In that case the module to read is ‘When a relationship is harming you’.
  - id: cooling-a-row-review
    title: Talking about Tuesday without having Tuesday again
    minutes: 6
    blocks:
      - type: text
        text: |
          It begins well. ‘About the other night.’ Then one of you says, ‘When you stormed off,’ and the other says, ‘I didn’t storm,’ and you are away.

          Attempts to go over a row mostly founder on the record. Upset people notice different things and remember them differently, so there will be two versions, and no referee is coming. A useful review lets both stand. It asks what the evening was like for each of you, and leaves the original dispute for another sitting.

          Wait until you can think about it without rehearsing your lines. Check that it is a good time for them too. Then take turns, speaking only of your own side: what state you were in beforehand, and which moment got to you.

          The listener has the harder job. Before giving your version, find one part of theirs that makes sense, and say so. You can do this truthfully even when you recall it otherwise. ‘If it looked as though I was laughing at you, I can see why you left.’
      - type: text
        kind: example
        text: |
          Nancy and her grown son, who has moved back home, fell out over a parking space. Two days later, in the garden, she learns that he had been turned down for a job that afternoon. He learns that ‘Whatever’ is what his father used to say.

          Then she adds, ‘But you did block me in,’ and feels the air change. ‘Sorry. That’s the row again.’ They pull up weeds for a bit. They come away with one small thing, that he will mention it when he has had bad news. The parking is still to be sorted out.
      - type: text
        text: |
          The word ‘but’ is a good warning bell, and so is any sentence you also said on the night. When you hear one, pause, or finish for the day. If the other person does not want to look back at all, your half is still worth doing alone.
      - type: exercise
        kind: prompts
        title: Your half of the review
        intro: Pick a row that is over and was not your worst.
        questions:
          - What state were you in before it began, and which moment hurt?
          - Which part of their reaction can you make sense of?
          - What is one thing you did that you can own, with no ‘but’ after it?
      - type: text
        kind: caution
        text: |
          When the same row returns every week and cannot be discussed, a couples or family therapist may help. Neither joint therapy nor a review like this is safe where one person is afraid of the other. Start with ‘When a relationship is harming you’.
