import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { reportReply } from '../../../api/guideApi';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Icon } from '../../../ui/Icon';
import { SideIcon } from '../../../ui/SideIcon';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { MIN_TARGET, radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

export function MemberMessage({ text, remembered }: { text: string; remembered: string[] }) {
  const { tint } = useColors();
  const paddingLeft = useIsLargeText() ? 12 : 48;
  return (
    <Stack gap={8} align="end" style={[styles.member, { paddingLeft }]}>
      <View style={[styles.bubble, { backgroundColor: tint }]}>
        <Text selectable aria-label={`You said: ${text}`}>
          {text}
        </Text>
      </View>
      {remembered.map((note) => (
        <Row key={note} gap={4} align="start">
          <SideIcon icon={Bookmark} color="textMuted" size={16} />
          <Text variant="caption" color="textMuted">
            Remembered: {note}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

export function GuideMessage({ text }: { text: string }) {
  const { dialogs } = useServices();
  const { api } = useMember();

  const report = useMutation({
    async mutationFn() {
      const isSure = await dialogs.confirm({
        title: 'Report this reply?',
        message: 'This one reply is sent to us to read. Your own messages and your name are not.',
        action: 'Send report',
      });
      if (!isSure) return;
      await reportReply(api, text);
      showToast('Reported. Thank you for telling us.');
    },
  });

  return (
    <View>
      <Text selectable aria-label={`The AI guide said: ${text}`}>
        {text}
      </Text>
      <Touchable aria-label="Report this reply" onPress={report.mutate} style={styles.report}>
        <Icon icon={Flag} color="textMuted" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  member: { paddingBottom: 24 },
  bubble: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.card,
    borderBottomRightRadius: radius.badge,
  },
  report: { width: MIN_TARGET, paddingTop: 8 },
});
