import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useIsOnline } from '../../../useIsOnline';
import { useCanWrite } from '../../subscription/useAccess';
import type { ListedModule } from '../store/browseQueries';
import { keepModule, removeModule } from '../store/keptModules';

export function DownloadRow({ module }: { module: ListedModule }) {
  const { dialogs, files } = useServices();
  const member = useMember();
  const canWrite = useCanWrite();
  const isOnline = useIsOnline();

  const download = useMutation({ mutationFn: () => keepModule(member, files, module.id) });
  const remove = useMutation({
    async mutationFn() {
      const needed = canWrite ? 'a connection' : 'a subscription';
      const isSure = await dialogs.confirm({
        title: 'Remove from this phone?',
        message: `Your progress and answers stay. You’ll need ${needed} to read it again.`,
        action: 'Remove',
      });
      if (isSure) await removeModule(member, files, module.id);
    },
  });

  if (module.isKept && !download.isPending) {
    return (
      <Row spreads wraps>
        <Row gap={8}>
          <Icon icon={CircleCheck} color="primary" size={20} />
          <Text variant="label" color="primary" aria-live="polite">
            On this phone
          </Text>
        </Row>
        <Button
          label="Remove"
          fullName="Remove from this phone"
          variant="link"
          tone="textMuted"
          onPress={remove.mutate}
        />
      </Row>
    );
  }
  if (!canWrite || !isOnline) return null;
  return (
    <Row>
      <Button
        label="Download for offline"
        icon={Download}
        variant="link"
        isBusy={download.isPending}
        onPress={download.mutate}
      />
    </Row>
  );
}
