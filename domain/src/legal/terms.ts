import type { LegalDocument } from './legalDocument.ts';

export const terms: LegalDocument = {
  title: 'Terms of use',
  sections: [
    {
      heading: 'What Self Care is',
      paragraphs: [
        'Self Care is a self-help app for people aged 18 or over. By using it, you agree to these terms.',
        'It is not a medical device and does not diagnose, treat, cure, or prevent any medical condition. It is not therapy, and it is no substitute for care. Talk to a doctor or another qualified professional before you make a decision about your health.',
        'Its lessons, Moments and safety check-in were written by an AI model, and have not been reviewed by a clinician.',
      ],
    },
    {
      heading: 'It is not for emergencies',
      paragraphs: [
        'Nobody monitors what you write, and the app can’t send anyone to help. If you or someone else is in danger, call your local emergency number.',
        '“Need help now” shows crisis lines, or where to find one. It needs no account, subscription or internet connection. Other organisations run those lines.',
      ],
    },
    {
      heading: 'The guide',
      paragraphs: [
        'The guide is an AI. It is not a person or a therapist, it can be wrong, and it is not suitable for anyone under 18.',
        'Each message you send it is checked automatically for signs of suicide, self-harm, an eating disorder or fear of someone at home. When there may be a risk, the chat pauses and offers a check-in with crisis lines. When the risk looks high, the check-in opens in place of a reply. Nothing else that you write is checked.',
        'Each reply is checked too. One that is found to give a diagnosis, advice on medication or details of a method, or to encourage harm, is replaced. Both checks can miss things, above all in a language other than English. You can report a reply from the chat.',
      ],
    },
    {
      heading: 'Your subscription',
      paragraphs: [
        'You buy the subscription through the App Store or Google Play. The app shows the price, the period and any free trial before you agree. A trial turns into a paid subscription when it ends, and the subscription renews until you cancel.',
        'You can cancel at any time, from “Manage subscription” in Settings or in the store. Do it at least 24 hours before a renewal to avoid that charge. The store handles refunds. Deleting the app or your account doesn’t cancel a subscription.',
        'A subscription belongs to one Self Care account. Without one you can still read, export and delete your records, keep your safety plan and contacts, and reach help.',
      ],
    },
    {
      heading: 'What you write',
      paragraphs: [
        'What you write and record stays yours. You let us store and process it only as the privacy policy describes.',
        'Keep your recovery phrase somewhere safe. We don’t have it, and without it a new phone can’t open your Vault.',
        'An account holds up to 5 GB, with 25 MB for each file and 1 MB for each Vault entry’s text. The guide answers up to 300 messages a day.',
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        'Don’t use Self Care to break the law, to get at another person’s data, or to disrupt the service. The lessons are for your own use, and not for resale.',
      ],
    },
    {
      heading: 'What we can promise',
      paragraphs: [
        'We can’t promise that the app will always be available or free of faults, or that it will make you feel better. Nothing in these terms takes away a right that the law gives you as a consumer.',
        'You can end this agreement at any time by deleting your account.',
      ],
    },
  ],
};
