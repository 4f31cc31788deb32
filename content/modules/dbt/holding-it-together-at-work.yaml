id: holding-it-together-at-work
framework: DBT
level: 3
concerns: [stress, anxiety]
topics: [work, emotions]
title: Big feelings at work
summary: Handle tears, rude customers and hours of forced cheer, and get through a working day when things at home are bad.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: holding-it-together-at-work-tears
    title: Your eyes fill in the middle of the meeting
    minutes: 5
    blocks:
      - type: text
        text: |
          First the throat tightens. Then you think, ‘Not here, please not here,’ and the horror of it brings the tears on faster. People cry at work from anger, tiredness or an unexpected bit of kindness, as well as from sadness. Some have always cried easily, the way others blush.

          If you catch it early, give your mind something dry to do. Read the small print on whatever is in front of you, or spell your street backwards. Take a sip of water. This may put it off until you are somewhere private, and it may not.

          Once tears have arrived, the awkwardness in the room is mostly that nobody knows what to do. They are wondering whether to stop, comfort you or pretend not to see. You can settle that for them, and doing so tends to look more composed than a dry face would have.
      - type: text
        kind: example
        text: |
          Nell is telling the site manager that her crew cannot do the job in the time, when her voice goes. Last year she said sorry six times and fled, and the schedule stayed as it was.

          This time she says, ‘My eyes do this when I care about something. Ignore it. We need three more days.’ She carries on through her figures with water running down her chin. He looks at his boots, and then at the figures.
      - type: text
        text: |
          Asking for a break is as good, provided you say that you will return to the subject. If you cannot speak at all, hold up a hand and go, and send the sentence in writing.

          Afterwards, one brief line about the work is all that is needed. A round of apologies makes the thing bigger. Some workplaces do judge tears, and judge some people more harshly than others. That is unfair, and a matter-of-fact manner is still your best defence.
      - type: exercise
        kind: choose
        title: A line you can say with a wobble
        intro: Shorter is easier when your throat is tight.
        question: Which would you want ready?
        options:
          - Carry on, I’m listening
          - Ignore this, I’d like to keep going
          - Give me five minutes and I’ll be back
          - I’m frustrated, and my point stands
          - It’s nothing to do with work
          - Can we finish this after lunch?
      - type: text
        kind: caution
        text: |
          Crying on most days, or on the way in each morning, is a reason to see a doctor, especially if it is new for you.
  - id: holding-it-together-at-work-rude-customer
    title: Fifteen seconds before ‘Who’s next?’
    minutes: 4
    blocks:
      - type: text
        text: |
          A man calls you useless because the thing he wants is out of stock. He leaves. Your pulse is up, your ears are hot, and the next person is already putting her basket down.

          She is likely to get some of what he earned. Your voice is flatter, so she is a little short with you, and by noon it seems that the public is vile today. Meanwhile you go on serving the first man in your head, with better and better replies. He was at the counter for two minutes and he gets the whole shift.

          You cannot calm down fully in the time available. You can mark that one thing has ended and another is starting, and it helps to do that in the same way each time.

          At the pharmacy where Olamide works, it goes like this. She says to herself, ‘That was rude, and I didn’t deserve it.’ She wipes the counter, once, from left to right. Then she finds one particular thing about the next customer, such as a green scarf or a wet umbrella.

          The first part matters because telling yourself that you should not care tends to keep a feeling arguing its case. The wipe gives her body a full stop. The scarf makes her look at who is really there. On a phone line, you might lift off the headset for a second, then listen for the next caller’s accent.

          He will come back into your mind, and you can do it again. When the queue allows no time at all, keep only the looking.
      - type: exercise
        kind: rate
        title: Try a reset on an old one
        intro: Call up a mildly rude person from the past week or so.
        question: How much are they still with you?
        low: Long gone
        high: Right in my face
        task: Say in one sentence what they did. Make one deliberate movement that you could also make at work. Then pick something in front of you and notice two details about it.
      - type: text
        kind: caution
        text: |
          Threats, racist abuse and sexual remarks are beyond what anyone should wipe away. Step back, fetch whoever is in charge and have it recorded. Keeping you safe is your employer’s job.
  - id: holding-it-together-at-work-put-on-smile
    title: Lovely to everyone until you get home
    minutes: 5
    blocks:
      - type: text
        text: |
          Guests at the hotel often mention Pierre by name. Nothing is too much trouble for him. His flatmate would be surprised to hear it, as she lives with a man who answers ‘How was your day?’ as though it were an attack.

          Showing one feeling while having another is work, though it appears on no rota. All day you notice each flicker of boredom or dislike, and cover it. After enough hours, you may lose track of what is under the cover. You come out blank, or with a crossness that belongs to nobody and lands on whoever is safest.

          Going straight to a screen tends to prolong the blank. What seems to help is a short spell with no audience, in which you find out what you do feel. A parked car, a bus seat or a changing room will serve.
      - type: audio
        title: Clocking off your face
        script:
          - say: Wait until you are not driving. Your eyes may be open or shut, and since you are off duty you can quit this whenever you please.
            pause: 5
          - say: Notice what your face is still doing. Let your eyebrows come down, and your cheeks go heavy.
            pause: 14
          - say: If you are alone, hum one note in your own voice. It may be lower than the one you have used all day.
            pause: 10
          - say: Ask what is there, now that nobody needs you to be pleased. Try a few words for size. Tired, annoyed, sad, content.
            pause: 22
          - say: Whatever fits, say it once without brightening it. If nothing does, say that.
            pause: 12
          - say: You have been asking other people what they would like. What would you like, in the next half hour?
            pause: 15
      - type: text
        text: |
          Pierre’s word is often ‘sick of it’, and once, to his surprise, ‘lonely’. He has taken to saying, as he comes in, ‘I’ve run out of nice. Give me twenty minutes.’ His flatmate much prefers this to guessing.

          You can also spend less during the day. Plain courtesy costs less than delight, and few customers notice the difference. Even letting your face drop in the stockroom for one breath is a rest.
      - type: exercise
        kind: prompts
        title: Front of house and back
        intro: Answer for your most recent shift, as rudely as you like.
        questions:
          - What did you have to seem, and what did you feel?
          - Where, between work and home, does nobody need anything from your face?
  - id: holding-it-together-at-work-home-turmoil
    title: Clocking in the morning after everything went wrong
    minutes: 5
    blocks:
      - type: text
        text: |
          Last night Nigel’s wife told him that she is leaving. At half past seven he is in the school kitchen with four hundred lunches to get out, because he is not paid for days off.

          If you can take the day, consider it. If you cannot, there is a skill in putting trouble to one side on purpose. It differs from bottling things up in having a time attached. You tell yourself, ‘This is real, and I will come back to it at three.’ A mind will sometimes accept a postponement when it would never accept a ban.

          It will not stay put. Nigel has to set it aside again about every five minutes, and he does so by naming what his hands are doing. ‘Three o’clock. Now I’m draining carrots.’ Forty returns in a morning is what the skill looks like when it is going well.
      - type: text
        heading: Run a reduced service
        text: |
          Assume that you have about half your usual attention. Choose routine tasks, write down what you would normally remember, and leave big decisions. He asks a colleague to check the allergy list after him, saying only, ‘Bad news at home. I’d prefer not to talk, but I may be slow.’

          Decide when you will look at your phone, since each glance brings the whole thing back in. Let calls through from anyone who might truly need you, and leave messages for a break with a few minutes to spare after it.

          Then keep the appointment. At three he sits in the van and rings his brother, and can hardly speak. There had been a quarter of an hour, during the rush, when he forgot altogether. He feels bad about that, though it was probably what got him through.
      - type: exercise
        kind: record
        title: Today’s reduced service
        intro: Leave the trouble itself off the page.
        fields:
          - label: The one thing that has to get done
            hint: If you stop here, you have a plan
          - label: What can wait, or needs a second pair of eyes
          - label: When I will check my phone
          - label: When and where I will turn back to it, and with whom
      - type: text
        kind: caution
        text: |
          If your job involves driving, machines or people’s safety and you cannot concentrate, say so and ask for other duties. If you are afraid to go home, work may be a safe place to read ‘When a relationship is harming you’.
