import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from './Button';

export function HelpButton({ onPress }: { onPress(): void }) {
  return (
    <Button
      label="Need help now"
      icon={LifeBuoy}
      variant="outlined"
      tone="care"
      onPress={onPress}
    />
  );
}
