import { closestWords, commonerWords } from '@ambervial/domain/products/closestWords';
import { Op } from 'sequelize';
import { ProductWord } from '../../../db/models/index.js';
import { readTypedWords } from './queries.js';

const COMMON_WORDS = 500;
const REAL_WORD = /^\D{3}/;

// A word of a search has `spellings`, the typed one first. Each matches any word that starts with it, unless it is
// among `whole`. `productCount` is how many products have them.
const asTyped = ({ typed, reach, isCounted }, isWhole) => ({
  spellings: [typed],
  whole: isWhole ? [typed] : [],
  productCount: reach,
  isCountReliable: isCounted || REAL_WORD.test(typed),
});

// Only a word that starts none of the catalogue's has candidates.
const correctTypos = ({ candidates, ...word }) => {
  const corrections = candidates ? closestWords(word.typed, Object.keys(candidates)) : [];
  return {
    ...asTyped(word),
    spellings: [word.typed, ...corrections],
    productCount: corrections.reduce((sum, correction) => sum + candidates[correction], word.reach),
  };
};

const isAmong = (words, spelling) => words.some(({ typed }) => typed === spelling);

/** The ways to read a search, each a list of words: as it is written and, if it has marks as in "no-spa", closed up. */
export const readSearch = async (tenantId, q) => {
  const words = await readTypedWords(tenantId, q);
  const written = words.filter(word => !word.isClosed);
  const closed = words.filter(word => word.isClosed);
  if (closed.length === 0) {
    return [written.map(correctTypos)];
  }

  // "d-3" does not ask for Doliprane 300, nor "vit-a" for every vitamin.
  const isLetterBeforeMark = word =>
    /^\D$/.test(word.typed) && !isAmong(closed, word.typed) && word !== written.at(-1);
  const endsInLoneLetter = ({ typed }) => /\D$/.test(typed) && isAmong(written, typed.slice(0, -1));
  return [
    written.map(word => (isLetterBeforeMark(word) ? asTyped(word, true) : correctTypos(word))),
    closed.map(word =>
      isAmong(written, word.typed) ? correctTypos(word) : asTyped(word, endsInLoneLetter(word)),
    ),
  ];
};

const findCommonWords = tenantId =>
  ProductWord.ofTenant({ tenantId }).findAll({
    attributes: ['word', 'products'],
    where: { word: { [Op.notRegexp]: '[0-9]' } },
    order: [
      ['products', 'DESC'],
      ['word', 'DESC'],
    ],
    limit: COMMON_WORDS,
    raw: true,
  });

/**
 * For readings that found nothing, wider ones in which "20 gm" may be "20 mg", or undefined if there are none.
 * The spellings that they add, `guesses`, match whole words only.
 */
export const guessCommonerWords = async (tenantId, readings) => {
  const [words] = readings;
  const isKnownWord = word => REAL_WORD.test(word.spellings[0]) && word.productCount > 0;
  if (words.length < 2 || !words.some(isKnownWord)) {
    return undefined;
  }
  const common = await findCommonWords(tenantId);
  const withGuesses = ({ spellings, whole, productCount, isCountReliable }) => {
    const commoner = commonerWords(spellings[0], productCount, common);
    const guesses = commoner.map(({ word }) => word);
    return {
      spellings: [...spellings, ...guesses],
      whole: [...whole, ...guesses],
      guesses,
      isCountReliable,
      productCount: commoner.reduce((sum, { products }) => sum + products, productCount),
    };
  };
  const wider = readings.map(reading => reading.map(withGuesses));
  return wider.flat().some(({ guesses }) => guesses.length > 0) ? wider : undefined;
};
