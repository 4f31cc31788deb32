import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMember } from '../../member';
import { hasDeclinedPaywall } from './accountStorage';
import { Paywall } from './Paywall';

/** Shown once, after onboarding. */
export function FirstPaywallScreen() {
  const { db } = useMember();
  const decline = useMutation({
    mutationFn: () => db.transaction((tx) => hasDeclinedPaywall.write(tx, true)),
  });
  return <Paywall onDecline={decline.mutate} />;
}

/** Opened by choice, from wherever something is read-only. */
export function PaywallScreen() {
  const navigation = useNavigation();
  return <Paywall onDecline={navigation.goBack} onSubscribed={navigation.goBack} />;
}
