import { journalOf } from '@self-care/domain/import/testFiles';
import { richTextOf } from '@self-care/domain/vault/richText';
import { expect, test } from 'vitest';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import { importInto } from '../../../../test/support/transfer';
import { shiftDay } from '../../dates';
import { searchEntries } from '../vault/search/searchEntries';

const FOUR_YEARS_WEEKLY = Array.from({ length: 4 * 52 }, (_, week) => ({
  creationDate: `${shiftDay('2023-01-08', 7 * week)}T12:00:00Z`,
  text: week === 0 ? 'The first snow' : 'Another week',
}));

test('the oldest entry of four imported years can be found and read', async () => {
  const phone = await onboardedPhone();
  await importInto(phone, journalOf(...FOUR_YEARS_WEEKLY));
  const reports = [];

  await searchEntries(phone.vault, ['snow'], new AbortController().signal, (findings) =>
    reports.push(findings),
  );

  expect(reports.at(-1).found).toMatchObject([
    { content: { localDate: '2023-01-08', text: richTextOf('The first snow') } },
  ]);
});
