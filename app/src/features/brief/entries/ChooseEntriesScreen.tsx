import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../../PagedList';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { EmptyState } from '../../../ui/States';
import { Title } from '../../../ui/Title';
import { usePagedQuery } from '../../../useLocalQuery';
import type { ReadableEntry } from '../../vault/entries/entry';
import { useVault } from '../../vault/useVault';
import { type DayRange, nameRange } from '../dayRange';
import { EntryChoice } from './EntryChoice';
import { LockedNotice } from './LockedNotice';
import { type EntryKind, KIND_NAMES, listOfferedPage, type Tick } from './offeredEntries';

const HINTS: Record<EntryKind, string> = {
  exercise: 'Tick any that you want to take. Each goes in whole, with its questions.',
  journal: 'Tick any that you want to take. All their words go in. Photos and recordings stay out.',
};

type Params = { kind: EntryKind; range: DayRange; ticks: Tick[]; briefRouteKey: string };

export function ChooseEntriesScreen({ route }: StaticScreenProps<Params>) {
  const { kind, range, briefRouteKey } = route.params;
  const navigation = useNavigation();
  const vault = useVault();
  const [ticks, setTicks] = useState(route.params.ticks);
  const entries = usePagedQuery<ReadableEntry>(['offeredEntries', kind, range], (_db, after) =>
    listOfferedPage(vault, range, kind, after),
  );

  function setTicked({ id, content: { localDate } }: ReadableEntry, isTicked: boolean): void {
    const others = ticks.filter((tick) => tick.id !== id);
    const next = isTicked ? [...others, { id, kind, localDate }] : others;
    setTicks(next);
    // The brief hears of each tick at once, so that a swipe back loses none.
    navigation.dispatch({ ...CommonActions.setParams({ ticks: next }), source: briefRouteKey });
  }

  return (
    <Screen isBare footer={<Button label="Done" onPress={navigation.goBack} />}>
      <PagedList
        query={entries}
        header={
          <Stack style={styles.header}>
            <Title text={KIND_NAMES[kind]} hint={HINTS[kind]} />
            <LockedNotice />
          </Stack>
        }
        empty={
          <EmptyState
            icon={PenLine}
            title="None to choose from"
            message={`Your brief covers ${nameRange(range)}. Other days may have some.`}
          />
        }
        renderRow={(entry) => (
          <EntryChoice
            content={entry.content}
            isTicked={ticks.some(({ id }) => id === entry.id)}
            onChange={(isTicked) => setTicked(entry, isTicked)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 } });
