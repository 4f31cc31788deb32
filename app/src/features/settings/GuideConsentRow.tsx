import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useServices } from '../../services';
import { ListRow } from '../../ui/List';
import { useSaveSetting, useSettings } from '../../useSettings';

export function GuideConsentRow() {
  const { dialogs } = useServices();
  const consent = useSettings().data?.guideConsent;
  const saveSetting = useSaveSetting();

  async function withdraw(): Promise<void> {
    const isSure = await dialogs.confirm({
      title: 'Stop using the guide?',
      message:
        'Nothing more will be sent to its provider. Your conversations stay until you delete them.',
      action: 'Withdraw',
    });
    if (isSure) saveSetting({ name: 'guideConsent', value: null });
  }

  if (!consent) {
    return (
      <ListRow
        icon={MessageCircle}
        title="The guide is off"
        detail="It asks for your consent in the Guide tab"
      />
    );
  }
  return (
    <ListRow
      icon={MessageCircle}
      title="Withdraw consent to the guide"
      detail={`Messages go to ${consent.provider}`}
      onPress={withdraw}
    />
  );
}
