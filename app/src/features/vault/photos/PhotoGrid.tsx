import { useNavigation } from '@react-navigation/native';
import type { StoredPhoto } from '@self-care/domain/vault/entryContent';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/Stack';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { SealedPicture } from './SealedPicture';

const MOST_IN_TWO_COLUMNS = 4;

/** A photo on its own keeps its shape, short of being a tower or a sliver. */
function shapeOf(width: number, height: number): number {
  return Math.min(Math.max(width / height, 3 / 4), 2);
}

export function PhotoGrid({ entryId, photos }: { entryId: string; photos: StoredPhoto[] }) {
  const navigation = useNavigation();
  const { tint } = useColors();
  const isAlone = photos.length === 1;
  const columnWidth = photos.length > MOST_IN_TWO_COLUMNS ? '33.33%' : '50%';

  return (
    <Row gap={0} wraps style={styles.grid}>
      {photos.map(({ path, thumbnailPath, width, height }, index) => (
        <Touchable
          key={path}
          aria-label={`Open photo ${index + 1} of ${photos.length}`}
          onPress={() => navigation.navigate('VaultPhoto', { id: entryId, index })}
          style={[styles.cell, { width: isAlone ? '100%' : columnWidth }]}
        >
          <View
            style={[
              styles.tile,
              { backgroundColor: tint, aspectRatio: isAlone ? shapeOf(width, height) : 1 },
            ]}
          >
            <SealedPicture
              path={isAlone ? path : thumbnailPath}
              label={`Photo ${index + 1}`}
              size="tile"
            />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4 },
  cell: { padding: 4 },
  tile: { borderRadius: radius.field, overflow: 'hidden' },
});
