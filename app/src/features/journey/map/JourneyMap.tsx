import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Sprout from 'lucide-react-native/icons/sprout';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import { Button } from '../../../ui/Button';
import { listPadding } from '../../../ui/Page';
import { useIsShort } from '../../../ui/useRoom';
import type { Journey } from '../readJourney';
import { MapHeader } from './MapHeader';
import { StepRow } from './StepRow';
import { fromNextStep, layOutTrail, type Stop } from './trail';
import { TrailEnd } from './TrailEnd';

function MapEnd({ last }: { last: Stop }) {
  const navigation = useNavigation();
  if (!last.isWalked) {
    return (
      <TrailEnd
        last={last}
        icon={Sprout}
        title="The path grows from here"
        message="New steps appear when you reach this point."
      />
    );
  }
  return (
    <TrailEnd
      last={last}
      icon={TreeDeciduous}
      title="You’ve walked the whole path"
      message="The Library has more, whenever you want it."
    >
      <Button label="Browse the Library" onPress={() => navigation.navigate('Library')} />
    </TrailEnd>
  );
}

export function JourneyMap({ journey }: { journey: Journey }) {
  const stepsBehind = useIsShort() ? 0 : 1;
  const stops = fromNextStep(layOutTrail(journey.steps), stepsBehind);
  const last = stops.at(-1);

  return (
    <FlashList
      data={stops}
      keyExtractor={({ step }) => step.id}
      renderItem={({ item }) => <StepRow stop={item} />}
      ListHeaderComponent={<MapHeader journey={journey} firstShown={stops[0]?.step.number ?? 1} />}
      ListFooterComponent={last && <MapEnd last={last} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listPadding}
    />
  );
}
