id: life-after-loss
framework: IPT
level: 3
concerns: [low mood, relationships]
topics: [grief, change]
title: Building a life after loss
summary: Work out, at your own pace, what to do about the jobs, belongings and dates that a death leaves behind, and who can be with you in it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: life-after-loss-their-jobs
    title: Only they knew how the boiler worked
    minutes: 5
    blocks:
      - type: text
        text: |
          You can get through a funeral dry-eyed and be undone four months later by a car insurance form. People who share a life divide it up. One does the money, one remembers the birthdays. When a person dies, their half arrives on your desk a piece at a time.

          Each piece hurts twice. It makes you a beginner, when you are too tired to learn. And it shows you one more way in which you were being looked after. Doing the job can even feel like agreeing that they will not be back to do it.

          That is a lot to ask of an afternoon, and it explains why the form is still in its envelope.
      - type: text
        kind: example
        text: |
          Ursula is 78, and her husband always saw to the heating. Whenever it cuts out, her nephew drives over, presses something and leaves. She is grateful, and feels a little more helpless after every visit.

          In November she tells him, ‘Put your hands in your pockets and talk me through it.’ It takes five times as long. Inside the cupboard door she finds a pencilled note in her husband’s capitals, and they both have to sit down for a bit.

          In January she resets it alone, and rings her nephew to boast.
      - type: text
        heading: You need not inherit everything
        text: |
          Some jobs are worth learning, because depending on others for them would shrink your life. Some can go to another person for good. And some mattered only to the one who died, so the ironed tea towels can end here.

          Look out for the jobs that never seemed like jobs. Perhaps they were the one who rang people and fixed dates. If nobody takes that on, the invitations thin out, and it is easy to believe that friends have stopped caring.

          Begin with whatever has a deadline or keeps you warm and fed. On a poor day, finding out who could show you is the whole task.
      - type: exercise
        kind: record
        title: Sharing out their half
        intro: Think of what has gone undone since they died. Put one job against any line that fits.
        fields:
          - label: One I want to be able to do myself
          - label: Who could teach me without taking over
            hint: A neighbour, a relative, someone at the bank or library
          - label: One I would gladly hand to someone else
          - label: One that can stop
  - id: life-after-loss-belongings
    title: The coat can stay on the hook
    minutes: 5
    blocks:
      - type: text
        text: |
          Sooner or later someone offers to come round with bin bags. They mean well. They have an idea that a cleared wardrobe shows progress, and that a full one shows you are stuck.

          A wardrobe shows very little. Some people empty it in a week and grieve deeply. Others leave it for ten years and live full lives around it. A better guide is what each thing does to you now. The coat in the hall may be company, while the hospital bag makes you flinch every time you pass.

          Since keeping can be undone and giving away cannot, doubt is a good reason to wait. A box marked ‘not yet’ is a proper decision.
      - type: exercise
        kind: steps
        title: From no pang to the greatest
        intro: This is done from your chair, and nothing has to move today. Leave off if picturing their things becomes more than you can bear.
        question: Which belongings could you face first, which later, and which last or never?
        hint: Beside any hard one, note who you would want in the room.
      - type: text
        heading: Bring a listener
        text: |
          Much of the dread comes from a fear that the memory will leave with the object. Telling someone the story first gives it a second place to live. So the best helper may be a slow, curious friend who keeps asking, ‘What’s this, then?’

          Vikram has no choice about the timing. His mother’s landlord wants the flat back in three weeks, which is cruel and quite legal. He asks an old school friend along, and they photograph every room before touching it.

          He has space for two boxes. The good china goes easily. What he cannot part with is a dented spice tin and a shopping list. He tells his friend about the sewing machine for half an hour, and after that he is able to give it to a neighbour. A year on, he still wishes he had kept her cardigan.

          There will probably be a cardigan, however carefully you choose. Before anything leaves, it is also worth asking others who loved them. The thing that means nothing to you may be their spice tin.
  - id: life-after-loss-dates
    title: A date you can see coming for weeks
    minutes: 5
    blocks:
      - type: text
        text: |
          The light changes, or the shops put out their decorations, and you find you are sleeping badly and snapping at people. Then you look at the calendar. Many bereaved people say that the run-up to a birthday or anniversary is worse than the day.

          Meanwhile, those around you are making a guess. They remember the date, and decide to say nothing in case it reminds you. You hear nothing, and decide that they have forgotten. Everyone is being careful, and you spend the day by yourself.

          These dates have one mercy, which is that they give notice. You can end the guessing with a message. ‘The ninth would have been Dad’s birthday. I’d like it if you mentioned him.’ Or, equally, ‘I want an ordinary day, so please treat it as one.’
      - type: text
        heading: Give the sadness a place in the day
        text: |
          At the first Eid without her sister, Zainab’s family did everything exactly as usual. Nobody said the name. The effort of it filled the room, and people took turns to cry in the kitchen.

          The next year she rang round beforehand. They agreed to visit the grave early, and that someone would attempt her sister’s rice. It was still a sad day. But once the thing had been said aloud, they could also laugh at the children without feeling that they were pretending.

          A short, definite moment like that often frees the remaining hours. You might keep one custom and drop another, or go away altogether. Whatever you choose is for this year only.

          You cannot know how you will wake up, so accept invitations loosely. ‘I’d like to come, and I may leave early’ is something most hosts can work with. Should the day arrive and you feel nothing much, that is no measure of your love. Grief is often a few days late.
      - type: exercise
        kind: plan
        title: The next one in the calendar
        intro: Look only as far as the nearest date. Where a whole plan is beyond you, name one person who should know that it is coming.
        ifPrompt: Which day is on its way, and which hour of it do you expect to be hardest?
        thenPrompt: What will you do at that hour, and who will you have told?
      - type: text
        kind: caution
        text: |
          If a date is coming that you are not sure you can live through, don’t wait for it to arrive. Use ‘Need help now’ today, and arrange not to be alone then.
  - id: life-after-loss-family
    title: One of you weeps and one builds a fence
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘You never talk about him.’

          ‘You never talk about anything else.’

          These two have lost a grown-up son. She has his photograph in every room. He has been outside since March, replacing a fence that had nothing wrong with it. She thinks he has got over it, and he thinks she is going under. Each has lost the person they would normally turn to.

          We expect a death to draw a family together. Yet everyone in it is hurt at the same moment, and each has lost a different relationship. Some people grieve by talking and some by doing. Children may sob, then ask what is for tea. The trouble starts when a way of grieving gets read as an amount of love.

          People also push each other further apart. The more she cries, the more he feels that someone must stay upright. The more upright he looks, the more she has to mourn for two.
      - type: text
        heading: A question that assumes they care
        text: |
          One evening she tries something else.

          ‘When does it get you?’

          He is quiet for a long time. ‘At the timber yard. He used to push the trolley.’

          That is all he says, and he does not become a talker. But she hears the hammering differently. They settle that the bedroom will have no photographs, and that she can say their son’s name at supper without his leaving the table. For the long conversations, she goes to her cousin.

          Taking part of your need outside the family is often what lets you be kind inside it. And if asking is out of reach for now, you can learn a good deal by watching where their time goes.
      - type: exercise
        kind: prompts
        title: Their way and yours
        intro: Pick the relative whose grieving puzzles or hurts you most.
        questions:
          - What do they do, and what have you taken it to mean?
          - Supposing they miss the person as much as you do, where might it be showing?
          - What one thing would you ask of them, and what could you look for elsewhere?
      - type: text
        kind: caution
        text: |
          Grief does not excuse frightening or controlling anyone. If a relative treats you like that, leave this conversation alone and read ‘When a relationship is harming you’.
  - id: life-after-loss-new-people
    title: The guilt on the way home from a good evening
    minutes: 5
    blocks:
      - type: text
        text: |
          For two hours you enjoyed someone’s company and did not think about the death at all. You realise it on the bus, and feel as though you had left a child in a shop.

          After a loss, hurting can come to seem like the last thing you do for the person. So a new friend, a new love, or an older neighbour who mothers you a little can look like desertion. Many people deal with this by quietly turning down the second invitation.

          It may help to separate the person from the needs they met. Nobody else will ever be them. But you still need someone to eat with, or to tell about your day. Meeting that need takes nothing out of the years you had.
      - type: text
        kind: example
        text: |
          For thirty years Tobias went fishing with the same friend. Two summers after the funeral, a man from his street asks to come along. Tobias puts him off twice. The third time he says, ‘I should warn you, I used to do this with someone. I might be poor company.’

          ‘What was he like?’ says the man.

          They go to a different stretch of river, because the old spot is taken. The new man talks too much and brings the wrong sandwiches. Tobias finds that he has said his friend’s name more that day than in the whole past year.
      - type: text
        text: |
          You can bring the dead along and introduce them. A person worth knowing will make room. In return, try to let the newcomer be themselves, since they will lose any contest with a memory.

          Others may tell you it is too soon, or high time. They have their own feelings about the loss, and you can hear those without obeying them.

          You may never want another partner or best friend, and that can be a whole life too. If you do want company, expect the pang to come with you the first several times. Today, it would be something to leave one invitation unrefused.
      - type: exercise
        kind: choose
        title: Room for both
        intro: Think of someone you have been holding at arm’s length, or the sort of company you miss.
        question: What would make it easier to let them a little nearer?
        options:
          - Telling them early on about the person who died
          - Keeping one place or habit for the two of us alone
          - Doing something I never did before the loss
          - Saying that I need to go slowly
          - Telling my family myself, before they hear of it
          - Waiting, and asking myself again next season
      - type: text
        kind: caution
        text: |
          If many months have passed and guilt or longing still shuts everyone out, ask a doctor or a therapist about help with grief. If you find yourself wishing to join the person who died, open ‘Need help now’.
