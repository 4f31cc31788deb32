id: reaching-and-retreating
framework: PSYCHODYNAMIC
level: 2
concerns: [relationships, anxiety]
topics: [partners, fear]
title: Reaching and retreating
summary: Notice what you do when closeness feels uncertain, and wonder about the fear behind chasing someone or backing away.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: reaching-and-retreating-tendencies
    title: Clingy with one person, cool with another
    minutes: 5
    blocks:
      - type: text
        text: |
          A small child who wants comfort has very few tools. If comfort comes only some of the time, it pays to cry harder and keep watch. If crying tends to annoy people, it pays to go quiet and manage. Either way, the child is keeping a needed person as near as that person will come.

          Grown up, these become attachment habits: what you tend to do when a bond feels shaky. Some of us reach and some retreat. Plenty do both. Temperament has a hand in it, and so does every close tie since childhood.

          Online, the habits are often handed out as types, like star signs. That can be a relief at first. But a type follows you everywhere, and these habits seldom do.
      - type: text
        kind: example
        text: |
          For three years Kavya thought of herself as the anxious sort. Her girlfriend was warm one week and vague the next, and Kavya slept with the phone in her hand.

          Now she is seeing a woman who always rings when she says she will. Kavya catches herself wanting a weekend alone. And with her cousin, who can take ten days to answer a message, she has never felt either thing.
      - type: text
        heading: Look for the conditions
        text: |
          Which is the real Kavya? Each of them seems to need certain weather. She reaches when she cannot tell where she stands, and edges away when someone is surer than she is. The cousin matters too, as proof that she already knows how to be at ease with a person.

          So it may be more useful to ask when you get like this than to ask what you are. That question leaves room for the other person’s part. Sometimes you feel insecure because the situation is.

          Compare two of your own ties today. Friends and relatives count as much as partners. If an old relationship is too sore to look at, describe only the easy one.
      - type: exercise
        kind: record
        title: The same you, in different company
        intro: Think about what happens when each person goes quiet for a while, or wants more of you.
        fields:
          - label: Someone I feel unsettled with, and what I tend to do
          - label: Someone I feel easier with, and what I do there
            hint: Past or present
          - label: What the two of them do differently
          - label: My guess at what brings the habit out
  - id: reaching-and-retreating-protest
    title: ‘Fine, don’t bother coming’
    minutes: 5
    blocks:
      - type: text
        text: |
          All afternoon you have looked forward to seeing them. At six a message says they will be an hour late. You type, ‘Fine, don’t bother.’ Then you sit listening for the door.

          On the face of it this makes no sense. You want them here and you have told them to stay away. But the message has a hope folded inside it. They are meant to see through it, be alarmed, and come rushing.

          People who study attachment call this protest. It might be a frosty voice, a quarrel picked at bedtime, or a reply delayed by exactly as long as theirs was. Its job is to make the other person turn round and prove that you matter.
      - type: text
        heading: Why it comes in disguise
        text: |
          There may have been half a second, before the anger, when your stomach dropped. In words it would be something like, ‘You are going off me.’ To say that aloud is to hand someone the power to confirm it. A protest lets you ask the question without being caught asking.

          The trouble is that they can only answer what they were sent. A tired person who reads ‘don’t bother’ may well go home. Then the fear has fresh evidence. And if they do come rushing, the comfort is thin, because you know you had to force it.

          You can still be annoyed about lateness. The clue that something more is going on is how little their good reason helps.

          See if you can translate one recent protest, for your own eyes. Catching the drop in the stomach is a find, even with no words for it. Some day you might send the plainer version: ‘I was looking forward to you. Still come.’
      - type: exercise
        kind: prompts
        title: Translate a protest
        intro: Use a small, recent sulk or sharp word. Put it down if it starts to open older losses.
        questions:
          - What did you say or do, and what were they supposed to do in return?
          - What were you afraid of, in the instant before?
          - How would the message read with the disguise off?
      - type: text
        kind: caution
        text: |
          Show a fear only to someone who treats it with care. If they use threats of leaving to control you, or you are scared of them, read ‘When a relationship is harming you’.
  - id: reaching-and-retreating-backing-away
    title: The morning after a lovely weekend
    minutes: 5
    blocks:
      - type: text
        text: |
          It was the best two days they had spent together. On the Sunday night, Lorenzo told her about his brother, which he tells nobody. On Monday he notices the noise she makes eating cereal. By Tuesday he is wondering whether they have much in common.

          He is 52, and has ended four relationships over things like the cereal. Each time it felt as though he was finally seeing clearly. What he has never looked at is the timing. The doubts do not come after rows. They come after the good bits.

          Closeness raises the stakes. Someone now knows things about you, may expect things of you, and could be lost. If being close once meant being crowded or let down, a part of you may start to back out at exactly this point.

          It rarely feels like fear. More often the warmth switches off, and you are left with boredom or a sharp eye for faults. That is what makes it such good protection. You cannot be hurt by someone you have gone off.
      - type: exercise
        kind: choose
        title: Your way of getting some air
        intro: Think of the day or two after you last felt very close to someone, whether a partner or a friend.
        question: What tends to happen next?
        options:
          - Their small habits start to grate
          - I become extremely busy
          - I remember how good someone else was
          - I regret what I told them
          - I take longer to reply
          - I feel nothing, and decide it must be over
          - I can’t tell yet, but I will watch the timing
      - type: text
        heading: Room, with a way back
        text: |
          Some doubts are sound, and you never owe anyone a relationship. One way to tell is to see what distance does. If fondness creeps back once you have had a few days to yourself, the doubt may have been about the closeness. If it concerns how they treat you, or holds steady near and far, take it seriously.

          You can have the room without passing a verdict to get it. Lorenzo says he needs a couple of evenings alone, and asks whether she is free on Friday. On Thursday he sees something in a shop window that would make her laugh, and wants to tell her.
  - id: reaching-and-retreating-the-loop
    title: One follows, one goes to the shed
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I only go on at him because he walks off,’ says Leila.

          ‘I only walk off because she goes on at me,’ says Kofi.

          Both are telling the truth. They are describing one circle, and each begins the story at the other’s turn. She senses distance and asks what is wrong. He hears that he has failed somehow, and says, ‘Nothing.’ She presses. He remembers a job in the shed. She follows him across the yard.
      - type: text
        heading: Two ways of saving a marriage
        text: |
          What neither can see is that both are trying to protect the same thing. To Leila, silence is how love dies, so even a row is better. To Kofi, rows are how love dies, so even silence is better. Each one’s remedy is the other’s alarm.

          And each shows only the outside. She looks furious while feeling unwanted. He looks as if he could not care less, with his heart pounding. So they both go on answering a person who is not quite there.

          It is natural to think that a bit more of your own method will do it. One more try at explaining, or one more hour of lying low. Writing the circle out can loosen that belief, because you see your best effort sitting right before the thing you dread.

          They talk about it on a calm day, and agree that he will say when he is coming back. The first time, he says twenty minutes and takes two hours, and it is worse than ever. They learn from this that the coming back was the part she needed.
      - type: exercise
        kind: steps
        title: Once round the circle
        intro: Trace a familiar chase between you and someone close. For a change, begin with your own move.
        question: What do you do, what do they do then, and what does that make you do?
        hint: Beside each move, guess at the feeling out of sight. Two moves already make a loop.
      - type: text
        kind: caution
        text: |
          This describes two people who are safe with each other. Blocking a door, tracking someone or punishing them with days of silence is another matter, and the person on the receiving end has no half to fix. See ‘When a relationship is harming you’.
  - id: reaching-and-retreating-steady
    title: When somebody keeps turning up
    minutes: 6
    blocks:
      - type: text
        text: |
          Expectations about people are learned by repetition, and they mostly change the same way. You brace for someone to cool or to crowd you, and they do neither. Then it happens again.

          The snag is that the mind files these times as flukes. One let-down is remembered for years, while fifty kept promises leave no mark. Steadiness can even seem dull, if you are used to love with suspense in it.

          Kasia once snapped at her neighbour, then avoided the stairs for a week. On Sunday he knocked with the crossword, as he had for six years. She put it down to his having nobody else to ask. Only much later did she think, ‘I was horrid, and he came anyway.’

          You can help such moments count by staying with one. Any steady person will serve, including a teacher or a nurse from long ago.
      - type: audio
        title: What they did instead
        script:
          - say: This is for a quiet spot, so leave it if you are driving. Open eyes are fine. Break off if it brings more ache than you want.
            pause: 4
          - say: Think of someone who has been fairly reliable with you. They need not be perfect.
            pause: 12
          - say: Find one small time when you expected them to be put off. Perhaps you needed something, or wanted to be left alone.
            pause: 18
          - say: What were you braced for?
            pause: 10
          - say: Now go slowly through what they really did. Their face, or their tone, or the words on the screen.
            pause: 20
          - say: If a reason comes why it doesn’t count, hear it out. Then go back to what they did.
            pause: 15
          - say: Let the scene go, and notice the room you are in.
            pause: 5
      - type: exercise
        kind: plan
        title: Catch the next one
        intro: Get ready to notice steadiness while it is happening.
        ifPrompt: When are you next likely to brace for the worst from a dependable person?
        thenPrompt: How will you mark it, if the worst does not come?
      - type: text
        text: |
          If nobody came to mind, that says more about your luck than your worth. Watch this week for anyone who does what they said they would. And when fear of being left, or of being close, keeps costing you relationships, consider a therapist. Turning up steadily is a large part of what they offer.
