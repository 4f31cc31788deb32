import type { Concern } from '@self-care/domain/concerns';

/** `position` is the lesson's place in its module, from 0. */
export function reasonFor(concern: Concern | null, position: number, lessonCount: number): string {
  if (position === 0) {
    return concern ? `Here because you chose ${concern}.` : 'Here so that you try each approach.';
  }
  const role =
    position === lessonCount - 1
      ? 'rounds off the module'
      : `part ${position + 1} of ${lessonCount}`;
  return `For ${concern ?? 'balance'}: ${role}.`;
}
