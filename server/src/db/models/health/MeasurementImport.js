import { DataTypes, fn } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** What came of a file of readings. Deleting it deletes the readings that it added. */
export const MeasurementImport = defineModel('MeasurementImport', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  fileName: required(DataTypes.TEXT),
  saved: required(DataTypes.INTEGER),
  duplicates: required(DataTypes.INTEGER),
  refused: required(DataTypes.INTEGER),
  refusals: required(DataTypes.JSON),
  skippedSheets: required(DataTypes.ARRAY(DataTypes.TEXT)),
  at: required(DataTypes.DATE, fn('now')),
});

MeasurementImport.associate = ({ Profile }) => {
  MeasurementImport.belongsTo(Profile, { as: 'profile' });
};
