import type { Setting } from '@self-care/domain/records/setting';
import { Card } from '../../../../ui/Card';
import { Checkbox } from '../../../../ui/Checkbox';
import { Text } from '../../../../ui/Text';
import { countOffered, type Offer, type Plan } from '../../plan/plan';
import { counted } from '../counted';
import { GuideAgreement } from './GuideAgreement';
import { SettingChoice } from './SettingChoice';

const OFFERS = [
  {
    offer: 'bringBack',
    explain: (count: number) => `This file has ${counted(count, 'record')} that you deleted here.`,
    label: 'Bring back what I deleted',
  },
  {
    offer: 'addMedia',
    explain: (count: number) =>
      `This file has photos or recordings for ${counted(count, 'entry', 'entries')} that you have without any.`,
    label: 'Add those photos and recordings',
  },
  {
    offer: 'addToDraft',
    explain: () =>
      'This file has a draft for your brief or the guide, and you have begun another here.',
    label: 'Add its words below mine',
  },
] as const;

type Props = { plan: Plan; accepted: Offer[]; onChange(offer: Offer, isAccepted: boolean): void };

function RecordOffers({ plan, accepted, onChange }: Props) {
  return OFFERS.map(({ offer, explain, label }) => {
    const count = countOffered(plan, offer);
    if (count === 0) return null;
    return (
      <Card key={offer} gap={4}>
        <Text color="textMuted">{explain(count)}</Text>
        <Checkbox
          label={label}
          isChecked={accepted.includes(offer)}
          onChange={(isChecked) => onChange(offer, isChecked)}
        />
      </Card>
    );
  });
}

function SettingOffers({ plan, accepted, onChange }: Props) {
  const settings = plan.records.filter((record) => record.collection === 'settings');
  return settings.map(({ body, found, offer }) => {
    if (offer !== body.name || !found) return null;
    return (
      <SettingChoice
        key={offer}
        held={JSON.parse(found) as Setting}
        inFile={body}
        takesFile={accepted.includes(offer)}
        onChange={(takesFile) => onChange(offer, takesFile)}
      />
    );
  });
}

function GuideOffer({ plan, accepted, onChange }: Props) {
  const record = plan.records.find(({ offer }) => offer === 'agreeToGuide');
  const setting = record?.collection === 'settings' ? record.body : null;
  if (setting?.name !== 'guideConsent' || !setting.value) return null;
  return (
    <GuideAgreement
      provider={setting.value.provider}
      isAgreed={accepted.includes('agreeToGuide')}
      onChange={(isAgreed) => onChange('agreeToGuide', isAgreed)}
    />
  );
}

export function Offers(props: Props) {
  return (
    <>
      <RecordOffers {...props} />
      <SettingOffers {...props} />
      <GuideOffer {...props} />
    </>
  );
}
