export const FIGURES = ['enrolled', 'sharing', 'atTarget', 'overdue'];

export const COUNT_STEP = 5;

/** A count as it may be shown: null below five, and else rounded down to a five, so that no subtraction gives a small one. */
export const shownCount = count => count - (count % COUNT_STEP) || null;
