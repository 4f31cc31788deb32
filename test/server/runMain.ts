import { productionEnvironment } from './productionEnvironment.ts';
import { runNode } from './runNode.ts';
import { temporaryFolder } from './temporaryFolder.ts';

/** Runs the production server for one test, on a port and a media folder of its own. */
export function runMain(settings: NodeJS.ProcessEnv & { DATABASE_URL: string }) {
  const own = { PORT: '0', MEDIA_DIR: temporaryFolder() };
  return runNode(['server/src/main.ts'], { ...productionEnvironment, ...own, ...settings });
}
