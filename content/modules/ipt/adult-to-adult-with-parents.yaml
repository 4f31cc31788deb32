id: adult-to-adult-with-parents
framework: IPT
level: 3
concerns: [relationships, self-worth]
topics: [family, communication]
title: Adult to adult with your parents
summary: Share decisions, settle how much contact and duty you can offer, and get to know a parent on more equal terms.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: adult-to-adult-with-parents-announcing
    title: News, with no question mark on the end
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘So we were sort of thinking we might not have a big wedding? Because it’s so expensive, and the hall’s booked up anyway?’

          Verity is 36, and decided this months ago. Her father hears a problem that needs solving. He offers money and names two other halls. She gets shrill, he gets hurt, and she drives home feeling twelve.

          She had made an application, and he considered it. When you bring a parent a pile of reasons, you invite them to check each one. Very often the reasons are not even the real ones, only those you thought would pass.

          News sounds different. ‘We’ve decided on a small wedding. It’s what we want. I know you’d pictured something else, and I’d love you to give the toast.’

          The wording is the easy part. What keeps people explaining is the wish for a parent to say that it is all right. They may not, or not today. You have had months to get used to the idea and they have had a minute. Letting them be disappointed, without fixing it or fighting it, treats them as an adult too.
      - type: audio
        title: Say it and let it stand
        script:
          - say: Pick a smallish decision that you have already made. Do this away from any driving, with eyes open if you prefer, and give up on it at any stage.
            pause: 8
          - say: Tell your parent, aloud or in your head. Begin with, I have decided.
            pause: 12
          - say: Once more, and let your voice go down at the end.
            pause: 12
          - say: They make the face that you know so well. Feel the extra reasons queuing up, and leave them there.
            pause: 15
          - say: Say something warm that changes nothing. It might be, I know you worry about me.
            pause: 12
      - type: exercise
        kind: plan
        title: After the announcement
        intro: You can start with something as slight as a haircut.
        ifPrompt: What will your parent say that usually sets you justifying?
        thenPrompt: What short, kind answer will you give, as often as needed?
      - type: text
        kind: caution
        text: |
          Where a parent might answer with threats, force or taking away your home, keeping a decision private is sensible. Look at ‘When a relationship is harming you’ before you say anything.
  - id: adult-to-adult-with-parents-calls
    title: ‘So you’re still alive, then’
    minutes: 5
    blocks:
      - type: text
        text: |
          When a call opens with a reproach, you put off the next one. The longer gap earns a bigger reproach. Soon you are ringing only when the guilt outweighs the dread, and your parent can hear it in your voice.

          Behind this there are usually two numbers that have never been compared. Perhaps your mother spoke to her own mother daily, and to her that is what love looks like. Among your friends, twice a month is devoted.

          Neither number is correct. But with no agreement, she is let down on every day that you do not ring, and you are in arrears on all of them.

          Much of a parent’s pressing comes from not knowing when the next time will be. A smaller amount that can be counted on often satisfies more than a larger one that has to be chased.
      - type: text
        kind: example
        text: |
          Tahir’s mother rings most days while he is at work, and he mostly lets it ring. At last he says, ‘I hate fobbing you off. Could we have Sunday at five, when I can sit down? If it’s urgent, ring twice.’

          She says that she had not realised she needed an appointment. She goes on ringing midweek, and he texts, ‘All well, tell me Sunday.’ He does not miss a Sunday. By the second month she is keeping a list by the phone of things to tell him.
      - type: text
        text: |
          Offer what you could keep up in a bad month, because the reliability is what does the work. Visits are the same. Two nights with the leaving time known may be warmer than a week that you spend longing to go.

          If your parent is lonely, no number will be enough, and they need more people than you. It can also run the other way, with you wishing that they rang. That can be asked for in the same manner.

          Before proposing anything, you could end the next call by saying when the following one will be.
      - type: exercise
        kind: record
        title: Compare the numbers
        intro: Do this for calls or for visits, whichever chafes.
        fields:
          - label: How often they would like, at a guess
          - label: Where their idea of normal comes from
          - label: How often I could do it gladly
          - label: My offer, in the words I would use
      - type: text
        kind: caution
        text: |
          A parent who tracks you, or punishes a missed call in ways that scare you, is past the reach of a timetable. That belongs under ‘When a relationship is harming you’.
  - id: adult-to-adult-with-parents-duty
    title: A good daughter in two languages
    minutes: 6
    blocks:
      - type: text
        text: |
          Friends say, ‘It’s your life, tell them no.’ They cannot see that you would lose something you value. You may believe in looking after your elders, and be proud to come from people who do. You may also be worn out by it.

          Your parents learnt what a child owes in a particular time and place. There might have been six siblings in one street, and someone always at home. The expectation has travelled to a life with one or two of you, long hours and a small flat. When it cannot be met, they may feel that they gave everything and raised a stranger.

          Arguing over whether the duty exists tends to confirm that fear. You may get further by declaring for it, and then discussing its form. Most customs carry something, such as not being left alone in old age, or being able to hold your head up among the relatives. There can be more than one way to carry it.
      - type: text
        kind: example
        text: |
          Thuy has interpreted at every appointment for her parents since she was nine. Now it is using up all her leave. She begins, ‘I will always look after you. I want to do it in a way that lets me keep my job.’ She proposes the clinic’s interpreter for routine visits, and herself for anything serious.

          Her father says that they will not trouble her again.

          She talks to his elder sister, who lets a fortnight pass and then remarks to him how well Thuy’s job reflects on the family. Nothing is ever said. But he goes to the next blood test without her, and she comes to dinner that night to hear about it.
      - type: text
        text: |
          Going through a respected relative is a proper method in much of the world, and lets everyone keep their dignity. Agreement may show only in what people do.

          Some expectations have no middle way, and you may have to choose and bear their sorrow. Someone else who lives between the same two worlds is good company for that. Swapping stories with them could be your only step for now.
      - type: exercise
        kind: prompts
        title: The duty and its form
        intro: Take one expectation that weighs on you.
        questions:
          - What does it assure your parents of?
          - Which part do you believe in yourself?
          - How else could you honour that part, and who could help them hear it?
      - type: text
        kind: caution
        text: |
          No tradition justifies threats, confinement or a forced marriage. If you fear those, do not negotiate or involve relatives. Go privately to ‘When a relationship is harming you’.
  - id: adult-to-adult-with-parents-in-laws
    title: ‘That’s only how Mum is’
    minutes: 5
    blocks:
      - type: text
        text: |
          The row happens on the way home. One of you says, ‘Did you hear what she said about my cooking?’ The other says, ‘She doesn’t mean anything by it.’ By the ring road it has stopped being about her.

          You have had a lifetime to get used to your parents, and you know that they love you. Your partner has neither comfort. So a remark that slides off you goes straight into them. When you explain it away, you mean to make peace. What they learn is that in that house they are on their own.

          They seldom need you to agree that your mother is dreadful. Mostly they want to know that you saw, and that the two of you decide things together.
      - type: text
        heading: Say ‘we’, and mean ‘I’ as well
        text: |
          Zoran’s parents have a key and let themselves in. His husband hates it. Zoran’s first effort is, ‘Could you ring before you come? It’s only that Theo’s a bit funny about it.’ He stays the good son, and Theo gets a cool Christmas.

          Blaming the partner is the commonest slip. Parents can forgive their own child almost anything, and an in-law very little. That is why the message should come from you, as yours.

          He goes back. ‘I put that badly. I want you to ring first. We both like it better when we know you’re coming.’ His mother is offended with him for nine days, which he survives.

          The partner has a side of the bargain too. It is to pick the few things that matter, let the rest go by, and leave you free to love your parents. If the in-laws are theirs, you can ask for all this in reverse. Where speaking up is too big a step, begin in the car, with ‘Yes, I heard it.’
      - type: text
        kind: caution
        text: |
          A partner who is cutting you off from your family is asking for something else, as are in-laws who intimidate you. For either, read ‘When a relationship is harming you’ and hold off on this.
      - type: exercise
        kind: steps
        title: Before, during and after the next visit
        intro: If you can, fill this in together.
        question: What will you agree beforehand, who will say what if it comes up, and how will you check in afterwards?
        hint: ‘We’ll talk it over and let you know’ covers any surprise.
  - id: adult-to-adult-with-parents-as-a-person
    title: Who was your father at twenty-three?
    minutes: 5
    blocks:
      - type: text
        text: |
          Work out how old your parent was when you were born. You may be older than that now, and know how little anyone has figured out by then.

          You arrived partway through their story, and have mostly known them in a single job. They have known you in a single job as well. So the talk runs on rails: the journey, your health, whether you are eating. Two people can be fond of each other and have that same conversation for thirty years.

          A question about a time before you existed takes you both off the rails. They cannot answer it as your parent. For a few minutes you are two adults, one of whom has a story.

          Big questions, like ‘Were you happy?’, tend to get ‘Oh, we didn’t think about that.’ Small factual ones open more.
      - type: exercise
        kind: choose
        title: Something you have never asked
        intro: If your parent has died or is out of reach, someone who knew them young might answer. Wondering about it privately has its own use.
        question: Which would you like to know?
        options:
          - What did you buy with your first wages?
          - Who was your best friend, and what became of them?
          - Where did you sleep as a child?
          - What did you get into trouble for?
          - What did you nearly do for a living?
          - Where did you go on a Saturday night?
          - Who took this photograph?
      - type: text
        text: |
          Zinhle asks the one about wages while her father is descaling the kettle. A trumpet, he says. She has never heard of any trumpet. He played in a band for three years, and sold it the winter that her brother was born.

          She nearly says, ‘So why wouldn’t you let me do music?’ That would have put them straight back in their old places. She asks what the band was called. He has to sit down, he is laughing so much.

          Some parents will not be drawn, and some have closed the past for good reason. If they change the subject, let them. Understanding more about a parent does not cancel any harm they did, either, and you are not bound to go looking. But where there is goodwill, you might follow their story with one of your own that you would normally keep for friends.
      - type: text
        kind: caution
        text: |
          If time with a parent leaves you low or shaken for days, or thinking about the past brings up things you cannot put down, a therapist is the person to take that to. Don’t open up to a parent who frightens you or uses what you tell them against you. ‘When a relationship is harming you’ fits that better.
