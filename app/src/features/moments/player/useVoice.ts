import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { explain } from '../../../memberError';
import { useServices } from '../../../services';

type Voice = { isOn: boolean; problem: string | null; toggle(): void };

/**
 * Reads each passage aloud once it is switched on, and otherwise hands it to a screen reader.
 * It always starts off: it speaks through silent mode, and the member may be in company.
 */
export function useVoice(passage: string, isPaused: boolean): Voice {
  const { speech } = useServices();
  const [isOn, setIsOn] = useState(false);
  // Not a toast, which would cover Pause, and would not show at all inside help.
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    if (isPaused) return;
    if (!isOn) {
      AccessibilityInfo.announceForAccessibility(passage);
      return;
    }
    speech.say(passage).catch((error) => {
      setIsOn(false);
      setProblem(explain(error));
    });
    return speech.stop;
  }, [speech, passage, isOn, isPaused]);

  function toggle(): void {
    setProblem(null);
    setIsOn(!isOn);
  }

  return { isOn, problem, toggle };
}
