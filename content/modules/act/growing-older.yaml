id: growing-older
framework: ACT
level: 3
concerns: [low mood, anxiety, self-worth]
topics: [change, health, identity]
title: Growing older on your terms
summary: Notice when ideas about age are deciding for you, spend your energy where you most want to, and use help to keep doing it.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: growing-older-stereotypes
    title: Sentences that end in ‘at my age’
    minutes: 5
    blocks:
      - type: text
        text: |
          When you lost your keys at thirty, you had lost your keys. Lose them at seventy-five and it is the beginning of the end.

          You learned what old people are like when you were a child, from jokes and picture books. You had no reason to object, since it was about somebody else. The ideas sat there unexamined for sixty years, and now they have started applying themselves to you. They speak in your own voice, so they pass for common sense.

          Age does bring real limits. You can usually tell a real one because it is particular: ‘This knee will not do stairs.’ It leaves room to ask if there is a lift.

          The borrowed kind is general, and mentions nothing but the number. It says that there is no point starting, that you would look ridiculous or that they will not want an old person there.
      - type: exercise
        kind: choose
        title: Heard any of these lately?
        intro: Count the ones you say as a joke, to get in before anyone else does.
        question: Which does your mind come out with?
        options:
          - I could never learn that now
          - It is not worth buying a new one
          - They are only asking me to be kind
          - I mustn’t be a nuisance
          - Romance is all behind me
          - I can’t wear that
          - Feeling like this is only to be expected
      - type: text
        text: |
          You are unlikely to get rid of thoughts so long installed. Nor do you have to disprove them by jumping out of an aeroplane. It is enough to notice one and then ask a separate question: ‘Do I want to?’ Sometimes you will not, and one pleasure of age is saying so.

          Ralph, who is eighty-one, is asked by the students next door to join their quiz team. ‘They don’t want an old fossil,’ he thinks, and has nearly shut the door. It occurs to him that this is what he would have thought of an old man when he was twenty, and that he was an ass at twenty.

          He goes, feeling like a fossil. He is no use at all on music and gets both the rivers.

          Catching a single ‘at my age’ between now and bedtime would be a good start.
      - type: text
        kind: caution
        text: |
          Do not let age explain away your health. Lasting low mood, memory changes, falls, pain and tiredness all deserve a doctor’s attention, and often have causes that can be treated. If ‘I’m a nuisance’ has become ‘They would be better off if I were gone’, use ‘Need help now’ today.
  - id: growing-older-fewer-things
    title: From eleven dishes to one
    minutes: 5
    blocks:
      - type: text
        text: |
          Every New Year for four decades, Qiu cooked eleven dishes for the whole family. Last year she managed it by starting three days ahead. She was too tired to eat, and was asleep when the children did their song.

          When strength shrinks, the first instinct is to keep everything and try harder. Giving up any one thing feels like letting the tide in. So it is all still done, with no pleasure left in any of it. Then something gives way, and people often swing to dropping the lot.

          There is a course between, and gardeners use it on old fruit trees. You cut out sound branches, on purpose, so that what sap there is goes to the ones you have picked. The important word is ‘you’. If you do not choose, tiredness or your relatives will, and they may take the very thing you would have kept.

          To pick, ask which parts you would miss doing, as opposed to miss being known for. Try to keep at least one that brings you among people.
      - type: text
        heading: Then do it properly
        text: |
          Cutting back is only half of it. The time you free is for lavishing on what remains. Give that thing your best hour of the day, and a rest before and after. You may do it better than you did when you were busy.

          This year Qiu makes only the dumplings. She makes the wrappers by hand, which she had not had time for since her twenties, and pleats each one sitting down. The other dishes are brought by her children, and the fish is overcooked. It hurts to see it, and to know that she will not make that fish again. She is awake for the song.

          One caution is that low mood also makes people give things up. Pruning leaves you keener on what is left. If nothing appeals any more, tell a doctor.
      - type: exercise
        kind: steps
        title: Last to go
        intro: Think of everything you are trying to keep up. You need cut nothing today.
        question: What would you hold on to longest? Put that first, and work down to what you could hand over with least sorrow.
        hint: Knowing the top one is most of the benefit.
  - id: growing-older-aids
    title: The stick in the umbrella stand
    minutes: 5
    blocks:
      - type: text
        text: |
          Two neighbours have much the same trouble with their legs. Roger will not be seen with a walking frame, because he values his independence. He has not been further than his gate since October. Winona has a red one with a seat, and was last heard of at a cattle show.

          Independence can mean doing things with no help. It can also mean deciding for yourself how your day goes. For most of life the two come together, and we never have to say which we meant. Later they can part, and holding to the first may cost you the second.

          The reluctance is no mere vanity. A hearing aid or a rail in the bath says that something has gone and is not coming back. Some people will indeed talk to you more slowly. And it is galling to be nagged into it by your own children, so that refusing becomes the one decision left to you.

          So leave their reasons aside, and see if you have one of your own. ‘To be safe’ seldom stirs anybody. Is there somewhere you want to get to, or someone whose jokes you want to hear? Then the question is whether that is worth feeling conspicuous for.

          Winona felt a hundred years old on her first outing, and went after dark. The feeling still comes when she sees herself in shop windows. She is generally on her way somewhere at the time.

          Help from people works in the same way. You stay in charge by saying exactly what you want done, and what you would like left for you. A helper who frightens you or takes over your money is another matter, covered in ‘When a relationship is harming you’.

          Have any aid properly fitted, since a borrowed one of the wrong height can cause a fall, and allow some weeks to get used to it.
      - type: exercise
        kind: rate
        title: Seen with it, on the way to something
        intro: Think of an aid or a kind of help that you have been refusing, or dread needing.
        question: How willing are you to feel what using it would bring up?
        low: I would sooner stay at home
        high: Willing, for what it gets me
        task: Picture yourself using it where someone you know can see. Let the pang come. Then keep the picture moving until you have arrived where you wanted to be, and stay there a little. You are agreeing to nothing by this.
  - id: growing-older-passing-on
    title: It isn’t written down anywhere
    minutes: 5
    blocks:
      - type: text
        text: |
          Asked what wisdom they have to hand on, most people go blank. What you know best has stopped feeling like knowledge. You can tell by the sound when the oil is hot enough. You know who everyone is in the brown photograph, how to calm a horse or how to get through the first winter alone.

          Later life can put you always on the receiving end, being visited and asked how you slept. Passing something on turns the traffic round for a while. It needs no grandchildren and no great career.

          The usual disappointment comes from offering conclusions. Advice is what is left when the story has been boiled off, and the young have little appetite for it. They take more readily to a thing they can do, or to the tale of how you once got it badly wrong.

          It also has to meet a want, and the person who wants it may not be the one you had in mind.
      - type: text
        kind: example
        text: |
          Wim had always meant his grandson to learn how to sharpen tools. The boy was polite and looked at his phone. Wim put the stones away, and felt for some weeks that he came from a country that no longer existed.

          It is the woman who comes to do his feet who mentions that her garden shears are useless. He tells her to bring them. The hard part is keeping his own hands in his lap while she does it badly. On her third visit she says, ‘Oh, it sort of goes quiet when the angle’s right.’ That is what he was told in 1958.
      - type: text
        text: |
          Offering means risking a shrug, and what is taken will be changed. They will put the wrong cheese in it. Your part ends at holding it out, and that is worth doing however it is received.

          With no taker in view, you can still write the names on the back of one photograph, or talk for two minutes into this phone.
      - type: exercise
        kind: record
        title: One thing worth handing over
        intro: Think small and practical. What do you wince to see done wrong?
        fields:
          - label: Something I know or can do
          - label: Who or what taught me
          - label: The knack that the instructions leave out
          - label: Who might have a use for it
