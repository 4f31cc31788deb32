import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../services';

/** Opens what a tapped reminder is for. Until the app `isShowing`, the tap waits with the system. */
export function useReminderTaps(isShowing: boolean): void {
  const { reminders } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    if (!isShowing) return;
    return reminders.onTap((opens) => {
      if (opens === 'compass') navigation.navigate('Compass', undefined, { pop: true });
      else navigation.navigate('Home', { screen: 'Today' }, { pop: true });
    });
  }, [isShowing, navigation, reminders]);
}
