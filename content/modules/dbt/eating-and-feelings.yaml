id: eating-and-feelings
framework: DBT
level: 3
concerns: [stress, self-worth]
topics: [habits, health]
title: Eating and feelings
summary: Look at comfort eating without blame, notice what else you need, return to ordinary meals and know when to get help. There are no diets here.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: eating-and-feelings-no-verdict
    title: ‘I was so bad last night’
    minutes: 4
    blocks:
      - type: text
        text: |
          From the way she says it, you would think that Naomi had robbed someone. She ate toast, standing up, after a phone call with her ex-husband.

          We talk about food in the language of the courtroom. People are good or naughty, they cheat, they have guilty pleasures. Yet being soothed by eating is about the first thing any of us learns. All over the world, people bring food to the bereaved. It is cheap, close at hand and asks no questions, and for a little while it works.

          The verdict is supposed to keep you in line. Look at what it does in practice. Calling yourself greedy produces shame, which is a painful feeling, and you already know one quick way to ease a painful feeling. Much of the second visit to the kitchen is caused by what was said about the first.

          A verdict also closes the case. If the explanation is that you are weak, there is nothing more to find out.
      - type: text
        heading: Tell it as a witness would
        text: |
          Naomi tries again, with only what happened. ‘After the call I felt shaky and small. I made toast. It was warm, and I felt steadier. Later I’d stopped tasting it, and I went to bed uncomfortable.’

          This version does not pretend that all was well. It has the cost in it, along with the comfort. It also contains two things she had not noticed, that the calls leave her shaky and that the help came early on.

          The old words will keep turning up, especially if other people have used them about you or your body. There is no need to tell yourself off for that as well. Noting ‘That’s a verdict’ as one goes by is a start.
      - type: exercise
        kind: record
        title: The same evening, without the judge
        intro: Choose an ordinary time when you ate for comfort. Leave out amounts. If writing about food makes you more distressed or more strict with yourself, skip this.
        fields:
          - label: What had happened, and how I felt
          - label: What eating did for me
          - label: What it did not do
          - label: Why it makes sense that I reached for it
  - id: eating-and-feelings-as-well
    title: Have the biscuit, and ask one question
    minutes: 5
    blocks:
      - type: text
        text: |
          Magazines like to suggest having a bath instead. Anyone who has wanted chocolate and been offered a bath knows how that goes. As soon as the food is under threat, you want it more, and you will avoid any question that might end with its being taken away.

          So leave the food where it is. You may have it, whatever the answer turns out to be. The question is only, ‘What do I need as well?’

          Quite often the answer is more food. Someone who has run all day on coffee and half a sandwich is hungry at nine in the evening, and needs a dinner far more than an insight. Rule that out first.

          At other times, eating is standing in for something. It can be a clue to ask what comes with it.
      - type: text
        kind: example
        text: |
          Every afternoon at about four, Oisin leaves the repair bench and goes to the snack machine. He barely likes what is in it. When he asks what else he is getting, he sees that it is the only reason for stopping that he regards as valid. It is also by the loading door, where there is daylight and sometimes a driver to talk to.

          He goes on buying the crisps. But he now eats them outside, sitting down, and takes the full ten minutes. He used to go back to the machine at five, and mostly he no longer thinks of it.
      - type: text
        text: |
          Food is good at being food and fairly good at comfort. It is poor at being sleep, company or an apology from someone. When it is asked to do those jobs, no amount feels like quite enough, because the need is still there afterwards.

          You will not always be able to supply what is missing. At midnight there may be nobody to ring. It is still worth knowing that the word is ‘lonely’, since that is something you could act on tomorrow.
      - type: exercise
        kind: choose
        title: And on the side
        intro: Think of the time of day when you most often go looking in the cupboard.
        question: What else might you be short of then?
        options:
          - A proper meal
          - Permission to stop
          - Sleep
          - Someone to talk to
          - Something that is only for me
          - Warmth, or a hug
          - Something interesting to do
          - A way to say that I am angry
          - I can’t tell yet, and I will ask again another day
  - id: eating-and-feelings-next-meal
    title: Breakfast as usual
    minutes: 4
    blocks:
      - type: text
        text: |
          The morning after eating more than you meant to, a plan presents itself. Today you will make up for it. The plan feels clean and sensible, and it brings some relief before you have done anything at all.

          Follow it through to the evening, though. A body that has been kept short pushes back. Thoughts of food get louder, your temper gets thinner and every feeling is harder to bear. Those are the very conditions in which last night happened. When it happens again, it looks like proof that you need to be stricter.

          Most people try to break this circle at night, when the pull is strongest. It has a weaker point, which is the morning. Guilt is urging you to pay, and you have wronged nobody, so there is nothing owing. You can act against the urge by having your next meal at its usual time and in its usual size.
      - type: exercise
        kind: plan
        title: Nothing to pay back
        intro: Decide this on a neutral day, so that it is not up for discussion on a guilty one.
        ifPrompt: When does the thought of making up for it usually arrive?
        thenPrompt: Which ordinary meal will you sit down to, and what will you get on with afterwards?
      - type: text
        text: |
          It may feel quite wrong. After a long night of leftovers, Perpetua is not very hungry, and making her porridge seems like getting away with something. She makes it anyway and eats it at the table. She also goes to her sewing group, which she had been about to cancel, since hiding was another way of paying.

          The guilt hangs about until the afternoon. That evening she is ordinarily hungry, and has an ordinary dinner.

          If you have already missed one meal, pick up at whichever comes next. Eating it in company can make it easier. Anyone with a medical eating plan, such as for diabetes, should keep to what their clinician advises.
      - type: text
        kind: caution
        text: |
          If you feel unable to eat the next meal, or driven to undo what you have eaten by any means, please see a doctor soon. That can harm your body even when you feel well.
  - id: eating-and-feelings-getting-help
    title: You do not have to look ill to ask about eating
    minutes: 5
    blocks:
      - type: text
        text: |
          For twenty years, a man has kept a secret from everyone he knows. Some nights, something takes over and he eats in a kind of trance, unable to stop. He is 52 and heavily built, and he drives a delivery van. It has never crossed his mind that the words ‘eating problem’ could apply to him. He thinks they are for teenage girls.

          Trouble with eating comes in every age, sex and size of body, and mostly it cannot be seen. Many people who have it believe that they are not ill enough to deserve help.

          An app cannot say what is going on for you. But it is time to talk to someone if eating often feels out of your control, or if you hide it or try to cancel it out. The same is true if rules and fears about food are taking up much of your day.

          These problems seldom give way to more willpower, and there are talking treatments designed for them.
      - type: text
        heading: Who to go to
        text: |
          A doctor can check your physical health and refer you on. Ask for a therapist or dietitian who works with eating disorders. Many countries also have an eating disorder charity that you can message without giving your name, which may be an easier first move.

          Lead with the loss of control and the distress. If you open with weight, you may be handed a diet, and dieting can make this worse. That is what happens to the van driver. He takes the leaflet, gets as far as the door, and turns round. ‘It’s more that I can’t stop, and it frightens me.’ The doctor asks him to sit down again.
      - type: text
        kind: caution
        text: |
          Fainting, chest pain, an uneven heartbeat, vomiting blood, severe belly pain or great weakness need emergency care. Get seen today if you are hardly eating or drinking. If you feel that you cannot go on, open ‘Need help now’.
      - type: exercise
        kind: prompts
        title: Towards telling one person
        intro: You need not describe your eating here. These questions are only about getting to someone.
        questions:
          - What has made you think that help is meant for other people?
          - Who would be the least difficult to approach?
          - What would make it easier, such as writing first or taking someone along?
