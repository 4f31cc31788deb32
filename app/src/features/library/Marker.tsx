import type { Framework } from '@self-care/domain/content/moduleSchema';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useFrameworkColors } from './useFrameworkColors';

type Props = { number: number; framework: Framework; status: 'done' | 'available' | 'locked' };

/** A lesson's number in a ring, which becomes a tick. */
export function Marker({ number, framework, status }: Props) {
  const { primary, surface } = useColors();
  const { fill, ink } = useFrameworkColors(framework);
  const look = {
    backgroundColor: status === 'done' ? primary : surface,
    borderColor: status === 'locked' ? fill : primary,
  };

  return (
    <View aria-hidden style={[styles.marker, look]}>
      {status === 'done' ? (
        <Icon icon={Check} color="onFill" size={20} />
      ) : (
        <Text
          variant={number < 100 ? 'label' : 'caption'}
          maxFontSizeMultiplier={1.2}
          style={{ color: status === 'locked' ? ink : primary }}
        >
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
