import { DeleteAccountScreen } from './leaving/DeleteAccountScreen';
import { WithdrawConsentScreen } from './leaving/WithdrawConsentScreen';

export const accountScreens = {
  DeleteAccount: DeleteAccountScreen,
  WithdrawConsent: WithdrawConsentScreen,
};
