import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required, uuidKey } from '../../defineModel.js';

/** How a request that named itself in X-Write-Id ended, for a tablet that lost the reply. */
export const Write = defineModel('Write', {
  id: uuidKey(),
  sessionId: key(DataTypes.UUID),
  status: required(DataTypes.TEXT),
  createdId: optional(DataTypes.UUID),
  startedAt: required(DataTypes.DATE),
  aliveAt: optional(DataTypes.DATE),
});

Write.associate = ({ Session }) => {
  Write.belongsTo(Session, { as: 'session' });
};
