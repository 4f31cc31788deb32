import type { Api } from '../api/api';
import { UnreachableError } from '../api/apiErrors';

/**
 * A run of background work can be hundreds of requests long. After `stop`, it sends no more of
 * them and hears no more answers, so it ends as it would on losing the connection.
 */
export function stoppableApi(api: Api): Api & { stop(): void } {
  let isStopped = false;

  function requireRunning(): void {
    if (isStopped) throw new UnreachableError();
  }

  async function whileRunning<Answer>(request: () => Promise<Answer>): Promise<Answer> {
    requireRunning();
    return request().finally(requireRunning);
  }

  return {
    addressOf: api.addressOf,
    stream: (call, signal) => whileRunning(() => api.stream(call, signal)),
    json: (call, answer) => whileRunning(() => api.json(call, answer)),
    stop() {
      isStopped = true;
    },
  };
}
