id: a-long-hard-day
framework: DBT
level: 2
concerns: [stress]
topics: [emotions, caring, work]
title: Enduring a long, hard day
summary: Get through a day you cannot shorten, with a place to go in your mind, words to lean on and one real break.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-long-hard-day-calm-place
    title: Somewhere to go while you stay in the chair
    minutes: 6
    blocks:
      - type: text
        text: |
          Three times a week, Ganesh spends four hours attached to a kidney machine. For part of that time he is in his uncle’s bicycle shop, in about 1985. He goes in by the side door. He smells the rubber, and works his way along the wall of spanners.

          The body responds a little to what you picture, which is why thinking of a lemon can make your mouth water. On a hard day you are probably picturing things already, mostly the hours still to come. You may as well give some of that time to a place that asks nothing of you.

          An ordinary spot you know well tends to work better than a perfect beach, because you have the details. Choose one with no bad history, or make one up.
      - type: audio
        title: In by the same door
        script:
          - say: This takes your mind elsewhere, so it is not for driving or any job that needs watching. Rest your open eyes on something, or close them. Come out whenever you wish.
            pause: 5
          - say: Think of a place where nothing is wanted from you. Begin outside it, and go in the way you always would.
            pause: 15
          - say: What is under you here? Notice whether the air is warm or cool.
            pause: 15
          - say: Listen for one sound that belongs to this place. There may be a smell, too.
            pause: 18
          - say: Find something you could touch, and get to know its surface.
            pause: 18
          - say: Settle wherever you would settle. Noises from the real day can go on outside.
            pause: 35
          - say: Now leave by the way you came. Feel what you are really resting on, and find one thing in this room to look at.
            pause: 8
      - type: text
        text: |
          Few people get a steady picture. Scraps are normal, and a remembered sound with no picture at all can serve. Using the same way in each time helps, until the door handle alone brings some of the place with it. On a crowded day, the handle may be all you have time for.

          Coming back can be a bump. Ganesh finds that the clock has moved only ten minutes, but they were ten he did not have to sit through. If your place turns sad or frightening, look about you and let it go for today.
      - type: exercise
        kind: record
        title: Directions for getting back there
        intro: Keep whichever details came most easily.
        fields:
          - label: The place
          - label: The way in
          - label: The clearest sound, smell or surface
          - label: A point in my day when I could safely visit
  - id: a-long-hard-day-believable-line
    title: What a good corner coach would say
    minutes: 4
    blocks:
      - type: text
        text: |
          By two in the afternoon, with both children being sick and the washing machine full, Freya has said ‘I can’t do this’ perhaps two hundred times. She has said it while doing it.

          Most of us keep up a mutter on a hard day, and we seldom choose the words. They matter all the same. If another person followed you about saying ‘You can’t do this’, you would expect to tire sooner.

          So she tries a line from a mug: ‘You are amazing and you’ve got this.’ A voice in her head replies at once that she has sick in her hair. That is the trouble with grand encouragement. Anything you do not believe invites an answer, and now you have a debate to run as well.
      - type: text
        heading: Lower it until it holds
        text: |
          Think of the coach in a boxer’s corner, between rounds. She never claims it is going wonderfully. She admits what is happening and gives one instruction.

          A line that lasts usually has those two parts. It grants that this is hard, and it says something small that cannot be denied. It makes no promise about how things will turn out, since the day might break that promise by teatime.

          Test yours by saying it once and listening. If you hear ‘No, I’m not’ or ‘No, it won’t’, make it more modest. You are after a grudging ‘I suppose so.’ Many people find it lands better with their own name in it, as if from someone standing beside them.

          Freya ends up with ‘Rotten day, Freya. Next sheet.’ She does not try to stop the old line. She lets it be the cue for the new one, and says hers slowly, in a low voice. The same words barked would be one more person shouting at her.

          When a sentence is more than you can muster, ‘next’ or ‘steady’ can carry the tone alone.
      - type: exercise
        kind: choose
        title: Listen for the heckler
        intro: Say each of these to yourself. Keep any that get no argument, or write a better one.
        question: Which could you believe at the worst point of the day?
        options:
          - This is hard, and I am doing it
          - It only has to be done, never mind how well
          - Only as far as the next drink of water
          - I have been this tired before
          - Slowly still counts
          - Today has an end
          - Anyone would find this heavy
  - id: a-long-hard-day-borrowed-words
    title: Words worn smooth by other people
    minutes: 5
    blocks:
      - type: text
        text: |
          In a corridor outside an operating theatre, two strangers are waiting. One moves her lips through a prayer she has said every day for sixty years. The other has no faith at all. He is going through the words of a song his father used to sing in the van, and when he gets to the end he starts again.

          They would disagree about whether anyone is listening, and that is no small difference. But some of what they are getting is the same.

          Words known by heart need no composing, at a time when you could not put a sentence together. They have a pace of their own, usually slower than fear. And they have been used before. Whoever made them, and all who have said them since, had days like this one. Saying them puts you in a long line of people.
      - type: exercise
        kind: prompts
        title: What do you already carry?
        intro: It could be scripture, a verse from school, a lyric or something a relative always said. Any language will do, and so will half a line, wrongly remembered.
        questions:
          - Which words have stayed with you?
          - Whose voice do you hear them in, or who else has leaned on them?
          - At what point in a hard day would you want them?
      - type: text
        heading: Choosing and using them
        text: |
          Be wary of sayings that tell you off. ‘Others have it worse’ and ‘Everything happens for a reason’ can leave you more alone than before. The ones that bear weight tend to admit the trouble. Many old prayers and songs are largely complaint.

          If you pray, notice how different prayers leave you. Going round and round on ‘Why me?’ may wind you tighter. Asking for strength for the next hour, or for company in it, may sit differently. If religion has hurt you, leave it out entirely. A football chant has got people through a great deal.

          Do not wait to be moved. On the worst days the words may feel like dry biscuit, and people who have prayed all their lives report the same. They say them anyway, in whatever pause the day offers, such as waiting for a kettle.

          The words are there for company. If you feel you must repeat them, or get them exactly right, to stop something bad happening, leave this practice and mention that to a doctor.

          Say yours once today, at the speed you would use for a child.
  - id: a-long-hard-day-short-holiday
    title: Twenty minutes of not being in charge
    minutes: 5
    blocks:
      - type: text
        text: |
          Frances does get breaks. When her wife, who has dementia, dozes after lunch, she sits down with a cup of tea and orders the pads. Then she reads about what the next stage will be like. She cannot understand why she gets up as tired as she sat down.

          Her body has been in a chair, but she has stayed on duty. Much of the strain of a long day comes from being the one who copes, always listening out and thinking a step ahead. That can carry on through any amount of sitting.

          A holiday, even a very short one, means resigning for a while. For twenty minutes you are not being brave or sensible, and you are not improving. If it would look good on a list, it probably does not count.
      - type: text
        heading: What makes it possible
        text: |
          You can only let go if something else is holding on. An alarm can watch the time. If a person depends on you, they need to be safe first, whether asleep within earshot or with someone else. Pick a slot in which nothing will be made worse by waiting.

          Then mark the border. Go to a different seat, or get under a blanket in your clothes. Do something useless that you like and can stop.

          Guilt will very likely come too, pointing at the things undone. Waiting until they are finished would mean never going, because on this kind of day they do not finish.

          Frances takes to sitting on the back step with the door ajar and a magazine about film stars. The first time, she lasts seven minutes. The second time she cries, which often happens when the effort stops. By the following week she has opinions on a divorce in Hollywood, and the afternoons seem a bit less long.

          Some days have no twenty minutes in them. Three, behind the bathroom door, can be taken in the same spirit.
      - type: exercise
        kind: plan
        title: Book it
        intro: Look over today or tomorrow for a gap when nobody will come to harm.
        ifPrompt: What will tell you that the gap has come?
        thenPrompt: Where will you go, and what useless thing will you do there?
      - type: text
        kind: caution
        text: |
          Short breaks cannot make up for a load that is too big for one person. If nearly every day is one to be endured, tell a doctor so in those words, and ask what practical support exists.
