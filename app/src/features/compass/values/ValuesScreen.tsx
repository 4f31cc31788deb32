import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import CompassIcon from 'lucide-react-native/icons/compass';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../member';
import { SyncBadge } from '../../../SyncBadge';
import { IconButton } from '../../../ui/IconButton';
import { List, ListRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { showToast } from '../../../ui/toast';
import { useLocalQuery } from '../../../useLocalQuery';
import { ReadOnlyNotice } from '../../subscription/ReadOnlyNotice';
import { useCanWrite } from '../../subscription/useAccess';
import { archiveValue, listValues } from '../valueStorage';
import type { Value } from './mergeRepeats';
import { MoreValues } from './MoreValues';
import { describeCountProblem } from './valueCount';

function ValueActions({ value }: { value: Value }) {
  const { db } = useMember();
  const navigation = useNavigation();
  const { label } = value.body;
  const archive = useMutation({
    mutationFn: () => archiveValue(db, value.id),
    onSuccess: () => showToast('Set aside. Its history is kept.'),
  });

  return (
    <Row gap={0} style={styles.actions}>
      <IconButton
        icon={PenLine}
        label={`Reword: ${label}`}
        color="primary"
        onPress={() => navigation.navigate('RewordValue', { value })}
      />
      <IconButton
        icon={Archive}
        label={`Set aside: ${label}`}
        color="textMuted"
        onPress={archive.mutate}
      />
    </Row>
  );
}

function Values({ values }: { values: Value[] }) {
  const canWrite = useCanWrite();
  const active = values.filter(({ body }) => !body.archived);
  const countProblem = describeCountProblem(active.length);

  return (
    <>
      {canWrite && countProblem && <Notice icon={CompassIcon} message={countProblem} />}
      {active.length > 0 && (
        <List>
          {active.map((value) => (
            <ListRow
              key={value.id}
              title={value.body.label}
              trailing={canWrite && <ValueActions value={value} />}
            />
          ))}
        </List>
      )}
      {values.map((value) => (
        <SyncBadge key={value.id} record={value} />
      ))}
      {canWrite && <MoreValues values={values} />}
    </>
  );
}

export function ValuesScreen() {
  const values = useLocalQuery(['values'], listValues);
  return (
    <Screen
      title="Your values"
      hint="Keep three to seven. What matters can change, and a value you set aside keeps its history."
    >
      <ReadOnlyNotice />
      {values.data ? <Values values={values.data} /> : <UnreadState query={values} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { marginRight: -12, marginVertical: -4 } });
