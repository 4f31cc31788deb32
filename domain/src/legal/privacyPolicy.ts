import type { LegalDocument } from './legalDocument.ts';

/** Each sentence is a promise about the code. Change the two together. */
export const privacyPolicy: LegalDocument = {
  title: 'Privacy policy',
  sections: [
    {
      heading: 'In short',
      paragraphs: [
        'We store what you put into Self Care so that it is there on any phone you sign in to. We don’t sell it, we show no ads, and the app has no analytics or tracking tools.',
        'We can’t read your Vault. Your other records are encrypted with a key that we hold. You can export or delete all of it at any time, with or without a subscription.',
      ],
    },
    {
      heading: 'Consumer health data',
      paragraphs: [
        'What we collect: your moods, with their tags and notes; your concerns, values and Compass check-ins; your lessons and Moments; your conversations with the guide, any signs of risk noticed in them, and what the guide remembers; your crisis check-ins, safety plan and safety contacts; your settings; and your Vault, in a form that we can’t open.',
        'Where it comes from: you enter or import it, or the guide writes it in answer to you. We take none from other companies.',
        'Why we collect it: to keep it for you, to sync it between your phones, and to let the guide answer you. We store it only with your agreement, which the app asks for before you sign in.',
        'Who receives it: the company that hosts our servers stores it for us, encrypted. If you separately agree to use the guide, the company that runs its AI model receives what is listed under “The guide”. We never sell it, and we give it to nobody else unless the law compels us.',
        'Your rights: you can ask whether we hold or share health data about you and who has received it, get a copy, correct it, withdraw your agreement and have it deleted. “Your choices and rights” says how.',
      ],
    },
    {
      heading: 'What else we keep',
      paragraphs: [
        'Your account: your email address, when the account was made, and when each phone signed in. If you sign in with Apple, we also keep the identifier that Apple gives us, and a token with which to end that link.',
        'Your subscription: the store’s identifier for it, whether it is a trial, and when it ends. We never see your payment details.',
        'Limits against misuse: how many messages you sent the guide on the last day you used it, and how much you have stored. For about a day after a sign-in code is asked for, we keep the times of the emails and of any wrong guesses, under a scrambled form of the address.',
        'Error reports: when the app fails, it tells our server what kind of task failed and where in its code, with its version and whether it runs on iOS or Android. A report can hold nothing that you wrote, and is not tied to you. We keep these for 90 days.',
        'Our server sees your internet address when you connect, and holds it in memory to slow down floods of requests. It doesn’t store it, and its log names no member. Our web pages set no cookies.',
      ],
    },
    {
      heading: 'Who can read what',
      paragraphs: [
        'Your Vault is encrypted on your phone, before anything is sent. That covers each entry’s title and text, its recordings and photos, and your answers to exercises. We can tell when an entry was made, how often it was saved, how large it is, and the number and size of its files. If you lose both your phone and your recovery phrase, nobody can open it, including us.',
        'Your other records, including conversations with the guide, are not end-to-end encrypted. We encrypt them with a key that we hold, so that you get them back just by signing in. This means that we are able to open them. Nobody monitors them, and they don’t have the legal confidentiality of talking to a clinician.',
        'On your phone, your records are kept in an encrypted database. Signing out hides them, and doesn’t erase them. Reminders are made on the phone, and hold none of your content.',
        'An export, a summary or a brief for therapy is made on your phone, and never reaches us. Like an entry that you share, it isn’t encrypted, so whoever has the file can read it.',
      ],
    },
    {
      heading: 'The guide',
      paragraphs: [
        'The guide is an AI, and is off until you agree to use it. When you send a message, our server passes the last 20 messages of that conversation, what the guide remembers, whether signs of risk were noticed in those messages, and your local date and time to the company that runs the model. The app names that company before you agree, and asks again if it changes.',
        'We don’t send it your email address, any identifier of your account, or anything from your Vault. Each request asks it not to store the conversation, though it may keep some data under its own terms, such as to detect abuse.',
        'If you report a reply, we keep that reply until you delete your account, so that a person can read it. They aren’t shown whose it was.',
        'Our server counts how often it points people to crisis help each day. The count names nobody.',
      ],
    },
    {
      heading: 'Other companies',
      paragraphs: [
        'An email service receives your address and your code, to send you that code. Apple learns that you use Self Care if you sign in with it. When you subscribe, Apple or Google takes the payment and receives a random identifier that ties the purchase to your account. We send none of them your records.',
        'A lesson or a Moment that is read aloud uses your phone’s own voice, which may be an online service from its maker. It is given our script, and nothing that you wrote.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'We keep your records until you delete them or your account. When you delete a record, its content goes from our server as soon as your phone syncs. A note that it was deleted stays, so that your other phones delete it too. A deleted recording or photo is removed after about 14 days. Deleting a conversation leaves what the guide remembered from it, which you can delete separately.',
        'When you delete your account, it closes at once. Your records, keys and files are then erased, usually within minutes. Whatever is deleted leaves our backups within 30 days. A phone that is still signed in erases its copy when it next connects. One that was signed out keeps its encrypted copy until you remove the app.',
        'Of a deleted account we keep only its random identifier and scrambled forms of its sign-in tokens. They tell your other phones to erase their copies, and stop a restored backup from bringing the account back. If you signed in with Apple, we keep its token until Apple confirms that the link has ended.',
      ],
    },
    {
      heading: 'Your choices and rights',
      paragraphs: [
        'In Settings you can export all your records, withdraw your agreement to the guide or to our storing health data, and delete your account. Withdrawing your agreement to our storing health data means deleting the account. You can also delete your account on our website, without the app. Everything but the guide works without agreeing to the guide.',
        'For anything else, write to us. If we refuse a request, you can ask us to look at it again, and you can complain to your data protection authority or your state’s attorney general.',
        'Self Care is for people aged 18 or over.',
      ],
    },
  ],
};
