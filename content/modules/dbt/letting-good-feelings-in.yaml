id: letting-good-feelings-in
framework: DBT
level: 3
concerns: [low mood, anxiety]
topics: [emotions]
title: Letting good feelings stay
summary: Catch the habits that cut a good moment short, recognise the quieter kinds of feeling well, and get through the flat days after a high point.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: letting-good-feelings-in-bracing
    title: This is lovely, so what is about to go wrong?
    minutes: 5
    blocks:
      - type: text
        text: |
          Everyone is home, the rent is paid and there is something good in the oven. You think, ‘I’m happy.’ Within a breath you are wondering about that cough of your father’s.

          Nothing in the room has changed. The worry was set off by the happiness itself, which reminded you how much there is to lose. So you tighten a little and hold some of yourself back, in order to be ready.

          People often learn this from being caught off guard. If bad news once came in the middle of a good day, it makes sense that you resolved never to be so exposed again.

          It is worth asking whether the method has ever paid out. When something did go wrong, did it hurt less because of the evenings you had spent half enjoying? Most people find it hurt the full amount. They had paid in advance and were charged again.
      - type: exercise
        kind: choose
        title: How you cut it short
        intro: Think of the last time something went well, and of what you did in the minute after.
        question: Which of these is your way of bracing?
        options:
          - I picture an accident or a phone call
          - I work out how long is left before it ends
          - I search for the thing I must have forgotten
          - I ask whether I have earned it
          - I point out a flaw before anyone else can
          - I get up and start clearing away
          - I avoid saying it is good, in case I jinx it
      - type: text
        heading: Going back in
        text: |
          The brace is too quick to prevent, so the skill comes after it. Name it in a word, such as ‘bracing’. Check whether anything needs doing in the next ten minutes. If nothing does, put your attention on one physical detail of the good thing, and keep it there for a slow count of five.

          There is no need to tell yourself that all will be well. You would not believe it, and nobody knows. ‘This could end, and it is here now’ has the advantage of being true.

          Rahel tries this while her granddaughter sleeps on her chest. Up comes a picture of a hospital corridor. She says her word and goes back to the damp weight of the small head. She has to do it six times in a quarter of an hour. Between the six times, she is there.

          Should big joys feel too exposed for now, practise today on the first mouthful of something you like.
  - id: letting-good-feelings-in-quiet
    title: Feelings that get filed under ‘fine’
    minutes: 5
    blocks:
      - type: text
        text: |
          When a fridge stops humming, you notice the quiet for about two seconds. After that it counts as nothing.

          Many good feelings are like that. Fear and anger demand attention, because they want you to do something. Contentment wants you to stay as you are, so it has no reason to shout. If you are listening only for joy, you can honestly report a week with no good feeling in it, and have missed a dozen.

          It helps to know what each one is like. Relief is a drop in the shoulders when something is over. Satisfaction makes you look back at a finished job. Interest leans you forward. Contentment is the hardest to spot, since its only sign may be that you are not reaching for anything.

          A man recovering from a long low spell sits in a launderette, watching his sheets go round. Asked how he felt, he would say, ‘Nothing much.’ But his phone has been in his pocket for ten minutes, and he is a little sorry when the drum slows. Afterwards he decides that the word was ‘peaceful’.

          A feeling you have named is easier to remember, and to go looking for again. He starts doing his washing at the same empty hour.
      - type: audio
        title: Listening for the quiet ones
        script:
          - say: This is a short look back over the day, and it should wait if you are driving. Leave your eyes open if you like, and end it whenever you want.
            pause: 4
          - say: Go back to when you last woke, and move forward slowly. Was there a point when something was over, and you could put it down?
            pause: 18
          - say: Was there anything you finished, however small, and glanced at afterwards?
            pause: 15
          - say: Was there a minute when you were warm enough, or comfortable, and in no hurry to move?
            pause: 18
          - say: If you found one, stay with it. Let it be as faint as it was, and see what word fits.
            pause: 15
          - say: If you found none, that is how today was. Come back to the sounds around you.
            pause: 5
      - type: exercise
        kind: record
        title: One faint good feeling
        intro: Get it down before it is rounded off to nothing. It can have sat right beside a bad one.
        fields:
          - label: Where I was
          - label: What my body did
            hint: A sigh, a stretch, lingering
          - label: The nearest word
            hint: Relieved, snug, amused, absorbed. On a poor day, ‘less bad’.
      - type: text
        text: |
          Resist the urge to turn one of these up. Asking mild contentment why it is not happiness is a quick way to be rid of it.
  - id: letting-good-feelings-in-sharing
    title: Who gets the good news first
    minutes: 4
    blocks:
      - type: text
        text: |
          At fifty-two, on the fourth attempt, Wojtek has passed his driving test. He rings his brother from the car park.

          ‘About time. Have you seen what insurance costs?’

          By the end of the call he feels foolish for having been pleased. That evening he mentions it, in a mumble, to the woman downstairs.

          ‘No. Today? What did the examiner say? Tell me the exact words.’

          He tells her the exact words. He tells her about the roundabout. He finds he is grinning, and that he has remembered a part he had already lost.

          Fresh good news is soft, and takes the print of the first person who handles it. Someone who asks questions leads you through the event a second time, and the feeling fires again. Someone who spots the drawback can flatten it in a sentence, often while meaning to look after you.
      - type: text
        heading: Why we ring the wrong person
        text: |
          It is tempting to carry each success straight to whoever is hardest to please, in the hope that this one will do it. You can still tell them. Tell them third, when the feeling has had time to set.

          The person who is good at being glad may not be your closest, or the one you would want in a crisis. It is a separate talent. Think about who lights up at other people’s news.

          Then help them. If you say, ‘It’s nothing really, but,’ a polite listener will take you at your word. ‘I’m pleased about something’ lets them know what is wanted. When they say well done, try ‘Thank you’, and leave out the part about luck.

          The news can be tiny, such as a plant that has not died. And if nobody comes to mind at present, write it out for yourself with the details a keen listener would have asked for. That gives you some of the second helping.
      - type: exercise
        kind: plan
        title: First refusal on good news
        intro: Settle this ahead of time, since in the moment your thumb will go to the usual name.
        ifPrompt: What might go right in the coming days, even slightly?
        thenPrompt: Who will you tell first, and how will you begin without playing it down?
  - id: letting-good-feelings-in-drop
    title: The Tuesday after the wedding
    minutes: 5
    blocks:
      - type: text
        text: |
          The visitors have gone, or the show has closed, or the thing you worked towards for a year has been handed in. It went well. So it is baffling to be standing in your kitchen two days later, close to tears and unable to see the point of anything.

          Several things have happened at once. You are probably short of sleep and have been eating oddly. The company has vanished. And the date that stood ahead of you for months, giving the weeks a direction, is now behind you.

          A dip follows naturally from that. What makes it worse is the meaning we give it: ‘That was a brief escape, and this is my real life.’ You are comparing an ordinary day with the best of the year, and doing it while exhausted.
      - type: text
        kind: example
        text: |
          After her choir’s big concert last spring, Queenie kept the next week clear, as a treat. By the Wednesday she had decided that nobody in the choir really liked her, and had spent too much on a keyboard.

          This year she writes ‘will feel flat’ on the calendar across three days. She leaves soup in the freezer and arranges to help return the chairs. The flatness comes on time. It is dreary, and she draws no conclusions from it.
      - type: text
        text: |
          The drop tends to bring two urges. One is to get the high back at once, by booking or buying something. The other is to spoil the memory, combing it for what you did wrong until there is less to miss. Treat both as part of the dip, and leave large decisions for a week.

          Put the body first, with sleep and regular meals. Then add a little company and one familiar routine. Let yourself be sorry that it is over, too. When you have no energy to plan, Queenie’s three words on the calendar do a fair share of the work.
      - type: exercise
        kind: steps
        title: A staircase down
        intro: Pick a high point that is coming, or one that has recently passed.
        question: What will you do on the first night, the next morning and the days after, in that order?
        hint: End with something modest to look forward to.
      - type: text
        kind: caution
        text: |
          See a doctor if a drop has not eased after two weeks. Go promptly if your highs bring days of needing little sleep, racing thoughts or risks that are unlike you. If a low brings thoughts of ending your life, open ‘Need help now’.
