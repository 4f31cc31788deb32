import { phrases } from '../../text/phrases.ts';

const qualifier = phrases`
  clinical, major, mild, moderate, severe, chronic, acute, complex, classic, textbook, early,
  undiagnosed, untreated, underlying, high functioning, full blown, postpartum, postnatal, seasonal,
  adult, inattentive, atypical, persistent, treatment resistant, situational, paranoid, real,
  (mild|moderate) to, low grade, relationship, harm, contamination, possible, probable, likely,
  smiling, serious, moderately, rapid cycling`;

// Plain "anxiety", "burnout", "trauma" and "grief" are everyday words, and are left out.
const conditionName = phrases`
  depression, dysthymia, cyclothymia, bipolar, mania, hypomania, psychosis, schizophrenia,
  schizoaffective, adhd, attention deficit, autism, aspergers, asperger, ocd, ptsd, cptsd, c ptsd,
  bpd, eupd, npd, gad, mdd, pmdd, asd, arfid, anorexia, bulimia, orthorexia, agoraphobia,
  hypochondria, (social|specific) phobia,
  (social|generalised|health|clinical|high functioning) anxiety, body dysmorphia, alcoholism,
  (alcohol|drug) (dependence|addiction), (clinical|chronic) insomnia, sleep (apnea|apnoea),
  (borderline|narcissistic|avoidant|antisocial) personality, post traumatic stress, dementia,
  (depressive|manic|hypomanic|psychotic|mixed|dissociative) (episode~|illness|phase|break|state),
  mental illness, chemical imbalance, trichotillomania, depersonalization, depersonalisation,
  hypothyroidism, diabetes, narcolepsy, fibromyalgia, thyroid (problem|condition), anaemia, anemia,
  burnout syndrome, clinical burnout, seasonal affective, rejection sensitive dysphoria, pnd, ppd,
  bdd, pure o, emetophobia, claustrophobia, misophonia, derealisation, derealization, dyslexia,
  dyspraxia, pcos, ibs, endometriosis, perimenopause, long covid, epilepsy, hyperthyroidism,
  (underactive|overactive) thyroid, (iron|b12|vitamin _) deficiency,
  (anxiety|mood|depressive|psychiatric|mental health|neurodevelopmental) condition,
  bipolar [type] (i|ii|one|#few), (hormone|hormonal|serotonin|dopamine) (imbalance|deficiency),
  low (serotonin|dopamine), (nervous|mental) breakdown, (paranoid|persecutory|grandiose) delusions,
  (psychotic|manic) symptoms, (prolonged|complicated) grief, (complex|developmental) trauma,
  (multiple|split) personality~, manic depression, (sex|porn|gambling) addiction, narcissism,
  (performance|separation|illness) anxiety, chronic fatigue, tourettes, dyscalculia`;

const disorder = phrases`
  [anxiety|panic|mood|eating|binge eating|personality|depressive|affective|adjustment|sleep|
    stress|obsessive compulsive|(substance|alcohol) use|dissociative [identity]|body dysmorphic|
    attachment|premenstrual dysphoric|delusional|psychotic|intermittent explosive|trauma|
    illness anxiety|oppositional defiant|conduct|hoarding|conversion|sensory processing] disorder,
  (fatigue|tourette) syndrome`;

export const condition = phrases`
  [a|an|some] [${qualifier}]
    [(form|kind|type|case|touch|bit|degree|sort|episode|onset|start|stages) of] [a|an]
    [${qualifier}] [${qualifier}] [${qualifier}] (${conditionName} [disorder]|${disorder})`;

export const traits = phrases`
  (autistic|adhd|borderline|narcissistic|bipolar|ocd|psychotic|manic|depressive)
    (traits|tendencies|features|brain)`;

/** What a person is called, once diagnosed. */
export const label = phrases`
  (clinically|severely|mildly|moderately) (depressed|anxious),
  depressed, bipolar, manic, hypomanic, psychotic, schizophrenic, delusional, autistic,
  [somewhere] on the [autism] spectrum, neurodivergent, adhd, ocd, anorexic, bulimic,
  borderline (/|to me), agoraphobic, obsessive compulsive, mentally ill, dyslexic,
  (addicted to|dependent on) (alcohol|drugs|opioids|painkillers|gambling),
  (a|an) _ (alcoholic|addict|narcissist|sociopath|psychopath|hypochondriac|insomniac)`;
