id: loosening-tight-control
framework: DBT
level: 3
concerns: [relationships, self-worth, stress]
topics: [perfectionism, loneliness]
title: Loosening tight control
summary: See where being disciplined and composed keeps people at a distance, and try small ways of easing off.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: loosening-tight-control-too-much
    title: The problem everyone praises you for
    minutes: 5
    blocks:
      - type: text
        text: |
          Most advice about feelings assumes you need better brakes. Pause before you speak, it says, and think of the long term. Perhaps you have never done anything else. You are early, prepared and in credit, and you cannot remember when you last made a scene. You may also be rather lonely.

          Self-control can be overdone, and it is hard to spot because each instance looks like a virtue. Nobody takes you aside about your reliability. And when you feel bad, you reach for the tool you know, and try harder.

          A useful test is whether you can switch it off when nothing is at stake. Could you leave the pans until morning because the talk at the table is good? If leaving them is the thing you cannot do, then washing up is the urge, and staying in your chair would be the feat.
      - type: text
        kind: example
        text: |
          At her leaving party, after nineteen years in the payroll office, Ragnhild is thanked for never once making a mistake. The man leaving with her once locked himself in the stationery cupboard. People tell that story with tears in their eyes, and make him promise to keep in touch.

          She collects the paper cups. On the way home she thinks that they all respected her, and that none of them has her number.
      - type: text
        text: |
          People tend to grow close in the slack moments, when time is being wasted and someone is a little off guard. Run a life with no slack, and those moments have nowhere to happen.

          You probably had good reasons to become careful, and you can keep your standards for the things that need them. The aim is to have a second setting.

          Beware of turning this into a programme, with targets for being spontaneous. One small lapse today is the right amount, in private if company is too daunting. It will feel wrong, even slightly immoral. See if you can let it feel so without making up for it later.
      - type: exercise
        kind: choose
        title: One harmless lapse
        intro: Look for the one that makes you wince a little. Please do not attempt them all.
        question: Where could you leave some slack?
        options:
          - Sit down while a job is unfinished
          - Stay ten minutes after the useful part is over
          - Let someone else choose, and not look it up first
          - Send a friendly message without rereading it
          - Tell someone about a small blunder of mine
          - Spend a quarter of an hour on something that improves nothing
  - id: loosening-tight-control-correcting
    title: It was a Wednesday, actually
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘So there we were, on the Tuesday, miles from anywhere,’ says Raymond’s husband, and the table leans in.

          ‘Wednesday,’ says Raymond.

          ‘Wednesday. And this enormous dog comes out.’

          ‘It was medium-sized.’

          The story gets to its end, a bit sooner than usual. Raymond was right on both points, and cannot see why the drive home is so quiet.

          If you notice errors easily, a wrong detail can feel like a stone in your shoe. Putting it right seems a small public service. The other person receives something else, which is the news that they are being marked. In time they stop telling stories near you, or stop loading the dishwasher, and you conclude that you have to do everything.
      - type: text
        heading: Turn towards the itch
        text: |
          You could bite your tongue, but that is only more control, and it usually shows. Try treating the urge as something to study. When it is much stronger than the mistake deserves, the extra is telling you about yourself.

          Find where it sits in your body. Then ask what would be so bad about letting this stand. Be a little suspicious of a quick, handsome answer such as ‘I care about the truth.’ A question that stays uncomfortable for a day or two is more likely to teach you something.

          Raymond’s first answer is the handsome one. Later, cleaning his teeth, he gets a less welcome thought. Everyone was looking at his husband, and the facts were the only way he knew to join in.

          Some errors must be caught, like a wrong dose or the wrong platform. For the others, ask what will have come of it by next week. Today you might let one go by and watch what the itch does. If the correction is out before you can stop it, you can still study it afterwards.
      - type: exercise
        kind: prompts
        title: Questions to leave a bit open
        intro: Bring back the last time you put someone right, or redid their work. Keep it brief, and do not let it become a way of correcting yourself.
        questions:
          - What would really have happened if you had left it?
          - What would you have had to feel?
          - What was the other person trying to do at that moment, apart from be accurate?
  - id: loosening-tight-control-face
    title: They thought you didn’t like them
    minutes: 5
    blocks:
      - type: text
        text: |
          It is a shock to be told, by someone who has become a friend, ‘I was terrified of you at first.’ You remember that first meeting. You were the terrified one, and you were concentrating on doing nothing wrong.

          A careful person under strain tends to go still. The face stops moving, or holds one polite smile. From inside this feels neutral, like giving nothing away.

          But people in conversation are always sending small signals and watching for them to come back. When none return, they seldom guess that you are nervous. They assume that you are bored or disapprove. So they stiffen, you see them stiffen, and you take even more care.

          You can break this circle without acting a part. Think of a moment when you really were pleased to see someone, and ask how they could have known. The task is to let out a little of what is already true.

          Qing tries it at her evening class. Her first attempt, a wide smile held for some time, makes a classmate ask if she is all right. What works is much smaller. She lifts her eyebrows for an instant when he comes in, and nods while he talks. A signal that comes and goes reads as warmer than one that stays put.
      - type: exercise
        kind: rate
        title: Thaw it in private
        intro: Nobody needs to see this, and it goes better without a mirror.
        question: How set does your face feel?
        low: Loose and mobile
        high: Like a mask
        task: Screw your face up gently and let it go. Let your teeth part. Now picture someone you like coming round the corner, and allow your eyebrows and mouth to do whatever they would. Have them come round the corner twice more.
      - type: text
        heading: Words will also do it
        text: |
          Customs differ about smiles and eye contact. Some faces move little because of a health condition, or because that is how the person is made, and nobody owes the world a performance. You can say it instead: ‘I don’t always show it, but I’m enjoying this.’ Keep your guard, too, around anyone who has earned it.

          If years of holding everything in have left you cut off or low, a therapist can help, and it is worth telling them that you look better than you feel. Where the control has spread to strict rules about food or exercise, see a doctor soon.
