import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { aMediaPath } from './records.ts';
import type { TestMember } from './testMember.ts';

export const HALF_BYTES = 1024 * 1024;

type Upload = { path: string; cut(): void; finish(): Promise<{ status: number; body: unknown }> };

/** Sends the first half of a file over a real connection, and holds back the rest. */
export async function startUpload(serverUrl: string, member: TestMember): Promise<Upload> {
  const path = aMediaPath(member.userId);
  const bytes = 2 * HALF_BYTES;
  const headers = { ...member.headers, 'content-length': bytes };
  const put = request(serverUrl + (await member.uploadUrl(path, bytes)), {
    method: 'PUT',
    headers,
  });
  put.write(Buffer.alloc(HALF_BYTES));

  const answered = once(put, 'response');
  // An upload that is never finished ends in an error that no test waits for.
  answered.catch(() => {});

  async function finish() {
    put.end(Buffer.alloc(HALF_BYTES));
    const [response] = await answered;
    const status = response.statusCode;
    return { status, body: status === 204 ? undefined : await json(response) };
  }
  return { path, cut: () => put.destroy(), finish };
}
