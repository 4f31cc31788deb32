import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Points } from '../../../ui/Points';
import { Screen } from '../../../ui/Screen';
import { ReadOnlyNotice } from '../../subscription/ReadOnlyNotice';
import { useCanWrite } from '../../subscription/useAccess';

const HINT =
  'The file is read here on your phone. You’ll see what it holds before anything is saved.';

const SOURCES = [
  {
    icon: Smile,
    title: 'From Daylio',
    text: 'A backup file is best, as it has your photos. Its CSV export works too.',
  },
  {
    icon: NotebookPen,
    title: 'From Day One',
    text: 'Export your journal as JSON, with its media, and choose the zip.',
  },
  { icon: Package, title: 'From this app', text: 'The zip that “Export all data” made.' },
];

export function Start({ failure, onChoose }: { failure?: string; onChoose(): void }) {
  const canWrite = useCanWrite();
  return (
    <Screen
      hasRings
      title="Bring your history"
      // At large text, the hint would push a failure out of sight.
      hint={failure === undefined ? HINT : undefined}
      footer={
        <Button icon={FolderOpen} label="Choose a file" disabled={!canWrite} onPress={onChoose} />
      }
    >
      <ReadOnlyNotice />
      {failure !== undefined && <Notice icon={CircleAlert} message={failure} />}
      <Card gap={20}>
        <Points points={SOURCES} />
      </Card>
    </Screen>
  );
}
