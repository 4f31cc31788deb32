import type { EntryType } from '@self-care/domain/vault/entryContent';
import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';

type Kind = { icon: LucideIcon; name: string; filterName: string; invitation: string };

export const ENTRY_TYPES: EntryType[] = ['journal', 'letter', 'voice', 'photo'];

export const KINDS: Record<EntryType, Kind> = {
  journal: {
    icon: PenLine,
    name: 'Journal entry',
    filterName: 'Journal',
    invitation: 'Whatever is on your mind. One line is enough.',
  },
  letter: {
    icon: Mail,
    name: 'Letter',
    filterName: 'Letters',
    invitation: 'Say what you can’t say to them. It is never sent.',
  },
  voice: {
    icon: Mic,
    name: 'Voice memo',
    filterName: 'Voice',
    invitation: 'For when talking is easier than writing.',
  },
  photo: {
    icon: Images,
    name: 'Photos',
    filterName: 'Photos',
    invitation: 'Keep a moment somewhere only you can see it.',
  },
};
