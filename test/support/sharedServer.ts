export const realFetch = globalThis.nodeFetch ?? fetch;

/** One real server serves a whole run. Tests keep apart by each having members of their own. */
export function serverUrl() {
  return process.env.TEST_SERVER_URL;
}

async function post(path, body) {
  const init = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await realFetch(serverUrl() + path, init);
  if (!response.ok) throw new Error(`${path} answered ${await response.text()}`);
  return response;
}

export async function codeSentTo(email) {
  const response = await realFetch(`${serverUrl()}/test/code?email=${encodeURIComponent(email)}`);
  return (await response.json()).code;
}

export async function createSession(email) {
  await post('/auth/email/code', { email });
  const response = await post('/auth/email/session', { email, code: await codeSentTo(email) });
  return response.json();
}

export async function revokeSession(token) {
  await realFetch(`${serverUrl()}/auth/session`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${token}` },
  });
}

export async function setEntitlement(email, status) {
  await post('/test/entitlement', { email, status });
}
