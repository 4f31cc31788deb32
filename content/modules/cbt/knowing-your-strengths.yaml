id: knowing-your-strengths
framework: CBT
level: 2
concerns: [self-worth, low mood]
topics: [confidence, identity]
title: Knowing what you are good at
summary: Gather believable evidence of your good qualities, from your own days and from other people, and put one to new use.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: knowing-your-strengths-ordinary-tasks
    title: Who could cover for you tomorrow?
    minutes: 6
    blocks:
      - type: text
        text: |
          Asked to name your strengths, you may go looking for prizes and talents, find none, and report that the cupboard is bare. The search was in the wrong place. Most good qualities are in daily use, and what you do every day is the hardest thing to see.

          Try coming at it sideways. Suppose a stand-in had to live yesterday for you. What would they need to be like, so that nothing went wrong?

          Djamila is out of work and says that yesterday she ‘only made dinner’.

          Her stand-in would have had to look at half a cabbage, some rice and two eggs, and see a meal. They would need to remember that her youngest cannot bear foods touching. They would have to notice that the eldest had gone quiet, and know to ask about it later, over the drying up.

          An advert for that post would say resourceful, observant and tactful. She would never have picked those words for herself, but she cannot deny the cabbage.
      - type: text
        heading: Anyone would do that
        text: |
          This objection arrives almost at once. It is worth checking, since you can probably think of someone who would not. And a quality does not have to be rare to be yours. Plenty of people are honest, and each of them is still honest.

          Notice, too, that you do not apply this rule to faults. When you lose your temper, you never say it does not count because anyone would.

          Keep each word tied to the thing you did. ‘I am patient’ is easily shouted down on a bad day. ‘I explained the remote control three times without snapping’ is a matter of record.
      - type: exercise
        kind: record
        title: Brief your stand-in
        intro: Pick one task from the last day or two. If you are very low, getting washed when everything in you said not to is a task, and it took something.
        fields:
          - label: What I did
          - label: What it involved, in detail
          - label: How someone could have done it badly
          - label: What it took to do it my way
            hint: Careful, steady, fair, funny, curious, stubborn. Put ‘a bit’ in front if that helps you write it
  - id: knowing-your-strengths-ask-someone
    title: Borrowing someone else’s memory of you
    minutes: 5
    blocks:
      - type: text
        text: |
          The message sits unsent for two days. ‘Odd question, for a thing I’m doing. Can you think of a time you saw me at my best? Small is fine. I’ll do you one back.’

          When Callum finally sends it, his cousin replies within the hour. She writes about their grandmother’s ninetieth. Everyone was dancing, and he spent most of the night beside a deaf great-uncle, writing the gossip on napkins.

          Callum remembers that party well. It is filed in his mind as the night he was too awkward to dance.
      - type: text
        text: |
          A poor opinion of yourself shapes what you store. So searching your own memory for good news can be like asking the prosecution for help with the defence. Other people were at the same events and kept different things.

          It matters how you ask. ‘What are my good points?’ brings back ‘kind’ and ‘funny’, which you can put down to politeness. Ask for a particular time. Someone might flatter you with an adjective, but they will hardly invent the napkins.

          Choose a person who is generally warm and has seen you doing things. An old workmate or a neighbour may be better than family. Pass over the one whose approval you have always chased.

          Some people will be slow to reply, or will make a joke, because the question makes them shy. Callum’s brother sends only, ‘When you’re asleep.’ Decide beforehand that a non-answer tells you about their comfort with such questions.

          If asking is beyond you for now, or there is nobody to ask, look for answers you were given unasked. Try an old card or a reference. Think about what people tend to bring to you when they are stuck.
      - type: text
        kind: caution
        text: |
          This question leaves you open, so keep it away from anyone who belittles, scares or controls you. If that describes someone close, ‘When a relationship is harming you’ was written for it.
      - type: exercise
        kind: prompts
        title: Get ready to ask
        intro: Writing down your guess first lets you see later how far off it was.
        questions:
          - Who might you ask, and in what words?
          - What do you predict they will say?
          - Which moment of theirs could you offer in return?
  - id: knowing-your-strengths-compliment
    title: Thank you, full stop
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘That was a lovely cake.’

          ‘Oh, it sank in the middle. And it’s a very easy recipe. I should have left it in longer, really.’

          ‘Well, I liked it.’

          ‘You’re being nice.’

          In ten seconds, the baker has heard one good thing about the cake and four reasons to ignore it, all in her own voice. Those are what she will take home. Her guest, meanwhile, has been told that he is either wrong or fibbing. He may not bother again, and she will take his silence as the truth coming out.

          People bat praise away for decent reasons. It clashes with what they believe, so letting it stand feels dishonest. Or it seems to raise the bar for the next cake.

          But thanking someone does not commit you to agreeing. ‘I liked it’ is a report on his own enjoyment, and he is the expert on that. You can accept the report and keep your views on the middle.

          In some families and cultures, waving praise off is good manners. Keep the custom if it is yours. What counts is whether you also throw the remark away inside.

          The hard part is the two seconds after ‘thank you’, when the ‘but’ is pushing to get out. Those can be practised in private.
      - type: audio
        title: Three compliments to catch
        script:
          - say: Try this when you are off the road and on your own. Leave your eyes open, and switch off whenever you have had enough.
            pause: 3
          - say: You will hear the kind of thing people say. Answer thank you, aloud or silently, and add nothing.
            pause: 3
          - say: That colour really suits you.
            pause: 10
          - say: You explained that very clearly.
            pause: 10
          - say: Notice what wanted to follow your thanks. Let it go unsaid. Here is one more.
            pause: 5
          - say: I was glad you were there the other day. It made a difference.
            pause: 14
          - say: That is the last. If you squirmed, see whether the squirm has already begun to fade.
            pause: 5
      - type: exercise
        kind: plan
        title: For the next real one
        intro: Plan to write their words down afterwards, as they said them. If the rebuttal escapes first, you can still add a thank you on the end.
        ifPrompt: What are you most likely to be praised or thanked for?
        thenPrompt: What short reply will you give in place of your usual one?
  - id: knowing-your-strengths-new-setting
    title: The talent you leave at the gate
    minutes: 5
    blocks:
      - type: text
        text: |
          At the animal shelter where she helps out, Dulce is known for winning over frightened dogs. She sits side-on, asks nothing of them and turns up again the next day. It can take weeks, and she never takes it personally.

          At home she has a silent fourteen-year-old stepson. She meets him at the door with a string of bright questions, gets a grunt, and decides she is no good with people.

          It takes another volunteer to point out that she already knows what to do with a wary creature. She begins doing her word puzzles in the room where he plays his games, saying nothing much. So far he has once explained what the blue things are.
      - type: text
        text: |
          When you think little of yourself, you tend to credit your good points to the place where they happen. You are organised only because the job demands it, or brave only on behalf of your children. Faults, on the other hand, you assume go everywhere with you.

          Moving a strength tests that. If it shows up somewhere new, the common factor is you. It also gives you a way into a problem that starts from something you can do.

          A bare word like ‘patient’ is hard to carry across. Spell out the method first. What do you do, in the place where it comes easily, that a beginner would not? Then ask which of those moves would fit the place where you are stuck.

          Expect to be clumsier there, since you lack the usual props and the years of practice. And the new setting can be tiny and private. Someone who is thorough for an employer might be thorough about making their own lunch.
      - type: exercise
        kind: steps
        title: Write out your method
        intro: Think of something you handle well, now or in the past. When you have the list, pick one move to try today in a different corner of your life.
        question: How do you go about it, from first move to last?
        hint: For instance, I find out what is needed, I lay everything out, I do the worst part first.
      - type: text
        kind: caution
        text: |
          Low mood can hide every good quality from view. If for a couple of weeks you have felt worthless and unable to name even one, please let a doctor or a therapist know.
