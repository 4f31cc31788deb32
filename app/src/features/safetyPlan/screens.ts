import { SafetyPlanItemScreen } from './SafetyPlanItemScreen';
import { SafetyPlanScreen } from './SafetyPlanScreen';

export const safetyPlanScreens = {
  SafetyPlanItem: SafetyPlanItemScreen,
  SafetyPlan: SafetyPlanScreen,
};
