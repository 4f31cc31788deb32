import { PrivacyPolicyScreen, TermsScreen } from './LegalScreens';

export const legalScreens = { PrivacyPolicy: PrivacyPolicyScreen, Terms: TermsScreen };
