import { useNavigation } from '@react-navigation/native';
import { localDateOf } from '@self-care/domain/localTime';
import { PictureCard } from '../../ui/PictureCard';
import { useLocalQuery } from '../../useLocalQuery';
import { CATEGORIES, describeLength } from '../moments/moment';
import { MomentIcon } from '../moments/MomentIcon';
import { suggestMoment } from '../moments/suggestMoment';
import { useCanWrite } from '../subscription/useAccess';
import { readRecentMood } from './readRecentMood';

export function SuggestedMomentCard({ now }: { now: Date }) {
  const navigation = useNavigation();
  const hasFullAccess = useCanWrite();
  const today = localDateOf(now);
  const mood = useLocalQuery(['recentMood', today], (db) => readRecentMood(db, today));
  if (mood.isPending) return null;

  // If the mood could not be read, the hour alone still gives a fair choice.
  const { moment, reason } = suggestMoment(mood.data ?? null, now, hasFullAccess);
  return (
    <PictureCard
      caption={reason}
      title={moment.title}
      detail={`${describeLength(moment)} · ${moment.occasion}`}
      picture={<MomentIcon name={moment.icon} ink={CATEGORIES[moment.category].ink} />}
      onPress={() => navigation.navigate('Moment', { moment })}
    />
  );
}
