id: from-values-to-goals
framework: ACT
level: 2
concerns: [low mood]
topics: [purpose, motivation]
title: From values to goals
summary: Turn what you care about into goals you can act on in any mood, and get ready for the thoughts and feelings that will object.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: from-values-to-goals-doing-goal
    title: What would you do once you felt better?
    minutes: 5
    blocks:
      - type: text
        text: |
          Ask someone in low spirits for their goal and you will nearly always hear the same one. They want to feel like themselves again. It would be strange if they did not.

          As a goal, though, it is hard to work on. What would you do about it at ten tomorrow morning? The only task it suggests is to look inside and check, and each check turns up the same disappointing result. You can try hard all day and have no way of succeeding.

          Folded inside most feeling goals is a picture of some life. You can get it out by supposing that the feeling had arrived overnight, and asking what someone would see you do.
      - type: text
        kind: example
        text: |
          ‘I want to be happy again,’ says Javier.

          ‘Say you woke up happy on Saturday,’ says his sister. ‘How would I find out?’

          ‘I’d probably turn up at yours with pastries. I’d have the baby for a bit.’

          ‘Do you need to be happy to buy pastries?’

          ‘It wouldn’t be the same.’

          ‘No,’ she says. ‘I’d still like the almond one.’
      - type: text
        text: |
          Javier is right that it would not be the same. A visit made in low mood is a paler thing than the one he pictures. But that brighter visit is not on offer this Saturday. The choice is between the pale one and none, and the baby is getting bigger.

          A doing goal has a time and a place, and afterwards you know whether it happened. It also rests with you. ‘Get my sister to stop worrying about me’ would be another feeling goal, with the feeling moved into someone else.

          You can go on hoping to feel better, and go on with any treatment you have. Moods do often shift once life has more in it. Try to leave that out of the terms, so that a Saturday on which you came, held the baby and felt grey still goes down as a goal met.
      - type: exercise
        kind: prompts
        title: Unfold the wish
        intro: Begin with how you would like to feel, in whatever words you normally use.
        questions:
          - If you woke up feeling that way, what would you be seen doing?
          - Which piece of that could you do this week as you are, and when? A five-minute piece is worth naming.
  - id: from-values-to-goals-start-goal
    title: Goals that a cushion could achieve
    minutes: 4
    blocks:
      - type: text
        text: |
          Stop snapping at the children. Stop lying in bed half the day. Stop looking up your ex. These are worthy aims, and a cushion would meet all three without effort.

          If a cushion can beat you at your goal, the goal describes an absence. It says nothing about what you will be doing at the moment when you would have done the old thing. That moment will still come, and you will be standing in it with empty hands, thinking about the one act you have banned.

          Stop goals are also scored unkindly. You can never finish not doing something. You can only keep it up until you fail, so the sole event they ever record is a lapse.

          To turn one round, ask why you want to stop. What is the habit getting in the way of? Then aim at that directly.

          Halima wants to stop picking at her teenage son the minute he comes in. She has tried biting her tongue, and spent those evenings glaring at his shoes in silence. Why does it matter? Because she would like him to be glad to come home. Her new goal is to make the first thing she says to him a friendly one.

          On Monday she says, ‘There you are, I saved you some rice.’ Ten minutes later she mentions the shoes. Under the old goal that would have wiped out the day. Under this one, the greeting happened and stays happened.

          The best start goals sit in the very slot the habit used. If yours was giving you something, such as comfort or a rest, choose a replacement that offers a little of the same.
      - type: exercise
        kind: plan
        title: Put something in the gap
        intro: Take one thing you keep telling yourself to stop, and work out what it crowds out.
        ifPrompt: At what moment does the old habit usually begin?
        thenPrompt: What will you start doing there that no cushion could? It can be as brief as one sentence or one stretch.
      - type: text
        kind: caution
        text: |
          Some things do have to stop, and need more than a reworded goal. For heavy drinking or drug use, talk to a doctor before you change anything, because stopping suddenly can be dangerous.
  - id: from-values-to-goals-linking
    title: A thread from next autumn to this afternoon
    minutes: 5
    blocks:
      - type: text
        text: |
          Low mood has an objection to every size of goal. The large ones are impossible and the small ones are pointless. Taken singly, each complaint has some truth in it. The answer is to tie the sizes together, so that the small goal borrows meaning and the large one gets a way in.

          Hemi cares about passing things on. Here is how he works it through.
      - type: text
        heading: This year
        text: |
          He would like to have his grandmother’s stories recorded, so that his nieces can hear them. He keeps this loose. A year is too far off to plan, and its job is only to give a direction.
      - type: text
        heading: This month
        text: |
          He will get one story recorded, the one about the eel. This middle size is the one people tend to leave out. Without it, the yearly goal is always something for later, right up until the year is over.
      - type: text
        heading: Today
        text: |
          His first idea is ‘look into microphones’. He knows himself, and that could last until winter. So he finds the recorder on his phone and says ‘testing’ into it. It takes forty seconds.

          His mind says that this is nothing. He reads the thread upwards. The test is for the eel, the eel is for the collection, and the collection is for two small girls. He does not feel inspired, but he can no longer quite call it nothing.
      - type: exercise
        kind: steps
        title: Tie your own thread
        intro: Start from something you care about. If a year is further than you can see at present, let the far end be next week.
        question: What might you do about it this year, then this month, then today?
        hint: One box for each. Read them back from the last to the first, with ‘so that’ in between.
      - type: text
        text: |
          Any of the three can come to grief. His grandmother may refuse to talk into a telephone. This is why the value is named first, above all the goals. If the recording falls through, Hemi still cares about passing things on, and he can learn to tell the one about the eel himself.

          If you look ahead and can see no future at all, that calls for a doctor’s help soon. ‘Need help now’ is there for any thoughts of suicide.
  - id: from-values-to-goals-inner-obstacle
    title: The part of the plan you left off
    minutes: 5
    blocks:
      - type: text
        text: |
          Your plan to try the community garden was thorough. You had found the bus, the opening hours and some old shoes. Then on the morning, with one shoe on, you thought, ‘They’ll all know each other.’ A great weariness came over you. It seemed like news, and you changed the plan in the light of it.

          Yet you could have predicted that thought a week ago, almost word for word. It came before the book group and the walking club too.

          We plan for obstacles out in the world, and assume that the person who carries out the plan will feel as we do while making it. But plans get made in our better moments. They are carried out by someone with one shoe on.

          So write that person a forecast. Say what their mind will tell them, what they will feel and at which point it will hit. Then, when it comes, it has a different meaning. It was on the timetable, like the level crossing before your stop, and suggests that you are on the right bus.

          Notice that the forecast contains no reply to the thought. They may indeed all know each other. If you prepare a clever answer, your mind will change the subject to your knees. What you prepare is a greeting and a next movement, such as ‘Right on time’ and the other shoe.
      - type: exercise
        kind: record
        title: The inner forecast
        intro: Pick something you mean to do in the next few days. Think back to how similar plans have died.
        fields:
          - label: What I intend to do
          - label: The point at which I am most likely to turn back
          - label: What my mind will say there
            hint: Its exact words. If you fill in one box, make it this.
          - label: What I will feel in my body
          - label: My greeting, and my next movement
      - type: text
        text: |
          Now read it over and ask if you are prepared to have all that for the sake of this goal. If the honest answer is no, it is far better to learn it today. Trim the goal until the answer changes. You might only ride past the garden and look.

          Keep an eye out, too, for obstacles that are not inner at all. Having no bus fare is a problem to be solved, and no amount of greeting will shift it. The same goes for weariness that comes from an illness and gets worse after effort. That calls for rest and a different plan.
