import Bookmark from 'lucide-react-native/icons/bookmark';
import Bot from 'lucide-react-native/icons/bot';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Send from 'lucide-react-native/icons/send';

/** What the member reads before agreeing. If its meaning changes, raise `CONSENT_WORDING`. */
export function consentPoints(provider: string) {
  return [
    {
      icon: Bot,
      title: 'It is an AI',
      text: 'It is not a person or a therapist, and it can be wrong. It doesn’t diagnose, can’t help in an emergency, and is not suitable for under-18s.',
    },
    {
      icon: Send,
      title: 'What is sent, and to whom',
      text: `Your last 20 messages, the guide’s memory and your local time go through our server to ${provider}.`,
    },
    {
      icon: Bookmark,
      title: 'What is kept',
      text: 'Conversations and memory are stored encrypted on our server, with a key that we hold. You can delete either.',
    },
    {
      icon: LockKeyhole,
      title: 'What it never sees',
      text: 'Nothing from your Vault is ever sent.',
    },
  ];
}
