import { countCharacters } from '@self-care/domain/text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { ErrorText } from './ErrorText';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, typeStyles } from './tokens';

type Props = TextInputProps & {
  label: string;
  value: string;
  /** For a field whose purpose is plain from its place. A screen reader still hears the label. */
  hidesLabel?: boolean;
  error?: string | null;
  /** Text past the limit is kept and flagged. `maxLength` would cut a paste without a word. */
  limit?: number;
  /** A button that sits beside the field. */
  action?: ReactNode;
};

function describeExcess(value: string, limit: number): string | null {
  const excess = countCharacters(value) - limit;
  if (excess <= 0) return null;
  return `The limit is ${limit.toLocaleString('en')} characters. This is ${excess} over.`;
}

export function TextField({ label, hidesLabel, error, limit, action, style, ...input }: Props) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const problem = error ?? (limit ? describeExcess(input.value, limit) : null);
  const calmBorder = isFocused ? colors.primary : colors.outline;
  const look = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: problem ? colors.care : calmBorder,
  };

  return (
    <Stack gap={8}>
      {!hidesLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row gap={8} align="end">
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.field, input.multiline && styles.tall, look, style]}
          {...input}
        />
        {action}
      </Row>
      {problem && <ErrorText text={problem} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: {
    fontFamily: typeStyles.body.fontFamily,
    fontSize: typeStyles.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
});
