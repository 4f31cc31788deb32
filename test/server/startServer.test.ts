import { expect, onTestFinished, test } from 'vitest';
import { moduleYaml } from './modules.ts';
import { runNode } from './runNode.ts';
import { startServer } from './startServer.ts';
import { temporaryFolder } from './temporaryFolder.ts';
import { listDatabases } from './testDatabases.ts';

function smallLibrary() {
  return temporaryFolder({ 'cbt/rest.yaml': moduleYaml('rest') });
}

test('stopping drops the database', async () => {
  const server = await startServer(smallLibrary());
  onTestFinished(server.stop);
  const name = new URL(server.databaseUrl).pathname.slice(1);
  expect(await listDatabases(name)).toEqual([name]);

  await server.stop();

  expect(await listDatabases(name)).toEqual([]);
});

test('the server cleans up when its parent is killed', async () => {
  const script = `
    import { startServer } from './test/server/startServer.ts';
    console.log(await startServer(process.argv[1]));
  `;
  const parent = runNode(['--input-type=module', '--eval', script, smallLibrary()], process.env);
  const name = await parent.printed(/self_care_test_\w+/);

  // The server shares its parent's output, so this waits for both to end.
  await parent.stop('SIGKILL');

  expect(await listDatabases(name)).toEqual([]);
});
