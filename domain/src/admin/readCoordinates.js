// O is west in French.
const HEMISPHERES = { lat: 'NS', lng: 'EWO' };

const DECIMAL = '\\d+[.,]\\d+';

const degrees = (name, number) => `([-+]?(?:${number})°?|(?:${number})°? ?[${HEMISPHERES[name]}])`;

// Both numbers need decimals, or "5,6" could be one number or two.
const PAIR = new RegExp(`^\\(?${degrees('lat', DECIMAL)}[ ,;]+${degrees('lng', DECIMAL)}\\)?$`);

const plain = written =>
  (/[-SWO]/.test(written) ? '-' : '') + written.replace(',', '.').replace(/[^\d.]/g, '');

/**
 * Reads what was typed into the field `name`, 'lat' or 'lng', as `{[name]: '5.6037'}`.
 * Map apps copy a place as a pair, which gives both fields. What cannot be read is given back as it is.
 */
export const readCoordinates = (typed, name) => {
  const text = typed.trim().toUpperCase().replace(/\s+/g, ' ').replace(/[−–]/g, '-');
  const [, lat, lng] = text.match(PAIR) ?? [];
  if (lat) {
    return { lat: plain(lat), lng: plain(lng) };
  }
  const isOneNumber = new RegExp(`^${degrees(name, `${DECIMAL}|\\d+`)}$`).test(text);
  return { [name]: isOneNumber ? plain(text) : typed };
};
