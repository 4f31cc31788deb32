import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { listPadding } from '../../../ui/Page';
import { Screen } from '../../../ui/Screen';
import { UnreadState } from '../../../ui/States';
import { Title } from '../../../ui/Title';
import { loadNextPage, usePagedQuery } from '../../../useLocalQuery';
import { listStepsBefore, type ShownStep } from '../readJourney';
import { StepRow } from './StepRow';
import { layOutTrail } from './trail';
import { TrailEnd } from './TrailEnd';

export function EarlierStepsScreen({ route }: StaticScreenProps<{ before: number }>) {
  const { before } = route.params;
  const steps = usePagedQuery<ShownStep>(['earlierSteps', before], (db, after) =>
    listStepsBefore(db, after?.number ?? before),
  );
  const stops = layOutTrail(steps.data ?? []);
  const last = stops.at(-1);

  return (
    <Screen isBare>
      <FlashList
        data={stops}
        keyExtractor={({ step }) => step.id}
        renderItem={({ item }) => <StepRow stop={item} />}
        onEndReached={() => loadNextPage(steps)}
        ListHeaderComponent={
          <Title text="The way you came" hint="Any of these can be read again." />
        }
        ListFooterComponent={
          <>
            {!steps.isSuccess && <UnreadState query={steps} />}
            {last?.step.number === 1 && (
              <TrailEnd
                last={last}
                icon={Sunrise}
                title="Where you began"
                message="Everything since has been one step at a time."
              />
            )}
          </>
        }
        contentContainerStyle={listPadding}
      />
    </Screen>
  );
}
