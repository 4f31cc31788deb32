id: finding-somewhere-to-belong
framework: IPT
level: 3
concerns: [low mood, self-worth]
topics: [loneliness, purpose]
title: Finding somewhere to belong
summary: Find a group that suits the way you are, in person or from home, and become someone it knows and counts on.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: finding-somewhere-to-belong-side-by-side
    title: Company with something else to look at
    minutes: 5
    blocks:
      - type: text
        text: |
          At an event for meeting people, talk is the only thing going on. Every silence is a small failure, and you are the exhibit. If you hate that, you may have concluded that you are not a joiner.

          Now think of two people washing up. They face the same way. They can say nothing for three minutes and it is perfectly comfortable. When one does speak, the subject is to hand, and if something personal slips out, there is a saucepan to look at.

          A great many friendships have always been made like this, as a side effect of getting something done. The task tells you where to stand and when to leave. It also lets people learn what you are like by watching, so that you never have to give an account of yourself.
      - type: text
        kind: example
        text: |
          Tiernan lasted twenty minutes at a social evening for newcomers to the town. Some months later he joins a group that clears the canal bank. He is handed a rake and put next to a man in a woollen hat. In the first session they exchange the words ‘trolley’ and ‘got it’.

          By the sixth they are known as the two who do the heavy stuff. In the tenth, while both are looking at a mattress, the man mentions that his wife has left. Tiernan says that his did too. They get the mattress out.
      - type: text
        text: |
          Not every activity works. In a lecture or an exercise class, people can be side by side for years and never need each other. Look for something where you have to pass things, take turns or hold the other end.

          It is slow, and the tea break may still be an ordeal. You are allowed to go on raking through it. Writing to the organiser beforehand means that someone will be expecting you, and looking up what exists nearby is a decent first day’s work.
      - type: exercise
        kind: choose
        title: Something to do with your hands
        intro: You need only be able to put up with the activity. Many of these are free, and several can be done seated.
        question: Which could you stand for an hour?
        options:
          - A shared garden or litter pick
          - Sorting donations or packing food parcels
          - Cooking at a place of worship or community kitchen
          - A repair workshop
          - Cards, dominoes or board games
          - A sewing or knitting table
          - A choir or band, in the back row
          - Counting birds or marshalling a run
  - id: finding-somewhere-to-belong-small-job
    title: The person who stacks the chairs
    minutes: 4
    blocks:
      - type: text
        text: |
          It is possible to attend something for a year and remain a guest. Everyone is pleasant. You arrive as it starts and leave as it ends, and you have a feeling that the real group is somewhere else, among the people who know where the light switches are.

          You may be waiting to feel that you belong before you presume to help. It tends to work the other way round. Guests are looked after, and members are relied on, so the quickest way across is to be relied on for something.

          A job gives you a reason to be there in the ten minutes before and after, which is when people really talk. It gives others a reason to learn your name. And on a low evening, when you doubt that it matters whether you turn up, it supplies a plain reply, which is that you have the key to the cupboard.
      - type: text
        heading: Pick one with people in it
        text: |
          After months at the back of her temple, Tulsi offers to do the accounts. She does them at home, alone, and feels no different.

          Then she swaps to looking after the shoes at the door. She sees everybody twice. Within a few weeks she knows whose knees are bad and whose grandson is visiting, and someone has said, ‘Ask Tulsi, she’ll know.’

          The best jobs are small, regular and done in view. Offer a particular thing, as ‘Let me know if you need any help’ is always answered with ‘We’re fine.’ Take care around a task that someone has owned for twenty years, and ask to be their assistant.

          Keep it to one. Groups will load a willing person until they sink, and you came for company. If an offer feels too forward, carry one chair to the stack on your way out and see who says thank you.
      - type: exercise
        kind: plan
        title: Make yourself slightly necessary
        intro: Think of anywhere you already go, including online, and what always needs doing there.
        ifPrompt: At what moment do you usually slip away or stand idle?
        thenPrompt: Which job will you pick up or offer to take, and beside whom?
  - id: finding-somewhere-to-belong-online
    title: Would they be glad if you got better?
    minutes: 5
    blocks:
      - type: text
        text: |
          For someone with a rare condition, an unusual passion or nobody like them for fifty miles, an online group may be the first place that ever felt like home. Those friendships are real. So it makes sense to judge the group as you would any other set of friends, by how it treats you and what you are like after being there.

          Begin with whether anyone knows you. Reading for hours can feel like company while leaving you unseen. Then look at what earns warmth. Every group rewards something, whether it is helpfulness, or wit, or being the angriest or the most unwell. Over time you will supply more of whatever that is.

          The most telling thing is what happens to a member who disagrees, or whose life improves.
      - type: text
        kind: example
        text: |
          Tomasz belongs to two groups. One is for lonely men, and it was a huge relief to find. When he posts there that he had a nice chat with a woman at work, he is told that she was laughing at him. He notices that he has begun keeping good days to himself.

          The other is about keeping shrimp. When he goes quiet for a week, someone asks if he and the shrimp are all right. When he says he has been out more, they say, ‘Good, send pictures.’

          He does not leave the first at once. It understood something about him that the shrimp people do not. He keeps up with one man from it privately, and mutes the rest.
      - type: exercise
        kind: record
        title: Size up one group
        intro: Take the one where you spend most time. If this is too many questions, answer the last.
        fields:
          - label: Who there would notice my absence
          - label: What gets the warmest response
          - label: What I would not dare to post
          - label: How I feel about other people after an hour there
      - type: text
        kind: caution
        text: |
          Step away from any space that encourages self-harm, starving or giving up on life, and use ‘Need help now’ if it has got into your thinking. Be wary of anyone who wants money, private pictures or secrecy. Control can happen through a screen, and ‘When a relationship is harming you’ applies there too.
  - id: finding-somewhere-to-belong-indoors
    title: Belonging from one room
    minutes: 5
    blocks:
      - type: text
        text: |
          When you first stopped being able to get out, there were cards and visits. Then people’s lives closed over the gap. Those who come now mostly come to do something to you or for you, and ask how you are in a special voice.

          You can have a fair number of such callers and still be lonely. Being checked on is different from being part of something. What has gone is having a share in some business other than your own health, with its news and its small disputes.

          Groups are seldom unwilling to include someone at home. It does not occur to them, or they suppose that you are too ill to be bothered. It is unjust that the asking falls to you, along with the stairs and the missing buses. But they will usually need telling exactly how it could be done.
      - type: text
        kind: example
        text: |
          Zelie sang in the same choir for twenty-six years before her lungs kept her upstairs. They try propping her on a music stand by video. The sound is dreadful, and at the break she is left facing a wall.

          What works is humbler. One of the altos rings on her way home each week with a full report of who came in early. And Zelie has taken over the list, so that anyone who cannot come must ring her. They tend to stay on the line. She now knows more about the choir than the conductor does.
      - type: text
        text: |
          Things where everybody is remote often work better than being the one face on a screen. There are telephone book groups, online services of worship and games played a move a day. A library or a charity for your condition may know of some. Slow forms, like letters, have the merit of waiting until you have the strength.

          Regular beats occasional, since it saves arranging and gives you something to look towards. Even a chair moved to the window, and a wave to the same child each morning, makes you part of a street.
      - type: exercise
        kind: prompts
        title: What could come to you
        intro: Plan for the energy you have on a middling day.
        questions:
          - What were you part of, or would you like to be?
          - Which piece of it could be done from where you are?
          - Who there would be the one to suggest it to?
      - type: text
        kind: caution
        text: |
          If you have stopped wanting to hear from anyone, or most days feel pointless, tell a doctor. Ask for a home visit or a call. Many therapists also work by phone. And if it is a person who keeps you in, or turns your friends away, read ‘When a relationship is harming you’ when you are on your own.
  - id: finding-somewhere-to-belong-generations
    title: An address book full of crossings-out
    minutes: 5
    blocks:
      - type: text
        text: |
          Live long enough and you become the one who goes to all the funerals. Each takes a friend, and also a witness, someone who knew your parents or remembered you with dark hair. No new acquaintance can be that. It is understandable to feel that it is too late to start again, or not worth another loss.

          Still, a circle made only of people your own age can only get smaller. And a friend does not have to share your past in order to share your Thursday.

          What mostly keeps the generations apart is politeness. The older person thinks, ‘They can’t want to be stuck with me.’ The younger thinks, ‘I’d be intruding.’ When they do meet, it is often set up as a kindness, with one visiting and the other being visited. That can go on for years without turning into friendship.

          It turns when there is something that you both care about, and when each gets something from the other.
      - type: text
        kind: example
        text: |
          Todor is 89. The young woman next door takes his bins out and calls him Mr Petrov. One day he hears the football through her wall, and remarks next morning that her team’s defence is a disgrace.

          Now she watches at his, since he has the better chair. He catches himself giving a lecture on 1974, and asks about her job instead. It turns out that she is far from her family and has been lonelier than he has. She tells him things that she cannot tell her mother, because he is not shocked and does not pass them on.

          She has never heard of anyone he used to know. He minds that less than he expected.
      - type: text
        text: |
          Curiosity does more than wisdom here. Ask what things are like now, and hold back advice until it is wanted. Let it build slowly, and keep bank cards and wills out of it, as a true friend will expect you to.

          If you are the younger one, all this works from your end too. Either way it can start with first names.
      - type: exercise
        kind: steps
        title: From nodding to knowing
        intro: Think of someone at least twenty years from you in age whom you already see about.
        question: What could you say first, what might you ask or offer after that, and what could become a habit?
        hint: Look for a thing you both follow, grow, cook or complain about.
