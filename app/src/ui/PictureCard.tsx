import type { ReactNode } from 'react';
import { Card } from './Card';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './theme';

type Props = {
  caption?: string;
  title: string;
  detail?: string;
  /** Decoration, which gives its room to the words when text is large. */
  picture: ReactNode;
  tone?: 'surface' | 'tint';
  onPress(): void;
};

/** A card that leads somewhere: a few words, with a small picture beside them. */
export function PictureCard({ caption, title, detail, picture, tone, onPress }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Card tone={tone} onPress={onPress}>
      <Row>
        <Stack gap={4} fills>
          {caption !== undefined && (
            <Text variant="caption" color="primary">
              {caption}
            </Text>
          )}
          <Text variant="heading">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Stack>
        {!isLargeText && picture}
      </Row>
    </Card>
  );
}
