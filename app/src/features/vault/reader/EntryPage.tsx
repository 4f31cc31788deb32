import { useNavigation } from '@react-navigation/native';
import { plainTextOf } from '@self-care/domain/vault/richText';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../dates';
import { useServices } from '../../../services';
import { SyncBadge } from '../../../SyncBadge';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useCanWrite } from '../../subscription/useAccess';
import type { ReadableEntry } from '../entries/entry';
import { describeStamp } from '../entries/wording';
import { KindLabel } from '../KindLabel';
import { AddPhotos, useIsAddingPhotos } from '../photos/AddPhotos';
import { PhotoGrid } from '../photos/PhotoGrid';
import { SyncLabel } from '../SyncLabel';
import { Recordings } from '../voice/Recordings';
import { EntryMenu } from './EntryMenu';
import { RichTextView } from './RichTextView';

/** In the largest type, a longer title would fill a small phone. */
const LONGEST_SHORT_TITLE = 36;

function Heading({ entry }: { entry: ReadableEntry }) {
  const { content } = entry;
  const { locale } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = content.title.trim() || formatDay(content.localDate, 'EEEE');

  return (
    <Stack gap={8}>
      <Row spreads style={styles.menuLinesUp}>
        <KindLabel content={content} />
        <IconButton
          icon={isMenuOpen ? X : Ellipsis}
          label={isMenuOpen ? 'Close menu' : 'Open menu'}
          onPress={() => setIsMenuOpen(!isMenuOpen)}
        />
      </Row>
      {isMenuOpen && <EntryMenu entry={entry} />}
      <Text variant={title.length > LONGEST_SHORT_TITLE ? 'title' : 'display'}>{title}</Text>
      <Row wraps style={styles.stamp}>
        <Text variant="caption" color="textMuted">
          {describeStamp(content, 'd MMMM yyyy', locale.uses24HourClock)}
        </Text>
        <SyncLabel entry={entry} />
      </Row>
      <SyncBadge record={entry} />
    </Stack>
  );
}

/** Shows all that an entry holds, whatever its type, since an imported one can hold anything. */
export function EntryPage({ entry }: { entry: ReadableEntry }) {
  const { type, text, photos, recordings } = entry.content;
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const isAddingPhotos = useIsAddingPhotos();
  const hasText = plainTextOf(text).trim() !== '';

  const editButton = (
    <Button
      icon={PenLine}
      label={hasText ? 'Edit' : 'Add some words'}
      variant={recordings.length > 0 ? 'outlined' : 'filled'}
      disabled={isAddingPhotos}
      onPress={() => navigation.navigate('EditVaultEntry', { id: entry.id })}
    />
  );
  return (
    <Screen footer={canWrite && editButton}>
      <Heading entry={entry} />
      {entry.id !== entry.originalId && (
        <Notice
          icon={Copy}
          message="This entry was changed in two places, so both versions were kept. This is the second."
        />
      )}
      <Recordings recordings={recordings} />
      {hasText && <RichTextView text={text} />}
      {photos.length > 0 && <PhotoGrid entryId={entry.id} photos={photos} />}
      {type === 'photo' && canWrite && <AddPhotos entry={entry} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ menuLinesUp: { marginRight: -12 }, stamp: { rowGap: 4 } });
