id: replaying-a-conversation
framework: IPT
level: 2
concerns: [relationships]
topics: [communication]
title: Replaying a conversation
summary: Slow down an exchange that went badly, find the line where it turned, and practise saying what you meant.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: replaying-a-conversation-line-by-line
    title: And then what did you say?
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘I tried to talk to my son and he bit my head off.’ That is how Lydia has told it, to herself and two friends. It is a summary, and a summary has the verdict built in. There is nothing to be done with it except feel bad again.

          An interpersonal therapist would ask for the script. Where were you both? Who spoke first? What were the words? With some effort, she gets this.
      - type: text
        kind: example
        text: |
          In the hall. He is putting on his shoes.

          Her: ‘Off out?’

          Him: ‘Yeah. I heard back from that job, by the way. Didn’t get it.’

          Her: ‘Did you send the other form?’

          Him: ‘Not yet.’

          Her: ‘It closes on Friday.’

          Him: ‘Can you leave me alone for one day?’
      - type: text
        text: |
          She had remembered the last line, which was the loudest. She had all but forgotten the second. On paper she can see that he brought her some bad news, of his own accord, and that the talk turned right after it.

          The turn usually comes a few lines before the noise, and it is usually small. That is encouraging. ‘We can’t talk to each other’ is a huge problem, whereas one reply in a hallway could go differently tomorrow. Sometimes the script shows that the turn was theirs, and that you were clearer than you thought.

          This differs from going over a row in bed. Brooding plays the worst line on a loop. A script goes in order, includes the dull parts, and ends.

          You will not recall it perfectly, and near enough will serve. Watch for verdicts dressed as lines. ‘He got defensive’ is something you concluded, so ask what you heard. Write it once and put it away, sooner if you feel the row starting up in you again.
      - type: exercise
        kind: steps
        title: Take down the script
        intro: Choose a short exchange from this week that left a sour taste. Begin while it was still going all right.
        question: Who said what, one line to a box?
        hint: Put shrugs and silences in too. Four lines can be enough to show the turn.
      - type: text
        kind: caution
        text: |
          No line of yours causes another person to threaten or hurt you. If you already comb through your words for fear of someone, skip this and read ‘When a relationship is harming you’.
  - id: replaying-a-conversation-meant-and-said
    title: The subtitles only you could see
    minutes: 5
    blocks:
      - type: text
        text: |
          When you speak, you get the words and the meaning together, like a film with subtitles. The other person gets only the soundtrack. Afterwards you tend to remember the subtitles, and so you can honestly believe you told someone a thing that never left your mouth.

          Here are some lines with both showing.

          - Said: ‘You’re working late a lot.’ Meant: ‘I miss our evenings.’
          - Said: ‘Do you think that’s wise?’ Meant: ‘I’m frightened you’ll get hurt.’
          - Said: ‘It’s a long way to come.’ Meant: ‘I’d love you to, and I don’t want to be a nuisance.’

          In each case the same piece has dropped out, which is the speaker. There is a remark about the other person or the world, and the feeling has been left at home. That makes it safer to say. It also makes the first two sound like criticism and the third like a no.

          Kojo used the third on his daughter, about his seventieth birthday. She said that he was right, and she would come in the summer when the fares were lower. He was wounded for a month. She thought she had done as he asked.
      - type: exercise
        kind: record
        title: Soundtrack and subtitles
        intro: Take one thing you said lately that got a disappointing response.
        fields:
          - label: My words, as a recording would have them
          - label: My tone and face
          - label: What I wanted them to understand
          - label: What a passer-by would have thought I meant
          - label: Which of those they replied to
      - type: text
        heading: Two different disappointments
        text: |
          If the passer-by would have missed it, you have not been refused yet. The message is still undelivered, and you can choose whether to send it. If the passer-by would have understood perfectly, then the two of you may want different things, and rewording will not cure that.

          It is common to find that you did not know what you meant until now. Working that out is worth the five minutes, even if you leave the other boxes empty and tell nobody.

          With some people, keeping your meaning covered is how you stay safe. If that is so for you, keep it covered, and look at ‘When a relationship is harming you’.
  - id: replaying-a-conversation-hints
    title: Washing up loudly
    minutes: 5
    blocks:
      - type: text
        text: |
          There is a way of putting a saucepan in a rack that means ‘I have done this every night for a week.’ Lerato has perfected it. In the next room her wife hears the clatter, concludes that Lerato wants some space, and considerately stays where she is.

          A hint feels enormous to the person making it. You know what it means, so it seems to be written across the sky. When nothing happens, you do not think, ‘That was unclear.’ You think, ‘She knows, and she doesn’t care.’ Now there are two grievances, and the other person is aware of neither.

          Silence is harder still to read. It can mean hurt, tired or content, and people generally pick whichever it would mean in them.
      - type: text
        heading: ‘I shouldn’t have to ask’
        text: |
          There is something in this. It is lovely to be noticed, and wearing to be the one who always has to point things out. In many families and cultures, too, a hint is the polite form and is understood perfectly well. If yours get through, you have no problem.

          But where the same hint has failed ten times, the eleventh is unlikely to land. Holding out turns a chore into a test of love, and you are the one who pays for each failure. Not guessing shows very little about a person. What they do once they have been told shows much more.

          You can even ask for the noticing itself. Lerato, in the end, says, ‘When you hear me start on the dishes, I’d like you to come in without being called.’ Her wife says, ‘Is that what that noise is?’

          Find your own saucepan below. You might put it into a sentence today, or only catch yourself in the act.
      - type: exercise
        kind: choose
        title: How you say it without saying it
        intro: Think of something you have been hoping a person will pick up on. Add the plain version in your own words if you can.
        question: Which signals have you been sending?
        options:
          - Sighing or clattering
          - ‘Nothing’s wrong’, in a certain voice
          - Shorter replies than usual
          - Mentioning what someone else’s partner or friend did
          - A joke with a point in it
          - Leaving a thing undone to see how long it takes
          - Saying how tired I am, and waiting
      - type: text
        kind: caution
        text: |
          Plain asking is for people who will not make you pay for it. If you hint because you dare not speak, ‘When a relationship is harming you’ is the better guide.
  - id: replaying-a-conversation-other-chair
    title: Hearing your own lines come towards you
    minutes: 6
    blocks:
      - type: text
        text: |
          In your version of any conversation, you are always replying. They said that, so naturally you said this. From the other chair it is the same, with the parts swapped.

          Lemuel asked the friend who shares his market stall, ‘Did you count the float?’ He only wanted to know, and was baffled when she went cold. So he runs it again as her. She has been there since six, setting up alone. He arrives at eight, holding a coffee. These are his first words.

          He had known all those facts. He had never put them in her order.

          Taking the other part is a way of finding what reached them. It does not make them right, and it gives you only a guess to check. Try it with a small misunderstanding. If you are still too sore, work out no more than what they were doing before you spoke.
      - type: audio
        title: Change seats
        script:
          - say: Not one for the driver’s seat. Anywhere else, have your eyes open or closed, and drop it if it turns into an attack on yourself.
            pause: 4
          - say: Shift a little to one side, or picture doing so. For a minute you are the other person. What has your day been like until now?
            pause: 18
          - say: Here comes somebody with your face. You cannot hear their thoughts. What do you see?
            pause: 12
          - say: They speak. Listen to the words, in the tone that was really used.
            pause: 15
          - say: What do you take them to mean? What had you hoped they would say?
            pause: 18
          - say: Give the reply that was given, and see whether it makes any more sense from here.
            pause: 12
          - say: Now shift back. You are yourself again, and your own side still stands.
            pause: 6
      - type: exercise
        kind: prompts
        title: The view from over there
        intro: Note it down before your own version closes over it.
        questions:
          - Which of your lines sounded different from their seat?
          - How could you ask them whether that is how it came across?
      - type: text
        kind: caution
        text: |
          People who are being controlled often live in the other chair already, and lose their own. If that sounds familiar, leave this for ‘When a relationship is harming you’.
  - id: replaying-a-conversation-one-line
    title: A better line, and one you could really say
    minutes: 6
    blocks:
      - type: text
        text: |
          Conversations with people close to us come round again. That is tiresome, but it means you can prepare. Change one of your lines and the other person’s usual reply no longer fits.

          Whenever Kinga’s father says, ‘We never see you,’ she says, ‘I was here two weeks ago,’ and they argue about dates. Her first rewrite is, ‘I feel unappreciated when my visits go unacknowledged.’ Spoken to the bathroom mirror, it makes her snort. Her third is, ‘I miss you too, Dad. I wish it was nearer.’

          You only find these things out aloud. The mouth rejects words that looked fine on paper. It also shows up the old tone, which can turn any new line back into the old one. If you sign or type to talk, rehearse that way.
      - type: exercise
        kind: rate
        title: Three takes
        intro: Pick a line of yours that never goes well. Think of a short replacement that says what you feel or want.
        question: How likely are you to get it out when the moment comes?
        low: No chance
        high: I am sure I could
        task: Say it three times, changing whatever sticks. The audio below will take you through it. Whisper or mouth it if others are near.
      - type: audio
        title: Rehearsal room
        script:
          - say: Rehearse when you are not driving. It works with eyes open, and you can walk out of the rehearsal at any point.
            pause: 4
          - say: Hear the other person say the thing they always say. Now give your new line.
            pause: 15
          - say: Was there a word you would never use? Swap it for one of your own, and go again.
            pause: 18
          - say: Listen for a sting in the tail, such as, for once. Leave it off. Say the line a last time, more slowly.
            pause: 18
          - say: Now stay quiet, as you will need to then. This gap is their turn.
            pause: 10
          - say: If the old line comes out on the day, you can say, let me try that again.
            pause: 4
      - type: text
        kind: caution
        text: |
          There is no right wording for someone who intimidates you, and ‘When a relationship is harming you’ explains what can help. In a safe relationship where nearly every talk still ends badly after months of trying, consider a couple or family therapist.
