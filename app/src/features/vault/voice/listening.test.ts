import { expect, test } from 'vitest';
import { addEntry, phoneWithVault } from '../../../../../test/support/vault';
import { createListening } from './listening';

async function memoOnScreen() {
  const phone = await phoneWithVault();
  const { mediaPaths } = await addEntry(phone, { recordings: ['my voice'] });
  return { phone, listening: createListening(phone.vault, phone.player, mediaPaths[0], () => {}) };
}

test('after being closed, a recording carries on from the same place', async () => {
  const { phone, listening } = await memoOnScreen();
  await listening.play();
  phone.player.sounds[0].playTo(42);
  listening.close();

  await listening.play();

  expect(phone.player.sounds[1].playback).toMatchObject({ state: 'playing', position: 42 });
});

test('a recording that is still opening when the member leaves never sounds', async () => {
  const { phone, listening } = await memoOnScreen();

  const opening = listening.play();
  listening.close();
  await opening;

  expect(phone.player.sounds).toEqual([]);
  expect(phone.files.pathsHolding('my voice')).toEqual([]);
});
