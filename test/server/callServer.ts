type Call = { body?: object; token?: string };

/** A request over a real connection: a POST if it has a body, and otherwise a GET. */
export function callServer(url: string, { body, token = '' }: Call = {}): Promise<Response> {
  return fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
}
