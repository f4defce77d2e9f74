import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Message = defineModel('Message', {
  id: uuidKey(),
  threadId: required(DataTypes.UUID),
  number: required(DataTypes.INTEGER),
  senderId: optional(DataTypes.UUID),
  fromStaff: required(DataTypes.BOOLEAN),
  body: required(DataTypes.TEXT),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
  staffName: optional(DataTypes.TEXT),
});

Message.associate = ({ Profile, Thread }) => {
  Message.belongsTo(Thread, { as: 'thread' });
  Message.belongsTo(Profile, { as: 'sender' });
};
