import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { SyncBadge } from '../../../SyncBadge';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Stack';
import { deleteCompletion } from '../../moments/momentStorage';
import { findMoment } from '../../moments/practices/allMoments';
import type { Milestone } from './milestones';
import { Stop } from './Stop';

/** A Moment has no page of its own to be deleted from, so a tap opens its choices here. */
export function MomentStop({ milestone }: { milestone: Milestone & { kind: 'moment' } }) {
  const { record } = milestone;
  const { dialogs } = useServices();
  const { db } = useMember();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useRecyclingState(false, [record.id]);
  const moment = findMoment(record.body.momentId);
  const remove = useMutation({ mutationFn: (id: string) => deleteCompletion(db, id) });

  async function confirmRemoving(): Promise<void> {
    const isSure = await dialogs.confirm({
      title: 'Remove this from My Journey?',
      message: 'The practice itself stays in Moments.',
      action: 'Remove',
      isDestructive: true,
    });
    if (isSure) remove.mutate(record.id);
  }

  return (
    <Stop milestone={milestone} isExpanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
      {isOpen && (
        <Row gap={24} wraps>
          {moment && (
            <Button
              label="Do it again"
              variant="link"
              onPress={() => navigation.navigate('Moment', { moment })}
            />
          )}
          <Button label="Remove" variant="link" tone="care" onPress={confirmRemoving} />
        </Row>
      )}
      <SyncBadge record={record} />
    </Stop>
  );
}
