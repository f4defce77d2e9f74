import { randomInt } from 'node:crypto';

// Consonants spell no words, and cannot be taken for digits.
const LETTERS = 'BCDFGHJKMNPQRSTVWXZ';

export const randomLetters = length =>
  Array.from({ length }, () => LETTERS[randomInt(LETTERS.length)]).join('');
