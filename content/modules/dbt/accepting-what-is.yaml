id: accepting-what-is
framework: DBT
level: 2
concerns: [stress, low mood]
topics: [change, grief]
title: Accepting what you cannot change
summary: Stop spending your strength on facts that cannot be undone, without having to approve of them, and see what you can do next.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: accepting-what-is-bitterness
    title: Appealing to a court that has closed
    minutes: 5
    blocks:
      - type: text
        text: |
          The print works shut two years ago. Esteban and his friend Gordon had each been there for more than twenty years, and they lost the same things on the same day.

          Gordon gets a pang whenever he smells ink. Some mornings he is very low. He will tell you it was the best job he ever had, and then he may ask how you are.

          Esteban has all that, and something more. Each day he goes through why it need not have happened. If they had bought the new press. If the son had not taken over.

          He wins the argument every time, and every time the works is still shut, so that he seems to get the news afresh. His family have stopped mentioning anything that might set him off, which by now is most things.
      - type: text
        heading: Two kinds of hurt
        text: |
          There is the pain of the loss, which comes with having cared, and no skill removes it. Then there is what gets added by refusing the loss. It sounds like ‘This can’t be’ or ‘If only’, and over time it sets into bitterness.

          The refusal is easy to understand. Protest is how we get things changed, and the mind keeps trying it even on the past. It can also feel stronger than sorrow. As long as Esteban is arguing, the case is open, and he does not quite have to say goodbye.

          Radical acceptance is the name for letting a fact be a fact, all the way through. Be aware that what comes first is often sadness, since that is what the arguing held off. The difference is that sadness tends to move. It comes and goes, and other people can sit with you in it. The argument is word for word the same each day.

          Nothing has to be accepted today. If your loss is recent, disbelief is a natural part of it and should not be hurried. For now, see whether you can tell the two hurts apart.
      - type: exercise
        kind: prompts
        title: The loss and the argument
        intro: Choose a middling disappointment that is some way behind you. Put this away if it opens up more than you bargained for.
        questions:
          - What did you lose, or not get?
          - What do you find yourself saying over and over about it?
          - How does each of those two answers feel when you read it back?
  - id: accepting-what-is-not-approval
    title: Yes, the ceiling is leaking
    minutes: 5
    blocks:
      - type: text
        text: |
          Water is dripping on to your kitchen floor. Who is more likely to fetch a bucket and ring the landlord? One tenant says, ‘It can’t be leaking, they fixed it in May.’ The other says, ‘It’s leaking.’

          In everyday speech, accepting something means finding it acceptable. People say ‘You’ll have to accept it’ when they want you to be quiet. No wonder the word makes so many of us bristle.

          As a skill it means something much narrower, which is agreeing that a thing is so. Whether it is right is a second question. What you will do about it is a third. You can answer ‘It is so’, ‘It is disgraceful’ and ‘I am leaving’ in a single breath.
      - type: text
        kind: example
        text: |
          For five months Eshe’s boss has paid her late and short, always with a story. She keeps thinking, ‘He wouldn’t do that to me. He came to my mother’s funeral.’ Because he wouldn’t, there is nothing to act on, and she works another month.

          One evening she adds up the payslips and says aloud, ‘He is underpaying me, and he knows.’ She feels sick. She has never thought worse of him than at this moment, when she finally accepts it. That week she takes the payslips to a free advice centre and starts asking about other work.
      - type: text
        text: |
          What held Eshe in place was her refusal to believe it. This is common. Hoping that someone is not what they keep showing you can keep you within their reach for years.

          Acceptance covers only what has already happened and what is true at this minute. It says nothing about putting up with more. It does not ask you to forgive, either, or to see anyone again.

          If ‘accept’ still sticks in your throat, use ‘admit’ or ‘face’. Writing the first line below and no more would be a real step.
      - type: exercise
        kind: record
        title: Keep the three apart
        intro: Use something you dislike and can think about calmly, such as an unfair rule.
        fields:
          - label: What is so
          - label: What I think of it
            hint: As strongly as you like
          - label: What I will do, or refuse to go on doing
      - type: text
        kind: caution
        text: |
          Anyone who hurts or controls you, and then tells you to practise acceptance, is twisting the idea. Turn to ‘When a relationship is harming you’, or to ‘Need help now’ if you are in danger.
  - id: accepting-what-is-exact-fact
    title: Trim off the ‘never’ before you swallow it
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘I’m trying to accept it,’ Finlay tells his cousin.

          ‘Accept what, exactly?’

          ‘That I’ve wasted my twenties and I’ll never do anything that matters.’

          ‘Is that what the letter said?’

          ‘It said I didn’t pass the eyesight test for the fire service.’

          Finlay has been straining for weeks to accept something enormous, and thinks he is bad at acceptance because it will not go down. His mind is right to gag. Most of that sentence has not happened.
      - type: text
        heading: What travels with a fact
        text: |
          A hard fact seldom comes alone. It picks up a forecast, with ‘never’ or ‘always’ in it. It often picks up a verdict too, such as ‘wasted’ or ‘my own fault’. They arrive so tightly packed that they seem to be one thing. Take in the whole parcel and what you get is despair, which is easily mistaken for being realistic.

          To unpack it, write the sentence as it sounds in your head. Cross out whatever lies in the future, and whatever is a judgement of you. What is left should be something that a stranger could confirm.

          Do not trim too far. ‘It’s only a setback’ would be false comfort. Some facts really do reach forward, and Finlay’s eyes will not change. So his final version is, ‘I can’t be a firefighter here, and I have wanted to since I was seven.’

          That one makes his voice crack, which the big gloomy version never did. The exact fact often hurts more sharply, because it is real. But it has edges, and there is ground outside them. It does not say what he will be doing at 35.

          The same holds for the heaviest losses. ‘She has died’ is a fact. ‘I will never have a good day again’ is a fear, and nobody is asking you to sign it.
      - type: exercise
        kind: steps
        title: Three drafts
        intro: Take something you have been failing to come to terms with, though not the rawest. Even striking out a single word changes a sentence.
        question: Write it as it sounds in your head. Then write it without the forecast. Then write it without the verdict as well.
        hint: One draft to a box. Stop sooner if it starts to overwhelm you.
      - type: text
        kind: caution
        text: |
          If the forecast says that there is no point in going on living, it needs more than a pencil through it. Let someone else hear it today. ‘Need help now’ shows who you can tell.
  - id: accepting-what-is-small-things
    title: Rain is good to practise on
    minutes: 4
    blocks:
      - type: text
        text: |
          Watch people caught in a shower with no shelter near. Most screw up their faces and pull their heads into their shoulders. It keeps off no rain at all. Now and then you see someone who has given up and is walking normally, exactly as wet, and having a different afternoon.

          Nobody learns to swim in a flood, and a great loss is a poor place to try acceptance for the first time. Small annoyances are ideal. They come daily, they plainly cannot be argued with, and nothing is lost if you fail.
      - type: exercise
        kind: rate
        title: Something slightly wrong, right now
        intro: Find a minor thing about this moment that you cannot fix. It could be the heat, a neighbour’s drill or the hour on the clock.
        question: How much are you objecting to it?
        low: It can be as it is
        high: It must not be
        task: Find where your body is pushing back, and ease that part. State the fact in a few flat words, such as ‘There is drilling.’ Leave off ‘again’ and ‘typical’. Then notice what the thing itself is like for twenty seconds.
      - type: text
        heading: What you are learning
        text: |
          The point is to get to know a particular inner movement, a sort of putting down. It is hard to describe and quite easy to recognise after a few dozen goes. You may find the annoyance is still unpleasant, but smaller than the fuss around it. There is no call to like it or find a bright side.

          Say your train stops between stations. You lean forward, as if to help it along. You check the time, sigh, and check again. Then you send the message saying you will be late, which was the only useful act on offer. ‘The train has stopped,’ you think, and sit back. There is a horse in that field.

          Look out for the sour imitation, which goes, ‘Fine, of course, this would happen to me.’ The words agree while the jaw goes on fighting.

          And if the thing can be fixed, fix it. There is no merit in accepting a draught when you could shut the window. One red light or one slow kettle a day is plenty to train on.
  - id: accepting-what-is-turning-back
    title: I thought I had dealt with this
    minutes: 5
    blocks:
      - type: text
        text: |
          In March, Galina made her peace with the sale of the family house. She really did. She walked through the empty rooms, thanked them, and slept well that night.

          In June she sees apricots at the market, and thinks that the tree will be ready. Then she thinks of strangers picking them. Within a minute she is back at the start, working out how the money could have been found. She concludes that March was a fake.

          But acceptance does not stay done, any more than washing does. A large fact touches hundreds of parts of your life, and each part gets the news separately. She had accepted the house in spring. This was the first she had heard of it in apricot season.
      - type: text
        heading: The turn
        text: |
          So the useful skill is coming back, and it has two parts. First you notice that you have drifted. Your sign might be the words ‘if only’, or redoing old sums, or looking something up yet again.

          Then you choose to face the other way. You cannot make yourself feel accepting, but you can decide which road you are trying to be on. A short, set phrase helps: ‘It is sold. I’m turning back to that.’ Some people add a movement, like laying one hand flat.

          You may need to do it again a minute later, and thirty times on an anniversary. Count the returns if you count anything. Over months, people often find that they drift about as easily as ever but come back sooner. What once took the weekend takes the walk home.

          There will be days when you are not willing to turn. You can say so, ‘Not today’, and that at least keeps the fork in view.

          Galina turns back four times between the fruit stall and the tram. She does not buy the apricots this year.
      - type: exercise
        kind: plan
        title: Before the next apricot
        intro: Think of something you have mostly come to terms with. Leave it for another time if it still feels like an open wound.
        ifPrompt: What date, place or thought is likely to restart the argument?
        thenPrompt: What will you say, or do with your hands, to turn back?
  - id: accepting-what-is-act-as-if
    title: Putting up the rail before you feel ready
    minutes: 5
    blocks:
      - type: text
        text: |
          You can often see what someone has not accepted by looking round their home. There are boxes still taped shut, three years after the move. There is a season ticket being paid for by a person who can no longer get to the ground. Ask them and they will tell you the facts quite correctly. Their arrangements are waiting for the old life to resume.

          It seems natural to put off changing those things until you feel at peace. Yet the waiting is part of what keeps peace away, because each taped box tells you daily that this is not real yet.

          You can work from the other end. Ask what you would do this week if you had accepted it, and do a piece of that, feeling however you feel. Often the hands understand first.
      - type: text
        kind: example
        text: |
          Since his stroke, Ehsan has refused a rail in the shower. A rail is for someone who will stay like this. So he washes at the sink, and has not felt properly clean for eight months.

          He asks himself what a man would do who knew that his left side was weak today, whatever next year may bring. He lets his nephew fit the rail, and goes out while it is done. He hates the sight of it.

          Then he stands under hot water for a quarter of an hour. He goes on with his exercises, as before.
      - type: text
        text: |
          Acting on today’s facts did not cost Ehsan his hope. It gave him back something he had been going without in order to make a point.

          Begin with a step that can be undone, or with finding out about one. After a death, above all, there is no timetable, and keeping someone’s coat on its hook can be plain love. The things to look at are those that leave you going without.
      - type: exercise
        kind: choose
        title: One piece of the life you have
        intro: Think of a change that you know about and have not yet arranged yourself around.
        question: What might you do if it had sunk in?
        options:
          - Unpack one box, or put up one picture
          - Use an aid or take some help
          - Cancel a payment or update a form
          - Tell one person the news
          - Stop checking for a message
          - Make a plan that does not depend on things going back
          - Only look up how it would be done
      - type: text
        kind: caution
        text: |
          Pause if a step brings more grief than you can manage. When many months have gone by and a loss still halts your daily life, ask a doctor or a grief therapist for support.
