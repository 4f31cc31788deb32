id: remembering-the-whole-person
framework: IPT
level: 3
concerns: [low mood, relationships]
topics: [grief, family]
title: Remembering the whole person
summary: Recall someone who has died as they really were, share that with others, and choose what place they will have in your life.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: remembering-the-whole-person-story
    title: Forty years, and you keep seeing the last fortnight
    minutes: 6
    blocks:
      - type: text
        text: |
          After a death, the ending tends to stand in front of everything else. It is the most recent part and the most vivid. It is also what people ask about, so you tell it until it is worn smooth. Hardly anybody asks how you met.

          Therapists who work with grief often do ask that. They go through the whole relationship from the start, in order. This puts the last days back in proportion, as one chapter of many. And it shows you what exactly you have lost, which is usually several things, because you were different things to each other at different times.

          The story wanted here has both of you in it. A funeral speech says that she was generous. Yours says that she lent you her coat in 1985 and then complained of the cold all night.
      - type: text
        kind: example
        text: |
          When Sue thinks of her friend, she sees a hospital bed. One wet afternoon her nephew asks where the two of them first came across each other, and she talks for an hour.

          There was the cannery, and the shared room. There were the years of small children, when they spoke mostly in car parks. There was a long gap, over something one of them said. Then came the Thursdays, eleven years of them, after both were on their own.

          She cries a good deal in the telling. That night the face that comes to her is about thirty, and wearing a hairnet.
      - type: text
        text: |
          If the early times will not come, they have not been wiped. A photograph or a song may bring one back, and a listener helps more than either. For a parent, start with the first thing you can recall doing together. A short life, or a short time together, has its chapters too.
      - type: exercise
        kind: steps
        title: Chapter headings
        intro: Give each a few words. You can leave out the death altogether, and if pictures of it force their way in, stop for today.
        question: What were the chapters of your time together, from the beginning?
        hint: The first one may be all you want to do for now. Think who might like to hear it.
      - type: text
        kind: caution
        text: |
          If scenes from the end are still breaking into your days or dreams after a month or so, tell a doctor or a therapist. There is help meant for exactly that.
  - id: remembering-the-whole-person-difficult
    title: The saint they buried is nobody you knew
    minutes: 5
    blocks:
      - type: text
        text: |
          According to the cards, Sapna’s father never had a cross word for anyone. She reads them and wonders if they have the right man. He taught her to swim and drove through the night when she was ill. He could also sulk for a week, and he did not come to her graduation because of a remark about his tie.

          Nearly every culture tells us to speak well of the dead. They cannot answer back, and finding fault feels like a second loss. So the picture gets cleaned.

          The trouble is that you had no relationship with the cleaned picture. It is hard to miss him properly, because he is not there in it. And if certain memories must be kept out, you have to be careful about remembering at all, since they are joined on to the rest.

          There is another cost. If he was perfect, then every quarrel you had must have been your fault. A good deal of guilt after a death comes from forgetting what you were up against.
      - type: exercise
        kind: record
        title: A truer likeness
        intro: Begin with what you miss. For the harder side, an annoying habit is as far as you need go.
        fields:
          - label: Something I miss
          - label: Something I do not miss
          - label: Something we never sorted out
          - label: Who could hear all three without flinching
      - type: text
        heading: Choosing a listener
        text: |
          Others in the family may need the saint for a while yet, and you do not have to take him from them. Look for someone who will neither defend him nor join in too eagerly.

          Sapna tries her mother, who leaves the room. Some weeks later she tries her father’s younger sister. ‘Oh, he was impossible,’ says her aunt. ‘He once didn’t speak to me for a whole monsoon.’ They both laugh, and then for the first time Sapna really weeps.
      - type: text
        kind: caution
        text: |
          If the person abused or terrified you, you are not required to find a good side or to forgive. Don’t go through those memories alone. A therapist with experience of trauma can help with this kind of grief.
  - id: remembering-the-whole-person-relief
    title: The first thing you felt was that you could sleep
    minutes: 5
    blocks:
      - type: text
        text: |
          Bereaved people are handed one feeling to have. Everyone says, ‘You must be so sad,’ and it is hard to reply that, as it happens, you are livid. Or that you feel lighter than you have in years.

          So these feelings are kept quiet, and each person believes that they are the only one. Sympathy itself becomes hard to take, because it seems to be meant for someone nicer.

          It helps to finish the sentence. Relief is always relief that some particular thing has stopped. It may be their pain, or listening for a fall, or never knowing what state they would be in.

          You can be thankful that it is over and still want them back. If you sometimes wished for the end, so have very many people who sat by a bed, and the wish did not bring it.

          Anger has its object too. He would not see a doctor. She left you with the debts, or left you at all. It need not be fair. It is the sort of thing that you would have taken up with them, and they have gone where you cannot.
      - type: text
        kind: example
        text: |
          A man who looked after his wife through nine years of dementia goes to the coast a month after she dies, and has a wonderful day. He comes home so ashamed that he stops returning her sister’s calls.

          In the end he says it at the carers’ group, looking at the carpet. ‘I was happy. I had an ice cream.’ The woman next to him says, ‘I bought a yellow coat.’ The next morning he rings the sister.
      - type: text
        text: |
          Notice that it was the hiding that cut him off. People who have been through something similar are often the easiest to tell, and easier than close family. Until you find one, telling yourself is a beginning.
      - type: exercise
        kind: rate
        title: Finish the sentence
        intro: Think of a feeling about this death that you have not put in any thank-you card. Leave this for another day if you are very raw.
        question: How ashamed of it are you?
        low: Not ashamed
        high: Deeply
        task: Say it in full, as ‘I am relieved that’ or ‘I am angry that’, or whatever fits. Then picture someone who has lived through the same years saying those words to you. Notice what you would answer.
  - id: remembering-the-whole-person-sharing
    title: Somebody out there has a story you haven’t heard
    minutes: 5
    blocks:
      - type: text
        text: |
          One of the bleak things about a death is that the stock seems closed. You have the memories you have, and there will be no more.

          That is not quite so. The person spent most of their hours out of your sight. A workmate, a neighbour or someone from school is walking around with pieces of them that would be new to you.

          Those people mostly keep quiet. They are afraid of reminding you, as though you might have forgotten. You keep quiet so as not to bring the mood down. In this way a name can drop out of use among people who are all longing to say it. It generally falls to the closest mourner to go first, because the rest are waiting for permission.
      - type: text
        heading: Ask something small
        text: |
          ‘Tell me about her’ tends to get you that she was lovely. A narrow question works better. What did she have for lunch? What did she grumble about? Bringing a photograph or offering a story of your own will show what kind you mean.

          It is worth adding, ‘I may cry, and I’d still like to hear.’ Otherwise they will stop at the first tear and feel that they have done harm.

          Ylva writes to a man who worked on the ferries with her son. He takes three weeks to answer. Then he tells her that the boy used to do the safety announcement in the voice of a sports reporter, and was twice warned about it.

          She had thought of him as shy. It hurts a little that she never saw this, and she has read the message every day since.

          Their version may differ from yours, and you can say if there are things that you would rather not know. Some people will not be ready to talk. If nobody is left who knew the person, tell one story to someone who would have liked them.
      - type: exercise
        kind: prompts
        title: Who has a piece?
        intro: Draft it here. Whether it goes today or next year is up to you.
        questions:
          - Who knew them in a place or a time that you didn’t?
          - What small thing would you love to ask?
          - What memory could you offer in return?
  - id: remembering-the-whole-person-bond
    title: Still asking her how long to boil it
    minutes: 5
    blocks:
      - type: text
        text: |
          It used to be thought that mourning should end in letting go. Much of the world never believed this, and went on setting out food for its dead and telling them the news. Many people who are doing well talk to someone who died years ago.

          A bond can be kept through a place, an object or a prayer. It can also be carried in how you live. You knew this person so well that you can still work out what they would say, and so you can go on consulting them.

          Since it is still a relationship, it can be a good or a bad one. The thing to ask is whether it sends you back towards the living with something, or keeps you from them. If wanting to be near them ever becomes wanting to die, please turn to ‘Need help now’.
      - type: text
        kind: example
        text: |
          For two years Salim goes to his grandmother’s grave every Sunday, three buses each way. He feels nothing there but cold, and he turns down every invitation that falls on that day. To miss a week would be to abandon her.

          Where he does feel her is at the stove, telling him that it needs more salt. She fed anyone who came near the house. It strikes him that she would think very little of his Sundays.

          He now goes to the cemetery a few times a year. On other Sundays he makes her lentils, and has started asking people round to eat them.
      - type: text
        text: |
          What you needed in the first months may not be what you need later, and changing it breaks no faith. You may disagree with them, as you did in life, and do things that they would not have liked. You can take on their hospitality and leave their grudges.

          Others in the family will have their own ways. And some people want no continuing tie, or none for now, which is as sound a choice as any here.
      - type: exercise
        kind: choose
        title: Where they fit now
        intro: Go by where you really feel near to them, which may not be where you are supposed to.
        question: How would you like to keep them with you?
        options:
          - Telling them things now and then
          - Using something of theirs every day
          - Making their dish, or using their saying
          - Carrying on one thing they cared about
          - A prayer or a custom of our people
          - Going to a place we shared
          - Telling a child about them
          - Nothing arranged, and letting them come to mind
