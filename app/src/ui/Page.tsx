import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Rings } from './Rings';
import { Row, Stack } from './Stack';
import { LargestScaleContext } from './Text';
import { useColors } from './theme';
import { Title } from './Title';
import { GUTTER } from './tokens';
import { RevealContext, useReveal } from './useReveal';

/** As in the system's own bars. Any larger, and the help button would squeeze out the rest. */
const LARGEST_HEADER_SCALE = 1.3;
/** The rest of the field, and two lines of the error beneath it. */
const ROOM_UNDER_CURSOR = 64;

export type PageProps = {
  /** The two ends of the pinned header. */
  leading?: ReactNode;
  trailing?: ReactNode;
  title?: string;
  hint?: string;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** For a child that scrolls itself, such as a list. It then sets its own title and gutters. */
  isBare?: boolean;
  /** For a screen that follows or sets its own scroll position. */
  scroller?: Pick<
    ComponentProps<typeof KeyboardAwareScrollView>,
    'ref' | 'onScroll' | 'onContentSizeChange' | 'testID'
  >;
  hasRings?: boolean;
  isAboveTabs?: boolean;
  children?: ReactNode;
};

function BareBody({ footer, children }: PageProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      {footer && (
        <Stack gap={8} style={[styles.footer, styles.shrinks]}>
          {footer}
        </Stack>
      )}
    </KeyboardAvoidingView>
  );
}

/** Keeps the cursor clear of both the keyboard and the footer that rides on it. */
function ScrollingBody({ title, hint, footer, scroller, children }: PageProps) {
  const { background, hairline } = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const revealer = useReveal();

  return (
    <>
      <KeyboardAwareScrollView
        {...(scroller ?? revealer.scroller)}
        bottomOffset={footerHeight + ROOM_UNDER_CURSOR}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {title !== undefined && <Title text={title} hint={hint} />}
        <RevealContext value={revealer.reveal}>{children}</RevealContext>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Stack
            gap={8}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              styles.edge,
              { backgroundColor: background, borderColor: hairline },
            ]}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </>
  );
}

/** A screen's frame: safe areas, header, scrolling and the keyboard. It needs no navigator. */
export function Page({ leading, trailing, isBare, hasRings, isAboveTabs, ...body }: PageProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = isAboveTabs ? 0 : insets.bottom;
  const colors = useColors();
  const look = { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom };

  return (
    <View style={[styles.page, look]}>
      {hasRings && <Rings size={440} ink={colors.glow} style={styles.rings} />}
      <LargestScaleContext value={LARGEST_HEADER_SCALE}>
        <Row gap={8} spreads style={styles.header}>
          <Row gap={0} style={styles.leading}>
            {leading}
          </Row>
          <View style={styles.shrinks}>{trailing}</View>
        </Row>
      </LargestScaleContext>
      {isBare ? <BareBody {...body} /> : <ScrollingBody {...body} />}
    </View>
  );
}

/** The padding that a list in a bare page gives its own content. */
export const listPadding = { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 32 };

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, overflow: 'hidden' },
  rings: { position: 'absolute', top: -190, left: -190 },
  header: { minHeight: 64, paddingHorizontal: GUTTER, paddingVertical: 8 },
  leading: { flex: 1, minWidth: 36 },
  shrinks: { flexShrink: 1 },
  content: { ...listPadding, flexGrow: 1, gap: 24 },
  // Without it, a page that carries on beneath the footer looks finished.
  edge: { borderTopWidth: 1 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
