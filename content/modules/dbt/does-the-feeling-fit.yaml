id: does-the-feeling-fit
framework: DBT
level: 2
concerns: [anxiety, relationships]
topics: [emotions, overthinking]
title: Does the feeling fit the facts?
summary: Check whether an emotion matches what happened, in kind and in size, and decide what to do with it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: does-the-feeling-fit-built-for
    title: Each emotion makes a claim
    minutes: 5
    blocks:
      - type: text
        text: |
          A feeling arrives as a state of your body, but folded inside it is a statement about the world. Each emotion has its own, and it is much the same for everyone.

          - Fear says that something could harm you or yours.
          - Anger says that you are being wronged or blocked.
          - Sadness says that something is lost.
          - Guilt says that you acted against your own values.
          - Shame says that people would turn away if they knew.
          - Jealousy says that someone may take what you hold dear.

          When the statement is true, the feeling fits the facts, and it is usually pushing you towards something useful. The catch is that emotions respond to a thought as readily as to an event. Picture a loss clearly and you get real sadness. Then the sadness seems to prove the loss.
      - type: text
        kind: example
        text: |
          Farah’s neighbour, who always stops to chat, walks past with a nod. By lunchtime Farah is heavy with guilt and thinking of baking something.

          She spells out the claim: ‘I have done something wrong.’ Then she looks for the deed. Bins? Noise? She goes through the whole week and finds nothing. She had started with the guilt and gone hunting for a crime to match.

          What she has is one short nod. That would fit mild puzzlement, or a little concern for the neighbour.
      - type: text
        text: |
          Notice that Farah did not ask whether she was being silly. A feeling that does not fit still has causes. Perhaps she grew up where a short nod did mean trouble. She can respect that and decline to bake.

          Often the check comes out the other way. You spell out ‘I am being wronged’, look at what happened, and find that you are. For anyone used to being called oversensitive, that result is well worth having. And sometimes the honest finding is ‘I can’t tell yet.’

          When you have no patience for writing, ask the feeling one thing: ‘What are you saying has happened?’
      - type: exercise
        kind: record
        title: Hear the claim, then look
        intro: Take a mild feeling from the past day or two.
        fields:
          - label: The emotion
          - label: What it says has happened
          - label: What I saw or heard for myself
          - label: Do the two match?
            hint: Yes, no, partly or too soon to say
  - id: does-the-feeling-fit-size
    title: Nine out of ten, about a yoghurt
    minutes: 5
    blocks:
      - type: text
        text: |
          Someone at work has eaten Gideon’s yoghurt. It had his name on it. He stands at the fridge with his pulse thudding in his ears, composing his resignation.

          If a colleague told him there was nothing to be angry about, he would get angrier, and with reason. Something of his was taken. Anger is the right emotion. Only the amount is off, and that is far more common than having the wrong feeling altogether.

          It helps to grant the fair share first. Ask how much this matters, how long the harm will last and, for a fear, how likely it is. Then set it on a scale that has real things at the top. If ten is someone emptying his bank account, the yoghurt earns about a two. Gideon is entitled to the whole of that two.
      - type: text
        heading: Where the other seven came from
        text: |
          The extra is seldom from nowhere. Some is bodily, since he has had no lunch. Some comes from what he has added, which is that nobody here respects him. And a good deal belongs to last month, when his idea was presented under someone else’s name and he said nothing.

          This is worth working out because the extra needs different treatment. Spent at the fridge, it will get him known as the yoghurt man, and the real grievance will be harder to raise. Hunger needs a sandwich. Last month needs a proper conversation.

          Doing the sum may not shrink the feeling straight away. You can still act at the size of the event while your pulse catches up.

          Be careful with things that happen again and again. The fortieth small slight is rightly measured as forty. Feelings can also come too small, as when you shrug at something a friend would be appalled by.
      - type: exercise
        kind: rate
        title: Give it its fair share
        intro: Call up a minor thing that is bothering you more than you would expect.
        question: How strong is the feeling when you think of it now?
        low: Barely there
        high: As strong as it gets
        task: Decide what number the event earns by itself, and tell yourself you can have that much. Then, if you have the energy, name one or two places the rest may have come from.
  - id: does-the-feeling-fit-would-it-help
    title: Justified, and about to make it worse
    minutes: 4
    blocks:
      - type: text
        text: |
          Two passengers are turned away from the same overbooked coach. Both paid, both were on time, and both are furious. You could check their facts all day and find no error.

          The first does what the anger suggests. He tells the man with the clipboard what he thinks of him, at length. The second has the same speech in her throat. She also notices that the man with the clipboard decides who gets the three spare seats on the next coach. She asks for one, and saves her anger for the refund claim.

          Finding that a feeling fits can seem like being handed a permit. But an emotion brings two things, a report and a proposal. The report may be perfectly accurate while the proposal is poor. Anger has been making the same proposal since long before there were clipboards.
      - type: text
        heading: Run it forward
        text: |
          To judge the proposal, make it exact. ‘Stand up for myself’ always sounds good. ‘Call him useless in front of the queue’ can be assessed. Then play the film on past the satisfying part. The urge always ends the clip at the moment you finish speaking, so ask what the other person does next, and where you are an hour later.

          The same goes for quieter feelings. Fear before a needed operation fits, as there is some risk, and it proposes that you cancel. Sadness after a break-up fits, and it proposes that you ring them.

          Quite often the answer is yes, acting would help, or it would in a smaller form or at a better hour. When the answer is no, you have not been proved wrong to feel it. The second passenger is angry all the way home, in a seat.

          You can try this on a past urge if nothing is live today. Hindsight makes it easier, and it is the same drill.
      - type: exercise
        kind: steps
        title: The rest of the film
        intro: Think of some everyday thing that a fair feeling is pressing you to do, like sending a sharp reply. When you reach the last box, see whether you want to be there.
        question: If you did it, what would happen first, and then what, and then what?
        hint: Put the exact act in the first box. Carry on at least as far as tomorrow.
      - type: text
        kind: caution
        text: |
          Two proposals should skip this test. When fear tells you to get away from danger, go. When any feeling proposes hurting yourself or someone else, do not play that film. Open ‘Need help now’.
  - id: does-the-feeling-fit-four-choices
    title: Four things to do about a barking dog
    minutes: 5
    blocks:
      - type: text
        text: |
          The dog next door barks from two until five, every day. Esme, at home with a bad back, is at the end of her tether. It feels as if there is nothing she can do. In fact there are about four things, and they are the same four for most troubles.

          She could solve it, by changing the facts. The owner is out and may not even know. This is the first one to consider when a feeling fits and some part of the cause is in reach.

          She could soothe it, by working on the feeling and leaving the facts alone. That might mean the far room and a good radio play. It suits a feeling that has outgrown its cause, or is too hot to think through.

          She could accept it. That means taking in that she lives beside a dog, and no longer meeting each bark as a fresh outrage. It suits what will not change, and ‘Accepting what you cannot change’ goes into how.

          Or she could leave it, doing nothing and staying fed up. This is a real option. Not every upset deserves a project, and some pass by themselves. It feels different once you know you picked it.
      - type: exercise
        kind: choose
        title: Which one, for this, today?
        intro: Bring one nagging trouble to mind. You are choosing for today only.
        question: What does it call for?
        options:
          - Solving, because part of it is in my reach
          - Finding out whether it can be solved
          - Soothing, because I am too stirred up to judge
          - Accepting, because I have tried what there is
          - Leaving it, because it will pass
          - Leaving it, because I have nothing spare today
      - type: text
        heading: Mind your favourite
        text: |
          Nearly everyone has one they use for everything. Born solvers wear themselves out on things like other people’s characters. Born soothers get through years of baths over a problem that one letter might have ended. If you are stuck, look hardest at the option you skipped without thinking.

          Esme is a soother, with three kinds of earplug. She puts a friendly note through the door. The owner finds a walker for two days of the week, which leaves five for the other methods.

          When feelings run too high for any of these on most days, and it has been that way for a month, bring it to a doctor or a therapist.
      - type: text
        kind: caution
        text: |
          Being afraid of someone in your life is no barking dog. It should not be soothed away or left to pass, and a friendly note may be unsafe. ‘When a relationship is harming you’ has other choices.
