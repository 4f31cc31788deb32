import { screen } from '@testing-library/react-native';
import { moodNoted } from '../../../../test/support/moods';
import { launch, renderApp } from '../../../../test/support/renderApp';
import { onboardedPhone } from '../../../../test/support/signedInPhone';

test('a crash reaches our server as a code and positions, with no message or token', async () => {
  const phone = await renderApp();
  const sent = [];
  phone.network.intercept('/error-reports', async (send, { headers, body }) => {
    const response = await send();
    sent.push({ status: response.status, headers, report: JSON.parse(body) });
    return response;
  });
  const error = new Error('Bad note: call Sam\n    at home (phone:555:1234)');
  error.stack = `Error: ${error.message}\n    at save (address at main.jsbundle:1:52011)`;

  await phone.crashes.crash(error);

  const frames = [{ line: 1, column: 52011 }];
  expect(sent).toEqual([
    {
      status: 204,
      headers: { 'content-type': 'application/json' },
      report: { code: 'crash', platform: 'ios', appVersion: '1.0.0', frames },
    },
  ]);
});

test('a screen that fails to draw is reported', async () => {
  const reactsOwnReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await onboardedPhone();
  await phone.save('mood_entries', 'damaged', { ...moodNoted(''), mood: 99 });

  await launch(phone);

  await screen.findByText('This didn’t open');
  expect(phone.network.bodiesSentTo('/error-reports')).toMatchObject([
    { code: 'render', frames: expect.arrayContaining([expect.anything()]) },
  ]);
  reactsOwnReport.mockRestore();
});
