import type { EntryContent, StoredRecording } from '@self-care/domain/vault/entryContent';
import { plainTextOf } from '@self-care/domain/vault/richText';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius, typeStyles } from '../../../ui/tokens';
import { formatDuration } from '../entries/wording';
import { KindLabel } from '../KindLabel';
import { PhotoStrip } from '../photos/PhotoStrip';
import { excerptOf } from '../search/matching';

function RecordingPill({ seconds }: Pick<StoredRecording, 'seconds'>) {
  return (
    <Row gap={8} style={[styles.pill, { backgroundColor: useColors().tint }]}>
      <Icon icon={AudioLines} color="primary" size={20} />
      <Text variant="label" color="primary">
        {seconds === null ? 'Recording' : formatDuration(seconds)}
      </Text>
    </Row>
  );
}

/** A lesson's questions would fill the row, so they show only where a search may have found them. */
function wordsOf({ text, lesson }: EntryContent, terms?: string[]): string {
  if (terms || !lesson || lesson.isEditedInVault) return plainTextOf(text);
  return lesson.answers.map((answer) => answer.text).join('\n');
}

export function EntrySummary({ content, terms }: { content: EntryContent; terms?: string[] }) {
  const { title, photos, recordings } = content;
  const { before, found, after } = useMemo(
    () => excerptOf(wordsOf(content, terms), terms),
    [content, terms],
  );

  return (
    <Stack gap={8}>
      <Row>
        <KindLabel content={content} />
      </Row>
      {title.trim() !== '' && (
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
      )}
      {found + after !== '' && (
        <Text color="textMuted" numberOfLines={3}>
          {before}
          {found !== '' && <Text style={styles.found}>{found}</Text>}
          {after}
        </Text>
      )}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {recordings.length > 0 && (
        <Row gap={8} wraps>
          {recordings.map(({ path, seconds }) => (
            <RecordingPill key={path} seconds={seconds} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  found: { fontFamily: typeStyles.label.fontFamily },
  pill: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: radius.round },
});
