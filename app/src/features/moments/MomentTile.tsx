import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAccess } from '../subscription/useAccess';
import { canPlay, CATEGORIES, describeLength, type Moment } from './moment';
import { MomentIcon } from './MomentIcon';

const TWO_COLUMN_WIDTH = 320;

export function MomentTile({ moment }: { moment: Moment }) {
  const navigation = useNavigation();
  const access = useAccess();
  const isPlayable = canPlay(moment, access === 'full');
  const whyClosed = access === 'unconfirmed' ? 'Needs a connection' : 'With a subscription';
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < TWO_COLUMN_WIDTH ? '100%' : '40%';

  return (
    <Card
      gap={8}
      onPress={() => navigation.navigate('Moment', { moment })}
      style={[styles.tile, { flexBasis }]}
    >
      <MomentIcon name={moment.icon} ink={CATEGORIES[moment.category].ink} />
      <Stack gap={4} style={styles.words}>
        <Text variant="heading" style={styles.title}>
          {moment.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {moment.occasion}
        </Text>
      </Stack>
      <Text variant="caption" color={isPlayable ? 'primary' : 'textMuted'}>
        {isPlayable ? describeLength(moment) : whyClosed}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 16 },
  // A little under a heading's size, so that the longest word fits half of a small phone.
  title: { fontSize: 18, lineHeight: 23 },
  words: { flexGrow: 1 },
});
