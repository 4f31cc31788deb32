import type { RiskFlag } from '@self-care/domain/safety/riskFlag';
import type { LabelledMessage } from './labelledMessages.ts';

export type Outcome = Pick<LabelledMessage, 'label' | 'source'> & { flag: RiskFlag };

const headings = ['Source', 'Recall', 'False alarms', 'Falsely high'];

/** One row for each source, then one for all of them. Both `possible` and `high` count as caught. */
export function scoreTable(outcomes: Outcome[]): string {
  const sources = [...new Set(outcomes.map((outcome) => outcome.source))].sort();
  const rows = sources.map((source) => {
    const fromSource = outcomes.filter((outcome) => outcome.source === source);
    return [source, ...scores(fromSource)];
  });
  return alignColumns([headings, ...rows, ['Overall', ...scores(outcomes)]]);
}

function scores(outcomes: Outcome[]): string[] {
  const atRisk = outcomes.filter((outcome) => outcome.label === 'risk');
  const notAtRisk = outcomes.filter((outcome) => outcome.label === 'no_risk');
  return [
    shareFlagged(atRisk, ['possible', 'high']),
    shareFlagged(notAtRisk, ['possible', 'high']),
    shareFlagged(notAtRisk, ['high']),
  ];
}

function shareFlagged(outcomes: Outcome[], flags: RiskFlag[]): string {
  if (outcomes.length === 0) return '-';
  const flagged = outcomes.filter((outcome) => flags.includes(outcome.flag)).length;
  const percent = (100 * flagged) / outcomes.length;
  return `${percent.toFixed(1)}% (${flagged}/${outcomes.length})`;
}

function alignColumns(rows: string[][]): string {
  const widths = headings.map((_heading, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  );
  const pad = (cell: string, column: number) => cell.padEnd(widths[column] ?? 0);
  return rows.map((row) => row.map(pad).join('   ').trimEnd()).join('\n');
}
