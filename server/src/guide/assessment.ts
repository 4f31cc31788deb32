import type { GuideRequest, Turn } from '@self-care/domain/api/guide';
import { higherRisk, type RiskFlag } from '@self-care/domain/safety/riskFlag';
import { screenForRisk } from '@self-care/domain/safety/screenForRisk';
import { assessmentRules } from './assessmentRules.ts';
import { needsAssessment, type Assessment, type GuideModel } from './guideModel.ts';
import { newMemory, roomForMemory } from './newMemory.ts';

/** The phone has screened these already, but its rules may be older or newer than the server's. */
export function screenNewTurns(messages: Turn[]): RiskFlag {
  return messages
    .filter(needsAssessment)
    .map((turn) => higherRisk(turn.riskFlag, screenForRisk(turn.text)))
    .reduce(higherRisk, 'none');
}

/** Gives the final flag, which is never below `screened`, and the memory that may be kept. */
export async function assessNewTurns(
  model: GuideModel,
  request: GuideRequest,
  screened: RiskFlag,
  signal: AbortSignal,
): Promise<Assessment> {
  const { memory, messages } = request;
  if (!messages.some(needsAssessment)) return { riskFlag: 'none', memory: [] };

  const rules = assessmentRules(roomForMemory(request));
  const answer = await model.assess({ rules, memory, messages }, signal);
  if (answer === 'refused') return { riskFlag: higherRisk(screened, 'possible'), memory: [] };

  const riskFlag = higherRisk(screened, answer.riskFlag);
  return { riskFlag, memory: riskFlag === 'none' ? newMemory(answer.memory, request) : [] };
}
