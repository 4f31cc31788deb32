import type { RichNode, RichText } from '@self-care/domain/vault/richText';
import type { ReactNode } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { typeStyles } from '../../../ui/tokens';

function spansOf({ content }: RichNode): ReactNode {
  // An empty paragraph is a blank line, which needs something in it to have a height.
  if (!content) return ' ';
  return content.map(({ type, text, marks }, index) => (
    <Span key={index} style={marks?.map((mark) => styles[mark.type])}>
      {type === 'hardBreak' ? '\n' : text}
    </Span>
  ));
}

function blocksOf({ content }: RichText | RichNode): ReactNode {
  return content?.map((node, index) => <Block key={index} node={node} />);
}

function ListBlock({ node }: { node: RichNode }) {
  const start = Number(node.attrs?.start ?? 1);
  return (
    <Stack gap={4}>
      {node.content?.map((item, index) => (
        <Row key={index} gap={8} align="start">
          <Text color="textMuted" align="right" style={styles.marker}>
            {node.type === 'orderedList' ? `${start + index}.` : '•'}
          </Text>
          <Stack gap={4} fills>
            {blocksOf(item)}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function Block({ node }: { node: RichNode }) {
  const { primary } = useColors();
  switch (node.type) {
    case 'bulletList':
    case 'orderedList':
      return <ListBlock node={node} />;
    case 'blockquote':
      return (
        <Stack gap={12} style={[styles.quote, { borderColor: primary }]}>
          {blocksOf(node)}
        </Stack>
      );
    default:
      return <Text variant={node.type === 'heading' ? 'heading' : 'body'}>{spansOf(node)}</Text>;
  }
}

/** Draws an entry's text natively, so that reading never depends on the editor's web page. */
export function RichTextView({ text }: { text: RichText }) {
  return <Stack gap={12}>{blocksOf(text)}</Stack>;
}

const styles = StyleSheet.create({
  bold: { fontFamily: typeStyles.label.fontFamily },
  // We bundle no italic face, and iOS will not slant an upright one.
  italic: { fontFamily: 'System', fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
  marker: { minWidth: 20 },
  quote: { paddingLeft: 16, borderLeftWidth: 3 },
});
