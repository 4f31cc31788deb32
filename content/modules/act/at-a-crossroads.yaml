id: at-a-crossroads
framework: ACT
level: 3
concerns: [anxiety, stress]
topics: [change, purpose]
title: At a crossroads
summary: Face a big choice that has no painless answer, behave well while it is open, and commit without being sure.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: at-a-crossroads-loss
    title: Why the list of pros and cons keeps coming out level
    minutes: 5
    blocks:
      - type: text
        text: |
          There are four versions of the list in Ruta’s kitchen drawer. She could go back to the town where her parents are getting old, or stay in the city where she has made her life. She has compared rents, hospitals and hours of sunshine. She feels sure that one more fact will settle it.

          When a decision outlasts all the research, facts are seldom what is missing. Watch what happens each time you lean one way. For a moment there is relief. Then you feel what you would be giving up, take the pang as a warning and lean back. There the other pang is waiting.

          This can go on for years, because it rests on the idea that the right choice would not hurt. But a choice is hard exactly when there is something you love on each road. You would feel the pang even if you chose perfectly.

          Not deciding has its own appeal, as it lets you keep both futures, in the way that you own everything in a shop window.
      - type: text
        heading: Count it as a loss
        text: |
          A ‘con’ is something that enough ‘pros’ will cancel. A loss stays a loss. No amount of cheap rent cancels Thursday nights with the friends who got Ruta through her thirties. No career cancels being ten minutes from her father while he still knows the names of the birds.

          She tries saying each aloud, with no ‘but’ on the end. Both make her cry. She does notice that one sorrow feels like something she could live beside, and the other like something she would be explaining to herself for good. She is not ready to tell anyone which.

          You may get no such signal. It is still a gain to stop asking which road is free, and start asking which price you are willing to pay.
      - type: exercise
        kind: rate
        title: Both prices, said plainly
        intro: Have your two roads in mind. A smaller dilemma is fine for practice if the big one is too tender.
        question: How willing are you to lose something real by choosing?
        low: There must be a way to keep it all
        high: Sad, and willing
        task: For each road in turn, say, ‘If I go this way, I will not have’, and name the dearest thing. Add no consolation. Stay with each for a few breaths, and stop if it becomes more than an ache.
  - id: at-a-crossroads-trial-day
    title: On Tuesday you have said yes, on Thursday no
    minutes: 5
    blocks:
      - type: text
        text: |
          In an ordinary day of dithering, you may change your mind forty times. That means you have never spent longer than half an hour inside either choice. You know the doorway of each very well, and nothing of the rooms.

          Here is an experiment. Pick two similar days. On the first, wake up having decided one way, and stay decided until bed. On the second, do the same with the other. When the debate starts up, tell it that the matter is closed until tomorrow.

          Do what a person who had decided would do, short of anything real. Look up the bus you would catch. Draft the message without an address in it. Walk round your present life as someone who is leaving it, or keeping it. Sign nothing, and do not try it out on anyone whose hopes are involved.
      - type: text
        kind: caution
        text: |
          Never rehearse leaving someone who frightens or monitors you, as a search or a draft could be found. ‘When a relationship is harming you’ describes safer planning. And if the choice on your mind is whether to stay alive, stop here and open ‘Need help now’.
      - type: text
        kind: example
        text: |
          Wolfgang, sixty-three, has had an offer for his shoe repair shop. On Tuesday he has sold. He feels wonderful until about eleven. Then he finds himself giving a customer a long explanation of how to look after her boots when he is gone.

          On Thursday he is staying. He wakes up heavy, and his thumbs hurt. By the afternoon, without meaning to, he has worked out where an apprentice could sit. That had not been one of the options.
      - type: text
        heading: Reading the results
        text: |
          Be careful with the first hour. Whichever choice gets you away from something frightening will bring a rush of relief, and a bold one may bring plain terror. Neither says much about the life that follows. What you notice by teatime is better evidence.

          Look at what you did as well as how you felt. On which day were you more like the person you want to be? What did your mind start building when it was left alone?

          A day cannot tell you the future, and one bad night’s sleep can skew it. Take it as one more witness. Where whole days are not to be had, try a walk out as one person and a walk home as the other.
      - type: exercise
        kind: steps
        title: A day as someone who has decided
        intro: Toss a coin for which option goes first, and plan that day now.
        question: From waking to bedtime, what harmless things would you do if this were settled?
        hint: Include one dull chore that the choice would bring with it.
  - id: at-a-crossroads-meanwhile
    title: How to be while you don’t know
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Have you thought any more about it?’

          ‘Can we not do this now?’

          Rory’s partner would like a second child, and Rory does not know. He has not known since January. He has taken to staying up until she is asleep. He has also become a little cool with their three-year-old when she is watching, in case enjoying him is taken as a yes.

          He thinks of all this as a pause, which will not count once he has his answer. But whichever way it goes, she will remember this year. The child is having it too.

          A large open question tends to swallow the smaller ones around it. Yet you can be wholly unsure what to do, and quite sure how you want to treat people.

          Set your two futures side by side and see what is the same. Rory wants to be honest and affectionate in both. That part has been decided all along, and he could begin on it tonight.
      - type: exercise
        kind: choose
        title: Settled already
        intro: Leave the big question exactly where it is.
        question: How do you want to conduct yourself until it is answered?
        options:
          - Tell those affected that I truly do not know
          - Give a date when I will speak of it again
          - Stop dropping hints to keep people happy
          - Be warm without fearing that it commits me
          - Keep doing my present work properly
          - Avoid behaving badly so that someone else decides for me
          - Have one meal a day at which I am not deciding
      - type: text
        text: |
          The hard part is to stand in front of someone without the answer they want. Hiding spares you their face. It also leaves them to guess, and people generally guess the worst.

          Rory manages, ‘I still don’t know, and I’ve been dodging you because of it. I’ll bring it up myself on the first of the month.’ She says that she cannot wait for ever, which is true. They go to bed at the same time.

          Being open about your doubts is for people who are safe to be open with. If the decision is whether to leave someone who frightens or controls you, keep it to yourself and read ‘When a relationship is harming you’.
  - id: at-a-crossroads-committing
    title: Signing with a shaky hand
    minutes: 5
    blocks:
      - type: text
        text: |
          People who made big choices long ago often say, ‘I knew.’ Ask to see their diaries from that month. The certainty has usually been added since.

          It matters, because you may be waiting for a feeling that they never had. Some of what you would need to know can only be learned by going. And you will never find out how the other road went, so even afterwards there will be no marking of the answer.

          That can sound bleak, but it changes what a commitment is. You cannot promise that something will turn out well. You can say what you are choosing it for, and that you will give it a proper go. Both of those can be meant completely by a person who is only a bit more than half sure.
      - type: text
        heading: The morning after
        text: |
          Doubt is often loudest right after you decide. The costs of your road arrive first, while the one you left starts to glow.

          Refilwe gives up a steady post in a bank to train as a paramedic. In the second week she fails a practical, and thinks, ‘I have made a terrible mistake.’ She begins checking the bank’s vacancies in lectures, and does not bother to learn her classmates’ names. Kept up, this would produce the very failure it is insuring against.

          She cannot tell whether the thought is true. She goes back to what she wrote on the day she resigned: ‘I want to be useful when it counts.’ That is still so. She decides that the question can be reopened in June, and that until then it can ride along unanswered. Then she asks someone to practise with her.

          Committing leaves you free to change course on real news. The test is whether you have learned something, or are only feeling again what you felt before. Being mistreated always counts as news, whatever you promised.

          If you have yet to choose, you might practise on lunch. Order without being sure, and do not look at the other plates.
      - type: exercise
        kind: plan
        title: For the day it feels like a mistake
        intro: Assume that such a day will come, whichever way you go.
        ifPrompt: What early setback or reminder is likely to set off your doubt?
        thenPrompt: What will you tell yourself you chose this for, and what will you do next to back it?
      - type: text
        kind: caution
        text: |
          If you are deeply low, or unusually sped up and hardly sleeping, see a doctor before doing anything that cannot be undone. Go too if even tiny choices have become impossible.
