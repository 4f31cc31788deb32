id: wondering-about-dreams
framework: PSYCHODYNAMIC
level: 3
concerns: [sleep]
topics: [rest, emotions]
title: Wondering about your dreams
summary: Use an ordinary dream as a starting point for noticing how you feel, without treating it as a message or as proof.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: wondering-about-dreams-mood
    title: The plot has gone but the feeling is still here
    minutes: 4
    blocks:
      - type: text
        text: |
          There was a station, or possibly a school, and someone had a tray. By the time you have found your slippers, that is all there is. Yet you go about until mid-morning feeling faintly left behind.

          Nobody knows for certain what dreams are for. But they do seem to draw on what concerns us, and they are made while the part of you that keeps up appearances is off duty. The events are mostly nonsense. The feeling is a real one, which you really had.

          So the mood is the part to catch, and luckily it lasts longest. Before you move or reach for the phone, ask what it was like to be you in there. Try for something closer than ‘weird’. You might have been hurried, or in charge, or about to be found out.

          Pay special attention when the feeling does not match the scene.
      - type: text
        kind: example
        text: |
          Svetlana dreams that her market stall is floating away down a river with all the stock. Told at breakfast, it sounds like a disaster, and her son says that she must be worried about money.

          But she was not worried. She had stood on the bank feeling light, as on the last day of term. She writes ‘stall gone, light’ on a receipt. She does not conclude anything. She does find herself wondering, while setting up in the cold, how long it is since she had a week off.
      - type: text
        text: |
          A few words are all you need. Don’t set alarms or switch on lights to collect dreams, since the sleep is worth more. Many people recall none, and can use whatever mood they woke in.
      - type: exercise
        kind: record
        title: A dream in a dozen words
        intro: Take a recent, everyday dream, however little is left of it.
        fields:
          - label: One scrap or picture
          - label: How it felt to be there
          - label: Anywhere in waking life that feels a bit like that
            hint: Nowhere is a possible answer
      - type: text
        kind: caution
        text: |
          Leave nightmares out of this, and see ‘After a bad dream’ for those. Tell a doctor if they come often or replay something that happened, or if you hit out in your sleep.
  - id: wondering-about-dreams-leftovers
    title: What was the man from the chemist doing there?
    minutes: 5
    blocks:
      - type: text
        text: |
          Dreams are thrifty cooks. Much of what they serve is made from scraps of the last day or two, such as a face in a queue, a word on a van or half a news story. Tracing these is the easiest way to begin with a dream, and it can be done like a puzzle.

          It is tempting to stop once you have found the source. ‘Oh, that’s only because I saw a ladder yesterday.’ But you saw ten thousand things yesterday. The more interesting question is why this one was kept.

          An old idea in therapy is that the scraps which get used are often the unfinished ones. Something touched you slightly, and you were too busy or too sensible to feel it. The big events of the day got thought about. This one was left out on the side.
      - type: text
        heading: Following one back
        text: |
          Stan, who is 82, dreams that he is being carried round a supermarket in a basket by the young man from the chemist. The supermarket is easy, as he went there on Monday. The basket was in a programme about cats.

          The young man takes longer. Stan goes through the visit. He had handed over his slip, and the lad had been very nice. He had come round the counter, in fact, and said slowly, ‘Are we all right getting home?’

          Stan had thanked him. Only now, a day late, does he notice that he was furious.

          Whether the dream was really about that, nobody can say. It hardly matters. It sent him back over the day at a slower pace, and he found a moment that he had skipped.

          Sometimes you will trace a scrap and find nothing attached. And with no dream to hand, you can still go straight to the last question below.
      - type: exercise
        kind: prompts
        title: Where did it get that from?
        intro: Choose a mild dream and pick out a person, a place or an object.
        questions:
          - Where have you met it, or something like it, in the past few days?
          - What was going on at that moment?
          - Was there anything yesterday that you passed over quickly and might have had a feeling about?
  - id: wondering-about-dreams-associations
    title: No dictionary knows about your yellow door
    minutes: 5
    blocks:
      - type: text
        text: |
          Look up ‘horse’ in a dream dictionary and you will be told that it means freedom, or passion, or news from afar. Now ask two people who dreamed of one. The first grew up mucking out stables before school, and thinks of chilblains. The second thinks of her father’s betting slips.

          The book could not have known. Whatever an image carries, it picked up in your life, so you are the only one who can follow it.

          The way to do that is loose and rather lazy. Take one detail and see what it brings to mind. Then see what that brings to mind. Do not steer towards a meaning. When something comes that seems too silly or beside the point, put it down anyway, because the sensible links lead to what you already knew.

          Shabnam starts from a yellow door. It gives her custard, then school dinners, then saving a seat, then a friend whose message she has not answered since June. She feels a small drop in her stomach. That sort of jolt is the usual sign of having got somewhere. A clever reading that leaves you cold can be thrown away, whoever offers it.
      - type: exercise
        kind: steps
        title: One thing leads to another
        intro: Begin with a harmless detail from a dream. Stop if the trail heads somewhere frightening.
        question: What is the detail, what does it remind you of, and what does that remind you of?
        hint: Go on for as many links as come easily. Plenty of trails peter out after two.
      - type: text
        heading: What a dream cannot tell you
        text: |
          A dream is no evidence of anything. Dreaming that your partner is unfaithful tells you nothing about your partner. Dreaming of a crash does not foretell one. Kissing or hitting someone in a dream does not show that you secretly want to.

          Above all, a dream cannot establish that something happened in your past. Vividness is no guide, and hunting through dreams for buried events can produce memories that feel real and are false. Be wary of anyone who offers to read yours that way.

          What you can come away with is a question to try against waking life. Shabnam does not need the dream to confirm that she misses her friend. Once it has been pointed out, she can feel that for herself.
