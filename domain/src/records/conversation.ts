import { z } from 'zod';
import { instant, localDate, localTime } from '../localTime.ts';

export const conversation = z.strictObject({ startedAt: instant, localDate, localTime });
