import { type ComponentRef, useRef } from 'react';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useMember } from '../../member';
import type { PageProps } from '../../ui/Page';
import { savePlace } from './lessonStorage';
import { useSaveWhenQuiet } from './useSaveWhenQuiet';

/** Opens the page at `place`, and from then on notes where the member has scrolled to. */
export function useReadingPlace(lessonId: string, place: number): PageProps['scroller'] {
  const { db } = useMember();
  const saveWhenQuiet = useSaveWhenQuiet();
  const ref = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const hasResumed = useRef(false);

  return {
    ref,
    testID: 'lesson',
    onContentSizeChange(_, height) {
      if (!hasResumed.current) ref.current?.scrollTo({ y: place * height, animated: false });
      hasResumed.current = true;
    },
    onScroll({ nativeEvent: { contentOffset, contentSize } }) {
      if (contentSize.height === 0) return;
      const share = Math.max(0, contentOffset.y / contentSize.height);
      // A lost bookmark is not worth interrupting the reading for.
      saveWhenQuiet(() => void savePlace(db, lessonId, share).catch(() => undefined));
    },
  };
}
