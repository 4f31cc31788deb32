id: loving-someone-who-struggles
framework: DBT
level: 3
concerns: [relationships, stress]
topics: [caring, family, partners]
title: Loving someone who is struggling
summary: Stay steady beside someone in distress, offer help they can use, raise the idea of treatment and know what to do if you fear for their life.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: loving-someone-who-struggles-staying-steady
    title: Keeping one foot on the bank
    minutes: 5
    blocks:
      - type: text
        text: |
          Distress is catching, and most of all from those we love. When Nour’s twin sits sobbing on the kitchen floor, Nour’s own chest goes tight. She hears herself talking fast, offering tea, a walk, reasons why it will be all right. Her sister says, ‘Sorry, I’m upsetting you,’ and tries to stop.

          Much frantic helping is an attempt to end our own discomfort. The other person senses that they need to feel better quickly, for our sake, and now they have two people to look after.

          Steadiness can be catching too. You do not have to feel calm to offer it. It comes from keeping part of your attention on yourself, and from giving up the job of making the feeling stop. You can try that out while nobody needs you.
      - type: audio
        title: Some for them, some for you
        script:
          - say: Choose a quiet time for this, away from any driving. Lower your gaze or keep looking about, eyes open if you prefer. If it hurts too much, end it there.
            pause: 5
          - say: Notice what is holding you up, and the places where your body meets it.
            pause: 12
          - say: Now think of the person beside you, on a middling bad day. Leave the worst days out of it.
            pause: 12
          - say: Feel any pull to lean in and fix things. Then find your own back again, and your own weight.
            pause: 18
          - say: Say to yourself, this is their feeling, and I can keep it company.
            pause: 12
          - say: Go to them, and come back to yourself, a few times over.
            pause: 25
          - say: Let the picture fade, and notice where you are.
            pause: 5
      - type: text
        text: |
          The next time, Nour sits down on the floor with her back against the cupboard. She says, ‘I’m here,’ and then very little. The crying goes on for longer than before, and afterwards her sister talks.

          Some days you will have no steadiness to lend. ‘I can sit with you for ten minutes’ is an honest offer.
      - type: exercise
        kind: choose
        title: Your foot on the bank
        intro: Pick what you could do without the other person noticing.
        question: What might keep you steady beside them?
        options:
          - Sitting down and leaning back
          - Speaking at half my usual speed
          - Holding a warm cup
          - Counting to five before I reply
          - Silently naming my own feeling
          - Knowing who I will talk to afterwards
      - type: text
        kind: caution
        text: |
          If worry about them has been spoiling your own sleep, work or mood for weeks, see a doctor or a therapist on your own account.
  - id: loving-someone-who-struggles-listening-or-ideas
    title: Every suggestion gets a ‘Yes, but’
    minutes: 4
    blocks:
      - type: text
        text: |
          ‘I can’t face going in tomorrow.’

          ‘Could you talk to your manager?’

          ‘She’s useless.’

          ‘What about looking for something else?’

          ‘When would I have the energy?’

          ‘Well, I don’t know what you want me to say.’

          Both people leave this feeling rejected. Prosper has offered his best ideas and had them all thrown back. His partner has said that she is miserable and been given homework.

          A person in trouble may need to have it understood, or to have it changed. Most need both in the end, though seldom in the same minute, and usually in that order. Advice that comes too soon suggests that the problem is easy. So they explain why it is hard, and that is all a ‘Yes, but’ is.

          The opposite mistake exists too. Someone who wants to know which form to fill in can be maddened by sympathy. Since you cannot reliably tell from outside, ask.

          On another night, Prosper tries, ‘Do you want to think about what to do, or do you need to tell me how awful it is?’ She says, ‘Awful, please.’ It takes a quarter of an hour. He has three excellent ideas during that time and lets them all go by.
      - type: text
        heading: If they say listening
        text: |
          Then it has to be the real thing, without advice dressed up as ‘Have you thought of’. Ask what the worst part is. It may feel as if you are doing nothing, but they were alone with it and now they are less so. ‘Helping someone feel heard’ has more on how.

          If they do not know which they want, begin with listening. And if you forget to ask, the second ‘Yes, but’ is your reminder. You can change course on the spot: ‘I’ve gone into fixing. Carry on.’
      - type: exercise
        kind: prompts
        title: The question, in your own voice
        intro: A stock phrase soon grates, so find one that sounds like the two of you.
        questions:
          - How would you ask this person which kind of help they want?
          - Which do you tend to give unasked, and how do they usually react?
      - type: text
        kind: caution
        text: |
          Offering to listen does not mean agreeing to be insulted or intimidated. However unwell someone is, if you are scared of getting it wrong, read ‘When a relationship is harming you’.
  - id: loving-someone-who-struggles-not-taking-over
    title: It would be quicker to do it for him
    minutes: 5
    blocks:
      - type: text
        text: |
          It happened one kindness at a time. When her son came home from university unwell, Oyelaran rang the college for him. Then she took on his washing, his appointments and his replies to friends. A year later she is running two lives, and he asks her whether he is hungry.

          In the worst stretch of an illness, being carried may be exactly what a person needs. The difficulty is that emergency arrangements have no end date. Each job you take is one they no longer get to find that they can do. And under the love, they may hear a message that you do not think they can.

          Worn-out helpers often swing to the other extreme, and announce that from now on he must do it all himself. That fails, and they take everything back.
      - type: text
        heading: The ground in between
        text: |
          Between doing it for someone and leaving them to it, there are several stops. You can do it together. You can start it and let them finish. You can sit nearby while they do it, or only ask afterwards how it went. Look for the least help with which the thing can happen.

          Talk about it first, so that it does not feel like being dropped, and let them choose the job. Her son picks booking his own appointments. She sits on the stairs while he rings. He mumbles, and accepts a time that clashes with something, and she has to hold on to the banister. He rings back and changes it himself.

          Expect it to go up and down, with more help in bad weeks. Keep hold of anything where a failure would be dangerous. Some people will always need certain things done for them, and can still be the one who decides how.
      - type: exercise
        kind: steps
        title: What might go back
        intro: List a few things you now do that used to be theirs. Seeing the list may be as far as you get today.
        question: Which could be handed back first, which later, and with how much help?
      - type: text
        kind: caution
        text: |
          If you do these things because of threats or rages when you don’t, stepping back could put you at risk. Get advice first, starting from ‘When a relationship is harming you’.
  - id: loving-someone-who-struggles-hearing-no
    title: ‘I’m not going to see anybody’
    minutes: 5
    blocks:
      - type: text
        text: |
          You have worked up to it for weeks, and it is over in four seconds. The natural next move is to argue. But most people are in two minds about getting help, and when you take one side they are left to voice the other. Each round gives them more practice at saying why they will not go.

          You have the best chance at a quiet time, well away from any quarrel, where ‘You need help’ is an insult. Mention what you have seen, without naming a condition. Say that you are worried, and suggest one small thing.

          Norbert does it in the car. ‘You’ve not been fishing since March, and I hear you up at night. I’m worried. Would you see the doctor, once?’ His brother says no.

          ‘All right. What puts you off?’

          It is a mile before the answer comes. ‘They’d take my licence.’
      - type: text
        heading: A no has something in it
        text: |
          It may be cost, shame, a bad experience or a belief that nothing would work. You will only be told if you ask in order to understand, and do not pounce on the reply.

          Norbert says that he can see why that would scare him. He offers to find out what the rules are, and asks if he may bring it up again in a few weeks. He gets a shrug.

          An adult is allowed to refuse, even unwisely, and accepting that is painful. It leaves you free to go on being their brother or friend, instead of a campaign. People do sometimes go months later, and it is easier if going does not mean losing an argument.

          Meanwhile you can be honest about what you can manage, and get support for yourself. Where their life may be at risk, or they have lost touch with reality, do not wait for a yes. Use ‘Need help now’.
      - type: exercise
        kind: record
        title: Ready for either answer
        intro: This could be said aloud or put in a note.
        fields:
          - label: One or two changes I have seen
          - label: The small step I would suggest, and what I can offer
          - label: My guess at what puts them off
          - label: What I will say if it is no
      - type: text
        kind: caution
        text: |
          Do not raise this with someone who might turn on you for it. Illness is no excuse for abuse, and you need not wait for them to get treatment before reading ‘When a relationship is harming you’.
  - id: loving-someone-who-struggles-urgent-help
    title: If you think they might end their life
    minutes: 6
    blocks:
      - type: text
        kind: caution
        text: |
          If someone has already harmed themselves, is about to, or has gone missing after saying that they might, call emergency services now. ‘Need help now’ is there for worried friends and family as well.
      - type: text
        text: |
          Often it is less clear than that. They talk of being a burden, or seem to be saying goodbye, or something in you has gone cold. Ask them, in plain words: ‘Are you thinking about suicide?’ Asking does not put the idea into a person’s head. Many are relieved that somebody can bear to say it.

          If the answer is yes, thank them for telling you, and listen without arguing. Ask whether they have a plan, and whether they feel they might act on it soon. If so, or if you cannot tell, treat it as an emergency.

          Stay with them, or on the line, as long as you are safe yourself. Move anything dangerous out of reach if you safely can.

          If they have the thoughts with no intent to act now, they still need more than you. Ring a crisis line or their doctor together, today.
      - type: text
        heading: ‘Promise you won’t tell’
        text: |
          This is where loving people get stuck. When her closest friend says it, Paz answers, ‘I can’t promise that. You matter too much. You can choose who we ring, and I’ll stay while we do.’

          Her friend is angry, and is cool with her for some weeks. Paz never finds out what would have happened otherwise. You do not need to be certain in order to call, since judging the risk is the job of the people who answer.

          One person cannot keep watch day and night, and what another person does is never wholly in your hands. Bring others in, and find someone to talk to yourself afterwards. If this is close to a loss of your own, leave the exercise and seek out some company.
      - type: exercise
        kind: steps
        title: Who you would call
        intro: Prepare this on a calm day. Nobody reads what you write here, so it cannot summon help.
        question: Who would you contact, in order, and where is each number kept?
        hint: Saving one crisis line in your phone is a good beginning. Keep the person’s address with it.
      - type: text
        kind: caution
        text: |
          If someone threatens suicide to stop you leaving or to make you obey, pass it to emergency services. You do not have to stay or give in. ‘When a relationship is harming you’ can help with your own safety.
