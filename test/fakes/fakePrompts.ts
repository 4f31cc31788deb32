/** Both record what was asked. Set `answer` to false to have the member refuse. */
export function fakeBiometrics() {
  const biometrics = {
    availability: 'available',
    answer: true,
    asked: [],
    checkAvailability: async () => biometrics.availability,
    async confirmIdentity(reason) {
      biometrics.asked.push(reason);
      return biometrics.answer;
    },
  };
  return biometrics;
}

export function fakeDialogs() {
  const dialogs = {
    answer: true,
    asked: [],
    async confirm(question) {
      dialogs.asked.push(question);
      return dialogs.answer;
    },
  };
  return dialogs;
}

/** Set `isAvailable`, and `credentialFor` to turn a nonce into a credential. */
export function fakeAppleSignIn() {
  const apple = {
    isAvailable: false,
    credentialFor: () => 'cancelled',
    signIn: async (nonce) => apple.credentialFor(nonce),
  };
  return apple;
}
