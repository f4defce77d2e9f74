import { updateTenant } from '../../../server/src/features/pharmacy/settings/updateTenant.js';

export default async ({ staff: { admin } }) => {
  await updateTenant(admin, {
    taxNumber: 'C0048213377',
    licenceNumber: 'PH-20417',
    receiptFooter: 'Thank you. Ask our pharmacist about any of your medicines.',
    onReceiptsSince: '2020-01-01',
  });
};
