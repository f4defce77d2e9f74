import { bareWord } from '../sheets/cellText.js';
import { ANY_UNIT } from './units.js';

const PRESSURE_WORDS = {
  pressure:
    'bloodpressure bp sysdia systolicdiastolic tensionarterielle tension pressionarterielle ta pressure',
  systolic:
    'systolic sys systolique systole syst sbp systolicpressure systolicbloodpressure systolicbp bpsystolic bpsys bloodpressuresystolic pressionsystolique tensionsystolique tas upper top',
  diastolic:
    'diastolic dia diastolique diastole diast dbp diastolicpressure diastolicbloodpressure diastolicbp bpdiastolic bpdia bloodpressurediastolic pressiondiastolique tensiondiastolique tad pad value2 lower bottom',
  pulse:
    'pulse pulserate heartrate pul puls hr pouls frequencecardiaque rythmecardiaque pulsations fc restingheartrate bpm',
};

const during = (parts, words) =>
  parts
    .flatMap(part =>
      words.split(' ').flatMap(word => [part + word, word + part, `${word}du${part}`]),
    )
    .join(' ');
const orMorning = words => `${words} ${during(['morning', 'am', 'matin'], words)}`;
const evening = words => during(['evening', 'pm', 'soir'], words);

const WORDS = {
  date: 'date measurementdate datetime dateandtime dateheure dateetheure datedemesure datedelamesure readingdate timestamp devicetimestamp timestampunixms timestampms unixtime epoch takenat measuredat recordedat startdate horodatage horodatagedelappareil datum day jour',
  time: 'time measurementtime readingtime localtime heure heuredemesure heuredelamesure uhrzeit',
  pressure: `${orMorning(PRESSURE_WORDS.pressure)} morning matin`,
  systolic: orMorning(PRESSURE_WORDS.systolic),
  diastolic: orMorning(PRESSURE_WORDS.diastolic),
  pulse: orMorning(PRESSURE_WORDS.pulse),
  eveningPressure: `${evening(PRESSURE_WORDS.pressure)} evening soir`,
  eveningSystolic: evening(PRESSURE_WORDS.systolic),
  eveningDiastolic: evening(PRESSURE_WORDS.diastolic),
  eveningPulse: evening(PRESSURE_WORDS.pulse),
  weight: 'weight bodyweight bodymass poids kg lb lbs pounds',
  stones: 'stones stone st weightstones weightstone weightst weightstlb weightstlbs',
  glucose:
    'glucose bloodglucose bloodsugar bloodsugarmeasurement glucosevalue glucoselevel glucosereading bgvalue bg historicglucose sugar glycemie historiqueduglucose mgdl mmoll',
  glucoseBefore:
    'fastingglucose glucosefasting fastingbloodsugar fbs fasting beforemeal beforeameal beforebreakfast glucosebeforemeal glycemieajeun ajeun avantrepas avantlerepas',
  glucoseAfter:
    'aftermeal afterameal afterbreakfast glucoseaftermeal postprandial ppbs apresrepas apreslerepas',
  steps: 'steps stepcount totalsteps nombredepas pas',
  activeMinutes: 'activeminutes exerciseminutes moveminutes minutesdactivite',
  egfr: 'egfr gfr dfge dfg',
  acr: 'urineacr uacr acr racurinaire rac',
  meal: 'meal mealmarker mealcontext mealtag relationtomeal repas tags tag',
  note: 'note notes comment comments memo remarks remark commentaire commentaires remarque remarques observations',
  dayPart: 'ampm timeofday period moment momentdelajournee periode matinsoir',
  zone: 'timezone tz zone utcoffset offset fuseauhoraire fuseau',
  type: 'measurementtype type measurement measure metric itemtype test testname analyte parameter component typedemesure mesure examen analyse medicine name nom',
  value: 'value value1 result reading amount valeur resultat',
  unit: 'unit units unite',
  user: 'user userno username person utilisateur personne',
};

const KNOWN = new Set(Object.values(WORDS).flatMap(words => words.split(' ')));

/** "Weight in kg" and "Weight (home)" are weights, while "BP (evening)" keeps its brackets' word. */
const keyOf = header =>
  [header, header.replace(/[([].*/, '')]
    .map(text => bareWord(text.replace(/ (in|en) /i, '')))
    .flatMap(word => [word, word.replace(ANY_UNIT, '')])
    .find(word => KNOWN.has(word));

export const READING_VOCABULARY = {
  words: WORDS,
  numbers: ['systolic', 'weight', 'glucose'],
  keyOf,
};

/** The type of reading that each field gives. */
export const FIELD_TYPES = {
  pressure: 'bp',
  systolic: 'bp',
  pulse: 'heart_rate',
  eveningPressure: 'bp',
  eveningSystolic: 'bp',
  eveningPulse: 'heart_rate',
  weight: 'weight',
  stones: 'weight',
  glucose: 'glucose',
  glucoseBefore: 'glucose',
  glucoseAfter: 'glucose',
  steps: 'steps',
  activeMinutes: 'active_minutes',
  egfr: 'egfr',
  acr: 'acr',
};
