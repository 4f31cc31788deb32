id: a-sudden-loss
framework: IPT
level: 3
concerns: [low mood, stress]
topics: [grief, family]
title: When a death was sudden
summary: Make some sense of the disbelief and the questions, and get people beside you for what has to be faced. You will not be asked to go over how they died.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: a-sudden-loss-disbelief
    title: But they had a dentist’s appointment on Friday
    minutes: 5
    blocks:
      - type: text
        text: |
          Their cup is by the sink. A parcel they ordered is still on its way. You know what has happened, and may have told thirty people, and yet at six o’clock you listen for the door.

          Knowing a fact and expecting it are separate. You have thousands of small habits built around this person, and with no warning, none of them has begun to change. Each has to find out for itself.

          So you may feel unreal, or strangely efficient, or unable to cry. That says nothing about how much you loved them, and you do not have to force it to sink in.

          With no goodbye, the last ordinary exchange can take on a terrible weight. Tara’s last words to her brother were about a blocked drain. For weeks she is ashamed of it. Then a friend who knew them both says, ‘You two talked like people who had years. That’s what being close sounds like.’

          The same friend comes round most evenings and does very little. At this stage that is often the most useful thing, a person nearby who puts food in front of you and does not mind hearing ‘I can’t believe it’ again.
      - type: audio
        title: Only this room, for a minute
        script:
          - say: Please do not listen while driving. It may be best to keep your eyes open. Stop if you feel worse or further away.
            pause: 4
          - say: You do not have to understand anything for the next minute. Put a hand on something near you, and find out whether it is warm or cool.
            pause: 12
          - say: Look at one plain object. Say what it is, and its colour.
            pause: 12
          - say: Think when you last had something to drink or eat. That might be the next thing.
            pause: 10
          - say: Now say the name of one living person you could be quiet with.
            pause: 10
      - type: exercise
        kind: choose
        title: What someone could do
        intro: You could show this screen to a person in place of explaining.
        question: What would help in the next day or two?
        options:
          - Sit with me, with no need to talk
          - Stay the night
          - Ring at the hour when they used to come home
          - Do the driving, as I cannot concentrate
          - Bring something easy to eat
          - Leave their things exactly where they are
          - I don’t know, but keep asking
      - type: text
        kind: caution
        text: |
          If you feel that you cannot stay alive without them, use ‘Need help now’ and tell someone near you.
  - id: a-sudden-loss-why
    title: Reading the story backwards, looking for why
    minutes: 6
    blocks:
      - type: text
        text: |
          After a death with no warning, many people turn detective. They go through messages and dates, looking for the point where it could have gone differently. It is a form of love, and some of it is useful. A doctor or an official report may be able to answer certain questions, and you are entitled to ask.

          But often a why is left over that no fact will meet. Then the search tends to settle on the nearest suspect, which is you. Guilt at least offers a world in which someone was in control. It can be easier to bear than the idea that nobody was.

          The search has a flaw, though. You are reading the story backwards, knowing which detail mattered. At the time, that detail was one among hundreds, on a day like any other. This holds after a suicide as well, which seldom has a single cause and cannot be traced to one conversation.
      - type: text
        kind: example
        text: |
          Whenever Vidal says that he should have known, people say, ‘You mustn’t think that.’ So he goes on thinking it, alone.

          One day he asks his wife’s oldest friend to let him get to the end without stopping him. She does. Then she says, ‘I had lunch with her that week. I’ve been thinking it was me.’

          It has never crossed his mind to blame her. He can see at once that she could not have known. He is not yet able to say the same for himself, but they now have the question between them, and some days they talk about other things to do with her.
      - type: text
        text: |
          People in one family may arrive at different explanations, and need not agree. Many come in time to a partial one that ends, ‘and the rest I will never know.’ Asking less often is no desertion. It can leave room for the life, which was much longer than its last day.

          Reading this may be all that you want to do for now.
      - type: exercise
        kind: prompts
        title: Someone to not know with
        intro: Leave the events themselves aside. If you are pulled into replaying them, stop and look at what is around you.
        questions:
          - Who could hear your question without hurrying to answer it?
          - What is one thing you know for certain about the person, from any time in their life?
      - type: text
        kind: caution
        text: |
          If you did have some part in what happened, that is too heavy to carry alone, and a therapist can hear it. When blame turns into feeling that you deserve to suffer or die, please go to ‘Need help now’ without waiting.
  - id: a-sudden-loss-asked-how
    title: When the first thing they say is ‘What happened?’
    minutes: 5
    blocks:
      - type: text
        text: |
          It comes at the school gate and in the cereal aisle. Mostly it is shock speaking. Sometimes the person is looking for a reason why it could not happen to them, which is what lies behind ‘Had he been ill?’ or ‘Was she a smoker?’

          A direct question has a strong pull, and you may find that you have answered before deciding to. Then they go on with their shopping, and you are left back in the worst day of your life.

          You do not owe anybody the story. It helps to have a sentence so well worn that you can say it without going there in your mind. It might give no cause: ‘It was very sudden, and I don’t go into it.’ Or it might name the cause and close the door in the same breath.

          Where a death involved suicide, drugs or violence, you may fear that they will be judged. Some people find that saying it plainly is a relief, and brings out others who have been through the same. Some keep it for a few. Either is all right. Declining tends to be easier to live with than a made-up cause, which has to be kept up.
      - type: exercise
        kind: plan
        title: A sentence to stand behind
        intro: Write only what you would say, with no details of the death. Leave it if even that is too near today.
        ifPrompt: Where are you most likely to be asked?
        thenPrompt: What will you say, and how will you end it if they press?
      - type: text
        heading: Turning it towards the person
        text: |
          Zandile’s son died at 24. She gets tired of his whole life being treated as the lead-up to one night. Her answer becomes, ‘I don’t talk about how. I’d love to talk about him, though. Did you know him at school?’

          Some people are flustered and get away. One tells her about a time he carried her little brother’s bike home, which she had never heard.

          A friend can spread the word that you do not want to be asked. It is worth telling close family what you are saying, too. Children in the family are a different case. They need a true account in simple words, before they hear one elsewhere, and a bereavement service can help you find them.
      - type: text
        kind: caution
        text: |
          If somebody is using threats to make you talk or keep silent, a prepared line is not enough. See ‘When a relationship is harming you’.
  - id: a-sudden-loss-officials
    title: Bring someone to hold the pen
    minutes: 5
    blocks:
      - type: text
        text: |
          At the time when you can least follow a sentence, you are sent a great many. A sudden death may bring police, a medical examiner or a court, on top of the bank and the landlord. Nothing was left in order, because nobody knew. And each new voice on the phone needs you to say it again.

          Shock is hard on memory. You can nod through a meeting and come out with nothing. So a second person is a practical need, as an interpreter would be.

          The best one is often a step back from the loss. Your closest relatives are as stunned as you are. Think of the brisk cousin, or the colleague who is no good at feelings and has been wishing that there were something to do.
      - type: text
        kind: example
        text: |
          After her partner’s death, Trinh has a carrier bag of unopened letters. A neighbour, whom she has always found a bit much, asks if she can help. Trinh hands her the bag.

          The neighbour comes on Tuesdays with a notebook. She waits on hold, explains the situation, and passes the phone over only for Trinh to give permission. At meetings she asks the same things every time. What happens next? By when? Whom do we ring?

          Of the whole bag, three letters turn out to be urgent.
      - type: text
        text: |
          Reports about the death can hold details that you cannot unread, and may arrive without warning. You can ask to be told before anything is sent. Someone else can read it first, or a doctor can go through it with you, or it can stay sealed.

          Inquiries may take many months, and often answer narrower questions than yours. Ask whether there is a family contact or free legal advice. Put off large decisions where you can, and sign nothing that you have not understood.

          Today’s step could be a message of six words: ‘Could you help me with forms?’
      - type: exercise
        kind: record
        title: The next official thing
        intro: Only the next one. Close this if it starts to bring the day itself back.
        fields:
          - label: The call, letter or meeting
          - label: Who could be beside me
          - label: What I want them to do
            hint: Take notes, do the talking, read it first, get me home
      - type: text
        kind: caution
        text: |
          Decisions and bank codes stay with you. Do not ask anyone who pressures or frightens you, and if a helper starts taking over, read ‘When a relationship is harming you’.
  - id: a-sudden-loss-others
    title: A room where nobody gasps
    minutes: 6
    blocks:
      - type: text
        text: |
          Even good friends flinch. You see it, and you start trimming what you say to what they can stand. After some months you may feel that you now live in a different country from everyone you know.

          Other people live there too. There are groups for those bereaved by suicide, by road crashes, by drugs, by violence and by sudden illness, and for parents, partners and siblings. Among them, the fact that silences every other room is the thing you have in common. That leaves you free to talk about the rest, and even to laugh.

          A common fear is that you will be crushed by their stories. It can be too much, especially early on. Ask beforehand who leads the group, whether you may only listen, and whether people are asked to leave out details. Many organisations can offer one person on the phone instead.
      - type: text
        kind: example
        text: |
          Tyler, whose father died in an accident at work, first tries a general bereavement group. The others are kind, and forty years older, and talk about hospices. He envies them their goodbyes and does not go back.

          It is half a year before he tries a call for young adults who have lost someone suddenly. He keeps his camera off. A woman says that she still panics when anyone is ten minutes late, and he finds that he has unmuted himself to say, ‘Yes.’ She is four years on, and has been on holiday. He had not known that was possible.
      - type: text
        heading: When to look for treatment as well
        text: |
          Sometimes the manner of a death stands in front of the grief. See a doctor or a therapist if, after a month or so, pictures or nightmares keep breaking in, you are always on guard, or you avoid more and more. Go sooner if you cannot manage daily life or are relying on drink or drugs.

          Ask for someone trained in traumatic bereavement. There are therapies meant for it, and it is never too late to ask. For thoughts of ending your own life, ‘Need help now’ is the place to go at any hour.
      - type: exercise
        kind: steps
        title: Towards one person who knows
        intro: A doctor, funeral director or faith leader may know what exists near you. A friend could do the searching, which spares you what a search can turn up.
        question: What are your next two or three moves, beginning with the easiest?
        hint: Saving a name for later counts as one.
