import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './Stack';

export function LegalLinks() {
  const { navigate } = useNavigation();
  return (
    <Row gap={24} wraps style={styles.links}>
      <Button label="Privacy policy" variant="link" onPress={() => navigate('PrivacyPolicy')} />
      <Button label="Terms of use" variant="link" onPress={() => navigate('Terms')} />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', rowGap: 0 } });
