import { updateTenant } from '../../../server/src/features/pharmacy/settings/updateTenant.js';

const accountCodes = {
  cash: '1000',
  cash_moved: '1005',
  mobile_money: '1010',
  card: '1020',
  bank: '1030',
  customers: '1100',
  insurers: '1110',
  insurance_references: '1120',
  stock: '1200',
  with_couriers: '1210',
  tax_on_purchases: '1300',
  between_branches: '1900',
  suppliers: '2000',
  tax_on_sales: '2200',
  stock_brought_in: '3100',
  sales: '4000',
  cost_of_goods: '5000',
  stock_written_off: '5100',
  expense_wages: '6000',
  expense_rent: '6100',
  expense_utilities: '6110',
  expense_supplies: '6200',
  expense_transport: '6300',
  expense_maintenance: '6400',
  expense_other: '6500',
  debts_written_off: '6800',
  rounding: '6900',
  cash_differences: '6900',
};

export default async ({ staff: { admin } }) => {
  await updateTenant(admin, { accountCodes });
};
