import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../member';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/List';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { GUTTER } from '../../../ui/tokens';
import { archiveValue } from '../valueStorage';
import type { Value } from './mergeRepeats';

export function ValueRow({ value }: { value: Value }) {
  const { db } = useMember();
  const navigation = useNavigation();
  const { hairline } = useColors();
  const isLargeText = useIsLargeText();
  const { label } = value.body;
  const archive = useMutation({
    mutationFn: () => archiveValue(db, value.id),
    onSuccess: () => showToast('Set aside. Its history is kept.'),
  });

  const reword = () => navigation.navigate('RewordValue', { value });

  if (isLargeText) {
    return (
      <Stack gap={0} style={[styles.stacked, { borderColor: hairline }]}>
        <Text>{label}</Text>
        <Row gap={24} wraps style={styles.links}>
          <Button label="Reword" fullName={`Reword: ${label}`} variant="link" onPress={reword} />
          <Button
            label="Set aside"
            fullName={`Set aside: ${label}`}
            variant="link"
            tone="textMuted"
            onPress={archive.mutate}
          />
        </Row>
      </Stack>
    );
  }

  const actions = (
    <Row gap={0} style={styles.actions}>
      <IconButton icon={PenLine} label={`Reword: ${label}`} color="primary" onPress={reword} />
      <IconButton
        icon={Archive}
        label={`Set aside: ${label}`}
        color="textMuted"
        onPress={archive.mutate}
      />
    </Row>
  );
  return <ListRow title={label} trailing={actions} />;
}

const styles = StyleSheet.create({
  stacked: { paddingHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1 },
  links: { rowGap: 0 },
  actions: { marginRight: -12, marginVertical: -4 },
});
