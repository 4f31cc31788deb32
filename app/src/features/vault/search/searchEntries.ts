import type { Entry } from '../entries/entry';
import { listEntryPage } from '../entries/readEntries';
import type { Vault } from '../vault';
import { holdsEvery } from './matching';

export type Findings = { found: Entry[]; unreadable: number; isFinished: boolean };

/** There is no index to leak. It decrypts a page at a time, newest first, and reports as it goes. */
export async function searchEntries(
  vault: Vault,
  terms: string[],
  signal: AbortSignal,
  report: (findings: Findings) => void,
): Promise<void> {
  let found: Entry[] = [];
  let unreadable = 0;

  let page = await listEntryPage(vault, null);
  while (page.length > 0 && !signal.aborted) {
    const matches = page.filter(({ content }) => content && holdsEvery(content, terms));
    unreadable += page.filter(({ content }) => !content).length;
    if (matches.length > 0) {
      found = [...found, ...matches];
      report({ found, unreadable, isFinished: false });
    }
    page = await listEntryPage(vault, page.at(-1) ?? null);
  }
  if (!signal.aborted) report({ found, unreadable, isFinished: true });
}
