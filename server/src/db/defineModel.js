import { branchIdsOf } from '@ambervial/domain/branchReach';
import { DataTypes, Model } from 'sequelize';
import { sequelize } from './connection.js';

/** The scopes that hold a caller to their own rows. A `where` narrows a scope, and cannot widen it. */
class ScopedModel extends Model {
  static within(where) {
    return this.scope('defaultScope', { where });
  }

  static ofPerson(person) {
    return this.within({ profileId: person.id });
  }

  static ofTenant({ tenantId }) {
    return this.within({ tenantId });
  }

  /** The rows of one branch, or of all that the membership reaches. */
  static ofBranches(staff, branchId) {
    return this.within({ branchId: branchIdsOf(staff, branchId) });
  }
}

/** A model of a table that the migrations make. */
export const defineModel = (modelName, attributes, options) =>
  class extends ScopedModel {}.init(attributes, { ...options, sequelize, modelName });

export const required = (type, defaultValue) => ({
  type,
  allowNull: false,
  ...(defaultValue !== undefined && { defaultValue }),
});

export const optional = (type, defaultValue) => ({
  ...required(type, defaultValue),
  allowNull: true,
});

/** A column that PostgreSQL works out from the others. */
export const generated = type => ({ ...optional(type), isGenerated: true });

/** The primary key, or a part of it. */
export const key = type => ({ ...required(type), primaryKey: true });

export const uuidKey = () => ({ ...key(DataTypes.UUID), defaultValue: DataTypes.UUIDV4 });
