const hexRow = ({ isBlack }, y, rowBytes) => {
  const row = Buffer.alloc(rowBytes);
  for (let x = 0; x < rowBytes * 8; x++) {
    if (isBlack(x, y)) {
      row[Math.floor(x / 8)] += 2 ** (7 - (x % 8));
    }
  }
  return row.toString('hex').toUpperCase();
};

// In ZPL, a colon repeats the row before, and a comma leaves the rest of a row white.
const shortened = (row, y, rows) => (row === rows[y - 1] ? ':' : row.replace(/(00)+$/, ','));

/** A page of dots as one label. */
export const toZpl = page => {
  const { width, height } = page;
  const rowBytes = Math.ceil(width / 8);
  const size = rowBytes * height;
  const rows = Array.from({ length: height }, (_, y) => hexRow(page, y, rowBytes));
  const picture = `^GFA,${size},${size},${rowBytes},${rows.map(shortened).join('')}`;
  return Buffer.from(`^XA^PW${width}^LL${height}^LH0,0^FO0,0${picture}^FS^XZ\n`);
};
