import type { Concern } from '@self-care/domain/concerns';
import type { Framework } from '@self-care/domain/content/moduleSchema';

const STEPS_WANTED = 30;

export type Candidate = {
  id: string;
  framework: Framework;
  level: number;
  /** The first is what the module is mainly for. */
  concerns: Concern[];
  lessonsLeft: string[];
  isStarted: boolean;
};

export type Choice = { module: Candidate; concern: Concern | null };

function choiceOf(module: Candidate, concerns: Concern[], inTurn: Concern | undefined): Choice {
  if (inTurn && module.concerns.includes(inTurn)) return { module, concern: inTurn };
  return { module, concern: module.concerns.find((each) => concerns.includes(each)) ?? null };
}

/** Lower is better, and each number counts only where those before it are equal. */
function rankOf(
  { module, concern }: Choice,
  inTurn: Concern | undefined,
  grounded: Set<Framework>,
): number[] {
  const lacksGrounding = module.level > 1 && !grounded.has(module.framework);
  return [
    lacksGrounding ? 1 : 0,
    concern ? 0 : 1,
    module.level,
    concern === inTurn ? 0 : 1,
    concern ? module.concerns.indexOf(concern) : 0,
    module.isStarted ? 0 : 1,
    // For a concern, the narrowest module is best. For balance, the broadest.
    concern ? module.concerns.length : -module.concerns.length,
  ];
}

function outranks(first: number[], second: number[]): boolean {
  const index = first.findIndex((value, each) => value !== second[each]);
  return (first[index] ?? 0) < (second[index] ?? 0);
}

function bestOf(choices: Choice[], rankFor: (choice: Choice) => number[]): Choice | undefined {
  let best: { choice: Choice; rank: number[] } | undefined;
  for (const choice of choices) {
    const rank = rankFor(choice);
    if (!best || outranks(rank, best.rank)) best = { choice, rank };
  }
  return best?.choice;
}

/** About thirty lessons' worth, best first. The concerns take turns to choose. */
export function chooseModules(modules: Candidate[], concerns: Concern[]): Choice[] {
  const finished = modules.filter(({ lessonsLeft }) => lessonsLeft.length === 0);
  // A framework's level 2 waits until one of its level 1 modules is finished or chosen.
  const grounded = new Set(
    finished.filter(({ level }) => level === 1).map((each) => each.framework),
  );
  const unused = new Set(modules.map(({ framework }) => framework));
  const chosen: Choice[] = [];
  let waiting = modules.filter(({ lessonsLeft }) => lessonsLeft.length > 0);
  let stepCount = 0;

  for (;;) {
    // Every framework has one module before any has two.
    const fresh = waiting.filter(({ framework }) => unused.has(framework));
    if (fresh.length === 0 && stepCount >= STEPS_WANTED) return chosen;

    const inTurn = concerns[chosen.length % concerns.length];
    const pool = fresh.length > 0 ? fresh : waiting;
    const choices = pool.map((module) => choiceOf(module, concerns, inTurn));
    const best = bestOf(choices, (choice) => rankOf(choice, inTurn, grounded));
    if (!best) return chosen;

    const { module } = best;
    chosen.push(best);
    waiting = waiting.filter((each) => each !== module);
    unused.delete(module.framework);
    grounded.add(module.framework);
    stepCount += module.lessonsLeft.length;
  }
}
