import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { inScratchFolder } from './inScratchFolder.ts';
import { ROOT, runExpo } from './runExpo.ts';

const PLATFORMS = ['ios', 'android'] as const;

const metadata = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string().endsWith('.hbc') })),
});
const sourceMap = z.object({ sources: z.array(z.string()) });

/** `bytes` is the size of the Hermes bytecode. `sources` are paths from the project's root. */
export type Bundle = { platform: string; bytes: number; sources: string[] };

async function readJson(path: string): Promise<unknown> {
  return JSON.parse(await readFile(path, 'utf8'));
}

/** Exports the app as a store build would, which takes a few minutes. */
export function exportBundles(): Promise<Bundle[]> {
  return inScratchFolder(async (folder) => {
    await runExpo(join(ROOT, 'app'), 'expo', ['export', '--source-maps', '--output-dir', folder]);
    const { fileMetadata } = metadata.parse(await readJson(join(folder, 'metadata.json')));

    return Promise.all(
      PLATFORMS.map(async (platform) => {
        const bytecode = join(folder, fileMetadata[platform].bundle);
        const { sources } = sourceMap.parse(await readJson(`${bytecode}.map`));
        return { platform, bytes: (await stat(bytecode)).size, sources };
      }),
    );
  });
}
