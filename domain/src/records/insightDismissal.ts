import { z } from 'zod';
import { localDate } from '../localTime.ts';
import { textUpTo } from '../text.ts';

export const insightDismissal = z.strictObject({ insightKey: textUpTo(200), localDate });
