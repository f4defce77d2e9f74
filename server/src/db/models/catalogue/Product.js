import { DataTypes, fn } from 'sequelize';
import { defineModel, generated, optional, required, uuidKey } from '../../defineModel.js';

export const Product = defineModel(
  'Product',
  {
    id: uuidKey(),
    tenantId: required(DataTypes.UUID),
    name: required(DataTypes.TEXT),
    genericName: optional(DataTypes.TEXT),
    form: optional(DataTypes.TEXT),
    strength: optional(DataTypes.TEXT),
    category: optional(DataTypes.TEXT),
    price: required(DataTypes.DECIMAL),
    priceChangedAt: optional(DataTypes.DATE),
    taxRate: required(DataTypes.DECIMAL, 0),
    rxRequired: required(DataTypes.BOOLEAN),
    sku: optional(DataTypes.TEXT),
    barcode: optional(DataTypes.TEXT),
    otherBarcodes: required(DataTypes.ARRAY(DataTypes.TEXT), []),
    shelf: optional(DataTypes.TEXT),
    photoId: optional(DataTypes.UUID),
    packSize: required(DataTypes.INTEGER, 1),
    orderMultiple: required(DataTypes.INTEGER, 1),
    sellLoose: required(DataTypes.BOOLEAN, false),
    loosePrice: optional(DataTypes.DECIMAL),
    tracking: required(DataTypes.TEXT, 'lot'),
    counterOnly: required(DataTypes.BOOLEAN, false),
    controlled: required(DataTypes.BOOLEAN, false),
    archived: required(DataTypes.BOOLEAN, false),
    // Archived by the Undo of the import that added it.
    withdrawn: required(DataTypes.BOOLEAN, false),
    createdAt: required(DataTypes.DATE, fn('now')),
    // A trigger sets these two at every write.
    revision: required(DataTypes.BIGINT, 0),
    stamp: required(DataTypes.INTEGER, 0),
    gtin: generated(DataTypes.TEXT),
    otherGtins: generated(DataTypes.ARRAY(DataTypes.TEXT)),
    sortName: generated(DataTypes.TEXT),
    search: generated(DataTypes.TSVECTOR),
  },
  {
    defaultScope: {
      attributes: { exclude: ['gtin', 'otherGtins', 'sortName', 'search', 'revision', 'stamp'] },
    },
  },
);

Product.associate = ({ ProductPhoto, StockBatch, StockLevel, Tenant }) => {
  Product.belongsTo(Tenant, { as: 'tenant' });
  Product.belongsTo(ProductPhoto, { as: 'photo' });
  Product.hasMany(StockBatch, { as: 'batches', foreignKey: 'productId' });
  Product.hasMany(StockLevel, { as: 'levels', foreignKey: 'productId' });
};
