import { dateIn } from '@ambervial/domain/time';
import { Prescription, Product } from '../../../db/models/index.js';
import { IN_SHOP } from '../../catalogue/products/inShop.js';
import { unitsInReview } from '../../orders/repeats/unitsInReview.js';
import { withItems } from '../../patients/prescriptions/readPrescriptions.js';
import { findListedBranches } from '../../pharmacy/directory/listedBranches.js';

const MOST_SHOWN = 100;

/** Where a repeat is ordered: the person's own branch, or the one that filed it, or any other of its pharmacy. */
const branchFor = ({ tenantId, filer }, person, branches) => {
  const ids = branches.filter(branch => branch.tenantId === tenantId).map(branch => branch.id);
  return [person.homeBranchId, filer.branchId, ...ids].find(id => ids.includes(id)) ?? null;
};

/** The prescriptions on the records that a person has linked, at any pharmacy. Those that last longest come first. */
export const readOwnPrescriptions = async person => {
  const rows = await Prescription.findAll({
    include: [
      { association: 'patient', attributes: [], where: { profileId: person.id } },
      { association: 'tenant', attributes: ['publicName'] },
      { association: 'filer', attributes: ['branchId'] },
    ],
    order: [['validUntil', 'DESC'], 'id'],
    limit: MOST_SHOWN,
  });
  if (rows.length === 0) {
    return [];
  }
  const prescriptions = await withItems(rows, dateIn(Date.now(), person.timeZone));
  const items = prescriptions.flatMap(prescription => prescription.items);
  const [branches, ordered, sold] = await Promise.all([
    findListedBranches({ tenantId: rows.map(row => row.tenantId) }),
    unitsInReview(items.map(item => item.id)),
    Product.findAll({
      attributes: ['id'],
      where: { ...IN_SHOP, id: items.map(item => item.productId) },
    }),
  ]);

  return prescriptions.map(prescription => {
    const branchId = branchFor(prescription, person, branches);
    return {
      ...prescription,
      branchId,
      tenantName: prescription.tenant.publicName,
      items: prescription.items.map(item => ({
        ...item,
        orderedUnits: ordered.get(item.id) ?? 0,
        inShop: Boolean(branchId) && sold.some(({ id }) => id === item.productId),
      })),
    };
  });
};
