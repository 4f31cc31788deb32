id: living-with-regret
framework: ACT
level: 3
concerns: [low mood, self-worth]
topics: [shame, change]
title: Living with regret
summary: Look squarely at something you wish you had done differently, and put the energy of self-punishment into how you live now.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: living-with-regret-two-kinds
    title: The thing you said and the train you never took
    minutes: 5
    blocks:
      - type: text
        text: |
          At seventy, Rodrigo has two regrets that visit him. At his sister’s engagement dinner he made a cruel joke, and saw her face. And at twenty-four he was offered a place with a boatbuilder on the coast, and never answered the letter.

          They behave quite differently. The joke is hot and sudden. It is the same four seconds every time, and makes him groan aloud in the shower. The letter is a slow ache that comes on fine evenings, and it has grown over the years.

          A thing you did has edges. You know what came of it, and there was often something to be done, such as saying sorry. A thing you did not do has no edges, because nothing happened. The mind is free to go on building. By now Rodrigo’s other life has a blue door, a sunburnt wife and no bad knees.

          So the two ask for different handling. With a regret of doing, the pull is to flinch away, and it helps to stay long enough to see who was affected.

          With a regret of not doing, the pull is to move in and live there. It helps to notice that you are watching a film of your own making, and to ask what it keeps being about.

          Either way you arrive at something you care for. Rodrigo winces because he minds about kindness. And in the film he is never sailing. He is always planing a long piece of wood.

          That does not make either one all right. People who claim to have no regrets have perhaps not been paying attention. You can wish something had been otherwise for the rest of your life, and still have a use for what the wish tells you.
      - type: text
        kind: caution
        text: |
          Work with a regret you can think about and then put down. One tied to a death or to violence is better looked at with support. If you start to sink, close this and go where there are people or daylight.
      - type: exercise
        kind: prompts
        title: Which kind is yours?
        intro: A word or two that only you would understand can stand for the event.
        questions:
          - Is it something you did or something you left undone, and when does it tend to visit?
          - Which part does your mind show you most often?
          - What must matter to you, for that part to hurt?
  - id: living-with-regret-punishment
    title: Who has been receiving the payments?
    minutes: 5
    blocks:
      - type: text
        text: |
          Few people would say they were punishing themselves. They only notice that when they start enjoying something, a voice says, ‘After what you did?’ They turn down an invitation, or stay in the worse job. At night they go through it all again, as though it were a duty.

          It feels like paying off a debt. So it is fair to ask the questions you would ask about any debt. How much has been paid? Who got it? How much is left?
      - type: text
        kind: example
        text: |
          Nine years ago, Wei talked his parents into putting their savings into his restaurant. It closed within eighteen months. He has not taken a holiday since, or cooked for pleasure. He also visits rarely, because he cannot stand the sight of their old car.

          When he adds it up, he has suffered a great deal, and his parents have received none of it. From where they sit, they lost some money and then most of a son.
      - type: text
        text: |
          Self-punishment does give you something, or it would not last. It assures you that you are not the sort of person who shrugs. It promises to stop you doing the same again. And it can be easier than facing the other person, since it is done alone and you know how it goes.

          Look at what your own experience says about those promises. In the hour after a bout of it, are you more thoughtful towards others, or more shut in? Has the amount owing ever gone down?

          None of this asks you to decide that what happened was small, or not your fault. The sorrow may be fitting, and can stay. The question is only about the extra things you do to yourself, and whether they work. Where a real repair is possible, ‘Guilt and putting things right’ goes through it.
      - type: exercise
        kind: record
        title: A statement of account
        intro: Fill this in as a clerk would. If it turns into another telling-off, stop at once and leave the rest blank.
        fields:
          - label: What I have paid so far
            hint: Hours, pleasures refused, people avoided
          - label: What anyone else has gained from that
          - label: What I fear would happen if I stopped
          - label: One payment I could miss today
      - type: text
        kind: caution
        text: |
          If the punishing includes hurting your body, or a sense that you do not deserve to live, please use ‘Need help now’. That holds whatever you did.
  - id: living-with-regret-commitment
    title: From ‘I should have’ to ‘These days I’
    minutes: 5
    blocks:
      - type: text
        text: |
          Regret gives excellent advice to someone who cannot take it. ‘Go and see her,’ it tells the person you were six years ago. ‘Speak up. Read it before you sign.’ It repeats this nightly, and that person never budges.

          There is someone who could act on it, though. The work is to get the advice into a form that fits your present life.

          The mind’s first draft is usually a vow with ‘never’ in it. I will never trust anyone, or never let anyone down again. Such vows aim at not feeling this way twice, and the surest way to keep them is to do nothing at all. A usable commitment names something you will do, in a situation you are going to meet.

          To find it, look for the point where things turned. What were you unwilling to feel right then?

          Ask that only of choices you were free to make. If you froze or gave way because you were in danger, the wrong was someone else’s, and you have no lesson to learn from it.
      - type: text
        kind: example
        text: |
          When her friend’s husband died, Rhiannon did not ring. She could not think what to say, and then it had been too long, and the friendship ended without a word. For years her lesson was ‘I am a coward.’

          Looked at closely, it turned on one thing, the dread of having no words. So her commitment is, ‘When I hear bad news, I get in touch that day, without knowing what to say.’

          In March a man at her allotment has a stroke. The dread is exactly as it was. She writes, ‘I’ve heard, and I don’t know what to say. I’ll water your beans.’
      - type: text
        text: |
          Expect that part. Having learned a lesson does not remove the feeling that beat you the first time. It will be there at the same spot, and you can treat it as the signpost.

          The beans do nothing for the friend she lost, and Rhiannon knows it. Doing better now can even sharpen the old regret, by showing how little it would have taken. She is sad that evening, and would still choose to have sent it.

          Your own situation may not return for years. Its small relations come by most weeks, in the shape of any message you are putting off, or any minor thing left unsaid. Begin with one of those.
      - type: exercise
        kind: plan
        title: Readdress the advice
        intro: Use a regret that is bearable to handle, and set it aside if the past starts pulling you under.
        ifPrompt: When are you next likely to meet the feeling that turned you aside back then?
        thenPrompt: What do you do these days, with that feeling present?
  - id: living-with-regret-forgiving
    title: I thought I had already forgiven myself
    minutes: 6
    blocks:
      - type: text
        text: |
          One afternoon by a river, Rukhsana felt it lift. She had been a short-tempered, absent mother in the years after her divorce. She had said so to her grown son, and now at last she seemed to be at peace. On the Friday she saw a woman kneel to do up a child’s coat, and it all came back.

          If forgiving yourself is a feeling, she has lost it. Feelings do not stay put, and a memory cannot be told to stop calling.

          It may be more useful to think of forgiveness as something you do each time the memory calls. You admit what happened. You let it hurt. You decline to start the punishment, and you go back to what you were doing. Like washing, it is no less real for needing to be repeated.

          This also gets round the question of whether you deserve it, which could be argued for ever. And it claims nothing from anyone you hurt. They keep their own right to be angry.

          Keep this for things you did. Abuse or an attack can leave you feeling guilty too, but there you have nothing to be forgiven for.

          Rukhsana does it by the bus stop, in about the time it takes to find her pass. She expects to be doing it for years, and it is getting quicker.
      - type: audio
        title: For this time only
        script:
          - say: Not one for the car, if you are the driver. Keep your eyes open if that is steadier, and switch off if this hurts more than you can manage.
            pause: 4
          - say: Let one of your lighter regrets come to mind. You need only its name, with none of the details.
            pause: 10
          - say: Say to yourself, that happened, and I had a part in it.
            pause: 10
          - say: Notice where you feel sorry. You could rest a hand there.
            pause: 18
          - say: The usual names and charges may be lining up. Hear them, and do not join in.
            pause: 15
          - say: If you are willing, say, this time I will not punish myself. If you are not, try, perhaps one day.
            pause: 15
          - say: Think what you were in the middle of before this. Go back to it, sorry and all.
            pause: 5
      - type: exercise
        kind: steps
        title: The bus stop version
        intro: Put it in words of your own, short enough to use in public.
        question: When the memory next calls, what will you say or do first, and what after that?
      - type: text
        text: |
          Some guilt is too heavy for this. If it is with you most of every day, or comes with nightmares, or seems far bigger to you than to anyone who knows the facts, bring it to a doctor or a therapist.
