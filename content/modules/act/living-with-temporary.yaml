id: living-with-temporary
framework: ACT
level: 3
concerns: [stress, anxiety]
topics: [money, change, work]
title: When nothing is secure
summary: Count the real cost of insecure work, housing or papers, and find what you can still plan, join and keep.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: living-with-temporary-strain
    title: Worn out by a week in which nothing happened
    minutes: 5
    blocks:
      - type: text
        text: |
          The landlord did not sell. The shifts came through, in the end. No letter arrived about your case. By any outside measure it was a quiet week, and you can hardly lift your head.

          Standing on a moving bus is tiring even when it does not brake. Your legs are making small corrections the whole way. Someone in a seat has made the same journey, and may wonder what is the matter with you.

          Insecurity is work of that kind. You keep two or three futures going in your head. You stay near the phone. You are pleasant to people who have power over you, and let the damp or the short pay go unmentioned. None of this shows up as an event, so it is easy to put the tiredness down to your own weakness.
      - type: text
        kind: example
        text: |
          Sione learns each evening by text whether the warehouse wants him next day. He worked only two days last week, and is ashamed that he did nothing with the other five.

          Then he goes through one of them. He was up at five in case of a late call. He turned down helping a cousin, to stay free. He did the rent sum four ways, and reread a message to the supervisor for anything that might sound rude. He had been on duty for seven days and paid for two.
      - type: text
        text: |
          A mind that keeps scanning in these conditions is reading them correctly. The cause lies in contracts, rents and rules, and you are not being asked to think it fair or to feel peaceful.

          Naming the strain can take off one layer, the blaming of yourself. It also lets you budget. A person with a hidden second job would expect less of their evenings. If you have no strength for the list below, say ‘this is work’ the next time you check the phone.
      - type: exercise
        kind: choose
        title: The unpaid job
        intro: Mark what you have done in the past week.
        question: Which of these has insecurity had you doing?
        options:
          - Watching for a message or a letter
          - Redoing the same sums
          - Keeping myself free in case
          - Swallowing a fair complaint
          - Gathering proof and filling in forms
          - Answering ‘Any news?’
          - Looking unworried for my family
      - type: text
        kind: caution
        text: |
          A union, tenants’ group or free legal advice service may know of rights you have. If dread stops you sleeping or eating for a couple of weeks, see a doctor or a community clinic. Go too if the tiredness is new or growing, as it can have a bodily cause. You can ask first what they keep private.
  - id: living-with-temporary-horizon
    title: You can see as far as the end of March
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Shall I put Amal down for swimming lessons?’

          ‘How can we? We don’t know where we’ll be in a year.’

          ‘It’s a six-week course.’

          Salma and her husband have a tenancy until the end of March. It is November. Without noticing, they have let the fog that lies over April roll back across the whole winter.

          This happens easily. The mind goes straight to the first point it cannot see past and stands there, working through branches. If this, then that, unless the other. It feels like planning, though it never produces a plan. Meanwhile the weeks that are fairly certain go unused.
      - type: text
        heading: Draw the line
        text: |
          Ask how far ahead you can see well enough to act. It may be months. It may be until Friday, or tonight. On the near side of that line, make real plans and let yourself look forward to them.

          For the far side, look for the few things that would help in every version. You might keep your documents together, note any deadline and know whom you would ring first. Do those, and choose a date to look again.

          The rest has no answer yet. Your mind will go on asking, most likely at night. You can tell it truthfully, ‘That’s past the line,’ as often as it comes up.

          A short horizon is a real loss. Other people get to think about five years from now, and you may feel bitter that you cannot. A near plan may get broken too, and that will hurt more than having made none. Salma weighs that, and decides that she would rather her daughter had half a course and could float.
      - type: exercise
        kind: record
        title: This side and that side
        intro: Set your line where it really is, however close.
        fields:
          - label: I can see fairly well until
          - label: Something that matters to me and fits before then
            hint: If the line is tonight, a meal or a call will fit
          - label: One thing that would help whatever happens after
          - label: When I will next look further ahead
  - id: living-with-temporary-unpacking
    title: Learning the neighbour’s name anyway
    minutes: 5
    blocks:
      - type: text
        text: |
          It was going to be for three months, so Yonas did not unpack. That was two years ago. He takes a shirt from the suitcase each morning and nods to the man across the landing, who has twice asked him in for tea.

          He has his reasons. He has left places before, and knows what it is to have a good thing pulled out of his hands. If he never gets fond of this one, it cannot be done to him again. Settling might also feel like giving up on the home he really wants.

          The method does work, up to a point. It makes the day of leaving easier. But he pays for that one day on all the others, and he has now had some seven hundred of them in a waiting room.

          There is no way to belong somewhere that does not expose you to missing it. So the choice is whether you will accept a sadness later in return for a life here now. It can be made a little at a time, and you may say no to some of it.
      - type: exercise
        kind: rate
        title: Something you would miss
        intro: Think of a person, a place or a corner of your room that you have been keeping at arm’s length.
        question: How willing are you to grow fond of it, knowing that you may have to leave?
        low: I can’t afford to
        high: I’ll take the sadness too
        task: Put one thing of yours out where you can see it, or picture yourself stopping to talk to that person. When ‘What’s the point?’ comes, feel what is under it for a few moments, and leave the thing where it is.
      - type: text
        heading: Things that grow fast
        text: |
          A gardener on borrowed land sows lettuces. Look for what gives something back within weeks and costs little. Buy your bread from the same person. Hang a cloth over the ugly chair. Do someone a small favour, since being of use roots people quickly.

          You can be open about it, and you need not tell anyone your circumstances. ‘I don’t know how long I’m here’ is enough. Yonas says this in the doorway across the landing. The man says that he has been saying the same since 1998, and asks if he takes sugar.
  - id: living-with-temporary-ritual
    title: The same song in five different kitchens
    minutes: 4
    blocks:
      - type: text
        text: |
          A mother and her two boys have been moved five times in eighteen months. On the first night in each place, before any bag is opened, they sit on the floor and share an orange. Then she sings the song about the goat. The elder boy is thirteen now and groans. At the last place, when she forgot, he went out and bought the orange.

          In a settled life, your surroundings remind you who you are. The same stairs and the same faces do it for free. When they keep changing, and the changes are decided by other people, you can start to feel like a parcel.

          A ritual is a bit of sameness that you supply yourself. It joins this place to the last one, with you as the link. It is also one event in the day that happens because you say so.
      - type: text
        heading: Built to be carried
        text: |
          Routines tend to break in a move because they were leaning on something, like a certain park or a free hour at seven.

          One that travels has to need almost nothing. Tie it to waking, eating or lying down, which happen on any shift and in any town. Make it quiet enough for a shared room. Be wary of resting it on one precious object that could be lost.

          What sets it apart from a habit is that it stands for something. Combing your hair with care might mean ‘I keep my dignity’. A prayer, or a few words in your first language, might mean ‘I come from somewhere’.

          Some days it will comfort you and on others it will make you homesick. It has been kept either way. You may well have one already, and then all that is left is to do it knowingly.
      - type: exercise
        kind: plan
        title: Wherever you are
        intro: Choose something you could still do in a corridor, with no money, on a bad day.
        ifPrompt: What moment will come round wherever you are living or working?
        thenPrompt: What will you do then, and what does it stand for?
