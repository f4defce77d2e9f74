import {
  suggestedDraftsSchema,
  suggestionQuerySchema,
} from '@ambervial/domain/schemas/procurement';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { draftSuggestions } from './draftSuggestions.js';
import { listSuggestions } from './readSuggestions.js';
import { suggestedDrafts, suggestion } from './replies.js';

export default [
  {
    call: 'GET /suggested-orders',
    summary: 'What a branch should order, with the figures behind each quantity',
    access: canRead('procurement'),
    query: suggestionQuerySchema,
    reply: pageOf(suggestion),
    handle: ({ staff, query }) => listSuggestions(staff, query),
  },
  {
    call: 'POST /suggested-orders/drafts',
    summary: 'Turns the suggestions into a draft for each product’s last supplier',
    access: canWrite('procurement'),
    creates: true,
    body: suggestedDraftsSchema,
    reply: suggestedDrafts,
    handle: ({ staff, body }) => draftSuggestions(staff, body),
  },
];
