import { keepJourneyReady } from '../features/journey/keepJourneyReady';
import { refreshCatalogue } from '../features/library/store/catalogue';
import type { OpenedMember } from '../member';
import type { Services } from '../services';
import { createScheduler } from './scheduler';
import { stoppableApi } from './stoppableApi';

/** Keeps the catalogue current and the Journey's next steps on the phone. Returns its stop. */
export function startLibrarySync(
  { network, appState, clock, files }: Services,
  opened: OpenedMember,
): () => void {
  const member = { ...opened, api: stoppableApi(opened.api) };
  const journey = createScheduler(() => keepJourneyReady(member, files, clock.now()));
  const catalogue = createScheduler(() => refreshCatalogue(member).finally(journey.wake));

  const stops = [
    member.api.stop,
    journey.stop,
    catalogue.stop,
    // Any commit, since a pull or a purchase can make work for it too.
    member.db.onCommit(journey.wakeWhenQuiet),
    network.onChange(() => network.isOnline() && catalogue.wake()),
    appState.onChange((state) => state === 'active' && catalogue.wake()),
  ];
  catalogue.wake();

  return () => {
    for (const stop of stops) stop();
  };
}
