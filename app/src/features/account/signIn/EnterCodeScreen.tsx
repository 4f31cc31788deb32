import { signInCode } from '@self-care/domain/api/auth';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { createApi } from '../../../api/api';
import { requestCode, signInWithCode } from '../../../api/authApi';
import { explain, parseTyped } from '../../../memberError';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { useSession } from '../SessionProvider';

export function EnterCodeScreen({ email, onBack }: { email: string; onBack(): void }) {
  const api = createApi(useServices().server);
  const session = useSession();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);

  const signIn = useMutation({
    async mutationFn() {
      setError(null);
      await session.signIn(await signInWithCode(api, email, parseTyped(signInCode, code)));
    },
    onError: (cause) => setError(explain(cause)),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(api, email),
    onSuccess: () => showToast('A new code is on its way.'),
  });

  return (
    <Screen
      hasRings
      onBack={onBack}
      title="Check your email"
      hint={`We sent a code to ${email}. It works once, for ten minutes.`}
      footer={<Button label="Sign in" isBusy={signIn.isPending} onPress={signIn.mutate} />}
    >
      <TextField
        label="Six-digit code"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => !signIn.isPending && signIn.mutate()}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label="Send a new code"
        variant="link"
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 26, letterSpacing: 6, textAlign: 'center' } });
