import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Button } from '../../../ui/Button';
import { List, ListRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { ProblemList } from '../../../ui/ProblemList';
import { Screen } from '../../../ui/Screen';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { Outcome } from '../save/saveImport';
import type { Tally } from '../tally';
import { TallyCard } from './TallyCard';

const FINISHED = {
  title: 'Your history is here',
  hint: 'It is saved with its own dates and times.',
};
const STOPPED = {
  title: 'The import stopped',
  hint: 'What came in so far is safe. Choose the same file to carry on, and nothing will be added twice.',
};

function WhereToLook({ saved }: { saved: Tally }) {
  const { navigate } = useNavigation();
  const openVault = () => navigate('Home', { screen: 'Vault' }, { pop: true });

  if (saved.moods + saved.entries === 0) return null;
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
    </List>
  );
}

export function Report({ outcome, onStartAgain }: { outcome: Outcome; onStartAgain(): void }) {
  const { saved, problems, whyStopped } = outcome;
  const navigation = useNavigation();
  const words = whyStopped ? STOPPED : FINISHED;
  useAnnouncement(words.title);

  const footer = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      <Button
        label={whyStopped ? 'Carry on' : 'Import another file'}
        variant="link"
        onPress={onStartAgain}
      />
    </>
  );
  return (
    <Screen hasRings {...words} footer={footer}>
      {whyStopped !== null && <Notice icon={CircleAlert} message={whyStopped} />}
      <TallyCard tally={saved} />
      <ProblemList title="Left out or changed" problems={problems} />
      <WhereToLook saved={saved} />
    </Screen>
  );
}
