import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Button } from '../../../ui/Button';
import { List, ListRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { ProblemList } from '../../../ui/ProblemList';
import { Screen } from '../../../ui/Screen';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { Outcome } from '../save/saveImport';
import { TallyCard } from './TallyCard';

const STOPPED = {
  title: 'The import stopped',
  hint: 'What came in so far is safe. Choose the same file to carry on, and nothing will be added twice.',
};

type Props = { outcome: Outcome; onStartAgain(): void };

function wordsFor({ whyStopped, problems }: Outcome): { title: string; hint: string } {
  if (whyStopped) return STOPPED;
  const hint =
    problems.length > 0
      ? 'See below for what was left out or changed.'
      : 'It is saved with its own dates and times.';
  return { title: 'Your history is here', hint };
}

function WhereNext({ outcome: { saved }, onStartAgain }: Props) {
  const { navigate } = useNavigation();
  const openVault = () => navigate('Home', { screen: 'Vault' }, { pop: true });

  return (
    <List>
      {saved.moods > 0 && (
        <ListRow
          icon={ChartSpline}
          title="See your moods"
          onPress={() => navigate('MoodTimeline')}
        />
      )}
      {saved.entries > 0 && (
        <ListRow icon={LockKeyhole} title="Open your Vault" onPress={openVault} />
      )}
      <ListRow icon={FolderOpen} title="Import another file" onPress={onStartAgain} />
    </List>
  );
}

export function Report({ outcome, onStartAgain }: Props) {
  const { saved, problems, whyStopped } = outcome;
  const navigation = useNavigation();
  const words = wordsFor(outcome);
  useAnnouncement(words.title);

  const footer = whyStopped ? (
    <Button icon={FolderOpen} label="Carry on" onPress={onStartAgain} />
  ) : (
    <Button label="Done" onPress={navigation.goBack} />
  );
  return (
    <Screen hasRings {...words} footer={footer}>
      {whyStopped !== null && <Notice icon={CircleAlert} message={whyStopped} />}
      <TallyCard tally={saved} />
      <ProblemList title="Left out or changed" problems={problems} />
      {whyStopped === null && <WhereNext outcome={outcome} onStartAgain={onStartAgain} />}
    </Screen>
  );
}
