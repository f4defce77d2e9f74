import { Refusal } from '../errors.js';
import { bareWord, cellText } from '../sheets/cellText.js';

const wordsOf = list => new Set(list.split(' '));

const UNKNOWN = wordsOf(
  'na unknown null notasked notrecorded notstated inconnu inconnue inconnues nc nr nonrenseigne nonrenseignee',
);
const NONE = wordsOf(
  'none noneknown nonereported nil nilknown no n false 0 nka nkda nkma noallergy noallergies noknown noknownallergy noknownallergies noknowndrugallergy noknowndrugallergies non faux aucun aucune aucuneconnue aucuneallergie aucuneallergieconnue pasdallergie pasdallergies pasdallergieconnue pasdallergiesconnues neant ras',
);
const YES = wordsOf('yes y true 1 x oui o vrai');
const SEXES = {
  female: wordsOf('f female woman femme feminin'),
  male: wordsOf('m male man h homme masculin'),
  other: wordsOf('x o other nonbinary autre nonbinaire'),
};

// Not inside brackets: "Penicillin (rash, 1998)" is one allergy.
const BETWEEN_ALLERGIES = /[\n;,|](?![^(]*\))/;

/** Whether a cell only says that nobody knows, as "n/a", "?" and "-" do. */
export const isUnknown = cell => !bareWord(cell) || UNKNOWN.has(bareWord(cell));

export const isNone = cell => NONE.has(bareWord(cell));

/** A cell's allergies: an empty list for "none known", and null where nobody asked. */
export const readAllergies = cell => {
  const parts = String(cell.shown ?? cell)
    .split(BETWEEN_ALLERGIES)
    .map(cellText)
    .filter(part => !isUnknown(part));
  const affirmed = parts.filter(part => !isNone(part));
  const named = affirmed.filter(part => !YES.has(bareWord(part)));
  if (affirmed.length > 0 && named.length === 0) {
    throw new Refusal('patients.file.whichAllergy');
  }
  return parts.length > 0 ? named : null;
};

export const readSex = cell => {
  const sex = Object.keys(SEXES).find(one => SEXES[one].has(bareWord(cell)));
  if (!sex && bareWord(cell) !== 'u') {
    throw new Refusal('patients.file.notASex');
  }
  return sex ?? null;
};
