id: facing-fears-in-steps
framework: CBT
level: 2
concerns: [anxiety]
topics: [fear, confidence]
title: Facing a fear in steps
summary: Choose one safe thing you have been avoiding, approach it at your own pace, and make what you learn last.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: facing-fears-in-steps-choosing
    title: Some fears should be left on duty
    minutes: 5
    blocks:
      - type: text
        text: |
          Going towards what frightens you, gradually and on purpose, is among the best-tried ways of becoming less afraid. It works by letting you find out that the thing is safer than it feels. So it only makes sense when the thing really is.

          Antonia writes down four fears. They are the towpath at night, her former husband, snakes and lifts.

          She crosses out the towpath, since her calmest friends avoid it too. She crosses out her former husband, who gave her good reason. That fear is protecting her. Snakes behind glass would be safe enough, but she meets one about every ten years and does not care.

          That leaves lifts. Other people use them all day without a thought. And her mother has moved to the eleventh floor.
      - type: text
        heading: What made lifts the right choice
        text: |
          Ordinary, sensible people do it, and so would someone with her health and circumstances. That is the standard of safety to use, as nothing comes with no risk at all. If a medical condition might bear on yours, ask a doctor.

          There is something she wants on the other side. Practice is uncomfortable, and ‘I ought to get over it’ will not carry you far. Lifts are also easy to find, so she can have a go several times a week.

          Above all, it is her own idea. Being pushed or tricked into a feared thing tends to make matters worse. Deciding ‘not this year’ is a proper use of this lesson.
      - type: text
        kind: caution
        text: |
          Work with a therapist if the fear comes from a terrifying event that you still relive. The same applies if it involves fainting, rituals you feel forced to perform, or food and weight.

          Never practise on a person who threatens or controls you. ‘When a relationship is harming you’ is there for that.
      - type: exercise
        kind: prompts
        title: Interview a candidate
        intro: You are only choosing today, and need not go near anything.
        questions:
          - What do you avoid that a careful person in your position would happily do?
          - What would you be able to have or do if it scared you less?
          - Where could you find it often enough to practise?
  - id: facing-fears-in-steps-ladder
    title: Finding the rungs between a photo and a dog
    minutes: 7
    blocks:
      - type: text
        text: |
          A first attempt at a fear ladder often has two rungs. At the bottom is something you can already do, such as looking at a picture of a dog. At the top is Sunday lunch with your brother’s Labrador. Between them is a sheer wall.

          To find the missing rungs, ask what makes the thing easier or harder. Fears are fussy, and the answers are personal. Alexei had assumed that size was what mattered. On reflection, he would sooner pass a big old dog than a small bouncy one. For him it is sudden movement, distance, and whether there is a lead.

          Each of those can be changed separately. He mixes them, and guesses his fear for each out of ten.

          - Watch the dog park from outside the fence for ten minutes. 3
          - Stay on the same pavement as a dog on a lead. 4
          - Sit across the room from the Labrador while my brother holds her. 5
          - Stroke her back while she is held. 7
          - Stand in the garden while she fetches a ball. 8
          - Eat lunch with her loose. 9
      - type: text
        heading: What makes a sound rung
        text: |
          It says what you will do, and for how long, so that you know when you have done it. It leaves out how you must feel. ‘Stay calm near a dog’ is a rung you could fail through no fault of your own.

          It is also something you can arrange and repeat. Alexei uses a gentle dog whom he knows, with an owner who will not spring surprises. Every rung, including the top, should be something people safely do.

          The bottom one should be possible this week. If it is not, add another below, even if that is a video with the sound off. You do not need to believe in the top one yet. You are looking at it from the ground, and the scores tend to change as you climb.
      - type: text
        kind: caution
        text: |
          A fear left by an attack or another terrifying event needs a ladder built with a therapist. So does one that makes you faint, or that centres on eating.
      - type: exercise
        kind: steps
        title: Your ladder
        intro: Take one safe fear, and think first about what turns it up or down. It may be distance, length of time, place or company.
        question: What are your rungs, from the easiest to the goal?
        hint: Add a score to each. Where two are more than two points apart, look for one between.
  - id: facing-fears-in-steps-learning
    title: Still scared at the end, and it worked
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘It was no good. I stood in the middle of that market for ten minutes, and I was a seven the whole time.’

          ‘What did you think would happen if you stayed so long?’

          ‘That my legs would give way and I’d have to be carried out.’

          ‘And did they?’

          ‘They shook.’

          ‘How did you get home?’

          ‘I walked.’

          This person went to the market to feel calm, and so came home a failure. Had they gone to find out about their legs, they would have come home with news. Ten minutes of strong fear did not make them fall down.

          Fear often does ease while you stay. But how far it drops on the day turns out to be a poor guide to progress. What seems to matter more is the gap between what you expected and what took place. The feeling tends to catch up over later visits.

          Waiting for calm has another drawback. It keeps you watching your own insides, and treats fear as the thing that must not happen.
      - type: text
        heading: Go with a question
        text: |
          Before a step, name what you are afraid will happen, and how long it would take. If you think your legs would last three minutes, then staying for two teaches you little. Plan to stay for five.

          While you are there, keep your eyes open and take the place in. Getting through it with your mind elsewhere is a lot like not going. Leave when you said you would, whatever the fear is doing.

          You remain free to go sooner. If you are too overwhelmed to notice anything, or feel unwell in a way that is new, stop. Pick an easier step another day, perhaps the stall nearest the street.

          This is only ever for safe things that you have chosen. If you do faint or fall, have heart or lung trouble, or are pregnant, talk the step over with a doctor first.
      - type: exercise
        kind: record
        title: Before and after one step
        intro: Fill in the first three now. If you have already faced something lately, use that and complete them all.
        fields:
          - label: The step
          - label: What I fear will happen, apart from being afraid
          - label: How long I need to stay to find out
          - label: What did happen
          - label: What surprised me
  - id: facing-fears-in-steps-props
    title: ‘Thank goodness I had my mints’
    minutes: 5
    blocks:
      - type: text
        text: |
          Branka has been to the cinema eight times since she began working on her fear of it. She is as nervous as on the first. She always sits by the exit, with her coat on, sucking one mint after another. Each time, she comes out thinking that she got away with it.

          Eight safe evenings should have taught her that the cinema is safe. What they have taught her is that it can be survived with a coat, an aisle seat and mints. One night she finds the packet empty and goes home before the trailers.

          A prop is anything you do or carry to hold off a disaster that was not coming. Since the disaster never comes, the prop has a perfect record. Some even add to the trouble. Branka dreads getting hot and faint, and she is sitting in a coat.
      - type: text
        heading: Is it a prop?
        text: |
          The object will not tell you. The man beside her has mints because he likes them. Ask what you think would happen without it. If the answer is ‘I’d be a bit annoyed’, it is only a mint.

          There is no shame in having used props. If they got you through the door, they did a job. Now they give you some ready-made next steps. Go back to something you can already do, and do it with one fewer.

          Expect the fear to rise at first, as this is the first time you have really put the question. You can go by halves, moving the thing from your hand to your bag before you leave it at home. Branka starts with the coat, and finds that she follows the plot for the first time.
      - type: text
        kind: caution
        text: |
          Real protection stays. That includes inhalers, allergy pens, walking aids, seat belts and anything that helps with a disability or sensory need. Any question about medicine is one for your prescriber. If your prop is alcohol and you drink most days, see a doctor before going without, since stopping suddenly can be dangerous.
      - type: exercise
        kind: choose
        title: What gets the credit?
        intro: Finish the sentence ‘I only managed it because…’ about something safe that scares you.
        question: Which of these could you try going without, one at a time?
        options:
          - Staying near the way out
          - Always bringing the same person
          - Keeping my phone in my hand
          - Gripping something or holding myself stiff
          - Looking away, or counting until it is over
          - Going only at the quietest hour
          - A lucky object
  - id: facing-fears-in-steps-variety
    title: Cured of one escalator
    minutes: 4
    blocks:
      - type: text
        text: |
          Fear and safety are learned on unequal terms. One bad moment on one escalator can put you off all of them, everywhere. Twenty good rides may teach you only that the one in the library is all right, on weekday mornings, going up.

          Apinya finds this out at the railway station. She has been riding the library escalator for two weeks and is frankly bored by it. Then she meets a longer, faster one, with a crowd behind her, and freezes as if she had never practised.

          Her work has not been wasted. Her mind has kept its old rule and allowed one exception. It takes a number of different exceptions before the rule itself starts to look wrong.

          So she begins collecting. She does the department store, the hospital and the station on a quiet Sunday. She goes down as well as up, alone and in company. Each new one brings back some fear, though usually less, and for a shorter time.
      - type: text
        heading: Your mood is a place too
        text: |
          It is natural to practise only when you feel strong. But then what you learn is ‘I can do it on a good day.’ Life will present the thing when you are cross, rushed or already jittery. A few goes in those states are worth a great many in perfect conditions.

          That does not extend to being ill, dizzy or so tired that the activity becomes unsafe.

          Varied practice feels worse than sticking to one spot. Your scores jump about, and you lose the pleasant sense of getting better each time. It tends to last longer, though.

          Change one thing at a time if you like. On a poor day, drop to an easier step and let the poor day be the new ingredient.
      - type: exercise
        kind: plan
        title: Cross out one ‘as long as’
        intro: Think of something you can now do as long as the place, hour or company is right.
        ifPrompt: When will you next have a chance to try it with one of those conditions missing?
        thenPrompt: Which step will you take there?
  - id: facing-fears-in-steps-return
    title: The spider in September
    minutes: 5
    blocks:
      - type: text
        text: |
          By last autumn, Benoit could put a glass over a house spider and carry it outside. It had taken him six weeks. Then came ten months with hardly a spider in them. Now there is one in the bath, and he is on the landing with his heart pounding.

          What upsets him most is the thought that it was all for nothing.

          Facing a fear does not seem to rub out the old learning. It lays a newer lesson alongside, and the two compete. Whichever comes to mind more readily wins. After a long gap the newer one is rusty, and the old one gets there first. A stressful patch or a fresh scare can have the same effect.

          So a return is to be expected now and then. The newer lesson is still there, like a language you have not spoken for a while, and it usually comes back much faster than it was learned.
      - type: text
        heading: The next few days matter most
        text: |
          The jolt itself does little harm. What rebuilds a fear is the avoiding that follows. Benoit notices that he has started checking the ceiling and shaking out towels, and that he is thinking of showering at the gym.

          He digs out his old list of steps. He does not need the photographs at the bottom, and cannot face the glass at the top. He starts in the middle, standing in the bathroom doorway and watching it for five minutes. The spiders where he lives are harmless. Four days later, he carries one out.

          He also puts a note in his calendar to go and find one in the shed each month. If all you can do this week is look out your old list, that is a move in the right direction.

          Should the fear have come back after something truly dangerous, or keep spreading despite a few weeks of practice, take it to a therapist.
      - type: exercise
        kind: prompts
        title: A note for when it comes back
        intro: Write to yourself on some future day when an old fear has caught you out. It stays in your Vault.
        letter: true
        questions:
          - What have you managed before, what helped you get there, and which step should you start from this time?
