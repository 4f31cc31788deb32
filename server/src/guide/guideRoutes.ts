import { finished, Readable } from 'node:stream';
import { setImmediate as giveWay } from 'node:timers/promises';
import {
  GUIDE_SILENCE_MS,
  type GuideRequest,
  guideRequest,
  replyReport,
} from '@self-care/domain/api/guide';
import type { FastifyReply } from 'fastify';
import type { SignedInApp } from '../auth/requireSession.ts';
import { perMinute } from '../http/rateLimits.ts';
import { errorLine } from '../log.ts';
import type { Services } from '../services.ts';
import { answerMessage } from './answerMessage.ts';
import { admitMessage } from './guideGate.ts';
import { countReferral } from './referralQueries.ts';
import { saveReport } from './reportQueries.ts';

const STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  // The EU AI Act asks that generated text be marked in a way that a machine can read.
  'x-ai-generated': 'true',
  // A proxy that buffers or compresses would hold every sentence until the last.
  'x-accel-buffering': 'no',
  'cache-control': 'no-store, no-transform',
};

type GuideServices = Pick<
  Services,
  'db' | 'guideModel' | 'guideProvider' | 'now' | 'log' | 'rateLimits'
>;

/** `request.signal` will not do: it fires as soon as the request's body has been read. */
function hangUpSignal(reply: FastifyReply): AbortSignal {
  const hangUp = new AbortController();
  finished(reply.raw, () => hangUp.abort('closed'));
  return hangUp.signal;
}

/** A slow model can spend long on one sentence. These comments tell the phone that the line is up. */
function keepLineAlive(reply: FastifyReply, stream: Readable): void {
  const pulse = setInterval(() => reply.raw.write(':\n\n'), GUIDE_SILENCE_MS / 4);
  finished(stream, () => clearInterval(pulse));
}

export function addGuideRoutes(app: SignedInApp, services: GuideServices): void {
  const { db, guideModel, now, log, rateLimits } = services;

  function onFailure(error: unknown): void {
    log(errorLine('guide reply', error));
  }

  async function* answer(request: GuideRequest, signal: AbortSignal): AsyncIterable<string> {
    for await (const event of answerMessage(guideModel, request, signal, { onFailure })) {
      // Not awaited: a slow or failed count must never keep a flag from the member.
      if (event.type === 'flag') countReferral(db, event.riskFlag, now()).catch(onFailure);
      yield `data: ${JSON.stringify(event)}\n\n`;
      // When many sentences arrive at once, other members' first ones go before this one's next.
      if (event.type === 'sentence') await giveWay();
    }
  }

  const replyOptions = { schema: { body: guideRequest } };
  app.post('/guide/replies', replyOptions, async ({ member, body }, reply) => {
    await admitMessage(services, member);
    const stream = Readable.from(answer(body, hangUpSignal(reply)));
    keepLineAlive(reply, stream);
    return reply.headers(STREAM_HEADERS).send(stream);
  });

  const reportOptions = {
    schema: { body: replyReport },
    config: { rateLimit: perMinute(rateLimits.strict) },
  };
  app.post('/guide/reports', reportOptions, async ({ member, body }, reply) => {
    await saveReport(db, member, { text: body.text, reportedAt: now() });
    return reply.status(204).send();
  });
}
