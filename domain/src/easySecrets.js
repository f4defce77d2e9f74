const RUNS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiop', 'azertyuiop'];

// The first two are a keypad's middle column.
const FAVOURITES = ['2580', '0852', 'password', 'motdepasse', 'ambervial'];

const backwards = text => [...text].reverse().join('');

/** 0000, 1212, 408408. */
const isRepeat = text =>
  [1, 2, 3, 4].some(period => text.length >= 2 * period && text.startsWith(text.slice(period)));

/** 1234, 9876, 1122, qwertyui. */
const isRun = text => {
  const keys = /^((.)\2)+$/.test(text) ? text.replace(/(.)\1/g, '$1') : text;
  return RUNS.some(run => run.includes(keys) || run.includes(backwards(keys)));
};

/** Whether a PIN or a password is among the first that anyone would try. */
export const isEasyToGuess = secret => {
  const text = secret.trim().toLowerCase();
  return isRepeat(text) || isRun(text) || FAVOURITES.includes(text);
};
