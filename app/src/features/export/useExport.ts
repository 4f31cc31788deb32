import { useEffect, useRef, useState } from 'react';
import { useMember } from '../../member';
import { explain } from '../../memberError';
import { useServices } from '../../services';
import { useVault } from '../vault/useVault';
import { exportAll, type ReadyPart } from './exportAll';

type Step =
  | { name: 'start'; failure?: string }
  | { name: 'working'; percent: number | null }
  | { name: 'ready'; part: ReadyPart; release(): void };

type Export = { step: Step; start(): void; cancel(): void };

export function useExport(): Export {
  const { biometrics } = useServices();
  const { syncNow } = useMember();
  const vault = useVault();
  const [step, setStep] = useState<Step>({ name: 'start' });
  const run = useRef<AbortController>(null);

  useEffect(() => () => run.current?.abort(), []);

  function cancel(): void {
    run.current?.abort();
    setStep({ name: 'start' });
  }

  async function start(): Promise<void> {
    cancel();
    run.current = new AbortController();
    const { signal } = run.current;
    const onProgress = (percent: number | null) => setStep({ name: 'working', percent });

    async function handOver(part: ReadyPart): Promise<void> {
      signal.throwIfAborted();
      await new Promise<void>((release) => {
        signal.addEventListener('abort', () => release());
        setStep({ name: 'ready', part, release });
      });
      signal.throwIfAborted();
      onProgress(null);
    }

    try {
      if (!(await biometrics.confirmIdentity('Export all your data'))) return;
      signal.throwIfAborted();
      onProgress(null);
      await exportAll(vault, { signal, onProgress, syncNow, handOver });
    } catch (error) {
      if (!signal.aborted) setStep({ name: 'start', failure: explain(error) });
    }
  }

  return { step, start: () => void start(), cancel };
}
