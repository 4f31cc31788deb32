import { emailAddress } from '@self-care/domain/api/auth';
import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { createApi } from '../../../api/api';
import { isRefusal } from '../../../api/apiErrors';
import { requestCode } from '../../../api/authApi';
import { explain, parseTyped } from '../../../memberError';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { useSessionStatus } from '../SessionProvider';
import { AppleOption } from './AppleOption';
import { EnterCodeScreen } from './EnterCodeScreen';

export function SignInScreen() {
  const { server } = useServices();
  const wasRefused = useSessionStatus() === 'refused';
  const [typed, setTyped] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  const sendCode = useMutation({
    async mutationFn() {
      setError(null);
      const email = parseTyped(emailAddress, typed);
      await requestCode(createApi(server), email).catch((cause: unknown) => {
        // A code that was sent a moment ago still needs somewhere to be typed.
        if (!isRefusal(cause, 'tooManyRequests')) throw cause;
        showToast(explain(cause));
      });
      setSentTo(email);
    },
    onError: (cause) => setError(explain(cause)),
  });

  if (sentTo !== null) return <EnterCodeScreen email={sentTo} onBack={() => setSentTo(null)} />;

  return (
    <Screen
      hasRings
      title="Sign in"
      hint="New or returning, there is no password to remember."
      footer={
        <Button label="Email me a code" isBusy={sendCode.isPending} onPress={sendCode.mutate} />
      }
    >
      {wasRefused && (
        <Notice
          icon={ShieldCheck}
          message="You were signed out. Everything on this phone is still here."
        />
      )}
      <AppleOption />
      <TextField
        label="Email address"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => !sendCode.isPending && sendCode.mutate()}
        error={error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
    </Screen>
  );
}
