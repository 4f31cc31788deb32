import { z } from 'zod';

/** The server stores ids unsealed, so an id never holds anything that a member wrote. */
export const recordId = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,120}$/, 'An id is up to 120 letters, digits and hyphens');
