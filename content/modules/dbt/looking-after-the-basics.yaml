id: looking-after-the-basics
framework: DBT
level: 1
concerns: [stress, low mood, sleep]
topics: [health, habits, rest]
title: Looking after the basics
summary: Learn how tiredness, hunger and untreated aches make feelings hit harder, and allow for them or put them right.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: looking-after-the-basics-some-days
    title: Funny on Monday, unbearable on Friday
    minutes: 4
    blocks:
      - type: text
        text: |
          Chandra’s brother has teased her about her parking for twenty years. On Monday he does it and she throws a glove at him, laughing. On Friday he makes the same joke, and she has to go and stand in the bathroom with the tap running.

          Afterwards she considers two explanations. Either he has turned cruel, or she is falling apart.

          There is a duller one. By Friday she had a cold coming. She had been up twice in the night, had missed lunch, and had spent the afternoon next to a road drill. Most of that reaction was in place before he opened his mouth.

          An emotion has a trigger, and it also has the state you were in when the trigger came. We notice the first because it is an event. The second builds slowly and makes no announcement. Being run down seldom feels like being run down. It feels like other people being unusually difficult.
      - type: exercise
        kind: choose
        title: What are you starting with?
        intro: Take stock of today, before anything else has a chance to happen.
        question: Which of these are you carrying at the moment?
        options:
          - Too little sleep
          - A long gap since I ate or drank
          - Pain, or an illness coming or going
          - The after-effects of alcohol
          - A hormonal change
          - Hours of noise, heat or crowds
          - No time to myself for days
          - None of these today
      - type: text
        heading: What the count is good for
        text: |
          You have little say over what people will do today. You have somewhat more over this list, which is why a therapy for strong emotions spends so much time on lunch and bedtime. See whether one item could be eased in the next hour.

          Some cannot. If you live with pain, a baby or two jobs, you may begin every day with several ticks. Knowing the number still helps. ‘Three today, so things will land hard’ is a warning that you can act on, or at least not be surprised by.

          This is a tool to use on yourself. Nobody was ever soothed by hearing that they are only tired. And a thing that hurts on a thin day may be a real sore spot. Rested and fed, Chandra finds that she is in fact a little sick of the parking joke.
  - id: looking-after-the-basics-short-sleep
    title: Meet the person you are on five hours
    minutes: 5
    blocks:
      - type: text
        text: |
          When a toddler howls because his banana has broken, the adults exchange a look and say that he missed his nap. Nobody holds an inquiry into the banana. We grow out of the howling, but the effect stays with us, and we stop getting the benefit of the look.

          After too little sleep, feelings tend to start faster and take longer to settle. A blank face is more easily read as an unfriendly one. Nice things give less of a lift. You can have all this without feeling especially sleepy, so the cause is easy to miss.

          It also takes a different form in each person. Three friends come off the same overnight coach. By noon, one is picking a fight about a map. One has wept at a busker. The third is quietly convinced that the other two wish she had not come.

          The third has had that thought before, and she has begun to notice when. It visits after night journeys and late shifts, and hardly ever otherwise. It still feels true. But she can now say, ‘This is the thought I get when I’m short of sleep,’ and put off doing anything about it.

          That is the skill. You learn your own tired pattern well enough to recognise it from inside. Then, on those days, you take a bit off whatever your feelings tell you, as you would with a friend who is known to exaggerate. You might warn someone: ‘I’m on very little sleep, so if I’m sharp, that’s why.’

          There is no call to watch yourself all day. Ask about last night only when a reaction surprises you.

          If your nights are short because you are squeezing them, what you learn may be a reason to guard them. If you are trying to sleep and cannot, please do not add this to the pressure. ‘How sleep works’ is the place to start, and tired days can be handled in the meantime.
      - type: text
        kind: caution
        text: |
          If short nights leave you buzzing with ideas and not tired at all, ring a doctor that day. If they leave you sleepy, make not driving your first allowance.
      - type: exercise
        kind: prompts
        title: A sketch of you, under-slept
        intro: Think of two or three days that followed short nights. If you draw a blank, anyone who has lived with you will know.
        questions:
          - Which feeling gets louder first, and which thought comes with it?
          - What do you do on those days that you would not do rested?
          - What one allowance would help?
  - id: looking-after-the-basics-eating
    title: The despair that turned out to be lunch
    minutes: 5
    blocks:
      - type: text
        text: |
          Most afternoons at about four, Casimir decides that he is in the wrong trade. His hands are unsteady on the tiles he is laying, the customer’s radio is unbearable, and the future looks bleak. By eight he thinks the job is all right. It is months before he connects this with having had nothing since a coffee at seven.

          He would have told you that he was not hungry, and it was true. Stress and low mood can both switch off appetite. The body still runs short, and it reports this in other ways, such as shakiness, a short fuse or a hollow sort of dread. Those are easily taken for emotions, and the mind soon finds something for them to be about.

          When hunger has stopped being a reliable signal, go by the clock. For many people that means something within a while of getting up, and then every three or four hours. The aim is to eat before the dip, since once you are in it, choosing and preparing food can feel impossible.
      - type: text
        heading: Plain food counts
        text: |
          This concerns timing only. People often skip a meal because they cannot face making a proper one, when bread, a banana or last night’s rice would have steadied them. Casimir now keeps crackers and peanuts in his toolbox. He still has doubts about tiling, but they no longer keep such regular hours.

          Look for your longest gap and put one thing in it. If solid food will not go down, try soup or a milky drink.

          If you fast for your faith, you can expect the dip and keep hard conversations away from it. If the gaps are there because money runs out, that is no failure of self-care, and a food bank or community kitchen is there to be used.
      - type: exercise
        kind: record
        title: Find the long gap
        intro: Note times only. Amounts do not belong here.
        fields:
          - label: Roughly when I ate yesterday
          - label: The longest stretch without food while awake
          - label: My mood towards the end of it
          - label: Something easy I could keep within reach
      - type: text
        kind: caution
        text: |
          Follow any eating plan that a clinician has given you. If food brings fear, guilt or a sense of losing control, leave this exercise out and speak to a doctor. See one as well about shakiness that keeps returning, or a bleakness that meals do not touch.
  - id: looking-after-the-basics-ignored-ache
    title: Chewing on the other side
    minutes: 5
    blocks:
      - type: text
        text: |
          Is there something you have been working around? Perhaps you chew on the left, or take the stairs one at a time, or sit where your better ear faces the room. The arrangement may be so well practised that you would say nothing is wrong.

          An ache that you have stopped noticing still has to be paid for. Some of your patience goes on it every hour, and you meet the day’s annoyances with what is left. There is often a second charge as well, a small unspoken worry about what it might be.

          That is why seeing to your body counts as an emotional skill. No amount of calming yourself will do for your temper what a filling might.
      - type: text
        kind: example
        text: |
          Damaris gets her husband to all of his hospital appointments. Her own sore heel has been waiting since spring. She has given up walking to church, and has lately been thinking that she is turning into a sour old woman.

          When she asks herself why she has not gone, the first answer is time. The second is that only one of them is allowed to be ill.

          She books her own visit for the same morning as one of his. The heel will take months of exercises, and may never be perfect. But she had not known how much of the sourness was foot.
      - type: text
        text: |
          Find your real obstacle, since each has its own way round. If you fear bad news, ask someone to come with you. If you are ashamed of the delay, you can open with ‘I’ve left this a while’, which clinicians hear daily. If it is cost, a pharmacist or community clinic may know of cheaper routes.

          Being brushed off before is a real obstacle too. It can help to write down when the trouble began and what it stops you doing. That note could be all you do about it today.

          Where you already have a diagnosis, attending to it may mean using the stick, or mentioning that the treatment has stopped helping.
      - type: exercise
        kind: plan
        title: Give it a turn
        intro: Pick the one complaint that you would nag a friend to get seen.
        ifPrompt: When is your next free five minutes during opening hours?
        thenPrompt: Who will you contact, and what will your first sentence be?
      - type: text
        kind: caution
        text: |
          Any symptom that is new, changing or not clearing up needs a doctor, and soon if it is a lump, bleeding or unexplained weight loss. Get emergency help for chest pain or serious difficulty breathing.
