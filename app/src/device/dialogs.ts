import { Alert } from 'react-native';

/** It can be read above the lock, so it never quotes what a member wrote or names anyone. */
type Question = { title: string; message: string; action: string; isDestructive?: boolean };

export type Dialogs = { confirm(question: Question): Promise<boolean> };

export const dialogs: Dialogs = {
  confirm: ({ title, message, action, isDestructive }) =>
    new Promise((resolve) => {
      const decline = () => resolve(false);
      const style = isDestructive ? 'destructive' : 'default';
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: decline },
          { text: action, style, onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: decline },
      );
    }),
};
