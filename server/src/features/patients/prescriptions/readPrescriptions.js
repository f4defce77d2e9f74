import { found } from '@ambervial/domain/errors';
import { statusOfItems } from '@ambervial/domain/prescriptions/draws';
import { findSamePaper } from '@ambervial/domain/prescriptions/samePaper';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { findPage } from '../../../db/findPage.js';
import { Prescription } from '../../../db/models/index.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { openPatient } from '../records/openPatient.js';
import { queryItems, queryItemsOf } from './queries.js';

const PHOTOS = { association: 'photos', separate: true, order: ['createdAt'] };

const named = item => ({ ...item, name: productLabel(item.product) });

/** A prescription has expired for staff of several branches once it has at them all. */
export const todayFor = staff => staff.branches.map(branch => todayAt(branch)).sort()[0];

/** Items by id, each with its `product` and what is left of it on a date. It does not check whose they are. */
export const readItems = async (ids, today) => (await queryItems(ids, today)).map(named);

/** Rows of Prescription as plain objects, with their `items` and `status` on a date. */
export const withItems = async (rows, today) => {
  const ids = rows.map(row => row.id);
  const all = (await queryItemsOf(ids, today)).map(named);
  return rows.map(row => {
    const items = all.filter(item => item.prescriptionId === row.id);
    return { ...row.toJSON(), items, status: statusOfItems(items) };
  });
};

const shownToStaff = async (staff, rows) =>
  (await withItems(rows, todayFor(staff))).map((prescription, _, all) => ({
    ...prescription,
    photos: prescription.photos.map(photo => ({ ...photo, path: `/prescriptions/${photo.id}` })),
    twinId: findSamePaper(prescription, all)?.id ?? null,
  }));

export const readPrescription = async (staff, id) => {
  const { patientId, issuedOn } = found(await Prescription.ofTenant(staff).findByPk(id));
  const ofThatDay = await Prescription.findAll({ where: { patientId, issuedOn }, include: PHOTOS });
  return (await shownToStaff(staff, ofThatDay)).find(prescription => prescription.id === id);
};

/** Those that last longest come first, so the expired ones are at the end. */
export const listPrescriptions = async (staff, patientId, page) => {
  const patient = await openPatient(staff, patientId);
  const { items, nextCursor } = await findPage(
    Prescription,
    {
      where: { patientId: patient.id },
      include: [PHOTOS],
      order: ['validUntil', 'createdAt', 'id'],
      descending: true,
    },
    page,
  );
  return { items: await shownToStaff(staff, items), nextCursor };
};
