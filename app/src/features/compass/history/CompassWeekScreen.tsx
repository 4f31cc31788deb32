import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useLocalQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { deleteSnapshot, findWeek } from '../snapshotStorage';
import { describeWeek } from '../week';
import { WeekDetail } from './WeekDetail';

function DeleteButton({ weekStart }: { weekStart: string }) {
  const { dialogs } = useServices();
  const { db } = useMember();
  const navigation = useNavigation();
  const remove = useMutation({
    mutationFn: () => deleteSnapshot(db, weekStart),
    onSuccess: () => navigation.goBack(),
  });

  async function confirmDeleting(): Promise<void> {
    const isSure = await dialogs.confirm({
      title: 'Delete this check-in?',
      message: 'Its note and its small step go with it.',
      action: 'Delete',
      isDestructive: true,
    });
    if (isSure) remove.mutate();
  }

  return (
    <Button label="Delete this check-in" variant="link" tone="care" onPress={confirmDeleting} />
  );
}

export function CompassWeekScreen({ route }: StaticScreenProps<{ weekStart: string }>) {
  const { weekStart } = route.params;
  const week = useLocalQuery(['compassWeek', weekStart], (db) => findWeek(db, weekStart));

  return (
    <Screen title={describeWeek(weekStart, useToday())}>
      {week.data === undefined && <UnreadState query={week} />}
      {week.data === null && <Text color="textMuted">This check-in has been deleted.</Text>}
      {week.data && (
        <>
          <WeekDetail week={week.data} />
          <DeleteButton weekStart={weekStart} />
        </>
      )}
    </Screen>
  );
}
