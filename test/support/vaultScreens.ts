import { act, screen, waitFor } from '@testing-library/react-native';
import { openTab, press, type } from './actions';
import { renderApp } from './renderApp';
import { addEntry, setUpVault } from './vault';

/** The app, open on a Vault that is set up and holds the entries given. */
export async function openVault(...entries) {
  const phone = await renderApp({
    async prepare(prepared) {
      await setUpVault(prepared);
      for (const entry of entries) await addEntry(prepared, entry);
    },
  });
  await openTab('Vault');
  await screen.findByRole('button', { name: 'New entry' });
  return phone;
}

export async function startEntry(kind) {
  await press('New entry');
  await press(new RegExp(`^${kind}`));
}

export async function write(kind, text) {
  await startEntry(kind);
  await type('Your words', text);
  await press('Done');
}

export async function startRecording({ recorder }, words, seconds) {
  await startEntry('Voice memo');
  await press('Start recording');
  await waitFor(() => expect(recorder.isRecording()).toBe(true));
  await act(async () => recorder.speak(words, seconds));
}
