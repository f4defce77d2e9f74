import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Sale = defineModel('Sale', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  receiptNo: required(DataTypes.INTEGER),
  cashierId: required(DataTypes.UUID),
  customerId: optional(DataTypes.UUID),
  patientId: optional(DataTypes.UUID),
  orderId: optional(DataTypes.UUID),
  subtotal: required(DataTypes.DECIMAL),
  discount: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  // The pharmacy's settings at the time. The total includes tax either way.
  pricesIncludeTax: required(DataTypes.BOOLEAN, true),
  cashRounding: optional(DataTypes.DECIMAL),
  // What rounding the cash added to the total, signed.
  rounding: required(DataTypes.DECIMAL, 0),
  cost: required(DataTypes.DECIMAL),
  change: required(DataTypes.DECIMAL),
  // These two are those of its largest payment.
  method: required(DataTypes.TEXT),
  paymentRef: optional(DataTypes.TEXT),
  verifiedLocation: required(DataTypes.BOOLEAN),
  prescriptionRef: optional(DataTypes.TEXT),
  businessDate: required(DataTypes.DATEONLY),
  // The day whose close counts its money, which is later if the business date was closed already.
  tillDate: required(DataTypes.DATEONLY),
  at: required(DataTypes.DATE),
  // The sum of its refunds, or null if it has none.
  refunded: optional(DataTypes.DECIMAL),
  allReturned: required(DataTypes.BOOLEAN, false),
});

const sortedBy = (association, attribute) => ({ association, separate: true, order: [attribute] });

Sale.associate = ({
  Branch,
  Membership,
  Order,
  Patient,
  Payment,
  Profile,
  Refund,
  SaleAllocation,
  SaleLine,
}) => {
  Sale.belongsTo(Branch, { as: 'branch' });
  Sale.belongsTo(Membership, { as: 'cashier' });
  Sale.belongsTo(Profile, { as: 'customer' });
  Sale.belongsTo(Patient, { as: 'patient' });
  Sale.belongsTo(Order, { as: 'order' });
  Sale.hasMany(SaleLine, { as: 'items', foreignKey: 'saleId' });
  Sale.hasMany(Payment, { as: 'payments', foreignKey: 'saleId' });
  Sale.hasMany(Refund, { as: 'refunds', foreignKey: 'saleId' });
  Sale.hasMany(SaleAllocation, { as: 'allocations', foreignKey: 'saleId' });

  Sale.addScope('itemised', () => ({
    include: [
      { association: 'payments' },
      sortedBy('items', 'position'),
      {
        ...sortedBy('refunds', 'at'),
        include: [sortedBy('lines', 'productId'), sortedBy('payments', 'position')],
      },
    ],
    order: ['at', ['payments', 'position']],
  }));
};
