import type { Imported } from '@self-care/domain/import/imported';
import { Button } from '../../../../ui/Button';
import { ProblemList } from '../../../../ui/ProblemList';
import { Screen } from '../../../../ui/Screen';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import { PhraseNotice } from '../../../vault/phrase/PhraseNotice';
import { useKeyStatus } from '../../../vault/useVault';
import { type Additions, additionsOf } from '../../plan/plan';
import { isEmpty, tallyOf } from '../../tally';
import { Assurances } from './Assurances';
import { hasOffers, Offers, type OffersProps } from './Offers';
import { TallyCard } from '../TallyCard';

type Format = Imported['format'];
type Props = OffersProps & {
  format: Format;
  onSave(additions: Additions): void;
  onBack(): void;
  onStartAgain(): void;
};

const FORMAT_NAMES: Record<Format, string> = {
  'daylio-csv': 'your Daylio export',
  'daylio-backup': 'your Daylio backup',
  dayone: 'your Day One journal',
  'self-care': 'your Self Care export',
};

function VaultNotice() {
  return useKeyStatus().data?.needs === 'setup' && <PhraseNotice needs="setup" />;
}

export function Summary({ format, onSave, onBack, onStartAgain, ...offers }: Props) {
  const { plan, accepted } = offers;
  const additions = additionsOf(plan, accepted);
  const tally = tallyOf(additions);

  const frame = isEmpty(tally)
    ? {
        title: hasOffers(plan) ? 'Choose what to add' : 'Nothing new to add',
        hint: `We compared ${FORMAT_NAMES[format]} with what you have here.`,
        footer: <Button label="Choose another file" variant="outlined" onPress={onStartAgain} />,
      }
    : {
        title: 'Ready to import',
        hint: `This is what ${FORMAT_NAMES[format]} will add.`,
        footer: <Button label="Import" onPress={() => onSave(additions)} />,
      };
  useAnnouncement(frame.title);

  return (
    <Screen {...frame} onBack={onBack}>
      <Offers {...offers} />
      <TallyCard tally={tally} />
      <Assurances format={format} heldCount={plan.heldCount} hasEntries={tally.entries > 0} />
      {additions.entries.length > 0 && <VaultNotice />}
      <ProblemList title="Worth knowing" problems={plan.problems} />
    </Screen>
  );
}
