import type { StoredPhoto } from '@self-care/domain/vault/entryContent';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { SealedPicture } from './SealedPicture';

const SHOWN = 3;

/** The first few photos, for a row of the list. */
export function PhotoStrip({ photos }: { photos: StoredPhoto[] }) {
  const ground = { backgroundColor: useColors().tint };
  const others = photos.length - SHOWN;

  return (
    <Row gap={4} align="stretch" style={styles.strip}>
      {photos.slice(0, SHOWN).map(({ thumbnailPath }, index) => (
        <View key={index} style={[styles.tile, ground]}>
          <SealedPicture
            path={thumbnailPath}
            label={`Photo ${index + 1} of ${photos.length}`}
            size="tile"
          />
        </View>
      ))}
      {others > 0 && (
        <View style={[styles.others, ground]}>
          <Text variant="label" color="primary">
            +{others}
          </Text>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radius.field, overflow: 'hidden' },
  tile: { flex: 1, height: 112 },
  others: { justifyContent: 'center', paddingHorizontal: 12 },
});
