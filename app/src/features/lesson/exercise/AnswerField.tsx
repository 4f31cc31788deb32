import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../ui/TextField';
import { MIN_TARGET } from '../../../ui/tokens';

type Props = Omit<ComponentProps<typeof TextField>, 'style'> & { minHeight?: number };

/** It grows with what is typed. Read-only, it is a bare outline, so that it invites no typing. */
export function AnswerField({ minHeight = MIN_TARGET, ...field }: Props) {
  const look = field.readOnly ? styles.readOnly : { minHeight };
  return <TextField {...field} multiline scrollEnabled={false} style={look} />;
}

const styles = StyleSheet.create({
  readOnly: { minHeight: MIN_TARGET, backgroundColor: 'transparent', borderStyle: 'dashed' },
});
