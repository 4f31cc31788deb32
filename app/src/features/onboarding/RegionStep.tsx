import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { EmergencyRow, FirstLineRows } from '../crisis/lines/Numbers';
import { RegionRow } from '../crisis/lines/RegionRow';

/** `onLeave` is for someone who opened a new account by mistake. */
export function RegionStep({ onLeave }: { onLeave(): void }) {
  const navigation = useNavigation();
  return (
    <>
      <List>
        <RegionRow onPress={() => navigation.navigate('Region')} />
      </List>
      <Section title="Your help numbers">
        <List>
          <EmergencyRow />
          <FirstLineRows />
        </List>
      </Section>
      <Button label="Use another account" variant="link" onPress={onLeave} />
    </>
  );
}
