import CompassIcon from 'lucide-react-native/icons/compass';
import { SyncBadge } from '../../../SyncBadge';
import { List, ListRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { UnreadState } from '../../../ui/States';
import { useLocalQuery } from '../../../useLocalQuery';
import { ReadOnlyNotice } from '../../subscription/ReadOnlyNotice';
import { useCanWrite } from '../../subscription/useAccess';
import { listValues } from '../valueStorage';
import type { Value } from './mergeRepeats';
import { MoreValues } from './MoreValues';
import { describeCountProblem } from './valueCount';
import { ValueRow } from './ValueRow';

function Values({ values }: { values: Value[] }) {
  const canWrite = useCanWrite();
  const active = values.filter(({ body }) => !body.archived);
  const countProblem = describeCountProblem(active.length);

  return (
    <>
      {canWrite && countProblem && <Notice icon={CompassIcon} message={countProblem} />}
      {active.length > 0 && (
        <List>
          {active.map((value) =>
            canWrite ? (
              <ValueRow key={value.id} value={value} />
            ) : (
              <ListRow key={value.id} title={value.body.label} />
            ),
          )}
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
