import { type ComponentProps, type ComponentRef, createContext, useCallback, useRef } from 'react';
import type { View } from 'react-native';
import { type KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';

const ROOM_BENEATH = 16;

type Reveal = (view: ComponentRef<typeof View>) => void;
type Revealer = { reveal: Reveal; scroller: ComponentProps<typeof KeyboardAwareScrollView> };

/** Scrolls the page just far enough to bring a view out from under the footer or the keyboard. */
export const RevealContext = createContext<Reveal | null>(null);

/** `reveal` moves the scroll view that is given `scroller` as its props. */
export function useReveal(): Revealer {
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const scrolled = useRef(0);
  const frameHeight = useRef(0);

  const reveal = useCallback<Reveal>((view) => {
    const content = scrollView.current?.getInnerViewRef();
    if (!content) return;
    view.measureLayout(content, (_left, top, _width, height) => {
      const keyboardHeight = KeyboardController.isVisible() ? KeyboardController.state().height : 0;
      const y = top + height + ROOM_BENEATH - (frameHeight.current - keyboardHeight);
      if (y > scrolled.current) scrollView.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return {
    reveal,
    scroller: {
      ref: scrollView,
      onScroll({ nativeEvent }) {
        scrolled.current = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        frameHeight.current = nativeEvent.layout.height;
      },
    },
  };
}
