import { StyleSheet } from 'react-native';
import { formatTime, readTypedTime } from '../../clockTime';
import { useServices } from '../../services';
import { Segments } from '../../ui/Segments';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { typeStyles } from '../../ui/tokens';

const SUGGESTED_TIMES = [
  { value: '09:00', label: 'Morning' },
  { value: '12:00', label: 'Noon' },
  { value: '18:00', label: 'Evening' },
  { value: '21:30', label: 'Night' },
];

type Props = { typed: string; problem?: string; onChange(typed: string): void };

export function TimeField({ typed, problem, onChange }: Props) {
  const { uses24HourClock } = useServices().locale;

  return (
    <Stack gap={12}>
      <TextField
        label="Time"
        value={typed}
        error={problem}
        onChangeText={onChange}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        style={styles.time}
      />
      <Segments
        label="Suggested times"
        options={SUGGESTED_TIMES}
        chosen={readTypedTime(typed, uses24HourClock).localTime ?? ''}
        onChoose={(localTime) => onChange(formatTime(localTime, uses24HourClock))}
      />
    </Stack>
  );
}

const { fontFamily, fontSize } = typeStyles.title;
const styles = StyleSheet.create({ time: { fontFamily, fontSize, textAlign: 'center' } });
