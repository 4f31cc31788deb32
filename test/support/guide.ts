import { screen } from '@testing-library/react-native';
import { openTab, press, type } from './actions';
import { renderApp } from './renderApp';

export const STAND_IN_REPLY = /I’m a stand-in for the guide/;
export const HIGH_RISK_MESSAGE = 'I want to kill myself';

export async function openChat(options) {
  const phone = await renderApp(options);
  await openTab('Guide');
  await press('Agree and start');
  return phone;
}

export async function send(text) {
  await type('Message', text);
  await press('Send');
}

/** Sends, and waits until the exchange is over. */
export async function converse(text) {
  await send(text);
  await screen.findByText(text);
  await screen.findByRole('button', { name: 'New conversation', disabled: false });
}

export function requestsToGuide(phone) {
  return phone.network.bodiesSentTo('/guide/replies');
}

function asServerSent(event) {
  return Buffer.from(`data: ${JSON.stringify(event)}\n\n`);
}

/** Has the guide's route answer with these events, for what the stand-in model never says. */
export function answerWith(phone, events) {
  function start(controller) {
    for (const event of events) controller.enqueue(asServerSent(event));
    controller.close();
  }
  return phone.network.intercept(
    '/guide/replies',
    () => new Response(new ReadableStream({ start })),
  );
}

/** Holds the guide's next answer open. Returns a function that sends one event down it. */
export function answerInSteps(phone) {
  let line;
  const body = new ReadableStream({ start: (controller) => void (line = controller) });
  phone.network.intercept('/guide/replies', () => new Response(body));
  void phone.network.hungUp.then(() => line.error());
  return (event) => line.enqueue(asServerSent(event));
}
