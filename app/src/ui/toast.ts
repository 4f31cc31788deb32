import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastAction = { label: string; onPress(): void };

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'note',
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 4500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
