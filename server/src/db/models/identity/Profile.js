import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A person’s account, whether they are a customer, staff or both. */
export const Profile = defineModel(
  'Profile',
  {
    id: uuidKey(),
    email: required(DataTypes.TEXT),
    passwordHash: optional(DataTypes.TEXT),
    pinHash: optional(DataTypes.TEXT),
    fullName: optional(DataTypes.TEXT),
    dob: optional(DataTypes.DATEONLY),
    sex: optional(DataTypes.TEXT),
    phone: optional(DataTypes.TEXT),
    allergies: optional(DataTypes.TEXT),
    language: required(DataTypes.TEXT, 'en'),
    units: required(DataTypes.TEXT, 'metric'),
    glucoseUnit: required(DataTypes.TEXT, 'mmol/L'),
    acrUnit: required(DataTypes.TEXT, 'mg/g'),
    timeZone: required(DataTypes.TEXT, 'UTC'),
    homeBranchId: optional(DataTypes.UUID),
    healthConnectOn: required(DataTypes.BOOLEAN, false),
    deletionRequestedAt: optional(DataTypes.DATE),
    createdAt: required(DataTypes.DATE, fn('now')),
  },
  {
    defaultScope: { attributes: { exclude: ['passwordHash', 'pinHash'] } },
    scopes: { withSecrets: {} },
  },
);

Profile.associate = ({ Branch, Membership, Session }) => {
  Profile.belongsTo(Branch, { as: 'homeBranch' });
  Profile.hasMany(Membership, { as: 'memberships', foreignKey: 'profileId' });
  Profile.hasMany(Session, { as: 'sessions', foreignKey: 'profileId' });
};
