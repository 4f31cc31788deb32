import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { createApi } from '../../../api/api';
import { requestAppleNonce, signInWithApple } from '../../../api/authApi';
import { explain } from '../../../memberError';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { useSession } from '../SessionProvider';

function Divider() {
  const line = [styles.line, { backgroundColor: useColors().hairline }];
  return (
    <Row>
      <View style={line} />
      <Text variant="label" color="textMuted">
        or
      </Text>
      <View style={line} />
    </Row>
  );
}

export function AppleOption() {
  const { appleSignIn, server, AppleButton } = useServices();
  const session = useSession();

  const signIn = useMutation({
    async mutationFn() {
      const api = createApi(server);
      const { nonce } = await requestAppleNonce(api);
      const credential = await appleSignIn.signIn(nonce);
      if (credential !== 'cancelled') await session.signIn(await signInWithApple(api, credential));
    },
    // The error shows under the button.
    onError: () => {},
  });

  if (!appleSignIn.isAvailable) return null;
  return (
    <>
      <Stack gap={8}>
        {signIn.isPending ? (
          <Button label="Signing in with Apple" isBusy onPress={signIn.mutate} />
        ) : (
          <AppleButton onPress={signIn.mutate} />
        )}
        {signIn.isError && <ErrorText text={explain(signIn.error)} align="center" />}
        <Text variant="caption" color="textMuted" align="center">
          Joined by email before? Share that same address, or Apple opens a new account.
        </Text>
      </Stack>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ line: { flex: 1, height: 1 } });
