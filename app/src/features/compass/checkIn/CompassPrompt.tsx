import { useNavigation } from '@react-navigation/native';
import { PictureCard } from '../../../ui/PictureCard';
import { useCanWrite } from '../../subscription/useAccess';
import { MiniBullseye } from '../bullseye/MiniBullseye';
import { useCompass } from '../useCompass';
import { placeValues } from './draft';

/** Shows only while this week's check-in is still to be made. */
export function CompassPrompt() {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const compass = useCompass().data;
  if (!compass?.isDue || !canWrite) return null;

  return (
    <PictureCard
      caption="Your weekly Compass"
      title="How close did this week feel?"
      detail="A minute with your values"
      picture={<MiniBullseye placed={placeValues(compass)} size={76} />}
      onPress={() => navigation.navigate('Compass')}
    />
  );
}
