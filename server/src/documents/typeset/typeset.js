import pdfmake from 'pdfmake';
import { canDraw, HOUSE_FONT, widthOf } from './fonts.js';
import { groupLetters, lettersOf, toSpan } from './letters.js';
import { mapParagraphs, styleOf } from './paragraphs.js';
import { linesOf, RIGHT_TO_LEFT, splitByDirection, startsFromRight } from './rightToLeft.js';

// In points. A column that is as wide as its text must not wrap it for a rounding error.
const SLACK = 1;

const holds = (paragraph, pattern) => paragraph.text.some(span => pattern.test(span.text));

// Going letter by letter is slow, and most text has no need of it.
const needsSetting = ({ text }) => /\p{Bidi_Control}/u.test(text) || !canDraw(HOUSE_FONT, text);

const withFonts = paragraph =>
  paragraph.text.some(needsSetting)
    ? { ...paragraph, text: groupLetters(lettersOf(paragraph.text)).map(toSpan) }
    : paragraph;

/**
 * The width that each right-to-left paragraph has to fill. pdfmake tells only where a node starts, so a trial
 * layout puts a marker at each end. Content without such a paragraph needs no trial.
 */
const measureRooms = async (content, document) => {
  let count = 0;
  const marked = mapParagraphs(content, document, paragraph => {
    if (!holds(paragraph, RIGHT_TO_LEFT)) {
      return withFonts(paragraph);
    }
    const { text, ...box } = paragraph;
    const index = count++;
    return {
      ...box,
      columnGap: 0,
      columns: [
        { id: `start ${index}`, text: splitByDirection(text).pieces.map(toSpan) },
        { id: `end ${index}`, text: ' ', width: 0 },
      ],
    };
  });

  const edges = {};
  const noteEdge = ({ id, startPosition }) => {
    edges[id] = startPosition.left;
  };
  if (count > 0) {
    await pdfmake
      .createPdf({ ...document, content: marked, pageBreakBefore: noteEdge })
      .getStream();
  }
  return Array.from(
    { length: count },
    (_, index) => edges[`end ${index}`] - edges[`start ${index}`],
  );
};

const withLines = (paragraph, style, room, document) => {
  const split = splitByDirection(paragraph.text);
  const lines = linesOf(split, room + SLACK, ({ text, span, font }) =>
    widthOf(text, { ...styleOf(span, style, document), font }),
  );
  return {
    ...paragraph,
    noWrap: true,
    alignment: style.alignment ?? (lines.length > 1 && startsFromRight(split) ? 'right' : 'left'),
    text: lines.flatMap(line => ['\n', ...line.map(toSpan)]).slice(1),
  };
};

const setContent = (content, rooms, document) => {
  let index = 0;
  return mapParagraphs(content, document, (paragraph, style) =>
    holds(paragraph, RIGHT_TO_LEFT)
      ? withLines(paragraph, style, rooms[index++] ?? Infinity, document)
      : withFonts(paragraph),
  );
};

/** A header or footer spans the whole page, and is measured as it stands on the first. */
const setOnEveryPage = async (given, document) => {
  const contentOn = typeof given === 'function' ? given : () => given;
  const rooms = await measureRooms(contentOn(1, 1), { ...document, pageMargins: 0 });
  return (page, pages) => setContent(contentOn(page, pages), rooms, document);
};

/**
 * Makes a document's text legible in any script that we have a font for. pdfmake has no fallback between fonts and
 * draws only from left to right, so Arabic and Hebrew are wrapped here, and each line is put in drawing order.
 */
export const typeset = async ({ content, header, footer, ...document }) => ({
  ...document,
  content: setContent(content, await measureRooms(content, document), document),
  header: await setOnEveryPage(header, document),
  footer: await setOnEveryPage(footer, document),
});
