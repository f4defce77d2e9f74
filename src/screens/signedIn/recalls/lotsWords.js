/** What a sentence about these lots needs: their numbers, each once, and how many there are. */
export const lotsWords = lots => {
  const numbers = [...new Set(lots.map(lot => lot.batchNo))];
  return { lots: numbers.join(', '), count: numbers.length };
};
