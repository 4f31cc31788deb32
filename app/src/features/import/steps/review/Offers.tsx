import { Card } from '../../../../ui/Card';
import { Checkbox } from '../../../../ui/Checkbox';
import { Text } from '../../../../ui/Text';
import { countOffered, type Offer, type Plan } from '../../plan/plan';
import { counted } from '../counted';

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

export type OffersProps = {
  plan: Plan;
  accepted: Offer[];
  onChange(offer: Offer, isAccepted: boolean): void;
};

export function hasOffers(plan: Plan): boolean {
  return OFFERS.some(({ offer }) => countOffered(plan, offer) > 0);
}

export function Offers({ plan, accepted, onChange }: OffersProps) {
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
