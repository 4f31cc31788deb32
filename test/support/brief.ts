import { PARTS_AT_FIRST } from '../../app/src/features/brief/choices';
import { briefReport } from '../../app/src/features/brief/document/briefReport';
import { readBrief } from '../../app/src/features/brief/readBrief';

/** The seven days that end on the test clock's start. */
export const PAST_WEEK = { from: '2027-01-02', to: '2027-01-08' };

export async function briefHtml({ vault }, choices = {}) {
  const atFirst = { range: PAST_WEEK, bringUp: '', parts: PARTS_AT_FIRST, entryIds: [] };
  return briefReport(await readBrief(vault, { ...atFirst, ...choices }), true).page.markup;
}
