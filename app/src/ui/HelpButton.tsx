import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from './Button';
import { useIsLargeText } from './theme';

export function HelpButton({ onPress }: { onPress(): void }) {
  return (
    <Button
      label="Need help now"
      icon={useIsLargeText() ? undefined : LifeBuoy}
      variant="outlined"
      tone="care"
      onPress={onPress}
    />
  );
}
