id: letters-you-will-not-send
framework: PSYCHODYNAMIC
level: 3
concerns: [relationships, low mood, self-worth]
topics: [emotions, grief, communication]
title: Letters you will not send
summary: Use private letters to find out what you feel, what you wish you could hear, and what has changed with time.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: letters-you-will-not-send-freely
    title: Who are you being so fair for?
    minutes: 6
    blocks:
      - type: text
        text: |
          Almost everything you say has been adjusted for whoever is listening. It happens so quickly that you may never get to hear the original. A page that nobody will read is a chance to.

          The method is to start with whatever is in your head and keep going, a little faster than you can tidy. Spelling does not matter. If you run dry, write ‘what I really mean is’ and carry on. Talking to an empty room does as well, if writing is hard for you.

          You will probably find that the reader has not left. Alone in her own kitchen, Soo-jin writes, ‘I was slightly disappointed by the visit, although to be fair they had come a long way.’ She looks at it and wonders who that was for. She tries again. ‘They stayed for ever and nobody asked me one thing.’

          The places where you soften, explain or cross out are worth noticing. They show what you believe must not be said, and sometimes whose eyebrows you are watching.
      - type: text
        heading: It is not sworn evidence
        text: |
          People hold back for fear that writing a thing makes it their real opinion. But the rude version is no more the whole truth than the polite one. It is the part that has not had a turn. Often, once it is down, something quite different follows it. Soo-jin’s next line is, ‘I had so much to tell them.’

          Make the privacy real. If anyone goes through your phone or your things, use paper and destroy it afterwards.

          Put the pen down if the page turns into an attack on you. Should it bring up a wish to die, that needs a person to hear it, and ‘Need help now’ shows where to find one.
      - type: exercise
        kind: rate
        title: Three unread minutes
        intro: Take some small thing from this week that is still niggling. Keep away from your worst experiences.
        question: How clear are you about what you feel about it?
        low: It’s a blur
        high: Quite clear
        task: On any scrap, write about it without stopping for three minutes, or for three sentences if you are spent. Each time you catch yourself being reasonable, add the unreasonable version.
  - id: letters-you-will-not-send-unsaid
    title: Changing ‘he’ to ‘you’
    minutes: 7
    blocks:
      - type: text
        text: |
          ‘He was good to me when I was new, and I never really thanked him.’

          ‘You were good to me when I was new. I never thanked you.’

          The facts are the same, but the second is harder to say. Talking about a person keeps you in the role of reporter. Speaking to them puts you back in the relationship, where the feeling is. This is why a letter can reach something that years of telling the story have not.

          What went unsaid may be thanks, or ‘that hurt’, or ‘I was wrong’. The person may have died or drifted off, or be in the next room. You can often tell that there is such a thing because you keep nearly saying it, in your head, on walks.

          Begin with one occasion, since a whole history soon turns into a list of charges. Tell them what you did not let them see at the time. When you think you have finished, add a postscript. The thing you came to say has a way of turning up there.
      - type: text
        kind: example
        text: |
          Stavros writes to the friend who left their band without warning. He fills a page on the cancelled bookings and the money for the van. It is all true, and he has said it often.

          Under his name he puts, ‘P.S. I still hear things and think, he’d like that.’
      - type: exercise
        kind: prompts
        letter: true
        title: What I didn’t say
        intro: Choose something that you can think about without being swamped. Leave aside anyone who abused or terrified you, and stop if you feel shaky or unreal. If it starts to read like your last words to them, stop writing and open ‘Need help now’.
        questions:
          - Start with their name and ‘I never told you’. What comes next, and what goes in the postscript?
      - type: text
        text: |
          You may feel heavier for an hour or so, so have something ordinary to do next. If you got no further than the name, that may have been a good deal.

          There can be a strong urge to send it after all. Let several days pass. It could be this honest only because it was private, and anything you do want them to hear deserves a fresh draft. Where you fear the person, keep it unsent and out of their reach, and see ‘When a relationship is harming you’.
  - id: letters-you-will-not-send-reply
    title: Putting words in their mouth, on purpose
    minutes: 6
    blocks:
      - type: text
        text: |
          It sounds like a sad sort of forgery. You write, in another person’s voice, the answer that they are never going to give. What good is an apology that you made up yourself?

          It will tell you nothing about them, and it lets them off nothing. Its use is that you have probably been waiting for these words for years without ever finding out what they are. ‘I want her to acknowledge it’ is a fog. To write the reply, you have to get it exact, and you will know when you have by your own reaction.
      - type: text
        heading: Three drafts
        text: |
          Sahar nursed their father for two years while her sister stayed abroad. Her first try at her sister’s reply goes, ‘I’m sorry, but you know how hard it was to get leave.’ That is what her sister really would say. It takes an effort to stop being realistic.

          The second grovels. ‘I am a selfish monster.’ Sahar enjoys it briefly and feels nothing more.

          The third says, ‘I knew how bad it was. I let you say you were managing because it suited me. You had plans for those years too.’ At the last sentence she has to put down the pen. She had thought that she wanted her sister to feel guilty. She wanted someone to remember that she had had plans.
      - type: text
        text: |
          Words like these can do some good even from your own hand, since part of you had to believe them in order to write them. They may also bring grief at how far off the real person is. Take care not to turn up at your next meeting expecting the one in the letter.

          If you cannot bear their voice, let the reply come from a fair witness who saw it all. Break off if the voice turns cruel.
      - type: exercise
        kind: record
        title: The answer you would like
        intro: Write as them, to you, about a hurt of bearable size. Pick nobody who abused you or whom you fear. They are not allowed the word ‘but’.
        fields:
          - label: How they would begin
            hint: Use the name you would like to be called
          - label: What they now see that they did, or failed to do
          - label: What they understand it was like for you
          - label: The sentence you would read twice
  - id: letters-you-will-not-send-earlier-self
    title: To you at nineteen, on the coach
    minutes: 7
    blocks:
      - type: text
        text: |
          Letters to a younger self tend to be full of tips. Don’t marry him, stay at college, look after your teeth. They sound fond, but there is often a reproach inside. If only you had been less of a fool, I would be having a better life.

          The person you are writing to lacks one thing that you have, which is the knowledge of what happened next. It is very hard to subtract that. Once you know the ending, the signs look as though they must have been obvious.

          So before you write, spend a minute finding them. Pick a particular day near a turning point. What are they wearing, and how much money is in the pocket? What are they afraid of? Who have they got to ask?

          Then write what that person could have used, given that they are going to do what they did.
      - type: text
        kind: example
        text: |
          Sandra, now 63, has always been short with the girl who gave up a nursing course after one term and took the coach home. She begins, ‘You silly thing, it would have got better.’

          Then she recalls the coat, which was too thin, and that the girl had eaten alone every day for eleven weeks. She starts again. ‘You stuck it a long time. Somebody should have noticed. I know you think you’ve ruined everything, and I’m sorry that I’ve gone on agreeing with you.’
      - type: text
        text: |
          This matters now because the way you treat that earlier self is usually how you treat yourself whenever you are lost or scared. You may also find that they had something you would like back, such as nerve.

          If no warmth comes, don’t fake it. Describing them accurately is a decent letter. Choose an ordinary crossroads, like a move or a first job, and stay away from times when you were being harmed.
      - type: exercise
        kind: prompts
        letter: true
        title: Sit down beside them
        intro: Give no advice, at least until the end.
        questions:
          - Begin with where they are and what they are carrying. What do you understand about them that nobody did then, and what can you thank them for?
  - id: letters-you-will-not-send-rereading
    title: Opening it again in the spring
    minutes: 5
    blocks:
      - type: text
        text: |
          Feelings change too slowly to be watched, and memory keeps altering the past to match the present. So you can come a long way and believe that you have always felt as you do now. An old letter is like a pencil mark on a door frame. It has stayed where you were.

          Leave it for some weeks at least, and pick a steady day. The first thing you feel may be a cringe. Try to get past that, and read as if a friend had trusted you with it.

          Look for the lines that have gone cold, which you can hardly recall meaning. Look for any that still catch. Then see what is plain to you now that the writer could not see, such as a word that keeps coming back or a person who is never mentioned.

          Sekou rereads four furious pages to the manager who let him go. He finds that he has forgotten the man’s surname. But near the bottom is a line he barely noticed writing, ‘I had to tell my son.’ That one is as hot as ever. The part about the manager is over, and if there is another letter to write, it is to someone else.
      - type: exercise
        kind: plan
        title: A date with an old letter
        intro: Use a letter in your Vault, or an old diary page or draft. Leave shut anything that you wrote in a crisis or about a trauma. You could agree with yourself to read only the first paragraph.
        ifPrompt: When will enough time have passed, and what sort of day should it be?
        thenPrompt: What will you read, and what will you look for in it?
      - type: text
        heading: Afterwards
        text: |
          Resist correcting it. Add a dated line underneath, saying how it looks from here. Then keep it or get rid of it, as you please.

          Movement does not always mean calming down. A letter full of excuses for someone may now make you angry, and that can be a step forward. And some things will not have moved at all.
      - type: text
        kind: caution
        text: |
          If reading drops you straight back in, close it. When you have been writing or rereading the same letter for months and come away worse each time, it may need a living listener. You could take it to a therapist.
