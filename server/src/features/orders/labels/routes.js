import {
  labelSizeSchema,
  labelsQuerySchema,
  owingSlipsQuerySchema,
} from '@ambervial/domain/schemas/labels';
import { printJobReply } from '../../../documents/printJobs/printJob.js';
import { canRead } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { changeLabelSize } from './changeLabelSize.js';
import { printLabels } from './printLabels.js';
import { printOwingSlips } from './printOwingSlips.js';

export default [
  {
    call: 'GET /orders/:id/labels',
    summary: 'A label for each box supplied on a prescription, then a slip for whatever is owed',
    access: canRead('patients'),
    query: labelsQuerySchema,
    reply: printJobReply,
    file: 'application/pdf',
    handle: ({ params, query, ...reader }) => printLabels(reader, params.id, query),
  },
  {
    call: 'GET /patients/:id/owing-slips',
    summary: 'A slip for each thing that a branch owes a patient',
    access: canRead('patients'),
    query: owingSlipsQuerySchema,
    reply: printJobReply,
    file: 'application/pdf',
    handle: ({ params, query, ...reader }) => printOwingSlips(reader, params.id, query),
  },
  {
    call: 'PATCH /branches/:id/label-size',
    summary: 'Sets the size of a branch’s labels; for whoever may print them',
    access: canRead('patients'),
    body: labelSizeSchema,
    reply: noContent,
    handle: ({ staff, params, body }) => changeLabelSize(staff, params.id, body),
  },
];
