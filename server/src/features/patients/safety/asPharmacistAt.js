/** Whom to run the checks as at the counter, so that what a patient shares stops a cashier's sale too. */
export const asPharmacistAt = (branch, staff) => ({
  ...staff,
  role: 'pharmacist',
  branches: [branch],
});
