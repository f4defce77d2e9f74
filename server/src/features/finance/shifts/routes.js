import { cancellationSchema } from '@ambervial/domain/schemas/balances';
import { branchChoice } from '@ambervial/domain/schemas/fields';
import {
  cashMoveSchema,
  drawerOpeningSchema,
  shiftCorrectionSchema,
  shiftCountSchema,
  shiftSchema,
  shiftsQuerySchema,
} from '@ambervial/domain/schemas/shifts';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { cancelCashMove, moveCash } from './cashMoves.js';
import { correctShift } from './correctShift.js';
import { countShift } from './countShift.js';
import { recordDrawerOpening } from './drawerOpenings.js';
import { findShift, listShifts, readOpenShift } from './readShifts.js';
import { drawerOpeningReply, openShiftReply, shiftReply, shiftRowReply } from './replies.js';
import { startShift } from './startShift.js';

export default [
  {
    call: 'GET /open-shift',
    summary: 'The caller’s open shift at a branch, if they have one',
    access: canRead('pos'),
    query: branchChoice,
    reply: openShiftReply,
    handle: ({ staff, query }) => readOpenShift(staff, query),
  },
  {
    call: 'GET /shifts',
    summary: 'Shifts, the latest first. Cashiers and pharmacists get their own.',
    access: canRead('pos', 'finance'),
    query: shiftsQuerySchema,
    reply: pageOf(shiftRowReply),
    handle: ({ staff, query }) => listShifts(staff, query),
  },
  {
    call: 'GET /shifts/:id',
    summary: 'One shift. Its expected cash is null until it is counted.',
    access: canRead('pos', 'finance'),
    reply: shiftReply,
    handle: ({ staff, params }) => findShift(staff, params.id),
  },
  {
    call: 'POST /shifts',
    summary: 'Starts the caller’s shift, with a float',
    access: canWrite('pos'),
    creates: true,
    body: shiftSchema,
    reply: shiftReply,
    handle: ({ staff, body }) => startShift(staff, body),
  },
  {
    call: 'POST /shifts/:id/counts',
    summary: 'Ends a shift with the count of its drawer',
    access: canWrite('pos', 'finance'),
    creates: true,
    body: shiftCountSchema,
    reply: shiftReply,
    handle: ({ staff, params, body }) => countShift(staff, params.id, body),
  },
  {
    call: 'POST /shifts/:id/corrections',
    summary: 'Corrects a shift’s float or count',
    access: canWrite('pos', 'finance'),
    creates: true,
    body: shiftCorrectionSchema,
    reply: shiftReply,
    handle: ({ staff, params, body }) => correctShift(staff, params.id, body),
  },
  {
    call: 'POST /drawer-openings',
    summary: 'Records that the cash drawer is being opened for a float or a count',
    access: canWrite('pos', 'finance'),
    creates: true,
    body: drawerOpeningSchema,
    reply: drawerOpeningReply,
    handle: ({ staff, body }) => recordDrawerOpening(staff, body),
  },
  {
    call: 'POST /cash-moves',
    summary: 'Records cash put into a shift’s drawer or taken out, and gives the shift',
    access: canWrite('pos', 'finance'),
    creates: true,
    body: cashMoveSchema,
    reply: shiftReply,
    handle: ({ staff, body }) => moveCash(staff, body),
  },
  {
    call: 'POST /cash-moves/:id/cancel',
    summary: 'Cancels cash in or out that was entered by mistake, and gives the shift',
    access: canWrite('pos', 'finance'),
    body: cancellationSchema,
    reply: shiftReply,
    handle: ({ staff, params, body }) => cancelCashMove(staff, params.id, body),
  },
];
