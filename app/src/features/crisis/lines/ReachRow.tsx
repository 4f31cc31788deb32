import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { type Reach, useReach } from '../../../reach/useReach';
import { ErrorText } from '../../../ui/ErrorText';
import { ListRow } from '../../../ui/List';
import { GUTTER } from '../../../ui/tokens';

type Props = { icon: LucideIcon; title: string; detail: string; onPress(reach: Reach): void };

/** A row that calls or texts someone. It has no chevron, which would promise another screen. */
export function ReachRow({ onPress, ...row }: Props) {
  const reach = useReach();
  return (
    <>
      <ListRow {...row} tone="care" trailing={null} onPress={() => onPress(reach)} />
      {reach.failure && (
        <View style={styles.failure}>
          <ErrorText text={reach.failure} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: GUTTER, paddingBottom: 12 } });
