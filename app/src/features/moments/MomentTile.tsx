import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { describeLength, type Moment } from './moment';
import { MomentIcon } from './MomentIcon';

export function MomentTile({ moment, isPlayable }: { moment: Moment; isPlayable: boolean }) {
  const navigation = useNavigation();
  const flexBasis = useIsLargeText() ? '100%' : '40%';

  return (
    <Card
      gap={8}
      onPress={() => navigation.navigate('Moment', { moment })}
      style={[styles.tile, { flexBasis }]}
    >
      <MomentIcon name={moment.icon} />
      <Stack gap={4} style={styles.words}>
        <Text variant="heading">{moment.title}</Text>
        <Text variant="caption" color="textMuted">
          {moment.occasion}
        </Text>
      </Stack>
      <Text variant="caption" color={isPlayable ? 'primary' : 'textMuted'}>
        {isPlayable ? describeLength(moment) : 'With a subscription'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 16 },
  words: { flexGrow: 1 },
});
