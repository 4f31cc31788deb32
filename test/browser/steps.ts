import { queryOnce } from '../../dev/localPostgres.ts';

export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: typeof name === 'string' }).click();
}

export async function acceptDisclaimer(page) {
  await press(page, /18 or over/, 'checkbox');
  await press(page, /storing the health data/, 'checkbox');
  await press(page, 'Agree and continue');
}

async function signIn(page) {
  await page.getByLabel('Email address').fill('test@example.com');
  await press(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill('000000');
  await press(page, 'Sign in');
}

async function onboard(page) {
  await press(page, 'Continue');
  for (const concern of ['Anxiety', 'Sleep']) await press(page, concern, 'checkbox');
  await press(page, 'Continue');
  for (const value of ['Kindness', 'Family', 'Rest', 'Creativity'])
    await press(page, value, 'checkbox');
  await press(page, 'Continue');
  await press(page, 'Finish');
  await press(page, 'Start free trial');
}

export async function openApp(page) {
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(process.env.PREVIEW_URL);
  // The first visit waits for Metro, which the test's own time limit covers.
  await page.getByRole('heading', { name: 'Not for emergencies' }).waitFor({ timeout: 0 });
}

export async function signUp(page) {
  await queryOnce(process.env.PREVIEW_DATABASE_URL, 'delete from users');
  await openApp(page);
  await acceptDisclaimer(page);
  await signIn(page);
  await onboard(page);
}

export async function logMood(page, mood, tag) {
  await press(page, mood);
  await press(page, new RegExp(`Add tags or a note.*${mood}`));
  await press(page, tag, 'checkbox');
  await press(page, 'Save mood');
}
