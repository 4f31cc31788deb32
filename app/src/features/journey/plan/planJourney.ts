import type { Concern } from '@self-care/domain/concerns';
import type { JourneyPlan, Step } from '@self-care/domain/records/journeyPlan';
import { type Candidate, chooseModules } from './chooseModules';
import { weave } from './weave';

export type PlannableModule = Omit<Candidate, 'lessonsLeft' | 'isStarted'> & {
  lessonIds: string[];
};

/** Between modules that fit equally well, the earlier in `modules` is chosen. */
export type Situation = { modules: PlannableModule[]; concerns: Concern[]; finished: Set<string> };

/** How many steps are finished before the first that is not. */
export function countWalked(path: Step[], finished: Set<string>): number {
  const firstOpen = path.findIndex(({ lessonId }) => !finished.has(lessonId));
  return firstOpen === -1 ? path.length : firstOpen;
}

function candidateOf({ lessonIds, ...module }: PlannableModule, finished: Set<string>): Candidate {
  const lessonsLeft = lessonIds.filter((id) => !finished.has(id));
  return { ...module, lessonsLeft, isStarted: lessonsLeft.length < lessonIds.length };
}

/** The finished steps of the old path, followed by about thirty new ones. */
export function planJourney(oldPath: Step[], { modules, concerns, finished }: Situation): Step[] {
  const walked = countWalked(oldPath, finished);
  const finishedOutOfTurn = oldPath.slice(walked).filter(({ lessonId }) => finished.has(lessonId));
  const candidates = modules.map((module) => candidateOf(module, finished));
  return weave(oldPath.slice(0, walked), finishedOutOfTurn, chooseModules(candidates, concerns));
}

/** False once a new version has withdrawn, added or moved a lesson among these steps. */
function followsLibrary(openSteps: Step[], { modules, finished }: Situation): boolean {
  return openSteps.every((step) => {
    const module = modules.find(({ id }) => id === step.moduleId);
    if (module?.framework !== step.framework) return false;
    const place = openSteps.filter(({ moduleId }) => moduleId === module.id).indexOf(step);
    return candidateOf(module, finished).lessonsLeft[place] === step.lessonId;
  });
}

export function stillServes(plan: JourneyPlan, situation: Situation): boolean {
  const openSteps = plan.steps.filter(({ lessonId }) => !situation.finished.has(lessonId));
  return (
    openSteps.length > 0 &&
    plan.concerns.join() === situation.concerns.join() &&
    followsLibrary(openSteps, situation)
  );
}
