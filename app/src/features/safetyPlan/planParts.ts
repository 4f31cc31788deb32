import type { SafetyPlanItem } from '@self-care/domain/records/safetyPlanItem';

export type PlanPart = {
  id: SafetyPlanItem['part'];
  title: string;
  question: string;
  example: string;
};

/** In the order to try them. Each asks a little more of other people than the one before. */
export const planParts: PlanPart[] = [
  {
    id: 'signs',
    title: 'How I know it’s building',
    question: 'What do you think, feel or do in the hours before things get very bad?',
    example: 'I stop answering messages',
  },
  {
    id: 'alone',
    title: 'What I can do by myself',
    question: 'What has carried you through twenty minutes before?',
    example: 'A long shower with the radio on',
  },
  {
    id: 'distractions',
    title: 'Where I can be around people',
    question: 'Who or where takes your mind elsewhere, with no need to explain?',
    example: 'The café by the station',
  },
  {
    id: 'helpers',
    title: 'Who I can tell',
    question: 'Who could hear that you are struggling, and what would you ask them for?',
    example: 'My sister. Ask her to stay on the phone',
  },
  {
    id: 'professionals',
    title: 'Trained help I can reach',
    question: 'Which doctor, therapist or crisis line would you try, by day and at night?',
    example: 'My clinic’s out-of-hours line',
  },
  {
    id: 'safeSpace',
    title: 'How I make things safer',
    question: 'What could you lock up, hand over or stay away from until this passes?',
    example: 'Ask my neighbour to keep some things for me',
  },
];
