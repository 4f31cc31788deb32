import { type KeyObject, randomUUID } from 'node:crypto';
import type { Database } from '../db/database.ts';
import { type Member, unwrapMember } from '../keys/memberKey.ts';
import { seal, unseal } from '../keys/seal.ts';

type Report = { reportedAt: Date; text: string };

function labelOf(member: Member, reportId: string): string {
  return `${member.id}/reply_reports/${reportId}`;
}

/** A reply can quote the member, so it is under their key and goes with their account. */
export async function saveReport(db: Database, member: Member, report: Report): Promise<void> {
  const id = randomUUID();
  const sealed = seal(member.key, labelOf(member, id), Buffer.from(report.text));
  await db
    .insertInto('reply_reports')
    .values({ id, user_id: member.id, reported_at: report.reportedAt, sealed })
    .execute();
}

/** For the operator, who is not told whose each report is. */
export async function listReports(db: Database, masterKey: KeyObject): Promise<Report[]> {
  const rows = await db
    .selectFrom('reply_reports')
    .innerJoin('users', 'users.id', 'reply_reports.user_id')
    .select(['reply_reports.id', 'user_id', 'wrapped_key', 'reported_at', 'sealed'])
    .orderBy('reported_at')
    .execute();

  return rows.map((row) => {
    const member = unwrapMember(masterKey, row.user_id, row.wrapped_key);
    const text = unseal(member.key, labelOf(member, row.id), row.sealed).toString();
    return { reportedAt: row.reported_at, text };
  });
}
