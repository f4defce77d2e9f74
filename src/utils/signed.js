/** "+18" or "−2": an amount that `words` formats, with its direction. */
export const signed = (amount, words) =>
  ['−', '', '+'][Math.sign(amount) + 1] + words(Math.abs(amount));
