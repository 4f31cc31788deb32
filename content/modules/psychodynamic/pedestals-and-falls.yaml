id: pedestals-and-falls
framework: PSYCHODYNAMIC
level: 3
concerns: [relationships]
topics: [partners, friendship]
title: Pedestals and falls
summary: See what you are hoping for when someone seems perfect, and keep hold of a decent person after they turn out not to be.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: pedestals-and-falls-hope
    title: Three weeks in, and she is the answer to everything
    minutes: 5
    blocks:
      - type: text
        text: |
          It might be a lover, a teacher or a new friend. You have met a handful of times, and the world has been repainted. You save up things to tell them. You feel that with this person near, you could finally be who you were meant to be.

          Enjoy it. Most close bonds begin with some overrating, and few would get started without it. Only go slowly with anything hard to undo, like lending money or moving in, above all if they are hurrying you.

          But notice how little you know. You have perhaps a dozen facts, and yet the portrait is complete. The rest of the paint came from you. That makes it a poor guide to them and a very good guide to what you have been missing.

          To read it, look at your daydreams, and watch yourself in them for a change. What has stopped being a problem? Perhaps you never have to explain yourself. Perhaps you are never bored, or someone else knows what to do.
      - type: text
        kind: example
        text: |
          Stella has met a woman at the allotments who wears a man’s hat and says what she thinks. Within a month Stella is picturing the two of them driving across Spain.

          She notices that in these scenes she is never dithering. The friend decides, and Stella is swept along, laughing. Since her divorce she has had to make every choice alone, down to the light bulbs. She does not actually know if the woman can drive.
      - type: text
        text: |
          The hope deserves respect. The risk lies in handing it to someone as a job, without telling them. Sooner or later they will have a dithering day of their own, and it will feel like a broken promise.

          Knowing what the job is lets you share it out. Stella might ask her son to help choose the boiler. She might also get curious about the woman under the hat. One real question, next time you meet, is a way to start on that.
      - type: exercise
        kind: record
        title: The post you have given them
        intro: Use someone who dazzles you now, or who once did.
        fields:
          - label: What I have really seen them do
          - label: What I have filled in
          - label: What would be over for me, if they were all that
          - label: Another place a little of that could come from
            hint: Leave this one if you only want to look today
  - id: pedestals-and-falls-unavailable
    title: Why the one who texts back seems dull
    minutes: 5
    blocks:
      - type: text
        text: |
          Two people are interested in Yun. One rings when he says he will. The other is wonderful about one week in four, and is not really over someone else. Yun knows which his friends would pick. But with the first he feels nothing much, and with the second he feels alive.

          It is worth asking what that aliveness is made of. When Yun looks, a good deal of it is waiting, studying messages and wondering what he did. Then comes a warm evening, and a relief so strong that it seems it must be love.

          We learn what love feels like from whoever we first loved. If that person was often busy, sad or elsewhere, then longing may be part of the flavour. Someone who is plainly there does not taste of it. And a distant person offers what a willing one cannot, the chance to play the old game again and this time win.
      - type: text
        heading: The safety of a closed door
        text: |
          There may be a second attraction. As long as the other person is holding back, you can want closeness with your whole heart and never have to undergo it. You are not looked at for long. Nobody needs you. Any doubts of your own stay out of sight, since they are doing the doubting.

          One clue is what happens when such a person does turn round. If you have ever gone off someone within days of getting them, some of the distance may have been yours.

          These are only possibilities. Sometimes it is bad luck, and a kind person can also be wrong for you. You cannot order yourself to feel a spark. You can allow that calm may not be the same as nothing, and give it a little longer before you decide.
      - type: exercise
        kind: prompts
        title: What the spark is made of
        intro: Think of friends as well as lovers. One answer is plenty to be going on with.
        questions:
          - With the people who have gripped you most, what did you spend most of your time doing?
          - Is that a feeling you knew before you met any of them?
          - What is uncomfortable about being with someone who clearly likes you?
      - type: text
        kind: caution
        text: |
          No pattern of yours makes you to blame for being mistreated. If the cold spells come with fear or control, go to ‘When a relationship is harming you’.
  - id: pedestals-and-falls-wiped-out
    title: Eight good years, and then she forgot the scan
    minutes: 6
    blocks:
      - type: text
        text: |
          Your friend knew the date, and she did not ring. By evening something has happened that goes beyond being hurt. You can see now that she has always been selfish. The time she sat up with you all night was probably for show. You feel cold, clear and finished.

          The mark of this state is that it changes the past. You can recall the good times as facts, but you cannot feel that they were real.

          Small children seem to see people this way, with a lovely mother and a horrid one who take turns. It is a long job to grasp that they are the same woman, and under enough hurt any of us can lose hold of it.

          Making her all bad is a relief. It is far more painful to be let down by someone who loves you, because then you still need her.

          The clearness feels like insight, and it urges you to act. If you can, send nothing final until you are able to remember one good thing with some warmth. You may still be angry then, and you will be angry with the whole person.
      - type: audio
        title: The same face in both pictures
        script:
          - say: Choose a small let-down by someone who is safe and mostly good to you. Eyes open is fine. Don’t do this while driving, and drop it if it gets too sharp.
            pause: 8
          - say: Let one hand stand for what they did. It happened, and you mind.
            pause: 15
          - say: Let the other hand stand for one particular time when they were good to you. Recall where you both were.
            pause: 20
          - say: If something says that it didn’t count, notice that, and keep the picture a little longer.
            pause: 15
          - say: Now feel both hands at once. Say their name. One person did both of these things.
            pause: 20
          - say: See what feeling comes. It may be sadder than before, or there may be no change today. Let your hands go loose.
            pause: 8
      - type: exercise
        kind: plan
        title: For the next cold, clear evening
        intro: Leave yourself something to find when the good has gone missing.
        ifPrompt: What words in your head tell you that someone is being rewritten?
        thenPrompt: What will you hold off doing, and which memory will you try?
      - type: text
        kind: caution
        text: |
          Some single acts, such as violence or a threat, should change everything. Do not balance those against good times. Read ‘When a relationship is harming you’.
  - id: pedestals-and-falls-staying
    title: He is kind, and he will never ask a follow-up question
    minutes: 5
    blocks:
      - type: text
        text: |
          At about eighteen months, Savita usually leaves. That is when she finds the flaw. One man was tight with money and one said ‘pacific’ for ‘specific’. This one listens to her account of a hard day, says, ‘Oh dear,’ and starts the dinner.

          She has told him that she would like more, and he has tried. He now says, ‘Oh dear, that sounds bad.’ It is becoming clear that this is roughly who he is.

          Disappointment feels like news that you chose wrongly. Yet it comes in every close bond that lasts, at the point where the person you imagined wears through and the actual one shows. If you always go then, the ideal is never given up. It moves on to somebody you have not met yet.

          Staying involves a small bereavement. Something you dearly wanted is not going to come from this person. People who skip the sadness often stay in body only, running a long campaign of improvement or keeping one eye on the door.
      - type: text
        heading: What is on the other side
        text: |
          An imagined person can only give you what you have already thought of. A real one has things you did not order. Savita takes her hard days to her sister now. She has also begun to notice that on those days the dinner is always her favourite.

          It occurs to her that he must have found her out too, some time ago, and has not mentioned it. She is at twenty-two months and does not know what will happen.

          Not every lack should be lived with. Ask whether the person is honest, cares when you are hurt and leaves you free. Even then you may choose to go, and ‘Wondering whether to stay’ can help you think.
      - type: exercise
        kind: rate
        title: Suppose they never change
        intro: Bring to mind a decent friend or partner, and a shortcoming that does you no harm. Start with a tiny one if you like.
        question: How much warmth do you feel towards them right now?
        low: None I can find
        high: A great deal
        task: Say to yourself, ‘They will probably always be like this, and I wish they weren’t.’ Let that be sad for a minute. Then think of something they have put up with in you.
      - type: text
        kind: caution
        text: |
          Being frightened, belittled or controlled is no ordinary disappointment, and ‘When a relationship is harming you’ is written for it. If bond after bond goes from perfect to ruined and leaves you desperate, a therapist can help with that pattern.
