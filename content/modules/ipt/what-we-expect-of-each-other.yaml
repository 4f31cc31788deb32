id: what-we-expect-of-each-other
framework: IPT
level: 2
concerns: [relationships, low mood]
topics: [communication, partners, family]
title: What we expect of each other
summary: Find the mismatched expectations behind a quarrel that keeps returning, and work towards an arrangement you can both try.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-we-expect-of-each-other-underneath
    title: The same row in three different hats
    minutes: 5
    blocks:
      - type: text
        text: |
          In March it was because Luca lent his brother the car. In May it was a key he had cut for his mother. Last night it was four extra people for lunch. Each time, he and Karin thrashed out the matter in hand, and even settled it. They now have a policy on the car.

          A quarrel that survives being settled is probably about something else. Lay the three side by side and it begins to show. Karin expects that the two of them decide things first, and relatives come after. Luca expects that family never has to ask.

          Each of us carries a sort of job description for a partner, a parent or a friend. We rarely hand it over. When two descriptions clash, interpersonal therapy calls it a role dispute. It takes such disputes seriously because they wear down mood. You are let down again and again, and told that you are the one who is failing.
      - type: text
        heading: From complaint to expectation
        text: |
          A complaint says what is wrong with a person: he is thoughtless, she is unwelcoming. Nobody can bargain over that. An expectation says what you were counting on, and two of those can be compared.

          To find yours, finish the sentence ‘I thought that, as my sister, you would’, using whichever role fits. Then try theirs, in words they would put their name to. If it comes out as ‘he expects to do whatever he likes’, it is still your complaint.

          Their half may be a blank for now. Yours alone is a good day’s work, and there is no need to raise it yet.
      - type: exercise
        kind: record
        title: Under the hats
        intro: Use a disagreement that keeps coming back with one person.
        fields:
          - label: What set it off, the last two or three times
          - label: What I was counting on each time
          - label: What they may have been counting on
          - label: Whether either of us has ever said so
      - type: text
        kind: caution
        text: |
          If one person’s expectations are enforced by fear, there is no dispute between equals to work on. Please go to ‘When a relationship is harming you’.
  - id: what-we-expect-of-each-other-normal
    title: But that’s what everybody does
    minutes: 5
    blocks:
      - type: text
        text: |
          When someone is ill, you look in every half hour with drinks and sympathy. Or else, when someone is ill, you shut the door and leave them in peace. One of those probably struck you as plain decency and the other as slightly shocking.

          Our firmest expectations do not feel like opinions. We soaked them up from a household, a place or an earlier relationship, and assume that everybody got the same ones. So when a person breaks the rule, we suppose they know it and have chosen to. That is where much of the hurt comes from.
      - type: text
        kind: example
        text: |
          Two friends share a flat. Kumiko has been stung for months by Liam’s habit of paying her back to the penny. One evening she asks how money was handled where he grew up.

          ‘You never left a debt overnight. Not with anyone you respected. Why?’

          ‘With us you only settled up exactly if you didn’t plan to see them again.’

          ‘So all this time I’ve been saying goodbye?’

          ‘And I suppose I’ve been robbing you.’

          ‘I did wonder about the pizza,’ he says.
      - type: text
        text: |
          They still differ, and will have to work something out. But the insult has gone from it.

          Ask as you would ask a traveller about home, at a time when nothing is at stake. Find out what was done, and also what it meant when someone failed to do it. Then give your own custom as a custom. The hard part is to resist ‘well, that explains a lot’, since people will defend even a family they complain about.

          Resist taking a poll as well. Your friends will agree with you, which is partly why they are your friends, and theirs will agree with them.

          If a talk feels a long way off, put the question to yourself first.
      - type: exercise
        kind: choose
        title: Compare customs
        intro: Think of someone whose ways keep rubbing against yours.
        question: Where could you ask, ‘How was that done in your house?’
        options:
          - What counts as on time
          - How often to be in touch
          - Whether visitors need an invitation
          - Who pays, and who pays back
          - What a raised voice means
          - How big a birthday is
          - What may be told to outsiders
      - type: text
        kind: caution
        text: |
          No upbringing makes it acceptable to hit, threaten or control you. If you are told that such things are normal, do not debate it. Read ‘When a relationship is harming you’.
  - id: what-we-expect-of-each-other-stage
    title: We don’t even argue any more
    minutes: 6
    blocks:
      - type: text
        text: |
          Noise is a poor guide to how much trouble a relationship is in. It tells you more to ask whether anyone is still trying to be understood. By that test, a long disagreement can be in one of three states, and each needs different handling.

          In a live dispute, you both keep bringing it up. It is tiring, but you argue because you think the other might yet hear. The work is to lower the heat enough for that to happen.

          In a stalemate, the subject has been dropped and nothing has been forgiven. You are polite, and talk about the shopping. Here more calm is of no use. The matter has to be reopened, and things may get louder for a while.

          In an ending, at least one of you no longer wants it mended. The work then is to part, or step back, as decently as you can, and to grieve.
      - type: text
        heading: Telling the quiet two apart
        text: |
          Keith and his sister have not mentioned the sale of their parents’ house for two years. They send cards. He would have said it was over between them, and he has not connected it with how flat he feels on Sundays, when she used to ring.

          But he still argues with her in the shower. He still polishes the sentence that would make her see. When he pictures her saying, ‘I should have asked you,’ his eyes sting. That much longing suggests a stalemate. At a true ending, the apology you once wanted would change very little.

          He can only speak for his own side, of course. She may be somewhere else.

          Low mood makes everything look finished, so hold your answer loosely, and take no big step on one night’s reading. ‘I can’t tell’ is a fair result.
      - type: exercise
        kind: prompts
        title: Where has it got to?
        intro: Bring one long disagreement to mind. Set this aside if it becomes too painful to think clearly.
        questions:
          - When did either of you last try to talk about it?
          - If they offered tomorrow what you have been wanting, what would you feel?
          - Does it seem live, stuck or ending?
      - type: text
        kind: caution
        text: |
          A silence kept out of fear should not be reopened. ‘When a relationship is harming you’ is for that. If a dispute has left you hopeless or uninterested in things for a fortnight or more, see a doctor or a therapist, with or without the other person.
  - id: what-we-expect-of-each-other-need-and-method
    title: Home by eleven, or safe?
    minutes: 5
    blocks:
      - type: text
        text: |
          By the time we open our mouths, we have usually solved the problem. We felt a need, thought of a way to meet it, and now present only the way. The other person, who dislikes that way, says no. It feels as though they have refused the need.

          A woman whose daughter of 24 has moved back in wants her home by eleven. The daughter says that she is not a child. They have had this out a dozen times, and there is no halfway point that either would accept. Midnight insults them both.

          Then a friend asks the mother what eleven o’clock would get her. She would know the girl was all right. And what would that get her? She could stop listening for the door, and sleep before her early shift.

          Knowing and sleeping can be had in several ways. There could be a message by eleven, or a hall lamp that the daughter turns off when she comes in. The daughter, who would fight a curfew for ever, has nothing against her mother sleeping.
      - type: exercise
        kind: steps
        title: And what would that get you?
        intro: Put something you keep insisting on in the first box.
        question: What would having it give you? And what would that give you?
        hint: Stop when you reach something that could be met in more than one way. One step down may do it.
      - type: text
        heading: Firm about one, loose about the other
        text: |
          Once you have found the need, you can hold it more firmly than before, while becoming much easier about the method. You might say, ‘I have to be able to sleep. I don’t mind how we manage it.’

          Then you must mean that. Their way may be clumsier than yours and still do the job.

          If they meet the need and you are as cross as ever, there was probably a second one. The lamp works, and the mother finds she also wanted ten minutes of chat at the end of the day. That has to be asked for separately.
      - type: text
        kind: caution
        text: |
          Being flexible never extends to your safety or your body. And another person’s need to feel secure gives them no right to track or confine you. Where that is happening, see ‘When a relationship is harming you’.
  - id: what-we-expect-of-each-other-trades
    title: Better than meeting in the middle
    minutes: 5
    blocks:
      - type: text
        text: |
          Splitting the difference has a good name, but it often leaves two people equally fed up. One wants the coast and one the mountains, and they spend a week somewhere flat.

          A trade works on another principle. Two people seldom care about the same parts of a problem to the same degree. So look for what is cheap for you and precious to them, and the other way round.
      - type: text
        kind: example
        text: |
          Kabir and Lois have divided visits to their mother exactly in half, alternate weekends, and both resent it. At last they each say which bit is worst.

          For him it is losing Saturdays, when his children are with him. For her it is the calls to the clinic and the pension office, which make her feel sick. She does not mind Saturdays. He rather enjoys being firm with officials.

          He takes every phone call and Wednesday evenings. She takes three weekends in four. Counted in hours it is unequal, and each privately thinks they got the better deal.
      - type: text
        heading: Get more ideas than you need
        text: |
          The first two ideas on the table will be the ones you have already fought over. Go on to six or seven before judging any, and let some be silly. A daft one can show that you have stopped defending your corner, and the other person may then leave theirs.

          Trade things that can be seen to be done. ‘I’ll cook if you’ll be less negative’ cannot be delivered. Keep affection and sex out of it, as those go bad when they are owed. And open with what you can offer, which is much easier to listen to.

          You will be guessing at their side until you ask. If you do one thing, ask which part they mind most. People are often wrong about this after decades.
      - type: exercise
        kind: record
        title: Cheap for me, dear to you
        intro: Take an arrangement that suits neither of you.
        fields:
          - label: The part I mind most
          - label: The part I think they mind most
          - label: What I could give without much pain
          - label: Some possible swaps, including a silly one
      - type: text
        kind: caution
        text: |
          A bargain needs two people who are both free to turn it down. You should never have to offer something in return for not being frightened. If you do, read ‘When a relationship is harming you’.
  - id: what-we-expect-of-each-other-trial
    title: Only until the end of the month
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘From now on’ is a frightening phrase. Anyone asked to agree to something for ever will think of every way it could go wrong, and dig in. Or they will say yes to end the talk, and let it slide.

          ‘For two weeks’ is far easier to accept. Nobody has to admit that they were wrong, and you can stop arguing about what would happen, because you are going to find out.

          A trial needs to be plain enough that you would both know whether it had been done. Write it somewhere you can each see, since two memories of one agreement soon part company. Then fix the day when you will talk about it.

          That date does more than it seems to. The doubter knows there is a way out. The keen one can stop checking and commenting, as there is a time set aside for that. In between, you both get a rest from the subject.
      - type: text
        heading: When it flops
        text: |
          Ludmila has felt like a lodger since her husband took up online chess. They agree on no screens from seven until nine, every night, and a review on the 30th. It lasts four days.

          In the past she would have taken that as his answer, and said nothing. But the 30th is on the calendar, so they talk. They begin with what went well, which was the evening they walked to the river. It turns out that neither knew what to do with two whole hours. The second trial is a walk, twice a week.

          First arrangements often fail, so question the plan before the person. If several fair trials are agreed and never once attempted, that is a different finding, and worth saying aloud.

          Keep the date even when all is going well, if only to say thank you. And where a fortnight is too much to propose, suggest trying it once.
      - type: exercise
        kind: plan
        title: Propose a trial
        intro: Leave room for them to alter it.
        ifPrompt: When are the two of you next likely to be unhurried and on good terms?
        thenPrompt: What will you suggest trying, and on what date will you both look at it again?
      - type: text
        kind: caution
        text: |
          Violence and intimidation are not matters for a trial period, whatever is promised. ‘When a relationship is harming you’ sets out other kinds of help.
