id: a-mind-that-works-differently
framework: ACT
level: 3
concerns: [self-worth, stress]
topics: [identity, attention, work]
title: When your mind works differently
summary: Arrange daily life around how your attention and senses really work, with or without a diagnosis, and keep room for what absorbs you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-mind-that-works-differently-proper-way
    title: A toothbrush in the kitchen
    minutes: 5
    blocks:
      - type: text
        text: |
          Clothes are to be folded and put in drawers. Rowan has believed this for thirty-four years, and has done it perhaps nine times. Anything in a drawer ceases to exist for her, so she lives out of a heap, and feels a small stab of failure whenever she passes it.

          The usual ways of doing things were worked out by people with the usual sort of mind. You may be autistic or dyslexic, or have ADHD, or have no name for it at all. Either way, you have probably been handed their methods as if they were morals. When a method failed, you were told to try harder at it.

          Every such rule has a purpose hidden inside. The purpose of drawers is clean clothes that you can find. Once you have that, you can ask what would achieve it for the person you are, on a bad day, with no improvement in your character.

          For Rowan it is four open baskets and no folding. She goes on to put a toothbrush by the kettle, where she is already standing about. Other people listen to their books, pace through their phone calls or eat the same lunch for years.
      - type: text
        heading: Why it is hard to do the easy thing
        text: |
          The baskets work at once, and she nearly gets rid of them. ‘A grown woman should be able to use a drawer,’ says her mind. To keep them is to give up on the day when she was finally going to become someone else. There is some grief in that, along with anger at the wasted years.

          You can let the rule go on reciting itself, and judge by results. Does the thing get done, and is anyone harmed? Where you share a home, the others get a say in the outcome, though the method can still be yours.

          A system may also work for two months and then go dead. That is two months of clean teeth, and you can move the brush.
      - type: exercise
        kind: record
        title: Keep the purpose, change the method
        intro: Pick one daily job that you have been failing to do properly for years.
        fields:
          - label: The proper way, as I was taught it
          - label: What it is actually for
          - label: The exact point where it breaks down for me
          - label: An odd way that might work
            hint: Or one you already use in secret, and could stop apologising for
  - id: a-mind-that-works-differently-passing
    title: But you seem to manage so well
    minutes: 5
    blocks:
      - type: text
        text: |
          Look at their eyes, now away, now back. Keep your leg still. That was probably a joke, so laugh. Do not mention the thing you want to mention. Ask about their holiday.

          If you run a list like this through every conversation, you are doing by hand what others do without thinking. It is often called masking. The better you are at it, the less anyone believes there is an effort, so the reward for success is to be offered no help.

          The cost is easy to miss because it is paid later and elsewhere. Rajesh is thought charming at the dental surgery where he works on reception. At home he lies on the floor in his coat, and cannot answer when his wife asks what he wants to eat. Strangers get the best of him, and she gets what is left.

          Passing has real uses. It can keep a job or keep you safe, and some people are punished much more than others for dropping it. So the aim is to know the price of each part, and to pay where you are getting something you want.

          The parts are seldom equal. Rajesh finds that small talk is fairly cheap, since he has it by heart. Eye contact is very dear, and stops him hearing what is said. He starts looking at his notepad, with ‘I’m listening, I’m getting this down.’ Nobody minds.

          He also eats lunch alone in his car, which one colleague does take personally. About two evenings a week, he now has some words left.
      - type: exercise
        kind: steps
        title: Dearest first
        intro: List what you do in order to seem like everyone else. Then see whether anything near the top could be eased in one safe place, even if that is only when you are alone.
        question: Which parts of the act take most out of you, from the costliest down?
      - type: text
        kind: caution
        text: |
          If you are losing abilities you used to have, or rest no longer restores you, see a doctor. Describe the evenings as well as the days, in writing if you tend to seem fine at appointments. You can also ask about an assessment, which no app can give.
  - id: a-mind-that-works-differently-sensory
    title: Is it fear, or is it the strip lights?
    minutes: 5
    blocks:
      - type: text
        text: |
          The standard advice about things you avoid is to stay until you get used to them. For fear, that is often sound. But you may have been going to supermarkets for thirty years, and the lights and the beeping are as bad as on the first day.

          Some senses are set higher than others. What they take in can really hurt, and courage does not alter it. Treating such a limit as a fear only leaves you overloaded and ashamed.

          There are clues to which you have. Fear is mostly about what might happen. It is often worst beforehand, and eases as you stay. Overload is about what is happening. It builds the longer you are there, even when you are among friends, and can leave you wiped out next day.

          A good test is to turn down the input and see what remains. If the same event were held somewhere dim and quiet, would you want to go?
      - type: text
        kind: example
        text: |
          Rae has stopped going to family meals, which are held in a clattering pizza place. When her sister offers a picnic instead, she notices that she still wants to refuse. So there are two things. The noise is a limit. And since the night she had to bolt from the table, she has also been afraid of their faces.

          She goes to the picnic with her stomach in knots, and it loosens after a while. She does not go back to the pizza place.
      - type: text
        text: |
          It is commonly a mixture like this, with a ring of dread grown round a real limit. The two parts need opposite things. Give the limit whatever helps, such as earplugs, a cap, a quiet hour or an early exit. These are no more cheating than glasses are. The dread can be brought along, by choice, when there is something there that you want.

          Your limit will be lower when you are tired or ill. If you cannot tell which is which, assume a limit and make the gentler change first. Sensitivity that is new or suddenly worse should go to a doctor.
      - type: exercise
        kind: plan
        title: Going, with a way out
        intro: Think of somewhere you would like to be, and settle what you will do before it gets too much.
        ifPrompt: What early sign, in that place, tells you that your senses are filling up?
        thenPrompt: What will you turn down, put on or step out to?
  - id: a-mind-that-works-differently-interests
    title: Everything there is to know about lighthouses
    minutes: 5
    blocks:
      - type: text
        text: |
          At some point, perhaps at about eleven, you were in the middle of explaining something wonderful and saw two people exchange a look. You learned to say, ‘I’m quite into it, I suppose.’

          For some minds, a deep interest is much more than a pastime. It is where attention finally runs with the grain. An hour there can restore you as no amount of ordinary relaxing does. It may be one subject for life, or a new one every spring, and the ones that ended were not wasted.

          Because it has been called an obsession, you may ration it. It becomes a prize for when the chores are done, and they never are. Or you allow it only if it could become a career. In a hard month it is the first thing cut, exactly when you most need what it gives.

          Wendell, who is sixty-six, put his lighthouse files in the loft during a bad year, in order to concentrate on getting better. He went for the recommended walks and felt like a coat on a hanger. The first sign of life came when he caught himself wondering about a particular lens.

          He now has the files down from seven until nine each evening, whatever state the kitchen is in. He does lose track of time, so he eats first and has a lamp on a timer. Being able to count on tomorrow’s session makes it much easier to stop.

          If an interest is eating your sleep or your rent, try limits like these before you think of giving it up. A sudden passion that comes with racing energy and little need for sleep is different, and a doctor should hear of it promptly.

          Sharing it is a way of being fond of someone. He has learned to ask, ‘Do you want the one-minute version or the ten?’ His niece usually takes the one. A man in Norway, whom he has never met, always wants the ten.
      - type: exercise
        kind: rate
        title: As keen as you really are
        intro: Bring your subject to mind, or one you used to have if nothing grips you at present.
        question: How willing are you to enjoy it fully, with the old embarrassment looking on?
        low: I keep it turned down
        high: Full volume
        task: For two minutes, tell the empty room the best thing about it. Use the proper terms, and let your hands do as they like. When you reach ‘Sorry, this is boring’, carry on to the next fact.
