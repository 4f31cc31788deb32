id: people-who-get-under-your-skin
framework: PSYCHODYNAMIC
level: 3
concerns: [relationships, stress]
topics: [anger, identity]
title: People who get under your skin
summary: Use an outsized irritation to learn what you forbid yourself, and take a little of it back.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: people-who-get-under-your-skin-forbidden
    title: Who does she think she is, leaving at five?
    minutes: 5
    blocks:
      - type: text
        text: |
          The woman at the next desk does her work, and at five o’clock she puts on her coat. If she has a cold, she stays at home. Asked to take on something extra, she says, ‘No, I can’t,’ and then eats an apple.

          Nobody else seems bothered. Serena thinks about her in the bath. She has imitated the apple to several friends.

          Plenty of people have faults, and most of them slide off you. When one person’s small offence takes up this much room, it may be touching something of yours. Often they are doing, in broad daylight, a thing that you gave up at great cost.

          Serena learned early that she was welcome as long as she was useful. She put away the part of her that gets tired and would like to go home. It takes steady effort to keep it put away. And here is someone who never paid, and nothing has happened to her. It raises the awful thought that Serena need not have paid either.
      - type: text
        heading: Signs that it is partly yours
        text: |
          The feeling is bigger than the harm. You collect examples, with a kind of relish. You need others to agree. And somewhere in your complaint are the words ‘I would never’.

          None of this means that you are secretly the same as them, or that they are in the right. The woman may really be a bit selfish. Her conduct explains why you are annoyed, and your own history may explain why you are annoyed in the bath.

          If nobody comes to mind, listen out this week for your next ‘I would never’.
      - type: exercise
        kind: record
        title: Their crime, your rule
        intro: Choose someone who maddens you and does you no real damage. Be as unfair as you like in the first box.
        fields:
          - label: What they do
          - label: What they seem to think they are allowed
          - label: My own rule about that
          - label: What would have happened if I had done it, growing up
      - type: text
        kind: caution
        text: |
          This idea is for irritations. Being upset by bullying, prejudice or threats needs no explaining from your side. If the person frightens or controls you, see ‘When a relationship is harming you’.
  - id: people-who-get-under-your-skin-verdict
    title: All he said was ‘Been up long?’
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Been up long?’

          ‘I’ve applied for six jobs this week, actually, so you can keep your remarks to yourself.’

          ‘I was going to ask if there’s any hot water.’

          Scott has been out of work since the summer, and lately everyone is calling him idle. His father does it by asking about his day. The postman does it by looking at his dressing gown. It is striking that so many different people have hit on the same word, and that none of them has said it.

          A harsh opinion of yourself is hard to live with, because there is no getting away from the one who holds it. So the mind sometimes moves it outside. This is called projection. Once the charge is coming from your father, you can be indignant, defend yourself and leave the room.

          The catch is that you are then surrounded by accusers. And after being snapped at enough, people do become guarded, which looks like proof.
      - type: text
        heading: Whose wording is it?
        text: |
          Real people’s opinions are varied and often surprising. If the criticism you sense is the same from everyone, and uses your own private words, it may be home-made. Notice too that hints on other subjects bounce off. You could imply all day that Scott was vain and he would only be puzzled.

          People do sometimes make digs. Even then, a dig goes deepest where you already agree.

          Taking the verdict back is no fun, since it turns a grievance into a sadness. But ‘I feel useless without work’ is something that a father might be able to answer. Scott has not said it yet. He has got as far as thinking it, on the stairs, with the hot water running.
      - type: text
        kind: caution
        text: |
          Someone who keeps belittling you, then says that it is all in your head, is no projection of yours. If you feel afraid or controlled, skip this and read ‘When a relationship is harming you’.

          See a doctor soon if you hear remarks that others cannot, or feel sure that strangers are talking about you.
      - type: exercise
        kind: rate
        title: Return to sender
        intro: Recall a mild remark or look that had you bristling.
        question: How sure are you that they were judging you?
        low: Not sure at all
        high: Certain
        task: Repeat their exact words in a flat voice. Then say what you heard. Now try that second sentence beginning ‘I’m afraid that I am’, and see if it is familiar. Treat it as a fear, and leave off if it turns into a telling-off.
  - id: people-who-get-under-your-skin-pairs
    title: One does the worrying and one says it’ll be fine
    minutes: 5
    blocks:
      - type: text
        text: |
          When they met, Sana loved how steady he was, and Sven loved how much she felt things. Twelve years on, she calls him a block of wood and he calls her hysterical. Neither was so extreme at the start.

          Two people who share a life tend to share out the feelings, as they do the chores. It happens between friends, sisters and business partners too. Each hands over the part that they find hardest to bear in themselves.

          Their son is late home. Sven feels a flick of fear, remarks that the roads are icy, and goes back to his book. Sana is now frightened enough for two. Seeing her, he feels calmer than ever, and explains that she is overreacting. Since he is clearly not going to worry, she has to do more.

          Both get something from the deal. He never has to feel afraid. She never has to find her own brakes. And each can be exasperated at the other for carrying the very thing they handed over.
      - type: text
        heading: When one is away
        text: |
          You can often see the deal when it lapses. With Sven abroad, Sana handles a burst pipe with perfect calm. When she was in hospital, he was found pacing the car park at three in the morning. Each had the other half all along.

          Telling the other person to change tends to drive them further out, like leaning back on a see-saw. The move that is open to you is to shift towards the middle. For the sensible one, that means saying a fear aloud. For the feeling one, it means voicing the bit of you that thinks it will probably be all right.

          The next time, Sven says, ‘I don’t like it either. I keep listening for the gate.’ Sana stares at him. Then she hears herself say that the boy has most likely missed the bus.
      - type: exercise
        kind: choose
        title: A line from the other part
        intro: Think of a safe pair that you are half of. Pick what is sometimes true and never said by you. You could admit it only to yourself at first.
        question: Which line usually belongs to them?
        options:
          - I’m worried too
          - That really upset me
          - I don’t know what to do
          - I miss you when you’re away
          - I think we’ll manage
          - Let’s look at the figures first
          - This can wait until morning
      - type: text
        kind: caution
        text: |
          Being called hysterical so that you will doubt yourself or keep quiet is no shared deal. If there is fear or control between you, turn to ‘When a relationship is harming you’.
  - id: people-who-get-under-your-skin-dose
    title: A teaspoon of your dreadful brother-in-law
    minutes: 5
    blocks:
      - type: text
        text: |
          Suppose you have noticed that the people you cannot stand are all of one type. They are loud, say, or needy, or lazy. The obvious objection to learning anything from them is that you do not want to be like that.

          You need not be. What you see in them is an overdose. When a quality is banned in a family, it tends to be banned in every strength, and known only by its worst name. So a person who must never be a show-off cannot mention that it is her birthday. One who must never be needy cannot ask for a hand with a wardrobe.

          The job is to work out what the stuff is called in small amounts. A little arrogance might be trusting your own opinion. A little laziness might be sitting down while the kettle boils.
      - type: text
        kind: example
        text: |
          Shakil’s brother-in-law takes the best chair, chooses the music and finishes the rice. Shakil, who has said ‘whatever suits everyone’ for forty years, can hardly be in a room with him.

          He decides that a teaspoon of this would be having a preference. When his wife next asks which way they should walk, he says, ‘By the river.’ He feels like a tyrant as far as the bridge. She has not noticed anything.
      - type: text
        text: |
          Expect your gauge to be off in the same way. After a long ban, the smallest dose feels huge, so go by what a fair friend would say more than by your guilt. If it is too strong even so, take it in private, where nobody is affected.

          You may never like the person. But people often find that the charge goes out of it once they are getting a little of their own. Some months on, Shakil watches the rice go and thinks only that the man is rather greedy. He has already had seconds.
      - type: exercise
        kind: plan
        title: Measure out your dose
        intro: Name the trait that you cannot bear, then find its mild and useful form.
        ifPrompt: In what everyday situation do you go furthest the other way?
        thenPrompt: What would one teaspoon of it have you do there?
      - type: text
        kind: caution
        text: |
          Try no dose at all on a person who makes you pay for having wishes. With them, your wariness is accurate, and ‘When a relationship is harming you’ will be more use.

          If nearly everyone has been getting on your nerves for weeks, or your temper is costing you work or friends, see a doctor or a therapist. Constant irritation can come with low mood, pain or poor sleep.
