import concurrently from 'concurrently';
import { listenSettings, port, readEnvironment } from '../server/src/environment.ts';
import { runCommand } from '../server/src/runCommand.ts';
import { prepareDevDatabase } from './database.ts';
import { TEST_SIGN_IN } from './fakes/fakeAuth.ts';
import { OFFLINE_EXPO } from './offlineExpo.ts';
import { requireFreePorts } from './requireFreePorts.ts';

const startSettings = listenSettings.extend({
  PHONE_PORT: port.default(8081),
  PREVIEW_PORT: port.default(8082),
});

await runCommand(async () => {
  const { HOST, PORT, PHONE_PORT, PREVIEW_PORT } = readEnvironment(startSettings, process.env);
  await requireFreePorts(HOST, { PORT, PHONE_PORT });
  await requireFreePorts('localhost', { PREVIEW_PORT });
  // The server does this too, but its advice on a failure would be lost in the bundlers' output.
  await prepareDevDatabase();

  const isLoopback = HOST === '127.0.0.1' || HOST === 'localhost';
  const phoneHost = isLoopback ? 'localhost' : HOST;
  const serverUrl = `http://${HOST}:${PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const expoEnv = {
    ...OFFLINE_EXPO,
    EXPO_PUBLIC_API_URL: serverUrl,
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  };

  console.log(`
  Browser preview   ${previewUrl}
  Phone bundler     http://${phoneHost}:${PHONE_PORT}
  Server            ${serverUrl}

  Sign in as ${TEST_SIGN_IN.email} with the code ${TEST_SIGN_IN.code}.
  Any other address works too, and its code is printed here. Ctrl-C stops everything.
`);

  const { result } = concurrently(
    [
      { name: 'server', command: 'node dev/server.ts', env: { PREVIEW_ORIGIN: previewUrl } },
      {
        name: 'phone',
        command: `expo start dev/phone --dev-client --port ${PHONE_PORT} ${isLoopback ? '--localhost' : '--lan'}`,
        env: { ...expoEnv, REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost },
      },
      {
        name: 'preview',
        command: `expo start dev/preview --localhost --port ${PREVIEW_PORT}`,
        env: expoEnv,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    throw new Error('One of the three stopped, and printed why above.');
  });
});
