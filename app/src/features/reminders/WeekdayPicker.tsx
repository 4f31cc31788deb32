import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors, useIsLargeText } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ISO_WEEKDAYS, nameOfWeekday } from './weekdays';

type Props = { chosen: number; onChoose(isoWeekday: number): void };

export function WeekdayPicker({ chosen, onChoose }: Props) {
  const colors = useColors();
  const minWidth = useIsLargeText() ? '32%' : '23.5%';
  return (
    <Stack gap={8}>
      <Text variant="label" aria-hidden>
        Day
      </Text>
      <Row gap={4} wraps role="radiogroup" aria-label="Day">
        {ISO_WEEKDAYS.map((day) => (
          <Touchable
            key={day}
            role="radio"
            aria-label={nameOfWeekday(day)}
            aria-checked={day === chosen}
            onPress={() => onChoose(day)}
            style={[
              styles.day,
              { minWidth, backgroundColor: day === chosen ? colors.primary : colors.tint },
            ]}
          >
            <Text variant="label" color={day === chosen ? 'onFill' : 'textMuted'}>
              {nameOfWeekday(day).slice(0, 3)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.field,
  },
});
