import { runSync } from '../../app/src/sync/runSync';
import { uploadMedia } from '../../app/src/sync/uploadMedia';

/** Sync's way to the database and the server. The member can act between any two of its turns. */
function lineOf(history, { db, api }) {
  async function giveWay() {
    if (history.dice.oneIn(4)) await history.meanwhile();
  }
  const all = (...args) => giveWay().then(() => db.all(...args));
  const transaction = (...args) => giveWay().then(() => db.transaction(...args));
  return { api, db: { all, transaction } };
}

/** As under the app's schedulers, records and files each have one run at a time. */
async function runAlone(history, { name, app }, job: string, work) {
  if (app.running.has(job)) return;
  history.tell(`${name} syncs its ${job}`);
  app.running.add(job);
  try {
    await work(lineOf(history, app), app.files);
  } finally {
    app.running.delete(job);
  }
}

function syncRecords(history, phone) {
  return runAlone(history, phone, 'records', runSync);
}

/** Records, then files, then the entries that waited for those files. */
export async function syncFully(history, phone) {
  let isDue = true;
  while (isDue) {
    isDue = false;
    await syncRecords(history, phone);
    await runAlone(history, phone, 'files', (line, files) =>
      uploadMedia(line, files, () => (isDue = true)),
    );
  }
}

export const syncSteps = [
  [3, syncRecords],
  [9, syncFully],
];
