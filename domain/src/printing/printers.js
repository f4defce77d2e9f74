/** What a job is drawn for. `width` is how much of the roll the head reaches, in millimetres. */
export const RECEIPT_PRINTERS = {
  'escpos-80': { width: 72, dotsPerMm: 8 },
  'escpos-58': { width: 48, dotsPerMm: 8 },
  'escpos-80-180dpi': { width: 72, dotsPerMm: 512 / 72 },
};

export const LABEL_PRINTERS = {
  'zpl-203': { dotsPerMm: 8 },
  'zpl-300': { dotsPerMm: 300 / 25.4 },
};

export const PRINTERS = { ...RECEIPT_PRINTERS, ...LABEL_PRINTERS };

/** ESC p 0 50 250 in base64: 100 ms on the drawer's pin. It is a job of its own, so no receipt can open the drawer. */
export const DRAWER_PULSE = 'G3AAMvo=';
