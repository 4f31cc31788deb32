import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function PermissionNotice({ device }: { device: 'microphone' | 'camera' }) {
  const { links } = useServices();
  return (
    <Notice
      icon={device === 'camera' ? CameraOff : MicOff}
      message={`This app isn’t allowed to use the ${device}. You can change that in your phone’s Settings.`}
    >
      <Button label="Open Settings" variant="link" onPress={links.openPhoneSettings} />
    </Notice>
  );
}
