import { openTab, press } from './actions';
import { renderApp } from './renderApp';

export async function openSettings(options) {
  const phone = await renderApp(options);
  await openTab('Me');
  await press('Settings');
  return phone;
}

export function withSettings(settings) {
  return async ({ save }) => {
    for (const [name, value] of Object.entries(settings)) {
      await save('settings', name, { name, value });
    }
  };
}
