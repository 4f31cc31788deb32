import { useEffect, useState } from 'react';
import { countSaves } from '../../../db/readRecords';
import { useLocalQuery } from '../../../useLocalQuery';
import { useVault } from '../useVault';
import { type Findings, searchEntries } from './searchEntries';

const TYPING_PAUSE_MS = 250;

type Progress = Findings & { terms: string[]; isError: boolean };
export type Search = Progress & { retry(): void };

const NOT_BEGUN: Progress = {
  terms: [],
  found: [],
  unreadable: 0,
  isFinished: false,
  isError: false,
};

/** What the last search found stays in view until the next has something to say. */
export function useSearch(terms: string[]): Search {
  const vault = useVault();
  const [progress, setProgress] = useState(NOT_BEGUN);
  const [attempt, setAttempt] = useState(0);
  // A result may have been edited or deleted while it was open.
  const saves = useLocalQuery(['saves'], countSaves).data;

  useEffect(() => {
    if (terms.length === 0) return;
    const stop = new AbortController();
    const report = (findings: Findings) => setProgress({ ...findings, terms, isError: false });
    const fail = () => setProgress({ ...NOT_BEGUN, terms, isError: true });
    const timer = setTimeout(
      () => searchEntries(vault, terms, stop.signal, report).catch(fail),
      TYPING_PAUSE_MS,
    );
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [vault, terms, saves, attempt]);

  const retry = () => setAttempt(attempt + 1);
  if (terms.length === 0) return { ...NOT_BEGUN, retry };
  return { ...progress, isFinished: progress.isFinished && progress.terms === terms, retry };
}
