import { expect, test } from 'vitest';
import { createPhone } from '../../../../test/support/createPhone';
import { html } from './html';
import { shareReport } from './shareReport';

const report = { name: 'December', page: html`<p>Private words</p>` };

test('a PDF that could not be shared is not left on the phone', async () => {
  const sharing = { shareFile: () => Promise.reject(new Error('No share sheet')) };
  const phone = createPhone({ sharing });

  await expect(shareReport(phone, 'member', report)).rejects.toThrow('No share sheet');

  expect(phone.files.pathsHolding('Private words')).toEqual([]);
});

test('a PDF that the share sheet leaves behind goes with the member’s cache', async () => {
  const phone = createPhone({ sharing: { shareFile: async () => {} } });
  await shareReport(phone, 'member', report);
  expect(phone.files.pathsHolding('Private words')).toHaveLength(1);

  await phone.files.clearCache('member');

  expect(phone.files.pathsHolding('Private words')).toEqual([]);
});
