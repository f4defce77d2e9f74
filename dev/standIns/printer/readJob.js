const [ESC, FS, GS] = ['\x1b', '\x1c', '\x1d'];
const RASTER = `${GS}v0\0`;
const CUT = `${GS}V\x01`;
const PULSE = `${ESC}p\0\x32\xfa`;
const LEAVE_NO_MARK = [`${ESC}@`, `${FS}.`, `${ESC}M\0`, '\n', '\r'];

const LABEL = /^\^XA\^PW(\d+)\^LL\d+\^LH0,0\^FO0,0\^GFA,(\d+),\2,(\d+),([\dA-F,:]+)\^FS\^XZ$/;

const bitsOf = (value, length) => value.toString(2).padStart(length, '0');

const readEscPos = job => {
  const done = { pages: [], drawerOpenings: 0 };
  const wordAt = at => job.charCodeAt(at) + 256 * job.charCodeAt(at + 1);
  const rows = [];

  for (let at = 0; at < job.length;) {
    const command = [RASTER, CUT, PULSE, ...LEAVE_NO_MARK].find(known => job.startsWith(known, at));
    if (!command) {
      throw new Error(`Unknown ESC/POS at byte ${at}`);
    }
    at += command.length;
    if (command === RASTER) {
      const [rowBytes, height] = [wordAt(at), wordAt(at + 2)];
      at += 4;
      for (let y = 0; y < height; y++, at += rowBytes) {
        rows.push(
          [...job.slice(at, at + rowBytes)].map(byte => bitsOf(byte.charCodeAt(0), 8)).join(''),
        );
      }
    } else if (command === CUT) {
      done.pages.push(rows.splice(0));
    } else if (command === PULSE) {
      done.drawerOpenings += 1;
    }
  }
  return done;
};

const readLabel = label => {
  const [, width, size, rowBytes, picture] = label.match(LABEL) ?? [];
  const rows = [];
  const row = new RegExp(`:|\\w{${2 * rowBytes}}|\\w*,`, 'g');
  for (const hex of picture?.match(row) ?? []) {
    const bits = [...hex.replace(/\W/, '')].map(digit => bitsOf(parseInt(digit, 16), 4)).join('');
    rows.push(hex === ':' ? rows.at(-1) : bits.padEnd(width, '0').slice(0, width));
  }
  if (rows.length * rowBytes !== Number(size)) {
    throw new Error(`Unknown ZPL: ${label.slice(0, 80)}`);
  }
  return rows;
};

/**
 * What a printer would make of a job in base64: `{pages, drawerOpenings}`. A page is rows such as '0110', where 1 is
 * black. It throws on text, and on any command that Ambervial has no reason to send.
 */
export const readJob = data => {
  const job = atob(data);
  return job.startsWith('^XA')
    ? { pages: job.trim().split('\n').map(readLabel), drawerOpenings: 0 }
    : readEscPos(job);
};
