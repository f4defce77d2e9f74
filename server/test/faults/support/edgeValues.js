import fc from 'fast-check';

const LONGEST_LIST = 1000;

const TEXTS = [
  'a',
  '0',
  ' ',
  '%_\\',
  '\'"; --',
  '$1 $$ :id ?',
  '{{name}} $t(errors.notFound)',
  '=1+1',
  '<b>&amp;',
  '(*:|&!)',
  '__proto__',
  'constructor',
  'one\r\ntwo',
  'İß ﬁ e\u0301',
  '\u202eموم',
  '💊👩‍⚕️',
  '\u200b',
];
const AMOUNTS = [
  '0',
  '0.0001',
  '0.01',
  '1,5',
  '100',
  '999999999999',
  '999999999999.99',
  '999999999999.9999',
];
const DATES = [
  '1900-01-01',
  '1969-12-31',
  '2024-02-29',
  new Date().toISOString().slice(0, 10),
  '2199-12-31',
];
const INSTANTS = DATES.flatMap(date => [`${date}T00:00:00+23:59`, `${date}T23:59:59.999999-23:59`]);

// Any other value for these ends the request before its use case has done much.
const KEPT = ['id', 'cursor', 'password'];

// Strings whose rules a JSON Schema cannot tell.
const BY_NAME = {
  barcode: ['00000000', '99999999999994', '0109506000134352171399001012', ']d201', ...TEXTS],
  country: ['FR', 'ZZ'],
  email: [`${'a'.repeat(240)}@example.test`, "o'neil+x@example.test"],
  expiry: [...DATES, '12/2199', '02/00'],
  phone: ['(((((', `+${'9'.repeat(31)}`],
  status: ['draft', 'ready,cancelled', ','],
  timeZone: [
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    'asia/katmandu',
    'US/Pacific-New',
    'SystemV/AST4',
    'PST',
    'IST',
    '+05:30',
  ],
  times: ['00:00', '02:30', '23:59'],
};

const stringsFor = ({ format, maxLength }, name) =>
  ({ date: DATES, 'date-time': INSTANTS })[format] ??
  BY_NAME[name] ??
  (maxLength
    ? [...TEXTS, ...['W', '語', 'ﷺ', 'a '].map(part => ''.padEnd(maxLength, part))]
    : AMOUNTS);

const numbersFor = ({ type, minimum = 0, maximum = Number.MAX_SAFE_INTEGER }) => [
  minimum,
  minimum + (type === 'integer' ? 1 : 0.0001),
  maximum,
];

const withoutGaps = record =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined));

/**
 * Generates values at the edges of what a JSON Schema allows. Most fields keep their `working` value, and ids
 * come from `ids`, so that the request still names real rows and gets past the validator.
 */
export const edgeValues = (schema, working, ids, name) => {
  const choices = (schema.anyOf ?? schema.oneOf)?.map(choice => ({
    arbitrary: edgeValues(choice, working, ids, name),
    weight: choice.type === 'null' ? 1 : 6,
  }));
  if (choices) {
    return fc.oneof(...choices);
  }
  if (schema.enum ?? schema.const) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([field, part]) => [
        field,
        KEPT.includes(field)
          ? fc.constant(working?.[field])
          : fc.oneof(fc.constant(working?.[field]), edgeValues(part, working?.[field], ids, field)),
      ]);
      return fc.record(Object.fromEntries(fields)).map(withoutGaps);
    }
    case 'array':
      return fc
        .tuple(
          edgeValues(schema.items, working?.[0], ids, name),
          fc.constantFrom(1, 1, 1, 0, 2, schema.maxItems ?? LONGEST_LIST),
        )
        .map(([item, length]) => Array(length).fill(item));
    case 'string':
      return schema.format === 'uuid'
        ? fc.constant(working ?? ids[name] ?? ids.profileId)
        : fc.constantFrom(...stringsFor(schema, name));
    case 'integer':
    case 'number':
      return fc.constantFrom(...numbersFor(schema));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.constantFrom(working, 0, 1e308, {});
  }
};
