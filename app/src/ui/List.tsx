import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { SideIcon } from './SideIcon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';
import { GUTTER, typeStyles } from './tokens';
import { Touchable } from './Touchable';

export function List({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      <View style={styles.hidesFirstDivider}>{children}</View>
    </Card>
  );
}

type Props = {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: 'primary' | 'care';
  onPress?(): void;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** For a screen reader, where the visible words alone would not say what a tap does. */
  fullName?: string;
};

export function ListRow({
  title,
  detail,
  icon,
  tone = 'primary',
  onPress,
  trailing,
  fullName,
}: Props) {
  const look = [styles.row, { borderColor: useColors().hairline }];
  const standsOut = tone === 'care' && onPress !== undefined;
  const content = (
    <>
      {icon && <SideIcon icon={icon} color={tone} />}
      <Stack gap={0} fills>
        <Text color={standsOut ? 'care' : 'text'} style={standsOut && styles.bolder}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing}
    </>
  );

  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable aria-label={fullName} onPress={onPress} style={look}>
      {content}
      {trailing === undefined && <SideIcon icon={ChevronRight} color="textMuted" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { padding: 0 },
  bolder: { fontFamily: typeStyles.label.fontFamily },
  hidesFirstDivider: { marginTop: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
});
