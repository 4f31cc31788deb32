id: when-nothing-feels-good
framework: CBT
level: 2
concerns: [low mood]
topics: [motivation, emotions]
title: When nothing feels good
summary: Find which parts of pleasure are still working, protect the faint ones, and give yourself something to look ahead to.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-nothing-feels-good-three-parts
    title: Before, during and after a peach
    minutes: 5
    blocks:
      - type: text
        text: |
          In ordinary times, you enjoy a peach three times over. You see it in the bowl and fancy it. You eat it, and it is sweet. Later you think, ‘That was a good peach,’ which is what sends you back to the bowl tomorrow.

          Wanting, liking and remembering run together so smoothly that they seem to be one thing. They are separate jobs, though, and low mood can turn down one more than another. Whichever it is, you will describe it in the same words: ‘I don’t enjoy anything.’
      - type: text
        kind: example
        text: |
          Arlo has no wish to go to the lake, and is more or less put in the car by his housemate. In the water, something eases. He floats on his back and makes a joke about a duck.

          That night his mother asks how it was. ‘Cold,’ he says. ‘Long drive.’ He is not sulking. That is all he can find.

          Next weekend he is asked again, looks inside for any wish to go, and says no.
      - type: text
        text: |
          Arlo’s liking still works, at least a little. But nothing leads him to it, and nothing is kept afterwards. He is like someone with money in an account he has forgotten about.

          It is worth knowing where your own chain breaks, as each break needs something different. If wanting has gone, let a plan or a person get you there, and stop treating ‘I don’t fancy it’ as a guide. If remembering fails, take a photo or write one line at the time.

          If liking itself is faint, go for short, plain things that reach the senses, such as warmth or a sharp taste. Old favourites can be the hardest place to start, because you know exactly how they ought to feel.

          Perhaps all three seem dead. Bear in mind that you are judging from memory, which is one of the suspects. You could leave the form for now and check once in the middle of something, such as your next hot drink.
      - type: exercise
        kind: record
        title: Where does the chain break?
        intro: Use the last thing you did that was supposed to be nice.
        fields:
          - label: What it was
          - label: Beforehand, was there any pull towards it?
          - label: During it, was there any flicker?
            hint: Someone who was there may have seen one.
          - label: What did I say about it afterwards?
          - label: The part that seems most alive
  - id: when-nothing-feels-good-less-flat
    title: Weighing a letter on the bathroom scales
    minutes: 5
    blocks:
      - type: text
        text: |
          Put a letter on the bathroom scales and they will say it weighs nothing. Put on another, and they say the same. You could conclude that paper has no weight, or you could fetch the kitchen scales.

          ‘Did I enjoy that?’ is a bathroom scales question. It was made for times when pleasure came in large amounts. In a flat spell it returns a no for everything, and so everything seems equally pointless.

          A finer question is ‘Was that any less bad than what came before?’ The answers are small and often have no pleasure in them. Ten minutes went by without dragging. You were mildly curious what would happen next. You did not want it to stop yet.
      - type: exercise
        kind: rate
        title: Use the finer scales
        intro: You are looking for a shift of a single point, and finding none is a proper result.
        question: How flat do you feel at this moment?
        low: Some colour in things
        high: Completely grey
        task: Give one sense something to do for a minute. Hold your hands under warm water, or smell some soap or coffee. Without moving at all, you could turn the pillow over and lay your cheek on the other side.
      - type: text
        heading: What one point is good for
        text: |
          Bindu used to be moved to tears by music. Now she puts on a record and listens hard for the old feeling, like someone waiting by a phone. It does not come, and she ends up lower than before.

          Brushing the cat makes no such promise. Asked whether she likes it, she would say not really. Asked whether it beats sitting there not brushing the cat, she would say yes, slightly. She starts doing it every evening, and looks for other things in the same class. Podding beans is one.

          When pleasure returns, it mostly comes in these amounts. If you throw out everything that falls short of joy, you throw out the beginnings too. And in the meantime, a day with five less grey patches is easier to get through than a day with none.

          Nobody is asking you to settle for this, or to be grateful. You can miss the real thing badly and still steer by the small differences.
  - id: when-nothing-feels-good-dampening
    title: The voice that arrives right after you laugh
    minutes: 4
    blocks:
      - type: text
        text: |
          Aled’s grandson is trying to put a sock on the dog. Aled laughs, out loud, for the first time in weeks. It lasts about two seconds.

          Then he thinks, ‘He’ll be too old for this soon.’ And then, ‘I used to laugh like that every day.’ The boy and the dog are still at it, but Aled is already missing them.

          Later he will say that nothing reaches him any more. In fact something did reach him, and a thought came and put it out.

          It is well known that thoughts can make bad moments worse. Fewer people notice the ones that go after good moments. They all work by moving you somewhere else, into the future where this is over or the past where it was better.
      - type: exercise
        kind: choose
        title: Your own wet blankets
        intro: Recall a moment that began to be nice and then went dull.
        question: What went through your mind at the turn?
        options:
          - This won’t last
          - It’s not as good as it used to be
          - I haven’t earned this
          - I’ll pay for it later
          - How can I, when others are suffering?
          - Now they’ll all think I’m fine
          - How sad that this is the highlight of my week
          - Am I enjoying it enough?
      - type: text
        heading: No need to argue
        text: |
          Several of these are true. The boy will grow up. Debating the point would only keep you away from the sock for longer.

          It can help to see what the thought is trying to do. Usually it is guarding you against a fall, on the theory that if you never go up you cannot come down. But has cutting good moments short made the bad ones any softer? Most people find that they got the bad ones at full price anyway.

          Others fear that one laugh cancels their claim to be struggling. It does not. People in real trouble laugh at dogs.

          So greet the thought briefly, with something like ‘Yes, later.’ Then put your eyes back on the thing itself, and find one detail you had not seen. You are trying to turn two seconds into five. If the moment has already gone, spotting what ended it is still worth something, because it shows there was something to end.
  - id: when-nothing-feels-good-replay
    title: A second helping of a small moment
    minutes: 6
    blocks:
      - type: text
        text: |
          You already know how to make a memory vivid. Think how an embarrassing one comes back, with the faces, the exact words and the heat in your neck. Decent moments tend to be stored as a caption, such as ‘sat outside, quite nice’. A caption stirs no feeling.

          Feeling is attached to the details. Basma’s caption is ‘bought bread’. Slowed down, it has the warm bag held against her coat, flour on her thumb, and the end she tore off at the crossing. Going back through it, she gets a faint echo of something. It is more than she noticed at the time.

          Choose something recent and minor. The great days of your life invite comparison with now, and can leave you lower. If this one turns sad, let it go. And if you do not see pictures in your mind, sounds, touch or plain words work too.
      - type: audio
        title: Play it at real speed
        script:
          - say: You can do this with your eyes open or shut, so long as you are not driving. Stop at any point you wish.
            pause: 4
          - say: Look over the last few days for half a minute that was all right. It might be a first sip, or getting warm.
            pause: 18
          - say: Step into it, looking out through your own eyes. Tell it as if it is happening now. I am standing here, and this is in front of me.
            pause: 15
          - say: What is touching your skin? Notice its warmth or its weight.
            pause: 15
          - say: What can you hear? Is there a smell, or a taste?
            pause: 15
          - say: Find the best second of it, and stay there a little longer than you did in life.
            pause: 20
          - say: See whether anything softens, in your face or your chest. If nothing does, the looking was still the practice.
            pause: 10
          - say: Now let it fade, and notice the surface you are resting on.
            pause: 4
      - type: exercise
        kind: prompts
        title: Keep more than the caption
        intro: Write in the present tense, so it is ready to step into another day. This can stand in for the audio if you would sooner not listen.
        questions:
          - Where are you, and what can you feel, hear or smell?
          - Which is the best second?
  - id: when-nothing-feels-good-diary
    title: Something on its way to you
    minutes: 5
    blocks:
      - type: text
        text: |
          Look at the next two weeks in your diary, or in your head. In a low spell there is often nothing there except appointments and things that are due. You stopped arranging treats because you did not look forward to them. Now there is nothing to look forward to, which seems to confirm it.

          Looking forward cannot restart without an object. So the entry has to go in first, cold, while you feel nothing about it.

          Keep it near, about three to six days off. A holiday next year is too far away to give any warmth. Keep it modest as well, so that it does not have to be wonderful. Best of all is something that will come whether or not you have the energy to fetch it.
      - type: text
        kind: example
        text: |
          Augustin has very little money and, lately, no Fridays that differ from his Tuesdays. He reserves a book about shipwrecks at the library, and is told it will be in on Friday.

          He writes ‘wrecks’ on the calendar. On Wednesday he buys two ginger biscuits and puts them on top of the cupboard. On Thursday he moves the chair nearer the window.

          He would not call it excitement. But on Thursday night he thinks, ‘It’s the book tomorrow,’ and realises that he knows what day it is.
      - type: text
        text: |
          The biscuits and the chair matter. When the feeling of anticipation will not come, you can still do the things an eager person does. Each small preparation brings the event to mind again, and spreads a little of it over the days before.

          If the entry starts to loom like a duty, it is too big or too social. Swap it for something that asks less, such as saving one episode for a set evening. And when the day has passed, however it went, put in the next one.
      - type: exercise
        kind: steps
        title: Lay a trail to it
        intro: A match on the radio, a full moon or a favourite dinner would all serve.
        question: What two or three small preparations will lead up to it, and on which days? End with the thing itself.
      - type: text
        kind: caution
        text: |
          Losing pleasure in nearly everything for more than a couple of weeks is something to tell a doctor, even if you do not feel sad. If you cannot see any point in being here for the days ahead, go to ‘Need help now’.
