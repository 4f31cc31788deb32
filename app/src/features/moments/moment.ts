import type { ColorName } from '../../ui/tokens';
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

/** A caution shows beside the first step. */
type CategoryDetails = { name: string; hint: string; ink: ColorName; caution?: string };

export const CATEGORIES: Record<Category, CategoryDetails> = {
  grounding: { name: 'Grounding', hint: 'Come back to where you are.', ink: 'primary' },
  defusion: {
    name: 'Defusion',
    hint: 'Get a little room between you and a thought.',
    ink: 'outline',
    caution: 'For everyday thoughts. If yours are about harming yourself, tap “Need help now”.',
  },
  selfCompassion: {
    name: 'Self-compassion',
    hint: 'Be on your own side for a while.',
    ink: 'glow',
    caution: 'If this stirs up too much, you can stop.',
  },
};

/** Grounding is always free. */
export function canPlay(moment: Moment, hasFullAccess: boolean): boolean {
  return hasFullAccess || moment.category === 'grounding';
}

export function describeLength({ seconds }: Moment): string {
  return `${Math.round(seconds / 60)} min`;
}
