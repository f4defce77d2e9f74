import createBidi from 'bidi-js';
import { groupLetters, lettersOf } from './letters.js';

const bidi = createBidi();

export const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const RIGHT_TO_LEFT_LETTER = /^(?=\p{L})[\p{scx=Arabic}\p{scx=Hebrew}]/u;
const MAY_END_LINE = /(?!\u00a0)[\s\p{Script=Han}]/u;
// Anything longer is cut up, so that it can wrap.
const LONGEST_WORD = 20;

const isSpace = piece => piece.text.trim() === '';
const isReversed = level => level % 2 === 1;

// The font engine reverses any piece in Arabic or Hebrew script. That is right for a word and wrong for a number,
// so only words stay whole there.
const kindOf = ({ text, level }) => {
  if (RIGHT_TO_LEFT_LETTER.test(text)) {
    return 'backwards';
  }
  return isReversed(level) || RIGHT_TO_LEFT.test(text) || MAY_END_LINE.test(text)
    ? 'alone'
    : 'forwards';
};

const continuesWord = (word, letter) =>
  word.length < LONGEST_WORD &&
  word[0].level === letter.level &&
  kindOf(letter) !== 'alone' &&
  kindOf(letter) === kindOf(word[0]);

/** Cuts a paragraph into `pieces` that each run one way, by Unicode's bidirectional algorithm. */
export const splitByDirection = spans => {
  const text = spans.map(span => span.text).join('');
  const embedding = bidi.getEmbeddingLevels(text);
  const letters = lettersOf(spans).map(letter => {
    const level = embedding.levels[letter.index];
    const mirrored = isReversed(level) && bidi.getMirroredCharacter(letter.text);
    return { ...letter, level, text: mirrored || letter.text };
  });
  return { text, embedding, pieces: groupLetters(letters, continuesWord) };
};

export const startsFromRight = ({ embedding }) => isReversed(embedding.paragraphs[0].level);

const wrap = (pieces, room) => {
  const lines = [[]];
  for (const piece of pieces) {
    const line = lines.at(-1);
    const width = line.reduce((sum, one) => sum + one.width, piece.width);
    if (/[\r\n]/.test(piece.text)) {
      lines.push([]);
    } else if (width <= room || isSpace(piece) || line.length === 0) {
      line.push(piece);
    } else {
      const wordStart = line.findLastIndex(one => MAY_END_LINE.test(one.text)) + 1;
      lines.push([...line.splice(wordStart || line.length), piece]);
    }
  }
  return lines.map(line => line.slice(0, line.findLastIndex(piece => !isSpace(piece)) + 1));
};

const fromLeftToRight = (line, { text, embedding }) => {
  if (line.length === 0) {
    return line;
  }
  const [start, end] = [line[0].index, line.at(-1).index];
  const byIndex = new Map(line.map(piece => [piece.index, piece]));
  return bidi
    .getReorderedIndices(text, embedding, start, end)
    .flatMap(index => byIndex.get(index) ?? []);
};

/** A paragraph's lines within `room` points, each with its pieces in the order that they are drawn. */
export const linesOf = (paragraph, room, measure) =>
  wrap(
    paragraph.pieces.map(piece => ({ ...piece, width: measure(piece) })),
    room,
  ).map(line => fromLeftToRight(line, paragraph));
