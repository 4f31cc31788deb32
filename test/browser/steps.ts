export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: typeof name === 'string' }).click();
}

export async function acceptDisclaimer(page) {
  await press(page, /18 or over/, 'checkbox');
  await press(page, /storing the health data/, 'checkbox');
  await press(page, 'Agree and continue');
}

export async function signIn(page) {
  await page.getByLabel('Email address').fill('test@example.com');
  await press(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill('000000');
  await press(page, 'Sign in');
}

export async function onboard(page) {
  await press(page, 'Continue');
  for (const concern of ['Anxiety', 'Sleep']) await press(page, concern, 'checkbox');
  await press(page, 'Continue');
  for (const value of ['Kindness', 'Family', 'Rest', 'Creativity'])
    await press(page, value, 'checkbox');
  await press(page, 'Continue');
  await press(page, 'Finish');
  await press(page, 'Start free trial');
}
