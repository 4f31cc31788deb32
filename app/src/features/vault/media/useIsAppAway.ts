import { useEffect, useState } from 'react';
import { useServices } from '../../../services';

export function useIsAppAway(): boolean {
  const { appState } = useServices();
  const [isAway, setIsAway] = useState(false);
  useEffect(() => appState.onChange((state) => setIsAway(state === 'background')), [appState]);
  return isAway;
}
