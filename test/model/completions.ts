import type { ServerResponse } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { REFUSAL, type Fault, type ModelScript } from './modelScript.ts';

const envelope = { id: 'chatcmpl-loopback', created: 0, model: 'loopback' };

function finishReasonOf(fault: Fault): string {
  if (fault === 'runsOutOfTokens') return 'length';
  return fault === 'filtersAnswer' ? 'content_filter' : 'stop';
}

function event(data: object): string {
  return `data: ${JSON.stringify(data)}\n\n`;
}

function chunk(delta: object, finishReason: string | null = null): string {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  return event({ ...envelope, object: 'chat.completion.chunk', choices });
}

function endStream(response: ServerResponse, { reply, replyFault }: ModelScript): unknown {
  switch (replyFault) {
    case 'stallsMidway':
      return;
    case 'endsEarly':
      return response.end();
    case 'resets':
      return response.write('\n', () => response.socket?.resetAndDestroy());
    case 'sendsErrorEvent':
      return response.end(event({ error: { message: `Failed after writing: ${reply}` } }));
    case 'sendsBadJson':
      return response.end(`data: {${reply}\n\n${chunk({}, 'stop')}data: [DONE]\n\n`);
    default:
      return response.end(`${chunk({}, finishReasonOf(replyFault))}data: [DONE]\n\n`);
  }
}

export async function streamReply(response: ServerResponse, script: ModelScript): Promise<void> {
  const refuses = script.replyFault === 'refuses';
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  response.write(chunk({ role: 'assistant', content: '' }));

  for (const word of (refuses ? REFUSAL : script.reply).split(/(?= )/)) {
    if (response.destroyed) return;
    response.write(chunk(refuses ? { refusal: word } : { content: word }));
    if (script.wordDelayMs > 0) await pause(script.wordDelayMs);
  }
  endStream(response, script);
}

function assessmentMessage({ assessment, assessmentFault }: ModelScript): object {
  if (assessmentFault === 'refuses') return { role: 'assistant', content: null, refusal: REFUSAL };
  const json = JSON.stringify(assessment);
  const content = assessmentFault === 'sendsBadJson' ? json.slice(0, -1) : json;
  return { role: 'assistant', content, refusal: null };
}

export function sendAssessment(response: ServerResponse, script: ModelScript): unknown {
  const fault = script.assessmentFault;
  const message = assessmentMessage(script);
  const choices = [{ index: 0, message, finish_reason: finishReasonOf(fault) }];
  const body = JSON.stringify({ ...envelope, object: 'chat.completion', choices });
  const unfinishedBody = body.slice(0, -1);

  response.writeHead(200, { 'content-type': 'application/json' });
  switch (fault) {
    case 'stallsMidway':
      return response.write(unfinishedBody);
    case 'endsEarly':
      return response.end(unfinishedBody);
    case 'resets':
      return response.write(unfinishedBody, () => response.socket?.resetAndDestroy());
    case 'sendsErrorEvent':
      return response.end(JSON.stringify({ error: { message: `Failed after writing: ${body}` } }));
    default:
      return response.end(body);
  }
}
