id: when-the-body-speaks
framework: PSYCHODYNAMIC
level: 2
concerns: [stress, anxiety]
topics: [health, emotions]
title: When your body has something to say
summary: Get curious about whether feelings play a part in a familiar, medically checked tension, and try putting some of them into words.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-the-body-speaks-before
    title: The neck that knows it is Sunday
    minutes: 5
    blocks:
      - type: text
        kind: caution
        text: |
          This is for a familiar tension that a doctor has already looked into. Anything new, changing or getting worse needs a medical opinion, even if you have been checked before. For chest pain or severe breathlessness, get emergency help.
      - type: text
        text: |
          When an old ache returns, we run through the usual suspects. It was the pillow, the chair or the weather. Often it was. One question tends to be left off the list, which is who you had been dealing with.

          Feelings are partly made of muscle. We stiffen to hold our tongue, and brace before certain people speak. If that goes on for an hour, it may tell on whichever part of you is already weakest. The ache is entirely real, and this would be one influence on it among several.

          Jerzy has some wear in his neck, which has shown up on a scan. It is there all week, yet it is worst on Sunday evenings. He blames the drive to his brother’s. Then he drives twice as far to see an old workmate, and is hardly troubled.

          He has nothing against his brother. They have a pleasant lunch, his brother explains what Jerzy should have done with his savings, and Jerzy nods. Thinking about it, he does a great deal of nodding.

          It is worth noticing that he would never have called these lunches stressful. The occasions to look at are often those where you felt nothing much, though another person in your seat might have. Include people you were only expecting, or whose name came up on your phone.

          One Sunday proves nothing, and it could yet be his brother’s sofa. Collect several occasions, and count those that do not fit. If no pattern appears, believe that. Plenty of pain has nothing to do with feelings, and none of it is your fault.
      - type: exercise
        kind: record
        title: The hours before
        intro: Think of the last time your familiar tension flared. If you cannot recall, wait for the next and jot down a name and a time.
        fields:
          - label: Where I felt it, and when
          - label: Physical things that may have played a part
          - label: Who I had seen, heard from or been expecting
          - label: What passed between us
          - label: What someone else might have felt in my place
  - id: when-the-body-speaks-nerves-or-feeling
    title: The static and the station
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I was so angry,’ says Helena, about a neighbour who cut down her lilac.

          ‘What was that like, in your body?’

          ‘Oh, all jittery. Dry mouth, tight shoulders, a knot in my stomach.’

          What she describes sounds more like nerves. She may well be angry too. But it is possible that each time the anger stirs, it alarms her, and the alarm is all she gets to feel.
      - type: text
        text: |
          Many of us use one word, such as ‘upset’, for both. It can be useful to tell them apart, since they ask for different things. Nerves need you to slow down and get steady. A feeling generally wants to be heard out.

          Bodies differ, so take what follows as a rough guide. Nerves tend to grip and buzz. They feel much the same whatever the subject, and can go on for hours without getting anywhere.

          An emotion usually has a direction. Anger often rises, with heat and a sense of strength. Sadness is heavy, swells in the throat and wants to come out. Tenderness leans towards someone. These build, crest and ease, and you often feel clearer afterwards.

          Later, sitting on her back step, Helena lets her shoulders drop and looks at the stump. The jitters thin a little. For a moment there is something warm and solid coming up through her middle, and she feels about two inches taller. Then the static closes over it. It was brief, but she could tell that it was a different thing.
      - type: exercise
        kind: choose
        title: Tune in for half a minute
        intro: Think of something that mildly stirred you this week, and attend to your body. The first three options are more like nerves, and the next three more like emotion. Most people find a mixture.
        question: What can you pick up?
        options:
          - Clenching or holding still
          - Fluttering or fidgeting
          - A dry mouth or damp hands
          - Warmth or strength on its way up
          - A heaviness that could turn to tears
          - A pull towards somebody
          - Nothing I can make out today
      - type: text
        text: |
          If it was all static, do not push to get behind it. Feel the seat under you and leave it there. Sometimes nerves are the whole story.
      - type: text
        kind: caution
        text: |
          Stop if you go dizzy, sick or foggy. A list like this cannot tell you the cause of a symptom, so take anything unfamiliar, such as a racing or uneven heartbeat, to a doctor. Pain or pressure in the chest, or a struggle for breath, means calling emergency services.
  - id: when-the-body-speaks-few-words
    title: If your jaw had one line
    minutes: 6
    blocks:
      - type: text
        text: |
          We bite things back, swallow our pride and get choked up. Everyday speech has long suspected that the throat and jaw are where words get stopped. It makes some sense. To start saying something and prevent it, you must work the same small muscles in both directions.

          So when a familiar tightness comes there, you can try offering it a sentence. Nobody else will hear. No chart can tell you what a jaw means, and the only test is whether something in you answers.

          Jin’s throat tightens when he drops his small daughter at her mother’s for the week. He tries ‘This is unfair’, which he believes, and nothing happens. He tries ‘I’m tired.’ Then, without planning to, he says, ‘Don’t go in yet,’ and has to wipe his eyes. He would never say that to her. It is a relief to have said it to the dashboard.
      - type: audio
        title: Trying some words for size
        script:
          - say: Be somewhere private, and not driving. Have your eyes open if you prefer. You can stop at any line.
            pause: 4
          - say: Think of a small, recent moment when your throat or jaw went tight. Notice how that place is now, without trying to loosen it.
            pause: 15
          - say: Does it seem to be keeping something in, or keeping something out?
            pause: 12
          - say: Try a few words, aloud or silently. First, I don’t want to.
            pause: 10
          - say: Now try, that hurt.
            pause: 10
          - say: And now, wait, I haven’t finished.
            pause: 10
          - say: Leave a space, in case it has better words of its own.
            pause: 22
          - say: That will do. Let your mouth rest, and listen to the sounds around you.
            pause: 5
      - type: exercise
        kind: prompts
        title: The line, if there was one
        intro: A fit may show as a sigh, a prickle or a quiet ‘yes’. If nothing fitted, noting the moment is all that is needed.
        questions:
          - What was happening when the tightness came?
          - Which words came closest, and who were they for?
      - type: text
        kind: caution
        text: |
          The words do not have to be delivered, and the tightness may stay. A lasting lump, hoarseness or trouble swallowing needs a doctor, and a sore jaw needs a dentist. Sudden throat swelling, or jaw pain with chest pain or breathlessness, is an emergency.
  - id: when-the-body-speaks-only-ill
    title: Secretly glad of a temperature
    minutes: 5
    blocks:
      - type: text
        text: |
          The thermometer shows a fever, and along with the shivers comes something very like joy. Now you can cancel. You can lie down in the daytime, and no one, including you, can say a word.

          If you know that feeling, or have ever daydreamed about a short and painless stay in hospital, it is worth some thought. It does not mean that you make yourself ill or put it on. Viruses take no interest in your inner life. What it shows is how strict the rules must be the rest of the time.

          In many homes, illness was the one accepted excuse. Being tired or unhappy got you nowhere, but a cough brought a tray and a cool hand on the forehead. For some children, that was the gentlest their parents ever were. It would be natural to grow up feeling that a need only counts when the body signs for it.
      - type: text
        kind: example
        text: |
          Irene remembers her week of flu as the best of last year. She wonders what was so good about it, given that she felt dreadful. It was less the lying down than the way her sister said, ‘Leave all that, I’ll see to it.’

          A month later, worn out but well, she starts a message to get out of hosting a dinner. She has typed ‘I think I’m coming down with something’ before she notices. She deletes it and puts, ‘I’m tired. Could someone else do this one?’

          She cannot send it. She sends the one about coming down with something. But she keeps the other in her notes, and looks at it now and then.
      - type: text
        text: |
          ‘I can’t’ is safe, because nobody is to blame for it. ‘I need’ has you in it, and could be refused. That is the step Irene is working up to.

          If you live with a long illness, the rule may take another form, so that only your very worst days seem to count.
      - type: exercise
        kind: plan
        title: Without a sick note
        intro: Think what you get, or allow yourself, only when ill. Choose one piece that is in your own gift, even if it is only the blanket on the sofa.
        ifPrompt: What sign of having had enough, well short of illness, will you accept this week?
        thenPrompt: Which sickbed privilege will you give yourself?
      - type: text
        kind: caution
        text: |
          Tell a doctor if you are often ill or always exhausted. If you have thought of getting hurt in order to be allowed to stop, please open ‘Need help now’.
