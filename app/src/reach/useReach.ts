import { useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../services';
import { useToastPlace } from '../ui/useToastPlace';
import { callLink, textLink } from './phoneLinks';

export type Reach = {
  call(number: string): void;
  text(number: string, keyword: string | null): void;
  visit(site: string): void;
  /** Another way to get through, once the phone has failed to. Show it beside the button. */
  failure: string | null;
};

/** Toasts wait while the caller is in view, so its screen has to show its own errors. */
export function useReach(): Reach {
  const { links } = useServices();
  const [failure, setFailure] = useState<string | null>(null);
  useToastPlace('later');

  function open(url: string, otherWay: string): void {
    setFailure(null);
    links.open(url).catch(() => setFailure(otherWay));
  }

  return {
    failure,
    call: (number) =>
      open(callLink(number), `The call didn’t start. You can dial ${number} from any phone.`),
    text: (number, keyword) =>
      open(
        textLink(number, keyword, Platform.OS),
        `Messages didn’t open. You can text ${number} from any phone.`,
      ),
    visit: (site) => open(`https://${site}`, `The page didn’t open. Its address is ${site}.`),
  };
}
