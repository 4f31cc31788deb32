id: talking-to-a-professional
framework: IPT
level: 2
concerns: [low mood, anxiety, stress]
topics: [health, communication]
title: Talking to a professional
summary: Tell when it is time for more help than an app can give, choose whom to approach, and say what they need to hear.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: talking-to-a-professional-signs
    title: Am I bad enough to bother anyone?
    minutes: 5
    blocks:
      - type: text
        text: |
          The line for ‘bad enough’ has a way of staying a little beyond wherever you are. You would get help if you could not work. Then you cannot work, and you would get help if you could not get up.

          Things slide slowly, and each week is compared only with the one before. Low mood also has a vote, and it always says that others need the appointment more. So your own sense of deserving help is a poor guide.

          Plainer measures serve better. Trouble that has hung about for a couple of weeks is worth taking to a doctor or a therapist. So is anything that gets in the way of eating, sleeping, work or company, or that your own efforts have not shifted. There is no mark to reach, and wanting to go is reason enough.
      - type: text
        kind: caution
        text: |
          Some things should not wait. If you are thinking of suicide, or of harming yourself or someone else, open ‘Need help now’. In immediate danger, call your emergency services.

          Get medical help today if you are taking hardly any food or water, are going days with almost no sleep, or have begun to hear or see things that others do not.
      - type: text
        heading: Borrow a longer view
        text: |
          Louisa has been doing everything right. She walks, keeps a journal and reads lessons like this one. She takes the lack of progress to mean that she should try harder. Then a cousin who has not seen her since last summer comes to stay, and on the first night asks, ‘How long have you been like this?’

          Louisa starts to say a few weeks, counts back, and gets to ten months.

          An app cannot examine you, ask a second question or notice that you look worse. Some causes of exhaustion and dread are physical, and need a test to find. You do not have to work out beforehand whether it is serious, since that is what the appointment is for.

          If booking is too big a step today, find out how it is done, or ask someone to sit with you while you do it.
      - type: exercise
        kind: plan
        title: A line that stays put
        intro: Nobody reads or responds to what you write here, so tell a person as well. If you are already past the line, put the next time the clinic opens.
        ifPrompt: What date, or what change in your daily life, will mean it is time?
        thenPrompt: Whom will you contact, and how?
  - id: talking-to-a-professional-who-does-what
    title: So many job titles beginning with ‘psych’
    minutes: 6
    blocks:
      - type: text
        text: |
          ‘You should talk to someone’ is easy to say. Then you search, meet a dozen titles, and close the page. The names and routes vary between countries, but the main jobs are few.

          - A family doctor or clinic nurse can look for physical causes, talk through treatments and refer you on. This is often where notes for work or study come from.
          - A psychiatrist is a medical doctor who specialises in mental health, often seen when things are severe or complicated.
          - Psychologists, therapists and counsellors offer regular talking sessions. Some teach skills and some explore patterns. In most places they do not prescribe.
          - Social workers and advice services help with housing, money and care.
          - A peer group is made up of people with a similar trouble. It is often free, and gives company and know-how, though it cannot assess or treat you.

          In some countries anyone may call themselves a therapist or a coach. Look for a licence, or a place on a professional register that you can check.
      - type: text
        heading: When the first door disappoints
        text: |
          Knowing who does what can save you from a common disappointment. Lorcan works himself up for months to see a doctor, hoping at last to tell the whole story. He gets ten minutes, a blood test and a leaflet. He decides that he has tried getting help and it does not work.

          The doctor had done a doctor’s part. The long conversation was at the number on the leaflet, which he finds in a coat the following spring. He ends up with a counsellor every other week and a men’s group in a football clubhouse, and would not swap either for the other.

          You do not have to choose perfectly. If in doubt, start with a general doctor, or with whoever is easiest to reach. Before you leave, ask, ‘If you’re not the right person for this, who is?’
      - type: exercise
        kind: choose
        title: Which door first?
        intro: Start from what you most want. Looking up one local name can be left for tomorrow.
        question: What would help most at present?
        options:
          - A doctor, to check my health and hear the options
          - A therapist, for time to work on it properly
          - A peer group, to meet people who know what it is like
          - An adviser, for the practical mess behind it
          - A service at my work or college, because it is nearest
          - Someone I saw before and got on with
  - id: talking-to-a-professional-playing-down
    title: ‘Oh, not too bad, doctor’
    minutes: 7
    blocks:
      - type: text
        text: |
          For the appointment, Laila washes her hair for the first time in twelve days. She smiles, apologises for taking up time, and says that she has been a bit tired. The doctor sees a clean, pleasant woman who is a bit tired.

          A lifetime of manners takes over in that room. You may also be hoping that a professional will see through them. But they have a few minutes and no idea what you are usually like.

          Facts hold up better than adjectives, which shrink as you say them. ‘Not sleeping brilliantly’ could mean anything. ‘Awake from three, five nights a week, since May’ cannot be misheard. Describe a bad day, even if today is a better one, and put the hardest thing first.

          Be as plain about alcohol or drugs, and about any thoughts of suicide or self-harm. If you have those thoughts at present, use ‘Need help now’ without waiting for the appointment.

          Laila goes back with it written down. When her voice goes, she hands over the paper.
      - type: exercise
        kind: record
        title: A note to take in
        intro: Nobody checks this, and the app does not pass it to your doctor. You can read from it or show the screen.
        fields:
          - label: The main trouble, and since when
          - label: What a bad day is like, and how many I have in a week
          - label: What I can no longer do
          - label: What I am hoping you can help with
      - type: audio
        title: What brings you in today?
        script:
          - say: Try this where you can speak freely, and not when driving. Have your eyes open so you can see your note. End it there if it upsets you.
            pause: 4
          - say: You have sat down, and you are asked what brings you in. Begin with, I am here about my mental health. Then say the main thing.
            pause: 20
          - say: Did, a bit, or, probably nothing, creep in? Say it again without them.
            pause: 20
          - say: Now you are asked how it affects your days. Give one real example.
            pause: 20
          - say: Suppose they seem to be wrapping up too soon. Try saying, I think I have made it sound better than it is.
            pause: 12
          - say: You can use that sentence at any point, even with your hand on the door.
            pause: 4
  - id: talking-to-a-professional-your-questions
    title: You get to interview them too
    minutes: 5
    blocks:
      - type: text
        text: |
          By the time you reach a therapist, you may be so grateful to be seen that questions seem rude. But unasked ones have a way of ending the work. People vanish after three sessions because the money has run out, or spend months avoiding the real subject because they are unsure who will hear of it.

          A good professional expects to be asked, and how they take it is your first sample of what they are like.
      - type: text
        heading: Money and privacy
        text: |
          Find out what a session costs, what happens if you miss one, and roughly how many they have in mind. Say what you can afford. Some have lower fees, or know a charity or training clinic that does. If it is free, ask how many sessions you get.

          What you say is normally confidential, with limits. These usually concern serious danger to you or someone else, the safety of a child or vulnerable adult, or a court order. Rules differ from place to place. Ask who sees the notes, and what an employer, insurer or relative could be told.

          Kamil lives in a small community, and his counsellor knows his aunt. Before saying anything else, he asks what would happen if they all met at a wedding. She has a clear answer, and offers him a colleague in the next town. He takes the colleague.
      - type: text
        heading: Whether you suit each other
        text: |
          Ask what happens in a typical session, and whether they have worked with your sort of trouble. If your faith, race, sexuality or disability matters to you here, ask about that too.

          Feeling awkward at first is usual. After two or three meetings, though, you should feel listened to and able to say ‘no, that’s not it’. If you do not, you can tell them or ask for someone else, and it is worth asking even in a free service. All of these questions can go in an email, if that is easier than a face.
      - type: exercise
        kind: steps
        title: Your questions, in order
        intro: You may only get to one or two, so rank them.
        question: What do you need to know, starting with whatever might make you hold back or drop out?
      - type: text
        kind: caution
        text: |
          If someone checks your phone or post, tell the service how to reach you safely, and ask to be seen alone. ‘When a relationship is harming you’ has more.
  - id: talking-to-a-professional-waiting
    title: You asked for help and got a place in a queue
    minutes: 5
    blocks:
      - type: text
        text: |
          It took everything you had to ask, and the letter says five months. That is a real blow, and an unfair one. The length of a list reflects how few staff there are. It is no measure of how much your trouble matters.

          Something else tends to happen at this point. The people around you hear that you are ‘getting help’, and relax. You may stop confiding in them too, saving it all for the expert. So you can end up with less support on the list than you had before you joined it.
      - type: text
        kind: example
        text: |
          Six weeks after his referral, a man notices that his brother has stopped ringing. He sends a message: ‘Nothing has actually started, and it won’t until about March. Could you keep up the Sunday calls until then?’

          His brother had thought that he was being tactful. The calls resume. The man also tries a free drop-in, which he dislikes, and an online group, which he keeps. When he rings the clinic to check on his place, he learns that they have his old address.
      - type: text
        text: |
          People find it easier to say yes to a stretch with an end. Spread it over two or three if you can, each with a small part. Where there is nobody to ask, a peer group, a listening line or a regular review with your doctor can be the fixed point.

          Keep in touch with the service as well. Ask whether you can be offered cancellations, whether there is anything to join meanwhile, and whom to tell if things change. Some lists drop people who miss a letter, so get help with the post if you tend to leave it.

          Do not be afraid of feeling a little better in the meantime. It would not make you a fraud, and you can still go. Today, one message like his would be plenty.
      - type: exercise
        kind: record
        title: Until it starts
        intro: Keep the details in one place for a day when you cannot think.
        fields:
          - label: When I will check on my place, and how
          - label: Who needs to know that I am still waiting
          - label: One regular contact to see me through
          - label: The doctor or clinic I can go back to
      - type: text
        kind: caution
        text: |
          You were placed on the list as you were that day. If you get worse, tell your doctor and the service, as it may change how soon you are seen. For thoughts of suicide or self-harm, go to ‘Need help now’ at once.

          Lean only on people you feel safe with. If someone close frightens you, ‘When a relationship is harming you’ points to other help.
