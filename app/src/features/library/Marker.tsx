import type { Framework } from '@self-care/domain/content/moduleSchema';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useFrameworkColors } from './frameworks';

type Props = { number: number; framework: Framework; isFinished: boolean };

/** A lesson's number in a ring, which becomes a tick. */
export function Marker({ number, framework, isFinished }: Props) {
  const { primary, surface } = useColors();
  const { fill, ink } = useFrameworkColors(framework);
  const look = isFinished
    ? { backgroundColor: primary, borderColor: primary }
    : { backgroundColor: surface, borderColor: fill };

  return (
    <View aria-hidden style={[styles.marker, look]}>
      {isFinished ? (
        <Icon icon={Check} color="onFill" size={20} />
      ) : (
        <Text variant="label" maxFontSizeMultiplier={1.2} style={{ color: ink }}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.round,
  },
});
