import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

export const ThreadMember = defineModel('ThreadMember', {
  threadId: key(DataTypes.UUID),
  profileId: key(DataTypes.UUID),
  readNumber: required(DataTypes.INTEGER, 0),
});

ThreadMember.associate = ({ Profile, Thread }) => {
  ThreadMember.belongsTo(Thread, { as: 'thread' });
  ThreadMember.belongsTo(Profile, { as: 'profile' });
};
