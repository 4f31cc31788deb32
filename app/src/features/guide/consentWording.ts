/** The revision of the words in `consentPoints`. It is stored with the consent. */
export const CONSENT_WORDING = 1;
