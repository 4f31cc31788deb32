id: a-nervous-stomach
framework: CBT
level: 3
concerns: [anxiety, stress]
topics: [health, fear]
title: A nervous stomach
summary: Know which gut symptoms need a doctor, see how worry and digestion affect each other, and go out with fewer precautions.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-nervous-stomach-doctor-first
    title: Before you put your gut down to nerves
    minutes: 5
    blocks:
      - type: text
        text: |
          Anxious people get bowel and stomach illnesses like anyone else. Many of those illnesses also flare under stress. So the fact that your gut is worse in a hard week cannot tell you what is causing it, and neither can an app.

          Niamh had been ‘the one with the nervous tummy’ since school. At 34 she mentioned it to a doctor, mostly by way of apology for being tired. Tests found coeliac disease, a reaction to gluten. Her friend went with much the same story and was told that he had an irritable bowel. Neither could have known from the inside.
      - type: text
        heading: Book a visit soon for any of these
        text: |
          - Blood when you go to the toilet.
          - A change in your bowel habit that lasts for a few weeks.
          - Weight loss you did not intend, fever or unusual tiredness.
          - Pain or diarrhoea that wakes you at night.
          - Trouble swallowing, or being sick again and again.
          - A lump, bloating that stays, or feeling full very quickly.

          Go as well for anything new, changing or never checked. Mention it if bowel disease, or bowel or ovarian cancer, runs in your family. These signs often turn out to have a treatable, everyday cause.
      - type: text
        kind: caution
        text: |
          Get emergency help for sudden or severe belly pain, vomiting blood, black and tarry stools, or heavy bleeding. The same goes for ‘indigestion’ with chest pain, sweating or breathlessness.
      - type: text
        heading: Getting the words out
        text: |
          Embarrassment makes people vague, and ‘a bit of an upset stomach’ gives a doctor little to go on. They discuss poo every working day, and you can use whatever word you use at home. Numbers help, such as ‘four times most mornings, since June’. Ask before cutting out foods, as that can muddle some tests.

          Before you leave, find out what should bring you back. Then you have a clear line to go by, and need not reopen the question with every gurgle.
      - type: exercise
        kind: prompts
        title: Say it on paper first
        intro: You could show this to the doctor instead of speaking. If you have been checked already, go straight to the last question.
        questions:
          - In plain words, what happens, how often and since when?
          - Which part would you be tempted to leave out?
          - Has anything changed since a doctor last heard about it?
  - id: a-nervous-stomach-two-way
    title: Why it starts as the train doors close
    minutes: 5
    blocks:
      - type: text
        text: |
          At home, ten steps from a toilet, Omid can go all morning without a thought for his insides. On the fast train, which has no toilet and no stop for twenty minutes, the cramps begin as the doors shut. His doctor has examined him and found no disease. He is starting to wonder whether he is making it up.

          He is making nothing up. The gut is a long tube of muscle, richly supplied with nerves, and it is in constant touch with the brain. Alarm tends to slow the stomach, which can make you feel sick. It can also hurry the lower bowel. Those are real movements, and they can really hurt.

          The messages run the other way too. An ordinary twinge travels up, and the brain decides how much it matters. If a twinge once came before a horrible half hour, it gets marked urgent. You begin to listen for it, and a gut that is listened to seems louder.
      - type: text
        heading: One lap of the loop
        text: |
          The doors close. Omid thinks, ‘What if I need to go?’ He checks his belly and finds something, as anyone would after breakfast. ‘It’s starting.’ Fear squeezes the bowel, and now there is a proper cramp to be afraid of.

          One morning he runs into an old teammate on the platform, and they argue about football the whole way. He does get a twinge. It comes and goes, with nobody to meet it.

          This does not mean that nerves explain every symptom. Infections, food, hormones and illness can all start the loop, and it can run alongside a diagnosed condition. So get examined, as Omid did, and go back if anything changes. Severe belly pain needs emergency care.

          You cannot order a bowel to be calm. The parts within reach are the checking and the forecast. ‘That’s a twinge, and most of them come to nothing’ sends a different message back down.

          For today, you might do no more than notice one time when you check.
      - type: exercise
        kind: steps
        title: Trace your own lap
        intro: Take a recent, fairly mild episode. It may have begun with a sensation or with a thought.
        question: What came first, and what did each thing lead to?
        hint: Include where your attention went and what you predicted.
  - id: a-nervous-stomach-precautions
    title: The third toilet trip before you leave
    minutes: 5
    blocks:
      - type: text
        text: |
          Some people carry a private map of their town, with every toilet marked. They know which café needs a code and which shop has one upstairs. They go before leaving, go again with their coat on, and go on arrival in case there is no chance later.

          Each precaution is small, and each brings a moment’s ease. Together they keep the subject in your mind from morning to night. Going at the faintest signal can also train you to notice fainter ones. And you never discover what an urge does when it is left alone. Often it builds, eases and goes quiet for a good while.
      - type: text
        kind: caution
        text: |
          This lesson is for symptoms a doctor has already looked into. Some bowel and bladder conditions make planning necessary, so ask what is sensible for yours. Do not hold on through pain or a real need.
      - type: text
        heading: Start with the emptiest one
        text: |
          Before a trip to the toilet, ask whether you would be going if you were staying in. If you would, go. If you would not, that visit is for the worry, and it is one you could experiment with.

          Peggy goes three times before her ten-minute walk to the library. The third hardly ever produces anything. She drops that one, and writes down what she expects, which is that she will have to turn back by the postbox.

          At the postbox she has a strong urge and a hot face. She slows down and keeps walking. By the crossing it has faded. Out of six walks she turns back once, on a day when her gut had been bad since waking. Her forecast had been six out of six.

          Next she will try going somewhere without looking up the toilets first. She keeps one visit before leaving, as plenty of unworried people do.

          If dropping a trip is too big a jump, practise at home. Wait two minutes after the first faint signal, with the bathroom close by.
      - type: exercise
        kind: choose
        title: One precaution fewer
        intro: Pick a short, familiar outing. Before you set off, say what you expect to happen, so that you can compare.
        question: Which habit could you try going without?
        options:
          - The last visit, with my coat on
          - Going on arrival when I have no need
          - Looking up toilets beforehand
          - Taking the long way because it passes one
          - Always sitting nearest the exit
          - Asking where it is the moment I walk in
  - id: a-nervous-stomach-in-company
    title: Leaving the table without a speech
    minutes: 4
    blocks:
      - type: text
        text: |
          Suppose it does happen. You are at a friend’s birthday meal, the main course has arrived, and your stomach turns over in earnest.

          Worry usually stops the film there, on the worst frame. It has put all its work into making sure this moment never comes, and none into what you would do next. But a touchy gut will sometimes play up in company. Knowing that you could handle it is a steadier thing to rely on than hoping it will behave.

          You need very little. Have a sentence for leaving, such as ‘Excuse me a minute.’ Have one for coming back, such as ‘Stomach’s a bit off. What did I miss?’ The question hands the attention to someone else. And know how you would get home if you had to.
      - type: text
        kind: example
        text: |
          Pavel used to sit sweating for half an hour, waiting for a gap in which nobody would see him stand. Then he would slip away altogether, and send a message about a work emergency.

          At a quiz night he tries getting up at once. He is gone for twelve minutes, and is sure that the whole team has been timing him. One person asks if he is all right. Another says, ‘Quick, capital of Mongolia.’ He has to go out once more, and stays to the end feeling washed out and rather pleased.
      - type: text
        text: |
          Coming back is the valuable part, when you are well enough for it. If you vanish, you are left to imagine what they thought. If you return, you get to see. People tend to take their cue from you, and treat it as about the size you do.

          Keep the plan small enough to hold in your head. A few spare things in a bag are fine. Once it needs a rucksack and a day without food, it has joined the worry.
      - type: exercise
        kind: plan
        title: If it happens at the table
        intro: Have a real occasion in mind, even a cup of tea with one person.
        ifPrompt: Where will you be, and what feeling will mean it is time to step out?
        thenPrompt: What will you say as you go, and as you come back?
      - type: text
        kind: caution
        text: |
          If fear of an accident or of being sick has you skipping meals or staying at home, tell a doctor. Ask about talking therapies designed for gut problems.
