/** Lets a person's text run its own way inside a sentence of ours. */
export const inOwnDirection = text => `\u2068${text}\u2069`;
