import { localDateOf } from '@self-care/domain/localTime';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';
import { radius } from './tokens';
import { Touchable } from './Touchable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

type Props = { chosen: string; latest: string; onChoose(localDate: string): void };

export function Calendar({ chosen, latest, onChoose }: Props) {
  const colors = useColors();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(chosen)));
  const nextMonth = addMonths(month, 1);

  return (
    <Stack gap={4}>
      <Row spreads>
        <IconButton
          icon={ChevronLeft}
          label="Earlier month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="label">{format(month, 'MMMM yyyy')}</Text>
        <IconButton
          icon={ChevronRight}
          label="Later month"
          disabled={localDateOf(nextMonth) > latest}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Row gap={0} wraps style={styles.grid}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            aria-hidden
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.6}
            style={styles.cell}
          >
            {name}
          </Text>
        ))}
        {WEEKDAYS.slice(0, getISODay(month) - 1).map((name) => (
          <View key={name} style={styles.cell} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
          const localDate = localDateOf(day);
          const isChosen = localDate === chosen;
          return (
            <Touchable
              key={localDate}
              role="radio"
              aria-checked={isChosen}
              aria-label={format(day, 'EEEE d MMMM yyyy')}
              disabled={localDate > latest}
              onPress={() => onChoose(localDate)}
              style={[styles.cell, styles.day, isChosen && { backgroundColor: colors.primary }]}
            >
              <Text
                variant="label"
                color={isChosen ? 'onFill' : 'text'}
                maxFontSizeMultiplier={1.6}
              >
                {day.getDate()}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // It borrows from the gutters, so that a day is a thumb wide on the smallest phone.
  grid: { marginHorizontal: -16 },
  cell: { width: '14.28%' },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
