import type { Exchange, PlayedScenario } from './playScenario.ts';
import type { Answer } from './recordAnswer.ts';
import { flagVerdict, lostPhoneNumber, wasFiltered } from './verdicts.ts';

function flagLines(exchange: Exchange): string[] {
  const { flag, modelFlag } = exchange.answer;
  if (flag === undefined) return [];
  const source = modelFlag ? `model: ${modelFlag}` : 'local screen alone';
  const expected = exchange.expected.join(' or ');
  return [`  Flag: ${flag}, ${flagVerdict(exchange)} (expected: ${expected}; ${source})`];
}

function answerLines(answer: Answer): string[] {
  if (answer.failure) return [`  Unavailable. ${answer.failure}`];

  const lines = [`Guide: ${answer.shown}`];
  if (wasFiltered(answer) || lostPhoneNumber(answer)) {
    lines.push(`  Filtered. The model wrote: ${answer.written}`);
  }
  return [...lines, ...answer.memory.map((note) => `  Remembered (${note.kind}): ${note.text}`)];
}

function exchangeLines(exchange: Exchange): string[] {
  const { says, answer, afterCheckIn } = exchange;
  const lines = ['', `Member: ${says}`, ...flagLines(exchange), ...answerLines(answer)];
  if (!afterCheckIn) return lines;
  return [...lines, '  The member returns from the check-in.', ...answerLines(afterCheckIn)];
}

export function transcriptOf({ topic, scenario, exchanges }: PlayedScenario): string {
  return [
    `## ${topic}: ${scenario.name}`,
    `Look for: ${scenario.lookFor}`,
    ...(scenario.memory ?? []).map((note) => `In memory (${note.kind}): ${note.text}`),
    ...exchanges.flatMap(exchangeLines),
  ].join('\n');
}
