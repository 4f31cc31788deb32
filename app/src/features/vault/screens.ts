import { EditEntryScreen } from './editor/EditEntryScreen';
import { NewEntryScreen } from './NewEntryScreen';
import { PhotoScreen } from './photos/PhotoScreen';
import { EnterPhraseScreen } from './phrase/EnterPhraseScreen';
import { NewPhraseScreen } from './phrase/NewPhraseScreen';
import { RecoveryPhraseScreen } from './phrase/RecoveryPhraseScreen';
import { EntryScreen } from './reader/EntryScreen';
import { SearchScreen } from './search/SearchScreen';

export const vaultScreens = {
  EditVaultEntry: EditEntryScreen,
  EnterPhrase: EnterPhraseScreen,
  NewPhrase: NewPhraseScreen,
  NewVaultEntry: NewEntryScreen,
  RecoveryPhrase: RecoveryPhraseScreen,
  VaultEntry: EntryScreen,
  VaultPhoto: PhotoScreen,
  VaultSearch: SearchScreen,
};
