import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { hasCaughtUp } from './db/hasCaughtUp';
import { Notice } from './ui/Notice';
import { useLocalQuery } from './useLocalQuery';

/** A new phone opens after its first page of records, which must not pass for the whole history. */
export function ArrivingNotice() {
  if (useLocalQuery(['hasCaughtUp'], hasCaughtUp.read).data !== null) return null;
  return (
    <Notice
      icon={CloudDownload}
      message="This phone is still fetching what you saved, so some isn’t here yet. That needs a connection."
    />
  );
}
