import { View, type ViewProps } from 'react-native';
import type { Space } from './tokens';

const ALIGNMENTS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
} as const;

type Props = ViewProps & { gap?: Space; align?: keyof typeof ALIGNMENTS; fills?: boolean };

export function Stack({ gap = 16, align = 'stretch', fills, style, ...rest }: Props) {
  return (
    <View style={[{ gap, alignItems: ALIGNMENTS[align] }, fills && { flex: 1 }, style]} {...rest} />
  );
}

type RowProps = Props & { wraps?: boolean; spreads?: boolean };

export function Row({ gap = 12, align = 'center', wraps, spreads, style, ...rest }: RowProps) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    justifyContent: spreads ? 'space-between' : 'flex-start',
  } as const;
  return <Stack gap={gap} align={align} style={[layout, style]} {...rest} />;
}
