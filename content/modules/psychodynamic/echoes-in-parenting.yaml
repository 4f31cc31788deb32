id: echoes-in-parenting
framework: PSYCHODYNAMIC
level: 3
concerns: [relationships, stress]
topics: [parenting, family]
title: Echoes in your parenting
summary: Notice when your own childhood is steering you, and get a clearer view of the child you actually have.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: echoes-in-parenting-their-words
    title: ‘What is the matter with you?’, in your father’s voice
    minutes: 5
    blocks:
      - type: text
        text: |
          The milk goes over for the second time, and out it comes. The words are his, and so is the little breath through the nose beforehand. You swore that you would never say it. You had not even known that you still had it.

          You learned how parents behave long before you could have views on it, in the way that you learned your accent. What you have chosen since is a second language. You may speak it well, but when you are tired or scared the first one comes more quickly. That does not make you the same parent. For one thing, you heard it.

          A child in such a scene learns both parts, the big person’s and the small one’s. When your own child makes you feel helpless, you are close to being the small one again. Stepping into the big part is the fastest way out.
      - type: text
        heading: You know how it lands
        text: |
          This suggests where the help lies. People often recall exactly what was said to them, and tell it as a funny story. What they have lost is how it felt. Getting a little of that back tends to be a better brake than any vow.

          Sofia knows that when it was said to her, she took it as a real question and lay awake trying to work out the answer. So she knows what her son needs to hear. Once the floor is mopped she tells him, ‘Nothing’s the matter with you. It was an accident, and I was too sharp.’

          Nobody ever came back to say that to her. She will probably use the phrase again, but in her house the scene now has a different ending. It can be added hours later, if you cannot manage it at the time.
      - type: exercise
        kind: record
        title: A hand-me-down phrase
        intro: Choose an everyday one. Leave it if the memory behind it is frightening.
        fields:
          - label: The words, and whose they were
          - label: What I was feeling the second before I said them
          - label: What I took them to mean when I was small
          - label: What I would have liked to hear afterwards
      - type: text
        kind: caution
        text: |
          If you fear that you might hurt your child, put them somewhere safe, step away and use ‘Need help now’. If you have hit them, or they seem afraid of you, tell a doctor or a family service today.
  - id: echoes-in-parenting-one-age
    title: Fine with tantrums, undone by whining
    minutes: 5
    blocks:
      - type: text
        text: |
          Parents differ oddly in what they can stand. One is serene through a screaming fit and sees red at a small fib. Another loved the baby years, and goes strangely cold when the child turns nine.

          Tiredness explains a great deal, and some stages are hard for everyone. But where one thing gets to you far more than it does other adults, you might ask what happened to that thing when you were the child.

          If you had to stop being clingy very early, a clinging child is showing you the very need that you shut away. You may want to silence it in them as it was silenced in you. There can even be a flash of envy, which few parents admit. ‘I would never have got away with that.’

          Ages work in a similar way. A child growing up walks you back through your own years in order, including any that you were glad to leave.
      - type: text
        kind: example
        text: |
          Sibusiso has always been easy with his daughter. This year he cannot bear the sight of her lying on the rug, humming, while there are things to be done. He hears himself calling her spoilt.

          His wife asks what he was like at eleven. He says that he was running the house by then, since that was the year his mother fell ill. He has always been proud of it. He looks at the girl on the rug, and is shocked at how small eleven is.
      - type: text
        text: |
          She can still be asked to lay the table. The difference is that he can ask in an ordinary voice, once the rest of the feeling has gone to the boy it belongs to.

          You may find no link, and there is no need to dig for one. Knowing your sore spot is useful by itself, since you can tell yourself ‘this is my one’ and go slower. If the anger ever feels close to your hands, see that your child is safe, leave the room and open ‘Need help now’.
      - type: exercise
        kind: prompts
        title: Your particular one
        intro: Stay with things you have always known. If that age holds abuse or terror for you, skip this and get a therapist’s support as your child passes through it.
        questions:
          - Which behaviour or age gets a bigger reaction from you than it earns?
          - How was that met in you, or what was life like then?
          - What is different for your child?
  - id: echoes-in-parenting-opposite
    title: Giving your child everything you needed
    minutes: 5
    blocks:
      - type: text
        text: |
          Nobody ever came to watch Shanice do anything. So she has not missed one of her son’s matches, or one training session. She stands at the rail in all weathers, calling his name.

          At fourteen he says, looking at his boots, ‘Could you maybe not come sometimes?’ She feels as though she has been slapped. She would have given anything for this.

          That last thought is the clue. She would have. He has always had it, and what he is short of is the chance to play badly with nobody looking.

          Resolving to do the opposite of your parents is an act of love, and it often does real good. But an exact opposite is still traced from the original. Those who were ruled harshly may be unable to say no. Those who grew up in chaos may timetable every hour. In each case the care is fitted to a child of thirty years ago.
      - type: text
        heading: Where you cannot bend
        text: |
          You can spot an overcorrection by its stiffness. In most matters you judge case by case. In this one, a single exception feels as if it would turn you into them. Missing one match and never coming at all seem to be the same act.

          It helps to see that your child does not have your history. An empty place at the rail meant ‘you don’t matter’ to you, because of everything else around it. To him it may mean that Mum has gone to the shops.

          Shanice skips a Tuesday. She sits in the kitchen feeling bereft, and it dawns on her that the one who is not being watched tonight, and minds, is herself. He comes home and, for once, tells her all about it.
      - type: exercise
        kind: rate
        title: A tenth of the way back
        intro: Think of your own ‘my child will never’. Nothing has to change at home today, and a vow against hitting or shaming should stay whole.
        question: How alarming is the idea of easing it a little?
        low: I could do that
        high: I would become my parent
        task: Picture one small exception. First see how you would have felt as a child. Then picture your actual child, with all that they have had from you, and ask what they would make of it.
  - id: echoes-in-parenting-good-enough
    title: ‘You’re the worst dad in the world’
    minutes: 5
    blocks:
      - type: text
        text: |
          You said that you would try to be back for bath time, and the bus did not come. Or you have said no to the rabbit. Either way a small face has crumpled, and you would do almost anything to make it stop.

          The phrase ‘good enough’ comes from Donald Winnicott, a children’s doctor and psychoanalyst. It is often taken as a consolation prize. He meant more than that. A tiny baby needs you to fit round it closely, but a growing child needs you to fit a little less well, bit by bit.

          It is in those small gaps that children find out what they can do. They learn that a wish can go unmet and the day goes on. They also learn that they can hate you for ten minutes, and that you will neither fall apart nor hit back. A parent who never disappointed could not teach that.

          This is about let-downs of a size the child can manage, from someone who is mostly there. It gives no cover to frightening a child or leaving them uncared for.
      - type: text
        heading: Why it may be harder for you
        text: |
          If you were badly let down yourself, your child’s sad face can look like your own, and you assume the same depth of pain. But much of what made yours so bad may have been that you were alone with it.

          Yong used to meet each disappointment with a present, or with so many apologies that his six-year-old ended up patting his arm. Sometimes, when neither worked, he got cross. All of these were ways of asking her to stop feeling it.

          Tonight he sits on the landing and says, ‘You really wanted me there.’ She says that he is the worst dad in the world. He stays where he is. After a while a foot comes round the door and rests against his leg.
      - type: exercise
        kind: choose
        title: What you could leave out
        intro: When your child is next disappointed in you, try staying near without your usual remedy. Holding off for ten seconds is a real attempt.
        question: How do you tend to make it stop?
        options:
          - I give in
          - I promise something bigger
          - I explain at great length
          - I apologise until they comfort me
          - I jolly them along
          - I tell them how lucky they are
          - I go away and feel terrible
