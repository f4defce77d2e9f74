const COATED =
  /(modified|prolonged|extended|sustained|delayed|slow)[- ]release|gastro-?r[ée]sist|enteric|lib[ée]ration (prolong|modifi)/i;
const SUSPENSION = /oral suspension|suspension buvable/i;
const FOR_THE_SKIN = /cream|cr[èe]me|ointment|pommade|lotion/i;
const FOR_ELSEWHERE = /\b(eye|oral|oro|bucc|nasal|vagin|rectal|opht)/i;

/** The cautions that follow from a product's form and an item's course. Any others are the pharmacist's to write. */
export const cautionsFor = ({ name, form }, { isCourse, regimen }) => {
  const words = `${name} ${form ?? ''}`;
  const applies = {
    finishCourse: isCourse && regimen?.schedule !== 'as_needed',
    doNotCrush: COATED.test(words) && !/inject/i.test(words),
    shake: SUSPENSION.test(words),
    externalUse: FOR_THE_SKIN.test(form ?? '') && !FOR_ELSEWHERE.test(words),
  };
  return Object.keys(applies).filter(caution => applies[caution]);
};
