import { createSessionStore } from '../../app/src/features/account/sessionStore';
import { createPreferences } from '../../app/src/preferences';

/** The stand-in's connections stay usable after closing. These refuse, as a phone's do. */
export function refuseOnceClosed({ databaseFiles }) {
  const { open } = databaseFiles;
  databaseFiles.open = async (name, key) => {
    const connection = await open(name, key);
    const refuse = () => Promise.reject(new Error('Access to closed resource'));
    connection.close = async () => void Object.assign(connection, { all: refuse, run: refuse });
    return connection;
  };
}

/** One launch of the app's session, with no screens and no sync. */
export async function resumeSession(phone) {
  const preferences = createPreferences(phone.preferenceStore);
  const session = createSessionStore(phone, {
    preferences,
    whileSignedIn: () => ({ syncNow: async () => {}, stop() {} }),
    onFailure() {},
  });
  await preferences.read();
  await session.resume();
  return { session, preferences, member: session.get().member };
}

/** The name of each database, key, file and preference that has to do with a member. */
export async function tracesOf(userId, { databaseFiles, secureStore, files, preferenceStore }) {
  return [
    ...databaseFiles.files.keys(),
    ...[...secureStore.values].map((entry) => entry.join(' ')),
    ...files.contents.keys(),
    await preferenceStore.read(),
  ].filter((text) => text.includes(userId));
}
