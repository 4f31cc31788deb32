import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../../ui/Notice';
import { useIsOnline } from '../../../useIsOnline';
import { ReadOnlyNotice } from '../../subscription/ReadOnlyNotice';
import { useCanWrite } from '../../subscription/useAccess';

/** Says why a module that is not on the phone cannot be fetched. If it can, it shows nothing. */
export function OutOfReachNotice() {
  const canWrite = useCanWrite();
  const isOnline = useIsOnline();

  if (!canWrite) return <ReadOnlyNotice />;
  if (isOnline) return null;
  return (
    <Notice icon={WifiOff} message="This module isn’t on this phone, so it needs a connection." />
  );
}
