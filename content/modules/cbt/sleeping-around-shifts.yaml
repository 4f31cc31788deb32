id: sleeping-around-shifts
framework: CBT
level: 3
concerns: [sleep, stress]
topics: [rest, work]
title: Sleeping around shifts
summary: Get more sleep out of an awkward rota, travel home safely after nights, and lose less of your days off.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: sleeping-around-shifts-anchor
    title: A few hours that are always night
    minutes: 6
    blocks:
      - type: text
        text: |
          Most sleep advice begins by telling you to get up at the same time every day. If you work shifts, that is usually where you stop reading.

          The reason behind it still applies. Your body clock can move only a little each day, and a rota can jump eight hours overnight. Sleeping badly on such a pattern is no failing of yours. The clock is being asked for something it cannot do.

          What you may be able to give it is an overlap. This is a stretch of three or four hours in which you are asleep on as many days as possible, working or not. It is sometimes called anchor sleep. The rest of your sleep goes before or after it, as the shift allows. You still need your full amount.
      - type: text
        kind: example
        text: |
          Misaki works earlies and lates at an airport. On earlies she sleeps from nine until four. On lates it is midnight until eight. So midnight to four is already common ground, except on days off, when she has been staying up until three. She starts going to bed by twelve on those days too.

          Her brother is on permanent nights at a dairy, and sleeps from eight in the morning. On nights off he now goes to bed at four and gets up at noon. That keeps eight to twelve steady, and still gives him afternoons with his friends.
      - type: text
        text: |
          Some rotas have no overlap at all. If yours throws in two or three nights among the days, keep your anchor for the day shifts and days off. Treat the nights as a short trip away, and sleep whenever you can during it.

          An anchor has a price, which is usually paid on days off. You might hold it on most of them and break it for things that matter.
      - type: exercise
        kind: record
        title: Look for the overlap
        intro: Have your rota to hand. Comparing your two commonest shifts will get you most of the way.
        fields:
          - label: When I sleep on each kind of shift
          - label: When I sleep on days off
          - label: The hours that most of these share
          - label: One change that would protect those hours without cutting my sleep
      - type: text
        kind: caution
        text: |
          Check with a clinician before moving your sleep times if you have bipolar disorder or epilepsy, or are pregnant. Ask as well if you have a treatment that runs by the clock. Whatever the plan, never drive when sleepy.
  - id: sleeping-around-shifts-getting-home
    title: The most dangerous part of the shift comes after it
    minutes: 5
    blocks:
      - type: text
        text: |
          One morning Mallory pulls up outside her house and cannot recall the last three junctions. She had the window down and the radio on, and had thought she was fine.

          At the end of a night you have been awake for many hours, and your body clock is near its low point. In that state the brain can drop into sleep for a few seconds without asking. Cold air and music do not prevent it, and a short, familiar road is no protection.

          The safest journey is one where someone else drives. If you have to drive yourself, decide before you start whether you are fit to. Heavy eyelids or constant yawning mean no. Sleep first somewhere safe, or get a lift. If it comes on while you are moving, pull over as soon as you safely can. The same goes for a bicycle.

          Mallory now takes the bus after her first night, which is her worst, and whenever she is in doubt. It adds half an hour and she resents it. She has asked the warehouse for a room to nap in.
      - type: text
        heading: Then keep the morning from starting
        text: |
          Once you are safely home, the problem turns round. Your body clock is starting its day, and with each hour you stay up it gets harder to sleep for long. You may feel a second wind, and think you could fit in the shopping. That hour tends to come off your sleep, since you will wake at much the same time anyway.

          So make the way from door to bed short and dim. Have something small to eat, so that hunger does not wake you. Alcohol breaks up sleep later, though if you drink heavily or daily, see a doctor before stopping.

          Dark glasses can help if you are a passenger, but never wear them for this when driving, as the light is helping to keep you awake.

          Most of it is easier if it is set up the evening before. Drawing the bedroom curtains as you leave for work takes five seconds, and is a good place to begin.
      - type: exercise
        kind: steps
        title: From clocking off to lying down
        intro: Write it now, because at seven in the morning you will be in no state to think.
        question: What will you do, in order, after your next night?
        hint: Begin with how you will get home if you are too sleepy to drive.
  - id: sleeping-around-shifts-daytime-sleep
    title: ‘Since you’re home anyway’
    minutes: 5
    blocks:
      - type: text
        text: |
          ‘Could you take in a parcel? It’s coming about eleven.’

          ‘Mum, I go to bed at eight. Eleven is my two in the morning.’

          ‘It’ll only take a minute.’

          ‘If I rang you at two in the morning, would that only take a minute?’

          Modou has guarded a building site at night for a year, and this is the first time she has understood. She had thought of him as having his days free and being rather fond of his bed.

          Daytime sleep is easily broken and hard to mend. A few hours in, the worst of your tiredness has been slept off, and your body clock is calling for day. One ring of the bell can end it. People who sleep at night have no way of knowing this, so translate your hours into theirs.

          Give them exact times, and say when you can be had. ‘Any time after three’ is easier to accept than ‘Don’t call.’ Agree on what is worth waking you for.
      - type: text
        heading: The one who keeps making exceptions
        text: |
          It may be you. Lying in bed while others are busy can feel like idleness, so you take the noon appointment and tell callers that you were awake anyway. They believe you. Before agreeing to something, ask whether a day worker would do it at the matching hour of the night.

          A home cannot be silent all day, least of all with children in it. Ask for the one or two things that matter most, and cover the rest with a steady sound. If you are the only adult with a small child, you need someone to take over while you sleep, and no earplug can stand in for that.
      - type: exercise
        kind: choose
        title: Guard against the usual culprit
        intro: Think what woke you the last few times. Make sure that you could still hear a smoke alarm.
        question: What will you set up before your next day’s sleep?
        options:
          - A note over the doorbell, which needs no conversation
          - My sleeping hours written where everyone sees them
          - The phone silent, except for one or two people
          - An agreed time for the noisiest jobs
          - A fan or earplugs, and something over my eyes
          - Appointments and deliveries in the late afternoon only
      - type: text
        kind: caution
        text: |
          Someone who wakes you on purpose, or whom you dare not ask for quiet, will not be changed by a clearer explanation. Keeping a person from sleep can be a form of control. ‘When a relationship is harming you’ says more.
  - id: sleeping-around-shifts-turnaround
    title: The day after your last night
    minutes: 5
    blocks:
      - type: text
        text: |
          There are two well-known ways to wreck your days off. One is to fall into bed after the last night and sleep until five. You are then wide awake until dawn, alone, and the same thing happens the next day.

          The other is to stay up and push through. That means well over twenty-four hours without sleep, in which you are unsafe on the road and poor company at home.

          Many shift workers settle on something between. They go to bed as soon as they get in, and get up around the early afternoon. They go out into daylight, eat when other people eat, and have a full night from close to their normal bedtime. The morning’s sleep takes the edge off, and leaves enough tiredness for the night.

          Getting up from it feels dreadful. That is grogginess from being woken, and it usually lifts within the hour. It helps to have something easy and pleasant waiting. If all you can do is move to a chair by the window, do that. If you feel ill with tiredness, sleep more.
      - type: text
        kind: example
        text: |
          For years Marnie, who works nights on a ferry, counted this as her first day off. She booked family lunches for it, snapped at everyone, and lay awake deciding that her life was a mess.

          Now she marks it on the calendar with a grey line, as a day that belongs to the job. She gets up at one, walks slowly to the harbour and has soup. The bleak feeling still arrives at about four. She knows it by now, and makes no decisions until she has slept. The lunch has moved to the day after.
      - type: text
        kind: caution
        text: |
          Short sleep and sudden changes of timing carry extra risk in pregnancy, epilepsy and bipolar disorder. If one of those applies, get medical advice before trying this.

          See a doctor, too, if you nod off at work or on the road, or if poor sleep or low mood lasts through your time off. Some people never adjust to nights, and a doctor can support a change of hours.
      - type: exercise
        kind: plan
        title: Your turnaround day
        intro: Keep it free of driving, machinery and anything important. Bodies differ, so adjust the times over a few rotas.
        ifPrompt: When does your next run of nights end, and when will the alarm go that day?
        thenPrompt: What will get you into daylight, and what will you move to another day?
