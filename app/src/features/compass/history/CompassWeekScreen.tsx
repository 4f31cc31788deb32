import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../../ui/Screen';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useLeave } from '../../../ui/useLeave';
import { useLocalQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { findWeek } from '../snapshotStorage';
import { describeWeek } from '../week';
import { DeleteWeekButton } from './DeleteWeekButton';
import { WeekDetail } from './WeekDetail';

export function CompassWeekScreen({ route }: StaticScreenProps<{ weekStart: string }>) {
  const { weekStart } = route.params;
  const leave = useLeave();
  const week = useLocalQuery(['compassWeek', weekStart], (db) => findWeek(db, weekStart));

  return (
    <Screen title={describeWeek(weekStart, useToday())}>
      {week.data === undefined && <UnreadState query={week} />}
      {week.data === null && <Text color="textMuted">This check-in has been deleted.</Text>}
      {week.data && (
        <>
          <WeekDetail week={week.data} />
          <DeleteWeekButton weekStart={weekStart} onDeleted={leave} />
        </>
      )}
    </Screen>
  );
}
