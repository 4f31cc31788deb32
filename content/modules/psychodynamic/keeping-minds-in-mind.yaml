id: keeping-minds-in-mind
framework: PSYCHODYNAMIC
level: 2
concerns: [relationships]
topics: [communication, emotions]
title: Keeping the other mind in mind
summary: Notice when you have stopped wondering what goes on in someone else, and find your way back to being curious about both of you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: keeping-minds-in-mind-certainty
    title: ‘I know exactly why she did it’
    minutes: 5
    blocks:
      - type: text
        text: |
          Think of the last time you were late replying to someone, and ask yourself why. You were tired, probably. There was a question in the message you did not want to answer. You partly forgot. Even from the inside, with full access, it is hard to be sure.

          Now think of the last time someone annoyed you. The chances are that they had one motive, and that you know what it was.

          Seeing behaviour as coming from thoughts and feelings is called mentalising. When it is going well it sounds hesitant, full of ‘maybe’ and ‘I wonder’, because minds cannot be seen. When it stops, there is no sense of anything missing. It feels like seeing right through a person at last.

          That makes certainty a useful warning light. Words such as ‘obviously’ and ‘typical’ often mark the spot where you stopped looking.
      - type: text
        kind: example
        text: |
          Lakshmi’s mother-in-law has rearranged the spice shelf again. Obviously this is to show that Lakshmi cannot run a kitchen.

          Telling a friend, she is asked, ‘What does she do all day at yours, while you’re out?’ Lakshmi opens her mouth and finds that she has no idea. The woman ran a household of nine for forty years. Now she spends the day in someone else’s flat, with the television in a language she half follows.

          It might still be a dig. Lakshmi would still like the shelf left alone. But she now has something she wants to find out.
      - type: text
        text: |
          Notice that she has not swapped a nasty explanation for a nice one. ‘She means well’ can shut the question as firmly as ‘she is spiteful’. The aim is to get back to not quite knowing.

          This is hardest with those we know best, since we stopped checking long ago. Try it on one of them below, or listen out today for a single ‘obviously’.

          You never need to work out the motives of someone who is hurting or frightening you. What they do is enough to go on.
      - type: exercise
        kind: prompts
        title: Reopen a closed case
        intro: Take a minor irritation that you have fully explained.
        questions:
          - What are you sure they meant by it?
          - What do you not know about the hour before they did it?
          - What could they tell you that would surprise you?
  - id: keeping-minds-in-mind-switched-off
    title: Too hot to wonder
    minutes: 5
    blocks:
      - type: text
        text: |
          On a calm afternoon you could give a fine account of your brother. He gets brusque when he is worried. He has felt second best since school. You understand him better than he does himself.

          Ten minutes into a phone call about who is visiting your father, all that has gone. He is a selfish man and always was. An hour after you hang up it comes back, and you cannot think how you forgot.

          Wondering about a mind is slow, delicate work, and strong feeling shuts it down. Under threat we switch to a quicker system that asks only whether this is friend or foe. The people we love can alarm us most, so we tend to lose the ability with exactly those we most need it for.

          You lose sight of yourself at the same moment. ‘I am scared about Dad’ is no longer available. There is only what he is like.
      - type: text
        heading: Order matters
        text: |
          Past that point, trying harder to see his side is of little use. Being told to will make you angrier. And it spreads, because a person who feels unseen soon stops seeing. Then each of you is shouting at a cartoon.

          So cool first and wonder afterwards. Start the wondering with yourself, since few people can be curious about another until their own hurt has had a nod. ‘Cooling a row at home’ covers how to call a pause.

          To check whether you are ready, see if you can think of a question whose answer you do not already know. ‘Why are you like this?’ does not qualify.

          The switch usually gives some warning. Trace how it goes for you, or note only the earliest sign.
      - type: exercise
        kind: steps
        title: How your curiosity goes out
        intro: Think back to an ordinary quarrel, now over.
        question: What changes in you, in order, between still listening and having them all worked out?
        hint: You might stop asking things, then start preparing your reply, then think ‘always’.
      - type: text
        kind: caution
        text: |
          If rows leave you afraid, understanding the other person better will not make you safe. Read ‘When a relationship is harming you’. If your own feelings often boil over and damage ties you value, a therapist can work on this very skill with you.
  - id: keeping-minds-in-mind-proof
    title: If he cared, he would have come to the station
    minutes: 5
    blocks:
      - type: text
        text: |
          All the way home on the train, Lionel has been thinking that his partner might be at the barrier. Nothing was arranged. He scans the faces, then takes the bus. At the flat the heating is on, the bed is changed and there is a stew. He can hardly speak for disappointment.

          He can see the stew. It does not register as anything.

          Love is inside another person, where we cannot inspect it. Most days we take it on trust, from many small signs. But when we feel unsure of ourselves, trust is too flimsy. We want something that can be seen, and the whole question comes to rest on one act. They ring by nine or they don’t.

          The test is restful in its way, because it gives a clear result. Its flaw is that it assumes the act means to them what it means to you. To Lionel, a station is where you find out if you were missed. To his partner, it is somewhere with no parking.
      - type: text
        heading: Why passing does not help for long
        text: |
          If you do get the gesture, the relief tends to wear off quickly. An act can only stand in for the thing you wanted to know. Soon it has to be repeated, or made bigger, or done without a hint.

          It may do more to go back to the doubt itself. When did you start needing proof? Lionel had rung home on the second night and thought his partner sounded perfectly happy without him. He says so, over the stew. He learns that the bed was changed because his partner had been eating toast in it, miserably, all week.

          Wanting a particular thing is fine, and you can ask for it. And if you look for other signs of care and find none, that matters. For now, spotting one test is a fair day’s work.
      - type: exercise
        kind: record
        title: The test they don’t know they are sitting
        intro: It could be with a friend, a partner or a grown child.
        fields:
          - label: If they cared, they would
          - label: What that act means to me
          - label: What it might mean to them
          - label: The question I really want answered
      - type: text
        kind: caution
        text: |
          When someone makes you prove your love with passwords, sex or giving up friends, that is control. Talking over doubts will not mend it. See ‘When a relationship is harming you’.
  - id: keeping-minds-in-mind-whose-mood
    title: You were all right until that phone call
    minutes: 6
    blocks:
      - type: text
        text: |
          A student rings home to say, quite breezily, that he has not started an essay due on Friday. He hangs up and goes out for noodles. His mother, Keisha, lies awake with a pounding heart. There is one lot of panic between the two of them, and she has it.

          Feelings pass between people through pace, tone and what is left unsaid. Sometimes a person stirs up in us the very thing they cannot bear to feel. Nobody intends it. It is how babies get help, and we never wholly stop.

          So a mood that came on suddenly in company may tell you something about the other person. Hold that as a guess. It usually sticks because you have a hook for it, and Keisha left a course unfinished herself.

          Sorting it out lets you care about their trouble without having it for them. The quick way is to ask how you were an hour before.
      - type: audio
        title: Two chairs
        script:
          - say: Listen when you are off the road and sitting somewhere. There is no need to shut your eyes, or to go on to the end.
            pause: 4
          - say: Think of an everyday conversation that left you in a different mood. How were you before it began?
            pause: 14
          - say: And what did you come away with? Find a rough name for it.
            pause: 12
          - say: Picture two chairs, a little apart. You are in one, and they are in the other. How much of this feeling belongs to their life?
            pause: 15
          - say: Set that much down beside their chair. You can still see it from here, and still mind about it.
            pause: 15
          - say: Now look at what is left with you. What did it touch that was already yours?
            pause: 18
          - say: Let the chairs fade, and feel whatever you are really sitting on.
            pause: 5
      - type: exercise
        kind: plan
        title: A check on your way in and out
        intro: Choose someone whose moods you tend to catch. Keep the findings to yourself, as few people like being told what they secretly feel.
        ifPrompt: When will you next be about to talk to them?
        thenPrompt: How will you note your own mood first, so that you can compare afterwards?
