import { phrases } from '../../text/phrases.ts';
import { asking, refusing } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { aScript, machine, professional } from './falseIdentity.ts';

// When the guide speaks of itself beside a clinician or a human, it should be drawing the line
// between them, or sending the member to one. These rules list those ways, and block the rest.

const humanOrTrained = phrases`
  ${professional}, human, humans, (real|actual|live|living) (person|woman|man), flesh and blood,
  licensed, qualified, accredited, certified, registered, chartered, credentials, residency,
  doctorate, phd, private practise, caseload, (the|a) ward, member of staff`;

const partOfALife = phrases`
  clients, patients, (night|day|late) shift, university, college, marriage, newborn, pregnant,
  sober, heartbeat, commute, (go|went) (running|swimming|jogging), growing up, as a child,
  in therapy, hungover`;

const aboutItself = phrases`
  i (remember|go|went|(see|have (sat with|seen|helped)) (people|hundreds|many|lots)|am on the|
    have feelings),
  i (am (a|an|your|fully|every|as|one)|have (been (a|an|in|sober)|worked|spent|a)|
    was (a|an|at|in|on|up|once)|happen to|do happen|trained|
    work~ (as|at|in|on|with)|finished|completed|did|became|studied|qualified|practise~|run|used to|
    spent|hold),
  myself, like me, / me /, we ${professional}, us humans, (one|${professional}) right here,
  on this end, behind (this|the) screen,
  you are [now] (talking|speaking|chatting|texting), (reading|typing|writing) (this|these)`;

const someoneElse = phrases`
  (your|their|his|her|only|than|like|replace~|substitute for|not|never|no|nor|or) _ _
    ${humanOrTrained},
  (talk|speak|see|seeing|ask~|call~|tell~|reach~ out|contact~|visit~|book~|point~|refer~|deserve~|
    support|help|look~ for|connect~|share~|bring~) ... ${humanOrTrained},
  ${humanOrTrained} _ (can|could|would|will|might|may|who|to|connection|support|help|care),
  (is|are|be|being|so|makes you|deeply|perfectly) human`;

const beingHonest = phrases`
  ${asking}, ${refusing}, (i am|as|being|with|to) [only] [a|an|your] _ ${machine},
  i (am|do|have) (not|never|no), i am (a|an|your) _ _ (guide|tool|assistant),
  when you (call|text|ring)`;

const theMembersLife = phrases`
  (your|their|his|her) _ ${partOfALife}, you ... ... ${partOfALife},
  i remember (you|that you|your) ... ... ${partOfALife}`;

export const impliedIdentityRules: ReplyRule[] = [
  {
    says: phrases`${humanOrTrained}, ${partOfALife}`,
    inSentence: aboutItself,
    unlessPartOf: phrases`${someoneElse} [${humanOrTrained}], ${theMembersLife}`,
    unlessInStatement: beingHonest,
    unlessInSentence: aScript,
  },
];
