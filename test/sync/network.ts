import { placeOf } from '../../app/src/features/vault/media/heldFiles';

/** Far more than any history needs, so that a sync which spins fails instead of hanging. */
const MAX_REQUESTS = 2000;

/** Hands a request to the real server, which runs in this process. */
export async function deliver(
  { server, errors },
  { url, method, headers, body },
): Promise<Response> {
  const payload = body === undefined ? undefined : Buffer.from(body);
  const { statusCode: status, rawPayload } = await server.app.inject({
    url,
    method,
    headers,
    payload,
  });
  if (status >= 500) errors.push(new Error(`The server answered ${status}.`));
  return new Response(status === 204 ? null : rawPayload, { status });
}

function lose(): never {
  throw new TypeError('Network request failed');
}

/** Ends a page early, as large records would, so that a page can end after any record. */
async function shortenPage({ server, session, dice }, answer: Response): Promise<Response> {
  const page = await answer.json();
  if (page.status !== 'ok' || page.records.length < 2) return Response.json(page);

  const records = page.records.slice(0, 1 + dice.below(page.records.length - 1));
  const { collection, id } = records.at(-1);
  const { seq } = await server.db
    .selectFrom('records')
    .select('seq')
    .where((row) => row.and({ user_id: session.userId, collection, id }))
    .executeTakeFirstOrThrow();
  return Response.json({ ...page, records, cursor: { ...page.cursor, seq }, hasMore: true });
}

const troubles = {
  'is lost': lose,
  'loses its answer': (history, request) => deliver(history, request).then(lose),
  async 'arrives twice'(history, request) {
    await deliver(history, request);
    return deliver(history, request);
  },
  'is held up'(history, request) {
    history.lateRequests.push(request);
    lose();
  },
  'will arrive again later'(history, request) {
    history.lateRequests.push(request);
    return deliver(history, request);
  },
};

/** An entry must not go before a file that its phone holds and has never offered to the server. */
function watchFileOrder({ uploadedFiles, errors }, { files }, { url, body }) {
  if (url === '/media/uploads') uploadedFiles.push(JSON.parse(body).path);
  if (url !== '/sync') return;

  const named = JSON.parse(body).changes.flatMap((change) => change.body?.mediaPaths ?? []);
  const isEarly = (path) =>
    files.contents.has(placeOf(files, path)) && !uploadedFiles.includes(path);
  if (named.some(isEarly)) errors.push(new Error('An entry went ahead of its file.'));
}

/** Carries one request. Anything can happen on its way there, and again on the way back. */
export async function carry(history, sender, request): Promise<Response> {
  const { dice } = history;
  const [route] = request.url.split('?');
  history.requestCount += 1;
  if (history.requestCount > MAX_REQUESTS) {
    history.errors.push(new Error('Sync is spinning.'));
    lose();
  }
  watchFileOrder(history, sender, request);
  if (history.stepsLeft === 0) return deliver(history, request);

  await history.meanwhile();
  const trouble = dice.oneIn(4) ? dice.pick(Object.keys(troubles)) : null;
  history.tell(`${sender.name}’s ${route} ${trouble ?? 'arrives'}`);
  let answer = await (troubles[trouble] ?? deliver)(history, request);
  if (route === '/sync' && answer.ok && dice.oneIn(4)) answer = await shortenPage(history, answer);
  await history.meanwhile();
  return answer;
}
