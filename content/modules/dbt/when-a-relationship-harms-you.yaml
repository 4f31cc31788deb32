id: when-a-relationship-harms-you
framework: DBT
level: 3
concerns: [relationships, self-worth]
topics: [partners, family, fear]
title: When a relationship is harming you
summary: Tell ordinary conflict from fear and control, and learn what specialist support offers whether you stay or go. Read it only where your screen is private.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-a-relationship-harms-you-fear
    title: Listening to how the key turns in the door
    minutes: 6
    blocks:
      - type: text
        kind: caution
        text: |
          Could someone look through this phone? The app keeps your answers and your progress through lessons, so you may prefer to skip the exercise or read about this elsewhere. In immediate danger, call your local emergency number.
      - type: text
        text: |
          Two people have each had a row about money. Rita shouted, was shouted at, and is still fuming. Tomorrow she will buy the shoes anyway, and say so.

          In Wafa’s home nobody raised a voice. She has handed over her receipts, as she does each week. She can tell from the sound of the key what sort of evening it will be, and she has already turned the television down.

          A neighbour would think Rita’s was the troubled house. But noise tells you little. In ordinary conflict, both people can disagree, and both sometimes win. Where there is control, one person’s life is arranged around the other’s reactions, and it gets smaller.

          So look at what you do to prevent trouble. There may be very few rows, because you have become so good at heading them off.

          A pattern of frightening or controlling someone is abuse, with or without hitting. It includes pressure into sex, and keeping you from money, papers, medicine or friends. It can come from a partner, a parent, a grown child or a carer. It happens to people of every gender.

          A boss, a landlord or a therapist can misuse their power in the same way. There, a union, an advice service or their regulator may be the place to start.
      - type: exercise
        kind: prompts
        title: What it takes to keep the peace
        intro: These can be answered in your head, with nothing typed. There is no score, and nobody at the app reads what you write.
        questions:
          - What did you once do freely that you would like to do freely again?
          - With whom can you disagree and then think no more about it?
      - type: text
        heading: If you are unsure
        text: |
          Many people in this position think theirs is not bad enough to count. You may have shouted back, or there may be long good spells. Neither rules it out. You need no label to talk to a domestic abuse service, and ‘Need help now’ lists such lines for some countries. For today, noticing is plenty.

          Some things call for urgent help. These include threats to kill you, themselves or anyone else, any use of a weapon, being followed, and violence that is getting worse. Any pressure on your neck needs emergency medical care, even if it left no mark. So does any blow during pregnancy.
  - id: when-a-relationship-harms-you-communication
    title: There was never a right way to put it
    minutes: 5
    blocks:
      - type: text
        text: |
          For six years, Reuben has been working on how he says things. He has tried picking his moment, starting with praise and speaking only of his own feelings. When he is calm, his wife calls him cold and smashes something of his. When he is upset, she calls him pathetic. He has ordered another book.

          Every communication skill rests on one assumption. It supposes that the other person would mind hurting you, and has not understood that they are. Clear words supply what was missing.

          When someone uses fear to get their way, nothing is missing. The behaviour is working. Telling them exactly what hurts may even show them where to press.

          It can look like a temper that cannot be helped. Yet Reuben’s wife stops at once when the doorbell rings. She has never broken anything of her own. Drink, stress or a hard childhood may be in the picture, and the behaviour is still hers to answer for.
      - type: text
        heading: Why it is hard to stop trying
        text: |
          As long as the fault lies in your wording, you can hope to fix it. To see that you never caused this is also to see that you cannot cure it. That can feel more like grief than relief.

          Some people do change. It takes owning what they did without blaming you, and long work with a specialist programme. An apology and a good month do not show that.

          Meanwhile, set aside this app’s lessons on asking, refusing and holding firm where this person is concerned. Standing your ground can raise the danger, and so can telling them that they are abusive. If going quiet or agreeing gets you through an evening, there is no shame in it.

          Couples counselling is generally advised against here, since what you say in the room can be punished at home. Look for someone to talk to on your own, such as a domestic abuse worker. You will find lines for some countries under ‘Need help now’.
      - type: exercise
        kind: choose
        title: Jobs you could privately resign from
        intro: Nothing needs to change on the outside. Picks are saved, so only read down the list if your phone might be checked.
        question: Which of these would you like to stop expecting of yourself?
        options:
          - Finding the perfect words
          - Guessing the right moment
          - Working out what I did to cause it
          - Getting them to admit it
          - Making up for their past
          - Being so good that it never happens again
          - None yet, though I am thinking about it
      - type: text
        text: |
          The hours Reuben spent on wording show how much he cared. One lunchtime he spends ten minutes differently, on a work computer, reading the page of a helpline for men.

          If things ever turn dangerous, get to safety if you can and ring the emergency services.
  - id: when-a-relationship-harms-you-memory
    title: ‘That never happened’
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘You called me useless in front of the nurse.’

          ‘I never said that.’

          ‘You did, by the door.’

          ‘Mum, you’re getting muddled again. Do you know how hurtful this is, after all I do?’

          Ruth, who is seventy-nine, ends up apologising to her son. She went in certain and has come out ashamed, and she could not tell you where the turn was.

          Any two people remember things differently. Between people who are being fair, the doubt is shared, and each sometimes says, ‘Maybe I did.’ It is another matter when your memory is always the faulty one, and always in the way that suits them.

          We all check our sense of what is real against those close to us. If that check keeps coming back ‘wrong’, anyone will start to doubt themselves. Fear can also blur the order of events. Being unsure whether it was Monday or Tuesday does not mean that it did not happen.
      - type: text
        heading: Knowing without winning
        text: |
          It can seem that a thing is not settled until they admit it. That leaves the ruling with the person who has most reason to refuse. You can know something and keep it to yourself.

          Soon after an ordinary exchange, tell yourself the bare facts once: where you were, what was said, what you felt. Then decline to hold the trial again. Do not present them with proof, which can provoke someone who needs to be in control.

          Ruth notices that she runs her own diary and beats her friend at cards. Her memory seems to fail on one subject only. She tells the friend about the nurse, so that it is kept in a second head. She also asks to see her doctor alone, which is the right step for any real worry about memory.
      - type: text
        kind: caution
        text: |
          A written log can help, and can be dangerous if found. An abuse service can advise on keeping one, and ‘Need help now’ may have a line for your country. If you are in danger, ring emergency services.

          There is no need to go back over frightening events now. If they start crowding in, stop and name what you can see around you.
      - type: exercise
        kind: rate
        title: A reliable witness
        intro: This practice uses something harmless that has nothing to do with them. Leave the numbers blank if saving anything feels unwise.
        question: How far do you trust your own eyes and ears at this moment?
        low: Not at all
        high: Fully
        task: Recall one plain event from today, such as making a drink. Say silently what you saw, what you heard and what you did. Finish with, ‘I was there, and nobody needs to confirm it.’
  - id: when-a-relationship-harms-you-support
    title: What happens when you ring, and which phone to use
    minutes: 6
    blocks:
      - type: text
        text: |
          Many people put off calling a domestic abuse service because they think it is for those who have been hit and have packed a bag. In fact, ‘I’m not sure I should be ringing’ is a very ordinary way to begin.

          A worker will usually ask first whether it is safe to talk. Then they listen. They can help you think about safety, housing, money, children or immigration papers. A good service will not order you to leave.

          You can often stay nameless. There are limits to secrecy, mainly where a child or a life is at risk, and you may ask what those are before you say anything else.

          ‘Need help now’ shows abuse lines for some countries. Elsewhere, a doctor, nurse or midwife can help you find one. Get in touch as soon as you notice you are afraid of someone close to you. In an emergency, use any phone at all.
      - type: text
        heading: Think about the phone first
        text: |
          Someone who knows your passcode or shares your account may see your calls, searches and location. Messages can appear on a family tablet, and numbers on a bill. Private browsing does not hide you from monitoring software. If they know things you never told them, take that seriously.

          The safest course is a device they have never touched, at a library, a clinic or a friend’s home. Avoid signing in to your usual accounts on it.

          Your instinct may be to change every password and switch off location. Be careful, because a sudden change can alert them, and so can a wiped history. Ask the service how to go about it. The same applies if you find a tracker.

          Anyone who can open this app as you may see what you have read and saved. The app cannot send help, and no person watches what you type.
      - type: text
        kind: example
        text: |
          Quyen’s husband follows her on a map, so she rings from somewhere she is meant to be. After dropping off their daughter, she asks to borrow the phone in the school office. The line is busy. Two days later she gets through, and has twelve minutes. She tells them never to ring her back, and they agree.
      - type: exercise
        kind: choose
        title: Somewhere you already go
        intro: Choose with your eyes and leave the boxes empty, unless you are sure this phone is private. Knowing your answer is a step, even with no call planned.
        question: Where might you get ten minutes to yourself?
        options:
          - At a medical appointment
          - At a pharmacy
          - At work or college
          - At a child’s school
          - In a library
          - With a friend or neighbour who would not pass it on
          - Nowhere yet, so I will watch for a chance
  - id: when-a-relationship-harms-you-mixed-feelings
    title: Loving someone you are afraid of
    minutes: 6
    blocks:
      - type: text
        text: |
          From outside, the question looks easy, and people ask why you don’t leave. They did not see who sat up with you when you were ill. They have not tried to work out where you would live, or who would have the dog, or what your family would say.

          The good times were real, and that is much of what holds people. Tenderness after fear brings enormous relief, and can bind you more tightly than steady kindness would. You may also pity this person, or depend on them for care or money.

          You might be waiting for the love to run out, thinking that then you will know. It may not run out. ‘I love her, and I am not safe with her’ can both be true for years. You are allowed to act on the second while you still feel the first.
      - type: text
        heading: Why a plan matters
        text: |
          Someone who relies on control may become more dangerous when they sense it slipping. The time around leaving, and the months after, can carry the most risk, even where there has been no violence before. Many people do get safely away, and support makes that more likely.

          So avoid announcing it, giving an ultimatum or meeting alone for a last talk. A domestic abuse worker can plan with you: the timing, a place to go, documents, medicines, children and legal protection. They will also help you be safer while you stay. Making a plan commits you to nothing.

          If you are in danger now, do not wait for a plan. Get out if you can, and call the emergency services.
      - type: text
        kind: example
        text: |
          Roisin left her girlfriend once, after a terrible night, and was back in nine days. She was too embarrassed to contact the support worker again until spring. The worker said only that it was good to hear from her, and asked what had been hardest about the nine days.

          It was the evenings, and having no bank card of her own. They are working on those. Roisin has not set a date.
      - type: exercise
        kind: prompts
        title: Both halves
        intro: Keep plans, dates and addresses out of this phone. Think your answers if that is safer, and leave off if it becomes too painful.
        questions:
          - Which two feelings of yours seem as if they cannot both be true? Try joining them with ‘and’.
          - What would a peaceful, ordinary morning be like for you?
      - type: text
        kind: caution
        text: |
          If they threaten suicide should you go, you can ring emergency help for them. You do not have to stay to keep them alive. If feeling trapped brings such thoughts to you, please go to ‘Need help now’.
