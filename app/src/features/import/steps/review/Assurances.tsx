import type { Imported } from '@self-care/domain/import/imported';
import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Points } from '../../../../ui/Points';
import { counted } from '../counted';

const NOTHING_CUT = {
  icon: LockKeyhole,
  title: 'Nothing is cut short',
  text: 'Long notes and photos go into your Vault, each linked from its mood.',
};

type Props = { format: Imported['format']; heldCount: number; hasEntries: boolean };

export function Assurances({ format, heldCount, hasEntries }: Props) {
  const points = [];
  if (heldCount > 0) {
    const title = `${counted(heldCount, 'record is', 'records are')} here already`;
    points.push({ icon: Check, title, text: 'Nothing is added twice or written over.' });
  }
  if (format.startsWith('daylio') && hasEntries) points.push(NOTHING_CUT);
  return <Points points={points} />;
}
