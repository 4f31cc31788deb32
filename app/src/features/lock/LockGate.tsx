import { createContext, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOptionalMember } from '../../member';
import { usePreferences } from '../../preferences';
import { ServicesContext, useServices } from '../../services';
import { Rings } from '../../ui/Rings';
import { useColors } from '../../ui/theme';
import { placeToasts } from '../../ui/toast';
import { IsHiddenContext } from '../../ui/useInViewCheck';
import { LockScreen } from './LockScreen';
import { useGuardedServices } from './useGuardedServices';

const LOCK_AFTER_MS = 60_000;

/** Tells the lock that the member has just proved who they are. */
export const UnlockContext = createContext(() => {});

function wasAwayTooLong(leftAt: Date, now: Date): boolean {
  const awayMs = now.getTime() - leftAt.getTime();
  // Winding the clock back must not be a way round the lock.
  return awayMs >= LOCK_AFTER_MS || awayMs < 0;
}

/** Hides the app without unmounting it, so that what the member was typing survives the lock. */
export function LockGate({ children }: { children: ReactNode }) {
  const { appState, clock } = useServices();
  const { status, preferences } = usePreferences();
  const member = useOptionalMember();
  const { background } = useColors();
  const [isProven, setIsProven] = useState(false);
  const [isAway, setIsAway] = useState(false);

  useEffect(() => {
    let leftAt: Date | null = null;
    return appState.onChange((state) => {
      setIsAway(state !== 'active');
      // Not `inactive`, which the unlock prompt itself causes.
      if (state === 'background') leftAt ??= clock.now();
      if (state !== 'active') return;
      if (leftAt && wasAwayTooLong(leftAt, clock.now())) setIsProven(false);
      leftAt = null;
    });
  }, [appState, clock]);

  const unlock = () => setIsProven(true);
  // A setting that could not be read may well be on.
  const hasLock = preferences.hasLock || status === 'failed';
  const isLocked = hasLock && member !== null && !isProven;
  const isHidden = isLocked || isAway;
  const guardedServices = useGuardedServices({ isLocked, mayLock: hasLock && isAway });
  // A toast would show above the lock, and word of a failed save would run out unseen.
  useEffect(() => (isHidden ? placeToasts('later') : undefined), [isHidden]);

  return (
    <UnlockContext value={unlock}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.app, isHidden && styles.hidden]}
      >
        <ServicesContext value={guardedServices}>
          <IsHiddenContext value={isHidden}>{children}</IsHiddenContext>
        </ServicesContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen onUnlock={unlock} />
        </View>
      )}
      {isAway && !isLocked && (
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: background }]}>
          <Rings size={220} />
        </View>
      )}
    </UnlockContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
