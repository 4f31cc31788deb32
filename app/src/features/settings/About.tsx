import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useServices } from '../../services';
import { List, ListRow } from '../../ui/List';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function About() {
  const { appVersion } = useServices();
  const { navigate } = useNavigation();

  return (
    <Section
      title="About"
      hint="Self Care is not a medical device and does not diagnose, treat, cure or prevent any medical condition. It is not a substitute for care and not for emergencies. Talk to a doctor before making decisions about your health."
    >
      <List>
        <ListRow
          icon={ShieldCheck}
          title="Privacy policy"
          detail="Including consumer health data"
          onPress={() => navigate('PrivacyPolicy')}
        />
        <ListRow icon={FileText} title="Terms of use" onPress={() => navigate('Terms')} />
      </List>
      <Text variant="caption" color="textMuted" align="center">
        Version {appVersion}
      </Text>
    </Section>
  );
}
