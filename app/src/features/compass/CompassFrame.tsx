import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import type { PageProps } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { useIsLargeText } from '../../ui/theme';

type Props = Pick<PageProps, 'title' | 'hint' | 'footer' | 'children'>;

/** Whatever state the Compass is in, its history and its values are one tap away. */
export function CompassFrame({ title = 'Living Compass', children, ...page }: Props) {
  const navigation = useNavigation();
  // Large text leaves no room for it between Back and the help button.
  const isHistoryInHeader = !useIsLargeText();
  const history = {
    label: 'Compass history',
    icon: RotateCcwClock,
    onPress: () => navigation.navigate('CompassHistory'),
  };

  return (
    <Screen
      {...page}
      title={title}
      leading={isHistoryInHeader && <IconButton {...history} color="primary" />}
    >
      {children}
      {!isHistoryInHeader && <Button {...history} variant="outlined" />}
      <Button
        label="Your values"
        icon={PenLine}
        variant="outlined"
        onPress={() => navigation.navigate('CompassValues')}
      />
    </Screen>
  );
}
