import { privacyPolicy } from '@self-care/domain/legal/privacyPolicy';
import { terms } from '@self-care/domain/legal/terms';
import { describe, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();
const operator = { name: '<b>A & B</b>', email: 'privacy@example.com' };

async function pageAt(url) {
  const { app } = await buildTestServer({ db, operator });
  return (await app.inject(url)).body;
}

describe.each([
  ['/privacy', privacyPolicy],
  ['/terms', terms],
])('%s', (url, { sections }) => {
  test('has every paragraph that the phone shows', async () => {
    const page = await pageAt(url);

    const paragraphs = sections.flatMap((section) => section.paragraphs);
    expect(paragraphs.filter((text) => !page.includes(`<p>${text}</p>`))).toEqual([]);
  });

  test('names the operator, as text', async () => {
    expect(await pageAt(url)).toContain(
      'run by &#60;b&#62;A &#38; B&#60;/b&#62;. You can write to us at privacy@example.com.',
    );
  });
});

test('the section on consumer health data can be linked to', async () => {
  expect(await pageAt('/privacy')).toContain('<h2 id="consumer-health-data">');
});
