id: your-own-company
framework: ACT
level: 3
concerns: [low mood, self-worth]
topics: [loneliness, identity]
title: In your own company
summary: Tell the good hours alone from the painful ones, meet the ache when it comes, and stop saving your life for when someone else is there.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: your-own-company-two-kinds
    title: You were fine until you remembered it was Saturday
    minutes: 5
    blocks:
      - type: text
        text: |
          You are mending a lamp with the radio on, quite absorbed. Then laughter goes by in the street, and you think, ‘It’s Saturday night, and I’m mending a lamp.’ The same number of people are in the room as a minute ago. Now it hurts.

          Being alone is a head count. Loneliness is the pain of wanting a closeness that you lack, and it can strike at a full table. Solitude is time alone in which your attention has somewhere to live.

          There is also a third thing, easily taken for loneliness. It is the view of yourself from outside, as a person who has been left on their own. That is what came in from the street. You did not begin to miss anybody. You saw a picture, with a caption under it.
      - type: text
        heading: Why sort them
        text: |
          Each asks for something different. Loneliness is a real need, like thirst, and no skill at being alone should talk you out of it. It asks for a move towards people, which ‘Understanding loneliness’ can help with.

          The caption only needs noticing. ‘There’s the story about Saturdays,’ you might say, and pick up the screwdriver. And solitude asks to be recognised, so that it does not get written off with the rest.

          One way to tell is to ask, ‘If nobody could ever know how I spent this evening, would I still mind?’ Another is to see whether the feeling has an object. Loneliness can usually say what it wants, such as a voice, or someone to show the lamp to.

          Sandeep, who moved out of a crowded family house last year, thought that he was lonely all the time. Going through a week, he finds that he loves his mornings. Weekends are mostly caption. The true ache comes at about half past six, when there is nobody to tell about his day.
      - type: exercise
        kind: record
        title: Sort some hours alone
        intro: Think over the past few days. Leave a box empty if you had none of that kind.
        fields:
          - label: A time alone when I was content or absorbed
            hint: Five minutes counts
          - label: A time I wanted someone, and what I wanted them for
          - label: A time I mainly minded how it looked
          - label: What the caption said
  - id: your-own-company-evening
    title: When the key turns and nobody calls out
    minutes: 6
    blocks:
      - type: text
        text: |
          Yvette has the television on before her coat is off. It stays on through supper and until she falls asleep in front of it. She does not much like television. It is there so that she never has to hear the flat.

          There is nothing wrong with voices for company. The cost comes when the whole evening has to be built round not feeling one thing. She cannot read, or have a bath, or even ring a friend, because each has a quiet moment in it where the ache might get in.

          Bearing the ache for two minutes is a way to start getting those choices back. It may be no smaller afterwards. It hurts because people matter to you, and you would not want that part removed.
      - type: audio
        title: Sitting down with the ache
        script:
          - say: Settle somewhere at home, and leave this for later if you are driving. Keep a lamp on and your eyes open if you prefer. You can stop when you want.
            pause: 5
          - say: Listen to the room as it is. There may be a pipe, a fridge or a road.
            pause: 15
          - say: If the ache is here, find where. It is often in the chest or the throat.
            pause: 15
          - say: Lay a hand on the place, with the weight you would use on a friend’s shoulder.
            pause: 15
          - say: Say what is true, in plain words. Perhaps, I wish someone were here.
            pause: 18
          - say: Your mind may go on to why, and for how many years. Let it talk, and come back to the warmth of the hand. You are only having this evening.
            pause: 22
          - say: Now look about you. With the ache coming too, what would you like to do with the next half hour?
            pause: 10
      - type: exercise
        kind: steps
        title: The first half hour
        intro: Evenings often take their course from how they start. Plan the start of your next one alone.
        question: What will you do first, second and third?
        hint: Put a pause for the ache somewhere, if only for as long as it takes to hang up a coat.
      - type: text
        kind: caution
        text: |
          If the quiet brings despair, put the sound back on and contact someone. Use ‘Need help now’ for any thought of suicide. When most evenings end in tears, or take drink to get through, a doctor or a therapist should hear about it.
  - id: your-own-company-for-one
    title: ‘It’s not worth it for only me’
    minutes: 4
    blocks:
      - type: text
        text: |
          For a guest, Sefa would fry the onions slowly, warm the bowls and clear the table. For himself he eats crackers over the sink. He has lived in the flat for three years, and the pictures are still leaning against the wall.

          He would say that it is only practical. Why dirty a pan? But listen to the rule underneath, which is that effort counts when another person receives it. By that rule, an evening with only him in it is an evening with nobody there.

          Sometimes there is a further reason. To hang the pictures would be to admit that he lives here, like this. Crackers keep it temporary. Laying one place at a table can bring a stab of sadness that eating at the sink never does.

          So expect that making an effort may hurt a little at first. It signs nothing about the future. You can hope for company and still have a decent supper in the meantime, and the meantime is made of real days.
      - type: exercise
        kind: choose
        title: One thing you would do for a visitor
        intro: Think of what you do without thinking when someone is coming. Pick a piece of it for tonight.
        question: What will you do though it is only you?
        options:
          - Put whatever I am eating on a plate
          - Sit down for it
          - Add the last touch, like lemon or pepper
          - Use the cup I keep for best
          - Put on the lamp and turn off the big light
          - Clear the one surface I look at most
          - Put up a picture
          - Make something nobody else I know can stand
      - type: text
        heading: You need not feel worth it
        text: |
          Waiting to believe that you deserve it could take a long while. Sefa knows how to be a good host, and he can do that with the thought ‘what’s the point?’ going the whole time.

          Keep it small enough that it does not turn into a standard to fail. There will still be cracker nights. On Tuesday he fries one onion, and the smell reaches the hall. Coming back in from the bins, he thinks for a second that it smells as if someone lives here.
  - id: your-own-company-going-anyway
    title: One ticket for the aquarium
    minutes: 5
    blocks:
      - type: text
        text: |
          Many people who are on their own keep a list without ever writing it down. It holds the coast, a certain restaurant, the band that tours every few years. These are being saved until there is someone to go with.

          Saving them feels like keeping hope alive. But it means that you go short twice, once of the company and again of the sea.

          What stands in the way is seldom the whole outing. It tends to be two or three moments of it. There is saying ‘one, please’. There is the interval, with nothing to do with your face. And there is the instant when you see something marvellous and turn to tell somebody.

          You could try persuading yourself that nobody will look and you won’t mind. It is sturdier to suppose that those moments will sting, add up how long they last, and decide whether the thing is worth that price.
      - type: text
        kind: example
        text: |
          Shirley, who is 68, has wanted to see the jellyfish since the aquarium opened. She goes on a weekday morning. The queue is all families, and she nearly leaves.

          Inside, she stays at one tank for thirty-five minutes, which no companion would have put up with. The café is horrible, and she eats fast with her eyes down. On the bus home she is sad and glad at once. She would go again, and bring a sandwich.
      - type: text
        text: |
          Once there, watch for the pull to hide in your phone or hurry round. That way you pay for the discomfort and miss what you came for. When you catch yourself wondering how you look, find one detail of the place to study.

          Start with somewhere safe and easy to leave, where people face the same way or wander about. A film or a park is gentler than a dinner. Free places count in full.
      - type: exercise
        kind: rate
        title: Price it up
        intro: Take one place from your unwritten list. You are not booking anything yet.
        question: How willing are you to have the awkward moments in order to go?
        low: Not worth it
        high: I’ll pay that
        task: Find out when it is open, or how you would get there. Picture the worst minute of going alone, and then the minute you would be going for. If the price is too high, try a nearer place.
