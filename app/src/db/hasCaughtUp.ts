import { phoneState } from './phoneState';

/** Set once a pull has reached the end. Until then, a missing record may only be on its way. */
export const hasCaughtUp = phoneState<boolean>('hasCaughtUp');
