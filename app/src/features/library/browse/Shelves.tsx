import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';
import { List, ListRow } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { Row, Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useLocalQuery } from '../../../useLocalQuery';
import { AuthorshipNote } from '../AuthorshipNote';
import { FetchingCatalogue } from '../Fetching';
import { readShelfContents, type Shelf } from '../store/browseQueries';
import { capitalised } from '../wording';
import { FrameworkCard } from './FrameworkCard';

export function Shelves() {
  const navigation = useNavigation();
  const { tint } = useColors();
  const contents = useLocalQuery(['shelfContents', {}], (db) => readShelfContents(db, {}));
  const open = (shelf: Shelf) => navigation.navigate('Shelf', shelf);

  if (!contents.data) return <UnreadState query={contents} />;
  if (contents.data.frameworks.length === 0) return <FetchingCatalogue />;

  return (
    <Stack gap={24}>
      <AuthorshipNote />
      <List>
        <ListRow
          icon={Smartphone}
          title="On this phone"
          detail="Ready without a connection"
          onPress={() => open({ isKept: true })}
        />
      </List>
      <Section title="By approach">
        {contents.data.frameworks.map(({ framework, moduleCount }) => (
          <FrameworkCard
            key={framework}
            framework={framework}
            moduleCount={moduleCount}
            onPress={() => open({ framework })}
          />
        ))}
      </Section>
      <Section title="By topic">
        <Row gap={8} wraps>
          {contents.data.topics.map((topic) => (
            <Touchable
              key={topic}
              onPress={() => open({ topic })}
              style={[styles.topic, { backgroundColor: tint }]}
            >
              <Text variant="label">{capitalised(topic)}</Text>
            </Touchable>
          ))}
        </Row>
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  topic: {
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.card,
  },
});
