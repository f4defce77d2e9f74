import { isNumber, oneOf } from './words.js';

/** A substance in "Potassium chloride", and only a salt in "Losartan potassium". */
export const isSaltBase = oneOf(`
  sodium potassium calcium magnesium zinc lysine arginine choline meglumine trometamol tromethamine`);

export const isSaltOnly = oneOf(`
  acetate benzathine besilate bicarbonate bromide bromhydrate calcique carbonate chloride chlorhydrate citrate dihydrate
  dipropionate fumarate gluconate hcl hydrobromide hydrochloride magnésique maleate mesilate monohydrate nitrate
  oxide phosphate potassique propionate sodique succinate sulfate tartrate trihydrate valerate`);

export const isFlavour = oneOf(
  'menthe réglisse eucalyptus mannitol sorbitol alcohol cocoa grapefruit',
);

export const isWithout = oneOf('without sans');

const isUnit = oneOf(`
  mg g mcg μg microgram microgramme ml l mmol iu ui unit dose h hour heure actuation puff`);

export const isAmount = word => isNumber(word) || isUnit(word);

const isKindOfMedicine = oneOf(`
  tablet capsule syrup cream gel ointment drops injection spray solution suspension oral drug medicine medication
  antibiotic comprimé gélule sirop crème pommade gouttes médicament adult infant nourrisson`);

/** A word that says more about a name beside it, and names nothing itself. */
export const isQualifier = word =>
  isAmount(word) || isSaltBase(word) || isSaltOnly(word) || isKindOfMedicine(word);

/** What people write around the thing that they are allergic to. */
export const isAboutAllergy = oneOf(`
  allergy allergic intolerance intolerant sensitive reaction i am is a an the to in on me my it all any since after
  from get got give gave cause caused had has have severe mild bad possible suspected child children childhood
  rash hives itching swelling anaphylaxis anaphylactic shock nausea vomiting cough
  wheeze wheezing asthma breathless breathlessness breath breathing shortness difficulty trouble angioedema urticaria
  itch itchy swollen blisters redness fever dizzy dizziness drowsiness confusion headache sick sickness diarrhoea
  diarrhea upset pain ache bleeding skin face lips tongue throat stomach muscle
  je suis au aux les un une en depuis tous toutes sévère grave légère enfant enfance
  éruption urticaire démangeaisons œdème oedème quincke anaphylaxie choc nausées vomissements toux
  asthme sifflements essoufflement gonflement rougeurs boutons cutanée fièvre vertiges malaise diarrhée douleurs
  visage lèvres gorge ventre`);

export const isAboutNone = oneOf(`
  no none nil known nka nkda drug allergy aucun connu pas néant`);
