import { useNavigation } from '@react-navigation/native';
import { List, ListRow } from '../../ui/List';
import type { ModuleName } from '../library/store/catalogue';

/** Rows, since a link inside a sentence is too small for a thumb. */
export function ModuleLinks({ modules }: { modules: ModuleName[] }) {
  const navigation = useNavigation();
  if (modules.length === 0) return null;

  return (
    <List>
      {modules.map(({ id, title }) => (
        <ListRow
          key={id}
          title={title}
          detail="Open in the Library"
          onPress={() => navigation.navigate('Module', { moduleId: id })}
        />
      ))}
    </List>
  );
}
