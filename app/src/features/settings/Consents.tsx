import { useNavigation } from '@react-navigation/native';
import type { Agreement } from '@self-care/domain/records/setting';
import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SideIcon } from '../../ui/SideIcon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useSaveSetting, useSettings } from '../../useSettings';

function agreedOn({ agreedAt }: Agreement): string {
  return `You agreed on ${format(new Date(agreedAt), 'd MMMM yyyy')}.`;
}

type ConsentProps = { icon: LucideIcon; title: string; detail: string; onWithdraw?(): void };

function Consent({ icon, title, detail, onWithdraw }: ConsentProps) {
  return (
    <Row gap={16} align="start">
      <SideIcon icon={icon} color="primary" />
      <Stack gap={0} align="start" fills style={onWithdraw && styles.endsInLink}>
        <Text>{title}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
        {onWithdraw && (
          <Button
            label="Withdraw consent"
            fullName={`Withdraw consent to ${title.toLowerCase()}`}
            variant="link"
            onPress={onWithdraw}
          />
        )}
      </Stack>
    </Row>
  );
}

export function Consents() {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const { healthDataConsent, guideConsent } = useSettings().data ?? {};
  const saveSetting = useSaveSetting();

  async function withdrawFromGuide(): Promise<void> {
    const isSure = await dialogs.confirm({
      title: 'Stop using the guide?',
      message:
        'Nothing more will be sent to its provider. Your conversations stay until you delete them.',
      action: 'Withdraw',
    });
    if (isSure) saveSetting({ name: 'guideConsent', value: null });
  }

  const guideDetail = guideConsent
    ? `${agreedOn(guideConsent)} Your messages go to ${guideConsent.provider}.`
    : 'Off. Nothing is sent until you agree, in the Guide tab.';

  return (
    <Card gap={24}>
      {healthDataConsent && (
        <Consent
          icon={HeartPulse}
          title="Storing health data"
          detail={agreedOn(healthDataConsent)}
          onWithdraw={() => navigation.navigate('WithdrawConsent')}
        />
      )}
      <Consent
        icon={MessageCircle}
        title="The guide"
        detail={guideDetail}
        onWithdraw={guideConsent ? withdrawFromGuide : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ endsInLink: { marginBottom: -12 } });
