import type { StoredPhoto } from '@self-care/domain/vault/entryContent';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stack';
import { LoadingState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { SealedPicture } from './SealedPicture';

type Props = {
  photos: StoredPhoto[];
  firstIndex: number;
  actionsFor(photo: StoredPhoto): ReactNode;
};

/** Only the photo in view is opened at full size. Its neighbours show their thumbnails. */
function Slide({
  photo,
  label,
  distance,
}: {
  photo: StoredPhoto;
  label: string;
  distance: number;
}) {
  if (distance > 1) return null;
  const thumbnail = (
    <SealedPicture
      path={photo.thumbnailPath}
      label={label}
      size="whole"
      whileOpening={<LoadingState />}
    />
  );
  if (distance === 1) return thumbnail;
  return <SealedPicture path={photo.path} label={label} size="whole" whileOpening={thumbnail} />;
}

export function PhotoPager({ photos, firstIndex, actionsFor }: Props) {
  const { width } = useWindowDimensions();
  const scroller = useRef<ScrollViewInstance>(null);
  const [wantedIndex, setWantedIndex] = useState(firstIndex);
  const index = Math.max(0, Math.min(wantedIndex, photos.length - 1));
  const inView = photos[index];

  function turnTo(next: number): void {
    setWantedIndex(next);
    scroller.current?.scrollTo({ x: next * width, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => turnTo(index)}
        onScroll={({ nativeEvent }) =>
          setWantedIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        scrollEventThrottle={50}
      >
        {photos.map((photo, place) => (
          <ScrollView
            key={photo.path}
            accessibilityElementsHidden={place !== index}
            importantForAccessibility={place === index ? 'auto' : 'no-hide-descendants'}
            maximumZoomScale={4}
            style={{ width }}
            contentContainerStyle={styles.slide}
          >
            <Slide photo={photo} label={`Photo ${place + 1}`} distance={Math.abs(place - index)} />
          </ScrollView>
        ))}
      </ScrollView>
      <Row gap={0} spreads wraps style={styles.bar}>
        <Row gap={0}>
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text variant="label" aria-live="polite">
            {index + 1} of {photos.length}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        </Row>
        {inView && actionsFor(inView)}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ slide: { flexGrow: 1 }, bar: { padding: 8 } });
