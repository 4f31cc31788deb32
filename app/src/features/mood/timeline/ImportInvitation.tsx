import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { StyleSheet, View } from 'react-native';
import { List, ListRow } from '../../../ui/List';

export function ImportInvitation() {
  const { navigate } = useNavigation();
  return (
    <View style={styles.apart}>
      <List>
        <ListRow
          icon={FolderOpen}
          title="Bring your history"
          detail="Import from Daylio, Day One or this app"
          onPress={() => navigate('Import')}
        />
      </List>
    </View>
  );
}

const styles = StyleSheet.create({ apart: { paddingTop: 16 } });
