import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import { formatDay } from '../../dates';
import { Icon } from '../../ui/Icon';
import { PictureCard } from '../../ui/PictureCard';
import { Rings } from '../../ui/Rings';
import { useLocalQuery } from '../../useLocalQuery';
import { useToday } from '../../useNow';
import { describeMonth } from '../progress/describeMonth';
import { monthOf } from '../mood/year/month';
import { readMonth } from '../progress/readMonth';

const FRESH_MONTH = 'Whatever you do for yourself this month will gather here.';

export function MyJourneyCard() {
  const navigation = useNavigation();
  const today = useToday();
  const month = monthOf(today);
  const records = useLocalQuery(['month', month], (db) => readMonth(db, month)).data;

  return (
    <PictureCard
      caption="My Journey"
      title={`${formatDay(today, 'MMMM')} so far`}
      detail={records && (describeMonth(records) ?? FRESH_MONTH)}
      picture={
        <Rings size={76}>
          <Icon icon={Footprints} color="primary" />
        </Rings>
      }
      onPress={() => navigation.navigate('MyJourney')}
    />
  );
}
