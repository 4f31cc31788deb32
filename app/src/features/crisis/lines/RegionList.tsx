import Check from 'lucide-react-native/icons/check';
import { Icon } from '../../../ui/Icon';
import { List, ListRow } from '../../../ui/List';
import { ELSEWHERE, regions } from './regions';
import { useChooseRegion, useRegion } from './useRegion';

const CHOICES = [...regions, { regionCode: ELSEWHERE, name: 'Somewhere else' }];

export function RegionList({ onChosen }: { onChosen(regionCode: string): void }) {
  const current = useRegion()?.regionCode ?? ELSEWHERE;
  const chooseRegion = useChooseRegion();

  return (
    <List>
      {CHOICES.map(({ regionCode, name }) => (
        <ListRow
          key={regionCode}
          title={name}
          fullName={regionCode === current ? `${name}, chosen` : name}
          trailing={regionCode === current ? <Icon icon={Check} color="primary" /> : null}
          onPress={() => {
            chooseRegion(regionCode);
            onChosen(regionCode);
          }}
        />
      ))}
    </List>
  );
}
