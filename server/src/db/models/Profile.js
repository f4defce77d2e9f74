import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Profile = sequelize.define('Profile', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  email: DataTypes.TEXT,
  passwordHash: DataTypes.TEXT,
  pinHash: DataTypes.TEXT,
  fullName: DataTypes.TEXT,
  dob: DataTypes.DATEONLY,
  sex: DataTypes.TEXT,
  phone: DataTypes.TEXT,
  allergies: DataTypes.TEXT,
  language: DataTypes.TEXT,
  units: DataTypes.TEXT,
  glucoseUnit: DataTypes.TEXT,
  acrUnit: DataTypes.TEXT,
  timeZone: DataTypes.TEXT,
  homeBranchId: DataTypes.UUID,
  healthConnectOn: DataTypes.BOOLEAN,
  deletionRequestedAt: DataTypes.DATE,
  createdAt: DataTypes.DATE,
});
