import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { formatTime, readTypedTime } from '../../clockTime';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useConfirmLeaving } from '../../useConfirmLeaving';
import { TimeField } from './TimeField';

type Props = {
  title: string;
  hint: string;
  firstTime: string;
  save(localTime: string): Promise<void>;
  /** Left out for a new reminder. */
  remove?(): Promise<void>;
  /** Fields that come before the time, and whether the member has changed them. */
  children?: ReactNode;
  hasOtherChanges?: boolean;
};

export function ReminderEditor({ title, hint, firstTime, children, ...props }: Props) {
  const { haptics, locale, reminders } = useServices();
  const firstTyped = formatTime(firstTime, locale.uses24HourClock);
  const [typed, setTyped] = useState(firstTyped);
  // Half a time is not a mistake, so a problem shows only once the member has tried to save.
  const [hasTried, setHasTried] = useState(false);
  const leave = useConfirmLeaving(typed !== firstTyped || props.hasOtherChanges === true);
  const { localTime, problem } = readTypedTime(typed, locale.uses24HourClock);

  const remove = useMutation({ mutationFn: props.remove, onSuccess: leave });
  const save = useMutation({
    async mutationFn(time: string) {
      // It is saved even after a no, and so starts by itself if notifications are allowed later.
      await reminders.askPermission();
      await props.save(time);
      haptics.tap();
    },
    onSuccess: leave,
  });

  function trySaving(): void {
    setHasTried(true);
    if (localTime) save.mutate(localTime);
  }

  return (
    <Screen
      title={title}
      hint={hint}
      footer={<Button label="Save reminder" isBusy={save.isPending} onPress={trySaving} />}
    >
      {children}
      <TimeField typed={typed} problem={hasTried ? problem : undefined} onChange={setTyped} />
      <Notice
        icon={EyeOff}
        message="The notification doesn’t say what it is for, in case someone else sees it."
      />
      {props.remove && (
        <Button label="Remove this reminder" variant="link" tone="care" onPress={remove.mutate} />
      )}
    </Screen>
  );
}
