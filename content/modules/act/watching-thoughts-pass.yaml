id: watching-thoughts-pass
framework: ACT
level: 2
concerns: [anxiety, stress]
topics: [overthinking, attention]
title: Watching thoughts come and go
summary: Practise seeing thoughts arrive and leave without following each one, so that you get more say in which ones have your time.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: watching-thoughts-pass-traffic
    title: A bench beside a busy road
    minutes: 6
    blocks:
      - type: text
        text: |
          Someone sitting by a road has no duties towards the traffic. They did not send for the cement lorry and need not find out where it is going.

          With thoughts we tend to feel responsible for every vehicle. We step out to stop the nasty ones, or climb into whichever slows down. This practice gives you two minutes of doing neither. It lets you learn first hand that a thought can go unanswered.
      - type: audio
        title: Two minutes on the bench
        script:
          - say: The road here is imaginary, so never play this while driving on a real one. Have your eyes open or shut. You can get up from the bench whenever you wish.
            pause: 4
          - say: Picture a seat set well back from a road. Feel whatever is really holding you up.
            pause: 8
          - say: Wait for your next thought. When it comes, let it be something going along that road, at its own speed.
            pause: 20
          - say: If you think that nothing is coming, or that you are bad at this, there goes one now.
            pause: 20
          - say: Where are you? If you have been riding in one, notice which. Then find the seat under you again.
            pause: 25
          - say: Some will park, and some will circle the block. Leave them to it, and see what else goes by.
            pause: 25
          - say: Let the road fade. Find something near you to look at or touch.
            pause: 5
      - type: exercise
        kind: prompts
        title: Traffic report
        intro: If you skipped the audio, watch for three thoughts now and report on those.
        questions:
          - What went by without much trouble?
          - Which one did you find yourself riding in, and what did it say to get you aboard?
      - type: text
        text: |
          The common snag is to start waving the traffic through. Hiro caught himself hurrying each worry off to the left, so as to get a clear road. He had become a police officer, and it was hard work. A jammed road, watched from the bench, is the practice going perfectly well.

          He also learned that he always boards the same one. It says, ‘This is important, don’t lose it.’ He now knows it by sight when it pulls up during dinner.

          If roads hold bad memories for you, use luggage on an airport belt. If you get no pictures at all, listen to your thoughts like voices passing under a window.
  - id: watching-thoughts-pass-labelling
    title: Planning, remembering, judging, planning
    minutes: 5
    blocks:
      - type: text
        text: |
          Here is half a minute inside a woman waiting at the launderette, with a label added to each thought.

          - If it’s done by ten I can catch the shop. Planning.
          - That was a stupid thing to say to Hazel. Judging.
          - The way she put her cup down. Remembering.
          - I could send her something light. Planning.
          - Or is that needy? Judging.
          - The cup again. Remembering.

          From the inside, this feels like a developing situation involving Hazel. The labels show something plainer. A mind is doing its three or four usual things, while the washing goes round.
      - type: text
        text: |
          To label a thought you must look at what kind of thing it is, and for that instant you are outside it. You are like someone sorting post, who can handle an alarming letter all right because the job only calls for reading the envelope.

          The label makes no claim about truth. A judgement may be correct and a plan may be needed. But ‘Hazel is offended’ demands action, whereas ‘judging’ leaves you free to consider whether now is the time.

          Keep the set small and be slapdash. If you are wondering whether that last one was really planning or more of a worry, you have started opening the letters. Call it ‘thinking’ and take the next. Mind your tone as well. It is possible to say ‘judging’ in a way that is itself a smack.
      - type: exercise
        kind: choose
        title: One minute of sorting
        intro: For about a minute, give each thought a quiet one-word label. Then note what was in the bag.
        question: What was your mind mostly doing?
        options:
          - Planning
          - Remembering
          - Judging me
          - Judging other people
          - Rehearsing a conversation
          - Commenting on this exercise
          - I caught one thought and left it at that
      - type: text
        text: |
          Try it again in a queue or a lift, and you may find your mind has a favourite. Some people plan all day, including things they have already planned. Knowing this is oddly freeing. The ninth plan of the morning arrives feeling as urgent as the first, but you have some reason to think it comes from habit.
  - id: watching-thoughts-pass-pleasant
    title: Letting the lottery win go by too
    minutes: 5
    blocks:
      - type: text
        text: |
          Nobody objects to stepping back from ‘I’m going to be sacked’. It seems a bit much to be asked to step back from the cottage by the sea, or the speech in which you are finally proved right.

          But consider what it takes to keep the nice thoughts and pass the nasty ones. Each must be stopped at the door and inspected. You are on duty again, and every unwelcome arrival is a breach. Watching is only restful when the door is left open in both directions.

          Sweet thoughts can also carry you off as thoroughly as sour ones, and you are less likely to complain.
      - type: text
        kind: example
        text: |
          Junaid has a lovely daydream about the food stall he will run one day. He has chosen the awning. He visits it on the train, in the bath, and while his son is telling him about a beetle. After twenty minutes there he feels as though he has made progress. In three years he has never looked up the price of a pitch.
      - type: text
        text: |
          Soothing thoughts have their own catch. ‘It’ll all be fine’ feels so good that you reach for it again, and then again to check it still works. Before long your mind replies, ‘But what if it isn’t?’ By gripping one end of that argument you have picked up the other.

          None of this is a ban on daydreams or fond memories. They are among the free pleasures, and on a long wait they may be the best thing going. The skill is being able to enjoy one and let it end, so that going with it is something you choose.

          Pleasant thoughts are also good to learn on. The pull is the same, and it hurts less when you slip.
      - type: exercise
        kind: rate
        title: Leave it unfinished
        intro: Call up a small, enjoyable thought, such as what you would do with a windfall.
        question: How willing are you to let it move on before you have reached the best part?
        low: I want to keep hold
        high: It can come and go
        task: Enjoy it for a few seconds, then stop adding to it. Do not push it off. Feel the tug to continue, and wait to see what your mind brings next. Feeling that tug once is the heart of it.
      - type: text
        kind: caution
        text: |
          See a doctor soon if your thoughts race so fast that you cannot follow them, above all if they feel wonderful and you hardly need sleep. And if watching your mind leaves you panicky or unreal, give it up and ask a therapist about other ways in.
