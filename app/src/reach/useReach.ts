import { Platform } from 'react-native';
import { useServices } from '../services';
import { showToast } from '../ui/toast';
import { callLink, textLink } from './phoneLinks';

type Reach = {
  call(number: string): void;
  text(number: string, keyword: string | null): void;
  visit(site: string): void;
};

export function useReach(): Reach {
  const { links } = useServices();

  function open(url: string, otherWay: string): void {
    links.open(url).catch(() => showToast(otherWay));
  }

  return {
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
