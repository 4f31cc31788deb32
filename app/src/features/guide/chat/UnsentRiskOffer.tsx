import { useNavigation } from '@react-navigation/native';
import { screenForRisk } from '@self-care/domain/safety/screenForRisk';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useToastPlace } from '../../../ui/useToastPlace';

const TYPING_PAUSE_MS = 600;

/** A draft that cannot be sent never meets the screen that sending runs, so it is screened here. */
export function UnsentRiskOffer({ text, isStuck }: { text: string; isStuck: boolean }) {
  const navigation = useNavigation();
  const [offer, setOffer] = useState<'notMade' | 'open' | 'answered'>('notMade');
  // Above the keyboard, the offer stands just where the chat's toasts do.
  useToastPlace(offer === 'open' ? 'later' : 'top');

  useEffect(() => {
    if (!isStuck || offer !== 'notMade') return;
    const timer = setTimeout(() => {
      if (screenForRisk(text) !== 'none') setOffer('open');
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isStuck, offer]);

  function openHelp(): void {
    setOffer('answered');
    Keyboard.dismiss();
    navigation.navigate('Help');
  }

  if (offer !== 'open') return null;
  return (
    <Notice
      icon={LifeBuoy}
      message="That sounds like a lot to hold. A person can talk with you now."
    >
      <Button label="Show me who to call" variant="link" tone="care" onPress={openHelp} />
      <Button label="Not now" variant="link" onPress={() => setOffer('answered')} />
    </Notice>
  );
}
