import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ComponentType, use } from 'react';
import { DeletedScreen } from '../features/account/leaving/DeletedScreen';
import { useSignOut } from '../features/account/leaving/useSignOut';
import { SignInScreen } from '../features/account/signIn/SignInScreen';
import { WelcomeScreen } from '../features/account/welcome/WelcomeScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { FirstPaywallScreen } from '../features/subscription/PaywallScreens';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '../ui/States';
import { useIsOnline } from '../useIsOnline';
import { RestartContext } from './ErrorBoundary';
import { Tabs } from './Tabs';
import { type Gate, useGate } from './useGate';

function OpeningScreen() {
  return (
    <Screen hasRings>
      <LoadingState />
    </Screen>
  );
}

function FailedScreen() {
  return (
    <Screen>
      <ErrorState onRetry={use(RestartContext)} />
    </Screen>
  );
}

function FirstSyncScreen() {
  const signOut = useSignOut();
  const isOnline = useIsOnline();
  return (
    <Screen>
      <EmptyState
        icon={CloudDownload}
        title={isOnline ? 'Getting things ready' : 'Waiting for a connection'}
        message="This first step needs a connection. After it, the app works offline."
      >
        <Button label="Sign out" variant="link" onPress={signOut.mutate} />
      </EmptyState>
    </Screen>
  );
}

function OnboardingWithWayOut() {
  return <OnboardingScreen onLeave={useSignOut().mutate} />;
}

const SCREENS: Record<Gate, ComponentType> = {
  opening: OpeningScreen,
  failed: FailedScreen,
  deleted: DeletedScreen,
  welcome: WelcomeScreen,
  signIn: SignInScreen,
  firstSync: FirstSyncScreen,
  onboarding: OnboardingWithWayOut,
  paywall: FirstPaywallScreen,
  open: Tabs,
};

/** The gates share one route, so that help stays open above them when one gives way to the next. */
export function HomeScreen() {
  const CurrentScreen = SCREENS[useGate()];
  return <CurrentScreen />;
}
