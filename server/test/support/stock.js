import { createBranch, createStaff } from './people.js';

/** Gives a pharmacy a second branch, as `{tenant, branch, inventory, pharmacist}`. */
export const secondBranch = async ({ tenant }, details) => {
  const place = { tenant, branch: await createBranch(tenant, { name: 'Hillside', ...details }) };
  return {
    ...place,
    inventory: await createStaff(place, 'inventory'),
    pharmacist: await createStaff(place, 'pharmacist'),
  };
};

export const levelOf = (client, product) => client.get(`/stock-levels/${product.id}`);

export const batchesOf = async (client, product) =>
  (await client.get(`/stock-batches?productId=${product.id}&limit=200`)).items;

export const recall = (client, { productId, batchNo }) =>
  client.post('/recalls', { productId, batchNo, reason: 'Wrong leaflet in the box' });

/** The body that counts one batch's lot. */
export const countOf = ({ productId, batchNo, expiry }, countedQty) => ({
  productId,
  lots: [{ batchNo, expiry, countedQty }],
});

/** Allocations, picks or a transfer's lines, each as "2 of A1". */
export const lotsIn = rows => rows.map(({ qty, batchNo }) => `${qty} of ${batchNo}`);
