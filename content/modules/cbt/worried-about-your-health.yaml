id: worried-about-your-health
framework: CBT
level: 3
concerns: [anxiety]
topics: [health, fear]
title: When health worries take over
summary: See how monitoring, searching and seeking certainty feed fear of illness, and agree with a doctor how to stay safe with less of them.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: worried-about-your-health-attention
    title: Your left thumb was quiet until now
    minutes: 6
    blocks:
      - type: text
        text: |
          A living body is never silent. It pulses, gurgles, twitches and aches a little all day. The brain screens out most of this, as it does the feel of your clothes.

          Once you mark some part as a possible danger, the screening stops for that part. Everything it does is sent up to you. You feel more there, which seems to show that something is developing, so you attend more closely still.

          Malcolm’s doctor has examined his throat and found it healthy. He keeps swallowing to see if it feels normal. By the fifth swallow in a row it is hard work, as it would be for anybody. He presses his neck to check, and by evening it is tender.

          Then he spends an afternoon hanging a door, and realises later that he had no throat at all for three hours.

          What he feels is real. Attention changes the volume, and it does so for people with an illness as well as those without. You can try this on a part that has never worried you. Choose an elbow if thumbs are not neutral.
      - type: audio
        title: Turning it up and down
        script:
          - say: Keep your eyes open for this if you like, and do not try it while driving. If it sets off a worry, end it there.
            pause: 4
          - say: Put all your attention in your left thumb. Look for any tingle, warmth or pulse.
            pause: 25
          - say: Notice how much is there, compared with a minute ago.
            pause: 6
          - say: Now listen outwards. Find three separate sounds, and work out which is furthest away.
            pause: 25
          - say: Think of a street you know well, and name what is on it, door by door.
            pause: 25
          - say: While you were on that street, where was your thumb?
            pause: 5
      - type: exercise
        kind: prompts
        title: When is it loudest?
        intro: Think of a sensation that a doctor already knows about. You can answer these without doing the audio.
        questions:
          - How do you keep watch on it, by feeling for it, pressing or testing?
          - What were you doing the last time you forgot it, and could you do some of that today?
      - type: text
        kind: caution
        text: |
          A symptom that fades when you are busy can still need care. Take anything new, changing or lasting to a doctor. Chest pain or severe breathlessness is an emergency.
  - id: worried-about-your-health-searching
    title: Nobody posts that the twitch went away
    minutes: 5
    blocks:
      - type: text
        text: |
          Picture a stadium holding everyone whose eyelid twitched last month. Nearly all of them forgot about it. They wrote no article called ‘It stopped on Thursday’, and no newspaper came to interview them.

          Somewhere in the stands is a person for whom it was the start of something rare. That story gets written, shared and clicked on. When you search, you are introduced to that person first, and the rest of the stadium is invisible.

          Even a sober medical page can mislead. It gives one line to the common cause and ten to the unusual ones, because it has to be complete. The mind judges odds by how easily an example comes to it, and after an hour of reading, the worst ones come very easily.
      - type: text
        kind: example
        text: |
          Mireille scrolls back through her own searches from the night before. The first is ‘eyelid twitch’. The top answer said tiredness and coffee, and she did not stop there.

          The third is ‘eyelid twitch serious’. The sixth has the name of a disease in it. By the ninth she is searching ‘misdiagnosed’, and is testing herself for a sign that she first heard of in the seventh.

          She had thought she was gathering facts. But she had told the machine what to bring her, and it had.
      - type: text
        text: |
          Now and then a search does calm you, and that occasional win keeps you trying. So judge the habit on its whole record. Out of your last ten searches, how many left you less afraid an hour later? How many changed what you did?

          A page cannot examine you, so it cannot say what you have. At best it can say whether to get seen, and one official health site or a pharmacist will tell you that in minutes. A new symptom that lasts or changes belongs with a doctor. If you think it is an emergency, call for help without searching at all.
      - type: exercise
        kind: choose
        title: A rule for one week
        intro: Try it for seven days, then see if you think about illness more or less than before.
        question: Which limit could you hold to?
        options:
          - No searching about anything a doctor has already seen
          - One official site, read once, for what to do
          - No forums, videos or personal stories
          - No typing in the name of the illness I fear
          - No putting the same question to a chatbot
          - No searching in bed
          - Search as usual, but note my fear before and after
  - id: worried-about-your-health-agreement
    title: An appointment about appointments
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I’m not here about a symptom today. I’ve been in nine times this year, and I can’t tell any more when I should come. Everything feels urgent.’

          It costs Mahmoud a lot to say this. He is afraid that once ‘anxious’ is in his notes, no one will ever examine him properly again. So he says that as well.

          His doctor takes it seriously. Between them they write three short lists, based on his age and his family history. One is of things that need help at once. One is of things to book for if they last beyond a time she gives him. The last is of his familiar sensations, which need nothing unless they change.

          She also books him in every two months, whether or not anything is wrong. He no longer needs a fright in order to be seen.
      - type: text
        heading: Why borrow a rule
        text: |
          Most people use their sense of alarm to decide when to see a doctor. When that goes off for everything, it stops being any guide. Some respond by going constantly. Others stay away altogether, from dread or embarrassment, and miss routine checks.

          Worriers get ill like everyone else, so ignoring it all would be unwise. An agreed rule lets you be responsible without deciding afresh each time. For something on the second list, you write down the date and leave it alone until then, unless it gets worse.

          Mahmoud finds the first wait very long, and rings on day five. The second time he lasts the full stretch.

          Only someone who knows your history can fill in such lists. If you seldom see the same doctor, ask for them in writing. You could start by adding a single question to your next visit: ‘What would make you want to see this again?’
      - type: exercise
        kind: record
        title: Questions to settle together
        intro: Fill in the first box now. The others are for the doctor’s answers.
        fields:
          - label: How I will describe the worry, and what it costs me
          - label: What needs help at once
          - label: What needs a visit, and after how long
          - label: What I can leave alone
          - label: Which self-checks or screening I need, and how often
      - type: text
        kind: caution
        text: |
          Until you have an agreement, get new or changing symptoms looked at. No waiting rule ever applies to chest pain, severe trouble breathing, heavy bleeding or signs of a stroke. Call emergency services for those.
  - id: worried-about-your-health-all-clear
    title: The good news wore off in the car park
    minutes: 5
    blocks:
      - type: text
        text: |
          For three weeks you told yourself that if the scan was clear, you would never ask for anything again. It is clear. You float down the corridor. Then, hunting for your ticket, you recall that the doctor said ‘nothing of concern’. Why not plain ‘nothing’?

          By bedtime you are wondering whether it was too early to show.

          It is easy to take the return of doubt as a sign that your body knows better. But see what has happened since the result. You have learned no new fact. The doubt was made at home, and it would have been made after any result at all.

          A test can say that something is very unlikely. Fear was asking a different question, which is whether you can be completely sure, for good. No test answers that. Calm people have no more certainty than you do. They are living with the same small gap and not looking into it.
      - type: exercise
        kind: rate
        title: Play it forward
        intro: Use a worry that has been checked, where nothing has changed since. Leave this for a calmer hour if you are very frightened now.
        question: How strongly do you believe that one more test or opinion would settle it for good?
        low: It would not
        high: I am sure it would
        task: Suppose you have that test and it is clear. Listen for what your mind says next, beginning ‘Yes, but’. Then recall whether you felt equally sure about the last test, before you had it.
      - type: text
        heading: Leaving the doubt unanswered
        text: |
          After her third normal heart tracing, Marcia writes down what was said before she leaves the building, including what should bring her back. Underneath she writes, ‘Doubt due about Friday.’

          It comes on Thursday, suggesting that the wires were on wrong. She asks one question. Has anything on the doctor’s list happened? It has not, so she goes to her dance class with the doubt unanswered. It nags through the first half.

          Each time she carries on like that, she gets a little practice at being nearly sure, which is the only kind of sure there is.
      - type: text
        kind: caution
        text: |
          Doctors do sometimes miss things. If a symptom is getting worse, has changed or has outlasted what they told you to expect, that is a new fact. Go back, and say so firmly. Chest pain or severe breathlessness is an emergency, whatever an earlier test showed.
  - id: worried-about-your-health-two-explanations
    title: Two accounts of the same tingling
    minutes: 7
    blocks:
      - type: text
        text: |
          There are two ways to describe what is wrong with Massimo. In the first, he has a serious nerve disease that two doctors have missed. In the second, he has tingling feet and a great fear of nerve disease, which began when his uncle died of one.

          Both are real problems, and in both the tingling is real. But they call for opposite things.

          If the first is true, he should test his balance daily, read everything and make no plans for next year. If the second is true, all of that is making him worse. He should be booking the holiday.

          He has lived by the first for eighteen months. It has had a very fair trial, and he feels no safer. He has never given the second a week.
      - type: text
        heading: Which fits more of the facts?
        text: |
          Trying to prove that you are not ill has no end. It is easier to ask which account explains more. Massimo’s tingling is worse after reading about it. Before the feet it was a mole, which a doctor had found harmless. It stopped mattering the week the feet began. Fear moves house like that.

          He does not have to be convinced. He agrees to behave for two weeks as though the problem is fear, while keeping the review his doctor has booked. He can have the old account back afterwards if he wants it.

          At the end, his feet tingle somewhat less. The bigger change is that he has been to the cinema twice and can say what the films were about.
      - type: text
        kind: caution
        text: |
          Use this only for something a doctor has assessed, and keep to any treatment or follow-up. You can have an illness and a fear of illness together. If the worry takes up hours of your day, ask about seeing a therapist who treats health anxiety.

          End the trial and go back if the symptom spreads or changes. Sudden weakness, chest pain or a struggle to breathe always means emergency help.
      - type: exercise
        kind: record
        title: Side by side
        intro: Put each account as fairly as you can.
        fields:
          - label: The danger account, and how it tells me to live
          - label: The worry account, and how it tells me to live
          - label: Facts that fit the first better
            hint: Take any that are new to your doctor.
          - label: Facts that fit the second better
          - label: One thing I would do if the second were true
            hint: An afternoon is long enough for a first trial.
