import { readPatientSearch } from '@ambervial/domain/patients/readPatientSearch';
import { findPage } from '../../../db/findPage.js';
import { Patient } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { phoneDigitsOf } from './phoneDigits.js';
import { pageByName, pageByNumber, readNameWords } from './queries.js';
import { shownTo } from './readPatient.js';

const NO_WORDS = { apart: [], closed: [] };

const findByName = async (staff, name, page) => {
  const words = await readNameWords(name);
  return words.apart.length > 0 ? pageByName(staff, words, page) : wholeList([]);
};

const findByNumber = async (staff, { name, dates, phone }, page) =>
  pageByNumber(
    staff,
    {
      ...(name ? await readNameWords(name) : NO_WORDS),
      dates,
      phoneStart: phone && phoneDigitsOf(phone, staff.tenant.country),
      phoneEnd: phone?.replace(/\D/g, ''),
    },
    page,
  );

const find = async (staff, q, page) => {
  const search = readPatientSearch(q, todayAt(staff.branches[0]));
  if (!search.phone && search.dates.length === 0) {
    return findByName(staff, search.name, page);
  }
  const matches = await findByNumber(staff, search, page);
  // The digits may be part of a name, as in "Room 114".
  return matches.items.length > 0 ? matches : findByName(staff, q, page);
};

export const searchPatients = async (staff, { q, ...page }) => {
  const { items, nextCursor } = await (q
    ? find(staff, q, page)
    : findPage(Patient.ofTenant(staff), { order: ['words', 'id'], raw: true }, page));
  return { items: items.map(patient => shownTo(staff, patient)), nextCursor };
};
