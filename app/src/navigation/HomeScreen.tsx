import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ComponentType, use } from 'react';
import { SignInScreen } from '../features/account/SignInScreen';
import { WelcomeScreen } from '../features/account/WelcomeScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { FirstPaywallScreen } from '../features/subscription/PaywallScreens';
import { Screen } from '../ui/Screen';
import { EmptyState, ErrorState } from '../ui/States';
import { RestartContext } from './ErrorBoundary';
import { Tabs } from './Tabs';
import { type Gate, useGate } from './useGate';

function OpeningScreen() {
  return <Screen hasRings />;
}

function FailedScreen() {
  return (
    <Screen>
      <ErrorState onRetry={use(RestartContext)} />
    </Screen>
  );
}

function FirstSyncScreen() {
  return (
    <Screen>
      <EmptyState
        icon={CloudDownload}
        title="Getting things ready"
        message="This first step needs a connection. After it, the app works offline."
      />
    </Screen>
  );
}

const SCREENS: Record<Gate, ComponentType> = {
  opening: OpeningScreen,
  failed: FailedScreen,
  welcome: WelcomeScreen,
  signIn: SignInScreen,
  firstSync: FirstSyncScreen,
  onboarding: OnboardingScreen,
  paywall: FirstPaywallScreen,
  open: Tabs,
};

/** The gates share one route, so that help stays open above them when one gives way to the next. */
export function HomeScreen() {
  const CurrentScreen = SCREENS[useGate()];
  return <CurrentScreen />;
}
