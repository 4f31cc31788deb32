import { SafetyContactScreen } from './SafetyContactScreen';
import { SafetyContactsScreen } from './SafetyContactsScreen';

export const safetyContactScreens = {
  SafetyContact: SafetyContactScreen,
  SafetyContacts: SafetyContactsScreen,
};
