import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../../ui/Screen';
import { RegionList } from './RegionList';

export function RegionScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <RegionList onChosen={navigation.goBack} />
    </Screen>
  );
}
