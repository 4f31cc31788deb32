import { cp, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { runCommand } from '../server/src/runCommand.ts';
import { checkAndroid } from './store/checkAndroid.ts';
import { checkIos } from './store/checkIos.ts';
import { inScratchFolder } from './store/inScratchFolder.ts';
import { ROOT, runExpo } from './store/runExpo.ts';

const PREBUILD_READS = ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins'];

/** In a copy, since a prebuild also rewrites package.json. It needs neither maker's SDK. */
async function makeNativeProjects(folder: string): Promise<void> {
  for (const name of PREBUILD_READS) {
    await cp(join(ROOT, 'app', name), join(folder, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await runExpo(folder, 'expo', ['prebuild', '--no-install']);
}

await runCommand(async () => {
  const problems = await inScratchFolder(async (folder) => {
    await makeNativeProjects(folder);
    const onAndroid = await checkAndroid(join(folder, 'android'));
    const onIos = checkIos(join(folder, 'ios'));
    return [...onAndroid.map((each) => `Android: ${each}`), ...onIos.map((each) => `iOS: ${each}`)];
  });

  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The app asks for exactly what it uses, with backup and push off.');
});
