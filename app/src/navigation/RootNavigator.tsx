import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type RouteProp,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { HelpScreen } from '../features/crisis/HelpScreen';
import { useCanWrite } from '../features/subscription/useAccess';
import { useOptionalMember } from '../member';
import { useColors, useIsDark } from '../ui/theme';
import { useIsOnline } from '../useIsOnline';
import { HomeScreen } from './HomeScreen';
import type { RootParams } from './routes';
import { memberScreens, publicScreens } from './screens';
import { useGate } from './useGate';

const Stack = createNativeStackNavigator<RootParams>();

/** Help itself knows nothing of subscriptions, so it is told whether the guide could answer. */
function HelpRoute({ route }: { route: RouteProp<RootParams, 'Help'> }) {
  const isOpen = useGate() === 'open';
  const canWrite = useCanWrite();
  const isOnline = useIsOnline();
  return <HelpScreen chat={route.params} isGuideReachable={isOpen && canWrite && isOnline} />;
}

/** No screen is a native modal: iOS would draw one above the lock and the toasts. */
export function RootNavigator() {
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  const screens = useOptionalMember() ? { ...publicScreens, ...memberScreens } : publicScreens;

  function animationOf(name: string): 'fade' | 'slide_from_bottom' | 'default' {
    if (isMotionReduced || name === 'Help') return 'fade';
    return name === 'MoodLog' ? 'slide_from_bottom' : 'default';
  }

  return (
    <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: animationOf(route.name),
          // From iOS 26 a swipe anywhere goes back, even one on a Compass dot or a seek bar.
          fullScreenGestureEnabled: false,
        })}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Help" component={HelpRoute} />
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootParams}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
