id: feeling-watched
framework: CBT
level: 2
concerns: [anxiety, self-worth, relationships]
topics: [fear, confidence, friendship]
title: When you feel watched
summary: Test what other people really see when you are nervous, and move some of your attention from yourself to them.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: feeling-watched-second-job
    title: Why you missed their name
    minutes: 4
    blocks:
      - type: text
        text: |
          Someone is introduced to you, and four seconds later you have no idea what they are called. You blame your memory. But when the name was said, you were busy wondering whether your hand was damp. It never went in.

          People who are nervous in company tend to do two jobs at once. One is having the conversation. The other is watching themselves have it, as if on a small screen, and marking the performance. Both jobs draw on the same supply of attention.

          That matters, because things to say mostly come from what you have heard. Here is a chat at a bus stop, with the watching left in.
      - type: text
        kind: example
        text: |
          Neighbour: ‘We’ve been at my sister’s all week. She’s taken on a goat, of all things.’

          You, inside: Am I nodding too much? My smile has gone stiff. It will be my turn soon.

          Neighbour: ‘So it’s nice to be home.’

          You, aloud: ‘Yes. Nice.’

          You, inside: I never have anything to say.
      - type: text
        text: |
          There was a goat in that conversation. Anyone who heard about it would have had a question. The blank came from being elsewhere, yet it gets filed as proof that you are dull.

          Watching yourself has a second effect. It turns up the volume on every flutter and warm patch of skin. Under such close study you feel thoroughly stared at, and it is natural to assume the stare is coming from other people. Often you have not looked up to see.

          Some people really are stared at, for their skin, their clothes or a disability. That is unfair and tiring. If it happens to you, it makes sense that you learned to keep watch. You might still want a rest from it among people who are safe.

          Feeling watched when you are alone, or followed wherever you go, is a different trouble and a frightening one. Tell a doctor about it soon.

          For today, try to catch the screen switching on, once. A ‘thank you’ at a till is long enough. If you will see nobody, use your last phone call.
      - type: exercise
        kind: choose
        title: What is on your screen?
        intro: Most people check the same two or three things every time. Knowing yours makes the habit easier to spot.
        question: What do you keep an eye on while someone is talking to you?
        options:
          - Whether my face is hot
          - How my voice sounds
          - What my hands are doing
          - How much eye contact I am making
          - Whether my last remark was stupid
          - How long it is since I spoke
          - How I look from where they are standing
  - id: feeling-watched-feel-and-look
    title: A portrait painted from the inside
    minutes: 6
    blocks:
      - type: text
        text: |
          After a numbing injection at the dentist, your lip feels the size of a sausage. You are sure people must be looking. Then you pass a mirror, and there is your usual mouth.

          Nerves play the same trick. You cannot see yourself in company, so your mind builds a picture from what it has, which is sensation. A hot face becomes a glowing one. A wobble in the throat becomes a voice nobody could follow. You then treat this picture as though someone had photographed you.

          But the heat, the thudding heart and the scramble for words are all on your side of the skin. Other people get only the little that leaks out.
      - type: exercise
        kind: record
        title: Predict, then play it back
        intro: Record thirty seconds of yourself explaining how to get somewhere, with no practice. Use video or only your voice. Fill in the first two lines before you press play.
        fields:
          - label: How I think I came across
            hint: Be exact. How long were the pauses? How big was the shake?
          - label: How obvious I expect the nerves to be, 0 to 10
          - label: What a stranger would see or hear
            hint: Play it once, as if it were someone you had never met
          - label: How obvious the nerves were, 0 to 10
      - type: text
        heading: Watching fairly
        text: |
          The snag is that playback brings the feeling back, and the feeling starts painting again. Wincing at your own voice tells you nothing about how it sounds to others. Stick to what could be counted or timed.

          Chidi read a short poem at his cousin’s wedding and lost his place. He would have sworn that the silence lasted fifteen seconds, with the paper flapping in his hand. When he finally watched the family video, he timed it at three. The paper did tremble slightly. He looked like a man who was moved by a poem.

          So something may show. The useful questions are how much, and what a passer-by would make of it. When you last noticed someone’s voice shake, what did you think of them, and for how long? You can answer that one without recording anything.
      - type: text
        kind: caution
        text: |
          If you already spend a lot of time studying your looks, leave the camera off and use sound alone. Delete the clip if you feel pulled to play it over and over.
  - id: feeling-watched-two-chats
    title: Two chats, one facing each way
    minutes: 6
    blocks:
      - type: text
        text: |
          Being told to stop thinking about yourself is useless. You check whether you have stopped, and there you are again. Attention needs somewhere else to go, and you need a reason to believe it is safe to send it there. Keeping watch feels like the only thing holding you together.

          A comparison can settle it. Have two short chats with someone easy. In the first, watch yourself as hard as you can. In the second, set out to learn one thing about them that you could repeat afterwards.

          Danuta tries it on two mornings with the woman who brings her mother’s meals. After the first, she can recall nothing except her own arms. After the second, she knows the woman is learning to swim at sixty. She was nervous both times. But the second chat was less work, and nothing fell apart while she was off duty.

          You can feel the difference without another person. Put on a radio or a video of someone talking, quietly, and try this.
      - type: audio
        title: In, then out
        script:
          - say: This is one for home, never for the driver’s seat. Keep your eyes open, and drop it if it gets unpleasant.
            pause: 4
          - say: While the other voice talks, turn your attention on yourself. What is your face doing? How are you sitting?
            pause: 15
          - say: Now see how much you can recall of what was said.
            pause: 8
          - say: This time go out to the speaker. What are they trying to get across? Which part do they care about most?
            pause: 25
          - say: If you have slid back to yourself, pick up their very next word.
            pause: 20
          - say: What would you like to ask them? Notice whether a question came more easily this time.
            pause: 8
      - type: exercise
        kind: prompts
        title: Compare the two
        intro: Use the real chats or the radio version. Nobody stays facing outward the whole time, so count a partial shift.
        questions:
          - What did you take in when you were facing inward, and what when facing outward?
          - Did anything go wrong because you were not watching yourself?
  - id: feeling-watched-hiding-habits
    title: What your camouflage looks like to other people
    minutes: 5
    blocks:
      - type: text
        text: |
          At his evening class, Cormac has a system. He arrives exactly on time, so there is no chatting beforehand. He reads his phone through the break. If he must speak, he runs the sentence in his head twice, and by then the subject has usually changed.

          All this is meant to stop people thinking he is odd. In the last week, a classmate says, ‘We’d have asked you for a coffee, but we thought you weren’t keen on us.’
      - type: text
        heading: Two costs
        text: |
          Nobody can see the fear behind a hiding habit. They see only the habit. A rehearsed line sounds a little stiff, and lowered eyes look like boredom. Firing off questions so that none come back can feel like an interview. The cover often shows more than the thing it covers.

          The other cost is slower. Whenever an evening passes without disaster, the habit takes the credit. You think, ‘Lucky I kept quiet.’ You can get through hundreds of evenings that way and never find out whether you would have been all right without it.

          To find out, leave one habit off, for a few minutes, with someone harmless. Decide first what you expect them to do if your fear is right. Would they smirk, or move away? Then look and see.

          Expect to feel more exposed at first. Judge the test by what the other person does, since your feelings will lag behind the news. An unplanned sentence may well come out lumpy. Listen to any relaxed group and you will hear that most of theirs do too.
      - type: exercise
        kind: steps
        title: Your cover, piece by piece
        intro: Think of what you do in company to avoid being noticed or found out. The first one on your list is the one to leave off today.
        question: What are your hiding habits, from the easiest to drop to the hardest?
        hint: Rehearsing, mumbling, covering your mouth, holding a phone, staying busy with the dishes.
      - type: text
        text: |
          A habit can also be loosened by halves. You might keep the phone in your hand with the screen dark, or rehearse only the first three words and let the rest arrive.
  - id: feeling-watched-replay
    title: The inquest on the journey home
    minutes: 5
    blocks:
      - type: text
        text: |
          At the door, you would have given the evening six out of ten. By the end of the street you have remembered a joke that fell flat, and it is a five. By bedtime it is a two, and you are wondering whether to send an apology.

          No new facts came in during those hours. The evening got worse while nobody was at it.

          Going back over things feels responsible, like a coach studying the match. But a coach has film of the whole pitch. Your film was shot by someone frightened, with the camera pointing inward. It holds every awkward feeling and very little of the other people. Each viewing fills the gaps with guesses, and soon the guesses feel like memories.

          It is this edited version that you consult when the next invitation comes.
      - type: text
        heading: Close the file early
        text: |
          As you leave, note one plain fact about how it went, such as ‘I stayed an hour and two people talked to me.’ If there is something to learn, it will fit in a sentence too. Then give the journey a job that uses words, since the replay runs on words.

          Dilnoza saves half a detective story on audio for the tram home from her quiz night. The replay cuts in anyway, five or six times. Each time she thinks, ‘That’s the inquest,’ and skips back to where she lost the plot. She does not stop to argue that the evening went well, because that reopens the case. In the morning it is still a six.

          If you cannot stop it, shorten it. Let it run as far as a certain corner or stop, and switch there.
      - type: exercise
        kind: plan
        title: Something else for the way back
        intro: Get this ready before you next see people. It applies to the minutes after a call as well.
        ifPrompt: Where are you, usually, when the replay begins?
        thenPrompt: What will you turn to, each time it starts up?
      - type: text
        kind: caution
        text: |
          When fear of being judged keeps you from work, study or friendship, or you need a drink to face people, tell a doctor or a therapist. There are talking treatments built for this. You can hand over a note if saying it is hard.
