import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './features/account/SessionProvider';
import { createSessionStore } from './features/account/sessionStore';
import { LockGate } from './features/lock/LockGate';
import { useMirroredSettings } from './features/settings/useMirroredSettings';
import { ErrorBoundary, RestartContext } from './navigation/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { PreferencesProvider } from './preferences';
import { createQueryClient } from './queryClient';
import { type Services, ServicesContext, useServices } from './services';
import { startBackgroundWork } from './startBackgroundWork';
import { Themed } from './Themed';
import { ToastHost } from './ui/ToastHost';

function Screens() {
  useMirroredSettings();
  return (
    <LockGate>
      <RootNavigator />
    </LockGate>
  );
}

function Session() {
  const services = useServices();
  const queryClient = useQueryClient();
  const [store] = useState(() =>
    createSessionStore(services, queryClient, (member) => startBackgroundWork(services, member)),
  );
  return (
    <SessionProvider store={store}>
      <Screens />
    </SessionProvider>
  );
}

/** Help needs only what is outside the error boundary, so it outlives a crash of anything inside. */
function Launch() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <PreferencesProvider>
        <Themed>
          <ErrorBoundary>
            <Session />
          </ErrorBoundary>
          <ToastHost />
        </Themed>
      </PreferencesProvider>
    </QueryClientProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [launches, setLaunches] = useState(0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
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
