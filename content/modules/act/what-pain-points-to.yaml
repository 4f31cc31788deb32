id: what-pain-points-to
framework: ACT
level: 2
concerns: [low mood, anxiety]
topics: [purpose, emotions]
title: What the hurt says you care about
summary: Find what you care about behind an everyday hurt, and do something for it, without having to be glad that you were hurt.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: what-pain-points-to-other-side
    title: Why that remark and none of the others?
    minutes: 5
    blocks:
      - type: text
        text: |
          In one week, Irfan is told that his parking is terrible, that his shirt is a mistake, and that he was a bit sharp with the new apprentice. He laughs at the first two. The third is still with him at four on Sunday morning.

          Hurt is choosy. Most of what could wound you bounces off, and what gets through has usually landed on something you care about. Irfan had a foreman who made his own first year a misery. It matters a great deal to him that a beginner should feel safe asking questions.

          Lying awake, he has not thought of that once. He has been busy with whether the remark was fair, and with why he is so thin-skinned. Those are the two usual roads, and both go in circles. Asking what the hurt is guarding leads somewhere he could act on Monday.

          You can turn most painful feelings over in this way. Under loneliness there may be a love of company. Under dread about a friend’s test results there is the friend.
      - type: text
        heading: If you get ‘I care too much what people think’
        text: |
          That is a criticism dressed as an answer, so go a step further. What did you hope they would see? Someone stung by a cool response to her cooking may find that she cares about making people feel looked after. You will know you are there when the answer is something you would not want to be cured of.

          Some pain has no message. Low mood can settle on you through illness or exhaustion, and a feeling that yields nothing after a minute or two can be left unturned.
      - type: exercise
        kind: prompts
        title: Turn it over
        intro: Use a small sting from the past week or so. This is no place for your deepest wounds, and if one starts to open, stop and find something to do with your hands.
        questions:
          - What hurt, and which part of it hurt most?
          - What would a person have to care about, to be hurt by exactly that?
      - type: text
        text: |
          The sting will probably be the same size afterwards. You may think a little differently of the person who has it.
  - id: what-pain-points-to-the-offer
    title: The stranger who can take it all away
    minutes: 5
    blocks:
      - type: text
        text: |
          A stranger sits down beside you on the train and makes an offer. That worry you carry about can be gone by the next station, for good. There is one condition. You will also stop caring about whatever it concerns.

          Josefa’s son works on a fishing boat, and she is uneasy whenever the wind gets up. She would give a lot for a quiet mind. So she pictures it properly. A gale is forecast, and she turns the page. He rings to say he is safely in, and she feels what she would on hearing that a parcel had reached a neighbour.

          ‘Certainly not,’ she says. She is surprised by how fast it comes.

          The wind still bothers her. But until now the unease had seemed like a fault in her, which a more sensible mother would have fixed. Having turned down the only complete cure, she holds it as something nearer to a running cost.
      - type: text
        heading: People do take the deal
        text: |
          It is rarely signed all at once. You stop applying, and say you were never ambitious. You keep new friends at a distance from which they could not be much missed. It works, and the price shows up later as a flatness that is hard to trace.

          If you are tired enough to be tempted, there is no shame in that. It tells you how heavy things have been. And now and then the deal is a bargain. You might happily give up caring what a former classmate thinks of your kitchen.

          Be careful not to run the logic backwards. Caring brings some pain, but more pain does not prove more love. Josefa is no better a mother for checking the forecast hourly, and she would betray nobody by getting help with that.
      - type: exercise
        kind: rate
        title: Hear the offer
        intro: Choose an everyday worry or ache, and leave fresh grief out of it.
        question: How willing are you to have this feeling in your life?
        low: Take it at any price
        high: I’ll keep it, considering
        task: Work out what you would have to stop caring about. Picture one ordinary scene in which you truly did not care. Then give the stranger your answer, which may be ‘Ask me another day.’
      - type: text
        kind: caution
        text: |
          Pain that makes you long to feel nothing ever again needs a person’s help. Speak to a doctor or a therapist this week, and go straight to ‘Need help now’ if you are thinking of suicide.
  - id: what-pain-points-to-no-gift
    title: You don’t have to be grateful it happened
    minutes: 5
    blocks:
      - type: text
        text: |
          Sooner or later someone will tell you that it has made you stronger, or that these things are sent to teach us. They mean well. You may still want to tip your drink over them.

          To call pain a gift is to say that the sums came out right in the end. Often they did not. Some things are plain losses, and you would hand back everything you learned to have them undone.

          Finding what you care about inside a hurt makes no such claim. The care was there first, which is why it hurt. The loss gets no credit for it. All that has happened is that the care has been left with nowhere to go, and you might give it somewhere.
      - type: text
        kind: example
        text: |
          The branch library where Hilda ran the children’s hour for twenty years was closed to save money. She thinks it was a stupid, mean decision and expects to think so until she dies.

          For a year she crosses the road to avoid the building. What she cannot stand, she finds, is the idea of children in houses with no books. She puts a crate of picture books in the launderette, and tops it up on Fridays.

          A friend says, ‘So some good came of it.’

          ‘No,’ says Hilda. ‘Some good came of me.’
      - type: text
        text: |
          The act does not have to match the size of the loss. Stories about people who turn a tragedy into a national charity can make the rest of us feel we are suffering unproductively. You owe nobody a result.

          Nor is it a way of closing the matter. Hilda feels the ache most sharply on Fridays, because that is when she is nearest to what she loves. She prefers that to crossing the road.

          If your hurt is recent, or thinking about it makes you shaky, it may be too soon. Leave the exercise, or name the care and go no further.
      - type: exercise
        kind: record
        title: Both halves of the truth
        intro: Pick a disappointment that you can think about fairly steadily.
        fields:
          - label: I wish this had not happened
            hint: Say what, with no bright side
          - label: What I cared about before it, and still do
          - label: One small place that care could go this week
          - label: What I might say when someone calls it a blessing
