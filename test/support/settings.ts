import { openTab, press } from './actions';
import { renderApp } from './renderApp';
import { saveSettings } from './saveSettings';

export async function openSettings(options) {
  const phone = await renderApp(options);
  await openTab('Me');
  await press('Settings');
  return phone;
}

export function withSettings(settings) {
  return (phone) => saveSettings(phone, settings);
}
