import { Op } from 'sequelize';
import { Attempt } from '../../src/db/models/index.js';

/** Uses up all but `left` of the limit, for everyone whom this counter has seen. */
export const leaveAttempts = (counter, left, limit) =>
  Attempt.update({ points: limit - left }, { where: { key: { [Op.startsWith]: `${counter}:` } } });

export const statusesOf = replies => replies.map(({ status }) => status).sort();
