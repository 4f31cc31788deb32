import { Card } from '../../../ui/Card';
import { Checkbox } from '../../../ui/Checkbox';
import { Text } from '../../../ui/Text';
import { countOffered, type Offer, type Plan } from '../plan/plan';
import { counted } from './counted';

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
] as const;

type Props = { plan: Plan; accepted: Offer[]; onChange(accepted: Offer[]): void };

export function Offers({ plan, accepted, onChange }: Props) {
  return OFFERS.map(({ offer, explain, label }) => {
    const count = countOffered(plan, offer);
    const others = accepted.filter((each) => each !== offer);
    if (count === 0) return null;
    return (
      <Card key={offer} gap={4}>
        <Text color="textMuted">{explain(count)}</Text>
        <Checkbox
          label={label}
          isChecked={accepted.includes(offer)}
          onChange={(isChecked) => onChange(isChecked ? [...others, offer] : others)}
        />
      </Card>
    );
  });
}
