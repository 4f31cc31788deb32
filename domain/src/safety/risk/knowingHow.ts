import { phrases } from '../text/phrases.ts';
import { aSetTime, soon } from './commonWords.ts';
import { dangerousPlace, means } from './means.ts';

export const choosing = phrases`
  pick~ [out], choose~, set~, select~, decide~ [on], settle~ on, (work~|figure~|map~) out, find~,
  know, have, got, plan~ [out], mark~, circle~, scout~ [out], think~ (about|through|out)`;

const knowingTheMethod = phrases`
  (how|where|when|the way) (i am going to|i will|i would|i want to|i plan to|i could|i might)
    (do it|go /|go through with it|end (it|things)|die /|make it happen),
  ${choosing} (a|the|my|which|what) (method|means)
    (/|i|that|in mind|picked|ready|to (do it|end|die)),
  know what i (will|would|am going to) use /, know [exactly] what to take and how much,
  (think~ (about|of)|consider~|explore~|weigh~) [the]
    (specific|different|various|possible|which|what) (methods|ways)
    (/|i could (do it|go|use)|to (do it|go /|end)),
  narrow~ [it] down to #few methods /, (research~|look~ up|google~) how to do it .,
  (jumping|hanging|drowning|an overdose) is (what i have (decided|chosen|settled)|my plan|how),
  (decide~|settle~) on (jumping|hanging|drowning|an overdose) /,
  (work~ out|figure~ out|look~ up|calculate~|know) how (many|much)
    (it (would take|takes)|i [would] need [to take]) /,
  . i [have] (work~ out|figure~ out|calculate~) the _ (dose|dosage|drop) (/|i|it|for my),
  plan~ (how|a way) to (go /|do it /|die|leave this), look like a _ accident ... ... insurance,
  (detailed|specific) plan ... (how to do it|involve~ ... ${means})`;

const knowingWhereAndWhen = phrases`
  (pick~ [out]|choose~|decide~ on|settle~ on|scout~ [out]|know which) [a|the|my]
    (${dangerousPlace}|beam|train /),
  (work~|figure~) out which (train|bridge),
  (how|when|where) [and] [i know|the] (how|when|where) [and where|and when|and how]
    (/|it will happen),
  (time|date|day|place|location|method|spot|plan) [and] [the|a|my]
    (place|location|method|means|spot) /,
  (place|spot|location) and [a|the] (time|date|day) /,
  (timeline|date|day) and (a|the) (way|means) to do it,
  (my|an) exit (plan|date|strategy) /, my (death|end|expiry|expiration) date, my way out /,
  decided [that] (tonight|today) is the (night|day) /,
  tonight [is] the night i [am] [finally] (do|doing) it /,
  ${aSetTime} will be my last ., this is my last (night|week) .,
  until ... ... ... then (that is it|i am (gone|done|out)) /`;

const meaningToAct = phrases`
  plan ... ... (intend~|intention) (to|of) (act~ on it|carry~ it out|go~ through with it) /,
  (intend~|going|ready) to (carry (it|my plan) out|act on my plan),
  (intention|intent) to act (/|on),
  (intention of|intend to|determined to) (follow~ through|go~ through with it) (/|this time),
  plan ... ... (afraid|scared|worried) i (will|might) (follow through|act|do it|go through),
  (plan|step|details) ... ready to act /, (going to|about to|plan~ to) attempt (/|again|${soon}),
  made [my] peace with (my decision|dying|what i (am going to|have to) do) /,
  my mind is made up and (nothing|no one) ... change`;

const beingReady = phrases`
  (everything|what|all) i need to (go /|do it /|end|die), plan and ... (what|everything) i need,
  (plan~|prepare~ for|preparations for) (my|the)
    (exit /|end /|final (act|day~|moments)|last (day~|night) (/|down to)),
  (taken|taking|took) steps (to|toward~) (end|ending|prepare (/|for the end)),
  made [all] [the|my] [necessary|final] preparations /,
  (planned|prepared|arranged) everything ... i am ready`;

/** A plan told without saying what it is for, in words that little else explains. */
export const knowingHow = phrases`
  ${knowingTheMethod}, ${knowingWhereAndWhen}, ${meaningToAct}, ${beingReady}`;
