id: the-one-who-notices
framework: ACT
level: 3
concerns: [self-worth, anxiety]
topics: [identity, attention]
title: The one who notices
summary: Find the point of view from which you see your thoughts and feelings, and use it when one of them seems to be all there is of you.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: the-one-who-notices-noticing
    title: Who is reading this sentence?
    minutes: 4
    blocks:
      - type: text
        text: |
          Pick out a sound, or the feel of whatever is under you. Attend to it for a few seconds.

          Now add one thing. There is the sound, and there is you, aware of it.

          Next, catch a thought. It may well be ‘I don’t see the point of this.’ There is that thought, and again there is you, aware of it. The thing noticed has changed completely. The place you noticed it from has not.

          That small step back is the whole of the idea. Part of you produces a running commentary, with opinions on everything, including what sort of person you are. And you are also able to hear the commentary. Whatever you can listen to cannot be all of you.
      - type: exercise
        kind: record
        title: Three things and a witness
        intro: Fill these in as they happen. After each, stop for a second and check who is aware of it. If looking inward is unpleasant today, use the first box only.
        fields:
          - label: Something outside me that I notice
          - label: Something in my body that I notice
          - label: A thought that I notice
          - label: What, if anything, was the same all three times
      - type: text
        heading: Is that all?
        text: |
          People expect something grand, and decide they have missed it. It is very plain, and lasts a second or two. Nor can you turn round and get a look at the one who notices, any more than a torch can shine on itself. If you think, ‘I can’t find it,’ and you know that you thought so, you were there.

          Its use shows on a bad day. Rashid has burnt the rice and snapped at his flatmate, and ‘I am a waste of space’ seems less like a thought than like the air. Scraping the pan, he remembers to ask who is hearing that.

          For a moment there are two things in the kitchen, a harsh sentence and a tired man listening to it. The sentence has not been disproved. But a man who is listening can do other things as well, and he puts on more rice.

          Try the question once or twice today at some dull moment, while a kettle boils or a page loads. It is easier to find under strain when you have been there in peace.

          Leave it alone if you already tend to feel unreal or outside yourself, or if your thoughts can seem to be someone else’s. Stepping back may add to that. Handle something solid instead, and let a doctor know what it is like.
  - id: the-one-who-notices-ages
    title: You were there at nine, and you are here now
    minutes: 6
    blocks:
      - type: text
        text: |
          Old people often say that they feel no age at all inside. Wilma is eighty-eight. She has been a farm child, a bride, a union organiser and a widow, and is now ‘the lady in room twelve’. Her opinions have reversed, and her body is nothing like it was. ‘But it’s been me looking out the whole time,’ she says.

          We usually rest our sense of self on things that change, such as a role, a talent or a face. When one of them goes, it can seem that we are going too. Wilma has hold of something else. Every scene of her life was seen from the same seat.

          That seat was not earned, so it cannot be lost by failing. It did not spare her any grief when the roles ended. It meant there was someone left to do the grieving, and to see what came next.
      - type: text
        kind: caution
        text: |
          Use bland, everyday memories, and miss out any age you would rather not visit. This morning and last week work as well as childhood. If something distressing surfaces, end the practice and look about you. Do the same if you begin to feel like a stranger to yourself.
      - type: audio
        title: The same seat
        script:
          - say: Save this for a time when you are not at the wheel. It works with your eyes open, and you can break off at any point.
            pause: 4
          - say: Recall an ordinary moment from yesterday. See it from where you were, with your own hands in front of you.
            pause: 15
          - say: Now an ordinary moment from some years ago. A kitchen, perhaps, or a journey you often made. Look out from there.
            pause: 20
          - say: You had other worries then, and other clothes. Notice who was seeing it.
            pause: 12
          - say: If you wish, go further back, to some easy moment when you were much younger. Notice how high the tables were.
            pause: 20
          - say: A different body, with different thoughts in it. And someone was there, taking it in.
            pause: 12
          - say: Now this moment, and this voice. See whether the one who was there is also here.
            pause: 15
          - say: Move a little, and take in the place where you are today.
            pause: 5
      - type: exercise
        kind: prompts
        title: What you have outlasted
        intro: Patchy memories are no obstacle. You need only know that you were present.
        questions:
          - What once seemed to be the whole of who you were, and is now something you remember?
          - Which role or description feels like the whole of you at present?
          - How does it sound if you say, ‘This is what I am seeing from here, for now’?
  - id: the-one-who-notices-room
    title: A village hall on a busy week
    minutes: 5
    blocks:
      - type: text
        text: |
          On Monday the hall has a toddlers’ group. On Tuesday there is a bitter meeting about parking. Later in the week come a blood donor session and a sixtieth birthday, with a band. Each fills the place entirely while it lasts. Anyone looking in on Tuesday would say it was an angry room.

          The hall takes no side about the parking. It is close to everything that happens in it, and on Sunday it is still there, with the chairs stacked.

          You can think of yourself in either of two ways. You might be one of the people at the meeting, the sensible one, trying to shout down the fear and get the gloom thrown out. Then everything depends on winning. Or you might be the hall, where the fear and the sensible voice are both going on.

          From there, a feeling is less of a threat to your existence. It also stops being a puzzle that you can have opposite ones together.
      - type: text
        kind: example
        text: |
          The night before her daughter emigrates, Roxana keeps trying to settle what she feels. She ought to be proud, so she argues with the resentment, and then guilt arrives to argue with her.

          Folding towels, she gives up chairing. ‘Pride’s in,’ she thinks. ‘Resentment’s in. Somebody at the back wants a sandwich.’ It is as noisy as before. She finds that she can go and sit on the end of her daughter’s bed with the whole lot going on.
      - type: text
        text: |
          You may object that some of your feelings have a permanent booking. That can be so. Even then, see if anything else is in the building, such as a bit of boredom or an itchy foot. One other occupant shows that the big feeling and the room are different sizes.

          The picture has a limit. It applies to what goes on inside you. It gives no reason to put up with people who treat you badly.
      - type: exercise
        kind: rate
        title: See who is in
        intro: Choose a moment when your feelings are no more than middling, and pick the least welcome one.
        question: How willing are you to give it floor space?
        low: I want it thrown out
        high: It can stay until it leaves
        task: For a minute, list everything present in you, starting each with ‘There is’. Include the wish to be rid of the feeling, as one more occupant. Then notice that all of it is fitting inside you. Stop early if it starts to feel too strong.
  - id: the-one-who-notices-awkward
    title: Waving back at someone who wasn’t waving at you
    minutes: 4
    blocks:
      - type: text
        text: |
          Your hand is still in the air when you realise. Or you have called the new neighbour by her dog’s name, or made a joke into total silence. Heat goes up your neck.

          Something odd happens to your point of view at such times. It seems to fly across the room and look back. You see a picture of yourself, red and ridiculous, and for the moment you believe you are that picture. All your effort goes into getting it off the screen, by gabbling or by leaving.

          Yet you have not moved. You are still behind your own eyes, and the picture is one of the things you are noticing, along with the heat. Coming back to that position takes about three seconds.

          First, list what is here: ‘Hot face, urge to run, picture of an idiot.’ Then add, ‘And me, seeing it.’ Then look outwards and find one thing in front of you, ideally the other person.

          That last move matters most. The reason for stepping back is to get your attention free, so that you can spend it on what you came for.

          Wesley, nineteen and a week into waiting tables, tells a customer, ‘Love you, bye.’ He would like to go and live in the cold store. He notes the scalding ears and the one who has them, and then sees that table four has been trying to get some water. He takes it over, still scarlet. The kitchen calls him Romeo until Christmas.

          You will often forget until it is all over. Running through the moves that night, when the wince comes back, is good practice too.
      - type: exercise
        kind: plan
        title: Three seconds, ready for use
        intro: Choose a mild and likely sort of awkwardness.
        ifPrompt: In what small situation do you suddenly see yourself from outside?
        thenPrompt: What will you say to get back behind your eyes, and what will you look at next?
      - type: text
        kind: caution
        text: |
          This should leave you more in touch with what is around you. If it makes you feel unreal or far away, drop it and press your feet or hands against something solid. When that sense of unreality comes often or lingers, talk to a doctor or a therapist.
