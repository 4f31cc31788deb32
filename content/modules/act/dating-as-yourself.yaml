id: dating-as-yourself
framework: ACT
level: 3
concerns: [relationships, anxiety, self-worth]
topics: [partners, confidence]
title: Dating as yourself
summary: Date with your own opinion switched on, give and take a no with some grace, and keep the search from swallowing your week.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: dating-as-yourself-your-vote
    title: ‘It went well.’ But did you like them?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘How was it?’ asks Saoirse’s flatmate.

          ‘Good, I think. She laughed a lot. She stayed for a second drink.’

          ‘And what’s she like?’

          Saoirse opens her mouth and finds that she has very little idea.

          She has spent two hours watching a face for signs of how she was doing. It is a skilled job and it takes all your attention. You can come home with a full record of their reactions and none of your own.

          It can go on for months. People work hard to win someone, succeed, and only then have the leisure to notice that they are bored. It also tilts you towards those who are hard to please, since the relief when they finally smile is easy to mistake for attraction.
      - type: text
        heading: Getting your own reading
        text: |
          ‘Do they like me?’ will keep playing, and you can let it. Add a second question beside it, and ask it at a natural break, such as when one of you goes to the counter. What is it like to be me at this table?

          Go by small facts. See whether you have wanted to ask them anything, or have only been thinking up questions. See whether your laugh was your real one.

          It helps to give them something true to respond to. Say that you didn’t care for the film they love. If you agree with everything, you learn only how they treat a person who agrees with everything.

          The mind may say that someone like you cannot afford to be choosy. That thought is common in anyone who has been made to feel too old, too big or too ill to be wanted. You can have it and still take your reading. You are the one who would have to spend the Sundays with them.
      - type: exercise
        kind: prompts
        title: Your half of the report
        intro: Use a recent date or chat. If there has been none, practise on anyone you met lately.
        questions:
          - Leaving out what they thought of you, what did you notice about them?
          - When were you most at ease, and when were you working hardest?
          - If you knew for certain that they were keen, would you want to see them again?
  - id: dating-as-yourself-one-evening
    title: Married and divorced before the coffee comes
    minutes: 5
    blocks:
      - type: text
        text: |
          He mentions that he would like to live by the sea one day. Within four seconds you have moved there, missed your friends, grown bitter and begun dividing the furniture. When you return to the café, he has finished a story and is waiting for you to react.

          Minds do this when something matters. They run ahead to check the road, hoping to save you from wasted years. It happens with hope too. Three good messages can be enough to build a whole person, and then a stranger turns up and is blamed for not being them.

          The trouble is that a first meeting cannot answer a question about the rest of your life. Two nervous people are giving poor impressions of themselves. About all it can tell you is whether you would care for a second. And to learn even that, you have to be there.
      - type: text
        kind: example
        text: |
          Yosef is 59 and has not been on a date since he was 24. He feels that he has no time to lose, and his first two meetings go like job interviews.

          For the third he suggests an hour at a street market, which he wanted to visit anyway. His aim is to be good company and find out one thing she knows a lot about. Twice he catches himself wondering what his daughters would make of her. Each time he thinks, ‘That’s next year,’ and goes back to what she is saying about pickles.
      - type: text
        text: |
          Wanting something lasting is nothing to hide, and you can say so early. The big questions get their turn. They are better answered from several evenings that you attended.

          A set finishing time makes it easier to stay in this one. If an hour is daunting, offer twenty minutes or a call.
      - type: exercise
        kind: plan
        title: Coming back to the table
        intro: Work out how you will know that you have left for the future.
        ifPrompt: What scene from years ahead does your mind tend to start playing?
        thenPrompt: What in front of you will you turn back to?
      - type: text
        kind: caution
        text: |
          Unease about how someone is behaving right now is worth acting on. Meet in public, arrange your own way home and tell somebody where you are. You may leave at any point.
  - id: dating-as-yourself-rejection
    title: Eleven words, and the book you wrote about them
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘Lovely to meet you, but I didn’t feel a spark. Sorry.’

          That is all Suki has been sent. By midnight she has added a great deal. There is a chapter on her teeth and one on a boy at school. There is a long closing section in which she is eighty and alone.

          It seems odd that a mind in pain would make more of it. But the story has its attractions. It explains things, where the message explained nothing. It offers safety, since a person who is unlovable need never try again. And while you are up in your head composing, you are a little removed from the plain hurt below.

          The plain hurt is something like, ‘I liked him, and I had started to hope.’ It is sharp, and it belongs to this week. Feelings of that kind tend to move when they are felt. A life story can be kept going for good.
      - type: exercise
        kind: rate
        title: Only what happened
        intro: Choose a no, or a silence, that still smarts a bit. Leave aside any that floored you, and stop if old wounds start to open.
        question: How willing are you to feel this disappointment without explaining it?
        low: Not at all
        high: Fully
        task: Say what happened in one sentence, with no ‘always’, ‘never’ or ‘because’. Then say what you had been hoping for. Stay with how that feels for half a minute. When the story starts up, note ‘writing again’ and return.
      - type: text
        heading: But it keeps happening
        text: |
          Perhaps it does. Dating is mostly noes, and some people get more through plain prejudice. You need not argue yourself into a cheerful view. If there is something to learn, it will be small and specific, and a friend can help you look by daylight. The first night is a bad time for research.

          Suki tells her cousin, ‘I’m gutted, I really liked this one,’ and cries for ten minutes. The book reopens several times the next day. She knows it by its first line now, and does not always read on.
      - type: text
        kind: caution
        text: |
          If each rejection sinks you for weeks, or fear of one has stopped you meeting anyone, a therapist can help. If it brings thoughts of harming yourself, go to ‘Need help now’.
  - id: dating-as-yourself-saying-no
    title: The kind message you have owed since Tuesday
    minutes: 5
    blocks:
      - type: text
        text: |
          They were perfectly nice, and you do not want to see them again. They have asked about the weekend. You have replied that things are a bit mad at the moment, and now you flinch whenever the phone lights up.

          You would say that you don’t want to hurt them. Look, though, at who is being spared. They get the same no in the end, after nine days of checking and wondering. The only thing avoided is the minute in which you would feel like the bad one.

          If you want to be kind and honest in dating, this is one of the places where it costs something. Guilt will come when you press send. It shows that you can picture another person’s disappointment, and it can come when you have done nothing wrong.
      - type: text
        heading: What guilt will try to add
        text: |
          Stefan’s first draft runs to two screens. It says that she is amazing, that he is in a strange place right now, and that he would love to be friends. Each line is there to make him feel better. ‘Right now’ invites her to wait, and he does not want to be friends.

          He cuts it to this. ‘Thank you for Sunday, I enjoyed hearing about your trip. I don’t feel a romantic connection, so I won’t suggest meeting again. I wish you well.’

          She answers, ‘Wow. OK.’ He badly wants to write back until she thinks he is a good person. He sees that this would be asking her to comfort him, and puts the phone in his coat.

          After a date or two, a message is fine and no reasons are owed. A longer involvement usually deserves your voice.
      - type: exercise
        kind: steps
        title: Three lines
        intro: Draft one for someone who is waiting, or to keep for when you need it. Sending is a separate decision.
        question: How will you thank them, say no and close?
        hint: Check that each line is true and that none leaves a door ajar.
      - type: text
        kind: caution
        text: |
          This courtesy is for people who have treated you decently. If someone scares you, pressures you or will not accept a no, you can block them without a word. ‘When a relationship is harming you’ applies even after a few dates.
  - id: dating-as-yourself-apps
    title: Swiping in the queue, on the stairs, in bed
    minutes: 5
    blocks:
      - type: text
        text: |
          Think of the last five times you opened a dating app. On how many of them were you hoping to arrange to meet a human being?

          The same thumb movement can serve very different ends. Sometimes it is a step towards love or fun. At other times it is a way to get out of a lonely minute, or to check that you are still wanted by someone. The app is built to be opened, and is happy with any reason.

          Used for relief, it tends to leave you needing more. You go to it at your lowest, when a thin response cuts deepest. And since the next face could always be the one, there is never a natural place to stop.
      - type: text
        kind: example
        text: |
          A man in a small town, where the apps are nearly the only way to meet other men, works out that he spent nine hours on them last week. He met nobody. He has also missed football since spring, to keep his evenings free.

          He has deleted them four times, and each time came back hungrier. Now he turns off the alerts and gives it half an hour on three evenings, sitting at the table. He uses the time to answer people and suggest coffee. He still slips at bedtime about once a week. On Thursdays he is back in goal.
      - type: text
        heading: What you will have to feel
        text: |
          Outside the set times, two things will turn up. One is the thought that you are missing someone this very moment. The other is whatever the swiping was covering. A limit lasts only if you are willing to have both for a while.

          It helps to ask what you want a partner for. Perhaps it is to be silly with someone, or to look after somebody. Friends will not replace a lover, but some of that can be lived this week, and then less hangs on each match.

          If set times feel too strict for now, say your reason under your breath each time you open it.
      - type: exercise
        kind: record
        title: Give it a place
        intro: Decide how much of your week the search may have.
        fields:
          - label: What I am usually feeling when I open it
          - label: When and where I choose to use it
          - label: What it has pushed out that I want back
          - label: Something I want from love that I can also give or do this week
