import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Closes this screen once its work is done. `goBack` closes whichever is on top, which by then
 * may be help.
 */
export function useLeave(): () => void {
  const navigation = useNavigation();
  const source = useRoute().key;

  return () =>
    navigation.dispatch({ ...CommonActions.goBack(), source, target: navigation.getState()?.key });
}
