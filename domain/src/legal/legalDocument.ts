import type { Account } from '../api/account.ts';

/** Plain text, with no markup. */
export type LegalSection = { heading: string; paragraphs: string[] };

export type LegalDocument = { title: string; sections: LegalSection[] };

/** Ends both documents. Only a server knows these names, so the bundled text holds none. */
export function whoWeAre({
  operator,
  guideProvider,
}: Pick<Account, 'operator' | 'guideProvider'>): LegalSection {
  return {
    heading: 'Who we are',
    paragraphs: [
      `Self Care is run by ${operator.name}. You can write to us at ${operator.email}.`,
      `The guide’s AI model is run by ${guideProvider}.`,
    ],
  };
}
