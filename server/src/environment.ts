import { createSecretKey } from 'node:crypto';
import { accessSync, constants, statSync } from 'node:fs';
import { z } from 'zod';
import { KEY_BYTES } from './keys/masterKey.ts';
import { readWith } from './readWith.ts';
import { storeSettings } from './storeSettings.ts';

const KEY_FORMAT = `must be ${KEY_BYTES} bytes in base64, as from \`openssl rand -base64 32\``;
const PROXY_FORMAT = 'must list IP addresses, CIDR ranges, loopback or uniquelocal, with commas';
const PORT_FORMAT = 'must be a port number';

const masterKey = z
  .base64({ error: KEY_FORMAT, abort: true })
  .refine((text) => Buffer.byteLength(text, 'base64') === KEY_BYTES, KEY_FORMAT)
  .transform((text) => createSecretKey(text, 'base64'));

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  PROXY_FORMAT,
);

/** The server never makes it, since a missing one is most likely a volume that is not mounted. */
function readFolder(path: string): string {
  if (!statSync(path).isDirectory()) throw new Error('Not a folder');
  accessSync(path, constants.W_OK);
  return path;
}

export const port = z.coerce.number(PORT_FORMAT).pipe(z.int(PORT_FORMAT).min(0).max(65_535));
export const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' });

/** What it takes to open members' data, for the server and for an operator's commands alike. */
export const dataSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// address'),
  MASTER_KEY: masterKey,
});

export const guideSettings = z.object({
  GUIDE_BASE_URL: webAddress,
  GUIDE_API_KEY: z.string(),
  GUIDE_MODEL: z.string(),
  GUIDE_PROVIDER: z.string().max(200, 'must be 200 characters or fewer'),
});

export const listenSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
});

export const serverSettings = z.object({
  ...dataSettings.shape,
  ...guideSettings.shape,
  ...listenSettings.shape,
  ...storeSettings.shape,
  MEDIA_DIR: readWith(readFolder, 'must be a folder that exists, and that this user can write to'),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.string().includes('@', 'must be an email address'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  SMTP_REQUIRE_TLS: z.stringbool('must be true or false').default(true),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  // It has no default. Behind a proxy that is not listed, all members would share one rate limit.
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxy)),
});

/** Throws one error that names every missing or unusable setting, and quotes none. */
export function readEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  // A secret read from a file ends in a newline, and an empty setting is as good as none.
  const entries = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const settings = Object.fromEntries(entries);

  const parsed = schema.safeParse(settings);
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${settings[name] ? message : 'is missing'}`;
  });
  throw new Error(['The environment is not ready:', ...new Set(problems)].join('\n'));
}
