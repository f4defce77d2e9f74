import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

const filesOf = family => {
  const words = family.split(' ');
  const folder = `@expo-google-fonts/${words.join('-').toLowerCase()}`;
  const file = weight => resolve(`${folder}/${weight}/${words.join('')}_${weight}.ttf`);
  return { normal: file('400Regular'), bold: file('700Bold') };
};

export const HOUSE_FONT = 'Lato';

// In order of preference. A file is read when a letter first needs it, and the Chinese ones are 10 MB each.
const FILES = {
  Lato: {
    normal: resolve('lato-webfont/fonts/Lato-Regular.ttf'),
    bold: resolve('lato-webfont/fonts/Lato-Bold.ttf'),
  },
  // Noto's Arabic shares one shape among several letters, so text copied from the PDF would be misspelt.
  Arabic: filesOf('IBM Plex Sans Arabic'),
  Hebrew: filesOf('Noto Sans Hebrew'),
  Devanagari: filesOf('Noto Sans Devanagari'),
  Ethiopic: filesOf('Noto Sans Ethiopic'),
  Thai: filesOf('Noto Sans Thai'),
  Chinese: filesOf('Noto Sans SC'),
};

const opened = new Map();

const open = file => {
  if (!opened.has(file)) {
    opened.set(file, openSync(file));
  }
  return opened.get(file);
};

/** The fonts for pdfmake. It gets Lato already open, since parsing it anew would take most of a receipt's time. */
export const FONTS = {
  ...FILES,
  Lato: { normal: open(FILES.Lato.normal), bold: open(FILES.Lato.bold) },
};

export const FONT_FILES = Object.values(FILES).flatMap(Object.values);

const DRAWN = /[^\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;

export const canDraw = (font, text) =>
  (text.match(DRAWN) ?? []).every(one =>
    open(FILES[font].normal).hasGlyphForCodePoint(one.codePointAt(0)),
  );

/** The first font that can draw a letter with all of its accents. */
export const fontFor = letter =>
  Object.keys(FILES).find(font => canDraw(font, letter)) ?? HOUSE_FONT;

/** A text's width in points. */
export const widthOf = (text, { font, bold, fontSize }) => {
  const face = open(FILES[font][bold ? 'bold' : 'normal']);
  return (face.layout(text).advanceWidth * fontSize) / face.unitsPerEm;
};
