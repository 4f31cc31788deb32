id: making-room
framework: ACT
level: 2
concerns: [anxiety, low mood, stress]
topics: [emotions]
title: Making room for a feeling
summary: Get to know a mild, unwelcome feeling, stop bracing against it, and carry on with your day while it is there.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: making-room-edges
    title: About the size of a bar of soap
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘Where do you feel it?’

          ‘Everywhere. I feel awful.’

          ‘In your elbows?’

          ‘Well, no.’

          ‘Ears? Shins?’

          ‘No. It’s more here, under the breastbone. Sort of flat and heavy. It stops about there.’

          Ioana has had this feeling before every visit to her in-laws for eleven years, and this is the first time she has measured it.

          We glance at an unpleasant feeling only long enough to know we do not want it. Things seen that way seem to have no limits. Looked at squarely, it has a place and a size, and there is a good deal of you left over.
      - type: text
        kind: caution
        text: |
          Choose something mild, like impatience or slight dread. If it swells, or old frightening scenes come with it, turn your attention to the room and end there. New or unexplained sensations are for a doctor. Chest pain or severe breathlessness needs emergency help.
      - type: audio
        title: Taking its measurements
        script:
          - say: Do this when you are not driving or minding anything risky. Open eyes are fine, and so is stopping partway.
            pause: 4
          - say: Think of something that is bothering you a little. Notice where in your body it shows most.
            pause: 15
          - say: Think of something about the house that has roughly its shape. A spoon, a sponge, a dinner plate.
            pause: 15
          - say: Guess its weight. A coin, an egg, a bag of flour.
            pause: 12
          - say: Travel outwards until you reach a place where it is not. Is the border sharp, or does it fade?
            pause: 18
          - say: Watch it a little longer. It may hold still or shift about. You are only taking notes.
            pause: 18
          - say: Now notice some part of you that feels quite ordinary, and then the room around you.
            pause: 6
      - type: exercise
        kind: record
        title: Field notes
        intro: Describe it so that a stranger could pick it out. Leave aside why you have it, since reasons lead back into thinking.
        fields:
          - label: Where it was
            hint: ‘Couldn’t find it’ is a real finding. Many people sense little at first.
          - label: Its shape and size
          - label: Its weight
          - label: Where it stopped
      - type: text
        text: |
          Ioana’s feeling came along to lunch as usual. But ‘I can’t bear this’ had become a question she could actually consider, about whether she could bear a bar of soap until four o’clock.
  - id: making-room-softening
    title: The clench around the ache
    minutes: 5
    blocks:
      - type: text
        text: |
          Go about all day with a blister, and by evening your calf and hip are aching too. Nothing is wrong with either. They have been working since breakfast to keep you off one sore patch, which is as sore as ever.

          We do the same around a feeling. There is the thing itself, perhaps a hollow of disappointment in the stomach. Then there is a ring of effort around it. The belly is held in, the jaw is shut, and the breath goes carefully so as not to touch the sore place.

          The middle is not under your control. The ring partly is, because it is muscle. So when people talk of making room for a feeling, this is one thing it can mean in practice. You leave the middle entirely alone and let the neighbours stand down.
      - type: exercise
        kind: rate
        title: Ease the ring, leave the middle
        intro: Find a small unwelcome feeling that is with you now, and notice roughly where it sits.
        question: How willing are you for it to stay exactly as it is?
        low: Braced against it
        high: It has room
        task: Look for one spot nearby that is working harder than it needs to. Let that spot loosen a little, or only unclench a hand. Tell the feeling, ‘You can have that much space.’ When you tighten again, loosen again. Stay for about a minute.
      - type: text
        heading: Won’t it spread?
        text: |
          It might, a bit. That is what the bracing was meant to prevent, and it is fair to be warned.

          Howard was not asked to speak at his old friend’s birthday. Washing up that night, he notices he is gripping the brush like a weapon. He lets his arms and stomach go slack. The hurt promptly gets warmer and wider, and his eyes prick. Then it goes no further. It turns out to have a size of its own, which it keeps without his help.

          He is as hurt as he was, and much less tired. He has not agreed that it was fine to leave him out. All he has allowed is a feeling that he already had.

          You are in charge of the amount. Should it keep growing past what you can stay with, tighten up by all means, and go and do something with your hands. Bracing is a skill too, and you will not lose it.
  - id: making-room-taking-along
    title: Envy comes to the supermarket
    minutes: 4
    blocks:
      - type: text
        text: |
          It is possible to become rather good at allowing a feeling while sitting still with nothing else to do. Then you stand up, and the old rule returns. First I get over this, and then I do the shopping.

          Under that rule, a feeling is like a visitor who must be entertained in the front room. Everything waits until they have gone. Yet you know another kind of visitor, the old friend who follows you into the kitchen and leans on the counter while you get on. You are neither ignoring them nor gazing at them.

          That is the arrangement to try for. Most of your attention goes to the task. A small share, now and then, goes to a nod at the feeling.
      - type: text
        kind: example
        text: |
          Jada has seen a photo of her cousin’s new house, and has a sour, tight patch in her throat. Normally she would lie down with it and look at more photos. Today she says, ‘Come on, then, we need onions.’

          It is there among the vegetables. She picks out firm onions and feels their papery skins. Around the tins she forgets it, and at the till, counting her money, it is back in force. ‘Still here,’ she notes, and packs the heavy things at the bottom.
      - type: text
        text: |
          From outside, this looks the same as keeping busy to block a feeling out. The difference shows when the feeling speaks up. If you were blocking it, that is a failure, and you go faster. If you brought it along, it is only your companion making a remark.

          Speed is therefore a handy check. When you catch yourself scrubbing or marching, drop to your usual pace and find the feeling again.

          Each trip like this teaches something that sitting still cannot. You find that you can be envious, or nervous, or sad, and also a person who has bought onions. Fewer things have to wait for a clear day.
      - type: exercise
        kind: plan
        title: Bring it with you
        intro: Choose an easy activity that needs no great care. Brushing your teeth is long enough.
        ifPrompt: Which everyday feeling usually makes you put things on hold, and when might it next call?
        thenPrompt: What will you do with it in tow, and what will you say to invite it?
  - id: making-room-trick
    title: I accepted it, so why is it still here?
    minutes: 5
    blocks:
      - type: text
        text: |
          The worst luck a beginner can have is for it to work. You let a feeling be, expecting nothing, and it melts. Naturally you think you have found the off switch.

          This happened to Ismail with his nerves before a staff meeting. The following week he sat in the car park, allowing them as hard as he could. ‘You’re welcome here,’ he told them, and looked to see if they had gone. He said it again with more warmth. He went in ten minutes late, in a worse state than ever.

          He was using the words of welcome as you might say ‘Do stay’ while holding out a guest’s coat. Underneath, the nerves were still a problem to be got rid of. And a body that is being checked every few seconds for danger tends to conclude that there is some.

          Almost everyone who practises acceptance slides into this, and more than once. The signs are fairly easy to learn.
      - type: exercise
        kind: choose
        title: Are you holding its coat?
        intro: Think back to the last time you tried to let a feeling be.
        question: Which of these were going on?
        options:
          - I kept checking whether it had shrunk
          - I thought, ‘This isn’t working’
          - I had a private deadline for it
          - I repeated a phrase like a spell
          - I put off what I had to do until I felt better
          - I decided I must be doing it wrong
          - None that I could see
      - type: text
        heading: What to do about it
        text: |
          You cannot make yourself stop wanting relief, and there is no call to. Be honest instead. ‘I’d love this to go, and it may not.’ When it does go, enjoy that as you would a spell of good weather.

          Then give the practice a different job. Ask, ‘If I knew this feeling would stay until bedtime, what would I do now?’ Begin on that, or on its first ten seconds. Room has been made if you are doing the thing, whatever your stomach has to say.

          For Ismail the answer was to go in on time and get a seat where he could hear.
      - type: text
        kind: caution
        text: |
          Accepting a feeling never means going without help. If anxiety or sadness is with you most of the day for weeks, and is eating into sleep or work, ask a doctor or a therapist about treatment.
