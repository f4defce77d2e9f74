import { DataTypes, fn } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** Says that staff reached a walk-in patient about a recall, or about its lifting. */
export const RecallCall = defineModel('RecallCall', {
  id: uuidKey(),
  recallId: required(DataTypes.UUID),
  kind: required(DataTypes.TEXT),
  patientId: required(DataTypes.UUID),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('now')),
});

RecallCall.associate = ({ Recall }) => {
  RecallCall.belongsTo(Recall, { as: 'recall' });
};
