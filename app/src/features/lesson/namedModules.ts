import type { Block } from '@self-care/domain/content/moduleSchema';
import type { ModuleName } from '../library/store/catalogue';

/** A lesson points to another module by putting its exact title in single curly quotes. */
export function modulesNamedIn(block: Block, modules: ModuleName[]): ModuleName[] {
  const allItsWords = JSON.stringify(block);
  const placeOf = ({ title }: ModuleName) => allItsWords.indexOf(`‘${title}’`);

  return modules.filter((module) => placeOf(module) >= 0).sort((a, b) => placeOf(a) - placeOf(b));
}
