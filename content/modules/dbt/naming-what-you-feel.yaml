id: naming-what-you-feel
framework: DBT
level: 1
concerns: [low mood, anxiety, relationships]
topics: [emotions]
title: Naming what you feel
summary: Practise working out which emotion you are having, what it is telling you and how strong it is.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: naming-what-you-feel-precise-word
    title: What sort of bad?
    minutes: 5
    blocks:
      - type: text
        text: |
          Lonely, guilty and bored can all be reported as ‘I feel bad’. Yet the first calls for company, the second for an apology and the third for something to do. While they share one name, they are likely to get one treatment, and it is often the phone or the fridge.

          That is why DBT, a therapy built around practical skills, drills the naming of emotions. A closer word suggests what might help. It also gives the feeling edges. ‘Bad’ could be about your whole life, whereas ‘disappointed’ is about something.
      - type: text
        heading: Try words on
        text: |
          Few people can look inside and read off the answer. It is much easier to tell when a word is wrong. So work as an optician does, offering one lens after another. Better with this, or with this?

          Start with the big families: sad, afraid, angry, ashamed. Take the nearest and try its relatives. Sad includes lonely, let down and homesick. Afraid includes uneasy and rushed. Angry includes resentful and thwarted. Ashamed includes foolish and exposed.

          Ravi comes home from a friend’s housewarming feeling rotten. Angry? No. Sad? Nearer. Lonely? Not quite, he talked all night. Left behind? Something in his chest says yes. A moment later he adds envious, which he likes less.

          He does not cheer up. But he had been about to decide that he hates parties, and he can see now that the party was fine.

          As Ravi found, the right word may be an unflattering one, and there may be two. Nobody else has to hear them.
      - type: exercise
        kind: rate
        title: Three words for size
        intro: Use whatever you are feeling now, or a dull patch from earlier today.
        question: How well could you say what this feeling is?
        low: It is a blur
        high: I have the very word
        task: Say ‘I feel’ with one of the family names, and wait for a yes, a no or a nearly. Try at least three words, moving towards whichever is warmer.
      - type: text
        text: |
          Some people have always found this hard, and low mood can blur it for anyone. Getting as far as ‘unpleasant and slow’ or ‘unpleasant and jumpy’ already tells you more than ‘bad’ did.
  - id: naming-what-you-feel-signals
    title: One feeling, two deliveries
    minutes: 5
    blocks:
      - type: text
        text: |
          On a hard day you might gladly have your emotions removed. Before you sign, it is worth knowing what they do.

          Each one is a quick report on something you care about. Fear says there may be danger. Anger says something is unfair or in your way. Sadness says you have lost something, and guilt says you have gone against your own standards. The report arrives well before you could have reasoned it out.

          A copy goes to everyone nearby, through your face and voice. This is useful too. Visible sadness can bring people closer, and a frown can stop someone taking your seat. But that copy gets sent whether or not you have read your own.
      - type: text
        kind: example
        text: |
          For the third week running, Zofia is given the top floor to clean, where the hotel’s biggest rooms are. She tells herself she is tired. She pushes the trolley rather hard.

          At break a new workmate asks, nervously, if she has done something wrong. Zofia is baffled. Then she hears how she said ‘No’.

          So she is angry, and the message is that the floors are not being shared fairly. It has reached the new girl, who can do nothing about it. It has only now reached Zofia. The person who writes the rota has had no copy at all.
      - type: exercise
        kind: prompts
        title: Read your own copy
        intro: Take one emotion from the past day or so. A pleasant one is easier, if you want an easy start.
        questions:
          - If it were a one-line message to you, what would it say?
          - What did your face, voice or silence pass on, and to whom?
      - type: text
        heading: Quick reports can be wrong
        text: |
          The price of speed is mistakes. Feeling afraid does not prove there is danger, and you can feel guilty having done nothing wrong. Treat the message as you would a note saying ‘I think I left the oven on’. You would go and look before either binning it or calling the fire brigade. The module ‘Does the feeling fit the facts?’ shows how to look.

          Zofia checks the rota. It has been two weeks out of three, as it turns out. She is still somewhat cross, and she tells the new girl it was nothing to do with her.
  - id: naming-what-you-feel-urges
    title: Work backwards from what you itch to do
    minutes: 5
    blocks:
      - type: text
        text: |
          You may have no idea what you feel, and still know that you want to crawl under the table. That is enough to go on.

          Every emotion gets the body ready for some action. DBT calls this its action urge. Fear wants to get away, and anger wants to push back. Shame wants to hide, while guilt wants to put things right. Sadness wants to slow down and curl up. Find the urge and you can often work back to the name.

          Go by what you wanted to do, since what you did may have been to smile politely.

          Farid’s grandson corrects his English in a shop, and Farid wants to leave at once. That could be several things, so he asks himself how he would leave. Banging the door would suggest anger. What he pictures is slipping out with his collar up, unseen by the cashier. That looks like shame. He had been about to lecture the boy on manners.
      - type: audio
        title: If manners did not exist
        script:
          - say: Please don’t play this while you drive. Open eyes are fine throughout, and so is stopping early.
            pause: 4
          - say: Think of a slightly uncomfortable moment from this week. Keep it small. Where were you?
            pause: 14
          - say: Freeze it there. If manners did not exist, which way would your body go? Forwards, backwards or down?
            pause: 15
          - say: What would your hands do? Where would you look? You are only picturing it.
            pause: 15
          - say: Finish this sentence. I wanted to.
            pause: 10
          - say: Which emotion would want that? A rough guess will do.
            pause: 12
          - say: Let the scene go, and notice where you are now. You had an urge in view, and did not have to follow it.
            pause: 4
      - type: exercise
        kind: choose
        title: The pull you noticed
        intro: Each urge comes with its likeliest emotion. You can tick the urge today and leave the name undecided.
        question: What did you want to do?
        options:
          - Escape or put it off (fear)
          - Argue or slam something (anger)
          - Become invisible (shame)
          - Say sorry or make up for it (guilt)
          - Lie down and be left in peace (sadness)
          - Turn my face away (disgust)
          - Keep someone to myself (jealousy)
      - type: text
        kind: caution
        text: |
          An urge to hurt yourself or someone else needs more than a name. ‘Need help now’ is there for that.
  - id: naming-what-you-feel-strength
    title: Somewhere between fine and furious
    minutes: 5
    blocks:
      - type: text
        text: |
          According to her family, Maureen has two settings. She is fine when the wet towel is left on the bed. She is fine when nobody answers her question, and fine when the last of the milk goes. Then someone leaves a spoon in the sink and she is livid.

          It surprises her as much as them. But the anger was climbing all day. She had no word for it below ‘livid’, so everything under that was filed as fine.

          Other people have the opposite habit, and use the top word for everything. A late bus is a nightmare, and a phone call is terrifying. You hear your own words, and tend to brace to match. Your friends, meanwhile, cannot tell which nightmare is the real one.
      - type: text
        heading: Filling in the middle
        text: |
          Emotions come in strengths, and the language has words for them.

          - Niggled, annoyed, furious
          - Uneasy, worried, terrified
          - Wistful, unhappy, heartbroken
          - Sheepish, embarrassed, mortified

          The mild words are the most useful, because you have the most choice while a feeling is small. Someone who is niggled can mention a towel in an ordinary voice. Someone who is livid mostly needs to leave the room.

          Aim to be accurate. If you are heartbroken, calling it ‘a bit down’ is as far off as any exaggeration. Your own slang will serve, or words from another language you speak.

          Maureen settles on ‘prickly’, which she knows by her humming, and ‘fed up’, when she starts tidying loudly. In the first week she misses prickly every time. She catches fed up twice.
      - type: exercise
        kind: steps
        title: Your own scale
        intro: Choose the emotion that most often takes you by surprise. At your next meal, check where on the scale you are. Finding only the mildest word is a good day’s work.
        question: What will you call this emotion at each strength, from faintest to strongest?
        hint: Beside each word, add one sign that tells you that you are there.
      - type: text
        text: |
          For some people, feelings really do leap to the top in a second, or hardly register for weeks on end. If either is true of you, and it is harming your days or your relationships, describe it to a doctor or a therapist. Both are things they can work on with you.
