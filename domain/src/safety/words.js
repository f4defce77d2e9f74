// British names for combinations, which show none of their substances as a whole word.
const COMBINATIONS = {
  amilofruse: 'amiloride + furosemide',
  amilozide: 'amiloride + hydrochlorothiazide',
  amoxiclav: 'amoxicillin + clavulanic acid',
  beneldopa: 'levodopa + benserazide',
  careldopa: 'levodopa + carbidopa',
  codamol: 'codeine + paracetamol',
  codaprin: 'codeine + aspirin',
  cyprindiol: 'cyproterone + ethinylestradiol',
  dydramol: 'dihydrocodeine + paracetamol',
  fluampicil: 'flucloxacillin + ampicillin',
  phenotrope: 'diphenoxylate + atropine',
  proxamol: 'propoxyphene + paracetamol',
  tenidone: 'atenolol + chlortalidone',
  triamterzide: 'triamterene + hydrochlorothiazide',
  trimoxazole: 'sulfamethoxazole + trimethoprim',
};
const COMBINATION = new RegExp(`\\bco\\W?(${Object.keys(COMBINATIONS).join('|')})(?![a-z])`, 'gi');

const TOKEN = /\d+(?:[.,]\d+)?|[\p{L}\p{M}]+|[,;/+&\n]/gu;
const SEPARATOR = /^([,;/+&\n]|and|with|or|plus|et|avec|ou)$/;
const JOINING_WORD = /^(as|of|de|des|du|la|le)$/;

const withoutAccents = word => word.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** One spelling for English, American and French: sulphate and sulfate, chlorure and chloride, statines and statin. */
const stemOf = word =>
  word
    .replace(/^(.{3,})s$/, '$1')
    .replace(/ique$/, 'ic')
    .replace(/ure$/, 'ide')
    .replace(/^(.{3,})e$/, '$1')
    .replace(/ph/g, 'f')
    .replace(/th/g, 't')
    .replace(/y/g, 'i')
    .replace(/^aluminum$/, 'aluminium')
    .replace(/^saint$/, 'st');

/** A text's words, each as it was `typed`, `plain` and as its `stem`. Commas, "and" and the like start a new `part`. */
export const wordsOf = text => {
  const tokens = text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b]|['’]s\b|\b[dl]['’]/gi, '')
    .replace(/β/g, 'beta')
    .replace(COMBINATION, (_, name) => COMBINATIONS[name.toLowerCase()])
    .match(TOKEN);
  const words = [];
  let part = 0;
  for (const typed of tokens ?? []) {
    const plain = withoutAccents(typed).toLowerCase();
    if (SEPARATOR.test(plain)) {
      part += 1;
    } else if (!JOINING_WORD.test(plain)) {
      words.push({ typed, plain, stem: stemOf(plain), part });
    }
  }
  return words;
};

export const partsOf = words =>
  [...new Set(words.map(word => word.part))].map(part => words.filter(word => word.part === part));

export const isNumber = ({ plain }) => /^\d/.test(plain);

/** A test of whether a word is one of those in `list`. */
export const oneOf = list => {
  const stems = new Set(wordsOf(list).map(word => word.stem));
  return word => stems.has(word?.stem);
};
