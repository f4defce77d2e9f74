import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** A person in a thread, with the number of the last message that they have read. */
export const ThreadMember = defineModel('ThreadMember', {
  threadId: key(DataTypes.UUID),
  profileId: key(DataTypes.UUID),
  readNumber: required(DataTypes.INTEGER, 0),
});

ThreadMember.associate = ({ Profile, Thread }) => {
  ThreadMember.belongsTo(Thread, { as: 'thread' });
  ThreadMember.belongsTo(Profile, { as: 'profile' });
};

/** Adds to a thread those of the people who are not yet in it. */
ThreadMember.join = (thread, profileIds) =>
  ThreadMember.bulkCreate(
    profileIds.map(profileId => ({ threadId: thread.id, profileId })),
    { ignoreDuplicates: true },
  );
