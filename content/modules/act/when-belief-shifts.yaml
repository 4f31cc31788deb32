id: when-belief-shifts
framework: ACT
level: 3
concerns: [low mood, anxiety]
topics: [identity, purpose, change]
title: When your beliefs shift
summary: Live with doubt about a faith or a cause, work out what you still stand for, and decide which rituals and people to keep close.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-belief-shifts-doubt
    title: The line you can no longer say aloud
    minutes: 5
    blocks:
      - type: text
        text: |
          Everyone around you is saying the words, as you have a thousand times. Today one line sticks. You move your lips through it and hope that nobody saw.

          It might be a prayer, or the creed of a movement you have given years to. Either way, doubt can feel like an emergency, because so much is built on top. Your friends may rest on it, and your idea of where your dead have gone.

          So you try to get it settled. You may throw yourself in harder, or sit up reading the case against. These look like opposites, but they can be doing the same job. Both promise to end the sick feeling of not knowing by tonight.
      - type: text
        kind: example
        text: |
          For a year Solomon has watched debates on his phone after the house is asleep. A good speaker can make him certain until about lunchtime. He has been certain in both directions.

          One night he notices that he is no longer listening to the arguments. He is only checking whether his stomach has unclenched. He turns the phone over and says, to the ceiling, ‘I don’t know at the moment.’ It is the first thing he has said on the subject that he is sure is true.
      - type: text
        text: |
          Making room for doubt does not decide where it leads. Some people come through with a deeper faith, some with a different one and some with none. Many traditions have a long history of doubters who stayed.

          What it gives you is time. A question this large can be thought about far more honestly when the answer is not needed as a painkiller. Meanwhile you can cook, keep your promises and be decent to people, with the matter open.
      - type: exercise
        kind: rate
        title: Leave it open until morning
        intro: Pick one thing you are unsure of. Choose from the edges if the centre is too frightening.
        question: How willing are you to leave it unanswered for one more day?
        low: I must know now
        high: It can stay open
        task: Put the question into one sentence. Find where it sits in your body and rest a hand there. For a minute, let each side offer its arguments and reply to neither.
      - type: text
        kind: caution
        text: |
          If you lose hours to repeating prayers, confessing or testing what you believe, or you live in terror of punishment, see a therapist. You can ask for one who will not steer you into a faith or out of it.
  - id: when-belief-shifts-what-lasts
    title: She still takes soup to the sick
    minutes: 5
    blocks:
      - type: text
        text: |
          Samira had always been told that without belief there would be no reason to be good. So when hers thinned, in her fifties, she waited with some dread to become selfish.

          Then a neighbour came home from hospital, and she found herself on his step with a pan. She could no longer have told you why one ought to visit the sick. She had chopped the onions anyway.

          A belief says how things are. A value is a way you want to act. When you learn the two together, they seem to be one piece, and a crack in the first looks sure to bring down the second.

          Yet a belief needs to be true, while a value only needs to be chosen. You can go on caring about mercy or fairness with no proof in your pocket.
      - type: text
        heading: Look at your best moments there
        text: |
          To find what may last, think back to when you were most glad to belong. Watch what you were doing. Perhaps you were making room at a table, or standing in the rain for someone else’s wages, or being quiet before something larger than yourself.

          Look at the doubt too. People often begin to question a teaching because of something it taught them. It told them to be truthful, or to side with the outcast, and they took it seriously. In that case the value has been with you through the whole change.

          This holds as well if you are moving into a faith, and fear losing the person you were before.
      - type: exercise
        kind: prompts
        title: What came through with you
        intro: Answer from memory of real days, and leave the theory aside.
        questions:
          - When you were at your best in the old belief, what were you doing?
          - What have you gone on doing, though nobody requires it now?
          - Where could you do a little of that today?
      - type: text
        text: |
          A chosen value can feel flimsy beside a commandment. Samira misses the sense that the soup was seen from above, and nothing has replaced it. That is a loss to be mourned. On a day when it is all you can feel, skip the questions and notice one decent thing your hands do out of habit.
  - id: when-belief-shifts-rituals
    title: Friday still comes round
    minutes: 5
    blocks:
      - type: text
        text: |
          The body keeps its own calendar. Long after your views have changed, you may wake for a dawn prayer, or pause before eating, or feel something is missing as the light goes on a certain evening.

          The mind tends to offer two choices. Do it properly and mean every word, or give it up, since anything else is hypocrisy. You can hear that rule without signing it.

          A ritual does several things at once. It states a belief, certainly. It also marks time, slows you down, gathers people and links you to those who did it before. When one strand goes, it is worth seeing what the others were holding up.
      - type: text
        kind: example
        text: |
          Two sisters have lost the same faith. Yael lights the candles every Friday, without the blessing, and thinks of their grandmother’s hands. It is the one moment in her week when she stops.

          Sadie tried that and felt twelve years old and watched. She has given the candlesticks away. For a while Fridays were oddly bleak, so now she swims then.
      - type: text
        heading: How to tell which is yours
        text: |
          Discomfort will not tell you. Keeping a ritual may bring a feeling of fraud, and leaving it may bring guilt. You can expect a twinge on any road.

          Ask what the choice is serving. Do you keep it because you love something in it, or because you dread what happens if you miss? Have you dropped it because it is finished for you, or because it makes you cry?

          Often you can only find out by doing it once and paying attention. Treat the result as good for this season. People take things up again after twenty years. And where a rite is reserved for believers, sitting that part out can be your way of respecting it.
      - type: text
        kind: caution
        text: |
          Where being seen to skip a practice could get you threatened or turned out, keeping it up for safety is a sound reason. Let any change be an inward one for now, and read ‘When a relationship is harming you’ in private.
      - type: exercise
        kind: choose
        title: For the next time it comes round
        intro: Think of one practice, such as a prayer, a feast or a yearly march.
        question: What will you try, once?
        options:
          - Do it as always, with my doubts present
          - Keep the actions and change the words
          - Keep the food or the music
          - Go along for the people, and stay silent in places
          - Put something new in the same hour
          - Do it a last time, knowing it is the last
          - Decide nothing, and notice how that hour feels
  - id: when-belief-shifts-believers
    title: ‘I’m praying for you’, says your aunt
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘We missed you on Sunday. I’m praying for you.’

          ‘Please don’t. Have you ever looked into who actually wrote that book?’

          Forty minutes later you are both shaking, and you never did ask about her knee.

          After a change of belief there is often a fierce wish to be understood. You did not do this lightly, and if you could only lay out the steps, they would see. But to follow your steps they would have to put their own footing at risk. They may also be truly afraid for you. Being understood may be the one thing they cannot offer.

          That leaves a question you can answer alone. If she never agrees, what sort of niece or nephew do you want to be?
      - type: text
        heading: The same call again
        text: |
          ‘We missed you on Sunday. I’m praying for you.’

          ‘I know you are. I won’t be coming to services, Auntie, but I don’t want to lose you. How’s the knee?’

          You have pretended nothing. The urge to argue is still there, hot in the throat, and you are letting it be there while you do what you rang for.

          There is a practical snag as well. The shared belief used to arrange your meetings. You saw each other weekly without anyone having to ask. Some of what feels like coldness may be two people who have never had to make a plan, each supposing that the other has gone off them.

          A photo or a one-line message can test that, when a call is more than you have in you.
      - type: exercise
        kind: plan
        title: Ready for the usual remark
        intro: Choose someone who still believes and whom you would like to keep.
        ifPrompt: What do they say that makes you want to argue or vanish?
        thenPrompt: What short, true reply will you give, and what will you ask about their life?
      - type: text
        text: |
          Some people will not stay, however warmly you go about it. That is a real bereavement, and no sign that you chose the wrong words.
      - type: text
        kind: caution
        text: |
          In some families and countries, open doubt can cost you your home or your safety. You owe nobody the news. If you face threats, watching or control, leave this conversation alone and read ‘When a relationship is harming you’.
