import type { Block, Framework } from '@self-care/domain/content/moduleSchema';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { useFrameworkColors } from '../library/useFrameworkColors';

const LIST_MARK = '- ';

function Line({ line }: { line: string }) {
  // Text that is already large is not enlarged further, or long words would break.
  const prose = useIsLargeText() ? undefined : styles.prose;
  if (!line.startsWith(LIST_MARK)) return <Text style={prose}>{line}</Text>;
  return (
    <Row align="start">
      <Text aria-hidden color="primary" style={[prose, styles.bullet]}>
        •
      </Text>
      <Text style={prose}>{line.slice(LIST_MARK.length)}</Text>
    </Row>
  );
}

type Props = { block: Extract<Block, { type: 'text' }>; framework: Framework };

export function TextBlock({ block: { kind, heading, text }, framework }: Props) {
  const { fill, ink } = useFrameworkColors(framework);
  const isLargeText = useIsLargeText();
  const lines = text.split(/\s*\n\s*/).map((line, index) => <Line key={index} line={line} />);

  if (kind === 'caution') {
    return (
      <Card style={isLargeText && styles.wideLines}>
        <Row gap={8}>
          <Icon icon={HeartHandshake} color="care" size={20} />
          <Text variant="label" color="care" role="heading">
            {heading ?? 'Take care'}
          </Text>
        </Row>
        {lines}
      </Card>
    );
  }
  if (kind === 'example') {
    return (
      <Stack gap={12} style={[styles.example, { borderColor: fill }]}>
        <Text variant="caption" style={{ color: ink }}>
          A made-up example
        </Text>
        {heading !== undefined && <Text variant="heading">{heading}</Text>}
        {lines}
      </Stack>
    );
  }
  return (
    <Stack>
      {heading !== undefined && (
        <Text variant="heading" style={styles.heading}>
          {heading}
        </Text>
      )}
      {lines}
    </Stack>
  );
}

const styles = StyleSheet.create({
  prose: { fontSize: 18, lineHeight: 29 },
  wideLines: { paddingHorizontal: 12 },
  bullet: { flexShrink: 0 },
  heading: { marginTop: 8, marginBottom: -4 },
  example: { paddingLeft: 16, borderLeftWidth: 4 },
});
