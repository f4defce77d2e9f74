import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** An uploaded file of products and opening stock. Its `content` is kept until the import ends. */
export const ProductImport = defineModel(
  'ProductImport',
  {
    id: uuidKey(),
    tenantId: required(DataTypes.UUID),
    branchId: optional(DataTypes.UUID),
    membershipId: required(DataTypes.UUID),
    fileName: required(DataTypes.TEXT),
    content: optional(DataTypes.BLOB),
    choices: required(DataTypes.JSON),
    status: required(DataTypes.TEXT, 'queued'),
    problem: optional(DataTypes.JSON),
    attempts: required(DataTypes.INTEGER, 0),
    parts: required(DataTypes.INTEGER, 1),
    partsSaved: required(DataTypes.INTEGER, 0),
    created: required(DataTypes.INTEGER, 0),
    updated: required(DataTypes.INTEGER, 0),
    unchanged: required(DataTypes.INTEGER, 0),
    refused: required(DataTypes.INTEGER, 0),
    lotsAdded: required(DataTypes.INTEGER, 0),
    lotsKept: required(DataTypes.INTEGER, 0),
    at: required(DataTypes.DATE, fn('now')),
    review: optional(DataTypes.TEXT),
    headerLine: optional(DataTypes.INTEGER),
    skippedSheets: required(DataTypes.ARRAY(DataTypes.TEXT), []),
    skipped: required(DataTypes.INTEGER, 0),
    noted: required(DataTypes.INTEGER, 0),
    hasRows: required(DataTypes.BOOLEAN, true),
    undoerId: optional(DataTypes.UUID),
    partsUndone: required(DataTypes.INTEGER, 0),
    withdrawn: required(DataTypes.INTEGER, 0),
    restored: required(DataTypes.INTEGER, 0),
    lotsTakenOut: required(DataTypes.INTEGER, 0),
    kept: required(DataTypes.INTEGER, 0),
  },
  { defaultScope: { attributes: { exclude: ['content'] } }, scopes: { withContent: {} } },
);

ProductImport.associate = ({ Branch, Membership, Tenant }) => {
  ProductImport.belongsTo(Tenant, { as: 'tenant' });
  ProductImport.belongsTo(Branch, { as: 'branch' });
  ProductImport.belongsTo(Membership, { as: 'membership' });
  ProductImport.belongsTo(Membership, { as: 'undoer' });
};
