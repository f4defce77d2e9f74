import { Refusal } from '../errors.js';
import { joinAllergies } from '../patients/allergies.js';
import { patientSchema } from '../schemas/patients.js';
import { readText, refusingDamage } from '../sheets/cellReaders.js';
import { bareWord, cellExcerpt } from '../sheets/cellText.js';
import { problemOf } from '../sheets/problemOf.js';
import { checkedBy, valuesReader } from '../sheets/readRows.js';
import { isNone, isUnknown, readAllergies, readSex } from './readCells.js';

const TOTAL = /^(sub|sous|grand)?tota(l|ls|ux)(general|patients)?\d*$/;

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

// Beside a first name, a column called "Name" or "Nom" holds either the surname or the whole name.
const nameOf = ({ fullName = '', firstName = '', middleName, lastName }) => {
  const words = fullName.split(/[\s,]+/).map(bareWord);
  const holds = name => words.length > 1 && words.includes(bareWord(name.split(' ')[0]));
  if (holds(firstName || (lastName ?? ''))) {
    return fullName;
  }
  return joined(
    lastName ? [firstName || fullName, middleName, lastName] : [firstName, middleName, fullName],
    ' ',
  );
};

const detailsOf = values => {
  // A record has one phone number, so any others go into its notes.
  const [phone, ...otherPhones] = values.phone?.split(/\s*[/;,]\s*(?=[+(\d][\d\s().-]{8})/) ?? [];
  return {
    fullName: nameOf(values),
    dob: values.dob,
    sex: values.sex,
    phone,
    address: joined([values.address, values.address2, values.city, values.postcode], ', '),
    allergies: values.allergies,
    notes: joined([values.notes, ...otherPhones], '\n'),
  };
};

const checkField = ([field, value]) => {
  try {
    return [field, checkedBy(patientSchema.shape[field], value ?? null)];
  } catch (error) {
    const { code, values } = problemOf(error);
    throw new Refusal(code, values, { field, details: { cell: cellExcerpt(value) } });
  }
};

const unlessUnknown = read => cell => (isUnknown(cell) || isNone(cell) ? null : read(cell));

/** Makes the function that reads a row's cells as a record's details, or refuses them. */
export const patientReader = (table, readBirthDate) => {
  const readers = {
    allergies: readAllergies,
    dob: unlessUnknown(readBirthDate),
    sex: unlessUnknown(readSex),
  };
  // Na, No and Null are surnames.
  const textReader = field => (field.endsWith('Name') ? readText : unlessUnknown(readText));
  const readerOf = field =>
    refusingDamage(readers[field] ?? textReader(field), { holdsDates: field === 'dob' });
  const readValues = valuesReader(table, readerOf);
  const furtherReaders = table.furtherAllergies.map(allergies =>
    valuesReader({ ...table, columns: { allergies } }, readerOf),
  );
  const headers = table.headers.map(bareWord);
  const repeatsHeader = cells =>
    headers.every((header, index) => header === bareWord(cells[index]));

  return cells => {
    if (TOTAL.test(bareWord(cells.find(bareWord))) || repeatsHeader(cells)) {
      throw new Refusal('patients.file.notAPerson');
    }
    const values = readValues(cells);
    // "None" under food allergies says nothing of medicines.
    const further = furtherReaders.map(read => read(cells).allergies).filter(list => list?.length);
    const details = detailsOf({
      ...values,
      allergies: joinAllergies(values.allergies, ...further),
    });
    return Object.fromEntries(Object.entries(details).map(checkField));
  };
};
