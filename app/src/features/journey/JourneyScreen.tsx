import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';

export function JourneyScreen() {
  const navigation = useNavigation();
  const libraryButton = (
    <Button
      label="Library"
      icon={LibraryBig}
      variant="link"
      onPress={() => navigation.navigate('Library')}
    />
  );
  return <Screen hasRings title="Journey" leading={libraryButton} />;
}
