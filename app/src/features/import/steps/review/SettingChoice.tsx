import type { Setting } from '@self-care/domain/records/setting';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../../services';
import { Icon } from '../../../../ui/Icon';
import { Section } from '../../../../ui/Section';
import { Stack } from '../../../../ui/Stack';
import { Text } from '../../../../ui/Text';
import { useColors } from '../../../../ui/theme';
import { radius } from '../../../../ui/tokens';
import { Touchable } from '../../../../ui/Touchable';
import { wordsFor } from './settingWords';

type OptionProps = { answer: string; source: string; isChosen: boolean; onPress(): void };

function Option({ answer, source, isChosen, onPress }: OptionProps) {
  const colors = useColors();
  const look = isChosen
    ? { backgroundColor: colors.tint, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress} style={[styles.option, look]}>
      <Icon icon={isChosen ? CircleCheck : Circle} color={isChosen ? 'primary' : 'outline'} />
      <Stack gap={0} fills>
        <Text>{answer}</Text>
        <Text variant="caption" color="textMuted">
          {source}
        </Text>
      </Stack>
    </Touchable>
  );
}

type Props = {
  held: Setting;
  inFile: Setting;
  takesFile: boolean;
  onChange(takesFile: boolean): void;
};

/** Asks which should stand, where the file and the account differ on a setting. */
export function SettingChoice({ held, inFile, takesFile, onChange }: Props) {
  const { uses24HourClock } = useServices().locale;
  const here = wordsFor(held, uses24HourClock);
  const there = wordsFor(inFile, uses24HourClock);
  if (!here || !there) return null;

  return (
    <Section title={here.question}>
      <Stack gap={8} role="radiogroup" aria-label={here.question}>
        <Option
          answer={here.answer}
          source="As it is now"
          isChosen={!takesFile}
          onPress={() => onChange(false)}
        />
        <Option
          answer={there.answer}
          source="From the file"
          isChosen={takesFile}
          onPress={() => onChange(true)}
        />
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
