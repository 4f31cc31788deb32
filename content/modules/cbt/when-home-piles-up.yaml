id: when-home-piles-up
framework: CBT
level: 3
concerns: [low mood, stress]
topics: [motivation, habits, shame]
title: When home piles up
summary: Get the parts of your home you need working again on very little energy, and stop the mess from keeping people out.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-home-piles-up-usable
    title: Can you fill the kettle?
    minutes: 4
    blocks:
      - type: text
        text: |
          Tidy is a standard with no halfway mark. You can work for twenty minutes in a room that has got away from you, look round, and find it is still a mess. By that measure the effort bought nothing. After a few such tries, it makes sense that you stop.

          Usable is a different test. It asks whether you can do the thing you came in to do. Can you get the kettle under the tap? Is there a place to sit and eat? Can you lie down without moving anything?

          Those questions have answers that five minutes can change. And each one you fix gives something back, because a blocked sink has been costing you hot drinks and proper meals. Low mood lets the house slide, and then the house takes away the things that hold mood up.
      - type: text
        kind: example
        text: |
          Maurice has slept on the sofa since February, because the bed is under a heap of clean and less clean washing. He has been waiting for a day when he can sort, wash, fold and put away the lot.

          One night he pushes the entire heap into two bin bags and stands them in the corner. His late wife would have been appalled. The room looks no better. He sleeps lying straight for the first time in months.
      - type: text
        text: |
          A voice may say that this is cheating, and that decent people do things properly. But the state of a home mostly shows how much energy, time and help its owner has had lately. While those are short, spend them where you get most back.

          Safety goes first, which means a clear way to the door and nothing piled on a cooker or heater. After that, pick whatever you miss most. If today allows only one movement, shift the object you keep tripping on.
      - type: exercise
        kind: choose
        title: One thing working again
        intro: Do the least that would make it possible, and stop there. Moving things to another spot is allowed.
        question: What would you most like to be able to do by tonight?
        options:
          - Get from bed to the toilet safely in the dark
          - Reach the tap
          - Eat from a clean plate
          - Make a sandwich on a clear surface
          - Use the whole bed
          - Sit in my own chair
          - Wash without moving things first
          - Find something to wear tomorrow
  - id: when-home-piles-up-one-kind
    title: Only the cups
    minutes: 6
    blocks:
      - type: text
        text: |
          Watch someone try to clear a table. They pick up a cup and take it to the kitchen. They come back and pick up a letter, which needs a phone call. Under it is a sock, and a battery that may or may not be dead. Ten minutes later they are sitting on the floor, reading an old birthday card.

          The lifting was light. What wore them out was that every object asked a new question. Deciding is one of the first things to get hard when you are low or stretched.

          If you go by kind, you decide once. All cups go to the sink. After that you are only hunting, which a tired mind can do quite well. The room changes too, from one great accusing mass into a background with some cups in it.

          Begin with kinds that need no thought, such as plain rubbish, dishes or clothes. Leave paper until last, since each sheet is a task in disguise. And gathering is the whole job. Taking cups to the sink does not commit you to washing them.

          You can do a round from a chair or a bed, with whatever is in reach.
      - type: audio
        title: One round, with company
        script:
          - say: This one is done at home with your eyes open, and never at the wheel. Move only in ways that suit your body, and quit when you need to.
            pause: 4
          - say: Choose one kind of thing. If nothing comes to mind, make it rubbish. Decide where it is all going.
            pause: 12
          - say: Start on your left and work slowly round. Collect that kind and nothing else.
            pause: 40
          - say: You have probably seen something else that needs doing. Its turn will come. Go on with your one kind.
            pause: 40
          - say: If you are unsure whether something counts, leave it. Look for one or two more.
            pause: 25
          - say: Put what you have where you said it would go, or by the door.
            pause: 20
          - say: That was a full round. Look at one place where something used to be.
            pause: 5
      - type: exercise
        kind: steps
        title: Your running order
        intro: Settle the order now, and you will never have to wonder where to start. Rounds can be days apart.
        question: Which kinds of thing are lying about, from the least thinking to the most?
        hint: Add where each kind goes, such as ‘cans, blue bag’.
  - id: when-home-piles-up-wandering-objects
    title: The lamp that has lived in four rooms
    minutes: 5
    blocks:
      - type: text
        text: |
          Some things survive every clear-up. They go from the table to the stairs, and from the stairs to the chair. Each move feels like tidying, and each one puts off a decision.

          Usually there is a small pain in that decision. To give away the unworn boots, you have to accept that the money is gone. To part with the wool, you have to admit that you are not going to knit. Moving the thing spares you that for now. The price is a little jab every time you see it.

          So ask what you would have to admit, and say it. It tends to hurt once, and less than the jabs added together.
      - type: text
        heading: The perfect send-off
        text: |
          Mercy’s lamp needs a new switch. It was a present from an aunt, and she has never liked it. Her plan is to mend it, photograph it, sell it and buy something her aunt would approve of. That makes four tasks, for a woman who is struggling to wash her hair.

          The wish to get rid of a thing in the best possible way keeps many homes full. She asks what she would really do within the week. The answer is that she would carry it to the recycling point by the shops.

          She says aloud, ‘I love her and I don’t like the lamp.’ She feels guilty all the way there and for some of the way back.

          Keeping is a perfectly good decision as well, as long as the thing is given a place. Some objects wander only because they have never had one.

          Start with something that merely annoys you. The belongings of someone who has died can wait as long as you need, and if grief comes up, put the thing down. Naming the snag without acting on it is a fair day’s work.
      - type: exercise
        kind: prompts
        title: Settle one object
        intro: Think of something you have moved at least three times.
        questions:
          - What is it, and what have you been meaning to do with it?
          - What would you have to admit if you let that plan go?
          - Where will it live, or what is the easiest way it could leave this week?
  - id: when-home-piles-up-letting-someone-in
    title: Talking to friends on the doorstep
    minutes: 5
    blocks:
      - type: text
        text: |
          You have become good at it. You suggest meeting in town. You wait outside with your coat on when someone collects you. The tap has dripped since winter, because a plumber would have to come in.

          The rule is that nobody visits until the place is sorted. But company is one of the things that would give you the energy to sort it. So the rule keeps out the help, the piles grow, and the day moves further off.

          Behind it lies a prediction, that anyone who saw this would think less of you for good. As long as the door stays shut, that prediction never meets a fact.
      - type: text
        kind: example
        text: |
          Mehmet picks the friend whose own car is full of crisp packets. He sends a message first. ‘Flat’s got on top of me. I’d like to see you anyway. Please don’t tidy or say it’s fine.’

          Her eyes do go round the room, and he sees them do it. She says, ‘You’ve had a rough time, haven’t you?’ Then she moves a box off a chair and tells him about her divorce for two hours.

          He had been right that she would notice. He had been wrong about what she would make of it.
      - type: text
        text: |
          Choose your person with care, and pass over anyone who has shamed you before. Keep the door shut to someone who scares you, or who would use what they saw as a hold on you. ‘When a relationship is harming you’ can help there.

          Tell your visitor whether you want company or a hand, since uninvited cleaning can feel worse than a remark. Mention the mess once. Repeated apologies keep you both looking at it.

          Try not to clean all night beforehand, or you will only learn that people accept you after a night’s cleaning. You can keep some doors closed. A video call with the room showing is a smaller way in.
      - type: exercise
        kind: record
        title: One visitor
        intro: Plan it here. Whether you send the message is up to you.
        fields:
          - label: The safest person to start with
          - label: What I will tell them beforehand
          - label: What I fear they will do
          - label: How I would know, a week later, if I had been wrong
            hint: For instance, they get in touch as usual.
      - type: text
        kind: caution
        text: |
          Ask a doctor or local support service for help if exits are blocked, there are pests, or you or someone you care for cannot wash or cook. Do the same if parting with anything causes you great distress. They have seen homes like this before.
