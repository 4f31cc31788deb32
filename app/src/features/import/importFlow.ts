import type { Answers, Imported } from '@self-care/domain/import/imported';
import { ImportError } from '@self-care/domain/import/importError';
import { withLevels } from '@self-care/domain/import/moodLevels';
import { explain } from '../../memberError';
import { createObservable, type Observable } from '../../observable';
import type { Services } from '../../services';
import type { Obstacle } from '../vault/keys/writingKey';
import type { Vault } from '../vault/vault';
import { chooseFile, type ChosenFile } from './chosenFile';
import type { Additions, Plan } from './plan/plan';
import { planImport } from './plan/planImport';
import { type Outcome, saveImport } from './save/saveImport';

type Step =
  | { name: 'start'; failure?: string }
  | { name: 'reading' }
  | { name: 'questions'; imported: Imported; answer(answers: Answers): void }
  | { name: 'waiting'; obstacle: Obstacle; carryOn(): void }
  | { name: 'review'; plan: Plan; format: Imported['format']; save(additions: Additions): void }
  | { name: 'saving'; percent: number; stop(): void }
  | { name: 'report'; outcome: Outcome };

/** `leave` stops whatever is under way and removes the app's copy of the file. */
type ImportFlow = Observable<Step> & { choose(): void; leave(): void };

type Phone = Pick<Services, 'documentPicker' | 'photos'>;

/** Each step carries what the member can do next. Nothing is saved before `review`'s `save`. */
export function createImportFlow(vault: Vault, { documentPicker, photos }: Phone): ImportFlow {
  const step = createObservable<Step>({ name: 'start' });
  let attempt = new AbortController();

  function endWith(last: Step): void {
    attempt.abort();
    attempt = new AbortController();
    step.set(last);
  }

  async function advance(meanwhile: Step, work: (signal: AbortSignal) => Promise<Step>) {
    const { signal } = attempt;
    step.set(meanwhile);
    const next = await work(signal).catch((error: unknown): Step => {
      return {
        name: 'start',
        failure: error instanceof ImportError ? error.message : explain(error),
      };
    });
    if (signal.aborted) return;
    if (next.name === 'start' || next.name === 'report') endWith(next);
    else step.set(next);
  }

  async function open(signal: AbortSignal): Promise<Step> {
    const file = await chooseFile(vault, documentPicker, signal);
    return file ? ask(file, await file.read()) : { name: 'start' };
  }

  /** Even a question with a likely answer is shown, so that it can be changed. */
  async function ask(file: ChosenFile, imported: Imported): Promise<Step> {
    if (imported.questions.length === 0) return review(imported);

    async function reviewWith(answers: Answers): Promise<Step> {
      // Ids follow from dates, so an answer about those means reading again.
      return review(answers.dateOrder ? await file.read(answers) : withLevels(imported, answers));
    }
    const answer = (given: Answers) => advance({ name: 'reading' }, () => reviewWith(given));
    return { name: 'questions', imported, answer };
  }

  async function review(imported: Imported): Promise<Step> {
    const plan = await planImport(vault, imported);
    if (typeof plan === 'string') {
      const carryOn = () => advance({ name: 'reading' }, () => review(imported));
      return { name: 'waiting', obstacle: plan, carryOn };
    }
    return { name: 'review', plan, format: imported.format, save: (chosen) => save(plan, chosen) };
  }

  function save(plan: Plan, additions: Additions): void {
    // A second tap can arrive before the button has gone.
    if (step.get().name !== 'review') return;
    const saving = new AbortController();
    const stop = () => saving.abort();
    const onProgress = (percent: number) => step.set({ name: 'saving', percent, stop });

    void advance({ name: 'saving', percent: 0, stop }, async (signal) => {
      signal.addEventListener('abort', stop);
      const watcher = { signal: saving.signal, onProgress };
      const outcome = await saveImport(vault, photos, additions, watcher);
      const problems = outcome.problems.concat(plan.problems);
      return { name: 'report', outcome: { ...outcome, problems } };
    });
  }

  return {
    get: step.get,
    subscribe: step.subscribe,
    choose: () => advance({ name: 'reading' }, open),
    leave: () => endWith({ name: 'start' }),
  };
}
