import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Package from 'lucide-react-native/icons/package';
import { List, ListRow } from '../../ui/List';

export function DataRows() {
  const { navigate } = useNavigation();
  return (
    <List>
      <ListRow
        icon={Package}
        title="Export all data"
        detail="One file that is yours to keep"
        onPress={() => navigate('Export')}
      />
      <ListRow
        icon={FolderOpen}
        title="Import"
        detail="From Daylio, Day One or this app"
        onPress={() => navigate('Import')}
      />
    </List>
  );
}
