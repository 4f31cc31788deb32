import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { radius } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { name: 'Today', icon: Sunrise },
  { name: 'Guide', icon: MessageCircle },
  { name: 'Journey', icon: Route },
  { name: 'Vault', icon: LockKeyhole },
  { name: 'Me', icon: UserRound },
];

/** Unlike the stock bar, this one has no fixed height, so it grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, look]}>
      {TABS.map(({ name, icon }, index) => {
        const isCurrent = state.routes[state.index]?.name === name;
        const ink = isCurrent ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            // VoiceOver has no word for the `tab` role.
            accessibilityHint={`Tab ${index + 1} of ${TABS.length}`}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.pill, { backgroundColor: isCurrent ? colors.tint : colors.surface }]}
            >
              <Icon icon={icon} color={ink} />
            </View>
            <Text variant="caption" color={ink} maxFontSizeMultiplier={1.25}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  pill: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: radius.field },
});
