import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { KINDS } from './kinds';

/** Wherever a letter shows, this marks it as unsent. */
export function KindLabel({ content }: { content: EntryContent }) {
  const { icon, name } = KINDS[content.type];
  const isLetter = content.type === 'letter';
  const badge = [styles.badge, { backgroundColor: useColors().tint }];

  return (
    <Row gap={8} style={[styles.label, isLetter && badge]}>
      <Icon icon={icon} color="primary" size={16} />
      <Text variant="caption" color="primary">
        {isLetter ? 'Unsent letter' : name}
        {content.lesson && ', from a lesson'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, maxWidth: '100%' },
  badge: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: radius.badge },
});
