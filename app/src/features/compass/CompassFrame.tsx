import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import type { PageProps } from '../../ui/Page';
import { Screen } from '../../ui/Screen';

type Props = Pick<PageProps, 'title' | 'hint' | 'footer' | 'children'>;

/** Whatever state the Compass is in, its history and its values are one tap away. */
export function CompassFrame({ title = 'Living Compass', children, ...page }: Props) {
  const navigation = useNavigation();
  const historyButton = (
    <IconButton
      icon={RotateCcwClock}
      label="Compass history"
      color="primary"
      onPress={() => navigation.navigate('CompassHistory')}
    />
  );

  return (
    <Screen {...page} title={title} leading={historyButton}>
      {children}
      <Button
        label="Your values"
        icon={PenLine}
        variant="outlined"
        onPress={() => navigation.navigate('CompassValues')}
      />
    </Screen>
  );
}
