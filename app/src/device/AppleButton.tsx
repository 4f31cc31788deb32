import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useIsDark } from '../ui/theme';

const HEIGHT = 56;

export type AppleButtonProps = { onPress(): void };

/** Apple's own button, which store review expects. It draws nothing on Android. */
export function AppleButton({ onPress }: AppleButtonProps) {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useIsDark() ? WHITE : BLACK}
      cornerRadius={HEIGHT / 2}
      style={{ height: HEIGHT }}
      onPress={() => onPress()}
    />
  );
}
