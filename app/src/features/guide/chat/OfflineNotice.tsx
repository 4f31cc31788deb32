import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';

/** Someone who came to talk is offered the two things that work without the internet. */
export function OfflineNotice() {
  const { navigate } = useNavigation();
  return (
    <Notice icon={WifiOff} message="Guide needs a connection.">
      <Button label="Moments" variant="link" onPress={() => navigate('Moments')} />
      <Button
        label="Talk to a person"
        variant="link"
        tone="care"
        onPress={() => navigate('Help')}
      />
    </Notice>
  );
}
