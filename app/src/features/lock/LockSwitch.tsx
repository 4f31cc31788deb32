import { useMutation } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { use } from 'react';
import type { BiometricsAvailability } from '../../device/biometrics';
import { usePreferences } from '../../preferences';
import { useServices } from '../../services';
import { SwitchRow } from '../../ui/SwitchRow';
import { useLocalQuery } from '../../useLocalQuery';
import { UnlockContext } from './LockGate';

const DETAILS: Record<BiometricsAvailability, string> = {
  available: 'Asks when you open the app, and after a minute away.',
  notSetUp: 'Add a face or fingerprint in your phone’s settings first.',
  unsupported: 'This phone has no face or fingerprint unlock that the app can use.',
};

export function LockSwitch() {
  const { biometrics } = useServices();
  const { preferences, changePreferences } = usePreferences();
  const unlock = use(UnlockContext);
  const availability = useLocalQuery(['biometrics'], biometrics.checkAvailability).data;

  const change = useMutation({
    async mutationFn(hasLock: boolean) {
      const reason = hasLock ? 'Turn on the lock' : 'Turn off the lock';
      if (!(await biometrics.confirmIdentity(reason))) return;
      unlock();
      await changePreferences({ hasLock });
    },
  });

  return (
    <SwitchRow
      icon={ScanFace}
      title="Biometric lock"
      detail={availability && DETAILS[preferences.hasLock ? 'available' : availability]}
      isOn={preferences.hasLock}
      // A lock that is on stays on when biometrics are removed, and the passcode can turn it off.
      disabled={availability !== 'available' && !preferences.hasLock}
      onChange={change.mutate}
    />
  );
}
