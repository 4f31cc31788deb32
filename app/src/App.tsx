import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createStores } from './createStores';
import { SessionProvider, useIsSignedOut } from './features/account/SessionProvider';
import { reportError } from './features/errorReports/reportError';
import { LockGate } from './features/lock/LockGate';
import { useReminderSchedule } from './features/reminders/useReminderSchedule';
import { useMirroredSettings } from './features/settings/useMirroredSettings';
import { ErrorBoundary, RestartContext } from './navigation/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { PreferencesContext } from './preferences';
import { type Services, ServicesContext, useServices } from './services';
import { Themed } from './Themed';
import { ToastHost } from './ui/ToastHost';

/** Beside the screens and not above them, where each change here would render them all again. */
function SettingsEffects() {
  useMirroredSettings();
  useReminderSchedule(useIsSignedOut());
  return null;
}

/**
 * What is outside the error boundary outlives a crash: all that help needs, and the database that
 * an editor saves to as the crash takes it off the screen.
 */
function Launch() {
  const services = useServices();
  const [{ queryClient, preferences, session }] = useState(() => createStores(services));

  // After the first render, so that help is on screen even if the database never opens.
  useEffect(() => {
    const resuming = preferences.read().then(session.resume);
    return () => {
      // Each read that is left in the cache keeps a timer running for five minutes.
      queryClient.clear();
      void resuming.then(session.close);
    };
  }, [preferences, queryClient, session]);

  return (
    <QueryClientProvider client={queryClient}>
      <PreferencesContext value={preferences}>
        <Themed>
          <ErrorBoundary onError={(error) => reportError(services, 'render', error)}>
            <SessionProvider store={session}>
              <SettingsEffects />
              <LockGate>
                <RootNavigator />
              </LockGate>
            </SessionProvider>
          </ErrorBoundary>
          <ToastHost />
        </Themed>
      </PreferencesContext>
    </QueryClientProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [launches, setLaunches] = useState(0);
  useEffect(
    () => services.crashes.onUncaught((error) => reportError(services, 'crash', error)),
    [services],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Preloading flashes the keyboard over the first screen on iOS. */}
        <KeyboardProvider preload={false}>
          <ServicesContext value={services}>
            <RestartContext value={() => setLaunches(launches + 1)}>
              <Launch key={launches} />
            </RestartContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
