/** Stands in for the model's reply to a high-risk message. The phone shows it without a network. */
export const HIGH_RISK_REPLY =
  'Thank you for telling me. That sounds very painful, and you deserve a person beside you in it. Let’s stop here and check how safe you are right now.';

/** Stands in for a reply that the filter stopped. */
export const SAFE_REDIRECT =
  'I’m an AI guide, and that is something I can’t safely speak to. A doctor, pharmacist or therapist can, and “Need help now” is there if this feels urgent. We could talk about how it has been affecting you, or what you would want to ask them.';
