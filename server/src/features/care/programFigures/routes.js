import { programFiguresQuery } from '@ambervial/domain/schemas/followUps';
import { canRead } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { readProgramFigures } from './programFigures.js';
import { programMonthReply } from './replies.js';

export default [
  {
    call: 'GET /program-figures',
    summary: 'A program’s counts by month, rounded down to fives. One below five is null',
    access: canRead('patients'),
    query: programFiguresQuery,
    reply: pageOf(programMonthReply),
    handle: ({ staff, query }) => readProgramFigures(staff, query),
  },
];
