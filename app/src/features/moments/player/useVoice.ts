import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { explain } from '../../../memberError';
import { useServices } from '../../../services';
import { showToast } from '../../../ui/toast';

/**
 * Reads each passage aloud once it is switched on, and otherwise hands it to a screen reader.
 * It always starts off: it speaks through silent mode, and the member may be in company.
 */
export function useVoice(passage: string, isPaused: boolean): { isOn: boolean; toggle(): void } {
  const { speech } = useServices();
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    if (isPaused) return;
    if (!isOn) {
      AccessibilityInfo.announceForAccessibility(passage);
      return;
    }
    speech.say(passage).catch((error) => {
      setIsOn(false);
      showToast(explain(error));
    });
    return speech.stop;
  }, [speech, passage, isOn, isPaused]);

  return { isOn, toggle: () => setIsOn(!isOn) };
}
