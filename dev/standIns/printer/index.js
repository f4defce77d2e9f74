import { Refusal } from '@ambervial/domain/errors';
import { surroundings } from '../surroundings';
import { readJob } from './readJob';

// The browser's storage is small.
const PAGES_KEPT = 12;

const pictureOf = rows => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: rows[0].length,
    height: rows.length,
  });
  const pen = canvas.getContext('2d');
  rows.forEach((row, y) => {
    for (const run of row.matchAll(/1+/g)) {
      pen.fillRect(run.index, y, run[0].length, 1);
    }
  });
  return canvas.toDataURL();
};

/** Answers at every address, and turns the bytes that it gets back into pictures for the drawer. */
export const printer = {
  send: async (_address, data) => {
    const { printersOff, printed = [], drawerOpenings = 0 } = surroundings.get();
    if (printersOff) {
      throw new Refusal('printing.unreachable');
    }
    const job = readJob(data);
    surroundings.set({
      printed: [...job.pages.slice(0, PAGES_KEPT).map(pictureOf), ...printed].slice(0, PAGES_KEPT),
      drawerOpenings: drawerOpenings + job.drawerOpenings,
    });
  },
};
