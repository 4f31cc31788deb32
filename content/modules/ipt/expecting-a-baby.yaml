id: expecting-a-baby
framework: IPT
level: 3
concerns: [anxiety, relationships, stress]
topics: [parenting, change, health]
title: Expecting a baby
summary: Say how you really feel about a pregnancy, get your fears heard, turn away unwanted comments and line up help for the first weeks.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: expecting-a-baby-mixed-feelings
    title: ‘You must be so excited’
    minutes: 5
    blocks:
      - type: text
        text: |
          It is hardly a question, and there is only one reply. So you give it, several times a day, while feeling sick, or trapped, or nothing much, or homesick for a life that has not even ended yet.

          Any other change of this size would be allowed two sides. Someone emigrating can say that they will miss their friends, and nobody thinks they should cancel. There is also a lopsidedness to pregnancy. You know exactly what you are giving up, down to the lie-ins. What you are getting is someone you have not met.

          Mixed feelings are common in planned pregnancies, in surprises and in partners. After an earlier loss, you may not dare to be glad. None of this is a forecast of the parent you will be. Hiding it is often the hardest part, since you then feel alone in the middle of all the congratulations.
      - type: text
        kind: example
        text: |
          At five months, Zadie says in the dark, ‘Can I tell you something, without it meaning I don’t want her? Some days I wish we’d waited.’

          There is a long pause, in which she wishes that she had not spoken.

          ‘I sat in the car park yesterday looking at motorbikes,’ says her boyfriend.

          Each had been keeping up a good front for the other. They spend an hour listing what they will miss, and it is the closest they have felt since the test.
      - type: text
        text: |
          It helped that she said first how she wanted it heard. Choose your listener with some care. An eager grandparent, or a friend who is longing to conceive, may not be the one. With everyone else, ‘It’s a lot to take in’ is honest and gives little away. Try that, if the full version has to wait.

          If you are unsure about continuing the pregnancy, a doctor or a licensed clinic can talk through your options, and it is best to go soon.
      - type: exercise
        kind: rate
        title: Both halves in one sentence
        intro: See what happens when the feelings are allowed to sit together.
        question: How guilty do you feel about not being purely happy?
        low: Not at all
        high: Terribly
        task: Say one thing you dread or will miss. Then say ‘and’, and add anything you are curious about or hope for, if there is something. Think of who could hear that whole sentence calmly.
      - type: text
        kind: caution
        text: |
          Depression and anxiety can start before a birth. If either of you is low or on edge most days for two weeks, tell a midwife or doctor. For thoughts of self-harm, use ‘Need help now’.

          Keep your doubts from anyone who would punish you for them or force your choice. You can ask to see the midwife alone, and read ‘When a relationship is harming you’.
  - id: expecting-a-baby-telling-fears
    title: Say it before the blood pressure cuff goes on
    minutes: 6
    blocks:
      - type: text
        text: |
          The appointment has its own list to get through. By the time you hear ‘Anything else?’ your coat is half on and the waiting room is full. You say no, and take the fear home for another month.

          Or you ask a small, tidy question in its place. Tamar asks how long labour usually lasts, and gets an accurate answer. What she meant was that she lies awake in terror of being held still while nobody tells her what is happening.

          Staff can only respond to what reaches them, and a particular fear can often be met with a particular plan. At her next visit Tamar speaks as she sits down. ‘Before we start, there’s something I’m very frightened of.’

          The midwife cannot promise an easy birth. She does write at the top of the notes that everything is to be explained first, and books a longer talk.

          You can say that examinations are hard for you without saying why, and you can ask for one to stop. Do mention any past mental illness, or severe illness after a birth in your family, as support can be planned. Ask before stopping or changing any medicine.

          If you are told that everyone gets nervous, try, ‘This is more than that. Who else can I talk to?’ Some people are listened to less readily than others, which is wrong, and bringing a companion can help.
      - type: exercise
        kind: record
        title: To read out or pass across
        intro: Name the fear in a line, without going into any past event. Handing over your phone counts as telling them.
        fields:
          - label: What I am most afraid of
          - label: What it is doing to my sleep or my days
          - label: What might help me feel safer
            hint: ‘I don’t know, what can you offer?’ is fine
      - type: text
        kind: caution
        text: |
          Some things cannot wait for an appointment. Ring your maternity service at once for bleeding, leaking fluid, fever, severe pain or headache, changes in vision, sudden swelling, or a baby moving less. Do so too if something feels wrong. Chest pain or trouble breathing needs emergency help.

          If what frightens you is a person at home, ask for time alone with the midwife. ‘When a relationship is harming you’ has more.
  - id: expecting-a-baby-comments
    title: Stopping a birth story at the first sentence
    minutes: 5
    blocks:
      - type: text
        text: |
          A visible pregnancy seems to cancel the usual manners. You are huge, or too small. Hands arrive. A woman at the bus stop wants you to know what happened to her niece.

          People who tell frightening stories are often still getting over them, and your shape has reminded them. They deserve a listener, and it does not have to be you. Bear in mind as well that uneventful births make poor stories, so you are hearing a skewed sample. As for your size, the person who measures you at the clinic is the one to ask.

          Tell that person, too, if remarks about your body are changing how you eat or waking an old struggle with food.

          The usual mistake is to wait politely for a gap. By then you have heard it. It is easier on both of you to come in early, with a hand up and a friendly face. ‘Oh, save it until after I’ve had mine.’

          Ulrike works on a till and gets about a dozen remarks a shift. She tried witty replies, but they led to more conversation. Now she says, ‘All on track, thanks. Do you need a bag?’ For hands she steps back and says, ‘No, thank you.’ One customer is huffy, and has got over it by the car park.

          Someone you see often may need telling once in private, perhaps by a partner or friend. And when you have no fight in you, nobody ever questions a pregnant person’s need for the toilet.
      - type: audio
        title: Practise butting in
        script:
          - say: In this one you get to be a little rude. Save it for when you are not driving. Eyes can stay open, and you can drop out when you like.
            pause: 4
          - say: Choose a few words for stopping a story, and try them aloud.
            pause: 12
          - say: Here comes someone now. Ooh, is it your first? Well, when my sister went in.
            pause: 8
          - say: She has not taken the hint. No, but you ought to hear this.
            pause: 8
          - say: The same words again will do. Then ask her about something else entirely.
            pause: 12
      - type: exercise
        kind: choose
        title: Lines for the bus stop
        intro: A dull one that you can repeat is better than a clever one.
        question: Which can you hear yourself saying?
        options:
          - I’m only collecting boring birth stories
          - That sounds hard, and I can’t hear it at the moment
          - I’m having a day off from talking about my size
          - Please don’t touch
          - I’ll go by what the clinic says
          - Tell me something that has no babies in it
      - type: text
        kind: caution
        text: |
          These lines are for the tactless. If someone close humiliates you, polices your body or scares you, answering back may be unsafe. Tell your midwife, and read ‘When a relationship is harming you’.
  - id: expecting-a-baby-first-weeks
    title: Everyone says they will help. With what?
    minutes: 6
    blocks:
      - type: text
        text: |
          Months of thought go into the birth, which lasts a day or two. The six weeks after it are often covered by the words ‘My mum’s coming’ or ‘We’ll share everything.’

          Those phrases feel like agreements because nobody has unpacked them. Vashti, who is having her baby on her own, asks her mother what she pictures doing when she comes. Her mother pictures days out with the pram, and a hotel at night on account of her back. Vashti had been counting on her for three in the morning.

          It is a disappointing conversation. It is also a far better one to have at seven months than on the fourth night. Her mother agrees to come at six each morning with breakfast and take over until ten. A friend will sleep on the sofa for the first week.
      - type: text
        heading: Walk through one day
        text: |
          Take whoever is involved through an imaginary day and night, and ask ‘Who’s doing that?’ at each turn. Someone has to shop, cook, wash things, see to other children and answer all the messages. Whoever gave birth will be recovering, perhaps from surgery, and belongs on the list of people being looked after.

          Offers bunch in the first fortnight and dry up about when any leave ends and the tiredness has built up. So when someone says that they would love to help, ask if they would take a day in week five.

          The baby will upset the plan. What lasts is that people have said yes to something, which makes it much easier to ring them. If you have few names, tell your midwife or doctor now, since there may be home visitors or volunteers. Filling in one line below is progress.
      - type: exercise
        kind: record
        title: Names against jobs
        intro: Put a question mark by anyone who has not yet been asked in so many words.
        fields:
          - label: Food and washing
          - label: Holding the baby so that I can sleep
          - label: Lifts, errands, other children or animals
          - label: Still coming after the first month
          - label: Who will ask how I really am, and call the doctor if worried
      - type: text
        kind: caution
        text: |
          Control and violence sometimes start in pregnancy. If you are afraid to ask a partner or relative for anything, build the plan around other people and turn to ‘When a relationship is harming you’.
