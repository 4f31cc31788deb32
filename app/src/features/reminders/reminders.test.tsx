import { act, screen, waitFor } from '@testing-library/react-native';
import { fakeReminders } from '../../../../test/fakes/fakeReminders';
import { leaveAppFor, press, setSwitch, type } from '../../../../test/support/actions';
import { launch } from '../../../../test/support/renderApp';
import { openSettings, withSettings } from '../../../../test/support/settings';
import { onboardedPhone } from '../../../../test/support/signedInPhone';

const AT_NINE = { opens: 'mood', localTime: '09:00' };

function openWithReminder(permission) {
  return openSettings({
    reminders: Object.assign(fakeReminders(), { permission }),
    prepare: withSettings({ moodReminderTimes: ['09:00'] }),
  });
}

function expectSchedule(phone, reminders) {
  return waitFor(() => expect(phone.reminders.scheduled).toEqual(reminders));
}

test('a typed time joins the other mood reminders', async () => {
  const phone = await openWithReminder('granted');
  await press('Add a mood reminder');

  await type('Time', '9.15pm');
  await press('Save reminder');

  await expectSchedule(phone, [AT_NINE, { opens: 'mood', localTime: '21:15' }]);
});

test('the Compass reminder comes on the day and at the time picked', async () => {
  const phone = await openSettings();
  await press(/Weekly Compass/);

  await press('Wednesday', 'radio');
  await press('Noon', 'radio');
  await press('Save reminder');

  await expectSchedule(phone, [{ opens: 'compass', isoWeekday: 3, localTime: '12:00' }]);
});

test('a schedule that the system has cleared is set again when the app opens', async () => {
  const phone = await openWithReminder('granted');
  await expectSchedule(phone, [AT_NINE]);
  phone.reminders.scheduled = [];

  await leaveAppFor(phone, { hours: 1 });

  await expectSchedule(phone, [AT_NINE]);
});

test('reminders that came from another phone start once this one allows them', async () => {
  const phone = await openWithReminder('canAsk');

  await press('Allow notifications');

  await expectSchedule(phone, [AT_NINE]);
});

test('with permission taken away, reminders are hidden behind a hint', async () => {
  const phone = await openWithReminder('granted');
  phone.reminders.permission = 'denied';

  await leaveAppFor(phone, { seconds: 10 });

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  expect(screen.queryByText('Every day at 09:00')).not.toBeOnTheScreen();
});

test('a Compass reminder that starts the app opens the Compass', async () => {
  const phone = await onboardedPhone();
  phone.reminders.tap('compass');

  await launch(phone);

  expect(await screen.findByText('How close did this week feel?')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('a mood reminder waits for the unlock before it leaves a form for Today', async () => {
  const phone = await openSettings();
  await setSwitch('Biometric lock', true);
  await press('Add a mood reminder');
  await type('Time', '7');
  phone.biometrics.answer = false;
  await leaveAppFor(phone, { hours: 1 });

  await act(async () => phone.reminders.tap('mood'));
  expect(phone.dialogs.asked).toEqual([]);
  phone.biometrics.answer = true;
  await press('Unlock');

  expect(await screen.findByText('How are you right now?')).toBeOnTheScreen();
});
