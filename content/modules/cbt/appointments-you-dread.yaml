id: appointments-you-dread
framework: CBT
level: 3
concerns: [anxiety]
topics: [health, fear]
title: Appointments you dread
summary: Work out what frightens you about a medical or dental visit, get it booked, keep some control in the room and leave knowing what was said.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: appointments-you-dread-which-part
    title: Three people who all hate the dentist
    minutes: 5
    blocks:
      - type: text
        text: |
          They are side by side in the waiting room, equally grey. The first is afraid of the needle. The second does not mind needles, but cannot bear being tipped back with water in her throat. The third could put up with any amount of that, if only nobody would sigh at the state of his teeth.

          Each of them has said, ‘I’m a bit nervous.’ Each has been told, ‘Don’t worry, it won’t hurt.’ For two of them, that answers a question they were not asking.

          Dread spreads until it covers the whole visit, including the street it is in. And because you avoid thinking about it, you may never have found the centre. It is often a small part, lasting a minute or two, and there is often something that can be done about it.

          To find yours, go through a visit in order, from booking to getting the results. Notice where your stomach tightens most. Then check by taking that part away. If you were promised it would not happen, could you go?

          The second person is Mabinty. When she finally says, ‘I feel as if I’ll choke when I’m flat,’ the dentist raises the chair and lets her hold the suction tube. She has put off going for years over something that took ten seconds to arrange.

          Fear of bad news has no such quick fix. Even there, you can ask how and when you will be told, and have someone with you.
      - type: text
        kind: caution
        text: |
          If the fear goes back to an assault or a terrifying treatment, do not go through it in your mind. You can tell staff ‘I find examinations very hard’ and give no reason. A therapist can help with this, and with any fear that is keeping you from care you need.
      - type: exercise
        kind: choose
        title: The centre of it
        intro: Think of the kind of appointment you put off. Running your eye down this list can take the place of picturing it. Whatever you pick is the thing to tell them.
        question: Which part, if it were removed, would make the most difference?
        options:
          - The waiting beforehand
          - Pain, needles or blood
          - Being unable to move, speak or leave
          - Undressing or being touched
          - Being weighed, judged or told off
          - Not being believed
          - Panicking or fainting in front of them
          - What they might find
          - What it will cost
  - id: appointments-you-dread-the-delay
    title: Too late to go, because you didn’t go sooner
    minutes: 5
    blocks:
      - type: text
        text: |
          At first you put it off because you were scared or busy. Now there is a second reason. They will ask how long it has been, and you will have to say.

          This kind of embarrassment feeds itself. Every month that you wait for the nerve adds a month to the answer. It follows that the figure will never be smaller than it is today.

          It may help to think of the other side of the desk. People who have left things for years come in all the time. To you it is a confession. To them the length of time is a detail they need, like which side it is on.
      - type: text
        kind: example
        text: |
          Manuel has ignored four letters about his diabetes eye check. He has prepared a speech about his divorce and his hours. He dials twice and hangs up. The third time goes like this.

          ‘I’m overdue for my eye check. It’s been four years, and I’m embarrassed about it.’

          ‘Date of birth?’

          He gives it.

          ‘I’ve got the ninth at ten past two.’

          He is almost offended. At the visit itself, the nurse does say that he should have come before. He answers, ‘I know. It was hard to come today.’ She nods, and gets on with it.
      - type: text
        text: |
          A remark like hers is about the worst that usually happens, and it is over in seconds. You owe no speech, and the person who books you in needs very little.

          Under the embarrassment there may be a harder thought, that the delay has done damage. No one can promise it has not. But whatever is there is easier to deal with now than later, and many people find they have been dreading something worse than the truth.

          Today’s task is only the booking. An online form counts, and so does having a friend ring while you sit beside them.
      - type: exercise
        kind: plan
        title: Get it in the book
        intro: Look up the opening hours first, so that the plan does not fail on a recorded message.
        ifPrompt: When will they next be open while you have five private minutes?
        thenPrompt: What one sentence will you say or type?
      - type: text
        kind: caution
        text: |
          If it is a lump, unexplained bleeding or anything getting worse, say so and ask to be seen soon. Chest pain, trouble breathing or a fast-spreading swelling needs emergency care now.
  - id: appointments-you-dread-stop-signal
    title: Two things to say before they begin
    minutes: 5
    blocks:
      - type: text
        text: |
          The same discomfort is easier to bear when you know you can end it. Without that, you are coping with this second and also with all the worse ones that might follow.

          You always have the right to call a halt. It is hard to use with your mouth full of instruments, or your face to the wall. So settle it while you are still upright and dressed. ‘If I lift my left hand, will you stop?’

          Then ask to try it once, early, when nothing hurts. A promise does less for fear than seeing them actually take their hands away. Some steps cannot safely be dropped halfway, so ask to be told before those, and how long they last.

          People worry that they will be signalling every few seconds. Quite often, once they have a brake, they hardly touch it.
      - type: text
        heading: If you have ever fainted
        text: |
          Most fear pushes blood pressure up. With needles or blood, some people’s pressure suddenly drops, and they pass out. It is a reflex, and has nothing to do with courage.

          Mateo, a scaffolder, kept quiet about it at one blood test and woke on the floor with a cut eyebrow. Now he says, ‘I’m a fainter,’ as he walks in. They lay him down, keep him talking and have him sit up slowly afterwards. Staff would much sooner know.

          Speak up at once if you turn hot or sick, or sounds go distant. Do not stand up to get some air, and do not drive until you have fully recovered. There is a muscle-tensing method that helps many fainters, and you can ask whether it is suitable for you. Fainting with no clear trigger should be looked into by a doctor.
      - type: exercise
        kind: record
        title: A note to say or show
        intro: If your voice tends to desert you, hold out the phone and let them read it.
        fields:
          - label: My signal for stop
            hint: Choose a part of you they will not be working on.
          - label: Whether I want each step described, or to be distracted
          - label: Any fainting before, and my warning signs
          - label: One other thing that helps me
      - type: text
        kind: caution
        text: |
          If someone ignores your signal, you may end the visit and ask for another clinician. Signals only work with people who respect them. If anyone in your life overrides your ‘stop’ or makes you afraid to say it, see ‘When a relationship is harming you’.
  - id: appointments-you-dread-questions
    title: ‘So what did the doctor say?’
    minutes: 5
    blocks:
      - type: text
        text: |
          Maribel’s daughter asks it as soon as she gets in, and Maribel finds she does not know. Something was borderline. Somebody may be writing to her, or she may be meant to ring. She nodded all the way through, and never mentioned the thing she went about.

          Fear is bad for both asking and listening. Most of you is busy getting out of the room, and agreeing is the quickest way. One alarming word can blot out the next two minutes. Then you go home with gaps, and worry fills them.

          Paper does not get frightened. Write down two or three questions and say at the start that you have them. Put the one you least want to ask at the top. Left to nature, it comes out when your hand is on the door and the time has gone.

          If there is a particular illness on your mind, name it. A doctor who has ruled out cancer in the first minute may never think to say so.
      - type: exercise
        kind: steps
        title: The hardest question first
        intro: Write them in full, as you would say them. A list of one is still a list.
        question: What do you need to ask, in order of how sorry you would be to leave without the answer?
        hint: One could begin ‘What I’m really afraid of is’.
      - type: text
        heading: Say it back before you stand up
        text: |
          ‘Do you understand?’ nearly always gets a yes. A better check is to give the answer back in your own words.

          At her next visit Maribel tries it. ‘So my kidneys are failing, and I wait for a letter.’

          ‘No. They’re a little slower than they were, which is common at your age. And there’s no letter. You book a blood test for March.’

          It takes twenty seconds and spares her a winter of dread. She writes it down there in the chair.

          Try to leave knowing what happens next, who arranges it, and what should bring you back sooner. If results are due, ask what to do should you hear nothing. You can also ask for an interpreter, or bring someone whose only job is to take notes.
