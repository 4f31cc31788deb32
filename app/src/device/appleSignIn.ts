import type { AppleCredential } from '@self-care/domain/api/auth';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { MemberError } from '../memberError';
import { errorCodeOf } from './errorCode';

export type AppleSignIn = {
  isAvailable: boolean;
  /** The token carries the nonce exactly as it is given. The code works once, for five minutes. */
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
