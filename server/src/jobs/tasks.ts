import type { TaskList } from 'graphile-worker';
import {
  countStrayFiles,
  removeAbandonedUploads,
  removeUnnamedFiles,
} from '../media/sweepMedia.ts';
import type { Services } from '../services.ts';

/** In UTC. Each runs on one server only, and `fill` makes up a run that fell while none was up. */
export const CRONTAB = `
  0 3 * * * removeUnnamedFiles ?fill=1d
  10 3 * * * removeAbandonedUploads ?fill=1d
  0 4 * * 0 countStrayFiles ?fill=1w
`;

export function createTasks(services: Services): TaskList {
  return {
    removeUnnamedFiles: () => removeUnnamedFiles(services),
    removeAbandonedUploads: () => removeAbandonedUploads(services),
    countStrayFiles: () => countStrayFiles(services),
  };
}
