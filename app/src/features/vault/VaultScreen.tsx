import { Screen } from '../../ui/Screen';

export function VaultScreen() {
  return <Screen hasRings title="Vault" hint="This part of the app is not built yet." />;
}
