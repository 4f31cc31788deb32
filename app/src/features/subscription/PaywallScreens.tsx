import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMember } from '../../member';
import { hasDeclinedPaywall } from './accountStorage';
import { Paywall } from './Paywall';
import { useCanWrite } from './useAccess';

/** Shown once, after onboarding. */
export function FirstPaywallScreen() {
  const { db } = useMember();
  const decline = useMutation({
    mutationFn: () => db.transaction((tx) => hasDeclinedPaywall.write(tx, true)),
  });
  return <Paywall onDecline={decline.mutate} />;
}

/** Opened by choice, from wherever something is read-only. It leaves once there is a subscription. */
export function PaywallScreen() {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  // Going back from underneath would close help instead.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (canWrite && isFocused) navigation.goBack();
  }, [canWrite, isFocused, navigation]);

  return <Paywall />;
}
