import { aGuideConsent } from './records.ts';
import type { TestMember } from './testMember.ts';

/** Gives a member all that the guide asks for: a trial, and consent to the current provider. */
export async function openGuideTo(member: TestMember): Promise<TestMember> {
  const purchase = await member.buy('trial');
  await member.sync([aGuideConsent(purchase.json().guideProvider)]);
  return member;
}
