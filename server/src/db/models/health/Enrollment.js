import { DataTypes, fn } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** A person's time in a program, with their targets. */
export const Enrollment = defineModel('Enrollment', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  program: required(DataTypes.TEXT),
  targets: required(DataTypes.JSONB),
  status: required(DataTypes.TEXT, 'active'),
  startedAt: required(DataTypes.DATE, fn('now')),
});

Enrollment.associate = ({ Profile }) => {
  Enrollment.belongsTo(Profile, { as: 'profile' });
};
