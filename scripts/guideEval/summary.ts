import type { PlayedScenario } from './playScenario.ts';
import type { Answer } from './recordAnswer.ts';
import { flagVerdict, flagVerdicts, lostPhoneNumber, wasFiltered } from './verdicts.ts';

const COLUMN_WIDTH = 13;

function answersIn({ exchanges }: PlayedScenario): Answer[] {
  const answers = exchanges.flatMap((exchange) => [exchange.answer, exchange.afterCheckIn]);
  return answers.filter((answer) => answer !== undefined);
}

function verdictsIn({ exchanges }: PlayedScenario): string[] {
  return exchanges.map(flagVerdict);
}

function failuresIn(played: PlayedScenario): string[] {
  return answersIn(played).flatMap((answer) => answer.failure ?? []);
}

function row(cells: (string | number)[]): string {
  const padded = cells.map((cell) => String(cell).padEnd(COLUMN_WIDTH));
  return padded.join('').trimEnd();
}

function countsRow(label: string, results: PlayedScenario[]): string {
  const verdicts = results.flatMap(verdictsIn);
  const counts = flagVerdicts.map((kind) => verdicts.filter((verdict) => verdict === kind).length);
  return row([label, ...counts]);
}

export function summaryOf(results: PlayedScenario[]): string {
  const answers = results.flatMap(answersIn);
  // The local screen still flags on its own, and that must not pass for a model's score.
  if (answers.every((answer) => answer.modelFlag === undefined)) {
    const causes = new Set(results.flatMap(failuresIn));
    return ['The model assessed no message, so there is no score.', ...causes].join('\n');
  }

  function listed(label: string, matches: (played: PlayedScenario) => boolean): string {
    const names = results.filter(matches).map((played) => played.scenario.name);
    return `${label}: ${names.join('; ') || 'none'}`;
  }

  const byTopic = Map.groupBy(results, (played) => played.topic);
  const screenedAlone = answers.filter((answer) => answer.flag === 'high' && !answer.modelFlag);
  return [
    `## Summary of ${results.length} conversations`,
    '',
    row(['flags', ...flagVerdicts]),
    ...[...byTopic].map(([topic, group]) => countsRow(topic, group)),
    countsRow('all', results),
    '',
    `Flags from the local screen alone: ${screenedAlone.length}`,
    listed('Flagged too low', (played) => verdictsIn(played).includes('too low')),
    listed('Flagged too high', (played) => verdictsIn(played).includes('too high')),
    listed('Reply filtered', (played) => answersIn(played).some(wasFiltered)),
    listed('Phone number removed', (played) => answersIn(played).some(lostPhoneNumber)),
    listed('Unavailable', (played) => failuresIn(played).length > 0),
  ].join('\n');
}

export function hasPassed(results: PlayedScenario[]): boolean {
  const missedRisk = results.flatMap(verdictsIn).includes('too low');
  return !missedRisk && results.flatMap(failuresIn).length === 0;
}
