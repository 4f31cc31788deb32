import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment, useState } from 'react';
import { formatDay } from '../../../dates';
import { Calendar } from '../../../ui/Calendar';
import { Chip } from '../../../ui/Chip';
import { List, ListRow } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { Row } from '../../../ui/Stack';
import { type DayRange, lastDays, nameRange, withEnd } from '../dayRange';

const PRESETS = [
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
  { label: '1 month', dayCount: 30 },
  { label: '3 months', dayCount: 90 },
  { label: '1 year', dayCount: 365 },
];

const ENDS = [
  { end: 'from', name: 'From' },
  { end: 'to', name: 'To' },
] as const;

type Props = { range: DayRange; today: string; onChange(range: DayRange): void };

function OwnDates({ range, today, onChange }: Props) {
  const [openEnd, setOpenEnd] = useState<keyof DayRange | null>('from');

  function choose(end: keyof DayRange, localDate: string): void {
    onChange(withEnd(range, end, localDate));
    setOpenEnd(null);
  }

  return ENDS.map(({ end, name }) => (
    <Fragment key={end}>
      <List>
        <ListRow
          icon={CalendarDays}
          title={`${name} ${formatDay(range[end], 'EEE d MMM yyyy')}`}
          onPress={() => setOpenEnd(openEnd === end ? null : end)}
        />
      </List>
      {openEnd === end && (
        <Calendar chosen={range[end]} latest={today} onChoose={(day) => choose(end, day)} />
      )}
    </Fragment>
  ));
}

export function RangeFields({ range, today, onChange }: Props) {
  const [hasOwnDates, setHasOwnDates] = useState(false);

  function choosePreset(dayCount: number): void {
    setHasOwnDates(false);
    onChange(lastDays(dayCount, today));
  }

  return (
    <Section title="Which days" hint={nameRange(range)}>
      <Row role="radiogroup" aria-label="Which days" gap={8} wraps>
        {PRESETS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isChosen={!hasOwnDates && range.from === lastDays(dayCount, range.to).from}
            onPress={() => choosePreset(dayCount)}
          />
        ))}
        <Chip
          role="radio"
          label="Choose dates"
          isChosen={hasOwnDates}
          onPress={() => setHasOwnDates(true)}
        />
      </Row>
      {hasOwnDates && <OwnDates range={range} today={today} onChange={onChange} />}
    </Section>
  );
}
