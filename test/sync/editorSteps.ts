import { deleteOpened, saveEdit } from '../../app/src/db/writeRecords';
import { deleteEntry, saveEntry } from '../../app/src/features/vault/entries/writeEntries';
import { nextBody } from './plainRecords';
import { pickRecord } from './recordSteps';
import { pickEntry } from './vaultSteps';

// An editor goes on showing the record that it opened, whatever sync does underneath it.

const recordEditor = {
  pick: pickRecord,
  type: nextBody,
  save: ({ db }, opened, body) =>
    db.transaction((tx) => saveEdit(tx, opened.collection, opened, body)),
  remove: ({ db }, opened) => db.transaction((tx) => deleteOpened(tx, opened.collection, opened)),
};

const entryEditor = {
  pick: pickEntry,
  type: ({ ledger }, _phone, opened) => ({ ...opened.body, title: ledger.newWords() }),
  save: ({ vault }, opened, content) => saveEntry(vault, opened, content),
  remove: ({ vault }, opened) => deleteEntry(vault, opened),
};

const editors = {
  safety_contacts: recordEditor,
  safety_plan_items: recordEditor,
  compass_values: recordEditor,
  mood_entries: recordEditor,
  // Memory is deleted from its list, whatever has changed.
  memory_items: { ...recordEditor, remove: null },
  vault_entries: entryEditor,
};

async function open(history, phone) {
  const editor = editors[history.collection];
  const opened = await editor.pick(history, phone);
  if (!opened) return;
  history.tell(`${phone.name} opens an editor on ${opened.collection}/${opened.id}`);
  phone.app.editor = { ...editor, opened };
}

async function typeAndSave(history, phone) {
  const { editor } = phone.app;
  if (!editor) return open(history, phone);
  history.tell(`${phone.name} types in its editor`);
  const body = editor.type(history, phone, editor.opened);
  const saved = await history.ledger.record(phone, editor.opened, body, () =>
    editor.save(phone.app, editor.opened, body),
  );
  editor.opened = { ...editor.opened, ...saved, body };
}

async function pressDelete(history, phone) {
  const { editor } = phone.app;
  if (!editor?.remove) return;
  history.tell(`${phone.name} presses Delete in its editor`);
  phone.app.editor = null;
  history.removedFiles.push(...(editor.opened.mediaPaths ?? []));
  await history.ledger.record(phone, editor.opened, null, () =>
    editor.remove(phone.app, editor.opened),
  );
}

export function editorStepsFor(collection: string) {
  if (!(collection in editors)) return [];
  return [
    [2, open],
    [6, typeAndSave],
    [1, pressDelete],
  ];
}
