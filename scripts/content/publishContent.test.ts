import { expect, test } from 'vitest';
import { queryOnce } from '../../dev/localPostgres.ts';
import { moduleYaml } from '../../test/server/modules.ts';
import { createTestDatabase } from '../../test/server/openTestDatabase.ts';
import { runNode } from '../../test/server/runNode.ts';
import { temporaryFolder } from '../../test/server/temporaryFolder.ts';

const REST = { 'cbt/rest.yaml': moduleYaml('rest') };

function publish(DATABASE_URL, files) {
  return runNode(['scripts/publishContent.ts', temporaryFolder(files)], { DATABASE_URL }).ended;
}

test('it publishes the folder to DATABASE_URL, and says how much', async () => {
  const url = await createTestDatabase();

  const { stdout } = await publish(url, REST);

  expect(stdout).toBe('Published. Modules: 1 (1 new or edited). Lessons: 1.\n');
  expect(await queryOnce(url, 'select id from modules')).toEqual([{ id: 'rest' }]);
});

test('with one bad file, it publishes none of the good ones', async () => {
  const url = await createTestDatabase();

  const { exitCode, stderr } = await publish(url, { ...REST, 'cbt/nap.yaml': '' });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/cbt\/nap\.yaml:1: .*\nNothing was published\.\n$/);
  expect(await queryOnce(url, 'select id from modules')).toEqual([]);
});
