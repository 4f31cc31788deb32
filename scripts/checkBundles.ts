import { runCommand } from '../server/src/runCommand.ts';
import { exportBundles } from './store/exportBundles.ts';
import { findStrayFiles } from './store/strayFiles.ts';

await runCommand(async () => {
  const strays = new Set<string>();
  for (const { platform, bytes, sources } of await exportBundles()) {
    const megabytes = (bytes / 1_000_000).toFixed(2);
    console.log(`${platform}: ${megabytes} MB of Hermes bytecode.`);
    for (const file of findStrayFiles(sources)) strays.add(file);
  }

  if (strays.size > 0) throw new Error(['These must not ship:', ...strays].join('\n  '));
  console.log('Only the app, the domain and their libraries ship.');
});
