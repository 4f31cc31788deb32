import { useNavigation } from '@react-navigation/native';
import CompassIcon from 'lucide-react-native/icons/compass';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/States';
import { UnreadNotice } from '../../../UnreadNotice';
import { useToday } from '../../../useNow';
import { ReadOnlyNotice } from '../../subscription/ReadOnlyNotice';
import { useCanWrite } from '../../subscription/useAccess';
import { CompassFrame } from '../CompassFrame';
import { DeleteWeekButton } from '../history/DeleteWeekButton';
import { WeekDetail } from '../history/WeekDetail';
import type { Compass } from '../readCompass';
import { describeWeek } from '../week';

/** The Compass when there is no check-in to make: this week's is done, or the app is read-only. */
export function LatestCheckIn({ compass: { latest, isDue } }: { compass: Compass }) {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const today = useToday();

  if (!latest) {
    return (
      <CompassFrame>
        <ReadOnlyNotice />
        <EmptyState
          icon={CompassIcon}
          title="What matters to you, week by week"
          message="A check-in shows how close life has felt to each of your values."
        />
      </CompassFrame>
    );
  }

  const { id: weekStart, placed, body } = latest;
  const canChooseStep = canWrite && !body.step && placed.length > 0;
  const stepButton = (
    <Button
      label="Choose a small step"
      onPress={() => navigation.navigate('SmallStep', { weekStart, placed })}
    />
  );
  return (
    <CompassFrame
      hint={
        isDue ? describeWeek(weekStart, today) : 'This week is saved. A new one opens on Monday.'
      }
      footer={canChooseStep && stepButton}
    >
      <ReadOnlyNotice />
      <UnreadNotice />
      <WeekDetail week={latest} />
      <DeleteWeekButton weekStart={weekStart} />
    </CompassFrame>
  );
}
