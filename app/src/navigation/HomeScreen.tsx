import { type ComponentType, use } from 'react';
import { DeletedScreen } from '../features/account/leaving/DeletedScreen';
import { useSignOut } from '../features/account/leaving/useSignOut';
import { SignInScreen } from '../features/account/signIn/SignInScreen';
import { WelcomeScreen } from '../features/account/welcome/WelcomeScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { FirstPaywallScreen } from '../features/subscription/PaywallScreens';
import { Screen } from '../ui/Screen';
import { ErrorState, LoadingState } from '../ui/States';
import { RestartContext } from './ErrorBoundary';
import { FirstSyncScreen } from './FirstSyncScreen';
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
