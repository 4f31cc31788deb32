id: keeping-your-self-respect
framework: DBT
level: 2
concerns: [self-worth, relationships]
topics: [communication, confidence]
title: Keeping your self-respect
summary: Come out of everyday dealings with people still liking how you behaved, by being fair to yourself and plain about the truth.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: keeping-your-self-respect-equal
    title: Four people in the car, three votes
    minutes: 4
    blocks:
      - type: text
        text: |
          An old tale tells of some travellers who cross a river and count heads on the far bank. Each one counts, and each comes up one short. They sit down and weep for the drowned man. Every one of them has forgotten to count himself.

          Plenty of fair-minded people do their sums this way. They work out with great care what would suit everybody, and ‘everybody’ means the others.

          Eunice shares a lift to the packing plant with three workmates, and she drew up the route. It saves each of them about five minutes’ walk. It has her leaving home forty minutes early, to stand by a main road in the dark. Nobody asked for this. Nobody knows, since she told them it was on her way.
      - type: text
        heading: Swap the names
        text: |
          A quick way to check a sum like that is to put someone else in your place. Would Eunice ask one of the others to lose forty minutes so that she could save five? She would be ashamed to. Then the arrangement is unfair, and it is no less so because she is the one who loses.

          Counting as one does not mean counting as two. Often another person’s need really is greater, and you will give way gladly. The sign of a rigged sum is that you lose every time, whatever the sizes. Their mild preference beats your real need.

          That has a cost beyond the forty minutes. You form your opinion of yourself partly by watching how you treat yourself. And other people cannot be fair to you with figures you have hidden.

          So the first step is to enter your figure: ‘The main road is a long way round for me.’ You can do that without demanding any result. Smaller still, the next time you are about to say ‘I don’t mind’, check privately whether you do.
      - type: exercise
        kind: record
        title: Count again
        intro: Choose a standing arrangement at home, at work or among friends.
        fields:
          - label: What the others gain from it
          - label: What it costs me
          - label: Would I let a friend take my end of it?
          - label: What they do not know, because I have not said
      - type: text
        kind: caution
        text: |
          It is another matter when someone makes sure your needs never count, and you are afraid to mention them. Speaking up may not be safe there. ‘When a relationship is harming you’ was written for that.
  - id: keeping-your-self-respect-sorry
    title: Sorry to the door, sorry to the waiter
    minutes: 4
    blocks:
      - type: text
        text: |
          Here is a message from a tenant to the agent who is paid to look after his flat.

          ‘So sorry to bother you, and sorry if this is a silly question, but I’m afraid the heating still isn’t working. Sorry to be a pain.’

          He has been cold for nine days. Anyone reading it would think he had broken something.

          An apology says, ‘I have wronged you.’ Attach it to asking a question, having a view or taking up a seat, and it says that those are wrongs. The other person may half believe you, and put your job at the bottom of the pile. You hear it too, twenty times a day, in your own voice.
      - type: text
        heading: What was it standing in for?
        text: |
          Some sorries are only good manners, like the one for squeezing past on a bus, and customs differ from place to place. Leave those be. Keep the real ones too, for when you have done harm. The ones to cut are those that flinch, trying to get in before the other person can be annoyed.

          Usually there is a truer word underneath. ‘Sorry for going on’ may mean ‘Thank you for listening.’ ‘Sorry, I use a stick, I’m so slow’ may mean ‘I’ll need a bit longer.’ Quite often there is nothing underneath, and the sentence can begin at the next word.

          The tenant’s second draft reads, ‘Hello. The heating has been off for nine days. When can someone come? Many thanks.’ It looks brutal to him. He shows it to a friend, who cannot work out which part he means.

          Expect that. Your ear is tuned to the padding, and plain politeness will sound harsh for a while. Begin in writing, where you can take one out before sending. When one slips out in speech, let it go by, or you will find yourself apologising for apologising.
      - type: exercise
        kind: choose
        title: One to stop paying for
        intro: Look over your last few sent messages if you are not sure. Then pick a single kind to go without today.
        question: What do you say sorry for that harms nobody?
        options:
          - Asking a question
          - Asking someone to do their job
          - Disagreeing
          - Taking a few hours to reply
          - Being ill, or needing access
          - Crying
          - How I look, or how my home looks
          - Being bumped into
      - type: text
        kind: caution
        text: |
          If saying sorry is how you keep someone’s temper from landing on you, do not drop it with them. Look at ‘When a relationship is harming you’ when you can do so in private.
  - id: keeping-your-self-respect-truthful
    title: A headache, promoted to a migraine
    minutes: 5
    blocks:
      - type: text
        text: |
          Fraser needs two more days for an essay, because he is worn out and started late. By the time he has written to his tutor, he has been up all night with a fever. She replies at once, very kindly, and gives him a week.

          He ought to be pleased, and he feels grubby. Her kindness is addressed to a person with a fever, so none of it reaches him. He has to remember to look pale on Thursday. And he has confirmed his own suspicion that the truth would not have been good enough.

          Few people who stretch things are schemers. Most learned somewhere that a plain need got ignored, and only an emergency got a response. So ‘twice’ becomes ‘constantly’, and ‘I’m tired’ becomes ‘I’m at breaking point.’

          Acting helpless is the same move pointed downwards. ‘I’m hopeless with forms, you’re so much cleverer’ gets the form done. You pay for it with a small public statement that you are a fool, and over the years you may come to believe your own publicity.
      - type: text
        heading: Actual size
        text: |
          The alternative is to say the thing at the size it is. ‘I’ve fallen behind and I’m very tired. Could I have until Wednesday?’ Or, ‘I could do this form, but I hate it. Would you sit with me?’

          This is riskier. The true version can be refused, and now and then it will be. What you get in return is that any help you receive is really for you. People also learn that your words can be taken at face value, which you will want on the day there is an emergency.

          Actual size rules out shrinking, too. If you are in pain or cannot do something, saying so in full is honest. That matters most with doctors and on claim forms, where many people describe only their best day.

          Try stating one thing at its true size today. You can even correct yourself in mid-flow: ‘I’ve been waiting for hours. Well, twenty minutes.’
      - type: exercise
        kind: prompts
        title: The unpadded version
        intro: Recall a small occasion when you laid it on, or played less able than you are. Nearly everyone has one.
        questions:
          - What did you fear would happen if you said it plainly?
          - How would the same request go, at its true size?
      - type: text
        kind: caution
        text: |
          Bending the truth to stay safe from someone who controls or frightens you takes nothing from your self-respect. This lesson does not apply there, and ‘When a relationship is harming you’ does.
  - id: keeping-your-self-respect-joke
    title: Can’t you take a joke?
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Careful, everyone, Fleur’s going to try some maths.’ The table laughs. Fleur laughs too, and it is her own laugh that she is still thinking about at midnight.

          A put-down in the form of a joke is a neat trap. Go along with it and you have agreed. Object and you have no sense of humour. The speaker gets to say the thing and also to have not said it.

          Friendly teasing does exist. It runs both ways, keeps off real sore spots and stops when someone winces. If it always flows in one direction and lands on the same bruise, you can trust your sense that something else is going on.
      - type: text
        heading: You need not be witty
        text: |
          The perfect comeback arrives hours late, and would only have started a contest with someone who enjoys them. Your aim can be more modest, which is to avoid joining in against yourself. That part is wholly in your hands.

          The least you can do is not laugh. Keep a mild face, and let the remark sit there. A step up is to ask, evenly, ‘How do you mean?’ Few digs survive being explained. Above that is saying it outright, then or later in private: ‘I don’t like the ones about my being thick. Leave those out.’

          You will probably be told it was only a joke. There is no need to dispute that. ‘I know. I still don’t like it’ gives them nothing to argue with.

          The next Sunday, Fleur’s brother-in-law does it again as she picks up the bill. She looks at him, says nothing, and goes back to adding up. It is a long three seconds. ‘Tough crowd,’ he says. She does not know yet whether he will stop, but that night she has nothing of her own to go over.

          If the jokes are about your race, body, faith or sexuality, or come from someone with power over your job, you should not have to handle them alone. Keep dates and words, and find an ally.
      - type: exercise
        kind: steps
        title: From mildest to plainest
        intro: Think of a dig you are likely to hear again. You may never need more than the first rung.
        question: What will you do the next time, and the time after, if it carries on?
      - type: text
        kind: caution
        text: |
          Steady belittling from someone you fear is a form of control, and answering back can be risky. Go to ‘When a relationship is harming you’. If you have come to believe the jokes, a therapist can help you get your own view of yourself back.
