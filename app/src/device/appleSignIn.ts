import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { MemberError } from '../memberError';
import { errorCodeOf } from './errorCode';

/** The code works once, for five minutes. */
type AppleCredential = { identityToken: string; authorizationCode: string };

export type AppleSignIn = {
  isAvailable: boolean;
  /** The token carries the server's nonce exactly as it is given here. */
  signIn(nonce: string): Promise<AppleCredential | 'cancelled'>;
};

export const appleSignIn: AppleSignIn = {
  isAvailable: Platform.OS === 'ios',
  async signIn(nonce) {
    try {
      const requestedScopes = [AppleAuthenticationScope.EMAIL];
      const { identityToken, authorizationCode } = await signInAsync({ nonce, requestedScopes });
      if (identityToken && authorizationCode) return { identityToken, authorizationCode };
    } catch (error) {
      if (errorCodeOf(error) === 'ERR_REQUEST_CANCELED') return 'cancelled';
    }
    throw new MemberError('Apple couldn’t sign you in. Try again, or use your email address.');
  },
};
