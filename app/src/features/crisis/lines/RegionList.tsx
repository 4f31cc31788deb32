import Check from 'lucide-react-native/icons/check';
import { useServices } from '../../../services';
import { Icon } from '../../../ui/Icon';
import { List, ListRow } from '../../../ui/List';
import { Title } from '../../../ui/Title';
import { ELSEWHERE, ELSEWHERE_NAME, type Region, regions } from './regions';
import { useChooseRegion, useRegion } from './useRegion';

type Choice = Pick<Region, 'regionCode' | 'name'>;

const CHOICES: Choice[] = [...regions, { regionCode: ELSEWHERE, name: ELSEWHERE_NAME }];

export function RegionList({ onChosen }: { onChosen(regionCode: string): void }) {
  const { locale } = useServices();
  const current = useRegion()?.regionCode ?? ELSEWHERE;
  const chooseRegion = useChooseRegion();

  function isLikely({ regionCode }: Choice): boolean {
    return regionCode === current || regionCode === locale.regionCode;
  }

  function renderChoice({ regionCode, name }: Choice) {
    return (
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
    );
  }

  return (
    <>
      <Title text="Where are you?" hint="This only chooses which help numbers you see." />
      <List>{CHOICES.filter(isLikely).map(renderChoice)}</List>
      <List>{CHOICES.filter((choice) => !isLikely(choice)).map(renderChoice)}</List>
    </>
  );
}
