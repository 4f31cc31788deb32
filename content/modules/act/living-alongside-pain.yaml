id: living-alongside-pain
framework: ACT
level: 3
concerns: [stress, low mood]
topics: [health, purpose]
title: Living alongside pain
summary: Spend less of your strength fighting long-term pain and more on what you care about, while keeping up your medical care.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: living-alongside-pain-second-load
    title: The hip, and everything that comes with the hip
    minutes: 5
    blocks:
      - type: text
        text: |
          If you have lived with pain for long, you may be wary of finding it in a mental health app. Someone has probably hinted already that it is in your head. So, to be clear, your pain is real, whatever the scans did or did not show. You did not think your way into it.

          There is still something to look at, because pain seldom comes alone.

          Rosa wakes and her hip is bad. Before she is upright, she has gone through yesterday to find what she did wrong. She has pictured herself in ten years. She has called her body a useless lump, and resolved to clean the whole flat to show it who is in charge.

          When her daughter rings, she puts on a bright voice. By ten she is worn out, and only some of that is the hip.

          Each of those responses is natural. Pain is built to make you drop everything and fight it, and with a hand on a hot stove that works. When pain stays for years, the same fight goes on daily with nothing to win. It becomes a second load, carried on top of the first.
      - type: exercise
        kind: choose
        title: What rides on top
        intro: Think of a recent bad day. Nobody in pain avoids all of these, so pick without blame.
        question: Apart from the pain itself, what used up your strength?
        options:
          - Hunting for what I did to cause it
          - Living through the years ahead
          - Being furious with my body
          - Forcing myself on, to prove a point
          - Acting well for other people
          - Arguing in my head with those who doubt me
          - Comparing today with how I used to be
          - Checking whether it had eased yet
      - type: text
        text: |
          Anything that truly helps, such as treatment, warmth or rest, belongs to looking after yourself. Keep all of it. The second load is only the effort that costs a lot and gives nothing back.

          Putting some of that down may not lower the pain at all. What it can do is leave you more to spend on other things. Next time, try naming the two aloud: ‘That’s the hip. That’s the inquest.’ Telling them apart once is a day’s work.

          Rosa drops only the bright voice. ‘It’s a bad one,’ she says, and they go on to talk about something else.
      - type: text
        kind: caution
        text: |
          Pain that is new, changing or getting worse needs a doctor. Get emergency help for chest pain, sudden severe pain, new weakness or numbness, or loss of bladder or bowel control.
  - id: living-alongside-pain-one-minute
    title: What ‘constant’ is like up close
    minutes: 5
    blocks:
      - type: text
        kind: caution
        text: |
          This is for a familiar pain that a doctor knows about, on one of its milder days. Attention makes some pains louder. If yours climbs, stop and turn to something outside you.
      - type: audio
        title: Sixty seconds, one at a time
        script:
          - say: Get as comfortable as you can, somewhere you are not driving. Your eyes may stay open. Shift position or finish early whenever you need to.
            pause: 6
          - say: Bring your attention near the sore place. The outskirts will do.
            pause: 8
          - say: Leave aside the word pain, and find a closer one. It might be hot, tight, dull or buzzing.
            pause: 12
          - say: Is it the same now as when you chose the word? See whether it has a pulse, or a slow swell.
            pause: 15
          - say: Notice whether the strongest point stays in one spot, or wanders.
            pause: 15
          - say: If your mind says, this will never stop, notice that as a remark about the future. Return to what this second is like.
            pause: 18
          - say: That was about a minute. Let your attention go out to the furthest sound you can hear.
            pause: 6
      - type: text
        text: |
          From a distance, a long-term pain looks like a solid block. ‘It’s always there’ is accurate, and it is what you have to tell doctors. But the summary has a weight of its own. In any one moment you are bearing the sensation, plus all the years it has lasted and all the years it might.

          Up close, most sensations turn out to be doing something. They throb, spread, thin out and gather. A thing that moves can only be met as it comes, and the present instalment is smaller than the total.

          Wilfred has had burning feet for six years, and thinks this a daft idea. He finds that the left is worse than the right, which he had not known, and that it comes in slow waves. Between waves it drops from dreadful to bad. He had been bracing for the crests the whole time, including in the troughs.

          There is a trap here, which is to start watching for it to go. The minute has done its job if you learned one thing, even that yours really is as steady as a wall. Once in a day is plenty, and ten seconds is a respectable length.
      - type: exercise
        kind: record
        title: Start, middle and end
        intro: Describe it without using numbers, which you are asked for often enough.
        fields:
          - label: What it was like at first
          - label: Anything that shifted
          - label: What it was like by the end
          - label: What my mind said about always or never
  - id: living-alongside-pain-other-parts
    title: Nobody ever asks about your left ear
    minutes: 4
    blocks:
      - type: text
        text: |
          How is the back of your right hand at the moment? What about the tip of your nose?

          It may take a second to find out. Parts that do not hurt send no reports. Over years of pain, your inner map of your body gets redrawn, until it shows one huge shoulder or one vast lower back with a few faint lines attached. Many people then leave the territory as far as they can, and live from the neck up.

          That makes sense, and it has a cost. The body is also where warm water and clean sheets are felt. When you stop listening, the pain gets through anyway, since it shouts. It is the mild, pleasant news that is lost.

          Distraction tries to swing the beam of attention off the pain, and it keeps swinging back. Here you leave the pain lit and make the beam wider. The useful word is ‘and’. My back is aching, and my hands are warm.

          Be careful that it does not turn into ‘but’, or ‘at least’. The warm hands make up for nothing. They are merely true as well.
      - type: exercise
        kind: rate
        title: Widen the beam
        intro: Stay in whatever position suits you. This asks about willingness, so the pain need not change for the number to move.
        question: How willing are you to be in your body right now?
        low: I want to be anywhere else
        high: Willing to feel all of it
        task: Give the sore place a nod. Then find somewhere that feels like nothing much, and stay until you can sense it. Hold both in mind, joined by ‘and’. Add another place if you can. Leave off if the pain flares or you feel panicky.
      - type: text
        heading: When it hurts nearly everywhere
        text: |
          Reem’s pain is widespread, and on her first search she finds nothing at all. It upsets her, and she leaves it for a week. On the second she comes up with her earlobes, and the cool air at the rim of her nostrils.

          It is a small estate. But washing her hair some days later, with her arms hurting as they always do, she notices that the water on her ears is delicious. It must have been so all along.

          One earlobe is enough to begin with. Try it during something that already has a little pleasure in it, such as holding a warm cup.
  - id: living-alongside-pain-adapting
    title: What was the fishing for?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘If I can’t do it properly, I’d rather not do it at all.’

          There is pride in that, and grief. A cut-down version of something you loved can hurt more than going without, because it shows you exactly what has gone. So the rods stay in the shed, and pain gets the whole of a thing when it had only claimed a part.

          Any activity has an outer form and a heart. The form is the standing, the lifting, the six hours. The heart is what you went for, and it differs from person to person. One dancer goes for the music, another to be held, another to be good at something. An adapted version works if it keeps your particular heart, however unlike the original it looks.

          This is why other people’s suggestions so often miss. They keep the form and shrink it.
      - type: text
        kind: example
        text: |
          Since his spine was damaged, Rangi cannot clamber over rocks to fish. His family take him to a stocked pond with a level platform, on a busy Saturday. He catches three trout and hates it.

          Thinking about why, he sees that he never much cared about fish. He went to be by the sea before anyone was up, reading the water. Now a neighbour on early shifts drops him at the harbour wall, with a chair that suits his back. He stays forty minutes. Half the time he does not take a rod.
      - type: text
        text: |
          The first go may be mostly sad. Let the sadness come along, and give it a second try before you judge. If it is still dead, you have learned that the heart lay somewhere else.

          Size it for an average day and stop while you are still all right. Never push through rising pain, or do an amount that brings a crash afterwards. ‘Good days and crashes’ covers finding your level, and a physiotherapist or occupational therapist may know of aids you have not met.
      - type: exercise
        kind: prompts
        title: Find the heart of it
        intro: Choose something pain has taken or is taking. You can stop after the first question and let the others wait.
        questions:
          - What was the very best moment of it, the one you would keep if you could keep only one?
          - What did that moment need from your body, and what did it not need?
          - Where else could you get at that, within your limits as they are?
  - id: living-alongside-pain-meanwhile
    title: After the next appointment
    minutes: 5
    blocks:
      - type: text
        text: |
          There was the scan to wait for, then the specialist, then twelve weeks to see whether the new treatment took. At each stage it seemed sensible to hold off on other things until she knew. Weronika was twenty-three when she began holding off, and she is twenty-eight.

          No single wait was unreasonable. They joined up without her noticing.

          It can seem that you must choose between two camps. Either you fight for a cure, or you accept your lot and make the best of it. Put that way, taking up a language class looks like surrender.

          But you can chase the referral on Monday and go to the class on Tuesday. All you would be accepting is that this particular week has pain in it, and will not be given back to you later.

          There is another fear, less often spoken. If you are seen enjoying yourself, people may decide it cannot be that bad. This does happen, and it is unjust. It helps to give clinicians the price along with the activity: ‘I went to a birthday lunch for an hour, and lay down for the rest of the day.’

          Weronika goes through everything she has filed under ‘when I’m better’. Walking across Spain does have to wait. Getting a cat, she realises, was never anything to do with her pelvis. Seeing her old flatmate could be done lying on the flatmate’s floor, with a warning that she may cancel.

          She cancels twice, and goes the third time. She is still on the list for surgery.
      - type: exercise
        kind: steps
        title: Out of the waiting room
        intro: Call to mind what you have been saving for when the pain is sorted out.
        question: Which of those things could start in some form now? Put the one that needs least from your body first.
        hint: Looking something up, or telling one person you would like to, counts as a start.
      - type: text
        kind: caution
        text: |
          Keep to your treatment, and talk over any change with whoever provides it. If pain is dragging down your mood or sleep, say so at your next visit, and ask whether there is a pain service with a psychologist. Pain can wear people down to thoughts of suicide. Should that happen, turn to ‘Need help now’ straight away.
