import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { plainTextOf } from '@self-care/domain/vault/richText';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services';
import { Card } from '../../../ui/Card';
import { Checkbox } from '../../../ui/Checkbox';
import { Text } from '../../../ui/Text';
import { describeStamp } from '../../vault/entries/wording';
import { excerptOf } from '../../vault/search/matching';

type Props = { content: EntryContent; isTicked: boolean; onChange(isTicked: boolean): void };

export function EntryChoice({ content, isTicked, onChange }: Props) {
  const { locale } = useServices();
  const title = content.title.trim();
  const when = describeStamp(content, 'EEE d MMM yyyy', locale.uses24HourClock);
  const excerpt = useMemo(() => excerptOf(plainTextOf(content.text)).after, [content.text]);

  return (
    <Card tone={isTicked ? 'tint' : 'surface'} style={styles.card}>
      <Checkbox label={title || when} isChecked={isTicked} onChange={onChange}>
        {title !== '' && (
          <Text variant="caption" color="primary">
            {when}
          </Text>
        )}
        <Text variant="caption" color="textMuted" numberOfLines={3} style={styles.excerpt}>
          {excerpt}
        </Text>
      </Checkbox>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12, paddingVertical: 8 },
  excerpt: { marginTop: 4 },
});
