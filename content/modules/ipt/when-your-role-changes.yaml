id: when-your-role-changes
framework: IPT
level: 2
concerns: [stress, low mood, anxiety]
topics: [change, identity]
title: When your role in life changes
summary: Name what a change has ended, get through the unsettled stretch, and find the skills and people your new life needs.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: when-your-role-changes-what-ended
    title: Everyone says congratulations
    minutes: 5
    blocks:
      - type: text
        text: |
          After seven years on a waiting list, Leroy has a flat of his own. No more sleeping in his sister’s box room, no more queue for the bath. There are cards on the windowsill. He sits among them in the quiet, feeling dreadful, and wonders what kind of person is miserable about a thing like this.

          We name changes after what they begin: a new home, a marriage, a promotion. Each one also ends something, and there are no cards for that.

          What ends is a role, meaning a place among other people. A role tells you what to do at six o’clock and who will be expecting it. It gives you something to be good at. Until last month Leroy was the uncle who lived in. He did the spellings and got the lids off jars. Now he is an uncle who visits, and rings first.

          Interpersonal therapy pays close attention to such shifts, because low mood and worry so often start near one. Welcome changes can be the most confusing. With no loss in sight, you decide that the fault is in you, or that the whole thing was a mistake.
      - type: text
        heading: Put a name to it
        text: |
          The role that ended may never have had a title. Try ‘I used to be the one who’, and see what follows. You might have been the newest, the well one, or the person who knew where everything was.

          Naming it gives the feeling a cause and a size. It also gives you something to tell people. ‘I love the flat and I miss being needed at bedtime’ is a sentence that Leroy’s sister understands at once.

          Missing the old place is no evidence against the new one. Start with the second box below if you have energy for only one.
      - type: exercise
        kind: record
        title: The other half of the news
        intro: Think of a change in the last year or two, chosen or otherwise.
        fields:
          - label: The change, as other people describe it
          - label: I used to be the one who
          - label: The people I saw because of that
          - label: The time of day when I feel it most
  - id: when-your-role-changes-good-and-bad
    title: An ordinary Wednesday in the old life
    minutes: 6
    blocks:
      - type: text
        text: |
          Once a part of life is over, memory starts editing. Usually it keeps the highlights, and you end up comparing the best of then with an average day now. Sometimes it goes the other way, and you insist that those years were all wasted.

          Either version is hard to leave behind. Nothing could follow a paradise, and you cannot mourn what you say was worthless.

          Since his back took him off the fishing boats, Kemal has thought mostly of dawns. Going through one whole trip, he also finds wet socks, a skipper who screamed, and hearing of his daughter’s first steps by radio.

          What he truly misses is eating with five other men, too tired to talk. He is sadder about that than before. It is also something he might find on land.

          A dull day makes the best sample. Leave this one alone if the old life holds frightening memories.
      - type: audio
        title: One day, start to finish
        script:
          - say: This takes your mind elsewhere, so never play it while driving. Eyes may be open. If the sadness gets too strong, stop there.
            pause: 4
          - say: Pick an unremarkable day from before things changed. You are waking up. What is the first thing you have to do?
            pause: 15
          - say: Go on to the middle of the day. Who is around? What are you good at here?
            pause: 18
          - say: Find the part you used to grumble about. Give it as long as the rest.
            pause: 18
          - say: Now it is evening. How does your body feel? What are you wishing were different?
            pause: 15
          - say: All of that was one life. Choose something you are sorry to leave, and something you are not.
            pause: 15
          - say: Then return to today, and to one thing you can see or touch.
            pause: 5
      - type: exercise
        kind: prompts
        title: Both sides of then
        intro: You can answer these without the audio, in a few words each.
        questions:
          - What exactly do you miss?
          - What had you forgotten that you put up with?
          - Who could you tell both halves to?
  - id: when-your-role-changes-in-between
    title: No longer that, and not yet this
    minutes: 5
    blocks:
      - type: text
        text: |
          An old role can end in an afternoon. You hand in a pass, or sign something, or wave off a van. The new one has to be grown, and that takes months. Between them lies a stretch that nobody warns you about.

          It is tiring, because nothing is automatic yet. You may lose things, and dither over what to have for lunch. The people from before have begun to close the gap you left, and the people to come are still strangers. Around now, too, everyone stops asking how it is going.

          The great mistake is to take this stretch for the new life. You look around and think, ‘So this is what it’s like.’ But you are judging a house on the day the boxes arrive.
      - type: text
        kind: example
        text: |
          Four months out of the army, Liv has nearly signed up for three different careers and nearly moved abroad. Anything would be better than having no answer when people ask what she is up to.

          Her cousin suggests that she decide nothing she cannot undo until the spring. Meanwhile she takes some temporary shifts, irons her shirts on Sundays as she always has, and eats at the cousin’s on Tuesdays. To the question, she now says, ‘I’m between things.’ She still hates it, but the weeks have begun to have a shape.
      - type: text
        text: |
          What you need here can be makeshift. A routine or a companion may be right for these months only. It helps most to keep hold of one person who knew you before and will know you after, since with them you are still somebody in particular.

          Some decisions will not wait, and money may force your hand. Where you do have a choice, be wary of any plan whose chief appeal is that it would end the not knowing.
      - type: exercise
        kind: choose
        title: Scaffolding
        intro: One of these is plenty to put up this week.
        question: What could hold you steady for the time being?
        options:
          - A habit carried over from before
          - A weekly meal or call with someone who knows me
          - A short answer for people who ask
          - A date before which I will not judge how it is going
          - Telling someone that it is still hard
          - Expecting less of myself for a season
      - type: text
        kind: caution
        text: |
          Unsettled times usually have better days in them. If yours have had none for two weeks, or you cannot manage the basics, make an appointment with a doctor.
  - id: when-your-role-changes-skills
    title: ‘I’m not cut out for this’, itemised
    minutes: 5
    blocks:
      - type: text
        text: |
          In your old role you knew hundreds of small things, and had forgotten ever learning them. It felt like being a capable person. So when a new role finds you clumsy, that feels like character too.

          At 63, Lucinda has taken in her grandson of eight. After a month she tells a friend that she is hopeless at it. The friend asks her to go through yesterday and say exactly where she was hopeless.

          - She could not log in to the school’s homework page.
          - She did not know how to get talking to the young parents at the gate.
          - She had no idea what to say when he asked about his mum.

          The rest of the day, it turns out, she had fed him, found his shoe and made him laugh. ‘Hopeless’ has come down to three things. The first needs ten minutes with the school office. The last is hard by any standard, and she decides to ask the family’s social worker.
      - type: text
        heading: The skills nobody lists
        text: |
          Practical gaps are easy to spot. The ones that get people down are more often to do with other people. A new role may need you to ask for things, or give orders, or question a doctor. If your old life never called for that, you have had no practice.

          Check what you have brought with you as well. Skills often travel under another name. Lucinda spent years calming angry customers at a ticket window, and a furious child is not so very different.

          Some trouble is no lack of skill at all. If the role needs more money or hours than you have, put that down as a need for help.

          Go back over one recent day for the moments when you felt a fool. Turn each into a phrase beginning ‘how to’. Even one takes some of the sting out.
      - type: exercise
        kind: steps
        title: Your own short course
        intro: Put the quickest to learn at the top, so that you get an early win.
        question: What does this role need you to know how to do?
        hint: Beside the first, note who could show you.
  - id: when-your-role-changes-same-move
    title: Someone a year further down the road
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘Did you cry in the car park?’

          ‘Every session until about March.’

          ‘Nobody told me that.’

          ‘No. Bring a blanket, by the way. And don’t plan anything for the evening after.’

          This is a man in his third week of dialysis, talking to the woman in the next chair. His family have been wonderful. Yet he has got more from these few lines than from a month of being told how well he is doing.
      - type: text
        text: |
          People who love you have a stake in your being all right, and you may find yourself cheering them up. Someone who has made the same move needs no protecting and no background. They can tell you which of your troubles come with the territory. Until then, you have no way to separate what is hard from what is wrong with you.

          The best guide is often only a little way ahead. After twenty years people forget the beginning, or have turned it into a speech. After one, they still remember which door to use.

          You may not know such a person, but someone you know probably does. Try asking around: ‘Do you know anyone who has been through this?’ Groups and forums exist for most changes. Reading one without posting is a gentle way in, though bear in mind that people who are doing fine tend to stop writing there.

          Ask for something small, like a quarter of an hour. Two good questions are what the first months were really like, and what they wish they had known. Most people are pleased to find that their worst year is of use to somebody.

          Theirs is one story, and yours may run differently. If you come away more frightened, or lectured, try another guide. Check anything medical or legal with someone qualified.
      - type: exercise
        kind: plan
        title: Find your guide
        intro: Think about where people in your position turn up, or who might know one.
        ifPrompt: When will you next be near someone who has been through it, or who could introduce you?
        thenPrompt: What will you ask them?
  - id: when-your-role-changes-possible
    title: Things you couldn’t have done before
    minutes: 5
    blocks:
      - type: text
        text: |
          Anyone who has had a hard change has been told that it may be a blessing in disguise. You are entitled to find this maddening. Some changes are plain bad, and nothing that follows will make them worth it.

          A smaller claim holds up better. Every role rules some things out. It takes certain hours, keeps you in a certain place and requires you to be a certain sort of person. When it ends, those rules lapse, whether or not you wanted them to.

          We often go on obeying them anyway. Nobody comes round to say that you may stop.
      - type: text
        kind: example
        text: |
          Laurent’s restaurant failed, and he would have it back tomorrow. For 22 years he worked every evening, and his answer to all invitations was no.

          Eight months after it closed, a neighbour mentions a Thursday night band that is short of a trombone. ‘I can’t do evenings,’ Laurent says. He is halfway up the stairs before he hears it.

          He goes, and enjoys it, and feels like a traitor on the way home.
      - type: text
        text: |
          That guilt is common. It can seem that to enjoy anything in the new life is to agree to the loss of the old. But the two do not go on the same scales. He can play on Thursdays and go on wishing that he were at the stove.

          It is worth looking, because a role that consists only of what is missing gives you nothing to do and nobody to meet. One thing that belongs to the new life alone is a foothold in it.

          Timing matters. If the question makes you angry or tearful, the loss probably needs more attention first, and this can wait for months. Otherwise look low down, among small freedoms such as what you can now wear or eat, and whom you could see.
      - type: exercise
        kind: rate
        title: Rules that have lapsed
        intro: Think of your life as it stands since the change. An unmoved number is an honest answer.
        question: How much room does it seem to have in it?
        low: None
        high: A good deal
        task: Finish ‘Back then I could never’ in two or three ways. For each, ask whether it is still true. If one has lapsed, think who might do that thing with you.
