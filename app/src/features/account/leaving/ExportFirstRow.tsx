import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { List, ListRow } from '../../../ui/List';

export function ExportFirstRow() {
  const { navigate } = useNavigation();
  return (
    <List>
      <ListRow
        icon={Package}
        title="Keep a copy first"
        detail="Export everything you have saved"
        onPress={() => navigate('Export')}
      />
    </List>
  );
}
