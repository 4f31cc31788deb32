id: letting-sadness-move
framework: PSYCHODYNAMIC
level: 2
concerns: [low mood]
topics: [emotions, grief]
title: Letting sadness move
summary: Tell sadness from shutting down, notice how you hold it back, and let a little of it through, alone or with someone.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: letting-sadness-move-or-shutdown
    title: Rain, and a sky that will not rain
    minutes: 5
    blocks:
      - type: text
        text: |
          Two brothers sell the family’s fishing boat, and both would tell you they are feeling down.

          João cannot pass the harbour without his eyes stinging. He keeps remembering things, like the smell of the cabin and their father’s flask. It comes over him for ten minutes at a time, and afterwards he is hungry and wants to ring someone.

          Isidro says it was only a boat. He does not think about it. He does not think about much, and food is a bother, and he has begun to feel that he has never been any use. Every hour is like the last.
      - type: text
        text: |
          João is sad. Sadness is about something, and keeps that thing vividly in mind. It comes in waves, with gaps between. Though it hurts, there is tenderness in it, and it tends to draw you towards people.

          What Isidro has is closer to shutting down. It is level and has no subject, or else its subject is what is wrong with him. For João the world has lost something. For Isidro, it is he himself who has become less.

          The difference matters because many people hold sadness off for fear of sinking into the other state. Therapists often see it go the opposite way. A loss that cannot be felt seems to spread out thinly over everything. When it finds its subject again, the person may cry and yet feel more alive.

          The two also need different care. Sadness can be given time and a quiet place. Shutdown is seldom helped by sitting and peering into it, and does better with small doses of activity, as in ‘Doing comes first’. Along the way you might lightly wonder whether you lost anything around the time it began. There may be no such thing.
      - type: exercise
        kind: choose
        title: Dressing for today’s weather
        intro: Think which brother you are nearer to today. You may well have some of each. The first three would suit João, and the rest Isidro.
        question: What might you give yourself in the next few hours?
        options:
          - Ten quiet minutes with what I am missing
          - A look at something that reminds me of it
          - A word with someone who remembers it too
          - One small job with a clear end
          - A wash and something to eat
          - A few minutes at an open door or window
          - Being near other people, with no need to talk
      - type: text
        kind: caution
        text: |
          The flat kind needs a doctor’s attention once it has gone on for a fortnight, or sooner if you are not eating. With either kind, thoughts of not wanting to live mean it is time for ‘Need help now’.
  - id: letting-sadness-move-stopping-tears
    title: Look at the ceiling and swallow
    minutes: 5
    blocks:
      - type: text
        text: |
          Not crying is a skilled piece of work. It has to be begun at the first prickle and finished in about a second. Most people who are good at it have no idea how it is done.

          Jemima watched herself at it during a school play. First her tongue pressed against the roof of her mouth. Her eyes went up to the lighting. She swallowed, and a brisk voice said, ‘Don’t start.’ Then she found she was wondering whether there was any bread at home.

          That made five moves, in a fixed order, like a pilot’s checks. She had always thought that she was not much of a crier. It now seemed that she might be stopping herself several times a week.

          Seeing it as something you do makes a difference, because then there could be times when you do it a little less. The words are often the most telling part. ‘Don’t start’ suggests a belief that she would not be able to finish.

          That fear is very common, above all in people who have held on for years. They picture a reservoir. In practice, tears that are let through mostly come in a bout of some minutes and ease off by themselves. Much of the ache in the throat comes from the holding.

          Other people stop because tears once got them mocked, or upset someone who then had to be looked after.
      - type: exercise
        kind: steps
        title: Your own drill
        intro: Think of the last time you nearly welled up at something small, such as a film or a kind remark. Or wait, and watch the next one.
        question: What do you do to stop it, and in what order?
        hint: Check eyes, mouth, throat and hands. Then add what you tell yourself, and where your thoughts go.
      - type: text
        text: |
          Keep the drill, since there are meetings and bus journeys where you will want it. Some time when you are private and unhurried, you could leave out one move. You might let your eyes stay level, and see what follows. If it is more than you bargained for, you know exactly how to stop.

          Tears are not compulsory, and do not always bring relief. Some people are deeply sad with dry eyes. What counts is whether the sadness gets a few seconds of your company before you turn to the bread.
  - id: letting-sadness-move-older-loss
    title: Dry-eyed at the funeral, undone by a goldfish
    minutes: 5
    blocks:
      - type: text
        text: |
          When his mother died, Juma made the calls, gave the speech and cleared the flat. Everyone said how well he had taken it. Three years later his son’s goldfish is found floating, and he has to go and sit in the shed, where he sobs until his ribs hurt.

          He is ashamed. It looks as though he cared more for the fish.

          The mind does not seem to file losses by date or size. It may keep them together by how they feel, so that lifting one stirs the others. Plenty of people are steady after a death and have nothing stored up. For some, though, a part that found no room at the time turns up later.

          There are reasons why a small loss makes a good way in. A great one puts you on guard, and usually comes with a lot to organise. Nobody thinks to defend themselves against a goldfish. It may also be that life is steadier now, and you can at last afford it.

          Often a single detail makes the link. What set Juma off was the little tub of food, nearly full. In his mother’s kitchen there had been a new jar of coffee.

          So when your sorrow seems too big for its occasion, you might ask, ‘Who or what else is this for?’ Then wait, without rummaging. The older loss may be a death, or it may be a country, a marriage or a body that could once do more.

          If there is one, it will be something you already know about. If nothing comes, perhaps you loved the small thing more than you realised.

          Its return does not mean that you grieved wrongly before. Large losses are commonly felt in instalments.
      - type: text
        kind: caution
        text: |
          Skip the exercise if the older loss was violent or is still overwhelming. That deserves a therapist’s company. Otherwise give it five minutes, and have something ordinary lined up for afterwards.
      - type: exercise
        kind: prompts
        title: What else it was for
        intro: Think of a minor loss or ending that hit you harder than you expected. You can answer in single words.
        questions:
          - Which detail got to you most?
          - Does that detail belong anywhere else in your life?
          - If so, what was there no time or room to feel back then?
  - id: letting-sadness-move-in-company
    title: Telling it before it is over
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I had a bit of a wobble last week, but I’m fine now.’ Many people only ever report sadness like this, in the past tense, washed and folded. They would say that they are quite open about their feelings. Yet nobody has actually seen them have one for years.

          Sadness seems built to be seen. It changes your face and your voice, and makes water run from your eyes. A small child who falls will often hold on until the right person appears, and only then howl.

          Some part of us goes on waiting for that person. It may be why crying alone can go round and round, while a minute of it beside someone gets somewhere.

          If you always take yours away to a private place, you might wonder what you expect it to do to people. Perhaps they will be embarrassed, or bored. Perhaps they will be so upset that you end up fetching the tissues.
      - type: text
        kind: example
        text: |
          Hristo’s oldest friend has gone into a care home and no longer knows him. He tells his daughter, who at once starts looking up visiting schemes. He thanks her and feels lonelier than before.

          A few days later he is mending a fence with his neighbour. He says, ‘I’m sad about it today. There’s nothing to be done, I only wanted to say.’ The neighbour says, ‘Aye,’ and stops hammering.

          Hristo feels the words ‘Still, mustn’t grumble’ rising, and lets them go by. The two of them look at the field for a while. It helps more than he can account for.
      - type: text
        text: |
          His daughter loves him, and reached for a remedy because she could not bear to have none. Most people do better when told that nothing is required. Side by side is often easier than face to face.

          The other half of the task is yours, and it is to hold off from rescuing them. See if you can leave a few seconds before you brighten up or ask about their week.

          Pick someone who has been gentle before, and never someone who has used your low moments against you. If there is no such person at present, saying it aloud to an animal or a photograph is a beginning.
      - type: exercise
        kind: plan
        title: In the present tense
        intro: Choose a sadness of a size you could mention without dread.
        ifPrompt: When might you next be alongside someone easy, with a little time?
        thenPrompt: What will you say, and which cheerful ending will you leave off?
