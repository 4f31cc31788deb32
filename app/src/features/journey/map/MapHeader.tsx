import { useNavigation } from '@react-navigation/native';
import type { Concern } from '@self-care/domain/concerns';
import Footprints from 'lucide-react-native/icons/footprints';
import Signpost from 'lucide-react-native/icons/signpost';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { listInWords } from '../../../ui/inWords';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Title } from '../../../ui/Title';
import { useIsShort } from '../../../ui/useRoom';
import { UnreadNotice } from '../../../UnreadNotice';
import { useSettings } from '../../../useSettings';
import { countOf } from '../../library/wording';
import { ReadOnlyNotice } from '../../subscription/ReadOnlyNotice';
import { useCanWrite } from '../../subscription/useAccess';
import type { Journey } from '../readJourney';

function describeFocus(concerns: Concern[]): string {
  if (concerns.length === 0) return 'A little of everything, at your pace.';
  return `For ${listInWords(concerns)}, at your pace.`;
}

function describeProgress({ finishedCount, total }: Journey): string {
  if (finishedCount === 0) return `${countOf(total, 'step')}, a few minutes each`;
  return `${finishedCount.toLocaleString('en')} of ${countOf(total, 'step')} finished`;
}

export function MapHeader({ journey, firstShown }: { journey: Journey; firstShown: number }) {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const concerns = useSettings().data?.concerns ?? [];
  // Each step gives its own reason, so this can make way for the next one.
  const focus = useIsShort() ? undefined : describeFocus(concerns);

  return (
    <Stack gap={12}>
      <Title text="Your Journey" hint={focus} />
      <ReadOnlyNotice />
      <UnreadNotice />
      <Stack gap={8}>
        <Text variant="caption" color="textMuted">
          {describeProgress(journey)}
        </Text>
        <ProgressBar label="Journey progress" done={journey.finishedCount} total={journey.total} />
        <Row gap={0} wraps spreads style={styles.links}>
          {canWrite && (
            <Button
              label="Change focus"
              icon={Signpost}
              variant="link"
              onPress={() => navigation.navigate('Concerns')}
            />
          )}
          {firstShown > 1 && (
            <Button
              label="Earlier steps"
              icon={Footprints}
              variant="link"
              onPress={() => navigation.navigate('EarlierSteps', { before: firstShown })}
            />
          )}
        </Row>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ links: { marginTop: -4, marginBottom: -8 } });
