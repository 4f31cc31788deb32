import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Route from 'lucide-react-native/icons/route';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { EmptyState, UnreadState } from '../../ui/States';
import { useIsLargeText } from '../../ui/theme';
import { useLocalQuery } from '../../useLocalQuery';
import { FetchingCatalogue } from '../library/Fetching';
import { hasCatalogue } from '../library/store/catalogue';
import { JourneyMap } from './map/JourneyMap';
import { readJourney } from './readJourney';

function LibraryButton() {
  const navigation = useNavigation();
  const button = {
    label: 'Library',
    icon: LibraryBig,
    onPress: () => navigation.navigate('Library'),
  };
  // Large text leaves no room for a word beside the help button.
  return useIsLargeText() ? (
    <IconButton {...button} color="primary" />
  ) : (
    <Button {...button} variant="link" />
  );
}

function NoPlanYet() {
  const catalogue = useLocalQuery(['hasCatalogue'], hasCatalogue);
  if (!catalogue.isSuccess) return <UnreadState query={catalogue} />;
  if (!catalogue.data) return <FetchingCatalogue />;
  return (
    <EmptyState
      icon={Route}
      title="Your path is on its way"
      message="It will appear once this phone has caught up with your account. The Library is open meanwhile."
    />
  );
}

export function JourneyScreen() {
  const journey = useLocalQuery(['journey'], readJourney);

  if (!journey.data) {
    return (
      <Screen hasRings leading={<LibraryButton />} title="Your Journey">
        {journey.isSuccess ? <NoPlanYet /> : <UnreadState query={journey} />}
      </Screen>
    );
  }
  return (
    <Screen hasRings leading={<LibraryButton />} isBare>
      <JourneyMap journey={journey.data} />
    </Screen>
  );
}
