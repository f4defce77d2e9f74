// An h is mute in Hélène, Hervé, huile and hydrocortisone, and sounded in most other names.
const VOWEL_SOUND = /^([aàâeéèêëiîïoôœuû]|y[^aeiou]|h(é|er|ui|y))/i;

/** "de Paul" but "d’Alice". A text asks for it with `{{name, de}}`, which leaves the name itself as typed. */
export const withDe = name => (VOWEL_SOUND.test(name) ? `d’${name}` : `de ${name}`);

/** French counts a month's first day, and numbers the rest: "1er mai", "2 mai". */
export const withFirstDay = date =>
  date.replace(/(^|\s)1(?=\s\p{L})/u, (_, before) => `${before}1er`);
