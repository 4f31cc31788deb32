/** Gradle fetches these libraries, so their manifests are not among the installed files. */
const FETCHED_LIBRARIES = {
  'androidx.media3:media3-exoplayer': ['android.permission.WAKE_LOCK'],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  // One stands for the many that it asks of phone makers' launchers.
  'me.leolin:ShortcutBadger': ['android.permission.READ_APP_BADGE'],
};

type Request = { name: string; maxSdk?: string; isRemoved?: boolean; overrules?: boolean };

function requestsIn(manifest: string): Request[] {
  const tags = manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => {
    const attribute = (name: string) => new RegExp(`${name}="([^"]*)"`).exec(tag)?.[1];
    return {
      name: attribute('android:name') ?? tag,
      maxSdk: attribute('android:maxSdkVersion'),
      isRemoved: attribute('tools:node') === 'remove',
      overrules: attribute('tools:replace') === 'android:maxSdkVersion',
    };
  });
}

function requestsOfLibrariesFetchedBy(buildFile: string): Request[] {
  return Object.entries(FETCHED_LIBRARIES)
    .filter(([library]) => buildFile.includes(library))
    .flatMap(([, names]) => names.map((name) => ({ name })));
}

/** What the built app asks for, once Gradle has merged in its libraries' manifests. */
export function mergePermissions(appManifest: string, libraryFiles: string[]): string[] {
  const own = requestsIn(appManifest);
  const settled = own.filter((each) => each.isRemoved || each.overrules).map(({ name }) => name);
  const fromLibraries = libraryFiles
    .flatMap((file) => [...requestsIn(file), ...requestsOfLibrariesFetchedBy(file)])
    .filter(({ name }) => !settled.includes(name));

  const asked = [...own, ...fromLibraries]
    .filter(({ isRemoved }) => !isRemoved)
    .map(({ name, maxSdk }) => (maxSdk ? `${name} up to SDK ${maxSdk}` : name));
  return [...new Set(asked)];
}
