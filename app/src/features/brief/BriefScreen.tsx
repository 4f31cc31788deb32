import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ArrivingNotice } from '../../ArrivingNotice';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useToday } from '../../useNow';
import { PARTS_AT_FIRST } from './choices';
import { lastDays } from './dayRange';
import type { Tick } from './entries/offeredEntries';
import { BringUpField } from './form/BringUpField';
import { ContentFields } from './form/ContentFields';
import { RangeFields } from './form/RangeFields';
import { useBringUp } from './form/useBringUp';

/** Only the member's words outlast it, so that private writing starts unticked every time. */
export function BriefScreen({ route }: StaticScreenProps<{ ticks: Tick[] } | undefined>) {
  const ticks = route.params?.ticks ?? [];
  const { navigate } = useNavigation();
  const today = useToday();
  const bringUp = useBringUp();
  const [range, setRange] = useState(() => lastDays(7, today));
  const [parts, setParts] = useState(PARTS_AT_FIRST);

  function preview(): void {
    Keyboard.dismiss();
    const entryIds = ticks.map(({ id }) => id);
    navigate('BriefPreview', { range, parts, entryIds, bringUp: bringUp.text ?? '' });
  }

  return (
    <Screen
      title="A brief for therapy"
      hint="Something to hand over, so you don’t have to remember it all."
      footer={<Button label="See the brief" onPress={preview} />}
    >
      <ArrivingNotice />
      <RangeFields range={range} today={today} onChange={setRange} />
      <BringUpField {...bringUp} />
      <ContentFields range={range} ticks={ticks} parts={parts} onChange={setParts} />
    </Screen>
  );
}
