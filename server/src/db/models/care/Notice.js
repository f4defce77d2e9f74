import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** Tells a customer that a lot is recalled, that a recall is lifted, or that a product they want or are owed is in stock. */
export const Notice = defineModel('Notice', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  kind: required(DataTypes.TEXT),
  branchId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  recallId: optional(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
  mailedAt: optional(DataTypes.DATE),
  readAt: optional(DataTypes.DATE),
  dismissedAt: optional(DataTypes.DATE),
  mailRefused: required(DataTypes.BOOLEAN, false),
  outdated: required(DataTypes.BOOLEAN, false),
});

Notice.associate = ({ Branch, Product, Profile, Recall }) => {
  Notice.belongsTo(Profile, { as: 'profile' });
  Notice.belongsTo(Branch, { as: 'branch' });
  Notice.belongsTo(Product, { as: 'product' });
  Notice.belongsTo(Recall, { as: 'recall' });
};
