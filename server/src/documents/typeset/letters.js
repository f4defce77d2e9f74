import { fontFor } from './fonts.js';

const graphemes = new Intl.Segmenter();

// Arabic reaches further above and below its line than the house style allows for.
const LINE_HEIGHTS = { Arabic: 1.5 };

/** Each letter of a paragraph's spans: its `text` with any accents, its `span`, and its `index` in the paragraph. */
export const lettersOf = spans => {
  let length = 0;
  return spans.flatMap(span => {
    const start = length;
    length += span.text.length;
    return Array.from(graphemes.segment(span.text), ({ segment, index }) => ({
      text: segment,
      span,
      index: start + index,
      font: fontFor(segment),
    })).filter(({ text }) => !/\p{Bidi_Control}/u.test(text));
  });
};

/** Groups neighbours that share a span and a font, as far as `canJoin(group, letter)` allows. */
export const groupLetters = (letters, canJoin = () => true) => {
  const groups = [];
  for (const letter of letters) {
    const group = groups.at(-1);
    if (
      group?.[0].span === letter.span &&
      group[0].font === letter.font &&
      canJoin(group, letter)
    ) {
      group.push(letter);
    } else {
      groups.push([letter]);
    }
  }
  return groups.map(group => ({ ...group[0], text: group.map(letter => letter.text).join('') }));
};

/** A group of letters as a span for pdfmake. */
export const toSpan = ({ span, text, font }) => ({
  lineHeight: LINE_HEIGHTS[font],
  ...span,
  text,
  font,
});
