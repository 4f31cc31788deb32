import type { TextInputProps } from 'react-native';

/** Asks the keyboard not to correct, suggest or remember the words of a phrase. */
export const WORD_FIELD: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
};
