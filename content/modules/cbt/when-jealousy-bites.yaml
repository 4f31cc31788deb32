id: when-jealousy-bites
framework: CBT
level: 3
concerns: [relationships, anxiety]
topics: [partners, fear]
title: When jealousy bites
summary: Tell what you know from what you picture, give up the checking that wears trust away, and talk about feeling insecure without controlling anyone.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-jealousy-bites-saw-or-pictured
    title: Four seconds of fact and an hour of film
    minutes: 5
    blocks:
      - type: text
        text: |
          His boyfriend looked at his phone, smiled and put it in his pocket. That is everything Monty saw.

          By the time the dishes are done he has a good deal more. He knows who it was, the tall one from the climbing wall. He has seen them in a bar, and heard what they say about him. He has got as far as who keeps the cat.

          When his boyfriend asks if he wants tea, Monty says, ‘Don’t bother,’ in the voice of a man betrayed.

          The body responds to a vivid scene much as it does to a real one. Your heart pounds and you feel sick. Then the strength of the feeling is taken as evidence, since surely you would not feel like this over nothing.

          With each replay, the join gets harder to find. By tomorrow Monty will remember a secretive smile, and a phone snatched out of sight.
      - type: text
        heading: Find the join
        text: |
          Go back to the last thing that reached your eyes or ears. Strip out words like ‘flirting’, ‘guiltily’ and ‘too long’, which are verdicts. What remains is what you know. It is usually short, and could be the opening of many different films.

          This cannot prove that all is well. Partners do sometimes deceive. If your plain facts add up to something, such as lies you have confirmed, they deserve a calm conversation. You will have it better without the invented parts.

          In the heat of the moment you may manage only to say to yourself, ‘I made that bit.’ Try to do nothing to the real person on account of what their double did.
      - type: exercise
        kind: rate
        title: Cut it back to what you saw
        intro: Use a small, recent pang. Stop if you find that you are working yourself up.
        question: How sure do you feel that something was going on?
        low: Not sure at all
        high: Completely sure
        task: Say what happened in one sentence, keeping to what you saw and heard. Then go through the other things you have been picturing, and after each one say, ‘I did not see that.’
      - type: text
        kind: caution
        text: |
          If jealousy ever brings you close to threatening or hurting someone, get away from them and use ‘Need help now’. See a doctor or a therapist if it fills hours of your day, or no evidence can shake it.

          A partner who keeps denying what you plainly did see is another problem, and ‘When a relationship is harming you’ deals with it.
  - id: when-jealousy-bites-checking
    title: Finding nothing never feels like enough
    minutes: 5
    blocks:
      - type: text
        text: |
          Suppose you look through their messages and there is nothing there. What have you learned? Perhaps they are faithful. Or perhaps they delete things. Within a day or two you need to look again.

          A search can only ever prove guilt. However many times it comes up empty, it cannot give you what you went in for. Trust grows from not knowing and finding that things were all right, so each check uses up a chance to build some.

          Meanwhile something is happening to the other person.
      - type: text
        kind: example
        text: |
          Every evening, Maite asks her husband who he had lunch with. If a woman’s name comes up, there are forty minutes of further questions, some asked twice to see if the answers match.

          He starts saying that he ate at his desk. It is easier. One day she learns that six of them went out for a birthday, and now she has caught him in a lie. He has become guarded, he turns his phone over, and he is slow to come home. It is exactly how she always thought a guilty man would act.
      - type: text
        text: |
          The fear behind this is painful, and you may have been deceived before. It still has to be said that reading someone’s messages, tracking them or cross-examining them harms them. It is controlling, whatever the reason, and it can amount to abuse. Stopping is your job, and cannot wait on their making you feel safe.

          Anything secret or forced needs to end now. Habits like loaded questions may take more practice, and tonight’s is the one to begin with. You can tell a loaded question because there is a wrong answer to it.

          The urge will climb when you do not act, and in time it will sink. Maite spends the first evenings walking round the block with her jaw clenched. It is nearly two months before he mentions a lunch of his own accord.
      - type: exercise
        kind: plan
        title: The check you will not make
        intro: Choose something that occupies your hands and takes you away from their things.
        ifPrompt: At what moment is the pull to look or question strongest?
        thenPrompt: What will you do for the next twenty minutes?
      - type: text
        kind: caution
        text: |
          If you cannot stop, or your partner seems afraid of you, contact a therapist or a service for people who want to change controlling behaviour. If you are the one being watched, more openness will not cure it. Please read ‘When a relationship is harming you’.
  - id: when-jealousy-bites-their-past
    title: Jealous of a summer before you met
    minutes: 5
    blocks:
      - type: text
        text: |
          It makes no sense, and you know it. They had not met you. They did nothing wrong. Yet the thought of them happy with someone else, years ago, can spoil a whole day.

          It seems that knowing more would settle it. Mio thought so. She asked where her girlfriend and the ex used to go, and was told Lisbon. Until then she had had a vague ache. Now she had a city, and she needed to know which hotel. She found a photograph. These days she cannot see a custard tart without her stomach turning.

          Every answer is material for a sharper picture, and every picture has new gaps. The details cannot satisfy you because they are standing in for another question. Usually it is ‘Am I second best?’ or ‘Could I be left as well?’ No fact about a hotel has any bearing on that.

          The rival has unfair advantages, too. You picture only the high points. You never lie awake over the two of them bickering at a bus stop, or the long dull stretch before it ended.
      - type: text
        heading: Letting it be over
        text: |
          There may be a rule underneath, that to be special you must be the first or the best at everything. Try it on yourself. You have probably loved other people or places. Do you sit beside your partner, ranking them?

          In practice, leaving the past means no more questions about it and no more looking people up. Their history belongs to them. Beyond what affects your health or safety, they owe you neither an account nor an apology.

          The pictures will go on coming for a while. When one does, date it. ‘That was six years ago, and this is Tuesday.’ Then turn to something the real person is doing now. If giving up every question is too tall an order, let the next one wait until tomorrow and see if you still need it.
      - type: exercise
        kind: prompts
        title: The question under the questions
        intro: Leave the details of their past off this page. It is about you and the present.
        questions:
          - What are you afraid their past says about you?
          - What do the two of you have now that needs no comparing?
          - What will you stop asking or looking up?
      - type: text
        kind: caution
        text: |
          Shaming or grilling a partner about their past does them real harm. If it is being done to you, fuller answers will not end it, and you can find support through ‘When a relationship is harming you’.
  - id: when-jealousy-bites-saying-it
    title: ‘I got jealous tonight’ is a hard sentence
    minutes: 6
    blocks:
      - type: text
        text: |
          On the way home from a party, there are several things Mattie could say to his wife.

          ‘You were all over him.’ She will defend herself, and they will argue until two about how long a hand was on an arm.

          ‘I don’t want you seeing him again.’ She might even agree. He would then feel safe only for as long as the rule held, and would soon need another.

          He could also say ‘Nothing’s wrong,’ and keep it up for three days.

          All of these spare him from showing the soft part. It takes him until the next morning to get it out. ‘I got jealous last night. You hadn’t done anything. He’s so quick, and I felt like a lump, and I got scared you’d noticed.’

          This is the only version that she can answer with warmth, since it is the only one in which she is not on trial.
      - type: text
        heading: What you can fairly ask
        text: |
          A fair request adds something between the two of you, such as a hug or an evening together. A restriction takes something out of their life, such as a friend, an outfit or their privacy. Soft wording does not change which it is. ‘I’d feel so much safer if you didn’t go’ is still a restriction.

          The other test is whether they can say no without paying for it in sulks.

          Mattie asks whether she would come and find him once or twice at the next party. She says yes. She also says she is still annoyed about the silent journey home, and he has to hear that.

          Say it once. A confession made nightly becomes another way of checking, and they may start giving things up to spare you. If speaking is beyond you for now, get it clear on this page first.
      - type: exercise
        kind: record
        title: The version with no charge in it
        intro: Draft it for a time when you are both sober and unhurried.
        fields:
          - label: The moment, in words they would accept
          - label: What I felt, and feared about myself
          - label: What I will handle on my own
          - label: One thing I might ask for
            hint: Would their life be any smaller if they agreed?
      - type: text
        kind: caution
        text: |
          Showing a tender spot is for relationships where neither person is afraid. If your partner would use it against you, or either of you controls the other, turn to ‘When a relationship is harming you’ before any such talk.
