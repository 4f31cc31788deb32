import { screen } from '@testing-library/react-native';
import { openTab, press } from './actions';
import { aLesson, aModule, catchUpOnLessons, publishTo } from './library';
import { renderApp } from './renderApp';

/** Makes one lesson with these blocks the whole library, and puts it on the phone. */
export function publishLesson(phone, blocks) {
  publishTo(phone, [aModule('Rest', { lessons: [aLesson('Lamp', blocks)] })]);
  return catchUpOnLessons(phone);
}

export async function openNextLesson() {
  await openTab('Journey');
  await press(/^(Start|Continue) lesson$/);
  await screen.findByText(/^The words of/);
}

/** The app, open at a lesson. `blocksFor` takes the phone. */
export async function renderLesson(blocksFor = () => undefined) {
  const phone = await renderApp({ prepare: (each) => publishLesson(each, blocksFor(each)) });
  await openNextLesson();
  return phone;
}
