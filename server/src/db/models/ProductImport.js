import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const IMPORT_COUNTS = [
  'partsSaved',
  'created',
  'updated',
  'unchanged',
  'refused',
  'skipped',
  'noted',
  'lotsAdded',
  'lotsKept',
];

export const ProductImport = sequelize.define(
  'ProductImport',
  {
    id: { type: DataTypes.UUID, primaryKey: true },
    tenantId: { type: DataTypes.UUID, allowNull: false },
    branchId: DataTypes.UUID,
    membershipId: { type: DataTypes.UUID, allowNull: false },
    fileName: { type: DataTypes.TEXT, allowNull: false },
    content: DataTypes.BLOB,
    choices: { type: DataTypes.JSON, allowNull: false },
    review: DataTypes.TEXT,
    status: DataTypes.TEXT,
    problem: DataTypes.JSON,
    attempts: DataTypes.INTEGER,
    parts: DataTypes.INTEGER,
    headerLine: DataTypes.INTEGER,
    skippedSheets: DataTypes.ARRAY(DataTypes.TEXT),
    ...Object.fromEntries(IMPORT_COUNTS.map(count => [count, DataTypes.INTEGER])),
    at: DataTypes.DATE,
  },
  { defaultScope: { attributes: { exclude: ['content'] } } },
);
