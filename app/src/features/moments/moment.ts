import type { MomentIconName } from './MomentIcon';

export type Category = 'grounding' | 'defusion' | 'selfCompassion';

export type Moment = {
  /** Completions are stored under it, so it never changes. */
  id: string;
  category: Category;
  icon: MomentIconName;
  title: string;
  /** When to reach for it. */
  occasion: string;
  /** Shared equally between the steps. */
  seconds: number;
  steps: string[];
  closing: string;
};

export const CATEGORIES: Record<Category, { name: string; hint: string; caution?: string }> = {
  grounding: { name: 'Grounding', hint: 'Come back to where you are.' },
  defusion: {
    name: 'Defusion',
    hint: 'Get a little room between you and a thought.',
    caution: 'For everyday thoughts. If yours are about harming yourself, tap “Need help now”.',
  },
  selfCompassion: {
    name: 'Self-compassion',
    hint: 'Be on your own side for a while.',
    caution: 'Kindness can stir things up. You can stop at any point.',
  },
};

/** Grounding is always free. */
export function canPlay(moment: Moment, hasFullAccess: boolean): boolean {
  return hasFullAccess || moment.category === 'grounding';
}

export function describeLength({ seconds }: Moment): string {
  return `${Math.round(seconds / 60)} min`;
}
