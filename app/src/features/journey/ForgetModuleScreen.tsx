import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Points } from '../../ui/Points';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { useLeave } from '../../ui/useLeave';
import { forgetModule } from './forgetModule';

const POINTS = [
  {
    icon: Eraser,
    title: 'It will look unread',
    text: 'Its lessons stop showing as started or finished, on all your phones, and its download leaves this one.',
  },
  {
    icon: LockKeyhole,
    title: 'Your answers stay',
    text: 'Anything you wrote for it is still in your Vault, where you can delete it.',
  },
];

export function ForgetModuleScreen({ route }: StaticScreenProps<{ moduleId: string }>) {
  const { clock, files } = useServices();
  const member = useMember();
  const leave = useLeave();
  const forget = useMutation({
    mutationFn: () => forgetModule(member, files, route.params.moduleId, clock.now()),
    onSuccess() {
      showToast('Progress cleared.');
      leave();
    },
  });

  return (
    <Screen
      title="Clear your progress in this module?"
      footer={
        <Button label="Clear it" tone="care" isBusy={forget.isPending} onPress={forget.mutate} />
      }
    >
      <Points points={POINTS} />
    </Screen>
  );
}
