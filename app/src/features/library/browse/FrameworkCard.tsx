import type { Framework } from '@self-care/domain/content/moduleSchema';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { Rings } from '../../../ui/Rings';
import { Text } from '../../../ui/Text';
import { FRAMEWORKS } from '../frameworks';
import { useFrameworkColors } from '../useFrameworkColors';
import { countOf } from '../wording';

type Props = { framework: Framework; moduleCount: number; onPress(): void };

export function FrameworkCard({ framework, moduleCount, onPress }: Props) {
  const { fill, ink } = useFrameworkColors(framework);
  const { badge, gist } = FRAMEWORKS[framework];
  return (
    <Card gap={4} onPress={onPress} style={{ backgroundColor: fill, borderColor: fill }}>
      <Rings size={168} ink={ink} style={styles.rings} />
      <Text variant="caption" style={{ color: ink }}>
        {badge} · {countOf(moduleCount, 'module')}
      </Text>
      <Text variant="heading" style={{ color: ink }}>
        {gist}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ rings: { position: 'absolute', top: -76, right: -68 } });
