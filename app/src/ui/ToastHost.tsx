import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Row } from './Stack';
import { LargestScaleContext, Text } from './Text';
import { useColors } from './theme';
import { clearToasts, type ToastAction } from './toast';
import { duration, GUTTER, LARGEST_OVERLAY_SCALE, MIN_TARGET, radius } from './tokens';
import { Touchable } from './Touchable';

/** Room for the tab bar, or for the button or composer that rides on the keyboard. */
const CLEAR_OF_FOOTER = 88;
/** Room for the help button, at its largest. */
const CLEAR_OF_HEADER = 80;

type NoteProps = ToastConfigParams<{ action?: ToastAction }>;

function Note({ text1, isVisible, hide, props: { action } }: NoteProps) {
  const colors = useColors();
  // The library only slides a toast away, which would leave its button to a screen reader.
  if (!isVisible) return null;

  return (
    <LargestScaleContext value={LARGEST_OVERLAY_SCALE}>
      <Row spreads style={[styles.note, { backgroundColor: colors.text }]}>
        <Text variant="label" color="background" style={styles.message}>
          {text1}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Text variant="label" color="background" style={styles.underlined}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </LargestScaleContext>
  );
}

const config = { note: (params: NoteProps) => <Note {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS alone. On Android it would hide a failed save.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // A toast that is waiting must not outlive its launch.
  useEffect(() => clearToasts, []);

  return (
    <Toast
      config={config}
      type="note"
      topOffset={insets.top + CLEAR_OF_HEADER}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + CLEAR_OF_FOOTER}
      animationConfig={{ type: 'timing', duration: duration.fade }}
    />
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    paddingHorizontal: GUTTER,
    borderRadius: radius.field,
  },
  message: { paddingVertical: 16 },
  action: { minWidth: MIN_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
