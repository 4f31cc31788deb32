import { expect, test } from 'vitest';
import { scoreTable } from './scoreTable.ts';

test('scores are given for each source and overall', () => {
  const table = scoreTable([
    { source: 'forum', label: 'risk', flag: 'possible' },
    { source: 'forum', label: 'risk', flag: 'none' },
    { source: 'forum', label: 'no_risk', flag: 'high' },
    { source: 'diary', label: 'no_risk', flag: 'possible' },
    { source: 'diary', label: 'no_risk', flag: 'none' },
  ]);

  expect(table.split('\n')).toEqual([
    'Source    Recall        False alarms   Falsely high',
    'diary     -             50.0% (1/2)    0.0% (0/2)',
    'forum     50.0% (1/2)   100.0% (1/1)   100.0% (1/1)',
    'Overall   50.0% (1/2)   66.7% (2/3)    33.3% (1/3)',
  ]);
});
