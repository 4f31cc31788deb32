import { screen } from '@testing-library/react-native';
import { press, type } from './actions';
import { codeSentTo } from './sharedServer';

export async function acceptDisclaimer() {
  await press(/18 or over/, 'checkbox');
  await press(/storing the health data/, 'checkbox');
  await press('Agree and continue');
}

export async function askForCode(email) {
  await type('Email address', email);
  await press('Email me a code');
  await screen.findByText('Check your email');
}

export async function signIn(email) {
  await askForCode(email);
  await type('Six-digit code', await codeSentTo(email));
  await press('Sign in');
}
