import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { describeDay } from '../../dates';
import { Calendar } from '../../ui/Calendar';
import { List, ListRow } from '../../ui/List';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { useToday } from '../../useNow';
import type { MoodDraft } from './moodDraft';

type Props = { draft: MoodDraft; problem?: string; onChange(changes: Partial<MoodDraft>): void };

export function WhenFields({ draft, problem, onChange }: Props) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    const when = [describeDay(draft.localDate, today), draft.typedTime].filter(Boolean).join(', ');
    return (
      <List>
        <ListRow
          icon={CalendarDays}
          title={when}
          detail="Change the day or time"
          onPress={() => setIsOpen(true)}
        />
      </List>
    );
  }
  return (
    <Section title="When was this?">
      <Calendar
        chosen={draft.localDate}
        latest={today}
        onChoose={(localDate) => onChange({ localDate })}
      />
      <TextField
        label="Time"
        value={draft.typedTime}
        error={problem}
        onChangeText={(typedTime) => onChange({ typedTime })}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
    </Section>
  );
}
