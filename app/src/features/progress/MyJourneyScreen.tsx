import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import { PagedList } from '../../PagedList';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/States';
import { Title } from '../../ui/Title';
import { usePagedQuery } from '../../useLocalQuery';
import { readTimelinePage } from './timeline/readTimelinePage';
import { TimelineItem } from './timeline/TimelineItem';

export function MyJourneyScreen() {
  const navigation = useNavigation();
  const rows = usePagedQuery(['myJourney'], readTimelinePage, (page) => page.length > 0);

  return (
    <Screen isBare>
      <PagedList
        query={rows}
        header={<Title text="My Journey" hint="What you’ve done for yourself, month by month." />}
        empty={
          <EmptyState
            icon={Footprints}
            title="It starts with one small thing"
            message="Your lessons, Moments and Compass check-ins will gather here."
          >
            <Button label="Try a Moment" onPress={() => navigation.navigate('Moments')} />
          </EmptyState>
        }
        renderRow={(row) => <TimelineItem row={row} />}
      />
    </Screen>
  );
}
