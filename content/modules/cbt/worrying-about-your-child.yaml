id: worrying-about-your-child
framework: CBT
level: 3
concerns: [anxiety, relationships]
topics: [parenting, fear]
title: Worrying about your child
summary: Aim your care at the risks that are likely, and give a child room and backing to manage things for themselves.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: worrying-about-your-child-vivid-or-likely
    title: The stranger’s van and the garden pond
    minutes: 5
    blocks:
      - type: text
        text: |
          After reading about a child taken from a street in another country, Maya can see it all. She sees the van, and her own son’s shoe on the pavement. She stops letting him play at the front, and lies awake planning what she would say in the appeal.

          On Sundays he plays at his grandfather’s, where there is an uncovered pond. She has never lost a minute’s sleep over it.

          There is nothing foolish in this. The mind rates a danger by how clearly it can be pictured and how terrible it feels. Stories with a villain score highest. Yet such events are reported around the world because they are so rare. The things that more often hurt children, like roads, water, falls and scalds, are too ordinary to travel.

          Each replay also sharpens the picture, so the thing seems to be getting closer when all that has changed is the number of viewings.
      - type: text
        heading: ‘But if it’s my child, the odds don’t matter’
        text: |
          It would be unbearable, and no figure alters that. How bad and how likely are still separate questions. You have only so much watchfulness, and the second question tells you where it will do some good.

          A likely danger usually has a dull fix that can be finished. You fit the cover, check the smoke alarm or teach the crossing. A vivid one tends to ask for endless vigilance, and is never satisfied.

          Maya gets a rigid cover put on the pond, and agrees with his grandfather that an adult stays in the garden with him. She teaches her son to check with her before going anywhere with anyone, even someone he knows. The van still visits at night. She tells herself, ‘That’s the picture again,’ and she has stopped reading about the case.
      - type: exercise
        kind: prompts
        title: Move the effort
        intro: Name the fear in a few words, without playing it through. If it touches something that really happened to you or your child, skip to the last question.
        questions:
          - Which danger do you picture most, and where did the picture come from?
          - Is there any sign of it in your own child’s life?
          - What is one dull, ordinary risk that you could reduce this week?
      - type: text
        kind: caution
        text: |
          A real sign is always worth acting on. If your child seems ill, has changed sharply or tells you something worrying, contact a doctor or a child protection service without waiting to be sure.
  - id: worrying-about-your-child-taking-over
    title: ‘He’ll have the pasta’
    minutes: 5
    blocks:
      - type: text
        text: |
          The waiter looks at the boy. The boy looks at the table. About one second passes, and his father, Murat, orders for him. He has done so since the boy was three and hid from waiters. The boy is now eleven.

          It is done out of love, and it works. The child’s discomfort ends, and so does the parent’s, which may have been the sharper of the two. Anything that relieves two people at once soon becomes a habit.

          But a child draws conclusions from being rescued. This must be dangerous, and Dad thinks I can’t do it. He also misses the practice, so each year he really is further behind, and the help looks more needed.

          None of this means that you made your child nervous. Often a nervous child draws this help out of a caring adult, and nobody notices when it has been outgrown.
      - type: exercise
        kind: choose
        title: Help that may be past its date
        intro: Go by your own child’s abilities. Support that they need because of a disability or a difference is no kind of taking over.
        question: Which of these do you do, although they could probably have a go?
        options:
          - Answer when someone speaks to them
          - Sort out their small quarrels
          - Fix or finish their homework
          - Deliver whatever they forgot
          - Call out warnings all through their play
          - Turn down invitations in case they are upset
          - Check where they are many times a day
      - type: text
        heading: Telling the two apart
        text: |
          Ask what would happen if you did nothing. If the answer is injury, bullying or something far beyond their years, step in. If it is awkwardness, a poor mark or a few tears, you are probably protecting them from a feeling.

          There is plenty of ground between doing it for them and leaving them to sink. You can practise it at home, or do the first half. For this week, you might only count the times you step in.

          Murat tells his son beforehand that he is going to leave a gap. At the café he counts to ten, with his hands under his thighs. At seven the boy points to the menu, without a word. The waiter says, ‘Good choice.’ It is not the pasta.
  - id: worrying-about-your-child-one-step
    title: Fourteen minutes to the bakery and back
    minutes: 6
    blocks:
      - type: text
        text: |
          You may be waiting to let your child do something until you feel easy about it. That day is unlikely to come first. Ease comes from having seen them manage, so the first time always has to be done without it.

          Since your nerves cannot tell you when they are ready, look elsewhere. Do they want to? Can they do each part while you watch and say nothing? What do sensible families nearby allow, and what does the law say? Streets differ and so do children. Where outdoors is unsafe, the step might be making toast, or paying at the till while you stand back.
      - type: text
        kind: example
        text: |
          Morag is bringing up her granddaughter, who is ten and longs to fetch the bread. They walk it together, with the girl in charge of the crossing. Next Morag follows at a distance. They go over what to do if the shop is shut, and agree when Morag would come looking.

          On the day, Morag cleans the oven so as to keep away from the window. She has never known a clock go so slowly.

          The girl returns with the wrong loaf and no change, an inch taller. Morag has ‘Was anyone hanging about?’ ready on her tongue. She swallows it and says, ‘How was it?’
      - type: text
        text: |
          Two people are practising here, and yours may be the harder part. If you follow in secret or watch a dot on a map, the child gets the outing and you learn nothing. You will feel that it went well because you were watching.

          Give one or two instructions at the door. A dozen warnings cannot be remembered, and all that goes in is your fear.

          Expect small things to go wrong. A child who has taken a wrong turn and put it right is safer than one who has never had to. Repeat the same step until it bores you both, and only then think about the next.
      - type: exercise
        kind: steps
        title: From together to alone
        intro: Choose one thing your child has been asking to do, or that others their age do safely.
        question: What are the stages, from doing it side by side to doing it without you?
        hint: In the last one, say what you will do with yourself while you wait.
  - id: worrying-about-your-child-both-halves
    title: Outside the swimming lesson, with a tummy ache
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I don’t want to go in. I feel sick.’

          On some weeks Malini says, ‘Oh, sweetheart, you poor thing. We’ll leave it for today.’ Her son hears that she understands, and that it must be as bad as he thought.

          On other weeks, worn out, she says, ‘Don’t be silly, there’s nothing to be scared of.’ He hears that she has no idea, so he cries harder to show her.

          Each reply has half of what he needs. Many parents swing between them, and in some homes two adults take a half each and argue. The halves work when they come in the same breath.

          ‘I can see you’re really scared, and it’s a horrible feeling. I think you can do it even so. I’ll be on that bench.’

          Look at what she is confident about. She has not promised that it will be fun, or that no water will go up his nose. She is saying that he can stand being frightened. That stays true even if the lesson goes badly.
      - type: text
        heading: It will not stop the tears
        text: |
          The first time, he howls and sits on the edge for the whole half hour. She says afterwards, ‘You were scared and you stayed.’ It is the fourth week before he gets in. Children borrow their idea of themselves from adults slowly, over many repeats.

          Say it once or twice and then stop, as long persuading suggests there is something to debate. If you cannot honestly say ‘you can do it’, make the task smaller until you can.

          First, though, make sure that they are not ill. Then ask what the fear is about, and listen. A child who dreads one particular person or place may have good reason.
      - type: exercise
        kind: record
        title: Both halves, in your words
        intro: Pick something safe that your child shrinks from. For a teenager, keep it brief and offhand.
        fields:
          - label: What they say or do
          - label: The half I tend to leave out
          - label: Words that show I see how hard it is
          - label: Words that show I think they can bear it
      - type: text
        kind: caution
        text: |
          Take repeated aches to a doctor, and ask for help if fear is keeping your child from school, sleep, food or friends. Any talk of self-harm or dying needs help that day, and ‘Need help now’ can direct you. If your own worry never lets up, a therapist for you can help you both.
