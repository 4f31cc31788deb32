import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  leaveAppFor,
  openTab,
  press,
  setOnline,
  setSwitch,
  type,
} from '../../test/support/actions';
import { createPhone } from '../../test/support/createPhone';
import { launch } from '../../test/support/renderApp';
import { openSettings } from '../../test/support/settings';
import { acceptDisclaimer } from '../../test/support/signIn';
import { openVault } from '../../test/support/vaultScreens';

const CONTROL = /^(button|checkbox|radio|switch|tab)$/;
const announce = AccessibilityInfo.announceForAccessibility;

beforeEach(() => announce.mockClear());

function countUnnamedControls() {
  return screen.getAllByRole(CONTROL).length - screen.getAllByRole(CONTROL, { name: /\w/ }).length;
}

test('logging a mood, opening an entry and calling a line meet no control without a name', async () => {
  const phone = await openVault({ title: 'A walk' });
  const steps = [
    ['Today', 'tab'],
    ['Low'],
    [/Add tags or a note/],
    ['work', 'checkbox'],
    ['Save mood'],
    ['Vault', 'tab'],
    [/A walk/],
    ['Need help now'],
    [/Call 988/],
  ];

  for (const [name, role] of steps) {
    await press(name, role);
    expect(countUnnamedControls()).toBe(0);
  }

  expect(phone.links.opened).toEqual(['tel:988']);
});

test('the check-in’s next question is read out', async () => {
  await launch(createPhone());
  await press('Need help now');

  await press('Not sure');

  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/thoughts of hurting yourself/));
});

test('a field’s error is read out', async () => {
  (await launch(createPhone())).network.setOnline(false);
  await acceptDisclaimer();
  await type('Email address', 'someone@example.com');

  await press('Email me a code');

  await screen.findByRole('alert');
  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/couldn’t connect/));
});

test('nothing is read out from under the lock', async () => {
  const phone = await openSettings();
  await setSwitch('Biometric lock', true);
  await press('Back');
  await openTab('Guide');
  await press('Agree and start');
  await screen.findByLabelText('Message');
  phone.biometrics.answer = false;
  await leaveAppFor(phone, { seconds: 90 });

  await setOnline(phone, false);

  await screen.findByText('Guide needs a connection.', { includeHiddenElements: true });
  expect(announce).not.toHaveBeenCalledWith('Guide needs a connection.');
});
