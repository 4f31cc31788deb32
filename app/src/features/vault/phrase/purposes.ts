type Wording = { title: string; paragraphs: string[]; action: string; done: string };

export type Purpose = 'setUp' | 'replace' | 'startAnew';

export const PURPOSES: Record<Purpose, Wording> = {
  setUp: {
    title: 'First, a spare key',
    paragraphs: [
      'The key to your Vault stays on this phone. Your spare is a recovery phrase: twelve words that open the Vault on any other.',
      'You’ll need a pen, some paper and a couple of private minutes.',
    ],
    action: 'Show my phrase',
    done: 'Your Vault is ready.',
  },
  replace: {
    title: 'Replace your phrase',
    paragraphs: [
      'This phone still has your key, so it can make you a new phrase. Your entries stay as they are.',
      'As soon as this phone has synced, the new phrase works and the old one stops.',
    ],
    action: 'Show my new phrase',
    done: 'Your phrase is replaced.',
  },
  startAnew: {
    title: 'Without your phrase',
    paragraphs: [
      'If another phone still opens your Vault, make a new phrase there, with the key button at the top of its Vault. Nothing is lost that way.',
      'Otherwise you can start a new Vault here. Your earlier entries stay locked, not deleted, and will open if the old phrase turns up.',
    ],
    action: 'Start a new Vault',
    done: 'Your new Vault is ready.',
  },
};
