import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ContentModule } from '@self-care/domain/content/moduleSchema';
import { type IdUse, parseModule } from './parseModule.ts';
import type { Fault } from './parseYaml.ts';

export const LIBRARY_FOLDER = 'content/modules';

/** Wider than the right ending, so that `a.yml` or `a.yaml.txt` is a fault and not passed over. */
const MEANT_AS_MODULE = /\.ya?ml(\.txt)?$/i;

type Library = { modules: ContentModule[]; faults: string[] };

/** Notes where each id is first used, and gives a fault for each that was used before. */
function claimIds(firstUses: Map<string, string>, file: string, ids: IdUse[]): Fault[] {
  const faults: Fault[] = [];
  for (const { label, line } of ids) {
    const firstUse = firstUses.get(label);
    if (firstUse) faults.push({ line, cause: `The ${label} is already used at ${firstUse}.` });
    else firstUses.set(label, `${file}:${line}`);
  }
  return faults;
}

/** Gives the sound modules, and every fault in the others as `file:line: cause`. */
export function readLibrary(folder: string): Library {
  const names = globSync('**/*', { cwd: folder }).filter((name) => MEANT_AS_MODULE.test(name));
  if (names.length === 0) return { modules: [], faults: [`${folder} holds no module files.`] };

  const library: Library = { modules: [], faults: [] };
  const firstUses = new Map<string, string>();
  for (const name of names.sort()) {
    const file = join(folder, name);
    const reading = parseModule(name, readFileSync(file));
    const faults = reading.module ? claimIds(firstUses, file, reading.ids) : reading.faults;

    library.faults.push(...faults.map(({ line, cause }) => `${file}:${line}: ${cause}`));
    if (reading.module && faults.length === 0) library.modules.push(reading.module);
  }
  return library;
}
