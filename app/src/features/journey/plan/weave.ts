import type { Framework } from '@self-care/domain/content/moduleSchema';
import type { Step } from '@self-care/domain/records/journeyPlan';
import type { Choice } from './chooseModules';

const MOST_RUNNING = 2;
/** More modules than this on the go at once would be hard to keep in mind. */
const OPEN_AT_ONCE = 3;

/** Each framework's steps, one module after another. */
function threadsOf(choices: Choice[]): Step[][] {
  const threads = new Map<Framework, Step[]>();
  for (const { module, concern } of choices) {
    const { id: moduleId, framework, lessonsLeft } = module;
    const steps = lessonsLeft.map((lessonId) => ({ moduleId, lessonId, framework, concern }));
    threads.set(framework, [...(threads.get(framework) ?? []), ...steps]);
  }
  return [...threads.values()];
}

function mayFollow(path: Step[], next: Step | undefined): boolean {
  if (!next) return false;
  const running = path.slice(-MOST_RUNNING).filter(({ framework }) => framework === next.framework);
  return running.length < MOST_RUNNING;
}

function moveWhileAllowed(from: Step[], path: Step[]): void {
  while (mayFollow(path, from[0])) path.push(...from.splice(0, 1));
}

/**
 * Carries the path on, never three running from one framework. Steps that were finished out of
 * turn go in as early as that allows. It stops where only one framework is left.
 */
export function weave(walked: Step[], finishedOutOfTurn: Step[], choices: Choice[]): Step[] {
  const path = [...walked];
  const toKeep = [...finishedOutOfTurn];
  const threads = threadsOf(choices);

  for (;;) {
    moveWhileAllowed(toKeep, path);
    const thread = threads.find((each) => mayFollow(path, each[0]));
    if (!thread) return path;

    moveWhileAllowed(thread, path);
    threads.splice(threads.indexOf(thread), 1);
    if (thread.length > 0) threads.splice(OPEN_AT_ONCE - 1, 0, thread);
  }
}
