import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../../ui/Screen';
import { RegionList } from './RegionList';

export function RegionScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Where are you?" hint="This only chooses which help numbers you see.">
      <RegionList onChosen={navigation.goBack} />
    </Screen>
  );
}
