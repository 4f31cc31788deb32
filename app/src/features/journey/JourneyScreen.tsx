import { Screen } from '../../ui/Screen';

export function JourneyScreen() {
  return <Screen hasRings title="Journey" hint="This part of the app is not built yet." />;
}
